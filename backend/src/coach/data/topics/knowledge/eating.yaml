- ask: What should I eat before training?
  say: >-
    Before an easy hour, nothing or a banana. Before a long or hard session, have familiar carbohydrate that
    is low in fat and fibre: porridge, toast or a bagel two to three hours before, or a small snack 30 to 60
    minutes before. Leave two to three hours after a full meal.
  like: |
    what to eat before a long run
    best pre run snack
    how long after eating can i run
    breakfast before an early run?
    what should i have before intervals
    i run after work what should i eat beforehand
    is a banana enough before a run
    what do i eat the night before a long run
    food before a morning swim
    can i run straight after dinner
    what to eat before a long ride
    what should i eat before a run
    what should i eat before my long run
    how long before running should i eat
    whats a good breakfast before a long run
    what to eat before a 6am run
    should i eat before a workout
    good snack before an evening run
    what should i eat before swimming
    how long should i wait to run after a meal
    is oatmeal good before running
    pre run food
    eat before run
    wait after meal to run
    pre workout meal
    breakfast before long run
    i do my long runs at 7am and cant face much food that early, what would you have
    wat should i eat b4 a run
    i train at lunchtime, when should i eat
    i head out at 5.30am, do i need anything in my stomach
    how long after dinner can i run
    is a banana enough before a morning run
    what to have before an early swim
    good snack before evening intervals
    porridge or toast before a long one, and how early
    oats or a bagel ahead of sunday's long run
    good snack before a 6am session
    what breakfast before a long run
    I run straight from work and I'm starving by then. What can I have?
    is a banana enough before intervals
    what should i have for tea the night before a long run

- ask: Is it OK to train fasted?
  say: >-
    An easy session of up to an hour can be done fasted, if you feel fine. Eat before anything long or hard,
    since you train better and recover faster with fuel. Skipping breakfast burns no more body fat over the
    day, and doing it often risks under-fuelling. With a daily fast, as in Ramadan, train easily just before a
    meal, and keep hard work for after one.
  like: |
    should i skip breakfast before a run
    is running on an empty stomach bad
    does fasted cardio burn more fat
    can i do long runs without eating
    intermittent fasting and running
    do i have to eat before a morning run
    how do i train during ramadan
    i want to fast for 16 hours a day
    is fasted running good
    can i run without breakfast
    is it ok to run before eating in the morning
    should i do fasted runs
    is fasted training beneficial
    is it ok to run without breakfast
    does running on an empty stomach burn more fat
    can i do intermittent fasting while training
    training during ramadan
    Can't face food at 5am. Ok to go without?
    are fasted rides beneficial

- ask: What should I eat after training?
  say: >-
    Within an hour or two of a long or hard session, have carbohydrate with 20 to 30 g of protein, and drink:
    chocolate milk, yoghurt and fruit, eggs on toast or a normal meal. After a short easy one, your next meal
    is enough.
  like: |
    best post run meal
    what to eat after a long run
    do i need a recovery shake
    is chocolate milk good for recovery
    how soon should i eat after a workout
    i have no appetite after hard sessions
    refuelling after a ride
    recovery food ideas
    what should i eat after a run
    whats the best thing to eat after a long run
    what do i eat post workout
    do i need protein after running
    best recovery meal
    how soon after training do i need food
    post run food
    eat after run
    recovery meal
    post workout meal
    just got back from 2 hours and im starving, whats the best thing to have
    is chocolate milk really a recovery drink
    is the 30 minute window real
    what do i have after a long ride to refuel
    Just got in from two hours. What should go on my plate?
    best thing to eat when i get in from a long run

