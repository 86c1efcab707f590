import { mondayOf } from '../calendar'
import type { Paces } from '../library'
import { fingerprint } from '../records'
import type { Day, PlannedSession, SessionTemplate } from '../records'
import { fittedName } from '../workout'

export function weekIdOf(userId: string, day: Day): string {
  return `${fingerprint(userId)}-week-${mondayOf(day)}`
}

/** The phone and the server plan alike, so an id made of athlete, date and slot names the same session on both. */
export function sessionIdOf(userId: string, date: Day, slot: string): string {
  return `${fingerprint(userId)}-${date}-${slot}`
}

type Described = Pick<PlannedSession, 'templateId' | 'sport' | 'name' | 'zone' | 'durationMin'>

/** The fields of a session that come from its template. With `paces`, its name drops a count of efforts that no longer fit. */
export function describe(template: SessionTemplate, durationMin: number, paces?: Paces): Described {
  return {
    templateId: template.id,
    sport: template.sport,
    name: paces ? fittedName(template, paces, durationMin) : template.name,
    zone: template.zone,
    durationMin,
  }
}

export function newSession(
  userId: string,
  described: Described,
  fields: Pick<PlannedSession, 'id' | 'date' | 'why'> & Partial<PlannedSession>,
): PlannedSession {
  const session: PlannedSession = {
    id: fields.id,
    date: fields.date,
    why: fields.why,
    templateId: described.templateId,
    sport: described.sport,
    name: described.name,
    zone: described.zone,
    durationMin: described.durationMin,
    weekId: weekIdOf(userId, fields.date),
    prescribed: { templateId: described.templateId, durationMin: described.durationMin },
    distanceM: null,
    isOptional: false,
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
  }
  return Object.assign(session, fields)
}
