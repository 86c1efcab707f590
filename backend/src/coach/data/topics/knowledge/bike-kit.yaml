- ask: Do I need a triathlon bike?
  say: >-
    You don’t need a triathlon bike. A road bike is fine for any distance, and any safe bike will do for a
    first sprint. A good fit and clip-on aero bars give most of the gain of a TT bike, which is about 1 to 2
    km/h on a flat course.
  like: |
    road bike or tt bike
    is a tri bike worth it
    can i use a hybrid or mountain bike for my first triathlon
    can i race an ironman on a road bike
    how much faster is a time trial bike
    what bike should i buy
    is a gravel bike ok for a tri
    do i need an expensive bike
    do i need a tt bike
    is a road bike ok for a half ironman
    should i buy a triathlon bike
    whats the difference between a tri bike and a road bike
    can i use my normal bike
    ive only got an old aluminium road bike, is that going to be ok for the race
    everyone at my club has a tt bike, am i losing loads on my old roadie
    would a gravel bike do for race day
    is a hybrid ok for my first tri
    how much faster is a time trial bike really
    will i be the only one on a road bike at a 70.3
    how much time does a tt bike really buy you
    could i race on my gravel bike or hybrid
    road bike vs tri bike for middle distance
    how much should i spend on a bike for my first tri
    is carbon much better than aluminium
    Everyone at the club has a fancy time trial machine. Am I at a big disadvantage without one?
    borrowing my dad's old racer for the event, is that ok

- ask: Are aero bars worth it?
  say: >-
    Clip-on aero bars are the cheapest real speed, about 1 to 2 km/h. Have the position fitted, and build up
    from five-minute spells on quiet roads or the trainer. Come off them for bends, descents, traffic and
    groups.
  like: |
    should i get clip ons
    how do i get comfortable in the aero position
    i cant stay in aero for long
    how much time do tri bars save
    i feel unstable on the aerobars
    when should i sit up
    should i put aero bars on my road bike
    do clip on bars make a difference
    how do i get used to aero bars
    i cant stay down in aero for more than ten minutes, how do i get used to it
    thinking of bolting some extensions on my road bike
    do clip on extensions make much difference
    i feel twitchy on the tri bars
    how much of my riding should be in the aero position
    how do i get comfortable staying in the aero position
    i wobble when i go down on the extensions
    when should i sit up out of the tri bars
    Thinking of bolting extensions onto my road bike. Good idea?
    how long does it take to adapt to riding aero

- ask: Which bike upgrades matter?
  say: >-
    In order of speed for the money: your position, a snug suit, fast tyres with latex or TPU tubes, a clean
    chain, an aero helmet, and last of all deep wheels. Weight matters little unless the course is very hilly.
  like: |
    are carbon wheels worth it
    should i buy an aero helmet
    best upgrade for my bike
    do deep section wheels make a difference
    is a disc wheel faster
    does bike weight matter
    should i shave my legs
    do race wheels matter
    what should i upgrade first on my bike
    are carbon wheels worth the money
    cheapest way to get free speed on the bike
    does shaving your legs make you faster
    is a disc wheel overkill
    are deep section wheels a waste of money
    cheapest way to gain speed on my bike
    does shaving your legs or waxing the chain save watts
    what makes the biggest aero difference
    do expensive tyres make you faster
    aero helmet or clip on bars first

- ask: Do I need a bike fit?
  say: >-
    A bike fit is worth it for long races, aero bars, or any ache or numbness. As a start, set the saddle so
    that your knee is slightly bent at the bottom of the stroke. Pain at the front of the knee often means too
    low, and numb hands too much weight on the bars. Change a few millimetres at a time.
  like: |
    how high should my saddle be
    is a professional bike fit worth the money
    my hands go numb when i ride
    why do my knees ache when cycling
    feet get numb on the bike
    how do i know my bike is the right size
    should i get a bike fit
    how do i set my saddle height
    is a bike fit worth it
    why do my hands go numb cycling
    how high should my seat be
    is paying 200 quid for a fitting a rip off
    is a professional fitting worth paying for
    how do i know if my frame is the right size
    my knees ache when i cycle
    front of my knee niggles on the bike
    how can i tell if my bike is set up wrong for me
    is my seat too low
    Shop quoted me 200 quid for a fitting. Necessary?
    how do i know if my reach is too long
    how do i set saddle height
    rule of thumb for seat height

