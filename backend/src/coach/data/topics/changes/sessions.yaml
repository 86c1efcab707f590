- ask: Make a session shorter or longer
  unless: weekdays, the runs, my runs, all the,
    (?:every|each) \w+day i,
    \d x \d, 1 session
  asked: >-
    Shortening a session costs little and beats skipping it. Going much longer than planned adds risk, above
    all in running. Give me the minutes or the distance, and I can fit it.
  then: resize
  like: |
    i only have 40 minutes today
    make tomorrow shorter
    cut sunday to 15k
    shorten the long run to 90 minutes
    make todays run 10 minutes shorter
    can only do half an hour tonight
    squeeze todays run into 35 minutes
    extend saturdays ride to 3 hours
    make the long run 18 miles
    im short on time today
    tomorrow i can do 30 minutes
    the long run is too long, make it 2 hours
    add 15 minutes to tomorrows run
    i want to run longer on sunday
    cap thursday at 45 min
    ive got an hour max tomorrow
    reduce the swim to 30 mins
    can you trim todays session
    need something quick today
    make it shorter
    45 minutes is all i have on wednesday
    2 hour meeting today so only 40 minutes to run
    can i make tomorrows easy run 10k
    cant train for more than 30 min tomorrow
    halve the long run this week
    lunch break is 25 mins, fit todays workout into that
    change fridays run to 50 minutes
    i have more time on saturday, make the ride longer
    bump the long run up to 25 km
    keep sundays ride under 2 hours
    knock 20 minutes off tonight
    slept 5 hours, only have 40 minutes today
    make it 40 minutes
    can todays be 5 miles instead
    i've only got 30 minutes today
    only have 45 mins tomorrow
    can you shorten today's run
    make sunday's long run 2 hours
    cut today's session to 20 minutes
    shorten saturday's ride to 2 hours
    i only have an hour for the long run
    make tomorrow's run 8k
    can the long run be shorter this week
    reduce sunday to 10 miles
    make today's run longer
    extend tomorrow to an hour
    i want to do 25k on sunday
    not much time today, 25 min max
    cut the swim down to half an hour
    can i do 60 minutes instead of 90
    limited to 40 min on thursday
    long run needs to be under 90 mins this weekend
    pressed for time, shorter version please
    add 10 mins to today's run
    make saturday's bike 3 hours
    got 20 mins, what can i do today
    trim tomorrow by 15 minutes
    meeting ran over and i've only got 35 minutes, can you fit today's run into that
    can sunday be 16k instead
    i need tomorrow's ride to be an hour max
    could we make the long run a bit shorter
    today has to be quick, 20 mins
    make saturday 90 minutes
    can the swim be 30 mins today
    i'd like to stretch sunday to 2 and a half hours
    add 3k to saturday
    add 2 miles to tomorrow
    take 2k off sundays run
    take 20 mins off the long run
    chop the long run in half
    tack 5 km onto the long run
    drop the long ride to 90
    can sunday be 14 miles instead of 12
    bring the long run down to 75 minutes
    cut the long ride to 2 hours
    make the session 40 minutes
    cut the session to an hour
    shorten the session
    can the session be 30 mins
    add 5k to saturdays run
    add 4k to sunday
    add 10k to the ride
    make tomorrows swim 2500m
    can the swim be 1500m on friday
    i want to ride for 3 hours on saturday
    ive got 25 mins between meetings today
    need to be done in an hour on sunday
    can saturday be 2 hours tops
    trim tomorrow a bit
    lunch break only today so 35 min
    id like to go 20k on sunday rather than whats planned
    add 15 min to the long run
    only have the pool for half an hour tomorrow
    pushed for time today, got a quicker version?
    stretch saturdays ride to 3 hours
    i need to be finished in 45 minutes today
    has to be done in 30 min tomorrow
    must be back home within an hour on saturday
    ive got a 20 minute window tonight
    40 mins is all i have
    cap sunday at 15k
    limit the ride to two hours on saturday
    keep the long run to 12 miles this week
    can tomorrow be a quick one
    chop the swim in half
    knock 10 mins off today
    i want to go further on sunday, 25k
    make the long run 18k rather than whats down
    can i do 90 minutes instead on friday
    short on time tomorrow
    condense todays workout
    make saturdays ride 100k
    sunday needs to be no more than 90 min
    can the swim be 1000m today
    reduce tomorrow to 8k
    i have an extra half hour on sunday, extend the run
    an hour max tomorrow
    45 minutes tops tonight
    id like a longer ride this weekend
    can we cut friday down a little
    too much, lop 30 min off
    feeling great, tack 15 minutes onto my next easy run
    too long, chop 20 minutes off it
    put another 10 minutes on my next run
    only got half an hour tomorrow
    cap sunday at 90 minutes
    can saturday's ride be 3 hours
    knock 15 minutes off thursday
    make the long run 16k
    tight for time friday, 25 min max
    stretch tomorrow's run to an hour
    lunch break is 40 mins, fit today's session in it
    i want to go a bit further on sunday
    squash the swim into 20 minutes
    add 20 minutes to saturday's ride
    only 20 minutes spare before work tomorrow
    i'm on call saturday so nothing longer than an hour
    tomorrow's 70 minutes is too much, 45 is doable
    i need to be done within 50 minutes on thursday
    have to be at brunch by 10 sunday, so 75 minutes is my limit
    got to collect the kids at 4 so 35 minutes tops today
    tomorrow needs to fit in 30
    can you condense thursday
    saturday i've time for 4 hours, use it
    bring sunday down to 12 miles
    reduce tomorrow's run to 5k
    quick version of today please
    round sunday up to 22km
    shrink friday's swim
    Short on time today, what can I do in 25 minutes
    Tomorrow I can spare 45 at most
    Sunday's too long for me, 90 minutes please
    Can the ride be an hour less
    I'd like Friday's run to be 8k
    Cut tomorrow in half
    Lengthen Saturday by 30 minutes
    Could you abbreviate today's swim
    halve this weekend's ride
    halve the swim

