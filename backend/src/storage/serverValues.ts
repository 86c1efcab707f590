import { isDuplicateKey } from './database'
import type { Queries } from './database'

/** Gives the stored value, storing `first` if there is none. Replicas that start together agree on one. */
export async function serverValue(db: Queries, name: string, first: string): Promise<string> {
  await db
    .insertInto('server_values')
    .values({ name, value: first })
    .execute()
    .catch((error: unknown) => {
      if (!isDuplicateKey(error)) throw error
    })
  const row = await db
    .selectFrom('server_values')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirstOrThrow()
  return row.value
}
