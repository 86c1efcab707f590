- ask: I need a day off
  asked: >-
    One missed session costs little fitness, and it is never made up. Rest if you are ill, in pain or worn out. If
    you are only short of time, a shorter one beats none, and a long session is worth moving. Tell me which
    you want.
  unless:
    (?:delete|cancel|remove|undo) (?:\w+ ){0,2}day off, am free, bikes? (?:\w+ ){0,3}(?:shop|mechanic|repair\w*|serviced?|broken), is skipping, am still (?:going|running|training), keep \w+ (?:light|easy|short), ^(?:lay out|show|list|tell me), (?:longer|more) than, am off (?:to|for) (?:a |my )?(?:run|ride|swim), off work$,
    (?:every|each) \w+day, (?:regular|usual|standing|permanent) (?:day off|rest day), \w+day on \w+day,
    everything (?:back|forward), skipped, (?<!not )do (?:\w+ ){1,3}on (?:the|a|my) (?:treadmill|turbo|trainer)
  then: dayOff
  like: |
    i cant train tomorrow
    take friday off
    give me thursday and friday off
    no training on saturday
    cant run today
    i need the weekend off
    working late tomorrow so no run
    rest day today please
    make tomorrow a rest day
    im not available on wednesday
    friday is a write off
    wedding on saturday so i cant train
    clear my sunday
    cant make it tomorrow
    im tied up all day thursday
    no time to train today
    i need a few days off
    cant train from 9 to 12 april
    block out next tuesday
    kids are sick, today isnt happening
    i wont be able to run on monday
    nothing on friday please
    can i have today off
    can we leave friday empty
    i want to rest tomorrow
    tomorrow is out
    no chance of training on thursday
    i cant fit anything in on saturday
    meetings all day, wont get out today
    count me out for tuesday
    need 3 days off from tomorrow
    no running tue or wed
    i can train tuesday but not wednesday
    cant do friday, saturday is fine
    take next week off completely
    im having a day off
    moving house this weekend so no training
    something came up, cant do tonight
    i have a hospital appointment on the 12th and cant exercise
    cancel everything on sunday
    too busy today
    were hosting on friday so training is off
    im on holiday next week and wont train at all
    mark the 20th as a day off
    cant make it
    tomorrow off
    not going to manage a workout today, sorry
    i cant train in march
    i can't run tomorrow
    i need today off
    can i take tomorrow off
    can't train on thursday
    no run today, work is mad
    i won't be able to train this weekend
    give me a rest day today
    i'm taking friday off
    cant do saturday
    today's not going to happen
    i've got no time tomorrow
    stuck in meetings, can't train today
    family stuff on sunday so i can't run
    can we make wednesday a rest day
    i'm busy on thursday
    i cant train for the next 3 days
    not able to train monday or tuesday
    need a rest day
    take tomorrow out
    i can't get out tonight
    i'm working all weekend, no training
    daughter's birthday saturday so no training
    can't do anything on the 14th
    skip tomorrow
    cancel today
    i'd like a day off tomorrow
    got a funeral on friday, need it off
    wont make todays run
    no training from monday to wednesday
    i have to work late, can't do tonight's session
    sorry, something's come up and i can't train tomorrow
    kids are off school on friday so i won't get a run in
    i'm working a double shift on thursday, no chance of training
    can i get saturday off, it's my mum's birthday
    not gonna make it today
    no can do tomorrow
    need to take monday off
    i'm not going to be able to run today
    can you clear wednesday for me
    day off today pls
    i can't train from the 9th to the 12th
    i won't have time on tuesday
    my shin hurts, can i have tomorrow off
    calf is a bit tight so ill rest today
    knee is sore, give me friday off
    no running friday to sunday next week
    theres no way i can run on tuesday
    i need a day off sometime next month
    i want a day off soon
    i need some time off
    add a rest day tomorrow
    put a day off in on thursday
    swap wednesday for a rest day
    replace tomorrows session with rest
    turn today into a rest day
    move my rest day to tuesday
    my brothers birthday is on sunday so no run
    my sons match is saturday, cant train
    my wife is away thursday so i have the kids and cant get out
    my mum is visiting this weekend so no training
    operation on 6 may, need that day off
    stag do saturday, training is not happening
    night shift on wednesday, leave it blank
    exams thursday and friday, take those off
    in laws arrive friday, count that day out
    hungover, not running today
    can i have an extra rest day tomorrow
    on call saturday so nothing that day
    no training between monday and thursday
    no running between friday and sunday
    hen do friday to sunday, no chance of training
    festival all weekend, no running
    zero chance of a run thursday to saturday
    wedding weekend so nothing saturday or sunday
    wipe tomorrow
    scrap today
    blank out friday and saturday
    nothing for me tomorrow please
    i need a break for a couple of days
    resting today
    ill sit today out
    long day at work tomorrow, leave it free
    cant do anything till friday
    no training until monday
    take the rest of the week off
    i want easter monday off
    babysitting saturday, cant get out
    dentist on thursday so ill rest
    today is a no go
    keep the 3rd of april free
    big night tonight so tomorrow is a write off
    on nights tuesday and wednesday
    im working late mon and tue this week
    on shift all day saturday
    take out friday and saturday
    cant run for the next 7 days
    no running for the next two weeks
    i cant train for a week from monday
    my sister's getting married on saturday so nothing that day
    dentist and then parents evening tomorrow, no way im getting out
    doing a double shift friday, count me out
    can u wipe tomorrow, its my birthday
    we're moving house this weekend so i wont be training
    kids are off school tomorrow and ive got no childcare
    give me today and tomorrow to rest up
    turn thursday into a rest day
    funeral on the 6th of april, leave that day blank pls
    not gonna happen today sorry
    i need sunday clear for a family thing
    swap today for a rest day
    wipe friday
    blank out tomorrow for me
    stuck in the office so tonight is off
    wedding all day saturday
    hen do 9-11 april, no training
    im at a festival from friday to sunday and wont be exercising
    can i have the weekend off
    i need a couple of days off starting tomorrow
    tomorrows a no go
    im going to sit today out
    block out the 14th of april
    no workouts over the weekend, family visiting
    car broke down so today isnt happening
    call off everything until monday
    ill have to miss thursday
    on call friday so nothing then
    cant do sunday
    too much on today, leave it
    swap tomorrows run for a rest
    replace friday with a day off
    away the weekend of 17 april and cant train
    graduation on 6 may, no session that day please
    tomorrow is chaos, forget training
    im not training today
    would you mind clearing saturday
    got tickets for the game on sunday so im out
    need the next 4 days off
    nothing from thursday until monday please
    babysitter cancelled, cant get out tonight
    no time at all on friday
    rest tomorrow pls
    give me a break today
    knock today on the head
    lets call tomorrow off
    im getting married on 15 may so that weekend is out
    got a work do on thursday night so wont train
    not happening today
    count me out on friday
    funeral on tuesday so nothing that day
    i'm on a double shift thursday, no chance of training
    kids are off school monday, can't get out
    wipe saturday
    keep the 14th of april clear
    need to put my feet up tomorrow
    give me sunday off, it's my anniversary
    work has blown up, today's a write off
    no training from friday to monday please
    i won't get anything done this weekend
    leave thursday empty this week
    having a tooth out on the 6th, block that day
    stag do saturday and sunday, zero training
    taking a duvet day
    please clear all of next week, we've got a crisis at work
    next tuesday and thursday are both out
    monday and wednesday are both impossible this time
    empty the whole of next week
    scratch tomorrow
    something's come up on thursday, can't train
    hospital appointment on the 8th, leave it blank
    i'm moving flat this saturday, no time at all
    rest today please
    sick kid at home, today's off
    it's my birthday friday and i'm not training
    block out 10 to 12 april
    give me a couple of days off
    exams monday and tuesday so no workouts
    i'm giving tomorrow a miss
    no way i'm getting out tonight
    i'm cream crackered. day off tomorrow?
    don't schedule anything on april 9
    can i have tomorrow off
    wedding saturday, hungover sunday, write both off
    jury duty on the 12th, count me out
    i'd like to rest on friday
    snowed under at work, cancel today
    take me out of training on the 3rd and 4th of may
    thursday i'm driving all day so nothing
    i need a breather today, no training
    graduation on june 2, keep it free
    i'm unavailable tomorrow and the day after
    Boiler's burst. Today is cancelled
    Taking the kids to the zoo Saturday, no workout
    It's our anniversary on April 14 and I'd like to stay married, nothing that day
    Long day tomorrow, I'll have to sit it out
    Can you free up Sunday for me
    no training tmrw
    Please mark the 21st as unavailable
    Working a 14 hour shift Friday so forget training
    I'd like the rest of this week off
    Cross out next Monday to Wednesday
    I'm going to rest today instead
    Can't train Thursday
    Need a few days away from it, Thursday to Saturday
    i want friday through monday completely off
    thursday through sunday totally off please

