- ask: What is the long run for?
  say: >-
    The long run teaches your body to store and spare fuel, and toughens legs and mind for hours on your feet.
    It is the most important session of the week for a half or a marathon. Keep it easy, and let it grow by
    about a tenth at a time.
  then: longest
  like: |
    why do i need a long run
    whats the purpose of long runs
    how important is the weekly long run
    what counts as a long run
    benefits of the long run
    do i need long runs for a 5k
    if i can only do one run which should it be
    what is lsd long slow distance
    which workout should i never skip
    whats the point of the long run
    why are long runs so important
    what does the long run actually do
    whats the most important run of the week
    which session should i prioritise if im short of time
    why do long runs matter so much
    what does time on feet do
    why is the long run so important
    what does lsd mean in running
    why do i need a long run each week
    what makes long runs so important
    Why is everyone so obsessed with the long run?
    how slow should long runs be in general

- ask: How long should the longest run be?
  say: >-
    For a marathon about 32 km (20 miles) or three and a quarter hours, whichever comes first, and for a half
    about 17 km (11 miles). Going the full distance in training costs more recovery than it gives. The taper,
    fuel and the crowd carry you the rest of the way.
  then: longest
  like: |
    do i need to run the full distance before race day
    should i run 26 miles in training
    why do marathon plans stop at 20 miles
    is 18 miles enough for a marathon
    how far should you go before a half marathon
    how will i manage the last 10k if i never run that far
    is it bad to run more than 3 hours
    how many 20 milers do you need
    do i have to do 13 miles before a half
    why dont i run the whole distance in training
    is 30k long enough as a longest run
    should i run a marathon in ironman training
    why dont marathon plans go to 26 miles
    do you need to run a full marathon in training
    how long should the longest training run be for a marathon
    is 20 miles really enough to run 26
    is it necessary to run 20 miles before a marathon
    whats the longest run you should do for a half
    is a 4 hour long run too long
    how many weeks before a marathon should the last long run be
    my mate says you have to do 22 miles before a marathon, is that true
    i read that you shouldnt run longer than 3 hours in training, why
    im worried that 30k wont be enough to get me round 42
    how can i run 42 if i only ever do 32 in training
    do i need to run 26 miles before the day
    is running over 3 hours counterproductive
    how come marathon plans stop around 20 miles when the race is 26
    why don't plans go to 26 miles
    how will i manage the last 10k if i never run it in training
    is 18 miles enough before a marathon
    can i run a marathon on only a 16 mile long run

- ask: Can I split my long run in two?
  say: >-
    You can split it now and then: two runs in a day give most of the fitness, and beat skipping it. But the
    point of a long run is time on tired legs, so keep the longest ones whole. If you split one, do about two
    thirds first. Moving it to a freer day is often better.
  like: |
    can i do half the long run in the morning and half in the evening
    is splitting the long run ok
    does breaking up a long run have the same benefit
    two shorter runs instead of one long one?
    can i split a session into two parts
    could i divide the long ride over two days
    is 2 x 10k the same as 20k
    is it ok to split my long run into two runs
    can i break the long run up morning and evening
    does a split long run count the same
    could i do my long run in two halves
    is 15k in the morning and 10k at night the same as 25
    is 10k morning and 10k evening the same as 20k
    can i break the long run up

- ask: How do I get through a long run?
  say: >-
    Start slower than feels needed, eat from the first half hour and drink to thirst. Break it into parts, use
    a new route, a podcast or company, and think only of the part you are in. Fading at the end usually means
    too fast a start or too little fuel.
  like: |
    long runs are so boring
    tips for surviving long runs
    i always die at the end of my long run
    i dread the sunday long run
    how do i make long runs feel easier
    struggling with the last few miles of long runs
    how to not get bored running for hours
    nervous about my first really long run
    my legs give out after 15k
    any advice for my first 20 miler
    how do i stop getting bored on long runs
    any tips for long runs
    i really struggle at the end of long runs
    how do you cope mentally with a 3 hour run
    long runs scare me
    dreading my first 20 miler
    nervous about the really long runs
    i get so bored after 90 minutes out there
    i always fade in the last few miles of my long run
    the last few miles of long runs kill me
    first 30k coming up and i'm daunted
    how do i pace a long run so i don't fade

