import { addDays, daysBetween } from '../../calendar'
import { templateOf } from '../../library'
import type { Day, PlannedSession, SessionTemplate } from '../../records'
import { isEndurance, minutesRange } from '../../workout'
import { isUnwellOn } from '../history'
import { describe } from '../sessions'
import { entryOf, rankOf, setTemplate } from './board'
import type { Board, Entry } from './board'
import { builtIn } from './brief'
import type { Brief } from './brief'
import { EASY } from './hard'
import { dayName, isClash, roomFor } from './limits'
import type { Draft } from './merge'
import { daysFor } from './place'
import { NOUNS } from './why'

/** A session that keeps this share of its minutes is better shortened than moved. */
const WORTH_STAYING = 0.8
const LONGEST_STAND_IN_MIN = 60

const easier = ({ sport }: Entry): SessionTemplate =>
  builtIn(isEndurance(sport) ? EASY[sport] : 'mobility-hips-2')
const nounOf = ({ job, sport, isHard, template }: Entry): string =>
  template?.role === 'walk' ? 'walk' : `${job === 'long' ? 'long ' : isHard ? 'hard ' : ''}${NOUNS[sport]}`

/** A session that the athlete moved keeps its day. It is eased for as long as it would spoil a more important one. */
export function easeMoved(
  { state, row }: Brief,
  ideal: Board,
  stored: PlannedSession,
  wanted: Draft[],
  notes: string[],
): PlannedSession {
  const { easedFrom, ...session } = stored
  const { why = session.why, ...prescribed } = easedFrom ?? { ...session.prescribed, why: undefined }
  const template = templateOf(prescribed)
  if (!template || session.origin !== 'coach' || session.swappedFrom || prescribed.own) return stored
  const entry = entryOf(stored, state.profile, row.weekStart, prescribed)
  const greater = [
    ...wanted.map((draft) => draft.entry),
    ...ideal.neighbours.filter(({ day }) => day === 7),
  ].find(
    (other) =>
      rankOf(other) < rankOf(entry) &&
      (other.job === 'long' || entry.sport === 'strength') &&
      isClash(entry, other),
  )
  if (!greater)
    return easedFrom
      ? { ...session, ...describe(template, prescribed.durationMin, state.profile), prescribed, why }
      : stored
  const eased = easier(entry)
  const durationMin = Math.min(prescribed.durationMin, minutesRange(eased, state.profile).most)
  const note = `${dayName(entry.day)}’s ${nounOf(entry)} became ${eased.sport === 'mobility' ? 'mobility' : 'easy'}, to keep you fresh for ${dayName(greater.day)}’s ${nounOf(greater)}.`
  notes.push(note)
  if (easedFrom && session.why === note) return stored
  return {
    ...session,
    ...describe(eased, durationMin, state.profile),
    prescribed: { templateId: eased.id, durationMin },
    easedFrom: { ...prescribed, why },
    why: note,
  }
}

/** Time that a day off, travel, sickness, low readiness or a skip took away is never made up, nor filled. */
function hasLostTime({ state }: Brief, date: Day): boolean {
  return (
    [...state.daysOff, ...state.travelDays].some((day) => day.date === date) ||
    isUnwellOn(state, date) ||
    state.sessions.some(
      (each) =>
        each.date === date &&
        (each.status === 'skipped' || (each.reduction && each.reduction.cause !== 'cycle')),
    )
  )
}

/** The day that it was moved to before, or else the best later one that the athlete has not cleared. */
function newDayFor(
  brief: Brief,
  board: Board,
  { entry, id, day }: Draft,
  kept: PlannedSession[],
  today: Day,
): number | undefined {
  const { state, row } = brief
  const dateOf = (index: number): Day => addDays(row.weekStart, index)
  const holds = (index: number): boolean => roomFor(board, { ...entry, day: index }) >= entry.minutes
  const earlier = state.sessions.find(
    (session) => session.id === id && session.movedFrom && session.date >= today,
  )
  if (earlier && holds(daysBetween(row.weekStart, earlier.date)))
    return daysBetween(row.weekStart, earlier.date)
  const isKey = entry.isHard || entry.job === 'long'
  const isReplaced = !isKey && kept.some(({ origin, date }) => origin === 'athlete' && date === dateOf(day))
  if (isReplaced || entry.after || dateOf(day) < today || hasLostTime(brief, dateOf(day))) return undefined
  return daysFor(board, entry).find(
    (index) =>
      index !== day &&
      dateOf(index) > today &&
      !kept.some(({ movedFrom, isPinned }) => isPinned && movedFrom === dateOf(index)) &&
      !hasLostTime(brief, dateOf(index)) &&
      holds(index),
  )
}

/**
 * Puts one of the coach's sessions on the board. Where a limit stands in its way it moves, or is shortened, eased or
 * left out, in that order. Gives whether it has a place.
 */
export function giveWay(
  brief: Brief,
  board: Board,
  draft: Draft,
  kept: PlannedSession[],
  today: Day,
  notes: string[],
): boolean {
  const { entry, day } = draft
  const { profile } = brief.state
  const isPast = addDays(brief.row.weekStart, day) < today
  const ride = entry.after
  if (ride && board.entries.includes(ride)) entry.day = ride.day
  const room = entry.isChosen ? Infinity : isPast && entry.day === day ? 0 : roomFor(board, entry)
  const subject = `${dayName(day)}’s ${nounOf(entry)}`
  const newDay =
    room < entry.minutes * WORTH_STAYING ? newDayFor(brief, board, draft, kept, today) : undefined
  const eased =
    entry.isHard || entry.job === 'long'
      ? setTemplate({ ...entry, job: 'easy' }, easier(entry), profile)
      : undefined
  const easedRoom = room < entry.least && newDay === undefined && eased && !isPast ? roomFor(board, eased) : 0

  let outcome = ''
  if (newDay !== undefined) {
    entry.day = newDay
    draft.note = `Moved from ${dayName(day)}.`
    outcome = `moved to ${dayName(newDay)}`
  } else if (room >= entry.least) {
    if (room < entry.minutes) outcome = `is ${entry.minutes - room} min shorter`
    entry.minutes = Math.min(entry.minutes, room)
  } else if (eased && easedRoom >= eased.least) {
    Object.assign(entry, eased, {
      minutes: Math.max(eased.least, Math.min(entry.minutes, easedRoom, LONGEST_STAND_IN_MIN)),
    })
    draft.note = 'Kept easy, because of the other key sessions in this week.'
    outcome = 'became an easy one'
  } else outcome = 'was left out'
  if (outcome && !isPast && kept.some(({ isPinned }) => isPinned))
    notes.push(`${subject} ${outcome}, to fit around your own changes.`)
  if (outcome === 'was left out') return false
  board.entries.push(entry)
  return true
}
