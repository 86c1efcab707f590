import type { AxiosRequestConfig } from 'axios'
import { API_URL } from '../platform/apiUrl'
import { crashReporter } from '../platform/crashReporter'
import { secureStore } from '../platform/secureStore'
import { reportFailedCalls } from './crashReports'
import { Credentials } from './credentials'
import { createApi } from './http'

export { failureOf } from './failure'
export type { Failure } from './failure'

export const credentials = new Credentials(secureStore)
export const api = createApi(credentials, { baseURL: API_URL })

reportFailedCalls(api, crashReporter)

export async function download(path: string, options?: AxiosRequestConfig): Promise<Uint8Array> {
  return new Uint8Array((await api.get<ArrayBuffer>(path, { ...options, responseType: 'arraybuffer' })).data)
}
