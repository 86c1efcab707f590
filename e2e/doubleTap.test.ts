import { expect, test } from 'vitest'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

/** Two taps on one spot, as a thumb makes them: neither waits for the page. */
async function doubleTap({ page }, target) {
  await target.click({ trial: true })
  const { x, y, width, height } = await target.boundingBox()
  await page.mouse.click(x + width / 2, y + height / 2)
  await page.waitForTimeout(60)
  await page.mouse.click(x + width / 2 + 3, y + height / 2 - 2)
}

async function openRun() {
  const athlete = await world.newAthlete()
  const { id } = await athlete.ok('POST', '/sessions', { templateId: 'run-easy-1', date: world.today })
  const app = await world.open(athlete, `/session/${id}`)
  const status = async () => (await app.synced(), await athlete.ok('GET', `/sessions/${id}`)).status
  return { app, status }
}

test('a double tap on Skip leaves the session skipped, and Undo skip works a moment later', async () => {
  const { app, status } = await openRun()
  await doubleTap(app, app.button('Skip'))
  expect(await status()).toBe('skipped')
  await app.button('Undo skip').click()
  expect(await status()).toBe('planned')
})

test('a double tap opens a sheet once, and saves it once', async () => {
  const { app, status } = await openRun()
  await doubleTap(app, app.button('Mark done'))
  expect(await app.text('Choose how hard it was').count()).toBe(0)
  await app.page.getByRole('radio', { name: '4', exact: true }).click()
  await doubleTap(app, app.button('Save'))
  expect([await status(), await app.page.getByRole('dialog').count()]).toEqual(['done', 0])
})

test('a double tap on Pause my plan leaves it paused', async () => {
  const athlete = await world.newAthlete()
  const app = await world.open(athlete, '/wellbeing')
  await app.page.getByRole('radio', { name: 'Sick' }).click()
  await doubleTap(app, app.button('Pause my plan'))
  await app.synced()
  expect((await athlete.state()).episodes).toMatchObject([{ end: null }])
})

test('each tap on a stepping button counts', async () => {
  const app = await world.open(await world.newAthlete(), '/week')
  await doubleTap(app, app.button('Later week'))
  await app
    .button(/^Options for Wed 20 Jan/)
    .or(app.text('Wed 20 Jan'))
    .first()
    .waitFor()
})
