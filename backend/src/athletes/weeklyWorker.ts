import { randomUUID } from 'node:crypto'
import { applyWrite } from '@coach/engine/writes'
import { logFault } from '../log'
import { stateFrom } from '../storage/rows'
import type { StateRows, StateUpdate } from '../storage/rows'
import { clockAt } from '../time'
import { updateFor } from './update'

export interface Batch {
  athletes: StateRows[]
  now: number
}

export interface Turned {
  /** The version that the update was worked out from. */
  fromVersion: string
  update: StateUpdate
}

function turn(rows: StateRows, now: number): Turned {
  const { state, version } = stateFrom(rows)
  const clock = clockAt(now, state.profile?.timezone)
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

/** Plans the new week of each athlete. It touches no database, so it can run on any thread. */
export default function turnBatch({ athletes, now }: Batch): Turned[] {
  return athletes.flatMap((rows) => {
    try {
      return turn(rows, now)
    } catch (error) {
      logFault('A weekly recalculation', error)
      return []
    }
  })
}
