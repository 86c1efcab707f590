import { bestOf, sumOf } from '../amounts'
import type { Board } from './board'
import { minutesOf } from './entry'
import type { Entry } from './entry'
import { roomFor } from './limits'

/** How well each weekday, Monday first, suits a hard session where the minutes are equal. */
const SUITS_HARD = [1, 5, 3, 4, 2, 1, 0]
const STEP = 5

/**
 * The days that could take a session, best first: those with room for it, with little else on, and away from its
 * sport's other days. Mobility joins a day that has training.
 */
export function daysFor({ row, entries }: Board, entry: Entry): number[] {
  const { sport, wish, isRun, isHard } = entry
  const days = row.days.map(({ index, free }) => {
    const score = Math.min(free, 120) / 30 + (SUITS_HARD[index] ?? 0) * (isHard ? 1 : -0.3)
    return { index, left: free, score: free === 0 ? -Infinity : score }
  })
  const apart = !isRun ? 8 : row.rungs.run ? 45 : row.isNovice ? 20 : 8
  for (let at = 0; at < entries.length; at++) {
    const other = entries[at] as Entry
    const day = days[other.day]!
    if (!other.isChosen) day.left -= other.wish
    day.score -= sport === 'mobility' ? -6 : other.job === 'long' ? 35 : other.job === 'strength' ? 5 : 20
    if (other.sport !== sport) continue
    day.score -= other.isRun === isRun ? Infinity : 30
    if (other.isRun !== isRun) continue
    days[(other.day + 1) % 7]!.score -= apart
    days[(other.day + 6) % 7]!.score -= apart + (other.job === 'long' ? 6 : 0)
  }
  for (const day of days) day.score += (Math.min(day.left, wish) / wish) * 60
  return days
    .filter(({ score }) => score > -Infinity)
    .sort((a, b) => b.score - a.score)
    .map(({ index }) => index)
}

/** Puts a session on the first of these days that every limit allows. */
export function place(board: Board, entry: Entry, days = daysFor(board, entry)): Entry | undefined {
  for (const day of days) {
    entry.day = day
    if (roomFor(board, entry) < entry.minutes) continue
    board.entries.push(entry)
    return entry
  }
  return undefined
}

/** Lengthens sessions of one sport by up to `minutes` in all, the shortest first and none past `ceiling`. */
export function grow(board: Board, entries: Entry[], minutes: number, ceiling = Infinity): void {
  const open = minutes > 0 ? entries.filter((entry) => entry.minutes < Math.min(entry.most, ceiling)) : []
  const rooms = open.map((entry) => Math.min(entry.most, Math.floor(ceiling), roomFor(board, entry)))
  const running = open[0]?.isRun ? minutesOf(board.entries.filter(({ isRun }) => isRun)) : -Infinity
  for (let left = Math.min(minutes, board.row.mostRunMin - running); left > 0;) {
    let at = -1
    for (let each = 0; each < open.length; each++)
      if (open[each]!.minutes < rooms[each]! && (at < 0 || open[each]!.minutes < open[at]!.minutes)) at = each
    const entry = open[at]
    if (!entry) return
    const more = Math.min(left, STEP - (entry.minutes % STEP), rooms[at]! - entry.minutes)
    entry.minutes += more
    left -= more
  }
}

export const spareOf = (entries: Entry[]): number => sumOf(entries, ({ minutes, least }) => minutes - least)

/** Shortens sessions by up to `minutes` in all, those with most to spare first. */
export function shrink(entries: Entry[], minutes: number): void {
  for (let left = Math.min(minutes, spareOf(entries)); left > 0;) {
    const entry = bestOf(entries, (each) => each.minutes - each.least) as Entry
    const cut = Math.min(left, entry.minutes % STEP || STEP, entry.minutes - entry.least)
    entry.minutes -= cut
    left -= cut
  }
}
