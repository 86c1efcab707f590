import { afterAll, expect, it } from 'vitest'
import { testServer } from '../../../backend/src/testing'
import { Credentials } from './credentials'
import { failureOf } from './failure'
import { createApi } from './http'

const server = await testServer()
afterAll(() => server.close())

it("gives the server's reason when it refuses a download", async () => {
  const empty = { getItem: async () => null, setItem: async () => {}, removeItem: async () => {} }
  const api = createApi(new Credentials(empty), { baseURL: server.url })
  const failure = await api.get('/account/export', { responseType: 'arraybuffer' }).catch(failureOf)
  expect(failure).toMatchObject({ status: 401, message: 'Sign in to continue.' })
})
