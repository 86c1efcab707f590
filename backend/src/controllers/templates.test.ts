import { searchTemplates, TEMPLATES } from '@coach/engine/library'
import { afterAll, describe, expect, test } from 'vitest'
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

describe('own sessions', () => {
  const typed = { sport: 'run', text: '2k wu, 5 x 1k @ 10k pace w/ 90s rec, 2k cd' }

  test('text is read into steps without being saved, or refused by the part at fault', async () => {
    const { steps } = await athlete.ok('POST', '/templates/read', { ...typed, sport: 'Run' })
    expect(steps).toMatchObject([
      { kind: 'warmup', m: 2000 },
      {
        repeat: 5,
        steps: [
          { kind: 'work', m: 1000 },
          { kind: 'recovery', sec: 90 },
        ],
      },
      { kind: 'cooldown', m: 2000 },
    ])
    const refused = await athlete.call('POST', '/templates/read', {
      sport: 'run',
      text: '2k wu, 5 x 3 lampposts',
    })
    expect(refused).toMatchObject({ status: 400, body: { field: 'text' } })
    expect(refused.body.message).toContain('3 lampposts')
  })

  test('they are saved, found, planned, edited and deleted by their athlete alone', async () => {
    const [owner, other] = [await server.onboard({ premium: true }), await server.onboard()]
    const saved = await owner.ok('POST', '/templates', { ...typed, name: 'Harriers kilometres' })
    const path = `/templates/${saved.id}`
    expect(await owner.ok('GET', '/templates?q=harriers')).toEqual([saved])
    expect(await other.ok('GET', '/templates')).toEqual(TEMPLATES)

    const adding = { templateId: saved.id, date: (await owner.state()).asOf }
    for (const call of [
      ['PUT', path, typed],
      ['DELETE', path],
      ['POST', '/sessions', adding],
    ])
      expect((await other.call(...call)).status).toBe(404)
    const session = await owner.ok('POST', '/sessions', adding)
    expect((await owner.call('GET', `/sessions/${session.id}/workout.fit`)).status).toBe(200)

    const steps = [
      {
        repeat: 6,
        steps: [
          { kind: 'work', zone: 5, sec: 60 },
          { kind: 'recovery', zone: 1, sec: 60 },
        ],
      },
    ]
    expect(await owner.ok('PUT', path, { sport: 'run', steps })).toMatchObject({
      name: '6 × 1 min: Hard',
      text: null,
    })
    expect((await owner.ok('GET', '/account/export')).templates).toMatchObject([{ id: saved.id, steps }])

    await owner.ok('DELETE', path)
    expect(await owner.ok('GET', '/templates')).toEqual(TEMPLATES)
    expect((await owner.state()).sessions.find(({ id }) => id === session.id).name).toBe('6 × 1 min: Hard')
  })

  test('steps of any depth are refused at once', async () => {
    const owner = await server.onboard()
    const steps = `${'[{"repeat":2,"steps":'.repeat(2000)}[]${'}]'.repeat(2000)}`
    expect((await owner.call('POST', '/templates', `{"sport":"run","steps":${steps}}`)).status).toBe(400)
  })
})

test('a search by distance gives that distance to add, and names the words that it passed over', async () => {
  const athlete = await server.onboard({ premium: true })
  const { body, headers } = await athlete.call(
    'GET',
    `/templates?q=${encodeURIComponent('10 mile run zumbá 水')}`,
  )
  expect(headers.get('x-passed-over')).toBe('zumba,%E6%B0%B4')
  const [{ id, distanceM }] = body
  const session = await athlete.ok('POST', '/sessions', { templateId: id, date: '2027-01-05', distanceM })
  expect((await athlete.ok('GET', `/sessions/${session.id}`)).steps).toMatchObject([{ m: 16_093 }])
})
