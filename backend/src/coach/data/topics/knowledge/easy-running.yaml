- ask: Why are easy runs so slow?
  say: >-
    Easy running builds the heart, blood supply and tendons at little cost, so you can do a lot of it and
    still be fresh for the hard days. It should be slow enough for conversation. Running it faster adds
    tiredness and hardly any fitness.
  then: paces
  of: easy run
  like: |
    why do i have to run so slow
    easy pace feels way too slow, is it really doing anything
    whats the point of easy runs
    how does running slowly make me faster
    i feel like im plodding and wasting my time on the easy days
    is it bad to run my easy runs faster than the plan says
    i always end up going too quick on easy days, does it matter
    why so much easy running
    can easy be too slow
    benefits of slow running
    does it matter if im slower than the easy range
    are slow miles junk
    i find it hard to hold back and run that slowly
    why are my easy runs supposed to be so slow
    running this slow feels pointless
    easy runs feel too easy, am i actually getting anything out of them
    i feel silly going this slow, is it right
    whats wrong with running my easy days a bit quicker
    why should most of my running be slow
    surely running faster would get me fitter quicker
    is it ok if my easy pace is really slow
    easy runs pointless
    run slow to get fast
    easy too slow
    slow running purpose
    i used to run everything at 5:15 and now the plan has me at 6:20, how is that going to help
    honestly the easy pace is boring me, do i have to stick to it
    i feel like im shuffling, how does this make me faster
    its honestly embarrassing how slow the easy pace is
    how does running slow make you fast
    my form feels awful at easy pace
    it feels unnatural to plod like this
    i cant run that slowly
    how will plodding make me fast
    what's the benefit of going so slow
    running this slowly feels pointless
    Surely if I want to race fast I should train fast?

- ask: How do I know that a run is easy enough?
  say: >-
    Use the talk test: you can speak in full sentences, at an effort of 3 or 4 out of 10, and you finish
    feeling that you could go on. Slow down or walk on hills, in heat and when tired, whatever the watch says.
  then: paces
  of: easy run
  like: |
    how should an easy run feel
    what does conversational pace mean
    what is the talk test
    how easy is easy
    how do i tell if im going too hard on an easy run without a watch
    should i be able to chat while running
    what counts as an easy run
    i get out of breath on easy runs
    what effort is an easy run
    should i be able to hold a conversation
    cant talk when i jog, am i going too fast
    how do i know im running easy enough
    how slow is easy supposed to feel
    whats conversational pace
    is my easy run too hard if im breathing heavily
    how can i tell im at easy effort
    what does easy actually mean
    talk test
    conversational pace
    easy effort feel
    what should easy feel like
    what's the talk test

- ask: What is zone 2?
  say: >-
    Zone 2 is easy aerobic work: you can hold a conversation, at about 3 or 4 out of 10, and under 90% of
    threshold heart rate. It builds endurance and fat burning with little strain, which is why most of your
    week is there.
  then: paces
  of: easy run
  like: |
    what is zone 2 training
    everyone goes on about z2, what is it
    why is zone two so important
    explain zone 2
    what does z2 mean
    benefits of zone 2
    is zone 2 overhyped
    how much zone 2 should i do
    what should zone 2 feel like
    keep hearing podcasts about zone 2 cardio
    whats the deal with zone 2
    what exactly is zone 2 and why does everyone talk about it
    why train in zone 2
    is zone 2 really that good for you
    zone 2 explained simply
    how do i know im in zone 2
    why all the hype about z2
    what does zone two do for you
    Every podcast bangs on about zone 2. What is it really?

