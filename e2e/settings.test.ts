import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { clientOf } from '../backend/src/testing'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

async function openSettings(options = {}) {
  const athlete = await world.newAthlete(options)
  const app = await world.open(athlete, '/settings')
  const sheet = app.page.getByRole('dialog')
  return {
    athlete,
    app,
    inSheet: (name) => sheet.getByRole('button', { name, exact: true }).click(),
    choose: (name) => app.page.getByRole('radio', { name }).click(),
    saved: () => app.synced().then(athlete.state),
  }
}

test('plan mode, deload rhythm, equipment and units are saved, and the plan follows', async () => {
  const { app, inSheet, choose, saved } = await openSettings()
  await app.sees('Plan mode')
  expect(await app.accessFaults()).toEqual([])
  await app.button('Plan mode').click()
  await choose('Polarized')
  await inSheet('Save')
  await app.button('Deload rhythm').click()
  await choose('Custom')
  await app.page.getByRole('combobox', { name: 'Custom rhythm' }).selectOption('5')
  expect(await app.accessFaults()).toEqual([])
  await inSheet('Save')
  await app.button('Equipment').click()
  await app.page.getByRole('checkbox', { name: 'Treadmill' }).click()
  await inSheet('Save')
  await choose('Miles')
  await choose('25 yd')
  await app.sees('8:27/mi')
  const { profile, weeks } = await saved()
  expect(profile).toMatchObject({
    planMode: 'polarized',
    deloadEvery: 5,
    equipment: ['treadmill'],
    units: 'imperial',
    pool: '25yd',
  })
  expect(weeks.findIndex(({ isDeload }) => isDeload)).toBe(4)
})

test('a week with no available day is refused, and the edit is kept', async () => {
  const { app, inSheet, saved } = await openSettings({ profile: { availability: { mon: 120, sat: 240 } } })
  const day = (name) => app.page.getByRole('checkbox', { name })
  await app.button('Time to train').click()
  await app.button('Decrease Weekly hours').click()
  await day('Monday').click()
  await day('Saturday').click()
  await inSheet('Save')
  await app.sees('Choose at least one available day')
  await day('Sunday').click()
  await inSheet('Save')
  await app.sees('5 hours a week, on 1 day')
  const { sessions } = await saved()
  expect(new Set(sessions.filter(({ isRace }) => !isRace).map(({ date }) => date))).toEqual(
    new Set(['2027-01-10', '2027-01-17']),
  )
})

test('typed thresholds name their fault beside the field, and only what was typed changes', async () => {
  const triathlete = { profile: { sport: 'tri', units: 'imperial' }, goal: { distance: 'olympic' } }
  const { athlete, app, inSheet, saved } = await openSettings(triathlete)
  const { thresholdPaceSecPerKm } = (await athlete.state()).profile
  await app.button('Thresholds').click()
  await app.field('Bike threshold').fill('2500')
  await app.field('Swim threshold').fill('1.50')
  await inSheet('Save')
  await app.sees('from 40 W to 600 W')
  await app.field('Bike threshold').fill('250 w')
  await inSheet('Save')
  await app.button('Weight').click()
  await app.field('Your weight').fill('160')
  await inSheet('Save')
  expect((await saved()).profile).toMatchObject({
    thresholdPaceSecPerKm,
    ftpW: 250,
    cssSecPer100m: 110,
    weightKg: 72.6,
  })
})

test('the off-season switch asks first, keeps the distance, and leads back to a new goal', async () => {
  const { app, inSheet, saved } = await openSettings()
  const offSeason = app.page.getByRole('switch', { name: 'Off-season' })
  await offSeason.click()
  await inSheet('Start off-season')
  expect((await saved()).goal).toMatchObject({ type: 'offseason', distance: 'marathon', raceDate: null })
  await offSeason.click()
  await app.page.waitForURL('**/new-goal')
})

