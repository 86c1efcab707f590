- ask: How do I recover faster?
  say: >-
    Sleep, food and easy days do nearly all of it. After a long or hard session, eat carbohydrate and protein
    within an hour or two, drink, move gently and go to bed early. Rolling, massage and cold water are small
    extras.
  like: |
    best way to recover after a long run
    recovery tips
    what should i do after a hard workout to recover
    how can i bounce back quicker between sessions
    im wiped out for the whole day after long runs
    what actually works for recovery
    how long does it take to recover from a hard session
    post long ride routine
    how do i recover faster
    whats the best way to recover from a long run
    how should i recover after a hard session
    what helps legs recover
    any recovery advice
    what should i do after a 20 miler
    recover legs
    speed up recovery
    best way to bounce back after a long run
    what should i do after a big session
    best way to bounce back from a long run
    what recovery methods really work
    Takes me three days to get over a hard session. Can I speed that up?
    what should i do straight after a long run

- ask: Is muscle soreness normal?
  say: >-
    Some soreness is normal. Delayed soreness (DOMS) is a dull ache in both legs that peaks a day or two after
    new or hard work, and fades within four. Easy movement helps, and an easy run is fine, but put off hard
    sessions. Pain that is sharp, on one side or makes you limp is different: stop and have it seen.
  like: |
    what is doms
    can i run with sore legs
    my quads are sore two days after the long run
    how do i get rid of muscle soreness
    legs are stiff after the gym should i still run
    why am i more sore on the second day
    is it ok to train when achy
    stairs are agony after squats
    how long does soreness last
    is it normal to be sore after a long run
    should i run if my legs are sore
    how do i deal with doms
    why are my legs so sore the day after
    what helps sore muscles
    legs sore from strength, ok to run
    my legs ache after yesterdays run is that normal
    doms
    sore muscles
    stiff legs
    aching legs after training
    did squats for the first time in years on monday and can hardly sit down, is it ok to run
    quads are really sore after the hills, normal?
    can barely do stairs two days after squats
    why am i stiffer two days later
    can i run with doms
    can barely do stairs after squats
    why are legs always worse two days after rather than the next day
    Walking like a cowboy after yesterday. Is that ok?

- ask: Why do my legs feel heavy?
  say: >-
    Usually from built-up training, too little carbohydrate or sleep, or strength work. Some heaviness is
    normal in a big week. Go slower, eat more, and see whether it lifts after ten minutes or a rest day. If it
    lasts over two weeks, ask a doctor, who may check your iron.
  like: |
    legs feel like lead on every run
    dead legs lately
    why are my legs so tired all the time
    is it normal to be tired during marathon training
    no spring in my legs
    feeling sluggish on my runs recently
    legs like concrete
    always sleepy since i upped my training
    why do my legs feel so heavy
    my legs are always tired is that normal
    heavy legs on every run this week why
    why am i so tired all the time in training
    is it normal to feel this fatigued
    what causes dead legs
    the last few runs my legs have felt like concrete from the first step, whats going on
    ive been so tired this week, is that just marathon training
    legs are like concrete all week
    why do i have dead legs on every run
    legs like concrete all week, why
    no spring in my legs lately
    Is constant tiredness normal in a marathon block

- ask: What are the signs of overtraining?
  say: >-
    Tiredness that rest doesn’t lift, falling performance, a raised resting heart rate, poor sleep, low mood
    or irritability, frequent colds and no wish to train. With several of these, take some easy days or a week
    off, and eat more. If it lasts two weeks, see a doctor.
  like: |
    am i overtraining
    symptoms of doing too much
    how do i know if im training too hard
    what is overreaching
    i think im burnt out
    how to avoid burnout
    warning signs that i need more rest
    how much training is too much
    when should i push through and when should i rest
    could i be overdoing it
    what are the signs of overtraining
    how do i know if im overtrained
    am i doing too much
    what is overtraining syndrome
    how can i tell tired from overtrained
    how do i know when i need a rest day
    overtraining
    burnout
    overreaching
    overtrained symptoms
    ive been grumpy, sleeping badly and my runs are getting slower, could it be too much training
    whats the line between tired and overtrained
    how do i know if im doing too much
    am i burning out
    how do i know if i'm overdoing it
    overreaching vs overtraining
    How do you tell normal tiredness from doing too much?

