- ask: How much have I trained?
  then: totals
  like: |
    how far did i run last week
    how many km have i done this week
    total mileage this month
    how many hours have i trained so far
    what was my volume last week
    how much have i cycled in the last month
    weekly total so far
    how many miles have i run in the last 4 weeks
    how many sessions did i complete last week
    how far have i swum this week
    whats my average weekly distance
    how did last week go
    recap last week
    did i do everything last week
    how much training have i logged since i started
    how many runs have i done
    summary of my last two weeks
    how much did i ride last week
    did i hit my hours last week
    my stats for this month
    how does this week compare with last week
    time spent training in the past fortnight
    how many miles did i run last week
    how much did i train last week
    how many km so far this week
    whats my total distance this month
    how many hours have i done this week
    how much have i run in total
    what was my mileage last week
    how far have i ridden this month
    how many workouts have i done so far
    how much swimming did i do last week
    how was last week
    did i complete all my sessions last week
    what have i done so far this week
    how many km did i run in march
    how much training have i done in the past 2 weeks
    total hours since the start
    how much did i actually do last week
    how many km have i run in the last two weeks
    what's my total running so far
    how many hours did i train last week
    how far did i go last week in total
    how many miles have i done this month
    how many km have i done this month
    total distance so far
    how much have i done this week
    whats my average weekly mileage
    how far have i cycled in total
    how many runs did i do last week
    how much have i swum so far
    summarise my last two weeks
    what pace have i been averaging
    whats my mileage so far this month
    how far did i ride last week
    total km since i started
    how much swimming have i done
    whats my average weekly volume
    how many runs have i done this week
    how many hours have i put in overall
    add up my running for march
    distance covered this week so far?
    how many metres did i swim last week
    what did last week come to
    how much time on the bike this month
    summarise my last four weeks
    how many workouts have i completed
    miles in the bank so far?
    how much did i run in the past 30 days
    weekly summary
    how did this week compare to last
    whats my total so far
    how many km did i run in february
    how many rides have i done
    how much have i swum altogether
    hours trained this month?
    on average how long do i train each week
    whats my training load been like
    how many miles are in my legs since i began
    tot up my running for last week
    hours logged so far this week
    how far have i swum altogether
    what was my bike total in march
    average weekly distance lately
    how does this week so far compare to last
    how many workouts have i got through
    time spent in the saddle this month
    km banked since february
    sum up my last month
    add up all the km i've run on this plan
    add my rides together for last week
    what's my grand total so far
    how did last week go overall
    i'm curious how much i've actually swum this month
    what was my biggest week so far
    have i run 100 miles yet
    what's been my biggest week yet
    distance covered in each discipline since day one
    did i train more last week than the week before
    what have i racked up this week
    how many lengths have i swum in total
    total time on my feet so far
    how many km did i cover in the past 7 days
    how much have i ridden since starting
    stats for last week
    how many runs have i done this month
    running total to date
    how far have i gone altogether
    My friend asked how far I've run this year and I had no idea
    How many hours have I put in
    tally of my swims so far
    How much have I managed since Monday
    What's my total for the last fortnight
    how many miles have i clocked this month
    Last week in numbers please
    What's my average weekly training time been
    How many km have I cycled
    how many times did i train last week
    have i done more running or cycling so far
    how many hours did i do the week before last

- ask: How was my last session?
  then: lastSession
  like: |
    what did i do yesterday
    how did my run go on sunday
    what was my last workout
    did i train on monday
    how far did i run on saturday
    what pace did i run yesterday
    analyse my last run
    how was yesterdays ride
    when did i last swim
    any feedback on this mornings session
    how long was my last long run
    remind me what i did on tuesday
    did i do my intervals last week
    what did i run last sunday
    was my tempo ok yesterday
    when was my last hard session
    have i done todays session
    what was on the plan yesterday
    did my run get logged
    what did i do on sunday
    how was my last run
    what did i run yesterday
    how did i do in yesterday's session
    what was my last long run
    how fast was my last run
    when was my last ride
    what workout did i do on friday
    how did my long run go
    did i run on saturday
    what was last tuesday's session
    how long did i ride on the weekend
    what did you think of my run
    what did i do two days ago
    what did i do last wednesday
    remind me what i ran on monday
    how was my session yesterday
    what did i do at the weekend
    how far was my last long run
    what pace was sundays run
    did i train yesterday
    how far did i go on saturday
    was my last run too fast
    how did yesterdays run go
    what pace did i do on sunday
    what was my last swim
    any feedback on this mornings ride
    how did i do in tuesdays intervals
    was my run yesterday too fast
    what was mondays session
    did sundays run get logged
    how long did i ride on saturday
    was yesterday's run ok
    what pace did i average yesterday
    did tuesday's workout get recorded
    remind me of my latest ride
    any feedback on my last run
    how did i do in yesterday's workout
    what was my last run
    did i run on monday
    how long did i ride on saturday just gone
    what did you make of my intervals yesterday

