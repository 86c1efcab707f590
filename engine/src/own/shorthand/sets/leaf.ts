import { isEndurance } from '../../../records'
import { hasUse, isBreak, isCounted, isPlain, isTime } from '../clauses'
import type { Clause } from '../clauses'
import type { Context } from '../context'
import type { Amount } from '../grammar'
import { isBlock, isEasy, leavesOf } from './items'
import type { Leaf } from './items'
import { timesDone } from './level'
import type { Level, Reading } from './level'
import { sizeOf } from './sizes'
import type { Place } from './sizes'

/** Times in an on-and-off pair: seconds from ten up, and otherwise minutes. */
const PAIRED: Amount = { value: 0, scale: 1 }
const LONGEST_BARE_BREAK_SEC = 300

const goesOn = (clause?: Clause): boolean =>
  clause?.amount !== undefined &&
  !isCounted(clause) &&
  clause.lines === 0 &&
  ['slash', 'comma'].includes(clause.link)

/** Nothing after its number closes it: the "1" of "1-2-3 min", and of "fartlek 1-2-3 min". */
const isOpen = (clause: Clause, next: Clause): boolean =>
  !clause.amount!.unit &&
  (isPlain(clause) ||
    (next.link === 'slash' &&
      !clause.section &&
      !clause.lead &&
      clause.words.every(({ to }) => to < clause.to)))

/** A number with no unit takes that of the end of its list: "1-2-3 min", "30/30s", "3 min on, 2 off". */
function sharedUnit({ clauses, at }: Level): Amount | undefined {
  let end = at
  while (goesOn(clauses[end + 1]) && isOpen(clauses[end]!, clauses[end + 1]!)) end++
  const before = clauses[at - 1]
  const clause = clauses[at]!
  const last = clauses[end]!
  if (last.amount!.unit && !isBreak(last) && (last.link === 'slash' || !isEasy(last))) return last.amount
  if (clause.link === 'slash' && before && isTime(before)) return PAIRED
  const opensPair = end === at + 1 && last.link === 'slash'
  const closesPair = clause.link === 'slash' && before?.link !== 'slash' && !goesOn(clauses[at + 1])
  return opensPair || closesPair || clause.isOn ? PAIRED : undefined
}

/** "30/30", "3 min hard/2 min": the second of exactly two times around a slash. */
function closesOnOff({ clauses, at }: Level, effort: Leaf): boolean {
  const before = clauses[at - 1]
  const clause = clauses[at]!
  const next = clauses[at + 1]
  const isTwo =
    clause.link === 'slash' && before?.link !== 'slash' && !(next?.link === 'slash' && next.amount)
  return (
    isTwo && effort.size.measure === 'sec' && (isPlain(clause) || (before !== undefined && isPlain(before)))
  )
}

/** A length with no word of its own is the break where it follows an effort: "w/ 90s", "(2 min)", "6 x 800, 90s". */
function isBareBreak(level: Level, { sport }: Context): boolean {
  const clause = level.clauses[level.at]!
  const last = level.items.at(-1)
  if (!last || !isEndurance(sport) || clause.lines > 0) return false
  const effort = leavesOf([last]).at(-1)!
  const partsSets =
    isBlock(last) &&
    isPlain(clause) &&
    isTime(clause) &&
    (level.clauses[level.at + 1]?.counts.length ?? 0) > 0
  if (partsSets && clause.link === 'comma') return true
  if (effort.isBreak || effort.stage === 'warmup') return false
  if (!isBlock(last) && closesOnOff(level, effort)) return true
  if (!isPlain(clause) || clause.countsAfter.length > 0) return false
  if ((level.isAside && level.at === 0) || clause.link === 'with') return true
  if (clause.words.filter((word) => word.isUnknown).length > 1) return false
  const { value, scale, unit } = clause.amount!
  if (
    isTime(clause) &&
    effort.size.measure === 'm' &&
    (isBlock(last) || sport === 'swim' || value * scale <= LONGEST_BARE_BREAK_SEC)
  )
    return true
  const mayBeTime = isTime(clause) || (!unit && value < 100 && sport !== 'swim')
  return isBlock(last) && mayBeTime && clause.link !== 'plus' && clause.link !== 'then'
}

/** The "200 jog" or "2 easy" after an effort is measured like a break, except among miles or kilometres. */
function isBareRecovery(level: Level, { context, habits }: Reading): boolean {
  const clause = level.clauses[level.at]!
  const last = level.items.at(-1)
  const followsEffort =
    last !== undefined && (level.count > 1 || isBlock(last)) && !clause.section && clause.lines === 0
  const { value, unit } = clause.amount!
  const mayBeMiles = value < 100 && habits.usual?.unit === 'metres' && level.count === 1
  return (
    followsEffort &&
    !unit &&
    !mayBeMiles &&
    context.sport !== 'swim' &&
    (isEasy(clause) || hasUse(clause, 'walk'))
  )
}

/** The clause being read, as a step with a length. */
export function leafOf(level: Level, reading: Reading): Leaf {
  const clause = level.clauses[level.at]!
  const rests = isBreak(clause) || isBareBreak(level, reading.context)
  const stage = reading.stages.get(clause)
  const isGentle = stage === 'warmup' || stage === 'cooldown' || isEasy(clause)
  const place: Place = {
    role: rests || isBareRecovery(level, reading) ? 'break' : isGentle ? 'easy' : 'effort',
    count: timesDone(clause, level),
    shared: sharedUnit(level),
  }
  return {
    clause,
    size: sizeOf(clause, place, reading.habits, reading.context),
    words: [...clause.words],
    isBreak: rests,
    stage,
  }
}
