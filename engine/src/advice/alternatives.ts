import { brokenLimits, FAMILIES, measureTemplate, templateOf } from '../library'
import { isOwn } from '../own'
import { suitedTemplates } from '../planning'
import { equipmentOf } from '../records'
import type { Equipment, OnboardedState, PlannedSession, Role, SessionTemplate } from '../records'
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
const EQUAL_UP_TO_MIN = 40
/** Any longer, and these are no longer what their names say. */
const LONGEST_MIN: Partial<Record<Role, number>> = { recovery: 45, walk: 90 }
/** Sessions with a moment of their own, which stand in badly for any other kind. */
const SPECIAL_ROLES: Role[] = ['test', 'opener', 'comeback', 'intro']

/** What someone who can't yet run or swim unbroken can do in their sport. */
const GENTLE_ROLES: Role[] = ['intro', 'walk']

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
    [
      template.role !== original.role && !(template.role === 'long' && original.role === 'brick'),
      SPECIAL_ROLES.includes(template.role) ? 6 : 1,
    ],
    [template.sport !== original.sport, 5],
    [isEndurance(template.sport) !== isEndurance(original.sport), 4],
    [!template.distances.includes(state.goal.distance), 4],
    [other.missing.length > 0, template.sport === 'swim' ? 6 : 2],
    [template.role === 'long' && original.role !== 'long' && minutes < natural, 4],
    [
      original.role === 'intro' && template.sport === original.sport && !GENTLE_ROLES.includes(template.role),
      6,
    ],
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

/** An hour's running or swimming takes more out of an athlete than an hour of what it stands in for. */
function equalMinutes(original: SessionTemplate, other: SessionTemplate, minutes: number): number {
  const costsMore = other.sport === 'swim' || (other.sport === 'run' && other.role !== 'walk')
  if (other.sport === original.sport || !costsMore) return minutes
  return Math.min(minutes, Math.max(EQUAL_UP_TO_MIN, Math.round((minutes * 0.6) / 5) * 5))
}

/** The best level of each family, closest first, at `minutes` or as near under it as each allows. */
export function similarSessions(
  state: OnboardedState,
  original: SessionTemplate,
  minutes: number,
  isWanted: (alternative: Alternative) => boolean,
): Alternative[] {
  const owned = equipmentOf(state.profile)
  const suited = suitedTemplates(state, state.asOf ?? state.goal.startedOn)
  const suitedLevels = new Map(suited.map(({ family, level }) => [family, level]))
  /** What the planner would not give this athlete now comes later, and most of all a level that they haven't reached. */
  const unsuited = ({ id, family, level }: SessionTemplate) => {
    if (isOwn({ id })) return 0
    const reached = family === original.family ? original.level : suitedLevels.get(family)
    return reached === undefined ? 2 + level / 4 : Math.max(0, level - reached)
  }

  const ranked = [...FAMILIES.values(), ...state.templates.map((own) => [own])].flatMap(
    (levels) =>
      levels
        .flatMap((template) => {
          // Half of a brick makes sense only in place of the same half.
          const isBrickHalf = template.followedBy !== null || template.role === 'offBike'
          if (isBrickHalf && template.role !== original.role) return []
          const { least, natural, most } = minutesRange(template, state.profile)
          const wanted = equalMinutes(original, template, minutes)
          const missing = template.equipment.filter((item) => !owned.includes(item))
          const longest =
            template.role === original.role ? most : Math.max(least, LONGEST_MIN[template.role] ?? most)
          const alternative = { template, minutes: Math.min(wanted, most, longest), missing }
          const isLongInNameOnly =
            template.role === 'long' && original.role !== 'long' && wanted < natural / 2
          if (least > wanted || isLongInNameOnly || !isWanted(alternative)) return []
          return { alternative, gap: distance(state, original, wanted, alternative) + unsuited(template) }
        })
        .sort((a, b) => a.gap - b.gap)
        .find(
          ({ alternative }) =>
            isOwn(alternative.template) || brokenLimits(alternative.template, state.profile).length === 0,
        ) ?? [],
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
  const original = templateOf(session.prescribed)
  if (!original) return []
  const wanted: Record<SwapWish, (template: SessionTemplate) => boolean> = {
    closest: () => true,
    shorter: () => true,
    indoors: (template) => template.indoors,
    noEquipment: (template) => template.equipment.length === 0,
    otherSport: (template) => template.sport !== original.sport,
  }
  const shorter = Math.max(Math.floor((durationMin * 0.7) / 5) * 5, Math.min(15, durationMin - 5))
  const minutes = wish === 'shorter' ? shorter : durationMin
  // Two rides or two runs in a row are no brick.
  const otherHalf = state.sessions.find(
    ({ id, brickId }) => brickId !== null && brickId === session.brickId && id !== session.id,
  )
  const isWanted = ({ template }: Alternative) =>
    (template.sport !== otherHalf?.sport || template.sport === original.sport) &&
    wanted[wish](template) &&
    (wish === 'shorter' || template.id !== templateId)
  return similarSessions(state, original, minutes, isWanted).slice(0, MOST_ALTERNATIVES)
}
