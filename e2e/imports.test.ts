import { gzipSync } from 'node:zlib'
import { formatTime } from '@coach/engine/units'
import { expect, it } from 'vitest'
import { fit, gpx, tcx, tcxActivity } from '../backend/src/imports/testing/files'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

async function pick(app, files) {
  const chooser = app.page.waitForEvent('filechooser')
  await app.button('Choose files').click()
  const picked = Object.entries(files).map(([name, content]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  }))
  await (await chooser).setFiles(picked)
}

it('check 7: an imported file gets an analysis at once, and the forecast follows it in and out', async () => {
  const athlete = await world.newAthlete()
  const before = (await athlete.state()).forecast.predictedSec
  const app = await world.open(athlete, '/history')
  await app.sees('No activities yet')
  const run = { seconds: 2700, metres: 10_000 }
  await pick(app, {
    'route.gpx': gpx().replace(/<time>.*?<\/time>/g, ''),
    'morning-run.fit': fit([run]),
    'the same run from another platform with a long name.tcx.gz': gzipSync(tcx(tcxActivity('Running', run))),
  })
  await app.sees('a route with no recorded times')
  await app.sees('1 activity imported')
  await app.sees('1 activity already on record')
  await app.sees(/10 km, 4:30\/km/)
  await app.sees('What to change')
  await app.screenshot('activities-imported')
  expect(await app.accessFaults()).toEqual([])

  const after = (await athlete.state()).forecast.predictedSec
  expect(after).toBeCloseTo(2700 * 4.2195 ** 1.06, -1)
  await app.button('Back').click()
  await app.tab('Race').click()
  await app.sees(formatTime(after))

  await app.page.goto('/history')
  await app.button('Delete activity').click()
  await app.page.getByRole('button', { name: 'Delete', exact: true }).click()
  await app.sees('No activities yet')
  await app.synced()
  expect((await athlete.state()).forecast.predictedSec).toBe(before)
})

it('lists and deletes activities from before the last six weeks, a page at a time', async () => {
  const athlete = await world.newAthlete()
  const activities = Array.from({ length: 52 }, (_, age) => ({
    externalId: `ride-${age}`,
    sport: 'bike',
    start: new Date(Date.UTC(2026, 8, 30 - age, 9)).toISOString(),
    durationSec: 3600,
  }))
  await athlete.ok('POST', '/imports', { activities })
  const app = await world.open(athlete, '/history')
  await app.sees('Ride, Wed 30 Sep 2026')
  await app.button('Delete activity').click()
  await app.page.getByRole('button', { name: 'Delete', exact: true }).click()
  await app.text('Ride, Wed 30 Sep 2026').waitFor({ state: 'hidden' })
  await app.synced()
  expect((await athlete.ok('GET', '/activities?limit=200')).activities).toHaveLength(51)
  await app.button('Show older activities').click()
  await app.button('Show older activities').waitFor({ state: 'hidden' })
  await app.page.mouse.wheel(0, 10_000)
  await app.sees('Ride, Mon 10 Aug 2026')
})

it('says that an import needs the server when there is none', async () => {
  const app = await world.open(await world.newAthlete(), '/history')
  await app.sees('No activities yet')
  await app.setOffline(true)
  await pick(app, { 'run.fit': fit() })
  await app.sees('The server cannot be reached')
  await app.setOffline(false)
  await pick(app, { 'run.fit': fit() })
  await app.sees('1 activity imported')
})

it('shows the progress and the refusals of a batch after leaving Activities and coming back', async () => {
  const app = await world.open(await world.newAthlete(), '/settings')
  let release
  const released = new Promise((resolve) => (release = resolve))
  await app.page.route('**/imports', (route) => released.then(() => route.continue()))
  const leaveAndReturn = async () => {
    await app.button('Back').click()
    await app.button('Choose files').waitFor({ state: 'hidden' })
    await app.button('Activities').click()
  }
  await app.button('Activities').click()
  await pick(app, {
    'old.fit': fit([{ start: '2026-05-04T06:00:00Z' }]),
    'wide.gpx': Buffer.from(gpx(), 'utf16le'),
  })
  await app.sees('wide.gpx')
  await leaveAndReturn()
  await app.page.getByRole('progressbar', { name: 'Sending old.fit' }).waitFor()
  await app.screenshot('activities-sending')
  release()
  await app.sees('Run, Mon 4 May 2026')
  await leaveAndReturn()
  await app.sees('saved as UTF-16')
  await app.screenshot('activities-refused')
})
