- ask: How do I warm up?
  say: >-
    Before a hard session, jog easily for 10 to 15 minutes, add leg swings, lunges or drills, then three or
    four strides. Before an easy run, a slow first ten minutes is enough. Keep long static stretches for
    afterwards.
  like: |
    do i need to warm up before easy runs
    best warm up routine
    can i skip the warm up
    what should i do before intervals to get ready
    how long should a warmup be
    dynamic warm up ideas
    is warming up necessary
    what are good pre run exercises
    skip the warm up today?
    does the warm up count in the session time
    whats a good warm up before a run
    should i warm up before running
    how should i warm up for intervals
    do i have to do the warm up
    what warm up do you recommend
    5 minute warm up routine
    whats a good warm up before intervals
    how should i warm up for a speed session
    do i need to warm up for an easy run
    warm up routine for the track
    how do i warm up for a tempo run
    warm up before a threshold session?
    how do i warm up on the bike before intervals
    do easy runs need a warm up
    I usually just go straight out the door. Should I do something first?
    good dynamic warm up routine

- ask: Do I need to cool down?
  say: >-
    Five to ten minutes of easy jogging or walking after hard work lets your heart rate settle and adds a
    little easy volume. It does little for soreness, so it is the first thing to trim when time is short. Easy
    runs need none.
  like: |
    is a cooldown necessary
    how long should i cool down for
    can i skip the cool down
    whats the point of cooling down
    what should i do right after a hard run
    warm down needed?
    do i have to cool down
    why do a cool down
    whats a good cool down
    is it bad to skip the cooldown
    cool down
    warm down after session
    how long should a cool down be
    is skipping the cooldown bad
    how long should i jog after a workout
    what's a cool down actually for

- ask: What is a progression run?
  say: >-
    A progression run starts easy and gets faster in stages, ending near threshold or race pace. It teaches
    patience and finishing strongly on tired legs. The usual mistake is to start too fast.
  like: |
    what does progressive run mean
    how do i pace a progression
    explain progression runs
    how fast should the end of a progression be
    whats a progression run
    how does a progression run work
    what are progression runs good for
    what does a cutdown run mean
    how do i pace a progressive run
    what's a cut down run
    what's the benefit of getting quicker through a run

- ask: What is a steady run?
  say: >-
    Steady is zone 3: quicker than easy and slower than threshold, about marathon effort. You can speak in
    short sentences, at 5 or 6 out of 10.
  like: |
    what does steady mean
    steady vs easy
    how hard is steady state
    what is zone 3
    what does moderate effort mean
    difference between steady and tempo
    whats a steady run
    how fast is steady
    what does steady pace mean
    how is steady different from easy
    steady vs easy, what's the difference
    how hard is steady

- ask: How do I read a session such as 6 x 800?
  say: >-
    The first number is the repetitions and the second their length, so 6 x 800 is six efforts of 800 m, each
    followed by the stated recovery. “@ 5K” gives the pace, and “off 90” or “r90” the rest in seconds. WU and
    CD are warm-up and cool-down. A set is a group of repetitions.
  like: |
    what does 6x800 mean
    what does 4 x 5 min mean
    what do wu and cd stand for
    i dont understand the workout notation
    what is a rep and what is a set
    what does off 90 seconds mean
    what does @ 10k pace mean
    what does mp stand for in a workout
    how to read interval shorthand
    what does 5x1k mean
    what does 8 x 400 with 90s rec mean
    what does wu mean
    how do i read the workout
    what do the numbers in the session mean
    what does 4x(3min on 2 off) mean
    what does 5x1k off 90s mean

- ask: Do I need a track?
  say: >-
    You don’t need a track. Any flat, unbroken path will do, with your watch or with time in place of
    distance: 400 m is about two minutes for many runners. On a track, one lap of lane 1 is 400 m and four
    laps are about a mile. Run anticlockwise, and leave the inside lane to faster runners when you jog.
  like: |
    i dont have access to a track
    can i do intervals on the road
    how many laps is a mile
    how long is one lap of a track
    track etiquette
    which lane should i use
    how do i measure 400m without a track
    where should i do my reps
    how far is 800m on a track
    do i have to do intervals on a track
    how many laps of the track is 5k
    no track near me, how do i do 400s
    how far is one lap
    can i do track workouts on a path
    can i do 400s on the road
    what's track etiquette
    which way do you run round a track

- ask: What is RPE?
  say: >-
    RPE is the rate of perceived exertion: how hard it felt, out of 10. 1–2 is effortless, 3–4 easy
    conversation, 5–6 short sentences, 7–8 a few words, and 9–10 too hard to talk. When you mark a session
    done, rate the session as a whole.
  like: |
    what does rpe mean
    how do i rate effort out of 10
    explain perceived exertion
    what is a 7 out of 10 effort
    how do i run by feel
    what number do i put for effort
    rpe scale
    what does by effort mean
    how hard is rpe 6
    whats rpe
    what does rpe 7 feel like
    how do i judge effort
    how does the 1 to 10 effort scale work
    what is perceived effort
    how do i rate effort out of ten
    what does 6/10 feel like
    what does 7 out of 10 effort feel like
    how do i rate perceived exertion
    what's the effort scale
    how do i train by feel

- ask: What are training zones?
  say: >-
    Zones are five bands of effort, set from your threshold: 1 recovery, 2 easy, 3 steady, 4 threshold and 5
    hard. Each trains something different, and most of the week belongs in 1 and 2.
  then: paces
  like: |
    explain the zones
    what do the 5 zones mean
    what is zone 4
    what does z5 mean
    how do training zones work
    what is zone 1
    how are zones calculated
    what do the zones mean
    explain heart rate zones
    whats the difference between zone 2 and zone 4
    what are the different training zones
    what is zone 5
    explain the five zones
    how are zones worked out
    What do all the different zones do?
    what's zone 4

