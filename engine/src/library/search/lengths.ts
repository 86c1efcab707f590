import type { SessionTemplate, Sport } from '../../records'
import { LONGEST_SESSION_MIN, SHORTEST_SESSION_MIN } from '../limits'
import { MIDDLING_PACES } from '../paces'
import type { Paces } from '../paces'
import { isRepeat, totalMetres, totalSeconds } from '../steps'

/** The farthest that an unbroken session can be set to. */
export const FARTHEST_M: Partial<Record<Sport, number>> = { run: 60_000, bike: 300_000, swim: 10_000 }

export function minutesOf(template: SessionTemplate, paces?: Paces): number {
  return paces ? Math.round(totalSeconds(template.steps, template.sport, paces) / 60) : template.durationMin
}

/** One easy effort and nothing else, which can take any length or distance. */
export function isUnbroken({ steps, sport }: SessionTemplate): boolean {
  const [step] = steps
  return steps.length === 1 && !isRepeat(step!) && step!.zone <= 2 && sport in FARTHEST_M
}

/**
 * The length nearest to `minutes` at which an unbroken session is still what its name says. Null for a session
 * whose structure sets its length.
 */
export function usualLength(template: SessionTemplate, minutes: number): number | null {
  if (!isUnbroken(template)) return null
  const { role, sport, durationMin } = template
  const least = role === 'long' && sport !== 'swim' ? Math.ceil(durationMin / 2) : SHORTEST_SESSION_MIN[sport]
  const most = role === 'long' ? LONGEST_SESSION_MIN[sport as 'run' | 'bike' | 'swim'] : durationMin * 2
  return Math.min(Math.max(minutes, least), most)
}

/** Whether an unbroken session is still what its name says over `metres`. A long one is, however slow the athlete. */
export function suitsDistance(template: SessionTemplate, metres: number, paces?: Paces): boolean {
  if (!isUnbroken(template)) return false
  const minutes = Math.round(
    (minutesOf(template, paces) * metres) /
      totalMetres(template.steps, template.sport, paces ?? MIDDLING_PACES),
  )
  const usual = usualLength(template, minutes)!
  return minutes > usual
    ? template.role === 'long' && metres <= FARTHEST_M[template.sport]!
    : minutes === usual
}
