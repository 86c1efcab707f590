import { addDays } from '../calendar'
import { templateOf } from '../library'
import { NO_PROGRESS, PROFILE_DEFAULTS } from '../records'
import type { Day, PlannedSession, PlanWeek, Profile, Progress } from '../records'
import { distanceAt } from '../workout'

const SMALLEST_WEEK_MIN = 120

export function upgradeProfile(old: Profile): Profile {
  const profile = { ...PROFILE_DEFAULTS, ...old }
  return profile.cycleTracking ? profile : { ...profile, lastPeriodStart: null, cycleLength: null }
}

export function upgradeWeek(week: PlanWeek): PlanWeek {
  if (week.notes !== undefined) return week
  return { ...week, optionalMinutes: 0, capMinutes: week.normalMinutes, restartShare: 1, notes: [] }
}

/** Of the weeks before the window, format 1 kept only the minutes done in the last normal one. */
export function upgradeProgress({
  reference,
  ...progress
}: Progress & { reference?: { weekStart: Day; minutes: number } | null }): Progress {
  if (!reference) return { ...NO_PROGRESS, ...progress }
  const { weekStart, minutes } = reference
  const log = {
    weekStart,
    isNormal: true,
    isReference: true,
    restartShare: 1,
    fullMin: Math.max(minutes, SMALLEST_WEEK_MIN),
    runLimitMin: null,
    trainedMin: minutes,
    creditMin: 0,
    runMin: 0,
    firstDay: minutes > 0 ? weekStart : null,
    lastDay: minutes > 0 ? addDays(weekStart, 6) : null,
    longest: {},
  }
  return { ...NO_PROGRESS, ...progress, pastWeeks: [log] }
}

export function upgradeSession(session: PlannedSession, profile: Profile | null): PlannedSession {
  if (session.isOptional !== undefined) return session
  const template = templateOf(session)
  const { durationMin, intensityScale } = session
  // The id of a coach's session holds the day that it was planned on.
  const plannedOn = session.origin === 'coach' && /-(\d{4}-\d\d-\d\d)-\w+$/.exec(session.id)?.[1]
  return {
    ...session,
    ...(plannedOn && plannedOn !== session.date && { movedFrom: plannedOn }),
    isOptional: false,
    distanceM: template && profile ? distanceAt(template, profile, durationMin, intensityScale) : null,
  }
}
