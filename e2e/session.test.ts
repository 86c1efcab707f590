import { readFileSync } from 'node:fs'
import { TEMPLATES } from '@coach/engine/library'
import { unzipSync } from 'fflate'
import { expect, test } from 'vitest'
import { decodeWorkout } from '../backend/src/watch/testing/decode'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

const INTERVALS = TEMPLATES.find(
  ({ sport, role, zone, level }) => sport === 'run' && role === 'quality' && zone === 4 && level === 4,
)

/** Adds a session for today and opens it. */
async function openSession(template = INTERVALS, options = {}) {
  const athlete = await world.newAthlete(options)
  const { id } = await athlete.ok('POST', '/sessions', { templateId: template.id, date: world.today })
  const app = await world.open(athlete, `/session/${id}`)
  const saved = async () => {
    await app.synced()
    return (await athlete.state()).sessions.find((session) => session.id === id)
  }
  const press = (name) =>
    app.page.getByRole('button', { name, exact: true }).filter({ visible: true }).last().click()
  const choose = (name) => app.page.getByRole('radio', { name, exact: true }).click()
  return { athlete, app, saved, press, choose }
}

async function downloadedBy(app, action) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), action()])
  return readFileSync(await download.path())
}

test('Mark done names bad input, keeps what was typed, shows the analysis and can be undone', async () => {
  const { athlete, app, saved, press, choose } = await openSession()
  await app.sees('Z4 · 5:09–5:31/km')
  expect(await app.accessFaults()).toEqual([])
  await press('Mark done')
  await app.field('Duration').fill('0')
  await app.field('Distance').fill('10,5')
  await press('Save')
  await app.sees('from 1 minute to 48 hours')
  await app.sees('Choose how hard it was')
  await press('Close')
  await press('Mark done')
  await app.field('Duration').fill('1h05')
  await choose('7')
  expect(await app.accessFaults()).toEqual([])
  await press('Save')
  await app.sees('What worked')
  expect((await saved()).status).toBe('done')
  expect((await athlete.state()).activities).toMatchObject([{ durationSec: 3900, rpe: 7, distanceM: 10_500 }])

  await press('Mark as not done')
  await press('Yes, it’s not done')
  await app.button('Skip').waitFor()
  expect((await saved()).status).toBe('planned')
  expect((await athlete.state()).activities).toEqual([])
})

test('Skip can be undone', async () => {
  const { saved, press } = await openSession()
  await press('Skip')
  expect((await saved()).status).toBe('skipped')
  await press('Undo skip')
  expect((await saved()).status).toBe('planned')
})

test("a swim test's times set the swim threshold", async () => {
  const swimTest = TEMPLATES.find(
    ({ sport, role, level }) => sport === 'swim' && role === 'test' && level === 1,
  )
  const triathlete = { profile: { sport: 'tri' }, goal: { distance: 'olympic' } }
  const { athlete, app, saved, press, choose } = await openSession(swimTest, triathlete)
  await press('Mark done')
  await choose('9')
  await app.field('Your 400 time').fill('7:00')
  await app.field('Your 200 time').fill('3.20')
  await app.sees('becomes 1:50/100 m')
  await press('Save')
  await saved()
  expect((await athlete.state()).profile.cssSecPer100m).toBe(110)
})

test('a test that an import has finished still takes its result', async () => {
  const athlete = await world.newAthlete({ profile: { sport: 'tri' }, goal: { distance: 'olympic' } })
  const { id } = await athlete.ok('POST', '/sessions', {
    templateId: 'bike-test-1',
    date: world.today,
    durationMin: 47,
  })
  const ride = { externalId: 'test', sport: 'bike', start: `${world.today}T06:00:00Z`, durationSec: 2820 }
  await athlete.ok('POST', '/imports', { activities: [ride] })
  const app = await world.open(athlete, `/session/${id}`)
  await app.button('Enter the result').click()
  await app.page.getByRole('radio', { name: '10', exact: true }).click()
  await app.field('Average power').fill('260')
  await app.screenshot('session-test-result')
  await app.button(/^Save/).click()
  await app.button('Enter the result').waitFor({ state: 'hidden' })
  await app.synced()
  await app.screenshot('session-test-entered')
  const { profile, activities } = await athlete.state()
  expect(profile.ftpW).toBe(247)
  expect(activities).toMatchObject([{ source: 'import', durationSec: 2820, rpe: 10 }])
})

