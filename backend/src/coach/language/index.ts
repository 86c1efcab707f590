import { splitClauses } from './clauses'
import type { Clause } from './clauses'
import { normalise } from './normalise'
import { findQuantities } from './quantities'
import type { Quantity } from './quantities'

/** A quantity in its place. */
export interface Mention {
  quantity: Quantity
  clause: Clause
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

export function parseMessage(typed: string): Message {
  const text = normalise(typed)
  const { skeleton, quantities } = findQuantities(text)
  const clauses = splitClauses(skeleton)
  const mentions: Mention[] = []
  for (const clause of clauses) {
    for (const { index, 0: kind } of clause.text.matchAll(/[A-Z]+/g)) {
      const quantity = quantities[mentions.length]
      const before = clause.text.slice(Math.max(0, index - REACH), index).trim()
      const after = clause.text.slice(index + kind.length, index + REACH).trim()
      if (quantity) mentions.push({ quantity, clause, before, after })
    }
  }
  return { text: text.trim(), skeleton: skeleton.trim(), clauses, mentions }
}
