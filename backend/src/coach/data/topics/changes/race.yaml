- ask: Add a tune-up race
  asked: >-
    A tune-up race is good practice, and sharpens your forecast. A half fits four weeks or more before a
    marathon, and a 10K or a short triathlon two or more before any goal. Tell me to add it, with its distance
    and date.
  then: tuneUp
  like: |
    i have a half marathon on april 18, can you put it in the plan
    add a 10k race on 2 may
    signed up for a 5k next saturday
    im racing a sprint tri on june 6
    put a tune up half in on the 25th
    ive entered a local 10k in three weeks
    theres an olympic triathlon on 13 june i want to do as a b race
    add parkrun as a race this saturday
    doing a half on sunday as a practice race
    can you fit in a 10k race on may 9th
    i got a place in a half marathon on 16 may, work it in
    i want to race a 5k on the 20th
    schedule a warm up race
    my club has a 10k on the 11th and im running it
    include a b race, half marathon 30 may
    also i am doing a 10k on 3 april
    i've signed up for a half marathon on may 2
    add a 10k on april 11
    i'm running a 5k race on saturday
    can you add a tune up race on 6 june, it's a half
    i have a sprint triathlon on may 23
    i entered a 10k on the 18th, can you work it into the plan
    put in a half marathon for 9 may
    there's a local 10k on sunday i want to race
    i'm doing an olympic tri on june 20 as practice
    add a race: 5k, 24 april
    got a half coming up on the 2nd of may
    racing a 10k next sunday
    a friend talked me into a half marathon on 16 may, can you add it
    i've got a 10k race on the 25th of april
    there's a sprint tri on june 13 i'd like to do, can it go in the plan
    just entered a 5k on 3 april
    i'm doing a half on april 18
    work is doing a 5k on 12 may and im in
    charity 10k on june 6
    id like to race parkrun on 3 april
    pencil in a half for 23 may
    local sprint tri 30 may, pop it in
    im going to race a half six weeks before the marathon
    just entered a half on may 9th
    signed up for the town 10k on 18 april, work it in
    doing a sprint tri on 16 may as practice
    theres a 5k on saturday i want to race
    got a place in an olympic distance on may 30, add it as a b race
    work has a team in a 10k on 13 may, im in it
    racing a half on the 2nd of may
    ill be doing the local sprint on june 6
    add a 5k race on 17 april
    i want to race parkrun flat out on 10 april
    doing the cambridge half on 25th april
    running the great north 10k on 9 may
    im in for the bath half, april 18th
    ive booked a sprint triathlon for may 23
    local half marathon 2 may, please add
    im racing an olympic on the 6th of june
    club 10k champs is 25 april and im racing it
    signed up for a 10k on 25 april
    doing a half on may 9 as a warm up
    put a sprint tri in on 23 may
    work has entered me in a 5k on the 15th of april
    got a place in a half marathon 2 may, fit it in
    practice olympic on june 6
    running a half this sunday, last minute entry
    doing the leeds 10k in may
    there's a half in town on 9 may and i'm doing it
    add the bristol 10k on may 2
    want to race a 5k on 17 april
    i've got a sprint triathlon booked for 30 may
    put down a practice half for 16 may
    i want to run the manchester half on 23rd may
    friend talked me into a 10k on april 24
    local 5k race on the 8th of may, i'm in
    planning a half as a fitness check on 25 april
    i'm registered for an olympic tri may 29
    Got talked into a half on the 11th of April
    I'm racing 10k on May 16, can the plan account for it
    Entered a sprint tri for 6 June as practice

- ask: Remove my tune-up race
  then: noTuneUp
  like: |
    im not doing the 10k race any more
    cancel the tune up
    take the half out of my plan
    my b race was cancelled
    remove the race on 18 april
    ive pulled out of the warm up race
    remove the tune up race
    i'm not running the half on the 18th after all
    take the 10k race off my plan
    cancel my 5k race
    delete my b race
    not doing that 10k any more
    the half in may has been cancelled
    ive pulled out of the 10k
    scrap the practice race
    im not doing the sprint in may after all
    take the half out of my calendar
    pull the half out of my plan
    the warm up race got cancelled

