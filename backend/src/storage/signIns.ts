import type { Queries } from './database'

export async function insertSignIn(
  db: Queries,
  athleteId: string,
  id: string,
  expiresAt: number,
): Promise<void> {
  await db
    .deleteFrom('sign_ins')
    .where('athlete_id', '=', athleteId)
    .where('expires_at', '<', Date.now())
    .execute()
  await db
    .insertInto('sign_ins')
    .values({ id, athlete_id: athleteId, generation: 0, expires_at: expiresAt })
    .execute()
}

/** The version of the athlete's state, if the sign-in still stands. */
export async function versionBehind(db: Queries, signInId: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('sign_ins')
    .innerJoin('athletes', 'athletes.id', 'athlete_id')
    .select('version')
    .where('sign_ins.id', '=', signInId)
    .executeTakeFirst()
  return row?.version
}

/** Spends the refresh tokens before this generation. False if this one is spent, or the sign-in has ended. */
export async function advanceSignIn(
  db: Queries,
  id: string,
  generation: number,
  expiresAt: number,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('sign_ins')
    .set({ generation, expires_at: expiresAt })
    .where('id', '=', id)
    .where('generation', '<=', generation)
    .executeTakeFirstOrThrow()
  return numUpdatedRows > 0
}

export async function endSignIn(db: Queries, id: string): Promise<void> {
  await db.deleteFrom('sign_ins').where('id', '=', id).execute()
}

export async function endSignIns(db: Queries, athleteId: string, exceptId = ''): Promise<void> {
  await db.deleteFrom('sign_ins').where('athlete_id', '=', athleteId).where('id', '!=', exceptId).execute()
}
