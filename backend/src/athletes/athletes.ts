import { randomUUID } from 'node:crypto'
import { Refusal } from '@coach/engine/records'
import type { AthleteState, Clock, Day, Instant, Payload, WriteType } from '@coach/engine/records'
import { advance, applyWrite, hasLapsed, isStale } from '@coach/engine/writes'
import { signedOut } from '../http/errors'
import { lockAthlete } from '../storage/athletes'
import type { Database } from '../storage/database'
import type { StoredState } from '../storage/rows'
import { loadState, storeUpdate } from '../storage/states'
import { noteWrite } from '../storage/writes'
import { clockAt, dayAt } from '../time'
import type { ServerTime } from '../time'
import { createStateCache } from './cache'
import { withHistory } from './history'
import { updateFor } from './update'

export const WRITE_IDS_IN_STATE = 50

export type PayloadOrMaker<Type extends WriteType> =
  Payload<Type> | ((state: AthleteState, context: Clock & { writeId: string }) => Payload<Type>)

export interface CommitOptions {
  /** The client's idempotency key, and a digest of its request. */
  key?: { id: string; digest: string }
  /** When the athlete made the write. */
  writtenAt?: number
  /** The timezone to use in place of the profile's. */
  timezone?: string
  /** Days whose activities the write must see even if they have left the window, and a session that it names. */
  withDays?: Day[]
  withSessionId?: string | null
}

export interface Reading {
  state: AthleteState
  clock: Clock
  stored: StoredState
}

export interface Committed {
  /** Not trimmed to the window. After a replay it is the present state. */
  state: AthleteState
  stored: StoredState
  clock: Clock
  writeId: string
}

/** A stamp is never later than now, or a clock that was set back would drop every write until it had caught up. */
function withStampsUpTo(state: AthleteState, now: Instant): AthleteState {
  if (Object.values(state.stamps).every((at) => at <= now)) return state
  const stamps = Object.entries(state.stamps).map(([key, at]) => [key, at < now ? at : now] as const)
  return { ...state, stamps: Object.fromEntries(stamps) }
}

/** The server's side of the one write path: every change to an athlete's data is a `commit`. */
export class Athletes {
  private readonly cache = createStateCache()

  constructor(
    private readonly database: Database,
    private readonly time: ServerTime,
  ) {}

  /** The state as of now. With its `version` in the database, a cached state needs no further query. */
  async read(id: string, version?: string): Promise<Reading> {
    const stored =
      this.cached(id, version) ?? (await this.database.snapshot((inside) => loadState(inside, id)))
    if (!stored) throw signedOut()
    this.cache.set(id, stored)
    const clock = clockAt(this.time.now(), stored.state.profile?.timezone)
    const { state } = stored
    if (!isStale(state, clock) && !hasLapsed(state, clock.now)) return { state, stored, clock }
    const moved = await this.commit(id, 'timePassed', {})
    return { state: moved.stored.state, stored: moved.stored, clock: moved.clock }
  }

  commit<Type extends WriteType>(
    id: string,
    type: Type,
    input: PayloadOrMaker<Type>,
    { key, withDays, withSessionId, ...options }: CommitOptions = {},
  ): Promise<Committed> {
    const writeId = key?.id ?? randomUUID()
    return this.database.write(async (transaction) => {
      const { db } = transaction
      const stored = this.cached(id, await lockAthlete(transaction, id)) ?? (await loadState(transaction, id))
      if (!stored) throw signedOut()
      const now = this.time.now()
      const timezone = options.timezone ?? stored.state.profile?.timezone ?? 'UTC'
      const clock = clockAt(now, timezone)
      const widened = withDays ? await withHistory(db, stored.state, withDays, withSessionId) : stored.state

      const earlier = key ? await noteWrite(db, id, key.id, key.digest) : null
      if (earlier !== null) {
        if (earlier !== key?.digest)
          throw new Refusal('That Idempotency-Key belongs to another request.', 'conflict')
        return { state: widened, stored, clock, writeId }
      }

      const before = advance(withStampsUpTo(widened, clock.now), clock)
      const payload = typeof input === 'function' ? input(before, { ...clock, writeId }) : input
      const madeAt = Math.min(options.writtenAt ?? now, now)
      const write = {
        id: writeId,
        at: new Date(madeAt).toISOString(),
        day: dayAt(madeAt, timezone),
        type,
        payload,
      }
      let after = applyWrite(before, write, clock)
      if (key) after = { ...after, writeIds: [...after.writeIds, key.id].slice(-WRITE_IDS_IN_STATE) }
      if (after === widened) return { state: after, stored, clock, writeId }

      const { next, update } = updateFor({ stored: stored.state, widened, after, today: clock.today })
      await storeUpdate(transaction, update)
      // Safe before the commit: if it fails, the database never holds this version.
      this.cache.set(id, next)
      const state = { ...after, revision: next.state.revision }
      return { state, stored: next, clock, writeId }
    })
  }

  forget(id: string): void {
    this.cache.delete(id)
  }

  private cached(id: string, version: string | undefined): StoredState | undefined {
    const stored = this.cache.get(id)
    return stored?.version === version ? stored : undefined
  }
}