- ask: I am travelling
  then: travel
  like: |
    im away tuesday to friday
    travelling next week
    work trip from monday to wednesday
    in paris from the 18th for 3 days
    on holiday 3 to 10 may
    ill be in a hotel thursday and friday with no gym
    going to spain on thursday for 2 days
    i have a trip coming up
    out of town this weekend
    conference in berlin next tue to thu, only have my running shoes
    vacation next week, can you adjust
    flying to new york on friday, back on monday
    away from 18 jan until 20 jan
    mark tomorrow as a travel day
    visiting my parents saturday and sunday, no bike with me
    on the road all week for work
    ill be abroad for two weeks from the 5th
    away next week with no access to a pool or bike
    im in london fri-sun
    business travel wed to fri, keep it short
    were going camping this weekend
    off skiing from the 12th to the 16th
    leaving friday for a trip, back sunday
    i'm travelling thursday to sunday
    i'm away next week
    going on holiday from the 10th to the 17th
    work trip tuesday to thursday, hotel gym only
    i'll be away this weekend
    i'm out of town monday through wednesday
    on vacation april 5-12
    traveling for work next week, can only run
    i'm in madrid from friday until monday
    away on business for 3 days from tomorrow
    going away for the weekend with no bike
    i've got a conference next wednesday and thursday
    heading abroad 2 to 9 may, adjust my plan
    i'll be on a trip, no pool, from the 20th to the 24th
    i am travelling tomorrow
    i've got a work trip next week, tuesday to thursday, and will only have my trainers
    we're going to italy from 3 to 10 april, can you plan around it
    i'm away wednesday to friday with no access to a bike
    heads up, i'm travelling this weekend
    i'll be in chicago monday to thursday
    on holiday next week but can still run a bit
    at my parents from friday to monday, can run there
    in lisbon 5-9 april
    hotel all next week, treadmill only
    im on a cruise from the 3rd to the 10th of may
    work are sending me to dublin on wednesday and thursday
    long haul flight on thursday
    staying in new york next week, running shoes only
    off to lisbon 12th to 16th april, will take my shoes
    conference in chicago next monday through wednesday, hotel has a treadmill
    visiting my parents friday to monday, wont have the bike with me
    we go skiing from the 3rd to the 10th of april
    work is sending me to dublin for 3 days from tuesday
    on the road all next week for work
    family holiday may 1-8, can still get short runs in
    in new york tuesday to friday, only have running gear
    camping trip 7-9 may, can run but thats it
    ill be abroad the week of 19 april
    flying to madrid on monday, back thursday
    business trip next wed and thurs, hotel gym only
    were on a cruise from 2 to 9 may
    staying at the in laws this weekend, no bike
    out of town until sunday
    away the weekend of 8 may
    im in spain from the 10th to the 17th of may
    overseas for work 26-30 april
    on vacation next week, can jog a bit
    road trip thursday through sunday
    in berlin for work monday to wednesday
    off to spain 3 to 10 may, will take my trainers
    visiting the in-laws this weekend without my bike
    i fly out thursday and get back sunday
    on the road all next week, hotels only
    camping april 9-12
    business trip on the 20th for three days
    we're at my parents over easter, friday to monday
    two weeks in florida starting may 1, i'll have my shoes
    a week in cornwall from 10 april
    long weekend in paris 23-26 april
    work's sending me to munich 12-14 april
    i'll be in new york all next week
    staying in a hotel tuesday to friday, only a treadmill
    on vacation from the 5th to the 12th, can still jog
    out of town thursday and friday
    road trip may 20 to 24
    Heads up, I'm in Amsterdam from the 7th to the 9th
    We're off to Greece for a week on 22 May
    Away at a conference next Wednesday and Thursday, bringing running gear
    Staying with friends this weekend, no bike
    Work trip Monday-Friday, I'll have a hotel gym
    holiday 1-8 june
    I'll be overseas between April 20 and April 27

