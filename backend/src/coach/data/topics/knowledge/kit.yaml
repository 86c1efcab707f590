- ask: What should I wear in the cold?
  say: >-
    Dress as if it were 10 °C (15–20 °F) warmer, in thin layers: a wicking top, tights below about 5 °C (40
    °F), a light wind or rain jacket, a hat and gloves. You should feel cool at the door. Avoid cotton, warm
    up longer, and change as soon as you stop.
  like: |
    what to wear for winter running
    how many layers when its freezing
    is it too cold to run
    shorts or tights at 5 degrees
    my hands get so cold on runs
    how do i dress for a run at minus 5
    is running in cold air bad for your lungs
    cold weather gear
    its 30f out what should i put on
    what do i wear for a cold wet race
    what should i wear running in the cold
    what do i wear when its 0 degrees
    how should i dress for winter runs
    is it safe to run when its below freezing
    what to wear for a run at 40f
    tips for cold weather running
    do i need gloves and a hat
    its 2c and windy what do i wear
    cold weather clothes
    gloves and hat
    below freezing
    winter layers
    base layer
    running in the cold
    its going to be minus 3 tomorrow morning, what should i put on
    never know how many layers to wear in winter
    what should i wear, its 38 degrees and drizzling
    shorts or tights at 4 degrees
    my hands freeze on morning runs
    Frost on the cars this morning. How many layers?
    leggings or shorts when it's 6 degrees

- ask: Should I run in the rain?
  say: >-
    Rain does no harm. Wear a cap, snug synthetic layers and, if it is cold too, a light jacket and gloves.
    Use balm against chafing, be visible, and get dry soon afterwards. With thunder and lightning, stay in.
  like: |
    what to wear when its raining
    its pouring, do i still go out
    tips for racing in the wet
    do i need a waterproof jacket
    is it safe to run in a thunderstorm
    what if it rains on race day
    will running in the rain make me ill
    rainy run advice
    is it ok to run in the rain
    what should i wear in the rain
    any tips for running in heavy rain
    what do i do if its wet on race day
    should i run if theres lightning
    is a rain jacket worth it for running
    it's tipping down, any tips for the run

- ask: What should I wear to run or race?
  say: >-
    Light synthetic or merino kit that you have tested on a long run, chosen as if it were 10 °C (15–20 °F)
    warmer: shorts and a vest or T-shirt above about 10 °C (50 °F). Bring an old layer to throw away at the
    start. Beyond shoes, socks and a good sports bra, nothing is essential.
  like: |
    what should i wear for my marathon
    race day outfit
    is cotton ok to run in
    what running gear do i really need
    vest or t shirt for the race
    how do i stay warm at the start line
    essential kit for a new runner
    what to wear at 12 degrees
    do you wear underwear under running shorts
    what should i wear on race day
    what do i wear for a marathon
    what clothes are best for running
    what should i wear if its 55f at the start
    what kit do i need to start running
    running clothes
    race outfit
    what to wear
    singlet or t shirt for the marathon
    how do i keep warm in the start pen
    vest or t shirt for the marathon
    what running kit do i actually need

- ask: How do I choose a sports bra?
  say: >-
    Choose a high-impact bra with a firm, level band and straps that don’t dig in, and jog on the spot in it
    before you buy. Larger sizes do best with separate cups. Use balm under the band, and replace it when it
    loosens, about yearly.
  like: |
    best sports bra for running
    how tight should a running bra be
    big chest and running support
    how often to replace sports bras
    do i wear a bra under a trisuit
    what sports bra should i get
    how should a sports bra fit
    How do I stop the bounce?
    my bra band rubs on long runs

- ask: Which watch do I need?
  say: >-
    Any GPS watch that shows time, lap pace and heart rate is enough, and a phone will do to start with.
    Triathletes want a multisport mode and a battery that outlasts the race. This app’s workout files go to
    Garmin watches, and it imports files from any brand.
  like: |
    do i need a gps watch
    garmin or coros or apple watch
    best running watch
    is an apple watch good enough for a marathon
    what watch for triathlon
    can i just use my phone to track runs
    do i need a bike computer
    which running watch should i buy
    do i need a garmin
    whats a good gps watch for a beginner
    is a fancy watch worth it
    garmin or coros
    is an apple watch good enough for a 70.3

