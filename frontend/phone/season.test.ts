import { openApp, phone, server, setClock } from './testing'

test('an optional session is offered with its reason', async () => {
  const athlete = await server.onboard()
  const { id, durationMin } = (await athlete.state()).sessions.find(({ date }) => date >= '2027-01-09')
  await setClock('2027-01-10')
  await athlete.ok('POST', `/sessions/${id}/done`, { durationMin: Math.max(durationMin, 200), rpe: 4 })
  await setClock('2027-01-11')
  await openApp(athlete)
  await phone.tap(/Jan.*optional$/)
  await phone.sees('so the rest is optional')
  await phone.tap('Week')
  await phone.sees(/^Plus .* optional/)
})

test('a later week opens from the outline as a forecast, and its sessions can be read', async () => {
  await openApp(await server.onboard(), '/week')
  await phone.tap('Show every week')
  await phone.tap('Week of 1 Feb')
  await phone.hears('A forecast')
  await phone.tap(/min.*km.*Z\d/)
  await phone.sees('A forecast, from your fitness today.')
})

test('a weekly session is refused with its cause, saved and undone', async () => {
  const athlete = await server.onboard()
  await openApp(athlete, '/settings')
  await phone.tap('Add a weekly session')
  await phone.type('Name', 'Club night')
  await phone.type('Length', '2 h')
  await phone.tap('Save')
  await phone.hears('Tuesday has 1 h 30 min, and with Club night it needs 2 h.')
  await phone.type('Length', '60')
  await phone.tap('Save')
  await phone.sees('Every Tuesday, 1 h')
  await phone.tap('Undo')
  await phone.hears('Undone')
  await phone.synced()
  expect((await athlete.state()).profile.fixedSessions).toEqual([])
})

test('what setup asked about the starting point can be changed', async () => {
  const athlete = await server.onboard({ profile: { sport: 'tri' }, goal: { distance: 'olympic' } })
  await openApp(athlete, '/settings')
  await phone.tap('Starting point')
  await phone.select('How much did you train then?', 'About 3 h a week')
  await phone.tap('100 m')
  await phone.tap('Save')
  await phone.tap('Longest recent run')
  await phone.type('Longest recent run', '0')
  await phone.tap('Save')
  await phone.sees(/^0 min, as of 4 Jan$/)
  await phone.synced()
  expect((await athlete.state()).profile).toMatchObject({
    currentWeeklyMin: 180,
    longestSwimM: 100,
    longestRunMin: 0,
  })
})

test('a move that breaks a limit waits for a yes', async () => {
  const athlete = await server.onboard()
  await athlete.ok('PUT', '/travel-days/2027-01-09')
  const [{ id }] = (await athlete.state()).sessions
  await openApp(athlete, `/session/${id}`)
  await phone.tap('Move to')
  await phone.tap('Sat 9 Jan')
  await phone.hears('Sat 9 Jan is a travel day.')
  await phone.tap('Move anyway')
  await phone.hears('Moved to Sat 9 Jan')
})

test('a tune-up is added from Race Control offline, and removed on its own page', async () => {
  const athlete = await server.onboard()
  const races = async () => (await athlete.state()).sessions.filter(({ isRace }) => isRace)
  await openApp(athlete, '/race')
  await phone.tap('Add a tune-up race')
  phone.setOffline(true)
  await phone.tap('Add race')
  await phone.hears('Choose the date of the race.')
  await phone.tap(/^Date/)
  await phone.tap('Sunday 17 January 2027')
  await phone.type('Name', 'Park 10K')
  await phone.tap('Add race')
  await phone.tap(/^Park 10K/)
  phone.setOffline(false)
  await phone.synced()
  expect(await races()).toMatchObject([{ date: '2027-01-17', name: 'Park 10K' }])
  await phone.tap('Remove from plan')
  await phone.hears('Tune-up removed')
  await phone.synced()
  expect(await races()).toEqual([])
})
