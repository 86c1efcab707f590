# The words that spelling goes by.

# The words that carry most meaning for the coach. Where a typo is as near to two of them, the earlier one wins.
vocabulary: >-
  goal target change minutes minute mins hours hour seconds secs time faster slower quicker make want pace
  race under break below finish update set new aim aiming instead actually please marathon half sub add take
  off knock shave cut drop reduce increase lower raise ease extra more less than another percent per mile
  miles kilometre kilometer kilometres kilometers adjust switch move bump going like would could should what
  from that this the and not meant realistic possible achievable ambitious three four five six seven eight
  nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty thirty forty
  fifty sixty seventy eighty ninety hundred quarter today tomorrow tonight yesterday monday tuesday wednesday
  thursday friday saturday sunday weekend week weeks session workout interval intervals tempo long run running
  swim bike ride training friend brother sister husband slept sleep starts start last year finished cancel
  never mind keep leave forget clear remove current forecast readiness pacing fuelling fueling nutrition
  course shorter easier travel travelling traveling sick injured fever chest pain dizzy parkrun ironman
  triathlon olympic sprint think thinking need rather back down improve beat inside before plan same warm
  swollen swelling breathe breathing breath palpitations fainted headache temperature vomiting weight urine
  ankle achilles hamstring injury stomach throat nauseous diarrhea holiday vacation reschedule postpone

# With the vocabulary, these can be parts of words whose spaces were missed.
small: my to it me an in for of by is go do be one two

# Words that the dictionary lacks, and that are no typos.
known: >-
  lets pb km kph mph hrv ftp css rpe bpm kg lbs bq carbs carb gels covid garmin strava fartlek taper deload
  pacer pacers cutoff warmup cooldown halfway brick reps physio achilles itb doable hubby mum turbo zwift dnf
  ultra app sept dave mike jake nate kate pete matt mick rick nick june april someday hols vacay hammy niggle
  wee pee peed peeing weeing piss puke puking puked strep noro norovirus fasciitis rhabdo arsed temp
  lightheaded heatstroke manflu lurgy ping mini triathlons chesty meds aqi hiit mid pre ctl milers sis nuun
  loos doms nike stats olympics sesh rower vomax cola camber unders usb bloks compeed

# Real words that are far likelier to be a slip here.
slips:
  thee: three
  tree: three
  beak: break
  bellow: below
  fater: faster
  sped: speed
  gal: goal
  goat: goal
  fur: four
  pice: pace

# What dictation writes for a number.
heard:
  to: two
  too: two
  free: three
  for: four
  fore: four
  won: one
  ate: eight

# Each standard form, and the other ways in which people write it. The last are dropped.
forms:
  hours: h hr hrs hs hour hourse ours oors
  minutes: min mins minute mn mns minuets minuet mints minuts minutos mim mims minits minit minets munites
  seconds: sec secs
  km: kms ks kay kays klick klicks kilometre kilometres kilometer kilometers
  miles: mi mile miler miling
  metres: metre meter meters
  yards: yard yd yds
  percent: pct pc
  kph: kmh kmph
  '/ km': pk pkm mpk minkm
  '/ miles': mpm mm
  goal: goals gaol gol goel gole goall gl
  target: targets tgt trgt objective objectif objetivo obiettivo
  pb: pr pbs prs
  marathon: mara
  triathlon: tri
  olympic: oly
  you: u ya
  your: ur
  are: r
  the: teh da
  break: brake
  add: ad
  pace: pase
  half: haf semi
  what: wat wot wht
  could: cud cld
  would: wud wld
  should: shud shld
  can: cn
  people: ppl
  please: pls plz plse pleez
  thanks: thx ty thanx ta cheers thank
  'yes': yeah yea yep yup yeh ye aye yah yess y
  'no': nah nope naw
  ok: okay okey kk alright okie aight
  because: bc cos cuz coz
  though: tho
  about: abt bout
  actually: actly
  with: w
  tomorrow: tmrw tmrws tmr tmro tomoz tmw tomo tomoro tomm tomorrows
  today: todays tdy
  tonight: tonite tonights
  yesterday: yesterdays yday
  monday: mon mondays
  tuesday: tue tues tuesdays
  wednesday: wed weds wednesdays
  thursday: thu thur thurs thursdays
  friday: fri fridays
  saturday: sat saturdays
  sunday: sundays
  weekend: wknd wkend
  week: wk
  next: nxt
  until: til untill
  weeks: wks
  years: yrs
  year: yr
  forty: fourty
  fifty: fiddy fity
  ninety: ninty
  never mind: nvm nevermind nm
  want to: wanna wana
  going to: gonna gunna
  have to: gotta
  trying to: tryna
  give me: gimme
  let me: lemme
  i am going to: imma
  i am: im
  i have: ive
  i would: id
  it is: its
  mine is: mines
  that is: thats
  what is: whats wots wats
  how is: hows
  he is: hes
  she is: shes
  do not: dont dnt
  does not: doesnt
  did not: didnt
  can not: cant cannot
  can not be bothered: cba
  will not: wont
  is not: isnt aint
  are not: arent
  was not: wasnt
  have not: havent
  could not: couldnt
  should not: shouldnt
  would not: wouldnt
  '': >-
    um umm uh uhh er erm hm hmm lol haha tbh btw imo just really very definitely probably possibly kindly
    basically honestly simply seriously officially literally absolutely totally truly ish approx approximately
    roughly
