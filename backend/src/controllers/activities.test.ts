import { afterAll, beforeEach, expect, it } from 'vitest'
import { START, testServer } from '../testing'

const server = await testServer()
afterAll(() => server.close())
beforeEach(() => server.setClock(START))

const run = (day, durationSec, distanceM) => ({
  externalId: day,
  sport: 'run',
  start: `${day}T07:00:00Z`,
  durationSec,
  distanceM,
})
const importAll = async (athlete, ...activities) =>
  (await athlete.ok('POST', '/imports', { activities })).imported
const addRun = (athlete, date) =>
  athlete.ok('POST', '/sessions', { templateId: 'run-easy-1', date, durationMin: 45 })

it('logs a workout and corrects it', async () => {
  const athlete = await server.onboard()
  const body = { sport: 'Swim', date: '2027-01-03', durationMin: '40', rpe: 5, distanceM: 1500 }
  const logged = await athlete.ok('POST', '/activities', body)
  expect(logged).toMatchObject({ sport: 'swim', durationSec: 2400, source: 'manual', matchedSessionId: null })
  const changed = await athlete.ok('PATCH', `/activities/${logged.id}`, {
    durationSec: 2430,
    distanceM: null,
  })
  expect(changed).toMatchObject({ id: logged.id, durationSec: 2430, distanceM: null, rpe: 5 })
  expect((await athlete.call('PATCH', '/activities/none', { rpe: 3 })).status).toBe(404)
  const seen = { sport: 'run', date: '2026-01-01' }
  expect((await athlete.call('PATCH', '/activities/none', { rpe: 3, seen })).status).toBe(404)
  expect((await athlete.call('PATCH', `/activities/${logged.id}`, { rpe: 12 })).body.field).toBe('rpe')
})

it.each([
  ['deleted', 'DELETE', undefined],
  ['left out', 'PATCH', { isLeftOut: true }],
  ['found to be a ride', 'PATCH', { sport: 'bike' }],
])(
  "gives way to its week's real best when a faulty run from two months ago is %s",
  async (_, method, body) => {
    const athlete = await server.onboard()
    const [real] = await importAll(athlete, run('2027-01-04', 1400, 5000))
    await server.setClock('2027-01-09T08:00:00Z')
    const [spike] = await importAll(athlete, run('2027-01-08', 2400, 11_500))
    await server.setClock('2027-03-10T08:00:00Z')
    expect((await athlete.state()).forecast.basis.id).toBe(spike.id)
    await athlete.ok(method, `/activities/${spike.id}`, body)
    expect((await athlete.state()).forecast.basis.id).toBe(real.id)
  },
)

it('moves an activity of any age to another session, and words old analyses in the present units', async () => {
  const athlete = await server.onboard()
  const [first, second] = [await addRun(athlete, '2027-01-04'), await addRun(athlete, '2027-01-05')]
  await athlete.ok('POST', `/sessions/${first.id}/done`, { durationMin: 45, rpe: 4, distanceM: 7000 })
  const [{ id }] = (await athlete.state()).activities
  await server.setClock('2027-06-01T08:00:00Z')
  const { sessions, activities } = await athlete.state()

  expect(await athlete.ok('PATCH', `/activities/${id}`, { matchedSessionId: second.id })).toMatchObject({
    matchedSessionId: second.id,
  })
  expect(await athlete.state()).toMatchObject({ sessions, activities })
  await athlete.ok('PATCH', '/profile', { units: 'imperial' })
  const page = await athlete.ok('GET', '/activities')
  const statusOf = (session) => page.sessions.find((each) => each.id === session.id).status
  expect([first, second].map(statusOf)).toEqual(['planned', 'done'])
  expect(page.analyses).toMatchObject([{ text: expect.stringContaining('45 min of 45 min planned, 4.3 mi') }])
})

it('logs a workout from before the last six weeks', async () => {
  const athlete = await server.onboard()
  const { id } = await athlete.ok('POST', '/activities', {
    sport: 'bike',
    date: '2026-08-01',
    durationMin: 90,
    rpe: 4,
  })
  expect((await athlete.ok('GET', '/activities')).activities).toMatchObject([{ id, date: '2026-08-01' }])
})

it('puts a race abroad on the day where it was run, while it is still the day before at home', async () => {
  const athlete = await server.onboard({
    profile: { timezone: 'America/Los_Angeles' },
    goal: { raceDate: '2027-01-10' },
  })
  await server.setClock('2027-01-10T05:00:00Z')
  const [race] = await importAll(athlete, {
    ...run('2027-01-10', 14_300, 42_400),
    start: '2027-01-10T09:10:00+09:00',
  })
  const { sessions } = await athlete.state()
  expect(race.date).toBe('2027-01-10')
  expect(sessions.filter(({ status }) => status === 'done')).toMatchObject([
    { id: race.matchedSessionId, isRace: true },
  ])
})
