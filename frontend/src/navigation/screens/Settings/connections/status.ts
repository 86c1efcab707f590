import type { Connection, Instant } from '@coach/engine/records'

/** A key lapses on time, also while the device is offline and the server can't say so. */
export function statusOf(connection: Connection, now: Instant): Connection['status'] {
  return connection.status === 'connected' && connection.expiresAt <= now ? 'expired' : connection.status
}
