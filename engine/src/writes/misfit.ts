import { isRaceLength } from '../athlete'
import { daysBetween } from '../calendar'
import { templateOf } from '../library'
import { RUN_METRES, TRIATHLONS } from '../race'
import { isTriathlon, raceDistanceOf } from '../records'
import type { Activity, OnboardedState, PlannedSession, Profile } from '../records'

/** How far two lengths are apart, as a share that is the same both ways: about 0.1 for 10%. */
const apart = (a: number, b: number): number => Math.abs(Math.log(a / b))

/**
 * For a key session a day early or late: how far off its length may be, and how much better it must fit than a session
 * of the day itself. Length alone tells a long session, and says less of a hard one.
 */
const OFF_ITS_DAY = {
  long: { within: 0.3, handicap: 0.2 },
  hard: { within: 0.15, handicap: 0.4 },
  race: { within: 0.2, handicap: 0.2 },
}

/** Anything longer on race day was no warm-up, so it is a race that was given up. */
const LONGEST_WARM_UP_SEC = 45 * 60
const RUN_SHARE_OF_TRIATHLON = 1 / 3
/** Shares of threshold speed or power: the mean of an easy session, and the least of an effort. */
const EASY_RUN_MEAN = 0.83
const EASY_RIDE_BEST = 0.75
const LEAST_EFFORT = 0.9

/** A watch calls a planned walk "other". */
export function isSportOf(session: PlannedSession, { sport }: Pick<Activity, 'sport'>): boolean {
  return session.sport === sport || (sport === 'other' && templateOf(session)?.role === 'walk')
}

/** False where the recording doesn't tell. */
function wasEasy({ sport, rpe, distanceM, durationSec, detail }: Activity, profile: Profile): boolean {
  const { thresholdPaceSecPerKm: pace, ftpW } = profile
  if (rpe !== null) return rpe <= 4
  if (sport === 'bike') return !!ftpW && (detail?.best20MinPowerW ?? Infinity) / ftpW < EASY_RIDE_BEST
  if (sport !== 'run' || !pace || !distanceM) return false
  const speedOf = (metres: number, sec: number): number => (metres * pace) / (1000 * sec)
  const hasEfforts = detail?.laps?.some(({ metres = 0, sec }) => speedOf(metres, sec) >= LEAST_EFFORT)
  return !hasEfforts && speedOf(distanceM, durationSec) < EASY_RUN_MEAN
}

function offItsDay(kind: keyof typeof OFF_ITS_DAY, gap: number): number | null {
  const { within, handicap } = OFF_ITS_DAY[kind]
  return gap <= within ? gap + handicap : null
}

function trainingMisfit(profile: Profile, session: PlannedSession, workout: Activity): number | null {
  if (!isSportOf(session, workout)) return null
  const minutes = workout.durationSec / 60
  const gap = apart(minutes, session.durationMin)
  // A few minutes don't finish a long session.
  if (session.date === workout.date) return minutes >= Math.min(20, session.durationMin / 3) ? gap : null
  if (templateOf(session)?.role === 'long' || session.brickId !== null) return offItsDay('long', gap)
  const isHard = session.zone > 2 && session.sport !== 'strength'
  return isHard && !wasEasy(workout, profile) ? offItsDay('hard', gap) : null
}

/** A race is told by its distance, and of two runs of that distance it is the faster. */
function raceMisfit(state: OnboardedState, race: PlannedSession, workout: Activity): number | null {
  const distance = raceDistanceOf(state, race)
  const { sport, distanceM, durationSec, date } = workout
  const isWholeTriathlon = isTriathlon(distance) && sport === 'other'
  if (sport !== 'run' && !isWholeTriathlon) return null
  const isLeg = isTriathlon(distance) && !isWholeTriathlon
  const expectedSec = race.durationMin * 60 * (isLeg ? RUN_SHARE_OF_TRIATHLON : 1)
  const metres = isTriathlon(distance) ? TRIATHLONS[distance].metres.run : RUN_METRES[distance]
  const share = sport === 'run' && distanceM ? distanceM / metres : null
  const isItsDistance = share !== null && isRaceLength(share * metres, metres)
  // A file without a UTC offset puts a race abroad on the day before or after.
  if (date !== race.date) return isItsDistance ? offItsDay('race', apart(durationSec, expectedSec)) : null
  if (isItsDistance) return Math.log(durationSec / share / expectedSec) - 1
  const covered = share ?? durationSec / expectedSec
  const isNoWarmUp = covered >= (share === null ? 0.7 : 1) || durationSec > LONGEST_WARM_UP_SEC
  return isNoWarmUp ? apart(covered, 1) : null
}

/** How unlike a session a workout is. The lower the better, and null where it can't be that session. */
export function misfit(state: OnboardedState, session: PlannedSession, workout: Activity): number | null {
  if (Math.abs(daysBetween(session.date, workout.date)) > 1) return null
  return session.isRace
    ? raceMisfit(state, session, workout)
    : trainingMisfit(state.profile, session, workout)
}
