- ask: I missed a session
  say: >-
    Let it go. One missed session, or even a few, costs little fitness, while cramming it in adds risk. Carry on with
    the next one as planned. Missed work is never made up here, and next week starts from what you really did.
  like: |
    should i make up a missed run
    i skipped yesterdays workout do i need to catch up
    missed my long run, what now
    didnt get my intervals done on tuesday, should i double up
    does missing one run matter
    what happens if i miss a session
    ive missed a couple of runs this week am i screwed
    can i add the missed miles to another day
    what if i cant train one day
    is it bad to skip a workout now and then
    forgot to run yesterday
    what happens to the plan if i skip things
    i missed yesterdays run should i do it today
    i missed my long run this weekend, should i make it up
    missed two sessions this week what do i do
    is it a big deal if i miss a run
    should i catch up on the workouts i missed
    didnt run yesterday, does that matter
    i skipped my long run
    what should i do if i miss a workout
    do i need to make up for missed training
    missed run
    missed workout catch up
    make up session
    didnt run yesterday
    missed long run
    work was mental and i didnt get out on tuesday or wednesday, should i try to squeeze them in at the weekend
    i mised my long run, how bad is that
    couldnt do yesterdays session, do i just carry on
    i didnt do yesterdays session
    i didnt run today
    didnt get my swim in
    havent trained all week
    i skipped the long run, what now
    would it matter if i missed tomorrow
    if i skip a run do i have to make it up
    is it bad to skip a session
    forgot to do the strength
    should i catch up on what i missed
    missed three runs last week, have i blown it
    i didnt finish the long run, should i redo it
    didnt get out yesterday, should i double up today
    should i make up the run i skipped
    how much does one missed long run matter
    i missed three days, is it a disaster
    i skipped tuesdays run
    skipped the swim yesterday, sorry
    never made it to the gym on monday
    overslept and missed this mornings run
    i didnt do my long run last weekend
    ive done nothing for four days
    is it bad to skip a long run now and then
    didn't get out yesterday, should i make it up
    do i double up after skipping a run
    i missed my long run, is that a disaster
    last week i skipped a swim and felt guilty
    Life got in the way and I've lost three days. Do I cram them in?
    does one skipped workout matter

- ask: How fast do I lose fitness?
  say: >-
    Nothing is lost in five days, and very little in a week or two: about 2% after two weeks and 6% after
    four. Cross-training halves that. It comes back in about as long as it went, and the plan restarts gently
    after a break.
  like: |
    will i lose fitness if i take a week off
    how long before detraining starts
    two weeks without running how bad is it
    does a holiday ruin my training
    how much fitness do you lose in 10 days
    i missed a whole week is my race ruined
    how long to regain fitness
    will a few days off set me back
    how quickly does endurance fade
    how quickly do you lose fitness
    will i lose fitness if i dont run for a week
    does a week off hurt
    how much fitness will i lose in two weeks off
    how long can i rest before losing fitness
    had 10 days off have i lost everything
    detraining
    lose fitness
    fitness loss break
    im going to be off for 8 days with no running, will i go backwards
    if i stop for two weeks do i have to start over
    will a week off undo everything
    how soon does detraining start
    how long before detraining sets in
    will a week of nothing undo it all

- ask: How do I come back after a break?
  say: >-
    Start at about half of what you did before, all easy, on alternate days, and build for about as long as
    you were away. Heart and lungs return before tendons do, so hold back even when it feels good. After ten
    days or more without training, your plan restarts smaller by itself.
  like: |
    havent run for a month how do i restart
    getting back into running after a long time off
    returning after injury how should i build up
    how to ease back in after being ill
    ive been off for three weeks where do i pick up
    starting again after a layoff
    when can i run again after flu
    how long after covid should i wait to train
    fell off the wagon and want to get going again
    how do i get back into it after two weeks off
    how should i return to running after injury
    coming back from illness how do i start again
    not run for 6 weeks, how do i ease back in
    whats the safest way to restart training
    how soon after being sick can i run
    comeback
    return after injury
    return after illness
    restart running
    ive had three weeks off with a bad back and its ok now, how should i build back up
    havent run for three weeks, how do i restart
    how do i ease back in after flu
    easing back in after time out
    How should I return to running after covid
    Been off three weeks, where do I pick up

