import { addDays, formatDay, sevenDaysFrom } from '@coach/engine/calendar'
import { MONDAY } from '@coach/engine/testing'
import type { Locator } from 'playwright-core'
import { describe, expect, it } from 'vitest'
import type { TestClient } from '../backend/src/testing'
import type { App } from './support'
import { worldForSuite } from './support/suite'
import { dayCard, plannedOnScreen, sessionMinutes } from './support/week'

const world = await worldForSuite()
const DAYS = sevenDaysFrom(MONDAY)
const [TUESDAY, SUNDAY] = [addDays(MONDAY, 1), addDays(MONDAY, 6)]
const ROOMY = { mon: 240, tue: 240, wed: 240, thu: 240, fri: 240, sat: 300, sun: 300 }

const newAthlete = () => world.newAthlete({ profile: { availability: ROOMY } })
const minutesByDay = (app: App) => Promise.all(DAYS.map((day) => sessionMinutes(dayCard(app, day))))

async function firstSession(athlete: TestClient) {
  return (await athlete.state()).sessions.find(({ date }) => date === MONDAY)!
}

/** Monday holds an added stretch, which any day can take with no warning. */
async function withStretch() {
  const athlete = await newAthlete()
  const { templateId } = (await athlete.state()).sessions.find(({ sport }) => sport === 'mobility')!
  const { id, name } = await athlete.ok('POST', '/sessions', { templateId, date: MONDAY })
  return { athlete, id, name }
}

async function storedDate(app: App, athlete: TestClient, sessionId: string) {
  await app.synced()
  return (await athlete.state()).sessions.find(({ id }) => id === sessionId)?.date
}

async function centreOf(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!
  return [x + width / 2, y + height / 2] as const
}

async function lift(app: App, name: string) {
  await app.page.mouse.move(
    ...(await centreOf(dayCard(app, MONDAY).getByRole('button', { name: `Move ${name}` }))),
  )
  await app.page.mouse.down()
}

async function dropOn(app: App, day: string) {
  await app.page.mouse.move(...(await centreOf(dayCard(app, day))), { steps: 12 })
  await app.page.mouse.up()
}

describe('days off and travel', () => {
  it('check 2: a day off removes both sessions, and no other day gains minutes', async () => {
    const athlete = await newAthlete()
    const onMonday = (await athlete.state()).sessions.filter(({ date }) => date === MONDAY)
    if (onMonday.length < 2)
      await athlete.ok('POST', '/sessions', { templateId: onMonday[0]!.templateId, date: MONDAY })
    const app = await world.open(athlete, '/week')
    await expect.poll(() => dayCard(app, MONDAY).getByTestId('session').count(), { timeout: 20_000 }).toBe(2)
    const before = await minutesByDay(app)

    await app.tab('Today').click()
    await app.button(/^Day off/).click()
    await app.tab('Week').click()
    await expect.poll(() => dayCard(app, MONDAY).getByText('Removed', { exact: true }).count()).toBe(2)
    await expect.poll(() => minutesByDay(app)).toEqual([0, ...before.slice(1)])
    const { total, sessions } = await plannedOnScreen(app)
    expect(total).toBe(sessions)
    expect(await app.accessFaults()).toEqual([])

    await app.synced()
    const stored = (await athlete.state()).sessions.filter(({ date }) => date === MONDAY)
    expect(stored.map(({ status }) => status)).toEqual(['removed', 'removed'])

    await app.tab('Today').click()
    await app.button('Undo day off').click()
    await app.tab('Week').click()
    await expect.poll(() => minutesByDay(app)).toEqual(before)
  })

  it('marks a day of a later week as travel', async () => {
    const athlete = await newAthlete()
    const app = await world.open(athlete, '/week')
    const day = addDays(MONDAY, 16)
    await app.button('Later week').click()
    await app.button('Later week').click()
    await app.button(`Options for ${formatDay(day)}`).click()
    await app.button('Travel day').click()
    await dayCard(app, day).getByText('Travel', { exact: true }).waitFor()
    await app.synced()
    expect((await athlete.state()).travelDays).toMatchObject([{ date: day }])
  })
})

