import { addDays } from '@coach/engine/calendar'
import { TEMPLATES } from '@coach/engine/library'
import { formatTime } from '@coach/engine/units'
import { suggestTargets } from '@coach/engine/race'
import { expect, test } from 'vitest'
import type { TestClient } from '../backend/src/testing'
import type { App } from './support'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()
const WITH_TARGET = { goal: { targetTimeSec: 15_000 } }

const savedTarget = async (athlete: TestClient) => (await athlete.state()).goal.targetTimeSec
const showsTarget = (app: App, text: string) =>
  app.page.getByRole('group', { name: 'Target', exact: true }).getByText(text, { exact: true }).waitFor()
const tableRow = (app: App, label: string) =>
  app.page
    .getByRole('row')
    .filter({ has: app.page.getByRole('rowheader', { name: label }) })
    .innerText()

async function setTarget(app: App, text: string) {
  await app.button(/Set a target|Change target/).click()
  await app.field('Finish time').fill(text)
  await app.button(/^Save/).click()
}

test('check 8: a target at 60% of the forecast shows a warning and is saved', async () => {
  const athlete = await world.newAthlete()
  const sec = Math.round((await athlete.state()).forecast.predictedSec * 0.6)
  const app = await world.open(athlete, '/race')
  await app.button('Set a target').click()
  await app.field('Finish time').fill(formatTime(sec))
  await app.sees('over 30% faster than your forecast of 3:59:47')
  await app.button('Save anyway').click()
  await showsTarget(app, formatTime(sec))
  await app.sees('over 30% faster than your forecast')
  await app.synced()
  expect(await savedTarget(athlete)).toBe(sec)
  expect(await app.accessFaults()).toEqual([])
})

test('the editor shows how it read a time or a pace, nudges and suggests, and saves nothing by itself', async () => {
  const athlete = await world.newAthlete(WITH_TARGET)
  const app = await world.open(athlete, '/race')
  await app.button('Change target').click()
  const field = app.field('Finish time')
  await field.fill('3H45')
  await app.sees('Read as 3 h 45 min, which is 5:20/km.')
  await expect.poll(() => tableRow(app, 'Pace')).toMatch(/5:55\/km\s+5:20\/km/)
  await expect.poll(() => tableRow(app, 'Verdict')).toMatch(/(Ambitious|Realistic)\s+Unrealistic/)
  await expect.poll(() => tableRow(app, 'Chance')).toMatch(/about 4 in 10\s+under 1 in 10/)
  await app.sees('first goal-pace session comes in the week of')
  expect(await app.accessFaults()).toEqual([])

  await field.fill('8:30/mi')
  await app.sees('which makes 3 h 42 min 52 s')
  await app.button(/^Stretch/).click()
  await app.button('5 min slower').click()
  const { stretch } = suggestTargets(await athlete.state())
  await expect.poll(() => field.inputValue()).toBe(formatTime(stretch + 300))

  await app.button('Back').click()
  await app.button('Discard').click()
  await showsTarget(app, '4:10:00')
  expect(await savedTarget(athlete)).toBe(15_000)
})

test('the goal-pace session gets the range that the preview promised', async () => {
  const athlete = await world.newAthlete(WITH_TARGET)
  const template = TEMPLATES.find(
    ({ role, raceDistance }) => role === 'goalPace' && raceDistance === 'marathon',
  )
  const session = await athlete.ok('POST', '/sessions', {
    templateId: template.id,
    date: addDays(world.today, 2),
  })
  const app = await world.open(athlete, '/race/target')
  await app.field('Finish time').fill('3:58')
  await app.sees(/5:52.5:58\/km → 5:35.5:41\/km/)
  await app.button('Save target').click()
  await showsTarget(app, '3:58:00')
  await app.page.goto(`/session/${session.id}`)
  await app.sees(/5:35.5:41\/km/)
})

