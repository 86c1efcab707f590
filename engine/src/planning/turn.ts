import { addDays, daysBetween, mondayOf, weekdayOf, weeksBetween, windowStart } from '../calendar'
import type { Day, OnboardedState } from '../records'
import { trainingHistory, withinWindow } from './history'
import { levelsBefore } from './levels'
import { applyReductions } from './reductions'
import { replan, replanDraft } from './replan'
import { seasonOf } from './season'
import { logsOf, worthKeeping } from './season/logs'
import { RESTARTS } from './season/size'
import { memoryBefore } from './week/brief'

/** After a longer absence only the weeks that the state holds are planned in turn. */
const MOST_WEEKS_CAUGHT_UP = 7

/** Sums up what is about to leave the state's window. */
function remember(state: OnboardedState, monday: Day): OnboardedState {
  const until = windowStart(monday)
  const { levelsUntil } = state.progress
  const [oldest] = state.weeks
  if (!oldest || oldest.weekStart >= until || until <= (levelsUntil ?? '')) return state
  const history = trainingHistory(state, monday, monday)
  const from = levelsUntil && levelsUntil > oldest.weekStart ? levelsUntil : oldest.weekStart
  const progress = {
    ...state.progress,
    levels: levelsBefore(state, history, until, until),
    levelsUntil: until,
    pastWeeks: worthKeeping(logsOf(state, history, from, until, monday)),
    timesPlanned: Object.fromEntries(memoryBefore(state, until).times),
  }
  return { ...state, progress }
}

/** The last day with training up to `day`, or the eve of the plan. */
function lastTrained({ activities, progress, goal }: OnboardedState, day: Day): Day {
  const last = activities.findLast(({ date, isFlagged }) => !isFlagged && date <= day)?.date
  const days = [
    addDays(progress.startedOn ?? goal.startedOn, -1),
    last ?? '',
    ...progress.pastWeeks.map(({ lastDay }) => lastDay ?? ''),
  ]
  return days.reduce((a, b) => (a > b ? a : b))
}

/** The weekly recalculation, once for each Monday that has come since the last, and on a day when a lay-off reaches a restart. */
export function turnWeeks(state: OnboardedState, today: Day): OnboardedState {
  const active = state.weeks.find(({ status }) => status === 'active')
  const due = active ? weeksBetween(active.weekStart, today) : 0
  // A flight west, or a corrected clock, can bring back a week that was already closed.
  const isBack = due < 0 && state.weeks.some(({ weekStart }) => weekStart === mondayOf(today))
  if (isBack) return replan(state, today)
  const restarts = RESTARTS.map(({ days }) => addDays(lastTrained(state, today), days + 1))
  const mondays = Array.from({ length: Math.min(due, MOST_WEEKS_CAUGHT_UP) }, (_, left) =>
    addDays(mondayOf(today), -7 * left),
  )
  const from = due > MOST_WEEKS_CAUGHT_UP ? (mondays.at(-1) ?? today) : (state.asOf ?? today)
  const days = new Set([...mondays, ...restarts.filter((day) => day > from && day <= today)])
  return [...days]
    .sort()
    .reduce((next, day) => replan(remember(applyReductions(next, day), mondayOf(day)), day), state)
}

/**
 * Keeps the plan in step with what is recorded during a week. Training that shows a lay-off to be none takes its
 * restart back. On Sunday the draft follows what has been trained, so that the evening shows the week that Monday
 * brings; earlier in the week it would swing with every session that is marked a day late.
 */
export function keepInStep(state: OnboardedState, today: Day): OnboardedState {
  const [active, draft] = [0, 7].map((days) =>
    state.weeks.find(({ weekStart }) => weekStart === addDays(mondayOf(today), days)),
  )
  const isRestart =
    active !== undefined &&
    active.restartShare < 1 &&
    daysBetween(active.weekStart, lastTrained(state, today)) >= 0
  const isSunday = weekdayOf(today) === 'sun'
  if (!active || !draft || !(isRestart || isSunday)) return state
  const [now, next] = seasonOf(withinWindow(state, today), today, 2)
  if (isRestart && now?.restartShare !== active.restartShare) return replan(state, today)
  const isSized =
    next?.normalMinutes === draft.normalMinutes &&
    next.capMinutes === draft.capMinutes &&
    next.restartShare === draft.restartShare
  return isSunday && !isSized ? replanDraft(state, today) : state
}