- ask: Make a session easier
  unless: less running,
    run down,
    (?:to|for|with) an? \w+ (?:spin|ride|swim|bike)
  asked: >-
    If you are sore, short of sleep or still tired after the warm-up, go easy: it costs you nothing. Otherwise
    start at the slow end of the range. Tell me to make it easier, and I will.
  then: easier
  like: |
    make today easier
    can tomorrow be an easy run instead
    swap the intervals for an easy run
    im not up for tempo today, something gentle please
    tone down thursdays session
    legs are heavy, lighten todays workout
    ran hard yesterday, make today easier
    no hard stuff today please
    turn tonights session into a recovery jog
    dial back the ride tomorrow
    too tired for intervals, can i just jog
    todays workout looks too hard
    take the intensity out of friday
    make it easier
    swap today for a recovery spin
    i slept badly, go easy on me today
    less intense tomorrow please
    can we do fewer reps today
    feeling flat, change the hills to easy
    im sore, can we make todays run a gentle one
    replace the threshold session with zone 2
    ease off the long run this weekend
    can you make today easier
    make tomorrow's session easier
    i'm tired, can today be easy
    change today's intervals to an easy run
    can i just do an easy run instead today
    legs are sore, make today lighter
    i don't feel up to the workout, give me something easier
    can we go easy tomorrow
    turn thursday into an easy day
    dial it down today
    today's session is too hard
    take it down a notch for tonight
    make the ride easy today
    feeling rough, easy version please
    swap the tempo for something easy
    knackered, can we tone today down
    i didn't sleep and my legs are toast, can today be easy instead
    not feeling the intervals today, can we do something lighter
    can you ease up tomorrow's session
    make today an easy run
    i'm still sore from sunday, go easier today please
    can we skip the hard bit and just run easy today
    make the long run easier
    make the tempo run gentler
    can the long ride be more relaxed
    make the fartlek easier
    swap tomorrows hills for an easy jog
    change thursdays tempo to a gentle flat run
    trade the intervals for easy miles
    shattered, can i do less today
    so tired, can we cut todays session back a bit
    exhausted, give me something light
    can today be a bit less
    wiped out, just want a gentle jog today
    no energy, can you soften todays workout
    not feeling it, go gentle today
    heavy legs, can we drop the intensity
    water down tomorrows workout
    hungover, make it gentle
    can i do an easier version of the intervals
    id like a lighter session thursday
    bit sore, take the edge off today
    slept terribly, can you tone today down
    not up for intervals, just give me something gentle
    still sore from the weekend, go easy on me today
    take the intensity out of tomorrow
    bit hungover, lighter session pls
    i dont have a hard session in me today
    can we dial tomorrow down
    legs are like lead, something lighter today please
    change the tempo to an easy jog
    go gentle on me thursday
    fewer reps today please
    downgrade tomorrow to recovery
    take the sting out of tomorrow
    legs are toast, tone down thursday
    can the intervals be less brutal
    go gentle on me today
    no intensity tomorrow please
    water down tuesday's session
    soften the next workout
    too hard, easier please
    that workout looks too tough, give me a gentler one
    can you knock tomorrow down a level
    i slept badly so just easy today
    keep thursday low key
    fewer reps tomorrow please
    still sore, dial back today's session
    Bit hungover, make today gentle
    Thursday looks savage. Can you take it down a peg
    Swap the intensity tomorrow for something relaxed
    Ease off the next run please
    no speedwork tomorrow, just a plod

