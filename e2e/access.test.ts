import { expect, it } from 'vitest'
import type { App } from './support'
import { enlargeText, layoutFaults } from './support/layout'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

const SMALL_PHONE = { width: 320, height: 568 }
const LARGE_TEXT = 1.35
const LONG_NAME = 'Internationaler Donaudampfschifffahrtsgesellschaftsmarathon am Fluss'

async function faultsOf(app: App) {
  const { page } = app
  const hasCrashed = await app.text('Something went wrong').isVisible()
  const faults = [...(await page.evaluate(layoutFaults)), ...(await app.accessFaults())]
  await page.evaluate(enlargeText, LARGE_TEXT)
  const enlarged = (await page.evaluate(layoutFaults)).map((fault) => `with large text, ${fault}`)
  return [...(hasCrashed ? ['crashed'] : []), ...faults, ...enlarged]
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
  ['/history', 'Log a workout'],
  ['/settings', 'Time to train'],
  ['/nowhere'],
])(
  '%s fits 320 px, with large text too, and has no serious access fault',
  async (path, sheetButton?: string) => {
    const app = await (await (opener ??= openAthlete()))(path)
    await app.page.getByRole('main').last().waitFor()
    expect(await faultsOf(app)).toEqual([])
    if (!sheetButton) return
    await app.button(sheetButton).click()
    await app.page.getByRole('dialog').waitFor()
    expect(await faultsOf(app)).toEqual([])
  },
)

it.each([
  ['/welcome', async () => null, 'Sign in'],
  ['/setup', () => world.newAccount(), 'Continue'],
  ['/premium', () => world.newAthlete(), 'Start premium'],
])('%s fits 320 px, with large text too, and has no serious access fault', async (path, account, button) => {
  const app = await world.open(await account(), path, SMALL_PHONE)
  await app.button(button).waitFor()
  expect(await faultsOf(app)).toEqual([])
})

it('loads with nothing in the console, and no breach of its content policy', async () => {
  const athlete = await world.newAthlete()
  for (const [account, button] of [
    [null, 'Sign in'],
    [athlete, 'Open session'],
  ] as const) {
    const app = await world.open(account, 'about:blank')
    const notes: string[] = []
    const browser = await app.page.context().newCDPSession(app.page)
    // A breach that the page catches is no console message, but the browser's tools still show it.
    browser.on(
      'Audits.issueAdded',
      ({ issue }) => issue.code.startsWith('ContentSecurity') && notes.push(issue.code),
    )
    await browser.send('Audits.enable')
    app.page.on('console', (message) => notes.push(message.text()))
    await app.page.goto('/', { waitUntil: 'networkidle' })
    await app.button(button).waitFor()
    // Chromium checks a page's forms a moment after they appear.
    await app.page.waitForTimeout(1500)
    expect(notes).toEqual([])
  }
})

it('holds the password in a form, which Enter does not send to the page’s address', async () => {
  const { page } = await world.open(null)
  await page.locator('form input[type=password]').fill('not-for-the-address')
  const email = page.getByLabel('Email')
  await email.fill('runner@example.com')
  await page.evaluate(() => addEventListener('submit', () => (document.title = 'submitted')))
  await email.press('Enter')
  expect(await page.title()).not.toBe('submitted')
  expect(await email.inputValue()).toBe('runner@example.com')
})

it('gives each day of the strip 44 px on the smallest phone', async () => {
  const app = await world.open(await world.newAthlete(), '/today', SMALL_PHONE)
  const day = await app.page.getByRole('radio').first().boundingBox()
  expect(day!.width).toBeGreaterThanOrEqual(44)
})
