import { daysBetween, mondayOf, sevenDaysFrom, weeksBetween } from '../calendar'
import { FAMILIES } from '../library'
import type { Day, EnduranceSport, OnboardedState, Phase, SessionTemplate } from '../records'
import { sumOf } from './amounts'
import { WALKED_ROLES } from './experience'
import { isUnwellOn } from './history'
import { seasonOf } from './season'
import { Board } from './week/board'
import { entryOf } from './week/entry'
import { violations } from './week/limits'
import { pastBefore, Week } from './week/week'
import type { Family } from './week/week'

/** The days that Week opens on: the first seven until the first Monday, and then Monday to Sunday. */
export function weekDays({ progress: { startedOn } }: OnboardedState, today: Day): Day[] {
  const monday = mondayOf(today)
  return sevenDaysFrom(startedOn !== null && startedOn > monday && startedOn <= today ? startedOn : monday)
}

/** Minutes really trained on these days, planned or not. */
export function doneMinutes(state: OnboardedState, days: Day[]): number {
  const done = state.activities.filter(({ date, isFlagged }) => !isFlagged && days.includes(date))
  return Math.round(sumOf(done, ({ durationSec }) => durationSec) / 60)
}

/** The limits that the week of `date` breaks, as sentences. They bind the planner; the athlete may overrule them. */
export function weekWarnings(state: OnboardedState, date: Day): string[] {
  const today = state.asOf ?? date
  const row = seasonOf(state, today, weeksBetween(today, date) + 1).find(
    ({ weekStart }) => weekStart === mondayOf(date),
  )
  if (!row) return []
  const board = new Board(state, row)
  for (const session of state.sessions) {
    const day = daysBetween(row.weekStart, session.date)
    if (day >= -1 && day <= 7 && (session.status === 'planned' || session.status === 'done'))
      board[day >= 0 && day < 7 ? 'entries' : 'neighbours'].push(
        entryOf(session, state.profile, row.weekStart),
      )
  }
  board.size ||= Infinity
  return violations(board)
}

/** Of each family that suits the athlete's phase, distance and equipment, the level that they have reached. */
export function suitedTemplates(state: OnboardedState, today: Day): SessionTemplate[] {
  return seasonOf(state, today, 1).flatMap((row) => {
    const week = new Week(state, row, pastBefore(state, row.weekStart, today))
    const phase = isUnwellOn(state, today) ? 'return' : week.phase
    const suits = ({ sport, role, phases, distances }: SessionTemplate): boolean =>
      phases.includes(phase) &&
      distances.includes(state.goal.distance) &&
      (row.rungs[sport as EnduranceSport]
        ? sport === 'swim' || WALKED_ROLES.includes(role)
        : role !== 'intro')
    return [...(FAMILIES.values() as Iterable<Family>)].flatMap((family) => {
      const top = Math.max(1, week.earned(family) - (row.share < 1 && family[0].role !== 'intro' ? 1 : 0))
      return week.levelIn(family.filter(suits), Infinity, top) ?? []
    })
  })
}

/** The Monday of the first week from now on in which goal pace can come. */
export function firstGoalPaceWeek({ weeks }: OnboardedState, today: Day): Day | null {
  const phases: Phase[] = ['build', 'peak', 'taper', 'race']
  return (
    weeks.find(({ weekStart, phase }) => weekStart >= mondayOf(today) && phases.includes(phase))?.weekStart ??
    null
  )
}

/** Whether the race is over, so that the app should ask what comes next. */
export function needsNewGoal({ goal, sessions }: OnboardedState, today: Day): boolean {
  if (goal.status !== 'active' || (goal.raceDate !== null && goal.raceDate < today)) return true
  return (
    goal.raceDate === today &&
    sessions.some(({ isRace, date, status }) => isRace && date === today && status === 'done')
  )
}
