import { addDays, mondayOf } from '../calendar'
import { findTemplate } from '../library'
import { isSame, Refusal } from '../records'
import type { Activity, Day, Effort, OnboardedState, Performance, Role } from '../records'
import { riegel, thresholdPaceFrom } from './riegel'
import { impossibleResult } from './worldBests'

const RESULTS_KEPT = 50
const RUN_COUNTS_FOR_DAYS = 90
const RUN_METRES_COUNTED = { least: 3000, most: 100_000 }
/** Onboarding asks for a recent result and not for its day, so it is taken to be this old. */
const ONBOARDING_RESULT_AGE_DAYS = 28
const THRESHOLD_PACES = { least: 150, most: 1200 }

const isResult = (effort: Effort): boolean => effort.source !== 'run'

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

function dayOf(result: Effort | null): Day {
  if (!result) return ''
  return result.source === 'onboarding' ? addDays(result.date, -ONBOARDING_RESULT_AGE_DAYS) : result.date
}

/** The newest result, or a later recorded run that predicts faster. So an easy run never worsens it. */
export function bestEffort(efforts: Effort[]): Effort | null {
  let best = newestResult(efforts)
  const from = dayOf(best)
  for (const effort of efforts) {
    if (!isResult(effort) && effort.date >= from && (!best || isFaster(effort, best))) best = effort
  }
  return best
}

const byDate = (a: Effort, b: Effort): number => (dayOf(a) < dayOf(b) ? -1 : dayOf(a) > dayOf(b) ? 1 : 0)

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

/**
 * Adds a result, or replaces the one with its id. A threshold pace that the athlete typed stays until the newest
 * result changes, and that result remembers it.
 */
export function putResult(state: OnboardedState, result: Effort): OnboardedState {
  const problem = impossibleResult(result)
  if (problem) throw new Refusal(problem, 'invalid', 'timeSec')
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
  return withThreshold({ ...state, efforts }, thresholdOf(newest))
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

export const WALKED_ROLES: (Role | undefined)[] = ['walk', 'intro', 'comeback']
/** Anything faster was run, whatever was planned. */
const RUNNING_SEC_PER_KM = 450

/** The runs that were not planned as a walk or with walk breaks, whose pace and length say little of running. */
export function unbrokenRuns({ activities, sessions }: OnboardedState): Activity[] {
  const walked = new Set<string | null>()
  for (const { id, templateId, status } of sessions)
    if (status === 'done' && WALKED_ROLES.includes(findTemplate(templateId)?.role)) walked.add(id)
  return activities.filter(({ sport, isFlagged, matchedSessionId, distanceM, durationSec }) => {
    const wasRun = distanceM !== null && (durationSec * 1000) / distanceM < RUNNING_SEC_PER_KM
    return sport === 'run' && !isFlagged && (wasRun || !walked.has(matchedSessionId))
  })
}

function asEffort({ id, date, distanceM, durationSec }: Activity): Effort[] {
  const metres = distanceM ?? 0
  const counts = metres >= RUN_METRES_COUNTED.least && metres <= RUN_METRES_COUNTED.most
  return counts ? [{ id, date, distanceM: metres, timeSec: Math.round(durationSec), source: 'run' }] : []
}

/**
 * Keeps each week's best recorded run for 90 days, which is longer than the state holds activities.
 * One a week, not one in all, so that deleting a faulty recording brings back the real best.
 */
export function withRecordedRuns(state: OnboardedState, today: Day): OnboardedState {
  const results = resultsOf(state.efforts)
  const stated = new Set(results.map(({ id }) => id))
  const inState = new Set(state.activities.map(({ id }) => id))
  const remembered = state.efforts.filter((effort) => !isResult(effort) && !inState.has(effort.id))
  const [oldest, afterResult] = [addDays(today, -RUN_COUNTS_FOR_DAYS), dayOf(newestResult(results))]
  const bests = new Map<string, Effort>()
  for (const run of [...remembered, ...unbrokenRuns(state).flatMap(asEffort)]) {
    if (run.date < oldest || stated.has(run.id)) continue
    const group = `${mondayOf(run.date)} ${run.date >= afterResult}`
    const best = bests.get(group)
    if (!best || isFaster(run, best)) bests.set(group, run)
  }
  const efforts = [...results, ...[...bests.values()].sort(byDate)]
  return isSame(efforts, state.efforts) ? state : { ...state, efforts }
}
