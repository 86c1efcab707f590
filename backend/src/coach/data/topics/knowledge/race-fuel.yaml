- ask: How do I carb-load?
  say: >-
    For a race of over 90 minutes, eat 8 to 10 g of carbohydrate for each kg of body weight a day, for the
    last two days. Choose low-fibre foods such as white rice, pasta, bread, potatoes and juice, spread over
    the day, with less fat. A kilo gained is stored fuel and water. A 5K or 10K needs no loading.
  then: grams
  of: 8 to 10
  like: |
    what is carb loading
    when should i start carbo loading
    do i need to carb load for a half
    how many carbs in the days before the marathon
    what should i eat in race week
    best foods for loading up
    is a pasta party enough
    should i cut fibre before the race
    how do i carb load properly
    when do i start carb loading
    what should i eat when carb loading
    how many grams of carbs for a carb load
    is carb loading necessary
    does carb loading work
    what do i eat the week before a marathon
    ive heard about carb loading but dont know how much or when to start
    how do i carbload
    how much pasta are we talking in the last few days
    how many days out do i start loading
    do i need to carb load for a 70.3
    how many days of carb loading
    is a pasta party enough to fill glycogen
    do i carb load for a 70.3
    How much do you really have to eat when loading?
    what foods are best for a carb load

- ask: What should I eat the night before a race?
  say: >-
    An early, normal-sized dinner that you know well, rich in carbohydrate and low in fat, fibre and spice:
    pasta or rice with a plain sauce and a little chicken or tofu. Make lunch the bigger meal, drink normally,
    and try nothing new.
  like: |
    pre race dinner ideas
    is pizza ok the night before a marathon
    what to have for dinner before my half
    what should i eat the day before the race
    foods to avoid before race day
    evening meal before a triathlon
    what should i eat the night before the marathon
    best dinner before a race
    is pasta the night before a good idea
    what do i eat the evening before my 70.3
    is pizza ok the night before the race
    pre race dinner?
    is pizza ok on race eve
    best pre marathon dinner
    booking a restaurant for marathon eve. what sort of meal is safest
    evening meal before a 70.3
    is steak or curry a bad idea the night before
    what time should i have dinner before race day

- ask: What should I eat on race morning?
  say: >-
    About three hours before, eat 1 to 3 g of carbohydrate for each kg of body weight, low in fat and fibre:
    porridge, toast or a bagel with jam, and a banana. Sip about 500 ml, and take a gel just before a long
    race. Use the breakfast that you rehearsed before long sessions.
  like: |
    race day breakfast
    what do i eat before the marathon
    how long before the start should i eat
    too nervous to eat on race morning
    best breakfast before a triathlon
    what to eat before a 10k race
    what should i eat before parkrun
    race starts at 7am when do i have breakfast
    what to eat before an evening race
    what should i eat on race morning
    whats a good pre race breakfast
    what do i have for breakfast before the marathon
    how early should i eat before a race
    what should i eat before a half marathon
    the race starts at 9, what and when should i eat that morning
    gun goes at 7, when and what do i have for breakfast
    how long before the start should i have breakfast
    porridge or bagel before the race
    how early do i eat before a marathon
    race starts at 7, when's breakfast
    too nervous to eat before the start
    porridge or bagel before the marathon
    Hotel won't do breakfast that early. What should I bring?

- ask: How do I use gels?
  say: >-
    A gel is 20 to 30 g of fast carbohydrate. Take one every 25 to 40 minutes from the first half hour, over a
    minute or so, with a few sips of water and not sports drink. Isotonic ones need no water. Brands differ
    mainly in taste and texture, so try several in training. They keep for about a year.
  like: |
    what are energy gels
    do i need water with gels
    which gel brand is best
    never had a gel how do they work
    maurten or sis or gu
    are isotonic gels different
    how long does a gel take to kick in
    can you take too many gels
    should i use the gels they hand out on course
    how do gels work
    how do you take a gel
    should i take gels with water
    whats the best gel
    what gels do you recommend
    how often should you take gels
    whats in an energy gel
    do i need to wash gels down with water
    maurten or sis?
    how often do you take a gel
    whats an isotonic gel
    when do i take the first gel
    which brand of gel is best
    how many carbs are in one gel
    never had a gel, where do i start
    do gels need water
    Do you swallow the whole sachet in one go?
    when should the first gel go in