- ask: How much sleep do I need?
  say: >-
    Seven to nine hours, and more in heavy weeks. Sleep is your best recovery. Keep regular hours and a cool,
    dark room, and stop caffeine by early afternoon. A nap of 20 to 30 minutes helps. Don’t trade sleep for
    training as a habit.
  like: |
    how important is sleep for runners
    is 6 hours of sleep enough
    tips for sleeping better
    cant fall asleep after evening workouts
    should i sacrifice sleep to train early
    does poor sleep affect performance
    how much sleep should i get
    how many hours of sleep do athletes need
    does sleep matter for training
    why cant i sleep after a hard run
    should i nap after long runs
    how do i sleep better
    sleep
    naps
    insomnia
    sleep and recovery
    is 6 hours a night enough
    are naps useful
    do naps help recovery
    should i nap
    how much sleep does an age grouper really need
    how much should an amateur triathlete sleep
    is six hours a night enough
    do naps help training
    How can I sleep better in heavy training

- ask: Should I train after a bad night?
  say: >-
    After one poor night, easy training is fine, though it will feel harder. Move or ease a hard session, and
    after several bad nights or under five hours, sleep instead. Check in on Today with your sleep, and the
    day adjusts.
  like: |
    slept badly should i still run
    only got 4 hours sleep is it ok to do intervals
    baby kept me up all night, train or rest
    is it bad to run on no sleep
    barely slept, should i do the workout
    run or lie in when im sleep deprived
    should i run after a bad nights sleep
    i only slept 4 hours should i still train
    is it ok to train when i havent slept
    didnt sleep well, is it worth doing the session
    im not well rested, should i train
    not very rested today
    baby had me up four times, is it worth running
    the baby kept me awake, should i still train
    only slept four hours, run or rest
    up half the night, is it worth going out
    baby kept me up, do i still do intervals
    sleep in or run
    Only got four hours of sleep, is it worth training
    Does one bad night ruin a workout

- ask: Does foam rolling work?
  say: >-
    It eases stiffness and soreness for a while, and is optional: it doesn’t prevent injury or break up
    tissue. Roll each muscle slowly for 30 to 60 seconds, and stay off bones, joints and anything injured.
  like: |
    should i use a foam roller
    how do i foam roll
    is rolling good for recovery
    roll before or after a run
    how often should i use the roller
    is a foam roller any use
    is foam rolling worth doing
    does foam rolling actually help
    when should i foam roll
    how long should i foam roll for
    should i get a foam roller
    which muscles do i roll
    i bought a foam roller and its gathering dust, should i actually use it
    does rolling do anything
    how do i use a roller
    roll before or after
    roll before or after running
    Bought one of those knobbly rollers. Worth the agony?
    how long should i roll for

- ask: Is massage worth it?
  say: >-
    Massage, massage guns and compression boots feel good and ease soreness a little, but they don’t speed up
    repair much. Use them if you like them. Keep deep massage at least three or four days from a race, and off
    any injury.
  like: |
    do massage guns work
    should i get a sports massage before my race
    are normatec boots worth the money
    is a theragun useful
    how often should i get a massage
    do recovery boots help
    does acupuncture or cupping help
    are massage guns any good
    is a sports massage worth it
    when should i get a massage before the marathon
    do compression boots work
    are theraguns a gimmick
    are normatec boots any good
    is a theragun worth buying
    is a theragun any good
    do normatec boots do anything
    how often should i get a sports massage
    massage gun or roller

- ask: Do ice baths help?
  say: >-
    Ten minutes at 10 to 15 °C (50–59 °F) eases soreness, which is useful after a race. As a habit it may
    blunt your gains, above all after strength work. A warm bath is as good for relaxing. Neither is needed.
    Epsom salts add nothing to it.
  like: |
    should i take an ice bath after long runs
    cold plunge good or bad
    are cold showers good for recovery
    hot bath or cold bath after running
    do epsom salts work
    is cold water therapy worth it
    cryotherapy for runners
    do ice baths work
    are ice baths good for recovery
    should i do cold plunges
    how long should i stay in an ice bath
    is a hot bath ok after a long run
    cold plunge after long runs yes or no
    cold plunge after long runs?
    hot bath or cold shower for recovery
    does cold water immersion blunt gains
    are epsom salt baths any use