- ask: What is my longest run so far?
  then: longestDone
  like: |
    whats the furthest ive run
    longest ride ive done so far
    what has been my longest run in this plan
    how long was my biggest run to date
    furthest i have swum
    whats the longest session ive completed
    whats my longest run so far
    what's the furthest i've ridden
    how far is the longest i've done
    longest swim so far
    whats the longest ive run yet
    whats the furthest ive run in this plan
    longest ride ive done yet?
    biggest ride ive managed so far
    how far have i gone in one run up to now
    whats the longest swim i have done
    furthest i've gone up to now
    biggest ride i have done on this plan
    what's the most i've run in one go so far
    longest swim i've logged

- ask: How consistent have I been?
  then: consistency
  like: |
    what is my consistency score
    how many sessions have i missed
    have i been sticking to the plan
    what does consistency mean
    why did my consistency drop
    what percentage of workouts have i done
    did i miss anything last week
    how is my compliance
    which sessions did i skip
    how is the consistency number calculated
    whats my consistency
    how consistent am i
    have i missed any sessions
    how many workouts did i skip
    am i keeping up with the plan
    what's my completion rate
    how many runs have i missed this month
    have i skipped much
    how good have i been at following it
    am i missing too many sessions
    have i skipped many
    what percent of sessions have i completed
    how well am i sticking to it
    what's my compliance like
    how many have i missed so far
    give me a report card on my training up to now
    how would you grade my effort so far
    have i been doing what you asked
    have i been a good athlete
    which sessions did i not do

- ask: Am I getting fitter?
  then: progress
  like: |
    how am i doing
    am i improving
    how is my training going
    have i got faster since i started
    show my progress
    is the training working
    has my fitness gone up
    has my forecast improved
    any progress so far
    how has my predicted time changed
    give me an honest review of my training
    am i fitter than a month ago
    am i getting faster
    have i improved
    how's my progress
    am i getting any fitter
    how's my fitness trending
    how is training going so far
    am i making progress
    how much have i improved since the start
    hows it looking coach, am i doing ok
    have i improved since i started
    is any of this working
    has my predicted time come down
    is my swimming improving
    is my running getting better
    am i stronger on the bike than a month ago
    show me my progress
    how far have i come since week one
    am i any quicker than when i began
    is my fitness trending up
    has my ftp gone up
    hows my training going
    how much quicker have i become
    how much fitter am i
    how is my fitness looking
    am i quicker than a month ago
    has my fitness moved since week one
    any improvement in my numbers
    is my bike coming on
    have my paces changed since the start
    is the training paying off

- ask: How is my readiness today?
  then: readiness
  like: |
    what is my readiness
    am i recovered enough to train today
    whats my score this morning
    why is my readiness low
    should i train today
    how fresh am i
    am i good to go hard today
    what was my hrv today
    how did i sleep
    readiness?
    whats my readiness today
    am i recovered
    what's my readiness score
    am i ready to train today
    how recovered am i
    is my body ready for a hard session today
    why is my score so low today
    how is my recovery looking
    am i recovered enough for today
    should i be good for a hard one today
    what do my numbers say this morning
    am i carrying too much fatigue going by my recent training
    do my numbers say i need a rest
    how recovered do you think i am
    is my training load too high at the moment

- ask: What are my paces?
  then: paces
  like: |
    what is my easy pace
    how fast should my easy runs be
    what pace should i do long runs at
    whats my tempo pace
    what is my threshold pace
    what pace for 800s
    how fast should i run 400m reps
    what time for 1k repeats
    my interval pace?
    what are my training paces
    what are my zones
    whats my zone 2 pace
    recovery run pace
    how slow should i jog on easy days
    easy pace in miles please
    what speed on the treadmill for easy runs
    what pace for mile repeats
    give me my pace zones
    what pace is steady for me
    how quick should my tempo runs be
    what should my long run pace be
    what is zone 4 for me
    how fast do i run intervals
    what lap time on the track for my reps
    is 6:00 per km too fast for my easy runs
    is 10 min miles ok for my long run
    vo2 pace for me
    what should my easy pace be per km
    what pace should my warm up be
    what is my 5k pace
    what is my 10k pace
    whats my easy pace
    what pace should i run easy runs
    what's my threshold pace
    what pace are my tempo runs
    what pace should my intervals be
    what are my pace zones
    how fast should i run my long runs
    what's my long run pace
    what's my recovery pace
    what pace should i do 400s at
    how fast for 1km reps
    what is my zone 2 pace per mile
    what paces should i be training at
    what's my tempo pace in miles
    how slow should my recovery runs be
    whats easy pace for me in km
    what split for 800m repeats
    list my running zones
    is 5:45/km too quick for easy
    how fast is threshold for me
    how fast should i be going on my easy days
    what pace should i run on recovery days
    what's my easy pace in min/km
    what pace should my threshold runs be
    how fast should my 1k reps be
    i never know how fast to do tempo runs, what's my pace
    what's my interval pace per mile
    whats my ezy pace
    what pace would a tempo be for me
    what pace would easy run be for me
    how fast should i do strides
    what pace should the long run be
    what heart rate is zone 2 for me
    what is my threshold
    what treadmill speed for my easy runs
    what kph is my tempo pace
    what should i set the treadmill at for threshold
    easy pace in mph
    what pace for 1k reps
    what lap time for 400s
    what is my steady pace
    is 6:15 per km ok for my easy runs
    is 5:30 too fast for an easy run for me
    what are my paces based on
    whats my interval pace
    how slow is easy for me
    how quick should the tempo bits be
    what speed do i set the treadmill to for easy runs
    remind me of my threshold pace
    what pace for the long run
    what should i be hitting for 1k reps
    list all my paces
    all my training zones please
    what are my running paces
    my easy pace?
    threshold pace?
    my zones
    whats interval pace for me
    how fast for 400s
    what is steady pace for me in miles
    give me my pace chart
    what should my tempo be per km
    what pace do i do long runs at
    how fast is zone 3 for me
    how fast should i take the long run
    how fast do i run the session
    how quick should my tempo be
    what speed do i put the treadmill on for easy runs
    is 6:00 per km too fast for my easy days
    what should my 800s be in
    give me my threshold in minutes per mile
    pace for sunday's long run
    how fast do i do kilometre reps
    what's my steady pace
    remind me of my running zones
    what's zone 2 pace for me
    what should my watch read on easy days
    am i running my easy runs too fast at 5:45
    target split for mile repeats
    what's my long run pace in miles
    I never know how fast to go on easy days. Numbers please
    What pace counts as recovery for me
    Off to the track, what do I run 400s in
    my training paces?
    What's my tempo speed in kph
    How slow is slow, for me
    what's my interval pace per km
    What pace range for my long runs
    what's my vo2 pace

