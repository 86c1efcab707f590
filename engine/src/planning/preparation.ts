import { addDays, mondayOf, windowStart } from '../calendar'
import { DISTANCE_WORDS } from '../race'
import type { Day, OnboardedState } from '../records'
import { formatDistance, formatMinutes, formatSwimDistance } from '../units'
import { bestOf } from './amounts'
import { longestStretchMin } from './experience'
import { trainingHistory } from './history'
import { seasonOf } from './season'
import type { SeasonWeek } from './season'
import { athleteOf } from './season/athlete'
import { ENDURANCE_SPORTS, lengthOf } from './season/demands'
import type { EnduranceSport, Length } from './season/demands'
import { logsOf } from './season/logs'
import { NOUNS } from './week/why'

/** A longest session within this share of the demand meets it. */
const NEAR_ENOUGH = 0.97

export interface Longest {
  sport: EnduranceSport
  needed: Length
  /** The longest of the last six weeks, and the longest by race day if everything is done. */
  done: Length
  planned: Length
  /** The day of the planned one, unless it has been done. */
  dueOn: Day | null
  isMet: boolean
}

export interface Preparation {
  longest: Longest[]
  /** What most holds the season back. */
  cause: 'days' | 'hours' | 'weeks' | null
  /** What is short and what would mend it, or null where nothing is. */
  shortfall: string | null
}

function plannedIn(
  { long, rungs, weekStart }: SeasonWeek,
  sport: EnduranceSport,
  state: OnboardedState,
  today: Day,
) {
  if (sport === 'run' && rungs.run)
    return { date: addDays(weekStart, 6), minutes: longestStretchMin(rungs.run, state.profile) }
  const session = long[sport]
  return session && session.date >= today ? session : { date: weekStart, minutes: 0 }
}

function words({ profile }: OnboardedState, sport: EnduranceSport, { minutes, distanceM }: Length): string {
  if (sport === 'swim') return formatSwimDistance(distanceM ?? 0, profile.pool)
  const time = formatMinutes(Math.round(minutes))
  return distanceM === null
    ? time
    : `${time} (${formatDistance(Math.round(distanceM / 500) * 500, profile.units)})`
}

/** How the season stands against what its race demands. */
export function preparationOf(
  state: OnboardedState,
  today: Day,
  season = seasonOf(state, today),
): Preparation {
  const { profile, goal } = state
  const { demands, peak, capacity, days } = athleteOf(state, today)
  const logs = logsOf(
    state,
    trainingHistory(state, today, today),
    windowStart(today),
    addDays(mondayOf(today), 7),
    today,
  )
  const recent = logs.filter(({ weekStart }) => weekStart >= windowStart(today))
  const longest = ENDURANCE_SPORTS.flatMap((sport): Longest[] => {
    const needed = demands[sport]
    if (!needed) return []
    const done = Math.round(Math.max(...recent.map((log) => log.longest[sport]?.minutes ?? 0)))
    const coming = bestOf(
      season.map((row) => plannedIn(row, sport, state, today)),
      ({ minutes }) => minutes,
    )
    const planned = Math.max(done, coming?.minutes ?? 0)
    const dueOn = coming && planned > done ? coming.date : null
    const isMet = planned >= needed.minutes * NEAR_ENOUGH
    return [
      {
        sport,
        needed,
        done: lengthOf(sport, done, profile),
        planned: lengthOf(sport, planned, profile),
        dueOn,
        isMet,
      },
    ]
  })
  const short = longest.filter(({ isMet }) => !isMet)
  const hours = Math.min(capacity, profile.weeklyHours * 60)
  const isUnderHours = hours < demands.leastHours * 60
  if (goal.raceDate === null || goal.raceDate <= today || (short.length === 0 && !isUnderHours))
    return { longest, cause: null, shortfall: null }

  const race = `${goal.distance === 'olympic' ? 'an' : 'a'} ${DISTANCE_WORDS[goal.distance]}`
  const roomFor = (sport: EnduranceSport): number =>
    sport === 'swim' ? Math.max(...days.map(({ free }) => free)) : peak[sport]
  const cramped = short.find(({ sport, needed, planned }) => {
    const most = Math.max(...days.map(({ free }) => free))
    const isAtItsMost = planned.minutes >= roomFor(sport) - 5
    return most < needed.minutes || (isAtItsMost && !isUnderHours)
  })
  const cause =
    cramped || (isUnderHours && capacity < profile.weeklyHours * 60)
      ? 'days'
      : isUnderHours
        ? 'hours'
        : 'weeks'
  const sentences = short.map(
    ({ sport, needed, planned }) =>
      `Your longest ${NOUNS[sport]} ${planned.minutes === 0 ? 'stays far short' : `reaches ${words(state, sport, planned)}`}, where ${race} calls for ${words(state, sport, needed)}.`,
  )
  if (cramped)
    sentences.push(
      `That takes a day with ${formatMinutes(cramped.needed.minutes)} free for it, and enough other days to train on.`,
    )
  if (isUnderHours) {
    const yours =
      capacity < profile.weeklyHours * 60
        ? `your days hold ${formatMinutes(capacity)}`
        : `you have ${profile.weeklyHours}`
    sentences.push(`Training for ${race} takes at least ${demands.leastHours} hours a week, and ${yours}.`)
  }
  const isLate = short.some(({ sport, planned }) => planned.minutes < peak[sport] * 0.9)
  if (cause === 'weeks' || (isLate && !cramped))
    sentences.push(
      'There are too few weeks left to build up to that safely; a later or shorter race would suit you better.',
    )
  return { longest, cause, shortfall: sentences.join(' ') }
}
