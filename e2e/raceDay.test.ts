import { expect, test } from 'vitest'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

test('a race is marked done with its finish time, which Race Control shows at once', async () => {
  const raceDate = '2027-01-10'
  const athlete = await world.newAthlete({ goal: { raceDate, targetTimeSec: 13_500 } })
  await world.setClock(raceDate)
  const app = await world.open(athlete, '/today')
  await app.sees('Target 3:45:00')
  await app.button('Open session').click()
  await app.button('Mark done').click()
  await app.field('Finish time').fill('3:52:41')
  await app.page.getByRole('radio', { name: '9', exact: true }).click()
  await app.button('Save').click()
  await app.sees('You finished, 7:41 over your target of 3:45:00.')

  await app.synced()
  await app.page.goto('/race')
  await app.sees('You ran 3:52:41.')
  expect((await athlete.state()).efforts.at(-1)).toMatchObject({ distanceM: 42_195, timeSec: 13_961 })
})
