import { addDays, mondayOf, weekdayOf, weeksBetween, windowStart } from '../calendar'
import type { Day, OnboardedState } from '../records'
import { trainingHistory, withinWindow } from './history'
import { levelsBefore } from './levels'
import { applyReductions } from './reductions'
import { replan } from './replan'
import { RESTARTS, seasonOf } from './season'
import { logsOf, worthKeeping } from './season/logs'
import { Memory } from './week/memory'

/** After a longer absence only the weeks that the state holds are planned in turn. */
const MOST_WEEKS_CAUGHT_UP = 7

/** Sums up what is about to leave the state's window. */
function remember(state: OnboardedState, today: Day): OnboardedState {
  const levelsUntil = windowStart(today)
  const from = state.weeks.find(({ weekStart }) => weekStart >= (state.progress.levelsUntil ?? ''))?.weekStart
  if (!from || from >= levelsUntil) return state
  const history = trainingHistory(state, today, today)
  const levels = levelsBefore(state, history, levelsUntil, levelsUntil)
  const pastWeeks = worthKeeping(logsOf(state, history, from, levelsUntil))
  const timesPlanned = Object.fromEntries(new Memory(state, levelsUntil).counts)
  return { ...state, progress: { ...state.progress, levelsUntil, levels, pastWeeks, timesPlanned } }
}

/** The last day with training, or the eve of the plan. */
function lastTrained({ activities, progress, goal }: OnboardedState): Day {
  const eve = addDays(progress.startedOn ?? goal.startedOn, -1)
  const remembered = progress.pastWeeks.findLast(({ lastDay }) => lastDay)?.lastDay
  const last = activities.findLast(({ isFlagged }) => !isFlagged)?.date ?? remembered ?? eve
  return last > eve ? last : eve
}

/** The recalculation for each Monday that has come since the last, and for each day on which a lay-off reached a restart. */
export function turnWeeks(state: OnboardedState, today: Day): OnboardedState {
  const active = state.weeks.find(({ status }) => status === 'active')
  const due = active ? weeksBetween(active.weekStart, today) : 0
  // A flight west, or a corrected clock, can bring back a week that was already closed.
  if (due < 0 && state.weeks.some(({ weekStart }) => weekStart === mondayOf(today)))
    return replan(state, today)
  const mondays = Array.from({ length: Math.min(due, MOST_WEEKS_CAUGHT_UP) }, (_, left) =>
    addDays(mondayOf(today), -7 * left),
  )
  const from = (due > MOST_WEEKS_CAUGHT_UP ? mondays.at(-1) : state.asOf) ?? today
  const restarts = RESTARTS.map(({ days }) => addDays(lastTrained(state), days + 1)).filter(
    (day) => day > from && day <= today,
  )
  const days = [...new Set([...mondays, ...restarts])].sort()
  return days.reduce((next, day) => replan(remember(applyReductions(next, day), day), day), state)
}

/**
 * Keeps the plan in step with what is recorded during a week. Training that shows a lay-off to be none takes its
 * restart back. On Sunday the draft follows what has been trained, so that the evening shows the week that Monday
 * brings; earlier in the week it would swing with every session that is marked a day late.
 */
export function keepInStep(state: OnboardedState, today: Day): OnboardedState {
  const at = state.weeks.findIndex(({ weekStart }) => weekStart === mondayOf(today))
  const [active, draft, isSunday] = [state.weeks[at], state.weeks[at + 1], weekdayOf(today) === 'sun']
  if (!active || !draft || (active.restartShare === 1 && !isSunday)) return state
  const [now, next] = seasonOf(withinWindow(state, today), today, 2)
  if (active.restartShare < (now?.restartShare ?? 0)) return replan(state, today)
  const isSized = (['normalMinutes', 'capMinutes', 'restartShare'] as const).every(
    (size) => next?.[size] === draft[size],
  )
  return isSunday && !isSized ? replan(state, today, true) : state
}
