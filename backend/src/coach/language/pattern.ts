import { readData } from '../data'

/** A pattern may be laid out over several lines. A line break after a | is nothing, and any other is one space. */
export function oneOf(alternatives: string): string {
  return `(?:${alternatives.replace(/\|\n\s*/g, '|').replace(/\n\s*/g, ' ')})`
}

const LISTS = readData<Record<string, string>>('wordLists.yaml')
export const listOf = (name: string): string => oneOf((LISTS[name] as string).replaceAll(', ', '|'))

/** Matches any of these words or phrases, whole, anywhere in normalised text. */
export function anywhere(alternatives: string): RegExp {
  return new RegExp(`\\b${oneOf(alternatives)}\\b`)
}

export function atStart(alternatives: string): RegExp {
  return new RegExp(`^${oneOf(alternatives)}\\b`)
}

export function atEnd(alternatives: string): RegExp {
  return new RegExp(`\\b${oneOf(alternatives)}$`)
}

/** Up to this many words of any kind, each followed by its space. */
export function upTo(count: number): string {
  return `(?:\\S+ ){0,${count}}`
}

const globalTwins = new WeakMap<RegExp, RegExp>()

/** Where the last match ends, or -1. Of two cues before a quantity, the nearer one decides. */
export function lastEnd(pattern: RegExp, text: string): number {
  const twin = globalTwins.get(pattern) ?? new RegExp(pattern, 'g')
  globalTwins.set(pattern, twin)
  let end = -1
  while (twin.test(text)) end = twin.lastIndex
  return end
}

const answers = new WeakMap<object, Map<RegExp, boolean>>()

/** Whether a pattern is in a whole message or clause. Every time in it asks the same, so it is searched once. */
export function isIn(pattern: RegExp, whole: { text: string; skeleton?: string }): boolean {
  const known = answers.get(whole) ?? new Map<RegExp, boolean>()
  const isFound = known.get(pattern) ?? pattern.test(whole.skeleton ?? whole.text)
  answers.set(whole, known.set(pattern, isFound))
  return isFound
}

/** A pattern that starts with a lookbehind is tried at every character, so put its word first and look back after. */
export type Rewrite = readonly [RegExp, string]

const REWRITES = readData<Record<string, Record<string, string>[]>>('rewrites.yaml')

export const rewritesOf = (table: string, flags = 'g'): Rewrite[] =>
  (REWRITES[table] ?? []).flatMap(Object.entries).map(([written, form]) => [new RegExp(written, flags), form])

export function rewrite(text: string, rules: readonly Rewrite[]): string {
  return rules.reduce((current, [pattern, replacement]) => current.replace(pattern, replacement), text)
}
