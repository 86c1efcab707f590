import { FAMILIES, groupByFamily, minutesAsked, minutesOf, searchTemplates, usualLength } from '../library'
import type { FamilyMatches, TemplateQuery } from '../library'
import type { Profile, SessionTemplate, Sport } from '../records'

export interface Browsing extends Omit<TemplateQuery, 'paces'> {
  onlySuited?: boolean
  onlyFavourites?: boolean
}

export interface Listing {
  template: SessionTemplate
  /** At the athlete's own paces; an easy session of any length takes the one asked for. */
  minutes: number
}

export interface FamilyListing {
  /** The best match, or without a query the athlete's own level. */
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

/** The Library's list: the families that match, best first. `suited` is `suitedTemplates`. */
export function browseLibrary(
  profile: Profile,
  suited: ReadonlySet<SessionTemplate>,
  { onlySuited, onlyFavourites, minMin = 0, maxMin = Infinity, ...query }: Browsing,
): FamilyListing[] {
  const asked = minutesAsked(query.q ?? '')
  const listingOf = (template: SessionTemplate): Listing => {
    const natural = minutesOf(template, profile)
    const wanted = Math.min(Math.max(asked ?? natural, minMin), maxMin)
    return { template, minutes: wanted === natural ? natural : (usualLength(template, wanted) ?? natural) }
  }
  const matches = searchTemplates({ ...query, paces: profile }).filter((template) => {
    if (onlySuited && !suited.has(template)) return false
    if (onlyFavourites && !profile.favourites.includes(template.family)) return false
    const { minutes } = listingOf(template)
    return minutes >= minMin && minutes <= maxMin
  })
  const isSearch = Boolean(query.q?.trim())
  const families = groupByFamily(matches)
  return (isSearch ? families : mixedBySport(families, profile)).map(({ best, levels }) => {
    const own = isSearch ? undefined : levels.find((template) => suited.has(template))
    return { lead: listingOf(own ?? best), levels: levels.map(listingOf) }
  })
}

/** The levels on either side of a session. */
export function neighboursOf({
  family,
  level,
}: SessionTemplate): Partial<Record<'easier' | 'harder', SessionTemplate>> {
  const levels = FAMILIES.get(family) ?? []
  return { easier: levels[level - 2], harder: levels[level] }
}