- ask: Should long runs include race pace?
  say: >-
    Most should be easy throughout. From the build on, every second or third can hold blocks at marathon or
    half-marathon pace, or a fast finish, to rehearse the pace on tired legs. Running all of them fast costs
    too much recovery.
  then: paceOfTime
  like: |
    should i run my long runs at marathon pace
    how will i hold race pace if my long runs are slow
    why is the long run slower than goal pace
    should i do some of the long run fast
    how much marathon pace work do i need
    is it ok to race my long runs
    why practise goal pace
    shouldnt i be training at race speed more
    should long runs be at race pace
    how am i supposed to run 26 miles at goal pace if i train slower
    do i need marathon pace miles in my long run
    why are long runs so much slower than race pace
    is a fast finish long run a good idea
    whats a fast finish long run
    should i do my long run at marathon pace
    should i do my long runs at marathon pace
    why are long runs slower than race pace
    whats a good way to practise race pace

- ask: What are back-to-back long runs?
  say: >-
    They are long runs on two days in a row, used by ultra runners to practise on tired legs. For a marathon
    or shorter, one long run a week is enough and carries less risk. Easy runs on days in a row are fine.
  like: |
    should i do back to back long runs
    two long runs in a weekend?
    is running on tired legs good training
    what is cumulative fatigue
    can i run on consecutive days
    long ride saturday and long run sunday too much?
    is it bad to run on back to back days
    can i run three days in a row
    are back to back long runs useful for a marathon
    should i run on tired legs
    should i go long on both saturday and sunday
    are back to backs useful for a marathon

- ask: I had a bad run
  say: >-
    Everyone has them, and one says nothing about your fitness. Sleep, heat, stress, food and the week’s
    training all play a part. Eat, rest, and carry on with the plan without repeating it. If three or four in
    a row go badly, take a few easy days.
  like: |
    that run was terrible, am i losing fitness
    awful long run and now im doubting everything
    why do some runs feel so hard for no reason
    had a shocker of a session
    todays run felt horrible
    i bailed halfway through my long run and feel like a failure
    why did an easy run feel so hard
    rubbish workout, should i worry
    bad run knocked my confidence
    had an awful run today, whats wrong with me
    my long run went really badly should i be worried
    yesterdays run was a disaster
    that session sucked
    felt terrible on my run and had to walk, is that normal
    one bad workout and i feel like ive lost it all
    todays run was so hard
    bad run
    terrible workout
    run felt awful
    horrible session
    went out for my long run and had to stop at 14k, legs just went. feeling really down about it
    that was the worst run ive had in months
    i am not running well lately
    not riding well at all this week
    the long run was too hard
    yesterday was a real struggle
    sundays run nearly killed me
    had to walk the end of my run
    todays run felt terrible
    that was awful
    blew up on the tempo
    struggled the whole way round
    that was a disaster, had to walk home
    today was awful, felt like wading through treacle
    had to bail halfway through
    worst session ever
    that was a total slog today
    today's run was rubbish and i'm doubting everything
    had to walk home, feel like a failure

- ask: Why does the first mile feel so hard?
  say: >-
    Your heart, lungs and muscles need about ten minutes to catch up with the work, so the start feels worse
    than the middle. Walk for a few minutes, then jog slower than your easy pace, and judge the run only after
    that.
  like: |
    first 10 minutes of every run are awful
    why is the start of a run the hardest
    takes me 2km to get going
    i feel stiff and puffed at the beginning then fine
    first km always feels terrible
    why do i feel better after 20 minutes
    why is the first mile always the worst
    why do i feel awful for the first 10 mins
    is it normal that the beginning of a run feels hard
    why do i feel terrible for the first ten minutes
    takes me 3k to get going, normal?

- ask: How much of my week should the long run be?
  say: >-
    About a quarter to a third of the week’s running, and up to half if you run only three times. If it is
    more than that, add to the other days before you lengthen it.
  like: |
    what percentage of weekly mileage is the long run
    is my long run too big a share of my week
    is half my mileage in one run too much
    my long run is half my mileage, is that a problem
    what percentage of weekly volume for the long run

- ask: When is the last long run before a race?
  say: >-
    The longest comes about three weeks before a marathon, and two before a half. After it the long run
    shrinks to about two thirds, and then to an hour or so on the last weekend.
  then: longest
  like: |
    how far out should my final 20 miler be
    how close to the marathon can i do a long run
    how long should i run the weekend before the race
    how many weeks out should the final 20 miler be
    how close to a marathon can you run long

- ask: Why is the long run at the weekend?
  say: >-
    Only because most people have time then, and most races are on a Sunday morning. Any day works, with an
    easy day or a rest on each side of it.
  unless: so long, so far
  like: |
    why does everyone run long on sundays
    does the long run have to be on a sunday
    is saturday or sunday better for long runs
    does it matter which day the long run is on
    why is sunday the traditional long run day
