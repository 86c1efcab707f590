- ask: What are cruise intervals and over-unders?
  say: >-
    Cruise intervals are threshold efforts of three to ten minutes with short jogs between: the gain of a
    tempo run in easier pieces. Over-unders alternate just above and just below threshold, and teach you to
    recover while still working.
  then: paces
  of: tempo run
  like: |
    what are cruise intervals
    explain over unders
    whats an over under workout
    what are threshold intervals
    why are the rests so short in threshold reps
    broken tempo vs continuous tempo
    why do over under efforts on the bike
    what's a broken tempo

- ask: What is marathon pace or race pace?
  say: >-
    Race pace, or goal pace, is the average pace of your target time. Marathon pace should feel steady and
    controlled in training, at 5 or 6 out of 10, and half-marathon pace just under threshold. It often feels
    hard on tired legs, and easier after the taper.
  then: paceOfTime
  like: |
    what does race pace mean
    how should marathon pace feel
    goal pace feels really hard in training is that normal
    what does goal pace mean in my session
    how hard is half marathon effort
    should race pace feel easy by now
    i cant imagine holding marathon pace for 26 miles
    what does MP mean
    should goal pace feel this hard
    what do mp and hmp mean
    what is gmp
    race pace feels hard in training, is that normal

- ask: How do I choose a goal time?
  say: >-
    Start from a recent race and your weekly training, and not from a round number. Pick a time that you would
    reach more often than not, keep a safer one in reserve, and look again after a tune-up race.
  then: suggest
  like: |
    how do you set a realistic race goal
    how should i decide on a target time
    should i have a time goal for my first marathon
    is it ok to just aim to finish
    is doubling my half time and adding ten minutes right
    how do people pick a marathon target
    how do you decide on a race goal
    how do you pick a realistic target for a first marathon
    should a first timer even have a time goal

- ask: Can I change the order of my week?
  say: >-
    The order is yours to change. Keep an easy day or a rest between hard days, and between a hard run and the
    long run, and any order works. Drag a session on Week, or tell me what to move, and I warn you if it
    breaks a limit.
  like: |
    does it matter which day i do each run
    can i rearrange the sessions in a week
    does the long run have to be on the weekend
    is it ok to shuffle workouts around
    how do i move a session in the app
    do i have to follow the plan exactly
    is it bad to do the long run midweek
    how strict do i need to be with the schedule
    is it generally fine to shuffle days around
    does the order of sessions matter
    am i allowed to swap days about
    is it ok to move workouts within the week
    does it matter which order i do the sessions in
    is it ok to shuffle days around
    should i take a rest day before the long run

- ask: Which sessions matter most in a busy week?
  say: >-
    When time or energy is short, keep the long session first, then one hard one, and drop strength and easy
    sessions before those. Shortening beats skipping. One thin week costs little fitness, and none of it is made up
    later.
  like: |
    which sessions should i drop when im busy
    what should i prioritise on a busy week
    if i can only train twice this week what do i keep
    better to shorten a run or skip it
    whats the least important session
    which workouts are the priority
    if i can only fit in 3 runs which ones do i keep
    which is the most important session this week
    if i have to drop one which should it be
    whats the least important workout
    which runs are the priority
    what is the key session i shouldnt miss
    which type of run is safest to skip
    which workout matters most
    what is the one session that matters this week
    if i can only do two runs which ones
    what's the first thing to drop when short on time
    which workout is the most important

- ask: What is a medium-long run?
  say: >-
    It is a midweek easy run of about 75 to 100 minutes, some two thirds of the long run. It adds endurance
    for a marathon without the long run’s recovery time, and suits those who run five or more times a week.
  like: |
    what is a midweek long run
    do i need a medium long run
    whats a sorta long run
    should i do a midweek longish run
    what does mlr mean
    what's an mlr
    why a midweek longish run

- ask: Should I train with extra weight?
  say: >-
    Weighted vests and ankle weights change your stride and add impact for little gain. Hills and strength
    work do that job better. Do practise with the pack or belt that you will race in.
  like: |
    should i run with a weighted vest
    are ankle weights good for running
    does rucking help
    is running with a backpack bad
    is a weighted vest good for running
    do ankle weights help
    is rucking good training
    can i run commute with a backpack
    is running in a weighted vest good

