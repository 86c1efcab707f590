import AsyncStorage from '@react-native-async-storage/async-storage'
import { getItemAsync } from 'expo-secure-store'
import { CREDENTIALS_KEY } from '../src/services/credentials'
import { openApp, phone, server, until } from './testing'

afterEach(() => void (server.services.settings.signUpCode = null))

async function signIn({ email, password }) {
  await phone.type('Email', email)
  await phone.type('Password', password)
  await phone.tap('medical disclaimer')
  await phone.tap('Sign in')
}

async function allStored() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
}

test('sign-in says its errors aloud, keeps the tokens in the secure store alone, and sign-out leaves nothing', async () => {
  const athlete = await server.onboard()
  await openApp(null)
  await phone.tap('Sign in')
  await phone.hears('Accept the medical disclaimer')
  await signIn({ ...athlete, password: 'not the password' })
  await phone.hears(/password/i)
  await phone.type('Password', athlete.password)
  await phone.tap('Sign in')
  await phone.sees('Today’s training')

  const { refreshToken } = JSON.parse(await getItemAsync(CREDENTIALS_KEY))
  await until(async () => (await allStored()).includes(athlete.email), 'the cache')
  expect(await allStored()).not.toContain(refreshToken)

  await phone.launch('/settings')
  await phone.tap('Sign out')
  await phone.control('Sign in')
  expect(await getItemAsync(CREDENTIALS_KEY)).toBeNull()
  await until(async () => !(await allStored()).includes(athlete.email), 'an empty cache')
})

test('a write made offline outlives a restart, shows meanwhile, and is sent once', async () => {
  const athlete = await server.onboard()
  await openApp(athlete)
  await phone.tap('Open session')
  await phone.tap('Mark done')
  phone.setOffline(true)
  await phone.tap('4')
  await phone.tap('Save')
  await phone.hears('1 change waiting')

  await phone.launch()
  await phone.sees(/^Done/)
  await phone.sees('Offline · 1 change waiting')
  expect((await athlete.state()).activities).toEqual([])

  phone.setOffline(false)
  await phone.synced()
  expect((await athlete.state()).activities).toMatchObject([{ date: '2027-01-04', rpe: 4 }])
})

test('registering asks aloud for a sign-up code where the server wants one', async () => {
  server.services.settings.signUpCode = 'harriers'
  await openApp(null)
  await phone.tap('Register')
  await phone.type('Email', 'member@example.com')
  await phone.type('Password', 'hills on tuesdays')
  await phone.tap('medical disclaimer')
  await phone.tap('Create account')
  await phone.hears('needs a sign-up code')
  await phone.type('Sign-up code', 'Harriers')
  await phone.tap('Create account')
  await until(() => getItemAsync(CREDENTIALS_KEY), 'the sign-in')
})

test('a lost reply still gives the key, and still ends a deletion with nothing left', async () => {
  const athlete = await server.onboard()
  for (const path of ['/connections', '/account'])
    await server.ok('POST', '/standin/faults', { path, loseReply: true, times: 1 })
  await openApp(athlete, '/settings')
  await phone.tap('Add a connection')
  await phone.type('Name', 'Shortcut')
  await phone.tap('Make key')
  await phone.hears('The server cannot be reached')
  await phone.tap('Make key')
  await phone.sees(/^import_/)
  await phone.tap('Done')

  await phone.tap('Delete my data')
  await phone.tap('Delete everything')
  await phone.hears('Your account and all its data are deleted.')
  await until(async () => !(await allStored()).includes(athlete.email), 'an empty cache')
})
