import { isEndurance, LONGEST_SHORTHAND } from '../../records'
import type { Step } from '../../records'
import { sizeFault } from '../limits'
import { hasUse } from './clauses'
import { clausesOf } from './cut'
import { Unread } from './context'
import type { Context, Span } from './context'
import { intensityOf, isBlock, leavesOf, secondsOf } from './sets/items'
import type { Item } from './sets/items'
import { kindsOf } from './kinds'
import { setsOf } from './sets'
import { stepsOf } from './steps'
import { checkStrays } from './strays'
import { termsOf } from './terms'
import { tokensOf } from './tokens'

export type { Context as ShorthandContext }

export type Shorthand = { ok: true; steps: Step[] } | { ok: false; message: string; part: Span | null }

const LONGEST_QUOTE = 60
const QUESTION = /^\s*(?:what|how|why|when|where|which|should|can|does|is)\b(?! about)[^.?:\n]*\?\s*$/i
const refused = (message: string, part: Span | null = null): Shorthand => ({ ok: false, message, part })

/** "1:30 easy" on its own is an hour and a half. */
function inHours([only, other]: Item[]): void {
  if (!only || other || isBlock(only) || only.clause.amount?.unit !== 'clock') return
  if (only.size.value < 7 * 60 && (intensityOf(only.words)?.zone ?? 2) < 4) only.size.value *= 60
}

/** "Recovery jog 5 km" on its own is the session, and no break. */
function asRecoverySession([only, other]: Item[], context: Context): void {
  if (only && !other && !isBlock(only) && hasUse(only, 'gentle') && secondsOf(only, context) >= 10 * 60)
    only.isBreak = false
}

function read(text: string, context: Context): Step[] {
  const terms = termsOf(tokensOf(text, context.sport), context)
  const items = setsOf(clausesOf(terms, context), context)
  if (isEndurance(context.sport)) checkStrays(items)
  inHours(items)
  asRecoverySession(items, context)
  const kinds = kindsOf(items, /progress/i.test(text), context)
  if (kinds.work.size > 0) return stepsOf(items, kinds, text, context)
  const reason =
    leavesOf(items).length > 0
      ? 'has no main set.'
      : 'has no step with a length, such as 6 x 800 or 30 min easy.'
  throw new Unread({ from: 0, to: text.length }, reason)
}

/** Reads a session as athletes write it. What has no reading, or more than one, is named and never guessed. */
export function readShorthand(text: string, context: Context): Shorthand {
  if (text.length > LONGEST_SHORTHAND)
    return refused(`A session can have ${LONGEST_SHORTHAND} characters at most.`)
  if (QUESTION.test(text))
    return refused('That is a question. Type a session, such as 6 x 800 or 30 min easy.')
  if (text.trim() === '') return refused('Type the session first.')
  try {
    const steps = read(text, context)
    const fault = sizeFault(steps, context.sport)
    return fault ? refused(fault) : { ok: true, steps }
  } catch (error) {
    if (!(error instanceof Unread)) throw error
    const part = text.slice(error.span.from, error.span.to).replace(/\s+/g, ' ').trim()
    return refused(
      `“${part.length > LONGEST_QUOTE ? `${part.slice(0, LONGEST_QUOTE)}…` : part}” ${error.message}`,
      error.span,
    )
  }
}
