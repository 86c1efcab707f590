import { chromium } from 'playwright-core'
import { findChromium } from '../../scripts/lib/programs.mjs'

const QUIET = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
]

export function launchBrowser() {
  const executablePath = findChromium()
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its path.')
  return chromium.launch({ executablePath, args: QUIET })
}

/** Shifts `Date` alone. Playwright's own clock also replaces timers and frames, which would skew a timing. */
export const shiftClock = (offsetMs: number) => `{
  if (globalThis.clockOffsetMs === undefined) {
    const RealDate = Date
    const now = () => RealDate.now() + globalThis.clockOffsetMs
    globalThis.Date = new Proxy(RealDate, {
      construct: (_, args, target) => Reflect.construct(RealDate, args.length > 0 ? args : [now()], target),
      get: (_, key) => (key === 'now' ? now : RealDate[key]),
    })
  }
  globalThis.clockOffsetMs = ${offsetMs}
}`

/** tsx wraps named functions in this call, also those that a script hands to the page. */
export const TSX_HELPER = 'globalThis.__name = (value) => value'

/** Gives the page `afterFrame`. Its task is the first after the next frame's layout and paint, as a timer's is not. */
export const AFTER_FRAME = `globalThis.afterFrame = (task) =>
  requestAnimationFrame(() => scheduler.postTask(task, { priority: 'user-blocking' }))`

declare global {
  function afterFrame(task: () => void): void
}
