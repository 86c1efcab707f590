// PENDING(content)
import type { SessionTemplate, Sport, Step } from '../records'
import type { Paces } from './paces'

export interface Measure {
  totalSec: number
  /** Main-set seconds, recoveries included, by the zone of the work: zones 3 and 4, and zone 5. */
  midSec: number
  highSec: number
  /** Zone 4 or 5 work, or 20 minutes of zone 3. Strides, sprints, openers, strength and mobility are not hard. */
  isHard: boolean
}

/** Times steps at the athlete's zone paces, or at the default paces where a threshold is unknown. */
export function measureSteps(_steps: Step[], _sport: Sport, _paces: Paces): Measure {
  return { totalSec: 0, midSec: 0, highSec: 0, isHard: false }
}

/** `measureSteps` of a whole template, cached. */
export function measureTemplate(template: SessionTemplate, paces: Paces): Measure {
  return measureSteps(template.steps, template.sport, paces)
}
