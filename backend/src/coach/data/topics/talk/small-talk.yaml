- ask: What can you do?
  say: >-
    I can tell you about any day or week of your plan, your paces, your progress and your race, and answer common
    questions on training, racing, fuelling and kit. I can also change the plan: move, swap, shorten, skip, add or log
    a session, mark days off and travel, and set your hours, habits, races and goal time. Nothing changes until you
    tap Apply. I am software, and no doctor.
  then: starters
  like: |
    help
    what can i ask you
    how does this chat work
    what are you able to help with
    are you a real person
    are you an ai
    what kind of things can you change
    how do i use you
    are you chatgpt
    what can you help me with
    what do you do
    what can i ask
    how can you help me
    are you a bot
    what are your features
    what sort of things can i ask

- ask: Hello
  say: Hello. What can I do for you?
  then: starters
  like: |
    hi
    hey coach
    good morning
    hello there
    yo
    hiya
    evening
    how are you
    hey, hows it going
    morning coach
    hey
    hi coach
    hello coach
    good evening
    hi there
    whats up
    good afternoon
    hey there coach, how are you
    afternoon
    you there?
    how's your day going
    you alright coach
    evening, how are things
    how are you doing today
    happy easter
    merry christmas coach
    happy friday

- ask: Thanks
  then: thanks
  like: |
    thank you
    cheers
    great thanks
    ok
    got it
    cool
    perfect
    good to know
    that helps
    see you tomorrow
    makes sense
    nice one
    awesome, thanks coach
    will do
    sounds good
    yes
    brilliant, appreciate it
    thanks coach
    thanks a lot
    ok thanks
    great
    thank you so much
    ok cool
    alright
    thanks, that's helpful
    understood
    love it
    see you later
    ok got it thanks
    sure
    go on then
    sweet, use that
    im game
    do it
    yes please
    ok go for it
    brilliant, ta
    great stuff thank you
    that makes sense
    perfect, got it
    appreciate it coach
    lol
    haha
    fair enough
    youre the best
    youre a star
    youre a great coach
    love this app
    great, that makes sense
    perfect, thank you so much
    ah i see

- ask: Leave my plan as it is
  unless: ^(?:move|add|book|cancel) my
  then: keep
  like: |
    dont move my long run
    do not cancel tomorrow
    no need for a day off tomorrow
    dont give me friday off, im fine
    never move my long run to saturday
    do not mark friday off
    leave everything as is
    keep the plan the same
    dont change anything
    im busy but ill get it done today
    no
    never mind
    forget it
    dont shorten it
    i dont want to skip today
    no thanks
    keep sunday as it is
    ive got thursday off work
    i have a 2 hour meeting tomorrow
    have to be home by 10:15 on sunday
    my sister is away on friday
    my son is sick
    i was ill last month
    before the injury i had my eye on 3:30
    52:10 today, so close
    my heart is set on this race
    the hills left me out of breath
    i got my flu jab today
    no chest pain
    i am in training until march
    ive done my homework
    you've twisted my arm
    im off to run tomorrow morning
    i had covid in january
    i was injured last year
    i broke my ankle two years ago
    i used to train 12 hours a week
    my ftp used to be 300
    i usually run about 30k a week
    i work 50 hours a week
    ill do my run tonight
    havent done todays session yet
    going to run after work
    im not tired
    changed my mind, leave it
    dont touch anything
    on second thoughts ill keep it
    forget i asked
    im not changing my goal
    forget it, the trip is off
    no changes, just asking
    happy with the schedule as is
    i don't want a day off
    i'm only venting, don't change anything
    keep my goal where it is
    no need to move anything
    i'll stick with the plan

- ask: What about Friday?
  then: again
  unless: what (?:have|am|do) i
  like: |
    and tomorrow?
    what about thursday
    actually friday
    sorry i meant saturday
    and sunday
    how about wednesday instead
    no, tuesday
    and the week after
    and last week?
    in miles?
    and in km
    what about on the bike
    and for swimming
    make that 30
    what about 10 hours
    and for a half
    what about the 10k
    and if its 30 degrees
    oops i meant the 14th
    and the day after
    what is that per mile
    what about saturday
    and friday?
    and next week
    how about tomorrow
    what about in miles
    and on sunday?
    no i meant thursday
    and the bike?
    what about the swim
    and for 10k?
    what about 8 hours
    and 3:50?
    and the one after that
    ok and wednesday
    per mile?
    and yesterday
    make it saturday instead
    and tempo?
    what about intervals
    how fast?
    how long?
    how far?
    at what pace
    and saturday too
    and tomorrow as well
    and in watts?
    and heart rate?
    what about next month
    and the week before
    and the long run?
    or sunday
    in kilometres please
    and for the run
    wait, wednesday
    why
    why is that
    how come
    sorry its the 9th of june
    no its on 3 may
    and after?
    what about during
    and the one after?
    and the following week
    and the week after that
    what about the one before
    and next?
    and on the run

- ask: Tell me more
  say: Which part shall I explain? Name it in a full question, such as “what is a tempo run?”.
  then: decline
  like: |
    can you explain more
    what do you mean
    i dont understand
    more detail please

