import { DEFAULT_PACES } from '../library'
import { isTriathlon } from '../records'
import type {
  Course,
  Distance,
  Effort,
  Forecast,
  LegTime,
  OnboardedState,
  Performance,
  TriDistance,
} from '../records'
import { MOST_WATTS, rideSeconds } from './bike'
import type { Ride } from './bike'
import { runningCost, sumOver, terrainOf } from './course'
import { RUN_METRES, runMetres, TRIATHLONS } from './distances'
import { bestEffort, isFaster, newestResult } from './efforts'
import { isNovice } from './experience'
import { spreadFor } from './realRunners'
import { riegel } from './riegel'

export type Prediction = Omit<Forecast, 'goalId' | 'computedAt'>

const RANGE = 0.03
export const UNKNOWN_RUNNER: Performance = { distanceM: 5000, timeSec: 1800 }
const FLAT_METRES_PER_METRE_CLIMBED = 2.5
/** Threshold swim pace is about the pace of an all-out 1000 m. */
const CSS_METRES = 1000
const NOVICE_FTP_POINTS = 5

/** What the run is forecast from: an effort, or else a typed threshold pace, or else a default. */
function runFitness({ efforts, profile }: OnboardedState): { basis: Effort | null; from: Performance } {
  const basis = bestEffort(efforts)
  const pace = newestResult(efforts) ? null : profile.thresholdPaceSecPerKm
  const hour = pace === null ? null : { distanceM: 3_600_000 / pace, timeSec: 3600 }
  return basis && (!hour || isFaster(basis, hour))
    ? { basis, from: basis }
    : { basis: null, from: hour ?? UNKNOWN_RUNNER }
}

/** Only the goal has a course. Any other distance is forecast on the flat. */
function elevationOf({ goal }: OnboardedState, distance: Distance): number {
  return distance === goal.distance ? (goal.courseElevationM ?? 0) : 0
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
  const { metres, t1Sec, t2Sec, runSlowdown } = TRIATHLONS[distance]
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
    { leg: 'run', timeSec: Math.round(riegel(runner, metres.run) * (1 + runSlowdown)) },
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
    const climb = FLAT_METRES_PER_METRE_CLIMBED * elevationOf(state, distance)
    predictedSec = Math.round(riegel(from, RUN_METRES[distance] + climb))
  }
  const medianPercent = spreadFor({ basis, isProvisional }, distance)?.[2] ?? 0
  return {
    predictedSec,
    lowSec: Math.round(predictedSec * (1 - RANGE)),
    highSec: Math.round(predictedSec * (1 + RANGE)),
    likelySec: Math.round(predictedSec * (1 + medianPercent / 100)),
    isProvisional,
    basis,
    legs,
  }
}

/** What the real course adds to a leg's forecast, which allows only for the total climb. It can be negative. */
export function hillSeconds(state: OnboardedState, { leg, timeSec }: LegTime): number {
  const { distance, courses } = state.goal
  if (leg === 'bike' && courses.bike && isTriathlon(distance))
    return (
      Math.round(rideSeconds(bikeLeg(state, distance, courses.bike), forecastWatts(state, distance))) -
      timeSec
    )
  if (leg !== 'run' || !courses.run) return 0
  const climb = isTriathlon(distance) ? 0 : FLAT_METRES_PER_METRE_CLIMBED * elevationOf(state, distance)
  const levelMetres = sumOver(terrainOf(courses.run, runMetres(distance)), runningCost)
  return Math.round(riegel({ distanceM: runMetres(distance) + climb, timeSec }, levelMetres)) - timeSec
}

/** The time that the race is planned for: the target, or else the forecast. */
export function raceSeconds(state: OnboardedState): number {
  return state.goal.targetTimeSec ?? forecastFor(state, state.goal.distance).predictedSec
}
