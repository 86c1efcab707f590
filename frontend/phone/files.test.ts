import { Directory, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { openApp, phone, server, until } from './testing'

const point = (minute) =>
  `<trkpt lat="${48 + minute / 600}" lon="2"><time>${new Date(Date.UTC(2027, 0, 4, 6, minute)).toISOString()}</time></trkpt>`
const HALF_HOUR_RUN = `<?xml version="1.0"?><gpx version="1.1"><trk><type>running</type><trkseg>
  ${Array.from({ length: 31 }, (_, minute) => point(minute)).join('')}</trkseg></trk></gpx>`

const hasCopies = (folder) => new Directory(Paths.cache, folder).exists

test('picked files are uploaded, each result is said aloud, and sign-out removes the copies', async () => {
  const athlete = await server.onboard()
  await openApp(athlete, '/settings')
  await phone.tap('Activities')
  phone.willPick({ 'morning.gpx': HALF_HOUR_RUN, 'notes.txt': 'no workout' })
  await phone.tap('Choose files')
  await phone.hears('morning.gpx: 1 activity imported')
  await phone.hears(/^notes\.txt: .*FIT/)
  await phone.control('Choose files')
  expect((await athlete.state()).activities).toMatchObject([{ sport: 'run', durationSec: 1800 }])

  expect(hasCopies('DocumentPicker')).toBe(true)
  await phone.tap('Back')
  await phone.tap('Activities')
  await phone.sees('not a FIT, TCX or GPX file')
  await phone.tap('Back')
  await phone.tap('Sign out')
  await until(() => !hasCopies('DocumentPicker'), 'the copies to go')
})

test('a session for the watch and the athlete’s data go to the share sheet whole', async () => {
  const athlete = await server.onboard({ premium: true })
  const { id } = (await athlete.state()).sessions.find(({ sport }) => sport === 'run')
  await openApp(athlete, `/session/${id}`)
  await phone.tap('Send to watch')
  await phone.hears('.fit is ready')
  const { bytes } = await athlete.call('GET', `/sessions/${id}/workout.fit`)
  const shared = Buffer.from(await (await phone.sharedFile()).bytes())
  expect([shared.length, shared.toString('latin1', 8, 12)]).toEqual([bytes.length, '.FIT'])

  jest.mocked(shareAsync).mockClear()
  await phone.launch('/settings')
  await phone.tap('Download my data')
  const file = await phone.sharedFile()
  expect(file.name).toBe('training-data-2027-01-04.json')
  expect(await file.text()).toContain(athlete.email)

  await phone.tap('Sign out')
  await until(() => !hasCopies('Shared'), 'the copies to go')
})