- ask: How do I stop saddle soreness?
  say: >-
    Wear good padded shorts with no underwear, use chamois cream, stand up every ten minutes, and change and
    wash straight afterwards. Numbness means that the saddle or its angle is wrong, so try others or get a
    fit. Rest a sore, and see a doctor if it looks infected.
  like: |
    my bum hurts on long rides
    saddle sores help
    what is chamois cream
    which saddle should i get
    numb crotch on the bike
    my butt is killing me after an hour in the saddle
    bike seat is so uncomfortable
    how do i stop getting saddle sore
    my saddle is so painful
    sore bum from cycling any tips
    should i use chamois cream
    after 2 hours on the bike i can barely sit down, what can i do about it
    after two hours i can barely sit down, what helps
    do people really use chamois cream
    ive got a saddle sore that keeps coming back
    everything goes numb down there on long rides
    how do i choose a saddle
    how do you treat saddle sores
    is a noseless tri saddle worth it
    do you wear pants under cycling shorts
    everything goes numb down there after two hours riding
    what is chamois cream for
    how do i pick a comfy saddle
    My backside can't take more than 90 minutes. Any cure?
    will a gel seat cover help my sore bum

- ask: Do I need clip-in pedals?
  say: >-
    Clipless pedals are optional, but they hold your feet securely and help a little. Set the release tension
    low, practise on a trainer or grass, and unclip early before each stop. Flat pedals and running shoes are
    fine for a first race, and quick in transition. Triathlon shoes only go on faster than road shoes.
  like: |
    should i go clipless
    im scared of falling with cleats
    are cycling shoes necessary
    can i ride in my running shoes
    how do i learn to clip in and out
    tri shoes vs road shoes
    do i need clipless pedals
    should i get cleats
    are clip in pedals worth it
    im terrified of toppling over in cleats
    spd or flats
    how do i learn to unclip without falling
    scared of toppling over in cleats
    tri shoes or road shoes
    are flats ok for a half ironman

- ask: How do I fix a puncture?
  say: >-
    Take the wheel off, lever off one side of the tyre, pull out the tube and feel for what caused it. Fit a
    slightly inflated new tube, push the tyre back without pinching, and inflate. Carry two tubes, levers, a
    pump or CO2 and a multi-tool. Practise at home, since in a race you fix it yourself.
  like: |
    what if i get a flat in the race
    how to change an inner tube
    what spares should i carry on the bike
    co2 or mini pump
    flat tire help
    what if i have a mechanical
    how do i change a flat tyre
    what happens if i puncture in the race
    what should be in my repair kit
    how do i use co2
    ive never changed a tube and im worried about getting a flat on race day
    what do i do if i flat in the middle of the race
    co2 or a mini pump?
    ive never changed an inner tube
    how do co2 canisters work
    what happens if i flat in the race
    talk me through changing an inner tube
    how do co2 inflators work
    I've never changed a tube and it worries me
    pump or gas canisters for flats

- ask: What tyre pressure should I use?
  say: >-
    For a rider of 75 kg (165 lb), about 85 psi (5.9 bar) in 25 mm tyres and 70 psi (4.8 bar) in 28 mm. Use
    less if you are lighter, tubeless, or on wet or rough roads, and never pass the limit on the tyre or rim.
    Check before each ride.
  like: |
    how much psi in my tires
    how hard should i pump my tyres
    is tubeless worth it
    25 or 28mm tyres
    what pressure for race day
    what pressure should my tyres be
    what psi for a road bike
    what psi for race day
    how hard do i pump 28mm tyres
    what psi on race day
    should i let air out for wet roads
    is higher tyre pressure faster

- ask: How do I look after my bike?
  say: >-
    Before each ride check tyres, brakes and that the wheels are tight. Wipe and oil the chain every 200 to
    300 km and after rain, and replace it when worn. Have the bike serviced two or three weeks before a race,
    and ride it afterwards.
  like: |
    how often should i lube my chain
    basic bike maintenance
    should i get my bike serviced before the race
    my gears keep skipping
    how do i clean my bike
    chain came off what do i do
    how do i maintain my bike
    how often should i service my bike
    how do i clean and lube the chain
    how often should i lube the chain
    my gears are clicking and skipping
    should i get a service before the race
    what should i check on the bike before a race
    pre race bike checks
    how often does a chain need lube
    should the bike go in for a service before my race
    basic maintenance i should know
    how do i clean my drivetrain
    Gears are clicking and the chain squeaks, what should I be doing?
    what's an m check

