import type { SessionTemplate } from '../../records'
import { entriesOf, rememberingWords } from './entries'
import { squeezed } from './words'

/** The sessions that hold one word or key, by their place in the list, and its weight in each. */
export interface Postings {
  places: number[]
  weights: number[]
}

export interface SearchIndex {
  templates: readonly SessionTemplate[]
  postings: Map<string, Postings>
  /** The keys of `postings` that are words, for prefixes and typos. */
  vocabulary: string[]
  names: string[]
}

const indexes = new WeakMap<readonly SessionTemplate[], SearchIndex>()

function build(templates: readonly SessionTemplate[]): SearchIndex {
  const postings = new Map<string, Postings>()
  const words = rememberingWords()
  templates.forEach((template, place) => {
    for (const [key, weight] of entriesOf(template, words)) {
      let entry = postings.get(key)
      if (!entry) postings.set(key, (entry = { places: [], weights: [] }))
      entry.places.push(place)
      entry.weights.push(weight)
    }
  })
  const vocabulary = [...postings.keys()].filter((key) => !key.includes(':'))
  return { templates, postings, vocabulary, names: templates.map(({ name }) => squeezed(name)) }
}

/** Built on first use, so that opening the app doesn't pay for it. */
export function indexOf(templates: readonly SessionTemplate[]): SearchIndex {
  if (!indexes.has(templates)) indexes.set(templates, build(templates))
  return indexes.get(templates)!
}
