import { EXERCISES, FAMILIES } from '@coach/engine/library'
import type { SessionTemplate } from '@coach/engine/records'
import { stemmer } from 'stemmer'
import { once } from '../data'
import { normalise } from '../language/normalise'
import { isName } from '../language/spelling'

/** What the library has under one name: a family of sessions, exercises, or both. */
interface Item {
  name: string
  levels?: readonly SessionTemplate[]
  howTos: string[]
}

const stemsOf = (text: string): string[] => text.split(' ').map((word) => stemmer(word))
const LONGEST_NAME = 8

/** By the stems of each name, of the name written as one word, and of a proper name that opens it: "Yasso". */
const byStems = once(() => {
  const items = new Map<string, Item>()
  const families = [...FAMILIES.values()].map((levels) => ({ name: levels[0]?.familyName ?? '', levels }))
  for (const { name, ...about } of [...families, ...Object.values(EXERCISES)]) {
    const words = normalise(name).trim().replace(/^the /, '')
    for (const key of new Set([words, words.replaceAll(' ', '')].map((each) => stemsOf(each).join(' ')))) {
      const known = items.get(key) ?? { name, howTos: [], ...about }
      items.set(key, 'howTo' in about ? { ...known, howTos: [...known.howTos, about.howTo] } : known)
    }
  }
  const byFirstWord = [...items].map(([key, item]) => [key.split(' ')[0] ?? '', item] as const)
  const isProper = ({ name, levels }: Item): boolean =>
    Boolean(levels) && isName(normalise(name).split(' ')[1] ?? '')
  return new Map([...byFirstWord.filter(([, item]) => isProper(item)), ...items])
})

/** The longest of the library's names in normalised text, with the words that name it there. */
export function libraryItemIn(text: string): (Item & { words: string }) | null {
  const [words, stems] = [text.split(' '), stemsOf(text)]
  for (let length = LONGEST_NAME; length > 0; length--) {
    for (let start = 0; start + length <= stems.length; start++) {
      const item = byStems().get(stems.slice(start, start + length).join(' '))
      const isNumber = length === 1 && /^\d+$/.test(stems[start] ?? '') && stems[start + 1] !== 'session'
      if (item && !isNumber) return { ...item, words: words.slice(start, start + length).join(' ') }
    }
  }
  return null
}
