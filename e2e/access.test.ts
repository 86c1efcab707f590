import { expect, it } from 'vitest'
import type { App } from './support'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

const SMALL_PHONE = { width: 320, height: 568 }
const LONG_NAME = 'Internationaler Donaudampfschifffahrtsgesellschaftsmarathon am Fluss'

/** Text and controls that reach past the window's sides. A row that scrolls sideways may. */
function overflowing() {
  const scrollsSideways = (node: Element | null): boolean =>
    node !== null && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement))
  const parts = [...document.querySelectorAll('[dir="auto"], input, select, button')]
  return parts
    .filter((node) => {
      const { left, right, width } = node.getBoundingClientRect()
      return width > 0 && (left < -1 || right > window.innerWidth + 1) && !scrollsSideways(node)
    })
    .map((node) => `overflows: ${node.textContent}`)
}

/** Text that a picture is drawn over. */
function buried() {
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((node) => {
      if (!node.checkVisibility()) return false
      const { left, top, width, height } = node.getBoundingClientRect()
      const stack = document.elementsFromPoint(left + width / 2, top + height / 2)
      return stack.includes(node) && stack[0] instanceof SVGElement
    })
    .map((node) => `under a picture: ${node.textContent}`)
}

async function faultsOf(app: App) {
  const hasCrashed = await app.text('Something went wrong').isVisible()
  return [
    ...(hasCrashed ? ['crashed'] : []),
    ...(await app.page.evaluate(overflowing)),
    ...(await app.page.evaluate(buried)),
    ...(await app.accessFaults()),
  ]
}

async function openAthlete() {
  const athlete = await world.newAthlete({ premium: true, goal: { courseName: LONG_NAME } })
  const { id, templateId } = (await athlete.state()).sessions.find(({ sport }) => sport === 'run')!
  return (path: string) =>
    world.open(athlete, path.replace(':session', id).replace(':template', templateId), SMALL_PHONE)
}

let opener: ReturnType<typeof openAthlete> | undefined

it.each([
  ['/today'],
  ['/week', 'Options for'],
  ['/library', 'Filters'],
  ['/library/:template', 'Add to a day'],
  ['/own-session'],
  ['/own-session?templateId=:template'],
  ['/race'],
  ['/race/target'],
  ['/race/plan'],
  ['/race/edit', 'Race date'],
  ['/race/results', 'Add a result'],
  ['/coach'],
  ['/session/:session', 'Mark done'],
  ['/session/:session/swap'],
  ['/new-goal'],
  ['/wellbeing'],
  ['/history'],
  ['/settings', 'Time to train'],
  ['/nowhere'],
])('%s fits 320 px and has no serious access fault', async (path, sheetButton?: string) => {
  const app = await (await (opener ??= openAthlete()))(path)
  await app.page.getByRole('main').last().waitFor()
  expect(await faultsOf(app)).toEqual([])
  if (!sheetButton) return
  await app.button(sheetButton).click()
  await app.page.getByRole('dialog').waitFor()
  expect(await faultsOf(app)).toEqual([])
})

it.each([
  ['/welcome', async () => null, 'Sign in'],
  ['/setup', () => world.newAccount(), 'Continue'],
  ['/premium', () => world.newAthlete(), 'Start premium'],
])('%s fits 320 px and has no serious access fault', async (path, account, button) => {
  const app = await world.open(await account(), path, SMALL_PHONE)
  await app.button(button).waitFor()
  expect(await faultsOf(app)).toEqual([])
})

it('gives each day of the strip 44 px on the smallest phone', async () => {
  const app = await world.open(await world.newAthlete(), '/today', SMALL_PHONE)
  const day = await app.page.getByRole('radio').first().boundingBox()
  expect(day!.width).toBeGreaterThanOrEqual(44)
})
