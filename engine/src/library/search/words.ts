const FILLER = new Set(
  `a an and any at by do for from i in is it me my of on or some the then to with x want need find show give like please something today tomorrow
  session workout training exercise min minute`.split(/\s+/),
)

/** Spellings of one idea that would otherwise fall apart into unrelated words. */
const PHRASES: [RegExp, string][] = [
  [/\bv[o0] ?2(?: ?max)?\b/g, 'vo2'],
  [/(?<![\d-])(15|20|30|40)[ :-](10|15|20|30)(?=s?\b(?! ?(?:min|-)))/g, '$1/$2'],
  [/\bsweet[ -]?spots?\b/g, 'sweet spot'],
  [/\b(?:over|under)s?[ /-]?(?:under|over)s?\b/g, 'overunder'],
  [/\b(?:pre|before(?: a| the)?)[ -]?run\b/g, 'prerun'],
  [/\b(?:post|after(?: a| the)?)[ -]?run\b/g, 'postrun'],
  [/\boff (?:the )?bike\b/g, 'offbike'],
  [/\b(?:without|not|no)(?: (?:an?|any|the|using|[io]n (?:an?|the)))?[ -](?=\p{L})/gu, 'no '],
  [/\bspeed[ -]?(?:work|session|training|workout)s?\b/g, 'speedwork'],
  [/\bno (?:equipment|kit|gear|weights|gym)\b|\bbody[ -]?weight\b/g, 'bodyweight'],
  [/\bhalf[ -]?(?:iron ?man|im|distance)\b|\b70\.3\b/g, 'halfdistance'],
  [/\b(?:full[ -])?iron ?man\b|\bfull[ -]distance\b|\b140\.6\b/g, 'ironman'],
  [/\bhalf[ -]?marathon\b|\b13\.1\b(?![ -]?mi)/g, 'halfmarathon'],
  [/\b26\.2\b(?![ -]?mi)/g, 'marathon'],
  [/\b(5|10) ?km?\b/g, '$1k'],
  [/\b(?:rain(?:y|ing)?|snow(?:y|ing)?|icy)(?: day)?\b|\bbad weather\b/g, 'indoor'],
  [/\blunch ?(?:break|time|hour)\b/g, 'lunch'],
  [/\bwarm[ -]?up\b/g, 'warmup'],
  [/\bcool[ -]?down\b/g, 'cooldown'],
  [/\btime[ -]trials?\b/g, 'timetrial'],
]

function folded(text: string): string {
  return text
    .replace(/[″"]/g, 's')
    .replace(/(\d)[′'’]/g, '$1min')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/ø/g, 'o')
    .replace(/[×*]/g, 'x')
    .replace(/(\d),(\d{3})(?!\d)/g, '$1$2')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/\s+/g, ' ')
}

/** Most text has none of the phrases, and one test tells. */
const ANY_PHRASE = new RegExp(PHRASES.map(([{ source }]) => source).join('|'), 'u')

/** Lower case, with accents, typographic signs and spelling variants made plain. */
export function plainText(text: string): string {
  const plain = folded(text).trim()
  return ANY_PHRASE.test(plain)
    ? PHRASES.reduce((result, [phrase, word]) => result.replace(phrase, word), plain)
    : plain
}

/** A name or query with nothing but its letters and digits, so that spacing and punctuation don't matter. */
export function squeezed(text: string): string {
  return folded(text).replace(/[^\p{L}\d]/gu, '')
}

function singular(word: string): string {
  if (word.endsWith('ches')) return word.slice(0, -2)
  return /[a-z]{2}[^su\d]s$|\/\d+s$/.test(word) ? word.slice(0, -1) : word
}

export function tokensOf(plain: string): string[] {
  return plain.match(/\d+\/\d+s?|[\p{L}\d]+/gu) ?? []
}

/** The searchable words of plain text. */
export function wordsOf(plain: string): string[] {
  return tokensOf(plain)
    .map(singular)
    .filter((word) => !FILLER.has(word))
}

/** A name without its filler, plurals and spacing: "the Yasso 800" and "Yasso 800s" are one phrase. */
export function phraseOf(plain: string): string {
  return wordsOf(plain)
    .join(' ')
    .replace(/(?<=\d)(?:s\b|x|\/)| /g, '')
}

/** Whether `typed` is within `most` slips (a letter added, dropped, changed or swapped) of `word`. */
export function isWithinSlips(typed: string, word: string, most: number): boolean {
  if (Math.abs(typed.length - word.length) > most) return false
  let same = 0
  while (same < typed.length && typed[same] === word[same]) same++
  if (same === typed.length && same === word.length) return true
  if (most === 0) return false
  const skip = (inTyped: number, inWord: number) =>
    isWithinSlips(typed.slice(same + inTyped), word.slice(same + inWord), most - 1)
  const isSwapped = typed[same] === word[same + 1] && typed[same + 1] === word[same]
  return skip(1, 1) || skip(1, 0) || skip(0, 1) || (isSwapped && skip(2, 2))
}
