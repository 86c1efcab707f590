import { mondayOf } from '../calendar'
import { brokenLimits, FAMILIES, findTemplate, measureTemplate } from '../library'
import { equipmentOf } from '../records'
import type { Day, Equipment, OnboardedState, PlannedSession, Role, SessionTemplate } from '../records'
import { isContinuous, isEndurance, minutesRange } from '../workout'

export const SWAP_WISHES = ['closest', 'shorter', 'indoors', 'noEquipment', 'otherSport'] as const
export type SwapWish = (typeof SWAP_WISHES)[number]

export interface Alternative {
  template: SessionTemplate
  minutes: number
  /** What it needs that the athlete hasn't said they have. */
  missing: Equipment[]
}

const MOST_ALTERNATIVES = 10
/** Sessions with a moment of their own, which stand in badly for any other kind. */
const SPECIAL_ROLES: Role[] = ['test', 'opener', 'comeback', 'intro']

/** Seconds of zone 3 and above, with zone 5 counted twice. */
function strain(template: SessionTemplate, state: OnboardedState): number {
  const { midSec, highSec } = measureTemplate(template, state.profile)
  return midSec + 2 * highSec
}

/** How far an alternative is from `original` in `minutes`. Harder counts as further than easier. */
function distance(
  state: OnboardedState,
  original: SessionTemplate,
  minutes: number,
  other: Alternative,
): number {
  const { template } = other
  const { natural } = minutesRange(template, state.profile)
  const strainGap = (strain(template, state) - strain(original, state)) / 600
  const zoneGap = template.zone - original.zone
  const penalties: [boolean, number][] = [
    [template.family !== original.family, 1],
    [template.role !== original.role, SPECIAL_ROLES.includes(template.role) ? 6 : 1],
    [template.sport !== original.sport, 5],
    [isEndurance(template.sport) !== isEndurance(original.sport), 4],
    [!template.distances.includes(state.goal.distance), 4],
    [other.missing.length > 0, 6],
  ]
  return (
    penalties.reduce((sum, [applies, points]) => sum + (applies ? points : 0), 0) +
    (zoneGap > 0 ? 2.5 * zoneGap : -1.5 * zoneGap) +
    (strainGap > 0 ? 2 * strainGap : -0.5 * strainGap) +
    (6 * Math.abs(other.minutes - minutes)) / minutes +
    // Of two that fit, the one that needs less fitting keeps more of its character.
    (isContinuous(template) ? 0 : (2 * Math.abs(other.minutes - natural)) / natural) +
    Math.abs(template.level - original.level) / 4
  )
}

/** The best level of each family, closest first, at `minutes` or as near under it as each allows. */
export function similarSessions(
  state: OnboardedState,
  original: SessionTemplate,
  minutes: number,
  isWanted: (alternative: Alternative) => boolean,
  day?: Day,
): Alternative[] {
  const owned = equipmentOf(state.profile)
  const phase = state.weeks.find((week) => day !== undefined && week.weekStart === mondayOf(day))?.phase
  const isOutOfPhase = ({ phases }: SessionTemplate) =>
    (phase === 'base' || phase === 'build' || phase === 'peak' || phase === 'taper') &&
    !phases.includes(phase)

  const ranked = [...FAMILIES.values()].flatMap((levels) =>
    levels
      .flatMap((template) => {
        const { least, most } = minutesRange(template, state.profile)
        // Half of a brick makes sense only in place of the same half.
        const isBrickHalf = template.followedBy !== null || template.role === 'offBike'
        if (least > minutes || (isBrickHalf && template.role !== original.role)) return []
        const missing = template.equipment.filter((item) => !owned.includes(item))
        const alternative = { template, minutes: Math.min(minutes, most), missing }
        if (!isWanted(alternative) || brokenLimits(template, state.profile).length > 0) return []
        return {
          alternative,
          gap: distance(state, original, minutes, alternative) + (isOutOfPhase(template) ? 1 : 0),
        }
      })
      .sort((a, b) => a.gap - b.gap)
      .slice(0, 1),
  )
  return ranked.sort((a, b) => a.gap - b.gap).map(({ alternative }) => alternative)
}

/** What a planned session can be swapped for, closest first. None takes longer than the session does. */
export function alternativesFor(
  state: OnboardedState,
  session: PlannedSession,
  wish: SwapWish,
): Alternative[] {
  const { templateId, durationMin } = session.prescribed
  const original = findTemplate(templateId)
  if (!original) return []
  const wanted: Record<SwapWish, (template: SessionTemplate) => boolean> = {
    closest: () => true,
    shorter: () => true,
    indoors: (template) => template.indoors,
    noEquipment: (template) => template.equipment.length === 0,
    otherSport: (template) => template.sport !== original.sport,
  }
  const minutes = wish === 'shorter' ? Math.floor((durationMin * 0.7) / 5) * 5 : durationMin
  const isWanted = ({ template }: Alternative) =>
    wanted[wish](template) && (wish === 'shorter' || template.id !== templateId)
  return similarSessions(state, original, minutes, isWanted, session.date).slice(0, MOST_ALTERNATIVES)
}
