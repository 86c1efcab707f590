- ask: What is a negative split?
  say: >-
    A negative split is running the second half faster than the first. Even or slightly negative pacing gives
    most people their best time. Going out fast to bank time nearly always costs more later, so start 1 to 2%
    slower than goal pace.
  like: |
    should i negative split
    is banking time a good idea
    even splits or start fast
    what does positive split mean
    is it better to go out hard and hang on
    should i build a buffer in the first half
    whats a negative split
    what does negative splitting mean
    should i run even or negative splits
    is it smart to bank time early
    how do i run a negative split
    people say to run the second half faster, is that really better than going out quick
    should i bank some time in the first half
    even pace or negative split for a marathon
    should i bank time in the first half
    even pace or speed up later
    Is it really best to run the second half quicker?
    why not go out fast while i'm fresh

- ask: How do I avoid starting too fast?
  say: >-
    Line up in the right pen, and make the first kilometres feel too easy: adrenaline hides 10 to 20 seconds a
    km. Check your lap pace after 500 m, let people go, and don’t weave. Rehearse goal pace in training until
    you know its feel.
  like: |
    i always go out too quick
    i get carried away at the start
    how do i hold back in the first mile
    how do i learn to pace myself evenly
    im terrible at pacing
    my pace is all over the place
    how to keep a consistent pace
    how do i stop going out too fast
    i always start races too fast
    how do i get better at pacing
    tips for running an even pace
    i always go off like a rocket
    how do i hold back in the first miles
    i get carried away in the first mile of races
    how do i rein in the adrenaline at the gun

- ask: How do I race a 5K or 10K?
  say: >-
    Warm up well, run the first kilometre no faster than goal pace, hold on through the middle, where it
    should feel hard, and give what is left in the last kilometre. Neither distance needs fuel on the way.
  like: |
    5k race strategy
    how should i pace a 10k
    tips for a fast parkrun
    how hard should a 5k feel
    best tactics for a 10k pb
    how do i get a sprint finish
    do i need gels for a 10k
    how do i pace a 5k
    whats the best way to run a 10k race
    any tips for a 10k
    how should i race parkrun
    best pacing strategy for a 10k
    how do i run a parkrun pb

- ask: How do I race a half marathon?
  say: >-
    Run the first 3 km a little slower than goal pace, settle into a comfortably hard rhythm to 16 km (10
    miles), and race the last 5 km. Take one or two gels if you will be out for over 75 minutes, and drink to
    thirst.
  like: |
    tips for my first half marathon
    half marathon strategy in general
    how should a half feel
    do you need gels in a half marathon
    advice for running 13.1
    how do i pace a half marathon
    any advice for a half marathon
    how should i pace a half
    do i need gels for a half marathon

- ask: Any tips for a first marathon?
  say: >-
    Start slower than feels right, eat every 25 to 30 minutes from early on, drink to thirst and try nothing
    new. It should feel easy to halfway, and the work begins at about 30 km (20 miles). Guard against chafing,
    plan your morning, and make finishing the first goal.
  like: |
    first marathon advice
    what should i expect in my first marathon
    biggest marathon mistakes
    what do you wish people knew before their first 26.2
    never done a race before what do i need to know
    any race day tips
    any tips for my first marathon
    its my first marathon what should i know
    what mistakes do first time marathoners make
    biggest rookie marathon mistakes
    what do you wish first timers knew
    what do you wish first time marathoners knew

- ask: Should I follow a pacer?
  say: >-
    A pace group takes the thinking away and shelters you from wind. Ask the pacer how they will run it, keep
    an eye on your own watch, and let them go if it feels too hard early. Expect crowds at the drink stations.
  like: |
    are pace groups a good idea
    should i run with the 4 hour pacer
    what is a pacer
    pace bunny or run my own race
    do pace bands help
    should i run with a pace group
    is it a good idea to follow the pacers
    how do pacers work
    theres a 4 hour pace group at my marathon, should i stick with them
    is it smart to stick with the 4 hour group
    should i stick with the 4 hour group
    are official pacers reliable
    Those people with the flags, are they worth following?
    pace group or run my own race

