import { openApp, phone, server, until } from './testing'
import { isControl, nameOf, viewsOnShow } from './testing/screenReader'

const isDisabled = (name: string) =>
  viewsOnShow().find((node) => isControl(node) && nameOf(node).includes(name))?.props.accessibilityState
    ?.disabled

test('a search by distance opens, plays and plans the session at that distance, and names an ignored word', async () => {
  const athlete = await server.onboard()
  await openApp(athlete, '/library')
  await phone.type('Search sessions', '10 mile run zebra')
  await phone.sees('ignoring “zebra”')
  await phone.tap(/^Long run.*10 miles, 1 h/)
  await phone.tap('Add to a day')
  await phone.tap(/Sat 9 Jan/)
  await phone.tap(/^Add to Sat 9 Jan/)
  await phone.sees('Added to Sat 9 Jan')
  await phone.synced()
  const added = (await athlete.state()).sessions.find(({ origin }) => origin === 'athlete')
  expect(added.prescribed).toMatchObject({ templateId: 'run-long-1', distanceM: 16_093 })
  await phone.tap('Start')
  await phone.control('Step done')
  await phone.sees(/^10 miles$/)
})

test('typed minutes outlast a change of level, and unreadable ones can’t be added', async () => {
  await openApp(await server.onboard(), '/library/run-cruise-2')
  await phone.type('Time I have', '35')
  await phone.tap('Easier')
  await phone.sees('Level 1 of')
  expect((await phone.control('Time I have')).props.value).toBe('35')
  await phone.type('Time I have', 'abc')
  await until(() => isDisabled('Add to a day'), 'Add to be disabled')
  await phone.tap('5 minutes more')
  await phone.control('Add to a day')
})

test('a typed heart rate gives ranges and the watch’s target, and a ride goes to a trainer', async () => {
  const athlete = await server.onboard({ premium: true })
  const { id } = await athlete.ok('POST', '/sessions', { templateId: 'bike-endurance-1', date: '2027-01-09' })
  await openApp(athlete, '/settings')
  await phone.tap(/^Heart rate/)
  await phone.type('Threshold heart rate', '170 bpm')
  await phone.tap('Save')
  await phone.tap('Heart rate on the watch')
  await until(async () => (await athlete.state()).profile.prefersHeartRate, 'the choice to be saved')

  await phone.launch(`/session/${id}`)
  await phone.sees(/138–15\d bpm/)
  await phone.tap('Save for a trainer')
  const file = await phone.sharedFile()
  expect(file.name).toMatch(/\.zwo$/)
  expect(await file.text()).toContain('<SteadyState Duration="3600"')
})
