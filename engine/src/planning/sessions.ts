import { mondayOf } from '../calendar'
import { fingerprint } from '../records'
import type { Day, PlannedSession, SessionTemplate } from '../records'

export function weekIdOf(userId: string, day: Day): string {
  return `${fingerprint(userId)}-week-${mondayOf(day)}`
}

/** The phone and the server plan alike, so an id made of athlete, date and slot names the same session on both. */
export function sessionIdOf(userId: string, date: Day, slot: string): string {
  return `${fingerprint(userId)}-${date}-${slot}`
}

type Described = Pick<PlannedSession, 'templateId' | 'sport' | 'name' | 'zone' | 'durationMin'>

/** The fields of a session that come from its template. */
export function describe(template: SessionTemplate, durationMin: number): Described {
  return {
    templateId: template.id,
    sport: template.sport,
    name: template.name,
    zone: template.zone,
    durationMin,
  }
}

export function newSession(
  userId: string,
  described: Described,
  fields: Pick<PlannedSession, 'id' | 'date' | 'why'> & Partial<PlannedSession>,
): PlannedSession {
  return {
    ...described,
    weekId: weekIdOf(userId, fields.date),
    prescribed: { templateId: described.templateId, durationMin: described.durationMin },
    intensityScale: 1,
    status: 'planned',
    reduction: null,
    isRace: false,
    origin: 'coach',
    isPinned: false,
    swappedFrom: null,
    brickId: null,
    pushedToWatch: false,
    pushedSteps: null,
    steps: null,
    ...fields,
  }
}
