import { CompiledQuery } from 'kysely'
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

const VERSION_QUERY =
  'select version from sign_ins join athletes on athletes.id = athlete_id where sign_ins.id = ?'

/** The version of the athlete's state, if the sign-in still stands. Every request asks, so it skips the builder. */
export async function versionBehind(db: Queries, signInId: string): Promise<string | undefined> {
  const { rows } = await db.executeQuery<{ version: string }>(CompiledQuery.raw(VERSION_QUERY, [signInId]))
  return rows[0]?.version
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