- ask: Make a session harder
  unless: week harder, plan
  then: harder
  like: |
    make today harder
    i feel great, give me a tougher session
    tomorrows workout looks too easy, step it up
    can i have more reps on thursday
    level up the intervals
    make it more challenging
    i want a harder run today
    bump up the intensity on friday
    give me something harder tomorrow
    push me more in tonights session
    can you make the tempo tougher
    can you make tomorrow harder
    today's session is too easy
    give me a harder workout today
    i feel strong, can we step up thursday
    make the intervals harder
    more reps please today
    can today be more intense
    i want to push harder in tomorrow's run
    crank up tomorrow
    can i add a couple of reps today
    spice up thursdays run
    beef up todays ride
    i want more of a challenge today
    legs feel amazing, can today be tougher
    feeling great, give me more of a challenge today
    can you spice up thursdays workout
    tomorrow looks too easy, crank it up
    tomorrow looks too soft, toughen it up
    give me more reps on thursday
    i want a beefier session today
    level up friday's swim
    spice up tomorrow's workout
    feeling strong, crank up today's ride
    beef up the next interval session

- ask: Do another session instead
  unless: rest day, day off, (?:for|with) (?:a )?rest
  asked: >-
    Now and then, yes. Match the minutes and the effort, and keep your long and key sessions in their own
    sport where you can. Tell me what you would like in its place.
  then: replace
  like: |
    can i swim instead of running today
    swap tomorrows run for a bike ride
    replace the intervals with hill repeats
    change todays ride to a run
    id rather do a fartlek than the track session
    can i do yoga instead of strength today
    pool is closed, give me a run instead
    switch fridays swim to a ride
    i want to cycle today rather than run
    turn thursday into a tempo run
    can i do a tempo in place of the 400s
    give me an indoor version of tomorrows ride
    substitute the run on wednesday with a swim
    give me a different workout today
    i dont fancy hills, something else please
    make todays session a treadmill one
    can i walk instead of todays run
    do a turbo session instead of the long run
    change tomorrows easy run to intervals
    knee needs a break from impact, bike instead tomorrow
    no gym today, need a bodyweight alternative
    can i ride instead of run today
    swap today's run for a swim
    replace tomorrow's run with a bike
    can i do the elliptical instead of today's run
    change the swim to a run
    i'd like to do hills instead of intervals
    can i cycle tomorrow instead
    turn today's ride into a run
    replace the strength with yoga
    can't swim today, can i bike instead
    do a tempo instead of the fartlek on thursday
    can i swap my run for a spin
    give me something else instead of the track session
    switch tomorrow to a swim
    can i do a different session today
    the pool's closed, can i run instead today
    could i swap tomorrow's easy run for a bike ride
    i'd rather swim than run on friday
    can we replace today's intervals with a tempo
    my bike's broken, change today's ride to a run
    bike's in the shop, can i run today instead
    pool closed, give me something else for today
    id rather do hills than the tempo
    too icy out, can i swim instead of running today
    bored of fartlek, got anything different for thursday
    change tomorrows ride to a run
    can i have a different workout tomorrow
    got anything else for thursday
    not feeling the hills, give me an alternative
    turn fridays run into a ride
    id like to do yoga rather than the strength
    can i do it on the bike instead of running tomorrow
    no pool access today, swap the swim for a run
    make tomorrow 6x800
    change thursday to 5 x 1k
    i want to do a fartlek on friday rather than the easy run
    make the ride an indoor session
    id prefer a swim to tomorrows run
    substitute a bike for the recovery run
    can i walk instead today
    change friday to an easy spin
    swap tomorrow for a gentle swim
    turn the run into a recovery ride
    turn my next interval session into a plain easy run
    convert the next tempo into a steady jog
    can i cycle tomorrow rather than run
    change the hills to a flat tempo
    pool's closed, give me a run instead
    turn friday's run into a swim
    bike's in the shop, replace saturday's ride with a run
    i'd prefer a fartlek to thursday's intervals
    something different for tomorrow please
    yoga in place of strength on friday
    replace the weekend's long ride with a 90 minute turbo
    could tomorrow be a flat easy run instead
    no track access, give me something else for tuesday
    i'd sooner swim than ride today
    make thursday a bike session rather than a run
    switch tomorrow's intervals for hill reps
    trade the tempo for an easy jog
    got an alternative to today's workout

