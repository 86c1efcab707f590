- ask: How do I breathe in freestyle?
  say: >-
    Breathe out steadily under water, so that you only need to breathe in when you turn. Roll with your body,
    keep one goggle in the water, and sip air from the trough beside your head without lifting it. Every two
    strokes is fine. Holding your breath is what makes you gasp.
  like: |
    i keep swallowing water when i swim
    front crawl breathing tips
    i cant get the breathing right in the pool
    how often should i breathe swimming
    should i exhale underwater
    water goes up my nose
    i lift my head to breathe
    struggling to get air when swimming crawl
    how do i breathe when swimming
    i run out of air doing freestyle
    any tips for breathing in the pool
    when do i breathe in front crawl
    swim breathing
    breathing freestyle
    swallow water
    exhale underwater
    i feel like im suffocating doing crawl
    i cant get enough air when i swim
    do i exhale underwater
    i feel like im drowning when i turn to breathe
    i can't get enough air doing crawl
    when do i exhale swimming
    I lift my whole head to get air. How should it be done?
    should i hold my breath underwater

- ask: Should I breathe to both sides?
  say: >-
    It is useful and not required. Bilateral breathing evens out your stroke, and lets you turn away from
    waves or sun. Practise both sides in easy swims, and race on whichever side gives you enough air, usually
    every two strokes.
  like: |
    is bilateral breathing necessary
    i can only breathe to my right
    breathe every 2 or 3 strokes
    how do i learn to breathe on my weak side
    is one sided breathing bad
    what is bilateral breathing
    should i learn bilateral breathing
    do i need to breathe both sides when swimming
    is it ok to only breathe on one side
    should i breathe every 3 strokes
    i can only breathe to the left when i swim, does that matter for the race
    every 2 or every 3 strokes

- ask: How do I stop my legs sinking?
  say: >-
    Look down and not forward, press your chest gently into the water, and your hips and legs rise. Breathe
    out under water, don’t lift your head for air, and keep a small, light kick from the hips. Side-kick and
    balance drills teach it, and a wetsuit helps on race day.
  like: |
    my hips drop when i swim
    how do i improve body position in the water
    sinky legs
    i feel like im dragging my lower half
    where should my head be in freestyle
    how do i float flatter
    my feet drag along low in the pool
    why do my legs sink when i swim
    how do i keep my hips up in the water
    my legs drag in the pool
    how do i get a better body position swimming
    the coach at the pool says my legs are too low, how do i sort that out
    my hips drop in the water
    how do i get a flatter body position
    my hips drag in the water
    why am i so much faster with a pull buoy

- ask: Why am I exhausted after a few lengths?
  say: >-
    Nearly always from technique and not fitness: holding your breath, kicking too hard or going too fast.
    Slow right down, breathe out under water, and kick lightly. Swim short repeats with 15 to 20 seconds of
    rest, two or three times a week, and lengthen them gradually.
  like: |
    i can run for hours but cant swim 100m
    out of breath after two lengths
    how do i swim further without stopping
    im a really weak swimmer where do i start
    how do i build swim endurance
    i can barely swim
    learning front crawl as an adult
    gassed after 50m in the pool
    why do i get so tired swimming
    i can only swim 2 lengths before stopping
    how do i swim longer without getting out of breath
    im terrible at swimming help
    tired swimming
    out of breath swimming
    weak swimmer
    swim endurance
    i can run a half marathon but im gasping after 100m of front crawl, why
    why is swimming so much harder than running
    i have to stop every 50m
    i can run for hours but 100m swimming kills me
    gassed after two laps of the pool
    how do i build up to swimming continuously
    swimming leaves me breathless

- ask: How do I swim faster?
  say: >-
    Technique first: a level body, a steady breath out and a good catch. Swim two or three times a week, with
    drills and repeats of 100 to 200 near your CSS pace. A few lessons or a video of your stroke give more
    than extra lengths do.
  like: |
    how can i improve my swim
    im so slow in the water
    stuck at 2:15 per 100
    freestyle technique tips
    should i get swimming lessons
    is a masters swim squad worth it
    my swim isnt improving
    how do i get better at front crawl
    how do i get faster at swimming
    how do i improve my freestyle
    any tips to improve my swim technique
    should i get a swim coach
    why am i so slow at swimming
    im stuck at 2:05 per 100, how do i improve
    is technique or fitness more important in swimming
    will just swimming more make me quicker
    stuck at 2:10 per 100
    how do i improve my stroke
    I swim loads and never get any quicker

