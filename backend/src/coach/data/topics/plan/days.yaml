- ask: What is today’s session?
  unless: ^(?:do not schedule|cancel|skip|move|add|drop|remove|delete)
  then: session
  like: |
    how long is the long run this weekend
    how far is this weekends long ride
    what am i doing today
    whats on tomorrow
    today?
    tomorrow
    what have i got on saturday
    what do i have on thursday
    whats the plan for today
    anything planned for friday
    am i running tomorrow
    do i train today
    is wednesday a rest day
    do i have a run on the 14th
    what is on 12 may
    remind me what sundays session is
    how long is tomorrows run
    how far is my long run this week
    how far am i running on sunday
    when is my long run
    what day is the long ride
    when is my next swim
    whats my next session
    what is next
    whats coming up
    when are my next intervals
    when is my next hard session
    what does the weekend look like
    whats on this weekend
    how long is saturdays ride
    do i have strength this week
    which day is the tempo
    todays workout please
    just woke up, what do you have for me this morning
    need to plan my evening, how long will tonights session take
    what am i meant to be doing tmrw
    is there a swim on friday
    when do i next have a brick
    when is my first brick session
    when do intervals start in my plan
    when does marathon pace work begin
    when is my first open water swim
    how many km is todays run
    whats the long run next weekend
    how long is next weeks long run
    what do i run the day before the race
    whats scheduled for next tuesday
    is tomorrow hard or easy
    do i have anything hard tomorrow
    am i off on friday
    any hills coming up in the plan
    when do i next ride
    what is my long run on 9 may
    how many metres is the swim tomorrow
    do i have gym today
    what training is on for tonight
    whats my workout today
    what do i have tomorrow
    what am i running today
    whats todays run
    whats on the plan for thursday
    what should i do today
    what training do i have tonight
    do i have anything on today
    is there a run tomorrow
    how long is my long run this weekend
    when's my next long run
    what's saturday
    whats sunday's long run
    how long do i need for tomorrow
    what's the session on wednesday
    is today a rest day
    is tomorrow a rest day
    when do i swim next
    when is my next bike ride
    when is my next tempo run
    whats my next hard workout
    what day are intervals this week
    how far is sundays run
    how many miles is my long run
    whats tomorrow look like
    what's next on the plan
    do i run on friday
    what have i got this weekend
    what is planned for april 14
    what am i doing on the 3rd of june
    when do i start doing speed work
    when are hills in my plan
    when's my next strength session
    how long is today's swim
    what distance is tomorrow
    when does race pace training start
    when do i get my first tempo
    remind me whats on today
    morning! whats on the menu today
    what do i have after tomorrow
    how long is the long ride this week
    whats my long run in 3 weeks
    do i have a brick this week
    which days do i swim this week
    what days am i running this week
    morning, just checking what ive got on today
    cant remember what tomorrow is, can you tell me
    wat do i have 2day
    whats on tmrw
    i need to book the pool, when are my swims this week
    trying to plan the weekend, how long is the long run
    what's my run on thursday
    how long will sunday take
    whats the workout tonight
    is there anything on monday
    what's today
    what am i doing saturday and sunday
    when's the next interval session
    what's my first session next week
    do i have a long run this weekend
    when are the first bricks
    when does speed work start
    what pace is tomorrow's run
    what watts today
    how fast today
    what's the target pace for today's intervals
    how many reps tomorrow
    when is my next easy run
    what's the plan for the day after tomorrow
    do i have saturday off
    tomorrow is a rest day right
    am i running tonight
    anything on thursday
    what am i meant to be doing this evening
    how far is the long run this weekend
    whats my next workout
    is there a brick this week
    what day is strength
    when is my first brick
    whats the session on 12 may
    how long will tomorrow take
    whats planned the day before the race
    which day is the hard session this week
    when do marathon pace runs start
    which are my hard days this week
    when is my next quality session
    whats the hardest session this week
    what is my long run next weekend
    which days do i swim
    what days am i lifting
    do i have two sessions tomorrow
    is tomorrow easy or hard
    what does the warm up look like today
    what kit do i need for todays strength
    whats the main set in tomorrows swim
    ok what about my session today
    what about my run tomorrow
    what is on tomorrow why
    what have i got three days before the race
    when is the long run
    what day is my long run
    when is my long ride
    when do i do my long run
    what have you got for me today
    anything on tomorrow?
    remind me what sunday is
    am i swimming on friday
    when's my next hard session
    what am i meant to be doing on 12 may
    how long is tomorrows ride
    whats the plan the day before the race
    when do i next get in the pool
    is there a brick this weekend
    what's after today
    whens the first open water swim
    should i bring my gym kit to work tomorrow
    do i need the bike on thursday
    will i need to book a lane for friday
    my partner is asking how long im out on saturday
    how much time do i need to set aside tomorrow
    how many hours is this weekend
    trying to plan my evening, is there anything tonight
    are there any track sessions in the programme
    does my plan have any tempo runs in it
    is there any hill work scheduled
    have i got open water swims at any point
    whats on two weeks from now
    what am i doing a month from today
    whats scheduled in 10 days
    am i running the day before the marathon
    what have you got me doing two days before the race
    do i train on the saturday before my race
    todays workout?
    tonight's session pls
    sunday's long run distance?
    what does thursday hold
    whats on the menu today
    what torture have you got lined up for tomorrow
    morning! what are we doing
    anything planned for good friday
    is it a run or a ride tomorrow
    is saturday a double day
    which day are the intervals this week
    what day is the long one
    when am i next on the bike
    when is my next gym day
    whats up next
    next session?
    when do the race pace runs begin
    how many miles tomorrow
    how many metres in fridays swim
    ive got a party on 8 may, whats the training that day
    i might go out saturday night, how big is sunday
    what do i have on the 3rd
    whats the long ride next weekend
    what is my weekend looking like
    i forget, is it tempo today or tomorrow
    at the pool now, whats the set
    about to head out, what is it today
    what did you put on friday
    do i have anything this evening
    is there a swim in the next few days
    when do i run next
    whats on the weekend of 8 may
    is there anything on the 1st of may
    what am i down for on monday
    do i swim today
    got a run tomorrow?
    what sort of session is thursday
    how far am i riding saturday
    when is my next threshold run
    whats the workout on 2 june
    whats my next long run
    whens my next tempo
    how long is the long run three weeks out from the race
    when is my next fartlek
    ok and what have i got on friday
    and what am i doing saturday
    wots on tonite
    packing my bag for tomorrow, do i need swim stuff
    do i need to take my running kit to work tomorrow
    should i charge my bike lights, am i riding tomorrow
    anything on the cards for saturday
    do i need my swim bag tomorrow
    how much time should i set aside on sunday
    am i on the bike or running thursday
    what am i in for tomorrow morning
    remind me what tuesday holds
    is there a gym session friday
    whats the damage this sunday
    how long is the long run on may 16
    what's down for the 9th of april
    next hard workout is when
    my wife wants to know how long i'm out on saturday
    whats the long run three weeks before the race
    what is my final workout before race day
    when's the first brick
    do i have hills coming up
    when do open water swims begin in my plan
    when is my first run with marathon pace in it
    should i be running today or resting
    just woke up, what's the workout
    how many km tomorrow
    what have you lined up for the weekend
    my birthday is 12 may, what's on that day
    which day is the long ride this week
    what do i do the day before my race
    is friday free
    what is left for today
    how much time should i block out this weekend
    trying to plan my weekend, how long will training take
    need to book a babysitter, when's my next long session
    can you tell me if there's running on the 3rd of may
    have i got anything big on saturday
    i'm at the gym now, what am i supposed to be doing
    friends want dinner thursday, is that a heavy day
    is it a swim day
    shoes are on. tell me what i'm doing
    lay out the weekend for me, friday to monday
    if i head out at 7 on sunday when will i be home
    right, hit me with it. today?
    what pain awaits me tomorrow
    what's on the menu this evening
    orders for today, boss
    what's the agenda saturday
    list thursday to sunday for me
    got a party friday night, what's waiting for me the next morning
    will tomorrow fit in a lunch hour
    is thursday a short one
    do i need to book a lane this week, which day
    how early do i have to get up for saturday's ride
    what does may 3rd hold
    my mum visits on the 18th, am i training then
    have i got a workout on 1 june
    am i due a run
    which sport is it tomorrow
    when's gym next
    next tempo is on which day
    when am i next doing intervals
    is there a long run this weekend
    what distance is sunday
    am i doing anything the day before the race
    when do bricks start for me
    date of my next brick
    will there be any track sessions in my plan
    is there any yoga scheduled
    what's first up next week
    i've lost track, what am i supposed to do today
    todays workout pls
    whats tomorrow looking like
    anything else today after the swim
    does my plan include sweet spot work
    have i got a run the day before my marathon
    do i have any strides this week
    am i swimming at all before sunday
    what is scheduled two days before the race
    how long's tomorrow's
    is sunday's run longer than 20k
    how long do i ride on 15 may
    what's the plan for this evening
    what kind of run is friday
    do i have a brick this weekend
    what would i miss if i was away on the 10th
    Morning! What's on the docket?
    Kettle's on, remind me what I've got today
    Wife's asking if I'm training Saturday morning. Am I?
    About to leave the office. What's tonight's session?
    I've a dentist appointment on the 14th, is that a training day?
    Do I need to set an alarm for a run tomorrow
    Should I bring my goggles to work on Friday
    what's sunday's mileage
    next ride?
    Peek ahead to June 5th for me
    Anything I need to do today
    is there owt on tomorrow
    Will I be running on my birthday, May 9
    How long will I be gone on Saturday
    Just checking, tomorrow is a run day?
    When will I next be on the turbo
    what's my workout the day after tomorrow
    Is Tuesday intervals or tempo
    When's the next time I lift
    What does the bank holiday Monday have
    whats my long run this week
    how big is this saturday's ride
    When am I next running long
    Do I have to train today
    don't change anything, i only want to know if sunday is a hard one

