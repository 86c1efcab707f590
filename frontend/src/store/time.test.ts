import { describe, expect, it } from 'vitest'
import { standInForSuite } from './testing/suite'
import { offline, online, TestDevice } from './testing/testDevice'
import { localTime } from './time'

const { server, signedInDevice } = await standInForSuite()
const todayOn = (device) => device.app.select.today(device.root)

it.each([
  ['2026-12-31T23:10:00Z', 'Europe/Paris', '2027-01-01', 0],
  ['2027-03-28T01:00:00Z', 'Europe/Paris', '2027-03-28', 3],
  ['2027-01-04T18:14:59Z', 'Asia/Kathmandu', '2027-01-04', 23],
  ['2027-01-04T18:15:00Z', 'Asia/Kathmandu', '2027-01-05', 0],
  ['2027-01-04T08:00:00Z', 'Pacific/Honolulu', '2027-01-03', 22],
])('%s in %s is %s, hour %i', (instant, timezone, day, hour) => {
  expect(localTime(Date.parse(instant), timezone)).toEqual({ day, hour })
})

describe('today', () => {
  it('turns at midnight in the profile’s timezone, and offline the draft becomes the week', async () => {
    const { device } = await signedInDevice({ profile: { timezone: 'America/New_York' } })
    device.network = offline
    await device.pass(Date.parse('2027-01-11T04:59:30Z') - device.nowMs)
    expect(todayOn(device)).toBe('2027-01-10')
    await device.pass(30_000)
    expect(todayOn(device)).toBe('2027-01-11')
    expect(device.athlete.weeks.find(({ status }) => status === 'active').weekStart).toBe('2027-01-11')
  })

  it('follows the server when the device’s clock is days slow', async () => {
    const { account, device } = await signedInDevice()
    await server.setClock('2027-01-07T07:00:00Z')
    await device.app.refresh()
    device.tap('checkedIn', { date: todayOn(device), feeling: 'ok' })
    await device.app.refresh()
    expect((await account.state()).checkins.map(({ date }) => date)).toEqual(['2027-01-07'])
  })

  it('counts a write on the day it was made, however late it is sent', async () => {
    const { account, device } = await signedInDevice()
    device.network = offline
    device.tap('dayOffTaken', { date: '2027-01-04' })
    await server.setClock('2027-01-11T08:00:00Z')
    await device.pass(7 * 86_400_000)
    device.network = online
    await device.app.refresh()
    expect((await account.state()).daysOff.map(({ date }) => date)).toEqual(['2027-01-04'])
  })
})

describe('the profile’s timezone', () => {
  it('follows a device that travels, also when the app was closed on the way', async () => {
    const { account, device } = await signedInDevice()
    device.timezone = 'Asia/Tokyo'
    await (await device.launch()).app.refresh()
    expect((await account.state()).profile.timezone).toBe('Asia/Tokyo')
  })

  it('is left alone by a second device that is simply elsewhere', async () => {
    const { account } = await signedInDevice()
    const laptop = new TestDevice(server.url)
    laptop.timezone = 'America/Denver'
    await (await laptop.launch()).signIn(account)
    await (await laptop.launch()).app.refresh()
    expect((await account.state()).profile.timezone).toBe('Europe/Paris')
  })
})
