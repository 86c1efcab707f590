- ask: I am sick
  unless: sick of, sick and tired
  then: ailment
  like: |
    i have a fever
    ive got a cold
    im ill
    think im coming down with something
    i have the flu
    tested positive for covid
    sore throat and a cough
    been throwing up all night
    not feeling well
    stomach bug, cant train
    feeling under the weather
    woke up with a temperature
    pause my plan, im unwell
    my kids gave me their cold
    cant stop coughing
    temp is 38.5
    on antibiotics for a chest infection
    got food poisoning
    im full of cold and aching all over
    turn on sick mode
    i was sick last night
    ive had a cold since sunday what should i do
    man flu has got me
    i have a migraine
    feel dizzy today
    i'm sick
    i've got the flu
    i have a bad cold
    woke up with a sore throat and fever
    i've got covid
    feeling really ill today
    came down with a stomach bug
    i'm unwell, pause my training
    i have a chest cold
    got a cold, can you adjust my plan
    been ill since monday
    think i'm getting sick
    i'm running a fever
    sick as a dog
    woke up feeling awful, temperature and a sore throat
    i've come down with a horrible cold and can't train
    got the flu, what now
    tested positive today
    the room is spinning and i had to sit down
    saw stars and nearly fell over
    temperature of 39.5 and a stiff neck
    i have a temperature of 38
    high temperature and shivering
    i feel lightheaded and sick
    been up all night with diarrhoea
    ive got a splitting headache
    not well at all today
    woke up with a streaming cold
    think i caught my sons bug
    throat is like razor blades and im shivery
    down with the flu
    caught a bug off the kids
    my throat is killing me and i feel shivery
    ive got the lurgy
    full of cold and cant get off the sofa
    stomach bug, been on the loo all day
    chest infection, on antibiotics
    had a chesty cough all week, should i still run
    streaming cold and a banging head
    come down with a stomach bug
    sore throat and swollen glands today
    think i've got the flu, shivering
    my sinuses are blocked and i feel awful

- ask: I am injured
  then: ailment
  of: injury
  like: |
    my knee hurts
    i twisted my ankle
    pulled my hamstring
    ive hurt my back
    my achilles is sore
    i have pain in my foot
    went over on my ankle
    my calf went ping on todays run
    physio says no running for two weeks
    shin is really painful
    ive got shin splints
    my hip has been aching for days
    i think i tore something
    crashed my bike and hurt my shoulder
    ive done my hamstring
    lower back has seized up
    my left achilles is grumbling
    pause the plan, i got injured
    sharp pain in my heel when i run
    tweaked my groin
    knee was fine yesterday but hurts today
    my plantar fasciitis has flared up
    i have a niggle in my calf
    my knee is swollen, what should i do
    outside of my knee started hurting on the long run
    i hurt my knee
    i've injured my calf
    my ankle is swollen and sore
    my knee has been hurting since sunday
    i sprained my ankle yesterday
    i pulled a muscle
    my foot hurts when i run
    got pain in my achilles
    i'm injured
    strained my hamstring at football
    my shin hurts
    hip is really painful today
    i fell and hurt my wrist
    my it band is playing up
    doctor told me to rest my foot for a week
    i felt something go in my calf on today's run
    my left knee has been sore for a few days and it's getting worse
    rolled my ankle on the trail this morning
    i've got a pain in my hip that won't go away
    feeling better but my foot still hurts
    still hurts when i walk
    my back is in spasm
    knee is no better
    felt something ping in my hamstring on the last rep
    my knee's been playing up since sunday
    rolled my ankle on a kerb and its puffy
    sharp pain in my foot when i push off
    put my back out lifting a box
    ive put my back out
    my back went while gardening
    calf went twang on the hill
    tripped and banged my knee, cant run on it
    my groin is really sore when i run
    i think ive strained my quad
    hip has been hurting all week
    my foot is killing me
    shooting pain from my buttock down the leg
    there's a bruise coming up now
    it's swelling up now
    felt my calf go ping
    about two weeks now and getting worse
    it's been hurting for days and isn't improving
    my hip has been sore since sunday
    pulled something in my thigh
    knee gave way on the stairs
    my knee has started hurting on every run
    sharp pain in my calf today
    i've strained my hamstring
    ball of my foot is really painful
    hurt my back lifting a box
    hip flexor is agony
    tweaked my shoulder in the pool
    fell on the trail and my wrist is sore

- ask: I am better now
  then: recovered
  like: |
    feeling better
    im over my cold
    recovered from the flu
    end sick mode
    my knee is fine again
    ready to train again
    resume my plan
    im healthy again
    unpause my training
    the physio cleared me to run
    all better, lets get going
    fever has gone and i feel normal
    my ankle does not hurt now
    i'm feeling better now
    i'm not sick anymore
    cold's gone, ready to go
    i'm recovered, restart my plan
    injury has healed
    back to normal now, resume training
    i'm well again
    my calf was sore last week but its fine now
    had a cold but im ok now
    pain has gone
    no more pain in the knee
    cold has cleared up, ready to go again
    physio says i can run again
    knee feels fine now lets restart
    physio has cleared me to run
    doctor gave me the all clear
    im over the bug
    pain has gone, can we get going
    back to full health

- ask: I have a symptom
  then: symptom
  like: |
    got some tingling in my fingers
    i have a weird rash
    my vision went blurry
    i found a lump
    feeling strange and a bit off
    my foot is numb
    what is wrong with me
    can you diagnose this
    theres some swelling on my wrist
    i feel funny
    my ears are ringing
    nosebleed after my run
