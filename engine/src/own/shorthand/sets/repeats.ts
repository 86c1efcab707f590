import { hasBody, isBreak, isCounted } from '../clauses'
import type { Clause } from '../clauses'
import { Unread } from '../context'
import type { Count } from '../grammar'
import { EXACTNESS } from '../intensities'
import { lastEfforts } from './breaks'
import { intensityOf, isBlock, isEasy } from './items'
import type { Block, Item } from './items'
import { describe } from './level'
import type { Level, Reading } from './level'
import { partsEnd, spellsOut } from './parts'
import { reachBack, reachOf } from './reach'

export const NO_LENGTH = 'has no length to repeat, as in 8 x 100.'

function block(clause: Clause, count: number, items: Item[], stage: Item['stage']): Block {
  const [first] = items
  if (!first) throw new Unread(clause, NO_LENGTH)
  if (!isBlock(first)) first.leadsSet = true
  return { clause, count, items, stage }
}

/** Whether a count that stands alone, such as "3 rounds" or "x 4", is about what follows it. */
export function opensRepeat({ clauses, at, items }: Level): boolean {
  const clause = clauses[at]!
  const next = clauses[at + 1]
  if (!next || !(hasBody(next) || isCounted(next)) || next.lead || next.section || isBreak(next)) return false
  const isHard = intensityOf(clause.words)?.exactness === EXACTNESS.figure && !isEasy(clause)
  if ((next.link === 'with' || isHard) && isEasy(next)) return false
  if (items.length > 0 && isEasy(next) && next.lines === 0 && ['comma', 'stop'].includes(next.link))
    return false
  const isHeading =
    next.link === 'colon' || next.link === 'as' || next.indent > clause.indent || clause.section !== undefined
  const followsWarmUp = clause.lines > 0 && items.length === 1 && items[0]!.stage === 'warmup'
  const startsParagraph = items.length === 0 || followsWarmUp || (clause.lines > 1 && next.lines === 1)
  return (
    isHeading || startsParagraph || (!clause.counts[0]!.isAfter && (clause.lines > 0 || next.lines === 0))
  )
}

/** Wraps the last items in the counts that follow them. */
export function repeatBack({ items }: Level, clause: Clause, counts: Count[], reading: Reading): void {
  for (const { count, isRepeat = false } of counts) {
    if (items.length === 0) throw new Unread(clause, NO_LENGTH)
    const start = clause.group
      ? items.findIndex((item) => item.clause.from >= clause.from)
      : reachBack(items, clause, isRepeat)
    const taken = items.splice(Math.max(0, start))
    const [{ clause: first, stage }] = taken as [Item]
    items.push(block({ ...first, countsAfter: counts }, count, taken, reading.stages.get(clause) ?? stage))
  }
}

/** Reads a count, and all that it takes in. */
export function readRepeat(level: Level, reading: Reading): void {
  const { clauses, at } = level
  const clause = clauses[at]!
  const stage = reading.stages.get(clause)
  const [{ count }, ...counts] = clause.counts as [Count, ...Count[]]
  let end = reachOf(clauses, at, reading.context)
  if (clause.amount && end === at + 1 && spellsOut(clauses, at, reading.context)) end = partsEnd(clauses, end)
  const first = { ...clause, counts, countsAfter: [] }
  reading.stages.set(first, stage)
  const inner = [...(hasBody(first) || isCounted(first) ? [first] : []), ...clauses.slice(at + 1, end)]
  const repeat = block(clause, count, reading.itemsOf(inner, level.count * count), stage)
  if (!hasBody(first)) describe(lastEfforts([repeat]), clause.words)
  level.items.push(repeat)
  level.at = end - 1
  repeatBack(level, clause, clause.countsAfter, reading)
}