- ask: How do I get faster?
  say: >-
    Be consistent for months, add easy volume slowly, and do one or two hard sessions a week: one at threshold
    and one of intervals or hills. Add strides, strength and enough sleep and food. Most gains come from not
    missing weeks.
  like: |
    how can i improve my speed
    tips to run quicker
    whats the best way to improve my 5k time
    how do i get a pb
    i want to be a faster runner
    what makes the biggest difference to performance
    how to improve my pace
    secret to running faster
    how do i get quicker over 10k
    how do i get faster
    how can i run faster
    what should i do to get quicker
    best way to increase my running speed
    how do i improve my marathon time in general
    what workouts make you faster
    get faster
    get quicker
    run faster tips
    workouts for speed
    What's the single best thing for running quicker?
    how do i improve my endurance

- ask: Why have I stopped improving?
  say: >-
    A plateau usually comes from the same training for too long, easy days run too hard, or too little sleep
    or food. Progress also comes in steps, and tiredness hides it in the middle of a plan. Judge it after a
    lighter week, with a test or a race. If you are getting slower and are always tired, ask a doctor about
    iron.
  like: |
    ive hit a plateau
    im not getting any faster
    why am i getting slower even though i train
    stuck at the same times for months
    no progress despite all the work
    my times have stalled
    feel like im going backwards
    why am i not getting faster
    i feel like ive plateaued
    my pace hasnt improved in weeks why
    why am i slower than last month
    how do i break through a plateau
    plateau
    not improving
    no improvement
    getting slower
    my times have been stuck for months
    i seem to be getting slower
    is it normal to feel slower mid block
    why do i feel less fit after weeks of training
    stuck at the same times for a year
    i seem to be getting slower despite training

- ask: How long until training shows?
  say: >-
    Runs begin to feel easier in three or four weeks, and times move after six to eight. One session takes
    about ten days to pay off, so nothing in the last week or two adds fitness. Endurance goes on growing for
    years.
  like: |
    when will i see results
    how long does it take to get fitter
    when does running get easier
    how many weeks to notice improvement
    how long for a workout to take effect
    how much can a beginner improve in a year
    when will my easy pace get quicker
    how long until i see improvement
    how long does it take to build fitness
    when will running feel easier
    how soon will i get faster
    when will running start to feel easier
    how many weeks to see gains
    how long before a workout actually turns into fitness
    how long does the body take to adapt
    when do you feel the benefit of a session

- ask: How do I start running?
  say: >-
    Begin with run-walk, three times a week: a minute of slow jogging and one or two of walking, for 20 to 30
    minutes. Lengthen the jogs each week, and you reach 30 minutes unbroken in nine or ten weeks. Go slowly
    enough to talk.
  like: |
    im a complete beginner any tips
    i cant run for more than 5 minutes
    what is couch to 5k
    how do i run without stopping
    new to running where do i begin
    im overweight and unfit can i start running
    advice for a newbie runner
    common beginner mistakes
    im new to running any advice
    how should a beginner start
    tips for someone just starting out
    how do i get to running 5k non stop
    how does a total beginner get going
    is couch to 5k any good

- ask: How long does it take to train for a race?
  say: >-
    From no training, allow about 9 weeks for a 5K, 14 for a 10K or sprint triathlon, 20 for a half, 22 for an
    Olympic, 32 for a marathon or half distance, and a year for a full distance. With a base, 12 to 20 weeks
    suit most races.
  like: |
    how many weeks do you need to train for a marathon
    is 12 weeks enough for a half
    how long to prepare for an ironman
    can a beginner do a marathon in 4 months
    how long should a training plan be
    should i do a half before trying a full
    how long to go from 10k to half marathon
    how long does it take to train for a marathon
    how many months do i need for a half ironman
    is 16 weeks long enough to train for a marathon
    how many weeks is a typical half marathon plan
    is 16 weeks enough for a marathon
    how many months to prepare for a half ironman

