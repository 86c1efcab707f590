import { formatTime } from '@coach/engine/units'
import { gpx, gpxSegment } from '../../backend/src/imports/testing/files'
import { openApp, phone, server, setClock } from './testing'

test('Race Control explains the likely time, and applies an option with its undo', async () => {
  const athlete = await server.onboard({ goal: { targetTimeSec: 14_820 } })
  const { options } = await athlete.ok('GET', '/goal/outlook')
  await openApp(athlete, '/race')
  await phone.sees('Ambitious')
  await phone.sees('Longest run')
  await phone.tap('How this is worked out')
  await phone.sees('956 real runners')
  await phone.tap('Close')
  await phone.tap(`Apply: ${options[0].text}`)
  await phone.hears(`Likely time: ${formatTime(options[0].likelySec)}`)
  await phone.tap('Undo')
  await phone.hears('Undone')
  await phone.synced()
  expect((await athlete.state()).profile.weeklyHours).toBe(6)
})

test('a picked course file and the expected heat reach the likely time and the race plan', async () => {
  const athlete = await server.onboard({ premium: true, goal: { distance: '5k' } })
  await openApp(athlete, '/race')
  const parts = [60, -60].map((climbM) => ({ seconds: 800, metres: 2500, climbM }))
  phone.willPick({ 'race.gpx': gpx('', gpxSegment({ parts })) })
  await phone.tap('Add the course file')
  await phone.hears('Course saved')
  await phone.tap('Edit race')
  await phone.type('Expected temperature', '28')
  await phone.tap('Save race')
  await phone.sees('You expect 28 °C')
  await phone.tap('Race plan')
  await phone.sees('+24 m')
})

test('the morning after, a result finishes the race', async () => {
  const athlete = await server.onboard({
    goal: { distance: '10k', raceDate: '2027-01-10', targetTimeSec: 3120 },
  })
  await setClock('2027-01-11')
  await openApp(athlete, '/race')
  await phone.tap('Add your result')
  await phone.type('Time', '51:41')
  await phone.tap('Save result')
  await phone.sees('0:19 under your target of 52:00.')
})
