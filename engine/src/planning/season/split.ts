import { addDays } from '../../calendar'
import { ENDURANCE_SPORTS } from '../../records'
import type { EnduranceSport, WeekLog } from '../../records'
import { minutesRange } from '../../workout'
import { downToFive, durationOf, sumOf, upToFive } from '../amounts'
import { startsAsLearner } from '../experience'
import { LEAST_STRENGTH_MIN } from './athlete'
import type { Athlete } from './athlete'
import { longDayOf } from './days'
import { easySpeed, FOUR_RUNS_FROM_MIN, GREATEST_LONG_RUN_SHARE } from './demands'
import { lengthOf, usualLongRunShare } from './demands'
import type { BySport } from './demands'
import { longMinutes } from './long'
import { isNormalWeek } from './row'
import type { SeasonWeek } from './row'

export const SHORTEST_SESSION_MIN = 20
const SHORT_SWIM_MIN = 25
/** A learner gets a long run from this rung on, where the race demands more than the ladder gives. */
const LEARNERS_LONG_RUN = { rung: 3, demandMin: 50 }

function strengthSessionsOf(
  { profile, isTri }: Athlete,
  { phase, share, minutes, mostRunMin, rungs, leastSwims }: SeasonWeek,
): number {
  const least = isTri && (rungs.run || rungs.swim || (leastSwims > 1 && share === 1)) ? 200 : 130
  if (!profile.strength || phase === 'race' || phase === 'recovery' || minutes < least) return 0
  const hasSpareTime = minutes >= 480 || (!isTri && minutes >= 180 && mostRunMin < minutes * 0.7)
  const own = profile.fixedSessions.filter(({ sport }) => sport === 'strength').length
  return Math.max(0, (share === 1 && phase !== 'peak' && hasSpareTime ? 2 : 1) - own)
}

/** Gives each sport a least part and then what it `needs`, in order, and shares out the rest. None gets over its `most`. */
function shareOut(
  { shares }: Athlete,
  row: SeasonWeek,
  minutes: number,
  needs: BySport,
  most: BySport,
): void {
  const { sports } = row
  const order =
    row.rungs.run || (row.isBig && !row.rungs.swim) ? ENDURANCE_SPORTS : (['swim', 'bike', 'run'] as const)
  const giveUpTo = (sport: EnduranceSport, total: number): void => {
    const left = minutes - sports.run - sports.bike - sports.swim
    const wanted = Math.min(Math.ceil(total - 1e-6), most[sport])
    sports[sport] += Math.max(0, Math.min(left, wanted - sports[sport]))
  }
  const leastSwimming = row.rungs.swim ? needs.swim : row.leastSwims * SHORT_SWIM_MIN
  for (const sport of order)
    giveUpTo(sport, sport === 'swim' ? leastSwimming : minutes * shares[sport] * (row.rungs.run ? 0.55 : 0.7))
  for (const sport of order) giveUpTo(sport, needs[sport])
  const lacks = (sport: EnduranceSport): number =>
    Math.max(0, Math.min(most[sport], minutes * shares[sport]) - sports[sport])
  const filled = Math.min(1, (minutes - sports.run - sports.bike - sports.swim) / (sumOf(order, lacks) || 1))
  for (const sport of order) giveUpTo(sport, sports[sport] + lacks(sport) * filled)
  if (shares.bike > 0) giveUpTo('bike', Infinity)
}

/** Shortens the `wanted` long run and ride to their days, and gives those. In a big week the run chooses first. */
function fitToDays({ profile, days, runDay, rideDay }: Athlete, row: SeasonWeek, wanted: BySport): BySport {
  const chosen = { run: runDay, bike: rideDay }
  if (row.days !== days || wanted.run > (runDay?.free ?? 0) || runDay === rideDay) {
    const isRunFirst =
      profile.longRunDay !== null || (row.isBig && !row.isOpening && profile.longRideDay === null)
    const [first, second] = isRunFirst ? (['run', 'bike'] as const) : (['bike', 'run'] as const)
    const day = (chosen[first] = longDayOf(profile, row.days, first, wanted[first]))
    chosen[second] = longDayOf(profile, row.days, second, wanted[second], [day, wanted[first]])
    if (day && chosen[second] === day) wanted[second] = Math.min(wanted[second], day.free - wanted[first])
  }
  for (const sport of ['run', 'bike'] as const) {
    const free = chosen[sport]?.free ?? 0
    // One that a race has pushed onto a short day is no long session.
    wanted[sport] =
      row.isPartial && !row.isOpening && free < wanted[sport] * 0.6 ? 0 : Math.min(wanted[sport], free)
  }
  return { run: chosen.run?.index ?? 0, bike: chosen.bike?.index ?? 0, swim: 6 }
}