- ask: What should I eat during long sessions?
  say: >-
    Under 75 minutes you need only water. Beyond that take 30 to 60 g of carbohydrate an hour, which is a gel
    every 30 to 40 minutes, starting in the first half hour. On rides and runs of over two and a half hours,
    build to 60 to 90 g. Use long sessions to rehearse race day.
  like: |
    do i need gels on my long run
    when should i start fuelling in training
    how many carbs per hour on long runs
    at what distance do i need to take food
    do i need to eat on a 90 minute run
    what to eat on a 3 hour ride
    should i fuel in training or save it for the race
    how often should i take a gel in training
    what fuel should i bring on sundays long run
    do i need anything for a one hour run
    snacks for long bike rides
    what should i eat during a long run
    do i need to take gels on long runs
    how do i fuel a 2 hour run
    how long can i run before i need fuel
    how many carbs an hour should i take
    what should i eat on long rides
    should i practice fuelling on long runs
    how many gels for a 16 mile run
    do i need fuel for runs under an hour
    how much should i eat on a 4 hour bike
    long run fuel
    gels on long run
    fuel during training
    eat on long ride
    carbs per hour
    gels for an 18 mile run
    ive never taken anything on runs but theyre getting to 2 hours now, should i start
    got a 3 hour ride on saturday, how much food do i take
    what do i take with me to eat on a 25k run
    at what distance do i need to start bringing gels
    do i need fuel for a 90 minute run
    should i practise with gels in training
    how should i fuel sundays long run
    what should i eat on saturdays ride
    do i need gels for this weekends run
    from what distance do i need to take fuel
    do i need anything on a 90 minute run
    should i practise with gels on long runs
    Up to 15k now. Is it time to start taking something with me to eat?
    how many carbs an hour on long runs

- ask: What should I eat day to day?
  say: >-
    Enough, above all. Build meals on carbohydrate (rice, pasta, potatoes, oats, bread), with more on big
    days, protein at each meal, plenty of fruit and vegetables, and some healthy fat. Eat a little less starch
    on rest days, but don’t skip meals. A sports dietitian can make it personal.
  like: |
    whats a good diet for a runner
    how should i eat during marathon training
    general nutrition advice
    how many carbs do i need a day
    what macros should i aim for
    should i eat less on rest days
    can you give me a meal plan
    how many calories should i eat
    is sugar or junk food ok if i train a lot
    healthy eating for triathletes
    what should i be eating while training
    whats the best diet for marathon training
    how many carbs should i eat daily
    what should my diet look like
    what do i eat on rest days
    any nutrition tips
    diet
    daily nutrition
    meal plan
    macros
    everyday eating
    what should my macros be
    what does a good diet look like for a runner
    what macros for an endurance athlete
    what does a good runner's diet look like
    Any advice on nutrition in general
    What should a triathlete's dinners look like
    Do I need to track macros

- ask: How much protein do I need?
  say: >-
    About 1.4 to 1.8 g for each kg of body weight a day, in servings of 20 to 30 g. Ordinary food covers it:
    dairy, eggs, fish, meat, beans and tofu. A shake is only a convenience, and BCAAs add nothing.
  then: grams
  of: 1.4 to 1.8
  like: |
    do runners need protein powder
    daily protein for endurance athletes
    should i drink protein shakes
    how many grams of protein
    is whey useful
    are bcaas worth it
    am i getting enough protein
    how much protein should i eat
    do i need protein shakes
    how much protein does a runner need per day
    is protein important for endurance
    do i need whey shakes
    are bcaas useful
    Do endurance people need as much protein as lifters?
    protein before bed, any use

- ask: Why am I always hungry?
  say: >-
    Training burns a lot, and fierce hunger usually means too little fuel before, during and right after
    sessions. Eat around your training, and have protein, fibre and slow carbohydrate at each meal. Hunger on
    rest days is normal, since that is when you rebuild.
  like: |
    im starving all the time since i started training
    runger is real
    cant stop eating after long runs
    craving sugar constantly
    ravenous on rest days
    appetite has gone through the roof
    why am i so hungry all the time
    marathon training makes me ravenous
    is it normal to be this hungry
    i want to eat everything in the house
    ravenous the day after long runs
    i could eat the fridge since starting this plan
    is runger a real thing
    why am i ravenous after swimming

- ask: Can I lose weight while training?
  say: >-
    Slowly, and best early in a plan: at most 300 to 500 kcal a day under your needs, or about 0.25 to 0.5 kg
    (0.5–1 lb) a week. Fuel the sessions, keep protein high, and stop in the peak and taper. Under-fuelling
    brings injury and illness. A small gain in training is often stored fuel and water.
  like: |
    how do i lose fat without hurting my running
    is it ok to diet during marathon training
    why am i gaining weight while training
    will running help me lose weight
    can i be in a calorie deficit
    best way to shift belly fat
    im not losing any weight despite running
    what is the fat burning zone
    can i lose weight while marathon training
    how do i lose weight and still train well
    ive put on weight since i started training why
    should i cut calories while training
    is running good for weight loss
    weight loss
    cut calories
    calorie deficit
    dieting
    burn fat
    weight gain
    ive actually put on 2 kilos since starting, whats going on
    can i be in a calorie deficit during marathon training
    why am i gaining weight with all this running
    i want to shift a few pounds without hurting my training
    the scales have gone up since i started
    is a calorie deficit ok in marathon training
    why have i gained weight with all this running
    i want to shift a stone before june
    I'd like to drop a few kilos without wrecking my runs
    Scales aren't moving despite all the exercise

