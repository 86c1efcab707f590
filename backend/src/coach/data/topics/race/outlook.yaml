- ask: What is my forecast?
  then: forecast
  like: |
    what time will i run
    predict my finish time
    whats my predicted marathon time
    what am i on course for
    how fast will i finish
    current prediction?
    what time do you think ill do
    what is my likely time
    estimated finish for my race
    how long will my race take me
    what would i run if the race was today
    what shape am i in
    projected time
    what can i expect on race day
    whats my predicted time
    what time am i on for
    what's my marathon prediction
    what will i finish in
    what time can i expect
    what's my estimated finish time
    how fast can i run the marathon right now
    what do you predict for my race
    what's my current forecast
    what time am i looking at for the 70.3
    how long will the marathon take me
    what time am i likely to get
    if the race was tomorrow what would i run
    what time do you reckon i'll do
    what am i predicted to run
    what's my finish time looking like
    how long do you think the 70.3 will take me
    whats the range of times i might run
    best and worst case for race day
    whats the slowest i might finish
    give me a realistic range
    what would i run if i raced it today
    what time will i be capable of by race day
    if i follow the plan what will i run
    what does my 10k suggest for the marathon
    ballpark finish time?
    whats my marathon fitness right now
    where will i be by july
    what do you reckon ill run
    what time am i looking at
    if the race was tomorrow what would i do
    best guess for my finish?
    whats my projected time
    predict my race
    how fast could i go as things stand
    what finish should i expect
    estimated finish?
    how long is it going to take me
    best guess at my finish
    where do you see me finishing
    what shape am i in for the marathon
    realistically what will i do on the day
    family want to know roughly how long i'll be out on the course
    how long will the race take me
    what's my expected finishing time
    what do your numbers say i'll run
    when should my wife expect me at the finish
    what would i clock if i raced now
    Crystal ball time. What do I finish in?
    What's my projected time at the moment
    What am I currently capable of over the race distance
    If you had to put a number on my race
    How quick do you think I'll go in June

- ask: Why is my likely time what it is?
  then: factors
  like: |
    why is my forecast so slow
    how did you work out my prediction
    why is the likely time slower than the forecast
    where does that predicted time come from
    what is the forecast based on
    difference between forecast and likely time
    why did my forecast change
    how accurate is your prediction
    explain my race estimate
    why hasnt my forecast moved
    whats holding my time back
    that prediction seems too pessimistic
    why do you say my goal is ambitious
    why is my predicted time so slow
    how do you calculate my forecast
    what's my prediction based on
    why is my likely time different from the forecast
    why did my predicted time get worse
    how do you know what time i'll run
    how reliable is the forecast
    why do you think i'll run 4:10
    where did that estimate come from
    why isnt my prediction improving
    why did my prediction go up
    why has my forecast got slower
    does the forecast include the training i havent done yet
    does my prediction update after each run
    what would make my forecast change
    why only a 3 in 10 chance
    what does ambitious mean for my goal
    why do you call it unrealistic
    what is my main limiter
    what does likely time mean
    does the prediction include transitions
    would a new 10k result change my forecast
    did missing last week affect my prediction
    how much will i improve by race day
    whats costing me the most time
    how sure are you about that time
    what is my forecast why
    does strength work count towards my prediction
    do easy runs move my forecast
    how did you come up with that prediction
    how accurate is your estimate
    why so pessimistic
    what goes into the prediction
    can i trust that number
    whats the range around my predicted time
    where does that prediction come from
    how come you think i'm slower than my goal
    what's that estimate based on
    why is the forecast different from the likely time
    what is holding my time back
    how reliable is your prediction

- ask: Why does my watch predict another time?
  say: >-
    A watch predicts from an estimated VO2max, and for long races it is often too hopeful. I go by what you
    have really run, and by how real runners with your training finish.
  then: factors
  like: |
    my garmin predicts a faster time than you
    strava says 3:40 but you say 4:05 which is right
    why is your forecast different from my watch
    can i trust my watch race predictor
    coros thinks i can run 1:42, do you agree
    an online calculator gave me a quicker time than you
    runalyze disagrees with you
    my watch reckons 3:35, is it accurate
    garmin predicts 3:45 but you say 4:05, why
    my watch says i can run faster than your forecast
    whose prediction is right, yours or strava's
    why is garmin's race predictor so different
    my watch has me at 1:45, why dont you
    is the garmin marathon prediction realistic
    my coros reckons 3:40 but you have me slower, which is right
    strava predicts 1:45 and you say slower
    my watch says 3:55, you say more, who do i believe

