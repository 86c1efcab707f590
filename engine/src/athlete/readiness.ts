import { addDays, daysBetween } from '../calendar'
import { putRecords } from '../records'
import type { AthleteState, DailyCheckin, Day, Feeling, OnboardedState } from '../records'

export const FEELING_NAMES: Record<Feeling, string> = {
  great: 'Great',
  ok: 'OK',
  tired: 'Tired',
  exhausted: 'Exhausted',
}

export interface ReadinessBand {
  id: 'low' | 'moderate' | 'good'
  name: string
  intensityScale: number
}

const LOW: ReadinessBand = { id: 'low', name: 'Low', intensityScale: 0.6 }
const MODERATE: ReadinessBand = { id: 'moderate', name: 'Moderate', intensityScale: 0.85 }
const GOOD: ReadinessBand = { id: 'good', name: 'Good', intensityScale: 1 }

const TOP_OF_LOW = 39
const TOP_OF_MODERATE = 65

export function readinessBand(score: number): ReadinessBand {
  return score <= TOP_OF_LOW ? LOW : score <= TOP_OF_MODERATE ? MODERATE : GOOD
}

const BASELINE_DAYS = 28
const FEWEST_HRV_READINGS = 3
const FEWEST_LOAD_DAYS = 14
const LEAST_SLEEP_MIN = 270
const FULL_SLEEP_MIN = 420
const FEELING_AS_SLEEP: Record<Feeling, number> = { great: 1, ok: 0.7, tired: 0.2, exhausted: 0 }

type Answers = Omit<DailyCheckin, 'userId' | 'readiness'>

/** 0 at `worst` and 1 at `best`. Plain ratios would rate a 30% fall in HRV after five hours of sleep as a good day. */
function ramp(value: number, worst: number, best: number): number {
  return Math.min(1, Math.max(0, (value - worst) / (best - worst)))
}

function hrvPart(state: AthleteState, { date, hrvMs }: Answers): number | null {
  if (hrvMs === null) return null
  const first = addDays(date, -BASELINE_DAYS)
  const readings = state.checkins.flatMap((old) =>
    old.date >= first && old.date < date ? (old.hrvMs ?? []) : [],
  )
  if (readings.length < FEWEST_HRV_READINGS) return null
  const baseline = readings.reduce((sum, reading) => sum + reading, 0) / readings.length
  return ramp(hrvMs, 0.7 * baseline, baseline)
}

/** Counts up to the day before, so that doing today's session doesn't lower this morning's score. */
function loadPart(state: AthleteState, date: Day): number {
  const activities = state.activities.filter((activity) => !activity.isFlagged && activity.date < date)
  const onRecord = Math.max(
    daysBetween(state.progress.startedOn ?? date, date),
    daysBetween(activities[0]?.date ?? date, date),
  )
  if (onRecord < FEWEST_LOAD_DAYS) return 1
  const secondsInLast = (days: number): number => {
    const first = addDays(date, -days)
    return activities.reduce((sum, activity) => sum + (activity.date >= first ? activity.durationSec : 0), 0)
  }
  const days = Math.min(onRecord, BASELINE_DAYS)
  const weeklyMean = (secondsInLast(days) * 7) / days
  return weeklyMean === 0 ? 1 : ramp(secondsInLast(7) / weeklyMean, 2, 1)
}

/** Good figures never overrule an athlete who says that they are tired. */
function ceilingOf({ feeling, sleepMin }: Answers): number {
  const isSleepless = sleepMin !== null && sleepMin < LEAST_SLEEP_MIN
  if (feeling === 'exhausted' || (feeling === 'tired' && isSleepless)) return TOP_OF_LOW
  return feeling === 'tired' ? TOP_OF_MODERATE : 100
}

/** 0 to 100: HRV weighs 0.4, sleep 0.3 and load 0.3. Without an HRV baseline the other two share its weight. */
export function readinessScore(state: AthleteState, answers: Answers): number {
  const hrv = hrvPart(state, answers)
  const sleep =
    answers.sleepMin === null
      ? FEELING_AS_SLEEP[answers.feeling]
      : ramp(answers.sleepMin, LEAST_SLEEP_MIN, FULL_SLEEP_MIN)
  const rest = 0.3 * sleep + 0.3 * loadPart(state, answers.date)
  const score = Math.round(100 * (hrv === null ? rest / 0.6 : 0.4 * hrv + rest))
  return Math.min(score, ceilingOf(answers))
}

export function checkinOn(state: AthleteState, day: Day): DailyCheckin | undefined {
  return state.checkins.find((checkin) => checkin.date === day)
}

/** Today's score follows late imports and corrections. An earlier one stays as the athlete was told it. */
export function withReadiness(state: OnboardedState, today: Day): OnboardedState {
  const checkin = checkinOn(state, today)
  if (!checkin) return state
  const readiness = readinessScore(state, checkin)
  return readiness === checkin.readiness ? state : putRecords(state, 'checkins', { ...checkin, readiness })
}