- ask: How do I warm up for a race?
  say: >-
    The shorter the race, the longer the warm-up. For a 5K or 10K, jog 10 to 15 minutes and add four strides,
    ending ten minutes before the start. For a half, five to ten minutes. For a marathon, just walk and use
    the first kilometres. Before a triathlon, swim a few minutes or swing your arms.
  like: |
    should i warm up before a marathon
    pre race warm up for 5k
    do i jog before the half
    warmup before a triathlon start
    what to do in the last 30 minutes before the gun
    do i need to warm up before a marathon
    how should i warm up before a 10k
    whats a good race warm up
    how do i warm up for a triathlon
    how do i warm up for a tri on dry land
    no swim warm up allowed, what do i do
    do i jog before a 10k race
    how do i warm up before a triathlon
    do i jog before a marathon
    warm up routine before a 5k
    can't get in the water before the start, how do i warm up
    do you need to warm up for a marathon or is that wasted energy
    should i do strides before the start of a half
    pre race warm up for a triathlon
    how do i warm up for parkrun

- ask: What should I do on race morning?
  say: >-
    Get up about three hours before and eat your usual breakfast. Arrive 60 to 90 minutes early, or two hours
    for a triathlon. Join the toilet queue at once, drop your bag, keep warm in an old layer, and be in your
    pen 15 minutes before the start.
  like: |
    how early should i get to the race
    what time should i wake up on race day
    race morning routine
    how does bag drop work
    when do i go to the start area
    timeline for the morning of the marathon
    how early should i arrive on race day
    what should my race morning look like
    when should i get up before the race
    what time should i get to the start
    how early should i get to the start
    what time do i get up on race day
    what time do i wake up on race day

- ask: What should I pack for a race?
  say: >-
    Number and pins, timing chip, tested shoes, socks and kit, a charged watch, gels, anti-chafe balm,
    sunscreen, a throwaway layer, toilet paper, and dry clothes and a snack for afterwards. Lay it all out the
    night before. Pin the number to your front by all four corners.
  like: |
    race day checklist
    what do i need to bring to the marathon
    what goes in my kit bag
    packing list for a running race
    what should i get ready the night before
    where do i pin my bib
    what happens at the expo and packet pickup
    what should i bring on race day
    what do i need to pack for the marathon
    give me a race day checklist
    what should i take to the race
    what goes in my race bag
    what should i bring to the start
    what do i put in my drop bag
    what do i take with me on marathon morning
    anything people forget to bring to races
    what goes in my drop bag
    marathon checklist
    marathon kit checklist
    What should I lay out the night before the marathon
    What do I need to bring on race day

- ask: What if I need the toilet in a race?
  say: >-
    Go: it costs a minute or two, and big races have toilets every few kilometres. To make it less likely, cut
    fibre the day before, eat three hours ahead, stop drinking much an hour before, and queue early.
  like: |
    what if i have to pee during the marathon
    how do i avoid bathroom stops
    are there loos on the course
    how do triathletes pee in a race
    how do i make sure i poo before the start
    i always need a wee at the start
    what if i need the loo during the race
    what do i do if i need to pee mid marathon
    how do you go to the toilet in an ironman
    bit embarrassing but what happens if i need a poo in the middle of the marathon
    what if i need a wee mid marathon
    how do i avoid a portaloo stop

- ask: How do I handle race nerves?
  say: >-
    Nerves are normal, and they sharpen you. Plan the morning, lay out your kit, breathe out slowly, and think
    only of the first kilometre. One bad night before a race does almost no harm, so sleep well earlier in the
    week, and just rest if sleep won’t come.
  like: |
    im so anxious about race day
    pre race anxiety tips
    what if i dont sleep before the race
    how do i calm down on the start line
    im scared i wont finish
    freaking out about the marathon
    butterflies before races
    i never sleep well before an event
    im worried ill come last
    how do i deal with pre race nerves
    im really nervous about my race
    i cant sleep before races
    what if i sleep badly the night before the marathon
    any tips for race anxiety
    im getting scared about the marathon
    does a bad sleep before race day matter
    race nerves
    race anxiety
    cant sleep before race
    nervous about race
    worried about race day
    race is in two weeks and im already losing sleep over it, how do i calm down
    i get so nervous i feel sick on the start line
    i feel sick with worry whenever i think about the start line
    how do i calm down before the start
    im dreading race day
    i'm bricking it about the race
    what if i can't sleep the night before
    Feel sick every time I think about the start line
    how do i calm pre race anxiety

