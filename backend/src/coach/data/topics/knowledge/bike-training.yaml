- ask: What is FTP?
  say: >-
    FTP is functional threshold power: about the most watts that you can hold for an hour. Your bike zones and
    race power are shares of it. It is 95% of a 20-minute all-out test, or 75% of the best minute of a ramp
    test.
  then: paces
  of: bike
  like: |
    what does ftp mean
    explain functional threshold power
    how do i test my ftp
    ramp test or 20 minute test
    how do i pace an ftp test
    how is ftp worked out
    what does ftp stand for
    whats ftp
    what is ftp in cycling
    how do i find my ftp
    how does an ftp test work
    why does ftp matter
    people keep going on about ftp and ive no clue what it is
    what does functional threshold power actually tell you
    is 230 a decent ftp
    ftp, meaning?
    people keep going on about ftp, what's that
    explain functional threshold power simply
    why does ftp matter for triathlon
    Zwift keeps asking for my FTP and I've no clue
    what's a decent ftp for a beginner

- ask: How do I get stronger on the bike?
  say: >-
    Ride three times a week: one long easy ride, one with sweet-spot or threshold intervals, and one easy or
    with short hard efforts. FTP rises over six to eight weeks. For speed, a lower position, snug kit and good
    tyres give as much as months of training.
  like: |
    how do i raise my ftp
    how can i ride faster
    my cycling is weak how do i improve
    best way to increase bike power
    cheapest ways to get more aero
    how do i improve my bike split
    how do i increase my ftp
    how do i get faster on the bike
    how can i improve my cycling
    what workouts improve bike power
    how can i raise my ftp
    my average speed is stuck at 25kph
    best workouts to improve cycling
    what raises ftp quickest
    my cycling is weak, how do i bring it up
    how can i lift my average speed on rides

- ask: What is sweet spot?
  say: >-
    Sweet spot is riding at about 88 to 94% of FTP, just under threshold: hard, yet steady enough for blocks
    of 10 to 30 minutes. It gives most of the gain of threshold work with less tiredness.
  then: paces
  of: bike
  like: |
    explain sweet spot training
    what does sweetspot mean
    sweet spot vs threshold
    how should sweet spot feel
    why so much sweet spot
    whats sweet spot
    what is sweet spot training for
    how hard is sweet spot
    sweet spot vs threshold on the bike
    why is everyone doing sweetspot
    sweet spot vs threshold, what's the difference
    what percent of ftp is sweet spot

- ask: What are watts per kilo and normalised power?
  say: >-
    Watts per kilo is FTP divided by body weight, and matters most on climbs: 2 to 3 is usual for recreational
    riders, and 4 is strong. Normalised power is an average that gives surges more weight. Intensity factor is
    that divided by FTP.
  like: |
    what is a good w/kg
    what is normalized power
    np vs average power
    what does intensity factor mean
    is 200 watts a good ftp
    what is power to weight
    what is variability index
    what does normalized power mean
    whats a good ftp
    what are watts per kg
    is my ftp good
    what does IF 0.75 mean
    whats np on my bike computer
    what does intensity factor tell me
    is 3 w/kg decent
    what's variability index
    do raw watts or w/kg matter more on the flat

- ask: Do I need a power meter?
  say: >-
    A power meter is the best tool for pacing a long race and for intervals, but heart rate and feel work
    well. A smart trainer measures power indoors. Without an FTP, your rides here go by effort.
  like: |
    is a power meter worth it
    how do i train on the bike without power
    i dont have watts on my bike
    can i use heart rate instead of power for rides
    single or dual sided power pedals
    do i need a power meter
    can i train without a power meter
    should i buy a power meter
    are power pedals a good investment
    single or dual sided power
    are power pedals worth the cost
    can i train for a 70.3 on heart rate alone on the bike
    Is training with power much better than heart rate on a bike
    Can I manage without watts

- ask: What cadence should I ride at?
  say: >-
    About 80 to 95 rpm on the flat suits most triathletes, and 70 or more on climbs. Spinning spares the legs
    for the run, while grinding a big gear tires them. Low-cadence intervals are for strength, and only where
    a session asks for them.
  like: |
    best cycling cadence
    what rpm should i pedal at
    is it better to spin or grind
    why low cadence work
    my bike cadence is 70 is that too low
    how do i pedal more smoothly
    what cadence should i cycle at
    whats a good bike cadence
    is high or low cadence better on the bike
    what rpm is best for triathlon
    whats the point of overgear efforts
    what is over gearing
    what are torque intervals for
    best cadence for the bike leg of a half ironman
    what rpm should i race at
    i pedal at 70 rpm, is that bad
    what's the point of big gear low cadence work
    Mate says I mash the pedals. How fast should my legs go round?
    does high rpm save your legs for the run
    why do low cadence intervals in a big gear