- ask: What is the catch?
  say: >-
    The catch is the start of the pull, where you tip your fingertips down and keep the elbow high, so that
    hand and forearm press water backwards. Enter in line with your shoulder, without crossing the middle, and
    roll hips and shoulders together. Sculling and fist drills teach it.
  like: |
    what does high elbow mean
    how do i improve my pull
    what is early vertical forearm
    how much should i rotate in freestyle
    how do i get a feel for the water
    what is the catch in swimming
    how do i get a better catch
    explain high elbow catch
    what's early vertical forearm
    how do i pull more water
    what does a dropped elbow mean

- ask: How should I kick?
  say: >-
    Small and relaxed, from the hips, with loose ankles and nearly straight knees. In a triathlon the kick is
    for balance more than speed, so a light two-beat kick, one for each arm stroke, saves your legs.
  like: |
    how much should i kick in a triathlon swim
    i go nowhere with a kickboard
    what is a two beat kick
    my kick is terrible
    should i save my legs in the swim
    how do i fix a scissor kick
    how should i kick in freestyle
    do i need to kick much in triathlon
    how do i improve my kick
    swim kick
    freestyle kick
    kicking
    i go backwards with a kickboard
    are kick sets worth doing
    i go nowhere when i kick
    two beat or six beat
    does kicking matter in a wetsuit
    how hard should triathletes kick in the swim
    My ankles are stiff and my kick is useless
    Should I do kick sets as a triathlete
    how hard should i kick in a long swim

- ask: Which swim drills should I do?
  say: >-
    Side kick and six-kick switch for balance, catch-up for timing, and fist drill and sculling for the catch.
    Do a length of drill and then a length of full stroke, slowly, for about ten minutes of each swim. The
    Library has a how-to for each.
  like: |
    best drills for freestyle
    why do swim drills
    are drills worth the time in the pool
    good swimming drills for beginners
    what swim drills should i do
    which drills help freestyle most
    whats the point of swim drills
    best drills for a beginner swimmer
    best drills for a poor swimmer
    are drills in the pool worth the time
    What's the point of fingertip drag and those drills
    Which drill helps balance in the water

- ask: What is CSS?
  say: >-
    CSS is critical swim speed: your threshold pace for 100 m, about what you could hold for 1,500 m. Swim a
    400 and, after a rest, a 200, both all out. Half the difference between the times is your CSS, and your
    swim zones come from it.
  then: paces
  of: swim
  like: |
    what does css mean
    explain critical swim speed
    how do i do a css test
    how do i work out my swim threshold
    how is css calculated
    whats css
    what is critical swim speed
    how do i find my css
    what does css stand for in swimming
    how does the 400 200 test work
    how is critical swim speed calculated
    Swim sets mention CSS plus 5. Huh?
    what's threshold pace in swimming
    my swim sets keep mentioning css, what is that

- ask: What are SWOLF and stroke rate?
  say: >-
    Stroke rate is strokes a minute, about 50 to 70 for most triathletes, and a little higher in choppy water.
    SWOLF adds a length’s seconds to its strokes, and lower is more efficient. Compare only with yourself, and
    don’t glide so long that you stall.
  like: |
    what is swolf
    how many strokes per length should i take
    whats a good stroke rate
    should i glide more
    distance per stroke
    whats swolf
    what stroke rate should i have
    how do i lower my stroke count
    what is the swolf number on my watch
    how many strokes per length is good
    should i glide more or turn over faster
    watch gives me a swolf score, no idea what that is
    swolf
    my swolf is 45, is that any good
    what is distance per stroke
    what's a tempo trainer for in swimming

- ask: Do I need tumble turns?
  say: >-
    You don’t need tumble turns. There are no walls in open water, and a quick touch turn is fine. Tumble or
    flip turns keep your rhythm in the pool, so learn them if you enjoy it.
  like: |
    should i learn flip turns
    are open turns ok
    how do i do a tumble turn
    do triathletes need to flip turn
    do i need to do flip turns
    are tumble turns worth learning
    is touching the wall and pushing off ok