- ask: Talk me through today’s session
  then: session
  like: |
    what pace for todays run
    how fast should i do tomorrows intervals
    what are the steps for thursdays workout
    explain todays session
    break down tomorrows ride for me
    what power should i hold on saturdays ride
    how many reps today
    whats the recovery between the reps today
    what exercises are in todays strength
    what is the main set for tomorrows swim
    what heart rate for todays run
    target pace for tonights tempo
    how hard should today be
    what zone is tomorrows run
    details of fridays session
    can you explain the run on thursday
    what do i actually do in the mobility session
    what watts for the intervals tomorrow
    how do i do todays workout
    what pace should sundays long run be
    what is the warm up for today
    whats in the gym session on tuesday
    i dont understand todays workout
    what speed do i set the treadmill to for todays session
    why am i doing hills today
    whats the purpose of tomorrows session
    why wednesdays run
    what is todays workout for
    why is todays run so short
    why did todays session change
    any tips for tomorrows session
    what effort for the climbs on thursday
    how long are the efforts today
    what pace are the 400s today
    what pace should i run today
    how fast should todays run be
    what are today's intervals exactly
    what pace for tomorrows easy run
    how many intervals do i have today
    what power for today's ride
    walk me through tomorrow's workout
    what does today's session involve
    how much rest between reps in todays session
    what's the structure of thursday's run
    what target for the tempo tomorrow
    what watts should i do on saturday
    what's in today's strength workout
    what are the sets in tomorrow's swim
    why do i have intervals today
    what's the point of today's run
    what hr should i keep on sunday's run
    how fast are the reps tonight
    what pace should i do my long run at this weekend
    explain thursdays fartlek
    what zone should tomorrows ride be in
    describe the next session
    how should today's run feel
    why is there a long run on sunday
    what exercises do i have today
    how hard is tomorrows session
    whats the point of tomorrows workout
    break down thursdays session for me
    whats the main set in fridays swim
    how long are the recoveries tomorrow
    whats the warm up for today
    why am i doing hills tomorrow
    what is thursdays session supposed to achieve
    how hard should tomorrows efforts be
    what pace are the reps on tuesday
    what exercises are in fridays strength
    what should i focus on in tonights swim
    what power for tomorrows intervals
    any tips for sundays session
    how do i execute todays run
    why is sundays run so long
    why is tomorrow so short
    why have i got a swim today
    what zone is todays ride
    what is fridays session for
    what's the thinking behind my next hard workout
    what's the purpose of my next key session
    what are the recoveries in thursday's workout
    break down saturday's ride for me
    whats the idea behind tomorrow's session
    which exercises are in friday's strength
    how hard is tomorrow supposed to feel
    why have i got hills on thursday
    i don't understand today's swim set
    how long is the warm up tomorrow
    what watts for tonight's turbo
    give me the details of my next interval session
    what numbers am i holding in the session
    what are the targets in the session
    how is the session structured
    spell out the main set of my next swim so i can write it on my bottle
    read me the steps for tomorrow
    how much rest do i get between the reps on tuesday
    what exactly do i do in the gym on friday
    what's thursday's run trying to achieve
    any pointers for tomorrow's workout
    how long are the efforts in my next hill session
    what's the aim of today's ride
    what effort is sunday meant to be
    why this workout today
    I don't get what 3 x 9 min means in tomorrow's run
    Can you explain Tuesday's workout in simple terms
    What should I focus on in today's swim
    How should I approach Sunday's run
    Is tomorrow going to hurt
    Which zone is Saturday's ride in
    What's the point of the cadence session today
    what drills are in today's swim
    What kit do I need for Friday's strength session