- ask: Why is my GPS distance off?
  say: >-
    GPS errs by 1 to 2%, and more among tall buildings, trees and on a track. Courses are measured on the
    shortest line, so watches nearly always read long. Use lap pace and not instant pace, check against the
    course markers, and aim 2 or 3 seconds a km faster than your goal pace.
  like: |
    my watch said the race was long
    gps pace jumps all over the place
    why did i run 42.7 km in the marathon
    strava and garmin show different distances
    how accurate is gps
    watch pace unreliable in the city
    why does my watch show a longer distance than the race
    my gps is inaccurate
    why is my watch pace so jumpy
    why did my garmin measure 26.5 miles
    watch said 21.4 at my last half, was the course long
    my watch measured the race long
    pace jumps all over the place in the city
    my watch said 10.2 for a 10k race, why
    why did my watch say 42.7k
    pace on my watch jumps about near buildings
    treadmill and watch disagree on distance
    should i trust the km markers or my watch

- ask: How do I carry water and gels?
  say: >-
    Up to about 90 minutes, a soft handheld flask or shorts with pockets will do. A belt takes a phone, gels
    and half a litre, and a hydration vest suits longer or hot runs. Or run loops past a bottle or a tap.
    Practise with whatever you will race with.
  like: |
    do i need a hydration vest
    where do i put my gels in a race
    belt or pack or handheld
    how do i carry my phone and keys
    should i take a bottle with me on runs
    how to bring drinks on a long run
    should i wear a camelbak for the marathon
    how do people carry 6 gels
    should i carry my own water in the race
    how should i carry water on a long run
    whats the best way to carry gels
    is a running vest worth it
    handheld bottle or hydration pack
    where do i keep my phone when running
    how do i carry fuel during the marathon
    carry phone
    carry keys
    hydration vest
    running belt
    carry gels
    water bottle on run
    my long runs are getting to 2 hours and i have nowhere to put a drink, what do people use
    where am i supposed to put 7 gels
    vest or belt for race day
    is a hydration pack overkill for a marathon
    where do i keep my phone and keys
    running belt or vest
    where do i put six gels
    belt, vest or handheld
    how do i take my phone on a run
    Hate holding a bottle. What do other people do?
    are hydration packs worth it

- ask: Can I listen to music?
  say: >-
    Music is fine in training: keep it low or use open-ear headphones near traffic, and none on a bike. Many
    running races allow only bone-conduction ones, so check the rules. In a triathlon, headphones are banned
    throughout and can get you disqualified.
  like: |
    are headphones allowed in races
    is running with music ok
    can i use earbuds in an ironman
    airpods in a marathon?
    are shokz allowed
    does music help you run faster
    podcasts on long runs good idea
    music on the bike leg
    can i wear headphones in a race
    are earphones allowed in triathlon
    is it ok to listen to music while running
    can i listen to music on the bike
    are bone conduction headphones allowed
    i cant run without my playlist, will they let me have earbuds in the race
    is it bad to always run with podcasts
    are earbuds allowed in races
    can i wear shokz on the run leg

- ask: How do I run safely in the dark?
  say: >-
    Wear a head torch and reflective kit, face the traffic, and keep to lit routes that you know. Leave your
    ears free, carry a phone and ID, and share your route or live location. Vary your routine, and run with
    others where you can.
  like: |
    tips for running at night
    do i need a headlamp
    safety when running alone
    its dark before and after work
    what hi vis should i wear
    which side of the road should i run on
    i feel unsafe running by myself as a woman
    any tips for running in the dark
    how do i stay safe running at night
    what lights do i need for running
    how to stay safe running alone
    head torch
    running lights
    reflective
    night running
    running alone safety
    any tips for running alone at night as a woman
    what head torch for early mornings
    safety tips for running alone at night
    what lights or hi vis should a runner wear
    how do women stay safe running solo

- ask: How do I protect myself from the sun?
  say: >-
    Use a sweat-proof sunscreen of SPF 30 or more, put on 20 minutes before and again every two hours, with a
    cap and sunglasses. Train early or late in summer. In a long triathlon, cover your shoulders and reapply
    in transition.
  like: |
    do i need sunscreen for running
    how to avoid sunburn in a long race
    should i wear sunglasses and a hat
    sweat and suncream get in my eyes
    cap or visor
    what sunscreen is best for running
    should i wear a hat in the sun
    how do i not get sunburnt in a triathlon
    sunburn
    sunburnt
    sunscreen
    sun cream
    spf
    sunglasses
    how do i not get sunburnt in a 70.3
    do i need sunglasses for running

