import AsyncStorage from '@react-native-async-storage/async-storage'
import { getItemAsync } from 'expo-secure-store'
import { CREDENTIALS_KEY } from '../src/services/credentials'
import { openApp, phone, server, until } from './testing'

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