- ask: What if my race goes wrong?
  say: >-
    Ease off for five minutes, take fuel and water, and switch to your second goal: bad patches often pass.
    Stop for chest pain, dizziness or a pain that changes your stride. Afterwards, rest a few days before you
    look at pacing, fuel, weather and training. One race doesn’t measure you.
  like: |
    when should i drop out of a race
    i had a terrible race and im gutted
    how do i get over a dnf
    missed my goal and feel awful
    what if i fall behind pace mid race
    should i have a backup goal
    how to deal with a disappointing result
    what do i do if the race is going badly
    i dnfd and feel terrible
    how do i bounce back from a bad race
    what if i miss my goal time
    dnf disappointed
    race going badly
    bad race
    missed my goal
    when is it right to drop out
    what do i do if i blow up at halfway
    what if i'm off pace at halfway

- ask: How do I race a hilly course?
  say: >-
    Hold the effort and not the pace: give away time on the climbs, run over the top, and take some back
    downhill without braking. Do long runs on similar ground, with some downhill running to toughen your
    quads. Tell me the course’s climb, and I work out what it costs.
  like: |
    how should i pace hills in a race
    strategy for a hilly marathon
    how do i train for a hilly half
    should i keep goal pace on the uphills in the race
    pacing on a rolling course
    how should i handle the hills on race day
    how to pace a rolling marathon
    even effort or even pace on a lumpy route
    should my long run be on hills

- ask: How do I finish strongly?
  say: >-
    A strong finish is saved early: start a little slower than goal pace and fuel from the first half hour. In
    training, long runs, progression runs and strength work build it. Late on, think of quick steps and loose
    shoulders, and pick off one runner at a time.
  like: |
    i always fade in the last few miles
    how do i stop slowing down at the end of races
    how do i get a finishing kick
    how do i get through the last 10k of a marathon
    i die in the second half of every race
    how to improve my sprint finish
    how do i stop slowing down at the end of a marathon
    how do i stop fading at the end of races

- ask: How do I race in the rain?
  say: >-
    Stay dry until the start under a bin bag or an old layer. Wear a cap and snug kit, use extra balm against
    chafing, and avoid paint and puddles. In a triathlon, cover your run shoes, and brake earlier on the bike.
  like: |
    tips for a wet marathon
    its going to pour during my race, any advice
    what if it pours on marathon day
    advice for a wet race
    race forecast is rain, what changes

- ask: What should I do straight after the finish?
  say: >-
    Keep walking for five or ten minutes, put on dry layers, and drink and eat something salty and sweet
    within the hour. If you feel faint, confused or very sick, go to the medical tent.
  like: |
    what do i do when i cross the line
    should i sit down after finishing
    first thing to do after the marathon finish
    what do i do once i cross the line
    first thing to eat after finishing the race

- ask: Where should my supporters stand?
  say: >-
    Late in the race, where it gets hard: from about 30 km (20 miles) in a marathon, or on the run in a
    triathlon. Agree the exact spot and the side of the road, and a place to meet afterwards.
  like: |
    where should my family watch from
    how do i find my family at the race
    any tips for cheering someone on at a race
    best spot for spectators

- ask: How should a marathon feel?
  say: >-
    Easy for the first 10 km, steady and controlled to halfway, and like work from about 30 km (20 miles). The
    last 10 km are hard for everyone. If you are working before halfway, slow down at once.
  like: |
    what does the last 10k of a marathon feel like
    how should i feel at halfway
    when does a marathon start to hurt
    what's the 10 10 10 method
    why do they say the race starts at mile 20
    how should a marathon feel at halfway
    what does a marathon feel like
