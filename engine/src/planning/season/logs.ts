import { returnSchedule } from '../../athlete'
import { addDays, daysBetween, mondayOf } from '../../calendar'
import { isEndurance, isFinished, isTriathlon } from '../../records'
import type { Day, HealthEpisode, OnboardedState, PlannedSession, PlanWeek, WeekLog } from '../../records'
import { inWeek } from '../amounts'
import { longestStretchMin, WALK_BREAKS, WALKED_ROLES } from '../experience'
import type { Trained } from '../history'
import { easySpeed } from './demands'
import { isNormalWeek } from './row'
import type { SeasonWeek } from './row'

/** The four stages of a return take this long at the least. */
const RETURN_DAYS = 8
export const REFERENCES_KEPT = 4

/** Whether a week holds a sickness, an injury or the return from one that began before `before`. */
export function isIllIn({ episodes, asOf }: OnboardedState, weekStart: Day, before: Day): boolean {
  const today = asOf ?? weekStart
  const endOf = (episode: HealthEpisode): Day =>
    episode.recoveredOn ?? returnSchedule(episode, today).at(-1) ?? addDays(today, RETURN_DAYS)
  return episodes.some((episode) => episode.start < before && endOf(episode) > weekStart)
}

export const daysAway = ({ daysOff, travelDays }: OnboardedState): Day[] => [
  ...new Set([...daysOff, ...travelDays].map(({ date }) => date)),
]

/** A week that was small for a reason says nothing of what the athlete can do. Disruption that goes on does. */
function isUndisturbed(state: OnboardedState, weekStart: Day): boolean {
  if (isIllIn(state, weekStart, addDays(weekStart, 7))) return false
  if (state.daysOff.length + state.travelDays.length < 2) return true
  const isBroken = (monday: Day): boolean =>
    daysAway(state).filter((day) => mondayOf(day) === monday).length >= 2
  return !isBroken(weekStart) || isBroken(addDays(weekStart, -7))
}

type PlannedPart = Pick<WeekLog, 'isNormal' | 'isReference' | 'restartShare' | 'fullMin' | 'runLimitMin'>

export function plannedPart(state: OnboardedState, monday: Day, week?: PlanWeek | SeasonWeek): PlannedPart {
  const isNormal = week !== undefined && isNormalWeek(week)
  return {
    isNormal,
    isReference: isNormal && !week.isPartial && isUndisturbed(state, monday),
    restartShare: week?.restartShare ?? 1,
    fullMin: week?.normalMinutes ?? 0,
    runLimitMin: week?.runLimitMinutes ?? null,
  }
}

export function emptyLog(state: OnboardedState, weekStart: Day, week?: PlanWeek | SeasonWeek): WeekLog {
  const nothing = { trainedMin: 0, creditMin: 0, runMin: 0, firstDay: null, lastDay: null, longest: {} }
  return { weekStart, ...plannedPart(state, weekStart, week), ...nothing }
}

/** It is filed under running, and its minutes are those of three sports. */
export const isTriathlonRace = ({ raceDistance }: PlannedSession): boolean =>
  !!raceDistance && isTriathlon(raceDistance)

/** A rung of run-walk counts by its longest stretch of running, and a swim of drills by its few metres. */
function countedLength({ profile }: OnboardedState, { sport, minutes, session, template }: Trained): number {
  if (template?.role === 'walk' || (session?.isRace && session.origin === 'coach')) return 0
  if (sport === 'swim' && session?.distanceM)
    return minutes * Math.min(1, session.distanceM / session.durationMin / easySpeed('swim', profile))
  const isBroken =
    sport === 'run' && template && (template.role === 'test' || WALKED_ROLES.includes(template.role))
  return isBroken && template.family !== WALK_BREAKS
    ? Math.min(minutes, longestStretchMin(template, profile))
    : minutes
}

function addTrained(state: OnboardedState, log: WeekLog, trained: Trained): void {
  const { date, sport, minutes, template } = trained
  log.trainedMin += minutes
  if (log.firstDay === null || date < log.firstDay) log.firstDay = date
  if (log.lastDay === null || date > log.lastDay) log.lastDay = date
  if (!isEndurance(sport)) return
  if (trained.session && isTriathlonRace(trained.session)) return
  if (sport === 'run' && template?.role !== 'walk') log.runMin += minutes
  const length = countedLength(state, trained)
  if (length > (log.longest[sport]?.minutes ?? 0)) log.longest[sport] = { date, minutes: length }
}

/** The minutes that reductions and one day off took away, as far as the rest was done. */
function creditOf(sessions: PlannedSession[], trainedMin: number): number {
  const awayByDay = new Map<Day, number>()
  let [asked, reduced] = [0, 0]
  for (const session of sessions) {
    const { status, durationMin, prescribed, reduction, date } = session
    if (session.isOptional && !isFinished(session)) continue
    const left = status === 'removed' ? 0 : durationMin
    const taken = reduction ? Math.max(0, prescribed.durationMin - left) : 0
    asked += left
    if (reduction?.cause !== 'dayOff' && reduction?.cause !== 'travel') reduced += taken
    else awayByDay.set(date, (awayByDay.get(date) ?? 0) + taken)
  }
  return (reduced + Math.max(0, ...awayByDay.values())) * Math.min(1, asked === 0 ? 1 : trainedMin / asked)
}

/** A log for each week from `from` until before `until`, after those that the state remembers. */
export function logsOf(state: OnboardedState, history: Trained[], from: Day, until: Day): WeekLog[] {
  const logs: WeekLog[] = []
  for (let monday = from; monday < until; monday = addDays(monday, 7)) {
    const week = state.weeks.find(({ weekStart, isOutline }) => weekStart === monday && !isOutline)
    logs.push(emptyLog(state, monday, week))
  }
  for (const trained of history) {
    const log = logs[Math.floor(daysBetween(from, trained.date) / 7)]
    if (log) addTrained(state, log, trained)
  }
  const reduced = new Set(state.sessions.flatMap(({ reduction, date }) => (reduction ? mondayOf(date) : [])))
  for (const log of logs.filter(({ weekStart }) => reduced.has(weekStart)))
    log.creditMin = creditOf(inWeek(state.sessions, log.weekStart), log.trainedMin)
  return [...state.progress.pastWeeks.filter(({ weekStart }) => weekStart < from), ...logs]
}

/** The logs that any later week can still need: the last references, and the last weeks with training. */
export function worthKeeping(logs: WeekLog[]): WeekLog[] {
  const references = logs.filter((log) => log.isReference).slice(-REFERENCES_KEPT)
  const trained = logs.filter((log) => log.lastDay !== null).slice(-REFERENCES_KEPT)
  return logs.filter((log) => references.includes(log) || trained.includes(log))
}
