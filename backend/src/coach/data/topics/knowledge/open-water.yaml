- ask: How do I stay calm in open water?
  say: >-
    Fear is common, and practice cures it. Get in slowly, wet your face and breathe out long before you start.
    Begin at the side or back, easily. If panic comes, roll onto your back or swim breaststroke until your
    breathing settles, and raise an arm for help. Never swim alone.
  like: |
    i panic in open water
    im terrified of the lake swim
    scared of deep dark water
    what if i have a panic attack in the swim
    open water anxiety
    the sea swim freaks me out
    i hyperventilate at the start of the swim
    afraid of what is under me in the water
    im scared of open water swimming
    how do i stop panicking in the swim
    how do i get over my fear of open water
    i freak out when i cant see the bottom
    what do i do if i panic during the swim
    swim panic
    panicking in the swim
    open water fear
    scared of swim
    did my first lake swim and totally freaked out after 50m, how do i get past that
    i had a panic attack in the lake
    deep dark water scares me
    what do i do if i have a panic attack mid swim
    Fine in the pool but the lake makes me hyperventilate
    how do i get over fear of deep dark water

- ask: How do I start open-water swimming?
  say: >-
    Never swim in open water alone: use a supervised venue, a bright cap and a tow float. Enter slowly and
    stay near the shore at first. With no walls or lines, and with cold and chop, it feels harder than a pool,
    so fit in three or four swims in your wetsuit before a race.
  like: |
    tips for my first open water swim
    how is open water different from the pool
    how many lake swims before my race
    can i train only in the pool
    is it safe to swim alone in a lake
    do i need a tow float
    no open water near me how do i prepare
    any tips for open water swimming
    ive never swum in open water what should i know
    how often should i practise in open water
    how do i go from pool to open water
    open water tips
    open water practice
    first lake swim
    how different is a lake from the pool
    how many open water swims do i need before the race
    first lake swim coming up, advice?
    how many open water swims before the race
    when should i start swimming outdoors

- ask: How do I sight?
  say: >-
    Every six to ten strokes, lift just your eyes above the water, like a crocodile, then turn to breathe as
    usual. Aim at something tall behind the buoy, and don’t trust the feet ahead. Practise a few times a
    length in the pool.
  like: |
    how do i swim straight in open water
    what is sighting
    i zigzag all over the lake
    how often should i look up for the buoys
    i keep going off course in the swim
    how do i turn round a buoy
    how do i sight in open water
    how often should i sight
    i cant swim in a straight line
    what does sighting mean
    sighting
    swim straight
    buoy turns
    i veer off to one side in the lake
    i zigzag in open water
    why am i swimming crooked
    how often should i look up for the buoy
    i veer off to the left in open water
    how do i swim straight without a black line
    how often do i look up for buoys
    how do i swim straight with no black line
    Swam 2.3k in a 1.9k race. How do I hold a line?
    what are crocodile eyes

- ask: How do I survive the swim start?
  say: >-
    Seed yourself honestly, at the side or back if you are unsure, and swim the first 200 m easily. Bumps are
    accidents, so keep your rhythm and go wide at buoys. In a rolling start your time begins as you enter.
    Following someone’s feet or hip is legal, and saves energy.
  like: |
    mass start tips
    worried about getting kicked in the swim
    where should i position myself at the swim start
    what is a rolling start
    how to handle the washing machine
    people swimming over me
    how do i handle the mass start
    where should i start in the swim
    how do i avoid getting kicked in the face
    worried about getting kicked in the face in the washing machine
    where should i position myself at the start of the swim
    whats a rolling start
    worried about the washing machine
    where do i position myself in a mass start
    what if i get kicked in the face
    What is self seeding
    Beach start or deep water start, what do I do

- ask: How do I swim in waves or current?
  say: >-
    Breathe away from the waves, shorten and quicken your stroke, and sight from the top of a swell. Dive
    under breaking surf. In a current, aim upstream of the buoy. Ask the lifeguards about tides, and stay out
    if in doubt.
  like: |
    tips for choppy water
    sea swimming advice
    how to deal with swell
    ocean swim vs lake
    swimming against a current
    i get seasick swimming
    how do i swim in choppy water
    any tips for a sea swim
    what if the sea is choppy
    how do i get through surf
    does the tide matter
    how do i breathe when waves hit my face
    is sea swimming harder than a lake

