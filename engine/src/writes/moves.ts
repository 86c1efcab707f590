import { mondayOf, sevenDaysFrom, WEEKDAY_NAMES, weekdayOf } from '../calendar'
import { availableMinutes, reductionsOn, weekIdOf } from '../planning'
import { isFinished, isOffered, putRecords, Refusal } from '../records'
import type { Day, OnboardedState, PlannedSession, Profile } from '../records'
import { stamp } from './context'
import type { Handler } from './context'
import { changeSession } from './findSession'
import { checkDay, checkOpen, withBrick } from './sessionRules'
import { stampKey } from './stamps'

/** On another day. Back on the day that it came from, it is the coach's own again. */
function movedTo(state: OnboardedState, stored: PlannedSession, date: Day): PlannedSession {
  const { movedFrom = stored.date, chosenDespite, gaveWay, ...session } = stored
  const moved = { ...session, date, weekId: weekIdOf(state.user.id, date) }
  return date === movedFrom
    ? { ...moved, isPinned: session.origin === 'athlete' || session.swappedFrom !== null }
    : { ...moved, ...reductionsOn(state, date), movedFrom, isPinned: true }
}

export const sessionMoved: Handler<'sessionMoved'> = (unchecked, payload, context) =>
  changeSession(unchecked, payload, 'date', context, (state, session) => {
    const { date } = payload
    checkOpen(session, 'moved')
    checkDay(state, date, context.day)
    if (date === state.goal.raceDate)
      throw new Refusal('That is race day. Choose another day.', 'invalid', 'date')
    if (availableMinutes(state.profile, date) === 0 && date !== session.movedFrom)
      throw new Refusal(
        `${WEEKDAY_NAMES[weekdayOf(date)]} is not one of your available days.`,
        'invalid',
        'date',
      )
    const moved = withBrick(state, session).map((each) => movedTo(state, each, date))
    return moved.reduce(
      (next, { id }) => stamp(next, stampKey('session', 'date', id), context),
      putRecords(state, 'sessions', ...moved),
    )
  })

/** The day that it came from, or else the freest of its week that holds it. */
function openDayFor(state: OnboardedState, session: PlannedSession, today: Day): Day | undefined {
  const { profile, goal, daysOff, sessions } = state
  const free = (day: Day): number =>
    sessions.reduce(
      (left, each) => left - (each.date === day && isOffered(each) ? each.durationMin : 0),
      availableMinutes(profile, day),
    )
  const days = sevenDaysFrom(mondayOf(session.date))
    .filter((day) => day >= today && availableMinutes(profile, day) >= session.prescribed.durationMin)
    .filter((day) => day !== goal.raceDate && daysOff.every(({ date }) => date !== day))
  return days.find((day) => day === session.movedFrom) ?? days.sort((a, b) => free(b) - free(a))[0]
}

/** Moves the athlete's own choices off the weekdays that have just lost their time. */
export function offClosedDays(state: OnboardedState, before: Profile, today: Day): OnboardedState {
  const isClosed = (day: Day): boolean =>
    day >= today && availableMinutes(state.profile, day) === 0 && availableMinutes(before, day) > 0
  const stranded = state.sessions.filter(
    (each) => each.isPinned && !each.isRace && !isFinished(each) && isClosed(each.date),
  )
  return stranded.reduce((next, session) => {
    // The second half of a brick has gone with the first.
    const date = next.sessions.includes(session) && openDayFor(next, session, today)
    return date
      ? putRecords(next, 'sessions', ...withBrick(next, session).map((each) => movedTo(next, each, date)))
      : next
  }, state)
}
