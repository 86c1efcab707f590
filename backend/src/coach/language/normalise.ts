import { withDigits } from './numberWords'
import { rewrite, rewritesOf } from './pattern'
import type { Rewrite } from './pattern'
import { MONTH, TH } from './readers'
import { standardWords } from './spelling'

const SYMBOLS = rewritesOf('symbols', 'gu')
const CONTRACTIONS = rewritesOf('contractions')

const TYPED_WEEKDAY = '(?:mon|tue|wed|thu|fri|sat|sun)(?:s|r|rs|[a-z]*day)?'

/** The dash in "Mon-Fri", "16th-18th" and "Feb 18-19". */
const DAY_RANGE = new RegExp(
  `- ?(?:${[
    `(?=${TYPED_WEEKDAY}\\b(?! is| works))(?<=\\b${TYPED_WEEKDAY} ?- ?)`,
    `(?=\\d\\d?(?:${TH}| ${MONTH})\\b)(?<=\\d(?:${TH}| ${MONTH})? ?- ?)`,
    `(?=(?:${MONTH} )?\\d\\d?\\b(?![:.]\\d))(?<=\\b${MONTH} \\d\\d?${TH}? ?- ?)`,
  ].join('|')})`,
  'g',
)

const NUMERALS: Rewrite[] = [
  [/\b(\d{4})-(\d\d)-(\d\d)\b/g, ' $1_$2_$3 '],
  [DAY_RANGE, ' to '],
  ...rewritesOf('numerals'),
]

const BEFORE_WORDS = [...SYMBOLS, ...CONTRACTIONS, ...NUMERALS]

const TOKEN = /\d{4}_\d\d_\d\d|\d+(?::\d+){1,3}|\d+(?:\.\d+)?|[a-z]+|[.!?\n]+|[,;()/-]/g

function standardMark(token: string): string {
  const first = token.charAt(0)
  if ('.!?\n'.includes(first)) return token.includes('?') ? '?' : token.startsWith('..') ? ',' : '.'
  return ';()-'.includes(first) ? ',' : token
}

const PHRASES = rewritesOf('phrases')
const UNITS = rewritesOf('units')

/**
 * Lower-case standard words, digits and the marks , . ? and /, with one space between and around them.
 * Everything after this works on that one form.
 */
export function normalise(text: string): string {
  const plain = text
    .replace(/½/g, ' 1/2')
    .replace(/¼/g, ' 1/4')
    .replace(/¾/g, ' 3/4')
    .normalize('NFKD')
    .toLowerCase()
  const tokens = rewrite(plain, BEFORE_WORDS).match(TOKEN) ?? []
  const words = ` ${standardWords(tokens.map(standardMark)).join(' ')} `
  return rewrite(withDigits(rewrite(words, PHRASES)), UNITS)
}
