import { randomUUID } from 'node:crypto'
import { stateSchema } from '@coach/engine/records'
import { afterAll, beforeEach, expect, test } from 'vitest'
import { WRITE_IDS_IN_STATE } from '../athletes/athletes'
import { START, testServer } from '../testing'

const server = await testServer()
afterAll(() => server.close())
beforeEach(() => server.setClock(START))

const TODAY = '2027-01-04'
const keyed = (key: string = randomUUID()) => ({ 'idempotency-key': key })
const writtenAt = (instant: string) => ({ 'x-written-at': instant })

test('onboarding gives a state of the published shape, with about the hours asked for', async () => {
  const state = await (await server.onboard()).state()
  expect(stateSchema.parse(state)).toEqual(state)
  expect(state.weeks[0]!.plannedMinutes).toBeGreaterThanOrEqual(324)
  expect(state.weeks[0]!.plannedMinutes).toBeLessThanOrEqual(396)
})

test('a timezone is taken in any letter case, and an unknown one is refused', async () => {
  const athlete = await server.onboard({ profile: { timezone: ' america/new york' } })
  expect((await athlete.state()).profile.timezone).toBe('America/New_York')
  for (const timezone of ['Mars/Olympus', 'constructor']) {
    const refused = await athlete.call('PATCH', '/profile', { timezone })
    expect(refused).toMatchObject({ status: 400, body: { field: 'timezone' } })
  }
})

test("the first day is the athlete's, not the server's", async () => {
  await server.setClock('2027-01-03T20:00:00Z')
  const state = await (await server.onboard({ profile: { timezone: 'Pacific/Auckland' } })).state()
  expect(state).toMatchObject({ asOf: TODAY, goal: { startedOn: TODAY } })
})

test('a refused write changes nothing and names its field', async () => {
  const athlete = await server.onboard()
  const before = await athlete.state()
  expect(await athlete.call('PATCH', '/profile', { weeklyHours: 25 }, keyed())).toMatchObject({
    status: 400,
    body: { error: 'Bad Request', field: 'weeklyHours', message: expect.stringContaining('3 to 20') },
  })
  const pastRace = { type: 'race', distance: '5k', raceDate: '2026-01-01' }
  expect((await athlete.call('POST', '/goals', pastRace, keyed())).body.field).toBe('raceDate')
  expect((await athlete.call('PUT', '/days-off/2027-02-30')).status).toBe(400)
  expect(await athlete.state()).toEqual(before)
})

test('a refusal undoes no write that arrived with it', async () => {
  const athlete = await server.onboard()
  const days = ['2027-01-05', '2026-01-01', '2027-01-06', '2026-01-02']
  const answers = await Promise.all(
    days.map((day) => athlete.call('PUT', `/days-off/${day}`, undefined, keyed())),
  )
  expect(answers.map(({ status }) => status)).toEqual([200, 400, 200, 400])
  expect((await athlete.state()).daysOff.map(({ date }) => date)).toEqual(['2027-01-05', '2027-01-06'])
})

test('a replay takes effect once and gets its record, however old it is', async () => {
  const athlete = await server.onboard()
  const key = randomUUID()
  const add = () =>
    athlete.ok('POST', '/sessions', { templateId: 'run-easy-1', date: '2027-01-06' }, keyed(key))
  const answers = await Promise.all([add(), add(), add()])
  expect(answers.map(({ id }) => id)).toEqual([key, key, key])
  const state = await athlete.state()
  expect(state.sessions.filter(({ origin }) => origin === 'athlete')).toHaveLength(1)
  expect(state).toMatchObject({ revision: 2, writeIds: [key] })

  await server.setClock('2027-04-01T08:00:00Z')
  for (let count = 0; count < WRITE_IDS_IN_STATE; count++)
    await athlete.ok('PATCH', '/profile', { units: 'metric' }, keyed())
  const later = await athlete.state()
  expect(later.writeIds).not.toContain(key)
  expect(await add()).toMatchObject({ id: key, date: '2027-01-06' })
  expect(await athlete.state()).toEqual(later)
})

test('a key belongs to one request of one athlete, and its letter case counts', async () => {
  const [athlete, other] = [await server.onboard(), await server.onboard()]
  await athlete.ok('PUT', '/days-off/2027-01-05', undefined, keyed('key-a'))
  expect((await athlete.call('PUT', '/days-off/2027-01-06', undefined, keyed('key-a'))).status).toBe(409)
  await athlete.ok('PUT', '/days-off/2027-01-06', undefined, keyed('KEY-A'))
  await other.ok('PUT', '/days-off/2027-01-07', undefined, keyed('key-a'))
  expect((await athlete.state()).daysOff).toHaveLength(2)
  expect((await other.state()).daysOff).toHaveLength(1)
})

test('the write made last wins, and a clock that runs ahead gains nothing', async () => {
  const athlete = await server.onboard()
  const checkIn = (feeling: string, headers = {}) =>
    athlete.ok('PUT', `/checkins/${TODAY}`, { feeling }, headers)
  await checkIn('great', writtenAt('2027-01-04T07:30:00Z'))
  expect((await checkIn('tired', writtenAt('2027-01-04T08:00:00+01:00'))).feeling).toBe('great')
  expect((await checkIn('ok', writtenAt('2030-01-01T00:00:00Z'))).feeling).toBe('ok')
  expect((await checkIn('tired')).feeling).toBe('tired')
})

