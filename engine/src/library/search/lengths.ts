import type { SessionTemplate } from '../../records'
import { measureTemplate } from '../measure'
import type { Paces } from '../paces'

export function minutesOf(template: SessionTemplate, paces?: Paces): number {
  return paces ? Math.round(measureTemplate(template, paces).totalSec / 60) : template.durationMin
}

/**
 * One unbroken easy effort is as good at half or twice its written length: this gives the length in that
 * span that is nearest to `minutes`. Null for a session whose structure sets its length.
 */
export function usualLength({ steps, durationMin }: SessionTemplate, minutes: number): number | null {
  if (steps.length > 1 || !('kind' in steps[0]!)) return null
  return Math.min(Math.max(minutes, Math.ceil(durationMin / 2)), durationMin * 2)
}
