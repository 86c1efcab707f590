- ask: What are the triathlon distances?
  say: >-
    Swim, bike and run, in that order. Sprint: 750 m, 20 km and 5 km. Olympic: 1.5, 40 and 10 km. Half
    distance or 70.3: 1.9, 90 and 21.1 km (1.2, 56 and 13.1 miles). Full distance: 3.8, 180 and 42.2 km (2.4,
    112 and 26.2 miles).
  like: |
    how long is a sprint triathlon
    what is a 70.3
    how far is an ironman
    olympic distance lengths
    how far is the swim in a half ironman
    what order are the events in a triathlon
    what does 140.6 mean
    what is middle distance
    what are the distances in a 70.3
    how long is an olympic triathlon
    how far is each leg of an ironman
    whats the difference between sprint and olympic
    how far is the swim in my race
    how long is the bike leg
    how long is an olympic tri
    how far is each leg of a 70.3
    why is it called 70.3
    sprint vs olympic

- ask: What is a brick?
  say: >-
    A brick is a ride with a run straight after it, so that your legs learn the change before race day. Ten to
    thirty minutes of running is enough, once every week or two from the build on. Change quickly, and start
    with short, quick steps.
  like: |
    what does brick session mean
    why do brick workouts
    how often should i do bricks
    how long should the run off the bike be
    how soon after the ride do i have to run
    explain bricks
    are brick runs necessary
    what is a transition run
    what is a brick workout
    why are bricks important
    what does brick mean in triathlon
    how do i do a brick session
    do i need to do bricks every week
    why do triathletes run straight after cycling
    why are they called bricks
    how often should i run off the bike
    how long should a brick run be
    Triathletes keep saying brick and I picture masonry
    what's the benefit of brick sessions

- ask: Why do my legs feel like jelly off the bike?
  say: >-
    Your legs need five to ten minutes to change from pedalling to running, and bricks shorten that. Spin an
    easier gear for the last few minutes, then start with short quick steps and check your pace, which is
    often faster than it feels. If it lasts, you rode too hard or ate too little.
  like: |
    how do i run better off the bike
    legs are like bricks when i start the run
    i always blow up on the run in triathlons
    wobbly legs after cycling
    how much slower will i run after the bike
    i go out too fast out of t2
    how do i save my legs for the run
    why do my legs feel so weird running after the bike
    how do i get used to running off the bike
    jelly legs in the run, how do i fix it
    tips for the run off the bike
    jelly legs
    run off the bike
    heavy legs off bike
    did my first brick and my legs felt like they belonged to someone else, does that get better
    first km after the ride feels like running on stilts
    why is running after cycling so weird
    my legs wont work for the first km off the bike
    why do i run too fast straight after cycling
    legs feel like lead at the start of the tri run
    first km after cycling feels horrible

- ask: How do transitions work?
  say: >-
    T1 is swim to bike: wetsuit off, helmet on and fastened before you touch the bike, then mount after the
    line. T2 is bike to run: dismount before the line, rack the bike, then helmet off and shoes on. Both count
    in your time. Lay out little, in order, note where your rack is, and rehearse.
  like: |
    what are t1 and t2
    how do i get faster transitions
    how should i set up my transition area
    transition tips
    how do i practise transitions
    does transition time count
    how do i find my bike in transition
    what is the mount line
    should i learn a flying mount
    what are elastic laces for
    how long should t1 take
    how do i speed up my transitions
    what happens in transition
    what is t1
    how do i lay out transition
    any tips for t2
    what order do i do things in t1
    should i practice transitions
    transition
    t1
    t2
    rack bike
    my last t1 took 7 minutes, how do i cut that down
    ive never done a transition, what actually happens
    how should i lay out my stuff by the bike
    how do i get quicker in t1
    how do i set up my transition area
    how do i find my bike in the racks
    what does t2 mean
    tips for a fast t2
    walk me through t1 like i've never seen one
    take me through t2 step by step
    how do i speed up t1
    what's the mount line
    how do i find my bike on the rack
    what order do i do things in t2
    how do i find my bike among 2000 others
    Took me 7 minutes in T1 last time. Where does the time go?
    how should i set out my kit by the bike
    what do t1 and t2 mean
    how do i mount and dismount