- ask: When is my next rest day?
  then: restDay
  like: |
    when do i get a day off
    next rest day?
    which days am i off this week
    do i have a rest day this week
    when can i rest next
    what day is my rest day
    how many rest days do i have
    am i getting any days off next week
    when is my next free day
    which day has no training
    whens my next day off
    what days are rest days
    do i get a rest day soon
    which day do i rest this week
    when do i have nothing planned
    is there a rest day next week
    how many rest days do i have each week
    which days are my rest days
    which days am i resting this week
    any days off coming up
    when can i put my feet up
    how many rest days do i get this week
    which day is free next week
    whats my next day without training
    when do i get a break
    which days am i off next week
    have i got any days with nothing on
    how many rest days this week
    when can i have a lie in
    is there a day off before sunday
    which days am i free next week, trying to book dinner
    what evenings are clear of training
    when's my next day of doing nothing
    do i get a rest this week
    which day has no session
    when am i not training

- ask: How does my week look?
  unless: did i
  then: week
  like: |
    whats on this week
    show me my week
    this weeks plan
    what does next week look like
    give me an overview of the week
    whats left this week
    what have i still got to do this week
    how many hours am i training this week
    how many km are planned this week
    whats my mileage next week
    how many sessions this week
    how many runs do i have next week
    summarise the week ahead
    what about next week
    my schedule please
    whats the week of 10 may like
    what does week 12 look like
    what am i doing in three weeks
    show me race week
    what is planned the week before the race
    how many hard sessions are there this week
    how much swimming is there this week
    how many hours on the bike next week
    is next week heavier than this one
    list my workouts for the next 7 days
    what are the key sessions this week
    weekly total planned
    what does the first week of june look like
    whats the training for the week after next
    how many miles am i down for this week
    why is this week so light
    why is next week smaller
    why has my volume dropped this week
    why only 4 hours this week
    is this a big week
    what is the focus this week
    my week
    how much time do i need for training next week
    whats in the last week before my marathon
    what does my week look like
    whats the plan this week
    what's on next week
    show me next week
    run me through this week
    what's the rest of the week
    how many miles this week
    how many hours is next week
    how much training do i have this week
    what's my total for this week planned
    whats coming up this week
    can i see the schedule
    what sessions are left this week
    how many runs this week
    how many swims do i have this week
    what does the week of june 14 look like
    what will i be doing in week 10
    what does race week look like
    what's planned two weeks from now
    is next week harder
    why is this week easier than last week
    why is next week so big
    how far am i running this week in total
    give me the week
    whats my weekly mileage at the moment
    what have i got over the next few days
    how much cycling next week
    how many hard days this week
    can you list everything i've got this week
    give me a summary of next week's training
    what does the rest of my week look like
    how much running is there this week
    how many hours this week
    whats this weeks mileage
    what have i got lined up next week
    how heavy is next week
    what's the week of april 19 looking like
    how many sessions do i have left this week
    what's planned for the last week of june
    how many km next week
    what's the plan for race week
    how is this week divided between swim bike and run
    how much of each sport do i have this week
    how many swims this week
    how many km this week
    how many sessions are left this week
    how many hard sessions do i have this week
    why is this week lighter
    whats the total for the week
    what does the week of 10 may hold
    whats this weeks total
    how many runs do i have each week
    how many days am i training this week
    weekly hours planned?
    how much training is planned this week
    how many rides this week
    how does next week compare with this one
    is next week bigger
    how much of my week is easy versus hard
    how many strength sessions a week do i have
    what are my miles this week
    how many days a week does my plan have me running
    how much will i be running a week in june
    how far do i swim this week
    any double days this week
    whats planned for the week after the race
    how many metres of swimming next week
    are there any hard sessions left before the weekend
    can you give me a summary of this week
    run me through the rest of the week
    give me next weeks schedule
    how many km am i down for this week
    how many sessions next week
    whats the week of may 10 like
    is next week harder than this one
    how many hours of training are planned next week
    thinking about a mini break, how heavy is the week of 19 april
    whats the mileage for next week
    total hours planned this week?
    how are my hours shared out across the sports
    how much of my week is cycling
    how many hard sessions have i got this week
    run me through the next seven days
    week overview
    show me week 9
    how does the first week of may look
    whats in the last week before the race
    how does next week compare with this week
    how many times am i running next week
    lay out my week day by day
    how much swimming is planned this week
    whats the week after next like
    next 3 days?
    whats on over the next few days
    how much of my training is on the bike
    what share of my plan is swimming
    what does easter week look like
    how many km this week in total on the plan
    how many days am i training next week
    whats on for the rest of the week
    what do i do in race week
    what training is there in the final week
    how is my time split between the sports
    what is the week of 26 april like
    what is my weekly mileage at the moment
    how many km a week am i on
    whats my final workout before the race
    how many days a week am i running
    give me a rundown of the rest of the week
    can you give me a summary of whats left this week
    talk me through the week beginning 12 april
    walk me through the week commencing may 3
    what do the last seven days before the race look like for me
    how many hours are planned for april
    total distance planned next month
    how much swimming is scheduled in may
    what does april look like
    how many km will i run in june
    how many sessions remain before monday
    give me the rundown for the coming week
    how many swims next week
    what's race week look like
    show the week beginning 19 april
    how much riding have i got to do this week
    which are the hard days next week
    how is this week split between swim bike and run
    lay out the next seven days
    how many hours in week 10
    how much training is left this month
    give me a rough picture of may
    overview of april please
    what's coming in june
    how busy is next month
    w/c 10 may, what's in store
    week of april 26 please
    what have you got planned for me next week
    how heavy is the week after next
    summary of this week's sessions
    how many runs do i have left this week
    what's the total time for next week
    how many km of running next week
    how many rides are planned this week
    what's the schedule until sunday
    what will may's volume be
    how many hours am i training in june
    what's in the final week
    second week of may, what's planned
    how many bike hours in april
    preview next week for me
    how much strength work is in my plan
    whats planned between now and sunday
    Meal prepping. What does the week ahead involve?
    I need to sort childcare, can you list next week's training
    Am I doing more or less next week
    how much is left to do before the week's out
    What's the damage for the week of 17 May
    next 7 days?
    week at a glance
    Is next week a big one
    what's my mileage for this week
    How many metres of swimming this week
    How much time on the bike next week
    What's planned for the rest of the month
    How many hours does May add up to
    How many sessions are there in April
    what's the week before the race like
    send me the week
    how do my hours get divided between the sports

