import type { Mention, Message } from '../language'
import { anywhere, atStart, oneOf, upTo } from '../language/pattern'
import { isAboutTarget } from '../situation'
import type { Situation } from '../situation'
import { CORRECTION, ENDS_IN_TO, HEDGE } from './cues'
import { isLikelyFinish, readAsChange, readAsFinish } from './readings'
import type { Reading } from './readings'

export type Direction = 'faster' | 'slower'

const DEMANDING =
  'fast|quick|hard|ambitious|aggressive|optimistic|tough|tight|challenging|demanding|punchy|spicy|much|low'
const MODEST =
  'slow|easy|soft|conservative|cautious|relaxed|generous|safe|realistic|comfortable|gentle|forgiving|lenient|modest|achievable|manageable|high'

/** In order of strength: "slow it down" is slower, though "down" alone is faster. */
const DIRECTIONS: [RegExp, Direction][] = [
  [anywhere(`(?:too|less) (?:${DEMANDING})|more (?:${MODEST})`), 'slower'],
  [anywhere(`(?:too|less) (?:${MODEST})|more (?:${DEMANDING})`), 'faster'],
  [anywhere('slower|easier|softer|gentler|safer|worse'), 'slower'],
  [anywhere('faster|quicker|sooner|earlier|harder|tougher|tighter|better|speedier'), 'faster'],
  [
    anywhere(`slow|slowing|ease|easing|relax|loosen|soften|pad|extend|lengthen|slacken|buffer|cushion|slack|leeway|breathing|
      wiggle|margin|(?:back|backing)(?: \\w+){0,3} off|(?:push|dial|scale|move|set|put|pull|knock|wind|rein)(?: \\w+){0,3} back|
      (?:push|move)(?: \\w+){0,3} out`),
    'slower',
  ],
  [
    anywhere(`off|shave|shaving|knock|cut|cutting|trim|chop|slash|lop|subtract|deduct|minus|reduce|decrease|lower|drop|tighten|
      sharpen|improve|speed|quicken|shorten|shorter|remove|lose|less|fewer|beat|under|below|ahead|forward|away|toughen`),
    'faster',
  ],
  [
    anywhere('add|adding|plus|increase|raise|longer|later|higher|tack|onto|give|allow|over|above|behind'),
    'slower',
  ],
  [anywhere('down|take(?= .* from)'), 'faster'],
  [anywhere('up(?! for)|(?:TIME|PERCENT) on|bump'), 'slower'],
]
/** "Another 5 minutes" goes the way that the last change went, and otherwise adds time. */
const MORE = anywhere('more|extra|another|additional|further')

export function directionIn(text: string): Direction | null {
  return DIRECTIONS.find(([pattern]) => pattern.test(text))?.[1] ?? null
}

const CHANGE_BEFORE = new RegExp(
  `\\b${oneOf(`by|another|extra|additional|further|add|adding|add on|plus|minus|shave|shaving|knock|trim|chop|subtract|deduct|lop|
    tack on|(?:take|cut|knock|shave|trim|chop|slash) off`)}${HEDGE}$`,
)
const CHANGE_AFTER =
  atStart(`(?:or so )?(?:faster|quicker|slower|off(?! the)|off the (?:goal|target|time|finish|current|race|total|top)|
  less|more(?! like| realistic)|longer|sooner|earlier|later|extra|lower|higher|harder|easier|too|(?:under|below|over|inside) (?:TIME|my|the|that)|better than)`)
const COMPARED_WITH = atStart(`${upTo(2)}(?:than|off|from|under|below|inside|over|on|onto|to)\\b`)
const UNKNOWN_BASE = anywhere('pb|best|last (?:year|time|race|marathon|half)|previous|record|friend|him|her')

/** No real change of mind moves a finish time by more than this share. */
const LARGEST_CHANGE = 0.4

function lastChange(situation: Situation): { direction: Direction | null; hadAmount: boolean } {
  if (!isAboutTarget(situation)) return { direction: null, hadAmount: false }
  const { skeleton, mentions } = situation.previous()
  const amounts = mentions.filter(({ quantity }) => /TIME|PERCENT|PACE/.test(quantity.kind))
  if (amounts.some((mention) => isLikelyFinish(readAsFinish(mention, situation), situation)))
    return { direction: null, hadAmount: false }
  return {
    direction: directionIn(skeleton) ?? (MORE.test(skeleton) ? 'slower' : null),
    hadAmount: amounts.length > 0,
  }
}

