import { hasBody, hasUse, isCounted } from '../clauses'
import type { Clause, Word } from '../clauses'
import { across, Unread } from '../context'
import type { Context } from '../context'
import { lastEfforts } from './breaks'
import { intensityOf, isBlock, isEasy, lengthOf } from './items'
import type { Item, Leaf } from './items'
import { remark } from './level'
import type { Level, Reading } from './level'
import { partsEnd, TOTAL_LEEWAY } from './parts'
import { sizeOf } from './sizes'

/** Nobody holds zone 4 this far in training, so the "VO2max" of "VO2max 9 mi with 5 x 1000" names the day. */
const LONG_RUN_M = 11_000

const ownWords = ({ words, size }: Leaf): Word[] =>
  words.filter(
    ({ intensity }) => size.measure !== 'm' || size.value < LONG_RUN_M || (intensity?.zone ?? 0) < 4,
  )

/** The efforts, with what is left of the whole as easy time before them, or around them. */
function within(whole: Leaf, efforts: Item[], isAtEnd: boolean, context: Context): Item[] {
  const { measure, value } = whole.size
  const unit = measure === 'sec' ? 30 : context.sport === 'swim' ? 50 : 100
  const left = value - lengthOf(efforts, measure, context)
  if (left < -TOTAL_LEEWAY * value)
    throw new Unread(across(whole.clause, efforts.at(-1)!.clause), 'holds more than its own length.')
  const easy = (amount: number): Leaf[] =>
    amount < unit / 2
      ? []
      : [
          {
            ...whole,
            isFiller: true,
            words: ownWords(whole),
            size: { measure, value: Math.round(amount / 10) * 10 },
          },
        ]
  if (isAtEnd) return [...easy(left), ...efforts]
  const [set] = efforts
  // Repetitions with no break of their own are spread over the whole.
  if (efforts.length === 1 && set && isBlock(set) && set.items.length === 1 && !isBlock(set.items[0]!)) {
    const gap = Math.floor(left / (set.count + 1) / unit) * unit
    return [...easy(left - set.count * gap), { ...set, items: [...set.items, ...easy(gap)] }]
  }
  const before = Math.round(left / 2 / unit) * unit
  return [...easy(before), ...efforts, ...easy(left - before)]
}

/** Whether "with" leads to efforts inside the step before it, and not to its break. */
export function isIncluded(whole: Leaf, next: Clause | undefined): boolean {
  if (!next || !hasBody(next) || next.section || next.isPart) return false
  if (next.link !== 'with') return next.link === 'including'
  const { zone, goalPace } = intensityOf(next.words) ?? {}
  const isEffort = isCounted(next) || goalPace === true || (!next.lead && !next.between && (zone ?? 0) > 2)
  return isEffort && (intensityOf(ownWords(whole))?.zone ?? (isCounted(next) ? 1 : 2)) < (zone ?? 4)
}

/** "8 miles with 5 x 600", "15 min warm-up including 4 strides" */
export function readIncluded(level: Level, whole: Leaf, reading: Reading): void {
  const { clauses, at } = level
  const isWarmUp = whole.stage === 'warmup'
  const sentence = clauses.slice(at + 1, partsEnd(clauses, at + 1, true))
  const stop = sentence.findIndex(
    (each, place) => place > 0 && (each.link === 'then' || (isWarmUp && isCounted(each))),
  )
  const inside = stop < 0 ? sentence : sentence.slice(0, stop)
  const items = within(
    whole,
    reading.itemsOf(inside, 1),
    isWarmUp || hasUse(inside[0]!, 'preparation'),
    reading.context,
  )
  level.items.push(...items.map((item) => ({ ...item, stage: whole.stage })))
  level.at += inside.length
}

/** "last 3 km at MP" is the end of a long step, and a remark on a repetition. False where it is a step like any other. */
export function readPart({ clauses, at, items, count }: Level, { habits, context }: Reading): boolean {
  const clause = clauses[at]!
  const host = items.at(-1)
  if (!host) return !clause.amount
  if (isBlock(host) && isEasy(clause) && (clause.amount?.scale ?? 1) >= 60) return false
  if (
    isBlock(host) ||
    count > 1 ||
    !clause.amount ||
    context.sport === 'swim' ||
    !intensityOf(clause.words)
  ) {
    remark(lastEfforts(items), clause)
    return true
  }
  if (host.isBreak || (intensityOf(host.words)?.zone ?? 2) > 2) return false
  const size = sizeOf(clause, { role: 'effort', count: 1, shared: host.clause.amount }, habits, context)
  items.splice(-1, 1, ...within(host, [{ clause, words: clause.words, isBreak: false, size }], true, context))
  return true
}
