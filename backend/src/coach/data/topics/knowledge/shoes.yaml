- ask: When should I replace my shoes?
  say: >-
    Most running shoes last 500 to 800 km (300–500 miles), and racing shoes about half of that. Replace a pair
    sooner if the foam feels flat, the sole is worn through or new aches appear. Bring the new pair in while
    the old one still works.
  like: |
    how long do running shoes last
    how many km can i get out of a pair
    how do i know my shoes are worn out
    my shoes have 700k on them, time for new ones?
    how often should i change sneakers
    when to retire trainers
    tread is gone on my runners
    shoe lifespan
    are my shoes dead
    do i need new shoes yet
    how often should i replace my running shoes
    when do i need new shoes
    how many miles do running shoes last
    my shoes have 600km on them are they done
    how can i tell if my trainers are worn out
    ive had these shoes a year should i replace them
    how many miles before changing shoes
    shoe mileage
    worn out shoes
    replace shoes
    old shoes
    shoes have done 400 miles
    ive been in the same pair since last summer, probably 900km, is it time
    my brooks are at 350 miles, ok for the marathon or get new ones
    my trainers have 600k on them
    how can i tell shoes are dead
    Tread looks fine but they feel flat. Bin them?
    lifespan of running shoes

- ask: How do I choose running shoes?
  say: >-
    Choose by comfort: run in several pairs and take the one that you notice least. Leave a thumb’s width in
    front of the toes, often half a size up, with a snug heel. A cushioned daily trainer does nearly
    everything. No brand is best, and dearer is not safer.
  like: |
    what shoes should i buy
    best running shoes for a beginner
    which trainers do you recommend
    should i size up in running shoes
    how should running shoes fit
    hoka or asics or brooks
    are expensive shoes better
    how much cushioning do i need
    good shoes for a marathon
    i have wide feet what shoe
    are nike pegasus any good
    what running shoes should i get
    how do i pick the right shoes
    whats the best shoe for marathon training
    what size should running shoes be
    can you recommend some shoes
    what should i look for in a running shoe
    which shoes
    shoe recommendation
    shoe fit
    best shoes
    i need new trainers and the shop has hundreds, how do i choose
    wich shoes are best for long runs
    how much room should there be at the toe
    whats a good daily trainer
    how can i tell if my shoes are too tight
    are my trainers the wrong size
    recommend a marathon shoe
    is more cushioning better
    The wall of shoes in the shop baffles me. What matters?
    are expensive trainers better
    how do i know if my shoes are too small

- ask: Are carbon shoes worth it?
  say: >-
    Carbon-plated super shoes save about 1 to 3% for most runners, and somewhat less at slower paces. They are
    optional, dear and short-lived. If you buy a pair, try it in a few sessions and one long run first, and
    keep it for races and key days.
  like: |
    do super shoes really make you faster
    should i buy vaporflys
    are plated shoes only for fast people
    can i train in carbon shoes every day
    alphafly worth the money
    do i need racing shoes
    carbon plate benefits for slow runners
    should i get race day shoes
    are carbon shoes worth it
    do carbon plates help slower runners
    should i get super shoes for race day
    how much faster are carbon plated shoes
    whats the deal with supershoes
    should i race in carbons
    thinking of splashing out on some carbon racers, would someone at my pace even notice
    are those fancy plated shoes a gimmick
    will vaporflys help a slow runner
    should i train in super shoes
    would vaporflys help a 4 hour runner
    should i train in plated shoes
    Are super shoes only for fast people?
    what does the plate actually do

- ask: Should I rotate shoes?
  say: >-
    Two pairs are useful once you run four or more times a week: a daily trainer and a lighter one. Varying
    the load may lower the risk of injury, and one pair can dry. One comfortable pair is enough otherwise.
  like: |
    do i need more than one pair of shoes
    how many pairs of trainers should i have
    is a shoe rotation necessary
    different shoes for speed work and long runs?
    is alternating shoes good
    should i rotate my shoes
    is it worth having two pairs of running shoes
    how many pairs do i need
    do i need different shoes for speed work
    how many pairs of shoes should i own
    do i need more than one pair
    what's a shoe rotation

- ask: Can I race in new shoes?
  say: >-
    Don’t race in shoes straight from the box. Run 30 to 80 km (20–50 miles) in them first, with one long run
    and some race pace, starting three or four weeks before. The rule for shoes, kit and food is nothing new
    on race day.
  like: |
    how long to break in new shoes
    when should i buy shoes for the marathon
    bought new trainers a week before the race, wear them?
    do running shoes need breaking in
    how many miles should be on my race shoes
    is it ok to wear brand new kit on race day
    can i wear new shoes on race day
    how long do i need to break in shoes before a marathon
    should i get new shoes before the race
    how many runs in new shoes before racing
    how long to break in my race pair
    how many miles to break in race shoes
    when should i buy my marathon pair
    do modern shoes need wearing in
    what does nothing new on race day mean

