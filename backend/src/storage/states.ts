import { COLLECTION_NAMES } from '@coach/engine/records'
import { CompiledQuery, sql } from 'kysely'
import type { RawBuilder } from 'kysely'
import type { RecordTable } from '../../../db'
import { inChunks } from './database'
import type { Queries, Transaction } from './database'
import { jsonArrayOf, stateFrom, TABLE_OF } from './rows'
import type { StateRows, StateUpdate, StoredState, TableUpdate } from './rows'

const WINDOW_QUERY = COLLECTION_NAMES.map(
  (name, index) =>
    `select ${index} as collection, data from ${TABLE_OF[name]} where athlete_id = ? and in_window = 1`,
).join(' union all ')

/** Call it inside a transaction, so that its two queries see the same moment. */
export async function loadRows(db: Queries, id: string): Promise<StateRows | undefined> {
  const athlete = await db
    .selectFrom('athletes')
    .select(['revision', 'version', 'summary'])
    .where('id', '=', id)
    .executeTakeFirst()
  if (!athlete) return undefined
  const parameters = COLLECTION_NAMES.map(() => id)
  const { rows } = await db.executeQuery<{ collection: number; data: string }>(
    CompiledQuery.raw(WINDOW_QUERY, parameters),
  )
  const collections = COLLECTION_NAMES.map((_, index) =>
    jsonArrayOf(rows.filter((row) => row.collection === index)),
  )
  return { ...athlete, collections }
}

export async function loadState(db: Queries, id: string): Promise<StoredState | undefined> {
  const rows = await loadRows(db, id)
  return rows && stateFrom(rows)
}

/** Sets every column but the key to the value that an upsert brings. */
function incoming(
  table: RecordTable,
  valueOf: (column: string) => string,
): Record<string, RawBuilder<never>> {
  const columns = ['day', 'in_window', 'data', ...(table === 'activities' ? ['external_id'] : [])]
  return Object.fromEntries(columns.map((column) => [column, sql.raw<never>(valueOf(column))]))
}

async function updateTable(
  { db, dialect }: Transaction,
  athleteId: string,
  update: TableUpdate,
): Promise<void> {
  const { table } = update
  for (const rows of inChunks(update.put, 50)) {
    const insert = db.insertInto(table).values(rows)
    const upsert =
      dialect === 'mariadb'
        ? insert.onDuplicateKeyUpdate(incoming(table, (column) => `values(${column})`))
        : insert.onConflict((conflict) =>
            conflict
              .columns(['athlete_id', 'record_key'])
              .doUpdateSet(incoming(table, (column) => `excluded.${column}`)),
          )
    await upsert.execute()
  }
  for (const keys of inChunks(update.deletedKeys)) {
    await db.deleteFrom(table).where('athlete_id', '=', athleteId).where('record_key', 'in', keys).execute()
  }
  for (const keys of inChunks(update.retiredKeys)) {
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
