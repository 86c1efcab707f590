import { addDays, daysBetween, mondayOf, sevenDaysFrom, WEEKDAY_NAMES, weekdayOf } from '../calendar'
import { templateOf } from '../library'
import type { Day, OnboardedState, SessionTemplate } from '../records'
import { formatMinutes } from '../units'
import { inWeek, isRunning, isUnbrokenRun, sumOf, trainingHistory } from './history'
import { availableMinutes, hardDayLimit, LONG_RUN_CAP, longRunShare, NOVICE_RUNS } from './limits'
import { clashOf, hasRestDay, MOST_STRENGTH_SESSIONS, strainOf } from './spacing'
import type { Clash, Strain } from './spacing'
import { briefFor } from './week/brief'
import type { Brief } from './week/brief'

interface Entry extends Strain {
  date: Day
  minutes: number
  template: SessionTemplate
}

const BIG_STEP_MINUTES = 25

const nameOf = (day: Day): string => WEEKDAY_NAMES[weekdayOf(day)]

/** `days` names the day of both sessions, or their two days. */
const CLASH_WARNINGS: Record<Clash, (days: string, first: string) => string> = {
  hardDaysInARow: (days) => `${days} are hard days in a row.`,
  hardBesideLongRun: (days) => `A hard run sits beside the long run (${days}).`,
  strengthTooSoon: (days) => `Strength sessions are less than 48 hours apart (${days}).`,
  strengthBeforeKeyRun: (_, first) => `Strength on ${first} comes the day before a hard or long run.`,
}

function spacingWarnings(near: Entry[], week: Entry[], brief: Brief): string[] {
  const warnings: string[] = []
  for (const first of near) {
    for (const second of near) {
      const apart = daysBetween(first.date, second.date)
      if (apart < 0 || first === second || !(week.includes(first) || week.includes(second))) continue
      const clash = clashOf(first, second, apart)
      if (!clash) continue
      const days = apart === 0 ? nameOf(first.date) : `${nameOf(first.date)} and ${nameOf(second.date)}`
      warnings.push(CLASH_WARNINGS[clash](days, nameOf(first.date)))
    }
  }
  const strength = week.filter(({ sport }) => sport === 'strength').length
  if (strength > 0 && brief.phase === 'race') warnings.push('Race week should hold no strength work.')
  else if (strength > MOST_STRENGTH_SESSIONS)
    warnings.push(`The week has ${strength} strength sessions; the limit is ${MOST_STRENGTH_SESSIONS}.`)
  return warnings
}

function runningWarnings(week: Entry[], brief: Brief): string[] {
  const { distance } = brief.state.goal
  const { weekLimit, runLimit } = brief.running
  const runs = week.filter(isRunning)
  const total = sumOf(runs, ({ minutes }) => minutes)
  const longest = Math.max(
    0,
    ...runs.map(({ minutes, template }) => (template.role === 'test' ? 0 : minutes)),
  )
  const long = Math.max(0, ...runs.filter(({ isLong }) => isLong).map(({ minutes }) => minutes))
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
      !brief.allowsZone5 && runs.some(({ template }) => template.zone === 5),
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
    const template = templateOf(session)
    return template
      ? [{ ...strainOf(template, profile), date: session.date, minutes: session.durationMin, template }]
      : []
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
  if (!hasRestDay(week)) warnings.push('The week has no rest day.')
  const hardDays = new Set(week.filter((entry) => entry.isHard).map((entry) => entry.date)).size
  const limit = hardDayLimit(state, weekStart)
  if (hardDays > limit) warnings.push(`The week has ${hardDays} hard days; your limit is ${limit}.`)
  if (brief.minutes > 0 && sumOf(week, ({ minutes }) => minutes) > brief.minutes) {
    warnings.push(`The week is over the ${formatMinutes(brief.minutes)} that it was sized for.`)
  }
  return [...new Set(warnings)]
}
