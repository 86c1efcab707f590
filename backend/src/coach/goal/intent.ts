import { hasForm } from '../language'
import type { Message } from '../language'
import type { Clause } from '../language/clauses'
import { FEASIBILITY } from '../language/moods'
import { anywhere, atEnd, atStart } from '../language/pattern'
import type { Situation } from '../situation'
import { ACCEPT, BEAT_THAT, CANCEL, TAKE_THAT } from './answerCues'
import { NEGATIVE } from './changes'
import { CORRECTION, GOAL_NOUN, NEGATED, SOMEONE_ELSE, WISH } from './cues'
import type { Direction } from './directions'
import { Weight } from './evidence'
import { apart } from './readings'
import type { Reading } from './readings'
import { secOf, SIDE_ROLES } from './judged'
import type { Judged, Role } from './judged'

export type Suggestion = 'safe' | 'likely' | 'stretch' | 'forecast'

export type GoalIntent =
  | { kind: 'setTarget' | 'assess' | 'confirmTarget'; sec: number }
  | { kind: 'chooseTarget'; options: number[] }
  | { kind: 'badTarget'; message: string }
  | { kind: 'askTarget'; direction: Direction | null }
  | { kind: 'takeSuggestion'; which: Suggestion }
  | { kind: 'clearTarget' | 'keep' | 'undo' | 'repeatOffer' }

function intentOf(reading: Reading, kind: 'setTarget' | 'assess' | 'confirmTarget'): GoalIntent {
  if (reading.kind === 'time') return { kind, sec: reading.sec }
  if (reading.kind === 'doubtful') return { kind: 'chooseTarget', options: reading.options }
  return { kind: 'badTarget', message: reading.message }
}

const placeOf = ({ mention }: Judged, { clauses }: Message): number => clauses.indexOf(mention.clause)
const isWorkedOut = ({ reading, isChange }: Judged): boolean =>
  isChange || (reading.kind === 'time' && reading.per !== undefined)
const SAME_TIME = 0.02
const GIVES_A_REASON = atStart('because|since|which (?:is|was|means|would)')

/** Whether a later wanted time wins over an earlier: it corrects it, or is asked for at least as plainly. */
function outranks(later: Judged, earlier: Judged, message: Message): boolean {
  const between = message.clauses.slice(placeOf(earlier, message) + 1, placeOf(later, message) + 1)
  const link =
    between.map(({ opener, text }) => opener + text).join(' ') ||
    (later.mention.before.split('TIME').at(-1) ?? '')
  if (CORRECTION.test(link) && later.weight !== Weight.mused) return true
  if (between.some(({ text }) => GIVES_A_REASON.test(text)) && later.weight <= Weight.hinted) return false
  // "3:45, so about 5:20 a km" says one time twice, and the one that is stated beats the one worked out.
  const isRestated =
    isWorkedOut(later) !== isWorkedOut(earlier) && apart(secOf(later) ?? 1, secOf(earlier) ?? 1) < SAME_TIME
  return isRestated ? isWorkedOut(earlier) : later.weight >= earlier.weight
}

export function chosen(wanted: Judged[], message: Message, situation: Situation): Judged | undefined {
  // In "10 minutes faster than 3:50" the 3:50 is where the change starts from.
  const isBase = ({ isChange, mention }: Judged): boolean =>
    !isChange &&
    !/\bto(?: a| sub)?$/.test(mention.before) &&
    wanted.some((other) => other.isChange && other.mention.clause === mention.clause)
  const readable = wanted.filter((item) => secOf(item) !== null && !isBase(item))
  const fresh = readable.filter((item) => secOf(item) !== situation.targetSec)
  const [first, ...rest] = [fresh, readable, wanted].find((items) => items.length > 0) ?? []
  return first && rest.reduce((best, item) => (outranks(item, best, message) ? item : best), first)
}

const cancels = ({ text, mood }: Clause): boolean => mood !== 'question' && CANCEL.test(text)
const isAffirmed = ({ text, mood }: Clause): boolean =>
  mood !== 'question' && !NEGATED.test(text) && !/TIME|PACE/.test(text)

