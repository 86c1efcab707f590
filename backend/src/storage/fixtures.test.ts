import { stateSchema } from '@coach/engine/records'
import { expect, test } from 'vitest'
import { SAMPLE_ACCOUNT } from '../standin/sample'
import { clientOf } from '../testing'
import { RELEASES, serverUpgradedFrom } from '../testing/fixtures'

const byId = (records) => Object.fromEntries(records.map((record) => [record.id ?? record.date, record]))
const untilSunday = (sessions) =>
  sessions
    .filter(({ date }) => date <= '2027-01-10')
    .map(({ id, date, templateId, name, durationMin, status }) => ({
      id,
      date,
      templateId,
      name,
      durationMin,
      status,
    }))

test.each(RELEASES)('the database of release %s opens whole, and its athlete trains on', async (release) => {
  const { url, services, recordsBefore } = await serverUpgradedFrom(release, '2027-01-06T20:00:00Z')
  const { token } = await clientOf(url).ok('POST', '/auth/login', SAMPLE_ACCOUNT)
  const athlete = clientOf(url, token)

  const state = stateSchema.parse(await athlete.state())
  expect(state).toMatchObject({ goal: { targetTimeSec: 13_500 }, writeIds: ['fixture-target'] })
  for (const { id } of state.sessions)
    expect((await athlete.ok('GET', `/sessions/${id}`)).steps).not.toEqual([])

  const { forecastSec, likelySec, factors } = await athlete.ok('GET', '/goal/outlook')
  expect([factors.reduce((sum, { sec }) => sum + sec, forecastSec), state.forecast.likelySec]).toEqual([
    likelySec,
    likelySec,
  ])
  expect(factors.map(({ kind }) => kind)).not.toContain('timeOff')

  await athlete.ok('POST', '/templates', { sport: 'run', text: '5 x 3 min Z4, 1 min jog' })
  const all = await athlete.ok('GET', '/account/export')
  expect(all.checkins).toHaveLength(70)
  for (const table of ['activities', 'checkins', 'episodes', 'messages', 'connections'])
    expect(byId(all[table])).toMatchObject(byId(recordsBefore(table)))
  expect(byId(untilSunday(all.sessions))).toEqual(byId(untilSunday(recordsBefore('sessions'))))

  services.time.set(Date.parse('2027-01-11T13:00:00Z'))
  await athlete.ok('PUT', '/checkins/2027-01-11', { feeling: 'ok' })
  const { weeks } = stateSchema.parse(await athlete.state())
  expect(weeks.find(({ status }) => status === 'active')?.weekStart).toBe('2027-01-11')
})