- ask: Make this week easier
  then: easierWeek
  unless: too (?:light|easy|soft), harder, tougher, challenge
  like: |
    i need a lighter week
    make next week easier
    can we take it easy this week
    this week is too much, cut it back
    give me a recovery week now
    work is crazy this week, reduce the training
    tone down the rest of the week
    can next week be a deload
    scale this week back
    i only have 3 hours this week
    next week i can only train 4 hours
    no hard sessions this week please
    im exhausted, back off for a few days
    busy week coming, shorten everything
    can you make this week easier
    i need an easy week
    make next week lighter
    this week is too hard
    can i have a recovery week this week
    i'm swamped this week, cut the training down
    reduce this week's volume
    only got 4 hours this week
    can we dial back next week
    take it easy on me this week
    next week has to be light, big deadline
    exams next week so keep it light
    family visiting this week, go light
    hectic week ahead, can you trim it
    next week needs to be an easy one
    ive got a lot on next week, less training please
    stressful week, can we back off
    can i have a down week now
    i need a breather this week
    halve this weeks training
    cut next week down
    run down, lighten the rest of the week
    bring my recovery week forward to this week
    go easy next week, im on nights
    this week looks like too much
    dial everything down until the weekend
    tough week, ease everything off
    scale it all back for the next few days
    work is mental this week, can you scale it back
    i need a down week now
    im fried, lighten the rest of the week
    can next week be a recovery week
    only got about 3 hours this week
    go easy on me this week
    exams next week, keep it light
    pull the volume back for the rest of the week
    halve next week
    this week looks too heavy
    give me a lighter week next week, its half term
    an easier week please, work is crazy
    go light for the rest of the week
    crazy week at work next week, scale it back
    take the edge off this week
    only got 3 hours next week
    dial this week down a notch
    take 20% off everything next week
    take out all the hard stuff next week
    cut this week by 30 percent
    only easy stuff until sunday please
    half term next week, kids at home, keep things light
    deadline week, keep the training minimal
    can this be a recovery week instead
    reduce the load for the next few days
    i'm frazzled, lighten the week
    less volume next week please
    next week is mad so trim it all down
    I'm swamped until Sunday, make it a light week
    Could next week be a gentle one
    Back things off this week, I'm drained
    Cut this week's volume