- ask: My heart rate is high on easy runs
  say: >-
    That is common, above all in newer runners, in heat, on hills, or after poor sleep, stress or caffeine.
    Wrist sensors and default zones are often wrong too. Slow down or walk until you can talk easily, and
    trust that over the number. It comes down over a few months. See a doctor if it comes with dizziness or
    palpitations.
  like: |
    i cant keep my heart rate in zone 2
    hr shoots up even when i jog slowly
    why is my heart rate so high when i run
    have to walk to stay in zone 2 is that normal
    my pulse is 165 on easy runs
    watch says im in zone 4 but it feels easy
    how do i lower my heart rate while running
    heart rate too high at easy pace
    my hr was way higher than usual for the same pace
    is 170 bpm too high for a slow run
    always in the red zone on my garmin
    my heart rate goes straight to 160 even on slow runs
    why cant i stay in zone 2
    hr is always high on easy runs should i be worried
    i have to go stupidly slow to keep my hr down
    heart rate was 10 beats higher than normal today why
    is it bad that my hr gets to 180 on runs
    should i walk to keep my heart rate low
    why is my hr so high when it feels easy
    high heart rate
    hr too high
    heart rate spikes running
    hr higher than normal on run
    cant stay in zone 2
    did my easy run this morning and the watch had me at 168 the whole way even though i could chat, is that normal
    my heartrate is allways really high when i jog
    i have to walk to stay in zone 2, is that normal
    hr shoots to 165 even at a jog
    i cant keep my hr in zone 2
    i can't stay in zone 2 without walking
    even jogging puts me at 165 bpm
    why is my pulse so high when i feel fine
    I'm shuffling along and the watch still says 160. What gives?
    should i walk to keep my heart rate down

- ask: What is the 80/20 rule?
  say: >-
    About 80% of training time is easy, at conversation pace, and 20% is moderate or hard. The easy part
    builds endurance and leaves you fresh enough to do the hard part well. The usual mistake is to run
    everything at a middling effort.
  like: |
    what is 80 20 running
    80/20 training?
    how much of my training should be easy vs hard
    what percent of my runs should be hard
    whats the right ratio of easy to hard
    does eighty twenty work
    ratio of slow to fast running
    should most of my miles be easy
    is this plan 80/20
    how should i split intensity across the week
    whats the 80/20 thing
    explain the 80 20 rule
    how much of my running should be easy
    what share of training should be high intensity
    is it true 80% of runs should be slow
    80/20
    easy hard ratio
    what does polarised training mean
    how much of my running should be easy versus hard
    is it true most training should be easy
    what share of the week should be intense

- ask: What is the grey zone?
  say: >-
    The grey zone, or junk miles, is running a little too hard on easy days: tiring, yet not hard enough to
    make you faster. Zone 3 is useful when it is planned, as in marathon-pace work. The harm comes from
    drifting into it every day.
  like: |
    what are junk miles
    is zone 3 bad
    gray zone training meaning
    why do people say avoid zone 3
    no mans land intensity
    all my runs are the same medium effort, is that a problem
    what is moderate intensity rut
    is steady running a waste
    what do people mean by junk miles
    am i stuck in the grey zone
    why is zone 3 supposed to be bad
    are junk miles a real thing
    is zone 3 really that bad
    what's no man's land in training

- ask: What is a recovery run?
  say: >-
    A recovery run is 20 to 40 minutes of very slow jogging after a hard day, at 1 or 2 out of 10, slower than
    an easy run. It keeps the legs moving without adding strain. If you can’t keep it gentle, walk or rest.
  like: |
    whats a recovery run for
    difference between recovery run and easy run
    how slow should a recovery jog be
    do recovery runs actually help
    is a recovery run better than a rest day
    recovery vs easy
    point of recovery jogs
    should i jog the day after a hard session
    what is the point of a recovery run
    how is a recovery run different to an easy run
    how should a recovery run feel
    should i do a recovery run or just rest
    how long should a recovery run be
    how slow should a recovery jog be in general
    whats the point of recovery runs
    how is a recovery run different from an easy one
    do recovery jogs actually do anything

