import { isAxiosError, isCancel } from 'axios'
import type { AxiosInstance } from 'axios'

export interface CrashReporter {
  setUserId(userId: string | null): void
  /** The error's message and stack leave the device, so it must come from this file. */
  record(error: Error): void
}

export const silentReporter: CrashReporter = { setUserId: () => {}, record: () => {} }

/** Even a route's name can say that an athlete is ill, so a report names only these. */
const NAMED_ROUTES = [
  'auth',
  'state',
  'account',
  'imports',
  'chat',
  'connections',
  'entitlement',
  'race-plan',
]

function describeCall(method = 'get', url = ''): string {
  const resource = url.split(/[/?#]/)[1] ?? ''
  return NAMED_ROUTES.includes(resource) ? `${method.toUpperCase()} /${resource}` : 'A call to the plan'
}

/** Reports each failed call once, as its resource and status: no body, header, id or date. */
export function reportFailedCalls(api: AxiosInstance, reporter: CrashReporter): void {
  const reported = new WeakSet<object>()
  api.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && !isCancel(error) && !reported.has(error)) {
      reported.add(error)
      const outcome = error.response?.status ?? error.code ?? 'no answer'
      reporter.record(
        new Error(`${describeCall(error.config?.method, error.config?.url)} failed: ${outcome}`),
      )
    }
    throw error
  })
}

/** The error's kind and stack frames. Its message may quote the athlete's data, and is left out. */
export function withoutMessage(error: unknown): Error {
  const { name, stack = '', message } = error instanceof Error ? error : new Error()
  const frames = stack.replace(message, '').split('\n')
  const bare = new Error(name)
  bare.stack = [name, ...frames.filter((line) => /^\s+at /.test(line))].join('\n')
  return bare
}
