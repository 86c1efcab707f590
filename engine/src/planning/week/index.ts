import { mondayOf, weekdayIndex } from '../../calendar'
import { FIXED_FAMILY } from '../../records'
import type { Day, OnboardedState, PlannedSession, SessionTemplate } from '../../records'
import { bestOf } from '../amounts'
import { goalRace } from '../races'
import { Athlete } from '../season'
import type { SeasonWeek } from '../season'
import { describe, newSession, sessionIdOf } from '../sessions'
import { addEasy, fillWeek, placeNeeded } from './easy'
import { minutesOf } from './entry'
import type { Entry } from './entry'
import { placeFixed } from './fixed'
import { chooseQuality, placeHard, testFor } from './hard'
import { placeBrick, placeLong, placeOpeners } from './long'
import { fitBesideKept } from './merge'
import { applyCap } from './optional'
import { place } from './place'
import { Week } from './week'
import type { Past } from './week'
import { whyOf } from './why'

/** The plan's first day always gets a session: the least important one that can move there. */
function fillFirstDay(week: Week): void {
  const day = new Athlete(week.state, week.row.weekStart).firstDay
  const isMovable = ({ job, isChosen, after }: Entry): boolean =>
    job !== 'long' && job !== 'race' && !isChosen && !after
  if (week.entries.some((entry) => entry.day === day)) return
  const easy = week.entries.filter((entry) => entry.job === 'easy' && isMovable(entry))
  const entry = bestOf(easy, ({ minutes }) => -minutes)
  if (!entry && (addEasy(week, 'run', [day]) || (week.isTri && addEasy(week, 'bike', [day])))) return
  for (const each of entry ? [entry] : week.entries.filter(isMovable).sort((a, b) => b.rank - a.rank)) {
    week.entries = week.entries.filter((other) => other !== each)
    if (place(week, each, [day, each.day])?.day === day) return
  }
}

/** All seven days as the coach would plan them, whatever has happened in the week since it began. */
function layOut(week: Week): void {
  const [most = 0, next = 0] = week.row.days.map(({ free }) => free).sort((a, b) => b - a)
  // Where only the long run's day holds a first test, the test takes its place for a week.
  const isTestFirst =
    week.profile.thresholdPaceSecPerKm === null && testFor(week, 'run', most) && !testFor(week, 'run', next)
  if (!isTestFirst) placeLong(week, 'run')
  placeLong(week, 'bike')
  placeLong(week, 'swim')
  placeOpeners(week)
  placeHard(week)
  placeBrick(week)
  placeNeeded(week)
  if (week.row.isOpening) fillFirstDay(week)
  chooseQuality(week)
  fillWeek(week)
  applyCap(week, week.row.capMinutes, [...week.entries], () => true)
}

/** The key session comes first in its day, with a brick's run right after its ride. */
const orderOf = (entry: Entry): number =>
  entry.after ? orderOf(entry.after) + 0.5 : entry.day * 100 + entry.rank

/** Gives each session the first slot of its day that is not `taken`. */
function giveIds(week: Week, entries: Entry[], taken: Set<string>): void {
  for (const entry of entries) {
    for (let slot = 1; !entry.id || taken.has(entry.id); slot++)
      entry.id = sessionIdOf(week.state.user.id, week.dateOf(entry.day), `${slot}`)
    taken.add(entry.id)
  }
}

function sessionOf(week: Week, entry: Entry, template: SessionTemplate): PlannedSession {
  const { id, day, minutes, isOptional, moved } = entry
  const ride = entry.after ?? entry
  const isBrick =
    week.entries.includes(ride) && week.entries.some((run) => run.after === ride && run.day === ride.day)
  const fields = { id, date: week.dateOf(day), why: whyOf(week, entry, template), isOptional }
  const session = newSession(week.state.user.id, describe(template, minutes, week.profile), fields)
  if (isBrick) session.brickId = ride.id
  if (template.family === FIXED_FAMILY) session.prescribed.own = template
  // One that had to move is pinned, so that it stays where the athlete has seen it go.
  return moved ? { ...session, ...moved, isPinned: true, gaveWay: true } : session
}

interface PlannedWeek {
  /** The coach's open sessions, and those of the kept ones that have changed. */
  sessions: PlannedSession[]
  notes: string[]
  /** The untouched week's minutes, with and without the optional ones. */
  offeredMin: number
  askedMin: number
}

/** Plans the first row's sessions from today on, beside those that a recalculation keeps. */
export function planWeek(
  state: OnboardedState,
  [row, next]: [SeasonWeek, SeasonWeek?],
  past: Past,
  kept: PlannedSession[],
  today: Day,
): PlannedWeek {
  const week = new Week(state, row, past)
  placeFixed(week, next?.long.run !== undefined && weekdayIndex(next.long.run.date) === 0)
  if (row.minutes > 0) layOut(week)
  const offeredMin = minutesOf(week.entries)
  const askedMin = minutesOf(week.entries.filter(({ isOptional }) => !isOptional))

  const fresh = week.entries.filter(({ template }) => template).sort((a, b) => orderOf(a) - orderOf(b))
  giveIds(week, fresh, new Set())
  const { changed, notes } = fitBesideKept(week, fresh, kept, today)
  const keptIds = new Set(kept.map(({ id }) => id))
  const clashing = week.entries.filter(({ id }) => keptIds.has(id))
  giveIds(week, clashing, new Set([...keptIds, ...fresh.map(({ id }) => id)]))

  const sessions = week.entries.flatMap((entry) =>
    entry.template ? sessionOf(week, entry, entry.template) : [],
  )
  const { raceDate } = state.goal
  const race =
    raceDate && raceDate >= today && mondayOf(raceDate) === row.weekStart && goalRace(state, raceDate)
  if (race && !keptIds.has(race.id)) sessions.push(race)
  return { sessions: [...changed, ...sessions], notes, offeredMin, askedMin }
}
