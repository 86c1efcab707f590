import type { Activity, Analysis, CollectionName, Day, RecordOf } from '@coach/engine/records'
import type { RecordTable } from '../../../db'
import { inChunks } from './database'
import type { Queries } from './database'
import { jsonArrayOf, parseRows, TABLE_OF } from './rows'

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

/** The records with these days or keys that have left the state's window. */
export async function retiredBy<Name extends CollectionName>(
  db: Queries,
  athleteId: string,
  name: Name,
  column: 'day' | 'record_key',
  values: string[],
): Promise<RecordOf<Name>[]> {
  const table: RecordTable = TABLE_OF[name]
  const found: RecordOf<Name>[][] = []
  for (const chunk of inChunks([...new Set(values)])) {
    const query = db
      .selectFrom(table)
      .select('data')
      .where('athlete_id', '=', athleteId)
      .where('in_window', '=', 0)
    found.push(parseRows(await query.where(column, 'in', chunk).execute()))
  }
  return found.flat()
}

/** The days of the activities that were imported under these ids. */
export async function daysImported(db: Queries, athleteId: string, externalIds: string[]): Promise<Day[]> {
  if (externalIds.length === 0) return []
  const query = db.selectFrom('activities').select('day').where('athlete_id', '=', athleteId)
  return (await query.where('external_id', 'in', externalIds).execute()).map(({ day }) => day)
}

export interface ActivityPage {
  activities: Activity[]
  analyses: Analysis[]
  /** The `before` of the following page. */
  next: Day | null
}

/** About `limit` activities from before a day, newest first. A page ends with a whole day, so a day is its cursor. */
export async function activityPage(
  db: Queries,
  athleteId: string,
  before: Day,
  limit: number,
): Promise<ActivityPage> {
  const older = (table: 'activities' | 'analyses', inWindow: number[]) =>
    db
      .selectFrom(table)
      .where('athlete_id', '=', athleteId)
      .where('in_window', 'in', inWindow)
      .where('day', '<', before)
  const days: Day[] = []
  for (const inWindow of [0, 1]) {
    const rows = await older('activities', [inWindow])
      .select('day')
      .orderBy('day', 'desc')
      .limit(limit + 1)
      .execute()
    days.push(...rows.map(({ day }) => day))
  }
  const last = days.sort().reverse().slice(0, limit).at(-1)
  if (last === undefined) return { activities: [], analyses: [], next: null }
  const rowsOf = (table: 'activities' | 'analyses') =>
    older(table, [0, 1]).where('day', '>=', last).select('data').execute()
  const activities = parseRows<Activity>(await rowsOf('activities')).sort((a, b) =>
    b.start.localeCompare(a.start),
  )
  const earlier = await older('activities', [0, 1])
    .where('day', '<', last)
    .select('day')
    .limit(1)
    .executeTakeFirst()
  return { activities, analyses: parseRows(await rowsOf('analyses')), next: earlier ? last : null }
}

/** A whole table's records of one athlete, oldest first, as JSON text. */
export async function allRecordsAsJson(db: Queries, athleteId: string, table: RecordTable): Promise<string> {
  const rows = await db
    .selectFrom(table)
    .select('data')
    .where('athlete_id', '=', athleteId)
    .orderBy('day')
    .orderBy('record_key')
    .execute()
  return jsonArrayOf(rows)
}
