import { openApp, phone, server } from './testing'

async function ask(text) {
  await phone.type('Message', text)
  await phone.tap('Send')
}

test('a card lists what it changes, applies, and is undone offline', async () => {
  const athlete = await server.onboard({ premium: true })
  await openApp(athlete, '/coach')
  await ask('I can train 8 hours a week now')
  await phone.sees('Weekly hours: 8 h, was 6 h.')
  await phone.tap('Apply')
  await phone.sees('Applied')
  expect((await athlete.state()).profile.weeklyHours).toBe(8)

  phone.setOffline(true)
  await phone.tap('Undo')
  await phone.sees('Undone')
  phone.setOffline(false)
  await phone.synced()
  expect((await athlete.state()).profile.weeklyHours).toBe(6)
})

test('an unsure coach offers chips, which it then answers', async () => {
  await openApp(await server.onboard({ premium: true }), '/coach')
  await ask('blorp')
  await phone.tap('What can you do?')
  await phone.hears(/any day or week of your plan/)
})