const TAKEN_BACK = anywhere('not yet|joking|kidding|jk|never mind|no change')
const SCOFFS = atStart(
  'no (?:chance|way)|as if|in my dreams|not (?:happening|a chance)|impossible|finally$|at last|never$',
)
const AFTER_OR = atEnd('(?:TIME|PACE) or(?: maybe| sub| even| a)*')
const ASKS_FOR_A_VIEW = anywhere(
  '(?:what|how)(?! do i| should i train)|should i(?! train)|can i do|could i|or (?:nay|no)|any (?:hope|point)',
)

function wantedIntent(best: Judged, judged: Judged[], message: Message): GoalIntent {
  const { before, after, clause } = best.mention
  const later = message.clauses.slice(placeOf(best, message) + 1)
  // In "make it 1:23, I wrote 1:32, ignore that", it is the other time that is called off.
  const next = judged[judged.findIndex(({ mention }) => mention === best.mention) + 1]
  const isOtherCancelled = /\bi (?:said|typed|wrote|put)$/.test(next?.mention.before ?? '')
  if ((later.some(cancels) && !isOtherCancelled) || TAKEN_BACK.test(after)) return { kind: 'keep' }
  if (best.weight <= Weight.hinted && later.some(({ text }) => SCOFFS.test(text))) return { kind: 'keep' }
  if (NEGATIVE.test(before)) return { kind: 'badTarget', message: 'A time can’t be negative.' }

  const alongside = judged.filter(({ mention }) => mention.clause === clause)
  const options = alongside.some(({ mention }) => AFTER_OR.test(mention.before))
    ? alongside.flatMap((item) => secOf(item) ?? [])
    : []
  if (options.length > 1 && !CORRECTION.test(before)) return { kind: 'chooseTarget', options }

  const doubts = later.some(
    ({ mood, text }) => mood !== 'plain' && (FEASIBILITY.test(text) || ASKS_FOR_A_VIEW.test(text)),
  )
  const insists =
    best.weight >= Weight.ordered ||
    (GOAL_NOUN.test(clause.text) && !/\bthinking\b/.test(before)) ||
    later.some((each) => isAffirmed(each) && ACCEPT.test(each.text))
  return intentOf(best.reading, doubts && !insists ? 'assess' : 'setTarget')
}

const CLAUSES_IN_REACH = 6

/** "My watch says 3:38, make that my goal": a time from earlier in the message, taken up by later words. */
function takenUp(item: Judged, message: Message): GoalIntent | null {
  const sec = secOf(item)
  if (sec === null || item.role === 'rejected') return null
  const following = [
    { ...item.mention.clause, text: item.mention.after },
    ...message.clauses.slice(placeOf(item, message) + 1).slice(0, CLAUSES_IN_REACH),
  ]
  if (following.some(cancels)) return null
  const later = following.filter((clause) => isAffirmed(clause) && !SOMEONE_ELSE.test(clause.text))
  const says = (pattern: RegExp): boolean => later.some(({ text }) => pattern.test(text))
  const isSideline = SIDE_ROLES.includes(item.role)
  if (isSideline && !says(GOAL_NOUN)) return null
  if (says(BEAT_THAT) && (says(WISH) || says(GOAL_NOUN))) return { kind: 'setTarget', sec }
  const isCandidate = item.role === 'asked' || item.role === 'unclear'
  return says(TAKE_THAT) || (isCandidate && says(ACCEPT)) ? { kind: 'setTarget', sec } : null
}

/** What a message's times ask of the target, or null where none of them is about it. */
export function timedIntent(judged: Judged[], message: Message, situation: Situation): GoalIntent | null {
  const withRole = (role: Role): Judged[] => judged.filter((item) => item.role === role)
  const best = chosen(withRole('wanted'), message, situation)
  if (best) return wantedIntent(best, judged, message)
  const taken = judged.map((item) => takenUp(item, message)).findLast(Boolean)
  if (taken) return taken
  const asked = withRole('asked')
  const question =
    asked.findLast(secOf) ??
    asked.find(({ reading, mention }) => reading.kind === 'unreadable' && hasForm(mention, 'clock'))
  if (question) return intentOf(question.reading, 'assess')
  const unclear = withRole('unclear').findLast(secOf)
  return unclear ? intentOf(unclear.reading, 'confirmTarget') : null
}
