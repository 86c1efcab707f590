import { DEFAULT_PACES } from '../library'
import { isTriathlon } from '../records'
import type {
  Course,
  Distance,
  Effort,
  Forecast,
  Leg,
  LegTime,
  OnboardedState,
  Performance,
  TriDistance,
} from '../records'
import { MOST_WATTS, rideSeconds } from './bike'
import type { Ride } from './bike'
import { runningCost, sumOver, terrainOf } from './course'
import { runMetres, TRIATHLONS } from './distances'
import { bestEffort, isFaster, newestResult } from './efforts'
import { isNovice } from './experience'
import { levelMetres, riegel } from './riegel'
import { gainSince } from './trend'

export type Prediction = Pick<
  Forecast,
  'predictedSec' | 'lowSec' | 'highSec' | 'isProvisional' | 'basis' | 'legs'
>

const RANGE = 0.03
export const UNKNOWN_RUNNER: Performance = { distanceM: 5000, timeSec: 1800 }
/** Threshold swim pace is about the pace of an all-out 1000 m. */
const CSS_METRES = 1000
const NOVICE_FTP_POINTS = 5

export interface RunFitness {
  basis: Effort | null
  /** The trend since that effort, as the logarithm of a ratio. */
  gain: number
  /** What the formula starts from: the effort with its gain, or else a typed threshold pace, or else a default. */
  from: Performance
}

export function improvedBy({ distanceM, climbM, timeSec }: Performance, gain: number): Performance {
  return { distanceM, climbM, timeSec: timeSec * Math.exp(-gain) }
}

/** Threshold pace is by definition that of a one-hour race. */
export function hourAt(secPerKm: number): Performance {
  return { distanceM: 3_600_000 / secPerKm, timeSec: 3600 }
}

export function runFitness({ efforts, profile, logbook }: OnboardedState): RunFitness {
  const result = newestResult(efforts)
  const pace = result ? null : profile.thresholdPaceSecPerKm
  let best: RunFitness | null = pace === null ? null : { basis: null, gain: 0, from: hourAt(pace) }
  // The trend since the result can be worth more than a later run with its own, which must then not set it back.
  for (const basis of [result, bestEffort(efforts)]) {
    if (!basis) continue
    const gain = gainSince(logbook, 'run', basis.date)
    const from = improvedBy(basis, gain)
    if (!best || isFaster(from, best.from)) best = { basis, gain, from }
  }
  return best ?? { basis: null, gain: 0, from: UNKNOWN_RUNNER }
}

/** Only the goal has a course. Any other distance is forecast on the flat. */
function elevationOf({ goal }: OnboardedState, distance: Distance): number {
  return distance === goal.distance ? (goal.courseElevationM ?? 0) : 0
}

/** The level distance that the forecast takes a run for. A triathlon's climb is the bike's. */
function forecastMetres(state: OnboardedState, distance: Distance): number {
  const climbM = isTriathlon(distance) ? 0 : elevationOf(state, distance)
  return levelMetres({ distanceM: runMetres(distance), climbM })
}

/** The formula's time for a race's run. */
export function runSeconds(state: OnboardedState, distance: Distance, from: Performance): number {
  const slowdown = isTriathlon(distance) ? TRIATHLONS[distance].runSlowdown : 0
  return Math.round(riegel(from, forecastMetres(state, distance)) * (1 + slowdown))
}

/** The bike leg on a course, or else with the goal's one elevation figure, which is taken as the bike's. */
export function bikeLeg(state: OnboardedState, distance: TriDistance, course: Course | undefined): Ride {
  const { metres, ftpPercent } = TRIATHLONS[distance]
  const { ftpW } = state.profile
  return {
    rider: state.profile,
    terrain: terrainOf(course, metres.bike),
    elevationM: course ? 0 : elevationOf(state, distance),
    limitW: ftpW === null ? MOST_WATTS : Math.floor((ftpW * ftpPercent.most) / 100),
  }
}

/** The watts that the forecast has the athlete ride at. */
export function forecastWatts(state: OnboardedState, distance: TriDistance): number {
  const { profile, goal } = state
  const percent =
    TRIATHLONS[distance].ftpPercent.usual - (isNovice(state, goal.startedOn) ? NOVICE_FTP_POINTS : 0)
  return ((profile.ftpW ?? DEFAULT_PACES.ftpW) * percent) / 100
}

function triathlonLegs(state: OnboardedState, distance: TriDistance, runner: Performance): LegTime[] {
  const { metres, t1Sec, t2Sec } = TRIATHLONS[distance]
  const css = state.profile.cssSecPer100m ?? DEFAULT_PACES.cssSecPer100m
  const swimmer = { distanceM: CSS_METRES, timeSec: (css * CSS_METRES) / 100 }
  return [
    // Open water has no walls to push off, so even a short swim is no faster than threshold pace.
    { leg: 'swim', timeSec: Math.round(Math.max(riegel(swimmer, metres.swim), (css * metres.swim) / 100)) },
    { leg: 't1', timeSec: t1Sec },
    {
      leg: 'bike',
      timeSec: Math.round(rideSeconds(bikeLeg(state, distance, undefined), forecastWatts(state, distance))),
    },
    { leg: 't2', timeSec: t2Sec },
    { leg: 'run', timeSec: runSeconds(state, distance, runner) },
  ]
}

export function totalOf(times: { timeSec: number }[]): number {
  return times.reduce((sum, { timeSec }) => sum + timeSec, 0)
}

/** The forecast for any distance, on today's fitness. The target plays no part in it. */
export function forecastFor(state: OnboardedState, distance: Distance): Prediction {
  const { basis, from } = runFitness(state)
  let isProvisional = newestResult(state.efforts) === null
  let legs: LegTime[] | null = null
  let predictedSec: number
  if (isTriathlon(distance)) {
    isProvisional ||= state.profile.ftpW === null || state.profile.cssSecPer100m === null
    legs = triathlonLegs(state, distance, from)
    predictedSec = totalOf(legs)
  } else {
    predictedSec = runSeconds(state, distance, from)
  }
  return {
    predictedSec,
    lowSec: Math.round(predictedSec * (1 - RANGE)),
    highSec: Math.round(predictedSec * (1 + RANGE)),
    isProvisional,
    basis,
    legs,
  }
}

/** A leg's time on the real course, as a multiple of its forecast, which allows only for the total climb. */
export function hillFactor(state: OnboardedState, leg: Leg): number {
  const { distance, courses } = state.goal
  if (leg === 'bike' && courses.bike && isTriathlon(distance)) {
    const secondsOn = (course?: Course): number =>
      rideSeconds(bikeLeg(state, distance, course), forecastWatts(state, distance))
    return secondsOn(courses.bike) / secondsOn()
  }
  if (leg !== 'run' || !courses.run) return 1
  const courseM = sumOver(terrainOf(courses.run, runMetres(distance)), runningCost)
  return riegel({ distanceM: forecastMetres(state, distance), timeSec: 1 }, courseM)
}

/** The time that the race is planned for: the target, or else the forecast. */
export function raceSeconds(state: OnboardedState): number {
  return state.goal.targetTimeSec ?? forecastFor(state, state.goal.distance).predictedSec
}
