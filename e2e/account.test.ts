import { expect, onTestFinished, test } from 'vitest'
import { clientOf } from '../backend/src/testing'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

const DELETED = 'Your account and all its data are deleted.'
const stored = (app) => app.page.evaluate('JSON.stringify(localStorage)')

/** The next call to this path takes effect, and its reply never comes. */
const loseReply = (app, path) =>
  app.page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 })

async function confirmDeletion(app) {
  await app.button('Delete my data').click()
  await app.button('Delete everything').click()
}

test("a club's server asks for its sign-up code, and refuses a common password", async () => {
  const { settings } = world.server.services
  settings.signUpCode = 'harriers-27'
  onTestFinished(() => void (settings.signUpCode = null))
  const app = await world.open(null)
  await app.button('Register').click()
  await app.field('Email').fill('member@example.com')
  await app.field('Password').fill('password')
  await app.page.getByRole('checkbox').click()
  await app.button('Create account').click()
  await app.sees('This server needs a sign-up code')
  await app.screenshot('sign-up-code')
  expect(await app.accessFaults()).toEqual([])
  await app.field('Sign-up code').fill('Harriers 27')
  await app.button('Create account').click()
  await app.sees('That password is too common')
  await app.field('Password').fill('hills on tuesdays')
  await app.button('Create account').click()
  await app.field('Email').waitFor({ state: 'hidden' })
  await world.server.ok('POST', '/auth/login', { email: 'member@example.com', password: 'hills on tuesdays' })
})

test('a slow deletion cannot be cancelled, and a second device erases its unsent check-in', async () => {
  const athlete = await world.newAthlete()
  const { id } = (await athlete.state()).user
  const [app, second] = [await world.open(athlete, '/settings'), await world.open(athlete)]
  await second.button('Tired').waitFor()
  await second.setOffline(true)
  await second.button('Tired').click()
  await expect.poll(() => stored(second)).toContain('tired')

  let release
  const released = new Promise((resolve) => (release = resolve))
  await app.page.route('**/account', (route) => released.then(() => route.continue()))
  await confirmDeletion(app)
  await app.sees('can no longer be stopped')
  await app.page.keyboard.press('Escape')
  expect(await app.button('Cancel').isDisabled()).toBe(true)
  await app.screenshot('deleting')
  release()
  await app.sees(DELETED)
  await app.screenshot('deleted')

  await second.setOffline(false)
  await second.sees(DELETED)
  await expect.poll(() => stored(second)).not.toMatch(new RegExp(`${id}|tired`))
})

test('a deletion whose reply is lost ends as a deletion', async () => {
  const athlete = await world.newAthlete()
  const app = await world.open(athlete, '/settings')
  await loseReply(app, '/account')
  await confirmDeletion(app)
  await app.sees(DELETED)
  await expect.poll(() => stored(app)).not.toContain(athlete.email)
})

test('Make key gives the key on the second tap when the first reply is lost', async () => {
  const athlete = await world.newAthlete()
  const app = await world.open(athlete, '/settings')
  await loseReply(app, '/connections')
  await app.button('Add a connection').click()
  await app.field('Name').fill('Shortcut')
  await app.button('Make key').click()
  await app.sees('The server cannot be reached')
  await app.button('Make key').click()
  const key = await app.page.getByTestId('connection-key').innerText()
  await clientOf(world.url, key).ok('POST', '/imports', { activities: [] })
  expect((await athlete.state()).connections).toHaveLength(1)
})
