import { addDays } from '@coach/engine/calendar'
import { expect, test } from 'vitest'
import { gpx, gpxSegment } from '../backend/src/imports/testing/files'
import { START } from './support'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

const choose = ({ page }, name) =>
  page
    .getByRole('radio', { name, exact: typeof name === 'string' })
    .last()
    .click()
const press = ({ page }, name) => page.getByRole('button', { name, exact: true }).last().click()
const activitiesOf = async (app, athlete) =>
  (await app.synced(), await athlete.ok('GET', '/activities')).activities

async function withRun(date = world.today, options = {}) {
  const athlete = await world.newAthlete(options)
  const { id } = await athlete.ok('POST', '/sessions', { templateId: 'run-easy-1', date, durationMin: 45 })
  return { athlete, id }
}

test('Mark done asks before a slip moves the forecast, and one figure can then be corrected', async () => {
  const { athlete, id } = await withRun()
  const app = await world.open(athlete, `/session/${id}`)
  await press(app, 'Mark done')
  await choose(app, '4')
  await app.field('Distance').fill('8000')
  await press(app, 'Save')
  await app.sees('8000 km is too far')
  await app.field('Distance').fill('14')
  await press(app, 'Save')
  await app.sees('It would move your forecast from 3:59:47 to 2:24:55')
  await app.screenshot('done-question')
  expect(await activitiesOf(app, athlete)).toEqual([])

  await press(app, 'Yes, save it')
  await app.sees('Your forecast now rests on this run')
  await app.screenshot('done-moved-forecast')
  await press(app, 'Edit')
  await app.field('Distance').fill('7,2')
  await app.screenshot('activity-edit')
  expect(await app.accessFaults()).toEqual([])
  await press(app, 'Save')
  await app.sees('7.2 km, 6:15/km')
  expect(await activitiesOf(app, athlete)).toMatchObject([
    { distanceM: 7200, durationSec: 2700, rpe: 4, matchedSessionId: id },
  ])
  expect((await athlete.state()).forecast.predictedSec).toBe(14_387)
})

test('a workout is logged offline, and then named as a session', async () => {
  const { athlete, id } = await withRun(world.today, { profile: { units: 'imperial' } })
  const app = await world.open(athlete)
  await app.sees('Readiness')
  await app.setOffline(true)
  await press(app, 'Log a workout')
  await press(app, 'Save')
  await app.sees('Choose a sport.')
  await choose(app, 'Run')
  await app.field('Duration').fill('44:30')
  await app.field('Distance').fill('4')
  await choose(app, '3')
  await press(app, 'Close')
  await press(app, 'Keep editing')
  await app.screenshot('activity-log')
  await press(app, 'Save')
  await app.screenshot('today-logged')
  await app.button(/outside the plan/).click()
  await app.sees('It was not in your plan')

  await press(app, 'Edit')
  await choose(app, /^Mon 4 Jan, 45 min: Easy run$/)
  await app.screenshot('activity-which-session')
  await press(app, 'Save')
  await app.sees('45 min of 45 min planned, 4 mi')
  await app.setOffline(false)
  expect(await activitiesOf(app, athlete)).toMatchObject([
    { durationSec: 2670, distanceM: 6437.4, matchedSessionId: id },
  ])
})

test('the app asks for the sport that a file does not name, and the run can be left out of the forecast', async () => {
  const { athlete } = await withRun()
  const form = new FormData()
  form.append('file', new Blob([gpx('', gpxSegment({ seconds: 2700, metres: 11_000 }))]), 'a.gpx')
  await athlete.ok('POST', '/imports', form)
  const app = await world.open(athlete, '/history')
  await app.sees('Which sport was this?')
  await app.screenshot('activity-which-sport')
  await choose(app, 'Run')
  await press(app, 'Leave it out')
  await app.sees('It is left out of your forecast.')
  expect(await activitiesOf(app, athlete)).toMatchObject([{ sport: 'run', isLeftOut: true }])
  expect((await athlete.state()).forecast.predictedSec).toBe(14_387)
})

test('an activity from months ago is corrected offline', async () => {
  const { athlete, id } = await withRun()
  await athlete.ok('POST', '/activities', { sport: 'run', date: world.today, durationMin: 54, rpe: 4 })
  await world.setClock(addDays(world.today, 100))
  const app = await world.open(athlete, '/history')
  await app.sees('Run, Mon 4 Jan 2027')
  await app.setOffline(true)
  await press(app, 'Edit')
  await app.field('Duration').fill('45')
  await choose(app, /^Mon 4 Jan, 45 min: Easy run$/)
  await press(app, 'Save')
  await app.page.getByText('45 min', { exact: true }).waitFor()
  await app.setOffline(false)
  expect(await activitiesOf(app, athlete)).toMatchObject([{ durationSec: 2700, matchedSessionId: id }])
  await press(app, 'Try again')
  await app.sees('45 min of 45 min planned')
  await world.setClock(START)
})

test('a session done offline stays the one that was seen, though the week was planned again meanwhile', async () => {
  await world.setClock(START)
  const athlete = await world.newAthlete()
  await world.setClock('2027-01-09')
  const app = await world.open(athlete)
  await app.sees('Readiness')
  await app.setApiReachable(false)
  await athlete.ok('PATCH', '/profile', { weeklyHours: 4, planMode: 'polarized' })
  const day = (await athlete.state()).sessions.find(
    ({ date, sport }) => date > '2027-01-10' && sport === 'run',
  ).date
  await world.setClock(day)
  await app.page
    .getByRole('button', { name: 'Tired' })
    .or(app.page.getByRole('radio', { name: 'Tired' }))
    .click()
  await press(app, 'Open session')
  await press(app, 'Mark done')
  await choose(app, '4')
  await press(app, 'Save')
  const summary = await app.text(/ planned, effort 4/).innerText()
  await world.setClock(addDays(day, 1))
  await app.setApiReachable(true)
  await app.synced()
  expect((await athlete.state()).analyses).toMatchObject([{ text: summary }])
  await world.setClock(START)
})
