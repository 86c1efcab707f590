import type { SessionTemplate } from '../../records'
import { TEMPLATES } from '../catalogue'
import { addFamilyEntries, addLevelEntries, isAlike } from './entries'
import { phraseOf, plainText, squeezed } from './words'

/** A family's name or another name for it, typed whole, counts for more than any sum of words. */
const PHRASE_WEIGHTS = { name: 500, alias: 300 }

/** Sessions next to each other in the list, from `first` up to but not including `end`. */
interface Posting {
  first: number
  end: number
  weight: number
}

/** One list of sessions, whose places count from `offset`. */
interface Part {
  offset: number
  /** The sessions that hold each word or key. */
  postings: Map<string, Posting[]>
  /** The keys that are words, for typos and for prefixes. */
  words: string[]
  wordsByInitial: Map<string, string[]>
}

export interface SearchIndex {
  templates: readonly SessionTemplate[]
  names: string[]
  /** What decides between sessions that answer equally well. */
  leads: number[]
  parts: Part[]
}

/** Everyday sessions lead those that are done by choice, and the full form of a classic leads its family. */
function leadOf({ byChoice, name, familyName }: SessionTemplate): number {
  return byChoice ? (name === familyName ? 0.05 : 0) : 0.1
}

function listUnder<Item>(lists: Map<string, Item[]>, key: string, item: Item): void {
  const list = lists.get(key)
  if (list) list.push(item)
  else lists.set(key, [item])
}

function build(templates: readonly SessionTemplate[]): SearchIndex {
  const postings = new Map<string, Posting[]>()
  const adder = (first: number, end: number) => (key: string, weight: number) =>
    listUnder(postings, key, { first, end, weight })
  for (let first = 0, end = 1; first < templates.length; first = end++) {
    const template = templates[first]!
    while (templates[end] && isAlike(template, templates[end]!)) end++
    const add = adder(first, end)
    addFamilyEntries(template, add)
    add(`phrase:${phraseOf(plainText(template.familyName))}`, PHRASE_WEIGHTS.name)
    for (const alias of template.aliases ?? [])
      add(`phrase:${phraseOf(plainText(alias))}`, PHRASE_WEIGHTS.alias)
  }
  templates.forEach((template, place) => addLevelEntries(template, adder(place, place + 1)))
  const words = [...postings.keys()].filter((key) => !key.includes(':'))
  const wordsByInitial = new Map<string, string[]>()
  for (const word of words) listUnder(wordsByInitial, word[0]!, word)
  return {
    templates,
    names: templates.map(({ name }) => squeezed(name)),
    leads: templates.map(leadOf),
    parts: [{ offset: 0, postings, words, wordsByInitial }],
  }
}

function joined(first: SearchIndex, second: SearchIndex): SearchIndex {
  const offset = first.templates.length
  return {
    templates: [...first.templates, ...second.templates],
    names: [...first.names, ...second.names],
    leads: [...first.leads, ...second.leads],
    parts: [...first.parts, ...second.parts.map((part) => ({ ...part, offset: part.offset + offset }))],
  }
}

let library: SearchIndex | undefined
const withOwn = new WeakMap<readonly SessionTemplate[], SearchIndex>()

/** The athlete's own sessions, then the library's. Built on first use, so that opening the app doesn't pay for it. */
export function indexOf(own: readonly SessionTemplate[] = []): SearchIndex {
  library ??= build(TEMPLATES)
  if (own.length === 0) return library
  if (!withOwn.has(own)) withOwn.set(own, joined(build(own), library))
  return withOwn.get(own)!
}

/** Raises the score of each session that holds `key` with at least `leastWeight`. */
export function raise(
  scores: Float32Array,
  index: SearchIndex,
  key: string,
  closeness: number,
  leastWeight = 0,
): void {
  for (const { postings, offset } of index.parts) {
    for (const { first, end, weight } of postings.get(key) ?? []) {
      if (weight < leastWeight) continue
      const score = weight * closeness
      for (let place = first + offset; place < end + offset; place++)
        if (scores[place]! < score) scores[place] = score
    }
  }
}
