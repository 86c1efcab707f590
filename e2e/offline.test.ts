import { expect, test } from 'vitest'
import { App } from './support'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

async function openToday(options = {}) {
  const athlete = await world.newAthlete(options)
  const app = await world.open(athlete, '/today')
  await app.button('Open session').waitFor()
  return { athlete, app }
}

async function markDone(app: App) {
  await app.button('Open session').click()
  await app.button('Mark done').click()
  await app.field('Duration').fill('42')
  await app.page.getByRole('radio', { name: '4', exact: true }).click()
  await app.button('Save').click()
  await app.sees('What worked')
}

const checkIn = (app: App, feeling: string) => app.page.getByLabel(feeling, { exact: true }).first().click()

async function expectOneCompletion(app: App, athlete) {
  await app.synced()
  const { sessions, activities } = await athlete.state()
  expect(sessions.filter(({ status }) => status === 'done')).toHaveLength(1)
  expect(activities).toMatchObject([{ durationSec: 42 * 60, rpe: 4, date: '2027-01-04' }])
  await app.text('change waiting').waitFor({ state: 'hidden' })
  await app.sees('What worked')
}

test('check 11: a session marked done in airplane mode syncs after reconnecting', async () => {
  const { athlete, app } = await openToday()
  await app.setOffline(true)
  await markDone(app)
  await app.sees('Offline · 1 change waiting')
  expect((await athlete.state()).activities).toEqual([])
  await app.setOffline(false)
  await expectOneCompletion(app, athlete)
})

test('check 11: it also syncs after a reload with the API unreachable, a day later', async () => {
  const { athlete, app } = await openToday()
  await app.setApiReachable(false)
  await markDone(app)
  await world.setClock('2027-01-05')
  await app.page.reload()
  await app.sees('What worked')
  await app.sees('1 change waiting')
  expect(await app.accessFaults()).toEqual([])
  await app.setApiReachable(true)
  await expectOneCompletion(app, athlete)
})

test('a completion whose reply is lost counts once', async () => {
  const { athlete, app } = await openToday()
  await world.server.ok('POST', '/standin/faults', {
    path: '/sessions/:sessionId/done',
    loseReply: true,
    times: 2,
  })
  await markDone(app)
  await expectOneCompletion(app, athlete)
})

test('a cold start with no network opens Today, Week, Library and a premium athlete’s race plan', async () => {
  const { app } = await openToday({ premium: true })
  await app.page.waitForFunction(() => localStorage.getItem('persist:coach.cache')?.includes('sessions'))
  await app.setApiReachable(false)
  const screens = {
    '/today': 'Open session',
    '/week': /planned/i,
    '/library': /\d+ sessions/,
    '/race/plan': 'Splits',
  }
  for (const [path, text] of Object.entries(screens)) {
    await app.page.goto(path)
    await app.sees(text)
    await app.sees('Offline')
  }
})

test('a signed-in athlete whose plan is not on the device waits for it, and never sees onboarding', async () => {
  const athlete = await world.newAthlete()
  const app = await world.open(athlete, '/week')
  await app.sees(/planned/i)
  await app.setApiReachable(false)
  await app.page.addInitScript("localStorage.removeItem('persist:coach.cache')")
  await app.page.reload()
  await app.sees('Waiting for your plan')
  expect(await app.accessFaults()).toEqual([])
  await app.setApiReachable(true)
  await app.page.getByTestId('planned-total').waitFor()
  expect(new URL(app.page.url()).pathname).toBe('/week')
})

test('two tabs show and keep each other’s offline changes', async () => {
  const { athlete, app } = await openToday()
  await app.setApiReachable(false)
  const tab = new App(await app.page.context().newPage())
  await tab.page.goto('/today')
  await checkIn(tab, 'Tired')
  await app.button('Day off').click()
  await tab.sees('2 changes waiting')
  await app.sees('2 changes waiting')
  await tab.page.close()
  await app.setApiReachable(true)
  await app.synced()
  expect(await athlete.state()).toMatchObject({
    checkins: [{ feeling: 'tired' }],
    daysOff: [{ date: world.today }],
  })
})

test('a change that the server refuses is taken back, with the reason', async () => {
  const { app } = await openToday()
  await world.server.ok('POST', '/standin/faults', { path: '/days-off/:date', status: 409 })
  await app.button('Day off').click()
  await app.sees('A change was not saved: your day off (Mon 4 Jan). The stand-in was told to fail this call.')
  await app.button('Open session').waitFor()
  await app.button('Dismiss').click()
  await app.text('A change was not saved').waitFor({ state: 'hidden' })
})

test('an ended sign-in returns to Welcome, and the waiting change arrives after signing in again', async () => {
  const { athlete, app } = await openToday()
  await app.setOffline(true)
  await checkIn(app, 'Tired')
  await athlete.ok('POST', '/account/password', {
    currentPassword: athlete.password,
    newPassword: 'a new password',
  })
  await app.setOffline(false)
  await app.field('Email').fill(athlete.email)
  await app.field('Password').fill('a new password')
  await app.page.getByRole('checkbox', { name: 'I accept the medical disclaimer' }).click()
  await app.button('Sign in').click()
  await app.synced()
  expect((await athlete.state()).checkins).toMatchObject([{ feeling: 'tired' }])
})