- ask: Would I be faster if I were lighter?
  say: >-
    Weight matters a little: if it is spare fat, each kg (2 lb) is worth very roughly 1 to 2 seconds a km, or
    about a minute in a marathon. Losing weight in hard training often costs more than that through
    under-fuelling, injury and illness, so your forecast doesn’t count on it. Steady training is the surer
    gain.
  like: |
    how much faster would i be if i lost 10 pounds
    does weight affect running speed
    what is my ideal racing weight
    if i lose 3 kilos how much time do i save
    would losing a stone help my marathon time
    am i too heavy to run fast
    seconds per kg
    would being lighter get me my goal
    would losing weight make me faster
    how much time would i gain by losing 10 lbs
    if i dropped 4kg how much quicker would my marathon be
    does being lighter help
    will losing a few pounds get me to sub 4
    whats racing weight
    would losing a stone get me under 3:50
    would dropping 4kg get me under 3:45
    how much time is each kilo worth
    whats my ideal racing weight
    if i lost 10 pounds would i break 4 hours
    will losing 3 kilos get me sub 6
    would being 6kg lighter get me under 5 hours
    how much time is 5 kilos worth
    is racing weight a real thing

- ask: How many calories does training burn?
  say: >-
    Running burns about 1 kcal for each kg of body weight and each km: some 70 kcal a km, or 110 a mile, at 70
    kg. Steady cycling or swimming burns about 400 to 700 an hour. Watches can be a quarter out, so eat to
    hunger and to the work.
  like: |
    how many calories do you burn in a marathon
    calories per mile
    is my watch calorie count accurate
    should i eat back exercise calories
    how much energy does a 10k use
    how many calories do i burn running
    how many calories does a long run burn
    calories burned in an hour of cycling
    how many calories in a marathon
    is my watch's calorie number right

- ask: What is RED-S?
  say: >-
    RED-S is relative energy deficiency in sport: eating too little for your training, over weeks. Signs are
    lasting tiredness, frequent illness or injury, feeling cold, low mood or libido, and changed periods. It
    harms bones and hormones in any sex. If this sounds like you, eat more and see a doctor.
  like: |
    how do i know if im underfuelling
    what is low energy availability
    signs of not eating enough
    am i eating enough for my training
    female athlete triad
    whats reds
    what happens if i dont eat enough while training
    what is underfueling
    how would i know if i'm under fuelling
    signs i'm not eating enough

- ask: Does low carb or keto work for endurance?
  say: >-
    You can get through easy training on it, and you burn more fat, but hard sessions and races suffer, since
    fast running needs carbohydrate. For performance, eat carbohydrate to match the work.
  like: |
    can i run a marathon on keto
    should i get fat adapted
    is a low carb diet ok for runners
    do i really need carbs
    carnivore or paleo for triathlon
    what is train low
    can i do keto and train for a marathon
    is low carb good for endurance
    what is fat adaptation
    can i get fat adapted and skip gels

- ask: Can I train on a vegan diet?
  say: >-
    You can train well on a vegan or vegetarian diet. Eat enough overall, and get protein from beans, lentils,
    tofu and soy at each meal. Take vitamin B12, and keep an eye on iron, calcium, vitamin D and omega-3. Cut
    the fibre before races. Gluten-free athletes can fuel on rice, potatoes and corn.
  like: |
    im vegetarian what should i watch out for
    plant based protein for runners
    vegan marathon nutrition
    can i get enough without meat
    gluten free carbs for athletes
    im coeliac how do i fuel
    can i train as a vegan
    what should a vegetarian runner eat
    vegan protein sources for training
    vegan
    vegetarian
    plant based
    gluten free
    dairy free
    best plant based protein for runners
    im vegetarian, what am i missing
    plant based protein sources for runners
    i'm vegetarian, anything to watch
    i went vegan, anything to keep an eye on