- ask: What do I wear in a triathlon?
  say: >-
    A tri suit, worn from start to finish and under the wetsuit. It dries quickly and has a thin pad that you
    can run in. Add a race belt for your number: on the back for the bike and the front for the run. Socks are
    optional in short races and wise in long ones.
  like: |
    what goes under my wetsuit
    do people wear anything under the wetsuit
    do i need a trisuit
    do i change clothes between swim and bike
    what goes under the wetsuit
    one piece or two piece tri kit
    should i wear socks in a triathlon
    can i wear bike shorts for the whole race
    what should i wear for a triathlon
    is a tri suit necessary
    do i wear the trisuit under my wetsuit
    do people change in transition
    socks or no socks for the tri
    do i really wear the same thing for the swim, bike and run
    do i get changed between the swim and the bike
    one piece or two piece
    do i wear a sports bra under a trisuit
    do people get changed between legs
    one piece or two piece tri suit
    Do I swim in the same thing I cycle in?
    sports bra under a trisuit?

- ask: What do I need for a triathlon?
  say: >-
    Swim: tri suit, goggles, wetsuit, cap and timing chip. Bike: a checked bike, helmet, shoes, glasses,
    bottles, fuel and a puncture kit. Run: shoes, socks, race belt and cap. Add lubricant, sunscreen, a small
    towel, ID and warm clothes. Long races also let you leave special-needs bags on the course.
  like: |
    triathlon packing list
    what gear do i need for my first tri
    70.3 race day checklist
    what should i bring to transition
    what goes in special needs bags
    minimum equipment for triathlon
    what kit do i need for a triathlon
    what should i pack for my 70.3
    what equipment do i need for a first tri
    what gear is essential for a 70.3
    kit checklist for a half ironman
    70.3 packing list
    minimum gear for a first tri
    What gear must I buy for a half ironman
    What should be in my transition bag

- ask: Any tips for a first triathlon?
  say: >-
    Swim in open water and in your wetsuit beforehand, rehearse transitions, and read the race guide. On the
    day, start the swim calmly at the side, ride easier than you want to, eat and drink on the bike, and begin
    the run slowly. Try nothing new.
  like: |
    first triathlon advice
    what should i expect at my first 70.3
    common beginner triathlon mistakes
    im new to triathlon what should i know
    first ironman tips
    any advice for my first triathlon
    tips for a first half ironman
    what do first time triathletes get wrong
    what should i know before my first 70.3
    common mistakes in a first half ironman
    what do newbies get wrong in tri
    First 70.3, what should I know
    What surprises people in their first tri

- ask: Which triathlon rules should I know?
  say: >-
    Fasten your helmet before you touch the bike, and keep it on until it is racked. Mount and dismount at the
    lines. No drafting, headphones, littering or outside help, and keep your torso covered. Rules vary, so
    read the guide and go to the briefing.
  like: |
    what can get me disqualified in a triathlon
    main rules of triathlon
    can my family hand me things during the race
    what are the helmet rules
    how do penalties work
    can i carry my phone in an ironman
    what are the rules in triathlon
    what gets you a penalty in a tri
    when do i have to have my helmet on
    what can get me disqualified
    can my family hand me a bottle
    can my family hand me stuff on the course
    what gets first timers dq'd most often
    what's the helmet rule in transition
    is littering penalised
    can i race with my trisuit unzipped

- ask: How should I divide my time between the sports?
  say: >-
    About half on the bike, a third running and the rest swimming, with at least two sessions of each a week
    where time allows. The bike is half of the race, and sets up the run. Your weakest sport deserves a little
    more than its share.
  like: |
    which discipline should i focus on
    should i work on my weakest sport
    why is there so much cycling in my plan
    is swimming once a week enough
    how do i balance swim bike and run
    how many rides per week for a 70.3
    which leg matters most
    how many times a week should i swim
    which sport should i spend most time on
    how should i split my training between the three
    should i focus on my weakness
    swims per week
    how often swim
    how often ride
    weakest discipline
    swimming is my weakest, should i focus on that
    should i focus on my weakest discipline
    why so much cycling in tri training
    why does cycling get the lion's share of hours in tri training
    what's the right ratio of swim to bike to run
    which discipline deserves most training

- ask: How many hours does a triathlon need?
  say: >-
    At the peak, at least about 3 hours a week for a sprint, 5 for an Olympic, 7 for a half distance and 11
    for a full. Many people do half as much again. The longest ride is about 3 hours or more for a half, and
    over 5 for a full.
  like: |
    how much training does an ironman take
    typical weekly hours for a 70.3
    do i need to ride the full 180k in training
    should i do the whole triathlon distance before the race
    how many hours a week do people train for a half ironman
    how much training do you need for an olympic triathlon
    do you need to ride 56 miles before a 70.3
    how much do most people train for a 70.3
    guy at my club trains 15 hours a week, is that normal
    how many hours do most people put in for a 70.3

