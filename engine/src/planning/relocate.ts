import { WEEKDAY_NAMES, weekdayOf } from '../calendar'
import type { Day, PlannedSession } from '../records'
import { clash, prescribedTemplate, trimTo } from './clashes'
import { inWeek, isUnwellOn, sumOf } from './history'
import { availableMinutes, isHard } from './limits'
import { hasHardDayFor, hasRestDay } from './spacing'
import type { Brief } from './week/brief'
import { bestOf } from './week/days'
import type { PlanDay } from './week/days'

/** A session that keeps this share of its minutes is better shortened than moved. */
const WORTH_STAYING = 0.8

/** What the coach's fresh sessions have to fit beside. */
export interface Surroundings {
  brief: Brief
  today: Day
  /** The week as it would be planned untouched. */
  planned: PlannedSession[]
  /** The week's sessions that a recalculation leaves alone. */
  kept: PlannedSession[]
  /** Those that are done or still to come, with the days on either side of the week. */
  standing: PlannedSession[]
}

const on = (sessions: PlannedSession[], day: Day): PlannedSession[] =>
  sessions.filter(({ date }) => date === day)
const minutesOf = (sessions: PlannedSession[]): number =>
  sumOf(sessions, ({ prescribed }) => prescribed.durationMin)

function takenOn({ kept }: Surroundings, day: Day): number {
  return minutesOf(on(kept, day).filter(({ status }) => status !== 'skipped'))
}

/** The fresh sessions of a day, shortened or dropped to fit the minutes that the kept ones leave. */
export function fittedOn(around: Surroundings, fresh: PlannedSession[], day: Day): PlannedSession[] {
  const { brief } = around
  return trimTo(brief, on(fresh, day), availableMinutes(brief.state.profile, day) - takenOn(around, day))
}

/** The open record of a planned session that an earlier recalculation moved to another day. */
export function movedEarlier({ state }: Brief, { id, date }: PlannedSession): PlannedSession | undefined {
  return state.sessions.find((session) => session.id === id && session.date !== date)
}

/** Time that a day off, travel, sickness, low readiness or a skip took away is never made up, nor filled. */
function hasLostTime({ state }: Brief, day: Day): boolean {
  return (
    [...state.daysOff, ...state.travelDays].some(({ date }) => date === day) ||
    isUnwellOn(state, day) ||
    on(state.sessions, day).some(
      ({ status, reduction }) => status === 'skipped' || (reduction && reduction.cause !== 'cycle'),
    )
  )
}

function canHost(
  around: Surroundings,
  others: PlannedSession[],
  moving: PlannedSession[],
  day: PlanDay,
): boolean {
  const { brief, standing } = around
  const hard = (session: PlannedSession): boolean => isHard(prescribedTemplate(session), brief.state.profile)
  const week = [...others, ...inWeek(standing, brief.weekStart)]
  const hardDays = new Set(week.filter(hard).map(({ date }) => date))
  const room = day.minutes - takenOn(around, day.date) - minutesOf(on(others, day.date))
  if (minutesOf(moving) > room || !hasRestDay([...week, day])) return false
  return moving.every((session) => {
    const moved = { ...session, date: day.date }
    const isHeavy = session.sport === 'strength' || prescribedTemplate(session)?.role === 'long'
    return (
      (!hard(session) || (day.allowsHard && hasHardDayFor(hardDays, day.date, brief.hardDays))) &&
      (!isHeavy || day.allowsLong) &&
      on(week, day.date).every(({ sport }) => sport !== session.sport) &&
      ![...others, ...standing].some((other) => clash(brief, moved, other))
    )
  })
}

/** The day that it was moved to before, or else the emptiest later one that the athlete has not cleared. */
function newDayFor(
  around: Surroundings,
  others: PlannedSession[],
  moving: PlannedSession[],
): Day | undefined {
  const { brief, planned, kept, today } = around
  const [session] = moving as [PlannedSession]
  const days = brief.days.filter((day) => day.date !== session.date && canHost(around, others, moving, day))
  const earlier = movedEarlier(brief, session)?.date
  if (days.some(({ date }) => date === earlier)) return earlier

  const template = prescribedTemplate(session)
  const isKey = template?.role === 'long' || isHard(template, brief.state.profile)
  const isReplaced = !isKey && on(kept, session.date).some(({ origin }) => origin === 'athlete')
  if (isReplaced || session.date < today || hasLostTime(brief, session.date)) return undefined
  const isCleared = (day: Day): boolean =>
    on(planned, day).some((each) =>
      brief.state.sessions.some(({ id, date, isPinned }) => id === each.id && isPinned && date !== day),
    )
  return bestOf(
    days.filter(({ date }) => date > today && !isCleared(date) && !hasLostTime(brief, date)),
    ({ date }) => -takenOn(around, date) - minutesOf(on(others, date)),
  )?.date
}

/** Moves the coach's sessions, longest first, off the days that the athlete has filled. A brick moves as one. */
export function relocate(around: Surroundings, given: PlannedSession[]): PlannedSession[] {
  const { kept, today } = around
  const crowded = given.filter(({ date }) => date < today || on(kept, date).some(({ isPinned }) => isPinned))
  let fresh = given
  for (const session of crowded.sort((a, b) => b.durationMin - a.durationMin)) {
    const { id, date, brickId, durationMin } = session
    const left =
      date < today ? 0 : (fittedOn(around, fresh, date).find((each) => each.id === id)?.durationMin ?? 0)
    if (!fresh.includes(session) || left >= durationMin * WORTH_STAYING) continue
    const moving = fresh.filter((each) => each === session || (brickId !== null && each.brickId === brickId))
    const others = fresh.filter((each) => !moving.includes(each))
    const day = newDayFor(around, others, moving)
    const note = `Moved from ${WEEKDAY_NAMES[weekdayOf(date)]}, which had no room left.`
    if (day)
      fresh = [...others, ...moving.map((each) => ({ ...each, date: day, why: `${note} ${each.why}` }))]
  }
  return fresh.filter(({ date }) => date >= today)
}
