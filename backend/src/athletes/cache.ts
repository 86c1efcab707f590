import { COLLECTION_NAMES } from '@coach/engine/records'
import { LRUCache } from 'lru-cache'
import type { StoredState } from '../storage/rows'

const MOST_BYTES = 64_000_000
/** A record's rough size in memory, parsed and as JSON together. */
const RECORD_BYTES = 1500
const SUMMARY_BYTES = 20_000

/** An entry counts only while its version is the one in the database, so no replica ever serves an old state. */
export type StateCache = LRUCache<string, StoredState>

export function createStateCache(): StateCache {
  return new LRUCache({
    maxSize: MOST_BYTES,
    sizeCalculation: ({ state }) =>
      COLLECTION_NAMES.reduce((bytes, name) => bytes + state[name].length * RECORD_BYTES, SUMMARY_BYTES),
  })
}

const serialised = new WeakMap<StoredState, Buffer>()

export function jsonOf(stored: StoredState): Buffer {
  const json = serialised.get(stored) ?? Buffer.from(JSON.stringify(stored.state))
  serialised.set(stored, json)
  return json
}
