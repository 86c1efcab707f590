import { searchTemplates, TEMPLATES } from '@coach/engine/library'
import { afterAll, expect, test } from 'vitest'
import { testServer } from '../testing'

const server = await testServer()
const athlete = await server.register()
afterAll(() => server.close())

test('with empty filters it gives the whole library', async () => {
  expect(await athlete.ok('GET', '/templates?q=&sport=&zone=&maxMin=')).toEqual(TEMPLATES)
})

test("it finds what the app's own search finds, in the same order", async () => {
  const found = await athlete.ok('GET', '/templates?q=Threshold&sport=%20Run&zone=4&maxMin=60')
  expect(found.length).toBeGreaterThan(0)
  expect(found).toEqual(searchTemplates({ q: 'threshold', sport: 'run', zone: 4, maxMin: 60 }))
})

test.each(['sport=golf', 'zone=6', 'maxMin=an+hour', 'zone=1&zone=2'])(
  '%s is refused by name',
  async (query) => {
    const refused = await athlete.call('GET', `/templates?${query}`)
    expect(refused).toMatchObject({ status: 400, body: { field: query.split('=')[0] } })
  },
)
