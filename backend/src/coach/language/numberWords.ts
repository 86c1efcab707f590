import { TENS, UNDER_TWENTY } from '@coach/engine/units'
import { readData } from '../data'
import { rewrite, rewritesOf } from './pattern'

const SMALL = ['zero', ...UNDER_TWENTY]
const VALUES = new Map([
  ...SMALL.map((word, value) => [word, value] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
])

const ONES = SMALL.slice(1, 10).join('|')
const NUMBER_WORD = new RegExp(`\\b(?:(${TENS.join('|')})(?: (${ONES}))?|(${SMALL.join('|')}))\\b`, 'g')
const A_NUMBER_FOLLOWS = `(?= (?:hours|and a half|oh |${[...TENS, ...SMALL.slice(10)].join('|')}))`

/** Dictation writes "to hours" and "sub for". These are numbers only where nothing else would make sense. */
const SOUND_ALIKES = readData<{ heard: Record<string, string> }>('spelling.yaml').heard
const SOUND_ALIKE = new RegExp(
  `\\b(?:${Object.keys(SOUND_ALIKES).join('|')})\\b(?:${[
    `${A_NUMBER_FOLLOWS}(?<=\\b(?:to|sub|under|break|in|of) \\w+|\\b(?:goal|target)(?: is)? (?:won|free|ate))`,
    '(?= hours)(?<=\\b(?:to|for|sub|under|break|in|is|of|be|it) \\w+)',
    '(?<=\\bsub \\w+)',
  ].join('|')})`,
  'g',
)

const BEFORE_DIGITS = rewritesOf('beforeDigits')
const AFTER_DIGITS = rewritesOf('afterDigits')

const HUNDREDS = /\b(?:a|([1-9])) hundred(?:(?: and)? (\d\d?)\b)?/g
const MENTIONS_A_NUMBER = /\d|hours|minutes|percent/

/** "three forty five" becomes "3 45", and "an hour and a quarter" "1.25 hours". */
export function withDigits(text: string): string {
  const digits = rewrite(
    text.replace(SOUND_ALIKE, (heard) => SOUND_ALIKES[heard] ?? heard),
    BEFORE_DIGITS,
  )
    .replace(NUMBER_WORD, (_, tens = '', ones = '', small = '') =>
      String((VALUES.get(tens) ?? 0) + (VALUES.get(ones) ?? 0) + (VALUES.get(small) ?? 0)),
    )
    .replace(HUNDREDS, (_, hundreds = '1', rest = '0') => String(hundreds * 100 + Number(rest)))
  return MENTIONS_A_NUMBER.test(digits) ? rewrite(digits, AFTER_DIGITS) : digits
}
