import { addDays } from '@coach/engine/calendar'
import moment from 'moment'
import { describe, expect, it } from 'vitest'
import type { App } from './support'
import { worldForSuite } from './support/suite'
import { plannedOnScreen } from './support/week'

const world = await worldForSuite()

const choose = (app: App, name: string) => app.page.getByRole('radio', { name, exact: true }).click()
const tick = (app: App, name: string) => app.page.getByRole('checkbox', { name }).click()
const next = (app: App) => app.button('Continue').click()

async function pickDate(app: App, label: string, day: string) {
  await app.button(label).click()
  await app.button('choose a month').click()
  await app.button(moment(day).format('MMM YYYY')).click()
  await app.button(moment(day).format('dddd D MMMM YYYY')).click()
}

async function register(app: App, email: string) {
  await app.button('Register').click()
  await app.field('Email').fill(email)
  await app.field('Password').fill('long easy run')
  await tick(app, 'medical disclaimer')
  await app.button('Create account').click()
}

async function setMarathon(app: App) {
  await next(app)
  await choose(app, 'Marathon')
  await pickDate(app, 'Race date', addDays(world.today, 140))
  await next(app)
}

describe('onboarding', () => {
  it.each([
    ['Monday', '2027-01-04'],
    ['Sunday', '2027-01-10'],
  ])(
    'check 1: a marathon in 20 weeks on 6 hours gives about 360 minutes, from a %s',
    async (weekday, day) => {
      await world.setClock(day)
      const app = await world.open(null)
      await register(app, `${weekday}@example.com`)
      await setMarathon(app)
      await app.page.getByRole('group', { name: 'Weekly hours' }).getByText('6 h').waitFor()
      await next(app)
      await app.field('5K time').fill('25:00')
      for (let step = 4; step < 7; step++) await next(app)
      await app.button('Build my plan').click()

      await app.sees('Marathon in 20 weeks')
      await app.page.getByTestId('session').first().waitFor()
      expect(await app.accessFaults()).toEqual([])
      await app.tab('Week').click()
      const { total, sessions } = await plannedOnScreen(app)
      expect(total).toBeGreaterThanOrEqual(324)
      expect(total).toBeLessThanOrEqual(396)
      expect(sessions).toBe(total)

      await app.synced()
      await app.page.reload()
      expect((await plannedOnScreen(app)).total).toBe(total)
    },
  )

  it('says so where the hours cannot reach what the race demands, and leads back to them', async () => {
    const app = await world.open(await world.newAccount())
    const changeHours = async (button: string) => {
      for (let hours = 0; hours < 3; hours++) await app.button(button).click()
      await next(app)
      await app.field('5K time').fill('25:00')
      for (let step = 4; step < 7; step++) await next(app)
      await app.button('Build my plan').waitFor()
    }
    await setMarathon(app)
    await changeHours('Decrease Weekly hours')
    await app.sees(/takes at least \d hours a week, and you have 3/)
    await app.screenshot('setup-short')
    await app.button('Change my time').click()
    await app.screenshot('setup-time')
    await changeHours('Increase Weekly hours')
    expect(await app.text('can’t fully prepare you').count()).toBe(0)
  })

  it('keeps the step and the answers over a restart, and forgets them at sign-out', async () => {
    const app = await world.open(await world.newAccount())
    const isStored = (wanted: boolean) =>
      app.page.waitForFunction((is) => JSON.stringify(localStorage).includes('Lakeside') === is, wanted)
    await next(app)
    await app.field('course name').fill('Lakeside')
    await isStored(true)
    await app.page.reload()
    await expect.poll(() => app.field('course name').inputValue()).toBe('Lakeside')
    await app.button('Back').click()
    await app.button('Sign out').click()
    await isStored(false)
  })

  it('stores every optional answer of a triathlete, in metric', async () => {
    const athlete = await world.newAccount()
    const app = await world.open(athlete)
    const checkedNext = async () => {
      expect(await app.accessFaults()).toEqual([])
      await next(app)
    }
    await choose(app, 'Triathlon')
    await choose(app, 'Miles')
    await checkedNext()
    await choose(app, 'Olympic')
    await pickDate(app, 'Race date', '2027-06-13')
    await app.field('course name').fill(' Lakeside ')
    await app.field('Elevation').fill('1,000')
    await checkedNext()
    await app.button('Increase Weekly hours').click()
    await app.page.getByRole('combobox', { name: 'train now' }).selectOption({ label: 'About 4 h a week' })
    await tick(app, 'Friday')
    await app.page.getByRole('combobox', { name: 'Time on Tuesday' }).selectOption({ label: '45 min' })
    await checkedNext()
    await choose(app, '10K')
    await app.field('10K time').fill('52.30')
    await choose(app, '1–3 years')
    await app.field('Longest recent run').fill('1h15')
    await choose(app, '200 m')
    await checkedNext()
    await tick(app, 'Weights')
    await choose(app, '25 yd')
    await choose(app, 'Clip-on bars')
    await app.field('Your weight').fill('154,5')
    await app.field('FTP').fill('220 W')
    await app.field('CSS').fill('1:40')
    await checkedNext()
    await app.page.getByRole('switch', { name: 'Track my cycle' }).click()
    await pickDate(app, 'Last period', '2027-01-02')
    await app.page.getByRole('combobox', { name: 'Cycle length' }).selectOption({ label: '30 days' })
    await checkedNext()
    await choose(app, 'Polarized')
    await app.button('Build my plan').click()
    await app.tab('Today').waitFor()
    await app.synced()

    const { profile, goal, efforts } = await athlete.state()
    expect(profile).toMatchObject({
      sport: 'tri',
      units: 'imperial',
      timezone: 'Europe/Paris',
      weeklyHours: 7,
      availability: { tue: 45, fri: 0 },
      trainingMonths: 24,
      longestRunMin: 75,
      currentWeeklyMin: 240,
      longestSwimM: 200,
      equipment: ['weights'],
      pool: '25yd',
      bikeKind: 'clip_ons',
      weightKg: 70.1,
      ftpW: 220,
      cssSecPer100m: 109,
      lastPeriodStart: '2027-01-02',
      cycleLength: 30,
      planMode: 'polarized',
    })
    expect(goal).toMatchObject({
      distance: 'olympic',
      raceDate: '2027-06-13',
      courseName: 'Lakeside',
      courseElevationM: 305,
    })
    expect(efforts).toMatchObject([{ distanceM: 10_000, timeSec: 3150 }])
  })

  it('names the cause of bad input beside its field, and keeps what was typed', async () => {
    const app = await world.open(await world.newAccount(), '/', { width: 320, height: 568 })
    await next(app)
    await choose(app, 'Marathon')
    await app.field('course name').fill('Harbour Marathon')
    await next(app)
    await app.sees('Choose the date of your race.')
    await app.button('Race date').click()
    expect(await app.button('Sunday 3 January 2027').isDisabled()).toBe(true)
    expect(await app.accessFaults()).toEqual([])
    await app.button('Sunday 31 January 2027').click()
    await next(app)

    for (const day of moment.weekdays().slice(1)) await tick(app, day)
    await app.sees('Your days add up to 3 h 30 min, less than your 6 hours.')
    await tick(app, 'Sunday')
    await next(app)
    await app.sees('Choose at least one available day')
    await tick(app, 'Sunday')
    for (let hours = 6; hours < 20; hours++) await app.button('Increase Weekly hours').click()
    expect(await app.button('Increase Weekly hours').isDisabled()).toBe(true)
    await next(app)

    await app.field('5K time').fill('5 min')
    await next(app)
    await app.sees('faster than the world best')
    await expect.poll(() => app.field('5K time').inputValue()).toBe('5 min')
    await app.button('Back').click()
    await app.button('Back').click()
    await expect.poll(() => app.field('course name').inputValue()).toBe('Harbour Marathon')
  })

  it('scrolls to a field at fault that is out of sight', async () => {
    const app = await world.open(await world.newAccount(), '/', { width: 320, height: 568 })
    await next(app)
    await choose(app, 'Marathon')
    await next(app)
    const footerTop = (await app.button('Continue').boundingBox())!.y
    const errorTop = async () => (await app.text('Choose the date of your race.').boundingBox())!.y
    await expect.poll(errorTop, { timeout: 10_000 }).toBeLessThan(footerTop - 20)
  })

  it('refuses a race date that passed while the form was open', async () => {
    const app = await world.open(await world.newAccount())
    await next(app)
    await choose(app, '5K')
    await pickDate(app, 'Race date', world.today)
    await next(app)
    await world.setClock(addDays(world.today, 1))
    await next(app)
    await app.sees('The race date is in the past.')
  })
})

describe('welcome', () => {
  it('needs the disclaimer, says why a sign-in failed, and keeps what was typed', async () => {
    const { email, password } = await world.newAthlete()
    const app = await world.open(null)
    const typedEmail = email.toUpperCase()
    await app.field('Email').fill(typedEmail)
    await app.field('Password').fill(password)
    await app.button('Sign in').click()
    await app.sees('Accept the medical disclaimer to continue.')
    expect(await app.accessFaults()).toEqual([])

    await tick(app, 'medical disclaimer')
    await app.button('Register').click()
    await app.button('Create account').click()
    await app.page
      .getByRole('alert')
      .getByText(/already/)
      .waitFor()
    await expect.poll(() => app.field('Email').inputValue()).toBe(typedEmail)

    await app.button('I already have an account').click()
    await app.button('Sign in').click()
    await app.tab('Today').waitFor()
  })
})
