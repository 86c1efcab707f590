import { addDays, formatDay } from '@coach/engine/calendar'
import { MONDAY } from '@coach/engine/testing'
import { describe, expect, test } from 'vitest'
import type { TestClient } from '../backend/src/testing'
import type { App } from './support'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()
const day = (offset: number) => addDays(MONDAY, offset)
const NO_FRIDAY = { mon: 90, tue: 90, wed: 90, thu: 90, sat: 240, sun: 240 }

const newAthlete = () => world.newAthlete({ profile: { availability: NO_FRIDAY, longRunDay: 'sun' } })
const add = (athlete: TestClient, templateId: string, date: string) =>
  athlete.ok('POST', '/sessions', { templateId, date })
const runOn = async (athlete: TestClient, on: string) =>
  (await athlete.state()).sessions.find(({ date, sport }) => date === on && sport === 'run')!

async function planOf(app: App, athlete: TestClient) {
  await app.synced()
  const { profile, goal, weeks, sessions, targetChanges } = await athlete.state()
  return { profile, goal, weeks, sessions, targetChanges }
}

async function moveTo(app: App, date: string) {
  await app.button('Move to').click()
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: formatDay(date) })
    .click()
  await app.button('Move anyway').or(app.text('Moved to')).waitFor()
  if (await app.button('Move anyway').isVisible()) await app.button('Move anyway').click()
}

async function expectUndone(athlete: TestClient, path: string, act: (app: App) => Promise<void>) {
  const app = await world.open(athlete, path)
  const before = await planOf(app, athlete)
  await act(app)
  await app.button(/^Undo$/).waitFor()
  expect(await planOf(app, athlete)).not.toEqual(before)
  await app.button(/^Undo$/).click()
  await app.sees('Undone')
  expect(await planOf(app, athlete)).toEqual(before)
}

describe('Undo gives back the state before', () => {
  test('a move in next week, with its pin', async () => {
    const athlete = await newAthlete()
    await expectUndone(athlete, `/session/${(await runOn(athlete, day(13))).id}`, (app) =>
      moveTo(app, day(12)),
    )
  })

  test('a move from a day that is no training day', async () => {
    const athlete = await newAthlete()
    const { id } = await add(athlete, 'run-easy-1', day(4))
    await expectUndone(athlete, `/session/${id}`, (app) => moveTo(app, day(5)))
  })

  test('the removal of a brick', async () => {
    const athlete = await newAthlete()
    const { id } = await add(athlete, 'bike-long-brick-1', day(5))
    await expectUndone(athlete, `/session/${id}`, (app) => app.button('Remove from plan').click())
  })

  test('a cleared target', async () => {
    const athlete = await world.newAthlete({ goal: { targetTimeSec: 15_000 } })
    await expectUndone(athlete, '/race', (app) => app.button('Clear target').click())
  })

  test('a weekday switched off, which says where its session went', async () => {
    const athlete = await newAthlete()
    await add(athlete, 'run-easy-1', day(2))
    await expectUndone(athlete, '/settings', async (app) => {
      await app.button('Time to train').click()
      await app.page.getByRole('checkbox', { name: 'Wednesday' }).click()
      await app.button(/^Save$/).click()
      await app.sees(/Easy run moves to \w+ \d+ Jan/)
    })
  })
})

test('a move onto a travel day is asked about first, and then stands', async () => {
  const athlete = await newAthlete()
  await athlete.ok('PUT', `/travel-days/${day(5)}`)
  const { id, durationMin } = await runOn(athlete, day(6))
  const app = await world.open(athlete, `/session/${id}`)
  await app.button('Move to').click()
  await app.button(formatDay(day(5))).click()
  await app.sees('Sat 9 Jan is a travel day.')
  await app.screenshot('move')
  expect((await athlete.ok('GET', `/sessions/${id}`)).date).toBe(day(6))
  await app.button('Move anyway').click()
  await app.synced()
  expect(await athlete.ok('GET', `/sessions/${id}`)).toMatchObject({
    date: day(5),
    status: 'planned',
    durationMin,
  })
})

test('Recalculate keeps the long run, and says what gave way to it', async () => {
  const athlete = await newAthlete()
  const long = await runOn(athlete, day(6))
  const strength = (await athlete.state()).sessions.find(({ sport }) => sport === 'strength')!
  const app = await world.open(athlete, `/session/${strength.id}`)
  await moveTo(app, day(5))
  await app.synced()
  await app.page.goto('/week')
  await app.button('Recalculate').click()
  await app.sees(/Recalculated, with \d+ change/)
  await app.sees('What changed')
  await app.screenshot('recalculated')
  await app.synced()
  expect(await runOn(athlete, day(6))).toMatchObject({ name: long.name, durationMin: long.durationMin })
  await app.button(/^Undo$/).click()
  await app.text('What changed').waitFor({ state: 'hidden' })
})