- ask: When is my next deload?
  then: deload
  like: |
    when is my next easy week
    is this a recovery week
    when do i get a lighter week
    next down week?
    is next week a deload
    how long until a rest week
    when is the next cutback
    when does it ease off
    which weeks are recovery weeks in my plan
    im knackered, when is the next easier week coming
    how often are my deloads
    whens my next recovery week
    is this week a deload
    when is the next rest week
    when do i get a break in the plan
    how many weeks until my next easy week
    is next week an easy week
    when's the next lighter week
    when do things ease off a bit
    is next week a down week
    how long until an easy week
    am i due a cutback soon
    which weeks are the recovery weeks
    is this week meant to be lighter
    when do i get a breather
    how many weeks til things ease off
    when does the plan back off next
    am i in a recovery week right now
    list my cutback weeks
    any lighter weeks in may
    which april week is the lightest, might book a getaway
    when's the next quiet week in the plan
    which weeks are my easy ones
    how often do my recovery weeks come
    when do i get a breather from the big weeks
    I'm flagging. How long until an easier week?
    Is there any let up soon
    When does the load drop next
    Is the week of 12 April a recovery week
    next rest week?

- ask: When does the taper begin?
  then: taper
  like: |
    when do i start tapering
    what date is my taper
    how long is my taper
    when do i begin winding down for the race
    how many weeks until taper
    am i tapering yet
    what does my taper look like
    which week does the taper kick in
    when does the taper start
    when is my taper
    when do i taper
    how many weeks of taper do i have
    when does my mileage start dropping before the race
    what date does tapering begin
    how many hours will i train in my taper
    how much running is in my taper weeks
    what date do i start tapering
    when do i start winding down for the race
    how many weeks of taper have you given me
    how much does my volume drop before race day
    how many weeks is my taper
    what date do i start winding down
    how much will i be training in my taper
    how long until i get to taper
    When do I get to put my feet up before the race
    Which week does tapering kick off
    is my taper two weeks or three

