import { templateOf } from '../library'
import { prescriptionOf } from '../own'
import { describe, newSession, redescribed, reductionsOn, reshaped } from '../planning'
import { dropRecords, putRecords, Refusal } from '../records'
import type { OnboardedState, PlannedSession, SessionTemplate } from '../records'
import { checkedSize, minutesRange } from '../workout'
import type { SessionSize } from '../workout'
import { isSuperseded, requireOnboarded, stamp } from './context'
import type { Handler } from './context'
import { changeSession, findSession, requireTemplate } from './findSession'
import { checkDay, checkOpen, withBrick } from './sessionRules'
import { stampKey } from './stamps'

export function prescribed(
  state: OnboardedState,
  session: PlannedSession,
  template: SessionTemplate,
  size: SessionSize,
): PlannedSession {
  const chosen = {
    ...reshaped(session, template, size.durationMin),
    prescribed: prescriptionOf(template, size),
  }
  return redescribed(chosen, state.profile)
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
    ...reductionsOn(state, date),
  }
  const size = checkedSize(template, state.profile, asked)
  const session = newSession(state.user.id, describe(template, size.durationMin, state.profile), {
    ...fields,
    id,
  })
  const added = [prescribed(state, session, template, size)]
  if (template.followedBy !== null) {
    const run = requireTemplate(state, template.followedBy)
    added.push(
      newSession(state.user.id, describe(run, minutesRange(run, state.profile).natural, state.profile), {
        ...fields,
        id: `${id}-run`,
      }),
    )
  }
  return putRecords(state, 'sessions', ...added)
}

export const sessionDeleted: Handler<'sessionDeleted'> = (unchecked, { sessionId, seen }, context) => {
  const state = requireOnboarded(unchecked)
  if (seen && !state.sessions.some(({ id }) => id === sessionId))
    return stamp(state, stampKey('session', 'deleted', sessionId), context)
  const session = findSession(state, { sessionId })
  if (session.origin !== 'athlete')
    throw new Refusal('Only a session that you added can be removed. Skip this one instead.', 'conflict')
  if (session.isRace) throw new Refusal('Remove a tune-up race in Race Control.', 'conflict')
  if (session.status === 'done') throw new Refusal("A session that is done can't be removed.", 'conflict')
  const parts = ['status', 'date', 'template'] as const
  if (parts.some((part) => isSuperseded(state, stampKey('session', part, sessionId), context))) return state
  const going = withBrick(state, session)
  return going.reduce(
    (next, { id }) => stamp(next, stampKey('session', 'deleted', id), context),
    dropRecords(state, 'sessions', (each) => going.includes(each)),
  )
}

export const sessionSwapped: Handler<'sessionSwapped'> = (unchecked, payload, context) =>
  changeSession(unchecked, payload, 'template', context, (state, session) => {
    const isFit = payload.templateId === session.prescribed.templateId
    const template = (isFit && templateOf(session.prescribed)) || requireTemplate(state, payload.templateId)
    checkOpen(session, 'swapped')
    const { why, isPinned, chosenDespite, swappedFrom, firstSwappedFrom = swappedFrom } = session
    return putRecords(state, 'sessions', {
      ...prescribed(state, session, template, checkedSize(template, state.profile, payload)),
      isPinned: true,
      ...reductionsOn(state, session.date),
      swappedFrom: { ...session.prescribed, why, isPinned, ...(chosenDespite && { chosenDespite }) },
      ...(firstSwappedFrom && { firstSwappedFrom }),
      why: isFit ? why : `You chose this in place of ${session.name}.`,
    })
  })

/** Takes back the last swap. One more undo then leads to the session as it was planned. */
export const swapUndone: Handler<'swapUndone'> = (unchecked, { sessionId }, context) =>
  changeSession(
    unchecked,
    { sessionId },
    'template',
    context,
    (state, { firstSwappedFrom, chosenDespite, ...session }) => {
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
        ...(session.swappedFrom.chosenDespite && { chosenDespite: session.swappedFrom.chosenDespite }),
        isPinned: isPinned || session.movedFrom !== undefined,
        swappedFrom: firstSwappedFrom ?? null,
      })
    },
  )
