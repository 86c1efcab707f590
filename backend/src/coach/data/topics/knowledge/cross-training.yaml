- ask: Does cross-training help?
  say: >-
    Cycling, swimming, the elliptical, rowing and aqua jogging build the same heart and lungs with little
    impact. Match the minutes and the effort of the run that they replace, or ride about half as long again.
    Keep the long run and key sessions as runs where you can.
  like: |
    does cycling help running
    what is the best cross training for runners
    is the elliptical as good as running
    how much cycling equals a run
    is swimming good for runners
    does rowing count as training
    can spin class replace an easy run
    how do i stay fit while i cant run
    is the cross trainer ok
    does peloton count
    what is aqua jogging
    low impact alternatives to running
    is cycling good cross training
    does swimming help my running
    what cross training should i do
    is the elliptical a good substitute for running
    does biking count toward marathon training
    what can i do instead of running to keep fit
    is cross training worth it
    what is cross training
    cross training
    elliptical
    rowing machine
    aqua jogging
    stairmaster
    i commute by bike most days, does that help my marathon at all
    i like swimming, is it any use for a runner
    can riding stand in for easy running
    does the bike help my marathon
    does the rowing machine do anything for my running
    is aqua jogging any use
    does cycling help my marathon
    how much elliptical equals a 10k run
    is the elliptical a decent stand in for running
    what's aqua jogging
    would swimming help my marathon
    Is the rowing machine any use for a runner?
    what's the best low impact alternative to running
    is cycling bad for my running

- ask: Can I play other sports too?
  say: >-
    Other sports are fine, but count them. Football, tennis, squash, CrossFit or a hard class is a hard day,
    so keep it away from your long run and intervals. Hiking and skiing count as easy endurance. Drop the
    risky ones in the last three weeks. A weekly one can be fixed in your plan.
  like: |
    i play football once a week does that count
    can i keep doing crossfit
    is hiit ok alongside marathon training
    does tennis interfere with my running
    will skiing keep me fit
    can i do hyrox training as well
    is five a side a bad idea
    does a bootcamp class count as a workout
    padel and running together?
    is climbing ok on rest days
    can i still play football while marathon training
    does crossfit count as strength
    is it ok to play tennis on rest days
    can i do hiit classes too
    i play basketball twice a week is that a problem
    will my weekly squash game mess up the training
    can i keep playing football while marathon training
    is hyrox training compatible with this
    will padel mess with my training
    can i keep doing crossfit during marathon prep
    is skiing risky in a training block

- ask: Does walking count as training?
  say: >-
    Brisk walking and hiking build easy endurance and tough feet, and help recovery. They don’t replace
    running for a running race, but a long hilly hike can stand in for an easy run. Everyday steps are a bonus
    and need no logging.
  like: |
    do my daily steps count
    is hiking good training
    does walking the dog count
    can a long walk replace a run
    im on my feet all day at work does that help
    is walking good for recovery
    does walking count as exercise for my plan
    is a hike as good as a run
    do 10000 steps help my training
    im on my feet all day at work, does that count
    do dog walks add anything
    do my dog walks count for anything
    is a long hike as good as a run
    i do 15000 steps at work, does that add fitness

- ask: Do I need strength training?
  say: >-
    Strength training helps: one or two sessions of 20 to 40 minutes a week improve economy and make you more
    robust, and they won’t make you bulky. Squats, lunges, deadlifts, calf raises and planks cover it.
    Bodyweight at home is a good start.
  like: |
    should runners lift weights
    is the gym necessary
    how often should i do strength work
    will lifting make me bulky and slow
    why is there strength in my plan
    does strength training make you faster
    do triathletes need weights
    is bodyweight enough or do i need a gym
    how important is s and c
    can i get away without strength
    do runners need strength training
    is lifting good for runners
    how many times a week should i lift
    do i have to do the strength sessions
    will weights make me slower
    why should i do strength work
    is strength training really necessary for a marathon
    does going to the gym help triathlon
    strength training
    how often to lift
    lifting for runners
    strength sessions per week
    i really dont like the gym, how much would i lose by not doing any weights
    is strenght training worth it
    wont lifting make me heavy and slow
    how many times a week should i be in the gym
    is lifting really necessary for triathletes
    will lifting make me heavy and slow
    how many gym sessions a week should a runner do
    I hate the gym. Can a runner get away without it?
    what does lifting do for endurance

