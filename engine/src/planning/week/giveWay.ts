import { isEndurance } from '../../records'
import type { Day, PlannedSession, SessionTemplate } from '../../records'
import { isUnwellOn } from '../history'
import { daysAway } from '../season/logs'
import { describe } from '../sessions'
import { entryOf, factsOf } from './entry'
import type { Entry } from './entry'
import { clashOf, dayName, NOUNS, roomFor } from './limits'
import { daysFor, place } from './place'
import { builtIn, EASY } from './week'
import type { Week } from './week'

/** A session that keeps this share of its minutes is better shortened than moved. */
const WORTH_STAYING = 0.8
const LONGEST_STAND_IN_MIN = 60

const MOBILITY = builtIn('mobility-hips-2')
const easier = ({ sport }: Entry): SessionTemplate => (isEndurance(sport) ? EASY[sport] : MOBILITY)

/** "Sunday’s long run" */
export function nameOf({ day, job, sport, isHard, isRun }: Entry): string {
  const noun = sport === 'run' && !isRun ? 'walk' : NOUNS[sport]
  return `${dayName(day)}’s ${job === 'long' ? 'long ' : isHard ? 'hard ' : ''}${noun}`
}

/** A session that the athlete moved keeps its day, and is swapped for an easy one where it would spoil a greater one. */
export function eased({ profile, row }: Week, session: PlannedSession, others: Entry[]): PlannedSession {
  const { origin, swappedFrom, prescribed, why, isPinned } = session
  const entry = entryOf(session, profile, row.weekStart)
  const longRun = others.find((each) => each.isLongRun && each.day === entry.day)
  const isSecondRun = longRun && entry.isRun && entry.job !== 'long'
  const isSpoilt = (each: Entry): boolean =>
    each.rank < entry.rank && (each.job === 'long' || !entry.isHard) && !!clashOf(entry, each)
  const greater = isSecondRun ? longRun : others.find(isSpoilt)
  if (!greater || origin !== 'coach' || swappedFrom || prescribed.own) return session
  const template = isSecondRun ? MOBILITY : easier(entry)
  const durationMin = Math.min(prescribed.durationMin, factsOf(template, profile).most)
  return {
    ...session,
    ...describe(template, durationMin, profile),
    prescribed: { templateId: template.id, durationMin },
    swappedFrom: { ...prescribed, why, isPinned },
    why: `${nameOf(entry)} became ${template === MOBILITY ? 'mobility' : 'easy'}, to keep you fresh for ${nameOf(greater)}.`,
    gaveWay: true,
  }
}

/** Time that a day off, travel, sickness, low readiness or a skip took away is never made up, nor filled. */
function hasLostTime({ state }: Week, day: Day): boolean {
  const isLost = ({ date, status, reduction }: PlannedSession): boolean =>
    date === day && (status === 'skipped' || (reduction !== null && reduction.cause !== 'cycle'))
  return daysAway(state).includes(day) || isUnwellOn(state, day) || state.sessions.some(isLost)
}

/**
 * Puts one of the coach's sessions on the board. Where a limit stands in its way it moves to a later day that the
 * athlete has not cleared, or is shortened, eased or left out, in that order. Gives what became of it, if anything.
 */
export function giveWay(week: Week, entry: Entry, kept: PlannedSession[], today: Day): string | undefined {
  const { day, minutes, after } = entry
  const date = week.dateOf(day)
  if (after && week.entries.includes(after)) entry.day = after.day
  const room = entry.isChosen ? Infinity : roomFor(week, entry)
  const isReplaced = !entry.isKey && kept.some((each) => each.origin === 'athlete' && each.date === date)
  if (room < minutes * WORTH_STAYING && !after && !isReplaced && !hasLostTime(week, date)) {
    const isOpen = (to: Day): boolean =>
      to > today && !hasLostTime(week, to) && kept.every((each) => each.movedFrom !== to)
    const days = daysFor(week, entry).filter((each) => isOpen(week.dateOf(each)))
    if (place(week, entry, days)) return `moved to ${dayName(entry.day)}`
    entry.day = day
  }
  if (room >= entry.least) {
    entry.minutes = Math.min(minutes, room)
    week.entries.push(entry)
    return room < minutes ? `is ${minutes - room} min shorter` : undefined
  }
  if (!entry.isKey) return 'was left out'
  Object.assign(entry, { job: 'easy' }).use(easier(entry))
  if (!place(week, entry, [day])) return 'was left out'
  entry.minutes = Math.max(entry.least, Math.min(minutes, roomFor(week, entry), LONGEST_STAND_IN_MIN))
  return 'became an easy one'
}
