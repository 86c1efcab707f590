import { MIDDLING_PACES } from '../../library'
import { isTriathlon } from '../../records'
import type { Day, OnboardedState } from '../../records'
import { bestOf, clamp, downToFive, sumOf, upToFive } from '../amounts'
import { isNovice, startsAsLearner } from '../experience'
import { capacityOf, usualDays } from './days'
import type { PlanDay } from './days'
import {
  capsOf,
  demandsOf,
  easySpeed,
  ENDURANCE_SPORTS,
  GREATEST_LONG_RUN_SHARE,
  runsIn,
  usualLongRunShare,
  usualShares,
} from './demands'
import type { BySport, Demands, EnduranceSport } from './demands'
import { longDays } from './longDays'
import { firstWeekMinutes } from './size'

/** What holds for the whole season, and is worked out once. */
export interface Athlete {
  state: OnboardedState
  isTri: boolean
  days: PlanDay[]
  capacity: number
  demands: Demands
  caps: BySport
  shares: BySport
  /** The season's longest sessions, where the weeks allow them. */
  peak: BySport
  /** The usual weekdays of the long run and the long ride, 0 for Monday. */
  longDay: { run: number; bike: number }
  /** The longest session that the athlete stated, or else a first one that is taken to be safe. */
  start: Record<EnduranceSport, { stated: number; statedOn: Day; assumed: number }>
}

export const LEAST_STRENGTH_MIN = 20
const WEAKEST_SPORT_BONUS = 0.04
const OFFSEASON_PEAK = 0.7

/** The sport in which the athlete is clearly furthest behind a middling triathlete, if there is one. */
function weakestSport(state: OnboardedState): EnduranceSport | undefined {
  if (startsAsLearner(state, 'swim')) return 'swim'
  if (startsAsLearner(state, 'run')) return 'run'
  const { thresholdPaceSecPerKm: pace, ftpW, cssSecPer100m: css, weightKg } = state.profile
  const speeds = {
    run: pace && MIDDLING_PACES.thresholdPaceSecPerKm / pace,
    // A rider's speed goes with about the square root of their power for their weight.
    bike: ftpW && Math.sqrt((ftpW / MIDDLING_PACES.ftpW) * (75 / (weightKg ?? 75))),
    swim: css && MIDDLING_PACES.cssSecPer100m / css,
  }
  const [weakest, next] = ENDURANCE_SPORTS.filter((sport) => speeds[sport]).sort(
    (a, b) => (speeds[a] ?? 0) - (speeds[b] ?? 0),
  )
  return weakest && next && (speeds[weakest] ?? 0) < (speeds[next] ?? 0) * 0.95 ? weakest : undefined
}

function sharesOf(state: OnboardedState): BySport {
  const shares = usualShares(state.goal.distance)
  const weakest = isTriathlon(state.goal.distance) && weakestSport(state)
  if (!weakest) return shares
  const others = 1 - shares[weakest]
  const shareOf = (sport: EnduranceSport): number =>
    shares[sport] + WEAKEST_SPORT_BONUS * (sport === weakest ? 1 : -shares[sport] / others)
  return { run: shareOf('run'), bike: shareOf('bike'), swim: shareOf('swim') }
}

/** The race's demands, less where the hours can't hold them and more for those who have hours to spare. */
function peakOf(
  state: OnboardedState,
  demands: Demands,
  caps: BySport,
  shares: BySport,
  hours: number,
): BySport {
  const { goal, profile } = state
  const elsewhere = profile.fixedSessions.filter(({ sport }) => shares[sport as EnduranceSport] !== 1)
  const minutes = hours - (profile.strength ? LEAST_STRENGTH_MIN : 0)
  const season = goal.raceDate === null ? OFFSEASON_PEAK : 1
  const usualRun = (running: number): number =>
    downToFive(running * usualLongRunShare(goal.distance, runsIn(running)))
  if (!demands.bike || !demands.swim) {
    const running = minutes - sumOf(elsewhere, ({ durationMin }) => durationMin)
    const needed = Math.min(upToFive(demands.run.minutes), running * GREATEST_LONG_RUN_SHARE)
    const run = Math.max(
      Math.min(caps.run, Math.max(needed, usualRun(running - 20))) * season,
      Math.min(caps.run, running * 0.3),
    )
    return { run: downToFive(run), bike: 0, swim: 0 }
  }
  const ample = minutes * 0.93
  const ratio = hours / (demands.leastHours * 60)
  const scale = ratio < 1 ? ratio : Math.min(1.25, Math.sqrt(ratio))
  const peak = (sport: EnduranceSport, needed: number, part: number): number =>
    Math.min(caps[sport], Math.max(needed * scale * season, minutes * shares[sport] * part))
  return {
    run: Math.min(
      caps.run,
      Math.max(upToFive(demands.run.minutes * Math.min(1, scale) * season), usualRun(ample * shares.run)),
    ),
    bike: upToFive(peak('bike', demands.bike.minutes, 0.48)),
    swim: Math.ceil(peak('swim', demands.swim.minutes * 1.08, 0.38)),
  }
}

function startOf(state: OnboardedState, today: Day, capacity: number, shares: BySport): Athlete['start'] {
  const { profile, progress, goal } = state
  const startedOn = progress.startedOn ?? goal.startedOn
  const novice = isNovice(state, today)
  const week = Math.min(capacity, firstWeekMinutes(profile))
  const { longestRunMin, longestSwimM, cssSecPer100m } = profile
  const swimM =
    longestSwimM === null ? (cssSecPer100m === null ? 1200 : 2000) : Math.min(2500, longestSwimM * 1.5 + 400)
  const isGuessed = longestRunMin === null && !startsAsLearner(state, 'run')
  return {
    run: {
      stated: longestRunMin ?? 0,
      statedOn: progress.longestRunOn ?? startedOn,
      assumed: isGuessed ? Math.min(week * 0.3, novice ? 40 : 100) : 0,
    },
    bike: {
      stated: 0,
      statedOn: startedOn,
      assumed: clamp(week * (shares.bike || 0.4) * (novice ? 0.35 : 0.5), 60, novice ? 120 : 180),
    },
    swim: {
      stated: 0,
      statedOn: startedOn,
      assumed: startsAsLearner(state, 'swim') ? 0 : swimM / easySpeed('swim', profile),
    },
  }
}

export function athleteOf(state: OnboardedState, today: Day): Athlete {
  const days = usualDays(state.profile)
  const capacity = capacityOf(days)
  const [demands, caps, shares] = [demandsOf(state), capsOf(state), sharesOf(state)]
  const wanted = peakOf(state, demands, caps, shares, Math.min(capacity, state.profile.weeklyHours * 60))
  const { run, bike } = longDays(state, days, wanted)
  const mostFree = bestOf(days, ({ free }) => free)?.free ?? 0
  const roomFor = (day: PlanDay | undefined, habit: unknown): number => (habit ? (day?.free ?? 0) : mostFree)
  return {
    state,
    isTri: isTriathlon(state.goal.distance),
    days,
    capacity,
    demands,
    caps,
    shares,
    peak: {
      run: Math.min(wanted.run, downToFive(roomFor(run, state.profile.longRunDay ?? wanted.bike === 0))),
      bike: Math.min(wanted.bike, downToFive(roomFor(bike, state.profile.longRideDay))),
      swim: Math.min(wanted.swim, mostFree),
    },
    longDay: { run: run?.index ?? 6, bike: bike?.index ?? 0 },
    start: startOf(state, today, capacity, shares),
  }
}
