import type { Sport } from '../../../records'
import { METRES_PER_MILE } from '../../../units'
import { hasUse, isBreak } from '../clauses'
import type { Clause } from '../clauses'
import type { Amount } from '../grammar'

/** What the rest of the text says about units. */
export interface Habits {
  /** The one unit in which it writes longer steps, if it keeps to one. */
  usual?: Amount
  /** Somewhere an "m" can only be minutes. */
  hasMinutesM: boolean
}

/** A number whose unit is missing, or is "m" or "s", which each mean two things. */
export interface Doubt {
  value: number
  clause: Clause
  role: 'effort' | 'easy' | 'break'
  /** How often it is repeated. */
  count: number
  habits: Habits
}

/** `usual` is the text's own long unit. Undefined where more than one unit makes a session that people do. */
export type Meant = 'seconds' | 'minutes' | 'metres' | 'reps' | 'usual' | undefined
export type UnitRules = Record<'bare' | 'bareBreak' | 'm' | 's', (doubt: Doubt) => Meant>

const zoneOf = ({ words }: Clause): number =>
  Math.max(0, ...words.map(({ intensity }) => intensity?.zone ?? 0))
/** A sprint or a stride. */
const isBurst = ({ words }: Clause): boolean =>
  words.some(
    ({ intensity }) =>
      intensity?.byEffort && (intensity.zone === 5 || (intensity.zone === 4 && intensity.use)),
  )
const isMoving = ({ words, lead }: Clause): boolean =>
  !lead && !words.some(({ intensity }) => intensity?.isStill)
const shortTime = (value: number): Meant => (value <= 10 ? 'minutes' : 'seconds')

export function habitsOf(written: Clause[]): Habits {
  const measured = (list: Clause[]): Clause[] =>
    list.flatMap((clause) => (clause.group ? measured(clause.group) : clause.amount ? clause : []))
  const clauses = measured(written)
  const rests = (clause: Clause): boolean =>
    isBreak(clause) || hasUse(clause, 'walk') || clause.lead !== undefined
  const isSmallM = (clause?: Clause): clause is Clause =>
    clause?.amount?.unit === 'm' && clause.amount.value < 50 && !isBurst(clause)
  const milesOf = ({ counts, amount }: Clause): number =>
    counts.reduce((product, { count }) => product * count, amount!.value)
  const isNoMileage = (clause: Clause, at: number): boolean => {
    const before = clauses[at - 1]
    const isInSeconds = before?.amount!.unit === 'sec' && before.amount!.scale === 1
    const followsSet =
      (isInSeconds || (isSmallM(before) && milesOf(before) > 5)) &&
      before.counts.length > 0 &&
      hasUse(clause, 'gentle')
    return (
      rests(clause) || followsSet || milesOf(clause) > (clause.section ? 6 : zoneOf(clause) > 3 ? 12 : 26)
    )
  }
  const long = clauses.flatMap((clause) =>
    clause.amount!.scale >= 60 && clause.amount!.scale !== 3600 && !rests(clause) ? clause.amount! : [],
  )
  return {
    usual: long.every(({ scale }) => scale === long[0]!.scale) ? long[0] : undefined,
    hasMinutesM: clauses.some((clause, at) => isSmallM(clause) && isNoMileage(clause, at)),
  }
}

const RUN: UnitRules = {
  bare({ value, clause, role, count, habits: { usual } }) {
    if (value >= 100 || (value >= 50 && isBurst(clause))) return 'metres'
    const total = value * count
    const isGraded = zoneOf(clause) > 0
    const mostDistance = count > 1 ? 12 : clause.section ? 5 : isGraded ? 20 : 0
    if (usual?.unit === 'metres' && total <= mostDistance) return 'usual'
    const amongMinutes = usual?.scale === 60
    if (clause.section) return value >= 8 || amongMinutes ? 'minutes' : undefined
    if (amongMinutes && total <= 60 && (count > 1 ? value >= 3 : isGraded)) return 'minutes'
    const isTooFar =
      count === 1
        ? value >= 30 && role === 'easy'
        : count < 7 && total >= 24 && total <= 60 && !isBurst(clause)
    return isTooFar ? 'minutes' : undefined
  },
  bareBreak: ({ value, clause }) =>
    value % 50 === 0 && (value >= 200 || value === 100 || isMoving(clause)) ? 'metres' : shortTime(value),
  // British runners write miles as "m" too.
  m({ value, clause, role, count, habits }) {
    if (value >= 100 || (value >= 20 && isBurst(clause)) || (value >= 50 && (count > 1 || role === 'break')))
      return 'metres'
    // Nobody repeats that many minutes.
    if (value >= 20 && count > 1 && value * count > 120 && role === 'effort') return 'metres'
    return habits.hasMinutesM || role === 'break' || value >= 50 || habits.usual?.scale === METRES_PER_MILE
      ? 'minutes'
      : undefined
  },
  s: ({ value }) => (value >= 100 && value % 50 === 0 ? 'metres' : 'seconds'),
}

const MOST_SUSTAINED_W = 400

const BIKE: UnitRules = {
  bare({ value, clause, count }) {
    // The zone of typed watts is one athlete's, so the watts themselves decide.
    const watts = clause.words.find(({ intensity }) => intensity?.target)?.intensity?.target?.low
    const isShort = watts
      ? watts > MOST_SUSTAINED_W || (count > 4 && value * count > 100)
      : zoneOf(clause) === 5
    if (count > 1 && value >= 10 && value <= 90 && isShort) return 'seconds'
    const isStep = count > 1 || clause.section !== undefined || zoneOf(clause) > 0
    return isStep && value * count <= (count > 4 ? 100 : 240) ? 'minutes' : undefined
  },
  bareBreak: ({ value }) => shortTime(value),
  m: ({ value, count }) =>
    value > 300 || (value >= 100 && (count > 1 || value % 100 === 0)) ? 'metres' : 'minutes',
  // "2 x 20s at threshold" are twenty minutes each.
  s({ value, clause, count }) {
    const isSustained =
      [3, 4].includes(zoneOf(clause)) && !clause.words.some(({ intensity }) => intensity?.byEffort)
    if (!isSustained || count < 2 || count > 4 || value < 10 || value > 30) return 'seconds'
    return value * count <= 60 && value < 30 ? 'minutes' : undefined
  },
}

const SWIM: UnitRules = {
  bare: ({ value }) => (value >= 25 && value % 5 === 0 ? 'metres' : undefined),
  bareBreak({ value, clause }) {
    if (hasUse(clause, 'gentle') || (isMoving(clause) && value % 50 === 0)) return 'metres'
    return value < 4 ? 'minutes' : 'seconds'
  },
  m: ({ value, role, count }) =>
    value >= 25 || (value >= 10 && count > 1 && role !== 'break') ? 'metres' : 'minutes',
  s: ({ value }) => (value % 25 === 0 ? 'metres' : 'seconds'),
}

const GYM: UnitRules = {
  bare: ({ role }) => (role === 'easy' ? 'minutes' : 'reps'),
  bareBreak: ({ value }) => (value <= 5 ? 'minutes' : 'seconds'),
  m: ({ value }) => (value < 10 ? 'minutes' : 'metres'),
  s: () => 'seconds',
}

export const UNIT_RULES: Record<Sport, UnitRules> = {
  run: RUN,
  bike: BIKE,
  swim: SWIM,
  strength: GYM,
  mobility: GYM,
}