- ask: Which strength exercises are best?
  say: >-
    Squats, split squats or lunges, deadlifts, step-ups, glute bridges, calf raises and side planks. Do two or
    three sets of 6 to 12, and stop two repetitions short of failure. Once the form is good, heavier with
    fewer repetitions helps most. Swimmers add rows and pull-ups.
  like: |
    best gym exercises for runners
    what should i do in the gym
    heavy weights or high reps
    how many sets and reps should i lift
    good leg exercises for running
    how heavy should i lift
    strength routine i can do at home
    what exercises strengthen glutes
    how do i get stronger legs
    should i train upper body
    what strength exercises should i do
    best exercises for runners
    what are good strength moves for triathletes
    should i lift heavy or light
    what leg exercises help running
    are squats good for runners
    give me a simple home strength routine
    heavy and low reps or light and high reps
    what can i do at home with no equipment
    best gym moves for swimming
    which lifts give a distance runner the most bang for the buck
    top lifts for a triathlete
    are squats and deadlifts good for runners
    I've got a pair of dumbbells at home. What should I do with them?
    how many sets and reps for endurance athletes
    how heavy should runners lift

- ask: When should I lift?
  say: >-
    Run first and lift afterwards, best on a hard day, so that easy days stay easy. Keep leg work off the day
    before a hard or long run, and leave 48 hours between strength sessions. Go lighter in the taper, and do
    none in race week.
  like: |
    should i lift before or after running
    can i do leg day before my long run
    strength and run on the same day which first
    when to stop lifting before a race
    is it ok to run after leg day
    should gym be on easy days or hard days
    should i run or lift first
    when should i do leg day
    can i lift on the same day as a run
    should i stop strength training before the marathon
    is it ok to do weights the day before a long run
    best day for strength work
    strength timing
    leg day
    lift before or after
    which day for strength
    leg day before or after the run
    gym before or after my run
    is leg day ok the day before a long run
    weights on hard days or easy days
    is it bad to run the day after leg day

- ask: Does core work matter?
  say: >-
    A strong trunk helps you to hold form when tired, and to stay low on a bike. Ten minutes two or three
    times a week is enough: planks, side planks, dead bugs, bird dogs and bridges.
  like: |
    best core exercises for runners
    should i do abs
    how often should i train my core
    are sit ups useful for running
    do i need a strong core
    quick core routine
    what core exercises should i do
    is core strength important for running
    do planks help running
    how much core work do i need
    are planks worth doing
    best ab exercises for runners
    how often should i do planks

- ask: Are plyometrics useful?
  say: >-
    Plyometrics help in small doses: hops, skips and jumps make the tendons springier and improve economy.
    Start with 30 to 50 landings once or twice a week, when fresh, and only after some weeks of strength work.
    Leave them out if a tendon or shin is sore.
  like: |
    should i do plyos
    is skipping rope good for runners
    what are plyometric exercises
    do box jumps help running
    jump training worth it?
    do plyometrics help runners
    what are plyos
    should i add jumping exercises
    should i do box jumps
    are plyometrics worthwhile for a marathoner
    plyometrics

- ask: Should I stretch?
  say: >-
    It is optional: stretching does little to prevent injury or soreness. Before a run, use dynamic moves such
    as leg swings. Afterwards, hold static stretches for about 30 seconds on whatever feels tight, usually
    calves, hips and hamstrings.
  like: |
    stretch before or after running
    is static stretching bad
    best stretches after a run
    do i really need to stretch
    how long should i hold a stretch
    dynamic vs static stretching
    im really inflexible does it matter
    does stretching prevent injuries
    should i stretch before running
    do i need to stretch after a run
    what stretches should i do
    is stretching actually useful
    whats the best way to stretch after a long run
    is it bad that i never stretch
    what are dynamic stretches
    my old pe teacher always made us stretch first, is that still the advice
    streching before or after
    static or dynamic before heading out
    i never stretch, is that a problem
    which stretches after a run
    how long do i hold a stretch
    static or dynamic stretches
    what stretches after a run
    PE teacher always made us touch our toes first. Is that still the advice?
    does stretching prevent injury
    is stretching better beforehand or afterwards