- ask: Should I go by pace, heart rate or feel?
  say: >-
    Use feel and heart rate for easy and long sessions, and for hills and heat. Use pace or power for
    intervals, since heart rate lags by a minute or two. When they disagree, take the one that tells you to
    ease off.
  like: |
    pace or heart rate which should i follow
    is it better to train by hr or pace
    my pace and heart rate zones dont match
    should i trust feel over the watch
    heart rate vs power on the bike
    should i race by heart rate
    which matters more pace or effort
    is heart rate training better
    should i run by heart rate or pace
    do i follow pace or hr on easy runs
    hr says slow down but pace says ok, which one wins
    is it better to go by feel
    should i use power or heart rate on the bike
    pace says easy but hr says tempo, which do i believe
    heart rate and pace disagree, which wins
    is hr or pace the better guide
    power or heart rate for riding

- ask: What is the difference between aerobic and anaerobic?
  say: >-
    Aerobic work uses oxygen and can go on for hours. Anaerobic work makes energy faster than oxygen allows,
    and lasts seconds to a few minutes. Even a 5K is over 90% aerobic, which is why easy volume matters so
    much.
  like: |
    what does aerobic mean
    what is anaerobic training
    aerobic vs anaerobic
    what are energy systems
    what do mitochondria have to do with running
    whats the difference between aerobic and anaerobic
    what does anaerobic mean
    what is aerobic exercise
    what is going anaerobic

- ask: What is running economy?
  say: >-
    Running economy is how much energy you use at a given pace. It improves with years of easy running,
    strides, hills, heavy strength work and jumps, and with light, springy shoes.
  like: |
    how do i become a more efficient runner
    explain running economy
    how to improve efficiency when running
    what makes a runner economical
    whats running economy
    how do i run more efficiently
    can running economy be trained

- ask: What is a shakeout run?
  say: >-
    A shakeout, or opener, is 10 to 20 easy minutes with a few strides on the day before a race. It loosens
    the legs and settles nerves without tiring you. Resting is fine too, if that suits you better.
  like: |
    should i run the day before a race
    what are openers
    rest or jog the day before the marathon
    is a shake out necessary
    what should i do the day before my race
    should i train the day before a triathlon
    can i do parkrun the day before my half
    whats a shakeout run
    do i run the day before the marathon
    is it better to rest the day before a race
    how long should a shakeout be
    what do i do the day before the race
    is it good to jog the day before a race
    rest or run the day before a marathon
    should i run the day before a marathon
    rest or jog the day before a race

- ask: What are splits?
  say: >-
    A split is the time for one part of a run or race: a lap, a kilometre, a mile, or one leg of a triathlon.
    Even splits are all alike. A negative split has the second half faster, and a positive one slower.
  like: |
    what does split mean
    what is a split time
    what does even splits mean
    what is a bike split
    what do runners mean by splits
    what's a positive split

- ask: What is a quality session?
  say: >-
    A quality, or key, session is one that brings most of the week’s gain: intervals, a tempo, hills or the
    long session. The easy days between are there so that you can do those well.
  like: |
    what counts as a hard session
    what is a key workout
    what does quality day mean
    does the long run count as a hard day
    what counts as a key workout
    what do you mean by quality

- ask: What is the aerobic threshold?
  say: >-
    The aerobic threshold, or LT1, is the top of easy: the effort at which lactate first rises and talking
    begins to take work. The lactate threshold, or LT2, is much harder, about what you can hold for an hour.
    Most training belongs under the first.
  like: |
    what is lt1
    lt1 vs lt2
    aerobic versus anaerobic threshold
    what does aet mean
    aerobic threshold vs lactate threshold
    what are lt1 and lt2
    what's aet

- ask: What is a ladder or a pyramid?
  say: >-
    In a ladder the efforts get longer or shorter step by step, such as 1, 2, 3 and 4 minutes. A pyramid goes
    up and then down again. Run the short ones a little faster, and keep enough for the longest.
  like: |
    what is a ladder session
    explain pyramid intervals
    what does a ladder workout mean
    how do i clean a hydration bladder
    how does a pyramid session work
    how does a pyramid workout go
    what are ladder intervals

- ask: What is a time trial?
  say: >-
    A time trial is a set distance or time, done alone and as fast as you can hold evenly. It tests fitness
    without a race. Warm up well, start a little slower than you think, and tell me a running result so that
    your paces follow.
  like: |
    what does tt mean
    how do i run a time trial
    how should i pace a solo 5k time trial

- ask: What are fast and slow muscle fibres?
  say: >-
    Slow-twitch fibres use oxygen and hardly tire, and do most of the work in endurance sport. Fast-twitch
    ones are stronger and tire quickly. Strides, hill sprints and lifting are neuromuscular work: they teach
    your nerves to call on more fibres, in better time.
  like: |
    what is slow twitch
    what does fast twitch mean
    what is neuromuscular training
    what are slow twitch and fast twitch fibres

- ask: What is the difference between jogging and running?
  say: >-
    Only the effort: a jog is a slow, relaxed run, and no pace divides the two. In a session, jog means as
    slowly as you need to recover.
  like: |
    jog vs run
    what pace counts as jogging
    how slow is a jog
    am i a runner or a jogger

- ask: What are surges?
  say: >-
    Surges, or pick-ups, are faster spells of 20 seconds to two minutes inside an easy or long run, at about
    10K effort, after which you settle back without stopping. They wake the legs up, and rehearse changes of
    pace.
  like: |
    what does surge mean
    what are pick ups in a run
    how do i do surges in a long run
    what are pickups in a run
    how fast is a surge
