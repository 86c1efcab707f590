import type { AthleteState, Clock, Day } from '@coach/engine/records'
import { createSelector, lruMemoize } from '@reduxjs/toolkit'
import type { QueuedWrite } from '../services/writes'
import type { RootState } from './createStore'
import type { Projection } from './projection'
import { latest, timezoneOf, todayOf } from './time'

export interface Selectors {
  timezone(root: RootState): string
  today(root: RootState): Day
  athlete(root: RootState): AthleteState | null
  clock(root: RootState): Clock
}

/** Null while the cache is empty or, just after a start, not yet known to be this account's. */
export function selectServerState({ account, cache }: RootState): AthleteState | null {
  return cache.state?.user.id === account.userId ? cache.state : null
}

const selectWrites = (root: RootState): QueuedWrite[] => root.queue.writes
const selectNowMs = (root: RootState): number => root.view.nowMs

const selectLast = createSelector.withTypes<RootState>()
// Only the last result is remembered: the projection's own memory must follow each change.
const LAST_ONLY = {
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
  devModeChecks: { inputStabilityCheck: 'never', identityFunctionCheck: 'never' },
} as const

export const selectUnsent: (root: RootState) => QueuedWrite[] = selectLast(
  [selectWrites, (root) => root.queue.acknowledgedIds, (root) => root.cache.state?.writeIds],
  (writes, acknowledgedIds, storedIds = []) => {
    const sent = new Set([...acknowledgedIds, ...storedIds])
    return writes.filter(({ id }) => !sent.has(id))
  },
  LAST_ONLY,
)

export function createSelectors(projection: Projection): Selectors {
  const timezone = selectLast(
    [selectServerState, selectWrites, (root) => root.view.deviceTimezone],
    timezoneOf,
    LAST_ONLY,
  )
  const today = selectLast([selectServerState, selectNowMs, timezone], todayOf, LAST_ONLY)
  const athlete = selectLast(
    [selectServerState, selectWrites, selectNowMs, today],
    (server, writes, nowMs, day) =>
      projection.of(server, writes, { now: new Date(nowMs).toISOString(), today: day }),
    LAST_ONLY,
  )
  // A preview made with this clock must not lose to the athlete's own last write.
  const now = selectLast(
    [athlete, selectNowMs],
    (state, nowMs) => latest([new Date(nowMs).toISOString(), ...Object.values(state?.stamps ?? {})]),
    LAST_ONLY,
  )
  const clock = selectLast([now, today], (instant, day) => ({ now: instant, today: day }), LAST_ONLY)
  return { timezone, today, athlete, clock }
}
