import { capitalised } from '@coach/engine/units'

const FILLER = new Set('a an and at in of on the then to with your'.split(' '))
const SIDE = /, (left|right)$/

/** Cuts between characters. */
function cut(text: string, mostBytes: number): string {
  return text.slice(0, new TextEncoder().encodeInto(text, new Uint8Array(mostBytes)).read).trimEnd()
}

/** Drops whole words from the end of a name until it fits, as long as half of the room stays in use. */
export function shortName(name: string, mostBytes: number): string {
  const words = name.split(' ')
  while (Buffer.byteLength(words.join(' ')) > mostBytes) words.pop()
  const shortened = words.join(' ').replace(/[\s,:;×+-]+$/, '')
  return shortened === name || shortened.length * 2 >= mostBytes ? shortened : cut(name, mostBytes)
}

/** A label without its first `skipped` words. Its side stays, as "L" or "R". */
function shortLabel(label: string, skipped: number, mostBytes: number): string {
  if (skipped === 0 && Buffer.byteLength(label) <= mostBytes) return label
  const side = SIDE.exec(label)?.[1]?.replace(/(.).*/, (_, first: string) => ` ${first.toUpperCase()}`) ?? ''
  const words = label
    .replace(SIDE, '')
    .split(' ')
    .filter((word, at) => at === 0 || !FILLER.has(word))
  const rest = words.slice(Math.min(skipped, words.length - 1)).join(' ')
  return shortName(capitalised(rest), mostBytes - side.length) + side
}

const MOST_SKIPPED_WORDS = 8

/** A name within `mostBytes` for each label, and no two alike: labels that would meet lose their first words instead. */
export function distinctNames(labels: string[], mostBytes: number): Map<string, string> {
  const names = new Map(labels.map((label) => [label, shortLabel(label, 0, mostBytes)]))
  const clashing = () =>
    [...names].filter(([label, name]) => [...names].some(([other, its]) => other !== label && its === name))
  for (let skipped = 1; skipped <= MOST_SKIPPED_WORDS; skipped++) {
    for (const [label, name] of clashing())
      if (name !== label) names.set(label, shortLabel(label, skipped, mostBytes))
  }
  clashing().forEach(([label], at) => names.set(label, `${at + 1} ${shortLabel(label, 0, mostBytes - 3)}`))
  return names
}
