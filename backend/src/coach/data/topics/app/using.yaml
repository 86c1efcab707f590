- ask: How do I send a session to my watch?
  say: >-
    Open the session and tap Send to watch, or send the whole week from Week. That makes a workout file, which
    you copy to Garmin/NewFiles on the watch over USB. The race plan can be sent too, and a ride comes as a
    .zwo file for indoor trainers. Other watch brands can’t take the files.
  like: |
    can i get workouts on my garmin
    export the workout to my watch
    push todays session to my watch
    does this work with apple watch or coros
    how do i get the ride into zwift
    download a fit file
    put this weeks workouts on my garmin
    i cant get my watch to sync
    how do i get my workouts onto my watch
    can you send this to my garmin
    sync the plan to my watch
    can i export rides to zwift
    can i get these workouts onto my forerunner
    does it work with an apple watch
    how do i load the bike session into zwift
    can i get these workouts on my garmin
    export a ride to zwift

- ask: How do I import my activities?
  say: >-
    In Settings, open Activities and pick FIT, TCX or GPX files, also zipped, as exported from Garmin, Strava
    or any other platform. Each is matched to its session. There is no direct link to those services, but a
    connection key in Settings lets a script or phone shortcut import for you.
  like: |
    can i connect strava
    does it sync with garmin connect
    how do i upload a run
    my run didnt show up in the app
    import a gpx file
    link apple health
    why isnt my activity syncing
    can you pull my data from strava
    how do i connect my garmin
    can i sync with strava
    how do i import a run from my watch
    my activity isnt showing
    why hasnt my strava run shown up
    can you pull my runs from garmin connect automatically
    my ride isnt showing in the app
    does this sync with strava
    how do i upload a fit file
    does this link with strava
    my run didn't sync

- ask: How do I record or correct a workout?
  say: >-
    Open the session and tap Mark done, or tell me, as in “I ran 40 minutes today”. To correct or delete one,
    open it under Activities in Settings: you can change its sport, its figures and which session it was.
  like: |
    how do i mark a session as done
    where do i log a workout
    i logged the wrong distance
    how do i delete an activity
    edit a run i entered by mistake
    theres a duplicate activity
    how do i add a run manually
    i marked the wrong session done
    how do i log a run
    how do i edit a workout i logged
    how do i fix a wrong entry
    delete yesterdays activity, it was a mistake
    i logged the wrong distance yesterday
    theres a duplicate run, how do i delete it
    i marked it done by accident
    delete the ride i just logged
    remove the activity i recorded by mistake
    can i edit a logged run
    i logged the wrong distance, how do i fix it
    how do i delete a duplicate activity

- ask: How is my readiness worked out?
  say: >-
    Readiness is a score out of 100 from your morning check-in: HRV against your own four-week average, sleep
    against seven hours, and your last week’s training against what you are used to. Without figures, your
    feeling stands in. From 65 down the day is trimmed, and under 40 hard work becomes easy.
  then: readiness
  like: |
    what does the readiness score mean
    how does the check in work
    what goes into readiness
    why should i check in every day
    what happens if i say im tired in the check in
    how do you calculate readiness
    what is the readiness score
    how is readiness calculated
    what does the check in do

- ask: How does the plan adapt?
  say: >-
    Each Monday the week is planned again from your goal, your hours and what you really did, growing by a
    tenth at most. Check-ins lighten a day, missed work is never made up, and results and tests set your
    paces. What you move, swap or add stays.
  like: |
    how does this plan work
    does the plan change if i miss things
    how do you decide my training
    when does the plan update
    why did my plan change
    is the plan personalised
    how do you work out my paces
    why does next week say draft
    when will my paces get updated
    how does the plan adjust
    will the plan adapt if i get fitter
    how is my plan made
    how often does the plan change
    will the plan notice if i miss a few days
    do my paces update by themselves

- ask: What are optional sessions?
  say: >-
    The plan asks for at most a tenth more than you did in your last normal week, and offers the rest of your
    full week as optional. Do those if you have the time and feel fresh. Left out, they never count as missed,
    but the weeks ahead grow only from what you do.
  then: optional
  like: |
    what does optional mean on a session
    do i have to do the optional run
    why is this workout marked optional
    does skipping optional ones hurt my consistency
    which sessions are optional
    which sessions can i drop this week
    what does optional mean
    should i do the optional sessions
    why is my run optional