- ask: What are my heart-rate zones?
  then: paces
  of: heart rate
  like: |
    what heart rate should my easy runs be
    whats my zone 2 heart rate
    my hr zones
    what bpm for tempo
    what should my heart rate be on long runs
    what is my threshold heart rate
    what hr should i stay under on easy rides
    whats my max hr set to
    target heart rate for intervals
    what pulse should i aim for in zone 2
    what are my heart rate zones
    what hr is zone 2 for me
    what should my heart rate be on easy runs
    what heart rate for threshold
    what's my hr range for long runs
    which bpm is easy for me
    what bpm is my zone 2
    what hr should i stay under on easy runs
    what should my pulse be on a tempo
    top of my zone 2 in bpm
    what heart rate for my long ride
    what should my pulse be on easy runs
    what hr do i keep under on the long run
    what's my threshold hr
    where should my pulse sit on easy runs
    what heart rate range is easy for me
    what hr should i see in my intervals
    What's the ceiling for my easy heart rate
    At what bpm do I leave zone 2
    my hr ranges please
    can i see my running heart rate zones

- ask: What are my power zones?
  then: paces
  of: bike
  like: |
    what is my ftp
    whats my current ftp
    what watts for zone 2
    what power should my endurance rides be
    my bike zones
    how many watts is sweet spot for me
    what wattage for threshold intervals
    what ftp do you have for me
    easy ride power?
    what is my watts per kilo
    how hard should i ride on long rides
    what is my tempo power
    whats my ftp
    what are my power zones
    what watts should i ride easy at
    what's my zone 2 power
    what's my sweet spot wattage
    what power is threshold for me
    how many watts for endurance rides
    what's my ftp at the moment
    remind me of my ftp
    what watts is sweet spot for me
    what power for endurance rides
    whats my watts per kilo
    what ftp are you using
    how many watts for the long ride
    what is threshold power for me
    what watts is endurance for me
    whats my sweet spot range
    my ftp?
    ftp?
    current ftp
    what wattage for recovery spins
    whats my w/kg
    how many watts for vo2 efforts
    what ftp am i on
    endurance ride watts for me
    what's 90% of my ftp
    how many watts is my sweet spot
    what power do i hold on the long ride
    what ftp have you got me down as
    what numbers am i holding in the bike session
    Setting up the turbo, what watts for easy?
    threshold wattage for me
    What power for recovery spins

- ask: What are my swim paces?
  then: paces
  of: swim
  like: |
    whats my css
    what pace should i swim
    my swim zones
    how fast should my 100s be in the pool
    what is my easy swim pace
    what is my swim threshold pace
    what pace per 100 for aerobic swims
    what css do you have for me
    what is my css
    what's my swim pace
    what pace should i hold per 100m
    what are my swim zones
    how fast should i swim my easy sets
    what is my css pace set to
    what should i swim per 100
    my css?
    easy swim pace?
    what should my hard 100s be
    what's my css at the moment
    what should i hit for 100s in the pool
    easy pace per hundred for me
    how fast should my swim reps be
    how slow should my easy lengths be
    what time per length am i aiming for
    target times for my 200s in the pool
    What's my threshold pace in the water
    How quick should my steady 400s be in the pool
    swim zones?

- ask: What results do you have for me?
  then: basis
  like: |
    whats my pb
    what was my 10k result
    what race time did i enter
    whats my best 5k on record
    what is my fastest run
    what was my last race time
    what is my fitness based on
    whats the last race result you have
    what is my best 10k on record