- ask: How do I cope with cold water?
  say: >-
    Below about 16 °C (61 °F), wear a wetsuit with a neoprene cap or two caps, and earplugs. Enter slowly,
    splash your face, and wait until the gasping passes before you swim. Keep it short, never go alone, and
    dress warmly at once afterwards.
  like: |
    how cold is too cold to swim
    what is cold water shock
    the lake is 14 degrees any tips
    my face and feet freeze in open water
    are neoprene gloves and booties allowed
    how do i deal with cold water
    how do i prepare for a cold swim
    the lake is 13 degrees, how do i handle it
    do i need neoprene gloves and booties
    what's cold water shock
    lake opens in april at about 12c. how do you get in safely when it's that cold
    my face aches when i put it in cold water
    what is afterdrop

- ask: Do I need a wetsuit?
  say: >-
    In most open-water races it is worth it: it keeps you warm, lifts your legs and saves 5 to 10 seconds each
    100 m. It is usually required below about 16 °C (61 °F), and banned above 22 to 24.5 °C (72–76 °F). The
    organiser’s guide has your race’s rule. Hiring one is fine. Sleeves are warmer and faster than sleeveless,
    and a surf suit is too stiff. A swimskin is a thin suit for races that ban wetsuits.
  like: |
    are wetsuits compulsory
    what does wetsuit legal mean
    how much faster is a wetsuit
    what temperature are wetsuits banned
    can i use a surf wetsuit
    should i rent or buy a wetsuit
    sleeveless or full sleeve
    what if its a non wetsuit swim
    what is a swimskin
    do i have to wear a wetsuit
    is a wetsuit worth it
    when are wetsuits allowed
    what wetsuit should i get
    do i need a wetsuit for a 70.3
    does a wetsuit make you faster
    what water temp is wetsuit legal
    the lake will be about 19 degrees, do i need a wetsuit for that
    is it worth buying a wetsuit for one race
    what water temp makes it non wetsuit
    can i use a surfing wetsuit
    rent or buy a wetsuit
    how much quicker is a wetsuit
    at what temp are wetsuits banned
    will a surfing wetsuit do
    Can I do the swim in just my trisuit?
    why does a wetsuit make you faster

- ask: How should a wetsuit fit?
  say: >-
    Very snug when dry, with no gaps, yet free at the shoulders. Pull it high into the crotch and armpits, and
    put lubricant on your neck, wrists and ankles. To get it off, unzip and strip to the waist as you run,
    then push it down and step on it. Rinse it, and dry it in the shade.
  like: |
    how do i get my wetsuit off quickly
    wetsuit feels tight round my neck
    wetsuit rubs my neck raw
    how do i put a wetsuit on
    shoulders get tired in my wetsuit
    how to look after a wetsuit
    i get stuck in my wetsuit in t1
    how tight should a wetsuit be
    whats the fastest way to take off a wetsuit
    how do i stop wetsuit chafing
    tips for getting out of a wetsuit
    wetsuit removal
    wetsuit fit
    get out of wetsuit
    wetsuit strippers
    it takes me forever to peel my wetsuit off
    my wetsuit restricts my shoulders
    any trick to getting a wetsuit on
    wetsuit feels tight on my chest
    trick for getting a wetsuit off fast
    my wetsuit rubs my neck
    how do i choose a wetsuit size
    how do i care for my wetsuit
    shoulders tire quickly in my wetsuit

- ask: How do I stop goggles fogging or leaking?
  say: >-
    Good goggles stay on for a moment without the strap, so choose by fit and don’t overtighten. Against fog,
    use anti-fog spray or a trace of baby shampoo, and never rub the inside. Take tinted lenses for sun and
    clear ones for dull days, and wear the strap under your cap in a race.
  like: |
    my goggles keep fogging up
    which goggles for open water
    goggles leak all the time
    what if my goggles get knocked off
    tinted or clear lenses
    can i swim with contact lenses
    how do i stop my goggles fogging
    why do my goggles leak
    what goggles should i buy
    best goggles for triathlon
    my goggles steam up after 2 lengths, any tricks
    cant see a thing after 200m, lenses steam up
    mirrored or clear lenses
    water keeps getting in my goggles
    goggles keep steaming up
    mirrored or polarised lenses
    goggles over or under the cap

