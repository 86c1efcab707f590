import { mondayOf, weeksBetween } from '../calendar'
import { templateOf } from '../library'
import { sortRecords } from '../records'
import type { Day, OnboardedState, PlannedSession, PlanWeek } from '../records'
import { inWeek } from './amounts'
import { raise } from './levels'
import { applyReductions } from './reductions'
import { outlineOf, totalWeeks } from './replan'
import { seasonOf } from './season'
import { planWeek } from './week'
import { briefFor, forgetBefore, remember } from './week/brief'
import type { Brief } from './week/brief'

export type WeekAhead = PlanWeek & { sessions: PlannedSession[] }

/**
 * The weeks from this one to race week, or to the week of `until`, if everything is done. The first two are the stored
 * ones. The others are a forecast: they are worked out when asked for, and their sessions can't be written to.
 */
export function weeksAhead(state: OnboardedState, today: Day, until = state.goal.raceDate): WeekAhead[] {
  const count = until === null ? Infinity : Math.max(1, weeksBetween(today, until) + 1)
  const rows = seasonOf(state, today, count + 1)
  const later = rows.slice(2, count)
  const first = later[0]?.weekStart ?? '9'
  const own = state.sessions.filter(({ date, isPinned }) => isPinned && date >= mondayOf(today))
  const forecast = new Map(
    state.sessions.filter(({ date }) => date >= first).map((session) => [session.id, session]),
  )
  let brief: Brief | undefined
  later.forEach((row, at) => {
    brief = brief
      ? { ...brief, row, memory: forgetBefore(brief.memory, row.weekStart) }
      : briefFor(state, row, today)
    const { sessions } = planWeek(brief, own, today, rows[at + 3]?.long.run?.date)
    for (const session of sessions) forecast.set(session.id, session)
    for (const session of own.length > 0 ? inWeek([...forecast.values()], row.weekStart) : sessions) {
      const template = templateOf(session.prescribed)
      if (!template) continue
      remember(brief.memory, session.date, template, !session.prescribed.own)
      raise(brief.levels, template, session.date, row.isNovice)
    }
  })
  const outlines = later.map((row) => ({ ...outlineOf(state, row, today), isOutline: false }))
  // An open pause would hold every week to come, so the forecast leaves it out.
  const planned = {
    ...state,
    episodes: [],
    weeks: outlines,
    sessions: sortRecords('sessions', [...forecast.values()]),
  }
  const { weeks, sessions } = totalWeeks(applyReductions(planned, today))
  const stored = state.weeks
    .filter(({ weekStart }) => weekStart >= mondayOf(today))
    .slice(0, Math.min(2, count))
  return [
    ...stored.map((week) => ({ ...week, sessions: inWeek(state.sessions, week.weekStart) })),
    ...weeks.map((week) => ({ ...week, isOutline: true, sessions: inWeek(sessions, week.weekStart) })),
  ]
}