- ask: What are duathlon and aquabike?
  say: >-
    A duathlon is run, bike, run. An aquathlon is swim and run, an aquabike swim and bike, and in a relay each
    leg has its own athlete. This app plans for running races and triathlons, and a triathlon plan prepares
    you well for these too.
  like: |
    what is a duathlon
    what is an aquathlon
    how does a triathlon relay work
    can i train for a duathlon with this
    what is swimrun
    whats a duathlon
    what is aquabike
    what's an aquathlon
    how does a tri relay work

- ask: Do I need socks in a triathlon?
  say: >-
    For a sprint or an Olympic many go without, with talc or lubricant in the shoes, after trying it in
    training. For a half or a full distance, the 15 seconds that socks take are worth it against blisters.
    Roll them down and leave them in your shoes.
  like: |
    should i wear socks for the 70.3 run
    is running sockless ok
    socks or no socks in t1
    when do i put socks on in a tri
    do people ride without socks
    socks or sockless for a 70.3
    is it worth putting socks on in t1
    socks or not for middle distance
    sockless for a 70.3?
    when do i put socks on, t1 or t2

- ask: What is a race belt?
  say: >-
    An elastic belt that holds your number, so that you need no pins: turn it to the back for the bike and to
    the front for the run. Many also hold gels. With elastic laces, it is the cheapest way to save time in
    transition.
  like: |
    do i need a number belt
    where does my bib go in a triathlon
    are elastic laces worth it
    are lock laces any good
    how do i attach my race number in a tri
    how do i wear my number in a triathlon
    do lock laces save time

- ask: What is a flying mount?
  say: >-
    It is jumping onto the moving bike, with the shoes already clipped to the pedals. It saves 10 to 20
    seconds, and costs far more if it goes wrong, so it is worth learning only for short races. Practise on
    grass. Otherwise put your shoes on in transition, and mount past the line.
  like: |
    should i leave my shoes clipped in on the bike
    how do i do a flying dismount
    is a flying mount worth learning
    why do people put rubber bands on their bike shoes
    how do i get on the bike quickly at the mount line
    should i leave my shoes clipped to the pedals in t1
    whats the elastic band trick with bike shoes
    should a beginner bother with a flying mount
    should my shoes be clipped in already at t1
    what are the rubber bands on tri shoes for

- ask: Which sport comes first on a double day?
  say: >-
    Do the more important or harder session first, while you are fresh, and leave some hours and a meal
    between if you can. Swim before you run or lift, since technique suffers most from tiredness. In a brick
    the ride always comes first.
  like: |
    should i swim or run first
    does the order of two sessions in a day matter
    can i do the swim and bike back to back
    how long between two workouts on the same day
    bike before or after the run when both are on one day
    can i swim straight after a run
    swim then run or run then swim
    does it matter which of todays two sessions i do first
    does the order of two sessions matter

- ask: What is an age grouper?
  say: >-
    Any amateur triathlete: you are ranked in a five-year band by your age at the end of the year. The best in
    each band win slots for championships, of which the full distance in Kona, Hawaii, is the best known.
    Unclaimed slots roll down.
  like: |
    how do age groups work in triathlon
    what does ag mean
    whats so special about kona
    what is a roll down slot
    how do age groups work in races
    how much do age groupers train
    how do you qualify for kona
    how does a roll down slot work

- ask: What happens if I get a penalty?
  say: >-
    A referee shows you a card. Yellow means a short stop, and blue, for drafting, one to five minutes in the
    next penalty tent. Red, or not stopping, is disqualification. Serve it, eat and drink, and carry on. Your
    race’s guide has the details.
  like: |
    what is the penalty tent
    what does a blue card mean
    what do yellow and red cards mean in triathlon
    what's a blue card
    how does the penalty tent work

- ask: How do I get out of the swim?
  say: >-
    Kick a little more for the last 100 m, and swim until your hand touches the bottom. Stand up slowly, since
    brief unsteadiness is common and earplugs lessen it. Push your goggles up, and unzip your wetsuit as you
    jog. Don’t towel off: a tri suit dries on the bike.
  like: |
    tips for the swim exit
    when do i stand up at the end of the swim
    wobbly coming out of the water
    should i towel dry in t1
    do i ride in wet kit
    how to exit the water quickly
    why am i wobbly when i stand up out of the water
    i'm wobbly when i stand up out of the water

