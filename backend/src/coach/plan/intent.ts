import type { Day, Sport } from '@coach/engine/records'
import type { Judged } from '../goal/judged'
import { nearest, secondsOf } from '../goal/readings'
import { WORKOUT_WORDS } from '../goal/sideTopics'
import { hasForm } from '../language'
import type { Message } from '../language'
import { daysNamedIn, spanNamedIn } from '../language/dates'
import { anywhere, atStart, upTo } from '../language/pattern'
import type { Situation } from '../situation'
import * as cue from './cues'

/** How the athlete pointed at a session: "Sunday's long run", "the intervals", "it". */
export interface SessionHint {
  day: Day | null
  sport: Sport | null
  /** A word of its name or kind. */
  kind: string | null
}

export type Length = { minutes: number } | { byMinutes: number } | null

export type PlanIntent =
  | { kind: 'dayOff' | 'travel'; dates: Day[] }
  | { kind: 'move'; hint: SessionHint; to: Day | null; isTimeOfDay: boolean }
  | { kind: 'resize'; hint: SessionHint; length: Length; isWholeDay: boolean }
  | { kind: 'easier' | 'session' | 'skip'; hint: SessionHint }

const SPORT_WORDS: [RegExp, Sport][] = [
  [/\bswim(?:ming)?\b/, 'swim'],
  [/\b(?:bike|ride|cycle|cycling|turbo|brick)\b/, 'bike'],
  [/\b(?:strength|gym|weights)\b/, 'strength'],
  [/\b(?:mobility|yoga|stretching)\b/, 'mobility'],
  [/\b(?:run|jog|running)\b/, 'run'],
]
const KIND =
  /\b(long|easy|recovery|tempo|threshold|hill|fartlek|strides|test|brick|interval|hard|speed|track)s?\b(?! (?:is|will|does))/
const SESSION = anywhere(`${WORKOUT_WORDS}|run|ride|swim|training|train`)

function hintIn(text: string, day: Day | null): SessionHint {
  const sport = SPORT_WORDS.find(([words]) => words.test(text))?.[1] ?? null
  return {
    day,
    sport,
    kind:
      KIND.exec(text.replace(/\b(?:too|how|to an?|for an?|be an?|take it|go|something) \w+/g, ''))?.[1] ??
      null,
  }
}

/** A follow-up such as "make it shorter" means the session of the message before. */
function hintOf({ text }: Message, situation: Situation): SessionHint {
  const firstDay = (words: string): Day | null => daysNamedIn(words, situation.today)[0]?.days[0] ?? null
  const own = hintIn(text, firstDay(text))
  if (own.day || own.kind || own.sport || !situation.topic?.startsWith('plan')) return own
  return hintIn(situation.previous().text, firstDay(situation.previous().text))
}

const USUAL_SESSION_SEC = 3600

function lengthOf(judged: Judged[], { skeleton }: Message): Length {
  const lengths = judged.filter(
    ({ role, mention }) =>
      (role === 'training' || hasForm(mention, 'units')) && !/\b(?:of|than|from|not)$/.test(mention.before),
  )
  const { quantity, before, after } = lengths.at(-1)?.mention ?? {}
  if (quantity?.kind !== 'TIME' || /\b(?:slept|sleep|week|weekly)\b/.test(skeleton)) return null
  const minutes = Math.round((nearest(secondsOf(quantity), USUAL_SESSION_SEC) ?? 0) / 60)
  const isChange =
    /\b(?:by|add|extra|another)$/.test(before ?? '') ||
    /^(?:shorter|longer|off|less|more|extra|from)\b/.test(after ?? '')
  return isChange ? { byMinutes: cue.LONGER.test(skeleton) ? minutes : -minutes } : { minutes }
}

function moveIntent(message: Message, judged: Judged[], situation: Situation): PlanIntent {
  const named = daysNamedIn(message.text.replace(/(?<=day) this week\b/, ''), situation.today)
  const isDestination = ({ lead }: (typeof named)[number]): boolean =>
    /\b(?:to|until|till|for|onto|with) (?:the )?$/.test(lead)
  const isOnly =
    named.length === 1 && (/\binstead\b|\bput\b/.test(message.text) || !cue.MOVE.test(message.text))
  const to = named.findLast(isDestination) ?? (named.length > 1 || isOnly ? named.at(-1) : undefined)
  const from = named.find((each) => each !== to)?.days[0] ?? null
  const own = hintIn(message.text, from)
  const refersBack = !from && !own.kind && !own.sport
  const hint = refersBack ? hintOf({ ...message, text: '' }, situation) : own
  const isTimeOfDay =
    !to && (judged.length > 0 || /OCLOCK|\b(?:morning|evening|afternoon|lunchtime)\b/.test(message.skeleton))
  return { kind: 'move', hint, to: to?.days[0] ?? null, isTimeOfDay }
}