- ask: Make my plan harder or easier
  then: hours
  like: |
    the plan is too easy
    this plan is too hard for me
    i want to train more
    can you increase my volume
    its all too much, i cant keep up
    i want more mileage
    make my training harder overall
    the training feels too light in general
    i need to train less
    can you push me harder in general
    reduce my training load
    i want to change my weekly hours
    my plan is too easy
    the training is too hard
    can you make the plan harder
    make my plan easier
    i want more volume
    i'd like to run more each week
    this is too much training for me
    can you give me more miles
    give me an easier plan
    i need a harder plan
    make next week harder
    make this week tougher
    this plan isnt challenging me, step it up
    the whole plan is too much, dial it back
    i want to run 50k a week
    can i get up to 40 miles a week
    training feels easy, can we ramp it up
    i could handle more than this
    im struggling to keep up with the plan
    these weeks are too light
    the sessions are all too easy
    can you tone the plan down
    less running
    less training please
    more running please
    can all my runs be shorter
    this whole plan is too much for me
    the training feels way too easy overall
    the rides are too easy, turn them up
    the sessions arent challenging me
    tone the whole programme down
    im not coping with this plan
    everything is too hard, ease it all off
    push me harder
    the swims are too easy for me
    i can handle more than this
    can you make the plan less aggressive
    step the training up a notch
    my plan feels a bit too easy
    the plan seems too easy for me
    the plan feels too hard
    im hardly sweating in these sessions, step it up
    the whole plan is too much for me
    this programme isn't challenging
    ease everything off a bit, i'm not coping
    ramp my training up
    overall it's too gentle
    bike workouts feel soft. make em tougher
    my runs all feel too gentle, step them up
    next week looks too light, i want more of a challenge
    this week is too easy, give me more
    i'm ready for a heavier load
    it's all a bit much, dial the plan down
    i'm struggling to keep up with the training, make it more manageable
    I finish everything feeling fresh. Push me more
    This is more than I bargained for, tone the plan down
    Make my training tougher
    I want a gentler programme overall
    Sessions are all too easy for me

