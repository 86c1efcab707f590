import { mkdirSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import axe from 'axe-core'
import type { Page, Route } from 'playwright-core'
import { QUEUE_PREFIX } from '../../frontend/src/store/queueStorage'

const SCREENSHOT_DIR = process.env.SCREENSHOT_DIR ?? join(tmpdir(), 'coach-screenshots')

function dropApiCalls(route: Route) {
  const type = route.request().resourceType()
  return type === 'xhr' || type === 'fetch' ? route.abort('connectionrefused') : route.continue()
}

/** The app, open in one browser tab. */
export class App {
  constructor(readonly page: Page) {}

  /** The first visible match. A string matches any part of the text, in any case. */
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true }).first()
  button = (name: string | RegExp) => this.page.getByRole('button', { name }).first()
  tab = (name: string) => this.page.getByRole('tab', { name }).first()
  field = (label: string | RegExp) => this.page.getByRole('textbox', { name: label }).first()

  /** Waits until the text is on screen, and fails if it doesn't come. */
  sees = (text: string | RegExp) => this.text(text).waitFor()

  /** Airplane mode. A browser can't reload the page in it: for that, see `setApiReachable`. */
  setOffline = (isOffline: boolean) => this.page.context().setOffline(isOffline)

  /** While unreachable, the app's files still load, as they do from a phone's own storage. */
  async setApiReachable(isReachable: boolean) {
    if (!isReachable) return void (await this.page.context().route('**/*', dropApiCalls))
    await this.page.context().unroute('**/*', dropApiCalls)
    await this.wake()
  }

  /** Makes the app read its clock and sync now, as it does when the network returns. */
  async wake() {
    await this.page.evaluate("void window.dispatchEvent(new Event('online'))")
  }

  storedKeys = () => this.page.evaluate<string[]>('Object.keys(localStorage)')

  /** Waits until the server has taken or refused every queued write. */
  async synced() {
    const isEmpty = (prefix: string) => !Object.keys(localStorage).some((key) => key.startsWith(prefix))
    await this.page.waitForFunction(isEmpty, QUEUE_PREFIX, { polling: 50 })
  }

  /** Saves a PNG and gives its path. */
  async screenshot(name: string) {
    mkdirSync(SCREENSHOT_DIR, { recursive: true })
    const path = join(SCREENSHOT_DIR, `${name}.png`)
    await this.page.screenshot({ path, animations: 'disabled' })
    return path
  }

  /** What axe rates serious or critical on the present screen. */
  async accessFaults() {
    await this.page.evaluate(`${axe.source}; undefined`)
    const { violations } = await this.page.evaluate<axe.AxeResults>(
      "axe.run({ resultTypes: ['violations'] })",
    )
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))
  }
}
