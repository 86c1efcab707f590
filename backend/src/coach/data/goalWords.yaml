# Words that the goal-time scorer treats alike, so that what it learns of one carries over to the rest.
# A word belongs to the first class that lists it.
classes:
  I: i we lets
  ME: me myself mine us
  MY: my our
  THEM: >-
    he she they him her his their them who whose someone somebody anyone anybody everyone everybody people
    folk folks others runners athletes family friend friends mate mates wife husband partner mum dad brother
    sister son daughter grandma grandad nephew niece cousin neighbour colleague boss lads guys bloke guy lad
    woman man women men
  THAT: it that this
  NOT: not never no neither nor nobody nothing zero without
  ASK: what why how when where which whether wonder wondering curious curiosity opinion thoughts explain tell
  GOAL: >-
    goal target aim ambition mission number sights bar goalposts expectations brief quest focus mark benchmark
  RACE: >-
    race racing finish finishing line tape chute clock overall total carpet gantry medal event cross crossing
  PLAN: plan training block programme program app everything things schedule system build prep
  SET: >-
    set change update adjust switch swap amend revise edit enter save store lock put make write pencil ink
    stamp carve engrave etch jot note log plug feed punch type key stick slot pin peg fix sort reset rewrite
    overwrite replace rework rebuild redo retune recalibrate recalculate reprogram reconfigure rejig tweak
    alter modify use apply confirm point steer gear shape tune tailor base anchor centre center orient align
    match reflect accordingly official
  WANT: >-
    want wants fancy hope hoping aiming going chasing chase hunting hunt gunning shooting targeting intend
    mean after eyeing pursuing backing committing commit settle settling plumping opting picking choosing
    choose pick sign signing declare swear vow pledge bet betting staking vote shall attempt crack tilt headed
    heading working preparing prepare coach need like love take accept asking
  CHOSE: >-
    decided settled chosen picked landed plumped opted committed resolved agreed made sworn locked sold
    verdict decision final answer hereby definite firm heart mind peace terms
  NOW: now new henceforth onwards onward forward instead revised updated anymore
  PLEASE: please thanks ok yes fine right alright kindly deal
  SUITS: >-
    suit suits sensible realistic honest happy content proud nicely plenty lovely nice nicer perfect fair
    thrilled delighted grateful chuffed ideal sweet
  WAS: >-
    was were had did ran went came got took made won lost broke saw said told thought felt gave held kept left
    met swam rode fell blew beat spent wrote sat stood found bought caught drove flew woke slept dreamt began
    became snuck crept dug hung knew drew threw shot sent paid brought fought taught ate drank
  THEN: >-
    ago last once previous previously earlier yesterday back uni university college school twenties thirties
    youth younger young prime heyday used debut originally former finally ever history
  LATER: >-
    someday eventually next future years year later another life lifetime older retire retirement maybe might
    perhaps hypothetically hypothetical theory depending unless imagine suppose wish
  UNSURE: >-
    tempted tempting toyed toying torn mulling debating considering undecided unsure minds decide almost
    nearly joked joking kidding nightmare dream dreamed fantasy
  REFUSE: >-
    resist resisting refuse refusing avoid avoiding reject rejected ruled spare stop quit abandon abandoned
    shelve shelved scrap scratch disregard forget bottled madness crazy insane daft silly stupid ridiculous
    absurd terrible delusional foolish reckless unwise greedy hurt impossible unrealistic kill injured mistake
    accident too
  SESSION: >-
    easy steady recovery long tempo interval intervals rep reps session workout treadmill turbo zwift track
    gym elliptical rower yoga swim bike ride saddle leg transition halfway warmup cooldown today tonight tomorrow
    weekend saturday sunday
  STAY: >-
    stay stays staying remain remains still sticking keep keeping leave leaving unchanged pass ignoring ignore
    against
  SAYS: >-
    says say reckons thinks predicts predicted prediction forecast shows showing suggests claims insists
    garmin strava watch calculator apparently supposedly
  MEDIA: >-
    book article podcast video film movie documentary blog magazine forum post playlist song album episode
    show youtube instagram reddit facebook tv shirt poster called titled read watching watched audiobook news
  TRAVEL: >-
    bus ferry flight plane taxi uber tram shuttle car drive driving commute traffic parking park airport
    station hotel journey trip road roads motorway tube home away queue
  LIFE: >-
    work shift meeting call dentist doctor physio massage haircut hairdresser appointment table dinner lunch
    breakfast oven cake cook roast pasta kids baby dog cat bed sleep nap alarm timer reminder wake class
    lesson exam wedding party pub shop shopping laundry screen phone battery charge reading meditate bath
    sauna shower weight fat quid pounds dollars money fundraising charity price rent password
  EVENT: >-
    start starts wave pen corral cutoff limit opens closes shuts reopen briefing registration expo bag pacer
    pacers group qualifier qualifying standard entry ballot category age course sunset sunrise dark delayed
  USUALLY: usually always often normally generally every daily weekly keeps tend tends
  BEAT: sub under below beneath inside break breaking beating cracking barrier dip sneak duck
  CHANGE: faster quicker slower off add more less extra by onto

# Words of grammar, which stand for themselves.
grammar: >-
  a an the you your to for of in on at as from with into about around down up out over than and or but so if
  then is are am be been being has have do does will would can could should must s all there here go get run
  train done time pace
