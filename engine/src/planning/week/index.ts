import { addDays, mondayOf } from '../../calendar'
import type { Day, PlannedSession } from '../../records'
import { goalRace } from '../races'
import { describe, newSession, sessionIdOf } from '../sessions'
import { minutesOf, rankOf } from './board'
import type { Board, Entry } from './board'
import type { Brief } from './brief'
import { fillWeek } from './fill'
import { boardFor, FIXED_FAMILY } from './fixed'
import { chooseHard, hardSports, placeHard } from './hard'
import { placeBrick, placeLong, placeOpeners } from './long'
import { besideKept } from './merge'
import type { Draft } from './merge'
import { applyCap } from './optional'
import { addVariety, placeNeeded, placeSupport } from './support'
import { testFor } from './tests'
import { whyOf } from './why'

/** Where only the long run's day holds a first test, the test takes its place for a week. */
function givesWayToTest(brief: Brief): boolean {
  const { state, row } = brief
  if (state.profile.thresholdPaceSecPerKm !== null || !hardSports(brief).includes('run')) return false
  const [most = 0, next = 0] = row.days.map(({ free }) => free).sort((a, b) => b - a)
  return !testFor(brief, 'run', next) && testFor(brief, 'run', most) !== undefined
}

/** All seven days as the coach would plan them, whatever has happened in the week since it began. */
function idealWeek(brief: Brief, nextLongRun: Day | undefined): Board {
  const board = boardFor(brief, nextLongRun)
  if (brief.row.minutes === 0) return board
  if (!givesWayToTest(brief)) placeLong(brief, board, 'run')
  placeLong(brief, board, 'bike')
  placeLong(brief, board, 'swim')
  placeOpeners(brief, board)
  placeHard(brief, board)
  placeBrick(brief, board)
  placeNeeded(brief, board)
  placeSupport(brief, board)
  chooseHard(brief, board)
  fillWeek(brief, board)
  addVariety(brief, board)
  applyCap(brief, board, brief.row.capMinutes, [...board.entries], () => true)
  return board
}

/** The key session comes first in its day, with a brick's run right after its ride. */
const orderInDay = (entry: Entry): number => (entry.after ? orderInDay(entry.after) + 0.5 : rankOf(entry))

function draftsOf(brief: Brief, { entries }: Board): Draft[] {
  const ordered = entries
    .filter(({ template }) => template)
    .sort((a, b) => a.day - b.day || orderInDay(a) - orderInDay(b))
  let slot = 0
  return ordered.map((entry, at) => {
    slot = ordered[at - 1]?.day === entry.day ? slot + 1 : 1
    const id = sessionIdOf(brief.state.user.id, addDays(brief.row.weekStart, entry.day), `${slot}`)
    return { entry, id, day: entry.day, note: '' }
  })
}

function sessionOf(brief: Brief, { entry, id, day, note }: Draft, drafts: Draft[]): PlannedSession[] {
  const { state, row } = brief
  const { template, minutes, isOptional } = entry
  if (!template) return []
  const brick = drafts.find((run) => run.entry.after && (run.entry === entry || run.entry.after === entry))
  const ride =
    brick && drafts.find((each) => each.entry === brick.entry.after && each.entry.day === brick.entry.day)
  const session = newSession(state.user.id, describe(template, minutes, state.profile), {
    id,
    date: addDays(row.weekStart, entry.day),
    why: `${note} ${whyOf(brief, entry, template)}`.trim(),
    brickId: ride?.id ?? null,
    isOptional,
  })
  if (template.family === FIXED_FAMILY) session.prescribed.own = template
  if (entry.day !== day) session.movedFrom = addDays(row.weekStart, day)
  return [session]
}

export interface PlannedWeek {
  /** The coach's open sessions, and those of the kept ones that have changed. */
  sessions: PlannedSession[]
  /** What gave way to the athlete's own choices, as sentences. */
  notes: string[]
  /** The untouched week's minutes, with and without the optional ones. */
  offeredMin: number
  askedMin: number
}

/** Plans a week's sessions from today on, beside those that a recalculation keeps. */
export function planWeek(brief: Brief, kept: PlannedSession[], today: Day, nextLongRun?: Day): PlannedWeek {
  const { state, row } = brief
  const board = idealWeek(brief, nextLongRun)
  const offeredMin = minutesOf(board.entries)
  const askedMin = minutesOf(board.entries.filter(({ isOptional }) => !isOptional))
  const { drafts, changed, notes } = besideKept(brief, board, draftsOf(brief, board), kept, today)
  const sessions = [...changed, ...drafts.flatMap((draft) => sessionOf(brief, draft, drafts))]
  const { raceDate } = state.goal
  if (raceDate !== null && raceDate >= today && mondayOf(raceDate) === row.weekStart) {
    const race = goalRace(state, raceDate)
    if (kept.every(({ id }) => id !== race.id)) sessions.push(race)
  }
  return { sessions, notes, offeredMin, askedMin }
}
