- ask: What is a tempo run?
  say: >-
    A tempo run is 20 to 40 minutes at threshold: comfortably hard, about the pace that you could race for an
    hour, with only a few words to spare. It raises the speed that you can hold without tiring. Warm up first,
    and finish feeling that you could do a little more.
  then: paces
  of: tempo run
  like: |
    what does tempo mean
    explain tempo runs
    how should a tempo feel
    what is a threshold run
    tempo vs threshold whats the difference
    whats the point of tempo sessions
    how hard is comfortably hard
    what are threshold workouts good for
    how long should a tempo run be
    never done a tempo before how does it work
    why do tempo runs
    whats a tempo run
    what exactly is tempo pace
    what does threshold run mean
    how hard should a tempo run feel
    is tempo the same as threshold
    what do tempo runs do for you
    how do you do a tempo run
    difference between a tempo run and an easy run
    the plan keeps mentioning tempo and ive no idea what that is
    wat is a tempo run
    sorry dumb question but what does tempo actually mean
    whats the difference between tempo and threshold
    what should tempo feel like
    how hard should a tempo feel
    what does comfortably hard mean
    Plan says tempo and I just nodded. What am I supposed to do?
    how long should tempo runs be

- ask: What is lactate threshold?
  say: >-
    Your lactate threshold is the hardest effort that you can hold steadily, for about an hour. Above it,
    tiredness builds quickly. It predicts race times well, and tempo runs and cruise intervals raise it.
    Lactate itself is a fuel, and is not what makes you sore.
  then: paces
  of: tempo run
  like: |
    what does threshold mean
    explain anaerobic threshold
    how do i improve my lactate threshold
    what is lactic acid
    does lactic acid cause soreness
    what is threshold pace exactly
    how to raise my threshold
    whats lactate threshold
    what does threshold actually mean
    what is lactate
    explain threshold in simple terms
    why does threshold matter
    what happens above threshold
    is lactic acid what makes my legs burn
    why train at threshold
    What happens when you go above threshold
    What's anaerobic threshold

- ask: What are intervals for?
  say: >-
    Intervals are hard efforts with easy jogging between, so that you can spend more time at a fast pace than
    you could in one go. They raise your top aerobic power and make race pace feel easier. Run them evenly,
    and finish with one more in you. Tempo runs are longer and steadier.
  then: paces
  of: interval run
  like: |
    what is interval training
    why do speed work
    do i need speedwork for a marathon
    whats the benefit of track sessions
    difference between tempo and intervals
    how hard should intervals feel
    should i go all out on reps
    how do i do intervals properly
    are intervals necessary
    what does a quality session mean
    why am i doing short reps when my race is long
    why do i need intervals
    what are intervals
    whats the point of speed work for a marathon
    what do intervals do
    intervals vs tempo whats the difference
    how should intervals feel
    do marathoners need to do track work
    why do 400s if im racing 42k
    what do track reps do for you
    what do 400m repeats do for me
    intervals vs tempo, what's different
    explain interval training
    What's the benefit of all that stopping and starting on the track?
    short reps or long reps, what does each do

- ask: What is VO2max?
  say: >-
    VO2max is the most oxygen that your body can use in a minute: the size of your aerobic engine. It improves
    with steady easy volume, and with intervals of two to five minutes at about 3K to 5K pace once a week. A
    watch only estimates it, so follow its trend and ignore small moves.
  then: paces
  of: interval run
  like: |
    i want to improve my vo2max
    how do i raise vo2 max
    what does vo2 mean
    is a vo2max of 45 good
    my garmin vo2 max dropped
    why is my vo2max not going up
    best workouts for vo2
    how accurate is watch vo2max
    does vo2 max matter
    increase aerobic capacity
    what are norwegian 4x4s
    what is vo2 max
    how can i increase my vo2max
    my watch says my vo2 max is 42 is that ok
    why did my vo2max go down
    whats a good vo2 max for my age
    what is a vo2 max workout
    vo2max?
    my watch vo2 dropped two points
    is a vo2max of 47 good
    garmin says my vo2 is 45, what's that mean
    how do i raise my vo2 max
    My watch dropped my VO2 max by a point, should I worry?
    what's a good vo2max for 40
    could you explain vo2 max simply