test('undo, clear and the history', async () => {
  const athlete = await world.newAthlete(WITH_TARGET)
  const app = await world.open(athlete, '/race')
  await setTarget(app, '4.05')
  await app.sees('4:10:00 → 4:05:00')
  await app.sees(/Mon 4 Jan, 09:\d\d · Race Control/)
  await app.button(/^Undo$/).click()
  await showsTarget(app, '4:10:00')
  await app.button('Hide message').click()
  await app.button('Clear target').click()
  await showsTarget(app, 'Not set')
  await app.synced()
  expect(await savedTarget(athlete)).toBeNull()
  await app.page.reload()
  await app.button('Undo last change').click()
  await showsTarget(app, '4:10:00')
  await app.synced()
  expect(await savedTarget(athlete)).toBe(15_000)
})

test('bad input gets its cause, an unclear time gets a question, and the old target stays', async () => {
  const athlete = await world.newAthlete(WITH_TARGET)
  const app = await world.open(athlete, '/race/target')
  const causes = {
    '0': 'more than zero',
    '-3:45': 'negative',
    fast: '“fast” is not a time',
    '3:75': 'up to 59',
    '345': 'two ways',
  }
  for (const [text, cause] of Object.entries(causes)) {
    await app.field('Finish time').fill(text)
    await app.button('Save target').click()
    await app.sees(cause)
  }
  await app.field('Finish time').fill('345')
  await app.button(/^3:45:00$/).click()
  await app.sees('Read as 3 h 45 min')
  expect(await savedTarget(athlete)).toBe(15_000)
})

test('a target set in airplane mode shows at once and syncs on reconnecting', async () => {
  const athlete = await world.newAthlete()
  const app = await world.open(athlete, '/race')
  await app.sees('139 days to go')
  await app.setOffline(true)
  await setTarget(app, 'sub 4')
  await showsTarget(app, '3:59:59')
  expect(await savedTarget(athlete)).toBeNull()
  await app.setOffline(false)
  await app.synced()
  expect(await savedTarget(athlete)).toBe(14_399)
})

test.each([
  ['the chat', 14_700],
  ['the offline device', 15_300],
])('an offline change races a chat Apply from a second device: %s acts last and wins', async (last, sec) => {
  const athlete = await world.newAthlete({ ...WITH_TARGET, premium: true })
  const app = await world.open(athlete, '/race')
  await showsTarget(app, '4:10:00')
  await app.setOffline(true)
  const offline = async () => {
    await setTarget(app, '4:15')
    await showsTarget(app, '4:15:00')
  }
  const chat = async () => {
    const { id } = await athlete.ok('POST', '/chat', { text: 'Set my target to 4:05' })
    await athlete.ok('POST', `/chat/${id}/apply`)
  }
  const [first, second] = last === 'the chat' ? [offline, chat] : [chat, offline]
  await first()
  await world.setClock(`${world.today}T09:00:00.000Z`)
  await second()
  await app.setOffline(false)
  await app.synced()
  await showsTarget(app, formatTime(sec))
  await app.sees('· Coach chat')
  expect(await savedTarget(athlete)).toBe(sec)
})

test('a triathlete pins a leg, and the others adjust', async () => {
  const athlete = await world.newAthlete({
    profile: { sport: 'tri', weeklyHours: 9, ftpW: 210, cssSecPer100m: 115 },
    goal: { distance: 'half_ironman' },
  })
  const app = await world.open(athlete, '/race/target')
  await app.field('Finish time').fill('6:00')
  const run = await tableRow(app, 'Run')
  await app.page.getByRole('checkbox', { name: 'Swim' }).click()
  await app.field('Swim time').fill('6:00:00')
  await app.sees('leaves too little of 6:00:00')
  await app.field('Swim time').fill('2:10/100m')
  await expect.poll(() => tableRow(app, 'Swim')).toContain('41:10')
  await expect.poll(() => tableRow(app, 'Bike')).toMatch(/\d+ W/)
  await expect.poll(() => tableRow(app, 'Run')).not.toBe(run)
  await app.button('Save target').click()
  await app.sees('Pinned: swim 41:10')
  await app.synced()
  expect((await athlete.state()).goal).toMatchObject({ targetTimeSec: 21_600, pinnedLegs: { swim: 2470 } })
})
