# How the topic matcher reads words. Entries are compared by their stems, after the message is normalised.

# Words that say little by themselves. They count in pairs ("what is", "can i"), and hardly at all alone.
slight: >-
  a an the i me my mine we us our you your it this that these those they them their there here is am are was were be
  been being do does did doing have has had having will would can could should shall may might must to of in on at
  for with by from as about into up out over and or but so if than then too also any some what which when where why
  how who not no yes ok please thanks hi hey hello coach get got getting go going like want need think know thing
  things bit lot lots much many quite pretty still now all really s t ever even well actually anyway question quick
  wondering wonder curious tell help advice tips tip idea ideas good best way ways make take use sorry mate 1 keep
  something anything kind sort stuff okay someone people say says said told heard read told reckon guess maybe
  ideal general generally specific exactly typical proper properly else whole matter possible lately
  apparently mention everyone everybody anybody bloke legit myth pointer opinion plain english clue roughly bother

# Words whose stem would be another word's: "weights" is not "weight".
exact:
  ate: eat
  evening: night
  evenings: night
  trainers: shoe
  weights: strength
  reds: underfuelling
  doms: soreness
  tire: tyre
  tires: tyre
  news: headlines
  finished: done
  entered: signed
  rested: fresh
  cycling: bike
  fitness: fitter
  important: matter
  settings: preferences

# Each line holds ways to say one thing, which are all read as the first.
same:
  - shoe, sneaker, footwear, running shoe, daily trainer
  - bike, bicycle, cycling, ride, rode, riding, biking, cyclist, rider, cycled
  - run, ran, jog, runner, jogger
  - swim, swam, swum, swimmer
  - session, workout, work out, sesh
  - interval, reps, rep, repeats, repetition, speedwork, speed work, speed session, track session
  - strength, gym, lift, weight training, resistance training, s and c, weightlifting
  - treadmill, dreadmill, tread mill, running machine
  - turbo, indoor trainer, smart trainer, turbo trainer, zwift, kickr, wattbike, trainerroad
  - heartrate, heart rate, pulse, bpm
  - power, watts, wattage, watt
  - deload, recovery week, rest week, easy week, down week, cutback week, cutback, step back week, de load
  - warmup, warm up, warming up
  - cooldown, cool down, cooling down, warm down
  - eat, eaten, food, meal, snack
  - fuel, fuelling, fueling, nutrition, refuel, refuelling
  - carb, carbohydrate, carbo
  - hydrate, hydration, fluid, dehydrated, dehydration, rehydrate
  - electrolyte, sodium, salt, salty, nuun, lmnt, saltstick
  - caffeine, coffee, espresso, caffeinated
  - alcohol, beer, wine, booze, pint, drunk, pub, prosecco, cocktail
  - hangover, hungover, hung over
  - stomach, tummy, gut, belly, gi, digestive, digestion, bowel
  - toilet, loo, bathroom, restroom, portaloo, porta potty, portapotty, poo, poop
  - pee, wee, urinate
  - nausea, nauseous, queasy, puke, vomit, throw up, throwing up, threw up, gag
  - fatigue, tired, exhausted, knackered, shattered, wrecked, drained, worn out, wiped, wiped out, cooked, fried, trashed, zonked, pooped
  - hurt, pain, painful, ache, achy, achey, killing me
  - ill, unwell, illness, poorly, sickness, under the weather
  - injury, injured, injure
  - nervous, nerves, anxious, anxiety, jitters, scared, afraid, terrified, fear, frightened, freaking out, butterflies, petrified
  - hot, heat, heatwave, scorching, boiling, humid, humidity, muggy, sweltering
  - freezing, chilly, frosty, sub 0, winter, frigid
  - rain, rainy, pouring, downpour, drizzle, chucking it down
  - hill, hilly, uphill, climb, ascent, incline, elevation, vert
  - downhill, descent, descend
  - fast, quick, quickly, speedy
  - faster, quicker, fastest, quickest, speed up
  - slow, slowly
  - easier, gentler, lighten, less intense, tone down, dial back, scale back, ease off, ease up, back off
  - easy, gentle, relaxed, chill, conversational
  - harder, tougher, more challenging, more intense, step up
  - hard, tough, difficult, intense, brutal
  - shorter, shorten, trim, cut down, cut short
  - longer, extend, lengthen
  - longest, furthest, farthest
  - biggest, heaviest, largest, highest, busiest
  - move, shift, reschedule, postpone, delay, slide, defer, rearrange
  - swap, switch, flip, trade, exchange, swop
  - skip, cancel, scrap, ditch, bin, leave out, take out, get rid of, remove, delete, scratch, scrub, axe, wipe
  - log, record, tick off, check off
  - done, completed, complete, nailed, smashed
  - travel, travelling, traveling, trip, away, abroad, overseas, out of town
  - holiday, vacation, hols, vacay
  - goal, target, aim
  - forecast, predict, prediction, predictor, projected, projection, estimate
  - mileage, volume, weekly distance
  - triathlon, triathlete
  - ironman, full distance, iron distance
  - watch, garmin, coros, suunto, apple watch, fitbit, smartwatch
  - headphones, earbuds, earphones, airpods, shokz, ear buds
  - freestyle, front crawl, crawl
  - openwater, open water, lake, sea, ocean, river, ows
  - wetsuit, wet suit
  - trisuit, triathlon suit
  - aerobars, aero bars, triathlon bars, clip ons, clip on
  - tt, time trial
  - puncture, flat tyre
  - saddle, bike seat
  - bum, butt, backside, arse, ass, undercarriage, sit bones
  - chafe, chafing, rub, chaffing
  - period, menstrual, menstruation, pms, time of the month, my cycle
  - bonk, hit the wall, hitting the wall, the wall
  - improve, get better, getting better, boost
  - avoid, prevent, prevention, stop getting
  - mean, meaning, definition, define, stand for
  - necessary, essential, required, compulsory, mandatory, have to
  - allowed, legal, permitted, banned, illegal
  - beginner, newbie, novice, new to, first timer, rookie
  - buy, purchase, invest in, bought
  - wear, dress, clothes, clothing, outfit, wore
  - kit, gear, equipment
  - technique, form, posture, mechanics
  - begin, start, kick in
  - anymore, any more, from now on, going forward, permanently, for good, no longer, in future, as a rule
  - every, each
  - instead, in place of, rather than, substitute
  - friend, buddy, colleague, coworker, neighbour, neighbor, pal
  - partner, wife, husband, girlfriend, boyfriend, spouse
  - child, kid, children, son, daughter, toddler
  - physio, physiotherapist, physical therapist
  - doctor, gp, doc
  - painkiller, ibuprofen, advil, nurofen, paracetamol, tylenol, aspirin, naproxen, nsaid, anti inflammatory
  - kg, kilo, kilogram, lb, lbs, pound, kgs
  - degrees, celsius, fahrenheit, deg
  - motivation, motivated, mojo, unmotivated, demotivated
  - practise, practice, rehearse
  - tuneup, tune up, b race, warmup race, practice race, prep race
  - offseason, off season
  - zone, z
  - metres, yards
  - plan, programme, program
  - beetroot, beet
  - normal, usual, regular
  - versus, vs, compared with, compared to, difference between
  - lose, lost, shed
  - sleep, slept, asleep
  - feel, felt
  - foot, feet
  - calf, calves
  - hamstring, hammy, hammies
  - breathe, breath, breathing
  - useful, worthwhile, beneficial, any good, any use, any point
  - stroller, buggy, pram, pushchair
  - awful, terrible, horrible, rubbish, dreadful, rotten
  - old, older, age, ageing, aging