- ask: What can I use in place of gels?
  say: >-
    Anything that gives 30 to 60 g of carbohydrate an hour: chews, jelly sweets, dates, bananas, honey,
    pretzels or sports drink, and on the bike rice cakes, bars or jam sandwiches. Real food works if it is low
    in fat and fibre. Take small amounts often, with water, and rehearse it.
  like: |
    i hate gels
    gels upset my stomach what else is there
    real food alternatives to gels
    can i use jelly babies or haribo
    cheap homemade running fuel
    cant stand the texture of gels
    are dates or bananas ok instead
    can i fuel with just drink mix
    gels make me gag
    gels make me feel sick
    what can i use instead of gels
    i cant stomach gels any alternatives
    are there natural alternatives to energy gels
    can i eat sweets instead of gels
    gels are gross, other options?
    can i fuel with real food
    gels make me nauseous what else can i try
    gel alternatives
    instead of gels
    natural fuel
    dont like gels
    real food
    gel substitute
    tried a gel on sunday and nearly threw up, is there something else i can take
    gels are so expensive, whats a cheaper option
    are jelly babies as good as gels
    gels are disgusting, other options?
    can i fuel with haribo or dates
    real food for long runs

- ask: How do I avoid stomach trouble?
  say: >-
    Cut fibre, fat and spice for a day before, finish eating two to three hours ahead, and go easy on coffee.
    Take fuel in small amounts with water, slow down if it turns, and avoid ibuprofen. The gut can be trained,
    so practise race fuel weekly and build it up. See a doctor if it persists or there is blood.
  like: |
    i always need the toilet on long runs
    runners trots
    how do i not poop myself in the marathon
    stomach cramps when i run
    gi issues in races
    i get bloated and sloshy
    why do i feel nauseous after hard runs
    how do i train my gut
    heartburn when running
    running gives me diarrhea
    tummy problems on the run leg
    how do i avoid stomach problems when running
    why do i need to poop when i run
    i get an upset stomach on long runs
    how to stop runners diarrhoea
    my stomach cramps in races, what can i do
    what is gut training
    why do i feel sick after running
    how do i avoid gi distress
    stomach issues
    nausea after running
    feel sick after run
    bloating
    gut training
    gas and burping on runs
    about an hour into every long run i have to find a bush, how do i stop that
    my guts are a mess after long runs
    i always need the loo 40 minutes into a run
    how do i stop runners trots
    i get bloated and sloshy on the run
    gels give me gut rot
    i get bloated and burpy on the run
    i read you can train your gut. how does that work
    Had to dive into a bush at mile 9 again. How do I stop that?
    why do i feel sick after gels

- ask: What is hitting the wall?
  say: >-
    The wall, or bonking, is running out of stored carbohydrate (glycogen), often near 30 km (20 miles). Avoid
    it with an even pace from a careful start, carb-loading, about 60 g of carbohydrate an hour from early on,
    and your long runs. If it comes, walk, take sugar and water, and allow ten minutes.
  like: |
    how do i avoid the wall
    what does bonking mean
    i bonked on my ride
    why do people blow up at mile 20
    what is glycogen
    ran out of energy at 30k last time
    how do i stop fading at the end of a marathon
    what do i do if i hit the wall
    got shaky and empty near the end of my long run
    what is the wall
    how do i avoid hitting the wall in a marathon
    whats bonking
    why do marathoners hit the wall
    how do i not bonk
    i hit the wall at mile 20 last time how do i stop that
    last marathon i completely fell apart at 32k, how do i stop that happening again
    why does everyone blow up at 20 miles
    what does bonk mean
    why do people blow up at 20 miles
    what does bonking feel like
    Why did my legs suddenly empty at 30k
    How do I avoid running out of energy late on
    what happens at mile 20

- ask: How much should I drink?
  say: >-
    Drink to thirst: in long sessions that is usually 400 to 800 ml (14–27 oz) an hour, and more in heat.
    Under an hour you rarely need any. Through the day, pale yellow urine means enough. Never force it down,
    since overdrinking is dangerous.
  like: |
    how much water should i drink on a run
    hydration tips
    do i need water for a 10k
    how much water a day
    how many bottles on a long ride
    should i drink before i feel thirsty
    how do i hydrate before a long run
    fluid per hour
    i get a headache after long runs is it dehydration
    how much water should i drink during a long run
    how much should i drink per hour
    do i need to drink on short runs
    how do i stay hydrated
    how much water do i need on the bike
    how much should i be drinking each day
    hydration
    dehydration signs
    water intake
    how much water
    thirsty
    do i need water for an hour run
    how many ml an hour
    how much fluid should i take on the bike
    should i carry water on a 10 mile run
    do i need water on an hour's run
    how many ml per hour
    at what length of run is it worth carrying water
    how long can i go without needing a drink
    Do I drink on a schedule or when thirsty?
    how much fluid during a marathon

