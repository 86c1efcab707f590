import { formatTime } from '@coach/engine/units'
import { expect, test } from 'vitest'
import { gpx, gpxSegment } from '../backend/src/imports/testing/files'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()
const group = (app, name) => app.page.getByRole('group', { name, exact: true })

test('the first screenful holds the three times, the verdict and one button', async () => {
  const athlete = await world.newAthlete({ goal: { targetTimeSec: 14_820 } })
  const app = await world.open(athlete, '/race')
  const { likelySec } = await athlete.ok('GET', '/goal/outlook')
  const texts = {
    Forecast: '3:59:47',
    Likely: formatTime(likelySec),
    Target: '4:07:00',
    Verdict: 'Ambitious',
  }
  for (const [name, text] of Object.entries(texts)) expect(await group(app, name).innerText()).toContain(text)
  const buttons = await app.page.getByRole('main').getByRole('button').all()
  const boxes = await Promise.all(buttons.map((button) => button.boundingBox()))
  expect(boxes.filter(({ y }) => y < 780)).toHaveLength(1)
  await app.button('How this is worked out').click()
  await app.sees('956 real runners')
  expect(await app.accessFaults()).toEqual([])
})

test('a small phone shows the button without scrolling too', async () => {
  const athlete = await world.newAthlete({ goal: { targetTimeSec: 14_820 } })
  const app = await world.open(athlete, '/race', { width: 320, height: 568 })
  const { y, height } = await app.button('Change target').boundingBox()
  expect(y + height).toBeLessThan((await app.tab('Race').boundingBox()).y)
  await app.sees('139 days to go')
})

test('offline, an option brings what it promised in one tap, and Undo takes it back', async () => {
  const athlete = await world.newAthlete({ goal: { targetTimeSec: 14_820 } })
  const { likelySec, options } = await athlete.ok('GET', '/goal/outlook')
  const app = await world.open(athlete, '/race')
  await app.sees('What 4:07:00 would take')
  await app.setApiReachable(false)
  const likely = () => group(app, 'Likely').innerText()
  await app.button(`Apply: ${options[0].text}`).click()
  await expect.poll(likely).toContain(formatTime(options[0].likelySec))
  expect(await group(app, 'Verdict').innerText()).toContain('Realistic')
  await app.button(/^Undo$/).click()
  await expect.poll(likely).toContain(formatTime(likelySec))
  await app.button(`Apply: ${options[1].text}`).click()
  await app.setApiReachable(true)
  await app.synced()
  expect(await athlete.state()).toMatchObject({
    profile: { weeklyHours: 6 },
    goal: options[1].goal,
    forecast: { likelySec: options[1].likelySec },
  })
})

test('a course file is drawn and shapes the splits, and one of another length is refused', async () => {
  const athlete = await world.newAthlete({ premium: true, goal: { distance: '5k' } })
  const app = await world.open(athlete, '/race')
  const choose = async (metres) => {
    const parts = [60, -60].map((climbM) => ({ seconds: metres / 6, metres: metres / 2, climbM }))
    const chooser = app.page.waitForEvent('filechooser')
    await app.button('Add the course file').click()
    await (
      await chooser
    ).setFiles({
      name: 'race.gpx',
      mimeType: 'application/gpx+xml',
      buffer: Buffer.from(gpx('', gpxSegment({ parts }))),
    })
  }
  await choose(8000)
  await app.sees('This file is 8 km long, and your 5K is 5 km.')
  await choose(5000)
  await app.page.getByRole('img', { name: /^Course profile: 5\d m of climbing/ }).waitFor()
  expect(await app.accessFaults()).toEqual([])
  await app.button('Race plan').click()
  await expect.poll(() => app.page.getByRole('row').nth(2).innerText()).toContain('+24 m')
  await app.page.goBack()
  await app.button('Remove the course').click()
  await app.button(/^Remove$/).click()
  await app.button('Add the course file').waitFor()
})

test('the expected heat is typed in the athlete’s units, and shows among the factors', async () => {
  const athlete = await world.newAthlete({ profile: { units: 'imperial' } })
  const app = await world.open(athlete, '/race/edit')
  await app.field('Expected temperature').fill('82')
  await app.sees('Your likely time goes from')
  await app.button('Save race').click()
  await app.sees('You expect 82 °F')
  await app.synced()
  expect((await athlete.state()).goal.expectedTempC).toBe(27.8)
})

test('a faster run offers new paces, and “5:20” is offered as a marathon pace', async () => {
  const athlete = await world.newAthlete()
  const run = {
    externalId: 'fast',
    sport: 'run',
    start: '2027-01-04T06:00:00Z',
    durationSec: 1440,
    distanceM: 5000,
  }
  await athlete.ok('POST', '/imports', { activities: [run] })
  const app = await world.open(athlete, '/race')
  await app.button('Use the new training paces').click()
  await app.synced()
  expect((await athlete.state()).profile.thresholdPaceSecPerKm).toBe(303)
  await app.button('Set a target').click()
  await app.field('Finish time').fill('5:20')
  await app.button('5:20/km').click()
  await app.sees('which makes 3 h 45 min 2 s')
})
