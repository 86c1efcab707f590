import { clamp } from '../amounts'
import { ENDURANCE_SPORTS } from '../season/demands'
import type { EnduranceSport } from '../season/demands'
import { SHORTEST_SESSION_MIN } from '../season/split'
import { minutesOf } from './board'
import type { Board, Entry } from './board'
import { builtIn } from './brief'
import type { Brief } from './brief'
import { minutesLeft } from './hard'
import { roomFor } from './limits'
import { grow } from './place'
import { add, addEasy, addGym } from './support'

/** An easy session is usually no longer than the first figure, and never than the second, nor than the long one. */
const EASY_MIN = { run: [80, 110], bike: [120, 200], swim: [60, 80] } as const
const FILLER_MIN = { usual: 75, most: 180 }

export const unfilled = ({ size, entries }: Board): number => size - minutesOf(entries)

export function ceilingOf({ row }: Board, sport: EnduranceSport, isUsual = false): number {
  const long = Math.max(row.long[sport]?.minutes ?? Infinity, isUsual || sport === 'swim' ? 0 : 35)
  const [usual, most] = EASY_MIN[sport]
  return isUsual ? Math.min(long, clamp(long * 0.75, 55, usual)) : Math.min(long, most)
}

const flexible = ({ entries }: Board, sport: EnduranceSport): Entry[] =>
  entries.filter((entry) => entry.sport === sport && entry.job !== 'long' && entry.job !== 'filler')

/** Lengthens a sport's sessions by up to `minutes`, and adds easy ones where they can't hold that. */
function fillSport(brief: Brief, board: Board, sport: EnduranceSport, minutes: number): void {
  const goal = unfilled(board) - Math.min(minutes, unfilled(board))
  const left = (): number => unfilled(board) - goal
  const isLearning = sport !== 'bike' && brief.row.rungs[sport]
  grow(board, flexible(board, sport), left(), ceilingOf(board, sport, true))
  while (left() >= SHORTEST_SESSION_MIN * 1.5 && !isLearning && addEasy(brief, board, sport, left()))
    grow(board, flexible(board, sport), left(), ceilingOf(board, sport, true))
  grow(board, flexible(board, sport), left(), ceilingOf(board, sport))
  if (left() >= SHORTEST_SESSION_MIN && !isLearning && addEasy(brief, board, sport, left()))
    grow(board, flexible(board, sport), left(), ceilingOf(board, sport))
}

/** Running that the limits cut becomes easy riding where there is a bike, and else walking. */
function addFillers(brief: Brief, board: Board): void {
  const { state, row, equipment } = brief
  const ride = equipment.includes('bike')
    ? 'bike-endurance-1'
    : equipment.includes('trainer') && 'bike-indoor-endurance-3'
  const fillers = (): Entry[] => board.entries.filter(({ job }) => job === 'filler')
  for (const id of state.profile.sport === 'run' && ride ? [ride, 'run-walking-1'] : ['run-walking-1']) {
    while (unfilled(board) >= SHORTEST_SESSION_MIN) {
      const wish = Math.min(unfilled(board), FILLER_MIN.usual)
      if (!add(brief, board, 'filler', builtIn(id), wish)) break
      grow(board, fillers(), unfilled(board), FILLER_MIN.usual * (unfilled(board) < 90 ? 1.25 : 1))
    }
  }
  grow(board, fillers(), unfilled(board), row.share < 1 ? FILLER_MIN.most * 0.7 : FILLER_MIN.most)
}

/** Uses up a week's last minutes: in the sessions that it has, and then in mobility. */
export function topUp(brief: Brief, board: Board, isOpen: (entry: Entry) => boolean = () => true): Entry[] {
  const added: Entry[] = []
  const open = (): Entry[] => board.entries.filter((entry) => isOpen(entry) || added.includes(entry))
  for (const sport of ENDURANCE_SPORTS)
    if (unfilled(board) > 0)
      grow(board, flexible(board, sport).filter(isOpen), unfilled(board), ceilingOf(board, sport))
  while (unfilled(board) > 0) {
    const others = open().filter(({ job }) => job === 'mobility' || job === 'strength' || job === 'filler')
    for (const entry of others) grow(board, [entry], unfilled(board), FILLER_MIN.most)
    const mobility = unfilled(board) >= 6 && addGym(brief, board, 'mobility', Math.min(20, unfilled(board)))
    if (!mobility) break
    added.push(mobility)
  }
  return added
}

/** Shortens a long run that the other runs have left over its share of the week, and gives whether it did. */
export function holdLongRun(board: Board): boolean {
  board.isFilled = true
  const long = board.entries.find(({ job, isRun, isChosen }) => job === 'long' && isRun && !isChosen)
  const room = long ? roomFor(board, long) : Infinity
  board.isFilled = false
  if (!long || room <= 0 || long.minutes <= room) return false
  long.minutes = long.most = room
  long.least = Math.min(long.least, room)
  return true
}

/** Brings a week to its size: each sport to its minutes, what one can't hold to the others, and the rest to fillers. */
export function fillWeek(brief: Brief, board: Board): void {
  const { row } = brief
  const sports = ENDURANCE_SPORTS.filter((sport) => row.sports[sport] > 0)
  if (row.mobilityMin > 0) addGym(brief, board, 'mobility', row.mobilityMin)
  for (const entry of board.entries.filter(({ job }) => job === 'strength' || job === 'mobility'))
    grow(board, [entry], Math.min(unfilled(board), (5 - (entry.minutes % 5)) % 5))
  for (const sport of sports) fillSport(brief, board, sport, Math.max(0, minutesLeft(board, sport)))
  for (const sport of [...sports].sort()) if (unfilled(board) > 0) fillSport(brief, board, sport, Infinity)
  holdLongRun(board)
  // Close to the race, rest does more than filled hours.
  if (row.phase === 'race' && board.entries.length > 1) return
  addFillers(brief, board)
  topUp(brief, board)
}
