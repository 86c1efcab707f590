import { mondayOf, sevenDaysFrom } from '../calendar'
import { FAMILIES } from '../library'
import { isTuneUp } from '../records'
import type { Day, OnboardedState, SessionTemplate } from '../records'
import { sumOf } from './amounts'
import { WALKED_ROLES } from './experience'
import { isUnwellOn } from './history'
import { levelOf } from './levels'
import { seasonOf } from './season'
import { briefFor, isUsable, LIBRARY_PHASES } from './week/brief'
import { isBuilding } from './week/goalPace'

/** The days that Week opens on: the first seven until the first Monday, and then Monday to Sunday. */
export function weekDays({ progress }: OnboardedState, today: Day): Day[] {
  const monday = mondayOf(today)
  const { startedOn } = progress
  return sevenDaysFrom(startedOn !== null && startedOn > monday && startedOn <= today ? startedOn : monday)
}

/** Minutes really trained on these days, planned or not. */
export function doneMinutes(state: OnboardedState, days: Day[]): number {
  const done = state.activities.filter(({ date, isFlagged }) => !isFlagged && days.includes(date))
  return Math.round(sumOf(done, ({ durationSec }) => durationSec) / 60)
}

/** Of each family that suits the athlete's phase, distance and equipment, the level that they have reached. */
export function suitedTemplates(state: OnboardedState, today: Day): SessionTemplate[] {
  const [row] = seasonOf(state, today, 1)
  if (!row) return []
  const brief = briefFor(state, row, today)
  const { distance } = state.goal
  const phase = isUnwellOn(state, today) ? 'return' : LIBRARY_PHASES[row.phase]
  const suits = (template: SessionTemplate): boolean => {
    const { sport, role } = template
    const rung = sport === 'run' || sport === 'swim' ? row.rungs[sport] : undefined
    return (
      template.level <=
        levelOf(brief.levels, template) - (row.share < 1 && template.level > 1 && role !== 'intro' ? 1 : 0) &&
      template.phases.includes(phase) &&
      template.distances.includes(distance) &&
      (role === 'intro' ? rung !== undefined : !rung || sport === 'swim' || WALKED_ROLES.includes(role)) &&
      isUsable(brief, template)
    )
  }
  return [...FAMILIES.values()].flatMap((levels) => levels.findLast(suits) ?? [])
}

/** The Monday of the first week from now on in which goal pace can come. */
export function firstGoalPaceWeek(state: OnboardedState, today: Day): Day | null {
  return state.weeks.find((week) => week.weekStart >= mondayOf(today) && isBuilding(week))?.weekStart ?? null
}

/** Whether the race is over, so that the app should ask what comes next. */
export function needsNewGoal({ goal, sessions }: OnboardedState, today: Day): boolean {
  if (goal.status !== 'active' || (goal.raceDate !== null && goal.raceDate < today)) return true
  return (
    goal.raceDate === today &&
    sessions.some((each) => each.isRace && !isTuneUp(each) && each.date === today && each.status === 'done')
  )
}
