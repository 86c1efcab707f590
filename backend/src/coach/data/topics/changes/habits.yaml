- ask: Change my weekly hours
  unless: used to (?!.*now), hours last week, work \d+ hours,
    pros?, people, elites?
  then: hours
  like: |
    i can train 8 hours a week now
    drop me to 5 hours a week
    set my weekly hours to 7
    i only have 4 hours per week from now on
    increase to 10 hrs a week
    new job, cut my training to 5h weekly
    make it 9 hours a week
    add an hour a week
    i have more time now, up to 12 hours
    reduce my plan by 2 hours a week
    change hours to 6
    lets go with 8 hours
    cant manage 9 hours any more, 7 is realistic
    bump my weekly training time to ten hours
    from next month i can only do 5 hours a week
    change my hours to 8 a week
    i can only do 5 hours a week now
    increase my training to 10 hours per week
    i want to train 7 hours a week
    drop my weekly hours to 4
    set me to 9 hours
    i've got time for 12 hours a week now
    cut me down to 6 hrs weekly
    can we go up to 8 hours a week
    reduce weekly hours to five
    up my hours to 10
    from now on 5h a week
    work's calmed down so i can do 8 hours a week
    new baby, need to drop to 4 hours a week
    can you bump me up to 9 hours
    i'd like to go down to 5 hours per week
    let's do 7 hours a week from now on
    i can manage 10h/week now
    one more hour a week
    an hour less each week please
    2 fewer hours per week
    take an hour off my weekly total
    9 hours is too many, go to 7
    8 hours is more than i can do, make it 6
    seven hours is too much for me, can we do five
    i can handle more than 6 hours, try 8
    cap my training at 5 hours
    10 hours weekly from here
    scale me back to 4h
    i can spare 8 hours now
    max 6 hrs a week please
    up the volume to 7 hours
    make hours training 7
    change weekly hours to 9
    new job, realistically ive only got 4 hours a week from now on
    kids are back at school so i can manage 8 hrs weekly
    bump me up to seven hours a week
    9 hours is too much, take it down to 7
    knock an hour a week off
    cap my weeks at 5h
    take an hour off each week
    two fewer hours a week please
    eight hours is too much, six would suit me
    seven hours is more than i can handle, make it five
    six is too many hours, lets say 4
    i could stretch to 10 hours
    ive got time for more, go to 9 hrs
    reduce my training time to 5 hours
    from next week i have 12 hours available
    my weekly limit is 6h now
    increase my hours a little
    6 hrs/wk from now
    drop me to 8 hours
    i can commit 10 hours per week
    id like to train less, about 4 hours
    my hours should be 7 not 6
    nine hours is wrecking my home life. seven is what i can give
    six hours is too many, five is realistic
    i can spare 8 hours
    down to 6.5 hours please
    up it to 10 hours
    7 hours is all i have
    let's drop to 7 hours
    drop to 7.5 hours
    go down to 5 hours
    cut me back to 8 hours
    i can only manage four hours a week now
    bump me up to 11 hours
    new job, 5h weekly is my ceiling
    let's try 7 hrs a week
    i have two more hours a week to give
    cap the weeks at 8 hours
    scale training to 6.5 hours
    increase to 10 hours
    realistically i'm managing five hours a week. rebuild around that
    replan for 8 hours weekly
    budget me six hours a week
    no more than 8 hours please
    i've got more time now, ramp it up to 7
    10 hours is doable for me now
    limit me to 5 hours
    my week can take 12 hours
    three hours a week is my lot
    i'd like to train a bit less, say 8 hours
    make the plan 7 hours
    work's calmed down so give me 8 hours a week
    Baby's arriving so I need to go down to 4 hours a week
    Retired now, I can give it 12 hours weekly
    Weekly limit 6h
    Can we go to ten hours per week
    Knock two hours off each week

