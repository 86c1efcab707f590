import { findTemplate } from '../library'
import type { AthleteState, PlannedSession, SessionTemplate } from '../records'
import type { SessionSize } from '../workout'

const OWN_PREFIX = 'own-'

/** The id of the template that a write adds. */
export const ownTemplateId = (writeId: string): string => `${OWN_PREFIX}${writeId}`

export const isOwn = ({ id }: Pick<SessionTemplate, 'id'>): boolean => id.startsWith(OWN_PREFIX)

/** A template by its id: the library's, or one that the athlete has now. For a session's, use `templateOf`. */
export function templateFor(
  { templates }: Pick<AthleteState, 'templates'>,
  id: string,
): SessionTemplate | undefined {
  return findTemplate(id) ?? templates.find((template) => template.id === id)
}

/** What a session holds of its template: the id, and a copy of an own or a weekly session, which the library lacks. */
export function prescriptionOf(
  template: SessionTemplate,
  { durationMin, distanceM }: SessionSize,
): PlannedSession['prescribed'] {
  return {
    templateId: template.id,
    durationMin,
    ...(distanceM && { distanceM }),
    ...(!findTemplate(template.id) && { own: template }),
  }
}
