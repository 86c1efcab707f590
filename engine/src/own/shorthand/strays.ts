import { Unread } from './context'
import { intensityOf, isBlock } from './sets/items'
import type { Item, Leaf } from './sets/items'

const isLoneStep = (item: Item): item is Leaf =>
  !isBlock(item) && !item.isBreak && item.stage !== 'warmup' && item.stage !== 'cooldown'

/** After a set, a length that nothing describes is a step only as a distance that plainly stands on its own. */
function trailsSet({ clause, size, words }: Leaf, before: Item[]): boolean {
  if (!before.some(isBlock) || words.some((word) => word.intensity)) return false
  if (clause.link === 'then' || clause.link === 'plus') return false
  return size.measure !== 'm' || clause.link === 'none' || clause.words.length > 0
}

/** A length in a sentence about something else, as in "meet 10 minutes early". */
function isProse({ clause: { words } }: Leaf, isInLadder: boolean): boolean {
  const unknown = words.filter((word) => word.isUnknown).length
  const known = words.filter((word) => word.intensity).length
  return unknown > (intensityOf(words) ? 2 * known + 1 : isInLadder ? 1 : 0)
}

/** Refuses a length that would become a step only because nothing else claimed it. */
export function checkStrays(items: Item[]): void {
  const lone = items.filter(isLoneStep)
  const isUncounted = !items.some(isBlock) && lone.every(({ clause }) => clause.isPlural)
  const isLadder =
    items.length > 1 &&
    !items.some(isBlock) &&
    lone.every(({ size }) => size.measure === lone[0]!.size.measure)
  for (const leaf of lone) {
    if (isUncounted) throw new Unread(leaf.clause, 'needs a number of repetitions, as in 8 x 400.')
    if (trailsSet(leaf, items.slice(0, items.indexOf(leaf))))
      throw new Unread(
        leaf.clause,
        'could be an effort, a recovery or a target. Add a word such as “fast” or “jog”.',
      )
    if (!leaf.clause.section && isProse(leaf, isLadder))
      throw new Unread(
        leaf.clause,
        'doesn’t read as a step. Give a length and how hard it is, as in 20 min easy.',
      )
  }
}
