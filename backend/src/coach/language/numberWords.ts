import { rewrite } from './pattern'
import type { Rewrite } from './pattern'

const SMALL =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen`.split(/\s+/)
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ')
const VALUES = new Map([
  ...SMALL.map((word, value) => [word, value] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
])

const ONES = SMALL.slice(1, 10).join('|')
const NUMBER_WORD = new RegExp(`\\b(?:(${TENS.join('|')})(?: (${ONES}))?|(${SMALL.join('|')}))\\b`, 'g')
const A_NUMBER_FOLLOWS = `(?= (?:hours|and a half|oh |${[...TENS, ...SMALL.slice(10)].join('|')}))`

/** Dictation writes "to hours" and "sub for". These are numbers only where nothing else would make sense. */
const SOUND_ALIKES: Record<string, string> = {
  to: 'two',
  too: 'two',
  free: 'three',
  for: 'four',
  fore: 'four',
  won: 'one',
  ate: 'eight',
}
const SOUND_ALIKE = new RegExp(
  `\\b(?:${Object.keys(SOUND_ALIKES).join('|')})\\b(?:${[
    `${A_NUMBER_FOLLOWS}(?<=\\b(?:to|sub|under|break|in|of) \\w+|\\b(?:goal|target)(?: is)? (?:won|free|ate))`,
    '(?= hours)(?<=\\b(?:to|for|sub|under|break|in|is|of|be|it) \\w+)',
    '(?<=\\bsub \\w+)',
  ].join('|')})`,
  'g',
)

const BEFORE_DIGITS: Rewrite[] = [
  [/\b(?:two|a couple of) dozen\b/g, 'twenty four'],
  [/\bhalf a dozen\b/g, 'six'],
  [/\b(?:an? )?(?:round |even |full |good )?dozen\b/g, 'twelve'],
  [/too?(?= [.!]? ?$)(?<=\bhours (?:twenty|thirty|forty|fifty) too?)/g, 'two'],
  [/\bthe long one\b/g, 'the long run'],
  [/\b(goal|target|time|want|do|run) (?:for|fore) hours\b(?! (?:on|at|every|a|today))/g, '$1 four hours'],
  [/\b(goal|target|time|want|do|run) (?:to|too) hours\b/g, '$1 two hours'],
  [
    /\b(this|that|new|which|next|last|first|second|no|other|good|big|safe|likely|stretch|easy|hard|gentle|light|short|quick|\w+er|old|the|without|current) one\b(?! (?:hours|minutes|oh|\w+teen|\w+ty|ten|and a))/g,
    '$1 thing',
  ],
  [/\b(like|be|been|am|need|get|had) one(?= [.,?]| $)/g, '$1 thing'],
  [/\bone (more thing|of)\b/g, 'some $1'],
  [/\bone day\b(?<!(?:only|have|take|need|for) one day)(?! off| a week)/g, 'someday'],
  [/\b(wait|hang on|hold on) (a|one) (minutes|second|seconds|moment)\b/g, 'wait'],
]

const UNIT = '(hours|minutes)'
const AFTER_DIGITS: Rewrite[] = [
  [/(?<![\d:.])([2-5])0 ([1-9])(?= [0-5]\d )/g, '$1$2'],
  [/(\d) (?:oh|o|0) (\d)(?= )/g, '$1 0$2'],
  [/(\d) (?:oh oh|double oh|0 0)\b/g, '$1 00'],
  [/(\d) (?:point|dot) (\d+)(?: (\d)(?= ))?/g, '$1.$2$3'],
  [/\b(?:a )?quarter past (\d\d?)\b/g, '$1:15'],
  [/\b(?:a )?quarter to (\d\d?) hours\b/g, '15 minutes under $1 hours'],
  [/\bhalf past (\d\d?)\b/g, '$1:30'],
  [/\b(\d\d?) \/ (3[2-9]|[45]\d)(?= )/g, '$1:$2'],
  [/\b(?:per|\/) (?:1000 m(?:etres)?|1 k(?:m)?)\b/g, 'per km'],
  [/\b((?:less|faster|quicker|slower|better|more|rather)) then\b/g, '$1 than'],
  [/\b((?:take|knock|shave|cut|trim|chop) (?:\S+ ){1,4}?(?:minutes|seconds|percent)) of\b/g, '$1 off'],
  [/(\d) colon (\d)/g, '$1:$2'],
  [/(\d) (?:whole|full|good|measly|little) (?=hours|minutes|seconds)/g, '$1 '],
  [/(\d) second\b/g, '$1 seconds'],
  [/\bper cent\b/g, 'percent'],
  [/\b(km|miles|k) (?:an|a|per|\/) hours\b/g, '$1 hourly'],
  [/\b(g|grams|ml|gels?|carbs|bottles?|calories|much|many|once|twice) (?:an|a|per|\/) hours\b/g, '$1 hourly'],
  [/and 3 quarters?\b(?<=(?:\d|hours|minutes) and 3 \w+)/g, 'and 3 / 4'],
  [/\b3(?<!(?:\d|(?:\d|hours) and) 3) (?:quarters?|\/ 4) (?:of )?(?:an )?hours\b/g, '45 minutes'],
  [
    /\b(?<!\d and )(?:a |1 )?(?:quarter|(?<!\d )1 \/ 4) (?:of )?(?:an |a )?hours\b(?<!\d and a quarter hours)/g,
    '15 minutes',
  ],
  [
    /\b(?<!\d and )(?:a )?(?:half|(?<!\d )1 \/ 2) (?:of )?(?:an |a )?hours\b(?<!\d and (?:a )?half hours)/g,
    '30 minutes',
  ],
  [/\bhalf (?:of )?a minutes\b/g, '30 seconds'],
  [/\b3 quarters of a minutes\b/g, '45 seconds'],
  [/\bhalf (?:of )?a percent\b/g, '0.5 percent'],
  [/\b(?:a )?couple (?:of )?(more |extra )?(hours|minutes|percent)\b/g, '2 $1$2'],
  [
    new RegExp(`\\b(?:an?|(another)) (extra |additional |further |full |whole |good )?${UNIT}\\b`, 'g'),
    '$1 $2 1 $3',
  ],
  [/\b(sub|under|break|breaking|inside|below|beat|crack|within) (?:the )?hours\b/g, '$1 1 hours'],
  [/\bhours (?<!(?:[\d.]| half| quarters?) hours )(and a (?:half|quarter)|\d\d)\b/g, '1 hours $1'],
  [/ {2,}/g, ' '],
  [new RegExp(`(\\d) (more|extra|fewer|less) (hours|minutes|seconds)\\b`, 'g'), '$1 $3 $2'],
  [new RegExp(`(\\d) (?:${UNIT} )?(?:and (?:a |1 )?half|(?:and )?1 / 2)\\b`, 'g'), '$1.5 $2'],
  [new RegExp(`(\\d) (?:${UNIT} )?(?:and (?:a |1 )?quarter|(?:and )?1 / 4)\\b`, 'g'), '$1.25 $2'],
  [new RegExp(`(\\d) (?:${UNIT} )?(?:and )?3 / 4\\b`, 'g'), '$1.75 $2'],
  [/ {2,}/g, ' '],
  [
    /\b2 (?<![\d:.] ?2 )(?=\d+:|\d+ hours|run\b|go\b|be\b|do\b|change|aim|finish|sub\b|break|my goal)(?<!(?:sub|under|break) 2 )/g,
    'to ',
  ],
  [/\b(go|going|aim|aiming|shoot|try|down) 4 (?=\d+:|sub\b|a \d)/g, '$1 for '],
]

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
