import { isPlain } from '../clauses'
import type { Clause } from '../clauses'
import type { Context } from '../context'
import type { Intensity } from '../intensities'
import { copyOf, isBlock, isEasy, leavesOf, secondsOf } from './items'
import type { Item, Leaf } from './items'

/** No cool-down is this short, and no recovery after a short effort longer. */
const USUAL_RECOVERY_SEC = 330
const FULL_RECOVERY_SEC = 180

const isRestful = (item: Item | undefined): boolean =>
  item !== undefined && !isBlock(item) && (item.isBreak || (!item.leadsSet && isEasy(item)))
const endsInBreak = (items: Item[]): boolean => isRestful(items.at(-1)) && items.length > 1

/** Bare lengths in a row, as in "1k, 2k, 1k at 10k pace". With no break between them they would be one effort. */
const areRungs = (items: Item[]): boolean =>
  items.length > 2 &&
  items.every(
    (item, at) => !isBlock(item) && !item.isBreak && (isPlain(item.clause) || at === items.length - 1),
  )

/** The efforts that a remark at the end speaks of: the last repeat, or the last run of single efforts. */
export function lastEfforts(items: Item[], about?: Clause): Leaf[] {
  if (about?.isAboutAll)
    return leavesOf(items.filter(({ stage }) => stage === items.at(-1)!.stage)).filter(
      (leaf) => !isRestful(leaf) && !isEasy(leaf),
    )
  const end = items.findLastIndex((item) => isBlock(item) || !item.isBreak)
  const last = items[end]
  if (!last) return []
  if (isBlock(last)) return leavesOf([last]).filter((leaf) => !isRestful(leaf))
  const isOther = (item: Item): boolean =>
    isBlock(item) || item.stage !== last.stage || (isEasy(item) && !item.isBreak)
  const start = items.findLastIndex((item, at) => at < end && isOther(item)) + 1
  return (items.slice(start, end + 1) as Leaf[]).filter((leaf) => !leaf.isBreak)
}

/** Puts a break after each of `efforts` that has none. */
export function afterEach(items: Item[], efforts: Leaf[], make: (effort: Leaf) => Leaf): void {
  for (let at = items.length - 1; at >= 0; at--) {
    const item = items[at]!
    if (isBlock(item) && !item.isOneEffort) afterEach(item.items, efforts, make)
    else if (efforts.includes(leavesOf([item])[0]!) && !isRestful(items[at + 1]))
      items.splice(at + 1, 0, { ...make(leavesOf([item])[0]!), stage: item.stage })
  }
}

function betweenSets(items: Item[], rest: Leaf): void {
  const last = items.at(-1)!
  const sets = items.filter((item) => item.stage === last.stage && !isRestful(item))
  const isNested =
    isBlock(last) && (last.items.some(isBlock) || last.items.filter((item) => !isRestful(item)).length > 1)
  if (isBlock(last) && isNested && endsInBreak(last.items)) last.items.splice(-1, 1, rest)
  else if (isBlock(last) && (isNested || sets.length < 2)) last.items.push(rest)
  else if (sets.length < 2) items.push(rest)
  else
    for (const set of sets.slice(0, -1))
      items.splice(items.indexOf(set) + 1, 0, { ...copyOf(rest), stage: last.stage })
}

/** The innermost repeat at the end that has no break yet. */
function lackingBreak(items: Item[]): Item[] | undefined {
  const last = items.at(-1)
  if (!last || !isBlock(last) || last.isOneEffort) return undefined
  return lackingBreak(last.items) ?? (endsInBreak(last.items) ? undefined : last.items)
}

/** In "4 x 400, 4 x 200, 90s rest" the first set needs the break too. */
function shareBack(items: Item[], rest: Leaf): void {
  const isOnSameLine = (at: number): boolean =>
    items[at + 1]!.clause.lines === 0 && items[at]!.stage === items.at(-1)!.stage
  for (let at = items.length - 2; at >= 0 && isOnSameLine(at); at--) {
    const earlier = lackingBreak(items.slice(at, at + 1))
    if (!earlier) return
    earlier.push(copyOf(rest))
  }
}

/** Gives a break to the repetitions or sets that it belongs to. The last word on a ladder is about every rung. */
export function addBreak(items: Item[], rest: Leaf, isLast: boolean): void {
  const last = items.at(-1)
  const { between, lines, link } = rest.clause
  if (!last) return void items.push(rest)
  if (between === 'sets') return betweenSets(items, rest)
  const efforts = lastEfforts(items, rest.clause)
  const isUnbroken = !isBlock(last) && !items.some((item) => !isBlock(item) && item.isBreak)
  const isLadder =
    isUnbroken && efforts.length > 1 && efforts.slice(1).every(({ clause }) => clause.lines === 0)
  const lacking = lackingBreak(items)
  const hasRungs = isLadder || areRungs(lacking ?? [])
  if (between === 'reps' || rest.clause.isAboutAll || (hasRungs && lines === 0 && isLast)) {
    if (isBlock(last) && !lacking) return void items.push(rest)
    afterEach(items, efforts, () => copyOf(rest))
    return shareBack(items, rest)
  }
  const home = link === 'then' || link === 'plus' || lines > 1 ? undefined : lacking
  ;(home ?? items).push({ ...rest, stage: last.stage })
  if (home) shareBack(items, rest)
}

/** An easy step straight after a repeat with no break is that repeat's recovery, unless it is far too long for one. */
export function isRecoveryOf(items: Item[], easy: Leaf, context: Context): boolean {
  const { link, lines, section } = easy.clause
  const home = lackingBreak(items)
  if (link === 'with' && !section && items.length > 0) return true
  if (section || lines > 0 || link === 'then' || link === 'plus' || link === 'stop') return false
  if (!home)
    return (
      context.sport !== 'swim' &&
      areRungs(lastEfforts(items)) &&
      !isRestful(items.at(-1)) &&
      secondsOf(easy, context) < 5 * 60
    )
  const workSec = home.reduce((sum, item) => sum + secondsOf(item, context), 0)
  if (context.sport === 'swim' && easy.size.measure === 'm')
    return link !== 'comma' && secondsOf(easy, context) <= 1.5 * workSec
  return link !== 'comma' || secondsOf(easy, context) <= Math.max(0.6 * workSec, USUAL_RECOVERY_SEC)
}

/** "walk back" and "equal recovery" take their length from the effort, and "full recovery" has its own. */
export function addUnsizedBreak(
  items: Item[],
  clause: Clause,
  { share, isTimed }: Intensity,
  context: Context,
): void {
  const sizeAfter = (effort: Leaf): Leaf['size'] => {
    const { measure, value } = effort.size
    if (!share) return { measure: 'sec', value: FULL_RECOVERY_SEC }
    if (measure !== 'm') return { ...effort.size, value: Math.round(value * share) }
    return isTimed
      ? { measure: 'sec', value: Math.ceil((secondsOf(effort, context) * share) / 5) * 5 }
      : { ...effort.size, value: Math.round(value * Math.min(1, share)) }
  }
  afterEach(items, lastEfforts(items, clause), (effort) => ({
    clause,
    words: clause.words,
    isBreak: true,
    size: sizeAfter(effort),
  }))
}
