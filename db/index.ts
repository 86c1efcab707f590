import { Migrator } from 'kysely'
import type { Kysely, Migration } from 'kysely'
import * as initial from './migrations/001_initial'
import * as ownTemplates from './migrations/003_own_templates'
import type { Tables } from './tables'

export type * from './tables'

/**
 * Runs every migration, or those up to `last`. The server supplies `upgradeRecords`, since only the engine knows what
 * is inside a record.
 */
export async function migrate(
  db: Kysely<Tables>,
  upgradeRecords: Migration['up'],
  last?: string,
): Promise<void> {
  // Listed here, not read from the folder, so that they are part of the bundled server.
  const migrations = {
    '001_initial': initial,
    '002_records': { up: upgradeRecords },
    '003_own_templates': ownTemplates,
  }
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } })
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest())
  if (error) throw error
}
