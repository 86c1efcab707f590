import { randomUUID } from 'node:crypto'
import { COLLECTIONS, isSame } from '@coach/engine/records'
import type { AthleteState, CollectionName, Goal, RecordOf } from '@coach/engine/records'
import { upgradeGoal, upgradeState } from '@coach/engine/upgrade'
import type { RecordTable } from '../../../db'
import { inChunks } from './database'
import type { Queries } from './database'
import { allRecordsAsJson } from './records'
import { summaryOf, TABLE_OF } from './rows'

/** The collections of format 1. Later migrations create the tables of any others. */
const COLLECTIONS_STORED = [
  'weeks',
  'sessions',
  'activities',
  'analyses',
  'checkins',
  'episodes',
  'daysOff',
  'travelDays',
  'messages',
  'connections',
] as const

async function upgradeAthlete(db: Queries, id: string): Promise<void> {
  const read = async <Item>(table: RecordTable): Promise<Item[]> =>
    JSON.parse(await allRecordsAsJson(db, id, table)) as Item[]

  async function store<Item>(table: RecordTable, keyOf: (item: Item) => string, old: Item[], next: Item[]) {
    const before = new Map(old.map((item) => [keyOf(item), item]))
    for (const item of next.filter((each) => !isSame(each, before.get(keyOf(each))))) {
      const update = db.updateTable(table).set({ data: JSON.stringify(item) })
      await update.where('athlete_id', '=', id).where('record_key', '=', keyOf(item)).execute()
    }
  }
  const storeCollection = <Name extends CollectionName>(
    name: Name,
    before: RecordOf<Name>[],
    after: RecordOf<Name>[],
  ) => store(TABLE_OF[name], COLLECTIONS[name].key, before, after)

  const { summary } = await db
    .selectFrom('athletes')
    .select('summary')
    .where('id', '=', id)
    .executeTakeFirstOrThrow()
  const old = JSON.parse(summary) as AthleteState
  for (const name of COLLECTIONS_STORED) Object.assign(old, { [name]: await read(TABLE_OF[name]) })
  const state = upgradeState(old)
  for (const name of COLLECTIONS_STORED) await storeCollection(name, old[name], state[name])

  const goals = await read<Goal>('past_goals')
  await store(
    'past_goals',
    (goal) => goal.id,
    goals,
    goals.map((goal) => upgradeGoal(goal)),
  )

  // A new version ends every cached copy of the state.
  const athlete = { summary: JSON.stringify(summaryOf(state)), version: randomUUID() }
  await db.updateTable('athletes').set(athlete).where('id', '=', id).execute()
}

/** The migration of every athlete's records from format 1. After a crash it is run again from the start. */
export async function upgradeRecords(db: Queries): Promise<void> {
  for (const athletes of inChunks(await db.selectFrom('athletes').select('id').execute())) {
    await db.transaction().execute(async (inside) => {
      for (const { id } of athletes) await upgradeAthlete(inside, id)
    })
  }
}
