- ask: What should I do in the last days before a race?
  say: >-
    Train little, with a few short efforts at race pace. Sleep well, stay off your feet, eat familiar food
    with more carbohydrate for the last two days, and drink normally. Check your kit, the route, the start
    time and your travel. Try nothing new.
  then: taper
  like: |
    how should i spend race week
    any tips for the week before the marathon
    how do i prepare in the final days
    what should i avoid the week of the race
    two days before the race what do i do
    last minute race prep
    how do i get ready for race day
    what should i do the day before the marathon
    race week tips
    how should i spend the final 48 hours
    any advice for the week before
    should i stay off my feet at the expo
    any dos and donts for race week
    should i stay off my feet the day before
    race week dos and don'ts
    how should i spend the day before the marathon
    do i need to eat differently in taper week

- ask: Should I rehearse race day?
  say: >-
    Three to five weeks out, do one long session as a dress rehearsal: the same dinner, breakfast, start time,
    kit and fuel, with some of it at race pace. Whatever goes wrong then won’t on the day.
  like: |
    what is a race simulation
    should i do a dress rehearsal
    should i practise my race day routine
    do i need to run the course beforehand
    is it worth doing a course recce
    should i do a race simulation
    do i need a dress rehearsal
    should i test my kit and breakfast on a long run
    should i do a dress rehearsal in my race kit
    is a dress rehearsal run useful

- ask: How hard should I run a tune-up race?
  say: >-
    Four or more weeks before your goal, race it fully: the result sharpens your forecast and paces. Closer
    than that, or if it is long, run it at goal pace as a workout. The plan eases the two days before it, and
    gives easy days afterwards.
  like: |
    should i go all out in my tune up half
    do i race my b race or treat it as training
    should i taper for a tune up race
    can i use a half marathon as a long run
    should i run the 10k at full effort
    should i go all out in my practice half
    race the 10k or treat it as training
    do i taper for a b race
    what effort for a warm up race
    do i go all out in my prep half
    race the b race or hold back

- ask: How do I cope with crowds in a race?
  say: >-
    Don’t weave: it wastes energy and adds distance. Accept a slow first kilometre, hold your line, take the
    shortest way through bends, and look before you move across or walk. Signal, and keep to the side when you
    slow down.
  like: |
    how do i deal with a crowded start
    race etiquette
    should i weave around slower runners
    what if i get boxed in
    where should my family watch the race
    tips for spectators
    how do i deal with congestion at the start
    how do i get past people in a packed start
    is weaving through runners bad

- ask: Is it OK to be slow?
  say: >-
    Slow is fine. Effort and time build fitness, whatever the pace, and most races have walkers at the back
    and cheer them loudest. Other people’s paces online show their best days. Compare yourself only with last
    month’s you.
  like: |
    im so slow its embarrassing
    everyone on strava is faster than me
    am i too slow to be a real runner
    is a 12 minute mile too slow
    i feel self conscious running in public
    how do i stop comparing myself with others
    im embarrassed by my pace
    worried ill come last
    am i too slow to be a runner
    im scared ill come last
    i dont feel like a real runner
    scared i'll come last
    everyone on strava is quicker than me
    embarrassed by my pace

- ask: What if I am injured close to the race?
  say: >-
    Stop running on it and have it seen soon. Two or three weeks out, the fitness is already there, and
    pain-free cycling or swimming holds it. Start only if you can run easily without pain or a change of
    stride, with a gentler goal. There is always another race.
  then: niggle
  like: |
    should i still race with an injury
    what if i get injured two weeks before the marathon
    should i defer my race
    how do i decide whether to pull out of the race
    can i run a marathon undertrained

- ask: How do I pace a triathlon in general?
  say: >-
    Swim calmly, and ride steadily and a little easier than you want to: about 90% of FTP in a sprint, 85% in
    an Olympic, 76% in a half and 68% in a full. Start the run slowly. A ride that is five minutes too fast
    can cost twenty on the run.
  then: legs
  like: |
    how hard should you ride in a half ironman
    what intensity is a sprint triathlon
    how do i avoid overbiking
    should i hold back on the bike to save the run
    how hard should i swim in a triathlon
    is it ok to walk the aid stations in an ironman run
    how hard can i bike without ruining the run
    what percent of ftp for a half ironman
    how much should i hold back on the bike leg
    what intensity for the 70.3 bike
    how hard should i swim in the race
    what percent of ftp for a 70.3
    how do i ride so i can still run
    what does overbiking mean
    how can you tell mid-race that you're overbiking
    how hard should the bike leg be
    should i hold back in the swim
    how do i avoid walking the run in a half ironman
    what does burning matches mean
    how do i pace the swim

- ask: How many grams of carbohydrate can I take?
  say: >-
    The gut absorbs about 60 g an hour of glucose, and up to 90 g when fructose is mixed in, as in most modern
    gels and drinks. More than that is for well-practised athletes. Build up by about 10 g an hour each week
    or two in long sessions.
  like: |
    is 90g of carbs an hour too much
    what is the glucose fructose ratio
    should i try 120 grams per hour
    what is high carb fuelling
    how many carbs are in a gel or a banana
    what is maltodextrin
    is 90g an hour too much
    whats the glucose fructose ratio about
    pros take 120 grams, should i
    how many carbs per hour can you absorb
    why mix glucose and fructose
    how do i work up to 90 grams an hour

- ask: What happens at the expo?
  say: >-
    You collect your number and timing chip there, usually with photo ID, on the days before the race. Go
    early, stay under an hour, keep off the free samples, and race in nothing that you buy. In a triathlon,
    also go to the briefing and rack your bike.
  like: |
    when do i pick up my race number
    how does bib collection work
    what do i need for registration
    should i spend long at the expo
    what is athlete check in
    do i rack my bike the day before
    how does packet pickup work
    do i have to attend the race briefing

- ask: How do I keep track of my splits in a race?
  say: >-
    Write the time for every 5 km or 3 miles on a wristband or your forearm, and check it against the course
    markers, since GPS reads long. Race plan has your figures, and can send them to your watch.
  like: |
    how do i remember my splits
    are pace bands useful
    should i write my times on my arm
    what is a pace band
    should i wear a pace wristband
    how do i know i'm on schedule mid race if gps is off

- ask: Should I see the course beforehand?
  say: >-
    See the course beforehand if you can. Learn the climbs, sharp bends, aid stations and the last few
    kilometres. Ride or run parts of it weeks ahead, and in race week only drive it or study the map. In a
    triathlon, walk from the swim exit to your rack.
  like: |
    should i recce the route
    is it worth riding the bike course before the race
    should i drive the course
    does previewing the course help
    is a course recon worthwhile
    should i run the last miles of the route in advance

- ask: What if I don’t feel ready for the race?
  say: >-
    Nearly everyone doubts it, and tired training legs are a poor guide to rested ones. Look back at what you
    have done, cram nothing in, and start gently.
  like: |
    i'm scared i won't be able to finish
    26 miles seems impossible right now
    having major doubts about all this
    i feel like an impostor
    what have i got myself into
    doubting myself before the race

- ask: When is the last hard session before a race?
  say: >-
    About ten days before a marathon or a long triathlon, and four or five before a 5K or 10K. After that,
    keep only a few minutes at race pace in some sessions, to stay sharp.
  like: |
    when should i do my last hard workout before the marathon
    should i do intervals in race week
    do i keep any speedwork in the taper
    how close to race day is a tempo ok
