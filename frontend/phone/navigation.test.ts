import { act } from '@testing-library/react-native/pure'
import { Alert, Platform } from 'react-native'
import { openApp, phone, server, until } from './testing'
import { viewsOnShow } from './testing/screenReader'

const isAndroid = Platform.OS === 'android'
/** An iPhone has no back button of its own. */
const goBack = async (button = 'Back') =>
  isAndroid ? expect(phone.pressBack()).toBe(true) : phone.tap(button)

const gestureAround = (node) => node.props.gesture ?? gestureAround(node.parent)

test('going back closes a sheet, then the screen, and then leaves the tab for Today', async () => {
  await openApp(await server.onboard())
  await phone.tap('Week')
  await phone.tap(/km.*Z\d/)
  await phone.tap('Move to')
  await phone.sees('Mon 11 Jan')
  await goBack('Close')
  await phone.sees('Why it’s here')
  await goBack()
  await phone.sees('Your week')
  await goBack('Today')
  await phone.sees('Today’s training')
  expect(phone.shows('Your week')).toBe(false)
  expect(phone.pressBack()).toBe(false)
})

test('a covered tab shows a change as soon as it is opened', async () => {
  await openApp(await server.onboard(), '/week')
  await phone.tap('Today')
  await phone.tap('Day off')
  await phone.tap('Week')
  await phone.sees('Your week')
  await phone.sees('Removed')
})

test('leaving unsaved input asks first: on iOS in the system’s alert', async () => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {})
  const answer = async (title) => {
    if (isAndroid) return phone.tap(title)
    act(() => alert.mock.lastCall[2].find(({ text }) => text === title).onPress?.())
  }
  await openApp(await server.onboard(), '/race/target')
  await phone.type('Finish time', '4:05')
  await goBack()
  await answer('Keep editing')
  expect((await phone.control('Finish time')).props.value).toBe('4:05')
  await goBack()
  await answer('Discard')
  await phone.sees('Today’s training')
  expect(alert).toHaveBeenCalledTimes(isAndroid ? 0 : 2)
})

test('onboarding goes a step back, outlives a restart, and builds the plan', async () => {
  const account = await server.register()
  await openApp(account)
  await phone.tap('Continue')
  await phone.hears('Step 2 of')
  await goBack()
  await phone.sees('Step 1 of')
  await phone.tap('Continue')
  await phone.tap('Off-season')
  await phone.tap('Half marathon')
  await phone.tap('Continue')
  await phone.sees('Step 3 of')

  await phone.launch()
  await phone.sees('Step 3 of')
  for (let step = 3; !phone.shows('Build my plan'); step++) {
    await phone.sees(`Step ${step} of`)
    if (phone.shows('5K time')) await phone.type('5K time', '25:00')
    await phone.tap('Continue')
  }
  await phone.tap('Build my plan')
  await phone.sees('Today’s training')
  await phone.synced()
  expect((await account.state()).goal).toMatchObject({ type: 'offseason', distance: 'half' })
})

test('the coach’s reply is said aloud, and so is its failure, but no earlier message', async () => {
  const athlete = await server.onboard({ premium: true })
  await athlete.ok('POST', '/chat', { text: 'How does my week look?' })
  await openApp(athlete, '/coach')
  await phone.type('Message', 'What is today’s session?')
  await phone.tap('Send')
  await phone.hears(/./)
  const { text } = (await athlete.state()).messages.at(-1)
  expect(phone.announcements()).toEqual([text])

  phone.setOffline(true)
  await phone.type('Message', 'And tomorrow?')
  await phone.tap('Send')
  await phone.hears('Coach is offline')
  expect(phone.announcements().filter((said) => said === text)).toHaveLength(1)
})

test('a session is dragged to another day', async () => {
  const athlete = await server.onboard()
  const { id, name } = (await athlete.state()).sessions[0]
  await openApp(athlete, '/week')
  const handle = await phone.control(`Move ${name}`)
  // Nothing is laid out here, so each day is given 100 points of the window.
  const days = viewsOnShow().filter(({ props }) => props.role === 'group')
  days.forEach(
    (day, index) => (day.parent.instance.measureInWindow = (tell) => tell(0, 100 * index, 390, 99)),
  )
  const { handlers } = gestureAround(handle)
  handlers.onStart({ absoluteY: 55, translationY: 5 })
  await until(() => viewsOnShow().some(({ props }) => props.testID === 'lifted'), 'the lift')
  handlers.onUpdate({ absoluteY: 250 })
  handlers.onEnd({}, true)
  await phone.hears('Moved to Wed 6 Jan')
  await phone.synced()
  expect((await athlete.state()).sessions.find((session) => session.id === id).date).toBe('2027-01-06')
})
