import { randomUUID } from 'node:crypto'
import { emptyState } from '@coach/engine/records'
import type { User } from '@coach/engine/records'
import type { Queries, Transaction } from './database'
import { summaryOf } from './rows'

export async function insertAthlete(db: Queries, user: User, passwordHash: string): Promise<void> {
  const summary = JSON.stringify(summaryOf(emptyState(user)))
  await db
    .insertInto('athletes')
    .values({
      id: user.id,
      email: user.email,
      password_hash: passwordHash,
      revision: 0,
      version: randomUUID(),
      summary,
    })
    .execute()
}

export async function findCredentials(
  db: Queries,
  column: 'id' | 'email',
  value: string,
): Promise<{ id: string; passwordHash: string } | undefined> {
  const query = db.selectFrom('athletes').select(['id', 'password_hash as passwordHash'])
  return query.where(column, '=', value).executeTakeFirst()
}

export async function setPasswordHash(db: Queries, id: string, passwordHash: string): Promise<void> {
  await db.updateTable('athletes').set({ password_hash: passwordHash }).where('id', '=', id).execute()
}

/** Every other table of athletes' data follows through its foreign key. */
export async function deleteAthlete(db: Queries, id: string): Promise<void> {
  await db.deleteFrom('athletes').where('id', '=', id).execute()
}

/** Holds the athlete until the transaction ends, and gives their version. SQLite's writer holds everyone. */
export async function lockAthlete({ db, dialect }: Transaction, id: string): Promise<string | undefined> {
  const query = db.selectFrom('athletes').select('version').where('id', '=', id)
  return (await (dialect === 'mariadb' ? query.forUpdate() : query).executeTakeFirst())?.version
}

/** Takes due athletes by putting their due time off, so that other replicas pass them by unless this one dies. */
export async function claimDue(
  { db, dialect }: Transaction,
  { now, until, limit }: { now: number; until: number; limit: number },
): Promise<string[]> {
  const due = db.selectFrom('athletes').select('id').where('due_at', '<=', now).orderBy('due_at').limit(limit)
  const ids = (await (dialect === 'mariadb' ? due.forUpdate().skipLocked() : due).execute()).map(
    ({ id }) => id,
  )
  if (ids.length > 0) await db.updateTable('athletes').set({ due_at: until }).where('id', 'in', ids).execute()
  return ids
}