- ask: Which phase am I in?
  then: phases
  like: |
    what phase is this
    am i still in base
    when does the build phase start
    when does it get harder
    give me an overview of my whole plan
    what week of the plan am i on
    how many weeks is my plan
    when does peak training begin
    outline the season for me
    how does my training progress from here
    how far through the plan am i
    what block am i in now
    when does base end
    what do the next few months look like
    what phase am i in
    what training phase is it now
    when does build start
    when do i move out of base
    what week am i in
    how is my plan structured
    how long is the base phase
    when does the hard training start
    show me the whole plan
    when is the peak phase
    how many weeks have i done
    when did my plan begin
    how many weeks long is my plan
    when does the build start
    what week of the plan is this
    which week number are we on
    how many weeks in am i
    give me an overview of the whole plan
    whats the roadmap between now and june
    outline my season
    how is my plan structured from here to the race
    what block comes after this one
    when does peak training start
    how many weeks long is the whole programme
    zoom out, what do the next three months look like
    are we halfway yet
    where am i in the programme
    what is the focus of this block
    whats next after this phase
    whats the big picture
    give me the overall shape of training until the race
    how long is my plan
    how many weeks is this programme in total
    what block comes after this
    how many weeks have i done so far
    when do we get to the race specific stuff
    what week number is this
    when does it start getting serious
    what's the focus of this block
    am i halfway through yet
    how much of the plan is behind me
    how long is the whole programme
    when does the speed phase kick in
    what stage of training is this

