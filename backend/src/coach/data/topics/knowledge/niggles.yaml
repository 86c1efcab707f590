- ask: How do I avoid injury?
  say: >-
    Most injuries come from too much, too soon. Build gradually, keep easy days easy, take rest days and
    lighter weeks, do strength work twice a week, and sleep and eat enough. Act on a niggle early: two days
    off now can save six weeks.
  like: |
    injury prevention tips
    i keep getting injured
    how do i stay injury free
    what causes running injuries
    best prehab
    im injury prone what can i do
    most common running injuries
    how do i avoid getting injured
    how can i prevent running injuries
    whats the best way to stay healthy and not get hurt
    why do i always get injured
    injury prevention
    avoid injury
    stay injury free
    prehab
    how do i stay in one piece through this block
    what prehab should i do
    how do i get to the start line in one piece
    why do runners get hurt so much
    I've broken down in every build so far. How do I stay healthy this time?
    what are the commonest running injuries

- ask: When is pain a reason to stop?
  say: >-
    Stop if it is sharp, over 3 out of 10, gets worse as you go, changes your stride, or is on one spot of
    bone. A mild ache that eases as you warm up and is no worse next morning can usually take easy training.
    See a physiotherapist or doctor if it lasts over a week, swells or hurts at rest.
  like: |
    how do i tell soreness from injury
    should i run through a niggle
    when should i see a physio
    is it ok to run with a bit of pain
    good pain vs bad pain
    how do i know if its serious
    how long should i rest a niggle
    how do i know if pain is an injury
    is it ok to run through pain
    whats the difference between normal soreness and injury
    when should i see a doctor about a running pain
    how do i tell a niggle from a proper injury
    is it ok to run through a bit of pain
    how sore is too sore
    can i run on it
    can i still train on a tweaked calf
    how do i tell a niggle from an injury
    is it ever ok to run through pain
    normal soreness or something worse, how to know
    What sort of pain should worry a runner
    How much discomfort is acceptable

- ask: What helps shin splints?
  say: >-
    Aching along the shin usually follows a quick rise in running. Cut back to what doesn’t hurt, cycle or
    swim meanwhile, shorten your stride, and build up calf raises. Pain on one spot of the bone, or at rest,
    needs a doctor soon, since it can be a stress fracture.
  then: niggle
  like: |
    what are shin splints
    how do i prevent shin splints
    why do my shins ache when i run
    can i run with shin splints
    exercises for sore shins
    how to get rid of shin pain
    how do i avoid shin splints
    what causes shin splints
    whats the best treatment for shin splints
    my shins get sore when i run, why
    any advice on shin splints
    ive had shin splints before and dont want them back, what can i do
    my shins ache at the start of runs
    how do i prevent sore shins

- ask: What is runner’s knee?
  say: >-
    It is a name for aching around the kneecap, often worse on stairs and downhills, and usually from a jump
    in load. What tends to help is less running for a while, shorter quicker steps, and stronger hips and
    thighs. Swelling, locking or giving way needs a doctor.
  then: niggle
  like: |
    how do i prevent knee pain when running
    why do my knees ache after long runs
    exercises for runners knee
    what is patellofemoral pain
    knees get sore going downhill, why
    how to strengthen my knees
    whats runners knee
    why do runners get knee pain
    how do i protect my knees
    what helps with knee pain from running
    ache behind the kneecap on stairs
    pain around my kneecap

- ask: Is running bad for my knees?
  say: >-
    Recreational runners have no more arthritis than people who don’t run, and probably less, since joints
    adapt to load that builds gradually. With a joint condition or an old injury, ask a doctor or
    physiotherapist what suits you.
  like: |
    will running ruin my joints
    does running cause arthritis
    my mum says running wrecks your knees
    is marathon running bad for you long term
    is running bad for your knees
    does running damage joints
    my mum says running will ruin my joints

- ask: What is IT band syndrome?
  say: >-
    It is pain on the outside of the knee that tends to start at the same point of each run, and is worse
    downhill. What tends to help is stopping before it starts, avoiding descents, and hip strength such as
    side planks and band walks. Rolling the band itself does little.
  then: niggle
  like: |
    how do i fix itbs
    it band exercises
    what causes pain on the outside of the knee
    should i foam roll my it band
    iliotibial band advice
    tight itb
    what is it band syndrome
    how do you treat it band pain
    whats the it band
    what's itbs

- ask: What helps plantar fasciitis?
  say: >-
    It is pain under the heel or arch, worst on the first steps of the day. What tends to help is less running
    and speed work, supportive shoes, calf and foot stretches, and slow heel raises. It often takes months to
    settle.
  then: niggle
  like: |
    what is plantar fasciitis
    how to treat plantar
    why does my heel hurt first thing in the morning
    can you run with plantar fasciitis
    exercises for arch pain
    how do i strengthen my feet
    how do you get rid of plantar fasciitis
    what causes plantar fasciitis
    how do i prevent heel pain
    underside of my heel hurts on the first steps in the morning
    arch is sore when i get out of bed
    sole of my foot kills first thing