- ask: Is the indoor trainer as good as the road?
  say: >-
    The indoor trainer builds the same fitness as the road, and an hour on it is worth a little more, since
    you never coast. Use a big fan and drink more. Power is often 5 to 10% lower indoors. ERG mode holds the
    watts for you. Ride outside now and then for handling, above all before a race.
  like: |
    can i do all my rides on zwift
    turbo vs outdoors
    why is my power lower indoors
    what is erg mode
    can i do the long ride on the trainer
    is a spin bike or gym bike ok
    how do i survive long turbo sessions
    can i do my bike session inside
    is the turbo as good as riding outside
    can i do my long ride indoors
    is zwift good for triathlon training
    why is indoor riding harder
    should i use erg mode
    is an hour on the trainer equal to an hour outside
    turbo
    zwift
    indoor cycling
    erg mode
    trainer or outside
    its too dark to ride outside, am i missing anything doing it all on the turbo
    does 2 hours on zwift equal 3 outside
    why are my watts lower in the garage than outdoors
    can i do the long ride on the turbo
    why is the same power so much harder indoors
    why are my watts lower inside
    can i do all my riding on zwift
    does an hour on the turbo equal more outdoors

- ask: How do I climb on the bike?
  say: >-
    Shift down before you need to, stay seated, spin at 70 rpm or more, and start easier than feels right. In
    a race, keep climbs under about 90% of FTP in a half distance and 80% in a full, and keep pedalling over
    the top.
  like: |
    tips for cycling up hills
    should i stand or sit on climbs
    how do i pace a hilly bike course
    i get dropped on every climb
    what cassette for hills
    how do i get better at climbing on the bike
    how should i ride hills in a triathlon
    what gear should i be in on hills
    should i stand or sit on hills
    how hard do i push the climbs in a 70.3
    i get dropped on every hill when riding
    sit or stand on climbs
    how hard should i push uphill in the bike leg
    What's the best way to ride hills
    Should I get out of the saddle uphill

- ask: How do I descend and corner?
  say: >-
    Look far ahead, with hands on the drops or base bar and never the aero bars. Brake before the bend with
    both brakes, then let go, with your outside pedal down and weighted. In the wet, brake earlier and avoid
    paint and drain covers. Build speed gradually on a hill that you know.
  like: |
    im scared of descending
    cornering tips on the bike
    nervous going downhill fast on my bike
    how do i brake properly
    how do i get more confident descending
    how do i corner faster
    tips for riding downhill
    descending
    cornering
    riding downhill
    i white knuckle every downhill on the bike
    going downhill fast on the bike terrifies me
    how do i take bends with more confidence
    which brake should i use on a descent
    I lose loads of time on every bend
    how do i stop speed wobble

- ask: How do I ride safely in traffic or a group?
  say: >-
    Wear a helmet, use lights by day too, ride a metre from the kerb and parked cars, signal, and carry a
    phone and ID. In a group, hold your line, never overlap wheels, point out hazards, and stay off the aero
    bars. Do intervals on quiet roads or indoors.
  like: |
    im nervous about cars when cycling
    road safety tips for riding
    group ride etiquette
    do i need bike lights
    first club ride what should i know
    how do i stay safe cycling on roads
    what are the rules of group riding
    cars scare me on the road
    first group ride, whats the etiquette
    first club ride, what's the etiquette
    cars make me nervous when cycling
    hand signals in a bunch
    is it safe to do intervals on open roads
    do i need lights in the daytime on the bike

- ask: How do I eat and drink on the bike?
  say: >-
    The bike is the place to fuel: 60 to 90 g of carbohydrate and 500 to 800 ml an hour in a long race, a
    little every 15 to 20 minutes. Carry it in bottles and a top-tube bag, with wrappers opened. Practise
    reaching for a bottle on a quiet road, with your eyes ahead.
  like: |
    how many carbs per hour should i take on the bike
    grams of carbs an hour on the bike leg
    i wobble when i reach for my bottle
    how do i carry nutrition on the bike
    solids or liquids on the bike leg
    where do i store gels on my bike
    how many bottle cages do i need
    i forget to eat when riding
    what is a bento box
    how do i drink while riding
    how do i eat on the bike without crashing
    how do i carry enough bottles
    drink while riding
    eat while cycling
    bottle on bike
    i cant take a hand off the bars to get my bottle, any tips
    i wobble all over the place when i reach for my bottle
    how many bottles for a 3 hour ride
    how many carbs should i take in on the bike leg
    where do i store food on the bike
    whats a bento box
    carbs an hour on the bike in a half ironman
    what do i eat over 90k of riding
    i can't grab my bottle without swerving
    I always forget to eat when I'm riding. How often should I?
    what snacks work in a jersey pocket
    how many bottles for the bike leg
    how much should i eat during the bike leg