- ask: Log a workout
  unless: >-
    (?:did|have|has) not (?:\w+ )?(?:do|done|run|ran|finish\w*|complete\w*|swim|ride), not done, i will, going
    to, usually, hours last week, missed, skipped,
    to be (?:done|finished), (?:like|want|need|have) to (?!log|record|mark|tick|add|stop|walk|cut), can i (?:get|do)
  then: log
  like: |
    i ran 40 minutes today
    did 8k easy this morning
    just finished todays run
    mark today as done
    log a 1 hour ride yesterday
    i swam 1500m in 35 minutes
    done
    long run done
    finished the intervals, felt like an 8
    i ran 10k in 62 minutes today
    went for a 30 min jog last night, please add it
    record 45 mins of yoga
    completed my swim
    did the gym session
    tick off yesterdays run
    i did an extra 5 miles on sunday
    rode 60km in 2h10 on saturday
    i did the long run on saturday
    add yesterdays 50 minute bike ride
    played football for an hour last night, log it
    workout complete
    forgot to log mondays run, 45 min easy
    20 minute easy jog done
    just got back from 2 hours on the bike
    mobility ✅
    ive done todays session rpe 6
    hiked for 3 hours yesterday can you count that
    smashed the tempo this morning, mark it complete
    got my run in, 55 mins
    i did an easy 10k in 62 minutes
    did a spin class today 45 min
    ran 6 miles at lunch
    can you log that i walked an hour today
    i already did tomorrows run today
    i ran 5k this morning
    did 45 minutes easy today
    just did my run
    today's run is done
    mark today's session complete
    log 30 min run
    i did a 90 minute ride yesterday
    swam 2k this morning
    ran 8 miles yesterday in 75 minutes
    finished my long run
    log yesterday's swim, 40 mins
    done with today's workout
    i went for an extra run yesterday, 35 mins
    did my intervals
    add a 10k run i did on sunday in 58 min
    completed the strength session
    i cycled 40km today
    just ran 12k in 1:10
    intervals done, rpe 8
    yesterday i did an hour of yoga, can you log it
    swim done
    did the ride this morning, 60 min, felt easy
    record a 25 min treadmill run from last night
    i did today's session already
    run complete 👍
    got the 400s done
    went for a 2 hour hike today
    went out for 50 minutes this morning, felt easy
    ran 7k yesterday in 42 minutes, can you log it
    i did the strength session
    today's done
    just finished, 55 mins, about a 6
    i rode for 2 hours on sunday, please record that
    did an unplanned 5k with a friend last night, 30 min
    mark the swim as done
    did it
    finished today's intervals
    i swam for 45 minutes this morning
    log a 10k run, 55 minutes, yesterday
    i have done my core exercises
    ive done the calf raises and squats
    did both sessions today
    all done for today
    everything done today
    got both workouts in
    put down 40 mins on the bike for yesterday
    i got out for 6k last night
    knocked out the tempo this morning
    banked 10 miles on sunday, 1h40
    ran to work today, 35 min
    managed 25 minutes today
    squeezed in a swim at lunch, 30 mins
    that's the long ride finished, 3 hours
    i only did 30 minutes of todays run
    count yesterdays 2 hour hike
    did an hour of tennis yesterday
    gym done, effort 5
    session finished, felt hard
    i rode to work and back, 50 minutes total
    add monday's 5k, took 29 mins
    please mark the intervals as completed
    played badminton yesterday for 40 mins
    played padel this morning, an hour
    just got back, 9k in 52 mins
    did the swim this morning
    rode 65km yesterday in 2h20, forgot my watch
    todays run is in the bag, rpe 6
    went for an unplanned 30 min jog at lunch
    tick off the strength
    swam 1800m in 42 min
    played football for an hour last night
    finished the intervals, brutal, 9/10
    6 miles easy this morning, 58 minutes
    did 45 mins on the turbo
    ended up running 14k with a friend last night, about 80 minutes
    went out with the club yesterday, 50 miles in 3 hours
    got 2000 yards in this morning, 40 min
    squeezed in 5k before work, 28 mins
    managed an hour on the bike
    knocked out the long run
    that's the swim done
    completed todays session
    mark tuesday as complete
    i did yesterdays run but forgot to tick it
    put down a 40 minute walk
    watch died but i ran about 50 minutes
    hiked for 3 hours on sunday
    please record a 25 min gym session
    back from my ride, 2h10, 58km
    10k done, 57:20
    ran for 35 min
    this morning: 1500m swim, 33 minutes
    just finished 8 miles in 1:18
    cycled to work and back, 50 mins total
    add yesterdays 6k run, 36 min
    did 20 mins of yoga last night
    long run complete
    did 5 miles at 10:00 pace
    did 8k at 5:50 pace
    ran 12km at 6:10 per km
    4 miles done at 9:45 pace
    did 10k at 6 min pace
    just back from 10k in 58 mins
    swam 1500m this morning, took 35 min
    got 45 minutes in on the turbo last night
    yesterday i jogged for half an hour, forgot my watch
    today's swim is done
    put down a 2 hour hike for sunday
    did an unplanned 5k at lunch, 28:30
    smashed the bike session
    60k ride monday 2h10
    managed 6 easy miles in 57 min
    count my 40 minute commute ride today
    knocked out 20 mins of core
    i was meant to rest but ran 5 miles in 48 minutes
    ended up doing 12k in 70 minutes yesterday
    8 miles this morning, 1:18
    put yesterday's 30 min swim in my log
    cycled to work and back today, 50 minutes total
    ran 5k on the treadmill in 31 minutes
    mark today as complete
    snuck in a 25 minute jog last night
    1800m in the pool today, 41 min
    finished the ride, felt like a 6
    Got 10k done before work, 57 minutes
    Watch didn't record but I swam 40 minutes
    Rode 45 miles yesterday in 2:40
    Tick off today's bike
    I went for a run on Monday, half an hour
    Please note a 1 hour spin class from last night
    6km easy, 38 min, this morning
    ran 6 miles with friends last night in 0:55, add it to my history
    ran 15k yesterday in 1:28, please add it
    please add to my log: 2 hour ride on saturday

- ask: Mark a session as not done
  then: reopen
  needs: accident\w*, mistake\w*, untick, unmark, reopen, not done, (?:tick|mark|logg)ed
  like: |
    i marked yesterdays run done by mistake
    ticked off the swim by accident
    i accidentally marked today as done
    untick saturdays long run
    unmark the strength session
    mark tuesdays ride as not done
    i never did the tempo, i just ticked it by mistake
    i didnt really do mondays session, marked it by accident
    reopen todays session
    i hit done by accident
    logged fridays run by mistake, i did not run
    the long ride is marked done but i didnt do it
