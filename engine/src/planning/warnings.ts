import { addDays, mondayOf, weeksBetween } from '../calendar'
import type { Day, OnboardedState } from '../records'
import { seasonOf } from './season'
import { entryOf } from './week/board'
import { violations } from './week/limits'

/** The limits that the week of `date` breaks, as sentences. They bind the planner; the athlete may overrule them. */
export function weekWarnings(state: OnboardedState, date: Day): string[] {
  const today = state.asOf ?? date
  const weekStart = mondayOf(date)
  const row = seasonOf(state, today, weeksBetween(today, date) + 1).find(
    (each) => each.weekStart === weekStart,
  )
  if (!row) return []
  const [from, to] = [addDays(weekStart, -1), addDays(weekStart, 7)]
  const near = state.sessions
    .filter(
      ({ status, date: day }) => (status === 'planned' || status === 'done') && day >= from && day <= to,
    )
    .map((session) => entryOf(session, state.profile, weekStart, session))
  const entries = near.filter(({ day }) => day >= 0 && day < 7)
  // The share of the long run says nothing of a week that began late.
  const isFilled = state.goal.startedOn <= weekStart
  const size = row.share > 0 ? row.minutes : Infinity
  return violations({
    state,
    row,
    size,
    entries,
    neighbours: near.filter((entry) => !entries.includes(entry)),
    isFilled,
  })
}
