// PENDING(server)
import type { Handler } from './context'

export const connectionAdded: Handler<'connectionAdded'> = (state) => state

export const connectionRevoked: Handler<'connectionRevoked'> = (state) => state

export const entitlementChanged: Handler<'entitlementChanged'> = (state) => state