- ask: Is the sauna good for training?
  say: >-
    It is relaxing, and 15 to 25 minutes after easy sessions for a week or two helps you adapt to heat. It is
    also a strain, so drink well, get out if you feel dizzy, and leave it out in the last days before a race.
  like: |
    should i use the sauna after running
    does a sauna help recovery
    steam room benefits for athletes
    hot tub after training ok
    sauna for endurance
    is sauna good for runners
    can i sauna after training
    do saunas help with heat adaptation
    do hot baths help with heat adaptation
    does sauna after running boost fitness
    is a steam room or hot tub good for recovery

- ask: Does compression kit work?
  say: >-
    Compression socks and tights won’t make you faster. They may ease soreness a little afterwards, and help
    on long flights. Wear them if they feel good. Kinesiology tape is the same: some comfort, and no cure.
  like: |
    are compression socks worth it
    should i wear calf sleeves
    do compression tights help recovery
    does kt tape do anything
    is kinesio taping useful
    should i wear a knee support
    do compression socks work
    should i run in compression socks
    does kinesiology tape help
    are calf sleeves any good
    are calf sleeves any use
    do calf sleeves help

- ask: Does stress affect training?
  say: >-
    Your body adds up stress from work, home and training, so you recover more slowly in a hard spell. Easy
    sessions often help your mood, so keep those and trim the hard ones. Check in honestly and the day
    adjusts. If low mood or worry lasts, talk to a doctor.
  like: |
    work is really stressful and my runs are suffering
    should i train when stressed
    can life stress slow my recovery
    is running good for mental health
    does running help anxiety
    lots going on at home and training feels harder
    does stress affect my running
    im really stressed at work should i still train
    can stress make runs harder
    ive been feeling really down lately
    my mood has been low for weeks
    life is very stressful right now
    work is stressful and my runs are suffering
    can life stress slow recovery
    does running help with anxiety

- ask: Why can’t I sleep after training?
  say: >-
    Hard or late sessions leave adrenaline, temperature and heart rate high for hours. End them two to three
    hours before bed, cool down, eat, take a lukewarm shower and skip caffeine gels. Poor sleep for a week or
    more can mean too much training or too little food.
  like: |
    cant sleep after evening runs
    wide awake after track night
    insomnia after long runs
    restless legs at night after training
    hard workouts keep me up
    wired at bedtime after evening intervals
    restless nights after hard days

- ask: Why am I so tired after long sessions?
  say: >-
    A few sleepy hours are normal. Being flattened for the day usually means that you went too fast, or ate
    and drank too little. Fuel during the session, eat within the hour, and nap for 20 to 30 minutes if you
    can.
  like: |
    long runs wipe me out for the rest of the day
    is it normal to need a nap after a long run
    useless all afternoon after my long ride
    why do i crash after sunday runs
    are naps good for recovery
    i need a nap after every long run
    i'm useless all afternoon after my long run
    is it normal to need a nap after a long ride

- ask: What is active recovery?
  say: >-
    It is 20 to 40 minutes of very gentle movement, such as a walk, an easy spin or a swim. It eases
    stiffness, though it repairs you no faster than rest. Choose full rest when you are worn out.
  like: |
    is active recovery better than rest
    can i go for a walk on my day off
    is it ok to cycle on rest days
    total rest or light exercise
    is a walk better than full rest
    is total rest or light movement better
    what counts as active recovery

- ask: Should I train the day after a long session?
  say: >-
    A rest or a short, very easy session both work. Leave hard work and heavy lifting for at least another
    day, and rest if you are sore enough to change your stride.
  like: |
    rest or recovery run after my long run
    what should i do the day after a long run
    how long does it take to recover from a long run
