import { addDays } from '@coach/engine/calendar'
import { suggestTargets } from '@coach/engine/race'
import { formatTime } from '@coach/engine/units'
import { expect, test } from 'vitest'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

test('adding, correcting and removing a result move the forecast', async () => {
  const athlete = await world.newAthlete({ goal: { distance: '10k' } })
  const app = await world.open(athlete, '/race')
  await app.sees('52:07')
  await app.button('Add or correct a result').click()
  await app.button('Add a result').click()
  await app.page.getByRole('radio', { name: '10K' }).click()
  await app.field('Time').fill('20:00')
  await app.button('Save result').click()
  await app.sees('faster than the world best')
  await app.field('Time').fill('48.30')
  await app.button('Save result').click()
  await app.sees('It would move your forecast from 52:07 to 48:30.')
  await app.button('Yes, save it').click()
  await app.sees('rests on your 10K in 48:30 on 4 Jan')
  expect(await app.accessFaults()).toEqual([])

  await app.button('10K in 48:30').click()
  await app.field('Time').fill('49:00')
  await app.button('Save result').click()
  await app.synced()
  expect((await athlete.state()).forecast.predictedSec).toBe(2940)

  await app.button('10K in 49:00').click()
  await app.button('Remove result').click()
  await app.button(/^Remove$/).click()
  await app.sees('rests on your 5K in 25:00')
})

test('editing the race changes its name and, by its climb, the forecast', async () => {
  const athlete = await world.newAthlete()
  const app = await world.open(athlete, '/race')
  await app.button('Edit race').click()
  await app.field('Race or course name').fill('Ridge <b>Marathon</b>')
  await app.field('Elevation gain').fill('steep')
  await app.button('Save race').click()
  await app.sees('“steep” is not a number')
  await app.field('Elevation gain').fill('400 m')
  await app.sees('from 3:59:47 to 4:05:48')
  await app.button('Save race').click()
  await app.sees('Ridge <b>Marathon</b>')
  await app.synced()
  expect((await athlete.state()).forecast.predictedSec).toBe(14_748)
})

test('the race plan asks for premium, also by its link, and opens once it is bought', async () => {
  const app = await world.open(await world.newAthlete(), '/race')
  await app.button('Race plan').click()
  await app.page.getByTestId('paywall').waitFor()
  await app.page.reload()
  await app.page.getByTestId('paywall').waitFor()
  await expect.poll(() => app.page.getByRole('table').count()).toBe(0)
  await app.page.getByTestId('paywall').getByRole('button').first().click()
  await app.sees('planned for your forecast')
})

test('the race plan opens on a cold start with no server, and offers a realistic time in one tap', async () => {
  const athlete = await world.newAthlete({ premium: true, goal: { targetTimeSec: 13_500 } })
  const app = await world.open(athlete, '/race')
  await app.sees('3:45:00')
  await expect.poll(() => app.page.evaluate("JSON.stringify(localStorage).includes('13500')")).toBe(true)
  await app.setApiReachable(false)
  await app.page.goto('/race/plan')
  const lastSplit = () => app.page.getByRole('row').last().innerText()
  await expect.poll(lastSplit).toMatch(/42\.2[^]*3:45:00/)
  expect(await app.accessFaults()).toEqual([])

  const { realistic } = suggestTargets(await athlete.state())
  await app.button(`Aim for ${formatTime(realistic)} instead`).click()
  await expect.poll(lastSplit).toContain(formatTime(realistic))
  await app.page.getByRole('radio', { name: 'Fuelling' }).click()
  await app.sees('60 g of carbohydrate an hour')
  await app.page.getByRole('radio', { name: 'Tactics' }).click()
  await app.sees('has no elevation on record')
  await app.setApiReachable(true)
  await app.synced()
  expect((await athlete.ok('GET', '/race-plan')).totalSec).toBe(realistic)
})

test('off-season keeps a forecast and leads to a new race', async () => {
  const athlete = await world.newAthlete({ goal: { type: 'offseason', distance: '5k', raceDate: null } })
  const app = await world.open(athlete, '/race')
  await app.sees('24:15 – 25:45')
  await app.button('Choose a race').click()
  await app.page.waitForURL(/new-goal/)
})

test('after the race, it takes the result and asks what comes next', async () => {
  const raceDate = addDays(world.today, 20)
  const athlete = await world.newAthlete({ goal: { distance: '10k', raceDate, targetTimeSec: 3060 } })
  await world.setClock(addDays(raceDate, 2))
  const app = await world.open(athlete, '/race')
  await app.button('Add your result').click()
  await app.field('Time').fill('50:41')
  await app.button('Save result').click()
  await app.sees('0:19 under your target of 51:00.')
  await app.button('Correct your time').click()
  await app.field('Time').fill('50:39')
  await app.button('Save result').click()
  await app.sees('0:21 under your target')
  await app.synced()
  const { sessions, activities } = await athlete.state()
  expect([
    sessions.find(({ isRace }) => isRace).status,
    activities.map(({ durationSec }) => durationSec),
  ]).toEqual(['done', [3039]])
  await app.button('Set a new goal').click()
  await app.page.waitForURL(/new-goal/)
})
