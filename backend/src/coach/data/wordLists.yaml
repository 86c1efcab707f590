# The vocabulary that the patterns in the code are built from. An entry is a regular expression.

aimVerbs: >-
  aim, aiming, go, going, try, trying, shoot, shooting, target, targeting, train, training, plan, planning,
  work, gun, gunning, chase, chasing, hoping, thinking, looking

hedges: >-
  a, an, the, my, that, about, around, like, maybe, perhaps, say, more, only, exactly, at least, something,
  somewhere, nearer, near, closer to, close to, nice, solid, flat, even, round, cheeky, full, good, whole,
  clean, comfortable, bit, little, slightly, well, comfortably, now, still, sub, under

demanding: >-
  fast, quick, hard, ambitious, aggressive, optimistic, tough, tight, challenging, demanding, punchy, spicy,
  much, low

modest: >-
  slow, easy, soft, conservative, cautious, relaxed, generous, safe, realistic, comfortable, gentle,
  forgiving, lenient, modest, achievable, manageable, high

alterVerbs: >-
  change, changing, touch, update, set, alter, adjust, move, save, apply, do, bother, switch, lock, commit

refusals: >-
  do not, not going to, no need to, not want to, rather not, lets not, never, without, not ready to

changeVerbs: >-
  set, setting, reset, change, changing, update, updating, make, making, put, putting, switch, switching,
  adjust, adjusting, move, moving, bump, bumping, shift, revise, revising, amend, alter, edit, modify, swap,
  replace, lock, locking, pencil, enter, save, use, correct, fix, tweak, overwrite, note down, drop, dropping,
  lower, lowering, raise, raising, bring, ease, easing, relax, tighten, loosen, push, pushing, dial, dialing,
  scale, scaling, cut, cutting, trim, shave, shaving, knock, knocking, take, taking, add, adding, subtract,
  reduce, increase, decrease, extend, slow, speed, upgrade, downgrade, recalibrate, recalculate, base, rebase,
  build, rebuild, plug, stick, chuck, pop, slash, chop, lop, round, call it, sign me up, book, mark, write,
  register, program, rework, redo, upping, pad, nudge, improve, tack, allow, gear, retarget, recalc

besideAQuantity: >-
  sub, under, break, a, an, the, to, for, at, in, it, is, of, or, about, around, maybe, perhaps, like, flat,
  dead, even, exactly, then, now, please, thanks, ok, coach, pace, marathon, half, finish, ironman, i, guess,
  think, suppose, say, tops, max, better, less, so, something, somewhere, on, dot, nose, more, by, off,
  faster, slower, quicker, plus, minus, another, extra, yes, no

slowingVerbs: >-
  slow, ease, relax, loosen, soften, pad, extend, lengthen, slacken, slip, slide, drift, inflate, concede,
  surrender, sacrifice, forfeit, absorb, dilute, grant, lend, cost

quickeningVerbs: >-
  shave, knock, cut, trim, chop, slash, lop, subtract, deduct, reduce, decrease, lower, drop, tighten,
  sharpen, improve, speed, quicken, shorten, remove, lose, beat, toughen, pull, whittle, dock, carve, pare,
  prune, shrink, squeeze, wring, strip, slice, skim, snip, clip, hack, shed, erase, wipe, delete, disappear,
  vanish, steal, scrape, compress

notPast: >-
  need, speed, decided, settled, committed, wanted, changed, moved, updated, adjusted, revised, picked,
  wondered, opted, agreed, hoped, geared, based, planned, desired, pleased, thrilled, delighted, chuffed,
  stoked, determined, interested, excited, motivated, convinced, focused, locked, dialed, dialled, preferred,
  bumped, switched, upgraded, figured, reckoned

people: >-
  friends?, mates?, buddy, buddies, pal, bestie, wife, husband, hubby, partner, girlfriend, boyfriend, gf, bf,
  fiancee?, spouse, brother, bro, sister, sis, dad, father, mum, mom, mother, son, daughter, kids?, cousin,
  uncle, aunt, nephew, niece, colleagues?, coworker, boss, neighbou?r, roommate, flatmate, teammates?,
  clubmates?, rival, club, group, guy, girl, bloke, lady, woman, man, women, men, people, everyone, everybody,
  anyone, someone, somebody, others, he, she, they, his, her, their, winner, leaders?, elites?, pros?,
  pacers?, runners, athletes, (?:my, old, club) coach, physio, doctor, trainer

notNames: >-
  i, we, you, it, that, this, goal, target, time, pace, aim, plan, training, race, [A-Z]+, what, which, and,
  now, new, the, my, all, coach, day, marathon, half, me, number, dream, everything, life, ironman, to, heart,
  head, gut, body, long, easy

dailyLife: >-
  sleep, sleeping, slept, nap, bed, bedtime, wake, woke, alarm, commute, drive, flight, meeting,
  shifts?(?<!^shift), lunch, dinner, breakfast, eat, ate, gels?, drink, fuel, carbs, caffeine, coffee, remind,
  reminder, appointment, reschedule, schedule, on (?:my, your) feet, late(?<!too late), early, delayed, free,
  spare, available, availability, (?:at, from, of, finish, leave, start) work, weight, body fat, heart rate,
  pulse, power, rower, elliptical, hrv, ftp, cadence, volume, mileage, incline, gradient, battery, humidity,
  effort, intensity, weekly, daily, (?:every, each)(?! km,  miles), to get to, eating, (?:longest, biggest,
  peak) week, my training to, (?:a, per, each, every, this, next, the, /) (?:week, night), (?:a, per) day, of
  (?:training, running, exercise), training (?:time, hours, load, goal, target), steps