test('offline, a session fits to the minutes at hand, or offers one that does', async () => {
  const { app, saved, press } = await openSession()
  await app.button('I only have').waitFor()
  await app.setOffline(true)
  await app.button('I only have').click()
  await app.field('Time I have').fill('45')
  await press('Fit to 45 min')
  await app.sees(/45\smin, [\d.]+\skm\sZ4/)

  await app.button('I only have').click()
  await app.field('Time I have').fill('25')
  await app.sees('needs at least')
  await press('Use that instead')
  await app.page.getByRole('dialog').getByRole('button', { name: /^Swap/ }).click()
  await app.sees(/25\smin, [\d.]+\skm\W+Z/)
  await app.setOffline(false)
  const session = await saved()
  expect(session.durationMin).toBe(25)
  expect(session.templateId).not.toBe(INTERVALS.id)
})

test('offline, Swap offers another sport, and Undo brings the session back', async () => {
  const { app, press, choose, saved } = await openSession(INTERVALS, {
    profile: { equipment: ['bike', 'trainer'] },
  })
  await app.button('Swap').waitFor()
  await app.setOffline(true)
  await app.button('Swap').click()
  await choose('Another sport')
  expect(await app.accessFaults()).toEqual([])
  await app.page.getByTestId('alternative').first().click()
  await app.page.getByRole('dialog').getByRole('button', { name: /^Swap/ }).click()
  await app.sees('Today · Bike')
  await press('Undo')
  await app.sees('Today · Run')
  await app.setOffline(false)
  expect(await saved()).toMatchObject({ templateId: INTERVALS.id, swappedFrom: null })
})

test('a swap that breaks a week limit says which, and is still made', async () => {
  const athlete = await world.newAthlete()
  const add = (template, date) => athlete.ok('POST', '/sessions', { templateId: template.id, date })
  const easy = TEMPLATES.find(({ sport, role }) => sport === 'run' && role === 'easy')
  await add(INTERVALS, '2027-01-05')
  await add(INTERVALS, '2027-01-07')
  const { id } = await add(INTERVALS, '2027-01-06')
  await athlete.ok('POST', `/sessions/${id}/swap`, { templateId: easy.id, durationMin: 45 })
  const app = await world.open(athlete, `/session/${id}/swap`)
  await app.page.getByRole('radio', { name: 'Indoors' }).click()
  await app.page.getByRole('button', { name: /Treadmill threshold/ }).click()
  await app.sees('This breaks a limit of your week')
  await app.button('Swap anyway').click()
  await app.sees('You chose this in place of')
  await app.synced()
  expect((await athlete.ok('GET', `/sessions/${id}`)).zone).toBe(4)
})

test('an added session can be removed', async () => {
  const { app, saved } = await openSession()
  await app.button('Remove from plan').click()
  expect(await saved()).toBeUndefined()
})

test('Send to watch explains itself before the purchase, gives a FIT file, and asks again after a change', async () => {
  const { athlete, app, saved, press } = await openSession()
  await press('Send to watch')
  await app.sees('Garmin/NewFiles')
  await app.sees('no money is charged')
  expect(await app.accessFaults()).toEqual([])
  await press('Start premium')
  await app.sees('Premium is on')

  const { workout } = await decodeWorkout(await downloadedBy(app, () => press('Send to watch')))
  expect(workout.sport).toBe('running')
  await app.sees('is ready')
  expect((await saved()).pushedToWatch).toBe(true)

  await athlete.ok('PATCH', '/profile', { thresholdPaceSecPerKm: 300 })
  await app.wake()
  await downloadedBy(app, () => press('Send again'))
  await app.button('Send to watch').waitFor()
})

test('offline, Send to watch says that it needs the server and records nothing', async () => {
  const { app, saved, press } = await openSession(INTERVALS, { premium: true })
  await app.button('Send to watch').waitFor()
  await app.setOffline(true)
  await press('Send to watch')
  await app.sees('cannot be reached')
  expect((await saved()).pushedToWatch).toBe(false)
})

test('a whole week goes to the watch as one zip', async () => {
  const athlete = await world.newAthlete({ premium: true })
  const app = await world.open(athlete, '/week')
  const files = unzipSync(await downloadedBy(app, () => app.button('Send week to watch').click()))
  await app.sees('is ready')
  const pushed = (await athlete.state()).sessions.filter((session) => session.pushedToWatch)
  expect(pushed.length).toBeGreaterThan(3)
  expect(Object.keys(files)).toHaveLength(pushed.length)
})

test('Settings simulates a failed purchase and expiry', async () => {
  const athlete = await world.newAthlete()
  const app = await world.open(athlete, '/settings')
  await app.page.getByRole('radio', { name: 'Fails' }).click()
  await app.button('See premium').click()
  await app.button('Start premium').click()
  await app.sees('The purchase failed')
  expect((await athlete.state()).entitlement.premium).toBe(false)
  await app.button('Start premium').click()
  await app.button('Simulate expiry').click()
  await app.sees('Premium has expired')
  expect((await athlete.state()).entitlement.premium).toBe(false)
})
