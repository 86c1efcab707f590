import { randomUUID } from 'node:crypto'
import { COLLECTION_NAMES, Refusal } from '@coach/engine/records'
import type { AthleteState, Day } from '@coach/engine/records'
import { changedRecords, trimState } from '@coach/engine/writes'
import { saveSummary } from '../storage/athletes'
import type { StoredState } from '../storage/athletes'
import type { Transaction } from '../storage/database'
import { deleteRecords, retireRecords, storePastGoal, storeRecords } from '../storage/records'
import { nextWeekStart } from '../time'

export const MOST_RECORDS_IN_WINDOW = 2000

export interface Change {
  stored: AthleteState
  /** The stored state with any history that the write needed. */
  widened: AthleteState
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

/** Writes only the records that changed, and marks those that have left the window. */
export async function saveChange(
  transaction: Transaction,
  { stored, widened, after, today }: Change,
): Promise<StoredState> {
  const { db } = transaction
  const id = stored.user.id
  const state = { ...trimState(after, today), revision: stored.revision + 1 }
  checkSize(stored, state)
  const changed = changedRecords(stored, after)
  const removed = widened === stored ? changed : changedRecords(widened, after)
  const retired = changedRecords(after, state)
  for (const name of COLLECTION_NAMES) {
    if (changed[name]) await storeRecords(transaction, id, name, changed[name].put)
    if (removed[name]) await deleteRecords(db, id, name, removed[name].removedKeys)
    if (retired[name]) await retireRecords(db, id, name, retired[name].removedKeys)
  }
  if (stored.goal && stored.goal.id !== state.goal?.id) await storePastGoal(transaction, stored.goal)
  const saved = { version: randomUUID(), state }
  await saveSummary(db, saved, state.profile && nextWeekStart(state.asOf ?? today, state.profile.timezone))
  return saved
}
