import { FAMILIES, TEMPLATES } from '@coach/engine/library'
import { expect, test } from 'vitest'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()
const EVERYTHING = `${TEMPLATES.length} sessions in ${FAMILIES.size} families`

async function openLibrary(path = '/library', options = {}) {
  const athlete = await world.newAthlete(options)
  const app = await world.open(athlete, path)
  const press = (name) =>
    app.page.getByRole('button', { name, exact: true }).filter({ visible: true }).last().click()
  const choose = (group, name) =>
    app.page.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true }).click()
  const added = async () => {
    await app.synced()
    return (await athlete.state()).sessions.filter(({ origin }) => origin === 'athlete')
  }
  return { athlete, app, press, choose, added, cards: app.page.getByTestId('family') }
}

test('with the network off: search, filter, open, fit, add, undo and swap', async () => {
  const { app, press, choose, added, cards } = await openLibrary()
  await app.sees(EVERYTHING)
  await app.setOffline(true)

  await app.field('Search sessions').pressSequentially('treshold run')
  await press('Filters')
  await choose('Length', '45–60 min')
  await choose('Equipment', 'No equipment')
  expect(await app.accessFaults()).toEqual([])
  await app.button(/^Show \d+ sessions/).click()
  await app.sees('Filters (2)')
  for (const text of await cards.allInnerTexts())
    expect(text).toMatch(/(4[5-9] min|5\d min|1 h)\s+Z4 Threshold/)
  await app.button(/^Cruise intervals: \d of \d+ levels/).click()
  expect(await app.accessFaults()).toEqual([])
  await app.button(/^4 4\s×\s8\smin/).click()

  await app.sees('57 min · Z4 Threshold')
  await press('Easier')
  await app.sees('47 min · Z4 Threshold')
  await app.sees('5:09–5:31/km')
  await app.field('Time I have').fill('40')
  await app.sees('40 min · Z4 Threshold')
  await app.sees('3 times')
  await app.page.getByRole('heading', { name: 'Cruise intervals', exact: true }).waitFor()
  expect(await app.accessFaults()).toEqual([])

  const addToday = async () => {
    await press('Add to a day')
    await app.button('Mon 4 Jan (today)').click()
    await app.button(/^Add to Mon 4 Jan/).click()
    await app.sees('Added to Mon 4 Jan')
  }
  await addToday()
  await press('Undo')
  await app.sees('Undone')
  await addToday()

  await press('Back')
  await app.tab('Week').click()
  await app.page.getByRole('group', { name: 'Mon 4 Jan' }).getByText('Cruise intervals').click()
  await app.button('Swap').click()
  await app.page.getByRole('radio', { name: 'Shorter', exact: true }).click()
  await app.page.getByTestId('alternative').first().click()
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Swap|Fit to)/ })
    .click()
  await app.button('Undo').waitFor()

  await app.setOffline(false)
  const sessions = await added()
  expect(sessions).toMatchObject([
    { date: '2027-01-04', swappedFrom: { templateId: 'run-cruise-3', durationMin: 40 } },
  ])
  expect(sessions[0].durationMin).toBeLessThan(40)
})

test('an add that breaks a week limit says which, is still made, and avoids a day off', async () => {
  const { athlete, app, press, added } = await openLibrary('/library/run-vo2-1')
  await athlete.ok('POST', '/sessions', { templateId: 'run-cruise-1', date: '2027-01-05' })
  await athlete.ok('PUT', '/days-off/2027-01-08')
  await press('Add to a day')
  await app.wake()
  await app.sees('Fri 8 Jan is a day off')
  expect(await app.button('Fri 8 Jan').isDisabled()).toBe(true)
  await app.button('Wed 6 Jan').click()
  await app.sees('Tuesday and Wednesday are hard days in a row')
  expect(await app.accessFaults()).toEqual([])
  await press('Add to Wed 6 Jan anyway')
  await app.sees('Added to Wed 6 Jan')
  expect(await added()).toContainEqual(
    expect.objectContaining({ templateId: 'run-vo2-1', date: '2027-01-06' }),
  )
})

test('a session that cannot fit says so, and offers one that can', async () => {
  const { app, press } = await openLibrary('/library/run-marathon-pace-6')
  await app.field('Time I have').fill('30')
  await app.sees('It doesn’t fit 30 min')
  expect(await app.button('Add to a day').isDisabled()).toBe(true)
  await press('Use that instead')
  await app.sees(/30\smin · Z/)
  expect(await app.button('Add to a day').isDisabled()).toBe(false)
})

