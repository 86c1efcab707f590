import { isEndurance } from '../../records'
import { hasBody, hasUse, isCounted } from './clauses'
import type { Clause } from './clauses'
import type { Context } from './context'
import type { Term } from './grammar'
import { EXACTNESS } from './intensities'

/** A place in the terms. */
export interface Cursor {
  terms: Term[]
  at: number
  /** The indent of the present line. */
  indent: number
  /** The text writes "1 min on, 1 min off", so "off" closes a step and leads none. */
  awaitsOff: boolean
  context: Context
}

/** The first place from `start` on whose term is none of `types`. */
function skipping({ terms }: Cursor, start: number, ...types: Term['type'][]): number {
  let at = start
  while (terms[at] && types.includes(terms[at]!.type)) at++
  return at
}

function isBodyAhead(cursor: Cursor): boolean {
  const next = cursor.terms[skipping(cursor, cursor.at + 1, 'intensity', 'note', 'count')]
  return next?.type === 'amount' || next?.type === 'open'
}

/** The cursor stands after the third or a later length of a list such as "600-400-200". */
function endsLadder({ terms, at }: Cursor): boolean {
  return [1, 2, 3, 4, 5].every((back) => terms[at - back]?.type === (back % 2 ? 'amount' : 'link'))
}

/** "6 x 800 rest 2 min", "8 x 200 fast walk back", "run 3 min walk 1 min" */
function wordsLeadAnother(clause: Clause, cursor: Cursor): boolean {
  const { terms, at } = cursor
  const end = skipping(cursor, at, 'intensity')
  const words = terms.slice(at, end).flatMap((term) => (term.type === 'intensity' ? term.intensity : []))
  if (endsLadder(cursor) && words.some(({ share }) => share !== undefined)) return true
  // In "20 min hard, 10 min spin down" the length is the break's own.
  const isUndescribed = !isCounted(clause) && clause.words.length === 0 && clause.link === 'comma'
  if (words[0]!.share !== undefined) return !isUndescribed
  // In "200 jog @ 10k pace" the pace is the efforts'.
  const isHardPace = words[0]!.exactness >= EXACTNESS.name && (words[0]!.zone ?? 3) > 2 && !words[0]!.target
  if (isHardPace && !isCounted(clause) && hasUse(clause, 'break', 'gentle', 'walk')) return true
  const isEffort =
    isCounted(clause) ||
    endsLadder(cursor) ||
    clause.lead === 'at' ||
    clause.lead === 'in' ||
    clause.words.some(({ intensity }) => !intensity?.use && (intensity?.zone ?? 0) > 2)
  const endsEffort = isEffort && words.every(({ use }) => use !== undefined && use !== 'preparation')
  const next = terms[end]
  const afterNext = terms[end + 1]
  const isOwnBreak = isCounted(clause) || next?.type === 'amount'
  if (endsEffort && isOwnBreak && words.some(({ use }) => use === 'break') && !hasUse(clause, 'break'))
    return words[0]!.use === 'break' || next?.type !== 'amount' || afterNext?.type !== 'intensity'
  if (next?.type !== 'amount' || !isEndurance(cursor.context.sport)) return false
  const isNextBare = !afterNext || !['intensity', 'section', 'lead'].includes(afterNext.type)
  const [first] = clause.words
  const putsWordsFirst = first?.intensity !== undefined && first.from === clause.from && !isCounted(clause)
  return putsWordsFirst
    ? isNextBare || (words.length === 1 && terms[end + 2]?.type === 'amount')
    : endsEffort && isNextBare
}

/** Whether the term at the cursor starts another clause. Words between two lengths go with the first, unless they plainly lead the second. */
export function startsAnother(clause: Clause, cursor: Cursor): boolean {
  const term = cursor.terms[cursor.at]!
  const next = cursor.terms[cursor.at + 1]
  const afterNext = cursor.terms[cursor.at + 2]
  const leadsLength = term.type === 'lead' && next?.type === 'amount'
  if (!hasBody(clause)) {
    const saysEnough = isCounted(clause) || clause.isPart || (clause.isAboutAll && clause.words.length > 0)
    return term.type === 'section' ? clause.section !== undefined : leadsLength && Boolean(saysEnough)
  }
  switch (term.type) {
    case 'amount':
    case 'open':
    case 'part':
    case 'all':
      return true
    case 'count':
      return !term.isAfter && isBodyAhead(cursor)
    case 'section': {
      if (term.section !== 'cooldown') return term.section === 'main' && isBodyAhead(cursor)
      const leadsOn = next?.type === 'amount' || (next?.type === 'link' && next.link === 'colon')
      return leadsOn || isCounted(clause) || clause.section !== undefined
    }
    case 'lead': {
      const closesOn = term.lead === 'on' && afterNext?.type === 'lead' && afterNext.lead === 'off'
      return leadsLength && !closesOn && !(term.lead === 'off' && cursor.awaitsOff)
    }
    case 'intensity':
      return wordsLeadAnother(clause, cursor)
    default:
      return false
  }
}
