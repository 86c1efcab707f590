import { parseOrRefuse, QUEUED_PAYLOADS, Refusal, seenOf } from '@coach/engine/records'
import type { AthleteState, Payload, QueuedWriteType } from '@coach/engine/records'
import { SHOULD_AUTOBATCH } from '@reduxjs/toolkit'
import type { QueuedWrite } from '../services/writes'
import type { Core } from './core'
import type { QueueStorage } from './queueStorage'
import { selectServerState } from './selectors'
import { storageFailed, storageRecovered } from './slices/problems'
import { writesQueued } from './slices/queue'
import { clockRead } from './slices/view'
import { nextStamp } from './time'

export interface Refused {
  ok: false
  message: string
  /** The dotted path of the field at fault. */
  field: string | null
}
export type WriteResult = { ok: true; id: string } | Refused
export type MakeWrite = <Type extends QueuedWriteType>(type: Type, payload: Payload<Type>) => WriteResult

export const refused = (message: string, field: string | null = null): Refused => ({
  ok: false,
  message,
  field,
})

/** Adds the goal or session that the athlete sees, so that the write lands rightly if the plan changes meanwhile. */
function withSeen(
  type: QueuedWriteType,
  payload: QueuedWrite['payload'],
  athlete: AthleteState | null,
): object {
  if (type === 'raceEdited') return { goalId: athlete?.goal?.id, ...payload }
  const session = 'sessionId' in payload && athlete?.sessions.find(({ id }) => id === payload.sessionId)
  if (!session || ('seen' in payload && payload.seen)) return payload
  return { ...payload, seen: seenOf(session) }
}

export async function storeWrites(core: Core, queue: QueueStorage, ...writes: QueuedWrite[]): Promise<void> {
  const isStored = await queue.save(...writes)
  if (core.queue === queue) core.store.dispatch(isStored ? storageRecovered() : storageFailed())
}

/** Applies a write to the screen's state, and puts it in the stored queue. A refused write changes nothing. */
export function queueWrite(core: Core, type: QueuedWriteType, input: QueuedWrite['payload']): WriteResult {
  const { store, select, queue, device } = core
  const seenByAthlete = select.athlete(store.getState())
  // Subscribers hear of the time together with the write.
  store.dispatch({ ...clockRead({ nowMs: device.now() }), meta: { [SHOULD_AUTOBATCH]: true } })
  const root = store.getState()
  const server = selectServerState(root)
  if (!queue || !server) return refused('Sign in to make this change.')
  const { writes } = root.queue
  const clock = select.clock(root)
  const stamps = [...Object.values(server.stamps), ...writes.map(({ at }) => at)]
  try {
    const write = {
      id: device.newId(),
      at: nextStamp(stamps, root.view.nowMs, clock.today, select.timezone(root)),
      day: clock.today,
      type,
      payload: parseOrRefuse(QUEUED_PAYLOADS[type], withSeen(type, input, seenByAthlete)),
    }
    core.projection.extend(server, writes, write, clock)
    void storeWrites(core, queue, write)
    store.dispatch(writesQueued([write]))
    return { ok: true, id: write.id }
  } catch (error) {
    if (error instanceof Refusal) return refused(error.message, error.field)
    core.reportFault(error)
    return refused('Something went wrong, and nothing was changed. Please try again.')
  }
}
