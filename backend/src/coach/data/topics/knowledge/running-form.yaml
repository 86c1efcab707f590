- ask: What is good running form?
  say: >-
    Run tall with a slight lean from the ankles, eyes ahead, shoulders loose and elbows swinging back. Land
    with your foot under you, with quick, quiet steps. There is no single perfect form, so change one thing at
    a time. Strides, hills and strength improve it by themselves.
  like: |
    how do i improve my running technique
    tips on posture when running
    should i lean forward
    my form falls apart when im tired
    how should i run properly
    where should i look when running
    i bounce a lot when i run
    am i running wrong
    how can i improve my running form
    what does good running technique look like
    any tips on form
    how should my posture be when i run
    how do i keep good form when tired
    how do i fix my posture when i run
    my posture collapses when tired
    Saw a video of myself and I look dreadful. What should I focus on?

- ask: What should my running cadence be?
  say: >-
    There is no magic 180. Most runners take 160 to 180 steps a minute, fewer when slow or tall. If you are
    under about 160 and overstride or get sore knees, raise it by 5% with a metronome or music, for a few
    minutes at a time. Stride length grows with strength and hills, and never by reaching forward.
  like: |
    is 180 spm necessary
    how do i increase my cadence
    my cadence is 158 is that too low
    what is cadence
    ideal steps per minute
    does step rate matter
    should i take shorter quicker steps
    stride length or turnover
    what cadence should i run at
    is 180 cadence important
    how do i improve my cadence
    my cadence is around 160 is that bad
    whats a good running cadence
    does cadence matter
    should i lengthen my stride
    cadence
    steps per minute
    spm
    turnover
    my garmin says i average 162 steps a minute and i read it should be 180, do i need to change
    cadance tips
    im at 158 spm is that too low
    garmin says 162 steps a minute, is the 180 thing real
    is 180 steps a minute a must
    my spm is 158
    how do i quicken my turnover
    Should I take shorter steps?
    what is cadence in running

- ask: Does foot strike matter?
  say: >-
    Foot strike matters little. Most runners land on the heel, and no foot strike is safer or faster: changing
    to the forefoot only moves the load to the calf and Achilles. What matters is to avoid overstriding, so
    land close under your hips with a slightly quicker step.
  like: |
    should i land on my forefoot
    is heel striking a problem
    midfoot vs heel
    how should my foot land
    do i need to stop landing on my heels
    should i run on my toes
    what is overstriding
    how do i stop overstriding
    is heel striking bad
    should i switch to forefoot running
    i land on my heels should i change
    whats the best foot strike
    should i land midfoot
    am i overstriding
    forefoot
    midfoot
    heel strike
    heel striker
    footstrike
    overstride
    saw a race photo and im clearly landing heel first, should i try to fix that
    should i switch to midfoot
    bloke in the shop said i'm a heel striker
    should i land on my midfoot

- ask: What should my arms do when I run?
  say: >-
    Bend the elbows to about 90 degrees and swing them back and forth, not across your body. Keep hands loose
    and shoulders low. If your neck or shoulders tense up, shake your arms out and breathe out fully every few
    minutes.
  like: |
    how should i hold my arms
    arm swing tips
    my shoulders get tense when running
    arms cross my body is that bad
    what do i do with my hands when i run
    neck and shoulders tighten up on long runs
    what should i do with my arms when running
    how should my arms swing
    why do my shoulders get tight when i run
    my shoulders get tense and ache when running
    tight neck on long runs
    what am i meant to do with my arms, i look like a t-rex in photos

- ask: How should I breathe when running?
  say: >-
    Through mouth and nose together, deep into the belly, in whatever rhythm comes naturally: often three
    steps in and three out when easy, and two and two when hard. Nose-only breathing is just a way to keep it
    slow. If you are gasping, slow down.
  like: |
    nose or mouth breathing
    breathing technique for running
    is nasal breathing better
    how do i control my breathing on a run
    what is rhythmic breathing
    i get puffed quickly any breathing tips
    should i match breaths to steps
    do nose strips help
    how should i breathe when i run
    should i breathe through my nose or mouth
    any breathing tips for running
    whats the best breathing pattern
    why do i get out of breath so quickly running
    someone told me i should only breathe through my nose when running, is that right
    nose or mouth?
    is there a breathing rhythm i should use
    i get out of breath so quickly
    i get out of puff so quickly running
    Is there a breathing rhythm I should follow?
    is nasal breathing worth it

