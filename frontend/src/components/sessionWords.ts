import { effortTarget, ZONE_NAMES } from '@coach/engine/library'
import { isEndurance } from '@coach/engine/records'
import type { PlannedSession, Sport, Zone } from '@coach/engine/records'
import { formatDistance, formatSwimDistance } from '@coach/engine/units'
import { formatTarget } from '@coach/engine/workout'
import type { Display } from '@coach/engine/workout'

export const WHY_OPTIONAL =
  'What is asked of you follows your recent training, so the rest is optional: it is never missed, and doing it helps your weeks grow.'

/** A run's distance in the athlete's units, or a swim's in the pool's. Other sports go by time alone. */
export function distanceWords(
  { sport, distanceM }: Pick<PlannedSession, 'sport' | 'distanceM'>,
  { units, pool }: Display,
): string | null {
  if (!distanceM) return null
  if (sport === 'swim') return formatSwimDistance(distanceM, pool)
  return sport === 'run' ? formatDistance(distanceM, units) : null
}

const ANY_UNITS: Display = { units: 'metric', pool: '25m' }

/** Strength and mobility go by effort, as their steps do. */
export function zoneWords(zone: Zone, sport: Sport = 'run'): string {
  return isEndurance(sport) ? `Z${zone} ${ZONE_NAMES[zone]}` : formatTarget(effortTarget(zone), ANY_UNITS)
}

/** Optional, and still there for the taking. */
export function isOnOffer({ isOptional, status }: PlannedSession): boolean {
  return isOptional && status === 'planned'
}

export function optionalLast(sessions: PlannedSession[]): PlannedSession[] {
  return [...sessions].sort((a, b) => Number(a.isOptional) - Number(b.isOptional))
}
