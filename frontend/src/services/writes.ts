import type { QueuedWriteType, Write } from '@coach/engine/records'
import { WRITE_ROUTES } from '@coach/engine/writes'
import type { AxiosInstance } from 'axios'

export type QueuedWrite = Write<QueuedWriteType>

export async function sendWrite(api: AxiosInstance, account: string, write: QueuedWrite): Promise<void> {
  const { method, path } = WRITE_ROUTES[write.type]
  const body: Record<string, unknown> = { ...write.payload }
  const url = path.replace(/:(\w+)/g, (_, field: string) => {
    const value = String(body[field])
    delete body[field]
    return encodeURIComponent(value)
  })
  await api.request({
    account,
    method,
    url,
    data: method === 'DELETE' && Object.keys(body).length === 0 ? undefined : body,
    headers: { 'Idempotency-Key': write.id, 'X-Written-At': write.at },
  })
}
