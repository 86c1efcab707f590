import { COLLECTION_NAMES } from '@coach/engine/records'
import { LRUCache } from 'lru-cache'
import type { StoredState } from '../storage/rows'

const MOST_BYTES = 64_000_000
/** In memory a record is both parsed and JSON. */
const BYTES_A_CHARACTER = 3
const SUMMARY_BYTES = 20_000

const recordBytes = new WeakMap<object, number>()

/** Measured, since laps or the steps of an own session make a record many times the usual size. */
function bytesOf(record: object): number {
  let bytes = recordBytes.get(record)
  if (bytes === undefined)
    recordBytes.set(record, (bytes = JSON.stringify(record).length * BYTES_A_CHARACTER))
  return bytes
}

function sizeOf({ state }: StoredState): number {
  let bytes = SUMMARY_BYTES
  for (const name of [...COLLECTION_NAMES, 'undoable'] as const)
    for (const record of state[name]) bytes += bytesOf(record)
  return bytes
}

/** An entry counts only while its version is the one in the database, so no replica ever serves an old state. */
export type StateCache = LRUCache<string, StoredState>

export function createStateCache(): StateCache {
  return new LRUCache({ maxSize: MOST_BYTES, sizeCalculation: sizeOf })
}

const serialised = new WeakMap<StoredState, Buffer>()

export function jsonOf(stored: StoredState): Buffer {
  const json = serialised.get(stored) ?? Buffer.from(JSON.stringify(stored.state))
  serialised.set(stored, json)
  return json
}