- ask: Is running power useful?
  say: >-
    It can help you to hold an even effort on hills, but each brand measures it differently, and it adds
    little on flat roads. Pace, heart rate and feel are enough, and they are what this plan uses for running.
  like: |
    should i get a stryd
    what is running power
    do i need a footpod
    my watch shows watts when i run
    is running with power worth it
    is stryd any good
    is a stryd worth it
    should i run by watts

- ask: Can I run with a dog or a buggy?
  say: >-
    A dog or a buggy suits easy runs, going by effort. A running buggy costs about 20 to 40 seconds a km, and
    needs a wrist strap and a baby of at least six months. A dog should be full-grown, built up gradually, and
    left at home in the heat.
  like: |
    running with a stroller tips
    can i take my dog on runs
    does pushing a pram count as harder
    how far can my dog run with me
    jogging buggy pace
    can i run with my dog
    is it ok to run with a stroller
    does pushing a stroller count the same
    can my dog come on long runs

- ask: Should I run with a club or friends?
  say: >-
    Company helps you to keep going, and makes hard sessions easier. Let a club night replace that week’s hard
    session, and don’t let faster friends turn easy runs into races. Tell me its weekday and I build the plan
    around it.
  like: |
    is joining a running club worth it
    my friends run faster than my easy pace
    can i run with a slower friend
    are group runs ok
    should i train with others or alone
    is a tri club a good idea
    can a group ride replace my long ride
    should i join a running club
    is it better to run with a group
    my running buddy is faster than me what do i do
    is joining a tri club worth it
    my running partner is faster than me
    is joining a running club worthwhile
    my running buddy is slower than me, does it matter

- ask: How do I look after my kit?
  say: >-
    Wash it soon after use, cool and with no softener, and dry it in the air. A soak in diluted white vinegar
    removes a stubborn smell. Rinse swimwear, goggles, wetsuit and heart-rate strap in cold fresh water.
  like: |
    my running clothes stink
    how do i wash technical tops
    can i tumble dry my kit
    how do i get the smell out of my gear
    my running tops stink even after washing
    how do i wash technical fabric

- ask: How should I set up my watch for a race?
  say: >-
    Show elapsed time, lap pace and distance, and little else. Turn auto-pause off, and either use auto-lap or
    press lap at the course markers, which is more exact. In a triathlon use multisport mode, and press lap on
    entering and leaving each transition. Charge it, and find GPS early.
  like: |
    what data screens for a marathon
    auto lap or manual lap
    should i turn off auto pause
    how does triathlon mode work on a watch
    which fields should my garmin show
    what data fields should i show on my watch
    which data fields on race day
    how does multisport mode work
    manual or auto lap

- ask: Are recovery trackers worth it?
  say: >-
    Rings and bands such as Oura or Whoop measure resting heart rate, HRV and hours of sleep well, and sleep
    stages poorly. Their trends can warn you early, but how you feel is as good a guide. If you have one, add
    its HRV and sleep to your check-in.
  like: |
    should i get a whoop
    is an oura ring useful
    can i trust my sleep score
    does body battery mean anything
    should i trust my whoop recovery score
    is body battery or oura readiness reliable
    i need some encouragement
    encouragement
    how much should i trust body battery

- ask: Do braces, straps or nasal strips help?
  say: >-
    A knee or ankle support can feel reassuring, but it fixes no cause, so see a physiotherapist if you need
    one to run. Nasal strips ease a blocked nose, and don’t make you faster. Nor do breathing trainers or
    masks.
  like: |
    should i run in a knee support
    is an ankle brace a good idea
    are nose strips worth it
    do breathing trainers work

- ask: What if I meet a dog or cattle?
  say: >-
    Slow to a walk or stop, stand side-on, keep your arms in and don’t stare or run. Back away once it loses
    interest. Give cattle and horses a wide berth, above all with young. A bite that breaks the skin needs a
    doctor that day.
  like: |
    a dog ran at me on my run
    how do i deal with loose dogs
    cows on the trail, what do i do
    i keep getting chased by dogs
    what do i do if a dog chases me

- ask: What should I wear in the heat?
  say: >-
    Thin, loose, pale synthetic kit, a vented cap or visor, sunglasses and sunscreen. Wet the cap or put ice
    in it when you can, and use balm, since wet kit chafes.
  like: |
    best clothes for running in hot weather
    cap or visor for a summer race
    what to wear for a hot marathon
    what do i wear for a warm race
    cap or visor on a hot day
    best clothes for summer running
    does a white top keep you cooler
