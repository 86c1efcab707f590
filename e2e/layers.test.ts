import { expect, test } from 'vitest'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

/** On a phone every view holds its absolute children. In a browser only a positioned one does. */
function absoluteViews() {
  const views = [...document.querySelectorAll('main div')].filter(
    (view) => view.checkVisibility() && getComputedStyle(view).position === 'absolute',
  )
  return {
    count: views.length,
    strays: views.filter((view) => view.offsetParent !== view.parentElement).length,
  }
}

test.each(['/welcome', '/today', '/race', '/race/target', '/library/run-easy-1', '/settings'])(
  'on %s, each absolute view is placed by its own parent',
  async (path) => {
    const athlete = path === '/welcome' ? null : await world.newAthlete({ goal: { targetTimeSec: 15_000 } })
    const { page } = await world.open(athlete, path)
    await expect.poll(async () => (await page.evaluate(absoluteViews)).count).toBeGreaterThan(0)
    expect((await page.evaluate(absoluteViews)).strays).toBe(0)
  },
)