- ask: Am I on track?
  then: onTrack
  like: |
    am i on track for my goal
    will i be ready for the race
    am i doing enough
    is my training enough to finish
    will i hit my target
    am i behind
    do i have enough time to get ready
    am i in good shape for race day
    will i be able to finish the marathon
    how prepared am i
    is this plan enough for a half ironman
    are my long runs long enough
    ive missed some training, can i still make my goal
    is my goal still on
    how are things looking for my race
    am i on pace for sub 4
    could i finish it if it were next week
    am i where i should be at this point
    what are my chances of hitting my goal
    how far off my target am i
    am i on track
    am i on track for sub 4
    will i be ready in time
    do you think i'll be ready for the marathon
    am i ready for my race
    am i on course to hit my goal
    is my training on schedule
    will this plan get me to the finish
    am i fit enough for the 70.3 yet
    am i going to make my target
    is there enough time left to prepare
    have i done enough training
    how likely am i to hit my goal
    am i falling behind
    can i actually finish this thing
    am i still on target for 3:45
    be honest, am i going to be ready
    i'm worried i'm not doing enough, am i on track
    do you think i can finish the marathon
    are we on track for the race
    is my training going to be enough for my goal
    how's it looking for sub 4
    how is my goal looking
    hows my target looking these days
    honestly how are my chances
    where do i stand against my goal
    is the sub 4 still alive
    how close am i to my goal
    should i be worried about my target
    give it to me straight, will i do it
    how is my race prep going
    am i ahead or behind
    could i get round with my fitness today
    could i complete the distance right now
    am i fit enough to finish already
    how big is the gap between my target and my prediction
    how far is my forecast from my goal
    am i ready
    am i ready yet
    do you think im ready
    how did my race go
    why did i miss my target
    did i hit my goal in the race
    be honest, am i going to make my goal
    what are my odds
    will i be ready by june
    am i doing enough to finish
    am i behind where i should be
    will i make the cutoff
    could i get round if the race was next week
    would i survive the distance right now
    am i fit enough yet
    how likely am i to hit my target
    what are the odds i make it
    be straight with me, is my target realistic
    do you think i can do it
    should i be worried about the race
    im panicking that im undertrained
    is there enough time left to get ready
    will i finish
    how am i tracking against my goal
    am i going to hit my goal
    how am i doing for my goal
    is sub 4 still within reach for me
    am i where i need to be
    am i going to be ready in time
    is my training enough for the race
    give it to me straight, will i manage the distance
    do i have enough long runs in my legs
    is my bike good enough for my goal
    is my swimming where it needs to be
    what are the odds i hit my goal
    be honest, is my target a pipe dream
    could i finish it if it was next week
    is my goal still within reach
    do you think i'll make it
    have i got a sub 4 in me
    is 5:45 a stretch
    should i be worried about my goal
    is there enough running in my plan to survive the half off the bike
    how am i doing overall
    are we where we should be at this point
    is my target sensible given my fitness
    how confident are you in my goal
    am i kidding myself with that goal
    am i fit enough for the race yet
    how's it looking for june
    do you reckon i can do it
    is four hours on the cards for me
    what's the probability i make my time
    am i in good enough shape
    is my goal too ambitious
    have i set the bar too low
    would you bet on me hitting my target
    is 3:50 out of the question for me
    how realistic is sub 6
    Give it to me straight, am I going to hit my time?
    Should I be panicking yet
    Is everything going to plan
    Does my training so far support my goal
    With 13 weeks left am I where I need to be
    Am I doing enough to get round
    Do you still believe in my target
    Could I complete the distance today
    if the race was this weekend could i get round

