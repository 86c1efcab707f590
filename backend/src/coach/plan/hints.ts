import type { Day, Sport } from '@coach/engine/records'
import { daysNamedIn } from '../language/dates'
import { anywhere } from '../language/pattern'
import { isAboutPlan } from '../situation'
import type { Situation } from '../situation'
import { nearestFirst, REPORTS } from './parts'
import type { Part, Request } from './parts'

/** How the athlete pointed at a session: "Sunday's long run", "the intervals", "it". */
export interface SessionHint {
  /** The days on which to look for it. With none, that is today, or any day if it has a sport or a kind. */
  days: Day[]
  sport: Sport | null
  /** A word of its name or kind. */
  kind: string | null
}

const SPORTS: [RegExp, Sport][] = [
  [anywhere('swim|swimming|pool|lane'), 'swim'],
  [anywhere('bike|ride|cycle|cycling|turbo|brick'), 'bike'],
  [anywhere('strength|gym|weights'), 'strength'],
  [anywhere('mobility|yoga|stretching'), 'mobility'],
  [anywhere('run|jog|running'), 'run'],
]
const KIND =
  /\b(?:(long|easy|recovery|hard|speed|track)(?= (?:run|ride|bike|swim|jog|session|workout|work|thing|day)\b)|(?<=\b(?:go|run|ride) )(long)|(tempo|threshold|hill|climb|fartlek|stride|drill|test|brick|interval)s?)\b/
/** What a session is to become is not what it is now. */
const WISHED = /\b(?:(?:to|for|be|with|want|do|DAY|it) an?|something) \w+(?: (?:run|ride|swim|jog|spin)\b)?/g

export function hintIn(text: string, days: Day[]): SessionHint {
  const words = text.replace(WISHED, '')
  const [, ...kinds] = KIND.exec(words) ?? []
  return {
    days,
    sport: SPORTS.find(([names]) => names.test(words))?.[1] ?? null,
    kind: kinds.find(Boolean) ?? null,
  }
}

export const isBlank = ({ days, sport, kind }: SessionHint): boolean => days.length === 0 && !sport && !kind

/** A follow-up such as "make it shorter" means the session of the message before. */
export function orEarlier(hint: SessionHint, situation: Situation): SessionHint {
  if (!isBlank(hint) || !isAboutPlan(situation)) return hint
  const { text } = situation.previous()
  const [first] = daysNamedIn(text, situation.today)
  return hintIn(text, first && first.form !== 'week' ? first.days : [])
}

/** The session that a request is about: by its own words, or else by the nearest that name one. */
export function hintFor({ part, span }: Request, parts: Part[], situation: Situation): SessionHint {
  const own = hintIn(part.text, [])
  const isOwnDay = part.spans.some((each) => each === span)
  if (isOwnDay || own.kind) return { ...own, days: isOwnDay && span ? span.days : [] }
  const around = nearestFirst(parts, parts.indexOf(part)).filter(({ text }) => !REPORTS.test(text))
  const named = [own, ...around.map(({ text }) => hintIn(text, []))].find((hint) => !isBlank(hint))
  return orEarlier({ ...(named ?? own), days: span?.days ?? [] }, situation)
}
