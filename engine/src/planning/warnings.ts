import { addDays, daysBetween, mondayOf, sevenDaysFrom, WEEKDAY_NAMES, weekdayOf } from '../calendar'
import { findTemplate } from '../library'
import type { Day, OnboardedState, SessionTemplate } from '../records'
import { formatMinutes } from '../units'
import { inWeek, isRunning, isUnbrokenRun, sumOf, trainingHistory } from './history'
import { availableMinutes, hardDayLimit, isHard, LONG_RUN_CAP, longRunShare, NOVICE_RUNS } from './limits'
import { briefFor } from './week/brief'
import type { Brief } from './week/brief'

interface Entry {
  date: Day
  sport: string
  minutes: number
  template: SessionTemplate | undefined
  isHard: boolean
  isLongRun: boolean
}

const BIG_STEP_MINUTES = 25

const nameOf = (day: Day): string => WEEKDAY_NAMES[weekdayOf(day)]

function spacingWarnings(near: Entry[], week: Entry[], brief: Brief): string[] {
  const warnings: string[] = []
  for (const first of near) {
    for (const second of near) {
      const apart = daysBetween(first.date, second.date)
      if (apart < 0 || apart > 1 || first === second || !(week.includes(first) || week.includes(second)))
        continue
      const days = apart === 0 ? nameOf(first.date) : `${nameOf(first.date)} and ${nameOf(second.date)}`
      const isHardRun = (entry: Entry): boolean => entry.isHard && entry.sport === 'run'
      if (apart === 1 && [first, second].every((entry) => entry.isHard && entry.sport !== 'swim')) {
        warnings.push(`${days} are hard days in a row.`)
      }
      if ((isHardRun(first) && second.isLongRun) || (first.isLongRun && isHardRun(second))) {
        warnings.push(`A hard run sits beside the long run (${days}).`)
      }
      if (first.sport === 'strength' && second.sport === 'strength') {
        warnings.push(`Strength sessions are less than 48 hours apart (${days}).`)
      }
      if (apart === 1 && first.sport === 'strength' && (isHardRun(second) || second.isLongRun)) {
        warnings.push(`Strength on ${nameOf(first.date)} comes the day before a hard or long run.`)
      }
    }
  }
  const strength = week.filter(({ sport }) => sport === 'strength').length
  if (strength > 0 && brief.phase === 'race') warnings.push('Race week should hold no strength work.')
  else if (strength > 2) warnings.push(`The week has ${strength} strength sessions; the limit is 2.`)
  return warnings
}

function runningWarnings(week: Entry[], brief: Brief): string[] {
  const { distance } = brief.state.goal
  const { weekLimit, runLimit } = brief.running
  const runs = week.filter(isRunning)
  const total = sumOf(runs, ({ minutes }) => minutes)
  const longest = Math.max(
    0,
    ...runs.map(({ minutes, template }) => (template?.role === 'test' ? 0 : minutes)),
  )
  const long = Math.max(0, ...runs.filter(({ isLongRun }) => isLongRun).map(({ minutes }) => minutes))
  const share = longRunShare(distance, runs.length)
  const rules: [boolean, string][] = [
    [
      long > LONG_RUN_CAP[distance],
      `The long run is over the ${formatMinutes(LONG_RUN_CAP[distance])} that your race calls for.`,
    ],
    [
      longest > runLimit,
      `A run is over ${formatMinutes(runLimit)}, the most that your recent running supports.`,
    ],
    [
      long > total * share + 1 && brief.state.goal.startedOn <= brief.weekStart,
      `The long run is over ${Math.round(share * 100)}% of the week's running.`,
    ],
    [
      weekLimit !== null && total > weekLimit,
      `Running is over the ${formatMinutes(weekLimit ?? 0)} a week that you have built up to.`,
    ],
    [
      brief.running.isRunWalk &&
        runs.some(({ template, minutes }) => isUnbrokenRun(template) && minutes > BIG_STEP_MINUTES),
      `Running over ${BIG_STEP_MINUTES} minutes without a break is a big step from run-walk.`,
    ],
    [
      brief.isNovice && runs.length > NOVICE_RUNS,
      `A new runner should run ${NOVICE_RUNS} times a week at most.`,
    ],
    [
      !brief.allowsZone5 && runs.some(({ template }) => template?.zone === 5),
      'A new runner should stay out of zone 5 for the first six weeks.',
    ],
  ]
  return rules.flatMap(([isBroken, warning]) => (isBroken ? [warning] : []))
}

/** The limits that the week of `date` breaks, as sentences. They bind the planner; the athlete may overrule them. */
export function weekWarnings(state: OnboardedState, date: Day): string[] {
  const { profile } = state
  const weekStart = mondayOf(date)
  const brief = briefFor(state, trainingHistory(state, state.asOf ?? date), weekStart)
  const [from, to] = [addDays(weekStart, -1), addDays(weekStart, 7)]
  const near = state.sessions.flatMap((session): Entry[] => {
    const isOn = (session.status === 'planned' || session.status === 'done') && !session.isRace
    if (!isOn || session.date < from || session.date > to) return []
    const template = findTemplate(session.templateId)
    const isLongRun = session.sport === 'run' && template?.role === 'long'
    return [
      {
        date: session.date,
        sport: session.sport,
        minutes: session.durationMin,
        template,
        isHard: isHard(template, profile),
        isLongRun,
      },
    ]
  })
  const week = inWeek(near, weekStart)
  const warnings = [...spacingWarnings(near, week, brief), ...runningWarnings(week, brief)]

  const minutesOn = (day: Day): number => sumOf(week, (entry) => (entry.date === day ? entry.minutes : 0))
  for (const day of sevenDaysFrom(weekStart)) {
    const available = availableMinutes(profile, day)
    if (minutesOn(day) <= available) continue
    warnings.push(
      available === 0
        ? `${nameOf(day)} is not one of your training days.`
        : `${nameOf(day)} is over the ${formatMinutes(available)} that you have.`,
    )
  }
  if (sevenDaysFrom(weekStart).every((day) => minutesOn(day) > 0)) warnings.push('The week has no rest day.')
  const hardDays = new Set(week.filter((entry) => entry.isHard).map((entry) => entry.date)).size
  const limit = hardDayLimit(state, weekStart)
  if (hardDays > limit) warnings.push(`The week has ${hardDays} hard days; your limit is ${limit}.`)
  if (brief.minutes > 0 && sumOf(week, ({ minutes }) => minutes) > brief.minutes) {
    warnings.push(`The week is over the ${formatMinutes(brief.minutes)} that it was sized for.`)
  }
  return [...new Set(warnings)]
}
