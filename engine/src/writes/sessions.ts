import { addDays, formatDay, mondayOf, WEEKDAY_NAMES, weekdayOf } from '../calendar'
import { templateOf } from '../library'
import { prescriptionOf } from '../own'
import { availableMinutes, describe, newSession, weekIdOf } from '../planning'
import { dropRecords, isFinished, putRecords, Refusal } from '../records'
import type { Day, OnboardedState, PlannedSession, SessionTemplate } from '../records'
import { checkedSize, minutesRange } from '../workout'
import type { SessionSize } from '../workout'
import { isSuperseded, requireOnboarded, stamp } from './context'
import type { Handler } from './context'
import { changeSession, findSession, requireTemplate } from './findSession'
import { stampKey } from './stamps'

const MOST_SESSIONS_A_DAY = 10
const WEEKS_AHEAD = 8

function checkDay(state: OnboardedState, date: Day, madeOn: Day): void {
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

function checkOpen(session: PlannedSession, verb: string): void {
  if (session.isRace) throw new Refusal(`The race can't be ${verb}. Edit it in Race Control.`, 'conflict')
  if (isFinished(session))
    throw new Refusal(`A session that is ${session.status} can't be ${verb}.`, 'conflict')
  if (session.origin === 'return' || session.reduction?.cause === 'return') {
    throw new Refusal(`A session of your return to training can't be ${verb}.`, 'conflict')
  }
}

export function prescribed(
  state: OnboardedState,
  session: PlannedSession,
  template: SessionTemplate,
  size: SessionSize,
): PlannedSession {
  return {
    ...session,
    ...describe(template, size.durationMin, state.profile),
    prescribed: prescriptionOf(template, size),
  }
}

/** Adding a brick's ride adds its run too. */
export const sessionAdded: Handler<'sessionAdded'> = (unchecked, { templateId, date, ...asked }, context) => {
  const state = requireOnboarded(unchecked)
  const template = requireTemplate(state, templateId)
  checkDay(state, date, context.day)
  const id = context.writeId
  const brickId = template.followedBy === null ? null : id
  const fields = {
    date,
    brickId,
    origin: 'athlete' as const,
    isPinned: true,
    why: 'You added this from the library.',
  }
  const size = checkedSize(template, state.profile, asked)
  const added = [
    newSession(state.user.id, describe(template, size.durationMin, state.profile), {
      ...fields,
      id,
      prescribed: prescriptionOf(template, size),
    }),
  ]
  if (template.followedBy !== null) {
    const run = requireTemplate(state, template.followedBy)
    added.push(
      newSession(state.user.id, describe(run, minutesRange(run, state.profile).natural), {
        ...fields,
        id: `${id}-run`,
      }),
    )
  }
  return putRecords(state, 'sessions', ...added)
}

function withBrick(state: OnboardedState, session: PlannedSession): PlannedSession[] {
  const isPartner = (other: PlannedSession): boolean =>
    other.brickId === session.brickId && other.id !== session.id && !isFinished(other)
  return [session, ...(session.brickId === null ? [] : state.sessions.filter(isPartner))]
}

export const sessionDeleted: Handler<'sessionDeleted'> = (unchecked, { sessionId, seen }, context) => {
  const state = requireOnboarded(unchecked)
  if (seen && !state.sessions.some(({ id }) => id === sessionId))
    return stamp(state, stampKey('session', 'deleted', sessionId), context)
  const session = findSession(state, { sessionId })
  if (session.origin !== 'athlete')
    throw new Refusal('Only a session that you added can be removed. Skip this one instead.', 'conflict')
  if (session.status === 'done') throw new Refusal("A session that is done can't be removed.", 'conflict')
  const parts = ['status', 'date', 'template'] as const
  if (parts.some((part) => isSuperseded(state, stampKey('session', part, sessionId), context))) return state
  const going = withBrick(state, session)
  return going.reduce(
    (next, { id }) => stamp(next, stampKey('session', 'deleted', id), context),
    dropRecords(state, 'sessions', (each) => going.includes(each)),
  )
}

export const sessionMoved: Handler<'sessionMoved'> = (unchecked, payload, context) =>
  changeSession(unchecked, payload, 'date', context, (state, session) => {
    const { date } = payload
    checkOpen(session, 'moved')
    checkDay(state, date, context.day)
    if (date === state.goal.raceDate)
      throw new Refusal('That is race day. Choose another day.', 'invalid', 'date')
    if (availableMinutes(state.profile, date) === 0) {
      throw new Refusal(
        `${WEEKDAY_NAMES[weekdayOf(date)]} is not one of your available days.`,
        'invalid',
        'date',
      )
    }
    const weekId = weekIdOf(state.user.id, date)
    const moved = withBrick(state, session).map((each) => ({
      ...each,
      date,
      weekId,
      isPinned: true,
      wasMoved: true,
    }))
    return moved.reduce(
      (next, { id }) => stamp(next, stampKey('session', 'date', id), context),
      putRecords(state, 'sessions', ...moved),
    )
  })

export const sessionSwapped: Handler<'sessionSwapped'> = (unchecked, payload, context) =>
  changeSession(unchecked, payload, 'template', context, (state, session) => {
    const isFit = payload.templateId === session.prescribed.templateId
    const template = (isFit && templateOf(session.prescribed)) || requireTemplate(state, payload.templateId)
    checkOpen(session, 'swapped')
    const { why, isPinned, swappedFrom, firstSwappedFrom = swappedFrom } = session
    return putRecords(state, 'sessions', {
      ...prescribed(state, session, template, checkedSize(template, state.profile, payload)),
      isPinned: true,
      swappedFrom: { ...session.prescribed, why, isPinned },
      ...(firstSwappedFrom && { firstSwappedFrom }),
      why: isFit ? why : `You chose this in place of ${session.name}.`,
    })
  })

/** Takes back the last swap. One more undo then leads to the session as it was planned. */
export const swapUndone: Handler<'swapUndone'> = (unchecked, { sessionId }, context) =>
  changeSession(unchecked, { sessionId }, 'template', context, (state, { firstSwappedFrom, ...session }) => {
    checkOpen(session, 'swapped back')
    if (!session.swappedFrom) throw new Refusal('This session has no swap to undo.', 'conflict')
    const { templateId, why, isPinned } = session.swappedFrom
    return putRecords(state, 'sessions', {
      ...prescribed(
        state,
        session,
        templateOf(session.swappedFrom) ?? requireTemplate(state, templateId),
        session.swappedFrom,
      ),
      why,
      isPinned: isPinned || session.wasMoved === true,
      swappedFrom: firstSwappedFrom ?? null,
    })
  })
