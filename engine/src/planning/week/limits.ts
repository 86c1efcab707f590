import { daysBetween, WEEKDAY_NAMES } from '../../calendar'
import { measureTemplate } from '../../library'
import { WEEKDAYS } from '../../records'
import type { Weekday } from '../../records'
import { formatMinutes } from '../../units'
import { WALKED_ROLES } from '../experience'
import { usualLongRunShare } from '../season/demands'
import type { Board, Entry } from './board'
import { othersOf } from './others'
import type { Others } from './others'

const MOST_STRENGTH_SESSIONS = 2
export const MOST_NOVICE_RUNS = 4
const NOVICE_DAYS_WITHOUT_ZONE_5 = 42
const BIG_STEP_MINUTES = 25
const NOUNS = { run: 'run', bike: 'ride', swim: 'swim' }

export const dayName = (day: number): string => WEEKDAY_NAMES[WEEKDAYS[(day + 7) % 7] as Weekday]

export function hardDayLimit({ state, row }: Board): number {
  return row.isNovice ? 1 : state.profile.sport === 'tri' ? 3 : 2
}

export function allowsZone5({ state, row }: Pick<Board, 'state' | 'row'>): boolean {
  return (
    !row.isNovice ||
    daysBetween(state.progress.startedOn ?? row.weekStart, row.weekStart) >= NOVICE_DAYS_WITHOUT_ZONE_5
  )
}

type Rule<Result> = (entry: Entry, others: Others, board: Board) => Result

/** `room` is the most minutes that a session may have where it is, and `says` tells the athlete when it has more. */
interface Limit {
  room: Rule<number>
  says: Rule<string>
}

const never = (isBroken: Rule<boolean>, says: Rule<string>): Limit => ({
  room: (entry, others, board) => (isBroken(entry, others, board) ? 0 : Infinity),
  says,
})

const isHardRun = ({ isHard, isRun }: Entry): boolean => isHard && isRun
const isLongRun = ({ job, isRun }: Entry): boolean => job === 'long' && isRun

/** Two sessions on the same day or on days in a row that don't go together. `a` is never on a later day than `b`. */
const CLASHES: { is(a: Entry, b: Entry): boolean; says(days: string, first: string): string }[] = [
  {
    is: (a, b) => a.day !== b.day && a.isHard && b.isHard && a.sport !== 'swim' && b.sport !== 'swim',
    says: (days) => `${days} are hard days in a row.`,
  },
  {
    is: (a, b) => (isHardRun(a) && isLongRun(b)) || (isLongRun(a) && isHardRun(b)),
    says: (days) => `A hard run sits beside the long run (${days}).`,
  },
  {
    is: (a, b) => a.sport === 'strength' && b.sport === 'strength',
    says: (days) => `Strength sessions are less than 48 hours apart (${days}).`,
  },
  {
    is: (a, b) => a.sport === 'strength' && a.day < b.day && (isHardRun(b) || isLongRun(b)),
    says: (_, first) => `Strength on ${first} comes the day before a hard or long run.`,
  },
]

const inOrder = (a: Entry, b: Entry): [Entry, Entry] => (b.day < a.day ? [b, a] : [a, b])

export function isClash(a: Entry, b: Entry): boolean {
  return Math.abs(a.day - b.day) <= 1 && CLASHES.some(({ is }) => is(...inOrder(a, b)))
}

const SPACING = CLASHES.map(({ is, says }): Limit => {
  const partner = (entry: Entry, { near }: Others): Entry | undefined =>
    near.find((other) => is(...inOrder(entry, other)))
  return {
    room: (entry, others) => (others.near.length > 0 && partner(entry, others) ? 0 : Infinity),
    says(entry, others) {
      const days = [
        ...new Set(inOrder(entry, partner(entry, others) ?? entry).map(({ day }) => dayName(day))),
      ]
      return says(days.join(' and '), days[0] ?? '')
    },
  }
})

const longRunShare: Rule<number> = (_, { runs }, { state, row }) =>
  Math.max(row.longRunShare, usualLongRunShare(state.goal.distance, runs + 1))
const longest: Rule<number> = ({ sport, job, template }, _, { row }) =>
  job === 'test' ||
  template?.role === 'intro' ||
  template?.role === 'walk' ||
  sport === 'strength' ||
  sport === 'mobility'
    ? Infinity
    : row.reach[sport].most

