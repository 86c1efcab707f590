import { isFinished } from '../records'
import type { AthleteState, Day, PlannedSession } from '../records'
import { formatMinutes } from '../units'

function easing(sessions: PlannedSession[]): string {
  const kept = sessions.filter(({ status }) => status === 'planned')
  const before = sessions.reduce((sum, { prescribed }) => sum + prescribed.durationMin, 0)
  const after = kept.reduce((sum, { durationMin }) => sum + durationMin, 0)
  if (kept.length === 0) return 'The hard session is off the plan, so today is for rest.'
  if (kept.length < sessions.length) {
    return `The hard session is off the plan, which leaves an easy ${formatMinutes(after)} today.`
  }
  const cut =
    after < before ? `is cut from ${formatMinutes(before)} to ${formatMinutes(after)}` : 'has less work in it'
  const isSwapped = kept.some(({ templateId, prescribed }) => templateId !== prescribed.templateId)
  return `Today ${cut}${isSwapped ? ', all of it easy' : ''}.`
}

/** One sentence on what a day's check-in changed in that day's sessions. */
export function checkinChange(state: AthleteState, day: Day): string {
  const sessions = state.sessions.filter((session) => session.date === day)
  const open = sessions.filter((session) => !isFinished(session))
  const causedBy = (...causes: string[]): PlannedSession[] =>
    open.filter(({ reduction }) => reduction !== null && causes.includes(reduction.cause))

  const eased = causedBy('exhausted', 'readiness')
  if (eased.length > 0) return easing(eased)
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