- ask: What helps a sore Achilles?
  say: >-
    A tendon that is stiff in the morning is usually overloaded. What tends to help is dropping hills and
    speed, keeping any running easy, and slow calf raises or heel drops over some months. Don’t stretch it
    hard. A sudden pop or weakness needs a doctor the same day.
  then: niggle
  like: |
    what is achilles tendinopathy
    how do i prevent achilles problems
    exercises for achilles tendonitis
    why is my achilles stiff in the morning
    how to strengthen tendons
    how do i make my calves stronger
    how do you treat achilles tendonitis
    what exercises help the achilles
    how do i look after my achilles
    achilles is stiff in the morning but eases once i'm moving

- ask: How do I get rid of a stitch?
  say: >-
    Slow down, press on the spot, and breathe deep into your belly with long, forceful breaths out. To prevent
    a side stitch, leave two to three hours after a meal, avoid big or sugary drinks just before, warm up
    gradually and strengthen your core.
  like: |
    what causes side stitches
    i keep getting a stitch
    cramp in my side when i run
    how to prevent stitches
    stitch under my ribs during races
    side cramps help
    how do i get rid of a side stitch
    why do i get stitches when running
    whats a stitch and how do i stop it
    i always get a stitch after 2 miles
    keep getting a sharp stitch on my right side about 10 mins in, what causes that
    keep getting a stabbing under my ribs about 3k in
    sharp jab under my ribs when i run after eating

- ask: Why do I get cramp?
  say: >-
    Cramp comes mostly from muscle fatigue: going faster or longer than you have trained for, more so in heat.
    Pace evenly, do your long sessions and calf strength, and take fluid and salt if you sweat heavily. When
    it strikes, slow down, stretch the muscle gently and restart easily. Pickle juice may shorten a cramp, and
    magnesium has little evidence. In the pool, relax your ankles and push off gently.
  like: |
    how do i prevent leg cramps
    hamstrings cramped at mile 22
    what do i do if i cramp in the marathon
    does pickle juice stop cramping
    my quads seize up near the end
    are cramps from lack of salt
    calf cramps at night after training
    foot cramps in the pool
    cramping off the bike
    how do i stop cramping
    why do i get cramps in races
    what causes muscle cramps when running
    my calves cramp at the end of long runs
    how to avoid cramp in the marathon
    i get cramp when swimming
    both calves locked up at mile 21 last time, how do i stop that happening
    my foot seizes up when i push off the pool wall
    calves lock up at mile 20
    toes cramp when swimming
    does pickle juice work
    how can i avoid cramping in the marathon
    calves seize up late in races
    my feet cramp in the pool
    Hamstrings locked solid at mile 22 last time. How do I stop that?
    are cramps caused by low salt

- ask: Should I use ice or heat?
  say: >-
    Ice for 10 to 15 minutes, wrapped in a cloth, eases pain in the first day or two of a fresh knock or
    sprain, with rest and raising it. Heat suits stiff, tight muscles. Neither speeds up healing much. Have it
    seen if it swells a lot or doesn’t improve in a few days.
  like: |
    ice or heat for a sore muscle
    should i ice after running
    does rice still apply for sprains
    is a heat pack good for stiffness
    how long to ice for
    should i use ice or heat
    is icing good for injuries
    ice pack or hot water bottle for a strain
    is rice still the advice

- ask: Can I take painkillers to train?
  say: >-
    Don’t take them to get through a session or a race. Ibuprofen and similar drugs can harm the kidneys and
    gut in long exercise, and any painkiller hides a warning. I can’t advise on medicines or doses, so ask a
    doctor or pharmacist.
  like: |
    is ibuprofen ok before a marathon
    can i take advil during the race
    paracetamol before a long run?
    are anti inflammatories bad for runners
    should i take nurofen for sore legs
    tylenol or aspirin before racing
    can i take ibuprofen before a race
    is it ok to take painkillers to run
    should i take advil after long runs
    how much ibuprofen can i take
    ibuprofen before the marathon, ok?
    is paracetamol safe in a race

- ask: Why does my back ache when I train?
  say: >-
    On long runs and rides it is often tired trunk and hip muscles, or on a bike too long or low a position.
    What tends to help is core and glute strength, changing position often, building up gradually and a bike
    fit. Pain that runs down a leg, or numbness, needs a doctor.
  then: niggle
  like: |
    lower back gets tight on long runs
    how do i prevent back pain on the bike
    neck gets stiff in aero
    why does my lower back get sore cycling
    neck ache on long rides
    what is piriformis syndrome
    why does my back hurt on the bike
    my lower back aches on long rides, any tips
    how do i stop neck pain when cycling
    why is my back sore after running

- ask: Whom should I see about an injury?
  say: >-
    A physiotherapist who works with runners is the best first stop for muscles, tendons and joints. See a
    doctor first for pain on a bone, at night or at rest, or with swelling or numbness. Massage and
    manipulation can ease things, but don’t replace a diagnosis.
  like: |
    physio or doctor
    is a chiropractor any good for runners
    should i go to an osteopath
    do i need a podiatrist
    physio or osteopath
    do i go to a gp or a podiatrist

- ask: How do I look after my bones?
  say: >-
    Build up slowly, lift, and eat enough. A stress fracture is a small crack from repeated load, most often in the shin, foot or hip, and likelier with
    too little food. Pain on one spot of bone, on hopping or at rest is the warning. Stop running and see a
    doctor, since only a scan can tell.
  like: |
    how do runners get stress fractures
    what is a bone stress injury
    how do i keep my bones strong
    what are the signs of a stress reaction