/** Every limit on a week. Placing, Recalculate and the warnings all ask this list. */
const LIMITS: Limit[] = [
  {
    room: ({ day }, { dayMinutes }, { row }) => (row.days[day]?.minutes ?? 0) - dayMinutes,
    says({ day, minutes }, { dayMinutes, hasRace }, { state, row }) {
      const [name, total] = [dayName(day), formatMinutes(minutes + dayMinutes)]
      const has = state.profile.availability[WEEKDAYS[day] as Weekday] ?? 0
      const allowed = row.days[day]?.minutes ?? 0
      if (hasRace) return `${name} is race day, and holds ${total} besides.`
      if (has === 0) return `${name} is not one of your training days, and holds ${total}.`
      if (allowed < has) return `${name} holds ${total}, which is too much so close to a race.`
      return `${name} holds ${total}, over the ${formatMinutes(has)} that you have.`
    },
  },
  never(
    (_, { days }) => days === 7,
    () => 'The week has no rest day.',
  ),
  {
    room: (_, { weekMinutes }, { size }) => size - weekMinutes,
    says: (_, __, { size }) => `The week is over the ${formatMinutes(size)} that it was sized for.`,
  },
  never(
    ({ isHard }, { hardDays }, board) => isHard && hardDays > hardDayLimit(board),
    (_, { hardDays }, board) => `The week has ${hardDays} hard days; your limit is ${hardDayLimit(board)}.`,
  ),
  never(
    ({ isHard, day }, _, { row }) => isHard && (row.isEasy || !row.days[day]?.allowsHard),
    ({ day }, _, { row }) =>
      `${dayName(day)} should be easy, ${row.days[day]?.allowsHard ? 'while you ease back into training' : 'so close to a race'}.`,
  ),
  ...SPACING,
  never(
    ({ sport, day }, { strength }, { row }) =>
      sport === 'strength' &&
      (strength >= MOST_STRENGTH_SESSIONS || row.phase === 'race' || !row.days[day]?.allowsLong),
    (_, { strength }) =>
      strength >= MOST_STRENGTH_SESSIONS
        ? `The week has ${strength + 1} strength sessions; the limit is ${MOST_STRENGTH_SESSIONS}.`
        : 'The days around a race should hold no strength work.',
  ),
  never(
    ({ isRun }, { hasRun }) => isRun && hasRun,
    ({ day }) => `${dayName(day)} has more than one run.`,
  ),
  never(
    (entry, { hasLongRun }) => hasLongRun && isLongRun(entry),
    () => 'The week has more than one long run.',
  ),
  {
    room: longest,
    says: (entry, others, board) =>
      `A ${NOUNS[entry.sport as keyof typeof NOUNS]} is over ${formatMinutes(longest(entry, others, board))}, the most that your recent training and your race call for.`,
  },
  {
    room(entry, others, board) {
      if (!board.isFilled || others.runs === 0 || !isLongRun(entry)) return Infinity
      const share = longRunShare(entry, others, board)
      return Math.floor((others.runMinutes * share) / (1 - share) + 1e-6)
    },
    says: (...given) =>
      `The long run is over ${Math.round(longRunShare(...given) * 100)}% of the week's running.`,
  },
  {
    room: ({ isRun }, { runMinutes }, { row }) => (isRun ? row.mostRunMin - runMinutes : Infinity),
    says: (_, __, { row }) =>
      `Running is over the ${formatMinutes(row.mostRunMin)} that you have built up to for this week.`,
  },
  never(
    ({ isRun }, { runs }, { row }) => isRun && row.isNovice && runs >= MOST_NOVICE_RUNS,
    () => `A new runner should run ${MOST_NOVICE_RUNS} times a week at most.`,
  ),
  never(
    ({ isRun, template }, _, board) =>
      isRun &&
      !!template &&
      !allowsZone5(board) &&
      measureTemplate(template, board.state.profile).topZone === 5,
    () => 'A new runner should stay out of zone 5 for the first six weeks.',
  ),
  {
    room: ({ isRun, template }, _, { row }) =>
      isRun && row.rungs.run && template && !WALKED_ROLES.includes(template.role)
        ? BIG_STEP_MINUTES
        : Infinity,
    says: () => `Running over ${BIG_STEP_MINUTES} minutes without a break is a big step from run-walk.`,
  },
]

/** The most minutes that every limit leaves a session on its day, whether or not it is on the board yet. */
export function roomFor(board: Board, entry: Entry): number {
  const others = othersOf(board, entry)
  let room = Infinity
  for (let at = 0; at < LIMITS.length && room > 0; at++) {
    const left = (LIMITS[at] as Limit).room(entry, others, board)
    if (left < room) room = left
  }
  return room
}

/** The limits that a week breaks, as sentences. A race breaks none by itself. */
export function violations(board: Board): string[] {
  const sentences = board.entries.flatMap((entry) => {
    if (entry.job === 'race') return []
    const others = othersOf(board, entry)
    const broken = LIMITS.filter(({ room }) => entry.minutes > room(entry, others, board))
    return broken.map(({ says }) => says(entry, others, board))
  })
  return [...new Set(sentences)]
}
