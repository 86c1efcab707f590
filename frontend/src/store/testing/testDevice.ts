import { randomUUID } from 'node:crypto'
import type { OnboardedState } from '@coach/engine/records'
import axios, { AxiosError } from 'axios'
import type { AxiosResponse, InternalAxiosRequestConfig as Call } from 'axios'
import { START } from '../../../../backend/src/testing'
import { reportFailedCalls } from '../../services/crashReports'
import { Credentials } from '../../services/credentials'
import { createApi } from '../../services/http'
import type { DeviceStorage } from '../device'
import { QUEUE_PREFIX } from '../queueStorage'
import { createRuntime } from '../runtime'
import type { MakeWrite } from '../write'

/** Stands between the app and the server, and decides what becomes of each call. */
export type Network = (call: Call) => Promise<AxiosResponse>

export const online: Network = axios.getAdapter('http')

export const offline: Network = (call) => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', call))

export function answering(status: number, headers = {}): Network {
  return (call) => {
    const response = { status, statusText: '', headers, config: call, data: { message: `Status ${status}.` } }
    return Promise.reject(new AxiosError('Refused', undefined, call, null, response))
  }
}

export const losingReply: Network = (call) => online(call).then(() => offline(call))

/** Uses `network` for the next calls to a path, and is online for all others. */
export function forPath(path: string, network: Network, times = Infinity): Network {
  return (call) => (call.url?.startsWith(path) && times-- > 0 ? network(call) : online(call))
}

/** Lets everything run that waits for nothing outside. */
export const idle = () => new Promise((resolve) => setImmediate(resolve))

/** The app's real store on a device made of memory, with a stepped clock. */
export class TestDevice {
  network = online
  nowMs = Date.parse(START)
  timezone = 'Europe/Paris'
  /** The storage methods that fail. */
  broken: (keyof DeviceStorage)[] = []
  cachedFiles: string[] = []
  calls: Call[] = []
  reports: Error[] = []
  timers = new Set<{ dueMs: number; task: () => void }>()
  app!: ReturnType<typeof createRuntime>
  private launches = 0

  constructor(
    private readonly url: string,
    readonly disk = new Map<string, string>(),
    readonly keychain = new Map<string, string>(),
  ) {}

  get root() {
    return this.app.store.getState()
  }

  get athlete() {
    return this.app.select.athlete(this.root) as OnboardedState
  }

  get storedWrites() {
    return [...this.disk.keys()].filter((key) => key.startsWith(QUEUE_PREFIX))
  }

  /** Makes a write that must be accepted, and gives its id. */
  tap(...[type, payload]: Parameters<MakeWrite>) {
    const result = this.app.write(type, payload)
    if (!result.ok) throw new Error(result.message)
    return result.id
  }

  /** Ends the app with no warning: nothing that it was doing reaches storage or the network afterwards. */
  kill() {
    this.launches++
    this.timers.clear()
  }

  async launch() {
    this.kill()
    const launch = this.launches
    const whileAlive = <Result>(work: () => Promise<Result>) =>
      launch === this.launches ? work() : new Promise<Result>(() => {})
    const storageOn = (data: Map<string, string>): DeviceStorage => {
      const attempt = <Result>(method: keyof DeviceStorage, work: () => Result) =>
        whileAlive(async () => {
          if (data === this.disk && this.broken.includes(method)) throw new Error(`${method} failed`)
          return work()
        })
      return {
        getItem: (key) => attempt('getItem', () => data.get(key) ?? null),
        setItem: (key, value) => attempt('setItem', () => void data.set(key, value)),
        removeItem: (key) => attempt('removeItem', () => void data.delete(key)),
        getAllKeys: () => attempt('getAllKeys', () => [...data.keys()]),
      }
    }
    const credentials = new Credentials(storageOn(this.keychain))
    const adapter: Network = (call) => whileAlive(() => (this.calls.push(call), this.network(call)))
    const api = createApi(credentials, { baseURL: this.url, proxy: false, adapter })
    const crashReporter = { setUserId() {}, record: (error: Error) => void this.reports.push(error) }
    reportFailedCalls(api, crashReporter)
    this.app = createRuntime({
      api,
      credentials,
      crashReporter,
      storage: storageOn(this.disk),
      removeCachedFiles: () => void (this.cachedFiles = []),
      now: () => this.nowMs,
      timezone: () => this.timezone,
      newId: randomUUID,
      random: () => 1,
      after: (ms, task) => {
        const timer = { dueMs: this.nowMs + ms, task }
        if (launch === this.launches) this.timers.add(timer)
        return () => void this.timers.delete(timer)
      },
    })
    await this.app.start()
    return this
  }

  async signIn({ email, password }: { email: string; password: string }) {
    const result = await this.app.account.signIn({ email, password })
    if (!result.ok) throw new Error(result.message)
    await this.app.refresh()
    return this
  }

  /** Moves the clock on, and runs the timers that are then due. */
  async pass(ms: number) {
    this.nowMs += ms
    for (const timer of [...this.timers])
      if (timer.dueMs <= this.nowMs && this.timers.delete(timer)) timer.task()
    await idle()
  }
}
