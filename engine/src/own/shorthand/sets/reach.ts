import { isEndurance } from '../../../records'
import { hasBody, isBreak, isCounted, isPlain } from '../clauses'
import type { Clause } from '../clauses'
import { across, Unread, USE_BRACKETS } from '../context'
import type { Context } from '../context'
import { isBlock, isEasy } from './items'
import type { Item } from './items'

const isRestful = (clause: Clause): boolean => isBreak(clause) || isEasy(clause) || clause.lead !== undefined
const isLoneEffort = (clause: Clause | undefined): clause is Clause =>
  clause?.amount !== undefined &&
  !isCounted(clause) &&
  clause.countsAfter.length === 0 &&
  !clause.section &&
  !clause.isPart &&
  !isRestful(clause)

/** Under "3 rounds:" come the lines up to a blank line, a heading or a smaller indent. */
function linesReach(clauses: Clause[], at: number): number {
  const heading = clauses[at]!
  const first = clauses[at + 1]!
  const end = clauses.findIndex((clause, place) => {
    if (place <= at + 1) return false
    if (clause.section || clause.between === 'sets') return true
    const isHeading = !hasBody(clause) && isCounted(clause) && clause.indent <= heading.indent
    return (
      clause.lines > 1 ||
      (clause.lines > 0 &&
        (clause.indent < first.indent ||
          isHeading ||
          (clause.link === 'then' && clause.indent <= heading.indent)))
    )
  })
  return end < 0 ? clauses.length : end
}

/** "3 sets of" takes in the rest of its sentence. */
function phraseReach(clauses: Clause[], at: number, { sport }: Context): number {
  let hasBreak = false
  const end = clauses.findIndex((clause, place) => {
    if (place <= at) return false
    const isOwnSet =
      clause.counts[0]?.isSets || (!isEndurance(sport) && isCounted(clause) && hasBody(clauses[at]!))
    const partsSets = [clause, ...(isCounted(clause) ? [] : (clause.group ?? []))].some(
      ({ between }) => between === 'sets',
    )
    if (clause.section || partsSets || clause.lines > 0 || clause.link === 'stop' || isOwnSet) return true
    if (clause.link === 'then' && (hasBreak || isCounted(clause) || isEasy(clause)) && !isBreak(clause))
      return true
    if (hasBreak && isCounted(clause) && clause.link === 'plus') return true
    hasBreak = isRestful(clause)
    return false
  })
  return end < 0 ? clauses.length : end
}

/** "3 x" takes in the next step, and whatever is tied to that by a slash. */
function stepReach(clauses: Clause[], at: number, { sport }: Context): number {
  const first = clauses[at]!
  let end = at + 1
  const isTied = (clause?: Clause): boolean =>
    clause?.amount !== undefined &&
    clause.link === 'slash' &&
    first.link !== 'slash' &&
    !isCounted(clause) &&
    !clause.section
  if (first.group || !isEndurance(sport)) return end
  while (isTied(clauses[end]) && clauses[end]!.between !== 'sets') end++
  const next = clauses[end]
  const after = clauses[end + 1]
  if (end > at + 1 || !isLoneEffort(next) || next.lines > 0) return end
  const isAlike = (next.amount!.unit === 'sec') === (first.amount!.unit === 'sec')
  if (next.link === 'none' && sport !== 'swim' && isAlike && !isPlain(next) && !isPlain(first)) return end + 1
  const isList =
    next.link === 'comma' &&
    isPlain(first) &&
    isAlike &&
    after?.link === 'comma' &&
    isPlain(next) &&
    isLoneEffort(after)
  const mayBelong =
    sport !== 'swim' &&
    !isPlain(next) &&
    ['comma', 'plus'].includes(next.link) &&
    after?.amount &&
    after.lines === 0 &&
    !after.isAboutAll &&
    isBreak(after)
  if (isList || mayBelong) throw new Unread(across(first, after), USE_BRACKETS)
  return end
}

/** Where the repeat that opens at `at` ends. */
export function reachOf(clauses: Clause[], at: number, context: Context): number {
  const first = clauses[at]!
  if (hasBody(first))
    return first.counts[0]!.isSets && !first.group
      ? phraseReach(clauses, at, context)
      : stepReach(clauses, at, context)
  const next = clauses[at + 1]!
  if (next.group && !isCounted(next)) return at + 2
  return next.lines > 0 ? linesReach(clauses, at) : phraseReach(clauses, at, context)
}

/** Where the items start that "x 4" or "repeat 4 times" at `clause` takes in. */
export function reachBack(items: Item[], clause: Clause, isWhole: boolean): number {
  const isAlone = !hasBody(clause) && clause.lines > 0
  let start = items.length - 1
  const last = items[start]!
  const before = items[start - 1]
  const endsLadder =
    last.clause.link === 'comma' && isPlain(clause) && before && !isBlock(before) && isPlain(before.clause)
  if (!isWhole && hasBody(clause) && !isRestful(last.clause) && last.clause.link !== 'slash' && !endsLadder)
    return start
  for (; start > 0; start--) {
    const before = items[start - 1]!
    const { link, lines } = items[start]!.clause
    // "Run hard for 4 minutes. Jog for 2. Do that five times."
    const isOnlyBreak = !hasBody(clause) && items[start] === last && !isBlock(last) && isRestful(last.clause)
    const isCut = isAlone
      ? lines > 1
      : lines > 0 || (link === 'stop' && !isOnlyBreak) || (link === 'then' && !isWhole)
    const isRepeated = isBlock(before) && (before.clause.countsAfter.length > 0 || !hasBody(before.clause))
    if (isCut || before.stage !== last.stage || before.clause.section || isRepeated) break
  }
  // An easy start is the warm-up, unless the repeat would be left with a single step.
  const opener = items[start]!
  return !isBlock(opener) && isEasy(opener) && items.length - start > 2 && start === 0 ? start + 1 : start
}
