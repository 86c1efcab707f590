import { daysBetween } from '../../calendar'
import { templateOf } from '../../library'
import type { PlannedSession, Profile, SessionTemplate } from '../../records'
import { minutesRange } from '../../workout'
import { mainSession, removed, replaced } from './outcome'
import { closestTemplate, easyFamilies } from './standIns'

const TRAVEL_DAY_MIN = 30

function travelFamilies(template: SessionTemplate, session: PlannedSession): string[] {
  if (template.sport === 'run') return easyFamilies(template)
  // Rides and swims don't become runs, which would raise the running. They alternate, as strength needs a day between.
  const isStrengthDay = template.sport === 'strength' || daysBetween('1970-01-01', session.date) % 2 === 0
  return isStrengthDay && template.sport !== 'mobility'
    ? ['strength-no-equipment', 'mobility-travel']
    : ['mobility-travel']
}

function packed(session: PlannedSession, profile: Profile): PlannedSession {
  const template = templateOf(session)
  if (!template) return session
  const minutes = Math.min(session.durationMin, TRAVEL_DAY_MIN)
  if (template.equipment.length === 0 && minutes === session.durationMin && session.isPinned) return session
  const standIn = closestTemplate(travelFamilies(template, session), minutes, profile, [])
  const fitted = standIn ? Math.min(minutes, minutesRange(standIn, profile).most) : minutes
  return replaced(session, standIn, fitted, {
    cause: 'travel',
    note: 'A travel day: short, with no equipment.',
  })
}

/** A travel day keeps one short session that needs no equipment: its run, if it has one. */
export function travelling(
  sessions: PlannedSession[],
  hasTrained: boolean,
  profile: Profile,
): PlannedSession[] {
  const training = sessions.filter(({ isRace }) => !isRace)
  const kept = hasTrained ? undefined : mainSession(training, ({ sport }) => sport === 'run')
  return sessions.map((session) => {
    if (session.isRace) return session
    if (session === kept) return packed(session, profile)
    return removed(session, { cause: 'travel', note: 'A travel day has one short session.' })
  })
}
