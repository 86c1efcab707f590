import { isDuplicateKey } from './database'
import type { Queries } from './database'

/** Notes a write's key. If the key has taken effect before, gives the digest of that request instead. */
export async function noteWrite(
  db: Queries,
  athleteId: string,
  id: string,
  digest: string,
): Promise<string | null> {
  try {
    await db.insertInto('writes').values({ athlete_id: athleteId, id, digest }).execute()
    return null
  } catch (error) {
    if (!isDuplicateKey(error)) throw error
    const query = db
      .selectFrom('writes')
      .select('digest')
      .where('athlete_id', '=', athleteId)
      .where('id', '=', id)
    return (await query.executeTakeFirstOrThrow()).digest
  }
}
