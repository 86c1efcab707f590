import { formatDay } from '@coach/engine/calendar'
import type { Locator } from 'playwright-core'
import type { App } from './app'

function minutesIn(text: string) {
  const [, hours = 0, minutes = 0] =
    /^(?=\d+ (?:h|min)\b)(?:(\d+) h ?)?(?:(\d+) min)?(?:$| · )/m.exec(text) ?? []
  return Number(hours) * 60 + Number(minutes)
}

export const dayCard = (app: App, day: string) =>
  app.page.getByRole('group', { name: formatDay(day), exact: true })

/** The minutes of the session rows inside `within`, leaving out those removed, paused or optional. */
export async function sessionMinutes(within: Locator) {
  await within.waitFor()
  const rows = await within.getByTestId('session').allInnerTexts()
  return rows
    .filter((row) => !/^(Removed|Paused|Optional)$/m.test(row))
    .reduce((sum, row) => sum + minutesIn(row), 0)
}

/** The total that Week states, and the sum of the sessions that it lists. */
export async function plannedOnScreen(app: App) {
  await app.page.getByRole('main').getByRole('group').nth(6).waitFor()
  const total = minutesIn(await app.page.getByTestId('planned-total').innerText())
  return { total, sessions: await sessionMinutes(app.page.getByRole('main')) }
}
