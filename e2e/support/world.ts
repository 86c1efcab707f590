import { existsSync } from 'node:fs'
import { join } from 'node:path'
import type { Browser, BrowserContext } from 'playwright-core'
import { START, testServer } from '../../backend/src/testing'
import type { OnboardOptions, TestClient, TestServer } from '../../backend/src/testing'
import { CREDENTIALS_KEY } from '../../frontend/src/services/credentials'
import { localTime } from '../../frontend/src/store/time'
import { WEB_DIR } from '../../scripts/lib/exportApp.mjs'
import { App } from './app'
import { AFTER_FRAME, launchBrowser, shiftClock, TSX_HELPER } from './browser'

export { START }
const TIMEZONE = 'Europe/Paris'

/** A stand-in server and a browser that agree on the time. */
export class World {
  private offsetMs = 0
  private contexts: BrowserContext[] = []
  private pageErrors: string[] = []

  private constructor(
    readonly server: TestServer,
    private readonly browser: Browser,
  ) {}

  static async start(now = START) {
    const webDir = process.env.WEB_DIR ?? WEB_DIR
    if (!existsSync(join(webDir, 'index.html')))
      throw new Error(`No web app in ${webDir}. Run: npm run build`)
    const world = new World(await testServer({ webDir, databaseUrl: null }), await launchBrowser())
    await world.setClock(now)
    return world
  }

  get url() {
    return this.server.url
  }

  get today() {
    return localTime(Date.now() + this.offsetMs, TIMEZONE).day
  }

  /** Sets the server's clock and every open app's to an instant, or to 08:00 UTC of a day. */
  async setClock(when: string) {
    const now = when.includes('T') ? when : `${when}T08:00:00.000Z`
    await this.server.setClock(now)
    this.offsetMs = Date.parse(now) - Date.now()
    for (const context of this.contexts) {
      await context.addInitScript(shiftClock(this.offsetMs))
      for (const page of context.pages()) {
        await page.evaluate(`${shiftClock(this.offsetMs)}; undefined`)
        await new App(page).wake()
      }
    }
  }

  /** Registered, but not onboarded. */
  newAccount = () => this.server.register()

  /** By default a 25:00 5K runner with 6 hours a week, free every day, and a marathon 139 days away. */
  newAthlete = (options?: OnboardOptions) => this.server.onboard(options)

  /** Opens the app on a device of its own: signed in as the athlete, or freshly installed. */
  async open(
    athlete: TestClient | null,
    path = '/',
    { width = 390, height = 844, timezone = TIMEZONE } = {},
  ) {
    const localStorage = athlete
      ? [{ name: CREDENTIALS_KEY, value: JSON.stringify(await this.signIn(athlete)) }]
      : []
    const context = await this.browser.newContext({
      baseURL: this.url,
      viewport: { width, height },
      timezoneId: timezone,
      locale: 'en-GB',
      storageState: { cookies: [], origins: [{ origin: this.url, localStorage }] },
    })
    this.contexts.push(context)
    context.setDefaultTimeout(20_000)
    context.on('weberror', (failure) =>
      this.pageErrors.push(failure.error().stack ?? String(failure.error())),
    )
    context.on('console', (message) => {
      // Tests refuse and drop calls on purpose, and the browser notes each one.
      if (
        ['error', 'warning'].includes(message.type()) &&
        !message.text().startsWith('Failed to load resource')
      )
        this.pageErrors.push(message.text())
    })
    await context.addInitScript(`${TSX_HELPER}; ${AFTER_FRAME}; ${shiftClock(this.offsetMs)}`)
    const page = await context.newPage()
    await page.goto(path)
    return new App(page)
  }

  /** Closes every open app, and throws if any of them met an uncaught error or logged a warning. */
  async closeApps() {
    await Promise.all(this.contexts.splice(0).map((context) => context.close()))
    const errors = this.pageErrors.splice(0)
    if (errors.length > 0) throw new Error(`The page reported:\n${errors.join('\n')}`)
  }

  async close() {
    try {
      await this.closeApps()
    } finally {
      await this.browser.close()
      await this.server.close()
    }
  }

  private async signIn({ email, password, state }: TestClient) {
    const { token, refreshToken } = await this.server.ok('POST', '/auth/login', { email, password })
    return { userId: (await state()).user.id, token, refreshToken }
  }
}

/** For a script or a benchmark. */
export async function withWorld<Result>(work: (world: World) => Promise<Result>, now = START) {
  const world = await World.start(now)
  try {
    return await work(world)
  } finally {
    await world.close()
  }
}
