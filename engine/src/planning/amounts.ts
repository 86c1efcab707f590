import { addDays } from '../calendar'
import { isSame } from '../records'
import type { Day } from '../records'

export const nearestFive = (minutes: number): number => Math.round(minutes / 5) * 5
export const downToFive = (minutes: number): number => Math.floor(minutes / 5 + 1e-9) * 5
export const upToFive = (minutes: number): number => Math.ceil(minutes / 5 - 1e-9) * 5

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value))
}

export function sumOf<Item>(items: readonly Item[], amount: (item: Item) => number): number {
  let sum = 0
  for (let at = 0; at < items.length; at++) sum += amount(items[at] as Item)
  return sum
}

/** The first item with the highest score. One that scores -Infinity is never chosen. */
export function bestOf<Item>(items: readonly Item[], score: (item: Item) => number): Item | undefined {
  let best: Item | undefined
  let top = -Infinity
  for (let at = 0; at < items.length; at++) {
    const value = score(items[at] as Item)
    if (value <= top) continue
    best = items[at]
    top = value
  }
  return best
}

export function inWeek<Item extends { date: Day }>(items: readonly Item[], weekStart: Day): Item[] {
  const end = addDays(weekStart, 6)
  return items.filter(({ date }) => date >= weekStart && date <= end)
}

export const durationOf = (items: readonly { durationMin: number }[]): number =>
  sumOf(items, ({ durationMin }) => durationMin)

/** Keeps a record's identity when deriving it again gave the same. */
export function keptIfSame<Item extends { id: string }>(before: Item[], derived: Item): Item {
  return before.find((old) => old.id === derived.id && isSame(old, derived)) ?? derived
}
