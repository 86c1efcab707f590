import { addDays, mondayOf } from '../calendar'
import { templateOf } from '../library'
import { isSame } from '../records'
import type { Activity, Day, Effort, OnboardedState, Role } from '../records'
import { isRaceWeek } from './distances'
import { byDate, challengedFrom, isFaster, isResult, newestResult, resultsOf } from './efforts'

const RUN_COUNTS_FOR_DAYS = 90
const RUN_REMEMBERED_FOR_DAYS = 365
const RUN_METRES_COUNTED = { least: 3000, most: 100_000 }

export const WALKED_ROLES: (Role | undefined)[] = ['walk', 'intro', 'comeback']
/** Anything faster was run, whatever was planned. */
const RUNNING_SEC_PER_KM = 450

/** The runs that were not planned as a walk or with walk breaks, whose pace and length say little of running. */
export function unbrokenRuns({ activities, sessions }: OnboardedState): Activity[] {
  const walked = new Set<string | null>()
  for (const session of sessions)
    if (session.status === 'done' && WALKED_ROLES.includes(templateOf(session)?.role)) walked.add(session.id)
  return activities.filter(({ sport, isFlagged, matchedSessionId, distanceM, durationSec }) => {
    const wasRun = distanceM !== null && (durationSec * 1000) / distanceM < RUNNING_SEC_PER_KM
    return sport === 'run' && !isFlagged && (wasRun || !walked.has(matchedSessionId))
  })
}

/** A track's best stretch is timed by the clock. Its totals leave out every stop of the watch, and so can flatter. */
function asEffort({ id, date, distanceM, durationSec, detail, isLeftOut }: Activity): Effort[] {
  const run = detail?.bestStretch ?? { distanceM: distanceM ?? 0, timeSec: Math.round(durationSec) }
  const counts = run.distanceM >= RUN_METRES_COUNTED.least && run.distanceM <= RUN_METRES_COUNTED.most
  return counts && !isLeftOut ? [{ id, date, ...run, source: 'run' }] : []
}

/**
 * Keeps each week's best recorded run for 90 days, which is longer than the state holds activities. After that, one
 * that beat the newest result stays as lapsed: it is out of the forecast, and the likely time keeps what it showed.
 */
export function withRecordedRuns(state: OnboardedState, today: Day): OnboardedState {
  const results = resultsOf(state.efforts)
  const result = newestResult(results)
  const stated = new Set(results.map(({ id }) => id))
  const inState = new Set(state.activities.map(({ id }) => id))
  const remembered = state.efforts.filter((effort) => !isResult(effort) && !inState.has(effort.id))
  const [lapsedBefore, afterResult] = [addDays(today, -RUN_COUNTS_FOR_DAYS), challengedFrom(result)]
  const forgottenBefore = addDays(today, -RUN_REMEMBERED_FOR_DAYS)
  const isRacing = isRaceWeek(state.goal, today)
  const bests = new Map<string, Effort>()
  for (const run of [...remembered, ...unbrokenRuns(state).flatMap(asEffort)]) {
    // Nothing lapses in race week, when the athlete has learnt their splits.
    const hasLapsed =
      run.date < lapsedBefore &&
      !(isRacing && isRaceWeek(state.goal, addDays(run.date, RUN_COUNTS_FOR_DAYS + 1)))
    if (run.date < forgottenBefore || stated.has(run.id) || (hasLapsed && result && !isFaster(run, result)))
      continue
    const group = `${mondayOf(run.date)} ${run.date >= afterResult}`
    const best = bests.get(group)
    if (!best || isFaster(run, best)) bests.set(group, hasLapsed ? { ...run, hasLapsed } : run)
  }
  const efforts = [...results, ...[...bests.values()].sort(byDate)]
  return isSame(efforts, state.efforts) ? state : { ...state, efforts }
}
