- ask: How do I train in the heat?
  say: >-
    Slow down and go by effort: heat and humidity raise your heart rate and can cost 10 to 30 seconds a km. Go
    early, find shade, wear light kit, and drink with some salt. You adapt in 10 to 14 days. Stop and cool
    down if you feel dizzy, sick or chilled.
  like: |
    tips for running in hot weather
    its so humid and my pace has tanked
    is it too hot to run
    how do i acclimatise to heat
    summer running is killing me
    should i slow down when its 30 degrees
    how to prepare for a hot race
    why am i slower in the heat
    i cant run in the heat
    heatwave this week how should i adjust
    what is heat training
    how do i run in the heat
    any tips for hot weather running
    how should i adjust my runs when its hot
    why is running in humidity so hard
    is it safe to run when its 90f
    how long does heat acclimation take
    its 32 degrees today should i still run
    how do i cope with summer training
    how do i train for a hot race
    hot weather
    humidity
    summer running
    heat acclimation
    heat exhaustion signs
    its been 30+ here all week and every run feels awful, any advice
    how do i not overheat on long runs in july
    how do i acclimatise for a summer race when its still cold here
    why am i so much slower when its muggy
    how much should i slow down when its 28 degrees
    tips for running in a heatwave
    ways to cool down during a hot run leg
    why am i so slow when it's muggy
    how do i prepare for a hot race when i live somewhere cool
    ways to stay cool while running in summer
    why does humidity make running so much tougher than dry heat
    what does dew point do to pace
    how much should i slow down when it's 28 out
    is it too hot to run at midday
    First warm day and my run fell apart. Why does it hit so hard?
    does heat training work
    humidity tips

- ask: How do I handle wind?
  say: >-
    Hold the effort and forget the pace: a headwind costs more than a tailwind gives back. Start into the wind
    and come home with it, and shelter behind others in a running race. On a bike, stay low, keep your power
    steady, and hold the base bar in gusts.
  like: |
    running into a headwind tips
    its really windy should i adjust my pace
    how to ride in crosswinds
    what if race day is windy
    does wind slow you down much
    gusts scare me on the bike
    how do i run in strong wind
    any tips for a windy race
    how do i deal with headwinds on the bike
    its blowing a gale, do i still chase the pace
    crosswinds on the bike frighten me
    should i push into a headwind
    it's blowing a gale, how do i pace the run
    gusts keep shoving my front wheel
    It's always breezy along the coast. How much does that slow you?
    how do i ride in a crosswind

- ask: Can I run on snow and ice?
  say: >-
    Fresh snow is fine in trail shoes, with short steps and by effort. Ice is not worth a fall: use spikes or
    grips, or take the treadmill, above all for fast sessions.
  like: |
    its icy outside what should i do
    running in snow tips
    pavements are slippery and frozen
    do yaktrax work
    is it safe to do intervals on frosty roads
    is it safe to run on ice
    how do i run in the snow
    roads are icy, should i run
    pavements are icy, what do i do
    are yaktrax any good

- ask: How does altitude affect me?
  say: >-
    Above about 1,200 m (4,000 ft) you are slower at the same effort, by roughly 2% for each further 300 m. Go
    by effort, keep the first days easy and drink more. Adapting takes two to three weeks. Altitude masks
    don’t copy the effect.
  like: |
    running at altitude tips
    my race is at high elevation and i live at sea level
    why is it so hard to run in the mountains thin air
    does altitude training work
    do elevation masks work
    going to denver will my pace suffer
    how does altitude affect running
    im going to be at 7000 feet how should i adjust
    how long to acclimatise to altitude
    going up to 2000m, will i be slower
    how long to acclimatise to thin air
    Visiting Denver and I'm puffing. Why?

- ask: Should I train in polluted air?
  say: >-
    With an air quality index under 100, train as usual. From 100 to 150 keep it short and easy, and above 150
    or in wildfire smoke go indoors. Stay off busy roads. With asthma, be more careful and follow your
    doctor’s plan.
  like: |
    is it safe to run with bad air quality
    wildfire smoke and running
    what aqi is too high
    running next to traffic fumes
    smog today should i go out
    should i run when the air quality is bad
    is it ok to run in smoke or pollution

- ask: Can I train with hay fever or asthma?
  say: >-
    You can usually train with hay fever or asthma. Warm up gradually, cover your mouth in cold air, avoid
    high pollen, and shower afterwards. Carry your inhaler if you have one. Wheezing or coughing with exercise
    deserves a doctor’s check, and ask a doctor or pharmacist about any medicine.
  like: |
    pollen is making my runs miserable
    running with allergies tips
    i have asthma is running ok
    i cough after hard runs in winter
    exercise induced asthma advice
    hayfever and training
    hay fever is ruining my runs any tips
    can i run with asthma
    how do i deal with pollen when training
    i get wheezy after intervals when its cold
    pollen is wrecking my runs
    should i use my inhaler before running
    i wheeze a bit after hard efforts
    should i take my inhaler before intervals

- ask: How do I keep training while travelling?
  say: >-
    Pack shoes, run early, and keep it short and easy: 20 to 30 minutes every other day holds your fitness. A
    hotel treadmill or a bodyweight circuit will do. Give me the dates, and those days get short sessions that
    need no equipment.
  like: |
    tips for training on holiday
    how do i stay on plan on work trips
    hotel room workout ideas
    should i run on vacation
    how do people train when they travel a lot
    how do i keep up training on vacation
    any tips for training while travelling
    what workouts can i do in a hotel
    how do people stay fit on vacation
    ideas for a hotel room workout
    how do i find somewhere to run in a strange city

- ask: How do I travel to a race?
  say: >-
    Arrive two days early, or about a day for each time zone crossed. Keep shoes and race kit in your hand
    luggage, bring your own breakfast and gels, drink and walk about on the way, and get daylight on arrival.
    Save the sightseeing for afterwards. A bike needs a padded box and a booking. Flying home next day is fine
    if you move about.
  like: |
    how do i deal with jet lag before a race
    flying to my marathon any tips
    how early should i arrive for a race abroad
    destination race advice
    is it ok to fly right after a marathon
    how do i fly with my bike
    bike box or bag
    how do i handle jet lag for a race
    tips for travelling to a marathon
    when should i fly in for my race
    how do i get my bike to a race abroad
    how do i fly with a bike
    how many days early should i arrive for a race abroad

- ask: Is it safe to run in the cold?
  say: >-
    Running is safe down to about −15 °C (5 °F) with the right layers. Cold air doesn’t harm the lungs, though
    dry air can make them burn, and a scarf over the mouth helps. Warm up longer, cover hands and ears, and go
    indoors for ice or severe wind chill.
  like: |
    how cold is too cold to run
    my lungs burn in cold air
    is running below freezing bad for you
    am i slower in cold weather
    throat hurts when i run in winter
    how cold is too cold to go out
    my lungs burn in freezing air

- ask: What is the best temperature for racing?
  say: >-
    About 8 to 12 °C (45–55 °F), overcast and still. Above some 15 °C (60 °F) most people slow down, and the
    longer the race, the more. Tell me the temperature that you expect, and I work out your time for it.
  like: |
    ideal marathon weather
    what temperature is perfect for running
    at what temperature do you start slowing down
    what's ideal marathon weather
    at what temperature does performance start to drop

- ask: Should I train in a thunderstorm?
  say: >-
    Don’t train outside in a thunderstorm. If you can hear thunder, stay out of the water and off open ground,
    and wait 30 minutes after the last of it. Go indoors, or move the session.
  like: |
    is it safe to run in lightning
    theres a storm outside, should i go
    can i swim when theres thunder
