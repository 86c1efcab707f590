import { isEndurance } from '../../../records'
import { hasUse, isBreak, isCounted, isPlain, isTime } from '../clauses'
import type { Clause } from '../clauses'
import { across, Unread } from '../context'
import type { Context } from '../context'
import { EXACTNESS } from '../intensities'
import { addBreak, isRecoveryOf, lastEfforts } from './breaks'
import { isIncluded, readIncluded } from './included'
import { intensityOf, isBlock, isEasy, isEasyBeside, leavesOf } from './items'
import type { Item, Leaf } from './items'
import { leafOf } from './leaf'
import { describe } from './level'
import type { Level, Reading } from './level'
import { readParts, spellsOut } from './parts'
import { addTiming } from './timing'

/** "on 1:45", "in 3:30", "off 60s". But "on 15s rest" and "off 200 jog" are plain breaks. */
function isTiming(clause: Clause): boolean {
  if (!clause.lead || hasUse(clause, 'break', 'walk')) return false
  const isDistance = !isTime(clause) && clause.amount!.value >= 100
  return clause.lead !== 'off' || !(isEasy(clause) || clause.between || isDistance)
}

/** Of two breaks in a row after nested repeats, the first is between repetitions and the second between sets. */
function markBreakPair(clause: Clause, next: Clause | undefined, last: Item | undefined): void {
  if (!next?.amount || !(isBreak(next) || (next.link === 'slash' && isPlain(next) && isTime(next)))) return
  const hasRounds = last && isBlock(last) && (last.items.length > 1 || last.items.some(isBlock))
  if (hasRounds && next.lines === 0 && !leavesOf([last]).some((leaf) => leaf.isBreak)) next.between ??= 'sets'
  if (next.between === 'sets') clause.between ??= 'reps'
}

function readBreak({ clauses, at, items, count }: Level, leaf: Leaf): void {
  const clause = clauses[at]!
  const next = clauses[at + 1]
  const goesOn =
    next?.amount && next.lines === 0 && !next.section && !isCounted(next) && !isEasy(next) && !isBreak(next)
  if (
    goesOn &&
    clause.link === 'with' &&
    next.link !== 'then' &&
    isPlain(clause) &&
    isPlain(next) &&
    isTime(next) === isTime(clause)
  )
    throw new Unread(across(clause, next), 'lists several breaks. Write each after its effort.')
  // In "30/30 at 120%" the words are about the effort.
  if (!isBreak(clause) && !isEasy(clause) && !isPlain(clause))
    describe(lastEfforts(items), leaf.words.splice(0))
  markBreakPair(clause, next, items.at(-1))
  addBreak(items, leaf, !goesOn && count === 1)
}

/** A runner's "6 x 800, 400" and "3 x (800/400)" may or may not mean a jog. */
function checkIsEffort({ clauses, items, count }: Level, { clause, size }: Leaf, { sport }: Context): void {
  const last = items.at(-1)
  if (!last || sport !== 'run' || size.measure !== 'm' || !isPlain(clause) || clause.countsAfter.length > 0)
    return
  const isUnclear = isBlock(last)
    ? ['comma', 'none'].includes(clause.link) && !leavesOf([last]).at(-1)!.isBreak
    : count > 1 && clauses.length === 2 && clause.link === 'slash'
  if (isUnclear)
    throw new Unread(
      across(last.clause, clause),
      'could be an effort or a recovery. Add a word such as “jog” or “fast”.',
    )
}

/** "400, 800, 400 at 5k pace" is about every rung. */
function describeRungs({ items, count }: Level, leaf: Leaf): void {
  const isRung = (item: Item): boolean =>
    !isBlock(item) && !item.isBreak && isPlain(item.clause) && item.stage === leaf.stage
  const rungs = items.slice(items.findLastIndex((item) => !isRung(item)) + 1) as Leaf[]
  const isLadder = rungs.length > 1 || leaf.clause.link === 'slash' || count > 1
  const isRecovery =
    isEasy(leaf) &&
    (rungs.length < 2 ||
      hasUse(leaf, 'gentle', 'walk') ||
      intensityOf(leaf.words)!.exactness !== EXACTNESS.name)
  if (isLadder && leaf.clause.lines === 0 && !isRecovery) describe(rungs, leaf.words)
}

/** Reads a clause with a length and no count before it. */
export function readStep(level: Level, reading: Reading): void {
  const { clauses, at, items } = level
  const { context } = reading
  if (isTiming(clauses[at]!)) return addTiming(items, clauses[at]!, context)
  const leaf = leafOf(level, reading)
  if (leaf.isBreak) return readBreak(level, leaf)
  if (spellsOut(clauses, at, context)) return readParts(level, leaf, reading)
  if (level.count === 1 && isIncluded(leaf, clauses[at + 1])) return readIncluded(level, leaf, reading)
  if (isEasyBeside(leaf, lastEfforts(items)) && isRecoveryOf(items, leaf, context))
    return addBreak(items, { ...leaf, isBreak: true }, true)
  checkIsEffort(level, leaf, context)
  if (isEndurance(context.sport)) describeRungs(level, leaf)
  items.push(leaf)
}
