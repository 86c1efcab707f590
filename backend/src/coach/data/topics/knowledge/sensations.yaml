- ask: Why do I feel dizzy or get a headache after training?
  say: >-
    Common causes are stopping suddenly, heat, and too little food or fluid. Cool down gradually, sit or lie
    down, and eat and drink something salty. If it happens during exercise or keeps coming back, see a doctor
    before you train again.
  then: symptom
  like: |
    why do i get headaches after running
    i get lightheaded when i stop after a hard run
    why do i feel woozy after long runs
    head rush after intervals
    is it normal to get a headache after a long run
    light headed when i stand up after a run
    i get a head rush after sessions

- ask: Why am I cold, red or itchy after training?
  say: >-
    A red face, itchy legs in the first minutes, puffy fingers and shivering afterwards all come from changes
    in blood flow, and are harmless. Get out of wet kit quickly and have something warm. A rash with swelling
    or wheezing is different, and needs urgent help.
  like: |
    why do i get so cold after long runs
    my face goes bright red when i run
    why do my legs itch when i run
    my fingers swell up on long runs
    i get the shivers after running
    why does my sweat smell of ammonia

- ask: Why do my feet ache or go numb?
  say: >-
    Feet swell as you run, so tight laces or shoes are the usual cause: loosen them, or go up half a size. A
    general ache after long runs eases as you adapt, and calf raises and toe work help.
  then: niggle
  like: |
    why do my feet go numb when i run
    my toes tingle after a few miles
    feet ache after long runs is that normal
    sore feet after running tips
    burning in the ball of my foot on long runs
    how do i strengthen my ankles
    i keep rolling my ankles how do i prevent it
    my toes get pins and needles after about 8k
    my foot goes to sleep when i run
    tingly toes on long runs
    toes go tingly after 5 miles
    pins and needles in my foot when running

- ask: How do I look after hamstrings and hips?
  say: >-
    Most trouble there follows a jump in speed work, hills or distance. What tends to help is easing off those
    for a while, warming up well, and strength: bridges, deadlifts, side planks and split squats. Don’t
    stretch a fresh strain.
  then: niggle
  like: |
    how do i prevent hamstring strains
    why do my hips ache after long runs
    exercises for hip pain in runners
    what is high hamstring tendinopathy
    how long does a pulled muscle take to heal
    how to avoid calf strains
    why are my glutes sore after running

- ask: Is endurance training good for my health?
  say: >-
    Endurance training is good for nearly everyone: it lowers the risk of heart disease, diabetes and
    depression, and strengthens bones. Most of that comes from a few hours a week. With enough food and some
    strength work, you keep your muscle too.
  like: |
    is running healthy
    will running make me lose muscle
    can i build muscle while marathon training
    is too much cardio bad for you
    what are the benefits of running
    does cardio kill gains

- ask: Should I change my routine before a race?
  say: >-
    Keep to your normal routine, get to bed in good time, and trim your toenails a few days ahead. Leave new
    tattoos, pedicures and anything else that must heal until afterwards.
  like: |
    does sex before a race affect performance
    should i cut my toenails before the marathon
    can i train after getting a tattoo
    should i get a pedicure before the race
    is sex before a race bad
    can i get a tattoo before my marathon

- ask: Why does my nose run when I train?
  say: >-
    Cold, dry or pollen-laden air makes the nose and eyes water, and hard breathing dries the throat, which
    can leave a metallic taste or a short cough. A scarf and glasses help. See a doctor for wheezing or a
    cough that lasts, and at once if you cough up blood.
  like: |
    my nose streams on every run
    metallic taste after hard efforts
    my eyes water when running
    why do i get so snotty running
    why does my nose run when i run
    metallic taste after hard intervals
