import { EXERCISES } from '../../library'
import { LONGEST_LABEL } from '../../records'
import { capitalised } from '../../units'
import type { Word } from './clauses'
import type { Span } from './context'

/** Shorthand that says no more than the step's kind and zone do. */
const BARE_WORD = /^(r|r.?\d.*|ri|rec|recov|rbi|sr|jg|ez|e|l|m|t|i|z ?\d|zone ?\d|on|effort|efforts)$/i
const SMALL_GAP = /^[^\d\n()[\],;:@]{1,12}$/

/** A step's own words as they were typed. Neighbours stay one phrase. */
export function labelOf(words: Word[], text: string): string {
  const phrases: Span[] = []
  for (const { from, to } of [...words].sort((a, b) => a.from - b.from)) {
    const last = phrases.at(-1)
    if (last && (from <= last.to || SMALL_GAP.test(text.slice(last.to, from))))
      last.to = Math.max(last.to, to)
    else if (to > from) phrases.push({ from, to })
  }
  const label = phrases
    .map(({ from, to }) => text.slice(from, to).replace(/\s+/g, ' ').trim())
    .filter((phrase) => !BARE_WORD.test(phrase))
    .join(', ')
  return capitalised(label.length > LONGEST_LABEL ? `${label.slice(0, LONGEST_LABEL - 1).trimEnd()}…` : label)
}

/** "Push-ups" and "push up" are one exercise. */
const keyOf = (name: string): string =>
  name
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .replace(/(?<=ss|ch)es$|(?<!s)s$/, '')

let exerciseIds: Map<string, string> | undefined

/** The library's exercise that a label names, for its how-to. */
export function exerciseIn(label: string): string | undefined {
  exerciseIds ??= new Map(
    Object.entries(EXERCISES).flatMap(([id, { name }]) =>
      [id, name].map((each) => [keyOf(each), id] as const),
    ),
  )
  return exerciseIds.get(keyOf(label.replace(/,.*|\b(each|per|e\/s)\b.*|\d.*/i, '')))
}