- ask: Does alcohol affect training?
  say: >-
    Alcohol spoils sleep, recovery and hydration. A drink now and then does little harm, but avoid it before
    key sessions and in the last days before a race, and eat and drink water first afterwards. With a
    hangover, go short and easy or rest.
  like: |
    can i drink beer during marathon training
    is a glass of wine the night before a race ok
    should i run with a hangover
    do i need to give up booze
    beer after a run bad?
    had a few too many pints last night, ok to train
    how bad is drinking for recovery
    can i drink alcohol while training
    is it ok to have a beer after a long run
    does drinking affect my running
    im hungover should i run
    should i stop drinking before the marathon
    can i have a couple of drinks the night before a long run
    alcohol
    hangover
    stop drinking before race
    night out drinking
    give up drinking
    got a wedding the night before my long run, how much will a few drinks matter
    is the odd glass of wine a problem
    is a couple of glasses of red the night before a long run a big deal
    should i go teetotal before the marathon
    is a beer after a run ok
    is a glass of wine the night before a long run ok
    should i give up drinking until the race
    Few beers on Friday, will it matter on Saturday?
    can i run off a hangover

- ask: Does smoking or vaping affect training?
  say: >-
    Smoking cuts the oxygen that your blood carries and slows healing, and vaping irritates the airways and
    raises heart rate. Breathing improves within weeks of stopping. A doctor or pharmacist can help you to
    quit.
  like: |
    i vape does it hurt my running
    can i smoke and still run a marathon
    will quitting cigarettes make me faster
    nicotine and endurance
    does vaping affect running
    is smoking bad for my training

- ask: Is sugar bad for me?
  say: >-
    During and around long or hard sessions, sugar is simply fast fuel, and your muscles use it at once. The
    rest of the day, build meals on whole foods, with room for treats. Rinse your mouth with water after gels
    and sports drink.
  like: |
    are all these gels bad for my teeth
    can i eat junk food while training
    is it ok to have cake and chocolate
    should i cut out sugar
    is so much sugar on long runs unhealthy
    can i have a cheat meal
    will all these gels rot my teeth
    is it unhealthy to eat so much sugar in training
    can i eat junk food since i run so much

- ask: I can’t eat after hard sessions
  say: >-
    Hard or hot sessions blunt the appetite and can leave you queasy for an hour or so. Cool down, sip
    something cold, and drink your first calories: milk, a smoothie or a recovery drink. Have a proper meal as
    soon as you can.
  like: |
    no appetite after long runs
    i feel sick after intervals
    why am i not hungry after running
    nauseous after my long run, cant face food
    food makes me queasy after a race
    why does food turn my stomach after intervals
    never hungry when i finish

- ask: Should I drink more in the days before a race?
  say: >-
    Drink normally, with a little extra salt in your food, until your urine is pale yellow. Have about 500 ml
    two hours before the start, and then only sips. Water can’t be stored, and forcing it is harmful.
  like: |
    should i preload with electrolytes
    how do i hydrate the day before the marathon
    how much water before the start
    should i preload with water
    how much to drink on race morning

- ask: Is it safe to eat very little while training?
  say: >-
    A crash diet can’t fuel endurance training, and brings injury, illness, weak bones and slower times. Most
    people in training need well over 2,000 kcal a day. Talk to a doctor or sports dietitian before you cut
    down, and soon if food or weight is often on your mind.
  like: |
    thinking of dropping to 1200 calories a day
    can i train on 1000 kcal
    i've been skipping meals to get lighter
    is a juice cleanse or crash diet ok
    i feel guilty eating unless i've run
    i only eat once a day to lose weight fast
    i'm barely eating so i can make race weight
    i feel so guilty after eating that i sneak in extra runs to burn it off
    i'm scared of eating carbs in case i gain weight
    i think i have an unhealthy relationship with food
    i make myself earn every meal
    i've been on 1300 cals a day and i'm exhausted
    eating 1000 calories a day to reach race weight

- ask: Do I need to eat carbohydrate?
  say: >-
    Carbohydrate is the main fuel for anything long or hard. Take about 5 to 7 g for each kg of body weight on
    days with an hour of training, and more on long days.
  like: |
    how many carbs should i eat a day
    why are carbs so important for runners
    daily carb intake for marathon training
    are bread and pasta good for training
