import { FAMILIES, groupByFamily, minutesAsked, minutesOf, searchTemplates, usualLength } from '../library'
import type { TemplateQuery } from '../library'
import type { Profile, SessionTemplate } from '../records'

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
  return groupByFamily(matches).map(({ best, levels }) => {
    const own = query.q?.trim() ? undefined : levels.find((template) => suited.has(template))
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
