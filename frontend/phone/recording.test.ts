import { fireEvent } from '@testing-library/react-native/pure'
import { openApp, phone, server } from './testing'

async function withRun() {
  const athlete = await server.onboard()
  const { id } = await athlete.ok('POST', '/sessions', {
    templateId: 'run-easy-1',
    date: '2027-01-04',
    durationMin: 45,
  })
  return { athlete, id }
}

test('a workout is logged and then corrected offline', async () => {
  const { athlete, id } = await withRun()
  await openApp(athlete, '/history')
  await phone.sees('No activities yet')
  phone.setOffline(true)
  await phone.tap('Log a workout')
  await phone.tap('Run')
  await phone.type('Duration', '450')
  await phone.tap('4')
  await phone.tap('Save')
  await phone.hears('7 h 30 min is a very long workout')
  await phone.type('Duration', '45')
  await phone.tap('Save')
  await phone.tap('Edit')
  await phone.tap(/^Mon 4 Jan, 45 min: Easy run$/)
  await phone.tap('Leave out of my forecast')
  await phone.tap('Save')
  await phone.sees('45 min of 45 min planned')
  phone.setOffline(false)
  await phone.synced()
  expect((await athlete.state()).activities).toMatchObject([
    { durationSec: 2700, matchedSessionId: id, isLeftOut: true },
  ])
})

test('a run that moves the forecast is asked about, and can be left out afterwards', async () => {
  const { athlete, id } = await withRun()
  await openApp(athlete, `/session/${id}`)
  await phone.tap('Mark done')
  await phone.tap('4')
  await phone.type('Distance', '14')
  await phone.tap('Save')
  await phone.tap('Yes, save it')
  await phone.tap('Leave it out')
  await phone.sees('It is left out of your forecast.')
})

test('a double tap on Skip is one action', async () => {
  const { athlete, id } = await withRun()
  await openApp(athlete, `/session/${id}`)
  const thumb = { nativeEvent: { pageX: 50, pageY: 800 } }
  fireEvent.press(await phone.control('Skip'), thumb)
  const undo = await phone.control('Undo skip')
  fireEvent.press(undo, thumb)
  await phone.synced()
  expect((await athlete.ok('GET', `/sessions/${id}`)).status).toBe('skipped')
})

test('a check-in keeps the figures on record, and removes one that is emptied', async () => {
  const athlete = await server.onboard()
  await athlete.ok('PUT', '/checkins/2027-01-04', { feeling: 'ok', hrvMs: 60, sleepMin: 420 })
  await openApp(athlete)
  await phone.tap('HRV and sleep')
  await phone.type('HRV', '')
  await phone.tap('Tired')
  await phone.synced()
  expect((await athlete.state()).checkins).toMatchObject([{ hrvMs: null, sleepMin: 420, readiness: 65 }])
})
