import { addDays, mondayOf } from '../calendar'
import { redescribed, replan } from '../planning'
import { COLLECTIONS, fingerprint, isFinished, isSame, putRecords, Refusal, sortRecords } from '../records'
import type {
  AthleteState,
  CollectionName,
  Day,
  PlannedSession,
  PlanWeek,
  Replaced,
  Undoable,
  Write,
  WriteType,
} from '../records'
import { requireOnboarded, stamp } from './context'
import type { Handler } from './context'
import type { StampKey } from './stamps'

const UNDOABLE_WRITES: WriteType[] = [
  'profileChanged',
  'raceEdited',
  'targetChanged',
  'weekRecalculated',
  'sessionAdded',
  'sessionDeleted',
  'sessionMoved',
  'sessionSwapped',
  'sessionSkipped',
  'tuneUpAdded',
  'tuneUpRemoved',
  'dayOffTaken',
  'travelMarked',
  'proposalApplied',
]
const MOST_REMEMBERED = 3
const DAYS_REMEMBERED = 7

const LISTS = [
  'weeks',
  'sessions',
  'activities',
  'analyses',
  'checkins',
  'episodes',
  'daysOff',
  'travelDays',
] as const
const OBJECTS = ['profile', 'goal', 'progress', 'state'] as const
type Part = (typeof LISTS)[number] | (typeof OBJECTS)[number]
type Entries = Map<string, unknown>

const isList = (part: Part): part is Part & CollectionName => part in COLLECTIONS

/** A collection by its records' keys, or an object by its fields. */
function entriesOf(state: AthleteState, part: Part): Entries {
  if (!isList(part)) {
    const { efforts, targetChanges } = state
    return new Map(Object.entries(part === 'state' ? { efforts, targetChanges } : (state[part] ?? {})))
  }
  const keyOf = COLLECTIONS[part].key as (record: unknown) => string
  return new Map(state[part].map((record) => [keyOf(record), record]))
}

function withEntries(state: AthleteState, part: Part, entries: Entries): AthleteState {
  if (isList(part)) return { ...state, [part]: sortRecords(part, [...entries.values()] as never[]) }
  const fields = Object.fromEntries(entries)
  return part === 'state' ? { ...state, ...fields } : { ...state, [part]: fields }
}

/** A value without what is derived after every write, such as a session's reductions and a week's totals. */
function factsOf(part: Part, value: unknown): unknown {
  if (value === undefined) return 'none'
  if (part === 'weeks') {
    const week = value as PlanWeek
    return week.isOutline ? week : { ...week, plannedMinutes: 0, optionalMinutes: 0 }
  }
  if (part !== 'sessions') return value
  const { date, prescribed, isPinned, isOptional, why, brickId, pushedSteps, status } =
    value as PlannedSession
  const outcome = isFinished(value as PlannedSession) && status
  return [date, prescribed, isPinned, isOptional, why, brickId, pushedSteps, outcome]
}

function isPlanners(part: Part, value: unknown): boolean {
  if (part !== 'sessions') return part === 'weeks'
  const session = value as PlannedSession | undefined
  return !session || (!session.isPinned && !isFinished(session))
}

function replacedIn(part: Part, from: AthleteState, to: AthleteState): Replaced[] {
  if (part !== 'state' && from[part] === to[part]) return []
  const [olds, news] = [entriesOf(from, part), entriesOf(to, part)]
  const replaced: Replaced[] = []
  for (const key of new Set([...olds.keys(), ...news.keys()])) {
    const [before, after] = [olds.get(key), news.get(key)]
    if (before === after || isSame(factsOf(part, before), factsOf(part, after))) continue
    replaced.push({
      part,
      key,
      ...(before !== undefined && { before }),
      after: fingerprint(factsOf(part, after)),
      isPlanned: isPlanners(part, before) && isPlanners(part, after),
    })
  }
  return replaced
}

/** Notes what a write replaced. A period's date is never noted, so that removing it leaves no copy. */
export function withUndo(before: AthleteState, after: AthleteState, write: Write): AthleteState {
  const isPrivate = before.profile?.lastPeriodStart !== after.profile?.lastPeriodStart
  if (!UNDOABLE_WRITES.includes(write.type) || isPrivate) return after
  const replaced = [...LISTS, ...OBJECTS].flatMap((part) => replacedIn(part, before, after))
  if (replaced.length === 0) return after
  const stampKeys = Object.keys(after.stamps).filter((key) => after.stamps[key] !== before.stamps[key])
  const change = { id: write.id, day: write.day, replaced, stampKeys }
  return { ...after, undoable: [...after.undoable, change].slice(-MOST_REMEMBERED) }
}

export function withoutOldUndo(state: AthleteState, today: Day): AthleteState {
  const undoable = state.undoable.filter(({ day }) => day >= addDays(today, -DAYS_REMEMBERED))
  return undoable.length === state.undoable.length ? state : { ...state, undoable }
}

function changedSince(state: AthleteState, { replaced }: Undoable): Replaced[] {
  return [...LISTS, ...OBJECTS].flatMap((part) => {
    const ofPart = replaced.filter((each) => each.part === part)
    const entries = ofPart.length > 0 ? entriesOf(state, part) : undefined
    return ofPart.filter(({ key, after }) => fingerprint(factsOf(part, entries?.get(key))) !== after)
  })
}

/** Why the write with this id can't be taken back, or null if it can. */
export function undoProblem(state: AthleteState, changeId: string): string | null {
  const change = state.undoable.find(({ id }) => id === changeId)
  if (!change)
    return `Only your last ${MOST_REMEMBERED} changes of the past week can be undone, and each once.`
  const isStale = changedSince(state, change).some(({ isPlanned }) => !isPlanned)
  return isStale ? 'That has been changed again since, so it cannot be undone.' : null
}

/** Puts back what a write replaced. Where the plan has moved on since, it is planned anew from the restored facts. */
export const changeUndone: Handler<'changeUndone'> = (unchecked, { changeId }, context) => {
  const problem = undoProblem(requireOnboarded(unchecked), changeId)
  if (problem) throw new Refusal(problem, 'conflict')
  const change = unchecked.undoable.find(({ id }) => id === changeId) as Undoable
  const hasMovedOn = changedSince(unchecked, change).length > 0
  let state = { ...unchecked, undoable: unchecked.undoable.filter((other) => other !== change) }
  for (const part of [...LISTS, ...OBJECTS]) {
    const restored = change.replaced.filter((each) => each.part === part && !(hasMovedOn && each.isPlanned))
    if (restored.length === 0) continue
    const entries = entriesOf(state, part)
    for (const { key, before } of restored) {
      if (before === undefined) entries.delete(key)
      else entries.set(key, before)
    }
    state = withEntries(state, part, entries)
  }
  if (state.profile !== unchecked.profile) {
    // A session's name and distance follow the paces.
    const { profile } = requireOnboarded(state)
    state.sessions = state.sessions.map((session) =>
      isFinished(session) || session.date < mondayOf(context.today) ? session : redescribed(session, profile),
    )
  }
  for (const key of change.stampKeys) state = stamp(state, key as StampKey, context)
  const card = state.messages.find((message) => message.changeId === changeId)
  if (card) state = putRecords(state, 'messages', { ...card, undone: true })
  return hasMovedOn ? replan(requireOnboarded(state), context.today) : state
}