- ask: What would it take to reach my target?
  then: whatItTakes
  unless: what (?:\w+ )?pace, minutes miles, per (?:km|miles)
  like: |
    what would it take to run 3:45
    what do i need to do to break 4 hours
    how can i get to my goal time
    how do i get down to 1:45
    what has to change for sub 3:30
    how many hours a week would i need for 3:40
    how do i close the gap to my target
    what would make my goal realistic
    how much more training for a 5:30 finish
    how do i knock 10 minutes off my predicted time
    what would i have to do to go faster on race day
    what are my options for hitting sub 50
    how much fitter do i need to be for my target
    what mileage do i need to run 3:30
    whats needed for a sub 6
    how can i improve my chances
    where can i gain the most time
    what would it take to go sub 4
    what do i need to do to run 3:30
    how do i get to 3:45
    what would it take to hit my goal
    what do i have to change to break 5:30
    how much would i need to train for 3:40
    how can i get my time under 4 hours
    what would get me to sub 6
    what needs to happen for me to run 1:50
    how many hours would it take to reach my target
    how could i take 15 minutes off my time
    what can i do to make 3:50 realistic
    how do i make my goal more likely
    what's the quickest way to improve my forecast
    i'd love to run 3:45, what would i need to do differently
    what would i need to change to get under 4
    what do i need for a 5:30 half ironman
    how do i get from 4:10 to 3:55
    what would it take to be 10 minutes faster
    what more can i do to reach my goal
    what would help most
    what can i do about it
    how many km a week would get me sub 4
    how long would it take me to get to 3:30
    when could i be ready for 3:40
    what do i need to do to get to 3:45
    how do i find another 10 minutes
    what has to change for sub 5:30
    how do i close the gap to my goal
    where do i find 15 minutes
    what would get me under 3:50
    what more could i do to hit my target
    how much extra training for a 3:30
    what ftp would i need for 5:15
    what should i work on to hit my goal
    what do i need to improve
    what needs to change for me to run 3:40
    what would get me under 5:30
    how do i find ten more minutes
    what must i do to make the goal likely
    where could i find ten minutes on my finish time
    where can i gain 5 minutes
    how could i get my time down by quarter of an hour
    what would make the biggest difference
    what one thing would improve my time most
    how do i make my target more likely
    what's it going to take to get 3:45
    I dream of 3:30. What would need to be different?
    What's standing between me and sub 4
    How much more training would 5:30 need
    What would I have to do to qualify with 3:25
    How can I improve my odds

- ask: Are my hours enough?
  needs: hours, week\w*, train\w*, runs, ran, more, mileage, volume
  then: hoursEnough
  like: |
    are 4 hours a week enough
    is 6 hours enough for my marathon
    what if i trained 9 hours a week
    how much faster would i get with 2 more hours a week
    would more hours help my time
    what happens to my time if i drop to 5 hours
    can i still hit my goal on 3 hours a week
    would training more make a difference
    is 8 hrs per week enough for a 70.3
    what would 10 hours a week get me
    if i cut back to 4 hours how much slower would i be
    would an extra hour a week help
    can i get away with fewer hours
    do i need to train more hours
    would adding another run each week make me faster
    suppose i only managed five hours weekly, what then for my finish time
    is my weekly volume enough for my goal
    is 5 hours a week enough
    are my hours enough for my goal
    is 6 hours a week enough for sub 4
    what if i trained 10 hours a week
    how much would 8 hours a week improve my time
    would i be faster on more hours
    can i do a 70.3 on 7 hours a week
    if i only train 4 hours a week what time would i get
    what difference would two extra hours a week make
    if i increased to 9 hours what would my forecast be
    would dropping to 5 hours hurt my goal
    am i training enough hours
    what time could i run on 7 hrs a week
    if i ran more would i get under 4
    i can only really manage 5 hours a week, is that going to be enough
    if i found another 2 hours a week what would that do to my time
    how much slower would i be on 4 hours a week
    would going from 6 to 8 hours make much difference
    is 9 hours enough for a half ironman
    whats the least i can train and still finish
    whats the minimum hours for my goal
    is 4 runs a week enough for sub 4
    would 5 days a week make me faster
    is my mileage high enough for my target
    would more mileage improve my time
    is it worth going to 8 hours
    would doubling my training help
    should i be training more
    should i increase my hours
    would a third swim each week improve my finish
    would 2 more hours a week make a difference
    is 6 hours a week really enough for a marathon
    would ten hours get me much more
    can i get away with 4 hours a week
    is it worth adding an hour a week
    how much quicker would i be on 12 hours
    could i go under 5:30 if i trained 11 hours
    could i break 3:50 on 8 hours a week
    is 3:45 possible if i do 9 hours a week
    would an extra hour a week make much difference
    can i get away with 5 hours a week
    what would my time be on 8 hours a week
    is nine hours plenty for a 70.3
    would dropping to 4 hours wreck my goal
    am i training enough
    how much quicker would i be with two more hours a week
    what do i lose by training 4 hours a week
    is my current volume enough for my goal
    if i added a fifth run would my time improve
    do i need more hours to hit my target

