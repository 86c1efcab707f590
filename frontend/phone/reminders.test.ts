import { Linking, Platform } from 'react-native'
import { openApp, phone, server, setClock, until } from './testing'
import { centre } from './testing/notificationCentre'

const THREE_DAYS = { profile: { weeklyHours: 3, availability: { mon: 60, wed: 60, sat: 90 } } }

const times = () =>
  [...centre.scheduled.values()].map(({ trigger }) => new Date(trigger.date).toISOString()).sort()

afterEach(() => void (centre.isAllowed = true))

test('session reminders follow the plan, reach a closed phone, and go with a sign-out', async () => {
  const athlete = await server.onboard(THREE_DAYS)
  const { name } = (await athlete.state()).sessions.find(({ date }) => date === '2027-01-06')
  await openApp(athlete, '/settings')
  await phone.tap('Session reminder')
  await phone.select('Session time', '18:00')
  const evenings = (...days) => days.map((day) => `2027-01-${day}T17:00:00.000Z`).join()
  await until(() => times().join() === evenings('04', '06', '09', '11', '13', '16'), 'six reminders')
  if (Platform.OS === 'android')
    expect([...centre.scheduled.values()][0].trigger.channelId).toBe([...centre.channels][0])

  await phone.tap('Close')
  await phone.tap('Day off')
  await until(() => times().join() === evenings('06', '09', '11', '13', '16'), 'none on the day off')
  await phone.synced()

  await phone.kill()
  await setClock('2027-01-06T17:00:00Z')
  centre.deliver()
  expect(centre.shown).toEqual([expect.stringContaining(name)])

  await phone.launch('/settings')
  await phone.tap('Sign out')
  await until(() => centre.scheduled.size + centre.shown.length === 0, 'no reminder')
})

test('a check-in reminder skips an hour that has passed, keeps its hour over summer time, and shows in an open app', async () => {
  await setClock('2027-03-26')
  await openApp(await server.onboard(), '/settings')
  await phone.tap('Morning check-in')
  await until(() => times().length === 13, 'two weeks of reminders')
  expect(times().slice(0, 2)).toEqual(['2027-03-27T06:00:00.000Z', '2027-03-28T05:00:00.000Z'])
  jest.setSystemTime(Date.parse('2027-03-27T06:00:00Z'))
  centre.deliver()
  await phone.sees('How do you feel today?')
})

test('a refused permission leaves reminders off, and leads to the phone’s settings', async () => {
  centre.isAllowed = false
  await openApp(await server.onboard(), '/settings')
  await phone.tap('Morning check-in')
  await phone.hears('Reminders are not allowed')
  expect(times()).toEqual([])
  await phone.tap('Open phone settings')
  expect(Linking.openSettings).toHaveBeenCalled()
})
