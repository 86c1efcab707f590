import { loginSchema, parseOrRefuse, Refusal, registrationSchema } from '@coach/engine/records'
import { endTokens, requestTokens } from '../services/auth'
import { failureOf } from '../services/failure'
import { fetchFirstState } from '../services/state'
import type { Snapshot } from '../services/state'
import type { Core } from './core'
import { signedIn, signedOut } from './events'
import type { Ending } from './events'
import { QueueStorage } from './queueStorage'
import type { Sync } from './sync'
import { refused } from './write'
import type { Refused } from './write'

export type AccountResult = { ok: true } | Refused

export interface AccountActions {
  signIn(fields: { email: string; password: string }): Promise<AccountResult>
  register(fields: {
    email: string
    password: string
    disclaimerAccepted: boolean
    signUpCode?: string
  }): Promise<AccountResult>
  /** Waiting writes stay on the device, and are sent when the same account signs in again. */
  signOut(): Promise<void>
  /** Removes all that the device holds of the account, once `deleteOnServer` has succeeded. */
  eraseAfter(deleteOnServer: () => Promise<unknown>): Promise<void>
  /** Follows the stored sign-in: at a start, and when another browser tab has changed it. */
  resume(): Promise<void>
}

export function createAccountActions(core: Core, sync: Sync): AccountActions {
  const { store, device, persistor } = core
  const { api, credentials } = device

  async function enter(userId: string, snapshot: Snapshot | null): Promise<void> {
    const queue = new QueueStorage(device.storage, userId)
    const writes = await queue.loadNew()
    if (credentials.current?.userId !== userId || core.queue?.userId === userId) return
    core.queue = queue
    device.crashReporter.setUserId(userId)
    store.dispatch(signedIn({ userId, snapshot, writes }))
  }

  async function leave(ending: Partial<Ending> = {}): Promise<void> {
    core.queue = null
    sync.stop()
    device.crashReporter.setUserId(null)
    store.dispatch(signedOut({ hasExpired: false, isDeleted: false, ...ending }))
    await persistor.flush()
    try {
      device.removeCachedFiles()
    } catch (error) {
      core.reportFault(error)
    }
  }

  async function authenticate(route: 'login' | 'register', fields: object): Promise<AccountResult> {
    let isRegistered = false
    try {
      const body = parseOrRefuse(route === 'login' ? loginSchema : registrationSchema, fields)
      const tokens = await requestTokens(api, route, body)
      isRegistered = route === 'register'
      const snapshot = await fetchFirstState(api, tokens.token)
      const userId = snapshot.state.user.id
      await credentials.set({ userId, ...tokens })
      await enter(userId, snapshot)
      void sync.run()
      return { ok: true }
    } catch (error) {
      if (error instanceof Refusal) return refused(error.message, error.field)
      if (isRegistered)
        return refused('Your account was made, but the connection dropped. Sign in to continue.')
      const { message, field } = failureOf(error)
      return refused(message, field)
    }
  }

  const erase = (): Promise<unknown> => Promise.all([core.queue?.wipe(), leave({ isDeleted: true })])

  // This is how a device hears of a deletion made on another, or of its own if the reply was lost.
  credentials.onEnded = (isDeleted) =>
    void (isDeleted ? erase() : leave({ hasExpired: true })).catch(core.reportFault)

  return {
    signIn: (fields) => authenticate('login', fields),
    register: (fields) => authenticate('register', fields),
    async signOut() {
      // Offline, the tokens are still forgotten here, and lapse on the server by themselves.
      if (credentials.current) endTokens(api, credentials.current).catch(() => {})
      await Promise.all([credentials.set(null), leave()])
    },
    async eraseAfter(deleteOnServer) {
      const { queue } = core
      await deleteOnServer()
      // A sync that ran meanwhile may have heard of it first.
      if (core.queue === queue) await Promise.all([credentials.set(null), erase()])
    },
    async resume() {
      const userId = (await credentials.reload())?.userId ?? null
      const { account } = store.getState()
      if (account.isKnown && account.userId === userId) return
      if (userId === null || account.userId !== null) await leave()
      if (userId !== null) await enter(userId, null)
    },
  }
}
