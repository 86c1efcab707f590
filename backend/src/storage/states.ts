import { COLLECTION_NAMES } from '@coach/engine/records'
import { CompiledQuery } from 'kysely'
import type { QueryResult } from 'kysely'
import type { AthleteRow, RecordRow } from '../../../db'
import { inChunks } from './database'
import type { Database, Queries, Transaction } from './database'
import { jsonArrayOf, stateFrom, TABLE_OF } from './rows'
import type { StateRows, StateUpdate, StoredState, TableUpdate } from './rows'

/** Every write runs this file's statements. They are plain SQL, since building one costs more than SQLite takes to run it. */
const run = <Row>(db: Queries, text: string, parameters: unknown[]): Promise<QueryResult<Row>> =>
  db.executeQuery<Row>(CompiledQuery.raw(text, parameters))

const marksFor = (values: unknown[]): string => `(${values.map(() => '?').join()})`

const windowQuery = (data: string, ending = ''): string =>
  COLLECTION_NAMES.map(
    (name, index) =>
      `select ${index} as collection, ${data} as data from ${TABLE_OF[name]} where athlete_id = ? and in_window = 1 ${ending}`,
  ).join(' union all ')

/** SQLite joins a table's rows itself. MariaDB would cut the result off at its `group_concat_max_len`. */
const WINDOW_QUERY = {
  sqlite: windowQuery('group_concat(data)', 'having count(*) > 0'),
  mariadb: windowQuery('data'),
}

const UPSERT = {
  sqlite: (columns: string[]) =>
    `on conflict (athlete_id, record_key) do update set ${columns.map((name) => `${name} = excluded.${name}`).join()}`,
  mariadb: (columns: string[]) =>
    `on duplicate key update ${columns.map((name) => `${name} = values(${name})`).join()}`,
}

/** The transaction makes its two queries see the same moment. */
async function loadRows({ db, dialect }: Transaction, id: string): Promise<StateRows | undefined> {
  const {
    rows: [athlete],
  } = await run<Pick<AthleteRow, 'revision' | 'version' | 'summary'>>(
    db,
    'select revision, version, summary from athletes where id = ?',
    [id],
  )
  if (!athlete) return undefined
  const ids = COLLECTION_NAMES.map(() => id)
  const { rows } = await run<{ collection: number; data: string }>(db, WINDOW_QUERY[dialect], ids)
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
  const columns = ['athlete_id' as const, 'record_key' as const, ...changing]
  for (const rows of inChunks(put, 50)) {
    const marks = Array(rows.length).fill(marksFor(columns)).join()
    await run(
      db,
      `insert into ${table} (${columns.join()}) values ${marks} ${UPSERT[dialect](changing)}`,
      rows.flatMap((row) => columns.map((column) => row[column] ?? null)),
    )
  }
  const runOnKeys = async (statement: string, allKeys: string[]): Promise<void> => {
    for (const keys of inChunks(allKeys))
      await run(db, `${statement} where athlete_id = ? and record_key in ${marksFor(keys)}`, [
        athleteId,
        ...keys,
      ])
  }
  await runOnKeys(`delete from ${table}`, deletedKeys)
  await runOnKeys(`update ${table} set in_window = 0`, retiredKeys)
}

/** The caller holds the athlete's lock. */
export async function storeUpdate(
  transaction: Transaction,
  { athleteId, athlete, tables }: StateUpdate,
): Promise<void> {
  for (const update of tables) await updateTable(transaction, athleteId, update)
  await run(
    transaction.db,
    'update athletes set revision = ?, version = ?, due_at = ?, summary = ? where id = ?',
    [athlete.revision, athlete.version, athlete.due_at, athlete.summary, athleteId],
  )
}