- ask: What is base training?
  say: >-
    Base training is the first part of a season: mostly easy, steadily growing volume with strides and
    strength. It builds the aerobic engine and tough legs that later, harder work stands on. It takes at least
    six to twelve weeks.
  like: |
    what is an aerobic base
    how do i build a base
    what does base phase mean
    why base building
    how long does it take to build an aerobic base
    how do i build endurance
    how can i improve my stamina
    i want to be able to run further without getting tired
    whats the base period for
    best way to get aerobically fit
    what does building a base mean
    whats base training
    why is the base phase all easy
    how do i increase my endurance
    what does aerobic base mean
    why is there so little speed work early on
    how do you build an aerobic engine
    what do people mean by aerobic base
    how long does building a base take
    Why spend months just on easy miles first
    What's the aerobic engine

- ask: What is MAF training?
  say: >-
    MAF, the Maffetone method, keeps all running under a heart rate of 180 minus your age. It does make people
    run easily, but age formulas miss by ten beats or more, and it leaves out faster work. The talk test, or
    zones from a test, fit you better.
  like: |
    what is maffetone
    does low heart rate training work
    180 minus age method
    should i try maf
    thoughts on the maffetone method
    is low hr training worth it
    whats maf
    is the maffetone method any good
    should i do low hr training at 180 minus my age
    what's the 180 formula
    is low heart rate training by maffetone worth trying

- ask: Is it OK to walk during a run?
  say: >-
    Walking is fine. Walk breaks keep the effort easy, spare the legs and cost little time. Take them early
    and on a schedule, such as one minute in every five or ten, and not only once you are spent. Many people
    run whole marathons that way, which is known as run-walk or Jeffing.
  like: |
    is it cheating to take walk breaks
    can i walk on my long runs
    what is jeffing
    does the galloway method work
    should i run walk the marathon
    i have to stop and walk sometimes, is that bad
    run walk strategy for a race
    am i allowed to walk in the race
    ok to walk up the hills
    does walking in the middle ruin the workout
    what run walk ratio is best
    is it ok to walk during a marathon
    is walking during a run bad
    do walk breaks make me slower
    is run/walk a legit way to do a marathon
    i walked a bit in my long run does it still count
    what is the run walk method
    should i plan walk breaks in the race
    walk breaks
    run walk
    jeffing
    galloway
    walking in race
    im thinking of walking a minute every mile in the race, is that a stupid idea
    would it be terrible if i walked the hills on sunday
    what do you think of the galloway method
    is it cheating if i take walk breaks
    whats a good run walk ratio
    is jeffing cheating
    Does it still count as running if I take walking breaks?
    should i walk the hills
    someone swears by jeffing, what is it

- ask: Does stopping during a run matter?
  say: >-
    A minute or two for traffic lights, a drink or a toilet takes nothing from the training. Keep stops short
    in tempo runs, and do some long runs with few of them, since the race clock won’t pause.
  like: |
    does it matter if i stop at traffic lights
    is it bad to pause my watch
    i stop for water a lot on long runs does it still count
    can i take a break halfway through the run
    do stops ruin a long run
    cafe stop on a long ride ok?
    had to stop for the loo mid run does that spoil it
    does stopping at lights ruin my run
    is it ok to stop for a few minutes in a long run
    should i pause the watch when i stop
    do breaks during a long run matter
    do red lights ruin my long run
    should i pause my watch when i stop
    is it ok to pause for a drink mid long run
    does a cafe stop ruin a long ride
    should i pause my watch at crossings

- ask: Should I train by time or by distance?
  say: >-
    Time is the safer guide: your body feels minutes and effort, and an hour is an hour on hills, in heat or
    when tired. That is why this plan is set in minutes, with the distance as an estimate at your paces.
  like: |
    why is the plan in minutes not miles
    time or distance which is better
    why are my runs given as time rather than km
    should i go by the minutes or the kilometres
    is time on feet more important than mileage
    what does time on feet mean
    i prefer running by distance
    do i stop at the time or the distance
    why do you give me minutes and not distance
    is it better to run for time or distance
    should long runs be by time or miles
    why is everything time based
    why are my runs in minutes not miles
    is time on feet more important than km
