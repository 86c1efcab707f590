import { addDays, daysBetween, mondayOf } from '../../calendar'
import { isFinished } from '../../records'
import type { Day, OnboardedState, PlannedSession, PlanWeek, WeekLog } from '../../records'
import { longestStretchMin, WALKED_ROLES } from '../experience'
import type { Trained } from '../history'
import { isNormalWeek } from './calendar'
import { easySpeed } from './demands'

/** The four stages of a return take this long at the least. */
const RETURN_DAYS = 8
export const REFERENCES_KEPT = 4

export type Sized = Pick<
  PlanWeek,
  'weekStart' | 'phase' | 'isDeload' | 'isPartial' | 'normalMinutes' | 'runLimitMinutes' | 'restartShare'
>

/** Whether a week holds a sickness, an injury or the return from one. */
export function isIllIn({ episodes }: OnboardedState, weekStart: Day, today: Day): boolean {
  return episodes.some(
    ({ start, recoveredOn }) =>
      start <= addDays(weekStart, 6) && (recoveredOn ?? addDays(today, RETURN_DAYS)) > weekStart,
  )
}

function daysAway({ daysOff, travelDays }: OnboardedState, weekStart: Day): number {
  if (daysOff.length + travelDays.length < 2) return 0
  const days = [...daysOff, ...travelDays].map(({ date }) => date)
  return new Set(days.filter((day) => mondayOf(day) === weekStart)).size
}

/** A week that was small for a reason says nothing of what the athlete can do. Disruption that goes on does. */
function isReference(state: OnboardedState, week: Sized, today: Day): boolean {
  if (!isNormalWeek(week) || week.isPartial || isIllIn(state, week.weekStart, today)) return false
  return daysAway(state, week.weekStart) < 2 || daysAway(state, addDays(week.weekStart, -7)) >= 2
}

/** The part of a log that comes from the plan, with nothing trained yet. */
export function emptyLog(
  state: OnboardedState,
  weekStart: Day,
  week: Sized | undefined,
  today: Day,
): WeekLog {
  return {
    weekStart,
    isReference: week !== undefined && isReference(state, week, today),
    isNormal: week !== undefined && isNormalWeek(week),
    restartShare: week?.restartShare ?? 1,
    fullMin: week?.normalMinutes ?? 0,
    runLimitMin: week?.runLimitMinutes ?? null,
    trainedMin: 0,
    creditMin: 0,
    runMin: 0,
    offeredRunMin: 0,
    firstDay: null,
    lastDay: null,
    longest: {},
  }
}

/** Run-walk counts by its longest stretch of running, and a swim of drills by its few metres. */
function lengthOf(state: OnboardedState, { sport, minutes, distanceM, session, template }: Trained): number {
  if (session?.isRace && session.origin === 'coach') return 0
  if (sport === 'swim') {
    const metres = distanceM ?? (session?.distanceM && (session.distanceM * minutes) / session.durationMin)
    return metres ? Math.min(minutes, metres / easySpeed('swim', state.profile)) : minutes
  }
  if (sport !== 'run' || !template) return minutes
  if (template.role === 'walk') return 0
  const isBroken = template.role === 'test' || WALKED_ROLES.includes(template.role)
  return isBroken ? Math.min(minutes, longestStretchMin(template, state.profile)) : minutes
}

export function addTrained(state: OnboardedState, log: WeekLog, trained: Trained): void {
  const { date, sport, minutes, template } = trained
  log.trainedMin += minutes
  if (log.firstDay === null || date < log.firstDay) log.firstDay = date
  if (log.lastDay === null || date > log.lastDay) log.lastDay = date
  if (sport !== 'run' && sport !== 'bike' && sport !== 'swim') return
  if (sport === 'run' && template?.role !== 'walk') log.runMin += minutes
  const length = lengthOf(state, trained)
  if (length > 0 && length >= (log.longest[sport]?.minutes ?? 0))
    log.longest[sport] = { date, minutes: length }
}

/** Credits the minutes that reductions and one day off took away, as far as the rest was done. */
export function addPlanned(log: WeekLog, sessions: PlannedSession[]): void {
  const awayByDay = new Map<Day, number>()
  let asked = 0
  let reduced = 0
  for (const session of sessions) {
    const { durationMin, prescribed, reduction, date } = session
    if (session.sport === 'run' && prescribed.templateId !== 'run-walking-1')
      log.offeredRunMin += prescribed.durationMin
    const left = session.status === 'removed' ? 0 : durationMin
    if (!session.isOptional || isFinished(session)) asked += left
    const taken = prescribed.durationMin - left
    if (taken <= 0 || !reduction || session.isOptional) continue
    if (reduction.cause === 'dayOff' || reduction.cause === 'travel')
      awayByDay.set(date, (awayByDay.get(date) ?? 0) + taken)
    else reduced += taken
  }
  const credit = reduced + Math.max(0, ...awayByDay.values())
  log.creditMin = credit * (asked === 0 ? 1 : Math.min(1, log.trainedMin / asked))
}

/** A log for each week from `from` until before `until`, after those that the state remembers. */
export function logsOf(
  state: OnboardedState,
  history: Trained[],
  from: Day,
  until: Day,
  today: Day,
): WeekLog[] {
  const logs: WeekLog[] = []
  const sessions: PlannedSession[][] = []
  for (let weekStart = from; weekStart < until; weekStart = addDays(weekStart, 7)) {
    const week = state.weeks.find((each) => each.weekStart === weekStart && !each.isOutline)
    logs.push(emptyLog(state, weekStart, week, today))
    sessions.push([])
  }
  for (const trained of history) {
    const log = logs[Math.floor(daysBetween(from, trained.date) / 7)]
    if (log) addTrained(state, log, trained)
  }
  for (const session of state.sessions)
    sessions[Math.floor(daysBetween(from, session.date) / 7)]?.push(session)
  logs.forEach((log, at) => addPlanned(log, sessions[at] ?? []))
  return [...state.progress.pastWeeks.filter(({ weekStart }) => weekStart < from), ...logs]
}

/** The logs that any later week can still need: the last references, and the last weeks with training. */
export function worthKeeping(logs: WeekLog[]): WeekLog[] {
  const references = logs.filter((log) => log.isReference).slice(-REFERENCES_KEPT)
  const trained = logs.filter((log) => log.lastDay !== null).slice(-REFERENCES_KEPT)
  return logs.filter((log) => references.includes(log) || trained.includes(log))
}
