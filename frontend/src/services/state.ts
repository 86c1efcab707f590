import type { AthleteState } from '@coach/engine/records'
import type { AxiosInstance, AxiosResponse } from 'axios'

export interface Snapshot {
  state: AthleteState
  etag: string | null
}

function snapshotOf({ data, headers }: AxiosResponse<AthleteState | null>): Snapshot {
  if (typeof data?.revision !== 'number') throw new Error('The answer is not an athlete’s state.')
  return { state: data, etag: typeof headers.etag === 'string' ? headers.etag : null }
}

/** Null when the state is still the one that `etag` names. */
export async function fetchState(
  api: AxiosInstance,
  account: string,
  etag: string | null,
): Promise<Snapshot | null> {
  const response = await api.get('/state', {
    account,
    headers: etag ? { 'If-None-Match': etag } : {},
    validateStatus: (status) => status === 200 || status === 304,
  })
  return response.status === 304 ? null : snapshotOf(response)
}

/** The state behind a token that was just issued, which also tells whose token it is. */
export async function fetchFirstState(api: AxiosInstance, token: string): Promise<Snapshot> {
  return snapshotOf(await api.get('/state', { account: null, headers: { Authorization: `Bearer ${token}` } }))
}