- ask: How do I run uphill?
  say: >-
    Keep the effort even and let the pace drop. Shorten your stride, keep your steps quick, stay tall and
    drive with your arms. Walk the steepest parts if that is as fast, and pick the pace up again over the top.
  like: |
    tips for running up hills
    hills kill me
    how do i get better at hills
    uphill technique
    should i slow down on climbs
    how to pace hills in a race
    do i keep the same pace going uphill
    my route is hilly so i cant hold the target pace
    how do i run hills better
    whats the best way to run up a hill
    how should i tackle hills in a race
    any tips for hills
    i struggle on hills
    i hate hills
    hills destroy me, any tips
    whats the right technique for running up hills
    technique for running up steep hills
    hills destroy me on runs
    does posture change going uphill
    should i power hike steep climbs
    Should I attack hills or ease up
    I'm always walking by the top of a climb on runs

- ask: How do I run downhill?
  say: >-
    Lean slightly with the slope, take short quick steps and land softly under your body without braking. Look
    ahead and use your arms for balance. Downhills make the quads sore, so add them gradually, and practise if
    your race has many.
  like: |
    downhill technique
    my quads get trashed on descents
    how to go faster downhill without hurting myself
    tips for running down steep hills
    how do i prepare for a downhill marathon
    how should i run downhill
    any tips for downhills
    how do i save my quads on downhills
    whats the right way to run down a hill
    how do i save my quads on descents
    should i lean back going down

- ask: Are running drills worth doing?
  say: >-
    They help coordination and a quick, springy step. Do A-skips, high knees, heel flicks and straight-leg
    runs for 20 m each, twice, after the warm-up once or twice a week. The Library has form drills with a
    how-to for each.
  like: |
    which running drills should i do
    what are form drills for
    do drills improve technique
    how often should i do drills for running
    what are running drills
    should i be doing drills
    are form drills useful
    whats the point of high knees and butt kicks
    what are a skips for
    do form drills make a difference

- ask: What is pronation?
  say: >-
    Pronation is the foot’s normal inward roll as it absorbs the landing. Flat feet or overpronation rarely
    need correcting, and comfort is the best guide to a shoe. Stability shoes, insoles or a gait analysis are
    worth trying if you keep getting the same injury.
  like: |
    i overpronate do i need stability shoes
    neutral or support shoes
    should i get a gait analysis
    i have flat feet can i run
    do i need orthotics
    are insoles worth it
    what is supination
    high arches which shoes
    what is overpronation
    do i need stability shoes
    is gait analysis worth it
    do flat feet matter for running
    should i use insoles
    are orthotics or insoles worth it
    should i get gait analysis
    i have flat feet, does it matter
    do i need a gait analysis
    i have flat feet, do i need insoles
    neutral or stability
    what does overpronation mean
    do i need support shoes or orthotics

- ask: Is the treadmill as good as running outside?
  say: >-
    The treadmill builds the same fitness as the road, and any session can be done on it. Set about 1%
    incline, use a fan, and go by effort, since its speed and your watch may both be off. Do some long runs
    outside before a road race.
  like: |
    its icy so ill have to run on the treadmill today
    pouring down so im doing tomorrow on the treadmill
    i have to do today indoors on the treadmill
    can i do my runs on a treadmill
    should i set the treadmill to 1 percent
    why does the treadmill feel harder
    is it ok to do the long run indoors on the dreadmill
    treadmill vs road
    can i do intervals on the treadmill
    watch and treadmill distance dont agree
    cant run outside tomorrow is the treadmill ok
    can i do thursdays run on a treadmill
    does treadmill running count
    what incline should i use
    is treadmill running as good as outside
    can i do my long run on the treadmill
    what incline on the treadmill equals outdoors
    is it ok to train mostly on a treadmill
    is the treadmill easier than the road
    does it matter if i use the treadmill
    weather is awful all week so ill be on the treadmill, does that change anything
    is the tredmill ok for tempo runs
    what gradient do i put the treadmill on
    can i do intervals on a treadmill
    Most of my winter miles are on the gym belt. Does that matter?
    what incline mimics outdoors