- ask: What should I wear on the bike?
  say: >-
    Padded shorts with nothing under them, a snug jersey, a helmet and glasses. In the cold add a base layer,
    a windproof jacket, full gloves and overshoes, since you chill far more than when running.
  like: |
    what to wear cycling in winter
    do i need bib shorts
    my feet freeze on the bike
    do you wear underwear with cycling shorts
    cold weather riding kit
    what should i wear cycling
    what do i wear for a cold ride
    are padded shorts necessary
    padded shorts
    cycling clothes
    cold ride clothing
    do you wear pants under bib shorts
    my feet freeze when cycling
    are bib shorts worth it
    how do i keep my feet warm cycling
    do i need cycling gloves

- ask: How do I use my gears?
  say: >-
    Shift to keep your cadence near 80 to 95 and your effort steady. Change down before a hill or a stop, and
    ease the pressure on the pedals as you shift. Use the small chainring for climbs, and avoid big ring with
    biggest sprocket. For hilly races, fit a cassette of 32 or 34 teeth.
  like: |
    when should i change gear
    what gearing do i need for a hilly course
    what is cross chaining
    big ring or small ring
    which cassette should i use
    my chain drops when i shift
    when should i be in the big ring
    what cassette for a hilly course
    when do i change into the small ring
    what cassette for a hilly race
    what's cross chaining
    which gear should i start the bike leg in
    i don't understand bike gears

- ask: How do I pedal well?
  say: >-
    Push down smoothly, keep hips and upper body still and knees in line, and let the other leg come up light.
    Pulling up gains nothing. A right saddle height and a steady cadence matter more than drills.
  like: |
    should i pull up on the pedals
    how do i get a smoother pedal stroke
    are single leg pedalling drills useful
    pedalling technique tips
    should i pedal in circles
    are single leg drills useful on the bike
    how do i smooth out my pedal stroke

- ask: How do I ride in the rain?
  say: >-
    Brake earlier and gently, corner more upright, and avoid paint, leaves and drain covers. Let about 5 psi
    out of the tyres, and use lights, clear glasses and a jacket. Do hard intervals indoors.
  like: |
    is it safe to cycle on wet roads
    tips for a wet bike leg
    should i ride outside when its raining
    riding in the rain safely
    is cycling on wet roads safe
    tips for a soaking wet bike ride

- ask: How do I pace a ride without power?
  say: >-
    Go by breathing and heart rate. In a half distance, ride at 5 or 6 out of 10, able to speak in short
    sentences, at about 75 to 80% of your maximum. Keep the first 20 minutes and every climb easier than you
    want to, and ignore your speed.
  like: |
    how do i pace the bike leg without a power meter
    no power meter, how hard do i ride
    can i pace the bike on heart rate alone
    riding by feel in a race, how
    i dont have watts outside, what do i go by
    no power meter, how do i judge the bike leg
    how should the 90k feel if i go by effort
    how do i know i'm not overbiking without watts

- ask: How do I improve my bike handling?
  say: >-
    Practise in an empty car park: riding a straight line, looking behind, one hand off, tight turns and hard
    stops. Keep your elbows soft, and look where you want to go. For a U-turn, brake and change down early,
    and go in wide.
  like: |
    i'm a wobbly nervous cyclist
    how do i do a dead turn on the bike
    bike skills drills
    how do i look over my shoulder without veering
    how do i get more confident on the bike
    how do i improve bike handling
    bike handling

- ask: What is a good bike speed?
  say: >-
    Alone on flat roads, 22 to 26 km/h (14–16 mph) is usual for new riders, and mid-field triathletes race at
    29 to 30 km/h (18 mph). Wind, hills and junctions move it so much that power or effort is the better guide
    in training.
  like: |
    is 25 kph slow on a bike
    what speed do average triathletes ride
    what's a typical 70.3 bike split
    is 16 mph a decent average

- ask: How do I get through a long ride?
  say: >-
    Start easier than feels needed, and eat and drink from the first 20 minutes. Change your hand position and
    stand up now and then, plan a refill stop, and ride out into the wind. Company or a new route helps the
    hours to pass.
  like: |
    tips for my first three hour ride
    i always fade at the end of long rides
    how do i stay comfortable on a long ride
    long rides bore me
