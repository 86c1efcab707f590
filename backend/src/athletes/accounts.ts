import { randomUUID } from 'node:crypto'
import { hashPassword } from '../security/passwords'
import type { Services } from '../services'
import { insertAthlete, setPasswordHash } from '../storage/athletes'
import type { Database } from '../storage/database'
import { endSignIns } from '../storage/signIns'
import { ServerTime } from '../time'
import { Athletes } from './athletes'

export async function createAccount(
  { database, settings, time }: Services,
  email: string,
  password: string,
): Promise<{ id: string; passwordHash: string }> {
  const passwordHash = await hashPassword(password, settings.passwordCost)
  const now = new Date(time.now()).toISOString()
  const user = {
    id: randomUUID(),
    email,
    createdAt: now,
    disclaimerAcceptedAt: now,
    deletionRequestedAt: null,
  }
  await database.write(({ db }) => insertAthlete(db, user, passwordHash))
  return { id: user.id, passwordHash }
}

/** Sets a password and signs out every device but the one named. */
export async function replacePassword(
  { database, settings }: Pick<Services, 'database' | 'settings'>,
  athleteId: string,
  password: string,
  keptSignInId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password, settings.passwordCost)
  await database.write(async ({ db }) => {
    await setPasswordHash(db, athleteId, passwordHash)
    await endSignIns(db, athleteId, keptSignInId)
  })
}

/** For the operator's commands. It goes through the write path, so that Settings shows the keys as revoked. */
export async function revokeKeys(database: Database, athleteIds: string[]): Promise<void> {
  const athletes = new Athletes(database, new ServerTime())
  for (const athleteId of athleteIds) {
    for (const { id, status } of (await athletes.read(athleteId)).state.connections)
      if (status === 'connected') await athletes.commit(athleteId, 'connectionRevoked', { connectionId: id })
  }
}
