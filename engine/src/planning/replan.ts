import { addDays, mondayOf, windowStart } from '../calendar'
import { isFinished, isOffered, isSame, putRecords, sortRecords } from '../records'
import type { Day, Goal, OnboardedState, PlannedSession, PlanWeek } from '../records'
import { durationOf, inWeek, keptIfSame } from './amounts'
import { withinWindow } from './history'
import { raceMinutes } from './races'
import { reasonOf } from './reason'
import { applyReductions, redescribed } from './reductions'
import { seasonOf } from './season'
import type { SeasonWeek } from './season'
import { weekIdOf } from './sessions'
import { planWeek } from './week'
import { isKept } from './week/merge'
import { pastBefore } from './week/week'

/** A week as the table has it, before it has sessions. */
export function outlineOf(state: OnboardedState, row: SeasonWeek, today: Day): PlanWeek {
  const { weekStart, minutes } = row
  const { raceDate, distance } = state.goal
  const asked = Math.min(minutes, row.capMinutes)
  return {
    id: weekIdOf(state.user.id, weekStart),
    userId: state.user.id,
    weekStart,
    isDeload: row.isDeload,
    plannedMinutes: asked + (raceDate && mondayOf(raceDate) === weekStart ? raceMinutes(state, distance) : 0),
    optionalMinutes: minutes - asked,
    status: weekStart <= today ? 'active' : 'draft',
    isOutline: true,
    phase: row.phase,
    normalMinutes: row.normalMinutes,
    capMinutes: row.capMinutes,
    restartShare: row.restartShare,
    isPartial: row.isPartial,
    runLimitMinutes: row.runLimitMinutes,
    reason: reasonOf(state, row, today, minutes, asked),
    notes: [],
  }
}

/** An unchanged session keeps its record, and a changed one remembers that it was sent to the watch. */
function carryOver(session: PlannedSession, old: PlannedSession | undefined): PlannedSession {
  const facts = (each: PlannedSession) => [
    each.prescribed,
    each.date,
    each.why,
    each.brickId,
    each.isOptional,
  ]
  if (!old) return session
  const isAlike = old.reduction !== null || (old.name === session.name && old.distanceM === session.distanceM)
  const { pushedToWatch, pushedSteps } = old
  return isAlike && isSame(facts(old), facts(session)) ? old : { ...session, pushedToWatch, pushedSteps }
}

function planOne(state: OnboardedState, [row, next]: SeasonWeek[], today: Day): OnboardedState {
  if (!row) return state
  const kept = state.sessions.filter((session) => isKept(session, today))
  const planned = planWeek(state, [row, next], pastBefore(state, row.weekStart, today), kept, today)
  const stored = new Map(inWeek(state.sessions, row.weekStart).map((session) => [session.id, session]))
  const fresh = new Set(planned.sessions.map(({ id }) => id))
  const sessions = sortRecords('sessions', [
    ...state.sessions.filter((each) => !fresh.has(each.id) && (!stored.has(each.id) || isKept(each, today))),
    ...planned.sessions.map((each) => carryOver(each, stored.get(each.id))),
  ])
  const reason = reasonOf(state, row, today, planned.offeredMin, planned.askedMin)
  const week = { ...outlineOf(state, row, today), isOutline: false, reason, notes: planned.notes }
  return applyReductions(putRecords({ ...state, sessions }, 'weeks', week), today)
}

/** Without what is planned anew: the weeks after this one, their sessions, and the race on a date that it has left. */
function cleared(state: OnboardedState, today: Day): OnboardedState {
  const [monday, { raceDate, startedOn }] = [mondayOf(today), state.goal]
  const weeks = state.weeks
    .filter(({ weekStart, isOutline }) => weekStart === monday || (weekStart < monday && !isOutline))
    .map((week) =>
      week.weekStart < monday && week.status !== 'past' ? { ...week, status: 'past' as const } : week,
    )
  const sessions = state.sessions.flatMap((session) => {
    const { isRace, origin, date } = session
    if (isFinished(session)) return session
    if (isRace && origin === 'coach' && date >= startedOn && date !== raceDate) return []
    if (session.isPinned) return keptIfSame([session], redescribed(session, state.profile))
    return date < addDays(monday, 14) || isKept(session, today) ? session : []
  })
  const status = raceDate !== null && addDays(raceDate, 7) < monday ? 'done' : 'active'
  const goal: Goal = state.goal.status === status ? state.goal : { ...state.goal, status }
  return { ...state, weeks, sessions, goal }
}

/** Only this week's open sessions, within the state's window: enough for a trial of other settings to read the table. */
export function replanThisWeek(state: OnboardedState, today: Day): OnboardedState {
  const next = withinWindow(cleared(state, today), today)
  return planOne(next, seasonOf(next, today, 2), today)
}

/**
 * Plans the open sessions from today on, the draft week and the outline; with `isDraftOnly`, it leaves this week as it
 * is. Run twice, it gives the same plan. It reads only the state's window, so older records make no difference.
 */
export function replan(state: OnboardedState, today: Day, isDraftOnly = false): OnboardedState {
  const [first, all] = [windowStart(today), cleared(state, today)]
  let next = isDraftOnly ? withinWindow(all, today) : replanThisWeek(all, today)
  const season = seasonOf(next, today)
  next = totalWeeks(planOne(next, season.slice(1), today))
  const outline = season.slice(2).map((row) => outlineOf(next, row, today))
  const weeks = [...next.weeks, ...outline].map((week) => keptIfSame(state.weeks, week))
  const planned = {
    ...all,
    weeks: [...all.weeks.filter(({ weekStart }) => weekStart < first), ...weeks],
    sessions: [...all.sessions.filter(({ date }) => date < first), ...next.sessions],
  }
  // A session that has just given way is kept from now on, so the rest is planned around it once more.
  const given = ({ sessions }: OnboardedState): number => sessions.filter(({ gaveWay }) => gaveWay).length
  return given(planned) > given(state) ? replan(planned, today, isDraftOnly) : planned
}

/** A week's totals are the sums of its sessions. */
export function totalWeeks(state: OnboardedState): OnboardedState {
  const weeks = state.weeks.map((week) => {
    if (week.isOutline) return week
    const offered = state.sessions.filter((each) => each.weekId === week.id && isOffered(each))
    const optionalMinutes = durationOf(offered.filter(({ isOptional }) => isOptional))
    const plannedMinutes = durationOf(offered) - optionalMinutes
    const isRight = week.plannedMinutes === plannedMinutes && week.optionalMinutes === optionalMinutes
    return isRight ? week : { ...week, plannedMinutes, optionalMinutes }
  })
  return weeks.every((week, at) => week === state.weeks[at]) ? state : { ...state, weeks }
}
