- ask: Can I train with a cold?
  say: >-
    With symptoms only above the neck, such as a runny nose, a short easy session is usually fine. With a
    fever, a chesty cough, aching or an upset stomach, rest, and wait for a full day without fever before easy
    training. The same goes for racing. See a doctor if it gets worse or lasts.
  like: |
    is it ok to run with a runny nose
    what is the neck rule
    should you exercise when sick
    can you sweat out a cold
    should i race if i get ill in race week
    is running with a sore throat bad
    what if i get sick before the marathon
    can i work out with the sniffles
    can i run with a cold
    should i train when im sick
    is it ok to exercise with a cough
    can you run with a fever
    is it safe to run with a head cold
    should i run if i have a sore throat
    when is it too sick to train
    run with a cold
    train when sick
    head cold ok to run
    neck rule
    ive got a bit of a sniffle but feel fine otherwise, ok to do my easy run
    slight cold, no fever, can i still train
    whats the neck rule
    is it ok to run with the sniffles in general
    bit of a sniffle, ok to jog
    Blocked nose but otherwise fine, can I swim
    Head cold, train or rest

- ask: How do I avoid getting ill?
  say: >-
    Sleep seven hours or more, eat enough, with carbohydrate around long sessions, wash your hands, and keep
    away from crowds just after very hard days and in race week. Frequent colds can mean too much training or
    too little food. After a vaccine, go easy for a day or two.
  like: |
    i keep catching colds
    how to boost my immune system in training
    how do i stay healthy before the race
    why do i get sick after races
    can i run after a flu jab
    training after a vaccine
    how do i avoid getting sick before the race
    why do i keep getting colds in training
    does hard training weaken the immune system
    why do i always catch something in heavy training
    how can i keep my immune system up
    i catch every bug going when i train hard
    how do i keep my immune system up before the race
    ok to run after a flu jab

- ask: How does my cycle affect training?
  say: >-
    It varies a lot. Training on your period is safe and often eases cramps, while some feel flat or hot in
    the days before it. Go by how you feel, and rehearse your products for race day. Cycle tracking in Health
    can lighten the five days before. Missed or very heavy periods need a doctor.
  like: |
    can i run on my period
    my period is due on race day
    should i train differently around my menstrual cycle
    pms makes running so hard
    why am i slower in the luteal phase
    how does cycle tracking work
    swimming on my period
    does the pill affect performance
    how does my period affect running
    should i train on my period
    what if i get my period on race day
    is it normal to feel slow before my period
    any tips for running with period cramps
    period
    menstrual cycle
    luteal
    pms
    tampon or cup racing
    my runs always feel terrible the week before my period, is that a thing
    im due on the weekend of the race, will it wreck my time
    should i train differently in the luteal phase
    i'm due on on race day
    why do i feel slow in my luteal phase
    should i plan workouts around my hormones
    tampon or cup for a long race

- ask: How does menopause affect training?
  say: >-
    Sleep, heat tolerance and recovery can all suffer, and muscle and bone need more care. Heavy strength
    work, some short intervals, enough protein and an extra easy day help. A doctor can talk you through
    treatment.
  like: |
    perimenopause and running
    training tips for menopausal women
    hot flushes are ruining my recovery
    does hrt help runners
    how does menopause affect running
    any advice for training in perimenopause
    perimenopause is wrecking my running
    any advice for training with hot flushes
    does hrt change anything for runners

- ask: How do I return after having a baby?
  say: >-
    Get your doctor’s or midwife’s go-ahead first. Most guidance is walking and pelvic-floor work at first,
    and run-walk from about twelve weeks at the earliest. Leaking, heaviness or pain are reasons to see a
    pelvic health physiotherapist, at any age.
  like: |
    when can i run postpartum
    running after giving birth
    i leak when i run
    pelvic floor and running
    can i train while breastfeeding
    return after c section
    how soon after having a baby can i run
    postpartum running advice

- ask: How should training change with age?
  say: >-
    You can improve at any age, but recovery takes longer. From about 50, keep some fast work, leave two easy
    days after it, lift twice a week, eat more protein, and consider a lighter week every third week. If you
    are new to exercise or have heart risks, see a doctor first.
  like: |
    am i too old to run a marathon
    tips for runners over 50
    im 62 do i need more recovery
    can i still get faster at 45
    masters athlete training advice
    how much do you slow down as you get older
    im 55 should i train differently
    is 50 too old to start triathlon
    do older runners need more rest
    how does age affect running
    im 58, do i need more recovery than the youngsters
    is 62 too old for a marathon
    can i still get faster in my fifties
    am i too old to get quicker at 55
    do masters runners need more recovery
    i'm 62, anything i should do differently

- ask: Can children run or race?
  say: >-
    Children can run and race, for fun and at their own pace: about 2 km suits young children and a 5K most
    from about eight. Races set their own age limits, usually 18 for a marathon. This plan is made for adults.
  like: |
    can my 10 year old run a 5k with me
    is running safe for kids
    how far can a teenager run
    minimum age for a marathon
    can my kid run with me
    what age can children start running

- ask: Can I train after giving blood?
  say: >-
    Rest that day, and keep to easy training for several days. Hard efforts feel worse for three to four weeks
    while red cells rebuild, so don’t donate in the two months before a goal race.
  like: |
    does donating blood affect running
    how long after blood donation can i race
    should i give blood during training
    can i run after giving blood
    is it ok to donate blood while marathon training

- ask: Should I see a doctor before training?
  say: >-
    See a doctor first if you have a heart, lung or kidney condition, diabetes or high blood pressure, take
    regular medicine, have had symptoms on exertion, or a relative died suddenly when young. I can’t advise on
    conditions or medicines, so ask your doctor what is right for you.
  like: |
    do i need a medical check up before a marathon
    i have diabetes can i train
    is it safe to run with high blood pressure
    do beta blockers affect training
    can i run on antidepressants
    should i get an ecg
    does my medication affect my heart rate
    can i train on antibiotics
    what dose should i take
    is marathon training safe with my condition
    should i get checked by a doctor first
    will my meds affect training
    im diabetic, anything i should know
    do beta blockers affect my zones
    do i need a medical before a marathon
    i'm diabetic, is this training safe
    do beta blockers change my zones
    should i get my heart screened
    i'm type 1 diabetic, how should i adjust insulin for long rides
    i take statins, does that matter
    can i train on antidepressants
    i have high blood pressure, is hard exercise ok
    does my thyroid medication affect running
    i have epilepsy, can i swim