- ask: What is drafting?
  say: >-
    Drafting is riding in another’s slipstream, and most age-group triathlons ban it. Stay 12 m behind, about
    six bike lengths, finish a pass within 25 seconds, and drop back once you are passed. It costs a time
    penalty. Distances vary, so read your race’s rules.
  like: |
    what are the drafting rules
    how far behind another bike do i need to be
    what does draft legal mean
    how do i overtake legally on the bike
    what is blocking
    what is drafting in triathlon
    is drafting allowed on the bike
    how big is the draft zone
    how do i avoid a drafting penalty
    how far behind the rider in front do i have to stay
    how long do i have to overtake someone
    how far behind another rider do i have to stay
    what does non drafting mean
    how long do i get to overtake on the bike
    The athlete guide mentions a 12 metre zone. What's that about?
    what's draft legal racing
    how close can i ride to the person in front without a penalty

- ask: Why do my neck and hands hurt on the bike?
  say: >-
    Usually from too long or low a reach, locked elbows, or too long in one position. Bend your elbows, loosen
    your grip, move your hands often and look up with your eyes. Raise the bars a little, and build time on
    aero bars gradually. If it stays, get a bike fit, and see a doctor for numbness that lasts.
  like: |
    my hands go numb when cycling
    neck aches in the aero position
    pins and needles in my fingers on long rides
    cant hold aero for long, shoulders get sore
    stiff neck after riding
    wrists ache on the handlebars
    pins and needles in my hands when cycling
    neck gets stiff in the aero position
    sore stiff neck after rides
    my fingers go numb on rides over an hour
    tingly hands when cycling
    neck gets stiff holding my head up in aero

- ask: Which helmet do I need?
  say: >-
    Any certified helmet that sits level and snug, with two fingers under the strap. An aero one saves up to a
    minute in 40 km, and is warmer. Replace a helmet after any crash, and never race without one.
  like: |
    how should a helmet fit
    when should i replace my helmet
    can i use a normal road helmet in a triathlon
    is an aero lid worth it
    when should a helmet be replaced
    is an aero lid worth buying
    can i race in my normal bike helmet
    how tight should my helmet be

- ask: Should I go tubeless?
  say: >-
    Tubeless tyres seal most small punctures and run well at lower pressures, but need fresh sealant every few
    months and are messier to fix. Good tyres with latex or TPU tubes are about as fast. For most roads, 28 mm
    is a good width. Carry a tube either way.
  like: |
    tubeless or inner tubes
    what tyres should i race on
    are latex tubes worth it
    25mm or 28mm tyres
    are wider tyres slower
    latex tubes or tubeless
    tubes or sealant for racing
    are latex tubes better

- ask: What should I carry on a ride?
  say: >-
    Two spare tubes, tyre levers, a pump or CO2, a multi-tool, a phone, ID and a bank card. Add a bottle for
    each hour, food for anything over 75 minutes, and a light jacket if the weather may turn.
  like: |
    what goes in a saddle bag
    what spares do i need on a long ride
    what tools should i take cycling
    what should i bring on my first long bike ride
    which tools and spares for a long ride
    which spares and tools for a long ride
    essentials to bring when cycling far from home

- ask: How do I carry drink on the bike?
  say: >-
    Two frame bottles do for most races, topped up at aid stations. One between the aero bars is the fastest
    and easiest to reach, and cages behind the saddle hold spares. Test any of them on a rough road first.
  like: |
    is a between the arms bottle worth it
    whats the best hydration setup for a tri bike
    are rear bottle cages any good
    should i get an aero bottle with a straw
    is a between the arms bottle any good
    where do i put bottles on a tri bike

- ask: What if my chain comes off?
  say: >-
    Stop pedalling hard. Shift the front towards the other ring and pedal gently, which often picks it up.
    Otherwise stop, push the rear derailleur forward for slack, and lift the chain on by hand. If it keeps
    happening, have the gears adjusted.
  like: |
    how do i put a dropped chain back on
    chain keeps falling off
    what if i have a mechanical in the race
    my chain slipped off on a hill
    chain keeps falling off when i shift

- ask: Are disc brakes or electronic gears worth it?
  say: >-
    Disc brakes stop better in the wet and allow wider tyres. Electronic gears shift well from the aero bars,
    and need charging. Neither makes you noticeably faster, so keep the bike that fits you.
  like: |
    rim or disc brakes
    is di2 worth the money
    do i need electronic shifting
    carbon or aluminium frame

- ask: Which indoor trainer do I need?
  say: >-
    A direct-drive smart trainer is quiet, measures power and holds the watts for you. A wheel-on one is
    cheaper and does the same job by heart rate, and so does a gym bike. Rollers teach balance. Whichever you
    use, add a big fan, a mat and a towel.
  like: |
    which turbo should i buy
    direct drive or wheel on
    are rollers better than a turbo
    is a smart trainer worth the money
    what do i need for a pain cave
    is a gym spin bike ok for my rides
    do i need a smart trainer
    rollers or a smart trainer
