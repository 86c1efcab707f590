import { addDays, formatDay, mondayOf } from '../calendar'
import { isFinished, Refusal } from '../records'
import type { Day, OnboardedState, PlannedSession } from '../records'

const MOST_SESSIONS_A_DAY = 10
const WEEKS_AHEAD = 8

export function checkDay(state: OnboardedState, date: Day, madeOn: Day): void {
  const refuse = (message: string): never => {
    throw new Refusal(message, 'invalid', 'date')
  }
  if (date < madeOn) refuse(`${formatDay(date)} is in the past. Choose today or a later day.`)
  if (date >= addDays(mondayOf(madeOn), WEEKS_AHEAD * 7))
    refuse(`Choose a day in the next ${WEEKS_AHEAD} weeks.`)
  if (state.daysOff.some((day) => day.date === date))
    refuse(`${formatDay(date)} is a day off. Undo that first.`)
  if (state.sessions.filter((session) => session.date === date).length >= MOST_SESSIONS_A_DAY) {
    refuse(`A day can hold ${MOST_SESSIONS_A_DAY} sessions at most.`)
  }
}

export function checkOpen(session: PlannedSession, verb: string): void {
  if (session.isRace) throw new Refusal(`The race can't be ${verb}. Edit it in Race Control.`, 'conflict')
  if (isFinished(session))
    throw new Refusal(`A session that is ${session.status} can't be ${verb}.`, 'conflict')
  if (session.origin === 'return' || session.reduction?.cause === 'return') {
    throw new Refusal(`A session of your return to training can't be ${verb}.`, 'conflict')
  }
}

export function withBrick(state: OnboardedState, session: PlannedSession): PlannedSession[] {
  const isPartner = (other: PlannedSession): boolean =>
    other.brickId === session.brickId && other.id !== session.id && !isFinished(other)
  return [session, ...(session.brickId === null ? [] : state.sessions.filter(isPartner))]
}
