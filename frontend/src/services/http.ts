import axios, { CanceledError, isAxiosError } from 'axios'
import type { AxiosInstance, CreateAxiosDefaults } from 'axios'
import type { Credentials, SignIn, Tokens } from './credentials'
import { failureOf, isTemporary } from './failure'

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Whose call this is: by default whoever is signed in when it starts. Null sends no token of theirs. */
    account?: string | null
    isRetry?: boolean
  }
}

const TIMEOUT_MS = 10_000

/** A refused download arrives as bytes too, and its message is for the athlete. */
function decodeRefusal(error: unknown): never {
  const response = isAxiosError(error) && error.config?.responseType === 'arraybuffer' && error.response
  if (response && String(response.headers['content-type']).includes('json'))
    response.data = JSON.parse(new TextDecoder().decode(response.data))
  throw error
}

/** An axios instance that sends the token, and on a 401 renews it once and repeats the call. */
export function createApi(credentials: Credentials, defaults: CreateAxiosDefaults): AxiosInstance {
  const api = axios.create({ timeout: TIMEOUT_MS, ...defaults })
  let renewal: Promise<void> | null = null

  async function renew(stale: SignIn): Promise<void> {
    // Another tab may have renewed the tokens, or signed out, at any point.
    const isReplaced = async (): Promise<boolean> =>
      (await credentials.reload())?.refreshToken !== stale.refreshToken
    if (await isReplaced()) return
    try {
      const body = { refreshToken: stale.refreshToken }
      const { token, refreshToken } = (await api.post<Tokens>('/auth/refresh', body, { account: null })).data
      if (!(await isReplaced())) await credentials.set({ userId: stale.userId, token, refreshToken })
    } catch (error) {
      const failure = failureOf(error)
      if (isTemporary(failure)) throw error
      if (!(await isReplaced())) await credentials.end(failure.isAccountDeleted === true)
    }
  }

  api.interceptors.request.use((config) => {
    const { current } = credentials
    if (config.account === undefined) config.account = current?.userId ?? null
    if (config.account === null) return config
    if (config.account !== current?.userId) throw new CanceledError('The account of this call is signed out.')
    config.headers.Authorization = `Bearer ${current.token}`
    return config
  })

  api.interceptors.response.use(undefined, decodeRefusal)
  api.interceptors.response.use(
    (response) => {
      // A hotel's sign-in page answers 200 to anything. Taken for the server, it would swallow writes.
      if (/^text\/html/i.test(String(response.headers['content-type'])))
        throw new Error('A web page answered.')
      return response
    },
    async (error: unknown) => {
      const config = isAxiosError(error) && error.response?.status === 401 ? error.config : undefined
      const { current } = credentials
      if (!config || config.isRetry || !current || config.account !== current.userId) throw error
      if (config.headers.Authorization === `Bearer ${current.token}`) {
        await (renewal ??= renew(current).finally(() => (renewal = null)))
      }
      if (config.account !== credentials.current?.userId) throw error
      return api.request({ ...config, isRetry: true })
    },
  )

  return api
}
