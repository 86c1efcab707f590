import { findTemplate, measureTemplate } from '../../library'
import type { Role, SessionTemplate } from '../../records'
import { isContinuous, minutesRange } from '../../workout'
import type { Brief } from './brief'
import { isLongCourse } from './budget'
import { candidatesFor } from './candidates'
import type { Candidate } from './candidates'
import { bestOf, daysApart } from './days'
import { isLongRun } from './slots'
import type { Slot } from './slots'

/** The most zone 3 that an easy day may take on. */
const STEADY_FINISH_SEC = 21 * 60
export const LAST_RESORT = 1000
/** By the weeks since a triathlete last met a family of quality work. */
const SAMENESS_COSTS = [0, LAST_RESORT, 12]
const ON_HILLS = /-(hill|climb)/

/** Minutes in zones 3 and 4, in zone 5, and in warm-ups and cool-downs, which the shares leave out. */
export interface Mix {
  mid: number
  high: number
  frame: number
}

export interface Option extends Candidate, Mix {
  groups: string[]
}

function suitedTo(brief: Brief, slot: Slot, room: number, slots: Slot[]): Candidate[] {
  const wanted = (roles: Role[], extra = 0): Candidate[] =>
    candidatesFor(brief, { sport: slot.sport, roles, room, mayBeHard: slot.mayBeHard }).map(
      ({ template, cost }) => ({ template, cost: cost + extra }),
    )
  if (slot.job === 'long')
    return wanted(['long']).filter(({ template }) => template.family === `${slot.sport}-long`)

  let options = wanted(slot.roles)
  if (slot.job === 'test') options = options.map(({ template }) => ({ template, cost: template.level * 10 }))
  const isEndurance = slot.sport === 'run' || slot.sport === 'bike' || slot.sport === 'swim'
  if (!isEndurance || slot.job === 'brickRun') return options
  if (options.length === 0 && slot.mayBeHard) options = wanted(['quality', 'express'])
  if (slot.job === 'hard' || options.length === 0)
    options.push(...wanted(['technique', 'easy', 'recovery'], 7))
  if (slot.job === 'easy' && slot.roles[0] === 'easy' && maySteady(brief, slot, slots)) {
    const isSteady = ({ template }: Candidate): boolean =>
      measureTemplate(template, brief.state.profile).midSec <= STEADY_FINISH_SEC
    options.push(...wanted(['quality'], 6).filter(isSteady))
  }
  const isBrickDue =
    brief.weeksSince.get('bike-repeat-brick') !== 1 && !isLongCourse(brief) && brief.share === 1
  if (slot.job === 'hard' && slot.sport === 'bike' && isBrickDue && !brief.running.isRunWalk) {
    options.push(...wanted(['brick'], -3).filter(({ template }) => minutesWithRun(brief, template) <= room))
  }
  return options
}

function minutesWithRun({ state }: Brief, ride: SessionTemplate): number {
  const run = findTemplate(ride.followedBy ?? '')
  return minutesRange(ride, state.profile).natural + (run ? minutesRange(run, state.profile).natural : 0)
}

/** Between two key days of its sport, on the day of a long session, or for a run on the eve of the long run. */
export function isNearKeyWork(slot: Slot, slots: Slot[]): boolean {
  const neighbours = slots.filter(
    ({ sport, mayBeHard, job, day }) =>
      sport === slot.sport && (mayBeHard || job === 'long') && daysApart(day, slot.day) === 1,
  )
  return (
    neighbours.length > 1 ||
    neighbours.some((other) => isLongRun(other) && other.day.weekday === (slot.day.weekday + 1) % 7) ||
    slots.some(({ job, day }) => job === 'long' && day === slot.day)
  )
}

/** A steady finish adds to the week's zone 3 without making a hard day. */
export function maySteady(brief: Brief, slot: Slot, slots: Slot[]): boolean {
  const isHeldBack = brief.isNovice || (slot.sport === 'run' && brief.running.isEasyOnly)
  return brief.share === 1 && slot.day.allowsHard && !isHeldBack && !isNearKeyWork(slot, slots)
}

/** A week holds one session of each group: a structured family once, and in each sport one steady finish and one on hills. */
export function groupsOf({ state }: Brief, template: SessionTemplate): string[] {
  const isSteady = template.role === 'quality' && !measureTemplate(template, state.profile).isHard
  return [
    ...(isSteady ? [template.sport] : []),
    ...(!isSteady && ((isContinuous(template) && template.role !== 'technique') || template.role === 'intro')
      ? []
      : [template.family]),
    ...(ON_HILLS.test(template.family) ? [`${template.sport}:hills`] : []),
  ]
}

/** Many hours need many minutes of zone 3, and the family that holds the most would otherwise come every week. */
export function samenessCost(brief: Brief, { role, family, sport, zone }: SessionTemplate): number {
  if (brief.state.profile.sport !== 'tri' || role !== 'quality') return 0
  const isSoftForTheBuild = sport === 'swim' && zone < 4 && brief.phase === 'build'
  return (SAMENESS_COSTS[brief.weeksSince.get(family) ?? 0] ?? 0) + (isSoftForTheBuild ? 2 : 0)
}

/** The templates that could fill a slot in at most `room` minutes. One far from the slot's length costs more. */
export function optionsFor(brief: Brief, slot: Slot, room: number, slots: Slot[]): Option[] {
  const { profile } = brief.state
  const candidates = slot.template
    ? [{ template: slot.template, cost: 0 }]
    : suitedTo(brief, slot, room, slots)
  const options = candidates.map(({ template, cost }) => {
    const { midSec, highSec, frameSec } = measureTemplate(template, profile)
    const { natural, whole, most } = minutesRange(template, profile)
    const isOpenEnded = isContinuous(template)
    const misfit =
      isOpenEnded || slot.job === 'long' ? 0 : Math.max(0, natural - slot.minutes, slot.minutes - most) / 5
    const kept = Math.min(1, room / whole) / 60
    const groups = groupsOf(brief, template)
    const total = cost + misfit + samenessCost(brief, template)
    return { template, cost: total, mid: midSec * kept, high: highSec * kept, frame: frameSec / 60, groups }
  })
  // A triathlete's rehearsals and main swim go by level and variety. Other sessions make up the week's shares.
  // Most main swims are zone 3 or 4, for which a polarized week has no share.
  const isMainSwim = slot.job === 'hard' && slot.sport === 'swim' && brief.intensity.mid > 0
  const isSettled = profile.sport === 'tri' && (slot.job === 'goalPace' || isMainSwim)
  const best = isSettled && bestOf(options, ({ cost }) => -cost)
  return best ? [best] : options
}
