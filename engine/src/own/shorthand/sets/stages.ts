import { hasBody, isCounted, isPlain } from '../clauses'
import type { Clause, Word } from '../clauses'
import { isEasy } from './items'
import type { Item } from './items'
import { tidied } from './tidy'

export interface Outline {
  clauses: Clause[]
  /** Where each clause stands, by the headings and the marks "wu" and "cd". */
  stages: Map<Clause, Item['stage']>
  /** What a heading such as "CSS set:" says about the efforts under it. */
  headings: Map<Clause, Word[]>
}

/** How far a warm-up heading reaches where no "main set" ends it: over its line, or over its indented or spaced block. */
function warmUpEnd(clauses: Clause[], at: number): number {
  const heading = clauses[at]!
  const next = clauses[at + 1]
  const isBlock = !hasBody(heading) && next !== undefined && next.lines > 0
  const endsIt = (clause: Clause): boolean =>
    isBlock
      ? clause.lines > 1 || (clause.lines > 0 && clause.indent < next.indent)
      : clause.lines > 0 || (clause.link === 'stop' && ['colon', 'with'].includes(next?.link ?? ''))
  const end = clauses.findIndex((clause, place) => place > at + (isBlock ? 1 : 0) && endsIt(clause))
  return end < 0 ? at + 1 : end
}

/** A mark on its own belongs to a neighbour: "Warm-up: 400", "10 min easy - warm up". But "warm up, 6 x 800" gives it no length. */
function isBesideWarmUpMark(clauses: Clause[], at: number): boolean {
  const before = clauses[at - 1]
  const clause = clauses[at]!
  const next = clauses[at + 1]
  const isMark = (each?: Clause): boolean => each?.section === 'warmup' && !hasBody(each)
  if ((isMark(next) || (next?.section === 'warmup' && next.lead)) && next!.lines === 0 && !isCounted(clause))
    return true
  if (!isMark(before) || clause.section) return false
  const opensLadder = next !== undefined && hasBody(next) && isPlain(next) && !isCounted(next)
  const isGentle = !isCounted(clause) && (isEasy(clause) || (isPlain(clause) && !opensLadder))
  return clause.link === 'colon' || clause.link === 'with' || isGentle
}

function stagesOf(clauses: Clause[]): Outline['stages'] {
  const stages: Outline['stages'] = new Map()
  const mainAt = clauses.findIndex(({ section }) => section === 'main')
  let stage: Item['stage']
  let likelyEnd = 0
  clauses.forEach((clause, at) => {
    const { section, opensSection } = clause
    if (section === 'main' || (section === 'cooldown' && (opensSection || at > 0))) stage = section
    if (section === 'warmup' && opensSection) likelyEnd = warmUpEnd(clauses, at)
    const precedesMain = at < mainAt && clauses[mainAt]!.opensSection
    if (section === 'warmup' || precedesMain || isBesideWarmUpMark(clauses, at)) stages.set(clause, 'warmup')
    else stages.set(clause, stage ?? (at < likelyEnd ? 'likelyWarmup' : undefined))
  })
  return stages
}

function headingsOf(clauses: Clause[]): Outline['headings'] {
  const headings: Outline['headings'] = new Map()
  let words: Word[] = []
  clauses.forEach((clause, at) => {
    const next = clauses[at + 1]
    const hasColon = next?.link === 'colon'
    const isHeading =
      !hasBody(clause) && next && (hasColon || at === 0 || (clause.lines > 0 && next.lines > 0))
    // "Easy jog" on a line of its own is a step without a length.
    if (isHeading && (!clause.section || clause.section === 'main'))
      words = isEasy(clause) && !hasColon ? [] : clause.words
    headings.set(clause, words)
  })
  return headings
}

export function outlineOf(written: Clause[]): Outline {
  const clauses = tidied(written)
  return { clauses, stages: stagesOf(clauses), headings: headingsOf(clauses) }
}
