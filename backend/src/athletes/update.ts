import { randomUUID } from 'node:crypto'
import { COLLECTION_NAMES, COLLECTIONS, Refusal } from '@coach/engine/records'
import type { AthleteState, CollectionName, Day, Goal, RecordOf } from '@coach/engine/records'
import { changedRecords, trimState } from '@coach/engine/writes'
import type { RecordRow } from '../../../db'
import { summaryOf, TABLE_OF } from '../storage/rows'
import type { StateUpdate, StoredState, TableUpdate } from '../storage/rows'
import { nextWeekStart } from '../time'

export const MOST_RECORDS_IN_WINDOW = 2000

export interface Change {
  stored: AthleteState
  /** The stored state with any history that the write needed. */
  widened?: AthleteState
  after: AthleteState
  today: Day
}

function checkSize(stored: AthleteState, state: AthleteState): void {
  const full = COLLECTION_NAMES.find(
    (name) => state[name].length > Math.max(MOST_RECORDS_IN_WINDOW, stored[name].length),
  )
  if (!full) return
  const what = full.replace(/[A-Z]/, (letter) => ` ${letter.toLowerCase()}`)
  throw new Refusal(`The last six weeks and the future can hold ${MOST_RECORDS_IN_WINDOW} ${what} at most.`)
}

function rowsOf<Name extends CollectionName>(
  athleteId: string,
  name: Name,
  records: RecordOf<Name>[],
): RecordRow[] {
  const { key, order } = COLLECTIONS[name]
  return records.map((record) => ({
    athlete_id: athleteId,
    record_key: key(record),
    day: 'date' in record ? record.date : order(record).slice(0, 10),
    in_window: 1,
    data: JSON.stringify(record),
    ...('externalId' in record && { external_id: record.externalId }),
  }))
}

/** A goal that was raced stays `done`; one that was given up becomes `archived`. An Undo can bring one back as `next`. */
function archiving(goal: Goal, next: Goal): TableUpdate {
  const data = JSON.stringify(goal.status === 'done' ? goal : { ...goal, status: 'archived' })
  const row = { athlete_id: goal.userId, record_key: goal.id, day: goal.startedOn, in_window: 0, data }
  return { table: 'past_goals', put: [row], deletedKeys: [next.id], retiredKeys: [] }
}

/** The next revision of a state, and the few rows that differ from the stored one. */
export function updateFor({ stored, widened = stored, after, today }: Change): {
  next: StoredState
  update: StateUpdate
} {
  const athleteId = stored.user.id
  const state = { ...trimState(after, today), revision: stored.revision + 1 }
  checkSize(stored, state)
  const changed = changedRecords(stored, after)
  const deleted = widened === stored ? changed : changedRecords(widened, after)
  const retired = changedRecords(after, state)
  const tables = COLLECTION_NAMES.map((name) => ({
    table: TABLE_OF[name],
    put: rowsOf(athleteId, name, changed[name]?.put ?? []),
    deletedKeys: deleted[name]?.removedKeys ?? [],
    retiredKeys: retired[name]?.removedKeys ?? [],
  })).filter(({ put, deletedKeys, retiredKeys }) => put.length + deletedKeys.length + retiredKeys.length > 0)
  if (stored.goal && state.goal && stored.goal.id !== state.goal.id)
    tables.push(archiving(stored.goal, state.goal))
  const athlete = {
    revision: state.revision,
    version: randomUUID(),
    due_at: state.profile && nextWeekStart(state.asOf ?? today, state.profile.timezone),
    summary: JSON.stringify(summaryOf(state)),
  }
  return { next: { version: athlete.version, state }, update: { athleteId, athlete, tables } }
}
