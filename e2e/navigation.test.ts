import { describe, expect, it } from 'vitest'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

it('drops a toast and its Undo at sign-out', async () => {
  const app = await world.open(await world.newAthlete())
  await app.button(/^Day off/).click()
  await app.sees('is a day off')
  await app.synced()
  await app.button('Settings').click()
  await app.button('Sign out').click()
  await app.button('Sign in').waitFor()
  await expect.poll(() => app.page.getByRole('button', { name: 'Undo' }).count()).toBe(0)
})

it('keeps titles clear of the notch, and tab labels above the home bar', async () => {
  const app = await world.open(await world.newAthlete())
  const browser = await app.page.context().newCDPSession(app.page)
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } })
  const titleTop = async () => (await app.page.getByRole('heading', { level: 1 }).boundingBox())!.y
  await expect.poll(titleTop).toBeGreaterThan(47)
  const label = (await app.tab('Week').getByText('Week').boundingBox())!
  expect(label.height).toBeGreaterThanOrEqual(16)
  expect(label.y + label.height).toBeLessThanOrEqual(844 - 34)
  await app.button('Open session').click()
  await app.button('Mark done').waitFor()
  await expect.poll(titleTop).toBeGreaterThan(47)
})

describe('links', () => {
  it('opens a linked session, keeps it over a reload, and has a way back', async () => {
    const athlete = await world.newAthlete()
    const { id, name } = (await athlete.state()).sessions.at(-1)!
    const app = await world.open(athlete, `/session/${id}`)
    await app.sees(name)
    await app.page.reload()
    await app.sees(name)
    await app.button('Back').click()
    await app.sees('Today’s training')
  })

  it('keeps each tab over a reload', async () => {
    const app = await world.open(await world.newAthlete())
    for (const name of ['Week', 'Library', 'Race', 'Coach']) {
      await app.tab(name).click()
      await app.page.waitForURL(`**/${name.toLowerCase()}`)
      await app.page.reload()
      await app.page.getByRole('tab', { name, selected: true }).waitFor()
    }
  })

  it('leads to Welcome without a sign-in, and to onboarding without a plan', async () => {
    await (await world.open(null, '/week')).button('Sign in').waitFor()
    await (await world.open(await world.newAccount(), '/race/plan')).sees('What is your sport?')
  })

  it('follows a link after the sign-in that it needed, and only that once', async () => {
    const { email, password } = await world.newAthlete()
    const app = await world.open(null, '/race/results')
    const signIn = async () => {
      await app.field('Email').fill(email)
      await app.field('Password').fill(password)
      await app.page.getByRole('checkbox', { name: 'medical disclaimer' }).click()
      await app.button('Sign in').click()
    }
    await signIn()
    await app.button('Add a result').waitFor()
    await app.button('Back').click()
    await app.button('Settings').click()
    await app.button('Sign out').click()
    await signIn()
    await app.sees('Today’s training')
  })

  it('says that an unknown page does not exist, and offers the start', async () => {
    for (const [athlete, start] of [
      [await world.newAthlete(), 'Today’s training'],
      [null, 'I accept the medical disclaimer'],
    ] as const) {
      const app = await world.open(athlete, '/no/such/page')
      await app.sees('This page does not exist')
      expect(await app.accessFaults()).toEqual([])
      await app.button('Go to the start').click()
      await app.sees(start)
    }
  })

  it('ignores a date in a link that is not a day', async () => {
    const app = await world.open(await world.newAthlete(), '/library?date=soon')
    await app.page.getByRole('tab', { name: 'Library', selected: true }).waitFor()
    expect(await app.page.locator('body').innerText()).not.toMatch(/Something went wrong|NaN|undefined/)
  })
})