- ask: What would heat cost me?
  needs: >-
    degrees?, c, f, celsius, fahrenheit, hot\w*, heat\w*, warm\w*, humid\w*, temp\w*, cool\w*, cold, weather,
    scorch\w+
  then: heat
  like: |
    it will be 28 degrees on race day
    what if its hot on race day, how much slower
    forecast says 80f for the marathon
    how much time will i lose if its 25c
    how does heat change my goal
    race day is going to be warm, about 24
    should i adjust my target for the heat
    what would my time be in 30 degree heat
    expected temperature is 22 celsius
    set the race temperature to 27
    its usually 90 degrees at that race, what does that do to my time
    how much does temperature affect my finish time
    what if it is 10 degrees on the day
    what if it's 30 degrees on race day
    how much slower will i be if it's hot
    it's going to be 27c for the race, what does that mean for my time
    how much will heat slow my marathon
    race day might be 80 degrees, should i change my goal
    what's my time if it's 25 and humid
    if it's warm on the day how should i adjust my goal pace
    they're predicting 29c on race day
    how would a hot day affect my forecast
    the race is in july and could be 30c, how much slower should i expect to be
    what happens to my time if it's 75f
    if it's 26 degrees what should i aim for
    how much will the heat cost me
    its usually about 27c there in june, what does that do to my time
    if its a scorcher how much slower will i be
    what if its 30 and humid on the day
    adjust my prediction for a hot race
    race day looks like 24 degrees
    how much slower if it's 27 on race day
    what if june is a scorcher
    will a warm race ruin my time
    what does 28 degrees do to my prediction
    suppose it's 85f and humid, what time then
    should i adjust my goal if it's hot

- ask: What would hills cost me?
  needs: hill\w*, climb\w*, elevation, flat\w*, ascent, gain, vert, rolling, undulating
  then: climb
  like: |
    the course has 300m of elevation gain
    how much slower will i be with 1000 ft of climbing
    my race is hilly, how does that affect my time
    what does 500 metres of ascent do to my forecast
    the bike course climbs 1200m
    set the course elevation to 250 m
    should i adjust my goal for the hills
    how much time do hills add
    what if the course were flat
    turns out there is 800 feet of gain on the route
    does your prediction allow for the elevation
    the course has 600m of climbing, how much slower will i be
    how much will the hills cost me
    my marathon has 1200 ft of elevation, what does that do to my goal
    does 200m of elevation matter for my time
    the bike leg has 900m of climbing how does that change my split
    what would my time be on a hilly course
    how much faster on a flat course
    race has 350 m total ascent
    just looked at the course and there's 450m of climbing, what does that do to my time
    how much do 1500 feet of hills slow me down
    if the course has 100m of gain what's my forecast
    the bike course has 900m of elevation, how much slower is that
    how much time do i lose if its hilly
    how much will the climbing slow me down
    the route has 350m of gain, whats that worth
    would a flat course be much quicker for me
    how much does 400m of climbing add to my time
    what would i run on a hilly course
    how much quicker would i be on a flat route