/** Shares a week's minutes among the sports, the long sessions first. */
export function setSplit(athlete: Athlete, row: SeasonWeek, logs: WeekLog[]): void {
  const { state, profile, isTri, shares, demands } = athlete
  const { days, rungs, sports, phase } = row
  const raced = durationOf(row.tuneUps)
  const fixed = { run: 0, bike: 0, swim: 0, other: 0 }
  for (const { sport, durationMin } of days.flatMap((day) => day.fixed))
    fixed[shares[sport as EnduranceSport] ? (sport as EnduranceSport) : 'other'] += durationMin
  row.leastSwims = !isTri ? 0 : profile.weeklyHours >= 4 || startsAsLearner(state, 'swim') ? 2 : 1
  const strengths = strengthSessionsOf(athlete, row)
  const lean = Math.max(0, row.minutes - raced - fixed.other - Math.min(1, strengths) * LEAST_STRENGTH_MIN)
  const rung = (sport: EnduranceSport): number =>
    rungs[sport] ? minutesRange(rungs[sport], profile).natural : 0
  const otherRungs = rung('run') * (lean >= 260 || !isTri ? 2 : 1)
  const walksLong =
    otherRungs > rung('run') &&
    (rungs.run?.level ?? 0) >= LEARNERS_LONG_RUN.rung &&
    demands.run.minutes >= LEARNERS_LONG_RUN.demandMin &&
    isNormalWeek(row)
  const most = {
    run: Math.min(
      row.mostRunMin - raced,
      (walksLong ? rung('run') * 2 + row.longest.run : rung('run') * 3) || Infinity,
    ),
    bike: Infinity,
    swim: rung('swim') * 3 || Infinity,
  }
  const usualShare = (running: number): number =>
    usualLongRunShare(state.goal.distance, running >= FOUR_RUNS_FROM_MIN)

  const isBuilding = state.goal.raceDate !== null && isNormalWeek(row) && row.bigLeft >= 0
  const greatest = row.isBig && !row.isOpening ? GREATEST_LONG_RUN_SHARE : 0.5
  const share = isBuilding ? greatest : usualShare(Math.min(most.run, lean * shares.run))
  const mostFree = Math.max(...days.map(({ free }) => free))
  const otherRuns =
    sumOf(days, ({ free }) => Math.min(free, row.longest.run)) -
    Math.min(mostFree, row.longest.run) +
    fixed.run
  const running = Math.min(lean, most.run, otherRuns / (1 - share))
  const rooms = { run: otherRuns > 0 ? running * share : lean, bike: lean * 0.7, swim: lean * 0.3 }
  const wanted = { run: 0, bike: 0, swim: 0 }
  const hasLong = phase !== 'race' && phase !== 'recovery' && (phase !== 'taper' || days[5]?.allowsLong)
  for (const sport of ENDURANCE_SPORTS) {
    if (!hasLong || shares[sport] === 0 || (rungs[sport] && !(sport === 'run' && walksLong))) continue
    const minutes = Math.min(lean * shares[sport], most[sport])
    wanted[sport] = longMinutes(athlete, row, logs, sport, minutes, Math.min(rooms[sport], mostFree))
  }
  if (walksLong) wanted.run = Math.max(wanted.run, Math.min(row.longest.run, upToFive(rung('run'))))
  if (raced >= wanted.run * 0.7) wanted.run = 0
  const weekdays = fitToDays(athlete, row, wanted)

  // Past what the race demands, a long run keeps to its usual share.
  const neededRun = Math.min(wanted.run, upToFive(demands.run.minutes))
  const otherSwims = Math.max(0, row.leastSwims - 1) * (rung('swim') || SHORT_SWIM_MIN)
  const needs = {
    run: Math.max(Math.max(fixed.run, otherRungs) + (wanted.run || rung('run')), neededRun / share),
    bike: fixed.bike + wanted.bike,
    swim:
      Math.max(fixed.swim, otherSwims) + Math.max(wanted.swim, rung('swim') || (isTri ? SHORT_SWIM_MIN : 0)),
  }
  const mobility = row.minutes >= 600 ? 15 : row.minutes >= 170 || phase === 'recovery' ? 10 : 0
  const strength = row.minutes >= 330 ? 30 : LEAST_STRENGTH_MIN
  const ample = row.minutes - raced - fixed.other - strengths * strength - mobility
  const isLean = needs.run + needs.bike + needs.swim > ample
  shareOut(athlete, row, isLean ? lean : ample, needs, most)
  row.strengthSessions = isLean ? Math.min(1, strengths) : strengths
  row.strengthMin = isLean ? LEAST_STRENGTH_MIN : strength
  row.mobilityMin = isLean ? 0 : mobility

  const byShare = Math.max(Math.min(neededRun, sports.run * share), sports.run * usualShare(sports.run))
  wanted.run = downToFive(Math.min(wanted.run, sports.run - fixed.run, otherRuns > 0 ? byShare : Infinity))
  wanted.bike = downToFive(Math.min(wanted.bike, sports.bike - fixed.bike))
  wanted.swim = Math.min(wanted.swim, sports.swim - otherSwims)
  for (const sport of ENDURANCE_SPORTS) {
    const { minutes, distanceM } = lengthOf(sport, wanted[sport], profile)
    if (minutes >= SHORTEST_SESSION_MIN)
      row.long[sport] = { date: addDays(row.weekStart, weekdays[sport]), minutes, distanceM }
  }
  row.longRunShare = wanted.run > neededRun ? usualShare(sports.run) : share
  row.runM = Math.round((sports.run + raced) * easySpeed('run', profile))
}
