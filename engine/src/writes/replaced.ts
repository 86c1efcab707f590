import { COLLECTION_NAMES, COLLECTIONS, fingerprint, isFinished, isSame, sortRecords } from '../records'
import type { AthleteState, CollectionName, PlannedSession, PlanWeek, Replaced } from '../records'

/** `results` is the efforts and the target's history, and `outlook` the forecast with its history. */
const PARTS = [...COLLECTION_NAMES, 'profile', 'goal', 'progress', 'results', 'outlook'] as const

type Part = (typeof PARTS)[number]
type Outlook = Pick<AthleteState, 'forecast' | 'forecastHistory'>
type Entries = Map<string, unknown>

const isList = (part: Part): part is CollectionName => part in COLLECTIONS

/** A collection by its records' keys, or an object by its fields. */
function entriesOf(state: AthleteState, part: Part): Entries {
  const { efforts, targetChanges, forecast, forecastHistory, goal } = state
  if (part === 'outlook') return new Map([[part, { forecast, forecastHistory }]])
  if (part === 'results') return new Map(Object.entries({ efforts, targetChanges }))
  // The verdict follows from the facts, so it is none of them.
  if (part === 'goal') return new Map(Object.entries({ ...goal, verdict: null }))
  if (!isList(part)) return new Map(Object.entries(state[part] ?? {}))
  const keyOf = COLLECTIONS[part].key as (record: unknown) => string
  return new Map(state[part].map((record) => [keyOf(record), record]))
}

function withEntries(state: AthleteState, part: Part, entries: Entries): AthleteState {
  if (isList(part)) return { ...state, [part]: sortRecords(part, [...entries.values()] as never[]) }
  const fields = Object.fromEntries(entries)
  if (part === 'outlook') return { ...state, ...(fields.outlook as Outlook) }
  return part === 'results' ? { ...state, ...fields } : { ...state, [part]: fields }
}

/** A value without what is derived after every write, such as a session's reductions and a week's totals. */
function factsOf(part: Part, value: unknown): unknown {
  if (value === undefined) return 'none'
  if (part === 'messages') return 'posted'
  if (part === 'outlook') return (value as Outlook).forecast?.goalId ?? 'none'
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
  if (isList(part) && from[part] === to[part]) return []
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

/** The records and fields that differ between two states, as they were in the first. */
export function replacedBetween(from: AthleteState, to: AthleteState): Replaced[] {
  const replaced = PARTS.flatMap((part) => replacedIn(part, from, to))
  // A change to a goal also notes its id, so that it is never put back on a goal started since.
  const id = to.goal?.id
  if (id === from.goal?.id && replaced.some(({ part }) => part === 'goal'))
    replaced.push({ part: 'goal', key: 'id', before: id, after: fingerprint(id), isPlanned: false })
  return replaced
}

/** Those that are no longer as the write left them. */
export function changedAgain(state: AthleteState, replaced: Replaced[]): Replaced[] {
  return PARTS.flatMap((part) => {
    const ofPart = replaced.filter((each) => each.part === part)
    const entries = ofPart.length > 0 ? entriesOf(state, part) : undefined
    return ofPart.filter(({ key, after }) => fingerprint(factsOf(part, entries?.get(key))) !== after)
  })
}

export function putBack(state: AthleteState, replaced: Replaced[]): AthleteState {
  return PARTS.reduce((next, part) => {
    const ofPart = replaced.filter((each) => each.part === part)
    if (ofPart.length === 0) return next
    const entries = entriesOf(next, part)
    for (const { key, before } of ofPart) {
      if (before === undefined) entries.delete(key)
      else entries.set(key, before)
    }
    return withEntries(next, part, entries)
  }, state)
}
