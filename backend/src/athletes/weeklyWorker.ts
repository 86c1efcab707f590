import { randomUUID } from 'node:crypto'
import { applyWrite, isStale } from '@coach/engine/writes'
import { logFault } from '../log'
import type { Database } from '../storage/database'
import { stateFrom } from '../storage/rows'
import type { StateRows, StateUpdate } from '../storage/rows'
import { openSqlite } from '../storage/sqlite'
import { loadManyRows } from '../storage/states'
import { clockAt } from '../time'
import { updateFor } from './update'

export interface Batch {
  /** Their rows, or where to read them. */
  athletes: StateRows[] | { file: string; ids: string[] }
  now: number
}

export interface Turned {
  /** The version that the update was worked out from. */
  fromVersion: string
  update: StateUpdate
}

/** Null for an athlete whose own request has turned the week since they were claimed. */
function turn(rows: StateRows, now: number): Turned | null {
  const { state, version } = stateFrom(rows)
  const clock = clockAt(now, state.profile?.timezone)
  if (!isStale(state, clock)) return null
  const write = {
    id: randomUUID(),
    at: clock.now,
    day: clock.today,
    type: 'timePassed' as const,
    payload: {},
  }
  const after = applyWrite(state, write, clock)
  return { fromVersion: version, update: updateFor({ stored: state, after, today: clock.today }).update }
}

/** A thread lives for one run of the job, and its connection closes with it. */
let reader: Database | undefined

/** Plans the new week of each athlete. It writes nothing, so it can run on any thread. */
export default async function turnBatch({ athletes, now }: Batch): Promise<Turned[]> {
  const allRows = Array.isArray(athletes)
    ? athletes
    : await loadManyRows((reader ??= openSqlite(athletes.file, { readonly: true })), athletes.ids)
  return allRows.flatMap((rows) => {
    try {
      return turn(rows, now) ?? []
    } catch (error) {
      logFault('A weekly recalculation', error)
      return []
    }
  })
}
