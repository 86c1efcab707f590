import { connectionStatus, isPremium, Refusal } from '@coach/engine/records'
import { AccountDeleted, HttpError, signedOut } from '../http/errors'
import type { Services } from '../services'
import { findCredentials } from '../storage/athletes'
import { findKeyOwner } from '../storage/connectionKeys'
import type { Queries } from '../storage/database'
import { findRecord } from '../storage/records'
import { versionBehind } from '../storage/signIns'
import { hashConnectionKey, isConnectionKey } from './connectionKeys'

/** `import` takes a connection's key as well as a token. */
export type Access = 'public' | 'athlete' | 'premium' | 'import'

export interface Caller {
  athleteId: string
  signInId?: string
  connectionId?: string
  /** The version of the athlete's state when the request arrived. */
  version?: string
}

async function keyHolder({ database, time }: Services, key: string): Promise<Caller> {
  const owner = await findKeyOwner(database.db, hashConnectionKey(key))
  const connection =
    owner && (await findRecord(database.db, owner.athleteId, 'connections', owner.connectionId))
  if (!owner || !connection)
    throw new HttpError(401, 'That connection key is not known. Make a new one in Settings.')
  const status = connectionStatus(connection, new Date(time.now()).toISOString())
  if (status === 'connected') return owner
  throw new HttpError(401, `That connection key is ${status}. Make a new one in Settings.`)
}

/** Only the holder of a genuine token is told that its account is gone, so that their device can erase its copy. */
export async function whyEnded(db: Queries, athleteId: string): Promise<HttpError> {
  return (await findCredentials(db, 'id', athleteId)) ? signedOut() : new AccountDeleted()
}

/** Says who is calling, or refuses. Ending a sign-in or deleting the account stops its tokens at once. */
export async function admit(services: Services, access: Access, authorization = ''): Promise<Caller> {
  const credential = /^bearer +(\S+)$/i.exec(authorization)?.[1]
  if (!credential) throw new HttpError(401, 'Sign in to continue.')
  if (isConnectionKey(credential)) {
    if (access === 'import') return keyHolder(services, credential)
    throw new HttpError(401, 'A connection key can only import activities.')
  }
  const signIn = await services.tokens.readAccess(credential)
  const version = signIn && (await versionBehind(services.database.db, signIn.signInId))
  if (!signIn) throw signedOut()
  if (!version) throw await whyEnded(services.database.db, signIn.athleteId)
  const caller = { athleteId: signIn.athleteId, signInId: signIn.signInId, version }
  if (access !== 'premium') return caller
  const { state, clock, stored } = await services.athletes.read(caller.athleteId, version)
  if (!isPremium(state.entitlement, clock.now))
    throw new Refusal('This feature is part of Premium.', 'premium')
  return { ...caller, version: stored.version }
}