- ask: Do other plans work better?
  say: >-
    Well-known plans, such as Higdon’s, Pfitzinger’s, Hansons or Daniels’, all rest on the same things: steady
    easy volume, a long run, one or two quality sessions and a taper. The best is the one that you can follow
    for months. Don’t mix two, since the hard days add up.
  like: |
    is hal higdon a good plan
    pfitz or hansons
    should i follow another plan as well
    how does this compare with runna
    do i need a real coach
    can i combine this with my club's plan
    is hansons better than this
    how does this compare with runna or pfitz
    my club coach says i should run more miles
    a friends plan has way more long runs than mine
    how does this compare to hansons
    is pfitzinger better than higdon

- ask: How do I know that I am getting fitter?
  say: >-
    The signs are a faster pace at the same heart rate or effort, quicker recovery between efforts, long runs
    that take less out of you, and better test or race times. Compare month with month, and never day with
    day.
  then: progress
  like: |
    what are the signs of improving fitness
    how do you measure progress in running
    how can you tell if training is working
    what should i track to see improvement
    what are the signs that fitness is improving
    how can you measure progress without racing

- ask: Why does my pace vary from day to day?
  say: >-
    Sleep, heat, wind, hills, stress, food and yesterday’s training each move it, together by 30 seconds a km
    or more. That is why easy paces are a wide range. Keep the effort the same, and take whatever pace comes.
  like: |
    why is my easy pace slower some days
    same effort but slower today why
    why am i faster on some days than others
    my pace was slower than usual should i care
    why was i so much slower today at the same effort
    some days easy pace feels hard
    why do some runs feel harder than others
    same effort, different speed each day, why
    why do some runs feel easy and others awful

- ask: Is a run streak a good idea?
  say: >-
    It builds a habit, but tempts you to run when ill or sore, and gives no more fitness than five or six days
    do. If you keep one, make one or two days a week a very slow ten minutes, and end it for pain or fever.
  like: |
    can i run 7 days a week
    should i keep my running streak going
    is running daily bad for you
    should i try running every day for a month
    should i run every single day
    are streaks harmful

- ask: Can I run on days in a row?
  say: >-
    You can run on days in a row, as long as no two of them are hard. An easy run on tired legs, the day after
    a hard or long one, is normal training. New runners do best with a day between runs for the first months.
  like: |
    is it ok to run two days in a row
    is three consecutive days of running too much
    can i run the day after a long run
    should i run the day before my long run
    is running on tired legs ok
    do i need a day between runs
    is an evening run then a morning run too close together
    is 12 hours enough between runs
    is running on consecutive days bad
    is it ok to run on tired legs

- ask: Do I need speed work for a long race?
  say: >-
    A little helps. Easy volume and the long session matter most, but one faster session a week raises your
    threshold and economy, so that race pace feels easier. If you only want to finish, it is the first thing
    to trim.
  like: |
    why do i have intervals when im training for a marathon
    can i just do easy runs
    is speedwork necessary
    why short reps for a long race
    can i train for a marathon without intervals
    why intervals when i'm training for a marathon
    can i get by on only easy running

- ask: How much do professionals train?
  say: >-
    Professional triathletes train about 25 to 35 hours a week, and elite marathoners run 160 to 220 km
    (100–140 miles), most of it easy. They built up to that over many years, and rest for much of the day.
    Copy their consistency, and leave the volume.
  like: |
    do the pros really do 30 hour weeks
    how many miles a week do elite runners do
    what does an elite training week look like
    how do professionals train
    should i train like the elites
    how many hours do pro triathletes put in
    do elite marathoners ever take time off
    how many miles does kipchoge run a week
    what does a pro triathlete's week look like

- ask: What if I can’t finish a session?
  say: >-
    Stopping early is fine, and what you did still counts. Cut it short when your pace falls well off, your
    form goes or anything hurts. Log the minutes that you really did, and don’t repeat it or make it up.
  like: |
    does it still count if i only did half the workout
    i bailed on the last two reps, is the session wasted
    is it bad to cut a run short
    had to stop my long run early, should i redo it
    is a partial workout better than nothing
    had to cut my long run short, is that a problem

- ask: How exactly must I follow the plan?
  say: >-
    Near enough is good enough: five or ten minutes either way, or a few seconds off the pace, changes
    nothing. What matters is that easy days stay easy, and that most weeks get their long and hard sessions.
  like: |
    does it matter if i run a bit over the time
    do i have to hit the distances exactly
    is it ok to be a few minutes short
    does every session need to be perfect

- ask: Are short sessions worth doing?
  say: >-
    Short sessions count. Twenty easy minutes add to your week, keep the habit and keep legs and tendons used
    to the work. Frequent short sessions carry less risk than a few long ones.
  like: |
    any point going out for just 2 miles
    what's the shortest run that does anything
    do quick half hour rides help
    is a 20 minute run even worth it
