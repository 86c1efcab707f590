import { addDays } from '../calendar'
import { isSame, Refusal } from '../records'
import type { Day, Effort, OnboardedState, Performance } from '../records'
import { riegel, thresholdPaceFrom } from './riegel'
import { impossibleResult } from './worldBests'

const RESULTS_KEPT = 50
const DAYS_BEFORE_SETUP = 28
const THRESHOLD_PACES = { least: 150, most: 1200 }
/** Beyond this, a slow time says how the legs and the fuel lasted, and little about the threshold. */
const ENDURANCE_FROM_M = 30_000

export const isResult = (effort: Effort): boolean => effort.source !== 'run'

/** Riegel's exponent is the same at every distance, so one distance ranks performances for all. */
export function isFaster(a: Performance, b: Performance): boolean {
  return riegel(a, b.distanceM) < b.timeSec
}

/** The stated results and tests, oldest first. Of two on one day, the one entered later comes later. */
export function resultsOf(efforts: Effort[]): Effort[] {
  return efforts.filter(isResult)
}

export function newestResult(efforts: Effort[]): Effort | null {
  return resultsOf(efforts).pop() ?? null
}

/** The day from which a faster effort outranks a result. The four weeks before setup count against the one given there. */
export function challengedFrom(result: Effort | null): Day {
  if (!result) return ''
  return result.source === 'onboarding' ? addDays(result.date, -DAYS_BEFORE_SETUP) : result.date
}

/** The newest result, and the efforts since that predict faster, lapsed ones included. */
export function effortsThatCount(efforts: Effort[]): Effort[] {
  const result = newestResult(efforts)
  if (!result) return efforts
  const from = challengedFrom(result)
  const isLater = (effort: Effort): boolean =>
    effort.date >= from && (!isResult(effort) || effort.date < result.date)
  return [result, ...efforts.filter((effort) => isLater(effort) && isFaster(effort, result))]
}

/** The newest result, or a later recorded run that predicts faster. So an easy run never worsens it. */
export function bestEffort(efforts: Effort[]): Effort | null {
  let best: Effort | null = null
  for (const effort of effortsThatCount(efforts))
    if (!effort.hasLapsed && (!best || isFaster(effort, best))) best = effort
  return best
}

export const byDate = (a: Effort, b: Effort): number => (a.date < b.date ? -1 : a.date > b.date ? 1 : 0)

function thresholdOf(result: Effort | null): number | null {
  const { least, most } = THRESHOLD_PACES
  return result && Math.min(most, Math.max(least, Math.round(thresholdPaceFrom(result))))
}

function hasTypedThreshold({ profile, efforts }: OnboardedState): boolean {
  return profile.thresholdPaceSecPerKm !== thresholdOf(newestResult(efforts))
}

function withThreshold(state: OnboardedState, thresholdPaceSecPerKm: number | null): OnboardedState {
  return { ...state, profile: { ...state.profile, thresholdPaceSecPerKm } }
}

export function checkResult(result: Performance): void {
  const problem = impossibleResult(result)
  if (problem) throw new Refusal(problem, 'invalid', 'timeSec')
}

/**
 * Adds a result, or replaces the one with its id. A threshold pace that the athlete typed stays until the newest
 * result changes, and that result remembers it. A marathon never slows a known pace.
 */
export function putResult(state: OnboardedState, result: Effort): OnboardedState {
  checkResult(result)
  const known = resultsOf(state.efforts)
  const old = known.find(({ id }) => id === result.id)
  const put = { ...old, ...result }
  const results = old ? known.map((each) => (each === old ? put : each)) : [...known, put]
  const kept = results.sort(byDate).slice(-RESULTS_KEPT)
  if (!kept.includes(put)) {
    throw new Refusal(
      `Your ${RESULTS_KEPT} newest results are kept, and this one is older.`,
      'invalid',
      'date',
    )
  }
  const runs = state.efforts.filter((each) => !isResult(each) && each.id !== result.id)
  const newest = newestResult(kept)
  if (isSame(newest, newestResult(known))) return { ...state, efforts: [...kept, ...runs] }
  const typed = hasTypedThreshold(state) && { typedPaceBefore: state.profile.thresholdPaceSecPerKm }
  const efforts = [...kept.map((each) => (each === newest ? { ...each, ...typed } : each)), ...runs]
  const [pace, before] = [thresholdOf(newest), dropEffort(state, result.id).profile.thresholdPaceSecPerKm]
  const hasFaded = newest && newest.distanceM > ENDURANCE_FROM_M && pace && before && pace > before
  return withThreshold({ ...state, efforts }, hasFaded ? before : pace)
}

/** Removes a result or a recorded run, whatever its age, and takes back the threshold pace that it set. */
export function dropEffort(state: OnboardedState, id: string): OnboardedState {
  const efforts = state.efforts.filter((effort) => effort.id !== id)
  if (efforts.length === state.efforts.length) return state
  const newest = newestResult(state.efforts)
  if (newest?.id !== id || hasTypedThreshold(state)) return { ...state, efforts }
  const { typedPaceBefore = thresholdOf(newestResult(efforts)) } = newest
  return withThreshold({ ...state, efforts }, typedPaceBefore)
}
