import type { AxiosInstance } from 'axios'
import type { CrashReporter } from '../services/crashReports'
import type { Credentials, KeyValueStore } from '../services/credentials'

export interface DeviceStorage extends KeyValueStore {
  getAllKeys(): Promise<readonly string[]>
}

/** Everything that the store needs from outside. A phone, a browser and a test each bring their own. */
export interface Device {
  api: AxiosInstance
  credentials: Credentials
  crashReporter: CrashReporter
  storage: DeviceStorage
  removeCachedFiles(): void
  /** Milliseconds since 1970. */
  now(): number
  timezone(): string
  newId(): string
  /** From 0 up to 1. */
  random(): number
  /** Runs a task later, and returns the way to cancel it. */
  after(ms: number, task: () => void): () => void
}