- ask: I can train that day after all
  then: backOn
  like: |
    cancel my day off on friday
    i can train tomorrow after all
    remove the day off
    my trip is cancelled
    im no longer away next week
    put saturday back on
    plans changed, im free on thursday again
    undo fridays rest day
    take off the travel days
    bring back the session i skipped
    unskip todays run
    restore tomorrows workout
    not travelling any more
    give me my sunday session back
    actually i can run on friday
    cancel the day off
    trip's off, i'm home next week after all
    i don't need tomorrow off any more
    put thursday's run back
    i'm available on saturday again
    remove the travel days
    reinstate today's session
    delete the day off on monday
    remove saturdays day off
    trip got cancelled, put my sessions back
    turns out im free friday after all
    plans fell through so i can do saturday again
    meeting's cancelled so friday is back on
    trip fell through, give me my sessions back
    i don't need saturday off any more
    turns out i'm free tomorrow after all
    put the swim i skipped back

- ask: Move a session
  asked: >-
    Any order works, as long as an easy day or a rest lies between hard days, and between a hard run and the
    long run. Tell me what to move, and the card warns you if it breaks a limit.
  unless: my rest day, everything, whole week,
    to the (?:morning|evening)$,
    ^(?:please )?(?:remove|delete|skip|cancel), run on it
  then: move
  like: |
    move the long run to saturday
    move the run from tue 9 feb to thu 11 feb
    move the swim from mon 5 jul to fri 9 jul
    move the bike from sat 18 sep to sun 19 sep
    move the strength from thu 4 nov to tue 2 nov
    move the mobility from fri 14 may to sat 15 may
    shift my ride from the 12th to the 14th
    push todays run to tomorrow
    can i do sundays long run on saturday instead
    shift the intervals to wednesday
    reschedule tomorrows swim to friday
    id rather do the tempo on thursday
    bump tomorrows run to saturday
    can i do the long run a day early
    push thursday back a day
    cant do thursday, move it to friday
    long run on saturday this week please
    move my ride to sunday
    postpone todays workout
    can you move the run on wednesday
    bring fridays session forward to today
    ill do the tempo on wednesday instead of today
    change the long run to friday this week
    put the strength on monday
    can sundays run go on saturday
    move it to friday
    do todays session tomorrow
    move next weeks long run to saturday
    got a party saturday night so can we do the long one on friday
    pool is shut tomorrow, move the swim to thursday
    its going to storm on sunday, can the long ride be saturday
    delay the intervals until friday
    can i do tomorrows run today
    move my ftp test to friday
    im working sunday so i need the long run on another day
    slide the hills to friday
    find another day for todays run
    move gym to tomorrow
    stick the brick on sunday this weekend
    can we do the intervals tomorrow instead
    can i move my long run to saturday
    move today's run to tomorrow
    move tomorrow's workout to friday
    can we do the long run on friday instead
    shift today's session to wednesday
    push the intervals to tomorrow
    i want to do my long ride on sunday this week
    reschedule thursday's run
    can i do today's workout on thursday
    move the swim from monday to tuesday
    could the tempo go on friday
    bring the long run forward to saturday
    i'd like to do sunday's run on monday
    put today's strength on thursday
    move my intervals a day later
    can't do the long run sunday, can it be saturday
    switch the long run to saturday this week
    let's do the ride tomorrow
    can i push it to tomorrow
    move wednesday to friday
    long run friday this week
    do the swim on thursday instead of wednesday
    i have a wedding sunday, move the long run
    can you put my long run on the 17th
    i've got a thing on sunday, could we do the long run on saturday
    can today's intervals go to tomorrow, i'm stuck at work
    any chance of moving the swim to thursday
    it's going to pour on saturday so shift the ride to sunday
    mv long run to sat
    could i do tomorrow's session on friday
    push tonight's run back to tomorrow
    put the long run on monday this time
    i'd prefer to do the intervals thursday
    can you move the ride on friday
    move thursday's run
    i cant do the long run on saturday
    do the long run tomorrow instead
    thursday is out, can i do it wednesday
    cant do sunday but could do it monday
    tempo run on friday instead please
    saturday doesnt work for the long ride this week
    bump the strength to friday
    pull the long run forward a day
    can the swim wait until thursday
    defer today to tomorrow
    ill do it tomorrow instead
    i need sundays run on saturday, im away sunday
    kick the intervals to wednesday
    long ride needs to be sunday this week
    can we bring thursdays workout to wednesday
    too hot today, can the run go to tomorrow
    do the hills a day later
    could the gym session be on saturday
    cant get to the pool friday, can it be saturday
    cant do the gym today, can it be tomorrow
    its going to chuck it down sunday, long run saturday instead?
    can we do tomorrows session today, ive got the afternoon free
    pool is shut thursday, put the swim on friday
    shove the strength to monday
    meeting ran over, ill do todays run tomorrow
    bring the long ride forward to friday as im off work
    got a wedding saturday, could the ride go on sunday
    id like to get the long run done on friday this week
    stick today's workout on saturday
    pls reschedule tonights swim for tmrw
    can i get the long ride done on friday instead
    i want to get sundays run out of the way on saturday
    weather looks grim at the weekend so long run on friday please
    storm coming saturday, put the ride on sunday
    pull the tempo forward a day
    ill do todays swim tomorrow instead
    thursdays run needs to go to friday
    any chance the intervals could be wednesday
    postpone tonight to tomorrow morning
    just for this week long run on monday
    move the april 4 run to the 3rd
    id rather swim on saturday than friday this week
    could strength go on thursday
    im working sunday so the long run has to be saturday this time
    today's run tomorrow instead
    long run to friday
    can the swim wait until saturday
    could we do the brick on sunday rather than saturday
    i cant do thursday, shift it to friday
    bump the gym to monday
    do the long run a day early
    push tomorrows ride back two days
    reschedule the hills for saturday
    is there any way to do the ride on friday
    would it be possible to have the long run on saturday morning
    id like thursdays run moved to friday
    delay my next run by a day
    put my next ride back a day
    bump tomorrow's run to friday
    pool's shut thursday, can i swim friday instead
    long run needs to be saturday this weekend
    push the intervals back a day
    bring sunday's run forward to saturday
    can the ride wait until monday
    stick the strength on wednesday instead
    i'd rather do tomorrow's workout today
    storm coming sunday so let's go long on saturday
    could today's swim go to tomorrow
    tempo on wednesday rather than tuesday next week
    carry today over to tomorrow
    put off the hills till saturday
    dentist tomorrow at the exact time i run. friday works though
    tomorrow's awkward but saturday would work for that run
    slide friday's run to saturday
    could the long run happen on monday this once
    i'll swim tomorrow instead of today
    shunt the ride to sunday
    let's do the hills on saturday
    sunday's run on friday please
    postpone strength until monday
    pull the tempo forward to today
    can thursday's workout be friday
    Meeting overran, can today's run go to tomorrow
    Forecast's grim for Saturday, ride Sunday instead?
    Could we get the long run out of the way on Friday
    Lane's only free on Saturday so put Friday's swim there
    Delay tomorrow's workout by a day
    I'd like the strength on Sunday this week
    Intervals Friday not Thursday please
    Bring the ride forward a day
    Something's come up Sunday, long run Monday?
    Any chance of doing the hills on Friday

