import { expect, test } from 'vitest'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

const figure = (app) => app.page.getByTestId('player-figure')
const ownSession = async (athlete) =>
  (await athlete.state()).sessions.find(({ origin }) => origin === 'athlete')

test('offline, a session is typed, planned, played across a reload and marked done', async () => {
  const athlete = await world.newAthlete()
  const app = await world.open(athlete, '/library')
  await app.button('New session of your own').waitFor()
  await app.page.waitForFunction(() => localStorage.getItem('persist:coach.cache')?.includes('sessions'))
  await app.setApiReachable(false)

  await app.button('New session of your own').click()
  await app.field('Session').fill('10 min wu, 2-3 x 400 @ 5k pace')
  await app.sees('“2-3 x” leaves the number open')
  await app.field('Session').fill('10 min wu, 2 x 400 @ 5k pace off 60s, 5 min cd')
  await app.sees('Z5 · 4:55–5:02/km')
  await app.field('Name').fill('Club night')
  expect(await app.accessFaults()).toEqual([])
  await app.button('Save session').click()

  await app.button('Add to a day').click()
  await app.page.getByRole('dialog').getByText('(today)').click()
  await app.button(/^Add to Mon/).click()
  await app.page.goto('/week')
  await app.button(/Club night/).click()
  await app.button('Start').click()
  await app.sees('A locked phone gives no cues')
  expect(await app.accessFaults()).toEqual([])

  await world.setClock('2027-01-04T08:12:30Z')
  await app.page.reload()
  await app.sees('Rep 1 of 2')
  expect(await figure(app).textContent()).toBe('400 m')
  await app.button('Step done').click()
  await app.sees('left of 1 min')
  await world.setClock('2027-01-04T08:20:30Z')
  await app.sees('Rep 2 of 2')
  await app.button('Step done').click()
  await world.setClock('2027-01-04T09:30:00Z')

  // It began a few seconds after eight, and ended six minutes after the last tap.
  const minutes = await app.field('Duration').inputValue()
  expect(['26', '27']).toContain(minutes)
  await app.page.getByRole('radio', { name: '8', exact: true }).click()
  await app.button('Save').click()
  await app.sees('What worked')
  expect((await athlete.state()).templates).toEqual([])

  await app.setApiReachable(true)
  await app.synced()
  expect(await ownSession(athlete)).toMatchObject({ name: 'Club night', status: 'done' })
  expect((await athlete.state()).activities).toMatchObject([{ durationSec: minutes * 60, rpe: 8 }])
})

test('a planned session is changed with steppers, found by search and deleted from the library', async () => {
  await world.setClock('2027-01-04')
  const athlete = await world.newAthlete()
  const { id } = await athlete.ok('POST', '/sessions', { templateId: 'run-cruise-1', date: '2027-01-10' })
  const app = await world.open(athlete, `/session/${id}`)
  await app.button('Change the steps').click()
  await app.page.getByRole('button', { name: 'Increase Repetitions' }).last().click()
  await app.page.getByTestId('editable-step').filter({ hasText: 'Cruise' }).click()
  await app.button('Decrease Zone').click()
  await app.field('Name').fill('Canal loops')
  await app.button('Save and use it').click()
  await app.sees('Undo the swap')
  await app.synced()
  expect(await ownSession(athlete)).toMatchObject({ name: 'Canal loops', zone: 3 })

  await app.page.goto('/library')
  await app.field('Search sessions').fill('canal')
  await app.button(/Canal loops/).click()
  await app.button('Delete').click()
  await app.button('Yes, delete it').click()
  await app.sees('Deleted from your library')
  await app.synced()
  expect((await athlete.state()).templates).toEqual([])
  expect((await ownSession(athlete)).name).toBe('Canal loops')
})

test('an import’s laps show each effort against its range', async () => {
  await world.setClock('2027-01-04T12:00:00Z')
  const athlete = await world.newAthlete()
  const { id: templateId } = await athlete.ok('POST', '/templates', {
    sport: 'run',
    text: '2k wu, 4 x 1k @ 10k pace, 2 min jog',
  })
  const { id } = await athlete.ok('POST', '/sessions', { templateId, date: '2027-01-04' })
  const laps = [
    [780, 2000],
    ...[312, 313, 312, 330].flatMap((sec) => [
      [sec, 1000],
      [120, 280],
    ]),
  ]
  const lapsXml = laps.map(
    ([sec, metres]) =>
      `<Lap StartTime="2027-01-04T07:00:00Z"><TotalTimeSeconds>${sec}</TotalTimeSeconds><DistanceMeters>${metres}</DistanceMeters></Lap>`,
  )
  const upload = new FormData()
  const tcx = `<TrainingCenterDatabase><Activities><Activity Sport="Running"><Id>2027-01-04T07:00:00Z</Id>${lapsXml.join('')}</Activity></Activities></TrainingCenterDatabase>`
  upload.set('file', new Blob([tcx]), 'track.tcx')
  await athlete.ok('POST', '/imports', upload)

  const app = await world.open(athlete, `/session/${id}`)
  await app.sees('The last one faded by 17 s.')
  const rows = await app.page.getByTestId('effort-done').allTextContents()
  expect(rows.map((row) => /\d:\d\d\/km.*(In range|Slower)/.exec(row)[1])).toEqual([
    'In range',
    'In range',
    'In range',
    'Slower',
  ])
  await app.screenshot('planned-against-done')
})
