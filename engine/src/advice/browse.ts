import {
  FAMILIES,
  groupByFamily,
  minutesOf,
  searchLibrary,
  sizeAsked,
  suitsDistance,
  usualLength,
} from '../library'
import type { Asked, FamilyMatches, TemplateQuery } from '../library'
import type { Profile, SessionTemplate, Sport } from '../records'
import { minutesFor, minutesRange } from '../workout'

export interface Browsing extends Omit<TemplateQuery, 'paces'> {
  onlySuited?: boolean
  onlyFavourites?: boolean
}

export interface Listing {
  template: SessionTemplate
  /** At the athlete's own paces; an easy session of any length takes the one asked for. */
  minutes: number
  /** The distance that was asked for, where the session can be set to exactly that. */
  distanceM?: number
}

export interface FamilyListing {
  /** The best match, or the athlete's own level where the query leaves that open. */
  lead: Listing
  levels: Listing[]
}

/** How far down the list each further family of a sport goes. A runner meets rides and swims last. */
const SPACING: Record<Profile['sport'], Record<Sport, number>> = {
  run: { run: 1, strength: 4, mobility: 5, bike: 100, swim: 3000 },
  tri: { run: 1, bike: 1, swim: 1, strength: 3, mobility: 4 },
}

function mixedBySport(families: FamilyMatches[], profile: Profile): FamilyMatches[] {
  const reached = { run: 0, bike: 0, swim: 0, strength: 0, mobility: 0 }
  return families
    .map((family) => ({
      family,
      place: (reached[family.best.sport] += SPACING[profile.sport][family.best.sport]),
    }))
    .sort((a, b) => a.place - b.place)
    .map(({ family }) => family)
}

/** A session at the size nearest to what was asked for, within bounds in minutes. */
export function listingOf(
  template: SessionTemplate,
  profile: Profile,
  { minutes, metres }: Asked,
  least = 0,
  most = Infinity,
): Listing {
  if (metres !== undefined && (template.role === 'long' || suitsDistance(template, metres, profile))) {
    const needed = Math.max(1, Math.round(minutesFor(template, profile, metres)))
    if (suitsDistance(template, metres, profile)) return { template, minutes: needed, distanceM: metres }
    const range = minutesRange(template, profile)
    return { template, minutes: Math.min(Math.max(needed, range.whole), range.most) }
  }
  const natural = minutesOf(template, profile)
  const wanted = Math.min(Math.max(minutes ?? natural, least), most)
  return { template, minutes: wanted === natural ? natural : (usualLength(template, wanted) ?? natural) }
}

/** The Library's list: the families that match, best first. `suited` is `suitedTemplates`. */
export function browseLibrary(
  profile: Profile,
  suited: ReadonlySet<SessionTemplate>,
  { onlySuited, onlyFavourites, minMin = 0, maxMin = Infinity, ...query }: Browsing,
): { families: FamilyListing[]; passedOver: string[] } {
  const asked = sizeAsked(query.q ?? '')
  const listed = (template: SessionTemplate) => listingOf(template, profile, asked, minMin, maxMin)
  const { matches, passedOver } = searchLibrary({ ...query, paces: profile })
  const kept = matches.filter((template) => {
    if (onlySuited && !suited.has(template)) return false
    if (onlyFavourites && !profile.favourites.includes(template.family)) return false
    const { minutes } = listed(template)
    return minutes >= minMin && minutes <= maxMin
  })
  const isSearch = Boolean(query.q?.trim())
  const groups = groupByFamily(kept)
  const families = (isSearch ? groups : mixedBySport(groups, profile)).map(({ best, levels }) => {
    // A search that says nothing of the level matches them all alike.
    const isAnyLevel =
      best.level === 1 && !best.isClassic && levels.length === FAMILIES.get(best.family)?.length
    const own = isSearch && !isAnyLevel ? undefined : levels.find((template) => suited.has(template))
    return { lead: listed(own ?? best), levels: levels.map(listed) }
  })
  return { families, passedOver }
}

/** The levels on either side of a session. */
export function neighboursOf({
  family,
  level,
}: SessionTemplate): Partial<Record<'easier' | 'harder', SessionTemplate>> {
  const levels = FAMILIES.get(family) ?? []
  return { easier: levels[level - 2], harder: levels[level] }
}
