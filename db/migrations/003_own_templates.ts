import type { Kysely } from 'kysely'
import { createRecordTable } from './001_initial'

export async function up(db: Kysely<unknown>): Promise<void> {
  await createRecordTable(db, 'own_templates')
}
