import { hasUse } from './clauses'
import { Unread } from './context'
import { intensityOf, isBlock, isEasy } from './sets/items'
import type { Item, Leaf } from './sets/items'

const isLoneStep = (item: Item): item is Leaf =>
  !isBlock(item) && !item.isBreak && item.stage !== 'warmup' && item.stage !== 'cooldown'

/** After a set, or a ladder of another measure, a length that nothing describes is a step only as a distance that plainly stands on its own. */
function trailsSet({ clause, size, words, isFiller }: Leaf, before: Item[]): boolean {
  const isSet = (item: Item): boolean =>
    isBlock(item) || (isLoneStep(item) && item.size.measure !== size.measure && !isEasy(item))
  if (isFiller || !before.some(isSet) || words.some((word) => word.intensity)) return false
  if (clause.link === 'then' || clause.link === 'plus') return false
  return size.measure !== 'm' || clause.link === 'none' || clause.words.length > 0
}

/** Beside a set, a bare "19:00" may be a time of day or a split, a bare "30/30" only its name, and "4h" the whole ride. */
function isLooseTime({ clause, size, words, isFiller }: Leaf, items: Item[]): boolean {
  const isDoubtful =
    clause.amount?.unit === 'clock' || (size.measure === 'sec' && (size.value < 60 || size.value >= 3600))
  const next = items[items.findIndex((item) => item.clause === clause) + 1]
  const isJoined = [clause.link, next?.clause.link].some((link) => link === 'then' || link === 'plus')
  return isDoubtful && !isFiller && !isJoined && !intensityOf(words) && items.some(isBlock)
}

/** All that has a length in "hill reps, 2 min jog". */
const isOnlyRecovery = (leaf: Leaf): boolean =>
  leaf.clause.from > 0 &&
  hasUse(leaf, 'gentle', 'walk') &&
  leaf.size.value < (leaf.size.measure === 'sec' ? 300 : 401)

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
    if (items.length === 1 && isOnlyRecovery(leaf))
      throw new Unread(leaf.clause, 'follows no effort with a length, as in 8 x 400.')
    if (isUncounted) throw new Unread(leaf.clause, 'needs a number of repetitions, as in 8 x 400.')
    if (trailsSet(leaf, items.slice(0, items.indexOf(leaf))) || isLooseTime(leaf, items))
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