# Words that also stand for their kind, so that an example about one of them speaks for the others.
kinds:
  SESSION: >-
    run, bike, swim, session, interval, tempo, fartlek, strength, mobility, yoga, brick, turbo, long run, long bike,
    easy run, recovery run, hill repeats, threshold run
  BODY: >-
    knee, ankle, foot, shin, calf, hamstring, hip, achilles, heel, groin, quad, thigh, glute, shoulder, toe, tendon,
    neck, wrist, elbow, arch, lower back, my back
  ILLNESS: >-
    ill, sick, flu, covid, fever, cough, virus, infection, a cold, sore throat, runny nose, sniffles, manflu, temp,
    diarrhea, antibiotics, migraine, dizzy, food poisoning
  HARM: hurt, sore, injury, swollen, pulled, twisted, sprain, strain, tweaked, tore, torn, niggle, twinge, rolled
  RACE: race, marathon, half marathon, triathlon, ironman, parkrun, event, olympic, sprint, 5k, 10k, halfironman, a half, my half, the half
  FOOD: >-
    eat, fuel, gel, carb, banana, porridge, oatmeal, oats, toast, bagel, pasta, rice, pizza, eggs, breakfast, dinner,
    lunch, sweets, candy, chews, bar, sandwich, peanut butter, cereal, fruit, steak, curry, smoothie
  SUPPLEMENT: >-
    supplement, creatine, magnesium, vitamin, collagen, beetroot, bicarb, ketones, turmeric, zinc, omega, fish oil,
    ashwagandha, probiotics, beta alanine, glucosamine, cbd
  SHOEMAKER: hoka, nike, asics, brooks, saucony, adidas, new balance, altra, mizuno, puma, pegasus, novablast, clifton
  SOMEONE: friend, partner, child, brother, sister, dad, mum, mom, father, mother, cousin, boss, he, she, his, her
  PASTIME: >-
    football, soccer, tennis, squash, padel, basketball, hockey, rugby, netball, crossfit, hiit, hyrox, skiing,
    bouldering, boxing, pickleball, badminton, volleyball, dancing, zumba, bootcamp
  MACHINE: elliptical, cross trainer, rower, rowing, stairmaster, stair climber, peloton, spin class