- ask: What could I run at other distances?
  then: equivalent
  like: |
    what is that as a half
    what would my half marathon time be
    what could i do for 10k at the moment
    predict my 5k
    what half time do i need for a 3:30 marathon
    what does a 50 minute 10k predict for the marathon
    whats a 1:45 half equivalent to
    what 5k time matches my goal
    how fast could i run a mile
    what would i do in a sprint triathlon
    how long would a full ironman take me
    equivalent times for my target
    what should i run parkrun in
    what time should i expect in my tune up half
    if i can run 22 minutes for 5k what marathon is that
    what 10k shows im in sub 4 shape
    what marathon could i run
    convert my goal to a 10k time
    race predictions for all distances
    what could i run a standalone half in
    what should i aim for in a 10k next month
    what could i run a 10k in
    what's my predicted half marathon time
    what would my 5k time be
    what half marathon time equals a 4 hour marathon
    what 10k do i need to run for sub 4
    what is my goal equivalent to for a half
    what's a 24 minute 5k worth in a marathon
    how fast could i do a half right now
    what would i do for a full ironman
    what time could i do in an olympic tri
    what marathon time does a 1:50 half give
    what should my half time be if i want 3:45
    what would that be for 10k
    based on my fitness what's my 5k
    if i ran a 48 min 10k what could i do for the marathon
    what sprint tri time could i get
    what could i run for a half at the moment
    what's my 10k potential
    how fast should i be able to run 5k
    what would a 3:50 marathon be as a half
    what half time would show i can go sub 4
    what's the 5k equivalent of my goal
    what would my olympic distance time be
    what would i run a 10 miler in
    what half marathon am i capable of
    what 10k time should i be capable of
    what 5k should i be able to run
    what time should i aim for in a half
    whats a realistic 10k for me
    what would i run for the half with this fitness
    i ran 1:52 for a half once, what does that mean for the marathon
    does a 1:48 half mean i can break 4
    how long would an olympic take me
    what does sub 4 translate to over 10k
    what would i get in a half right now
    what half time do i need for a sub 4
    what parkrun time should i be capable of
    what could i do for a full ironman
    a 22 minute 5k means what for the marathon
    predict my 10k
    what sprint tri time am i good for
    what should i run in a tune up half to be on target
    convert my goal into a 10k time
    what half could i do right now
    what 10k lines up with my goal
    what would i do an olympic in
    a 1:50 half means what for the full
    what half do i need to show i'm in 4 hour shape
    my half pb is 1:48, what's that worth over the full
    i've done 50 minutes for 10k, what does that equate to in a marathon
    my 5k best is 24:30, what half does that suggest
    Doing a 10k with work, what time should I expect?
    What's my predicted half
    Could I break 25 for 5k right now
    What does my goal translate to over 10k

- ask: What pace is my target?
  then: paceOfTime
  like: |
    what pace is a 3:30 marathon
    what pace do i need for sub 2
    what is my goal pace
    whats my race pace
    what is my marathon pace
    pace per mile for 4 hours
    how fast per km is a 50 minute 10k
    what pace do i have to hold for my target
    what finish time is 5:30 per km
    if i run 9 minute miles what time will i get
    what time does 6:00/km give for a half
    min per km for 1:45 half
    what pace for a 25 min 5k
    goal pace in miles
    what average speed do i need for my goal
    what would 8:30 pace get me in the marathon
    what pace is a 4 hour marathon
    what pace do i need to run 3:45
    whats my target pace
    what's goal pace per km
    what pace per mile is sub 4
    what is marathon pace for me
    what pace is needed for a 1:50 half
    what time is 5:40 per km for a marathon
    if i hold 6 min per km what's my finish time
    how fast do i need to run each mile for 3:30
    what pace should i run the marathon at
    what's the pace for a sub 25 5k
    what would 9:00/mi give me
    what pace does my goal work out to
    what pace do i need for 3:50
    what's 4:15 in min per mile for the marathon
    what does my goal mean per km
    what pace is sub 2 hours for a half
    what finish time would 5:20 pace give
    if i average 5:45/km what time is that
    holding 8:50 a mile gets me what
    what do i finish in at 6:10 per km
    what mile pace is a 3:40 marathon
    5:15 per km is what marathon time
    how fast is a 3:55 marathon per km
    what do i need per km for 4 hours
    whats 3:50 in mile pace
    if i run 5:30s all the way whats my finish
    whats my marathon pace
    race pace?
    what average pace gets me 3:45
    what does 9 minute miles come to
    target pace in miles please
    how fast per k is my goal
    whats the slowest pace that still breaks 4:15
    how fast do i have to run for sub 3:30
    what pace is a 1:50 half
    what minute miles do i need to hit my goal
    what pace do i need on the day for my target
    my brother's going for 2:59, what's that per mile
    how fast per km for my goal
    what's 3:50 in minutes per mile
    what do i have to average on the day
    if i hold 5:30s what do i finish in
    what's goal pace in miles
    what pace do i need for sub 4
    what speed is my race pace on a treadmill
    what would 6 minute kms give me
    remind me of my race pace

- ask: What is 5:00/km in miles?
  then: convert
  like: |
    convert 5:30 per km to per mile
    what is 9 min miles in km
    6:00/km in mph
    what treadmill speed is 5:45 per km
    what pace is 10 kph
    how fast is 7 mph in minutes per mile
    8:00 per mile to km pace
    how many miles is 15 km
    whats 18 miles in kilometres
    what's 5:40/km in miles
    convert 8:30 per mile to km
    what is 6 min per km in kph
    12 kph is what pace
    what's 10 minute miles in min per km
    how many km is 20 miles
    what speed is a 9 min mile

