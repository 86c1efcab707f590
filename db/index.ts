import { Migrator } from 'kysely'
import type { Kysely, Migration } from 'kysely'
import * as initial from './migrations/001_initial'
import type { Tables } from './tables'

export type * from './tables'

/** Listed here, not read from the folder, so that they are part of the bundled server. */
const MIGRATIONS: Record<string, Migration> = { '001_initial': initial }

export async function migrate(db: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } })
  const { error } = await migrator.migrateToLatest()
  if (error) throw error
}
