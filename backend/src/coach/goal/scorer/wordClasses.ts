import { readData, wordsIn } from '../../data'

const { classes, grammar } = readData<{ classes: Record<string, string>; grammar: string }>('goalWords.yaml')

const CLASS_OF = new Map<string, string>()
for (const [name, words] of Object.entries(classes))
  for (const word of wordsIn(words)) CLASS_OF.set(word, CLASS_OF.get(word) ?? name)

const GRAMMAR = new Set(wordsIn(grammar))
const BY_ENDING = /(?:ed|ing|ly|er|s)$/

/** A word's class, or else its grammatical ending. Any other word is only a WORD: "my presentation" is "my WORD". */
export function classOf(word: string): string {
  if (GRAMMAR.has(word) || !/^[a-z]/.test(word)) return word
  return CLASS_OF.get(word) ?? (word.length > 4 ? BY_ENDING.exec(word)?.[0].toUpperCase() : null) ?? 'WORD'
}
