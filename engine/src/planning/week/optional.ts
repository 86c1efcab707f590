import { minutesRange } from '../../workout'
import { ENDURANCE_SPORTS } from '../season/demands'
import { minutesOf, rankOf } from './board'
import type { Board, Entry } from './board'
import type { Brief } from './brief'
import { ceilingOf, holdLongRun, topUp, unfilled } from './fill'
import { grow, shrink, spareOf } from './place'

/** Planned minutes come within this many of the cap. */
const SLACK_MIN = 4

/** The order in which sessions become optional: strength and mobility, hard ones beyond one, easy ones, the last hard one. */
function inOrder(entries: Entry[]): Entry[] {
  const training = entries.filter(({ job }) => job !== 'race' && job !== 'long')
  const [firstHard] = training
    .filter(({ isHard }) => isHard)
    .sort((a, b) => +b.isChosen - +a.isChosen || rankOf(a) - rankOf(b))
  const turn = (entry: Entry): number => {
    if (entry.isChosen) return 4
    if (entry.sport === 'strength' || entry.sport === 'mobility') return 0
    return entry === firstHard ? 3 : entry.isHard ? 1 : 2
  }
  return training.sort((a, b) => turn(a) - turn(b) || rankOf(b) - rankOf(a) || a.minutes - b.minutes)
}

function growAll(board: Board, entries: Entry[], minutes: number): number {
  let left = minutes
  for (const sport of ENDURANCE_SPORTS) {
    const ofSport = entries.filter((entry) => entry.sport === sport)
    left = grow(
      board,
      ofSport.filter(({ job }) => job !== 'filler'),
      left,
      ceilingOf(board, sport),
    )
    left = grow(
      board,
      ofSport.filter(({ job }) => job === 'filler'),
      left,
    )
  }
  return left
}

/**
 * Makes sessions optional until the rest is within `cap`, and sizes the easy ones so that it comes close. A long
 * session and a sport's last are never optional, and are shortened when nothing else is left. `counted` are the
 * sessions that the cap covers, and `isOpen` says which of them can still change.
 */
export function applyCap(
  brief: Brief,
  board: Board,
  cap: number,
  counted: Entry[],
  isOpen: (entry: Entry) => boolean,
): void {
  const asked = (): Entry[] => counted.filter(({ isOptional }) => !isOptional)
  const over = (): number => minutesOf(asked()) - cap
  if (over() <= 0) return
  const flexible = (): Entry[] => asked().filter((entry) => entry.job !== 'long' && isOpen(entry))
  const optional = (): Entry[] => board.entries.filter((entry) => entry.isOptional && isOpen(entry))
  const isLast = (entry: Entry): boolean =>
    entry.job !== 'filler' &&
    (entry.isRun ||
      (brief.state.profile.sport === 'tri' && (entry.sport === 'bike' || entry.sport === 'swim'))) &&
    asked().every((other) => other === entry || other.sport !== entry.sport || other.job === 'filler')

  const flagged: Entry[] = []
  for (const entry of inOrder(asked().filter(isOpen))) {
    if (over() <= 0 || isLast(entry)) continue
    entry.isOptional = true
    flagged.unshift(entry)
  }
  // Minutes pass from the optional sessions to the others, unless the last one to go was only just too much.
  if (-over() <= (flagged[0]?.minutes ?? 0) / 2) {
    shrink(optional(), -over())
    growAll(board, flexible(), Math.min(-over(), unfilled(board)))
  }
  for (const entry of flagged) {
    const least = Math.min(
      entry.least,
      entry.template && !entry.isHard && !entry.isChosen
        ? minutesRange(entry.template, brief.state.profile).least
        : Infinity,
    )
    if (-over() <= SLACK_MIN || least > spareOf(flexible()) - over()) continue
    entry.isOptional = false
    entry.least = Math.min(
      entry.least,
      Math.max(least, entry.minutes + spareOf(flexible().filter((other) => other !== entry)) - over()),
    )
    shrink(flexible(), over())
  }
  if (-over() > SLACK_MIN) growAll(board, flexible(), Math.min(-over(), unfilled(board)))
  const longs = asked().filter((entry) => entry.job === 'long' && isOpen(entry))
  shrink(longs, shrink(flexible(), over()))
  for (const entry of topUp(brief, board, (each) => each.isOptional && isOpen(each))) entry.isOptional = true
  if (holdLongRun(board)) growAll(board, flexible(), Math.min(-over(), unfilled(board)))
}