- ask: Is yoga or Pilates good for me?
  say: >-
    Yoga and Pilates are good extras. Gentle yoga suits rest days and eases stiffness, and Pilates builds
    trunk and hip strength. Either can replace a mobility session. A hot or power class is real work, so keep
    it away from key days.
  like: |
    is yoga good for runners
    can pilates replace strength
    can i do yoga on a rest day
    does hot yoga count
    should i take up pilates
    yoga instead of stretching ok?
    does yoga help running
    is pilates good for triathletes
    should i do yoga
    what kind of yoga is best for runners
    will pilates help my running
    is reformer pilates useful for runners
    can i do hot yoga on a rest day

- ask: My hips and hamstrings are always tight
  say: >-
    Tightness is often tiredness or weakness more than shortness. Get up often from sitting, do a few minutes
    of hip and hamstring mobility most days, and strengthen with bridges, lunges and deadlifts. Calves like
    raises and gentle rolling. If it turns into pain, see a physiotherapist.
  like: |
    how do i loosen tight hip flexors
    tight calves what helps
    stiff hamstrings from sitting at a desk
    best way to improve hip mobility
    how to fix tight muscles
    im so stiff in the mornings
    calves always feel tight after running
    ankle mobility tips
    my hamstrings are always tight what can i do
    tight hips from running
    how do i loosen my calves
    any stretches for tight hip flexors
    why are my calves so tight
    stretches for tight hamstrings
    desk job has given me stiff hip flexors
    how do i loosen tight calves
    can't touch my toes, does that matter

- ask: How do I strengthen my glutes?
  say: >-
    Do glute bridges, side-lying leg raises or band walks, split squats and single-leg deadlifts: two or three
    sets of 8 to 12, twice a week. A few bridges and band walks before a run wake them up. Hill running works
    them too.
  like: |
    my glutes dont fire
    glute activation exercises
    physio says i have weak glutes
    best exercises for hip stability
    how do i fix hip drop
    best glute exercises
    how do i activate my glutes
    physio says my glutes don't fire
    what is glute activation
    exercises for weak hips

- ask: How do I strengthen my calves, ankles and feet?
  say: >-
    Do slow calf raises with a straight and with a bent knee, building to 20 or more on one leg, two or three
    times a week. Add balancing on one leg, toe curls and, later, small hops. To stretch a calf, lean on a
    wall with that heel down for 30 seconds.
  like: |
    exercises for weak ankles
    how do i get stronger calves
    foot strengthening exercises
    how do i improve my balance
    best calf stretch
    how can i stop rolling my ankles
    how do i get more stable ankles
    how many calf raises should i manage

- ask: Should I lift in the taper?
  say: >-
    Keep one short session a week, with half the sets and nothing new, until about ten days before the race.
    Do none in race week. Strength lasts for weeks, and you want fresh legs.
  like: |
    when do i stop strength before the marathon
    should i go to the gym in race week
    when is the last time i should lift before a race
    do i keep doing weights while tapering
    weights in race week?
    when do i stop strength work before the race
    how close to the marathon can i do weights
    when do i stop the gym before the race
    weights in race week, yes or no
    last strength session before a marathon

- ask: What is a Bulgarian split squat?
  say: >-
    A split squat with the rear foot raised on a bench or chair. Lower straight down until the front thigh is
    about level, with the knee in line with the toes, and push up through the front foot. Do 6 to 12 a side,
    and add weight once you are steady.
  like: |
    how do i do bulgarian split squats
    bulgarian squat form
    rear foot elevated split squat technique
    bulgarians, how are they done

- ask: What is mobility work for?
  say: >-
    It takes joints through their full range with control, where stretching only holds a position. Five to ten
    minutes for hips, ankles and upper back eases stiffness, and helps your stride, stroke and bike position.
    Any time of day will do.
  like: |
    mobility vs stretching, what's the difference
    do i really need the mobility sessions
    when is the best time to do mobility
    why does mobility matter for runners
    why is mobility in my plan
    why is there mobility in my plan
    what does mobility work do for me