- ask: Which swim aids are useful?
  say: >-
    A pull buoy lifts the legs so that you can work on your arms, fins help in drills, and a snorkel lets you
    forget breathing. Small paddles build strength, but strain the shoulders if overused. Keep aids to about a
    third of a swim. None is allowed in a race.
  like: |
    what is a pull buoy for
    should i use paddles
    are fins cheating
    why am i faster with a pull buoy
    what swim gear do i need
    is a swim snorkel worth it
    do i need a kickboard
    should i use a pull buoy
    are hand paddles useful
    what are fins for
    what pool toys do i need
    im way faster with a pull buoy, is it a crutch
    should i get a snorkel
    what are buoyancy shorts
    what does a pull buoy do
    are paddles and fins cheating
    should i buy a swim snorkel
    Everyone turns up with a bag of toys. Which do I need?
    what size paddles should a beginner get
    is a kickboard useful

- ask: How do pool sessions work?
  say: >-
    A length is one way, so 100 m is four lengths of a 25 m pool, and 1,500 m is sixty. Yards are about a
    tenth shorter. “8 x 100 on 2:00” means starting one every two minutes, while “20 s rest” is a fixed pause.
    Pick a lane of your speed, follow its direction, and let faster swimmers by at the wall.
  like: |
    how many lengths is 1500m
    what does on 2:00 mean in a swim set
    lane etiquette
    yards vs metres pool
    is a lap one length or two
    why is the swim broken into short repeats instead of continuous
    i lose count of lengths
    how many laps is 1.9k
    how many lengths is 1900m
    how many laps in a mile swim
    how do i read a swim set
    whats the etiquette for sharing a lane
    what does 8x100 on 1:50 mean
    whats a send off time
    10 x 50 off 60 in the pool, what is that
    my pool is in yards, does it matter
    what does 10x100 on 2:15 mean
    which lane should i get in
    What is circle swimming

- ask: What can I do without a pool?
  say: >-
    A week or two out of the water costs little. Keep the feel with band pulls, rows, push-ups and shoulder
    mobility, 15 minutes three times a week, and give the time to easy riding or running. The Library has
    swimmer’s shoulder sessions.
  like: |
    dryland exercises for swimming
    how do i keep swim fitness with no pool access
    do swim cords work
    what can replace swimming when the pool is shut for weeks
    how can i train for the swim without a pool
    what dryland work helps swimming

- ask: How do I look after my shoulders and ears?
  say: >-
    Sore shoulders often come from crossing the middle, entering thumb first, paddles or a jump in distance.
    Roll more, enter fingertips first, and do band rotations and rows. For ears, wear plugs and dry them
    afterwards. Plugs also help if you are unsteady on standing up.
  then: niggle
  needs: shoulders?, ears?, ear\w+, rotator, cuff, plugs
  like: |
    how to prevent swimmers shoulder
    why do my shoulders ache after swimming
    water stuck in my ears after swimming
    should i wear earplugs or a nose clip
    wobbly when i stand up out of the water
    chlorine makes me sneeze and itch
    how do i avoid shoulder pain from swimming
    how do i get water out of my ears
    why do i get dizzy coming out of the swim
    my shoulder pinches when i swim
    how do i avoid swimmers shoulder
    water stuck in my ear
    shoulder clicks on every stroke
    my shoulder pinches when i reach forward in crawl

- ask: How do I draft in the swim?
  say: >-
    Swim just behind someone’s feet or beside their hip, without touching. It is legal, and saves 10 to 20% of
    the effort. Pick a swimmer slightly faster than you, and keep sighting for yourself.
  like: |
    is drafting allowed in the swim
    should i swim on someones feet
    does following another swimmer help
    where do i sit to draft in open water
    how much does swim drafting save
    is swimming on someone's feet allowed
    how much does following another swimmer save

- ask: How do I turn at a buoy?
  say: >-
    Sight more often as you near it, go a little wide if it is crowded, and keep swimming with short, quick
    strokes. Don’t stop or kick breaststroke, since others will swim over you. Sight the next buoy straight
    afterwards.
  like: |
    how do i get round the buoys
    tips for buoy turns
    it gets crowded at the turn buoy
    inside or outside line at the buoys
    how do i get round the buoys without getting hit
    best technique for going round the turn buoys
    inside or outside line at the buoy