- ask: Change my race date
  then: raceDate
  like: |
    my race has moved to 6 june
    change the race date to october 10
    the marathon is actually on 2 may
    race got postponed by two weeks
    push my race back a week
    wrong date, it should be the 25th of july
    they rescheduled my triathlon to 12 september
    set race day to 1 august
    move my race to may 30
    my race is a week earlier than i thought
    i deferred to a later marathon on 17 october
    the event is on saturday 24th not sunday
    update my race day
    my race date changed to august 8
    the race has been moved to 3 october
    change my race to september 12
    i got the date wrong, the marathon is on july 18
    race is now on the 1st of august
    my marathon was postponed to november 7
    can you move the race date to 20 june
    they moved my race a week later
    race day is actually 11 july
    update the race date to oct 17
    the organisers have moved the race to 15 august
    oops i entered the wrong date, my marathon is on 25 july
    race is a week later than i told you
    can you change my race date to sept 5
    marathon is on the 18th of july not the 25th
    ive transferred my entry to 3 october
    race brought forward to 11 july
    new date for the triathlon is 8 august
    they pushed the event to september 5
    move my race to september
    push my marathon to november
    organisers have pushed the race back to 11 july
    oops the marathon is actually on the 20th of june
    my 70.3 is on saturday 26 june not the sunday
    ive deferred to a marathon on 3 october
    ive swapped my entry to another marathon on 4 july
    moving to a later 70.3, its on 25 july
    transferred to an earlier race on 13 june
    they brought the race forward a week
    new race date is 1 august
    organisers pushed it to 11 july
    i had the date wrong, it's june 20
    marathon is now a week later
    race has been rescheduled to 4 july
    turns out my age group races on the saturday, 26 june
    my event is actually on 28 june
    email just came, marathon's postponed by a week
    the tri has been brought forward to 20 june
    please correct my race day to 3 july
    they've changed the date to july 4th
    i've deferred to a marathon on 26 september
    marathon's on the 26th not the 27th
    race day is actually a week earlier
    the event moved to the following sunday
    update the race to august 1
    Just noticed the race is June 20th not the 27th
    They've rescheduled my event for July 10
    Push race day back two weeks

- ask: Set a new goal race
  then: newGoal
  like: |
    i want to switch to the half marathon instead
    change my race to a 10k
    im dropping down from the full to the half
    new goal race: marathon on 10 october
    i want to train for an olympic triathlon on 5 september now
    switch me to off season
    my race is cancelled, i just want to maintain
    start off season
    im not racing any more
    change distance to 70.3
    set up my next race, a half on 3 october
    i want to do a marathon instead
    train me for a 5k instead
    i want to do the half instead of the full
    switch my goal to a half marathon
    change my race to an olympic distance
    i've decided to do a 10k instead
    put me in off season mode
    i'm not doing the marathon anymore
    i want to train for a different race
    can i switch from the marathon to the half
    ive pulled out of the marathon, just want to keep fit
    no race for now, just maintenance
    im dropping down to the half
    forget the marathon, i want to train for a 10k on 6 june
    switch my goal race to an olympic
    ive pulled out of my race
    im not doing the marathon any more
    my race is now an olympic
    ive upgraded to the full ironman
    the race has been cancelled, what now
    ive changed my entry to the half marathon
    i want to train for a 10k instead
    forget the marathon, i'll train for a 10k on 6 june
    switching to an olympic instead of the 70.3
    stepping up to a full ironman on 12 september
    no race any more, just keep me fit

- ask: Pin my bike leg at 3:00
  then: pinLeg
  like: |
    i want to do the bike in 3:20
    set my run split to 1:55
    pin the swim at 38 minutes
    make my bike target 2:50
    my goal for the run leg is 2 hours
    lock the bike leg at 3 hours
    aim for a 35 min swim in the race
    change the bike split to 2:55
    set my bike split to 2:50
    i want to swim 36 minutes in the race
    make my run target 1:50 for the tri
    pin the bike at 2:45