- ask: Change my training days
  then: weekdays
  like: |
    i cant run on tuesdays anymore
    no more training on mondays
    make friday my rest day every week
    i can train on wednesdays now
    i only have 45 minutes on thursdays from now on
    never schedule anything on sundays
    i want mondays off permanently
    add saturday as a training day
    weekdays i only have an hour
    i now have 3 hours on saturdays
    keep fridays free going forward
    i can only train tuesday thursday and sunday
    my shifts changed, wednesdays are out for good
    take thursday out of my available days
    i work every saturday now
    fridays are free again each week
    limit tuesdays to 30 mins
    i want to train 4 days a week
    can i run only three days per week
    change my rest day to monday
    no weekends from now on
    i can't train on mondays any more
    i can no longer run on thursdays
    make monday my rest day
    i want fridays off every week
    wednesdays don't work for me now
    i can run on fridays now too
    no training on sundays from now on
    i only have 30 minutes on tuesdays
    stop putting runs on wednesdays
    i can't do weekends anymore
    i have 2 hours available on saturdays now
    always keep sunday free
    i want to run 4 days a week
    can i go down to 5 days a week
    remove tuesdays from my schedule
    i've started a course on monday nights so i can't train mondays
    thursdays are no good for me from now on
    i can't ever run on fridays
    i can train on mondays now as well
    tuesdays i only ever have 40 minutes
    can we keep saturdays free every week
    make wednesdays 45 mins max
    cap thursdays at an hour every week
    i can do mondays but not tuesdays now
    i can only swim on tuesdays and fridays
    no swims on mondays
    i want to train fridays instead of thursdays
    mondays are out from now on
    i need wednesdays off going forward
    free up my fridays
    i get two hours on thursdays now
    sundays max 90 minutes from now on
    never on a monday please
    new shift pattern, no tuesdays
    open up fridays for training
    can saturday be my regular day off
    make my weekday runs shorter
    weekday sessions need to be 45 mins max
    mondays dont work for me any more
    i have college every thursday now so no training then
    i want friday as my rest day every week
    i can only do 45 minutes on weekdays
    from now on i can train on mondays too
    never schedule anything on a wednesday
    tuesdays im limited to half an hour
    make monday my regular rest day
    i want sunday as my usual day off
    fridays should be my standing day off
    my fixed rest day should be wednesday
    i have the kids each thursday so keep it clear
    choir every wednesday so leave it empty
    on mondays ive only got 30 minutes
    thursdays are limited to 40 min
    i can do up to 4 hours on saturdays
    i can only train tuesday thursday saturday and sunday
    keep my fridays free
    weekends are out from now on
    i work late on tuesdays so nothing then
    wednesdays have opened up for me
    no more training on sundays
    no running on fridays please
    i cant do mornings or evenings on thursdays any more
    please stop putting things on mondays
    can i have every saturday off
    id like to train on wednesdays as well from now on
    monday is now my day off
    tuesdays are no good going forward
    night school means no more thursday runs
    new job means no more monday sessions
    four runs a week max going forward
    i want to run just 3 days a week
    thursdays never work for me
    i can't train on fridays from now on
    make monday my permanent rest day
    i only have 45 minutes on tuesdays going forward
    i'm free on wednesdays now
    keep sundays clear every week
    only tue thu sat and sun from here
    night class every monday so no training then
    saturdays i can do up to 4 hours
    stop giving me stuff on fridays
    can i train mondays too, they've freed up
    fridays have opened up for me
    the pool's dropped its friday sessions for good, so never schedule swims that day
    never put anything on a tuesday again
    i work saturdays now
    wednesday is my day off from here on
    no more weekend training
    i need two fixed rest days, monday and friday
    Fridays are family night, never schedule anything
    My rota changed, I can't do Tuesdays any longer
    From now on I can train on Mondays
    Take Thursdays out of my plan permanently
    I'd like Sundays off every week
    Wednesdays I only ever have 30 minutes
    i'm in the office every tuesday starting next week, so nothing on those days

