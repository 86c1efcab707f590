import { expect, test } from 'vitest'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

test('a race is marked done with its finish time, which Race Control shows at once', async () => {
  const raceDate = '2027-01-10'
  const athlete = await world.newAthlete({ goal: { raceDate, targetTimeSec: 13_500 } })
  await world.setClock(raceDate)
  const app = await world.open(athlete, '/today')
  await app.sees('Target 3:45:00')
  await app.sees(/^Forecast 4 h · 42.2/)
  await app.button('Open session').click()
  await app.button('Mark done').click()
  await app.field('Finish time').fill('3:52:41')
  await app.page.getByRole('radio', { name: '9', exact: true }).click()
  await app.button('Save').click()
  await app.sees('You finished, 7:41 over your target of 3:45:00.')

  await app.synced()
  await app.page.goto('/race')
  await app.sees('7:41 over your target of 3:45:00.')
  expect((await athlete.state()).efforts.at(-1)).toMatchObject({ distanceM: 42_195, timeSec: 13_961 })
})

test("a triathlon's finish is given to the second from Race Control, and can be corrected", async () => {
  const goal = { distance: 'half_ironman', raceDate: '2027-01-17', targetTimeSec: 21_600 }
  const athlete = await world.newAthlete({ profile: { sport: 'tri' }, goal })
  await world.setClock('2027-01-18')
  const app = await world.open(athlete, '/race')
  await app.button('Add your result').click()
  await app.field('Finish time').fill('5:52:37')
  await app.page.getByRole('radio', { name: '9', exact: true }).click()
  await app.button('Save').click()
  await app.sees('7:23 under your target of 6:00:00.')
  await app.button('Correct your time').click()
  await app.field('Finish time').fill('5:52:31')
  await app.button('Save').click()
  await app.sees('7:29 under your target')
})