- ask: What is my peak week?
  then: biggestWeek
  like: |
    when is my heaviest week
    whats the most hours i will do in a week
    what is my peak mileage
    highest volume week in my plan
    how big does the training get
    whats the max weekly distance in the plan
    which week is the hardest
    how many km a week will i get up to
    when does my volume peak
    what will my biggest training week be
    whats my peak week
    when is my highest mileage week
    how many hours is my biggest week
    what's the most i'll run in a week
    when is the hardest week of the plan
    what does my mileage peak at
    how high do the hours go
    whats the most hours ill have to do in a week
    how high does my mileage get
    when is the toughest week
    which week is the hardest of the plan
    what will my max weekly km be
    whats the top weekly volume i reach
    when does training peak and how many hours
    how bad does it get at the peak
    what does my mileage top out at
    most hours i'll do in a week
    when is the training at its heaviest
    how high does the volume go
    which week should i dread
    what's the most km i'll run in a week
    which is my hardest week
    when is my highest volume week

- ask: What is my longest session?
  then: longest
  unless: last session, weeks? out
  like: |
    whats the longest run in my plan
    how far is my longest long run
    when is my longest ride
    how long do the long runs get
    do i ever run 30k in this plan
    will i ride 90km before race day
    whats the furthest i will run before the marathon
    when is my last long run
    how many runs over 18 miles do i have
    longest swim in the plan?
    does my plan go up to 20 miles
    when is the big 32k run
    how long will my longest bike be
    when do i first run 2 hours
    list my long runs
    how do my long runs build up
    will i swim the full distance in my plan
    when will i hit half marathon distance in training
    is there a 3 hour run in there
    what does my long run peak at
    whats my longest run
    when is my longest run
    how long will my longest run be
    how far does the long run go
    do i have a 20 miler in the plan
    what's the longest ride in my plan
    when do i do my longest long run
    how many 30k runs are there
    will i run a half marathon distance before the race
    whats the longest i'll swim
    when's the last big long run
    how long does the long ride get
    do i ever ride 100k
    what is the max long run
    how far will i have run before race day
    show me all my long runs until the race
    how long is my longest run and when is it
    what's the longest long run you have me doing
    does the plan have me running 20 miles
    will there be a 32k
    how far do the long runs go up to
    whats the longest bike ride before the race
    when is my peak long run
    do i get up to 3 hours
    list my upcoming long runs
    what are my long runs over the next few weeks
    how do my long runs progress
    show all the long rides
    long run schedule please
    how far do the long runs go
    when do i first run 30k
    when is my first 3 hour ride
    do i ever ride the full 90k
    how many 20 milers do i have
    when do i hit half marathon distance in training
    how long does the long run get
    how many long runs do i have left
    whats the longest run coming up in april
    do i ever ride the full 90k in training
    how many runs over 30k are there
    whats the biggest ride in the plan
    furthest swim ill do before the race?
    will i swim the race distance in training
    do i have any 4 hour rides
    whats my big run and what date
    when do i hit 30k for the first time
    how does my long run progress
    show me all my long rides
    is there a 20 miler in there
    whats the max distance you will have me run
    how long do the swims get
    whats the longest day in my plan
    how many long rides before the race
    whats the most time ill be on my feet in training
    when's the monster ride, the biggest one i mean
    longest brick in my plan
    what's my longest brick and when
    what's my biggest brick
    how long does the longest brick get
    when is my longest bike run session
    do i ever run 20 miles
    will i ride the full 90k before race day
    when's the big one
    when do i first go past half marathon distance
    do i swim the race distance at any point
    max time on the bike in this plan
    when is my last really long run
    how many three hour rides are there
    how many more long runs have i got to get through
    how many long rides are left
    will any of my runs take more than three hours
    how does my long run grow between here and june
    how do the long rides progress
    what's the peak long run distance
    what's the most i'll have to swim in one session
    how many 20 milers do i get
    what's the scariest session in the plan
    what day is my 3 hour run
    when do i run my first 20 miler
    How bad do the long runs get?
    Dreading the biggest run. When is it?
    What distance do I peak at on Sundays
    Does the plan take me to 35k
    max ride duration?
    Will I ever have to swim 3k
    What's the top long ride and which date
    Do I get a four hour ride
    show me every long run until the race
    how many runs of 25k or more are in the schedule
    what date is the last big run before i wind down

