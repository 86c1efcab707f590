import type { SessionTemplate, Sport, Step } from '../records'
import { cachedByPaces } from './cache'
import type { Paces } from './paces'
import { flattenSteps, isSprint, stepSeconds, totalSeconds } from './steps'

export interface Measure {
  totalSec: number
  /** Main-set seconds, recoveries included, by the zone of the work: zones 3 and 4, and zone 5. */
  midSec: number
  highSec: number
  /** Seconds of warm-up and cool-down around an endurance main set. */
  frameSec: number
  /** Zone 4 or 5 work, or 20 minutes of zone 3. Strides, sprints, openers, strength and mobility are not hard. */
  isHard: boolean
}

const HARD_ZONE_3_SEC = 20 * 60

/** Times steps at the athlete's zone paces, or at the default paces where a threshold is unknown. */
export function measureSteps(steps: Step[], sport: Sport, paces: Paces): Measure {
  const totalSec = Math.round(totalSeconds(steps, sport, paces))
  if (sport === 'strength' || sport === 'mobility')
    return { totalSec, midSec: 0, highSec: 0, frameSec: 0, isHard: false }
  let [midSec, highSec, steadySec, workZone, isHard] = [0, 0, 0, 0, false]
  let frameSec = 0
  for (const step of flattenSteps(steps)) {
    if (step.kind === 'work') workZone = isSprint(step) ? 0 : step.zone
    else if (step.kind === 'warmup' || step.kind === 'cooldown') {
      workZone = 0
      frameSec += stepSeconds(step, sport, paces)
    }
    if (workZone < 3) continue
    const sec = stepSeconds(step, sport, paces)
    if (workZone === 5) highSec += sec
    else midSec += sec
    if (workZone > 3) isHard = true
    else if (step.kind === 'work') steadySec += sec
  }
  return {
    totalSec,
    midSec: Math.round(midSec),
    highSec: Math.round(highSec),
    frameSec: Math.round(frameSec),
    isHard: isHard || steadySec >= HARD_ZONE_3_SEC,
  }
}

/** `measureSteps` of a whole template, cached. Only this one knows that an opener is not hard. */
export const measureTemplate: (template: SessionTemplate, paces: Paces) => Measure = cachedByPaces(
  (template, paces) => {
    const measure = measureSteps(template.steps, template.sport, paces)
    return template.role === 'opener' ? { ...measure, isHard: false } : measure
  },
)