- ask: Swap two days
  asked: >-
    Any order works, as long as an easy day or a rest lies between hard days, and between a hard run and the
    long run. Tell me what to move, and the card warns you if it breaks a limit.
  unless: a rest, a day off
  then: swapDays
  like: |
    swap tuesday and wednesday
    switch today and tomorrow
    can i swap saturday with sunday
    flip thursday and friday
    swap the long run and the long ride
    trade todays session with thursdays
    switch my swim and run days this week
    can we do tomorrows workout today and todays tomorrow
    swap the weekend around
    exchange wednesdays run with fridays
    swap the intervals with the easy run
    switch sat and sun round
    do the weekend the other way round
    swap todays and tomorrows runs
    swap today and tomorrow
    can i swap thursday and friday
    switch saturday and sunday
    swap tuesday's and wednesday's sessions
    can we flip the weekend
    swap my long run with saturday's session
    switch tomorrow's swim with thursday's ride
    swap today's run with tomorrow's
    can i do thursday's session today and today's on thursday
    swap the bike and run days
    switch around wed and thu
    do thursdays run today and todays run on thursday
    do the easy run today and the tempo tomorrow
    can i do the ride on sunday and the long run on saturday
    reverse saturday and sunday
    swap the next two days
    swap tues n thurs
    can today and wednesday trade places
    switch the tempo and the easy run around
    swim today and bike tomorrow instead
    flip the weekend around
    can thursday and friday trade places
    do tomorrows today and todays tomorrow
    switch the long ride and the long run around this weekend
    saturday and sunday the other way round please
    swap my weekend days
    sat <-> sun
    tue <> thu please
    do fridays workout on saturday and saturdays on friday
    put mondays training on tuesday and tuesdays on monday
    can i do sunday's on saturday and saturday's on sunday
    ride sunday and run saturday this week instead
    reverse thursday and friday
    exchange the tempo and the easy run
    switch today with tomorrow
    wed and fri the other way around
    can friday and sunday change places
    let tomorrow and saturday switch places
    can today and friday change places
    flip saturday and sunday
    do thursday's on friday and friday's on thursday
    switch the weekend round
    can the long ride and long run change days this week
    today and tomorrow the other way round please
    exchange tuesday with wednesday
    reverse my saturday and sunday
    could tomorrow's run and friday's swim trade days
    let saturday's ride and sunday's run change places
    can we do the weekend in reverse order
    tuesday's session on wednesday and vice versa
    swap today's workout with saturday's
    interchange monday and tuesday
    i'd like to run saturday and ride sunday this week instead of the other way round
    Thursday and Friday need switching
    Can I flip today with tomorrow
    swap sat/sun
    Switch round Tuesday and Wednesday next week

