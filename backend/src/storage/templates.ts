import { TEMPLATES } from '@coach/engine/library'
import { fingerprint } from '@coach/engine/records'
import { inChunks } from './database'
import type { Database } from './database'
import { serverValue } from './serverValues'

/** Keeps the database's copy of the session library equal to the bundled one. */
export async function seedTemplates(database: Database): Promise<void> {
  const value = fingerprint(TEMPLATES)
  if ((await serverValue(database.db, 'library', '')) === value) return
  await database.write(async ({ db }) => {
    // This row's lock makes replicas that start together take turns.
    await db.updateTable('server_values').set({ value }).where('name', '=', 'library').execute()
    await db.deleteFrom('templates').execute()
    for (const templates of inChunks(TEMPLATES)) {
      const rows = templates.map((template) => ({ id: template.id, data: JSON.stringify(template) }))
      await db.insertInto('templates').values(rows).execute()
    }
  })
}