- ask: How do I fit training around work and family?
  say: >-
    Protect the long session and one hard one, and let the rest be short. Train early or at lunch, run or ride
    your commute, lay kit out the night before, and agree the long day at home. Twenty minutes count. Tell me
    the minutes or days that you really have, and the plan bends. On shifts, put hard sessions on days off,
    and sleep before you train.
  like: |
    struggling to find time to train
    how do people balance training with kids
    any tips for busy parents
    i work shifts how do i manage training
    night shifts are wrecking my routine
    my partner is fed up with my training
    can i count my run commute
    time crunched training tips
    does cycling to work count
    how do i fit training in with a full time job
    how can i train with a newborn
    any tips for finding time
    how do i juggle training and family
    is a short run better than nothing
    can i run to work as training
    no time to train
    busy life
    shift work
    commute training
    how do people train with small kids
    i work nights, any advice
    can i use my commute as training
    how do people train with a newborn
    i work nights, any tips
    can i run commute
    Two kids and a full time job. How does anyone do this?
    my partner resents my training

- ask: What should I do in the off-season?
  say: >-
    Take a week or two of rest or play, then keep mostly easy training at a lower volume, with strength and
    work on your weakest skill. Off-season mode does that in waves of two building weeks and an easy one.
  like: |
    how do i maintain fitness between races
    what is off season mode
    how to keep fit over winter with no race
    how little can i do and keep my fitness
    what do i do after the season ends
    maintenance training advice
    what happens to the plan after my race
    what should i do in the off season
    how do i keep my fitness after the race
    what do i do between training blocks
    how should i train in winter with no goal
    between training blocks
    maintain fitness after race
    off season
    how do i keep fit over winter
    what comes after the race, training wise

- ask: How often can I race?
  say: >-
    A 5K or 10K every two to four weeks, a half every six to eight, and two marathons or long triathlons a
    year. Allow about one easy day for each 3 km (2 miles) raced. A tune-up half fits four to six weeks before
    a marathon, and a 10K two or three.
  like: |
    is it ok to race a half before my marathon
    how many marathons a year is sensible
    should i do a practice race
    how close together can two races be
    can i do two marathons a month apart
    when is the best time for a warm up race
    should i do an olympic before my 70.3
    should i race a half marathon during marathon training
    how far before the marathon should a tune up race be
    are tune up races a good idea
    how soon can i do another marathon
    is it ok to do a 10k two weeks before my marathon
    how many races a year is too many
    how close to the marathon can i race a half
    two marathons in six weeks, mad?
    are two marathons six weeks apart doable
    how many races a year is sensible
    should i do a sprint before my 70.3

- ask: Can parkrun be part of my training?
  say: >-
    Parkrun fits into training well. Run it easily, or as the end of a long run, whenever you like. Run hard,
    it is that week’s hard session, and once a month is plenty. An all-out time is a good test, so tell me the
    result and your paces follow.
  like: |
    can i do parkrun every saturday
    does parkrun count as a workout
    what is parkrun
    should i race parkrun during marathon training
    is parkrun ok the day before a long run
    can i use parkrun as my tempo
    is it ok to do parkrun while training
    can i race parkrun on saturdays
    how does parkrun fit into marathon training
    is it ok to do parkrun in a marathon block
    should i race parkrun or jog it

- ask: How does training make me fitter?
  say: >-
    A session tires you, and in the days after it your body rebuilds a little stronger than before, which is
    called supercompensation. Repeating that with a slowly growing load, or progressive overload, brings a
    stronger heart, more capillaries and mitochondria, and tougher tendons. Without the rest there is no gain.
  like: |
    explain supercompensation
    what is progressive overload
    what are training adaptations
    what do mitochondria have to do with it
    how does the body adapt to training
    what is supercompensation
    what's progressive overload