- ask: Skip a session
  asked: >-
    One missed session costs little fitness, and it is never made up. Rest if you are ill, in pain or worn out. If
    you are only short of time, a shorter one beats none, and a long session is worth moving. Tell me which
    you want.
  unless: (?:delete|remove|skip|cancel|mark) yesterday, warmup, ^why,
    i (?:have )?(?:skipped|missed)(?!.* mark),
    i did, and (?:add|do|put) it, them all, all of them, never, for good, logged, recorded, activity
  then: skip
  like: |
    skip todays run
    im skipping strength today
    cancel tomorrows swim
    drop the intervals this week
    remove fridays ride
    cant swim tomorrow, pool is shut
    take out the gym session on thursday
    im not doing the mobility today
    bin the long run this weekend
    leave out the tempo
    delete saturdays brick
    skip it
    can i skip tonights session
    scrap the second session today
    bike is in the shop so no ride on wednesday
    get rid of the hills on thursday
    just the run today, no strength
    i wont do the swim this week
    ditch tomorrows easy run
    no swimming this week, the pool is closed
    skip today's strength
    i'm going to skip the swim today
    skip tomorrow's run
    cancel today's ride
    drop thursday's session
    remove the strength session this week
    can i skip the intervals today
    i don't want to do the mobility, take it off
    skip the long run this week
    take today's swim off the plan
    not doing the gym tonight
    delete tomorrow's easy run
    forget the bike today
    i'll skip the run
    mark today's run as skipped
    can't get to the pool today
    i'm not going to do the strength today
    just skip the mobility tonight
    can we drop the swim on friday
    take the gym session out today
    cancel the easy run on wednesday
    i want to skip tomorrow's ride
    no long run this weekend
    no intervals this week
    i cant swim next week
    no riding this week, bike is being serviced
    cant swim for the next 10 days
    no strength this week please
    gym is closed tomorrow
    lets leave the tempo out
    i'll give tonight's swim a miss
    passing on the long ride this week
    not doing the long run sunday
    pool closed thursday
    no bike until friday
    my bike is being repaired until thursday
    no bike till saturday
    bike is out of action this week
    pool closed until monday
    skip the session
    cancel the session
    drop the session
    wont make saturdays run, remove it
    take tomorrows run off the plan
    lose the strength on thursday
    axe the intervals
    im going to miss tomorrows swim
    cant face the turbo tonight, drop it
    no time for the gym today, just the run
    strike the mobility from sunday
    can we miss out the tempo this week
    wont get to the pool friday
    not riding today
    remove one of todays sessions, the strength
    cancel my next run
    skip the next ride
    drop my next strength session
    not doing the gym this week
    pool's closed tomorrow so no swim
    drop friday's easy run, i'll keep the rest
    going to give the intervals a miss
    forget the strength today
    i'm passing on tonights ride
    take the mobility off thursday
    lets not bother with the swim on friday
    lets not bother with the strength tomorrow
    cant be doing with the swim today, cross it off
    no bike until tuesday, remove the rides
    pool is closed all week, take the swims out
    bike is being serviced so cancel the rides this week
    ill give the long run a miss this week
    bail on tonights run
    cut the mobility session today
    not swimming tomorrow
    lose the easy run on friday
    axe thursdays intervals
    wont make the swim on friday
    my bike is broken so no riding this week
    cant swim for the next 5 days, new tattoo
    drop the second session today
    leave out the core work on friday
    im binning the tempo
    remove tomorrows run
    delete the sunday long run
    gym is closed friday so skip strength
    no time for the ride tonight, just the swim
    i wont be doing the hills this week
    working late so the run is out tonight
    the ride isnt happening today
    skip my next two runs
    id rather not do the intervals
    please remove the long run this weekend, im at a wedding
    take saturdays ride out, im away
    bin tomorrow's intervals
    not doing the gym on friday
    no swim for me today
    lose the mobility on sunday
    i'll pass on the tempo this week
    take saturday's ride off the plan
    drop friday's easy run
    pool is closed so forget today's swim
    can't face the hills, get rid
    i'm going to miss sunday's long run, remove it
    cross off the strength session
    won't be doing the brick this weekend
    sit out thursday's run
    just the bike today, not the swim
    axe the swim on friday
    forget about tonight's turbo
    i'm not going to do the long run this week
    delete thursday's strength
    can we leave out the intervals tomorrow
    no gym this week thanks
    pass on today's ride
    strike the next run
    nix the hills
    not going to make the pool this week at all
    i don't want to do hills tomorrow
    i don't have a pool on friday
    no bike for me saturday, it's being serviced
    gym's closed tomorrow so take the strength out
    i can't be bothered with the mobility, drop it
    scratch that run
    leave the swim out today
    we can lose thursday's tempo
    take my next run off the calendar
    there's no way i'm doing the long ride this week
    Not feeling the swim today, cancel it
    I'll give the strength a miss this week
    Take the ride off Saturday
    Forgot my kit so no run today
    Dump tomorrow's core
    Get rid of Sunday's mobility
    I won't make the intervals, just delete them
    the pool is shut all next week
    pool closed this week for maintenance
    bike's at the mechanic until tuesday
    no bike until next week, it's being repaired
    bike's in the shop until friday
    my bike is in the shop till sunday
    i'd like to give the gym a miss next week

