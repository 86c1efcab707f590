import { createAction } from '@reduxjs/toolkit'
import type { Snapshot } from '../services/state'
import type { QueuedWrite } from '../services/writes'

export const signedIn = createAction<{ userId: string; snapshot: Snapshot | null; writes: QueuedWrite[] }>(
  'signedIn',
)
/** Neither holds when the athlete signed out. */
export interface Ending {
  /** The server ended the sign-in, and the account is still there. */
  hasExpired: boolean
  isDeleted: boolean
}
export const signedOut = createAction<Ending>('signedOut')

/** The new state and the end of the writes that it includes are one event, so no screen shows both or neither. */
export const stateReceived = createAction<{ snapshot: Snapshot | null; includedIds: string[] }>(
  'stateReceived',
)

export const writeRefused = createAction<{ id: string; message: string }>('writeRefused')
