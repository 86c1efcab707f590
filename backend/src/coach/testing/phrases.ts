import { readFileSync } from 'node:fs'
import type { Phrase } from './score'

function phrasesIn(file: string): Phrase[] {
  const lines = readFileSync(new URL(file, import.meta.url), 'utf8')
    .trim()
    .split('\n')
  return lines.map((line) => JSON.parse(line) as Phrase)
}

// The conversations are model-written and model-labelled.
/** The coach gets every one of these right. */
export const PHRASES = phrasesIn('phrases.jsonl')
/** Idioms and traps, written to be hard. The scorer learns from them too, and may miss a few. */
export const HARD_PHRASES = phrasesIn('hardPhrases.jsonl')
