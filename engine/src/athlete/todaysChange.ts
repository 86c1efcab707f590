import { isFinished } from '../records'
import type { AthleteState, Day, PlannedSession } from '../records'
import { findTemplate } from '../library'
import { formatMinutes } from '../units'

function changeTo(session: PlannedSession): string {
  const planned = findTemplate(session.prescribed.templateId)?.name ?? session.name
  const minutes = formatMinutes(session.durationMin)
  if (session.status === 'removed') return `${planned} is off the plan`
  if (session.templateId !== session.prescribed.templateId) return `${planned} becomes an easy ${minutes}`
  if (session.durationMin === session.prescribed.durationMin) return `${planned} has less work in it`
  return `${planned} is cut from ${formatMinutes(session.prescribed.durationMin)} to ${minutes}`
}

/** One sentence on what a day's check-in changed in that day's sessions. */
export function checkinChange(state: AthleteState, day: Day): string {
  const sessions = state.sessions.filter((session) => session.date === day)
  const open = sessions.filter((session) => !isFinished(session))
  const causedBy = (...causes: string[]): PlannedSession[] =>
    open.filter(({ reduction }) => reduction !== null && causes.includes(reduction.cause))

  const eased = causedBy('exhausted', 'readiness')
  if (eased.length > 0) return `${eased.map(changeTo).join(', and ')}.`
  if (causedBy('episode').length > 0) return 'Your plan is paused, so there is nothing to change.'
  if (open.some(({ isRace, status }) => isRace && status === 'planned')) {
    return 'It is race day, and a check-in never changes the race.'
  }
  if (causedBy('return').length > 0) return 'Your return to training sets the minutes today.'
  if (causedBy('cycle').length > 0) return 'Today is already lighter for the days before your period.'
  if (open.some(({ status }) => status === 'planned')) return 'Your training stays as planned today.'
  return sessions.some(isFinished)
    ? 'Your training is over for today.'
    : 'Today is a rest day, so nothing changes.'
}