- ask: Change my long-run day
  then: longDay
  like: |
    i want my long run on saturdays
    always put the long run on friday
    make sunday my long ride day
    long runs on saturday from now on
    can my long run be on saturday every week
    switch my long run day to thursday permanently
    i prefer long rides on sundays
    move all my long runs to saturday
    sundays dont work for long runs any more, use saturdays
    set long ride day to saturday
    going forward do the long one on mondays
    can my long runs be on saturdays
    i want to do long runs on friday from now on
    change my long run day to saturday
    make saturday my long run day
    long rides on sundays please
    always do the long ride on saturday
    i'd prefer my long run on sunday every week
    move my long run to saturdays permanently
    sundays are family day, can the long run always be saturday
    i'd like my long runs on fridays going forward
    from now on put the long ride on sunday
    sundays are family time, i want my long runs on saturday going forward
    always put the long ride on sunday
    make friday my long run day
    id prefer long runs on saturdays permanently
    i work weekends so the long runs have to be on tuesdays
    my shifts changed, long runs need to be fridays
    i prefer doing my long run midweek, wednesdays ideally
    saturdays suit me better for long runs
    set my long day to thursday
    can the long run be on a monday each week
    make the long ride saturday from next week on
    long run on fridays starting next week
    the long ride should always be saturday
    my long run should always be on sunday
    i coach soccer on sundays now, so make saturday my regular long day
    long runs on saturdays from now on
    i'd prefer my long ride on sundays
    make friday my regular long run day
    sundays don't suit for long runs anymore, use saturday
    always go long on monday
    Church on Sundays, so long runs on Saturday going forward
    Permanently move the long ride to Sunday
    My long day should be Friday

- ask: Add a weekly club session
  then: fixedSession
  unless: used to, room for, ^(?!.*(?:every|each|weekly|from|start)).*(?:(?:this|next) \w+day|tomorrow|tonight)
  like: |
    i have run club every tuesday
    i do track with my club on thursdays, 60 minutes hard
    masters swim every monday night
    i ride with a group each saturday for 3 hours
    add parkrun every saturday
    build the plan around my wednesday club run
    i have a spin class on tuesdays
    put a weekly yoga class on fridays
    i run with friends every sunday, easy hour
    my tri club swims thursday evenings, keep that in
    standing session: intervals with the club each wed
    i see a personal trainer for strength every monday
    i joined a running club that meets on tuesday nights, can you fit that in
    i play football every thursday, work around it
    i run with my club every tuesday
    i have track every wednesday evening
    i do a group ride every sunday
    club run on thursdays, can you include it
    i swim with a masters group on mondays
    every saturday i do parkrun, put it in the plan
    tuesday is club night each week
    i go to a spin class every friday, 45 mins
    can you plan around my thursday club intervals
    i've joined a tri club, they swim every tuesday for an hour
    i have a weekly tempo with my running group on wednesdays
    i've started going to a club session on tuesday nights, can you work it in each week
    my club does intervals every thursday
    every sunday i ride with a group for 2 hours
    i coach and run with the club on wednesdays
    i run parkrun each saturday, can you include that
    i always do parkrun on saturdays, work it into the plan
    can my weekly club ride on sunday be part of the plan
    i play netball every wednesday
    tennis every sunday morning, plan around that
    i have pilates each thursday for 45 min
    weekly chaingang on tuesdays
    i commute by bike every friday, 60 mins
    i do crossfit on mondays every week
    ive joined a masters squad, tuesday nights for an hour
    i do parkrun every saturday, can you include it
    theres a group ride each sunday, about 3 hours
    started going to run club on thursdays
    i play five a side every monday night
    i have a spin class every friday at 6
    tuesday evenings i run with the local club
    theres a coached swim on wednesdays i always go to
    our chaingang goes out thursdays for 90 minutes
    social run on mondays, easy 45 min, keep it in
    i do track with my club every tuesday
    masters swim is thursdays 7pm for an hour
    i want parkrun in every saturday
    sunday group ride each week, about 3 hours
    i play five a side on mondays, work around it
    joined a tri club that swims wednesdays
    wednesdays i run with a group, 45 min easy
    spin class every friday from now on
    i've signed up for coached swims on tuesday nights
    lock in thursday club intervals each week
    Run club meets Monday evenings, include it
    I've got a regular Saturday ride with mates
    Every Wednesday I swim with a squad for 75 minutes

- ask: Remove my club session
  then: noFixedSession
  like: |
    i left the running club
    no more club night on tuesdays
    take out my weekly group ride
    stop scheduling the masters swim
    remove the fixed session
    club has finished for the season
    i quit the club, remove tuesday track
    remove my weekly club run
    i'm not going to masters any more
    delete the recurring session
    ive quit the running club
    masters has finished for the season, take it out
    not going to track night any more
    i've left the running club
    club night has finished for the season
    take my weekly masters swim out

