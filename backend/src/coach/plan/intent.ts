import { isTriathlon } from '@coach/engine/records'
import type { Judged } from '../goal/judged'
import type { Message } from '../language'
import { daysNamedIn } from '../language/dates'
import type { NamedDays } from '../language/dates'
import { anywhere, atStart, oneOf } from '../language/pattern'
import { isAboutPlan } from '../situation'
import type { Situation } from '../situation'
import { daysOffIn, travelIn } from './absences'
import type { Absence } from './absences'
import * as cue from './cues'
import { hintFor, hintIn, orEarlier } from './hints'
import type { SessionHint } from './hints'
import { lengthIn } from './lengths'
import type { Length } from './lengths'
import { moveIntent } from './moves'
import type { MoveIntent } from './moves'
import { partsOf, REPORTS, requestsIn } from './parts'
import type { Part } from './parts'

export type PlanIntent =
  | Absence
  | MoveIntent
  | { kind: 'resize'; hint: SessionHint; length: Length; isWholeDay: boolean }
  | { kind: 'easier' | 'session' | 'skip'; hint: SessionHint }

/** A message, with its days found. */
interface Dated {
  message: Message
  named: NamedDays[]
  parts: Part[]
}

function dated(message: Message, { today }: Situation): Dated {
  const named = daysNamedIn(message.text, today)
  return { message, named, parts: partsOf(message.text, named, today) }
}

const SESSION = anywhere(`${cue.SESSION_WORDS}|train`)

/** A wish to make a session shorter, longer or easier, or to leave it out. */
function sessionChange(
  { message, parts }: Dated,
  judged: Judged[],
  isOfSession: boolean,
  situation: Situation,
): PlanIntent | null {
  const hintAt = (words: RegExp): SessionHint | null => {
    const request = requestsIn(parts, words).findLast(({ part }) => !REPORTS.test(part.text))
    return request ? hintFor(request, parts, situation) : null
  }
  const says = (words: RegExp): boolean => words.test(message.skeleton)
  const { length, isLimit } = lengthIn(judged, situation)
  const sized = length && hintAt(cue.LENGTH)
  const isWholeDay = sized !== null && isLimit && !sized.kind && !sized.sport
  if (sized && (isOfSession || isWholeDay)) return { kind: 'resize', hint: sized, length, isWholeDay }
  const eased = (isOfSession || says(/\bsomething\b/)) && hintAt(cue.EASIER)
  if (eased) return { kind: 'easier', hint: eased }
  const shortened = (isOfSession || says(/\btime\b/)) && hintAt(cue.SHORTER)
  if (shortened) return { kind: 'resize', hint: shortened, length: null, isWholeDay: false }
  const skipped = isOfSession && hintAt(cue.SKIP)
  return skipped && (skipped.sport || skipped.kind || says(SESSION) || says(/\b(?:it|that)\b/))
    ? { kind: 'skip', hint: skipped }
    : null
}

function changeIntent(
  said: Dated,
  judged: Judged[],
  isOfSession: boolean,
  situation: Situation,
): PlanIntent | null {
  const { message, named, parts } = said
  const change = sessionChange(said, judged, isOfSession, situation)
  const isSized = change?.kind === 'resize' && change.length !== null
  const move = isOfSession ? moveIntent(message, named, situation) : null
  // "Swap the tempo for an easy run" and "bring it down to 30 minutes" only sound like moves.
  if (move && (move.to ?? move.byDays) && !isSized && change?.kind !== 'easier') return move
  const daysOff = daysOffIn(parts, situation)
  const travel = travelIn(parts, situation.today)
  if (isSized) return (daysOff ? null : travel) ?? change
  if (move && !change) return move
  const lost = isTriathlon(situation.distance) && cue.NO_SUCH_SPORT.exec(message.text)
  if (lost && daysOff?.dates.length === 1) return { kind: 'skip', hint: hintIn(lost[0], daysOff.dates) }
  return daysOff ?? (travel?.dates.length === 0 ? (change ?? travel) : (travel ?? change))
}

const CORRECTS_THE_DAY = new RegExp(
  `^(?:${oneOf('no|sorry|oops|actually|wait|i|meant|mean|make|that|it|how|what|about|on|to|instead|please|then|rather|try|DAY')}(?: |$))*$`,
)

/** "Sorry, I meant Friday", while the card for another day is still open. */
function corrected({ parts }: Dated, situation: Situation): PlanIntent | null {
  const [span, other] = parts.flatMap(({ spans }) => spans)
  const change = situation.offer?.proposedChange
  if (!change || !span || other || !parts.every(({ text }) => CORRECTS_THE_DAY.test(text))) return null
  if (change.type === 'dayOff' || change.type === 'travel') return { kind: change.type, dates: span.days }
  const last = change.type === 'move' ? dated(situation.previous(), situation) : null
  const move = last && moveIntent(last.message, last.named, situation)
  return move && { ...move, to: span.days[0] ?? null, byDays: null, isWeekday: true }
}

const ASKS_WHAT = atStart(
  'what(?! about| if)|why|how(?! about| (?:do|can) i (?:move|swap|shorten|skip|take))|when|which|is(?! it (?:ok|possible)| there)|explain|tell|show',
)
const NOT_OF_ONE_DAY = anywhere(
  'zone NUMBER(?! (?:run|ride|session|today|tomorrow))|weeks?|race|racing|last|yesterday|did',
)

/** A wish to change a day or a session, or a question about one. */
export function planIntent(message: Message, judged: Judged[], situation: Situation): PlanIntent | null {
  const { skeleton, text, clauses } = message
  const said = dated(message, situation)
  const namesDay = said.named.length > 0
  const namesSession = SESSION.test(skeleton)
  const isOfSession = namesSession || namesDay || /^what is next\b/.test(skeleton) || isAboutPlan(situation)
  const questions = clauses.filter(({ mood }) => mood === 'question')
  // "I can't train on Friday, what should I do?" is a request all the same.
  const onlyAsks = ASKS_WHAT.test(clauses.find((clause) => clause.text)?.text ?? '') && questions.length > 0
  const change =
    corrected(said, situation) ?? (onlyAsks ? null : changeIntent(said, judged, isOfSession, situation))
  if (change || !isOfSession || NOT_OF_ONE_DAY.test(skeleton)) return change
  const isTerse = skeleton.split(' ').length <= 3
  const isAsked = questions.length > 0 || skeleton.endsWith('?') || isTerse
  const isOfPlan =
    namesSession || (isTerse && namesDay) || said.parts.some((part) => cue.ASKS_THE_PLAN.test(part.text))
  return isAsked && isOfPlan
    ? { kind: 'session', hint: orEarlier(hintIn(text, said.named[0]?.days ?? []), situation) }
    : null
}