counted: >-
  weeks?, days?, months?, years?, yo, nights?, times, x, kg, kgs, kilos?, lbs?, pounds, stone, bpm, watts, ms,
  degrees?, c, f, g, grams?, ml, litres?, liters?, gels?, calories, kcal, reps?, sets, laps?, lengths, runs,
  rides, swims, sessions?, workouts?, intervals, races, marathons, halves, kids, children, people, feet, ft,
  steps, spm, rpm, hills

counts: >-
  zone, z, week, day, age, aged, turned, turning, turn, i am, level, x, number, bib, km, miles, rpe, hrv, ftp,
  top, wave, corral, weigh, (?:hrv, ftp, rate, readiness, score, weight, cadence) (?:is, was, of, to, at)

feasibility: >-
  (?:un)?realistic(?:ally)?, (?:im)?possible, (?:un)?achievable, doable, feasible, attainable, reasonable,
  reachable, (?:within, in, out of) reach, too \w+, crazy, mad, silly, stupid, sensible, chances?, odds, a
  shot, capable, on track, on the cards, in me, in shape, ready, likely, stretch, manage, thoughts

askingVerbs: >-
  tell, say, think, explain, show, check, recommend, suggest, advise, reckon, calculate, work out, remind,
  confirm, let me know, see, convert, estimate, predict, consider, rate, believe, give me (?:the, my)
  (?:splits, pace)

openingWords: >-
  ok, so, and, but, hey, hi, hello, yo, coach, well, actually, also, then, right, oh, ah, anyway, please,
  sorry, wait, oops, whoops, now, yes, (?:quick )?question, out of (?:interest, curiosity), though, however,
  like, no(?! (?:way, longer, more, chance, need, time, change, slower, faster, goal, target, training,
  thanks))

theRace: >-
  race, racing, finish, finishing, the line, overall, total, marathon, ironman, triathlon, olympic, the
  (?:half, full, sprint, event, DISTANCE), (?:the, big) day, the whole thing, my time, all in, get round

beating: >-
  sub, under, underneath, below, beneath, inside, breaks?, breaking, broken, beats?, beating, crack, cracking,
  undercut, outrun, eclipse, conquer, topple, shatter, bettering, (?<=to )better, (?:less, faster, quicker,
  better, lower, sooner, fewer) (?:than, of, that), improve on

corrections: >-
  actually, sorry, oops, whoops, wait, meant, mean, no, typo, correction, rather, instead, scratch that, scrap
  that, second thoughts?, make (?:that, it), but, for now, realistically

facts: >-
  cutoff, time limit, (?<!^)record, proof, corral, pen, average (?:finish, time, runner, marathon, age, is,
  for), median, winning, (?:qualifying, qualifier, qualification, bq, gfa, good for age, standard)(?:
  \w+){0,4} is, requires?, you need, (?<!goal , target , it )needs, predicts?, predicted, predicting,
  prediction, predictor, forecasts?, estimates?, estimated, projects?, projected, calculator, garmin, strava,
  suggests, equivalent, article, book, podcast, video, (?:watch, app, screen, page, card, session, workout,
  it, plan, you) (?:says?, said, shows?, showed, thinks, has me, have me, reckons), (?<!an? )(?:threshold,
  easy, current, usual, normal, average, comfortable, tempo, recovery, training) pace, usually, normally,
  typically, these days

tooLittle: >-
  too (?:easy|light|soft|gentle), harder, tougher, heavier, push me, more (?:volume|training|challeng\w+), it up,
  handle more, (?:ramp|crank|step) (?:\w+ ){0,2}up

tooMuch: >-
  too (?:hard|much|tough|intense), easier, lighter, gentler, more manageable, not coping, less \w+, ease, tone,
  scale, down

asARule: >-
  every, each, any ?more, now, n?ever, always, only, no (?:more, longer), forward, perm\w+, for good, weekly,
  weekdays, a week, runs, rides, regular, usual, standing, fixed, from here, (?:run, ride, rest, training,
  long) days?

noMore: >-
  not, no, never, stop, remove, off, out, rest, rid, sold, without, own, nothing, clear, empty, blank, i work,
  ditch, drop, lose, scrap, bin, cut, skip, cancel, delete, hate, disable, busy, unavailable, keep (?:\w+
  )+free

aiming: >-
  aim, aiming, targeting, targetting, shoot, shooting, gun for, gunning, chase, chasing, (?:go, going) (?:for,
  with, after, sub, under, back to), settle, settled, settling, commit, committing, committed, sights, eyeing,
  (?:train, training, work, working, build, building, prepare, prep, push, pushing, pace, coach) (?:me
  )?(?:for, towards?, to, around), down for, (?:have a, a) (?:crack, go, shot, stab, bash, pop) at, mission,
  stick (?:with, to)

afterAnOuting: >-
  run, runs, easy, steady, hard, shorter, long, ago, before, after, away, early, late, left, to (?:train, run,
  spare), of, into, out from

partsOfTheRace: >-
  (?<!PACE , race )splits?, halfway, half way, transitions?, leg, go out(?! by), start out, aid stations?,
  (?:first, second, last, back, opening, final, closing) (?:half(?! marathon)(?<!my first half),
  DISTANCE(?<!my first DISTANCE), km, miles, few)

triathlonLegs: >-
  swim, swims, swimming, bike, biking, ride, riding, cycle, cycling, (?:the, my) run, water, run (?:goal,
  target, time, pace, split)