- ask: What do the words in a swim set mean?
  say: >-
    Build is getting faster within one repeat, and descend is each repeat faster than the last. Pull is with a
    buoy, kick is legs only, and choice is any stroke. Sculling is small sweeps of the hands, for feel. T-pace
    is threshold pace, or CSS. IM is all four strokes in turn.
  like: |
    what does descend 1-4 mean
    what is a build 100
    what does choice mean in a swim workout
    what does scull mean
    what is t pace in swimming
    what is sculling
    what does descend or build mean in a swim set
    what is sculling for
    what's pull in my swim workout
    what does build mean in the pool

- ask: Should I do breath-holding sets?
  say: >-
    Don’t do breath-holding sets. Hypoxic sets, with a breath only every five or more strokes, bring no
    fitness, and long breath-holds can make you black out. Breathe as often as you need. Breathing every three
    now and then is enough to learn calm.
  like: |
    what is hypoxic training in the pool
    should i swim lengths underwater
    does holding my breath build lung capacity

- ask: Is open water clean enough?
  say: >-
    Use venues that test their water, and stay out for two or three days after heavy rain, or if you see algae
    scum. Cover cuts, try not to swallow any, and wash before you eat. If you fall ill afterwards, tell the
    doctor where you swam.
  like: |
    can lake water make me ill
    is it safe to swim in a river after rain
    what about blue green algae
    worried about water quality
    can i get ill from river swimming
    what about blue green algae or sewage

- ask: What about jellyfish, weed and fish?
  say: >-
    They are rarely more than a fright. A wetsuit covers most of you, so keep your stroke shallow through weed
    and swim on. Rinse a sting with sea water, and get help at once for swelling or trouble breathing. Ask the
    lifeguards about local risks.
  like: |
    what if i get stung by a jellyfish
    im scared of sharks
    weeds touching me in the lake freak me out
    are there things in the water that bite
    scared of sharks and things touching my feet
    what if i get stung in the sea

- ask: Why do I feel seasick when I swim?
  say: >-
    Waves, cold water in the ears, swallowed water and sighting too often all do it. Wear earplugs, eat
    lightly two hours before, sight on something fixed on land, and stand up slowly. See a doctor if it lasts.
  like: |
    i feel queasy after open water swims
    motion sickness in the sea swim
    swimming in the lake makes me nauseous
    do earplugs help with nausea in the water

- ask: Can I swim in contact lenses?
  say: >-
    Eye specialists advise against it, because water can cause serious infections. Prescription goggles are
    cheap and safer, with glasses waiting in transition. If you do wear lenses, use daily ones under tight
    goggles, and throw them away afterwards.
  like: |
    i wear glasses, how do i manage in a triathlon
    are prescription goggles any good
    can i wear contacts in the pool
    im short sighted and cant see the buoys
    i wear glasses, how do i see in the swim
    are prescription goggles a thing

- ask: What if the swim is cancelled?
  say: >-
    Organisers shorten or cancel it for rough, cold or dirty water, and the race usually goes on as bike and
    run, with a staggered start. Warm up on land, and keep to your usual bike effort, though you will feel
    fresh.
  like: |
    do they ever call off the swim
    what happens if the water is too rough on race day
    what if they shorten the swim
    what happens if the water's too rough on race day
    would they shorten the swim for fog

- ask: Why is my open-water pace different?
  say: >-
    Without walls to push off, and with sighting, chop and a crooked line, most people are 5 to 10 seconds
    slower for each 100 m. A wetsuit gives about that much back. GPS is poor in water, so go by effort.
  like: |
    why am i slower in the lake than the pool
    how do pool times translate to open water
    will i be quicker in open water
    is a 50m pool slower than a 25
    why am i slower in open water

- ask: What do I need for the pool?
  say: >-
    A snug, chlorine-proof costume or jammers, goggles and a silicone cap. Baggy shorts add a lot of drag. Wet
    your hair and skin first, and shower and moisturise afterwards. Races hand out their own cap.
  like: |
    what should i wear for pool swimming
    do i need a swim cap
    jammers or board shorts
    how do i protect my hair from chlorine
    chlorine dries out my skin
    my swim cap keeps slipping off
