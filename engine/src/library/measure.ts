import { isEndurance } from '../records'
import type { SessionTemplate, Sport, Step, Zone } from '../records'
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
  /** Seconds of efforts in zone 3 and above or at goal pace, without their breaks, and of those at goal pace. */
  workSec: number
  goalPaceSec: number
  /** The highest zone of any work, strides and sprints included. */
  topZone: Zone
  /** Zone 4 or 5 work, or 20 minutes of zone 3. Strides, sprints, openers, strength and mobility are not hard. */
  isHard: boolean
}

const HARD_ZONE_3_SEC = 20 * 60

/** Times steps at the athlete's zone paces, or at the default paces where a threshold is unknown. */
export function measureSteps(steps: Step[], sport: Sport, paces: Paces): Measure {
  const totalSec = Math.round(totalSeconds(steps, sport, paces))
  let [midSec, highSec, frameSec, workSec, goalPaceSec, steadySec, workZone] = [0, 0, 0, 0, 0, 0, 0]
  let topZone: Zone = 1
  let isHard = false
  for (const step of isEndurance(sport) ? flattenSteps(steps) : []) {
    const sec = stepSeconds(step, sport, paces)
    if (step.kind === 'work') {
      workZone = isSprint(step) ? 0 : step.zone
      if (step.zone > topZone) topZone = step.zone
      if (step.goalPace) goalPaceSec += sec
      if (step.goalPace || workZone >= 3) workSec += sec
      if (workZone === 3) steadySec += sec
      if (workZone > 3) isHard = true
    } else if (step.kind === 'warmup' || step.kind === 'cooldown') {
      workZone = 0
      frameSec += sec
    }
    if (workZone === 5) highSec += sec
    else if (workZone >= 3) midSec += sec
  }
  return {
    totalSec,
    midSec: Math.round(midSec),
    highSec: Math.round(highSec),
    frameSec: Math.round(frameSec),
    workSec: Math.round(workSec),
    goalPaceSec: Math.round(goalPaceSec),
    topZone,
    isHard: isHard || steadySec >= HARD_ZONE_3_SEC,
  }
}

/** `measureSteps` of a whole template, cached. Only this one knows that an opener is never hard, and a set of sprints meant as quality always is. */
export const measureTemplate: (template: SessionTemplate, paces: Paces) => Measure = cachedByPaces(
  (template, paces) => {
    const measure = measureSteps(template.steps, template.sport, paces)
    const { role, zone } = template
    return { ...measure, isHard: role !== 'opener' && (measure.isHard || (role === 'quality' && zone >= 4)) }
  },
)
