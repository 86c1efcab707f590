import { findTemplate, templateOf } from '../library'
import { MOST_OWN_TEMPLATES, ownTemplate, ownTemplateId } from '../own'
import { dropRecords, isFinished, putRecords, Refusal } from '../records'
import type { Day, OnboardedState, OwnTemplate, PlannedSession } from '../records'
import { minutesRange } from '../workout'
import { ifLatest, requireOnboarded } from './context'
import type { Handler } from './context'
import { prescribed } from './sessions'
import { stampKey } from './stamps'

function withTemplate(state: OnboardedState, template: OwnTemplate): OnboardedState {
  const next = putRecords(state, 'templates', template)
  if (next.templates.length > MOST_OWN_TEMPLATES)
    throw new Refusal(
      `You can keep ${MOST_OWN_TEMPLATES} sessions of your own. Delete one first.`,
      'conflict',
    )
  return next
}

/** A deleted one still counts, by its stamp, so that the later of an edit and a deletion wins. */
function checkIsOwn(state: OnboardedState, templateId: string): void {
  if (findTemplate(templateId))
    throw new Refusal("The library's sessions stay as they are. Save a copy as your own.", 'conflict')
  if (
    !(stampKey('template', templateId) in state.stamps) &&
    !state.templates.some(({ id }) => id === templateId)
  )
    throw new Refusal('You have no such session of your own.', 'missing', 'templateId')
}

/** The sessions still to do follow an edit. One that was fitted keeps its minutes, as far as they still suit. */
function following(state: OnboardedState, template: OwnTemplate, today: Day): PlannedSession[] {
  const { least, natural, most } = minutesRange(template, state.profile)
  return state.sessions.flatMap((session) => {
    const [own, { durationMin }] = [templateOf(session.prescribed), session.prescribed]
    if (own?.id !== template.id || isFinished(session) || session.date < today) return []
    const wasFitted = durationMin !== minutesRange(own, state.profile).natural
    return prescribed(state, session, template, {
      durationMin: wasFitted ? Math.min(most, Math.max(least, durationMin)) : natural,
    })
  })
}

export const templateAdded: Handler<'templateAdded'> = (unchecked, draft, context) => {
  const state = requireOnboarded(unchecked)
  return withTemplate(
    state,
    ownTemplate(state, draft, { id: ownTemplateId(context.writeId), createdAt: context.at }),
  )
}

export const templateEdited: Handler<'templateEdited'> = (unchecked, { templateId, ...draft }, context) => {
  const current = requireOnboarded(unchecked)
  checkIsOwn(current, templateId)
  const before = current.templates.find(({ id }) => id === templateId)
  const template = ownTemplate(
    current,
    { ...draft, raceDistance: draft.raceDistance ?? (draft.steps && before?.raceDistance) },
    { id: templateId, createdAt: before?.createdAt ?? context.at },
  )
  return ifLatest(current, stampKey('template', templateId), context, (state) =>
    putRecords(withTemplate(state, template), 'sessions', ...following(state, template, context.today)),
  )
}

/** Sessions that were planned from it stay, with their own copy. */
export const templateDeleted: Handler<'templateDeleted'> = (unchecked, { templateId }, context) => {
  const current = requireOnboarded(unchecked)
  checkIsOwn(current, templateId)
  return ifLatest(current, stampKey('template', templateId), context, (state) =>
    dropRecords(state, 'templates', ({ id }) => id === templateId),
  )
}