test('a connection’s key is shown once, imports, expires with a banner, is renewed and is revoked', async () => {
  const { app, inSheet, choose } = await openSettings()
  const takeKey = async () => {
    await inSheet('Make key')
    const key = await app.page.getByTestId('connection-key').innerText()
    await inSheet('Done')
    return key
  }
  const importWith = async (key) => {
    const run = {
      externalId: world.today,
      sport: 'run',
      start: `${world.today}T05:00:00Z`,
      durationSec: 1800,
    }
    return (await clientOf(world.url, key).call('POST', '/imports', { activities: [run] })).status
  }
  await app.button('Add a connection').click()
  await inSheet('Make key')
  await app.sees('Give the connection a name.')
  await app.field('Name').fill('Phone shortcut')
  await choose('30 days')
  const first = await takeKey()
  await app.sees('Never synced')
  expect(await app.page.evaluate('document.body.innerText + JSON.stringify(localStorage)')).not.toContain(
    first,
  )
  expect(await importWith(first)).toBe(200)
  await app.wake()
  await app.sees('Last sync 4 Jan 2027')

  await world.setClock('2027-02-05')
  await app.page.goto('/today')
  await app.sees('Phone shortcut has stopped importing')
  await app.button('Reconnect').click()
  const second = await takeKey()
  await app.text('has stopped importing').waitFor({ state: 'hidden' })
  expect([await importWith(first), await importWith(second)]).toEqual([401, 200])

  await app.button('Settings').click()
  await app.button('Revoke Phone shortcut').click()
  await inSheet('Revoke key')
  await app.sees('Revoked')
  expect(await importWith(second)).toBe(401)
})

test('a reminder comes at its hour', async () => {
  const { app } = await openSettings()
  await app.page.getByRole('switch', { name: 'Morning check-in' }).click()
  await app.page.getByRole('combobox', { name: 'Check-in time' }).selectOption('6')
  await world.setClock('2027-01-05T05:00:00Z')
  await app.sees('How do you feel today? Check in with one tap.')
})

test('changing the password needs the present one, and this device stays signed in', async () => {
  const { athlete, app, inSheet, choose } = await openSettings()
  await app.button('Change password').click()
  await app.field('Current password').fill('not my password')
  await app.field('New password').fill('short')
  await inSheet('Save password')
  await app.sees('A password needs at least 8 characters.')
  await app.field('New password').fill('a longer password')
  await inSheet('Save password')
  await app.sees('That is not your current password.')
  await app.field('Current password').fill(athlete.password)
  await inSheet('Save password')
  await app.sees('Password changed')
  await choose('Miles')
  await app.synced()
  const { token } = await world.server.ok('POST', '/auth/login', {
    email: athlete.email,
    password: 'a longer password',
  })
  expect((await clientOf(world.url, token).state()).profile.units).toBe('imperial')
})

test('signing out warns while a change is waiting', async () => {
  const { app, inSheet, choose } = await openSettings()
  await app.sees('Plan mode')
  await app.setOffline(true)
  await choose('Miles')
  await app.button('Sign out').click()
  await app.sees('1 change has not reached the server yet')
  await inSheet('Stay signed in')
  await app.setOffline(false)
  await app.synced()
  await app.button('Sign out').click()
  await app.field('Email').waitFor()
  expect(await app.storedKeys()).toEqual(['persist:coach.cache'])
})

test('the athlete downloads their data, then deletes it from the server and the device', async () => {
  const { athlete, app, inSheet } = await openSettings()
  const { user, sessions } = await athlete.state()
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.button('Download my data').click(),
  ])
  const exported = JSON.parse(readFileSync(await download.path(), 'utf8'))
  expect([exported.user, exported.sessions.length]).toEqual([user, sessions.length])

  await app.setOffline(true)
  await app.button('Delete my data').click()
  await inSheet('Delete everything')
  await app.sees('The server did not confirm it')
  await app.setOffline(false)
  await inSheet('Delete everything')
  await app.sees('Your account and all its data are deleted.')
  await app.field('Email').waitFor()
  expect(await app.page.evaluate('JSON.stringify(localStorage)')).not.toContain(user.id)
  expect((await athlete.call('GET', '/state')).status).toBe(401)
})
