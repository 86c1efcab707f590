import { stateSchema } from '@coach/engine/records'
import { upgradeState } from '@coach/engine/upgrade'
import { combineSlices, configureStore } from '@reduxjs/toolkit'
import type { Store } from '@reduxjs/toolkit'
import {
  FLUSH,
  PAUSE,
  PERSIST,
  persistReducer,
  persistStore,
  PURGE,
  REGISTER,
  REHYDRATE,
} from 'redux-persist'
import type { PersistedState, Persistor } from 'redux-persist'
import type { DeviceStorage } from './device'
import { signedIn, stateReceived } from './events'
import { account } from './slices/account'
import { cache } from './slices/cache'
import { imports } from './slices/imports'
import { player } from './slices/player'
import { preferences } from './slices/preferences'
import { problems } from './slices/problems'
import { queue } from './slices/queue'
import { setup } from './slices/setup'
import { view } from './slices/view'

export const CACHE_KEY = 'coach.cache'
const CACHE_VERSION = 2

const reducer = combineSlices(account, cache, imports, queue, problems, player, preferences, setup, view)
export type RootState = ReturnType<typeof reducer>

export interface PersistedStore {
  store: Store<RootState>
  persistor: Persistor
  rehydrated: Promise<void>
}

/** The cache is only a copy, so one that this release can't read is dropped and fetched again. */
async function migrate(stored: PersistedState): Promise<PersistedState> {
  if (!stored || stored._persist.version > CACHE_VERSION) return undefined
  const { cache: cached, ...rest } = stored as typeof stored & Partial<RootState>
  try {
    const isCurrent = stored._persist.version === CACHE_VERSION
    const current = isCurrent || !cached?.state ? cached : { state: upgradeState(cached.state), etag: null }
    stateSchema.parse(current?.state)
    return Object.assign(rest, { cache: current })
  } catch {
    return rest
  }
}

/** The queue is not persisted here: redux-persist writes over a value that it failed to read. */
export function createStore(storage: DeviceStorage): PersistedStore {
  const whitelist = [cache.name, problems.name, player.name, preferences.name, setup.name]
  const config = { key: CACHE_KEY, version: CACHE_VERSION, storage, whitelist, migrate, timeout: 0 }
  const store = configureStore({
    reducer: persistReducer(config, reducer),
    devTools: false,
    middleware: (defaults) =>
      defaults({
        immutableCheck: false,
        serializableCheck: {
          ignoredActions: [
            FLUSH,
            PAUSE,
            PERSIST,
            PURGE,
            REGISTER,
            REHYDRATE,
            signedIn.type,
            stateReceived.type,
          ],
          ignoredPaths: [cache.name],
        },
      }),
  })
  let onRehydrated = (): void => {}
  const rehydrated = new Promise<void>((resolve) => (onRehydrated = resolve))
  return { store: store as Store<RootState>, persistor: persistStore(store, null, onRehydrated), rehydrated }
}
