import { splitClauses } from './clauses'
import type { Clause } from './clauses'
import { normalise } from './normalise'
import { findQuantities } from './quantities'
import type { Duration, Quantity } from './readers'

/** A quantity in its place. */
export interface Mention {
  quantity: Quantity
  clause: Clause
  /** The words of the clause before that one, or none. */
  lead: string
  /** Where it stands in its clause. */
  index: number
  /** The clause's words before it and after it. */
  before: string
  after: string
}

export interface Message {
  /** The normalised words. */
  text: string
  /** The same, with each quantity replaced by its kind: "set my goal to TIME". */
  skeleton: string
  clauses: Clause[]
  mentions: Mention[]
}

/** Cues further away than this many characters say nothing about a quantity, which also bounds the work. */
const REACH = 120

const KIND = /[A-Z]/

export function parseMessage(typed: string): Message {
  const text = normalise(typed)
  const { skeleton, quantities } = findQuantities(text)
  const clauses = splitClauses(skeleton)
  const mentions: Mention[] = []
  for (const [place, clause] of clauses.entries()) {
    if (!KIND.test(clause.text)) continue
    const lead = clauses[place - 1]?.text.slice(-REACH) ?? ''
    for (const { index, 0: kind } of clause.text.matchAll(/[A-Z]+/g)) {
      const quantity = quantities[mentions.length]
      const before = clause.text.slice(Math.max(0, index - REACH), index).trim()
      const after = clause.text.slice(index + kind.length, index + REACH).trim()
      if (quantity) mentions.push({ quantity, clause, lead, index, before, after })
    }
  }
  return { text: text.trim(), skeleton: skeleton.trim(), clauses, mentions }
}

/** Whether a quantity is of a kind that could set a finish time. */
export function isTimed({ quantity: { kind } }: Mention): boolean {
  return kind === 'TIME' || kind === 'PACE' || kind === 'SPEED' || kind === 'PERCENT'
}

/** A quantity's clause, as far as its cues reach. */
export function nearby({ clause, index }: Mention): string {
  return clause.text.slice(Math.max(0, index - REACH), index + REACH)
}

export function hasForm({ quantity }: Mention, form: Duration['form']): boolean {
  return quantity.kind === 'TIME' && quantity.form === form
}