- ask: Add a session
  unless: (?<!is |today )(?:a|another|extra) (?:rest day|day off)
  asked: >-
    A short easy extra is fine if you feel fresh, and still have a day of rest that week. Extra hard or long
    work adds more risk than fitness. Name the session and its day, and I can add it.
  then: add
  like: |
    add an easy run on friday
    can i add a swim tomorrow
    put in a 30 minute run today
    i want an extra ride on sunday
    add yoga on monday
    give me a strength session for tonight
    schedule a 45 min easy bike on thursday
    i have a spare hour tomorrow, add something
    squeeze in another run this week
    add a tempo run on saturday
    can you put some intervals in on wednesday
    id like to do a 10k easy run on my rest day friday
    add a core workout today
    stick a recovery jog on monday
    throw in some hill repeats next tuesday
    book me a mobility session tomorrow
    add yasso 800s on thursday
    i want to run on friday too
    add an ftp test on saturday
    im free today and fancy a short run, can you give me one
    plan an open water swim for sunday
    add a 2 hour ride on saturday
    one more swim this week please
    add a run tomorrow
    add a 30 min easy run on monday
    can you add a swim on friday
    i'd like an extra run this week
    add a strength session on thursday
    put a bike ride on sunday
    can i add a short run today
    add a 5k easy on saturday
    schedule a yoga session for tomorrow
    give me an extra session on friday
    add an hour on the bike wednesday
    can i get another swim in this week
    put a recovery run in on monday
    i want to add a long ride on saturday
    add some mobility tonight
    fit in a 20 minute jog on friday
    add a hill session next week
    i've got some free time on monday, can you add an easy run
    could you put an extra swim in on sunday
    i'd like to add 30 minutes of strength on friday
    can i have a short bike on thursday as well
    add an easy 40 min run to friday
    can i have a second swim on friday
    another strength session on sunday please
    can i get a third ride this week
    id like one more gym session on monday
    pop a yoga session on sunday
    chuck in an easy 6k on friday
    can you slot in a short spin tomorrow
    i fancy a swim on saturday, add one
    extra core on wednesday pls
    give me some strides tomorrow
    i want a 40 minute recovery ride friday
    could i do a short run on my day off tomorrow
    id like to run tomorrow too
    set me up with a turbo session tonight
    put a 5k time trial on saturday
    schedule a css test next tuesday
    can we add a stretch session today
    im running 8k with a friend on friday, add it
    include an easy jog monday
    can you give me an easy run on monday
    give me a 45 minute ride on thursday
    could you give me an extra swim friday
    a mate asked me to run 40 minutes on thursday, put that in
    fancy an easy 5k on friday, can you pop it in
    my mate wants to ride 2 hours on sunday, add that
    could i get a yoga session tomorrow
    ive got a spare 40 mins on monday, give me a run
    chuck in an extra swim saturday
    id like some core work on thursday too
    schedule a 30 min recovery spin for monday
    put hill repeats in next tuesday
    tack a short run on after saturdays ride
    put a 20 minute run off the bike on saturday
    bolt a 10 min jog onto the end of the ride tomorrow
    id like to jog parkrun this saturday, put it in
    friends are riding for 90 minutes on sunday, add that
    going for a swim with my daughter on monday, add it
    i want an additional run on saturday
    can i fit in a gym session friday
    pencil in an hour easy on the bike monday
    throw in some strides tomorrow
    give me something to do today
    i feel like running today, can i have 30 mins
    slot a stretch session in tonight
    book me an open water swim on saturday
    i want to do an extra 6 miles on monday
    add 5k tomorrow
    extra easy run on wednesday please
    can i have a second swim on saturday
    plan a 2 hour ride for monday
    add mobility tonight
    id like a recovery jog on monday
    schedule an ftp test for tuesday
    i want to swim on sunday as well
    im free on saturday, put something in
    tack a 10 minute run onto tomorrows ride
    add a 20 min run to sundays bike
    i've got a spare hour monday, give me a run
    throw in a swim on sunday
    can i get some yoga on wednesday
    fancy a little jog today, put one in
    pop a core session in tomorrow
    one more ride this week please, friday
    schedule 30 mins easy on saturday
    tack a short run on to saturday
    book me a turbo session thursday evening
    i'd like an additional strength workout monday
    slot in hill reps next wednesday
    mate's invited me for a 2 hour ride sunday, put it in
    any room for a yoga class monday night
    since today's a rest day can i sneak in 3 easy miles
    instead of resting monday i want an hour on the bike
    don't fancy resting, give me something short today
    i'd like a 20 minute jog straight after the long ride
    extra swim saturday please
    stick a 5k on monday
    i want to run today even though it's a rest day
    could you give me a stretching session tonight
    include a 90 minute ride on friday
    got a free morning tomorrow, add something easy
    fit another run in on saturday
    give me a bonus core workout sunday
    add a 20 minute swim after saturday's run
    add 15 minutes of core after the intervals
    add a 40 minute ride before the swim
    Sun's out, can I have a ride tomorrow as well
    Chuck in 30 minutes easy on Monday
    I'd love a swim on Saturday too
    Can you find room for a recovery jog Monday
    Give me something to do today, 40 minutes
    Put an hour's run in for April 3
    One extra gym session on Saturday please
    squeeze in a gentle 5k on saturday
    can you squeeze an easy 4 miles in on monday for me
