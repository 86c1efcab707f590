- ask: How do I find my maximum heart rate?
  say: >-
    Formulas such as 220 minus age miss by ten beats or more. Take the highest figure that a chest strap shows
    at the end of an all-out 5K or hard hill repeats. Threshold heart rate is more useful and safer to find:
    the average of the last 20 minutes of a 30-minute test.
  like: |
    is 220 minus age accurate
    how do i work out my max hr
    how to calculate heart rate zones
    what is lthr
    how do i test threshold heart rate
    my heart rate went above my supposed max
    whats a normal max heart rate for a 40 year old
    what is heart rate reserve
    how do i find my max heart rate
    whats the formula for max hr
    how do i figure out my heart rate zones
    is the 220 formula right
    how do i find my lactate threshold heart rate
    max heart rate formula
    220 minus age
    karvonen
    is 220 minus age any good
    how do i do a max hr test
    how do i test for max hr
    how do i work out lthr
    I saw 198 on my watch, is that my max
    Does max heart rate fall with age

- ask: What does resting heart rate tell me?
  say: >-
    It tends to fall as you get fitter, and 40 to 60 is common in trained people. Compare only with yourself.
    Five or more beats above your usual for a few mornings points to tiredness, stress, alcohol or a coming
    cold, so go easy. See a doctor if it comes with dizziness or stays high.
  like: |
    whats a good resting heart rate
    my rhr is up a few beats
    is a resting pulse of 48 ok
    why has my resting hr gone up
    should i train if my morning heart rate is elevated
    does resting heart rate drop with fitness
    my resting heart rate is higher than usual
    what should my resting heart rate be
    is a low resting heart rate good
    resting hr up 7 bpm this morning what does it mean
    my morning pulse is 8 higher than normal
    is a resting pulse of 46 ok
    my heart rate on waking is higher than usual
    my resting pulse is up 7 beats this week
    is an rhr of 48 normal

- ask: What is HRV?
  say: >-
    Heart rate variability is the variation in time between beats, and a sign of how recovered you are. Higher
    than your own normal is good, and other people’s figures mean nothing. One low morning is noise, while
    several call for easy days. Measure it overnight or on waking, and add it to your check-in.
  like: |
    explain heart rate variability
    my hrv is low what does that mean
    whats a good hrv number
    how do i measure hrv
    should i train when hrv drops
    how can i improve my hrv
    garmin says hrv unbalanced
    whats hrv
    what does hrv tell me
    why is my hrv low
    is hrv worth tracking
    my hrv dropped should i worry
    what is a normal hrv
    my hrv has been low all week
    what does hrv status unbalanced mean
    hrv has tanked, should i care
    what's a good heart rate variability
    Garmin says my HRV is unbalanced. Meaning?
    should i skip training when hrv is low

- ask: Why does my heart rate drift up?
  say: >-
    That is cardiac drift: as you warm up and lose fluid, your heart beats faster for the same pace. Five to
    ten percent over a long session is normal, and more in heat. Start easier, drink, and slow down if the
    effort rises too. It shrinks as you get fitter.
  like: |
    what is cardiac drift
    hr keeps climbing during long runs at the same pace
    what is aerobic decoupling
    heart rate creeps up in the second half
    why does my pulse rise when my pace stays the same
    why does my heart rate go up during a long run
    whats cardiac drift
    hr climbs even though my pace is steady
    what is heart rate drift
    cardiac drift
    heart rate rises steady pace
    heart rate climbs over time
    hr climbs in the second hour at the same effort
    hr creeps up late in long runs at the same pace

- ask: Do I need a chest strap?
  say: >-
    A wrist sensor is fine for steady runs, but it lags in intervals, fails in the cold and can lock on to
    your cadence. A chest strap or an armband is far more accurate, and worth it if you train by heart rate.
    Wear a watch snugly, above the wrist bone.
  like: |
    is wrist heart rate accurate
    chest strap vs optical
    my watch hr readings look wrong
    what is cadence lock
    should i buy a heart rate monitor
    hr strap worth it
    watch shows random heart rate spikes
    do i need a chest strap
    is a chest strap more accurate than my watch
    how reliable is wrist hr
    is a heart rate monitor worth buying
    how reliable is the optical sensor on my wrist
    my watch shows 180 when im barely jogging, is it wrong
    is wrist hr good enough
    how accurate is wrist heart rate
    what's cadence lock
    My watch showed 190 on a gentle jog. Could the sensor be wrong?
    armband or chest strap

- ask: Why is my heart rate lower on the bike?
  say: >-
    Sitting, with fewer muscles at work, your heart rate is about 5 to 10 beats lower on a bike than running
    at the same effort, and lower still when swimming. So each sport needs its own zones.
  like: |
    are bike and run heart rate zones the same
    cant get my hr up when cycling
    heart rate differs between running and riding
    should i use different zones for cycling
    hr lower in the pool
    why is my heart rate lower cycling than running
    are my hr zones different on the bike
    are my cycling and running hr zones the same
    do i need separate zones for each sport

