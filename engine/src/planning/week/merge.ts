import { addDays, daysBetween, mondayOf } from '../../calendar'
import { templateOf } from '../../library'
import { isFinished } from '../../records'
import type { Day, PlannedSession } from '../../records'
import { sumOf } from '../amounts'
import { availableMinutes } from '../season/days'
import { sessionIdOf } from '../sessions'
import { entryOf, minutesOf, rankOf } from './board'
import type { Board, Entry } from './board'
import type { Brief } from './brief'
import { easeMoved, giveWay } from './giveWay'
import { dayName } from './limits'
import { applyCap } from './optional'

/** One of the coach's sessions, with the id and the day that it has in the untouched week. */
export interface Draft {
  entry: Entry
  id: string
  day: number
  /** How it gave way. */
  note: string
}

/** A recalculation changes only the coach's own open sessions, from today on. */
export function isKept(session: PlannedSession, today: Day): boolean {
  return session.date < today || isFinished(session) || session.isPinned || session.origin !== 'coach'
}

/** What the coach first prescribed. */
const original = (session: PlannedSession): PlannedSession['prescribed'] =>
  session.easedFrom ?? session.firstSwappedFrom ?? session.swappedFrom ?? session.prescribed

/** Takes out of `drafts` the one that a kept session of the coach's stands for. */
function takeMatch(drafts: Draft[], session: PlannedSession, weekStart: Day): Draft | undefined {
  const day = daysBetween(weekStart, session.movedFrom ?? session.date)
  const sport = templateOf(original(session))?.sport
  const alike = drafts.filter((draft) => draft.day === day && draft.entry.sport === sport)
  const match = alike.find(({ id }) => id === session.id) ?? alike[0]
  if (match) drafts.splice(drafts.indexOf(match), 1)
  return match
}

function withFreeIds({ state, row }: Brief, drafts: Draft[], kept: PlannedSession[]): Draft[] {
  const keptIds = new Set(kept.map(({ id }) => id))
  const taken = new Set([...keptIds, ...drafts.map(({ id }) => id)])
  return drafts.map((draft) => {
    let { id } = draft
    for (let slot = 1; id === draft.id ? keptIds.has(id) : taken.has(id); slot++)
      id = sessionIdOf(state.user.id, addDays(row.weekStart, draft.day), `${slot}`)
    taken.add(id)
    return id === draft.id ? draft : { ...draft, id }
  })
}

export interface Merged {
  drafts: Draft[]
  changed: PlannedSession[]
  notes: string[]
}

/** Of a freshly planned week, the sessions that still have a place beside the kept ones, most important first. */
export function besideKept(
  brief: Brief,
  ideal: Board,
  all: Draft[],
  allKept: PlannedSession[],
  today: Day,
): Merged {
  const { state, row } = brief
  const { weekStart } = row
  const todays = daysBetween(weekStart, today)
  const [from, to] = [addDays(weekStart, -1), addDays(weekStart, 7)]
  const training = allKept.filter(({ origin, isRace }) => origin !== 'return' && !isRace)
  const coachs = training.filter(
    ({ origin, movedFrom, date }) => origin === 'coach' && mondayOf(movedFrom ?? date) === weekStart,
  )
  const isOn = ({ status, date }: PlannedSession): boolean =>
    status === 'done' || (status !== 'skipped' && date >= today)
  const near = training.filter((session) => session.date >= from && session.date <= to && isOn(session))
  if (coachs.length === 0 && near.every(({ date, isPinned }) => date === from && !isPinned))
    return { drafts: all.filter(({ day }) => day >= todays), changed: [], notes: [] }

  const unmatched = [...all]
  const matches = new Map(coachs.map((session) => [session, takeMatch(unmatched, session, weekStart)]))
  const movedEarlier = ({ id }: Draft): boolean =>
    state.sessions.some((each) => each.id === id && each.movedFrom && each.date >= today)
  const wanted = unmatched.filter((draft) => draft.day >= todays || movedEarlier(draft))
  const races = ideal.entries.filter(({ job }) => job === 'race')
  const board: Board = {
    ...ideal,
    entries: [...races],
    neighbours: [...ideal.neighbours.filter(({ day }) => day === 7)],
  }
  const notes: string[] = []
  const standing = near.map((stored) => {
    const match = matches.get(stored)
    const isOpen = !isFinished(stored) && mondayOf(stored.date) === weekStart
    const flagged = isOpen && match ? { ...stored, isOptional: match.entry.isOptional } : stored
    const session = isOpen ? easeMoved(brief, ideal, flagged, wanted, notes) : flagged
    const entry = entryOf(session, state.profile, weekStart, session.prescribed)
    if (isOpen && availableMinutes(state.profile, session.date) === 0)
      notes.push(`${session.name} stays on ${dayName(entry.day)}, which is not one of your training days.`)
    entry.isChosen = session.isPinned || session.prescribed.own !== undefined
    if (match && !session.swappedFrom && !session.easedFrom) entry.job = match.entry.job
    ;(entry.day >= 0 && entry.day < 7 ? board.entries : board.neighbours).push(entry)
    return { stored, session, entry, isOpen }
  })

  // Missed sessions still count against the week, so their minutes are never made up.
  const spent = sumOf(coachs, (session) => original(session).durationMin) + minutesOf(races)
  board.size = row.minutes - spent + minutesOf(board.entries)
  const byRank = wanted.sort(
    (a, b) => +b.entry.isChosen - +a.entry.isChosen || rankOf(a.entry) - rankOf(b.entry),
  )
  const placed = byRank.filter((draft) => giveWay(brief, board, draft, training, today, notes))

  const counted = standing.filter(
    ({ session, entry }) => session.origin === 'coach' && board.entries.includes(entry),
  )
  const missed = training.filter(
    (each) =>
      each.origin === 'coach' &&
      mondayOf(each.date) === weekStart &&
      !isOn(each) &&
      !each.isOptional &&
      !each.reduction,
  )
  const open = new Set([...placed, ...counted.filter(({ isOpen }) => isOpen)].map(({ entry }) => entry))
  board.size = minutesOf(board.entries)
  const cap = row.capMinutes - sumOf(missed, ({ durationMin }) => durationMin)
  applyCap(brief, board, cap, [...races, ...[...placed, ...counted].map(({ entry }) => entry)], (entry) =>
    open.has(entry),
  )

  const changed = standing.flatMap(({ stored, session, entry }) =>
    stored.isOptional === entry.isOptional && stored.prescribed === session.prescribed
      ? []
      : { ...session, isOptional: entry.isOptional },
  )
  const drafts = all.filter((draft) => placed.includes(draft) && board.entries.includes(draft.entry))
  return { drafts: withFreeIds(brief, drafts, allKept), changed, notes }
}
