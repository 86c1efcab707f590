import { addDays, formatDate, WEEKDAY_NAMES } from '../calendar'
import { demandsOf } from '../planning'
import { WEEKDAYS } from '../records'
import type { Availability, OnboardedState, Weekday } from '../records'
import { formatMinutes } from '../units'
import type { Change } from './whatIf'

export interface Step extends Change {
  /** What to do, to start a sentence with. */
  text: string
}

const MOST_HOURS = 20
const MORE_HOURS = [1, 2, 3, 4, 6]
const MODEST_HOURS = 2
/** A larger step goes no further than this many times the hours really trained, and one more. */
const MOST_GROWTH = 1.5
const RECENT_WEEKS = 4
const MORE_WEEKS = [2, 4, 8, 16]
const ROUND_MIN = 15
const LOW_CONSISTENCY = 70

export const isMissingMuch = ({ consistency }: OnboardedState): boolean =>
  (consistency ?? 100) < LOW_CONSISTENCY

const roundedUp = (minutes: number): number => Math.ceil(minutes / ROUND_MIN) * ROUND_MIN

/** The days with time, the freest first. */
function trainingDays(availability: Availability): Weekday[] {
  return WEEKDAYS.filter((day) => availability[day])
    .reverse()
    .sort((a, b) => (availability[b] ?? 0) - (availability[a] ?? 0))
}

/** So many hours a week, with longer days where the present ones can't hold them. */
export function hoursStep({ profile }: OnboardedState, weeklyHours: number): Step {
  const text = `${weeklyHours > profile.weeklyHours ? 'Build up to' : 'Train'} ${weeklyHours} hours a week instead of ${profile.weeklyHours}`
  const days = trainingDays(profile.availability)
  // One day of a week is for rest.
  const used = days.slice(0, WEEKDAYS.length - 1)
  const lacking = 60 * weeklyHours - used.reduce((sum, day) => sum + (profile.availability[day] ?? 0), 0)
  if (lacking <= 0) return { text, profile: { weeklyHours } }
  const more = roundedUp(lacking / used.length)
  const availability = Object.fromEntries(days.map((day) => [day, (profile.availability[day] ?? 0) + more]))
  return {
    text: `${text}, with ${formatMinutes(more)} more on each training day`,
    profile: { weeklyHours, availability },
  }
}

/** The present week's size, less what the athlete has lately missed or lost to sickness and travel. */
function trainedHours({ weeks, logbook, profile }: OnboardedState): number {
  const fullMin = weeks.find(({ status }) => status === 'active')?.normalMinutes ?? 60 * profile.weeklyHours
  const lost = logbook.weeks
    .slice(-RECENT_WEEKS - 1, -1)
    .reduce((sum, { asked }) => sum + (asked ? asked.missed + asked.excused : 0), 0)
  return (fullMin / 60) * (1 - lost / RECENT_WEEKS)
}

function moreHours(state: OnboardedState): Step[] {
  const { weeklyHours } = state.profile
  // A race that needs far more than the athlete has is offered what it needs.
  const needed = Math.ceil(demandsOf(state).leastHours)
  const most = Math.max(
    Math.round(MOST_GROWTH * trainedHours(state)) + 1,
    isMissingMuch(state) ? 0 : weeklyHours + MODEST_HOURS,
  )
  const hours = [...MORE_HOURS.map((more) => weeklyHours + more).filter((each) => each <= most), needed]
  return [...new Set(hours.filter((each) => each > weeklyHours && each <= MOST_HOURS))]
    .sort((a, b) => a - b)
    .map((each) => hoursStep(state, each))
}

/** Room for the longest ride and run that the race demands, on the days that have them or else the freest. */
function longerDays(state: OnboardedState): Step[] {
  const { availability, longRideDay, longRunDay } = state.profile
  const { run, bike } = demandsOf(state)
  const free = trainingDays(availability).filter(
    (day) => day !== longRunDay && !(bike && day === longRideDay),
  )
  const wanted = [
    ...(bike ? [{ day: longRideDay ?? free.shift(), ...bike }] : []),
    { day: longRunDay ?? free.shift(), ...run },
  ]
  const longer = wanted.flatMap(({ day, minutes }) =>
    day && (availability[day] ?? 0) < minutes ? [[day, roundedUp(minutes)] as const] : [],
  )
  if (longer.length === 0) return []
  const text = `Make room for ${longer.map(([day, minutes]) => `${formatMinutes(minutes)} on ${WEEKDAY_NAMES[day]}s`).join(' and ')}`
  return [{ text, profile: { availability: { ...availability, ...Object.fromEntries(longer) } } }]
}

function laterRaces({ goal: { raceDate } }: OnboardedState): Step[] {
  if (!raceDate) return []
  return MORE_WEEKS.map((weeks) => {
    const later = addDays(raceDate, 7 * weeks)
    return { text: `Race ${weeks} weeks later, on ${formatDate(later)}`, goal: { raceDate: later } }
  })
}

/** Something that an athlete can change. It gives its steps, the smallest first. */
export type Lever = (state: OnboardedState) => Step[]

/** In the order in which they are offered. */
export const LEVERS: Lever[] = [moreHours, longerDays, laterRaces]
