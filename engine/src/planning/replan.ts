import { addDays, mondayOf, windowStart } from '../calendar'
import { countsAsPlanned, isFinished, isOffered, isSame, putRecords, sortRecords } from '../records'
import type { Day, OnboardedState, PlannedSession, PlanWeek } from '../records'
import { inWeek } from './amounts'
import { withinWindow } from './history'
import { raceMinutes } from './races'
import { reasonOf } from './reason'
import { applyReductions } from './reductions'
import { keptIfSame, redescribed } from './reductions/outcome'
import { seasonOf } from './season'
import type { SeasonWeek } from './season'
import { isGoalOver } from './season/calendar'
import { weekIdOf } from './sessions'
import { planWeek } from './week'
import { briefFor } from './week/brief'
import { isKept } from './week/merge'

/** A week as the table has it, before it has sessions. */
export function outlineOf(state: OnboardedState, row: SeasonWeek, today: Day): PlanWeek {
  const {
    weekStart,
    isDeload,
    phase,
    normalMinutes,
    capMinutes,
    isPartial,
    runLimitMinutes,
    restartShare,
    minutes,
  } = row
  const race =
    state.goal.raceDate && mondayOf(state.goal.raceDate) === weekStart
      ? raceMinutes(state, state.goal.distance)
      : 0
  const asked = Math.min(minutes, capMinutes)
  return {
    id: weekIdOf(state.user.id, weekStart),
    userId: state.user.id,
    weekStart,
    isDeload,
    plannedMinutes: asked + race,
    optionalMinutes: minutes - asked,
    status: 'draft',
    isOutline: true,
    phase,
    normalMinutes,
    capMinutes,
    restartShare,
    isPartial,
    runLimitMinutes,
    reason: reasonOf(state, row, today, minutes, asked),
    notes: [],
  }
}

function closedBefore(weeks: PlanWeek[], day: Day): PlanWeek[] {
  const over = weeks.filter(({ weekStart, isOutline }) => weekStart < day && !isOutline)
  return over.map((week) => (week.status === 'past' ? week : { ...week, status: 'past' }))
}

/** An unchanged session keeps its record, and a changed one remembers that it was sent to the watch. */
function carryOver(session: PlannedSession, old: PlannedSession | undefined): PlannedSession {
  if (!old) return session
  const facts = ({ prescribed, date, why, brickId, isOptional, isRace, name }: PlannedSession) => [
    prescribed,
    date,
    why,
    brickId,
    isOptional,
    isRace && name,
  ]
  if (isSame(facts(old), facts(session)) && (old.reduction || old.distanceM === session.distanceM)) return old
  return { ...session, pushedToWatch: old.pushedToWatch, pushedSteps: old.pushedSteps }
}

function planOne(state: OnboardedState, [row, next]: SeasonWeek[], today: Day): OnboardedState {
  if (!row) return state
  const kept = state.sessions.filter((session) => isKept(session, today))
  const planned = planWeek(briefFor(state, row, today), kept, today, next?.long.run?.date)
  const stored = new Map(inWeek(state.sessions, row.weekStart).map((session) => [session.id, session]))
  const fresh = new Set(planned.sessions.map(({ id }) => id))
  const sessions = [
    ...state.sessions.filter((each) => !fresh.has(each.id) && (!stored.has(each.id) || isKept(each, today))),
    ...planned.sessions.map((each) => carryOver(each, stored.get(each.id))),
  ]
  const week: PlanWeek = {
    ...outlineOf(state, row, today),
    status: row.weekStart <= today ? 'active' : 'draft',
    isOutline: false,
    reason: reasonOf(state, row, today, planned.offeredMin, planned.askedMin),
    notes: planned.notes,
  }
  return applyReductions(
    putRecords({ ...state, sessions: sortRecords('sessions', sessions) }, 'weeks', week),
    today,
  )
}

/** The goal's race on a date that it no longer has, unless it was run or given up. */
function isPostponed({ goal }: OnboardedState, session: PlannedSession): boolean {
  const { isRace, origin, date } = session
  return (
    isRace && origin === 'coach' && !isFinished(session) && date >= goal.startedOn && date !== goal.raceDate
  )
}

/** Plans the draft week and the outline, and with `isWhole` this week first. */
function replanWindow(state: OnboardedState, today: Day, isWhole: boolean): OnboardedState {
  const monday = mondayOf(today)
  const weeks = [
    ...closedBefore(state.weeks, monday),
    ...state.weeks.filter(({ weekStart }) => weekStart === monday),
  ]
  const sessions = state.sessions
    .filter(
      (session) =>
        (session.date < addDays(monday, 14) || isKept(session, today)) && !isPostponed(state, session),
    )
    .map((session) =>
      session.isPinned && !isFinished(session)
        ? keptIfSame([session], redescribed(session, state.profile))
        : session,
    )
  const status: 'done' | 'active' = isGoalOver(state, today) ? 'done' : 'active'
  const goal = state.goal.status === status ? state.goal : { ...state.goal, status }

  let next = { ...state, goal, weeks, sessions }
  if (isWhole) next = planOne(next, seasonOf(next, today, 2), today)
  const season = seasonOf(next, today)
  next = planOne(next, season.slice(1), today)
  const all = totalWeeks({
    ...next,
    weeks: [...next.weeks, ...season.slice(2).map((row) => outlineOf(next, row, today))],
  })
  const before = new Map(state.weeks.map((week) => [week.id, week]))
  return {
    ...all,
    weeks: all.weeks.map((week) =>
      isSame(before.get(week.id), week) ? (before.get(week.id) ?? week) : week,
    ),
  }
}

/** It reads only the state's window, so older records that one side still holds make no difference. */
function planInWindow(state: OnboardedState, today: Day, isWhole: boolean): OnboardedState {
  const first = windowStart(today)
  const { goal, weeks, sessions } = replanWindow(withinWindow(state, today), today, isWhole)
  return {
    ...state,
    goal,
    weeks: [...closedBefore(state.weeks, first), ...weeks],
    sessions: [...state.sessions.filter(({ date }) => date < first), ...sessions],
  }
}

/** Plans the open sessions from today on, the draft week and the outline. Run twice, it gives the same plan. */
export function replan(state: OnboardedState, today: Day): OnboardedState {
  return planInWindow(state, today, true)
}

/** Plans the draft week and the outline, and leaves this week as it is. */
export function replanDraft(state: OnboardedState, today: Day): OnboardedState {
  return planInWindow(state, today, false)
}

/** A week's totals are the sums of its sessions. */
export function totalWeeks(state: OnboardedState): OnboardedState {
  const totals = new Map<string, Pick<PlanWeek, 'plannedMinutes' | 'optionalMinutes'>>()
  for (const { id, isOutline } of state.weeks)
    if (!isOutline) totals.set(id, { plannedMinutes: 0, optionalMinutes: 0 })
  for (const session of state.sessions) {
    const total = totals.get(session.weekId)
    if (total && isOffered(session))
      total[countsAsPlanned(session) ? 'plannedMinutes' : 'optionalMinutes'] += session.durationMin
  }
  const isRight = (week: PlanWeek): boolean => {
    const { plannedMinutes, optionalMinutes } = totals.get(week.id) ?? week
    return week.plannedMinutes === plannedMinutes && week.optionalMinutes === optionalMinutes
  }
  if (state.weeks.every(isRight)) return state
  return {
    ...state,
    weeks: state.weeks.map((week) => (isRight(week) ? week : { ...week, ...totals.get(week.id) })),
  }
}
