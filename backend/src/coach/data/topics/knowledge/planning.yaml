- ask: What is a deload week?
  say: >-
    A deload, or recovery week, is a week at about 60% of normal training. Fitness is built while you recover,
    so it lets the last weeks’ work sink in and lowers the risk of injury. Keep it even when you feel good.
  then: deload
  like: |
    why do i need recovery weeks
    what does deload mean
    whats a cutback week
    can i skip the down week if i feel fine
    will i lose fitness in an easy week
    what is the point of a rest week
    how often should you take a lighter week
    i feel sluggish in my recovery week is that normal
    are step back weeks necessary
    whats a deload
    why do i have a recovery week
    what is a recovery week for
    do i really need a deload
    why are there easier weeks
    what does a down week do
    what happens in a deload week
    wont i lose fitness in the lighter weeks
    why do plans have easy weeks
    can i skip the recovery week if i feel good
    why do i need a cutback week when i feel fine
    won't an easy week set me back
    what's the point of down weeks
    Why does the plan get easier every fourth week
    Can I skip the recovery week

- ask: What is a taper?
  say: >-
    The taper is the last one to three weeks, in which volume falls by about half while short race-pace
    efforts stay. Tiredness fades faster than fitness, so you lose nothing and race about 2 to 3% better. Add
    nothing, and sleep well.
  then: taper
  like: |
    why do we taper
    how long should a marathon taper be
    how do i taper properly
    will i lose fitness tapering
    explain tapering
    should i stop running completely before the race
    how much should i cut back before race day
    do i need to taper for a 10k
    what should race week training look like
    can i squeeze in one more long run the week before
    whats a taper
    what does tapering mean
    why taper before a race
    how long should you taper for a half
    how does tapering work
    wont i lose fitness during the taper
    how much do i run in the last week before a marathon
    what should i do in race week
    everyone keeps talking about the taper, what actually is it and why does it work
    how much should mileage drop in a taper
    how much should you cut back before a marathon
    two or three week taper
    how long should a taper be
    what is the best taper length for a marathon
    Doing less right before the race seems backwards. Explain?

- ask: I feel awful in the taper
  say: >-
    That is normal: heavy legs, odd aches, restlessness and doubt come to most people as training drops, and a
    kilo more is stored fuel and water. It passes by race day. Don’t test your fitness or add training. A pain
    that is sharp or changes your stride needs a professional.
  like: |
    what are taper tantrums
    maranoia is real
    legs feel heavy and sluggish while tapering
    phantom pains in race week
    going crazy in the taper
    feel unfit now that im running less before the race
    is it normal to feel flat the week before the marathon
    gained weight during taper
    taper madness help
    i feel rubbish during taper is that normal
    why do my legs feel worse in the taper
    taper crazies
    everything aches now im tapering
    is it normal to feel sluggish in race week
    what is maranoia
    is it normal to feel sluggish when tapering
    phantom pains before the race, normal?

- ask: What are the phases of a plan?
  say: >-
    Base builds endurance with easy volume. Build adds threshold and race-pace work. Peak has the longest and
    most race-like sessions. The taper sheds tiredness before the race. This ordering is called periodisation.
  then: phases
  like: |
    what is periodization
    what does build phase mean
    what happens in the peak phase
    difference between base and build
    what is a training block
    explain macrocycle and mesocycle
    what does peaking mean
    how is a training plan structured
    what do base build and peak mean
    whats periodisation
    what is the build phase for
    explain the training phases
    what is peak week
    periodisation
    base build peak
    what does periodisation mean
    what happens in a peak phase
    what's a mesocycle

- ask: Which plan mode should I choose?
  say: >-
    Pyramidal is mostly easy, with some threshold and a little hard work, and suits most people. Polarized is
    80% easy and the rest hard, with little between. Linear shifts gradually from volume to intensity. Block
    concentrates on one quality for two or three weeks.
  like: |
    polarized vs pyramidal
    what is polarised training
    what does pyramidal mean
    what is block periodisation
    difference between the plan modes
    what is linear mode
    is polarized better for me
    which training model is best
    whats the difference between polarized and pyramidal
    what does polarized training mean
    explain pyramidal training
    should i use polarised or pyramidal
    what is block training
    polarized or pyramidal, which is better
    what's block periodisation

- ask: How fast can I build up?
  say: >-
    Add up to about 10% a week, with a lighter week every third or fourth, and don’t make one run more than a
    tenth longer than your longest of the last month. Raise volume or intensity, never both at once. Your plan
    keeps to that by itself.
  like: |
    what is the 10 percent rule
    how quickly can i increase mileage
    how do i safely run more
    is it ok to jump from 20 to 40 km a week
    how much should my long run go up each week
    ramping up volume without injury
    am i building too fast
    how to increase weekly distance
    how much can i increase my mileage each week
    is the 10% rule real
    how do i build mileage safely
    how fast can i add distance
    how quickly should i increase my long run
    increase mileage
    10 percent rule
    increase long run safely
    ramp up
    is the ten percent rule real
    how quickly can i increase my mileage safely
    is the ten percent rule legit
    how quickly can mileage safely increase
    Feeling great, can I just double my mileage?
    how much should the long run increase each week

