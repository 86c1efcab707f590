import { mondayOf, weeksBetween } from '../calendar'
import { templateOf } from '../library'
import { putRecords } from '../records'
import type { Day, OnboardedState, PlannedSession, PlanWeek } from '../records'
import { inWeek } from './amounts'
import { raise } from './levels'
import { applyReductions } from './reductions'
import { outlineOf, totalWeeks } from './replan'
import { seasonOf } from './season'
import { planWeek } from './week'
import { pastBefore } from './week/week'

export type WeekAhead = PlanWeek & { sessions: PlannedSession[] }

/**
 * The weeks from this one to race week, or to the week of `until`, if everything is done. The first two are the stored
 * ones. The others are a forecast: they are worked out when asked for, and their sessions can't be written to.
 */
export function weeksAhead(state: OnboardedState, today: Day, until = state.goal.raceDate): WeekAhead[] {
  const count = until === null ? Infinity : Math.max(1, weeksBetween(today, until) + 1)
  const stored = state.weeks
    .filter(({ weekStart }) => weekStart >= mondayOf(today))
    .slice(0, Math.min(2, count))
  const rows = count > 2 ? seasonOf(state, today, count + 1).slice(2) : []
  const own = state.sessions.filter(({ date, isPinned }) => isPinned && date >= mondayOf(today))
  const past = rows[0] && pastBefore(state, rows[0].weekStart, today)
  const forecast = rows.slice(0, count - 2).flatMap((row, at) => {
    if (!past) return []
    past.memory.moveTo(row.weekStart)
    const fresh = planWeek(state, [row, rows[at + 1]], past, own, today).sessions
    // An open pause would hold every week to come, so the forecast leaves it out.
    const alone = { ...state, episodes: [], sessions: inWeek(own, row.weekStart) }
    const week = { ...outlineOf(state, row, today), isOutline: false }
    const { weeks, sessions } = totalWeeks(
      applyReductions(putRecords({ ...alone, weeks: [week] }, 'sessions', ...fresh), today),
    )
    for (const { prescribed, date, status } of sessions) {
      const template = templateOf(prescribed)
      if (template) past.memory.add(date, template, !prescribed.own)
      if (template && status === 'planned') raise(past.levels, template, date, row.isNovice)
    }
    return { ...(weeks[0] ?? week), isOutline: true, sessions }
  })
  return [
    ...stored.map((week) => ({ ...week, sessions: inWeek(state.sessions, week.weekStart) })),
    ...forecast,
  ]
}