- ask: How does a triathlon compare with a marathon?
  say: >-
    A half distance takes longer than a marathon, about six hours against four and a half, but pounds the legs
    less, so most recover from it sooner. An Olympic is a little more than a half marathon. A full distance is
    far harder than any of them.
  like: |
    which is harder, a half ironman or a marathon
    is an olympic tri like a half marathon
    ive run a marathon, could i do a 70.3
    is a 70.3 harder than a marathon
    which is tougher, half ironman or 26.2

- ask: How do I go to the toilet in a triathlon?
  say: >-
    There are toilets in transition and at most aid stations, and a stop costs a minute or two. Many pee in
    the wetsuit during the swim, and some while coasting on the bike, rinsing with water. Going at the
    roadside can get you a penalty. A two-piece suit makes stops quicker.
  needs: toilet\w*, pee\w*, wee\w*, loos?, poo\w*, bathroom, piss\w*, urinat\w*, porta\w*, bladder
  like: |
    do people really pee on the bike
    can i wee in my wetsuit
    how do i use the loo in a tri suit
    how to improve my average speed on the bike
    do people pee on the bike
    how do you wee in a trisuit
    how do you use the loo in a trisuit
    awkward one. where does everybody pee during a six hour race

- ask: Do I need a licence for a triathlon?
  say: >-
    Most races need you to be a member of the national federation, or to buy a day licence when you enter. It
    covers insurance. Bring it and photo ID to registration.
  like: |
    do i need a race license
    what is a day membership
    do i have to join british triathlon or usat
    must i be in a club to enter
    Do I need a BTF membership to race

- ask: Where do the chip and numbers go?
  say: >-
    Strap the timing chip to your left ankle, away from the chainrings and under the wetsuit. Stickers go on
    the seat post and helmet. The race number goes on a belt: at the back for the bike, and at the front for
    the run.
  like: |
    which ankle does the timing chip go on
    how do i wear the chip in a triathlon
    where do the stickers go
    what is body marking
    does the chip go under the wetsuit
    do i wear my bib during the swim
    which ankle for the timing chip
    where do the race stickers go

- ask: Should I practise swim to bike?
  say: >-
    Practise it a few times: standing up and running after a swim can leave you unsteady, so rehearse it with
    the wetsuit. Run-to-bike, or reverse, bricks matter only for duathlons. Bike-to-run is the one to do
    regularly.
  like: |
    what is a reverse brick
    do i need swim bike bricks
    is a run then bike session useful

- ask: How do I fuel the run in a triathlon?
  say: >-
    Do most of your eating on the bike, and stop solids 20 minutes before its end. On the run take 40 to 60 g
    of carbohydrate an hour from gels, sports drink or cola, a little at each aid station, with water.
  like: |
    what do i eat on the run leg of a 70.3
    is flat coke good on the run
    should i eat in transition
    nutrition for the half marathon off the bike
    is coke good on the run leg
    what do i take on the half marathon after the bike
    what about fuel once i'm running

- ask: How long should my longest ride be?
  say: >-
    For a half distance, ride three hours or more a few times, which is near the 90 km (56 miles). For a full
    distance go past five hours, and for an Olympic about two. You never need to do the whole race in
    training.
  like: |
    do you need to ride the full distance before a 70.3
    how long should long rides get for a half ironman
    should i do the whole race distance in training for a tri
    is a 100k ride necessary before a 70.3
    what is the long ride for
    do i need to run a half marathon off the bike in training
    how long should the longest ride be for a half ironman

- ask: How do I keep cool in a hot race?
  say: >-
    Start slower than planned, and go by effort. At every aid station drink, pour water over your head and
    arms, and put ice in your cap or suit. Take some salt, and keep to the shade. Stop and get help if you are
    dizzy, confused or shivering.
  like: |
    best ways to keep cool on the run leg
    should i pour water over my head in the race
    what do i do with the ice and sponges
    do cooling sleeves work
    how do i avoid overheating on race day
    ways to keep cool on a hot run leg
    how do people cope with heat in a 70.3
    tips for racing a marathon in hot weather
    ice in the hat, does it work
    how do i keep cool during a race
    how do i stay cool in a hot race
    how do i keep cool on the run

- ask: What are special-needs bags?
  say: >-
    In a full distance, and rarely in a half, you can leave a bag near halfway on the bike and on the run.
    Pack spare fuel, a tube, socks and a treat, and nothing that you want back. Many big races also use
    separate bags for your bike and run kit in transition.
  like: |
    what goes in a special needs bag
    how do the ironman transition bags work
    what's a personal needs bag
    what are the blue and red bags for
