import { daysBetween } from '../calendar'
import { demandsOf, preparationOf } from '../planning'
import type { Length, Longest as PlannedLongest, Preparation } from '../planning'
import { isTriathlon } from '../records'
import type { EnduranceSport } from '../records'
import type { BuildUp } from './buildUp'
import { raceVolume, statedMinutes } from './volume'

/** A longest run of 25 km is this share of a marathon's demand. Real runners' losses already hold one that long. */
export const ORDINARY_SHARE = 0.78
const FAR_UNDER_SHARE = 0.6
/** The share of a leg's time that having no long session at all adds, for each hour of the leg. */
const COST = { anHour: 0.06, most: 0.24 }
/** An athlete who joins this near their race did their long sessions unseen. */
const UNSEEN_DAYS = 56
/** Two thirds of a race's least weekly hours can hold its longest session. */
const LONGEST_PER_LEAST_HOURS = 1.5

export interface LongSession extends PlannedLongest {
  /** What the longest comes to by race day, at this athlete's adherence, as a share of the demand. */
  share: number
}

/** A run's demand is met by its distance or its time, whichever comes first. */
export function shareOfDemand(sport: EnduranceSport, length: Length, needed: Length): number {
  const byDistance = needed.distanceM ? (length.distanceM ?? 0) / needed.distanceM : 0
  return Math.min(1, sport === 'swim' ? byDistance : Math.max(byDistance, length.minutes / needed.minutes))
}

function shareBeforeSetup(
  { state, raceDay, startedOn }: BuildUp,
  sport: EnduranceSport,
  needed: Length,
): number {
  if (raceDay && daysBetween(startedOn, raceDay) > UNSEEN_DAYS) return 0
  const { longestRunMin } = state.profile
  if (sport === 'run' && longestRunMin !== null) return longestRunMin / needed.minutes
  return (LONGEST_PER_LEAST_HOURS * statedMinutes(state)) / (60 * demandsOf(state).leastHours)
}

export interface Longest extends Omit<Preparation, 'longest'> {
  sessions: LongSession[]
  isFarUnder: boolean
}

/** Without a race day, an ordinary build-up is assumed. */
export function longestOf(buildUp: BuildUp): Longest {
  const { state, today, season, adherence, raceDay } = buildUp
  if (!raceDay) return { sessions: [], shortfall: null, cause: null, isFarUnder: false }
  const { longest, shortfall, cause } = preparationOf(state, today, season)
  // A long session that is missed is tried again, so the odd miss costs less here than in the week's total.
  const reached = 1 - (1 - adherence) ** 2
  const sessions = longest.map(({ sport, needed, done, planned, dueOn, isMet }) => {
    const [sofar, ahead] = [shareOfDemand(sport, done, needed), shareOfDemand(sport, planned, needed)]
    const unseen = reached * Math.min(1, shareBeforeSetup(buildUp, sport, needed))
    return {
      sport,
      needed,
      done,
      planned,
      dueOn,
      isMet,
      share: Math.max(unseen, sofar + reached * (ahead - sofar)),
    }
  })
  const hasFewHours =
    isTriathlon(state.goal.distance) &&
    raceVolume(buildUp) < FAR_UNDER_SHARE * 60 * demandsOf(state).leastHours
  return {
    sessions,
    shortfall,
    cause,
    isFarUnder: hasFewHours || sessions.some(({ share }) => share < FAR_UNDER_SHARE),
  }
}

/** The share of a leg's time that its longest session costs. A marathoner's 19 km comes to about 13 minutes. */
export function longestCost({ sessions }: Longest, sport: EnduranceSport, legSec: number): number {
  const { share = 1 } = sessions.find((session) => session.sport === sport) ?? {}
  return Math.min(COST.most, (COST.anHour * legSec) / 3600) * Math.max(0, 1 - share / ORDINARY_SHARE)
}
