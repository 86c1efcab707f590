import { MONDAY } from '@coach/engine/testing'
import { describe, expect, it } from 'vitest'
import { selectServerState, selectUnsent } from './selectors'
import { standInForSuite } from './testing/suite'
import { answering, forPath, idle, losingReply, offline, online, TestDevice } from './testing/testDevice'

const { server, signedInDevice } = await standInForSuite()
const CHECKIN = { date: MONDAY, feeling: 'tired' } as const
const urls = (device) => device.calls.map(({ url }) => url)
const expiredToken = (refresh) => (call) => (call.url === '/auth/refresh' ? refresh : answering(401))(call)

describe('signing in', () => {
  it('takes an email in any letter case with spaces around it, and keeps tokens out of plain storage', async () => {
    const account = await server.onboard()
    const device = await new TestDevice(server.url).launch()
    await device.signIn({ ...account, email: ` ${account.email.toUpperCase()} ` })
    expect(device.athlete.user.email).toBe(account.email)
    const { token, refreshToken } = JSON.parse([...device.keychain.values()][0])
    for (const secret of [token, refreshToken]) expect([...device.disk.values()].join()).not.toContain(secret)
  })

  it('names the cause of a refusal', async () => {
    const { email, password } = await server.register()
    const { account } = (await new TestDevice(server.url).launch()).app
    expect(await account.signIn({ email, password: 'not it' })).toMatchObject({
      message: expect.stringContaining('password is wrong'),
    })
    expect(await account.register({ email, password, disclaimerAccepted: true })).toMatchObject({
      field: 'email',
    })
    expect(await account.register({ email, password, disclaimerAccepted: false })).toMatchObject({
      field: 'disclaimerAccepted',
    })
  })

  it('has no state to show, rather than an empty one, until the plan has loaded', async () => {
    const { device } = await signedInDevice()
    device.kill()
    device.disk.clear()
    device.network = offline
    await device.launch()
    expect([device.root.account.userId === null, selectServerState(device.root)]).toEqual([false, null])
    device.network = online
    await device.app.refresh()
    expect(device.athlete.profile.weeklyHours).toBe(6)
  })
})

describe('a 401', () => {
  it('renews the token once and repeats the call', async () => {
    const { account, device } = await signedInDevice()
    device.network = forPath('/checkins', answering(401), 1)
    device.tap('checkedIn', CHECKIN)
    await device.app.refresh()
    expect(urls(device).slice(0, 3)).toEqual([`/checkins/${MONDAY}`, '/auth/refresh', `/checkins/${MONDAY}`])
    expect((await account.state()).checkins).toHaveLength(1)
  })

  it.each([
    ['gets no answer', offline],
    ['loses its reply', losingReply],
    ['gets a 429', answering(429)],
    ['gets a 500', answering(500)],
    ['works but the call is refused again', online],
  ])('keeps the sign-in and the write when the renewal %s', async (_, refresh) => {
    const { account, device } = await signedInDevice()
    device.network = expiredToken(refresh)
    device.tap('checkedIn', CHECKIN)
    await device.app.refresh()
    expect(selectUnsent(device.root)).toHaveLength(1)
    device.network = forPath('/checkins', answering(401), 1)
    await device.app.refresh()
    expect((await account.state()).checkins).toHaveLength(1)
  })

  it('returns to Welcome when the renewal is refused, and sends the write after the next sign-in', async () => {
    const { account, device } = await signedInDevice()
    await account.ok('POST', '/account/password', {
      currentPassword: account.password,
      newPassword: 'another one',
    })
    device.tap('checkedIn', CHECKIN)
    await device.app.refresh()
    expect(device.root.account).toMatchObject({ userId: null, hasExpired: true })
    await (await device.launch()).signIn({ email: account.email, password: 'another one' })
    expect((await account.state()).checkins).toHaveLength(1)
  })
})

describe('another account on the same device', () => {
  it('never gets the first one’s waiting writes', async () => {
    const { account, device } = await signedInDevice()
    const other = await server.onboard()
    device.network = offline
    device.tap('checkedIn', CHECKIN)
    await device.app.account.signOut()
    expect(device.disk.get('persist:coach.cache')).not.toContain(account.email)
    device.network = online
    await device.signIn(other)
    expect([device.athlete.checkins, (await other.state()).checkins]).toEqual([[], []])
    await device.app.account.signOut()
    await device.signIn(account)
    expect((await account.state()).checkins).toHaveLength(1)
  })

  it('never gets a write that was in flight when they signed in', async () => {
    const { device } = await signedInDevice()
    const other = await server.onboard()
    let answerLate = () => {}
    device.network = forPath(
      '/checkins',
      (call) => new Promise((go) => (answerLate = go)).then(() => answering(401)(call)),
      1,
    )
    device.tap('checkedIn', CHECKIN)
    await idle()
    await device.app.account.signOut()
    await device.app.account.signIn(other)
    answerLate()
    await device.app.refresh()
    expect((await other.state()).checkins).toEqual([])
    expect(device.storedWrites).toHaveLength(1)
  })

  it('takes over a tab when it signs in from another, without that tab’s writes', async () => {
    const { device } = await signedInDevice()
    const other = await server.onboard()
    const tab = await new TestDevice(server.url, device.disk, device.keychain).launch()
    await tab.app.account.signOut()
    await tab.signIn(other)
    device.network = answering(401)
    device.tap('checkedIn', CHECKIN)
    await device.app.refresh()
    device.network = online
    await device.app.wake()
    expect(device.athlete.user.email).toBe(other.email)
    expect((await other.state()).checkins).toEqual([])
  })
})

describe('deleting the account', () => {
  it('leaves nothing of the athlete on the device', async () => {
    const { account, device } = await signedInDevice()
    const { id } = device.athlete.user
    device.network = offline
    device.tap('checkedIn', CHECKIN)
    device.cachedFiles = [`export of ${id}`]
    await device.app.account.eraseAfter(() => account.ok('DELETE', '/account'))
    expect([...device.disk, ...device.keychain, ...device.cachedFiles].join()).not.toContain(id)
    expect(device.root.account).toMatchObject({ userId: null, hasExpired: false, isDeleted: true })
  })

  it('erases a second device, with its unsent health data, when that next reaches the server', async () => {
    const { account, device } = await signedInDevice()
    const { id } = device.athlete.user
    device.network = offline
    device.tap('checkedIn', CHECKIN)
    await device.app.refresh()
    await account.ok('DELETE', '/account')
    device.network = online
    await device.app.refresh()
    expect(device.root.account).toMatchObject({ userId: null, hasExpired: false, isDeleted: true })
    await expect.poll(() => [...device.disk, ...device.keychain].join()).not.toContain(id)
  })

  it('wipes nothing when the server could not do it', async () => {
    const { device } = await signedInDevice()
    device.network = offline
    device.tap('checkedIn', CHECKIN)
    await expect(device.app.account.eraseAfter(() => Promise.reject(new Error('down')))).rejects.toThrow(
      'down',
    )
    expect([device.storedWrites.length, device.athlete.checkins.length]).toEqual([1, 1])
  })
})
