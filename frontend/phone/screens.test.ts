import { openApp, phone, server } from './testing'

let athlete
beforeAll(async () => {
  athlete = await server.onboard({
    premium: true,
    profile: { sport: 'tri', weeklyHours: 10 },
    goal: { distance: 'half_ironman', targetTimeSec: 22_000 },
  })
})

// Each wait also checks that every control on show has a name.
test.each(
  [
    ['/today', 'Readiness'],
    ['/week', 'Planned', 'Options for'],
    ['/library', 'families', 'Filters'],
    ['/library/:template', 'Steps', 'Add to a day'],
    ['/own-session', 'Type or paste it'],
    ['/own-session?templateId=:template', 'Tap a step'],
    ['/race', 'Race plan'],
    ['/race/target', 'What it means'],
    ['/race/plan', 'Pacing'],
    ['/race/edit', 'Race date', 'Race date'],
    ['/race/results', 'Add a result', 'Add a result'],
    ['/coach', 'What should I aim for?'],
    ['/session/:session', 'Steps', 'Mark done'],
    ['/session/:session/swap', 'In place of'],
    ['/new-goal', 'Off-season'],
    ['/wellbeing', 'Sick or injured?'],
    ['/history', 'Import from your watch', 'Log a workout'],
    ['/settings', 'Reminders', 'Time to train'],
    ['/premium', 'Premium'],
    ['/nowhere', 'This page does not exist'],
  ].map(([path, text, sheet]) => ({ path, text, sheet })),
)('$path opens from a link', async ({ path, text, sheet }) => {
  const { id, templateId } = (await athlete.state()).sessions.find(({ sport }) => sport === 'run')
  await openApp(athlete, path.replace(':session', id).replace(':template', templateId))
  await phone.sees(text)
  expect(phone.shows('Something went wrong')).toBe(false)
  if (!sheet) return
  await phone.tap(sheet)
  await phone.tap('Close')
  await phone.sees(text)
})
