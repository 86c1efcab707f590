import type { Message } from '../language'
import { FEASIBILITY } from '../language/clauses'
import type { Clause } from '../language/clauses'
import type { Situation } from '../situation'
import * as cue from './cues'
import type { Reading } from './readings'
import type { Judged } from './roles'
import type { Direction } from './changes'

export type Suggestion = 'safe' | 'likely' | 'stretch' | 'forecast'

export type GoalIntent =
  | { kind: 'setTarget' | 'assess' | 'confirmTarget'; sec: number }
  | { kind: 'chooseTarget'; options: number[] }
  | { kind: 'badTarget'; message: string }
  | { kind: 'askTarget'; direction: Direction | null }
  | { kind: 'takeSuggestion'; which: Suggestion }
  | { kind: 'clearTarget' | 'suggest' | 'showTarget' | 'keep' | 'undo' | 'repeatOffer' }

function intentOf(reading: Reading, kind: 'setTarget' | 'assess' | 'confirmTarget'): GoalIntent {
  if (reading.kind === 'time') return { kind, sec: reading.sec }
  return reading.kind === 'doubtful'
    ? { kind: 'chooseTarget', options: reading.options }
    : { kind: 'badTarget', message: reading.message }
}

const secOf = ({ reading }: Judged): number | null => (reading.kind === 'time' ? reading.sec : null)

/** Of several wanted times: a later one that corrects, else the most plainly asked for, else the last. */
function chosen(wanted: Judged[], message: Message, situation: Situation): Judged | undefined {
  const changes = wanted.filter(({ isChange }) => isChange)
  // In "10 minutes faster than 3:50" the 3:50 is where the change starts from.
  const isBase = (item: Judged): boolean =>
    !item.isChange &&
    !/\bto(?: a| sub)?$/.test(item.mention.before) &&
    changes.some(({ mention }) => mention.clause === item.mention.clause)
  const readable = wanted.filter((item) => secOf(item) !== null && !isBase(item))
  const fresh = readable.filter((item) => Math.abs((secOf(item) ?? 0) - (situation.targetSec ?? 0)) > 0)
  const pool = [fresh, readable, wanted].find((items) => items.length > 0) ?? []
  return pool.reduce<Judged | undefined>((best, item) => {
    if (!best) return item
    const [from, to] = [best, item].map(({ mention }) => message.clauses.indexOf(mention.clause)) as [
      number,
      number,
    ]
    const between = message.clauses.slice(from + 1, to + 1).map(({ opener, text }) => opener + text)
    if (
      cue.CORRECTION.test(
        from === to ? (item.mention.before.split('TIME').at(-1) ?? '') : between.join(' '),
      ) &&
      item.weight !== 1.5
    )
      return item
    const isPace = ({ reading, isChange }: Judged): boolean =>
      isChange || (reading.kind === 'time' && reading.per !== undefined)
    // A time that is stated beats one that is worked out: "3:45, so about 5:20 a km".
    if (isPace(item) !== isPace(best) && Math.abs((secOf(item) ?? 0) / (secOf(best) ?? 1) - 1) < 0.02)
      return isPace(item) ? best : item
    return item.weight >= best.weight ? item : best
  }, undefined)
}

function clausesAfter({ mention }: Judged, message: Message): Clause[] {
  return message.clauses.slice(message.clauses.indexOf(mention.clause) + 1)
}

const cancels = ({ text, mood }: Clause): boolean => mood !== 'question' && cue.CANCEL.test(text)
const isAffirmed = ({ text, mood }: Clause): boolean =>
  mood !== 'question' && !cue.NEGATED.test(text) && !/TIME|PACE/.test(text)

function wantedIntent(best: Judged, judged: Judged[], message: Message): GoalIntent {
  const later = clausesAfter(best, message)
  if (later.some(cancels) || /\b(?:not yet|joking|kidding|jk|never mind)\b/.test(best.mention.after))
    return { kind: 'keep' }
  if (/\b(?:to|is|be) minus$/.test(best.mention.before))
    return { kind: 'badTarget', message: 'A time can’t be negative.' }
  const rival = judged.find(
    (item) =>
      item !== best &&
      item.mention.clause === best.mention.clause &&
      [item, best].some(({ mention }) => /\b(?:TIME|PACE) or(?: maybe| sub| even| a)*$/.test(mention.before)),
  )
  const options = [rival, best].flatMap((item) => (item && secOf(item)) ?? [])
  if (options.length === 2 && !cue.CORRECTION.test(best.mention.before))
    return { kind: 'chooseTarget', options: options.sort((a, b) => a - b) }
  const doubts = later.some(
    ({ mood, text }) =>
      mood !== 'plain' && (FEASIBILITY.test(text) || /\b(?:what|how|should i|can i do)\b/.test(text)),
  )
  const insists =
    best.weight >= 3 || later.some((clause) => isAffirmed(clause) && cue.ACCEPT.test(clause.text))
  return intentOf(best.reading, doubts && !insists ? 'assess' : 'setTarget')
}

/** "My watch says 3:38, make that my goal": a time from earlier in the message, taken up by a later clause. */
function takenUp(judged: Judged[], message: Message): GoalIntent | null {
  for (const item of judged.toReversed()) {
    const sec = secOf(item)
    if (sec === null || !['asked', 'unclear', 'past', 'others', 'fact'].includes(item.role)) continue
    const rest = { ...item.mention.clause, text: item.mention.after }
    const later = [rest, ...clausesAfter(item, message)].filter(isAffirmed)
    if (later.some(cancels)) return null
    const isCandidate = item.role === 'asked' || item.role === 'unclear'
    const isMine = (text: string): boolean => !cue.SOMEONE_ELSE.test(text)
    if (
      later.some(
        ({ text }) =>
          isMine(text) &&
          /\b(?:beat|break|(?:under|below|faster than|better than)) (?:that|it|him|her)\b(?! by)/.test(text),
      )
    ) {
      if (later.some(({ text }) => cue.WISH.test(text) || cue.GOAL_NOUN.test(text)))
        return { kind: 'setTarget', sec: sec - 1 }
    }
    const adopts = ({ text }: Clause): boolean =>
      isMine(text) && (cue.TAKE_THAT.test(text) || (isCandidate && cue.ACCEPT.test(text)))
    if (later.some(adopts)) return { kind: 'setTarget', sec }
  }
  return null
}

/** What a message's times ask of the target, or null where none of them is about it. */
export function timedIntent(judged: Judged[], message: Message, situation: Situation): GoalIntent | null {
  const withRole = (role: Judged['role']): Judged[] => judged.filter((item) => item.role === role)
  const best = chosen(withRole('wanted'), message, situation)
  if (best) return wantedIntent(best, judged, message)
  const taken = takenUp(
    judged.filter(
      (item) =>
        item.role !== 'past' ||
        !/\b(?:parkrun|DISTANCE|half)\b/.test(item.mention.clause.text) ||
        secOf(item) !== null,
    ),
    message,
  )
  if (taken) return taken
  const asked = withRole('asked').findLast((item) => secOf(item) !== null)
  if (asked) return intentOf(asked.reading, 'assess')
  const unreadable = withRole('asked').find(
    ({ reading, mention }) => reading.kind === 'unreadable' && mention.quantity.kind === 'TIME',
  )
  if (unreadable) return intentOf(unreadable.reading, 'assess')
  const unclear = withRole('unclear').findLast((item) => secOf(item) !== null)
  return unclear ? intentOf(unclear.reading, 'confirmTarget') : null
}
