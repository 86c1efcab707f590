import { addDays, mondayOf, weekdayIndex } from '../../calendar'
import { FIXED_FAMILY } from '../../records'
import type { Day, OnboardedState, PlannedSession } from '../../records'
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

export interface PlannedWeek {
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
  const { user, goal, profile } = state
  placeFixed(week, next?.long.run !== undefined && weekdayIndex(next.long.run.date) === 0)
  if (row.minutes > 0) layOut(week)
  const [offeredMin, askedMin] = [week.entries, week.entries.filter((each) => !each.isOptional)].map(
    minutesOf,
  ) as [number, number]

  const ordered = week.entries.filter(({ template }) => template).sort((a, b) => orderOf(a) - orderOf(b))
  const dates = new Map(ordered.map((entry) => [entry, addDays(row.weekStart, entry.day)]))
  const idOf = (entry: Entry, slot: number): string =>
    sessionIdOf(user.id, dates.get(entry) ?? today, `${slot}`)
  const ids = new Map(
    ordered.map((entry, at) => [
      entry,
      idOf(entry, at + 1 - ordered.findIndex(({ day }) => day === entry.day)),
    ]),
  )
  const { changed, outcomes, notes } = fitBesideKept(week, ids, kept, today)
  const keptIds = new Set(kept.map(({ id }) => id))
  for (const entry of week.entries.filter((each) => keptIds.has(ids.get(each) ?? '')))
    for (
      let slot = 1, taken = new Set(ids.values());
      taken.has(ids.get(entry) ?? '') || keptIds.has(ids.get(entry) ?? '');
      slot++
    )
      ids.set(entry, idOf(entry, slot))

  const sessions = week.entries.flatMap((entry) => {
    const { template, minutes, isOptional } = entry
    const [id, date] = [ids.get(entry), addDays(row.weekStart, entry.day)]
    if (!template || !id) return []
    const ride = week.entries.find(
      (run) => run.after?.day === run.day && (run === entry || run.after === entry),
    )?.after
    const brickId = (ride && week.entries.includes(ride) && ids.get(ride)) || null
    const session = newSession(user.id, describe(template, minutes, profile), {
      id,
      date,
      why: whyOf(week, entry, template),
      brickId,
      isOptional,
    })
    if (template.family === FIXED_FAMILY) session.prescribed.own = template
    // One that had to move is pinned, so that it stays where the athlete has seen it go.
    if (date === dates.get(entry)) return session
    return {
      ...session,
      why: outcomes.get(entry) ?? session.why,
      movedFrom: dates.get(entry),
      isPinned: true,
      gaveWay: true as const,
    }
  })
  const race =
    goal.raceDate &&
    goal.raceDate >= today &&
    mondayOf(goal.raceDate) === row.weekStart &&
    goalRace(state, goal.raceDate)
  return {
    sessions: [...changed, ...sessions, ...(race && !keptIds.has(race.id) ? [race] : [])],
    notes,
    offeredMin,
    askedMin,
  }
}
