import type { Queries } from './database'

export interface KeyOwner {
  athleteId: string
  connectionId: string
}

export async function storeKey(
  db: Queries,
  { athleteId, connectionId }: KeyOwner,
  keyHash: string,
): Promise<void> {
  const own = db.deleteFrom('connection_keys').where('athlete_id', '=', athleteId)
  const connections = db.selectFrom('connections').select('record_key').where('athlete_id', '=', athleteId)
  await own
    .where((row) => row('connection_id', '=', connectionId).or('connection_id', 'not in', connections))
    .execute()
  await db
    .insertInto('connection_keys')
    .values({ athlete_id: athleteId, connection_id: connectionId, key_hash: keyHash })
    .execute()
}

export function findKeyOwner(db: Queries, keyHash: string): Promise<KeyOwner | undefined> {
  return db
    .selectFrom('connection_keys')
    .select(['athlete_id as athleteId', 'connection_id as connectionId'])
    .where('key_hash', '=', keyHash)
    .executeTakeFirst()
}

export async function athletesWithKeys(db: Queries): Promise<string[]> {
  const rows = await db.selectFrom('connection_keys').select('athlete_id').distinct().execute()
  return rows.map(({ athlete_id }) => athlete_id)
}