- ask: Record a race result
  then: result
  unless: worth, equates?, equivalent
  like: |
    i raced a 10k in 47:30 today
    ran parkrun in 23:10 on saturday
    finished my half yesterday in 1h49
    new 5k pb 22:45
    my half last autumn took 1:56
    i got 48:10 in a 10k race
    just set a pb of 1:42 for the half marathon
    add a race result
    did a 5k time trial in 24:02
    my latest 10k time is 49:30, update my paces
    raced on sunday, 10 miles in 1:21
    i ran a 21:50 5k at the weekend all out
    my marathon pb is 3:52
    log my 10k race result 51:12
    i ran 48:10
    came in at 1:47:20 in my tune up half
    parkrun 24:30 this morning
    i ran a 10k race in 45 minutes
    i ran a 10k race in 48:30 on sunday
    got a new 5k pb, 23:15
    did parkrun in 24:10 yesterday
    ran a half marathon last weekend in 1:52
    my 10k pb is now 47:50
    raced a 5k today 22:58
    i just ran 1:48 in a half, update my forecast
    add my result: 10k 49:05
    finished the 10k race in 50:20
    pb'd my half! 1:44:30
    ran a 23:40 5k on saturday, update my zones
    did a 50:10 10k yesterday, can you adjust my paces
    parkrun on saturday was 24:10, new pb
    raced a half last sunday in 1:52:30
    ran 49:45 in a 10k race yesterday
    did a 5k time trial in 23:58
    got a 10k pb on sunday, 48:20
    finished the half in 1:49:12 yesterday
    my parkrun time this week was 25:05
    raced a 10k sunday in 49:40
    new parkrun pb 23:55
    ran 1:52 at a half last weekend, update my paces
    5k time trial today 24:10

- ask: I feel tired
  unless: easier, lighter, do less, shorter, tired of, always, all the time, constantly
  then: checkIn
  like: |
    im exhausted
    feeling really tired today
    i am worn out
    absolutely shattered this morning
    no energy today
    feeling great today
    check me in as ok
    slept 5 hours and feel rough
    im knackered
    feel drained
    check in tired, 6 hours sleep
    my hrv was 45 this morning and i feel ok
    feeling fresh and strong this morning
    wiped out today
    so tired
    legs are dead today
    i feel good today
    i'm so tired today
    feeling exhausted
    i feel great
    really tired this morning
    i'm wiped
    feel awful, no energy
    my legs are shot
    slept terribly and i'm shattered
    feeling good
    i'm feeling pretty fatigued
    totally drained after work
    check in: great
    absolutely knackered today
    feeling really flat this morning
    running on empty today
    feeling flat today
    ive got nothing in the tank
    so tired this morning
    im shattered
    woke up feeling rough and drained
    feeling a bit run down
    im wiped out
    so drained today
    absolutely drained this morning
    woke up exhausted
    feeling wiped out

- ask: Undo that
  then: undo
  like: |
    undo
    undo the last change
    revert that
    put it back how it was
    take that back
    oops i didnt mean to apply that
    change it back
    reverse what you just did
    that was a mistake, undo it
    go back to how it was before
    can you undo the move
    roll back the last thing
    undo that please
    undo it
    can you undo that
    revert the last change
    put it back
    cancel that change
    actually undo that
    switch it back
    i changed my mind, reverse that
    undo what you just did
    oops, undo
    oh wait no, put it back
    revert that last change
    i didnt mean to apply that
    go back to how it was
    scrap that change
    can i take that back
    oops, wrong day, undo it
    restore my old plan
    go back to before
    No wait, change it back
    That was a mistake, restore it
    Roll that back please

- ask: Recalculate my week
  then: recalculate
  like: |
    replan this week
    recalculate
    rebuild my plan
    can you redo the rest of the week
    refresh my schedule
    regenerate the week
    reshuffle my week
    restart my plan
    reset the plan