- ask: Which surface is best to run on?
  say: >-
    No surface is proven safer, since legs adjust to each. Variety is best: road for race rhythm, and grass or
    trail for a change of load. Bring in sand, track or steep camber gradually, and do most long runs on what
    you will race on.
  like: |
    is concrete bad for my joints
    grass or tarmac
    is running on pavement harmful
    is beach running good
    are softer surfaces better
    asphalt vs trail for injuries
    is running on concrete bad
    is grass better than road
    whats the best surface to run on
    is running on sand good
    is concrete worse for you than tarmac
    can i do my long runs off road if the race is on tarmac
    are trails fine when training for a road race
    is grass easier on the legs
    is tarmac bad for you
    grass, trail or pavement
    are soft surfaces kinder to joints

- ask: How do I start trail running?
  say: >-
    Go by effort and time, since the pace will be slower. Take short steps, look a few metres ahead and walk
    steep climbs. Use shoes with grip on mud or rock, and carry water, a phone and a layer. Easy and long runs
    suit trails well.
  like: |
    can i do my long run on trails
    tips for running off road
    why am i so much slower on trails
    does trail running help road racing
    can this plan do a 50k ultramarathon
    should i use poles
    is trail running good for marathon training
    any trail running tips
    can i do easy runs on trails
    how is trail different from road running
    can i do long runs off road
    tips for trails
    are trails ok for road marathon prep

- ask: What do my watch’s running dynamics mean?
  say: >-
    Ground contact time is how long each foot stays down, usually 200 to 300 ms. Vertical oscillation is your
    bounce, usually 6 to 10 cm. Both improve by themselves with speed, a slightly quicker step and strength,
    so don’t chase them.
  like: |
    is my ground contact time too long
    what is a good vertical oscillation
    what is vertical ratio
    i bounce too much
    what is vertical oscillation and ground contact time
    what's vertical oscillation

- ask: How do I run more lightly?
  say: >-
    Take slightly shorter, quicker steps, land with the foot under you and the knee soft, and listen: trying
    to run quietly does most of it. Stay tall when you tire. Calf raises, skipping and strides help.
  like: |
    my feet slap the ground
    i sound like an elephant when i run
    im a heavy footed runner
    how do i land softer
    i shuffle and scuff my feet
    my feet slap the ground loudly

- ask: What is grade-adjusted pace?
  say: >-
    Grade-adjusted pace, or GAP, is the pace that the same effort would give on the flat. It is an estimate,
    and useful for checking that a hilly easy run was really easy.
  like: |
    what does gap mean on strava
    should i use grade adjusted pace
    what is grade adjusted pace
    what's gap on strava
    how do i compare hilly pace with flat

- ask: How do I get through a treadmill run?
  say: >-
    Break it into blocks, and change the speed or the incline a little every few minutes. Cover the display,
    save a series or a podcast for it, and use a fan. The same works on an indoor bike trainer.
  like: |
    the treadmill is so boring
    how do i survive a long run on the treadmill
    how do i make the turbo less dull
    indoor training bores me
    how do i survive the boredom of the turbo
    treadmill is mind numbing, tips

- ask: Does it matter if I always run the same route?
  say: >-
    One route builds as much fitness as many, and it makes progress easy to see. Change direction now and
    then, so that a camber doesn’t always load one side, and add hills if your race has them.
  like: |
    is it bad to run the same loop every time
    should i vary my routes
    is running laps of the park ok