- ask: When is my next test?
  then: nextTest
  like: |
    do i have a fitness test coming
    when do i retest my ftp
    is there a time trial in my plan
    when is my css test
    when will i be tested again
    next threshold test date
    when's my next ftp test
    do i have a test soon
    when will you test my fitness
    is there a threshold test planned
    when do we retest ftp
    when will my zones be checked again
    next css test date

- ask: When is my race?
  then: countdown
  like: |
    how many days until my race
    how many weeks to go
    how long until the marathon
    what date is my race
    countdown
    which race am i training for
    how long have i got left to train
    what day is the triathlon
    weeks left till race day
    remind me when my event is
    how far away is race day
    what races do i have in the plan
    do i have any tune up races scheduled
    when is my tune up
    how long until race day
    how many weeks until my marathon
    when is the race again
    how many days to go
    whats my race date
    how many weeks left
    when's my 70.3
    what am i training for
    how much time until the big day
    days till race?
    is my race on 1 august
    my race is on the 25th right
    how many long runs until race day, and when is it
    do i have any tune up races planned
    what race am i training for
    do i have any other races before the big one
    which races are in my calendar
    how long have i got till the big day
    days left until the marathon?
    what date did i put for the race
    how many sleeps
    how far off is race day
    which races have i got in the calendar
    is it 12 or 13 weeks now
    how much time do i have left to train
    is there a tune up in my plan
    do i have a half marathon scheduled
    any practice races in there
    how many sleeps to go
    weeks left?
    how long have i got until the big day
    what day of the week is my race
    have i got any races before the main one
    how many training weeks remain
    countdown please
    how many weekends until the marathon
    what date is my 70.3
    is there a half marathon in my plan
    do i have any tune up races booked

