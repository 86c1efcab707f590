- ask: How do I recover after a race?
  say: >-
    Walk, eat, drink and get warm. Then rest: about a day after a 5K, two after a 10K, three after a half,
    five after a marathon and a week after a full distance. Go on with easy training only, and leave hard work
    for 4, 7, 12, 21 and 28 days. Feeling flat or low for a while is normal.
  like: |
    how long after a marathon can i run again
    what should i do the week after my race
    recovery time after a half
    how many days off after an ironman
    post marathon blues
    what to do right after crossing the finish line
    when can i train hard again after racing
    what is a reverse taper
    what should i eat after the marathon
    how long should i rest after a marathon
    how do i recover from a marathon
    when can i start running after the race
    how long does it take to recover from a 70.3
    what do i do after the marathon
    how much time off after a half
    recover from marathon
    post race recovery
    recover from ironman
    recover from 70.3
    rest after race
    once the marathon is done how long should i leave it before running again
    what do i do straight after crossing the line
    what should i do after i finish the marathon
    how soon after the marathon can i run again
    how long off after a 70.3
    are post race blues a thing
    how long off after a half ironman
    what do i do the week after the marathon
    post race blues
    How wrecked will I be afterwards, and for how long?
    when can i train again after the 70.3
    what's a reverse taper

- ask: How long is each race?
  say: >-
    A 5K is 3.1 miles and a 10K 6.2. A half marathon is 21.1 km (13.1 miles), and a marathon 42.195 km (26.2
    miles). Anything longer is an ultra. A mile is 1.609 km.
  like: |
    how far is a marathon
    how many miles is a 10k
    half marathon distance in km
    how many km in a mile
    what is 5k in miles
    why is a marathon 26.2 miles
    what counts as an ultra
    how long is a marathon
    how many km is a half marathon
    how far is 10k in miles
    how many miles is a marathon
    why is it 26.2 and not a round number
    how many km is a marathon
    how far is a half in miles

- ask: What is a good finish time?
  say: >-
    Typical recreational finishers take about 30 to 35 minutes for a 5K, an hour for a 10K, 2:00 to 2:15 for a
    half and 4:20 to 4:45 for a marathon. Middle-of-the-field triathletes take about 1:30 for a sprint, 3:00
    for an Olympic, 6:00 for a half and 12:30 for a full. Age, sex and course matter a lot.
  like: |
    whats the average marathon time
    is 25 minutes a good 5k
    what is a decent half marathon time for a beginner
    average 70.3 finish time
    am i slow compared with other people
    whats a respectable 10k for my age
    how long does an ironman take most people
    is a 4 hour marathon good
    whats a good marathon time
    whats a good time for a first half ironman
    what is the average 5k time
    is 2 hours a good half marathon
    is my time any good
    good time
    average time
    decent time for first
    typical finish time
    is 4 hours respectable for a first go
    is 3:45 considered a good marathon
    whats the average 70.3 time
    is 5:30 a decent half ironman
    is sub 4 good for my age
    what counts as a fast marathon
    is 25 minutes good for a 5k
    is six hours respectable for a 70.3

- ask: What are chip time and gun time?
  say: >-
    Gun time runs from the start signal, and chip or net time from when you cross the start line. Chip time is
    your real result, so there is no need to push forward. Start in the pen, corral or wave that matches your
    honest pace.
  like: |
    chip vs gun time
    what is net time
    which corral should i start in
    what is a wave start
    where should i line up
    how does the timing chip work
    what do start pens mean
    whats the difference between chip time and gun time
    what is a corral
    which start pen should i pick
    how do start waves work
    which corral do i go in
    does my time start at the gun or the line

- ask: What do PB, DNF and BQ mean?
  say: >-
    PB or PR is a personal best or record, and SB a season’s best. DNF is did not finish, DNS did not start,
    and DQ disqualified. BQ is a Boston qualifying time, and GFA is London’s good for age.
  like: |
    what does dnf stand for
    whats a pb
    pr vs pb
    what is dns
    meaning of dq
    running acronyms
    what does pb mean
    what does bq stand for
    whats a dnf
    what does dns mean
    whats a pr
    what does dns stand for

- ask: How do I qualify for Boston?
  say: >-
    Run a certified marathon, within the qualifying window, under the standard for your age and sex. The
    standards change, and in most years you need some minutes to spare, so check the organiser’s current
    table. The same goes for London’s good for age and for championship slots in triathlon.
  like: |
    what is the bq time for my age
    boston qualifying standard
    what time do i need for good for age
    how do i get into the london marathon
    what time do i need to qualify for boston
    how does boston qualifying work
    what is a bq time for a 40 year old man
    how do i qualify for 70.3 worlds
    what time do i need for a bq
    what time gets you into boston
    how does good for age work

- ask: What are cut-off times?
  say: >-
    A cut-off is the time after which a course closes. Marathons often allow six to seven hours. A half
    distance usually allows 1:10 for the swim, 5:30 to the end of the bike and 8:30 in all, and a full
    distance 2:20, 10:30 and 17:00. Your organiser’s guide has the real ones.
  then: legs
  like: |
    what is the time limit for a marathon
    70.3 cutoff times
    will i make the cut off
    ironman swim cutoff
    what happens if im too slow and get swept
    is there a time limit
    what are the cutoffs for a half ironman
    whats the cut off time for the marathon
    how long do you get to finish an ironman
    what is the swim cut off in a 70.3
    could i miss the bike cutoff
    will i be inside the time limit
    am i at risk of getting swept
    how long do you get for the swim in a 70.3
    what if i miss the cutoff
    Is there a time limit on each leg?
    will they pull me off the course if i'm slow

