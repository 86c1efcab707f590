/* eslint-disable max-lines */
import { addDays } from '../../calendar'
import type { Day, SessionTemplate, WeekLog } from '../../records'
import { minutesRange } from '../../workout'
import { clamp, downToFive, sumOf, upToFive } from '../amounts'
import { LEAST_STRENGTH_MIN } from './athlete'
import type { Athlete } from './athlete'
import { isNormalWeek } from './calendar'
import type { WeekShape } from './calendar'
import type { PlanDay } from './days'
import { ENDURANCE_SPORTS, GREATEST_LONG_RUN_SHARE, lengthOf, runsIn, usualLongRunShare } from './demands'
import type { BySport, EnduranceSport, Length } from './demands'
import { longMinutes } from './long'
import type { Reach, Wave } from './long'
import { longDays } from './longDays'

export const SHORTEST_SESSION_MIN = 20
const SHORT_SWIM_MIN = 25

export interface LongSession extends Length {
  date: Day
}

/** A week before its minutes are shared out. */
export interface Unsplit {
  shape: WeekShape
  wave: Wave | 'opening'
  days: PlanDay[]
  /** Without any tune-up race. */
  minutes: number
  tuneUpMin: number
  reach: Record<EnduranceSport, Reach>
  mostRunning: number
  rungs: { run?: SessionTemplate; swim?: SessionTemplate }
}

export interface Split {
  sports: BySport
  long: Partial<Record<EnduranceSport, LongSession>>
  /** The most of the week's running that its long run may be. */
  longRunShare: number
  leastSwims: number
  strengthSessions: number
  strengthMin: number
  mobilityMin: number
}

function strengthSessionsOf(
  { state, isTri }: Athlete,
  { shape, minutes, mostRunning, rungs }: Unsplit,
): number {
  const { phase, share } = shape
  const least = isTri && (rungs.run || rungs.swim) ? 200 : 130
  if (!state.profile.strength || phase === 'race' || phase === 'recovery' || minutes < least) return 0
  const hasSpareTime = minutes >= 480 || (!isTri && minutes >= 180 && mostRunning < minutes * 0.7)
  return share === 1 && phase !== 'peak' && hasSpareTime ? 2 : 1
}

/** Gives each sport what its long session needs, in this order, and shares out the rest. */
function shareOut(
  { shares }: Athlete,
  minutes: number,
  needs: BySport,
  most: BySport,
  order: EnduranceSport[],
  leastSwims: number,
): BySport {
  const given = { run: 0, bike: 0, swim: 0 }
  let left = minutes
  const giveUpTo = (sport: EnduranceSport, total: number): void => {
    const more = Math.max(0, Math.min(left, Math.min(total, most[sport]) - given[sport]))
    given[sport] += more
    left -= more
  }
  for (const sport of order)
    giveUpTo(sport, sport === 'swim' ? leastSwims * SHORT_SWIM_MIN : minutes * shares[sport] * 0.7)
  for (const sport of order) giveUpTo(sport, needs[sport])
  const lacks = (sport: EnduranceSport): number =>
    Math.max(0, Math.min(most[sport], minutes * shares[sport]) - given[sport])
  const filled = Math.min(1, left / Math.max(1, sumOf(order, lacks)))
  for (const sport of order) giveUpTo(sport, given[sport] + lacks(sport) * filled)
  giveUpTo('bike', Infinity)
  return given
}

/** A long session's usual part of its sport's minutes. It stays well under the peak, unless the other days can't hold the rest. */
function ordinaryOf({ isTri, peak, days }: Athlete, sport: EnduranceSport, minutes: number): number {
  const sessions = isTri ? 4 : days.filter(({ free }) => free > 0).length
  return Math.min(minutes * (isTri ? 0.37 : 0.27), Math.max(peak[sport] * 0.72, (minutes / sessions) * 1.3))
}

function longRunShareOf({ state, isTri }: Athlete, { shape, wave, mostRunning, minutes }: Unsplit): number {
  if (state.goal.raceDate !== null && isNormalWeek(shape) && (wave === 'opening' || wave.bigLeft >= 0))
    return wave !== 'opening' && wave.isBig ? GREATEST_LONG_RUN_SHARE : 0.5
  const running = Math.min(mostRunning, isTri ? minutes * 0.3 : minutes - LEAST_STRENGTH_MIN)
  return usualLongRunShare(state.goal.distance, runsIn(running))
}