- ask: How much running does a race need?
  say: >-
    As a rough guide at the peak: 20 to 30 km (12–20 miles) a week for a 5K or 10K, 30 to 50 km (20–30 miles)
    for a half, and 50 to 80 km (30–50 miles) for a marathon. More helps, as long as you build to it slowly
    and keep it up.
  like: |
    how many miles a week should you run for a marathon
    what weekly mileage do people do for a half
    is 40km a week enough for a marathon
    whats a good weekly distance
    typical mileage for 10k training
    does higher mileage make you faster
    is volume or intensity more important
    how many km per week do marathoners run
    how many miles per week do you need for a marathon
    whats a normal weekly mileage for marathon training
    how many km a week for a half marathon
    is 30 miles a week enough for a marathon
    what mileage do most people run
    what weekly mileage do you need for a marathon
    is 40k a week enough
    does more mileage always make you faster
    what weekly mileage do sub 4 runners do
    is more mileage always better

- ask: How many days a week should I run?
  say: >-
    Three runs a week are enough to improve and to finish any distance: one long, one hard and one easy. Four
    or five are better for a fast half or marathon. Keep at least one day of rest.
  like: |
    is 3 runs a week enough
    how often should i run
    can you train for a marathon on three days a week
    is running 4 times a week ok
    how many runs per week is ideal
    better to run more often or longer
    is twice a week enough to improve
    how many times a week should i run
    is running 3 days a week enough for a marathon
    should i run 5 or 6 days a week
    how many days should i be training
    whats the minimum number of runs a week
    can you train for a marathon on three runs a week
    is 5 days better than 4
    can you do a marathon on three runs a week

- ask: Do I need rest days?
  say: >-
    Take at least one rest day a week: training is the stimulus, and you get fitter while you recover.
    Walking, gentle mobility or an easy spin are fine on it. Running every day suits only people who have
    built up to it over years, with some days very short.
  like: |
    how many rest days a week do you need
    i feel guilty on rest days
    are run streaks a good idea
    why are rest days important
    can i go for a walk on my rest day
    is it bad to train 7 days a week
    should a rest day be total rest
    can i exercise on rest days
    do i really need a rest day
    is it bad to run every day
    what should i do on rest days
    can i do something light on my day off
    how many days off a week should i take
    can i skip my rest day
    is it ok to do a run streak
    rest days needed
    skip rest day
    run streak
    what to do on rest day
    i hate sitting still, would an easy jog on my rest day do any harm
    is it ok to go to the gym on a rest day
    can i swim on a rest day
    why do i need a day off
    i feel guilty when i dont train
    what should i actually do on a day off
    i feel lazy taking a day off
    is it bad to train seven days a week
    i get guilty on rest days
    i feel guilty on days off
    what should i do on a rest day
    why is rest so important
    do the pros really train every day with no day off
    how many days off a week do people need
    I get twitchy doing nothing. Are days off really needed?
    can i walk or cycle on my rest day
    why do so many athletes take mondays off

- ask: Should I train twice a day?
  say: >-
    Runners gain from doubles only beyond about 100 km (60 miles) a week, or when a day allows no longer run.
    Triathletes often have two sports in a day. Do the more important session first, leave some hours between
    if you can, and eat after the first.
  like: |
    are doubles worth it
    is it ok to run twice in one day
    two sessions on the same day which goes first
    how long between two workouts in a day
    should i swim or run first when both are on the same day
    can i do both sessions back to back
    two a days good or bad
    does the order of the days sessions matter
    should i run twice a day
    are double days a good idea
    if i have two sessions in a day how far apart should they be
    which do i do first when theres two workouts
    can i do the swim and the run one after the other
    how long should i leave between two sessions
    are doubles worthwhile for me
    how many hours between two workouts
    is it ok to swim in the morning and run at night
    what's the gap between am and pm workouts

- ask: What is the Norwegian method?
  say: >-
    It is a lot of controlled work just under threshold, in intervals, often twice in a day and checked with
    lactate tests. Elites do it on top of huge volume. What carries over is to keep threshold sessions
    controlled and easy days easy.
  like: |
    what is double threshold
    should i try norwegian singles
    how does ingebrigtsen train
    what is sub threshold training
    should i train like the pros
    whats the norwegian method
    is double threshold good for amateurs
    what are double threshold days
    what is norwegian singles

- ask: Is morning or evening better for training?
  say: >-
    Whichever you can keep up. People are a little faster late in the day, but the training effect is the
    same. Do a few long sessions at your race’s start time, warm up longer early on, and end hard work two
    hours before bed. Your plan goes by days, so the hour is yours.
  like: |
    best time of day to run
    does it matter what time i train
    is running at night bad for sleep
    why am i slower in the morning
    can i do my run in the evening instead of the morning
    how do i become a morning runner
    is 5am too early to run
    should i run before or after work
    what time should i go out for my run
    is it better to run in the morning or evening
    whats the best time of day to train
    does it matter if i run at night
    is it ok to train late in the evening
    tips for early morning runs
    should i do long runs at the same time as the race start
    can i do my swims in the morning
    what time of day should i do the session
    is running in the evening just as good
    does training late at night matter
    does time of day matter
    is it ok to run late at night
    should i train at the time my race starts
