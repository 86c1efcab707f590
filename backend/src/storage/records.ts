import { COLLECTION_NAMES, COLLECTIONS, sortRecords } from '@coach/engine/records'
import type { AthleteState, CollectionName, Day, Goal, RecordOf } from '@coach/engine/records'
import { CompiledQuery, sql } from 'kysely'
import type { RecordRow, RecordTable } from '../../../db'
import { inChunks } from './database'
import type { Queries, Transaction } from './database'

export const TABLE_OF: Record<CollectionName, RecordTable> = {
  weeks: 'weeks',
  sessions: 'sessions',
  activities: 'activities',
  analyses: 'analyses',
  checkins: 'checkins',
  episodes: 'episodes',
  daysOff: 'days_off',
  travelDays: 'travel_days',
  messages: 'messages',
  connections: 'connections',
}

export type Collections = Pick<AthleteState, CollectionName>

export const parseRows = <Item>(rows: { data: string }[]): Item[] =>
  rows.map(({ data }) => JSON.parse(data) as Item)

const WINDOW_QUERY = COLLECTION_NAMES.map(
  (name, index) =>
    `select ${index} as collection, data from ${TABLE_OF[name]} where athlete_id = ? and in_window = 1`,
).join(' union all ')

/** Every record of the state, in one round trip. */
export async function loadWindow(db: Queries, athleteId: string): Promise<Collections> {
  const parameters = COLLECTION_NAMES.map(() => athleteId)
  const { rows } = await db.executeQuery<{ collection: number; data: string }>(
    CompiledQuery.raw(WINDOW_QUERY, parameters),
  )
  const entries = COLLECTION_NAMES.map((name, index) => {
    const own = rows.filter((row) => row.collection === index)
    return [name, sortRecords(name, parseRows(own))]
  })
  return Object.fromEntries(entries) as Collections
}

export async function findRecord<Name extends CollectionName>(
  db: Queries,
  athleteId: string,
  name: Name,
  key: string,
): Promise<RecordOf<Name> | undefined> {
  const table: RecordTable = TABLE_OF[name]
  const query = db
    .selectFrom(table)
    .select('data')
    .where('athlete_id', '=', athleteId)
    .where('record_key', '=', key)
  return parseRows<RecordOf<Name>>(await query.execute())[0]
}

async function putRows({ db, dialect }: Transaction, table: RecordTable, all: RecordRow[]): Promise<void> {
  for (const rows of inChunks(all, 50)) {
    const insert = db.insertInto(table).values(rows)
    const upsert =
      dialect === 'mariadb'
        ? insert.onDuplicateKeyUpdate({
            day: sql`values(day)`,
            in_window: sql`values(in_window)`,
            data: sql`values(data)`,
          })
        : insert.onConflict((conflict) =>
            conflict
              .columns(['athlete_id', 'record_key'])
              .doUpdateSet({
                day: sql`excluded.day`,
                in_window: sql`excluded.in_window`,
                data: sql`excluded.data`,
              }),
          )
    await upsert.execute()
  }
}

export function storeRecords<Name extends CollectionName>(
  transaction: Transaction,
  athleteId: string,
  name: Name,
  records: RecordOf<Name>[],
): Promise<void> {
  const { key, order } = COLLECTIONS[name]
  const dayOf = (record: RecordOf<Name>): Day => ('date' in record ? record.date : order(record).slice(0, 10))
  const rows = records.map((record) => ({
    athlete_id: athleteId,
    record_key: key(record),
    day: dayOf(record),
    in_window: 1,
    data: JSON.stringify(record),
  }))
  return putRows(transaction, TABLE_OF[name], rows)
}

export async function deleteRecords(
  db: Queries,
  athleteId: string,
  name: CollectionName,
  all: string[],
): Promise<void> {
  for (const keys of inChunks(all)) {
    await db
      .deleteFrom(TABLE_OF[name])
      .where('athlete_id', '=', athleteId)
      .where('record_key', 'in', keys)
      .execute()
  }
}

/** Keeps records as history only. */
export async function retireRecords(
  db: Queries,
  athleteId: string,
  name: CollectionName,
  all: string[],
): Promise<void> {
  for (const keys of inChunks(all)) {
    await db
      .updateTable(TABLE_OF[name])
      .set({ in_window: 0 })
      .where('athlete_id', '=', athleteId)
      .where('record_key', 'in', keys)
      .execute()
  }
}

/** A goal that was raced stays `done`; one that was given up becomes `archived`. */
export function storePastGoal(transaction: Transaction, goal: Goal): Promise<void> {
  const data = JSON.stringify(goal.status === 'done' ? goal : { ...goal, status: 'archived' })
  const row = { athlete_id: goal.userId, record_key: goal.id, day: goal.startedOn, in_window: 0, data }
  return putRows(transaction, 'past_goals', [row])
}
