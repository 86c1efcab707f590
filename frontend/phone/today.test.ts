import { openApp, phone, server } from './testing'

test('a check-in gives a score, says what it changed, and reaches the server', async () => {
  const athlete = await server.onboard()
  await openApp(athlete)
  await phone.tap('Tired')
  await phone.hears(/^Readiness \d+\. /)
  await phone.synced()
  expect((await athlete.state()).checkins).toMatchObject([{ date: '2027-01-04', feeling: 'tired' }])
})

test('the strip shows another day', async () => {
  await openApp(await server.onboard())
  await phone.tap('Wed 6 Jan')
  await phone.sees('Wed 6 Jan')
  expect(phone.shows('Today’s training')).toBe(false)
})
