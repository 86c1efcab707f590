import { stepSeconds } from '../../../library'
import type { Target, Zone } from '../../../records'
import { hasUse } from '../clauses'
import type { Clause, Word } from '../clauses'
import type { Context } from '../context'
import type { Intensity } from '../intensities'
import type { Size } from './sizes'

export type Stage = 'warmup' | 'main' | 'cooldown'

interface Placed {
  clause: Clause
  /** Where the text puts it. `likelyWarmup` stands under a warm-up heading that nothing ends. */
  stage?: Stage | 'likelyWarmup'
}

/** One step, before its kind is known. */
export interface Leaf extends Placed {
  size: Size
  words: Word[]
  isBreak: boolean
  /** It is the first step of a repeat. */
  leadsSet?: boolean
  /** It is what is left of a longer step around its efforts, and so easy unless it says otherwise. */
  isFiller?: boolean
  /** It is the rest that the effort before it leaves of this many seconds. */
  sendOffSec?: number
}

export interface Block extends Placed {
  count: number
  items: Item[]
  /** Its rounds make up one effort, as in an over-under block, and take no break between them. */
  isOneEffort?: boolean
}
export type Item = Leaf | Block

export const isBlock = (item: Item): item is Block => 'items' in item

export function leavesOf(items: Item[], into: Leaf[] = []): Leaf[] {
  for (const item of items) {
    if (isBlock(item)) leavesOf(item.items, into)
    else into.push(item)
  }
  return into
}

/** The most exact of a step's words. Of two that are as exact, the harder counts: "easy to moderate" is moderate. */
export function intensityOf(words: Word[]): Intensity | undefined {
  let best: Intensity | undefined
  for (const { intensity } of words) {
    if (!intensity || (intensity.zone === undefined && !intensity.goalPace)) continue
    if (!best || (intensity.exactness - best.exactness || (intensity.zone ?? 0) - (best.zone ?? 0)) > 0)
      best = intensity
  }
  return best
}

/** Said to be easy, in words or as zone 1 or 2. Typed watts and paces don't count, as they suit one athlete only. */
export function isEasy({ words }: Pick<Clause, 'words'>): boolean {
  const intensity = intensityOf(words)
  if (intensity?.target) return hasUse({ words }, 'gentle', 'walk')
  return (intensity?.zone ?? 5) <= 2 && (intensity?.use !== 'preparation' || hasUse({ words }, 'gentle'))
}

/** A typed target under this share of a harder one is easy. */
const EASY_SHARE = { power: 0.76, pace: 0.84, swimPace: 0.88, rpe: 0 }

/** Easy in words, or by a typed figure that is far below that of one of `others`. */
export function isEasyBeside(leaf: Leaf, others: Leaf[]): boolean {
  const target = intensityOf(leaf.words)?.target
  if (!target) return isEasy(leaf)
  const speed = ({ type, low, high }: Target): number => (type === 'power' ? low + high : 1 / (low + high))
  const targets = others.flatMap(({ words }) => intensityOf(words)?.target ?? [])
  return isEasy(leaf) || targets.some((other) => speed(target) < EASY_SHARE[target.type] * speed(other))
}

export function secondsOf(item: Item, context: Context): number {
  if (isBlock(item)) return item.count * item.items.reduce((sum, each) => sum + secondsOf(each, context), 0)
  const zone: Zone = intensityOf(item.words)?.zone ?? (item.isBreak ? 1 : 4)
  const step = { kind: 'work' as const, label: '', zone, [item.size.measure]: item.size.value }
  return stepSeconds(step, context.sport, context.profile)
}

/** The items' length in one measure. What is written in the other is converted at the athlete's pace. */
export function lengthOf(items: Item[], measure: Size['measure'], context: Context): number {
  return items.reduce((sum, item) => sum + itemLength(item, measure, context), 0)
}

function itemLength(item: Item, measure: Size['measure'], context: Context): number {
  if (isBlock(item)) return item.count * lengthOf(item.items, measure, context)
  if (item.size.measure === measure) return item.size.value
  if (measure === 'sec') return secondsOf(item, context)
  const isStill =
    item.isBreak && (context.sport === 'swim' || item.words.some(({ intensity }) => intensity?.isStill))
  return isStill ? 0 : item.size.value / secondsOf({ ...item, size: { measure, value: 1 } }, context)
}

/** A copy of an item that can be changed on its own. */
export function copyOf<Each extends Item>(item: Each): Each {
  return isBlock(item) ? { ...item, items: item.items.map(copyOf) } : { ...item, words: [...item.words] }
}
