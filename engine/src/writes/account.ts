import { connectionStatus, dropRecords, isPremium, putRecords, Refusal } from '../records'
import type { AthleteState, Instant } from '../records'
import type { Handler } from './context'

const MOST_CONNECTIONS = 20
const REVOKED_KEPT = 5

/** Whether a key or the subscription has run out since the state last said so. */
export function hasLapsed(state: AthleteState, now: Instant): boolean {
  return withLapses(state, now) !== state
}

function withLapses(state: AthleteState, now: Instant): AthleteState {
  const expired = state.connections.filter(
    (connection) => connectionStatus(connection, now) !== connection.status,
  )
  const next = putRecords(
    state,
    'connections',
    ...expired.map((old) => ({ ...old, status: 'expired' as const })),
  )
  if (state.entitlement.premium === isPremium(state.entitlement, now)) return next
  return { ...next, entitlement: { ...state.entitlement, premium: false } }
}

export const timePassed: Handler<'timePassed'> = (state, _payload, { now }) => withLapses(state, now)

/** A new key takes the place of an ended one with its name, which is how an athlete reconnects. */
export const connectionAdded: Handler<'connectionAdded'> = (
  state,
  { provider, expiresAt },
  { now, writeId },
) => {
  const namesake = state.connections.find((other) => other.provider.toLowerCase() === provider.toLowerCase())
  if (namesake && connectionStatus(namesake, now) === 'connected') {
    throw new Refusal(
      'A connection already has that name. Revoke it, or choose another name.',
      'conflict',
      'name',
    )
  }
  const others = dropRecords(state, 'connections', (other) => other === namesake)
  if (others.connections.filter(({ status }) => status !== 'revoked').length >= MOST_CONNECTIONS) {
    throw new Refusal(`You can have ${MOST_CONNECTIONS} connections at most. Revoke one first.`, 'conflict')
  }
  return putRecords(others, 'connections', {
    id: writeId,
    userId: state.user.id,
    provider,
    status: 'connected',
    expiresAt,
    lastSyncAt: namesake?.lastSyncAt ?? null,
  })
}

export const connectionRevoked: Handler<'connectionRevoked'> = (state, { connectionId }) => {
  const connection = state.connections.find(({ id }) => id === connectionId)
  if (!connection) throw new Refusal('There is no such connection.', 'missing')
  if (connection.status === 'revoked') return state
  const forgotten = state.connections.filter(({ status }) => status === 'revoked').slice(0, 1 - REVOKED_KEPT)
  const kept = dropRecords(state, 'connections', (other) => forgotten.includes(other))
  return putRecords(kept, 'connections', { ...connection, status: 'revoked' })
}

export const entitlementChanged: Handler<'entitlementChanged'> = (state, payload) => ({
  ...state,
  entitlement: { ...state.entitlement, ...payload },
})
