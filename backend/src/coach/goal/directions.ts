import { anywhere, upTo } from '../language/pattern'

export type Direction = 'faster' | 'slower'
type Rules = [RegExp, Direction][]

const DEMANDING =
  'fast|quick|hard|ambitious|aggressive|optimistic|tough|tight|challenging|demanding|punchy|spicy|much|low'
const MODEST = `slow|easy|soft|conservative|cautious|relaxed|generous|safe|realistic|comfortable|gentle|forgiving|
  lenient|modest|achievable|manageable|high`

/** In order of strength, so that "too fast" is slower and "back off" is not "off". */
const SAID: Rules = [
  [anywhere('[A-Z]+ (?:faster|quicker)'), 'faster'],
  [anywhere('[A-Z]+ slower'), 'slower'],
  [anywhere(`(?:too|less) (?:${DEMANDING})|more (?:${MODEST})`), 'slower'],
  [anywhere(`(?:too|less) (?:${MODEST})|more (?:${DEMANDING})`), 'faster'],
  [anywhere('slower|easier|softer|gentler|safer|worse'), 'slower'],
  [anywhere('faster|quicker|sooner|earlier|(?<!train |work |try )harder|tougher|tighter|speedier'), 'faster'],
]

const STANDARD = '(?:my|the) (?:ambitions?|bar|expectations|sights)'

const DONE: Rules = [
  [
    anywhere(`(?:lower|drop|reduce) ${STANDARD}|tone ${upTo(3)}down|downgrade|delay|let ${upTo(2)}out`),
    'slower',
  ],
  [
    anywhere(
      `(?:raise|up|increase) ${STANDARD}|(?:step|ramp|crank) ${upTo(2)}up|upgrade|accelerate|bring ${upTo(2)}in`,
    ),
    'faster',
  ],
  [
    anywhere(`slow|slowing|ease|easing|relax|loosen|soften|pad|extend|lengthen|slacken|buffer|cushion|slack|leeway|
      breathing|wiggle|margin|(?:back|backing)(?: \\w+){0,3} off|(?:push|move)(?: \\w+){0,3} out|
      (?:push|dial|scale|move|set|put|pull|knock|wind|rein|walk|roll)(?: \\w+){0,3} back`),
    'slower',
  ],
  [
    anywhere(`off|shave|shaving|knock|cut|cutting|trim|chop|slash|lop|subtract|deduct|minus|reduce|decrease|lower|drop|
      tighten|sharpen|improve|better|speed|quicken|shorten|shorter|remove|lose|less|fewer|beat|under|below|ahead|
      forward|away|toughen|get rid|pull`),
    'faster',
  ],
  [
    anywhere(
      'add|adding|plus|increase|raise|longer|later|higher|tack|onto|give(?= .*(?:goal|target))|allow|above|behind|extra|(?:TIME|PERCENT) on',
    ),
    'slower',
  ],
]

/** "Up" and "down" are the clock's unless the athlete says faster or slower somewhere. */
const HINTED: Rules = [
  [anywhere('down|take(?= .* from)|in me'), 'faster'],
  [anywhere('up(?! for)|(?:TIME|PERCENT) over|bump'), 'slower'],
]

const firstIn = (rules: Rules, text: string): Direction | null =>
  rules.find(([words]) => words.test(text))?.[1] ?? null

/** The direction that is said in so many words: "slower", "too ambitious". */
export const directionSaidIn = (text: string): Direction | null => firstIn(SAID, text)

/** The way that a change goes, by its own clause first and then by the rest of its message. */
export function directionIn(clause: string, message = clause): Direction | null {
  return firstIn(SAID, clause) ?? firstIn(DONE, clause) ?? firstIn(SAID, message) ?? firstIn(HINTED, clause)
}