- ask: Do I need electrolytes?
  say: >-
    You need no electrolytes under about 90 minutes. For longer or hot sessions take 300 to 600 mg of sodium
    an hour, and up to 800 or more if sweat leaves white marks on your kit. Sports drink, electrolyte tablets,
    salt capsules and salty food all work.
  like: |
    should i take salt tablets
    how much sodium per hour
    im a salty sweater
    are lmnt or nuun worth it
    white salt stains on my cap
    when do i need electrolyte drinks
    is coconut water any good
    do i need electrolytes
    are salt tabs necessary
    should i use sports drink or just water
    how much salt should i take on long runs
    what do electrolytes do
    which electrolyte drink is best
    i finish long runs covered in salt, should i be taking something for that
    electrolites yes or no
    my cap is covered in white crust after long runs
    dried sweat leaves white stains on my clothes
    what are electrolytes for
    are hydration tabs worth it
    i get white salt stains on my cap
    are salt tabs needed
    Are those fizzy hydration tablets doing anything?
    is plain water enough or do i need salts

- ask: How do I measure my sweat rate?
  say: >-
    Weigh yourself naked before and after an hour’s session, and add what you drank: each kg lost is about a
    litre. From 0.5 to 1.5 litres an hour is usual, and sweating a lot is no sign of poor fitness. You needn’t
    replace it all: losing 2 to 3% of your weight is normal in a race.
  like: |
    how do i do a sweat test
    i sweat loads is that normal
    why do i sweat so much more than others
    lost 2kg on my long run
    how to calculate fluid loss
    how do i work out my sweat rate
    i sweat a lot is that bad
    what is a sweat test
    how do you do a sweat test
    i sweat buckets, is that bad
    i lose two kilos on long runs, is that normal
    should i weigh myself before and after

- ask: Can I drink too much?
  say: >-
    Drinking more than you sweat dilutes the blood’s sodium (hyponatraemia), which can kill. Slower finishers
    of long races are most at risk. Drink to thirst, and never gain weight in a race. Headache, vomiting,
    puffiness or confusion after long exercise needs emergency help.
  like: |
    what is hyponatremia
    is overhydration a thing
    can too much water be dangerous
    should i drink at every single station
    can you drink too much water in a marathon
    what is hyponatraemia and how do i avoid it
    hyponatraemia
    hyponatremia
    overhydration
    too much water
    what's hyponatremia
    is overhydrating dangerous
    can too much water be harmful on a long run

- ask: How do I drink at aid stations?
  say: >-
    Skip the crowded first table, point at a volunteer, pinch the top of the cup into a spout and take small
    sips. Walking a few steps costs only seconds, but move aside first. Take a gel just before the station. On
    the bike, slow down and grab the bottle with a soft arm.
  like: |
    how do i drink while running without spilling
    water station tips
    should i walk through the water stops
    water goes up my nose when i drink from a cup
    how do bottle handoffs work on the bike
    how to grab a cup at speed
    aid station etiquette
    how do i drink from cups while running
    any tips for water stations
    should i stop at aid stations
    how do you grab water in a race without slowing
    i choke when i drink on the run
    drink from cup
    water station
    choke on water
    paper cups
    drink while running
    should i walk through the water stations
    is walking the aid stations ok
    how do aid stations work
    i choke drinking from cups
    should i walk the water stops
    how do bottle hand ups work
    What's the technique at water tables
    Is it ok to stop at feed stations

- ask: Does caffeine help?
  say: >-
    For most people, by about 2 to 3%. Take around 3 mg for each kg, one or two coffees, an hour before, and
    in a long race a caffeine gel in the second half. More brings jitters and stomach trouble. Try it in
    training, stay under 400 mg a day, and mind your sleep.
  like: |
    is coffee before a run ok
    should i use caffeine gels
    how much caffeine before a race
    should i quit coffee in race week
    when to take the caffeinated gel
    does espresso dehydrate you
    is flat coke good late in a race
    should i drink coffee before running
    does caffeine improve performance
    are caffeine gels worth it
    can i have coffee on race morning
    how much caffeine should i take
    i always have two coffees in the morning, is that ok before a long run or race
    should i give up coffee the week before so it hits harder
    when should i take a caffeine gel
    espresso before a run ok?
    how many caffeine gels is too many
    are caffeinated gels better
    coffee before a run, good or bad
    when do i take a caffeine gel
    Is an espresso before a session actually a boost?

- ask: Which supplements are worth taking?
  say: >-
    Few supplements do much. Caffeine works, and beetroot juice and bicarbonate help some people a little.
    Creatine helps strength more than endurance, and adds a kilo of water. Vitamin D in winter is reasonable.
    Magnesium, collagen and the rest have weak evidence. Food comes first, and ask a doctor or pharmacist
    before you start one.
  like: |
    should i take creatine
    does beetroot juice work
    what vitamins should runners take
    is magnesium useful
    do i need supplements
    collagen for tendons?
    does bicarb work
    are ketones worth it
    tart cherry juice or turmeric
    should i take a multivitamin or fish oil
    beta alanine
    what supplements should i take
    is creatine good for runners
    does beet juice help
    should i take magnesium
    are any supplements worth it
    do i need vitamin d
    do beet shots do anything
    is beet juice legit
    do nitrate shots help
    is creatine any use for endurance
    do beet shots work
    what vitamins should a runner take
    Instagram says I need magnesium and collagen. Do I?

