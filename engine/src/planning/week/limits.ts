import { WEEKDAY_NAMES } from '../../calendar'
import { WEEKDAYS } from '../../records'
import type { EnduranceSport, Weekday } from '../../records'
import { formatMinutes } from '../../units'
import { WALKED_ROLES } from '../experience'
import { usualLongRunShare } from '../season'
import { Others } from './board'
import type { Board } from './board'
import { factsOf } from './entry'
import type { Entry } from './entry'

const MOST = { strength: 2, noviceRuns: 4, unbrokenOnRunWalkMin: 25 }
export const NOUNS = { swim: 'swim', bike: 'ride', run: 'run', strength: 'strength', mobility: 'mobility' }
export const dayName = (day: number): string => WEEKDAY_NAMES[WEEKDAYS[(day + 7) % 7] as Weekday]

/** `room` is the most minutes that a session may have where it is, and `says` tells the athlete when it has more. */
interface Limit {
  room(entry: Entry, others: Others, board: Board): number
  says(entry: Entry, others: Others, board: Board, room: number): string
}

const isHardRun = ({ isHard, isRun }: Entry): boolean => isHard && isRun

/** What is wrong with two sessions on the same day or on days in a row, if anything. */
export function clashOf(a: Entry, b: Entry): string | undefined {
  if (a.day > b.day) return clashOf(b, a)
  const days = (): string => (a.day === b.day ? dayName(a.day) : `${dayName(a.day)} and ${dayName(b.day)}`)
  if (b.day - a.day > 1) return undefined
  if ((isHardRun(a) && b.isLongRun) || (a.isLongRun && isHardRun(b)))
    return `A hard run sits beside the long run (${days()}).`
  if (a.sport === 'strength' && b.sport === 'strength')
    return `Strength sessions are less than 48 hours apart (${days()}).`
  if (a.day === b.day) return undefined
  if (a.isHard && b.isHard && a.sport !== 'swim' && b.sport !== 'swim')
    return `${days()} are hard days in a row.`
  const isBeforeKeyRun = a.sport === 'strength' && (isHardRun(b) || b.isLongRun)
  return isBeforeKeyRun ? `Strength on ${dayName(a.day)} comes the day before a hard or long run.` : undefined
}

function longRunShare({ runs }: Others, { state, row }: Board): number {
  return Math.max(row.longRunShare, usualLongRunShare(state.goal.distance, runs >= 3))
}