- ask: Turn strength off
  then: strength
  needs: strength, gym, weights?, lift\w*(?! an? ), core, s and c
  like: |
    no more strength sessions
    remove all the gym work from my plan
    i dont want strength training
    stop giving me strength
    i do my own lifting so take strength out
    put strength back in my plan
    turn strength on
    i want strength sessions again
    get rid of the weights sessions for good
    add strength training to my plan every week
    remove strength from my plan
    i don't want any strength sessions
    turn off strength training
    no gym work please, ever
    can you take out all the strength
    stop scheduling strength
    add strength back in
    i don't want to do strength anymore
    i do my own gym programme so take strength out of the plan
    i hate the strength stuff, get rid of all of it
    can you include weights in my plan
    id like strength sessions back
    just running please, no gym
    swim bike run only, lose the weights
    i already go to pilates so ditch the gym work
    stop giving me strength workouts
    i do crossfit so i dont need your strength sessions
    take all the core and weights out
    put strength work into my weeks
    no gym stuff at all thanks
    i'm never doing the gym sessions, take them all out
    remove all of the strength workouts
    no more gym sessions please
    i do my own lifting so leave it out of the plan
    i want weights included from now on
    I see a PT so I don't need your strength work
    Can you drop the gym stuff altogether
    Switch strength training back on

- ask: Update my FTP, CSS or heart rate
  unless: used to, want to (?:get|be|weigh|lose|reach), is that, today was, 20 minutes (?:at|averag\w+|power)
  then: figure
  like: |
    my ftp is now 260
    the ftp you have is out of date, it is 245
    set ftp to 215
    new ftp 250 watts
    did a ramp test and got 238
    update my css to 1:45
    my swim threshold is 1:52 per 100
    my max heart rate is 188
    set my threshold hr to 168
    my lthr is 171
    i weigh 72 kg now
    update my weight to 165 lbs
    change my threshold pace to 4:50 per km
    zwift says my ftp went up to 270
    css is now 1:58
    bump ftp by 10 watts
    lower my ftp to 220
    max hr 192
    im down to 68 kilos, please update
    ftp 255
    my threshold is 7:45 per mile now
    my ftp is 250 now
    update my ftp to 235
    set my ftp at 265
    new ftp is 280
    ftp test came out at 242
    change my css to 1:50
    my css is 1:48 now
    my max hr is 185
    set max heart rate to 190
    threshold heart rate is 165
    i weigh 80kg
    my weight is 150 pounds now
    set threshold pace to 5:05/km
    just tested, ftp 248w
    please put my ftp up to 240
    new css 1:55/100m
    did a test on zwift last night, ftp is now 255
    can you change my ftp to 220, 230 feels too high
    my css came out at 1:42
    i've lost a bit, weight is 70kg now
    my watch says my max hr is 194, can you use that
    ramp test gave me 248 this morning
    down to 71 kilos now
    saw 192 on my strap, update my max hr
    retested css and got 1:48
    zwift bumped my ftp to 238
    my lthr is 168
    ftp test came out at 255
    the test gave me 262 watts
    new css 1:52
    my threshold pace is 5:00/km now
    i weigh 82kg
    put my max heart rate at 185
    ramp test says 245
    ftp's gone up to 251
    new css 1:48
    my max hr is actually 188
    lab test put my threshold heart rate at 168
    i'm 72 kilos now
    set threshold pace to 5:05
    zwift bumped me to 240 watts

- ask: Switch my units to miles
  then: setting
  like: |
    switch to miles
    use kilometres please
    show everything in imperial
    change to metric
    i want polarized training
    switch my plan to pyramidal
    use block mode
    deload every 3 weeks
    give me a recovery week every third week
    change the deload rhythm to 5 weeks
    i bought a treadmill
    i have a turbo trainer now
    i joined a gym
    i dont have dumbbells any more
    i prefer miles not km
    i have resistance bands at home
    change units to miles
    can you use km instead
    i want paces in miles from now on
    switch me to polarized
    change plan mode to linear
    i want a deload every 4 weeks
    make recovery weeks every 3 weeks
    i now have a treadmill at home
    i've got access to a gym now
    i sold my turbo
    i think in miles not km
    can everything be in kilometres please
    just bought a turbo trainer
    i want to try polarized
    give me a recovery week every 3 weeks
    i think in miles, change it
    show everything in km
    go imperial
    i've bought a turbo trainer
    make the plan polarized
    recovery week every third week please
