import type { Clause, Word } from '../clauses'
import type { Context } from '../context'
import { intensityOf } from './items'
import type { Item, Leaf } from './items'
import type { Outline } from './stages'
import type { Habits } from './units'

/** What holds for the whole text. */
export interface Reading extends Outline {
  context: Context
  habits: Habits
  /** Reads the clauses inside a repeat or a pair of brackets, which are done `count` times. */
  itemsOf: (clauses: Clause[], count: number) => Item[]
}

/** The clauses of one level of nesting, the place of the one being read, and the items so far. */
export interface Level {
  clauses: Clause[]
  at: number
  items: Item[]
  /** How often this level is done. */
  count: number
  /** Its clauses stand in brackets beside a step, as in "8 x 400 (90s)". */
  isAside?: boolean
}

export const timesDone = ({ countsAfter }: Clause, { count }: Level): number =>
  countsAfter.reduce((product, each) => product * each.count, count)

/** Gives words to the efforts that have no intensity of their own. A mere remark goes to all. */
export function describe(efforts: Leaf[], words: Word[]): void {
  const lacking = efforts.filter((effort) => !intensityOf(effort.words))
  for (const effort of lacking.length > 0 || intensityOf(words) ? lacking : efforts)
    effort.words.push(...words)
}

/** Keeps a clause in the efforts' labels, without reading it. */
export function remark(efforts: Leaf[], { from, to }: Clause): void {
  for (const effort of efforts) effort.words.push({ from, to })
}
