import { MysqlAdapter, sql } from 'kysely'
import type { ColumnDefinitionBuilder, CreateTableBuilder, Kysely } from 'kysely'

const RECORD_TABLES = [
  'weeks',
  'sessions',
  'activities',
  'analyses',
  'checkins',
  'episodes',
  'days_off',
  'travel_days',
  'messages',
  'connections',
  'past_goals',
]

const JSON_TEXT = sql`mediumtext`
const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull()
const primary = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().primaryKey()

interface Builders {
  table(name: string): CreateTableBuilder<string, string>
  athleteTable(name: string): CreateTableBuilder<string, string>
  index(name: string, on: string, columns: string[]): Promise<void>
}

// MariaDB cannot roll a schema change back, so every step may be run again after a crash.
function buildersFor(db: Kysely<unknown>): Builders {
  const table = (name: string): CreateTableBuilder<string, string> => {
    const builder = db.schema.createTable(name).ifNotExists()
    // Keys are compared by their bytes, as in SQLite.
    return db.getExecutor().adapter instanceof MysqlAdapter
      ? builder.modifyEnd(sql`engine = InnoDB default charset = utf8mb4 collate = utf8mb4_bin`)
      : builder
  }
  const athleteTable = (name: string): CreateTableBuilder<string, string> =>
    table(name)
      .addColumn('athlete_id', 'varchar(36)', required)
      .addForeignKeyConstraint(`${name}_athlete`, ['athlete_id'], 'athletes', ['id'], (key) =>
        key.onDelete('cascade'),
      )
  const index = (name: string, on: string, columns: string[]): Promise<void> =>
    db.schema.createIndex(name).ifNotExists().on(on).columns(columns).execute()
  return { table, athleteTable, index }
}

export async function createRecordTable(db: Kysely<unknown>, name: string): Promise<void> {
  const { athleteTable, index } = buildersFor(db)
  await athleteTable(name)
    .$call((builder) => (name === 'activities' ? builder.addColumn('external_id', 'varchar(200)') : builder))
    .addColumn('record_key', 'varchar(160)', required)
    .addColumn('day', 'varchar(10)', required)
    .addColumn('in_window', 'smallint', required)
    .addColumn('data', JSON_TEXT, required)
    .addPrimaryKeyConstraint(`${name}_key`, ['athlete_id', 'record_key'])
    .execute()
  await index(`${name}_window`, name, ['athlete_id', 'in_window', 'day'])
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const { table, athleteTable, index } = buildersFor(db)
  await table('athletes')
    .addColumn('id', 'varchar(36)', primary)
    .addColumn('email', 'varchar(254)', (column) => column.notNull().unique())
    .addColumn('password_hash', 'varchar(100)', required)
    .addColumn('revision', 'bigint', required)
    .addColumn('version', 'varchar(36)', required)
    .addColumn('due_at', 'bigint')
    .addColumn('summary', JSON_TEXT, required)
    .execute()
  await index('athletes_due', 'athletes', ['due_at'])

  for (const name of RECORD_TABLES) await createRecordTable(db, name)
  await index('activities_external', 'activities', ['athlete_id', 'external_id'])

  await athleteTable('writes')
    .addColumn('id', 'varchar(100)', required)
    .addColumn('digest', 'varchar(16)', required)
    .addPrimaryKeyConstraint('writes_key', ['athlete_id', 'id'])
    .execute()

  await athleteTable('sign_ins')
    .addColumn('id', 'varchar(36)', primary)
    .addColumn('generation', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .execute()
  await index('sign_ins_by_athlete', 'sign_ins', ['athlete_id'])

  await athleteTable('connection_keys')
    .addColumn('connection_id', 'varchar(100)', required)
    .addColumn('key_hash', 'varchar(64)', (column) => column.notNull().unique())
    .addPrimaryKeyConstraint('connection_keys_key', ['athlete_id', 'connection_id'])
    .execute()

  await table('templates')
    .addColumn('id', 'varchar(100)', primary)
    .addColumn('data', JSON_TEXT, required)
    .execute()

  await table('server_values')
    .addColumn('name', 'varchar(40)', primary)
    .addColumn('value', 'text', required)
    .execute()
}
