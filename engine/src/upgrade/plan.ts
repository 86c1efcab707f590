import { templateOf } from '../library'
import { PROFILE_DEFAULTS } from '../records'
import type { AthleteState, PlannedSession, PlanWeek, Profile } from '../records'
import { distanceAt } from '../workout'

export function upgradeProfile(old: Profile): Profile {
  const profile = { ...PROFILE_DEFAULTS, ...old }
  return profile.cycleTracking ? profile : { ...profile, lastPeriodStart: null, cycleLength: null }
}

export function upgradeWeek(week: PlanWeek): PlanWeek {
  return { ...week, optionalMinutes: week.optionalMinutes ?? 0 }
}

export function upgradeSession(
  session: PlannedSession,
  { stamps, profile }: Pick<AthleteState, 'stamps' | 'profile'>,
): PlannedSession {
  if (session.isOptional !== undefined) return session
  const template = templateOf(session)
  const { durationMin, intensityScale } = session
  return {
    ...(`session:date:${session.id}` in stamps && { wasMoved: true }),
    ...session,
    isOptional: false,
    distanceM: template && profile ? distanceAt(template, profile, durationMin, intensityScale) : null,
  }
}
