import { EXERCISES } from '@coach/engine/library'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { speak } from 'expo-speech'
import { Vibration } from 'react-native'
import { openApp, phone, server, setClock, until } from './testing'

const spoken = () => jest.mocked(speak).mock.calls.map(([words]) => words)
const says = (words: string) =>
  until(() => spoken().some((each) => each.includes(words)), `the words ${words}`)

async function withPlanned(sport: string, text: string) {
  const athlete = await server.onboard()
  const { id: templateId } = await athlete.ok('POST', '/templates', { sport, text })
  const { id } = await athlete.ok('POST', '/sessions', { templateId, date: '2027-01-04' })
  return { athlete, id, templateId }
}

test('the player speaks and vibrates at each change, is right after a restart, and ends in Mark done', async () => {
  const { athlete, id } = await withPlanned('run', '10 min wu, 2 x 3 min @ threshold, 200 jog')
  await openApp(athlete, `/session/${id}`)
  await phone.control('Start')
  await setClock('2027-01-04T08:00:00Z')
  await phone.tap('Start')
  await says('Warm up. 10 minutes.')
  expect(activateKeepAwakeAsync).toHaveBeenCalled()
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1)

  await setClock('2027-01-04T08:11:00Z')
  await says('1 of 2. Threshold.')
  await phone.sees('5:09–5:31/km')
  expect(Vibration.vibrate).toHaveBeenCalledTimes(2)

  await phone.tap('Pause')
  await phone.sees('Paused')
  await setClock('2027-01-04T08:41:00Z')
  await phone.launch()
  await phone.tap('Back to the player')
  await phone.sees('Rep 1 of 2')
  await phone.tap('Resume')
  await phone.tap('Skip')
  await says('Jog. 200 metres.')
  await phone.tap('Back')
  await phone.sees('left of 3 min')

  await setClock('2027-01-04T08:50:00Z')
  await phone.tap('Step done')
  await says('Last one.')
  jest.mocked(deactivateKeepAwake).mockClear()
  await phone.tap('End session')
  expect((await phone.control('Duration')).props.value).toBe('20')
  await until(() => jest.mocked(deactivateKeepAwake).mock.calls.length > 0, 'the screen to be let go')
  await phone.tap('7')
  await phone.tap('Save')
  await phone.sees('What worked')
  expect(phone.shows('Started:')).toBe(false)
  await phone.synced()
  expect((await athlete.state()).activities).toMatchObject([{ matchedSessionId: id, durationSec: 1200 }])
})

test('a library session is played without the voice, shows its how-to, and joins the plan when it is done', async () => {
  const athlete = await server.onboard()
  const { id } = await athlete.ok('POST', '/templates', { sport: 'strength', text: '2 x 10 push-ups' })
  await openApp(athlete, `/library/${id}`)
  await phone.tap('Start')
  await phone.sees('10 reps')
  await phone.sees(EXERCISES['push-up'].howTo)
  await phone.tap('Turn the voice off')
  await phone.tap('Step done')
  await phone.hears('Last one. Push-ups. 10 reps.')
  expect(spoken().join()).not.toContain('Last one')
  await phone.tap('Step done')
  await phone.tap('Add to today and mark done')
  await phone.tap('5')
  await phone.tap('Save')
  await phone.sees('What worked')
  await phone.synced()
  expect((await athlete.state()).sessions.find(({ templateId }) => templateId === id).status).toBe('done')
})

test('a session is typed, adjusted with steppers and edited, and text that can’t be read is kept', async () => {
  const athlete = await server.onboard()
  await openApp(athlete, '/library')
  await phone.tap('New session of your own')
  await phone.type('Session', '5 x 3 lampposts')
  await phone.tap('Save session')
  await phone.hears('“5 x 3 lampposts” needs a unit')
  expect((await phone.control('Session')).props.value).toBe('5 x 3 lampposts')

  await phone.type('Session', '5 x 3 min Z4, 1 min jog')
  await phone.tap('Save session')
  await phone.tap(/^Edit/)
  await phone.tap('Adjust the steps')
  await phone.tap('Increase Repetitions')
  await phone.tap(/^Threshold/)
  await phone.tap('Increase Length')
  await phone.tap('Save session')
  await phone.sees('3 min 30 s')
  await phone.synced()
  expect((await athlete.state()).templates).toMatchObject([{ name: '6 × 3 min 30 s: Threshold', text: null }])
})