- ask: What are strides?
  say: >-
    Strides are relaxed accelerations of about 20 seconds, building to fast but never a sprint, with a minute
    of walking or jogging between. Do four to eight near the end of an easy run, once or twice a week. They
    sharpen form and speed without tiring you.
  like: |
    how do i do strides
    what does strides mean in my plan
    how fast are strides supposed to be
    why strides
    are strides sprints
    what are pickups
    whats a stride out
    when should i do strides, before or after
    point of doing strides after an easy run
    how many strides
    what are strides
    whats a stride
    how fast should strides be
    how long is a stride
    plan says strides what are they
    why do strides
    do i really need the strides
    how do you run strides properly
    i see strides on wednesday, ive never done them, what do i do
    are strides supposed to be flat out
    the plan says 6x20s strides, is that flat out?
    are pickups the same as sprints
    how fast are strides meant to be
    are strides just sprints
    do strides go during or after the run
    It says 6 x 20s strides at the end. How do I do them?
    why bother with strides

- ask: What is a fartlek?
  say: >-
    Fartlek is Swedish for speed play: faster surges mixed into a continuous run, by feel, with easy jogging
    between. It gives the gains of intervals with less pressure, and works on any ground.
  like: |
    what does fartlek mean
    how do i run a fartlek
    wtf is a fartlek
    fartlek vs intervals
    how fast should fartlek surges be
    explain speed play
    whats the idea behind fartleks
    whats a fartlek
    what is fartlek training
    what on earth is a fartlek
    how do you do a fartlek session
    fartlek?
    how is a fartlek different from intervals
    fartlek sounds rude, what is it
    how's a fartlek different from intervals
    how do i run a fartlek session
    what's speed play

- ask: Why run hill repeats?
  say: >-
    Hill repeats build strength, power and good form with less impact than fast flat running. Find a slope of
    4 to 8%, run up hard by effort with short quick steps, and walk or jog down. They help on flat courses
    too.
  like: |
    what are hill reps good for
    how do i do hill repeats
    how steep should the hill be
    do i need hills if my race is flat
    benefits of hill training
    what gradient for hill sessions
    how hard should hill reps be
    what kind of hill should i use
    whats the point of hill repeats
    are hill sprints good for you
    why do hill work
    how do hill sessions help
    how should i run hill reps
    how steep a hill do i need for repeats
    hill repeats
    hill sprints benefit
    hill work
    hill training
    whats the benefit of hill sprints
    my race is flat so why do hills
    what do hill sprints do
    what gradient for hill reps
    Why do coaches love sending people up hills?
    are hills really speedwork in disguise

- ask: How do I train for hills where it is flat?
  say: >-
    Use a treadmill at 4 to 8%, a bridge, a car-park ramp or stairs, and add step-ups, lunges and calf raises.
    On a bike, ride a big gear at low cadence or into the wind. Keep the effort and the minutes of the session
    the same.
  like: |
    there are no hills where i live
    i live somewhere totally flat and the race is hilly
    alternative to hill repeats
    no hill nearby for the hill session
    can i do hill reps on a treadmill
    can i use stairs instead of hills
    how to prepare for a hilly course in a flat city
    how do i train for a hilly race
    i dont have any hills near me what can i do
    its completely flat here, how do i do the hill session
    how can i train for hills without hills
    what can i do instead of hill repeats if theres no hill
    best way to train for a hilly marathon
    i live in the netherlands, not a hill for miles
    there isn't a hill for miles round here
    can i do hill reps on a treadmill or stairs
    my race is hilly but i live in the fens
    no climbs near me, how do i simulate them

- ask: How should I recover between repetitions?
  say: >-
    Jog slowly, or walk if you need to, for the time that the session gives. Standing is fine after short fast
    ones. The recovery is there to let you run the next one at the right pace, so don’t hurry it or cut it
    short. A float is a recovery that is run at a steady pace on purpose.
  like: |
    should i walk or jog between intervals
    how long to rest between reps
    is standing rest ok
    can i take longer recoveries
    what do i do in the recovery bit
    how slow is the recovery jog between efforts
    what is a float recovery
    do i stop between repeats
    do i walk or jog the recoveries
    should i stand still between intervals
    how much rest between intervals
    is it ok to walk between reps
    what should the rest between repeats look like
    can i walk the recoveries
    what if i need longer rest between reps
    walk or jog between reps
    can i stand still in the rests
    what's a float recovery
    how long should the rest between intervals be
    why are the recoveries so short

