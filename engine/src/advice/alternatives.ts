import { brokenLimits, measureTemplate, TEMPLATES, templateOf } from '../library'
import { isOwn } from '../own'
import { suitedTemplates } from '../planning'
import { equipmentOf, isEndurance } from '../records'
import type { Equipment, OnboardedState, PlannedSession, Role, SessionTemplate } from '../records'
import { isContinuous, minutesRange } from '../workout'

export const SWAP_WISHES = ['closest', 'shorter', 'indoors', 'noEquipment', 'otherSport', 'own'] as const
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

/** How far a template is from `original` in kind, which takes no fitting to tell. Harder counts as further than easier. */
function kindGap(
  state: OnboardedState,
  original: SessionTemplate,
  template: SessionTemplate,
  lacksEquipment: boolean,
): number {
  const { family, role, sport } = template
  const zoneGap = template.zone - original.zone
  let gap = (zoneGap > 0 ? 2.5 * zoneGap : -1.5 * zoneGap) + Math.abs(template.level - original.level) / 4
  if (family !== original.family) gap += 1
  if (role !== original.role && !(role === 'long' && original.role === 'brick'))
    gap += SPECIAL_ROLES.includes(role) ? 6 : 1
  if (sport !== original.sport) gap += 5
  if (isEndurance(sport) !== isEndurance(original.sport)) gap += 4
  if (!template.distances.includes(state.goal.distance)) gap += 4
  if (lacksEquipment) gap += sport === 'swim' ? 6 : 2
  if (original.role === 'intro' && sport === original.sport && !GENTLE_ROLES.includes(role)) gap += 6
  return gap
}

/** How much further an alternative is from `original` in `minutes` for its strain and length. Never negative. */
function sizeGap(
  state: OnboardedState,
  original: SessionTemplate,
  minutes: number,
  other: Alternative,
): number {
  const { template } = other
  const { natural } = minutesRange(template, state.profile)
  const strainGap = (strain(template, state) - strain(original, state)) / 600
  return (
    (template.role === 'long' && original.role !== 'long' && minutes < natural ? 4 : 0) +
    (strainGap > 0 ? 2 * strainGap : -0.5 * strainGap) +
    (6 * Math.abs(other.minutes - minutes)) / minutes +
    // Of two that fit, the one that needs less fitting keeps more of its character.
    (isContinuous(template) ? 0 : (2 * Math.abs(other.minutes - natural)) / natural)
  )
}

/** An hour's running or swimming takes more out of an athlete than an hour of what it stands in for. */
function equalMinutes(original: SessionTemplate, other: SessionTemplate, minutes: number): number {
  const costsMore = other.sport === 'swim' || (other.sport === 'run' && other.role !== 'walk')
  if (other.sport === original.sport || !costsMore) return minutes
  return Math.min(minutes, Math.max(EQUAL_UP_TO_MIN, Math.round((minutes * 0.6) / 5) * 5))
}

interface Candidate extends Omit<Alternative, 'minutes'> {
  gap: number
}

/** What could stand in for `original`, nearest in kind first. */
function candidatesFor(state: OnboardedState, original: SessionTemplate): Candidate[] {
  const owned = equipmentOf(state.profile)
  const suited = suitedTemplates(state, state.asOf ?? state.goal.startedOn)
  const suitedLevels = new Map(suited.map(({ family, level }) => [family, level]))
  /** What the planner would not give this athlete now comes later, and most of all a level that they haven't reached. */
  const unsuited = ({ id, family, level }: SessionTemplate) => {
    if (isOwn({ id })) return 0
    const reached = family === original.family ? original.level : suitedLevels.get(family)
    return reached === undefined ? 2 + level / 4 : Math.max(0, level - reached)
  }
  const isOffered = ({ family, role, followedBy, byChoice }: SessionTemplate) =>
    (!byChoice || family === original.family || state.profile.favourites.includes(family)) &&
    // Half of a brick makes sense only in place of the same half.
    (role === original.role || (followedBy === null && role !== 'offBike'))

  return [...TEMPLATES, ...state.templates]
    .filter(isOffered)
    .map((template) => {
      const missing = template.equipment.filter((item) => !owned.includes(item))
      return {
        template,
        missing,
        gap: kindGap(state, original, template, missing.length > 0) + unsuited(template),
      }
    })
    .sort((a, b) => a.gap - b.gap)
}

/** The `count` closest families at their best level, at `minutes` or as near under it as each allows. */
export function similarSessions(
  state: OnboardedState,
  original: SessionTemplate,
  minutes: number,
  isWanted: (alternative: Alternative) => boolean,
  count = MOST_ALTERNATIVES,
): Alternative[] {
  let best: { alternative: Alternative; gap: number }[] = []
  for (const { template, missing, gap: leastGap } of candidatesFor(state, original)) {
    // Fitting is the costly part, and it can only widen a gap.
    if (leastGap >= (best[count - 1]?.gap ?? Infinity)) break
    const rival = best.find(({ alternative }) => alternative.template.family === template.family)
    if (leastGap >= (rival?.gap ?? Infinity)) continue
    const { least, natural, most } = minutesRange(template, state.profile)
    const wanted = equalMinutes(original, template, minutes)
    const longest =
      template.role === original.role ? most : Math.max(least, LONGEST_MIN[template.role] ?? most)
    const alternative = { template, minutes: Math.min(wanted, most, longest), missing }
    const isLongInNameOnly = template.role === 'long' && original.role !== 'long' && wanted < natural / 2
    if (least > wanted || isLongInNameOnly || !isWanted(alternative)) continue
    const gap = leastGap + sizeGap(state, original, wanted, alternative)
    if (
      gap >= (rival?.gap ?? Infinity) ||
      (!isOwn(template) && brokenLimits(template, state.profile).length > 0)
    )
      continue
    best = [...best.filter((each) => each !== rival), { alternative, gap }].sort((a, b) => a.gap - b.gap)
  }
  return best.slice(0, count).map(({ alternative }) => alternative)
}

/** The athlete's own sessions as they wrote them, whatever their length: the same sport first, and the newest first. */
function ownAlternatives(
  { templates, profile }: OnboardedState,
  { sport, prescribed }: PlannedSession,
): Alternative[] {
  return templates
    .filter(({ id }) => id !== prescribed.templateId)
    .reverse()
    .sort((a, b) => Number(b.sport === sport) - Number(a.sport === sport))
    .map((template) => ({ template, minutes: minutesRange(template, profile).natural, missing: [] }))
}

/** What a planned session can be swapped for, closest first. None from the library takes longer than the session does. */
export function alternativesFor(
  state: OnboardedState,
  session: PlannedSession,
  wish: SwapWish,
): Alternative[] {
  const { templateId, durationMin } = session.prescribed
  const original = templateOf(session.prescribed)
  if (!original) return []
  if (wish === 'own') return ownAlternatives(state, session)
  const wanted: Record<typeof wish, (template: SessionTemplate) => boolean> = {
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
  return similarSessions(state, original, minutes, isWanted)
}