- ask: How do I choose a race?
  say: >-
    For a fast time, pick a flat, certified course in a cool season, far enough away to train for. For a first
    race, pick one near home with good support and a generous cut-off, and for a first triathlon a pool or
    calm lake swim.
  like: |
    which marathon should i enter
    whats a good first triathlon
    fastest courses for a pb
    spring or autumn marathon
    recommend a race for me
    what distance should i start with
    how do i pick a marathon
    whats a good marathon for beginners
    what's a good flat marathon for a pb

- ask: How do I stay strong when it hurts?
  say: >-
    Expect the hard part and plan for it. Shrink the race to the next marker, repeat a short phrase, relax
    your face and shoulders, count steps, and take some fuel, since low mood is often low sugar. Practise this
    in hard sessions. Sharp pain is different: stop for that.
  like: |
    mental tips for the last 10k
    how do i build mental toughness
    my head gives up before my legs
    good mantras for racing
    how to push through when i want to stop
    does visualisation work
    how do i deal with negative thoughts mid race
    mind games for the late miles
    how do i stay mentally strong in a race
    any mental tricks for when it gets hard
    how do i get through the last 6 miles
    what do i tell myself when i want to quit mid race
    how do i cope with the pain late in a marathon
    any mental tricks for the last 10k
    got any good mantras
    mental tricks for the last 10k
    do mantras or visualisation work
    What do you think about when it gets hard

- ask: How do I stay motivated?
  say: >-
    Lean on habit more than on mood: a fixed time, kit laid out, and a deal that you may stop after ten
    minutes. Company, a new route or a small race help. A dip in the middle of a plan is normal. If it comes
    with lasting tiredness, you need rest and not willpower.
  like: |
    ive lost my motivation
    cant be bothered to train lately
    how do i get out the door
    im not enjoying running any more
    give me a pep talk
    lost my mojo
    how do i stay consistent
    i feel like quitting
    training feels like a chore
    motivate me
    struggling to get up for early sessions
    im bored of training
    how do i stay motivated
    i have no motivation to run
    i just dont feel like training lately
    struggling with motivation
    i dont want to run today, convince me
    how do i keep going when i cant be bothered
    motivation
    cant be bothered
    dont feel like it
    pep talk
    ive really lost the will to train this week, everything feels like a slog
    its dark and cold and i just dont want to go out, help
    im sick of intervals
    tired of running
    fed up with training
    cant be bothered today
    bored of this plan
    i dont feel like running
    struggling to get out the door
    i want to give up
    how do i get out of bed for early runs
    cant be bothered lately
    how do people drag themselves out of bed at 5
    i keep hitting snooze instead of training
    ive lost my mojo
    its all feeling like a chore
    how do i get out of bed for early sessions
    why did i ever sign up for this
    i've lost the love for it
    Week five and the novelty has worn off. Help
    i keep hitting snooze instead of running

- ask: What is a runner’s high?
  say: >-
    It is a calm, light feeling that some people get in or after a longer steady run, probably from the body’s
    own endocannabinoids and endorphins. Many runners rarely feel it, and gain just as much.
  like: |
    is runners high real
    why do i never get the endorphin rush
    why do i feel so good after running
    what is runners high
    how do you get a runners high

- ask: What are A, B and C races?
  say: >-
    The A race is the one that the season is built and tapered for. A B race, or tune-up, is a test on the way
    with a few easy days round it, and a C race is run as a workout. A, B and C goals are a dream time, a
    likely one and a fallback.
  like: |
    what is a b race
    what does a race mean
    what is a tune up race
    what is a c race
    what are a b and c goals
    do i need a practice race before my marathon
    what's a b race
    what does tune up race mean

- ask: How do I train for an ultra?
  say: >-
    Much as for a marathon, with more time on your feet: long runs on the race’s ground, walking the climbs,
    eating every half hour and practising with your pack. A 50K is a small step from a marathon. This app
    plans running races up to the marathon.
  like: |
    could i do a 50k after my marathon
    tips for a first ultramarathon
    can you make me an ultra plan
    how is ultra training different

- ask: What does running the tangents mean?
  say: >-
    A course is measured along its shortest line, from the inside of one bend to the inside of the next.
    Following that line, and not weaving, can save a few hundred metres in a marathon.
  like: |
    what is the blue line in a marathon
    what are tangents
    what is the racing line
    how do i avoid running extra distance in a race
    how do i run the tangents
    whats the blue line on the road for
    what's the blue line on marathon courses
    how do i avoid running extra distance

- ask: How do I get a place in a big race?
  say: >-
    Big races fill by ballot, which is a lottery held months ahead. Other ways in are a qualifying time, a
    charity place or a tour package. Never run without an entry, known as banditing, or with another person’s
    number. Deferrals and transfers are in the organiser’s rules.
  like: |
    how does a race ballot work
    how do i get into london marathon
    what is a bandit runner
    can i use a friends bib
    can i defer my entry
    how do charity places work
    how do ballots work

- ask: How do times at one distance predict another?
  say: >-
    By Riegel’s formula, twice the distance takes about 2.08 times as long. That holds up to the half. For a
    marathon it is too hopeful for most people, who take twice their half-marathon time plus 15 to 30 minutes.
  like: |
    whats the rule of thumb for marathon time from a half
    is double your half plus ten minutes accurate
    how do race time calculators work
    is double your half plus ten accurate
    what's the riegel formula

- ask: What are the marathon majors?
  say: >-
    They are a series of the largest city marathons. The six original ones are Tokyo, Boston, London, Berlin,
    Chicago and New York, and Sydney has since joined. Berlin and Chicago are the flattest.
  like: |
    what is the six star medal
    which are the world marathon majors
    what is the fastest major