/** Every limit on a week. Placing, Recalculate and the warnings all ask this list. */
const LIMITS: Limit[] = [
  {
    room: ({ day }, { dayMinutes }, { row }) => (row.days[day]?.minutes ?? 0) - dayMinutes,
    says({ day, minutes }, { dayMinutes, isRaceDay }, { profile }, room) {
      const holds = `holds ${formatMinutes(minutes + dayMinutes)}`
      const has = profile.availability[WEEKDAYS[day] as Weekday] ?? 0
      if (isRaceDay) return `${dayName(day)} is race day, and ${holds} besides.`
      if (has === 0) return `${dayName(day)} is not one of your training days, and ${holds}.`
      const over =
        room + dayMinutes < has
          ? 'too much so close to a race'
          : `over the ${formatMinutes(has)} that you have`
      return `${dayName(day)} ${holds}, ${over}.`
    },
  },
  { room: (_, { days }) => (days === 7 ? 0 : Infinity), says: () => 'The week has no rest day.' },
  {
    room: (_, { weekMinutes }, { size }) => size - weekMinutes,
    says: (_, __, { size }) => `The week is over the ${formatMinutes(size)} that it was sized for.`,
  },
  {
    room: ({ isHard }, { hardDays }, { mostHardDays }) => (isHard && hardDays > mostHardDays ? 0 : Infinity),
    says: (_, { hardDays }, board) =>
      `The week has ${hardDays} hard days; your limit is ${board.mostHardDays}.`,
  },
  {
    room: ({ isHard, day }, _, { row }) =>
      isHard && (row.isEasy || !row.days[day]?.allowsHard) ? 0 : Infinity,
    says: ({ day }, _, { row }) =>
      `${dayName(day)} should be easy, ${row.days[day]?.allowsHard ? 'while you ease back in' : 'so close to a race'}.`,
  },
  {
    room: (entry, { near }) => (near.some((other) => clashOf(entry, other)) ? 0 : Infinity),
    says: (entry, { near }) => near.flatMap((other) => clashOf(entry, other) ?? [])[0] ?? '',
  },
  {
    room: ({ sport }, { strength }) => (sport === 'strength' && strength >= MOST.strength ? 0 : Infinity),
    says: (_, { strength }) =>
      `The week has ${strength + 1} strength sessions; the limit is ${MOST.strength}.`,
  },
  {
    room: ({ sport, day }, _, { row }) =>
      sport === 'strength' && (row.phase === 'race' || !row.days[day]?.allowsLong) ? 0 : Infinity,
    says: () => 'Race week and the days around a race should hold no strength work.',
  },
  {
    room: ({ isRun, job }, others) =>
      isRun && (others.runsThatDay || (job === 'long' && others.longRuns)) ? 0 : Infinity,
    says: ({ day }, { runsThatDay }) =>
      runsThatDay ? `${dayName(day)} has two runs.` : 'The week has two long runs.',
  },
  {
    room: ({ sport, job, template }, _, { row }) =>
      job === 'test' || template?.role === 'intro' || template?.role === 'walk'
        ? Infinity
        : (row.longest[sport as EnduranceSport] ?? Infinity),
    says: ({ sport }, _, __, room) =>
      `A ${NOUNS[sport]} is over ${formatMinutes(room)}, the most that your recent training and your race call for.`,
  },
  {
    room: (entry, others, board) =>
      others.isFilled && others.runs > 0 && entry.isLongRun
        ? Math.floor(others.runMinutes / (1 / longRunShare(others, board) - 1) + 1e-6)
        : Infinity,
    says: (_, others, board) =>
      `The long run is over ${Math.round(longRunShare(others, board) * 100)}% of the week's running.`,
  },
  {
    room: ({ isRun }, { runMinutes }, { row }) => (isRun ? row.mostRunMin - runMinutes : Infinity),
    says: (_, __, { row }) =>
      `Running is over the ${formatMinutes(row.mostRunMin)} that you have built up to.`,
  },
  {
    room: ({ isRun }, { runs }, { row }) => (isRun && row.isNovice && runs >= MOST.noviceRuns ? 0 : Infinity),
    says: () => `A new runner should run ${MOST.noviceRuns} times a week at most.`,
  },
  {
    room: ({ isRun, template }, _, { allowsZone5, profile }) =>
      isRun && !allowsZone5 && template && factsOf(template, profile).topZone === 5 ? 0 : Infinity,
    says: () => 'A new runner should stay out of zone 5 for the first six weeks.',
  },
  {
    room: ({ isRun, template }, _, { row }) =>
      isRun && row.rungs.run && template && !WALKED_ROLES.includes(template.role)
        ? MOST.unbrokenOnRunWalkMin
        : Infinity,
    says: (_, __, ___, room) => `Running over ${room} minutes without a break is a big step from run-walk.`,
  },
]

/** The most minutes that every limit leaves a session on its day, whether or not it is on the board yet. */
export function roomFor(board: Board, entry: Entry, isFilled = false): number {
  const others = new Others(board, entry, isFilled)
  let room = Infinity
  for (let at = 0; at < LIMITS.length && room > 0; at++) {
    const left = (LIMITS[at] as Limit).room(entry, others, board)
    if (left < room) room = left
  }
  return room
}

/** The limits that a week breaks, as sentences. A race breaks none by itself. */
export function violations(board: Board): string[] {
  const sentences = new Set<string>()
  for (const entry of board.entries.filter(({ job }) => job !== 'race')) {
    // The share of the long run says nothing of a week that began late.
    const others = new Others(board, entry, board.state.goal.startedOn <= board.row.weekStart)
    for (const { room, says } of LIMITS) {
      const most = room(entry, others, board)
      if (entry.minutes > most) sentences.add(says(entry, others, board, most))
    }
  }
  return [...sentences]
}
