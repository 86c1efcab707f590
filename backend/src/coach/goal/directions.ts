import { anywhere, listOf, upTo } from '../language/pattern'

export type Direction = 'faster' | 'slower'
type Rules = [RegExp, Direction][]

const DEMANDING = listOf('demanding')
const MODEST = listOf('modest')

/** In order of strength, so that "too fast" is slower and "back off" is not "off". */
const SAID: Rules = [
  [/[A-Z] (?:faster|quicker)\b/, 'faster'],
  [/[A-Z] slower\b/, 'slower'],
  [anywhere(`(?:too|less) (?:${DEMANDING})|more (?:${MODEST})`), 'slower'],
  [anywhere(`(?:too|less) (?:${MODEST})|more (?:${DEMANDING})`), 'faster'],
  [
    anywhere(
      'slower|easier|softer|gentler|safer|worse|kinder|looser|saner|steadier|slow (?:direction|side|end|way)',
    ),
    'slower',
  ],
  [
    anywhere(`faster|quicker|sooner|earlier|(?<!train |work |try )harder|tougher|tighter|speedier|sharper|bolder|braver|
    fitter|meaner|leaner|spicier|punchier|swifter|(?:fast|quick|sharp) (?:direction|side|end|way)`),
    'faster',
  ],
]

/** These verbs, with their -s, -ed and -ing forms. */
const verbs = (list: string): string => `${listOf(list).replace(/e(?=[|)])/g, 'e?')}(?:s|[a-z]?ed|[a-z]?ing)?`

const STANDARD = '(?:my|the) (?:ambitions?|bar|expectations|sights|stakes|ante)'

const DONE: Rules = [
  [
    anywhere(`(?:lower|drop|reduce) ${STANDARD}|(?:tone|water) ${upTo(3)}down|downgrade|delay|let ${upTo(2)}out|let me off|
      (?:pressure|heat|edge|foot) off|(?:give|giving|hand|handing) (?:up|back|away)|to give|go easy`),
    'slower',
  ],
  [
    anywhere(
      `(?:raise|up|increase) ${STANDARD}|(?:step|ramp|crank) ${upTo(2)}up|upgrade|accelerate|bring ${upTo(2)}in|
      (?:claw|win|wrestle) ${upTo(1)}back|the screw(?!s)|unders(?:old|elling)|sandbag\\w*`,
    ),
    'faster',
  ],
  [
    anywhere(`${verbs('slowingVerbs')}|buffer|cushion|slack|leeway|grace|mercy|headroom|
      breathing|wiggle|margin|contingency|insurance|allowance|(?:back|backing)(?: \\w+){0,3} off|(?:push|move|nudge|go)(?: \\w+){0,3} out(?! of)|stretch(?= (?:my|the|it))|
      (?:push|dial|scale|move|set|put|pull|knock|wind|rein|walk|roll)(?: \\w+){0,3} back`),
    'slower',
  ],
  [
    anywhere(`${verbs('quickeningVerbs')}|
      off|minus|better|shorter|less|fewer|under|below|ahead|forward|away|get rid|gone|(?:(?:shy|short) of|inside) TIME|
      (?:TIME|PERCENT) ${upTo(3)}(?:out of|from) (?:my|the|that|it)`),
    'faster',
  ],
  [
    anywhere(
      'add|adding|added|plus|increase|raise|longer|later|higher|tack|onto|on top|(?:over|past|beyond|outside) TIME|(?:buy|spot) me|give(?= .*(?:goal|target))|allow|above|behind|extra|(?:TIME|PERCENT) on',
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
