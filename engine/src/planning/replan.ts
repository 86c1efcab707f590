import { addDays, mondayOf, weeksBetween, windowStart } from '../calendar'
import { forecastFor } from '../race'
import { countsAsPlanned, isSame, putRecords, sortRecords } from '../records'
import type { Day, OnboardedState, PlanWeek } from '../records'
import { formatMinutes } from '../units'
import { inWeek, sumOf, trainingHistory, withinWindow } from './history'
import { carryOver, fitBesideKept, isKept } from './merge'
import { applyReductions } from './reductions'
import { isGoalOver, isNormalWeek, OFFSEASON_OUTLINE_WEEKS, weekShape } from './season'
import type { WeekShape } from './season'
import { weekIdOf } from './sessions'
import { referenceBefore, weekSize } from './volume'
import type { WeekSize } from './volume'
import { afterFirstPartWeek, planWeek } from './week'
import { briefFor } from './week/brief'
import type { Brief } from './week/brief'
import { capacityOf, usualDays } from './week/days'

const NOTABLE_SHORTFALL = 0.93

function weekRecord(
  state: OnboardedState,
  { weekStart, isDeload, phase }: WeekShape,
  size: WeekSize,
): PlanWeek {
  return {
    id: weekIdOf(state.user.id, weekStart),
    userId: state.user.id,
    weekStart,
    isDeload,
    plannedMinutes: size.minutes,
    optionalMinutes: 0,
    status: 'draft',
    isOutline: true,
    phase,
    normalMinutes: size.normalMinutes,
    isPartial: state.goal.startedOn > weekStart,
    runLimitMinutes: null,
    reason: size.reason,
  }
}

function reasonOf(brief: Brief, minutes: number): string {
  if (!isNormalWeek(brief)) return brief.reason
  if (minutes < brief.minutes * NOTABLE_SHORTFALL) {
    if (brief.days.some((day) => !day.allowsLong)) return 'The days closest to your race are kept short.'
    return `Your available days safely hold ${formatMinutes(minutes)}; more days would fit more of your hours.`
  }
  return brief.state.goal.startedOn > brief.weekStart
    ? `${brief.reason.slice(0, -1)}, counted over any seven days.`
    : brief.reason
}

function closedBefore(weeks: PlanWeek[], day: Day): PlanWeek[] {
  const over = weeks.filter(({ weekStart, isOutline }) => weekStart < day && !isOutline)
  return over.map((week) => (week.status === 'past' ? week : { ...week, status: 'past' }))
}

function planOne(state: OnboardedState, weekStart: Day, today: Day): OnboardedState {
  const brief = briefFor(state, trainingHistory(state, today), weekStart)
  const planned = planWeek(afterFirstPartWeek(brief))
  const open = new Map(
    inWeek(state.sessions, weekStart)
      .filter((each) => !isKept(each, today))
      .map((each) => [each.id, each]),
  )
  const fresh = fitBesideKept(
    brief,
    planned,
    state.sessions.filter((each) => isKept(each, today)),
    today,
  )
  const sessions = [
    ...state.sessions.filter(({ id }) => !open.has(id)),
    ...fresh.map((each) => carryOver(each, open.get(each.id))),
  ]
  const week: PlanWeek = {
    ...weekRecord(state, brief, brief),
    status: weekStart <= today ? 'active' : 'draft',
    isOutline: false,
    runLimitMinutes: brief.running.weekLimit,
    reason: reasonOf(
      brief,
      sumOf(planned, ({ durationMin }) => durationMin),
    ),
  }
  return applyReductions(
    putRecords({ ...state, sessions: sortRecords('sessions', sessions) }, 'weeks', week),
    today,
  )
}

/** The weeks after the draft, sized as if all goes to plan. */
function outline(state: OnboardedState, draft: PlanWeek, today: Day): PlanWeek[] {
  const { raceDate, distance } = state.goal
  const count = raceDate === null ? OFFSEASON_OUTLINE_WEEKS - 2 : weeksBetween(draft.weekStart, raceDate) + 1
  const first = addDays(draft.weekStart, 7)
  const capacity = capacityOf(usualDays(state, weekShape(state, first)))
  let reference = referenceBefore(state, trainingHistory(state, today), first)
  return Array.from({ length: Math.max(0, count) }, (_, offset) => {
    const shape = weekShape(state, addDays(first, offset * 7))
    const size = weekSize(state, shape, capacity, reference)
    const isGrowing =
      isNormalWeek(shape) && size.normalMinutes < Math.min(capacity, state.profile.weeklyHours * 60)
    if (isNormalWeek(shape)) reference = { weekStart: shape.weekStart, minutes: size.minutes }
    const race = shape.phase === 'race' ? Math.round(forecastFor(state, distance).predictedSec / 60) : 0
    const reason = isGrowing ? 'Up to 10% more than the last normal week, if that goes to plan.' : size.reason
    return weekRecord(state, shape, { ...size, minutes: size.minutes + race, reason })
  })
}

/** Plans the draft week and the outline, and with `isWhole` this week first. */
function replanWindow(state: OnboardedState, today: Day, isWhole: boolean): OnboardedState {
  const monday = mondayOf(today)
  const [nextMonday, outlineStart] = [addDays(monday, 7), addDays(monday, 14)]
  const active = state.weeks.filter(({ weekStart }) => !isWhole && weekStart === monday)
  const weeks = [...closedBefore(state.weeks, monday), ...active]
  const sessions = state.sessions.filter((session) => session.date < outlineStart || isKept(session, today))
  const status = isGoalOver(state, today) ? 'done' : 'active'
  const goal =
    state.goal.status === status ? state.goal : { ...state.goal, status: status as 'done' | 'active' }

  const cleared = { ...state, goal, weeks, sessions }
  const next = planOne(isWhole ? planOne(cleared, monday, today) : cleared, nextMonday, today)
  const all = totalWeeks({
    ...next,
    weeks: [...next.weeks, ...outline(next, next.weeks.at(-1) as PlanWeek, today)],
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

/** A week's total is the sum of its sessions. */
export function totalWeeks(state: OnboardedState): OnboardedState {
  const totals = new Map<string, number>()
  for (const session of state.sessions) {
    if (countsAsPlanned(session))
      totals.set(session.weekId, (totals.get(session.weekId) ?? 0) + session.durationMin)
  }
  const isRight = (week: PlanWeek): boolean =>
    week.isOutline || week.plannedMinutes === (totals.get(week.id) ?? 0)
  if (state.weeks.every(isRight)) return state
  return {
    ...state,
    weeks: state.weeks.map((week) =>
      isRight(week) ? week : { ...week, plannedMinutes: totals.get(week.id) ?? 0 },
    ),
  }
}