- ask: What would time off cost me?
  needs: days?, weeks?, months?, off, holiday, vacation, break, miss\w*
  then: timeOff
  like: |
    what happens to my forecast if i take two weeks off
    if i miss a week how much slower will i be
    would 10 days off ruin my goal time
    how much would three weeks without training cost me on race day
    will my holiday affect my target
    can i still hit my goal if i skip a week
    what if i take a week off, how does it affect my time
    how much would two weeks off hurt my goal
    if i miss 3 weeks can i still run 4 hours
    what would a fortnight's holiday do to my forecast
    if i get ill for a week is my goal gone
    what if i miss a month
    how much would a 10 day break set back my time
    will a week away wreck sub 4
    what does a week of no training do to my prediction
    if i miss two weeks in may is my goal gone
    how much would a week off set me back for the race
    if i take two weeks off in may what happens to my goal
    would a week's holiday wreck my race time
    how much would ten days of nothing cost me

- ask: Would a later race help?
  needs: >-
    later, weeks?, months?, back, postpon\w+, wait\w*, autumn, fall, spring, year, (?:in|until|an?)
    \w*(?:ber|uary|august|march|april|may|june|july)
  then: laterRace
  like: |
    would i be faster with 4 more weeks of training
    what if my race was a month later
    should i pick a later marathon to hit my goal
    how much would 8 extra weeks help
    if i pushed the race back would my target be realistic
    would a later race give me a better chance
    how much faster would i be with another month of training
    what if i had 6 more weeks
    would a marathon in september give me a better chance of 3:50
    if i raced in november could i run 3:40
    would an autumn race make sub 4 realistic
    what time could i do if the race was in october
    would waiting until september get me under 5:45
    should i postpone my race to be faster

- ask: What should I aim for?
  then: suggest
  like: |
    whats a realistic goal for me
    suggest a target time
    what time should i go for
    what is a sensible marathon goal
    help me pick a goal time
    what am i capable of
    give me a stretch goal
    what would be a safe target
    recommend a finish time
    what do you think i should target
    what goal would you set for me
    i have no idea what time to aim for
    whats achievable for me
    how fast could i realistically go
    what should my goal time be
    what's a realistic marathon time for me
    what time should i target
    what should i aim for in the race
    can you suggest a goal
    what's a good goal for me
    what's a realistic finish for my 70.3
    give me an a b and c goal
    whats the best time i could hope for
    whats a sensible goal for me
    give me a stretch target
    pick a sensible target for me
    what goal would you give me
    what would be a safe goal and a stretch goal for me

- ask: What is my target?
  then: showTarget
  like: |
    whats my goal time
    remind me of my target
    what did i set as my goal
    is my goal realistic
    do i have a target set
    is my target too ambitious
    what am i aiming for
    is my goal too easy
    how realistic is my target time
    current goal?
    is my target achievable
    do you think my goal is doable
    what's my target
    what is my goal time again
    is my goal achievable
    what goal do i have set
    is my target reasonable
    am i aiming too high
    is my goal too soft
    is that realistic
    is that doable
    is it achievable
    remind me what my goal is
    what time did i say i wanted
    whats my goal set to
    current target?
    what am i aiming for again
    which time did we settle on
    what time did i put down
    remind me what we're aiming at
    what's my goal set to right now
    i've forgotten what goal i put in
    can't remember my target
    which goal time did i choose

