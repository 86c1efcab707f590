import { EXERCISES, FAMILIES } from '@coach/engine/library'
import type { SessionTemplate } from '@coach/engine/records'
import { stemmer } from 'stemmer'
import { once } from '../data'
import { normalise } from '../language/normalise'
import { isName } from '../language/spelling'

/** A session family or an exercise, as a message names it. */
export interface Named {
  name: string
  words: string
  levels?: readonly SessionTemplate[]
  howTo?: string
}

const stemsOf = (text: string): string[] => text.split(' ').map((word) => stemmer(word))
const LONGEST_NAME = 8

/** By the stems of each whole name, of the name written as one word, and of a proper name in it: "Yasso". */
const byStems = once(() => {
  const items = [
    ...[...FAMILIES.values()].map((levels) => ({ name: levels[0]?.familyName ?? '', levels })),
    ...Object.values(EXERCISES),
  ].map((item) => ({ item, words: normalise(item.name).trim().split(' ') }))
  const proper = items.flatMap(({ item, words }) =>
    words.filter((word) => 'levels' in item && isName(word)).map((word) => [stemmer(word), item] as const),
  )
  const whole = items.flatMap(({ item, words }) =>
    [words.join(''), words.join(' ')].map((name) => [stemsOf(name).join(' '), item] as const),
  )
  const isOnlyOnes = ([stem]: (typeof proper)[number]): boolean =>
    proper.filter(([other]) => other === stem).length === 1
  return new Map([...proper.filter(isOnlyOnes), ...whole])
})

/** The longest of the library's names in normalised text. */
export function libraryItemIn(text: string): Named | null {
  const [words, stems] = [text.split(' '), stemsOf(text)]
  for (let length = LONGEST_NAME; length > 0; length--) {
    for (let start = 0; start + length <= stems.length; start++) {
      const item = byStems().get(stems.slice(start, start + length).join(' '))
      if (item) return { ...item, words: words.slice(start, start + length).join(' ') }
    }
  }
  return null
}

/** The library outgrows the examples, so a name that they lack is read as the one that stands for all of them. */
export function withKnownNames(text: string, isFamiliar: (words: string) => boolean): string {
  const words = libraryItemIn(text)?.words
  return words && !isFamiliar(words) ? text.replace(words, 'somename') : text
}
