import { addDays, mondayOf, windowStart } from '../calendar'
import { DISTANCE_WORDS, isTapering, taperStartOf } from '../race'
import { ENDURANCE_SPORTS } from '../records'
import type { Day, EnduranceSport, OnboardedState } from '../records'
import { formatDistance, formatMinutes, formatSwimDistance, unitMetres } from '../units'
import { bestOf } from './amounts'
import { longestStretchMin } from './experience'
import { trainingHistory } from './history'
import { Athlete, lengthOf, seasonOf, SHORTEST_SESSION_MIN } from './season'
import type { Length } from './season'
import { logsOf } from './season/logs'
import { NOUNS } from './week/limits'

/** A longest session within this share of the demand meets it. */
const NEAR_ENOUGH = 0.95
/** A learner's session counts only by what is unbroken in it, which is no figure for the whole session. */
const TOO_SHORT_TO_NAME = {
  run: `without a walk stays under ${SHORTEST_SESSION_MIN} min`,
  bike: 'stays far short',
  swim: 'stays far short',
}

/** `done` is the longest of the last six weeks, and `planned` that by race day if everything is done. */
export type Longest = Record<'needed' | 'done' | 'planned', Length> & {
  sport: EnduranceSport
  dueOn: Day | null
  isMet: boolean
}

export interface Preparation {
  longest: Longest[]
  /** What most holds the season back, and in sentences what is short and what would mend it. */
  cause: 'days' | 'hours' | 'weeks' | null
  shortfall: string | null
}

/** How the season stands against what its race demands. */
export function preparationOf(
  state: OnboardedState,
  today: Day,
  season = seasonOf(state, today),
): Preparation {
  const { profile, goal } = state
  const { demands, peak, capacity, days, runDay, rideDay } = new Athlete(state, today)
  // A taper has no long sessions of its own, so it looks back from its start.
  const since = windowStart(
    goal.raceDate && isTapering(state, today) ? taperStartOf(goal.raceDate, goal.distance) : today,
  )
  const history = trainingHistory(state, today, today)
  const logs = logsOf(state, history, windowStart(today), addDays(mondayOf(today), 7)).filter(
    ({ weekStart }) => weekStart >= since,
  )
  const longest = ENDURANCE_SPORTS.flatMap((sport) => {
    const needed = demands[sport]
    if (!needed) return []
    const doneMin = Math.round(Math.max(...logs.map((log) => log.longest[sport]?.minutes ?? 0)))
    const coming = season.flatMap(({ long, rungs, weekStart }) =>
      sport === 'run' && rungs.run && !long.run
        ? { date: addDays(weekStart, 6), minutes: longestStretchMin(rungs.run, profile) }
        : (long[sport] ?? []),
    )
    const next = bestOf(coming, ({ date, minutes }) =>
      date >= today && minutes > doneMin ? minutes : -Infinity,
    )
    const done = lengthOf(sport, doneMin, profile)
    const planned = lengthOf(sport, next?.minutes ?? doneMin, profile)
    const isMet = planned.minutes >= needed.minutes * NEAR_ENOUGH
    return { sport, needed, done, planned, dueOn: next?.date ?? null, isMet }
  })
  const short = longest.filter(({ isMet }) => !isMet)
  const isUnderHours = Math.min(capacity, profile.weeklyHours * 60) < demands.leastHours * 60
  if (!goal.raceDate || goal.raceDate < today || (short.length === 0 && !isUnderHours))
    return { longest, cause: null, shortfall: null }

  const race = `${goal.distance === 'olympic' ? 'an' : 'a'} ${DISTANCE_WORDS[goal.distance]}`
  const step = unitMetres(profile.units) / 2
  const words = (sport: EnduranceSport, { minutes, distanceM }: Length): string => {
    if (sport === 'swim') return formatSwimDistance(distanceM ?? 0, profile.pool)
    return (
      formatMinutes(minutes) +
      (distanceM ? ` (${formatDistance(Math.round(distanceM / step) * step, profile.units)})` : '')
    )
  }
  const mostFree = Math.max(...days.map(({ free }) => free))
  const cramped = short.find(
    ({ sport, needed }) => mostFree < needed.minutes || (!isUnderHours && peak[sport] < needed.minutes),
  )
  const isHeldByDays = capacity < profile.weeklyHours * 60
  const isLate = short.some(({ sport, planned, dueOn }) => {
    const row = season.findLast(({ long }) => dueOn !== null && long[sport]?.minutes === planned.minutes)
    if (planned.minutes >= peak[sport]) return false
    if (!row || planned.minutes >= row.longest[sport]) return true
    return (
      (row.heldBy !== 'hours' && row.heldBy !== 'days') ||
      (sport === 'run' && row.sports.run >= row.mostRunMin)
    )
  })
  const isShared = short.length > 0 && rideDay !== undefined && rideDay === runDay
  const sentences = [
    ...short.map(({ sport, needed, planned }) => {
      const reaches =
        planned.minutes < SHORTEST_SESSION_MIN ? TOO_SHORT_TO_NAME[sport] : `reaches ${words(sport, planned)}`
      return `Your longest ${NOUNS[sport]} ${reaches}, where ${race} calls for ${words(sport, needed)}.`
    }),
    cramped && `That takes a day with ${formatMinutes(cramped.needed.minutes)} free for it.`,
    isShared && 'Your long run and long ride share a day.',
    isUnderHours &&
      `Training for ${race} takes at least ${demands.leastHours} hours a week, and ${isHeldByDays ? `your days hold ${formatMinutes(capacity)}` : `you have ${profile.weeklyHours}`}.`,
    isLate && 'Building up safely takes more weeks than are left.',
    !cramped && !isUnderHours && !isLate && 'More hours, or more days to train on, would make room for it.',
  ]
  const cause =
    cramped || isShared || (isUnderHours && isHeldByDays)
      ? 'days'
      : isLate && !isUnderHours
        ? 'weeks'
        : 'hours'
  return { longest, cause, shortfall: sentences.filter(Boolean).join(' ') }
}
