import { isEndurance } from '../../../records'
import { hasBody, isBreak, isCounted, isPlain, isTime } from '../clauses'
import type { Clause } from '../clauses'
import { across, Unread } from '../context'
import type { Context } from '../context'
import { lastEfforts } from './breaks'
import { intensityOf, isBlock, isEasy, leavesOf, lengthOf } from './items'
import type { Item, Leaf } from './items'
import { describe, remark } from './level'
import type { Level, Reading } from './level'

/** A total is often rounded. */
export const TOTAL_LEEWAY = 0.03
const MOST_PARTS = 12

/** Where the clauses end that belong to the step before `start`: with their brackets, their sentence or their list. */
export function partsEnd(clauses: Clause[], start: number, withBreaks = false): number {
  const first = clauses[start]!
  if (first.group && !withBreaks) return start + 1
  const endsList = ({ lines, indent }: Clause): boolean => lines > 1 || (lines > 0 && indent < first.indent)
  const endsIt = (clause: Clause): boolean =>
    clause.section !== undefined ||
    ((clause.between ?? clause.lead) !== undefined && !withBreaks) ||
    (first.lines > 0 ? endsList(clause) : clause.lines > 0 || clause.link === 'stop')
  const end = clauses.findIndex((clause, at) => at > start && endsIt(clause))
  return end < 0 ? clauses.length : end
}

/** "(25 fast, 25 easy)" holds parts. "(4 min easy)" and "(30s/3min)" hold breaks. */
function holdsParts(whole: Clause, brackets: Clause): boolean {
  if (brackets.link !== 'none' || isCounted(brackets) || brackets.countsAfter.length > 0) return false
  const efforts = brackets.group!.filter(
    (each) => hasBody(each) && !each.section && !isBreak(each) && !each.lead && !each.isPart,
  )
  if (whole.counts.length > 1 && efforts.every(isEasy)) return false
  if (!isTime(whole) && efforts.every((each) => isPlain(each) && isTime(each))) return false
  return efforts.length > 1 || efforts.some((each) => isCounted(each) || !(isEasy(each) || isPlain(each)))
}

/** Whether the clauses after `at` spell out its parts. */
export function spellsOut(clauses: Clause[], at: number, { sport }: Context): boolean {
  const whole = clauses[at]!
  const next = clauses[at + 1]
  const after = clauses[at + 2]
  if (!next || !isEndurance(sport) || isBreak(whole)) return false
  if (next.link === 'as' || next.link === 'colon') return hasBody(next) && !isBreak(next) && !next.section
  if (next.group) return holdsParts(whole, next)
  // A swimmer's "8 x 50 25 drill/25 swim" shows by its sum alone.
  if (sport !== 'swim' || !next.amount || !after?.amount || isCounted(next) || isCounted(after)) return false
  const isInline = next.lines === 0 && next.link !== 'slash' && ['slash', 'none'].includes(after.link)
  return (
    isInline &&
    !isPlain(next) &&
    !isBreak(after) &&
    !after.lead &&
    next.amount.value + after.amount.value <= whole.amount!.value
  )
}

/** A swimmer doesn't stop between the parts of a repetition, so there they go in its label. */
function filledBy(whole: Leaf, parts: Item[], context: Context): Item[] | null {
  const rounds = whole.size.value / lengthOf(parts, whole.size.measure, context)
  const count = Math.round(rounds)
  if (!(count >= 1 && Math.abs(rounds / count - 1) <= (count > 1 ? 0.001 : TOTAL_LEEWAY))) return null
  if (count > 1 && parts.length < 2) return null
  if (context.sport === 'swim' && !parts.some((part) => isBlock(part) || part.isBreak))
    return [{ ...whole, words: [...whole.words, across(parts[0]!.clause, parts.at(-1)!.clause)] }]
  for (const leaf of leavesOf(parts))
    if (!leaf.isBreak && !intensityOf(leaf.words)) leaf.words.push(...whole.words)
  return count > 1 ? [{ clause: whole.clause, count, items: parts, isOneEffort: true }] : parts
}

/** A break at the end may be one of the parts, or come after the whole. Null where neither adds up. */
function spelledOut(whole: Leaf, parts: Item[], context: Context): Item[] | null {
  const end = parts.findLastIndex((part) => isBlock(part) || !part.isBreak) + 1
  for (const length of context.sport === 'swim' ? [end, parts.length] : [parts.length, end]) {
    const filled = filledBy(whole, parts.slice(0, length), context)
    if (filled) return [...filled, ...parts.slice(length)]
  }
  return null
}

/** "12 min as 2 under, 1 over" becomes its parts, repeated to fill it. A length before other sets is only their title. */
export function readParts(level: Level, whole: Leaf, reading: Reading): void {
  const { clauses, at, items } = level
  const next = clauses[at + 1]!
  const last = partsEnd(clauses, at + 1)
  // A sentence may go on to other steps, so the longest run of clauses that adds up is taken.
  for (let end = Math.min(last, at + 1 + MOST_PARTS); end > at + 1; end--) {
    if (end < last && ['slash', 'none'].includes(clauses[end]!.link)) continue
    const spelled = spelledOut(
      whole,
      reading.itemsOf(next.group ?? clauses.slice(at + 1, end), level.count),
      reading.context,
    )
    if (!spelled) continue
    items.push(...spelled.map((item) => ({ ...item, stage: whole.stage })))
    if (next.group) describe(lastEfforts(items), next.words)
    level.at = end - 1
    return
  }
  const isSwim = reading.context.sport === 'swim'
  if (next.group && !next.group.some(isCounted) && (isSwim || next.group.length === 1)) {
    const [aside] = leavesOf(reading.itemsOf(next.group, level.count))
    items.push(whole)
    // "4 x 15 min @ 220W (5 min @ 130W)"
    if (aside?.size.measure === 'sec' && level.count > 1 && intensityOf(aside.words)?.target)
      items.push({ ...aside, isBreak: true })
    else remark([whole], next)
    level.at++
    return
  }
  const hasSets = clauses
    .slice(at + 1)
    .some((each) => isCounted(each) || each.section || each.countsAfter.length > 0)
  if (level.count > 1 || next.link === 'as' || !hasSets)
    throw new Unread(across(whole.clause, clauses[last - 1]!), 'doesn’t add up. Its parts must fill it.')
}