test("a write is checked against the day it was made on, in the athlete's timezone", async () => {
  const athlete = await server.onboard()
  await server.setClock('2027-01-11T08:00:00Z')
  const takeFridayOff = (at: string) => athlete.call('PUT', '/days-off/2027-01-08', undefined, writtenAt(at))
  expect((await takeFridayOff('2027-01-08T23:10:00Z')).status).toBe(400)
  expect((await takeFridayOff('2027-01-08T22:50:00Z')).status).toBe(200)
})

test.each([writtenAt('yesterday'), writtenAt('0001-01-01T00:00:00Z'), keyed('two words')])(
  'the header %j is refused by name',
  async (headers) => {
    const { status, body } = await (
      await server.onboard()
    ).call('POST', '/weeks/recalculate', undefined, headers)
    expect(status).toBe(400)
    expect(body.message.toLowerCase()).toContain(Object.keys(headers)[0])
  },
)

test('an empty body is no body, whatever type it claims, and the path wins over the body', async () => {
  const athlete = await server.onboard()
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    expect((await athlete.call('POST', '/weeks/recalculate', '', { 'content-type': type })).status).toBe(200)
  }
  expect((await athlete.ok('PUT', `/checkins/${TODAY}`, { date: '2027-01-03', feeling: 'ok' })).date).toBe(
    TODAY,
  )
})

test('a session is read with its personal steps, marked done, and deleted with a body', async () => {
  const athlete = await server.onboard()
  const [first, second] = (await athlete.state()).sessions.filter(({ sport }) => sport === 'run')
  expect(JSON.stringify((await athlete.ok('GET', `/sessions/${first!.id}`)).steps)).toContain('"type":"pace"')
  await server.setClock(`${first!.date}T18:00:00Z`)
  expect(
    (await athlete.call('POST', `/sessions/${first!.id}/done`, { durationMin: 40, rpe: 11 })).body.field,
  ).toBe('rpe')
  expect((await athlete.ok('POST', `/sessions/${first!.id}/done`, { durationMin: 40, rpe: 4 })).status).toBe(
    'done',
  )
  const { id, date, templateId, durationMin } = await athlete.ok('POST', '/sessions', {
    templateId: 'run-easy-1',
    date: second!.date,
  })
  await athlete.ok('DELETE', `/sessions/${id}`, { seen: { date, templateId, durationMin } })
  expect((await athlete.call('GET', `/sessions/${id}`)).status).toBe(404)
})

test('a target at 60% of the forecast is saved with a warning, and null clears it', async () => {
  const athlete = await server.onboard({ premium: true })
  const targetTimeSec = Math.round((await athlete.state()).forecast!.predictedSec * 0.6)
  expect(await athlete.ok('PUT', '/goal/target', { targetTimeSec })).toMatchObject({
    goal: { targetTimeSec },
    warning: expect.stringContaining('faster'),
    verdict: 'unrealistic',
  })
  expect((await athlete.ok('GET', '/race-plan')).totalSec).toBe(targetTimeSec)
  const cleared = await athlete.ok('PUT', '/goal/target', { targetTimeSec: null })
  expect(cleared).toMatchObject({ goal: { targetTimeSec: null }, warning: null, verdict: null, chance: null })
})

test('a second report of sickness answers with the episode that is open', async () => {
  const athlete = await server.onboard()
  const report = (symptoms: string[]) =>
    athlete.ok('POST', '/health-episodes', { kind: 'sick', start: TODAY, symptoms })
  const { id } = await report(['cough'])
  expect((await report(['sore throat'])).id).toBe(id)
  expect(await athlete.ok('POST', `/health-episodes/${id}/end`, { availableMinutes: 60 })).toMatchObject({
    id,
    availableMinutes: 60,
  })
})

test('an unchanged state is a 304, until a write or a new day', async () => {
  const athlete = await server.onboard()
  let etag = ''
  const poll = async () => {
    const { status, headers } = await athlete.call('GET', '/state', undefined, { 'if-none-match': etag })
    etag = `W/${headers.get('etag')}`
    return status
  }
  expect([await poll(), await poll()]).toEqual([200, 304])
  await athlete.ok('PUT', `/checkins/${TODAY}`, { feeling: 'ok' })
  expect([await poll(), await poll()]).toEqual([200, 304])
  await server.setClock('2027-01-04T23:00:00Z')
  expect([await poll(), await poll()]).toEqual([200, 304])
  expect((await athlete.state()).asOf).toBe('2027-01-05')
})

test('the answer says "see a doctor" for as long as a red flag holds the return', async () => {
  const athlete = await server.onboard()
  const { id, warning } = await athlete.ok('POST', '/health-episodes', {
    kind: 'injured',
    symptoms: 'limping',
  })
  expect(warning).toContain('see a doctor this week')
  expect(await athlete.ok('POST', `/health-episodes/${id}/end`)).toMatchObject({ returnStep: 0, warning })
  const cleared = await athlete.ok('POST', `/health-episodes/${id}/clearance`)
  expect(cleared).toMatchObject({ returnStep: 1, warning: null })
})