- ask: That went well
  unless: not(?! believe), hurts?, pain, sore, sick, ill, awful, bad, terrible
  say: >-
    Good to hear. Enjoy it, and keep the easy days easy: steady weeks are what bring the gains.
  like: |
    great run today
    i nailed that session
    really enjoyed this mornings run
    that long run felt amazing
    sunday went brilliantly
    so proud of myself
    best run ive had in ages
    felt like i was flying yesterday
    loved those intervals
    the tempo felt really good
    that was my longest run ever
    legs felt great on the ride
    swim finally clicked
    just got new shoes
    my new wetsuit came today
    picked up my new watch
    training is going really well
    im really enjoying this
    feeling confident about the race
    what a beautiful morning for a run
    yesterday was easier than i expected
    had a cracking week
    first time i ran 10 miles without stopping
    chuffed with that
    lost 2kg this month, pleased
    bought myself a bike!
    i felt so good on tuesday
    loving the plan so far
    my partner has taken up running as well
    my kids came to cheer me on
    never thought id be training for a marathon
    still cant believe i signed up for this
    saw a deer on my run
    gorgeous sunrise out there
    im actually starting to enjoy running
    my friend is doing the race with me
    feeling fitter already
    this app is great
    youre a good coach
    things are going well
    the new shoes feel amazing
    met some nice people at the club
    hills are getting easier
    what a lovely day
    really happy with how last week went
    my dog loved the run
    starting to feel like a real runner
    im raising money for charity
    feeling motivated this week
    that was fun
    so glad i went out
    the sun is finally out
    legs are feeling good lately
    im buzzing after that
    easy runs finally feel easy
    i love riding my bike
    my family is coming to watch the race
    nearly bailed this morning but so glad i went
    almost didnt go out and it turned out great
    new bike day
    just got new shoes and i love them
    first time i swam without stopping!
    feeling really positive about it all
    what a beautiful morning for it
    so proud of myself this week
    really enjoying the training
    cant wait for race day
    i think im starting to like running
    smashed it today
    nailed that session
    crushed my run this morning
    best run in ages
    loved that session
    gorgeous sunrise on the run this morning
    feeling really good about training
    i'm actually enjoying this
    new shoes arrived and they're lovely
    nearly bailed on yesterday's run but so glad i didn't
    didn't want to go but felt brilliant after
    proud of myself this week
    Best run in ages today
    I feel like a proper runner now
    Lovely morning for it
    Saw lambs on my ride
    That swim actually felt good for once

- ask: Here I go
  say: Good luck, and enjoy it. Start gently.
  like: |
    wish me luck
    off out for my run now
    about to start the intervals
    lacing up
    here goes
    lets do this
    race day tomorrow, so excited
    on my way to the pool
    just about to head out
    cant wait for the long run
    bring on sunday
    looking forward to tonights session
    ready to smash it
    so excited for the race
    i am off to run now
    heading off to the pool now
    off for my ride
    i cant wait for sunday
    right, shoes on
    going out in a bit
    time to get it done
    off to the track
    ok lets go
    right, lacing up
    off to the pool now
    sunday's long run is going to be fun
    can't believe i have to ride 3 hours on saturday
    bring on tomorrow's hills

- ask: Pause my plan
  say: >-
    If you are sick or injured, say so, and I can pause the plan until you are well. For any other break, give
    me the dates, as in “no training from 3 to 10 May”.
  like: |
    can i put training on hold
    pause everything for a while
    freeze the plan
    i need to stop training for a bit

- ask: Goodbye
  say: >-
    Bye for now. Rest well.
  like: |
    night night
    bye
    goodnight
    good night coach
    speak later
    off to bed
    thats all for now
    catch you later
    ok goodnight
    ok gotta go, ttyl
    off to bed now

- ask: Who are you?
  say: >-
    I am the app’s coach: software, with no name and no person behind it. I go by your plan and what you have
    done.
  like: |
    do you have a name
    whats your name
    what should i call you
    who made you
    have you ever run a marathon
    do you run yourself
    who am i talking to
    how old are you
    can i speak to a human
    is there a real coach behind this
    am i talking to a real person
    do you ever get tired
    you're a lot nicer than my old pe teacher

- ask: You work me hard
  say: >-
    Noted. If the training is too much, or I got something wrong, tell me what to change.
  like: |
    youre a slave driver
    are you trying to kill me
    you are evil haha
    i hate you right now lol
    you sadist
    youre useless
    thats not what i asked
    this is rubbish
    you dont understand me
    cruel coach
    that wasnt helpful
    not a useful answer
    you're trying to kill me
    i hate hills so much
    who wrote this plan, a sadist
    do you hate me
    that answer made no sense

- ask: Sorry, wrong chat
  say: >-
    No harm done.
  like: |
    oops wrong window
    that wasnt meant for you
    sorry, meant to send that to my wife
    pocket text
    wrong person sorry
    just testing
    can you grab milk on the way home x
    love you, see you at six
