import { COLLECTION_NAMES } from '@coach/engine/records'
import { sql } from 'kysely'
import type { RecordRow } from '../../../db'
import { inChunks } from './database'
import type { Database, Transaction } from './database'
import { jsonArrayOf, stateFrom, TABLE_OF } from './rows'
import type { StateRows, StateUpdate, StoredState, TableUpdate } from './rows'

/** The transaction makes its two queries see the same moment. */
async function loadRows({ db }: Transaction, id: string): Promise<StateRows | undefined> {
  const athlete = await db
    .selectFrom('athletes')
    .select(['revision', 'version', 'summary'])
    .where('id', '=', id)
    .executeTakeFirst()
  if (!athlete) return undefined
  const rows = await COLLECTION_NAMES.map((name, index) =>
    db
      .selectFrom(TABLE_OF[name])
      .select([sql.lit(index).as('collection'), 'data'])
      .where('athlete_id', '=', id)
      .where('in_window', '=', 1),
  )
    .reduce((all, one) => all.unionAll(one))
    .execute()
  const collections = COLLECTION_NAMES.map((_, index) =>
    jsonArrayOf(rows.filter((row) => row.collection === index)),
  )
  return { ...athlete, collections }
}

/** Leaves out an athlete who has been deleted. */
export function loadManyRows(database: Database, ids: string[]): Promise<StateRows[]> {
  return database.snapshot(async (transaction) => {
    const athletes = []
    for (const id of ids) athletes.push(await loadRows(transaction, id))
    return athletes.filter((rows) => rows !== undefined)
  })
}

export async function loadState(transaction: Transaction, id: string): Promise<StoredState | undefined> {
  const rows = await loadRows(transaction, id)
  return rows && stateFrom(rows)
}

async function updateTable(
  { db, dialect }: Transaction,
  athleteId: string,
  { table, put, deletedKeys, retiredKeys }: TableUpdate,
): Promise<void> {
  const changing: (keyof RecordRow)[] = ['day', 'in_window', 'data']
  if (table === 'activities') changing.push('external_id')
  const incoming = Object.fromEntries(
    changing.map((column) => [
      column,
      dialect === 'mariadb' ? sql`values(${sql.ref(column)})` : sql.ref(`excluded.${column}`),
    ]),
  )
  for (const rows of inChunks(put, 50)) {
    const insert = db.insertInto(table).values(rows)
    const upsert =
      dialect === 'mariadb'
        ? insert.onDuplicateKeyUpdate(incoming)
        : insert.onConflict((conflict) =>
            conflict.columns(['athlete_id', 'record_key']).doUpdateSet(incoming),
          )
    await upsert.execute()
  }
  for (const keys of inChunks(deletedKeys))
    await db.deleteFrom(table).where('athlete_id', '=', athleteId).where('record_key', 'in', keys).execute()
  for (const keys of inChunks(retiredKeys)) {
    const retire = db.updateTable(table).set({ in_window: 0 })
    await retire.where('athlete_id', '=', athleteId).where('record_key', 'in', keys).execute()
  }
}

/** The caller holds the athlete's lock. */
export async function storeUpdate(
  transaction: Transaction,
  { athleteId, athlete, tables }: StateUpdate,
): Promise<void> {
  for (const update of tables) await updateTable(transaction, athleteId, update)
  await transaction.db.updateTable('athletes').set(athlete).where('id', '=', athleteId).execute()
}
