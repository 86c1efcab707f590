import { mondayOf, sevenDaysFrom } from '../calendar'
import { FAMILIES } from '../library'
import type { Day, OnboardedState, PlanWeek, Reduction, SessionTemplate } from '../records'
import { inWeek, isUnbrokenRun, isUnwellOn, sumOf, trainingHistory } from './history'
import { weekShape } from './season'
import { briefFor, hasGoalPace } from './week/brief'
import { levelFor, suitsAthlete } from './week/candidates'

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

const CHANGED_BY: Record<Reduction['cause'], string> = {
  episode: 'the pause',
  return: 'your return to training',
  afterReturn: 'your return to training',
  travel: 'travel',
  dayOff: 'time off',
  exhausted: 'low readiness',
  readiness: 'low readiness',
  cycle: 'your cycle',
}

/** Why the week has the size that it shows: as it was planned, and what has changed it since. */
export function weekReason(state: OnboardedState, week: PlanWeek): string {
  const sessions = inWeek(state.sessions, week.weekStart)
  if (sessions.length > 0 && sessions.every(({ status }) => status === 'paused'))
    return 'Your plan is paused until your return to training begins.'
  const causes = new Set(
    sessions.flatMap(({ reduction, isRace }) => (reduction && !isRace ? CHANGED_BY[reduction.cause] : [])),
  )
  if (causes.size === 0) return week.reason
  return `${week.reason} Adjusted since for ${[...causes].join(', ').replace(/, (?!.*, )/, ' and ')}.`
}

/** Of each family that suits the athlete's phase, distance and equipment, the level that they have reached. */
export function suitedTemplates(state: OnboardedState, today: Day): SessionTemplate[] {
  const brief = briefFor(state, trainingHistory(state, today), mondayOf(today))
  const phase = isUnwellOn(state, today) ? 'return' : brief.libraryPhase
  const isGentleOnly = brief.phase === 'recovery' || brief.running.isRunWalk
  return [...FAMILIES.values()].flatMap((levels) => {
    const suited = levels.findLast(
      (template) =>
        template.level <= levelFor(brief, template) &&
        template.phases.includes(phase) &&
        (template.zone <= 2 || !isGentleOnly) &&
        !(brief.running.isRunWalk && isUnbrokenRun(template)) &&
        (template.role !== 'intro' || brief.isNovice) &&
        suitsAthlete(brief, template),
    )
    return suited ? [suited] : []
  })
}

/** The Monday of the first week from now on that is due a goal-pace session. */
export function firstGoalPaceWeek(state: OnboardedState, today: Day): Day | null {
  const coming = state.weeks.filter(({ weekStart }) => weekStart >= mondayOf(today))
  return coming.find(({ weekStart }) => hasGoalPace(weekShape(state, weekStart)))?.weekStart ?? null
}

/** Whether the race is over, so that the app should ask what comes next. */
export function needsNewGoal({ goal, sessions }: OnboardedState, today: Day): boolean {
  if (goal.status !== 'active' || (goal.raceDate !== null && goal.raceDate < today)) return true
  return (
    goal.raceDate === today &&
    sessions.some(({ isRace, date, status }) => isRace && date === today && status === 'done')
  )
}
