import { addDays, mondayOf, weekdayOf, weeksBetween, windowStart } from '../calendar'
import type { Day, OnboardedState } from '../records'
import { trainingHistory, withinWindow } from './history'
import { levelsBefore } from './levels'
import { applyReductions } from './reductions'
import { replan, replanDraft } from './replan'
import { weekShape } from './season'
import { referenceBefore, weekSize } from './volume'
import { capacityOf, usualDays } from './week/days'

/** After a longer absence only the weeks that the state holds are planned in turn. */
const MOST_WEEKS_CAUGHT_UP = 7

/** Sums up what is about to leave the state's window. */
function remember(state: OnboardedState, monday: Day): OnboardedState {
  const until = windowStart(monday)
  if (!state.weeks.some(({ weekStart }) => weekStart < until) || until <= (state.progress.levelsUntil ?? ''))
    return state
  const history = trainingHistory(state, monday)
  const levels = levelsBefore(state, history, until, until)
  return {
    ...state,
    progress: {
      ...state.progress,
      levels,
      levelsUntil: until,
      reference: referenceBefore(state, history, until),
    },
  }
}

/** The weekly recalculation, once for each Monday that has come since the last. */
export function turnWeeks(state: OnboardedState, today: Day): OnboardedState {
  const active = state.weeks.find(({ status }) => status === 'active')
  const due = active ? weeksBetween(active.weekStart, today) : 0
  // A flight west, or a corrected clock, can bring back a week that was already closed.
  const isBack = due < 0 && state.weeks.some(({ weekStart }) => weekStart === mondayOf(today))
  if (isBack) return replan(state, today)
  let next = state
  for (let left = Math.min(due, MOST_WEEKS_CAUGHT_UP) - 1; left >= 0; left--) {
    const monday = addDays(mondayOf(today), -7 * left)
    next = replan(remember(applyReductions(next, monday), monday), monday)
  }
  return next
}

/**
 * On Sunday the draft follows what has been trained, so that the evening shows the week that Monday brings. Earlier
 * in the week it would swing with every session that is marked a day late.
 */
export function resizeDraft(state: OnboardedState, today: Day): OnboardedState {
  const draft =
    weekdayOf(today) === 'sun' && state.weeks.find(({ weekStart }) => weekStart === addDays(today, 1))
  if (!draft) return state
  const recent = withinWindow(state, today)
  const shape = weekShape(recent, draft.weekStart)
  const reference = referenceBefore(recent, trainingHistory(recent, today), draft.weekStart)
  const { normalMinutes } = weekSize(recent, shape, capacityOf(usualDays(recent, shape)), reference)
  return normalMinutes === draft.normalMinutes ? state : replanDraft(state, today)
}