test('the length in a search and the day in a link carry through to the added session', async () => {
  const { app, press, added } = await openLibrary('/library?date=2027-01-09')
  await app.sees('Adding to Sat 9 Jan')
  await app.field('Search sessions').fill('75 min easy ride')
  await app.button(/^Endurance ride/).click()
  await app.sees('Bike: not in your settings')
  await press('Add to a day')
  await app.button(/^Add to Sat 9 Jan/).click()
  await app.sees('Added to Sat 9 Jan')
  expect(await added()).toMatchObject([
    { templateId: 'bike-endurance-1', date: '2027-01-09', durationMin: 75 },
  ])
})

test('a brick is added, and taken off, with its run', async () => {
  const { app, press, added } = await openLibrary('/library/bike-long-brick-2?date=2027-01-09')
  await app.sees('Straight afterwards')
  await press('Add to a day')
  await app.button(/^Add to Sat 9 Jan/).click()
  await app.sees('Added to Sat 9 Jan')
  expect((await added()).map(({ sport }) => sport).sort()).toEqual(['bike', 'run'])
  await press('Undo')
  await app.sees('Undone')
  expect(await added()).toEqual([])
})

test('favourites start empty, are kept, and narrow the list', async () => {
  const { athlete, app, press } = await openLibrary()
  await press('Show only favourites')
  await app.sees('No favourites yet')
  await press('Clear filters')
  await app.field('Search sessions').fill('fartleck')
  await app.button(/^Fartlek \d/).click()
  await press('Add to favourites')
  await press('Back')
  await press('Clear search')
  await press('Show only favourites')
  await app.sees(`${FAMILIES.get('run-fartlek').length} sessions in 1 favourite family`)
  await app.synced()
  expect((await athlete.state()).profile.favourites).toEqual(['run-fartlek'])
})

test('"Suits me this week" keeps one level a family, and nothing that needs missing equipment', async () => {
  const { app, press } = await openLibrary()
  await press('Suits me this week')
  await app.sees(/^(\d\d) sessions in \1 families/)
  await press('Swim')
  await app.sees('No session matches')
})

test('the list draws only what is near the screen, reaches its end, and recovers from nonsense', async () => {
  const { app, press, cards } = await openLibrary()
  await app.sees(EVERYTHING)
  expect(await cards.count()).toBeLessThan(30)
  await press('Bike')
  await cards.first().hover()
  const last = app.button(/^Long brick: 5 levels/)
  await expect
    .poll(async () => (await app.page.mouse.wheel(0, 600), last.count()), { timeout: 20_000 })
    .toBe(1)
  await press('Bike')
  await app.field('Search sessions').fill('zzzz')
  await app.sees('No session matches')
  await press('Show all sessions')
  await app.sees(EVERYTHING)
})

test('the list draws only the cards near those in sight, comes back where it was, and a filter starts it from the top', async () => {
  const { app, press, cards } = await openLibrary()
  await cards.first().hover()
  const inSight = () =>
    cards.evaluateAll((all) =>
      all
        .filter(
          (card) => card.getBoundingClientRect().top > 0 && card.getBoundingClientRect().top < innerHeight,
        )
        .map((card) => card.textContent),
    )
  const seen = new Set<string | null>()
  const scrollOn = async () => {
    for (const text of await inSight()) seen.add(text)
    await app.page.mouse.wheel(0, 600)
    return seen.size
  }
  await expect.poll(scrollOn, { interval: 200 }).toBeGreaterThan(30)
  expect(await cards.count()).toBeLessThan(30)

  await app.page.waitForTimeout(500)
  const before = await inSight()
  await press('Settings')
  await app.sees('does not replace medical')
  await press('Close')
  await expect.poll(inSight).toEqual(before)
  await press('Run')
  await expect.poll(async () => (await cards.first().boundingBox()).y).toBeGreaterThan(0)
})

test('a link to an unknown session leads back to the library', async () => {
  const { app, press } = await openLibrary('/library/nothing-1?minutes=soon')
  await app.sees('No such session')
  await press('Open the library')
  await app.sees(EVERYTHING)
})
