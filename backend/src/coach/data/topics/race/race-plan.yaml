- ask: How should I pace the race?
  then: pacing
  like: |
    whats my race strategy
    what pace should i start at
    give me my race plan
    how should i run the marathon
    pacing plan please
    how fast should i go out
    race day tactics
    how do i pace my triathlon
    what should the first 5k be
    how should i approach race day
    pacing?
    how hard should i go in the first half of my race
    talk me through how to race it
    what pace for the opening miles
    how should i pace my marathon
    what's my pacing strategy
    how fast should i start the race
    what's the plan for race day
    how should i pace the 70.3
    what pace should i go out at
    how do i pace it on the day
    should i start slower than goal pace in my race
    how fast should the first 5k be
    should i start slower than goal pace in my marathon
    how fast should i go through the first 10k on the day
    how do i pace my marathon
    what pace should i set off at
    talk me through race day pacing
    how fast should i run the first 10k on the day
    give me a game plan for my marathon

- ask: What are my splits?
  then: splits
  like: |
    what should my halfway split be
    give me 5k splits for my goal
    what time should i be at 30k
    mile splits for my target
    splits for 3:45
    where should i be at 20 miles
    what time do i go through 10k in
    can i have a pace chart for the race
    what should the clock say at half way
    what are my race splits
    what should i hit halfway in
    what split at 10k for my goal
    give me my km splits
    what's my half split for 3:50
    what time should i be at mile 20
    what should my 10k split be
    what time at 30k
    give me mile splits for my goal
    what should the clock say at 20 miles
    5k splits for 3:50
    make me a pace band
    what should the clock say at halfway
    give me 5k splits for race day
    where should i be at 30k
    what time should i reach 20 miles
    when will i pass 30k on the day
    what time at the 10k mark
    what should i go through halfway in
    give me 5k checkpoints for the race
    mile by mile times please
    what time should i hit 10k in on the day
    halfway split for 3:55
    print my race splits

- ask: What are my times for each leg?
  then: legs
  like: |
    what bike split should i aim for
    how long will the swim take me
    what watts should i hold in the race
    what run pace off the bike on race day
    break my goal down into swim bike and run
    what power for the bike leg
    what is my predicted run split
    what would a 2:45 bike need
    how many watts for a 3 hour bike split
    what speed do i need on the bike in my race
    what swim pace on race day
    what percent of ftp should i race at
    how hard should i ride in my 70.3
    what are my leg times
    how much time have you allowed for transitions
    can i run 1:55 off the bike
    what ftp would i need for a 2:40 ride
    what should my bike split be
    what's my predicted swim time
    what power should i ride on race day
    what pace should i run off the bike in the race
    what are my splits for swim bike run
    how long will the bike leg take
    what watts for the 70.3 bike
    what would a 2:40 bike split take
    how fast do i need to ride to go under 3 hours
    what's my expected run time in the triathlon
    what splits do i need for 5:45 in the tri
    what average speed for the bike leg
    what swim time should i expect
    how much of that is the bike
    how long is the run part going to take
    what will my swim split be
    how long should my transitions take
    what watts should i hold on race day
    what speed will i average on the bike leg
    what splits do i need for 5:45
    what leg splits make 5:50
    what splits add up to 6 hours
    what run split will i do in the half ironman
    what half marathon time will i run off the bike
    whats my predicted swim time in a wetsuit
    what run pace off the bike for my goal
    break my target down by discipline
    split my goal across the three legs
    what bike split do i need
    break down my target into swim, bike and run
    how long should transitions take me
    what speed do i have to average on the bike
    what should my half marathon be off the bike
    how much power can i hold for the 90k and still run well
    how does six hours break down
    what watts do i ride on race day
    how long should my swim take in the race
    what average speed for the 90k
    what's my predicted swim split
    how long will the bike take me
    what power should i target in the race
    what half marathon can i expect off the bike
    what swim pace do i need on race day
    what do i need in each discipline for 5:30
    what splits would add up to a 5:45 finish
    how long will i be in the water on race day

- ask: How should I fuel the race?
  then: raceFuel
  like: |
    how many gels do i need for my marathon
    whats my race nutrition plan
    when should i take gels in the race
    how many carbs per hour on race day
    what should i eat during the race
    how much should i drink in the marathon
    fuelling strategy for my 70.3
    what do i eat on the bike in the race
    race day hydration plan
    how should i fuel
    how often do i take a gel during the marathon
    how many gels should i carry
    nutrition for the run leg
    how much salt do i need in my race
    how many gels should i take in the marathon
    what's my fuelling plan for race day
    how should i fuel during the race
    when do i take my gels on race day
    how much should i eat on the bike in my 70.3
    how many carbs do i need in the race
    what should i drink during the marathon
    what's my nutrition strategy
    how many gels for a 4 hour marathon
    how do i fuel a half ironman
    how many gels will i need for my marathon
    give me a nutrition plan for race day
    how many carbs an hour in my race
    when do i take my gels in the race
    whats my fuelling schedule for the 70.3
    how much should i drink and eat in my race
    what's my nutrition plan for race day
    carbs per hour for my race
    Work out my gels for race day
    How much should I eat and drink during my 70.3
    When do I take each gel in my marathon
    how many gels does a typical runner take in a marathon
    how many gels do most people carry
    how many gels should i pack for the 26.2

- ask: What is the course like?
  then: course
  like: |
    is my course hilly
    how much climbing does my race have
    where are the aid stations
    what time does my race start
    tell me about the route
    is the race flat
    where are the hills on my course
    whats the elevation of my marathon
    where do i park on race day
    is the swim in a lake or the sea at my race
    what drink do they have on my course
    what's the course like
    is my race hilly
    what's the elevation gain of my race
    what time is the start
    how many aid stations are there
    what do you know about my course

- ask: Which is my weakest sport?
  say: >-
    Hold your paces below against a mid-field triathlete’s: about 2:00 for 100 m in the water, 29 to 30 km/h
    (18 mph) on the bike and 6:00/km (9:40/mi) on the run. The one furthest behind is your weakest.
  then: legs
  like: |
    which discipline am i worst at
    whats my weak link
    what is my strongest leg
    which of the three lets me down
    am i a better cyclist or runner
    whats my limiter
    how do my three sports compare
    which of the three sports is costing me the most time right now
    which discipline is my limiter
    what am i worst at, swim bike or run
    what's my strongest discipline
    where am i losing most against other triathletes
    which sport should i be worried about
