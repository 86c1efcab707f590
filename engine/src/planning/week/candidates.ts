import { brokenLimits, FAMILIES, measureTemplate } from '../../library'
import type { Role, SessionTemplate, Sport } from '../../records'
import { minutesRange } from '../../workout'
import { levelOf } from '../levels'
import type { Brief } from './brief'

const familiesByJob = new Map<string, (readonly SessionTemplate[])[]>()
for (const levels of FAMILIES.values()) {
  const job = `${levels[0]?.sport}:${levels[0]?.role}`
  familiesByJob.set(job, [...(familiesByJob.get(job) ?? []), levels])
}

/** These are chosen for their job, in whatever phase it comes up. */
const ANY_PHASE: Role[] = ['intro', 'walk', 'recovery', 'easy', 'offBike', 'test', 'opener']

/** The top levels of hard work wait for the build. */
const TOP_BASE_LEVEL = 4

export interface Wanted {
  sport: Sport
  roles: Role[]
  /** The most minutes that it may take. */
  room: number
  mayBeHard: boolean
  /** How many levels of a family to offer, from the athlete's down. */
  levels?: number
}

export interface Candidate {
  template: SessionTemplate
  /** How poorly it suits: the planner takes the lowest. */
  cost: number
}

export function suitsAthlete(brief: Brief, template: SessionTemplate): boolean {
  const { goal, profile } = brief.state
  return (
    template.distances.includes(goal.distance) &&
    (template.raceDistance === null || template.raceDistance === goal.distance) &&
    template.equipment.every((item) => brief.equipment.includes(item)) &&
    (brief.allowsZone5 || template.zone < 5 || template.sport === 'swim') &&
    brokenLimits(template, profile).length === 0
  )
}

function phaseCost(brief: Brief, template: SessionTemplate): number {
  const { role, phases, family, zone } = template
  if (
    phases.includes(brief.libraryPhase) ||
    ANY_PHASE.includes(role) ||
    (family.endsWith('-long') && role === 'long')
  )
    return 0
  // A polarized plan needs zone 5 work all season, and few such families belong to the base or the peak.
  return brief.intensity.high >= 10 && zone === 5 && role === 'quality' && phases.includes('build')
    ? 4
    : Infinity
}

/** A deload or a taper steps back from the level that the athlete has reached. */
export function levelFor(brief: Brief, template: SessionTemplate): number {
  const stepsBack = brief.phase === 'race' ? 2 : brief.share < 1 ? 1 : 0
  const isHeldBack = brief.libraryPhase === 'base' && template.role === 'quality'
  return Math.max(
    1,
    Math.min(levelOf(brief.levels, template), isHeldBack ? TOP_BASE_LEVEL : Infinity) - stepsBack,
  )
}

/** A family that comes round every two or three weeks gives both variety and progression. */
function familyCost(weeksSince: number | undefined): number {
  return weeksSince === undefined ? 1.2 : ([0, 5, 1, 0][weeksSince] ?? 0.4)
}

/** The top levels of each family that fit, none above the athlete's. Fresh ones and favourites cost less. */
export function candidatesFor(brief: Brief, wanted: Wanted): Candidate[] {
  const { profile } = brief.state
  const candidates: Candidate[] = []
  wanted.roles.forEach((role, preference) => {
    for (const levels of familiesByJob.get(`${wanted.sport}:${role}`) ?? []) {
      const top =
        role === 'test' || role === 'opener' ? levels.length : levelFor(brief, levels[0] as SessionTemplate)
      if (levels[0]?.byChoice && !profile.favourites.includes(levels[0].family)) continue
      let found = 0
      for (let level = top; level >= 1 && found < (wanted.levels ?? 3); level--) {
        const template = levels[level - 1] as SessionTemplate
        const outOfPhase = phaseCost(brief, template)
        if (outOfPhase === Infinity || !suitsAthlete(brief, template)) continue
        const { least, whole } = minutesRange(template, profile)
        const { isHard } = measureTemplate(template, profile)
        const isRepeat = isHard && brief.weeksSince.get(template.id) === 1
        if (least > wanted.room || isRepeat || (isHard && !wanted.mayBeHard)) continue
        const isCut = whole > wanted.room && levels.length > 1
        if (isCut && level > 2) continue
        found++
        const isAgain = levels.length > 1 && brief.weeksSince.has(template.id)
        const variety =
          (levels.length > 1 ? familyCost(brief.weeksSince.get(template.family)) : 0) + (isAgain ? 2 : 0)
        const liking = profile.favourites.includes(template.family) ? -1.5 : 0
        const cost = preference * 3 + outOfPhase + (top - level) * 1.2 + (isCut ? 6 : 0) + variety + liking
        candidates.push({ template, cost })
      }
    }
  })
  return candidates
}
