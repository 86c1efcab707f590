import { isEndurance } from '../../../records'
import { METRES_PER_YARD } from '../../../units'
import { isPlain } from '../clauses'
import type { Clause } from '../clauses'
import { lapMetres, Unread } from '../context'
import type { Context } from '../context'
import type { Amount } from '../grammar'
import { UNIT_RULES } from './units'
import type { Doubt, Habits, Meant } from './units'

export interface Size {
  measure: 'sec' | 'm' | 'reps'
  value: number
}

/** Where a length stands, which decides what a bare number or an "m" can be. */
export interface Place extends Pick<Doubt, 'role' | 'count'> {
  /** The unit that its list gives it, as in "1-2-3 min". With no unit either, it is half of an on-and-off pair. */
  shared?: Amount
}

function inUnit(meant: Meant, doubt: Doubt, context: Context): Size | undefined {
  const { value, habits } = doubt
  if (meant === 'usual') return written(habits.usual!, doubt, context)
  if (meant === 'seconds' || meant === 'minutes')
    return { measure: 'sec', value: meant === 'minutes' ? value * 60 : value }
  return meant && { measure: meant === 'metres' ? 'm' : 'reps', value }
}

function written({ unit, scale }: Amount, doubt: Doubt, context: Context): Size | undefined {
  const { sport } = context
  const { value } = doubt
  const metres = (each: number): Size => ({ measure: 'm', value: value * each })
  switch (unit) {
    case 'sec':
    case 'clock':
      return { measure: 'sec', value: value * scale }
    case 'reps':
      return { measure: 'reps', value }
    case 'metres':
      return metres(scale)
    case 'yards':
      // A swim's distances are the pool's own, so a 100 stays a 100.
      return metres(sport === 'swim' ? 1 : METRES_PER_YARD)
    case 'laps':
      return sport === 'run' ? metres(lapMetres(context)) : undefined
    case 'lengths':
      return sport === 'swim' ? metres(lapMetres(context)) : undefined
    case 's':
      return inUnit(doubt.role === 'break' ? 'seconds' : UNIT_RULES[sport].s(doubt), doubt, context)
    case 'm':
      return inUnit(UNIT_RULES[sport].m(doubt), doubt, context)
  }
}

function bare(doubt: Doubt, shared: Amount | undefined, context: Context): Size | undefined {
  const { value, clause, role } = doubt
  const { sport } = context
  // The unknown word after a number may be its unit: "3 lampposts".
  const mayHaveUnit = clause.words.some((word) => word.isUnknown && word.from > clause.from)
  if (role === 'break' && mayHaveUnit && isPlain(clause)) return undefined
  if (role === 'break') return inUnit(UNIT_RULES[sport].bareBreak(doubt), doubt, context)
  const meant = UNIT_RULES[sport].bare(doubt)
  if (!isEndurance(sport)) return inUnit(meant, doubt, context)
  const isRound = meant === 'metres' && (value % 25 === 0 || value % 10 === 0)
  if (!isRound && mayHaveUnit) return undefined
  if (meant === 'metres' || !shared || sport === 'swim') return inUnit(meant, doubt, context)
  return shared.unit
    ? written(shared, doubt, context)
    : inUnit(value >= 10 ? 'seconds' : 'minutes', doubt, context)
}

/** A clause's length in seconds, metres or repetitions. */
export function sizeOf(clause: Clause, { shared, ...place }: Place, habits: Habits, context: Context): Size {
  const amount = clause.amount!
  if (amount.upper !== undefined && place.role === 'effort')
    throw new Unread(clause, 'leaves the length open. Choose one.')
  // Any length in the range of a break or a warm-up is right, and its middle is taken.
  const doubt = { ...place, clause, habits, value: (amount.value + (amount.upper ?? amount.value)) / 2 }
  const size = amount.unit ? written(amount, doubt, context) : bare(doubt, shared, context)
  if (!size) {
    const example = context.sport === 'swim' ? '100 m, 4 lengths or 5 min' : '3 min, 30 s, 400 m or 2 miles'
    throw new Unread(clause, `needs a unit that leaves no doubt, such as ${example}.`)
  }
  if (size.value < 1) throw new Unread(clause, 'has no length.')
  return { ...size, value: Math.round(size.value) }
}