- ask: I can’t hit my interval paces
  say: >-
    Go by effort that day: heat, wind, hills and tired legs all cost seconds. Start at the slow end of the
    range, and stop when you fall well off it or your form goes. If it happens three times running, your paces
    are too fast, so give me a recent race result or do a test.
  like: |
    couldnt hold the pace on my reps
    the target paces are too fast for me
    i keep failing my workouts
    faded badly on the last intervals
    what if i cant finish the session
    tempo pace feels impossible
    missed my splits today should i worry
    blew up after 3 reps
    should i stop a workout if im slowing down
    couldnt hold the watts in the intervals
    i couldnt hit the paces today
    what should i do if i cant hit my target pace in a workout
    intervals were way too fast for me, i died
    i cant keep up with the tempo pace
    only managed 4 of the 6 reps is that ok
    is it bad if i dont hit my splits
    failed workout
    cant hit paces
    reps too fast for me
    couldnt finish the intervals
    did the 800s last night and was 10 seconds off on every one, should i be worried
    i keep dying on the last couple of reps
    i always die on the last two reps
    i was 15 seconds off on every rep
    should i abandon a workout if im way off pace
    i fade on the last few reps every time
    should i abandon a workout if i'm off the pace

- ask: Can I go faster than the plan says?
  say: >-
    Stay in the range. Each pace has a job, and running faster turns it into another session with a longer
    recovery. If the ranges have felt easy for a few weeks, run a test or give me a new race result, and all
    your paces move up.
  like: |
    the paces feel too easy
    is it ok to run my intervals quicker than prescribed
    i felt great and went faster than target is that bad
    should i push harder if i feel good
    i keep beating the target pace
    can i do extra reps if i feel strong
    is it bad to do more than the plan
    can i run further than planned if i feel good
    i ran longer than i was supposed to does it matter
    is it ok to run faster than the plan says
    the easy pace feels too slow can i speed up
    i ran my intervals faster than target, good or bad
    can i add extra miles if i feel good
    is it a problem if i do more than planned
    workouts feel too easy should i go quicker
    yesterday was too easy
    the intervals felt easy, should i speed up
    i ran the reps quicker than target, is that ok
    my paces feel too slow
    is it bad to beat the target paces
    i felt good so ran the reps quicker, problem?
    if i feel good can i push on

- ask: How many hard sessions a week?
  say: >-
    One for a new runner, two for most runners, and up to three across a triathlete’s sports, besides the long
    session. Keep an easy day or a rest between them: two hard days in a row add more risk than fitness.
  like: |
    how often should i do speed work
    can i do two hard days back to back
    how many interval sessions per week is too many
    is one workout a week enough
    how long between hard sessions
    can you do intervals the day before a long run
    is it bad to do tempo the day after intervals
    why not run hard every day
    how many hard workouts should i do a week
    is it ok to do two hard sessions in a row
    how often should you do intervals
    can i do speedwork twice a week
    how many easy days between hard days
    is it ok to do two hard days back to back
    how much speed work is too much
    is three workouts a week too much intensity
    how many days between hard efforts
    how often should i do speedwork
    Why can't I go hard every day
    What's the hard easy principle

- ask: How do I pace intervals?
  say: >-
    Run the first one at the slow end of the range, so that it feels too easy, and aim for the last to be as
    fast or a touch faster. Check your lap pace a quarter of the way in, and ignore instant pace. Finish with
    one more in you.
  like: |
    my first rep is always too fast
    how do i keep my reps even
    should the last interval be all out
    my splits get slower through the session
    how do i run consistent repeats
    should reps be all out
    i always go too hard on the first rep
    should every repeat be the same speed

- ask: How do threshold and VO2max sessions differ?
  say: >-
    Threshold work is comfortably hard, in efforts of 5 to 20 minutes or more with short rests, and raises the
    pace that you can hold. VO2max intervals are faster, last 2 to 5 minutes with nearly as long a rest, and
    raise your ceiling. Long races need more of the first.
  like: |
    threshold vs vo2 max
    whats the difference between vo2 intervals and threshold intervals
    are vo2max reps harder than threshold reps
    which is better for a marathon, threshold or vo2 work
    vo2 work versus threshold work, which is better for a marathon
    what separates a vo2 session from a threshold one