- ask: Could I be low in iron?
  say: >-
    Endurance athletes often are, above all women and vegetarians. Lasting tiredness, breathlessness and
    falling pace are signs, but only a blood test with ferritin can tell, so ask a doctor. Don’t take iron
    tablets without one. Red meat, beans and greens with vitamin C help.
  like: |
    should i take iron supplements
    what is ferritin
    can anemia affect my running
    should i get a blood test
    iron rich foods for runners
    signs of iron deficiency
    could i have low iron
    should runners take iron
    how do i know if im anaemic
    what ferritin level should a runner have
    should i get my ferritin checked
    do runners get anaemic
    what are the symptoms of low iron in runners
    why do female athletes need more iron

- ask: Water or sports drink?
  say: >-
    Water is enough for up to about 75 minutes. Beyond that, or in heat, a sports drink adds about 30 g of
    carbohydrate in 500 ml, and some salt. Count it towards your hourly fuel, take gels with plain water, and
    try the race’s brand in training.
  like: |
    is gatorade better than water
    do i need a sports drink
    what should i put in my bottles
    are isotonic drinks worth it
    is lucozade ok on long runs
    is coconut water good for running
    is carb drink mix enough on its own
    is gatorade better than plain water
    what does isotonic mean
    do i need lucozade on runs

- ask: How do I tell if I am hydrated?
  say: >-
    Pale yellow urine, little thirst and a steady morning weight mean that you drink enough. Dark urine, a dry
    mouth, a headache and a high heart rate for the pace point to too little. Clear all day is more than you
    need.
  like: |
    what colour should urine be
    signs of dehydration
    how do i know if im drinking enough
    what shade should my wee be
    how do i know if im dehydrated
    what colour should my pee be

- ask: Are energy drinks or pre-workout useful?
  say: >-
    Their useful part is caffeine, which coffee or a caffeine gel gives in a known dose. The fizz and strong
    sugar often upset a running stomach, and pre-workout powders can hold very high doses or banned
    stimulants. They don’t replace a sports drink.
  like: |
    can i have a red bull before a run
    should i take pre workout
    is monster ok before intervals
    are energy drinks bad for runners
    is pre workout or red bull good before running
    red bull before a run?
    is preworkout powder ok for intervals

- ask: What should I avoid eating before a race?
  say: >-
    For the last day or two, cut down on fibre (beans, bran, salad, cabbage), fatty or fried food, hot spice,
    alcohol and sugar-free sweeteners, and on dairy if it bothers you. Eat nothing that you haven’t tried
    before a long session.
  like: |
    which foods should i stay away from before the marathon
    should i cut fibre in race week
    can i eat vegetables the day before a race
    what not to eat before running
    is dairy bad before a run
    should i cut out fibre before the marathon
    should i cut fibre before race day
    foods to stay away from in race week
    is dairy bad pre race
    what's a low residue diet
    is salad a bad idea the day before

- ask: Should I use the race’s own fuel?
  say: >-
    Use the race’s own fuel only if you have trained with that very brand, so look it up early. It saves
    carrying, but stations can run out or lie further apart than you need. Many carry their own gels and take
    only water.
  like: |
    can i rely on the on course nutrition
    should i take the gels they hand out
    bring my own gels or use theirs
    can i live off the course
    the race hands out a different gel than mine
    is aid station food enough

- ask: Can I make my own sports drink?
  say: >-
    Stir 60 g of sugar and a quarter to half a teaspoon of salt into a litre of water, with a little juice for
    taste. That gives 30 g of carbohydrate in 500 ml. Try it in training first.
  like: |
    homemade sports drink recipe
    can i just use sugar and salt in water
    diy carb drink
    recipe for homemade electrolyte drink
    cheap diy carb mix with maltodextrin

- ask: Are chews, bars or drink mixes as good as gels?
  say: >-
    Chews, bars and drink mixes are as good as gels, gram for gram of carbohydrate. Drinks bring fluid too,
    chews let you take a little at a time, and bars suit the bike, where chewing is easier. Mix them as you
    like, add up the grams for each hour, and rehearse it.
  like: |
    is liquid fuel like tailwind enough on its own
    are energy bars ok during a run
    bloks or gels, which is better
    can i drink all my calories
    are high carb drink mixes any good
    chews vs gels

- ask: What if I drop or miss a gel?
  say: >-
    Take the next one as soon as you can, and go back to your timetable without doubling up. Sports drink,
    cola or a banana from an aid station will cover it. Carry one spare.
  like: |
    what if i lose my nutrition mid race
    forgot to take a gel on time, do i take two
    what if my bottle falls off the bike
    should i carry a spare gel