const ASKS_WHAT = atStart('what|why|how|when|which|is|explain|tell|show')
const REPORTS = anywhere('ran|did|rode|swam|was|took|went')
const NOT_OF_ONE_DAY = anywhere('weeks?|race|racing|last|yesterday|did')
const DECLINES = anywhere(
  `(?:do not|never|no need to|not want to) ${upTo(2)}(?:move|cancel|skip|shorten|change|day off|rest day)`,
)

function changeIntent(
  message: Message,
  judged: Judged[],
  isOfSession: boolean,
  situation: Situation,
): PlanIntent | null {
  const { skeleton, text } = message
  const says = (pattern: RegExp): boolean => pattern.test(skeleton)
  const hint = hintOf(message, situation)
  const length = lengthOf(judged, message)
  const isReport = judged.some(({ role }) => role === 'past') || says(REPORTS)
  if (says(cue.TRAVEL) && !says(cue.DAY_OFF) && !isReport)
    return { kind: 'travel', dates: spanNamedIn(text, situation.today) }
  const isOfLength = /\b(?:shorter|minutes|hours)\b/.test(text)
  if (says(cue.MOVE) && isOfSession && !says(cue.EASIER) && !isOfLength)
    return moveIntent(message, judged, situation)
  const isWholeDay = says(/\b(?:only|have|got)\b/) && !hint.kind && !hint.sport
  if (length && (isOfSession || isWholeDay) && !isReport) return { kind: 'resize', hint, length, isWholeDay }
  if (says(cue.DAY_OFF)) {
    const dates = spanNamedIn(text, situation.today)
    return { kind: 'dayOff', dates: dates.length > 0 ? dates : [hint.day ?? situation.today] }
  }
  if (says(cue.EASIER) && (isOfSession || says(/\bsomething\b/)) && !says(/\bwas\b/))
    return { kind: 'easier', hint }
  if (says(cue.SHORTER) && (isOfSession || says(/\btime\b/)))
    return { kind: 'resize', hint, length: null, isWholeDay: false }
  if (says(cue.SKIP) && isOfSession) return { kind: 'skip', hint }
  if (isReport) return null
  const dates = spanNamedIn(text, situation.today)
  if (says(cue.RULES_OUT) && dates.length > 0) return { kind: 'dayOff', dates }
  const asksToMove = says(cue.TO_ANOTHER_DAY) && says(cue.ASKS_FOR_IT) && !says(cue.NOT_A_MOVE)
  return asksToMove ? moveIntent(message, judged, situation) : null
}

/** A wish to change a day or a session, or a question about one. */
export function planIntent(message: Message, judged: Judged[], situation: Situation): PlanIntent | null {
  const { skeleton, text, clauses } = message
  if (DECLINES.test(skeleton)) return null
  const namesDay = daysNamedIn(text, situation.today).length > 0
  const isOfSession =
    SESSION.test(skeleton) ||
    /^what is next\b/.test(skeleton) ||
    namesDay ||
    Boolean(situation.topic?.startsWith('plan'))
  const questions = clauses.filter(({ mood }) => mood === 'question')
  const asksWhat = questions.some((clause) => ASKS_WHAT.test(clause.text))
  const change = asksWhat ? null : changeIntent(message, judged, isOfSession, situation)
  if (change || !isOfSession || NOT_OF_ONE_DAY.test(skeleton)) return change
  const isTerse = skeleton.split(' ').length <= 3
  const isAsked = questions.length > 0 || skeleton.endsWith('?') || isTerse
  const isOfPlan = SESSION.test(skeleton) || cue.ASKS_THE_PLAN.test(skeleton) || (isTerse && namesDay)
  return isAsked && isOfPlan ? { kind: 'session', hint: hintOf(message, situation) } : null
}
