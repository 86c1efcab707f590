import { middle, RUN_ZONES } from '../../library'
import { isTriathlon } from '../../records'
import type { TriDistance } from '../../records'
import { LONG_RUN_CAP, LONG_RUN_NEEDED, longRunShare } from '../limits'
import type { Brief } from './brief'
import { downToFive } from './slots'

/** Minutes for each sport, and for the long sessions inside them. */
export interface Budget {
  swim: number
  bike: number
  run: number
  strengthSessions: number
  strengthMinutes: number
  mobility: number
  longRun: number
  /** Three runs at most, since a fourth would lower the share of the week that the long run may take. */
  hasFewRuns: boolean
  longRide: number
}

const SHORT_COURSE = { swim: 0.25, bike: 0.45, run: 0.3 }
const LONG_COURSE = { swim: 0.17, bike: 0.53, run: 0.3 }
/** A run-walk is a third walking, and one a week builds nothing. */
const LEARNING_TO_RUN = { swim: 0.25, bike: 0.39, run: 0.36 }
/** In a smaller week, strength would take the place of a triathlete's second run or swim. */
const TRI_STRENGTH_FROM_MINUTES = 200
const LONGEST_RUN_KM = 34
const EASY_SPEED_SHARE = middle(RUN_ZONES[2]) / 100
const LONG_RIDE_CAP: Record<TriDistance, number> = {
  sprint: 120,
  olympic: 180,
  half_ironman: 240,
  full_ironman: 330,
}

export function isLongCourse({ state }: Brief): boolean {
  return ['half', 'marathon', 'half_ironman', 'full_ironman'].includes(state.goal.distance)
}

/** The long session climbs to its cap over the season, and shrinks with a deload or a taper. */
function longMinutes(brief: Brief, cap: number, least: number, most: number): number {
  if (brief.phase === 'race' || brief.phase === 'recovery') return 0
  const normal = Math.min(cap, most, Math.max(least, cap * (0.55 + 0.45 * brief.progress)))
  return normal * (brief.share < 1 ? Math.min(brief.share + 0.05, 0.75) : 1)
}

/** A fast runner would cover a whole marathon in the minutes that the cap allows. */
function longRunCap({ state }: Brief): number {
  const easySecPerKm = (state.profile.thresholdPaceSecPerKm ?? Infinity) / EASY_SPEED_SHARE
  return Math.min(LONG_RUN_CAP[state.goal.distance], (LONGEST_RUN_KM * easySecPerKm) / 60)
}

/** A long-course rider needs rides about as long as the race's, more than they need a third ride. */
function longRideShare(brief: Brief, bikeMinutes: number): number {
  if (bikeMinutes < 150) return 0.6
  return isLongCourse(brief) ? 0.45 + 0.27 * brief.progress : Math.min(0.45 + 0.2 * brief.progress, 0.6)
}

function strengthSessionsOf({ phase, minutes, share, state }: Brief, isRunLimited: boolean): number {
  if (state.profile.sport === 'tri' && minutes < TRI_STRENGTH_FROM_MINUTES) return 0
  if (phase === 'race' || phase === 'recovery' || minutes < 140) return 0
  return share === 1 && phase !== 'peak' && (minutes >= 480 || (isRunLimited && minutes >= 240)) ? 2 : 1
}

function needsFewRuns({ state, share }: Brief, run: number, longRun: number): boolean {
  const { distance } = state.goal
  const mostWithFour = run * longRunShare(distance, 4)
  // The long run grows a tenth at a time, so with any leeway it would never get past that share.
  const leeway = mostWithFour < LONG_RUN_NEEDED[distance] * share ? 1 : 1.1
  return longRun > mostWithFour * leeway
}

export function budgetFor(brief: Brief): Budget {
  const { distance } = brief.state.goal
  const { weekLimit, runLimit, isRunWalk } = brief.running
  const isTri = isTriathlon(distance)
  const mostRunning = weekLimit === null ? Infinity : weekLimit * Math.min(1, brief.share)
  const strengthSessions = strengthSessionsOf(brief, !isTri && mostRunning < brief.minutes * 0.7)
  const strengthMinutes = brief.minutes >= 330 ? 30 : 20
  const mobility = brief.minutes >= 600 ? 15 : brief.minutes >= 170 || brief.phase === 'recovery' ? 10 : 0
  const endurance = brief.minutes - strengthSessions * strengthMinutes - mobility

  const triSplit = isLongCourse(brief) ? LONG_COURSE : isRunWalk ? LEARNING_TO_RUN : SHORT_COURSE
  const split = isTri ? triSplit : { swim: 0, bike: 0, run: 1 }
  // A long-course triathlete's long run needs a little more than its share late in the season.
  const lateRunning = isTri && isLongCourse(brief) ? 0.03 * brief.progress : 0
  const run = Math.min(mostRunning, endurance * (split.run + lateRunning))
  const swim = endurance * split.swim
  const bike = isTri ? endurance - run - swim : 0

  const [normalRun, normalBike] = [run / (brief.share || 1), bike / (brief.share || 1)]
  const runShare = isTri
    ? normalRun < 100
      ? 0.6
      : 0.5
    : distance === 'marathon' || normalRun < 300
      ? 0.5
      : 0.35
  const unrounded = isRunWalk
    ? 0
    : longMinutes(brief, longRunCap(brief), normalRun * 0.3, Math.min(runLimit, normalRun * runShare))
  // Rounding down would halve the growth of a long run that gains under ten minutes a week, and stop it under five.
  const isGrowing = unrounded < 50 || (unrounded === runLimit && runLimit < 100)
  const longRun = isGrowing ? Math.floor(unrounded) : downToFive(unrounded)
  const longRide = isTri
    ? longMinutes(
        brief,
        LONG_RIDE_CAP[distance],
        normalBike * 0.35,
        normalBike * longRideShare(brief, normalBike),
      )
    : 0
  return {
    swim,
    bike,
    run,
    strengthSessions,
    strengthMinutes,
    mobility,
    longRun,
    hasFewRuns: needsFewRuns(brief, run, longRun),
    longRide: downToFive(longRide),
  }
}
