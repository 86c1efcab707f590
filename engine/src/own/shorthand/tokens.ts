import type { Sport } from '../../records'
import type { Span } from './context'
import { vocabularyOf } from './vocabulary'
import type { Meaning, Vocabulary } from './vocabulary'

export interface Token extends Span, Meaning {
  /** In lower case, with one space between the words of a phrase. */
  text: string
  /** No space lies between it and the token before. */
  isGlued: boolean
  /** The far end of a range such as 90-95. */
  upper?: number
}

const PLAIN_FORMS: [RegExp, string][] = [
  [/[×✕✖]/g, 'x'],
  [/[‘’′´`]/g, "'"],
  [/[“”″]/g, '"'],
  [/[−–—‑]/g, '-'],
  [/[→⇒➡]/g, '>'],
  [/[|]/g, ';'],
]
/** What a pasted message carries besides the session: its time stamp, a full date, a price or a link. */
const MESSAGE_PARTS = new RegExp(
  [
    /^ *\[[\d/., -]{0,12}\d:\d\d(?::\d\d)?(?: ?[ap]m)?[\d/., -]{0,12}\]/,
    /\b(?:\d\d?[/.]\d\d?[/.]20[2-9]\d|20[2-9]\d-\d\d-\d\d)\b(?:,? \d\d?:\d\d(?: ?[ap]m)?)?/,
    /[£$€]\d+(?:\.\d\d)?/,
    /https?:\S+/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gm',
)
const FRACTIONS: Record<string, number> = { '½': 0.5, '¼': 0.25, '¾': 0.75 }

/** One character for another, so that offsets hold. */
function plain(text: string): string {
  const simple = PLAIN_FORMS.reduce((each, [from, to]) => each.replace(from, to), text)
  return simple
    .replace(/[\uff01-\uff5e\u2082]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[A-Z]+/g, (capitals) => capitals.toLowerCase())
    .replace(MESSAGE_PARTS, (part) => ' '.repeat(part.length))
    .replace(/([\da-z)\]'"] ?)\*(?!(?<=[a-z]\*) \()(?= ?[\d([])/g, '$1x')
    .replace(/''/g, '" ')
    .replace(/(?<=\d)'(?=\d\d ?\/ ?(?:k|mi))|(?<=\br[ =]?\d)'(?=[0-5]\d(?!\d))/g, ':')
}

const TOKEN = new RegExp(
  [
    // A new line with its indent, and any bullet or list number.
    /\n([ \t]*(?:[-*•·◦▪>]+[ \t]*|(?:\d{1,2}|[a-f])[.)][ \t]+(?!x|min|sec))?)/,
    /((?:\d{1,2}:)?\d{1,3}:[0-5]\d(?!\d|[ ]?x ?\d)|(?<![a-z\d]):\d\d(?![\d:]|[ ]?x))/,
    // "1,200" groups thousands and "1,5 km" is a decimal, but "1,2,3" and "200,400" are lists.
    /((?<!\d,)\d{1,2},\d00(?!\d|,\d)|(?<!\d,)\d,\d{3}(?!\d|,\d))/,
    /((?<!\d,)\d{1,2},\d(?= ?(?:k|mi|h))|\d*[½¼¾]|\d+(?:\.\d+)?|(?<![a-z\d.])\.\d+)/,
    /([a-z\u00c0-\u1fff\u3040-\ud7ff]+(?:'[a-z]+)?)/,
    /[-,/\\.;!?:+&>()[\]{}@%#='"]/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
)

function numberOf(digits: string): number {
  const fraction = FRACTIONS[digits.slice(-1)]
  return fraction ? Number(digits.slice(0, -1)) + fraction : Number(digits.replace(',', '.'))
}

function scan(text: string, { meanings }: Vocabulary): Token[] {
  const tokens: Token[] = []
  const add = (tag: string, word: string, from: number, value?: number): void => {
    tokens.push({ tag, text: word, from, to: from + word.length, isGlued: tokens.at(-1)?.to === from, value })
  }
  for (const match of `\n${text}`.matchAll(TOKEN)) {
    const [all, indent, clock, grouped, number, word] = match
    const from = match.index - 1
    // "1kx5", "2kwu"
    const unit = word && /^(.+)(?:x|wu|cd)$/.exec(word)?.[1]
    if (indent !== undefined) add('line', all, from, indent.length)
    else if (clock)
      add(
        'clock',
        all,
        from,
        clock.split(':').reduce((sum, part) => sum * 60 + Number(part), 0),
      )
    else if (grouped) add('num', all, from, Number(grouped.replace(',', '')))
    else if (number) add('num', all, from, numberOf(number))
    else if (unit && !meanings.has(all) && meanings.get(unit)?.unit) {
      add('word', unit, from)
      add('word', all.slice(unit.length), from + unit.length)
    } else if (word?.startsWith('x') && meanings.get(word.slice(1))?.unit) {
      add('word', 'x', from)
      add('word', word.slice(1), from + 1)
    } else add(word ? 'word' : 'sign', all, from)
  }
  return tokens
}

/** The hyphen of "warm-up" and "2-minute", the stop of "sec. rest" and the apostrophe of "400's". */
function isSpelling(
  token: Token,
  before: Token | undefined,
  after: Token | undefined,
  text: string,
): boolean {
  if (!token.isGlued || after?.tag !== 'word') return false
  if (token.text === '-') return after.isGlued && !(before?.text === 'k' && /^(hm|half|m)/.test(after.text))
  if (token.text === "'") return after.isGlued && after.text === 's'
  return (
    token.text === '.' &&
    /^(mins?|secs?|mi|approx|incl?|rec)$/.test(before?.text ?? '') &&
    /[a-z]/.test(text[after.from]!)
  )
}

/** Gives each word, or the longest known phrase that starts with it, its meaning. */
function withMeanings(raw: Token[], { meanings, beginnings }: Vocabulary, sport: Sport): Token[] {
  const tokens: Token[] = []
  for (let at = 0; at < raw.length; at++) {
    const first = raw[at]!
    const isWatts = sport === 'bike' && first.text === 'w' && first.isGlued
    let phrase = first.text
    let text = first.text
    let last = at
    for (let end = at + 1; !isWatts && end < raw.length && beginnings.has(phrase); end++) {
      phrase += ` ${raw[end]!.text}`
      // The 2 of "LT 2 min" is no part of a name.
      const isCut = raw[end]!.tag === 'num' && !raw[end]!.isGlued && first.text !== 'group'
      if (meanings.has(phrase) && !isCut) [text, last] = [phrase, end]
    }
    const meaning = meanings.get(text)
    tokens.push(meaning ? Object.assign(first, meaning, { text, to: raw[last]!.to }) : first)
    at = last
  }
  return tokens
}

const isFigure = (token?: Token): token is Token => token?.tag === 'num' || token?.tag === 'clock'

/** Two figures around a dash or "to" are one range. Three or more are a ladder. */
function withRanges(tokens: Token[]): Token[] {
  const joined: Token[] = []
  for (let at = 0; at < tokens.length; at++) {
    const low = tokens[at]!
    const link = tokens[at + 1]
    const high = tokens[at + 2]
    const isPair = isFigure(low) && high?.tag === low.tag && (link?.tag === 'dash' || link?.text === 'to')
    const isLadder =
      isPair &&
      ((tokens[at - 1]?.tag === 'dash' && isFigure(tokens[at - 2])) ||
        (tokens[at + 3]?.tag === 'dash' && isFigure(tokens[at + 4])))
    const isRange =
      isPair &&
      !isLadder &&
      ((link.isGlued && high.isGlued) ||
        link.text === 'to' ||
        (high.value! > low.value! &&
          high.value! <= 2 * low.value! &&
          high.value! < 100 &&
          tokens[at + 3]?.tag !== 'x'))
    joined.push(isRange ? { ...low, upper: high.value, to: high.to } : low)
    if (isRange) at += 2
  }
  return joined
}

export function tokensOf(text: string, sport: Sport): Token[] {
  const vocabulary = vocabularyOf(sport)
  const raw = scan(plain(text), vocabulary).filter(
    (token, at, all) => !isSpelling(token, all[at - 1], all[at + 1], text),
  )
  return withRanges(withMeanings(raw, vocabulary, sport))
}