- ask: Can I swim breaststroke in a triathlon?
  say: >-
    Any stroke is allowed, though some races restrict backstroke, as it can look like a call for help.
    Breaststroke is slower and tires the legs, so start at the side or back. You may also rest on a kayak or
    buoy, as long as it doesn’t move you forward.
  like: |
    do i have to swim front crawl in the race
    is breaststroke allowed
    can i switch to backstroke if i get tired
    can i stop and rest during the swim
    should i practise other strokes
    can i hold on to a kayak
    can i do breaststroke in a tri
    is it ok to swim breaststroke in the race
    what if i need a rest in the swim
    am i allowed to hang on to a kayak
    do i have to do front crawl the whole way
    can i hang on a kayak for a breather

- ask: How often should I swim?
  say: >-
    Twice a week holds your swimming, and three times improves it. Frequent short swims beat one long one,
    since feel for the water fades in days. Before the race, swim its distance without a stop at least once or
    twice.
  like: |
    how many swims a week do i need
    is one swim a week enough
    is swimming twice a week enough for a 70.3
    how far should i be able to swim before the race
    do i need to swim the full distance in training
    how long should my swims be
    is two swims a week enough
    can i get by on one swim a week
    how many pool sessions do i need
    are three short swims better than one long
    should i swim the full 1900 nonstop before the race

- ask: How much should I rotate?
  say: >-
    Roll hips and shoulders together, about 45 degrees to each side, with your head still. That lengthens the
    stroke, uses your back muscles and makes breathing easier. Side kick and six-kick switch teach it.
  like: |
    how do i improve body roll in freestyle
    i swim too flat
    what is body rotation in swimming
    should my hips turn when i swim
    am i over rotating in the pool
    what does body roll mean in freestyle
    how far should my body rotate when swimming freestyle
    what is body roll
    coach says i swim too flat

- ask: How do I stop swallowing water?
  say: >-
    Breathe out steadily through nose and mouth under water, and finish with a puff as you turn. Roll further,
    keep your head low, and breathe from the trough behind your bow wave. A nose clip helps if chlorine leaves
    you blocked up.
  like: |
    water goes up my nose when i swim
    i keep getting a mouthful when i breathe
    should i use a nose clip
    chlorine makes me sneeze
    i choke on water doing front crawl
    i swallow half the pool whenever i turn to breathe

- ask: Should I take swim lessons?
  say: >-
    If swimming is your weakest sport, a few lessons or a video of your stroke gain more than months of
    lengths. A masters group adds feedback and company, and most have a slow lane. Tell me its weekday and I
    plan around it.
  like: |
    is a swim coach worth it
    should i join a masters squad
    would video analysis help my stroke
    am i good enough for a swim club
    how do i learn front crawl as an adult
    is a swim coach worth paying for

- ask: What is a good swim pace?
  say: >-
    For 100 m in a steady swim, 2:15 to 2:45 is usual for new triathletes, about 2:00 is the middle of the
    field, and under 1:40 is strong. That makes 38 to 40 minutes a typical half-distance swim.
  like: |
    is 2:00 per 100m slow
    whats an average swim time for a 70.3
    how fast do most triathletes swim
    whats a decent swim time for a first 70.3
    is 2:10 per 100 slow
    what is an average 1900m time
    is 2 minutes per 100 slow
    typical 1.9k swim time

- ask: Should I swim other strokes?
  say: >-
    Keep most of it freestyle, since that is what you race. Some backstroke or breaststroke in the warm-up and
    cool-down eases the shoulders, and gives you a stroke to rest in.
  like: |
    do triathletes need backstroke or butterfly
    should i only swim front crawl
    is it worth mixing strokes in training

- ask: Where should I look when I swim?
  say: >-
    At the bottom, or very slightly ahead, with a long, relaxed neck and the water at the crown of your head.
    Looking forward drops your hips.
  like: |
    whats the right head position in freestyle
    should i look down or forward when swimming
    how deep should my head be
    correct head position in freestyle
    eyes down or forward in the pool

- ask: How should my hand enter the water?
  say: >-
    Fingertips first, in line with your shoulder, and then reach forward just under the surface. Crossing the
    middle makes you snake, and thumb first strains the shoulder. Bring the arm over loosely, with a
    straighter arm in a wetsuit or in chop.
  like: |
    my arms cross over the centre line
    thumb first or fingertips entry
    straight arm or bent arm recovery in freestyle
    why do i snake down the lane
    what's a crossover in swimming
    my arms cross over when i swim
    where should my hand enter the water
    my hands cross the midline when i swim, how do i correct that
