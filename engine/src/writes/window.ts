import { withinWindow } from '../planning'
import { COLLECTION_NAMES, COLLECTIONS, isSame } from '../records'
import type { AthleteState, CollectionName, Day, RecordOf } from '../records'
import { withoutOldStamps } from './stamps'
import { withoutOldUndo } from './undo'

const MESSAGES_IN_STATE = 60

/** Drops what has left the window. The server keeps those records; they are only no longer sent. */
export function trimState(state: AthleteState, today: Day): AthleteState {
  let trimmed = withinWindow(state, today)
  if (trimmed.messages.length > MESSAGES_IN_STATE) {
    trimmed = { ...trimmed, messages: trimmed.messages.slice(-MESSAGES_IN_STATE) }
  }
  return withoutOldUndo(withoutOldStamps(trimmed, today), today)
}

export type Changes = { [Name in CollectionName]?: { put: RecordOf<Name>[]; removedKeys: string[] } }

function changesIn<Name extends CollectionName>(
  name: Name,
  before: RecordOf<Name>[],
  after: RecordOf<Name>[],
): { put: RecordOf<Name>[]; removedKeys: string[] } {
  const { key } = COLLECTIONS[name]
  const unseen = new Map(before.map((item) => [key(item), item]))
  const put = after.filter((item) => {
    const old = unseen.get(key(item))
    unseen.delete(key(item))
    return !isSame(old, item)
  })
  return { put, removedKeys: [...unseen.keys()] }
}

/** The records of each collection that a write added, changed or removed. Call it before `trimState`. */
export function changedRecords(before: AthleteState, after: AthleteState): Changes {
  const touched = COLLECTION_NAMES.filter((name) => before[name] !== after[name])
  return Object.fromEntries(touched.map((name) => [name, changesIn(name, before[name], after[name])]))
}
