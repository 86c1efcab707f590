import { mondayOf } from '../calendar'
import { measureTemplate } from '../library'
import type { Paces } from '../library'
import { fingerprint } from '../records'
import type { Day, PlannedSession, SessionTemplate } from '../records'
import { distanceAt, fittedName } from '../workout'

let lastUser = { id: '', mark: '' }

function markOf(userId: string): string {
  if (lastUser.id !== userId) lastUser = { id: userId, mark: fingerprint(userId) }
  return lastUser.mark
}

export function weekIdOf(userId: string, day: Day): string {
  return `${markOf(userId)}-week-${mondayOf(day)}`
}

/** The phone and the server plan alike, so an id made of athlete, date and slot names the same session on both. */
export function sessionIdOf(userId: string, date: Day, slot: string): string {
  return `${markOf(userId)}-${date}-${slot}`
}

export function isHard(template: SessionTemplate | undefined, paces: Paces): boolean {
  return template !== undefined && measureTemplate(template, paces).isHard
}

type Described = Pick<PlannedSession, 'templateId' | 'sport' | 'name' | 'zone' | 'durationMin' | 'distanceM'>

/** The fields of a session that come from its template. Its name drops a count of efforts that no longer fit. */
export function describe(
  template: SessionTemplate,
  durationMin: number,
  paces: Paces,
  workScale = 1,
): Described {
  return {
    templateId: template.id,
    sport: template.sport,
    name: fittedName(template, paces, durationMin, workScale),
    zone: template.zone,
    durationMin,
    distanceM: distanceAt(template, paces, durationMin, workScale),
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
    distanceM: described.distanceM,
    weekId: weekIdOf(userId, fields.date),
    prescribed: { templateId: described.templateId, durationMin: described.durationMin },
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