describe('moving a session', () => {
  it('drags it to another day, and undoes that', async () => {
    const { athlete, id, name } = await withStretch()
    const app = await world.open(athlete, '/week')
    await lift(app, name)
    await dropOn(app, TUESDAY)
    await app.sees(`Moved to ${formatDay(TUESDAY)}`)
    await expect.poll(() => app.page.getByRole('dialog').count()).toBe(0)
    expect(await storedDate(app, athlete, id)).toBe(TUESDAY)
    await app.button('Undo').click()
    expect(await storedDate(app, athlete, id)).toBe(MONDAY)
  })

  it('drags it by holding its row, and asks first when the day would hold too much', async () => {
    const athlete = await world.newAthlete({ profile: { availability: { ...ROOMY, tue: 15 } } })
    const { id } = await firstSession(athlete)
    const app = await world.open(athlete, '/week')
    await app.page.mouse.move(...(await centreOf(dayCard(app, MONDAY).getByTestId('session').first())))
    await app.page.mouse.down()
    await app.page.getByTestId('lifted').waitFor()
    await dropOn(app, TUESDAY)
    await app.sees('This breaks a limit of your week')
    expect(await storedDate(app, athlete, id)).toBe(MONDAY)
    await app.button('Move anyway').click()
    await app.sees(`Moved to ${formatDay(TUESDAY)}`)
    expect(app.page.url()).toMatch(/\/week$/)
    expect(await storedDate(app, athlete, id)).toBe(TUESDAY)
  })

  it('scrolls to a day out of sight while the session is held at the edge', async () => {
    const { athlete, id, name } = await withStretch()
    const app = await world.open(athlete, '/week')
    await lift(app, name)
    await app.page.mouse.move(200, 780, { steps: 12 })
    const sundayY = async () => (await centreOf(dayCard(app, SUNDAY)))[1]
    await expect.poll(sundayY, { timeout: 20_000, interval: 20 }).toBeLessThan(720)
    await app.page.mouse.move(200, 500)
    await app.page.evaluate(
      'new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
    )
    await dropOn(app, SUNDAY)
    await app.sees(`Moved to ${formatDay(SUNDAY)}`)
    expect(await storedDate(app, athlete, id)).toBe(SUNDAY)
  })

  it('refuses a drop on a day off, and says why', async () => {
    const athlete = await newAthlete()
    await athlete.ok('PUT', `/days-off/${TUESDAY}`)
    const { id, name } = await firstSession(athlete)
    const app = await world.open(athlete, '/week')
    await lift(app, name)
    await dropOn(app, TUESDAY)
    await app.page
      .getByRole('alert')
      .getByText(/day off/)
      .waitFor()
    expect(await storedDate(app, athlete, id)).toBe(MONDAY)
  })

  it('moves it from the menu while offline, and Recalculate leaves it there', async () => {
    const { athlete, id, name } = await withStretch()
    await athlete.ok('PUT', `/days-off/${TUESDAY}`)
    const app = await world.open(athlete, '/week')
    const handle = dayCard(app, MONDAY).getByRole('button', { name: `Move ${name}` })
    await handle.waitFor()
    await app.setApiReachable(false)
    await handle.click()
    const menu = app.page.getByRole('dialog', { name: 'Move to' })
    expect(await menu.getByRole('button', { name: formatDay(TUESDAY) }).isDisabled()).toBe(true)
    await menu.getByRole('button', { name: formatDay(SUNDAY) }).click()
    await app.sees('1 change waiting')
    await app.setApiReachable(true)

    await app.button('Hide message').click()
    await app.button('Recalculate').click()
    await app.sees(/Recalculated|up to date/)
    const once = await minutesByDay(app)
    await app.button('Hide message').click()
    await app.button('Recalculate').click()
    await app.sees('No session changed')
    expect(await minutesByDay(app)).toEqual(once)
    expect(once[1]).toBe(0)
    expect(await storedDate(app, athlete, id)).toBe(SUNDAY)
  })
})

describe('the season', () => {
  it('shows what was done against the plan, and flags the deload', async () => {
    const athlete = await newAthlete()
    await athlete.ok('POST', `/sessions/${(await firstSession(athlete)).id}/done`, {
      durationMin: 35,
      rpe: 4,
    })
    const app = await world.open(athlete, '/week')
    await expect.poll(() => app.page.getByTestId('done-total').innerText()).toBe('35 min')
    for (let week = 0; week < 3; week++) {
      await expect.poll(() => app.page.getByText('Deload week', { exact: true }).count()).toBe(0)
      await app.button('Later week').click()
    }
    await app.sees('Deload week')
    await app.button(/^Race week/).click()
    await app.sees('17 May – 23 May')
  })

  it('check 10: off-season keeps the distance, and its waves are build, build, easy', async () => {
    const athlete = await world.newAthlete({ goal: { distance: 'half' } })
    const app = await world.open(athlete, '/new-goal')
    await app.page.getByRole('radio', { name: 'Off-season' }).click()
    await app.button('Start off-season').click()
    await app.button('Replace race').click()

    await app.sees('Off-season · Half marathon')
    const waves = await app.page.getByRole('list', { name: 'Off-season waves' }).innerText()
    expect(waves.match(/Build|Easy/g)).toEqual(Array(3).fill(['Build', 'Build', 'Easy']).flat())
    await app.synced()
    expect((await athlete.state()).goal).toMatchObject({
      type: 'offseason',
      distance: 'half',
      raceDate: null,
    })
  })

  it('asks what comes next once the race is over', async () => {
    const athlete = await world.newAthlete({ goal: { distance: '10k', raceDate: SUNDAY } })
    await world.setClock(addDays(SUNDAY, 9))
    const app = await world.open(athlete)
    await app.button('Set a new goal').click()
    await app.field('course name').fill('Spring 10K')
    await app.button('Back').click()
    await app.button('Keep editing').click()
    await app.button('Race date').click()
    await app.button('Sunday 31 January 2027').click()
    await app.button('Build my plan').click()
    await app.sees('10K in 12 days')
  })
})
