import { openApp, phone, server, setClock, until } from './testing'

test('a check-in gives a score, says what it changed, and reaches the server', async () => {
  const athlete = await server.onboard()
  await openApp(athlete)
  await phone.tap('Tired')
  await phone.hears(/^Readiness \d+\. /)
  await phone.synced()
  expect((await athlete.state()).checkins).toMatchObject([{ date: '2027-01-04', feeling: 'tired' }])
})

test('a return from sickness says what moves it on, also to someone who never checks in', async () => {
  const athlete = await server.onboard()
  const { id } = await athlete.ok('POST', '/health-episodes', { kind: 'sick' })
  await athlete.ok('POST', `/health-episodes/${id}/end`, {})
  await openApp(athlete)
  await phone.sees('From Wed 6 Jan, a Great or OK check-in starts stage 2.')
  await setClock('2027-01-09')
  await phone.sees('Waiting for your check-in. If you feel Great or OK, stage 2 starts today.')
  await phone.tap('Tired')
  await phone.sees('You stay in this stage until you feel Great or OK')
  await phone.tap('OK')
  await phone.sees('stage 2 of 4')
  await phone.sees('From Mon 11 Jan, a Great or OK check-in starts stage 3.')
  await phone.tap('Return to training')
  await phone.sees('Stage 2 (now)')
})

test('the strip shows another day', async () => {
  await openApp(await server.onboard())
  await phone.tap('Wed 6 Jan')
  await phone.sees('Wed 6 Jan')
  expect(phone.shows('Today’s training')).toBe(false)
})

test('the morning after a race asks for its time, until it is given', async () => {
  const athlete = await server.onboard({ goal: { distance: '10k', raceDate: '2027-01-10' } })
  await setClock('2027-01-11')
  await openApp(athlete)
  await phone.tap('Add your result')
  await phone.type('Time', '51:30')
  await phone.tap('Save')
  await until(() => !phone.shows('How did it go?') && phone.shows('What comes next?'))
  await phone.synced()
  expect((await athlete.state()).sessions.find(({ isRace }) => isRace).status).toBe('done')
})

test('a strength session goes by effort, in its row as on its page', async () => {
  const athlete = await server.onboard()
  const { date, name } = (await athlete.state()).sessions.find(({ sport }) => sport === 'strength')
  await setClock(date)
  await openApp(athlete)
  await phone.sees(/^Effort \d–\d of 10$/)
  await phone.tap(name)
  await phone.sees(/min\W+Effort \d–\d of 10$/)
})

test('a day without training says so first, and then what is next', async () => {
  await openApp(await server.onboard())
  await phone.tap('Day off')
  await phone.sees(/^Rest today\. Next · /)
})