- ask: How do I test my fitness?
  say: >-
    Run: warm up, then 30 minutes alone as hard as you can hold evenly, or race a 5K. Bike: 20 minutes all
    out, of which 95% is your FTP. Swim: a timed 400 and 200. Test when rested, every six to eight weeks at
    most, and start a little slower than you think.
  then: nextTest
  like: |
    how do i do a threshold test
    how should i pace a time trial
    how often should i retest
    why is there a test in my plan
    how do i find my threshold pace
    what is the 30 minute test
    how does the run test work
    what is the cooper test
    how do i do a fitness test
    how do i work out my threshold
    how often should i test
    whats the best way to test running fitness
    how do i pace the 30 min test
    how do i find my threshold heart rate
    how do i do an ftp test
    ramp test or the 20 minute one, which is more trustworthy

- ask: What are TSS and training load?
  say: >-
    They are scores that multiply time by intensity: TSS for one session, CTL for the six-week average
    (fitness), ATL for the last week (fatigue), and TSB for the gap (form). Watch labels such as
    “unproductive” come from similar sums and are easily fooled by heat or hills. This plan uses plain
    minutes, effort and your check-ins.
  like: |
    what is tss
    explain ctl atl and tsb
    garmin says im unproductive
    what does training status mean on my watch
    what is strava fitness and freshness
    my watch says i need 72 hours recovery
    what is training effect
    acute chronic load ratio
    whats tss
    what does training load mean
    why does my garmin say unproductive
    what is ctl
    watch says im overreaching or strained
    garmin keeps calling me unproductive
    what are ctl and atl
    what does strava fitness and freshness mean
    my garmin says unproductive
    what's strava's fitness and freshness
    what is a training stress score

- ask: What is VDOT?
  say: >-
    VDOT is Jack Daniels’ fitness score, worked out from a race result, which gives training paces and equal
    times at other distances. This app does the same job from your newest result, with Riegel’s formula.
  like: |
    explain vdot
    what is the riegel formula
    how do race calculators work
    are race time predictors accurate
    who is jack daniels the coach
    whats vdot
    how reliable are race time calculators
    how do the daniels tables work
    what's the jack daniels calculator number
    how does vdot work

- ask: What is age grading?
  say: >-
    Age grading compares your time with the world best for your age and sex, as a percentage. About 60% is a
    good local standard, 70% regional and 80% national. It lets you compare results across the years.
  like: |
    what does age graded percentage mean
    what is a good age grade
    parkrun age grade explained
    what does age graded mean
    how does age grading work
    what's the percentage on my parkrun result
    is a 60% age grade good

- ask: What heart rate should I race at?
  say: >-
    As a share of your maximum: about 80 to 88% in a marathon, 85 to 92% in a half, and over 90% in a 10K or
    5K. In a half-distance triathlon ride at about 75 to 80%. Nerves and heat add beats and it drifts up late,
    so start at the low end.
  needs: heart\w*, hours, pulse, bpm, zones?, beats
  like: |
    what zone should i run a marathon in
    what hr for a half marathon
    which zone is race pace
    what heart rate on the bike in a 70.3
    is 170 bpm too high for a marathon
    what zone is a marathon run in
    what percent of max hr for a half
    what hr should i cap the 70.3 bike at

- ask: What is heart-rate recovery?
  say: >-
    It is how far your pulse falls in the first minute after hard work. A drop of 20 beats or more is common
    in trained people, and it grows with fitness. Compare only with yourself.
  like: |
    how fast should my heart rate drop after a run
    is a 25 beat drop in a minute good
    my heart rate stays high after training
    how quickly should my pulse drop after a rep
    what's a good recovery heart rate

- ask: Why can’t I get my heart rate up?
  say: >-
    In short efforts it lags, and on a bike or in cool weather it is lower anyway. If it stays low while the
    legs feel heavy, you are probably tired or short of fuel, so take an easy day. Some medicines cap it too.
  like: |
    my hr wont rise in intervals
    legs give out before my heart rate gets high
    i can never reach zone 5
    my pulse won't rise in intervals
    hr unusually low in hard efforts

- ask: Why do my watch’s zones differ?
  say: >-
    Watches usually set zones from a maximum guessed from your age, and brands draw the lines in different
    places. This plan sets them from your own threshold or maximum. Ask me for your zones, and copy them into
    the watch.
  like: |
    why don't my garmin zones match yours
    my watch says zone 4 when you say easy
    strava and the app show different hr zones
    whose heart rate zones are right
    should i change the default zones on my watch
    how should i set up hr zones on my watch
    why are my watch zones different from yours
    why are my garmin zones different from yours

- ask: Is a lab test worth it?
  say: >-
    A lab test is rarely needed. A lactate or VO2max test gives exact zones for that day, but a race or a
    field test comes close, costs nothing and is easy to repeat.
  like: |
    should i pay for a lactate test
    is getting vo2 max tested in a lab useful
    is metabolic testing worth the money
    should i get a lab lactate test