- ask: What is heel drop?
  say: >-
    Drop is how much higher the heel is than the forefoot, from 0 to 12 mm. Low drop and barefoot shoes load
    the calves and Achilles more, and high drop the knees. Neither is better. Change over a couple of months,
    starting with short runs. Stack height is the thickness of the whole sole.
  like: |
    are zero drop shoes better
    should i try barefoot running
    minimalist shoes good or bad
    what does 8mm drop mean
    what is stack height
    switching to altras any advice
    what does shoe drop mean
    is barefoot running good
    should i try zero drop
    what heel to toe drop is best
    what's stack height
    8mm or 4mm drop
    are minimalist shoes a good idea

- ask: How should I lace and look after my shoes?
  say: >-
    Lace snugly, not tightly. Use the top eyelet as a heel lock if the heel slips, skip an eyelet over a sore
    spot, and double-knot for races. Wash shoes by hand and dry them stuffed with paper, away from heat.
  like: |
    my heel slips in my shoe
    laces keep coming undone
    what is a runners knot
    how do i dry wet trainers
    can i put running shoes in the washing machine
    my shoes stink
    feet go to sleep when i run, laces too tight?
    how should i tie my running shoes
    how do i stop my heel slipping
    how do i wash running shoes
    how to dry shoes after a wet run
    what's a heel lock
    can trainers go in the washing machine
    how do i dry wet shoes
    my laces keep coming undone

- ask: How do I prevent blisters?
  say: >-
    Wear shoes that fit and snug synthetic or merino socks, never cotton. Put lubricant or tape on hot spots
    before long runs. Cover a small blister with a blister plaster and leave it whole. See a pharmacist or
    doctor if it turns red, hot or oozes.
  like: |
    i keep getting blisters
    should i pop a blister
    blister on my heel what do i do
    how to stop my feet rubbing
    are running socks worth it
    do toe socks help
    hot spots on my arch on long runs
    how do i stop getting blisters
    i get blisters on every long run
    whats the best way to treat a blister
    what socks prevent blisters
    got a blister should i pop it
    what socks should i wear
    blisters
    socks
    compeed
    hot spot on foot
    every time i go over 10 miles i get a blister on the same toe, what can i do
    blisters again, help
    hot spots on my arches every long run
    how do i stop getting blisters between my toes
    hot spots on my arches on long runs
    My little toes get shredded after 10 miles
    should i tape my feet

- ask: Why do my toenails go black?
  say: >-
    The toe keeps hitting the shoe, mostly on long runs and downhills. Go up half a size, lace with a heel
    lock and keep nails short. A black nail usually grows out by itself. Have it seen if it throbs or looks
    infected.
  like: |
    black toenail from running
    my toenail is falling off
    how to avoid losing toenails
    bruised toe nails after long runs
    toes hit the front of my shoes
    why is my toenail black
    my toenails keep going black
    im losing a toenail is that normal
    how do i prevent black toenails
    big toenail is about to fall off
    am i going to lose a toenail
    how do i prevent runner's toe

- ask: How do I stop chafing?
  say: >-
    Put anti-chafe balm or petroleum jelly on thighs, armpits and under straps before you start, and tape or
    plasters over nipples. Wear snug, seamless synthetic kit, never cotton, and test it on a long run. Wash
    and dry raw skin, and use a barrier cream.
  like: |
    my thighs rub raw on long runs
    nipples get sore and bleed when running
    what is body glide
    chub rub help
    sports bra chafes
    best anti chafe
    joggers nipple
    where should i put vaseline
    shorts rubbing between my legs
    how do i prevent chafing
    i get terrible chafing on long runs
    how to stop nipple chafe
    inner thighs chafe what can i use
    bleeding nipples help
    what do i put on chafed skin
    chafing
    nipples
    body glide
    vaseline
    thigh rub
    got in the shower after my long run and screamed, how do i stop the rubbing
    my armpits get rubbed raw by my vest
    my nipples were bleeding after sunday
    how do i stop the wetsuit chafing my neck
    vaseline or body glide
    my bra rubs me raw
    my thighs rub raw
    Shower after a long run is agony where my shorts rubbed
    What's the best anti chafe product

- ask: Which socks should I wear?
  say: >-
    Snug synthetic or merino running socks with no thick seams, and never cotton, which holds sweat and causes
    blisters. Thickness is a matter of taste. Toe socks help if your toes rub each other. Race in a pair that
    you have worn on a long run.
  like: |
    best socks for the marathon
    what socks are good for race day
    best socks for running
    do i need special running socks
    are merino socks worth it
    cotton socks ok?
    thick or thin socks for a marathon
    are toe socks any good
    what socks do you recommend
    are running socks worth the money
    are merino or toe socks better

- ask: Do I need trail shoes or spikes?
  say: >-
    Road shoes are fine on dry paths, gravel and a track. Trail shoes are worth it for mud, rock and steep
    ground, where grip matters, but wear fast on tarmac. Spikes are for track and cross-country races, and
    load the calves, so bring them in slowly.
  needs: shoes?, spikes, trainers, sneakers, pair, grip
  like: |
    can i wear road shoes on trails
    are trail shoes necessary
    can i use trail shoes on the road
    should i get spikes for track sessions
    what shoes for cross country
    what shoes for muddy paths
    difference between trail and road shoes
    can i wear road shoes on muddy paths
    are spikes needed for track sessions