/** Shares a week's minutes among the sports, the long sessions first. */
export function splitWeek(athlete: Athlete, logs: WeekLog[], week: Unsplit): Split {
  const { state, isTri, shares, demands, longDay } = athlete
  const { profile } = state
  const { shape, wave, days, reach, rungs, mostRunning } = week
  const fixed = { run: 0, bike: 0, swim: 0, other: 0 }
  for (const day of profile.fixedSessions.length > 0 ? days : [])
    for (const { sport, durationMin } of day.fixed)
      fixed[shares[sport as EnduranceSport] ? (sport as EnduranceSport) : 'other'] += durationMin

  const fixedStrength = profile.fixedSessions.filter(({ sport }) => sport === 'strength').length
  const usualStrength = Math.max(0, strengthSessionsOf(athlete, week) - fixedStrength)
  const lean = week.minutes - fixed.other - Math.min(1, usualStrength) * LEAST_STRENGTH_MIN
  const longRunShare = longRunShareOf(athlete, week)
  const mostFree = Math.max(...days.map(({ free }) => free))
  const hasLong =
    shape.phase !== 'race' && shape.phase !== 'recovery' && (shape.phase !== 'taper' || !!days[5]?.allowsLong)
  const wish = (sport: EnduranceSport, room: number): number =>
    hasLong && shares[sport] > 0
      ? longMinutes(athlete, logs, {
          sport,
          shape,
          wave,
          reach: reach[sport],
          ordinary: ordinaryOf(
            athlete,
            sport,
            Math.min(lean * shares[sport], sport === 'run' ? mostRunning : Infinity),
          ),
          room: Math.min(room, mostFree),
        })
      : 0
  const otherRunning =
    sumOf(days, ({ free }) => Math.min(free, reach.run.most)) - Math.min(mostFree, reach.run.most) + fixed.run
  const running = Math.min(lean, mostRunning, otherRunning > 0 ? otherRunning / (1 - longRunShare) : Infinity)
  const wanted = {
    run: rungs.run ? 0 : wish('run', otherRunning > 0 ? running * longRunShare : lean),
    bike: wish('bike', lean * 0.7),
    swim: rungs.swim ? 0 : wish('swim', lean * 0.3),
  }
  if (week.tuneUpMin >= wanted.run * 0.7) wanted.run = 0

  let [runDay, rideDay] = [days[longDay.run], days[longDay.bike]]
  if (days !== athlete.days || wanted.run > (runDay?.free ?? 0) || (isTri && runDay === rideDay)) {
    const isRunFirst =
      profile.longRunDay !== null || (wave !== 'opening' && wave.isBig && profile.longRideDay === null)
    ;({ run: runDay, bike: rideDay } = longDays(state, days, wanted, isRunFirst ? 'run' : 'bike'))
    const isShared = runDay === rideDay
    if (isShared && isRunFirst) wanted.bike = Math.min(wanted.bike, (rideDay?.free ?? 0) - wanted.run)
    else if (isShared) wanted.run = Math.min(wanted.run, (runDay?.free ?? 0) - wanted.bike)
  }
  // One that a race has pushed onto a short day is no long session.
  const heldOn = (day: PlanDay | undefined, minutes: number): number =>
    days !== athlete.days && (day?.free ?? 0) < minutes * 0.6
      ? 0
      : Math.min(minutes, downToFive(day?.free ?? 0))
  wanted.run = heldOn(runDay, wanted.run)
  wanted.bike = heldOn(rideDay, wanted.bike)

  const rungMin = (rung?: SessionTemplate): number => (rung ? minutesRange(rung, profile).natural : 0)
  const leastSwims = !isTri ? 0 : profile.weeklyHours >= 4 || rungs.swim ? 2 : 1
  // Past what the race demands, a long run keeps to its usual share.
  const neededRun = Math.min(wanted.run, upToFive(demands.run.minutes))
  const needs = {
    run: Math.max(
      fixed.run + wanted.run,
      neededRun / longRunShare,
      rungMin(rungs.run) * (lean >= 260 ? 3 : 2),
    ),
    bike: fixed.bike + wanted.bike,
    swim: Math.max(
      fixed.swim + wanted.swim,
      leastSwims * SHORT_SWIM_MIN,
      (wanted.swim || rungMin(rungs.swim)) + (leastSwims - 1) * (rungMin(rungs.swim) || SHORT_SWIM_MIN),
    ),
  }
  const mobility = week.minutes >= 600 ? 15 : week.minutes >= 170 || shape.phase === 'recovery' ? 10 : 0
  const strength = week.minutes >= 330 ? 30 : LEAST_STRENGTH_MIN
  const ample = week.minutes - fixed.other - usualStrength * strength - mobility
  const isLean = needs.run + needs.bike + needs.swim > ample
  const minutes = Math.max(0, isLean ? lean : ample)
  const isBig = wave !== 'opening' && wave.isBig
  const sports = isTri
    ? shareOut(
        athlete,
        minutes,
        needs,
        {
          run: rungs.run ? Math.min(mostRunning, rungMin(rungs.run) * 3) : mostRunning,
          bike: Infinity,
          swim: rungs.swim ? rungMin(rungs.swim) * 3 : Infinity,
        },
        isBig && !rungs.swim
          ? ['run', 'bike', 'swim']
          : rungs.run
            ? ['run', 'swim', 'bike']
            : ['swim', 'bike', 'run'],
        leastSwims,
      )
    : { run: Math.min(minutes, mostRunning), bike: 0, swim: 0 }

  const usualShare = usualLongRunShare(state.goal.distance, runsIn(sports.run))
  const mostRun =
    otherRunning > 0
      ? Math.max(Math.min(neededRun, sports.run * longRunShare), sports.run * usualShare)
      : Infinity
  const lengths = {
    run: Math.min(wanted.run, downToFive(Math.min(mostRun, sports.run - fixed.run) + 1e-6)),
    bike: Math.min(wanted.bike, downToFive(sports.bike - fixed.bike)),
    swim: Math.min(wanted.swim, Math.floor(sports.swim - (leastSwims - 1) * SHORT_SWIM_MIN)),
  }
  const weekdays = { run: runDay?.index ?? 0, bike: rideDay?.index ?? 0, swim: 6 }
  const long: Split['long'] = {}
  for (const sport of ENDURANCE_SPORTS) {
    if (lengths[sport] >= SHORTEST_SESSION_MIN)
      long[sport] = {
        date: addDays(shape.weekStart, weekdays[sport]),
        ...lengthOf(sport, lengths[sport], profile),
      }
    sports[sport] = Math.round(sports[sport])
  }
  return {
    sports,
    long,
    longRunShare: lengths.run > neededRun ? usualShare : longRunShare,
    leastSwims,
    strengthSessions: clamp(usualStrength, 0, isLean ? 1 : 2),
    strengthMin: isLean ? LEAST_STRENGTH_MIN : strength,
    mobilityMin: isLean ? 0 : mobility,
  }
}
