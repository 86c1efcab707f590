import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest'
import { clientOf, PASSWORD, testServer } from '../testing'

const server = await testServer()
afterAll(() => server.close())
afterEach(() => vi.useRealTimers())

const refresh = (refreshToken: string) => server.call('POST', '/auth/refresh', { refreshToken })
const login = (email: string, password = PASSWORD) => server.call('POST', '/auth/login', { email, password })
const stateStatus = async (token: string) => (await clientOf(server.url, token).call('GET', '/state')).status

test('an email address is the same in any letter case and with spaces around it', async () => {
  const athlete = await server.register('  Runner@Example.COM ')
  expect((await athlete.state()).user.email).toBe('runner@example.com')
  expect((await login('RUNNER@example.com ')).status).toBe(200)
  const again = { email: 'runner@EXAMPLE.com', password: PASSWORD, disclaimerAccepted: true }
  expect(await server.call('POST', '/auth/register', again)).toMatchObject({
    status: 409,
    body: { field: 'email', message: expect.stringContaining('already has an account') },
  })
})

test('addresses that differ by an accent are two accounts', async () => {
  const plain = await (await server.register('rene@example.com')).state()
  const accented = await (await server.register('rené@example.com')).state()
  expect(accented.user.id).not.toBe(plain.user.id)
})

test.each([
  [{ disclaimerAccepted: false }, 'disclaimerAccepted'],
  [{ password: 'short' }, 'password'],
  [{ password: 'é'.repeat(37) }, 'password'],
  [{ email: 'no at sign' }, 'email'],
])('registering with %j names the field', async (change, field) => {
  const body = { email: 'new@example.com', password: PASSWORD, disclaimerAccepted: true, ...change }
  expect(await server.call('POST', '/auth/register', body)).toMatchObject({ status: 400, body: { field } })
})

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await server.register()
  const wrong = await login(email, 'not the password')
  expect(wrong.status).toBe(401)
  expect((await login('nobody@example.com')).body).toEqual(wrong.body)
})

test('text beyond the 72 bytes that bcrypt reads does not pass for the password', async () => {
  const account = { email: 'long@example.com', password: 'x'.repeat(72), disclaimerAccepted: true }
  await server.ok('POST', '/auth/register', account)
  expect((await login(account.email, account.password)).status).toBe(200)
  expect((await login(account.email, `${account.password}y`)).status).toBe(401)
})

test('a refresh token stays valid until its successor is first used', async () => {
  const { refreshToken: first } = await server.register()
  const lost = await refresh(first)
  const second = await refresh(first)
  expect([lost.status, second.status]).toEqual([200, 200])
  expect(second.body.refreshToken).not.toBe(first)
  expect((await refresh(second.body.refreshToken)).status).toBe(200)
  expect((await refresh(first)).status).toBe(401)
  expect(await stateStatus(second.body.token)).toBe(200)
})

test("neither kind of token does the other's job", async () => {
  const { token, refreshToken } = await server.register()
  expect(await stateStatus(refreshToken)).toBe(401)
  expect((await refresh(token)).status).toBe(401)
})

test("a token lasts 15 real minutes, whatever the stand-in's clock says", async () => {
  const { token, refreshToken } = await server.register()
  await server.setClock('2031-01-01T00:00:00Z')
  expect(await stateStatus(token)).toBe(200)
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 16 * 60_000 })
  expect(await stateStatus(token)).toBe(401)
  expect(await stateStatus((await refresh(refreshToken)).body.token)).toBe(200)
})

test("signing out ends that device's tokens and no other's", async () => {
  const phone = await server.register()
  const laptop = (await login(phone.email)).body
  await server.ok('POST', '/auth/logout', { refreshToken: phone.refreshToken })
  expect(await stateStatus(phone.token)).toBe(401)
  expect((await refresh(phone.refreshToken)).status).toBe(401)
  expect(await stateStatus(laptop.token)).toBe(200)
})

test('changing the password needs the old one, and signs out the other devices', async () => {
  const phone = await server.register()
  const laptop = (await login(phone.email)).body
  const change = (currentPassword: string) =>
    phone.call('POST', '/account/password', { currentPassword, newPassword: 'a new password' })
  expect(await change('a guess')).toMatchObject({ status: 400, body: { field: 'currentPassword' } })
  expect((await change(PASSWORD)).status).toBe(200)
  expect(await stateStatus(phone.token)).toBe(200)
  expect(await stateStatus(laptop.token)).toBe(401)
  expect((await refresh(laptop.refreshToken)).status).toBe(401)
  expect((await login(phone.email)).status).toBe(401)
  expect((await login(phone.email, 'a new password')).status).toBe(200)
})

test.each([
  'password',
  '12345678',
  'Password1',
  'QWERTYUIOP',
  '88888888',
  '123123123',
  '987654321',
  'marathon',
])('the password %s is refused as too common, when registering and when changing', async (password) => {
  const account = { email: 'common@example.com', password, disclaimerAccepted: true }
  const change = { currentPassword: PASSWORD, newPassword: password }
  const message = expect.stringContaining('too common')
  expect((await server.call('POST', '/auth/register', account)).body).toMatchObject({
    message,
    field: 'password',
  })
  const athlete = await server.register()
  expect((await athlete.call('POST', '/account/password', change)).body).toMatchObject({
    message,
    field: 'newPassword',
  })
})

test('a server with a sign-up code registers only those who have it', async () => {
  const club = await testServer({ signUpCode: 'Harriers-27' })
  onTestFinished(club.close)
  const account = { email: 'member@example.com', password: PASSWORD, disclaimerAccepted: true }
  const register = (signUpCode) => club.call('POST', '/auth/register', { ...account, signUpCode })
  for (const code of [undefined, '', 'harriers'])
    expect(await register(code)).toMatchObject({ status: 400, body: { field: 'signUpCode' } })
  expect((await register(' harriers 27 ')).status).toBe(200)
  expect((await register(undefined)).status).toBe(400)
  await club.ok('POST', '/auth/login', account)
})

test('an ended sign-in is not taken for a deleted account', async () => {
  const { refreshToken } = await server.register()
  await server.ok('POST', '/auth/logout', { refreshToken })
  const { status, body } = await server.call('POST', '/auth/refresh', { refreshToken })
  expect([status, body.isAccountDeleted]).toEqual([401, undefined])
})
