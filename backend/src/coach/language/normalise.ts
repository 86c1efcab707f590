import { withDigits } from './numberWords'
import { rewrite } from './pattern'
import type { Rewrite } from './pattern'
import { MONTH, TH } from './readers'
import { standardWords } from './spelling'

const SYMBOLS: Rewrite[] = [
  [/[\u{fe0f}\u{200b}-\u{200d}]|\u{20e3}|\p{M}/gu, ''],
  [/[ \t]{2,}|\t/g, ' '],
  [/[’‘`´′]/g, "'"],
  [/[-=]+>|[→➡⇒⟶➜➔👉]/gu, ' to '],
  [/[🎯🥅]/gu, ' goal '],
  [/[👍👌✅]/gu, ' ok '],
  [/[–—−]/g, '-'],
  [/</g, ' under '],
  [/=/g, ' is '],
  [/@/g, ' at '],
  [/&/g, ' and '],
  [/%/g, ' percent '],
  [/\+ ?(?=\d)/g, ' plus '],
]

const CONTRACTIONS: Rewrite[] = [
  [/\bi wont to\b/g, 'i want to'],
  [/\bcan't\b/g, 'can not'],
  [/\bwon't\b/g, 'will not'],
  [/\b(?:let's|let us)\b/g, 'lets'],
  [/n't\b/g, ' not'],
  [/'ll\b/g, ' will'],
  [/'d\b/g, ' would'],
  [/'re\b/g, ' are'],
  [/'ve\b/g, ' have'],
  [/\b(?:i'm|yours truly is)\b/g, 'i am'],
  [/\byours truly (\w+?)s?\b/g, 'i $1'],
  [/, just (?=\d)/g, ', but only '],
  [/\bs[ .-]u[ .-]b\b/g, 'sub'],
  [/\b(it|that|what|how|he|she|there|here|who|when|where|goal|target|time|plan|mine)'s\b/g, '$1 is'],
  [/(day|tomorrow|tonight|week|year|morning|minute|hour)'s\b/g, '$1'],
  [/'s\b/g, ' s'],
  [
    /\bill (?<!\b(?:am|is|are|be|been|being|was|feel\w*|felt|get\w*|got|fell|bit|quite|very|really|still|im|not|when|while) ill )(?!with|since|today|again|at|in|for|and|all|this|last|on|so|but|now)(?=[a-z])/g,
    'i will ',
  ],
]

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

/** The many ways to type 3:45, and the dashes that are not a range. */
const NUMERALS: Rewrite[] = [
  [/\b(\d{4})-(\d\d)-(\d\d)\b/g, ' $1_$2_$3 '],
  [DAY_RANGE, ' to '],
  [/o(?![a-np-z])(?<=\d[:.]\d?o)/g, '0'],
  [/(?<![\d:])(\d{1,2})(?: ?[:;] ?|::|')(\d\d)(?![\d,]\d\d|:\d\d:|\d)(?:"|'')?/g, '$1:$2'],
  [/(?<![\d:.,])(\d{1,2})(?:[.,:;]{2}| [.,]|[.,] (?=\d\d(?: please)?[\s.!]*$))([0-5]\d)(?![\d:])/g, '$1:$2'],
  [/(:\d\d);(\d\d)\b/g, '$1:$2'],
  [/(\d),(\d{3})\b/g, '$1$2'],
  [/(?<![\d:.])(\d{1,2}),(\d\d?)(?![\d:])/g, '$1.$2'],
  [/\b(\d\d?)[.:-](\d\d)[.-](\d\d)(?![\d:])/g, '$1:$2:$3'],
  [/(?<![\d:.])(\d)-([0-5]\d)(?![\d:]| ?(?:m|s|h|k|p|w|d))/g, '$1:$2'],
  [/(\d)(?:-| - (?=\d+:))(?=\d)/g, '$1 or '],
  [/-(?=\d)(?<!sub -|[\w-]-)/g, ' minus '],
  [/(\d)'(?!')(?<!'[\d:]+')/g, '$1 minutes '],
  [/-(?:(?<=\w-)(?=\w)|(?<=sub ?-) ?)/g, ' '],
  [/\b([ap])\.m\b\.?/g, '$1m'],
  [/\b(mins?|hrs?|secs?|approx|vs)\.(?= (?:\d|faster|slower|quicker|off|per|less|more|to|for|and))/g, '$1'],
  [/\bt([12])\b/g, 'transition'],
  [/\bv[o0] ?2(?: ?max)?\b/g, 'vomax'],
  [/\b([2-8]00|1[026]00)'?s\b/g, '$1 metres reps'],
  // "On Tuesdays" is a habit, and "Tuesdays run" lacks an apostrophe.
  [
    /\b((?:mon|tues|wednes|thurs|fri|satur|sun)day|weekend)s\b(?= *(?:$|[,.!?]|(?:and|or|are|off|free|from|any|now|anymore|i|going|only|do|work|for|at|to|instead|so|but|because|permanently|please)\b))(?<!(?:with|for|and) \w+(?= *[.!?]?$))/g,
    'every $1',
  ],
  [/\bp\/(?=k|m)/g, '/'],
  [/\b2(?:day|nite|night)\b/g, 'today'],
  [/\b2(?:moro|morrow|moz|mrw)\b/g, 'tomorrow'],
]

const BEFORE_WORDS = [...SYMBOLS, ...CONTRACTIONS, ...NUMERALS]

const TOKEN = /\d{4}_\d\d_\d\d|\d+(?::\d+){1,3}|\d+(?:\.\d+)?|[a-z]+|[.!?\n]+|[,;()/-]/g

function standardMark(token: string): string {
  const first = token.charAt(0)
  if ('.!?\n'.includes(first)) return token.includes('?') ? '?' : token.startsWith('..') ? ',' : '.'
  return ';()-'.includes(first) ? ',' : token
}

const PHRASES: Rewrite[] = [
  [/ {2,}/g, ' '],
  [/\bpersonal (?:best|record)\b/g, 'pb'],
  [/4(?= (?:my|the) )(?<= (?:hours|minutes) 4)/g, 'for'],
  [/\bcan not stop (?=thinking|dreaming)/g, 'keep '],
  [/\b(?:no reason not to|(?:i )?(?:do|can) not see why (?:i|we) (?:can|should|could) not)\b/g, 'lets'],
  [
    /(?:goal|target|mission)(?<=(?:^|[.,]) [a-z]+) (?:achieved|accomplished|reached|met|hit|smashed|complete)\b/g,
    'finished',
  ],
  [/ (?:from|starting|as of) today\b(?<=\d:\d\d [a-z ]+)/g, ' from now'],
  [/ were (?=[a-z]+ing\b|away|off)(?<=(?:^|[,.]) were )/g, ' we are '],
  [/\bm 8\b/g, 'mate'],
  [/\bpark run\b/g, 'parkrun'],
  [/\biron man\b/g, 'ironman'],
  [/\bcut off(?: (?=time|is|of|for|at)|\b(?<=(?:the|a) cut off))/g, 'cutoff '],
  [/\b(warm) (?:up|down)\b|\b(cool) down\b/g, 'warmup'],
  [/\b(you|we|i|to) (?:please|maybe|perhaps|also|now|actually|go ahead and|try and) /g, '$1 '],
  [/\b(my|new|the) (?:gold|coal|goad|foal)\b(?= (?:to|time|is|pace|\d|by|at))/g, '$1 goal'],
  [/\b(goal|target|time|it) (?:too|two|tp|ot|t)(?= \d+[:.]| sub| \d+ hours)/g, '$1 to'],
  [/\bsun\b(?<!\b(?:the|of|in|no|some|hot|full|much) sun)(?! (?:is out|cream|screen|hat|burn))/g, 'sunday'],
  [/\bsaturday(?:(?<=\b(?:i|we|been|have) saturday)|(?= (?:down|around|there)\b))/g, 'sat'],
  [/\b(?:a )?couple (?:of )?(days|weeks)\b/g, '2 $1'],
  [/\bfortnight\b/g, '2 weeks'],
]

const UNITS: Rewrite[] = [
  [/k\b(?<=(?:\d|minutes|per|each|every|\/|\d a|minutes a|seconds a) k)/g, 'km'],
  [/(?<![:.\d])(\d+) s\b/g, '$1 seconds'],
  [/\b(\d+[05]0|[1-9]00|25(?= m (?:pool|reps))) m\b/g, '$1 metres'],
  [/(\d) m\b/g, '$1 minutes'],
  [/(\d) with\b(?<=\b\d{3} with)/g, '$1 watts'],
  [/\bbetween (\S+(?: \S+){0,2}) and (?=\d)/g, '$1 or '],
  [/ {2,}/g, ' '],
]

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
