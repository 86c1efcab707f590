import { isEndurance } from '../../records'
import { hasUse } from './clauses'
import type { Context } from './context'
import { intensityOf, isBlock, isEasyBeside, leavesOf, secondsOf } from './sets/items'
import type { Item, Leaf, Stage } from './sets/items'

const RANK = { break: 0, walk: 1, gentle: 2, easy: 3, preparation: 4, effort: 5 }

function rankOf(leaf: Leaf, all: Leaf[]): number {
  const intensity = intensityOf(leaf.words)
  if (leaf.isBreak) return RANK.break
  if (hasUse(leaf, 'walk')) return RANK.walk
  if (leaf.isFiller) return RANK.gentle
  if (leaf.leadsSet && (intensity?.zone !== 1 || intensity.target) && !hasUse(leaf, 'gentle', 'preparation'))
    return RANK.effort
  if (isEasyBeside(leaf, all)) return intensity?.zone === 1 && !intensity.target ? RANK.gentle : RANK.easy
  const isPushed = intensity !== undefined && intensity.use !== 'preparation' && (intensity.zone ?? 3) > 2
  return hasUse(leaf, 'preparation') && !isPushed ? RANK.preparation : RANK.effort
}

export interface Kinds {
  stages: Stage[]
  work: Set<Leaf>
}

/**
 * Finds the main set: the hardest kind of step outside the warm-up and cool-down that the text names. What is easier
 * becomes the warm-up before it, a recovery within it and the cool-down after it.
 */
export function kindsOf(items: Item[], isProgression: boolean, context: Context): Kinds {
  const all = leavesOf(items)
  const leaves = items.map((item) => leavesOf([item]))
  const ranks = leaves.map((list) => Math.max(...list.map((leaf) => rankOf(leaf, all))))
  const seconds = items.map((item) => secondsOf(item, context))
  const lastWarmUp = items.findLastIndex(({ stage }) => stage === 'warmup')
  const isOpen = items.map(({ stage }, at) => at > lastWarmUp && stage !== 'cooldown')
  const secondsAt = (rank: number, counts: (item: Item) => boolean): number =>
    items.reduce(
      (sum, item, at) => sum + (isOpen[at] && ranks[at] === rank && counts(item) ? seconds[at]! : 0),
      0,
    )
  const top = Math.max(RANK.walk, ...ranks.filter((_, at) => isOpen[at]))
  const isLikely = ({ stage }: Item): boolean => stage === 'likelyWarmup'
  const likelyIsWarmUp = secondsAt(top, isLikely) < secondsAt(top, (item) => !isLikely(item))
  const topSec = secondsAt(top, () => true)

  const work = new Set<Leaf>()
  const holdsWork = items.map((item, at) => {
    const rank = ranks[at]!
    if (!isOpen[at] || (isLikely(item) && likelyIsWarmUp) || rank === RANK.break) return false
    const isNamed = item.stage === 'main' && rank > RANK.gentle && (isBlock(item) || seconds[at]! >= topSec)
    const isDrill =
      rank === RANK.preparation && (work.size > 0 || item.stage === 'main' || seconds[at]! >= topSec)
    const isRung =
      isProgression &&
      rank === RANK.easy &&
      !isBlock(item) &&
      leaves
        .slice(at)
        .flat()
        .some((leaf) => rankOf(leaf, all) === top && intensityOf(leaf.words)) &&
      !items.some(isBlock)
    if (rank < top && !isNamed && !isDrill && !isRung && isEndurance(context.sport)) return false
    for (const leaf of leaves[at]!) if (rankOf(leaf, all) >= Math.min(rank, RANK.preparation)) work.add(leaf)
    return true
  })
  const first = holdsWork.indexOf(true)
  const last = holdsWork.lastIndexOf(true)
  const stages = items.map((item, at): Stage => {
    if (at < first) return 'warmup'
    const isLastBreak = at === last + 1 && ranks[at] === RANK.break && item.stage !== 'cooldown'
    return at <= last || isLastBreak ? 'main' : 'cooldown'
  })
  return { stages, work }
}