- ask: What are my settings?
  then: settings
  like: |
    how many hours a week is my plan set to
    which days am i available
    what plan mode am i on
    what weight do you have for me
    what days do i train
    what is my long run day
    show my profile
    how much time did i say i have on tuesdays
    what equipment do you think i have
    what are my weekly hours
    what do you know about me
    how many hours am i set to
    what are my available days
    what's my weight in the app
    which plan mode do i have
    what did i put for my weekly hours
    how many days a week am i training
    which plan mode am i on
    is my plan pyramidal
    am i on the polarized plan
    what type of plan is this
    how many hours a week am i set to
    what max hr do you have
    what day is set for my long run
    what equipment did i say i have
    which day is my long run set to
    what days did i say i could train
    is strength switched on
    what equipment have you got me down for
    whats my availability set as
    how many hours a week did i tell you
    which day is set as my long day
    what days have you got me as available
    what are my weekly hours set to
    which days am i set to train

- ask: Why is my plan as it is?
  say: >-
    Your weekly hours and free days set the size of each week. About four fifths of it is easy, long sessions
    grow by a tenth at a time towards what the race demands, and some weeks are lighter on purpose.
  then: week
  like: |
    why is my long run not longer yet
    why do i only have 4 runs
    why so little speedwork
    why is there so much easy running in my plan
    why are there no intervals next week
    why is my mileage so low
    why so much cycling
    why only two swims
    why isnt my volume going up
    why so much biking
    why am i only running four days
    why is there so little speed work in my plan
    why only two swims a week
    why do i have two sessions on some days
    whats the thinking behind my plan
    why is my volume so low
    why so much easy running in my schedule
    why is my swim volume so low
    why have i only got four runs a week
    why is this week so much bigger than last
    how come there's so much cycling in my plan
