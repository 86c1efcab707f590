import { daysBetween, mondayOf } from '../../calendar'
import { templateOf } from '../../library'
import { isFinished } from '../../records'
import type { Day, PlannedSession } from '../../records'
import { durationOf } from '../amounts'
import { redescribed, restored } from '../reductions'
import { availableMinutes } from '../season'
import { entryOf, minutesOf } from './entry'
import type { Entry } from './entry'
import { eased, giveWay, nameOf } from './giveWay'
import { dayName } from './limits'
import { applyCap } from './optional'
import type { Week } from './week'

/** A recalculation changes only the coach's own open sessions, from today on. */
export function isKept(session: PlannedSession, today: Day): boolean {
  return session.date < today || isFinished(session) || session.isPinned || session.origin !== 'coach'
}

interface Merged {
  /** The kept sessions that have been eased or made optional. */
  changed: PlannedSession[]
  notes: string[]
}

/** Leaves on the board the freshly planned sessions that still have a place beside the kept ones, most important first. */
export function fitBesideKept(week: Week, planned: Entry[], allKept: PlannedSession[], today: Day): Merged {
  const { profile, row } = week
  const { weekStart } = row
  const kept = allKept.filter(({ origin, isRace }) => origin !== 'return' && !isRace)
  const isOn = ({ status, date }: PlannedSession): boolean =>
    status === 'done' || (status !== 'skipped' && date >= today)
  const near = kept.filter((each) => isOn(each) && Math.abs(daysBetween(weekStart, each.date) - 3) <= 4)
  const coachs = kept.filter(
    (each) => each.origin === 'coach' && mondayOf(each.movedFrom ?? each.date) === weekStart,
  )
  const firstPlanned = (each: PlannedSession): PlannedSession['prescribed'] =>
    each.firstSwappedFrom ?? each.swappedFrom ?? each.prescribed
  const merged: Merged = { changed: [], notes: [] }

  // Each kept session of the coach's stands for the fresh one of its day and sport.
  const fresh = new Set(planned)
  const matches = new Map<PlannedSession, Entry | undefined>()
  for (const session of coachs) {
    const day = daysBetween(weekStart, session.movedFrom ?? session.date)
    const sport = templateOf(firstPlanned(session))?.sport
    const alike = [...fresh].filter((entry) => entry.day === day && entry.sport === sport)
    const match = alike.find((entry) => entry.id === session.id) ?? alike[0]
    matches.set(session, match)
    if (match) fresh.delete(match)
  }
  const wanted = [...fresh].filter(({ day }) => week.dateOf(day) >= today)
  if (coachs.length === 0 && near.every(({ date, isPinned }) => date < weekStart && !isPinned)) {
    week.entries = wanted
    return merged
  }

  const races = week.entries.filter(({ job }) => job === 'race')
  week.entries = [...races]
  week.neighbours = week.neighbours.filter(({ day }) => day === 7)
  const keys = [...wanted, ...week.neighbours]
  const standing = near.map((stored) => {
    const match = matches.get(stored)
    const isOpen = !isFinished(stored) && mondayOf(stored.date) === weekStart
    const session = isOpen ? eased(week, redescribed(restored(stored), profile), keys) : stored
    const entry = entryOf(session, profile, weekStart)
    entry.isChosen = session.isPinned || session.prescribed.own !== undefined
    if (match && isOpen) entry.isOptional = match.isOptional
    if (match && !session.swappedFrom) entry.job = match.job
    if (isOpen && session.gaveWay) merged.notes.push(session.why)
    if (isOpen && availableMinutes(profile, session.date) === 0)
      merged.notes.push(
        `${session.name} stays on ${dayName(entry.day)}, which is not one of your training days.`,
      )
    week[entry.day >= 0 && entry.day < 7 ? 'entries' : 'neighbours'].push(entry)
    return { stored, session, entry, isOpen }
  })

  // Missed sessions still count against the week, so their minutes are never made up.
  week.size = row.minutes - durationOf(coachs.map(firstPlanned)) + minutesOf(week.entries) - minutesOf(races)
  for (const entry of wanted.sort((a, b) => +b.isChosen - +a.isChosen || a.rank - b.rank)) {
    const [name, day] = [nameOf(entry), entry.day]
    const outcome = giveWay(week, entry, kept, today)
    const why =
      outcome &&
      near.some(({ isPinned }) => isPinned) &&
      `${name} ${outcome}, to fit around your own changes.`
    if (why) merged.notes.push(why)
    if (entry.day !== day) entry.moved = { movedFrom: week.dateOf(day), ...(why && { why }) }
  }

  const placed = wanted.filter((entry) => week.entries.includes(entry))
  const counted = standing.filter(
    ({ session, entry }) => session.origin === 'coach' && week.entries.includes(entry),
  )
  const missed = coachs.filter(
    (each) => !isOn(each) && !each.isOptional && each.status !== 'removed' && each.status !== 'paused',
  )
  const open = new Set([...placed, ...counted.flatMap(({ isOpen, entry }) => (isOpen ? entry : []))])
  week.size = minutesOf(week.entries)
  const all = [...races, ...placed, ...counted.map(({ entry }) => entry)]
  applyCap(week, row.capMinutes - durationOf(missed), all, (each) => open.has(each))
  week.entries = placed
  for (const { stored, session, entry } of standing)
    if (entry.isOptional !== stored.isOptional || session.gaveWay !== stored.gaveWay)
      merged.changed.push({ ...session, isOptional: entry.isOptional })
  return merged
}
