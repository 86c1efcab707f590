import { mondayOf, weeksBetween } from '../calendar'
import { monthsTrained } from '../race'
import type { Day, OnboardedState } from '../records'
import { expectedShare } from './asked'
import type { BuildUp } from './buildUp'
import type { Mark } from './marks'

/** The share of a race's time that a whole week of training takes off, and the most between two results. It is judgement. */
function gainRate(state: OnboardedState): { weekly: number; most: number } {
  // Experience is read at the goal's start, so that an anniversary never marks a target down halfway.
  const months = monthsTrained(state, state.goal.startedOn)
  if (months !== null && months < 12) return { weekly: 0.003, most: 0.06 }
  return months === null || months <= 36 ? { weekly: 0.0015, most: 0.04 } : { weekly: 0.0006, most: 0.02 }
}

/** The weeks before the taper, this one included. */
export function weeksToTaper({ today, taperStart }: BuildUp): number {
  return Math.max(0, weeksBetween(today, taperStart))
}

/**
 * A leg's time with the training up to this week, and up to the taper. Each mark gains from the weeks after it, and
 * the best counts. So the trend replaces a gain only where it is larger, and no week that is done sets the time back.
 */
export function withGains(buildUp: BuildUp, marks: Mark[]): { soFar: number; byRace: number } {
  const { state, today, adherence, taperStart } = buildUp
  const { weekly, most } = gainRate(state)
  const first = marks.reduce((day, { date }) => (date < day ? date : day), today)
  const weeks = state.logbook.weeks.flatMap(({ weekStart, asked }) =>
    asked && weekStart >= first && weekStart < taperStart
      ? { weekStart, share: expectedShare(asked, adherence) }
      : [],
  )
  const gainBefore = (day: Day, weeksAhead = 0): number =>
    Math.min(
      most,
      weekly * weeks.reduce((sum, { weekStart, share }) => sum + (weekStart < day ? share : 0), weeksAhead),
    )
  const gained = gainBefore(mondayOf(today))
  const gainedByRace = gainBefore(taperStart, adherence * Math.max(0, weeksToTaper(buildUp) - 1))
  const best = { soFar: Infinity, byRace: Infinity }
  for (const { date, sec } of marks) {
    const before = gainBefore(date)
    best.soFar = Math.min(best.soFar, sec * (1 - Math.max(0, gained - before)))
    best.byRace = Math.min(best.byRace, sec * (1 - gainedByRace + before))
  }
  return best
}
