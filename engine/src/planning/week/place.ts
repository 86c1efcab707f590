import type { Sport } from '../../records'
import { minutesOf } from './board'
import type { Board, Entry } from './board'
import { roomFor } from './limits'

/** How well each weekday, Monday first, suits a hard session where the minutes are equal. */
const SUITS_HARD = [1, 5, 3, 4, 2, 1, 0]
const STEP = 5

/**
 * The days that could take a session, best first: those with room for it, with little else on, and away from its
 * sport's other days. Mobility joins a day that has training, and anything goes to an empty `firstDay`.
 */
export function daysFor({ row, entries }: Board, entry: Entry, firstDay = -1): number[] {
  const { sport, wish, isRun, isHard } = entry
  const left = row.days.map(({ free }) => free)
  const scores = left.map((free, day) =>
    free === 0
      ? -Infinity
      : Math.min(free, 120) / 30 + (SUITS_HARD[day] ?? 0) * (isHard ? 1 : -0.3) + (day === firstDay ? 60 : 0),
  ) as [number, ...number[]]
  for (const other of entries) {
    const { day } = other
    if (!other.isChosen) left[day]! -= other.wish
    scores[day]! -=
      (day === firstDay ? 60 : 0) +
      (sport === 'mobility' ? -6 : other.job === 'long' ? 35 : other.job === 'strength' ? 5 : 20)
    if (other.sport !== sport) continue
    scores[day]! -= other.isRun === isRun ? Infinity : 30
    if (other.isRun !== isRun) continue
    scores[(day + 1) % 7]! -= 8
    scores[(day + 6) % 7]! -= 8
  }
  const days = []
  for (let day = 0; day < 7; day++) {
    scores[day]! += (Math.min(left[day]!, wish) / wish) * 60
    if (scores[day]! > -Infinity) days.push(day)
  }
  return days.sort((a, b) => scores[b]! - scores[a]!)
}

/** Puts a session on the first of these days that every limit allows. */
export function placeOn(board: Board, entry: Entry, days: number[]): Entry | undefined {
  for (const day of days) {
    entry.day = day
    if (roomFor(board, entry) < entry.minutes) continue
    board.entries.push(entry)
    return entry
  }
  return undefined
}

/** Gives as many hard sessions as can be a day of their own, the earlier ones first, trying other days for one where that makes way for the next. */
export function placeTogether(board: Board, [entry, ...rest]: Entry[]): Entry[] {
  if (!entry) return []
  const count = board.entries.length
  const days = daysFor(board, entry).filter((day) =>
    board.entries.every(
      (other) => other.day !== day || !(other.isHard || (other.job === 'long' && entry.job === 'quality')),
    ),
  )
  let best: { day: number; placed: number } | undefined
  for (const day of days) {
    if (!placeOn(board, entry, [day])) continue
    const placed = placeTogether(board, rest)
    if (placed.length === rest.length) return [entry, ...placed]
    if (!best || placed.length > best.placed) best = { day, placed: placed.length }
    board.entries.length = count
  }
  const first = best && placeOn(board, entry, [best.day])
  return [...(first ? [first] : []), ...placeTogether(board, rest)]
}

/** Shares minutes among sessions of one sport, the shortest first, and gives those that found no room. */
function growSport(board: Board, entries: Entry[], minutes: number, ceiling: number): number {
  const rooms = entries.map((entry) => Math.min(entry.most, Math.floor(ceiling), roomFor(board, entry)))
  const running = entries[0]?.isRun ? minutesOf(board.entries.filter(({ isRun }) => isRun)) : -Infinity
  const allowed = Math.min(minutes, board.row.mostRunMin - running)
  let left = allowed
  while (left > 0) {
    let shortest = -1
    for (let at = 0; at < entries.length; at++) {
      const { minutes: length } = entries[at] as Entry
      if (length < rooms[at]! && (shortest < 0 || length < entries[shortest]!.minutes)) shortest = at
    }
    const entry = entries[shortest]
    if (!entry) break
    const more = Math.min(left, STEP - (entry.minutes % STEP), rooms[shortest]! - entry.minutes)
    entry.minutes += more
    left -= more
  }
  return minutes - Math.max(0, allowed - left)
}

/** Lengthens sessions by up to `minutes` in all, a sport at a time and none past `ceiling`. Gives what is left over. */
export function grow(board: Board, entries: Entry[], minutes: number, ceiling = Infinity): number {
  let left = minutes
  let open = entries.filter((entry) => entry.minutes < entry.most && entry.minutes < ceiling)
  while (open.length > 0 && left > 0) {
    const { sport, isRun } = open[0] as Entry
    const isAlike = (entry: { sport: Sport; isRun: boolean }): boolean =>
      entry.sport === sport && entry.isRun === isRun
    left = growSport(board, open.filter(isAlike), left, ceiling)
    open = open.filter((entry) => !isAlike(entry))
  }
  return left
}

export const spareOf = (entries: Entry[]): number =>
  entries.reduce((sum, { minutes, least }) => sum + minutes - least, 0)

/** Shortens sessions by up to `minutes` in all, those with most to spare first. Gives what could not be taken. */
export function shrink(entries: Entry[], minutes: number): number {
  let left = minutes
  while (left > 0) {
    const entry = entries.reduce(
      (a, b) => (b.minutes - b.least > a.minutes - a.least ? b : a),
      entries[0] as Entry,
    )
    if (!entry || entry.minutes <= entry.least) break
    const cut = Math.min(left, entry.minutes % STEP || STEP, entry.minutes - entry.least)
    entry.minutes -= cut
    left -= cut
  }
  return left
}
