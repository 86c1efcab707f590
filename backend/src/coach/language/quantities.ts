import { DURATIONS, here, LABELLED } from './readers'
import type { Quantity, Reader } from './readers'

const LINK = '(?: (?:per|a|an|each|every|/|for each|for every|to the|in))?'
const DIRECTION = '(?<direction> (?:faster|quicker|slower|off))?'
const PER_UNIT = here(
  `(?: minutes)?(?: flat)?(?: pace)?${DIRECTION}${LINK}(?: minutes)?(?: per| /)? (?<unit>km|miles)(?: s)?`,
)
/** "5:30s" and "5:30 apiece" are paces, in whichever unit makes sense. */
const PLURAL = here(' (?:s|apiece|(?<=:\\d\\d )each(?! [a-z]+ (?<!please |in |for |on |is |and |so )))')

function readAt<Result>(readers: Reader<Result>[], text: string, index: number): [Result, number] | null {
  for (const [pattern, read] of readers) {
    pattern.lastIndex = index
    const match = pattern.exec(text)
    if (match) return [read(match.groups ?? {}), pattern.lastIndex]
  }
  return null
}

interface Found {
  quantity: Quantity
  end: number
  /** A word from inside the quantity that its clause still needs: "10 seconds faster per km". */
  kept?: string
}

function quantityAt(text: string, index: number): Found | null {
  const labelled = readAt(LABELLED, text, index)
  if (labelled) return { quantity: labelled[0], end: labelled[1] }
  const [duration, end] = readAt(DURATIONS, text, index) ?? []
  if (!duration || !end) return null
  PER_UNIT.lastIndex = PLURAL.lastIndex = end
  const { unit, direction } = PER_UNIT.exec(text)?.groups ?? {}
  if (unit && !duration.text.includes('h')) {
    const per = unit === 'km' ? 'metric' : 'imperial'
    return { quantity: { kind: 'PACE', per, ...duration }, end: PER_UNIT.lastIndex, kept: direction }
  }
  if (PLURAL.test(text)) return { quantity: { kind: 'PACE', per: null, ...duration }, end: PLURAL.lastIndex }
  return { quantity: { kind: 'TIME', ...duration }, end }
}

/** Normalised text with each quantity replaced by the name of its kind, and the quantities in their order. */
export function findQuantities(text: string): { skeleton: string; quantities: Quantity[] } {
  const quantities: Quantity[] = []
  const numberStart = /(?<= )\d/g
  let [skeleton, copied] = ['', 0]
  for (let start = numberStart.exec(text); start; start = numberStart.exec(text)) {
    const found = quantityAt(text, start.index)
    if (!found) continue
    quantities.push(found.quantity)
    skeleton += text.slice(copied, start.index) + found.quantity.kind + (found.kept ?? '')
    copied = numberStart.lastIndex = found.end
  }
  return { skeleton: skeleton + text.slice(copied), quantities }
}