- ask: How do I find or make a session?
  say: >-
    The Library tab has every session: search as you would say it, fit one to your minutes and add it to a
    day. You can also type your own there, as it stands on the club’s whiteboard. Start on a session’s page
    plays it step by step.
  like: |
    can i create my own workout
    where is the session library
    how do i build a custom session
    how do i search for workouts
    is there a timer that guides me through the workout
    how do i favourite a session
    how do i make my own session
    can i add a custom workout

- ask: How do I manage my subscription?
  say: >-
    Chat, the race plan and Send to watch need Premium, and everything else is free. Settings shows your
    subscription and can restore a purchase. Prices, cancelling and refunds go through the store that you
    bought it in. I can’t change any of that from here.
  like: |
    how do i cancel premium
    how much does this app cost
    i want a refund
    what do i get with premium
    cancel my subscription
    restore my purchase
    was i charged twice
    how do i cancel my subscription
    whats the price of premium
    how do i get my money back
    how much does premium cost
    how do i cancel my membership

- ask: How do I manage my account and data?
  say: >-
    In Settings, behind the round button at the top right, you can change your password, download everything
    that is stored about you, sign out, or delete your account for good. I can’t do those from chat.
  like: |
    delete my account
    how do i change my password
    export my data
    how do i log out
    is my data private
    who can see my training
    change my email address
    how do i delete my data
    i forgot my password
    how do i sign out

- ask: Does the app work offline?
  say: >-
    Your plan, check-ins, Mark done and changes all work without a network, and sync when it returns. Chat,
    imports and Send to watch need the server. Reminders for sessions and check-ins are set in Settings.
  like: |
    can i use this with no signal
    will it work in airplane mode
    how do i turn on reminders
    turn off notifications
    can the app remind me about sessions
    does the app need internet
    how do i change notifications

- ask: How do I add my race’s course?
  say: >-
    On the Race tab, pick the race’s GPX, TCX or FIT file. The splits, bike power and tactics then follow its
    real hills. Without a file, tell me the total climb and I allow for that.
  like: |
    can i upload the course gpx
    how do i load the route of my race
    where do i enter the course profile
    import the race route
    how do i add the course
    can i import the race gpx

- ask: What does a new goal time change?
  say: >-
    Your goal time sets the pace of race-pace sessions, and your race plan’s splits and fuelling. Easy,
    threshold and interval paces follow your fitness, so they stay. Name a time, and its card shows every
    change before you apply it.
  like: |
    what happens to my training if i change my target
    will my paces change if i pick a faster goal
    does the goal time affect the plan
    if i set a slower target do the sessions get easier
    can i change my goal later on
    what difference does the target make
    does a more ambitious goal mean more training

- ask: Have you changed my plan?
  say: >-
    I change nothing until you tap Apply on a card, and “undo that” takes the last one back.
    Apart from that, each Monday’s week is planned afresh, and
    a check-in, a result or a missed session can adjust it. The Week tab always shows the plan as it stands.
  like: |
    did you move anything
    has something changed in my schedule
    did you just alter my week
    why does my plan look different today
    do you change things without asking
    did that get applied
    have you touched my sessions
    can changes be undone
    can i reverse a change after applying it
    will you alter things without asking me
    can changes be reversed
    did that go through
    is it even possible to change the race date in here, only wondering
    are you able to edit my schedule

- ask: Can I choose how often I do each sport?
  say: >-
    The plan shares your hours between the sports by itself. To get more of one, fix it on a weekday, as in “I
    swim every Monday for 45 minutes”, or add single sessions. For fewer, skip them or lower your hours.
  like: |
    can i have three swims a week
    give me more cycling and less running
    i want an extra swim every week
    can the plan focus more on my swim
    id like fewer swims
    more bike sessions please
    swimming's my weak link, give me one more each week
    i want more cycling in my plan

- ask: Can you shift my whole week?
  say: >-
    I move one session or swap two days at a time. If you have lost a day, it is usually best to let it go and
    keep the rest in place. Tell me which session you want moved, and where.
  like: |
    shift everything back a day
    push the whole week forward by one day
    move all my sessions a day later
    can you slide everything along