/** Whether a quantity is an amount to change a time by, as opposed to a time. */
export function isChange(
  mention: Mention,
  asFinish: Reading,
  message: Message,
  situation: Situation,
): boolean {
  const { before, after, quantity } = mention
  if (quantity.kind === 'PERCENT') return true
  const amount = readAsChange(mention, situation.usualSec, situation)
  if (amount === null || amount > situation.usualSec * LARGEST_CHANGE) return false
  if (CHANGE_AFTER.test(after)) return true
  if (CHANGE_BEFORE.test(before)) return !/\b(?:to|is|be) minus$/.test(before)
  if (
    isLikelyFinish(asFinish, situation) ||
    ENDS_IN_TO.test(before) ||
    /\b(?:sub|under|break|in)$/.test(before)
  )
    return false
  if (asFinish.kind === 'time' && quantity.kind === 'TIME' && quantity.form === 'clock') return false
  return (
    directionIn(message.skeleton) !== null ||
    MORE.test(mention.clause.text) ||
    lastChange(situation).direction !== null
  )
}

export type Changed = { sec: number } | { options: number[] } | { missing: 'base' }

function baseOf(mention: Mention, message: Message, situation: Situation): number | null {
  const { after, clause } = mention
  const finishes = message.mentions.flatMap((other) => {
    const reading =
      other === mention || other.quantity.kind !== 'TIME' ? null : readAsFinish(other, situation)
    return reading?.kind === 'time' && isLikelyFinish(reading, situation) ? [{ other, sec: reading.sec }] : []
  })
  const inClause = finishes.find(({ other }) => other.clause === clause)
  if (inClause) return inClause.sec
  const isOwnGoal =
    /\b(?:my|the|current|original) (?:goal|target)\b/.test(clause.text) &&
    !/\bthan (?:that|this)\b/.test(after)
  if (/\b(?:forecast|prediction|predicted)\b/.test(clause.text)) return situation.forecastSec
  const refersBack = /\b(?:that|it)\b/.test(clause.text) && !isOwnGoal
  if (UNKNOWN_BASE.test(clause.text) && (COMPARED_WITH.test(after) || /\bbeat\b/.test(clause.text)))
    return finishes.at(-1)?.sec ?? null
  if (refersBack && finishes.length > 0) return finishes.at(-1)?.sec ?? null
  const own = situation.targetSec ?? situation.usualSec
  if (situation.discussedSec === null || /\b(?:current|original)\b/.test(clause.text)) return own
  if (MORE.test(clause.text) || /\b(?:than|to|off|from|on) (?:that|this)\b/.test(after))
    return situation.discussedSec
  const corrects =
    lastChange(situation).hadAmount &&
    (CORRECTION.test(message.skeleton) || !directionIn(clause.text) || /\bonly\b/.test(clause.text))
  return corrects || (isOwnGoal && !situation.offer) ? own : situation.discussedSec
}

/** The finish time after a relative change: from the time named with it, the one under discussion, or the target. */
export function applyChange(mention: Mention, message: Message, situation: Situation): Changed {
  const baseSec = baseOf(mention, message, situation)
  const amount = baseSec && readAsChange(mention, baseSec, situation)
  if (!baseSec || !amount) return { missing: 'base' }
  const { text } = mention.clause
  const [faster, slower] = [Math.round(baseSec - amount), Math.round(baseSec + amount)]
  const isExtra = /\b(?:extra|need|give|allow)\b/.test(text) && MORE.test(text)
  const direction =
    directionIn(text) ??
    (isExtra ? 'slower' : null) ??
    directionIn(message.skeleton) ??
    lastChange(situation).direction ??
    (MORE.test(text) ? 'slower' : null)
  return direction ? { sec: direction === 'faster' ? faster : slower } : { options: [faster, slower] }
}

/** "Sorry, I meant slower": the last change, the other way. */
export function reversedChange(direction: Direction, situation: Situation): number | null {
  const last = lastChange(situation)
  const { discussedSec, targetSec } = situation
  const isReversal =
    last.hadAmount && last.direction !== direction && discussedSec !== null && targetSec !== null
  return isReversal ? 2 * targetSec - discussedSec : null
}