- ask: Change my goal time
  then: target
  like: |
    set my goal to 3:45
    change my target to 1h52
    new goal 3:50
    i want to run sub 4
    lets go for 3:30
    make it 10 minutes faster
    i want to break 2 hours
    aim for 5:20 per km
    make my target 5 minutes slower
    could i run 3:40
    is 3:30 realistic
    can i break 50 minutes
    is sub 6 possible for me
    do you think 1:45 is doable
    what are my chances of 3:55
    should i aim for 4:15 instead
    i want to change my goal
    my target is too hard
    remove my target
    i want a faster goal
    3:45
    actually 3:55
    take 2 minutes off my goal
    target 11:30 for the ironman
    id like to finish in under 5 hours
    put me down for 4:10
    training is going well so lets try for 3:35
    ive been ill so ease my goal to 4:20
    my friend ran 3:30 and i want to beat that
    update my finish time to 52:30
    i want to hold 8:30 per mile on race day
    go 2 percent quicker
    would 3:20 be crazy
    im thinking 1:55 for the half
    long runs feel great, bump the goal to 3:40
    i dont want a time goal any more
    drop the target by ten
    hoping for 24 minutes at the 5k
    lets be more conservative, 6:15
    is 3:45 too ambitious
    how about 3:50
    can i go under 4
    my goal is 3 hours 30
    with the heat lets say 4:05
    i only want to finish, clear the goal time
    have i got a shot at sub 20
    ran a 10k pb so make my marathon target 3:38
    reckon i could manage 4 hours?
    slow my goal down a bit
    be honest, can i run 3:50
    can i do 3:30
    can i run a 1:45 half
    is 12 hours on
    is 5:30 within reach
    do i have a 3:40 in me
    could i get 22:30
    any chance of 3:35
    is sub 4 realistic for me
    am i capable of 3:55
    would 6 hours be achievable
    what do you think about 3:48
    is 4:10 too slow a goal
    could i go sub 3:30
    tack on 2 minutes, the course has a hill
    update to one hour forty minutes
    lets do 11 hours
    my dad ran 3:48, could i beat that
    a mate did 3:40, do i have a chance of that
    my sister got 3:55, is that time possible for me
    my colleague went 5:35, could i match it
    would sub 45 be realistic
    would 3:50 be realistic for me
    would 5 minutes quicker be too much
    is 15 minutes faster too big a jump
    whats the likelihood of breaking 3:50
    odds of going sub 4?
    i want that too
    i want that time too
    i want that as well

- ask: What if my FTP were 260?
  needs: ftp, watts, css, threshold, sw[ia]m, power
  then: otherFigure
  like: |
    how much faster would i be with an ftp of 250
    what would 270 watts ftp do to my finish time
    if my css was 1:45 what would my time be
    would raising my ftp by 20 watts help much
    what would another 15 watts get me
    if my threshold pace got to 4:55/km what could i run
    how many minutes is an ftp of 280 worth
    suppose i get my swim pace down to 1:40, how much do i save
    what would my race time be at 245 ftp
    if i improved my ftp to 255 how much quicker is the bike
    how much time would i gain from a higher ftp
    if i swam 5 seconds per 100 quicker what would i gain
    how much does a faster swim pace save me
    how much would i save with a css of 1:40
    what would 20 more watts give me
    if my ftp got to 250 whats my time

- ask: Where in a triathlon is the most time?
  say: >-
    Usually on the bike: it is about half of the race, so 5% there saves five times what it does in the swim.
    The run comes next, and depends on riding within yourself. Transitions are the cheapest minutes.
  then: legs
  like: |
    which discipline should i work on to get faster overall
    which leg has the most to gain
    where will i find the biggest time savings, swim bike or run
    whats my weakest discipline
    which is my strongest leg
    would improving my swim or my bike save more
    where am i losing the most time in the tri
    is it worth working on the swim to get my time down
    where can i gain the most
    which leg should i work on to get faster overall
    where is the low hanging fruit in my race
    where am i losing the most time

- ask: What if I do only part of the plan?
  say: >-
    Doing four sessions in five, with the long ones among them, brings nearly all of the gain. Below that,
    your likely time slips as your weekly training falls. Ask me about the hours that you would really do, as
    in “are 4 hours enough?”, for a figure.
  like: |
    what if i only manage 80% of the sessions
    if i miss one run a week how much slower will i be
    do i have to do every session to hit my goal
    what happens to my finish time if i skip a quarter of the training
    how many sessions can i afford to miss
    if i only do half the plan what would i run
    what if i skip all the strength, will my time suffer

- ask: What would wind or rain cost me?
  say: >-
    Your likely time doesn’t allow for them. Light rain costs little. A steady wind of 15 to 25 km/h (10–15
    mph) costs roughly 1 to 3% on a loop, since a headwind takes more than a tailwind gives back. Hold the
    effort and let the pace go.
  like: |
    how much slower will i be if race day is windy
    how much time do i lose in a strong wind
    if it is very windy on the day how much slower will i run
    how much does wind slow a marathon time
    would a headwind change my forecast
    will rain affect my finish time
    what does a wet windy day do to my goal
