import { once } from 'node:events'
import { request } from 'node:http'
import { afterAll, expect, it, vi } from 'vitest'
import { testServer } from '../testing'
import { MOST_WAITING_FOR_ATHLETE } from './limits'
import { formOf, gpx } from './testing/files'

const server = await testServer()
afterAll(() => server.close())

const upload = (athlete) => athlete.call('POST', '/imports', formOf({ 'run.gpx': gpx() }))

/** An upload whose file has begun and never ends. It resolves once the server has queued it. */
async function unfinishedUpload({ token }) {
  const queued = vi.spyOn(server.services.imports, 'inTurn')
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=x' }
  const sending = request(`${server.url}/imports`, { method: 'POST', headers })
  sending.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a.gpx"\r\n\r\n<gpx>')
  await vi.waitUntil(() => queued.mock.calls.length > 0, 20_000)
  queued.mockRestore()
  return () => Promise.all([once(sending, 'error'), sending.destroy()])
}

it("queues one athlete's uploads, refuses too many, and lets another's through", async () => {
  const [busy, other] = [await server.onboard(), await server.onboard()]
  const giveUp = await unfinishedUpload(busy)
  const waiting = Array.from({ length: MOST_WAITING_FOR_ATHLETE + 1 }, () => upload(busy))
  const refused = await Promise.race(waiting)
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '60'])
  expect((await upload(other)).status).toBe(200)
  expect((await busy.state()).activities).toEqual([])

  await giveUp()
  const taken = (await Promise.all(waiting)).filter(({ status }) => status === 200)
  expect(taken).toHaveLength(MOST_WAITING_FOR_ATHLETE)
  expect((await busy.state()).activities).toHaveLength(1)
})

it('goes on after an upload that was given up while it waited', async () => {
  const athlete = await server.onboard()
  const [first, second] = [await unfinishedUpload(athlete), await unfinishedUpload(athlete)]
  await second()
  await first()
  expect((await upload(athlete)).status).toBe(200)
})
