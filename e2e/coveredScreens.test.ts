import { expect, test } from 'vitest'
import type { App } from './support'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

/** The name of each control that the Tab key reaches, in one round of the page. */
async function tabStops({ page }: App) {
  const names: string[] = []
  for (let count = 0; count < 40; count++) {
    await page.keyboard.press('Tab')
    names.push(await page.evaluate<string>("document.activeElement.getAttribute('aria-label') ?? ''"))
  }
  return names
}

test('the keyboard reaches the screen on show, and none that it covers', async () => {
  const app = await world.open(await world.newAthlete())
  for (const tab of ['Week', 'Library', 'Today']) await app.tab(tab).click()
  const onToday = await tabStops(app)
  expect(onToday).toEqual(expect.arrayContaining(['Open session', 'Tired', 'Week']))
  expect(onToday).not.toContain('Later week')
  expect(onToday).not.toContain('Search sessions')

  await app.button('Open session').press('Enter')
  await app.button('Mark done').waitFor()
  const onSession = await tabStops(app)
  expect(onSession).toEqual(expect.arrayContaining(['Back', 'Skip']))
  expect(onSession).not.toContain('Tired')
  expect(onSession).not.toContain('Week')
})

test('a covered tab shows a change as soon as it is opened, at the place where it was left', async () => {
  const app = await world.open(await world.newAthlete(), '/week')
  const recalculate = app.button('Recalculate')
  await recalculate.scrollIntoViewIfNeeded()
  await app.tab('Today').click()
  await app.button(/^Day off/).click()
  await app.tab('Week').click()
  const monday = app.page.getByRole('group', { name: 'Mon 4 Jan' })
  expect(await monday.textContent()).toContain('Day off')
  expect((await monday.boundingBox())!.y).toBeLessThan(0)
})

test('a button dims while it is held, and the space bar picks a day', async () => {
  const app = await world.open(await world.newAthlete())
  const tired = app.button('Tired')
  await tired.hover()
  await app.page.mouse.down()
  await expect.poll(() => tired.evaluate((button) => getComputedStyle(button).opacity)).toBe('0.6')
  await app.page.mouse.up()
  const tuesday = app.page.getByRole('radio', { name: /^Tue/ })
  await tuesday.press('Space')
  await expect.poll(() => tuesday.isChecked()).toBe(true)
})
