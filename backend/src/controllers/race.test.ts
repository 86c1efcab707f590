import { afterAll, expect, it } from 'vitest'
import { testServer } from '../testing'

const server = await testServer()
afterAll(() => server.close())

it('the outlook is free, adds up, and agrees with the state and with the answer to a target', async () => {
  const athlete = await server.onboard()
  expect(await athlete.ok('GET', '/goal/outlook')).toMatchObject({
    options: [],
    verdict: null,
    preparation: { isEnough: true },
  })
  await athlete.ok('PATCH', '/goal', { expectedTempC: '24.5' })
  const outlook = await athlete.ok('GET', '/goal/outlook?targetTimeSec=15200')
  const { forecast, goal } = await athlete.state()
  expect(goal).toMatchObject({ expectedTempC: 24.5, targetTimeSec: null })
  expect(outlook.factors.map(({ cause }) => cause)).toEqual(['Weekly running', 'Training to come', 'Heat'])
  expect(outlook.factors.reduce((sum, { sec }) => sum + sec, forecast.predictedSec)).toBe(forecast.likelySec)
  expect(outlook.history).toEqual([
    { date: '2027-01-04', forecastSec: 14_387, likelySec: forecast.likelySec },
  ])
  const { chance, verdict } = await athlete.ok('PUT', '/goal/target', { targetTimeSec: 15_200 })
  expect(outlook).toMatchObject({ chance, verdict, likelySec: forecast.likelySec })
})

it('each option is a patch that brings its likely time', async () => {
  for (const index of [0, 1, 2]) {
    const athlete = await server.onboard({ goal: { targetTimeSec: 14_820 } })
    const { profile, goal, likelySec } = (await athlete.ok('GET', '/goal/outlook')).options[index]
    await athlete.ok('PATCH', profile ? '/profile' : '/goal', profile ?? goal)
    expect(await athlete.ok('GET', '/goal/outlook')).toMatchObject({
      likelySec,
      verdict: 'realistic',
      options: [],
    })
  }
})

it.each([
  ['GET', '/goal/outlook?targetTimeSec=fast', undefined, /time in seconds/],
  ['GET', '/goal/outlook?targetTimeSec=0', undefined, /more than zero/],
  ['PATCH', '/goal', { expectedTempC: 82 }, /50 °C/],
])('%s %s names what is wrong', async (method, path, body, cause) => {
  const athlete = await server.onboard()
  expect(await athlete.call(method, path, body)).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(cause) },
  })
})

it("deleting an old week's only run takes it out of the logbook", async () => {
  const athlete = await server.onboard()
  const run = {
    externalId: 'old',
    sport: 'run',
    start: '2026-10-06T06:00:00Z',
    durationSec: 3600,
    distanceM: 9000,
  }
  const { imported } = await athlete.ok('POST', '/imports', { activities: [run] })
  expect((await athlete.state()).logbook.weeks[0]).toMatchObject({ weekStart: '2026-10-05', runM: 9000 })
  await athlete.ok('DELETE', `/activities/${imported[0].id}`)
  expect((await athlete.state()).logbook.weeks[0]).toMatchObject({ runM: 0 })
})
