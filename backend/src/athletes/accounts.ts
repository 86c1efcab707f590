import { randomUUID } from 'node:crypto'
import { hashPassword } from '../security/passwords'
import type { Services } from '../services'
import { insertAthlete, setPasswordHash } from '../storage/athletes'
import { endSignIns } from '../storage/signIns'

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
