import { addDays, formatDay, mondayOf } from '@coach/engine/calendar'
import { MONDAY } from '@coach/engine/testing'
import { formatDistance, formatMinutes } from '@coach/engine/units'
import { expect, test } from 'vitest'
import type { App } from './support'
import { worldForSuite } from './support/suite'
import { dayCard, plannedOnScreen } from './support/week'

const world = await worldForSuite()
const day = (offset: number) => addDays(MONDAY, offset)
const choose = (app: App, name: string) => app.page.getByRole('radio', { name, exact: true }).click()

test('after a thin week, optional sessions are offered, never asked for and never missed', async () => {
  const athlete = await world.newAthlete()
  for (const { id, date, durationMin } of (await athlete.state()).sessions) {
    if (date < day(5) || date > day(6)) continue
    await world.setClock(date)
    await athlete.ok('POST', `/sessions/${id}/done`, { durationMin, rpe: 4 })
  }
  await world.setClock(day(7))
  const { sessions, weeks } = await athlete.state()
  const week = weeks.find(({ weekStart }) => weekStart === day(7))!
  const optional = sessions.find(({ isOptional }) => isOptional)!
  const app = await world.open(athlete)
  await app.page.getByRole('radio', { name: new RegExp(`${formatDay(optional.date)}.*optional`) }).click()
  await app.sees('so the rest is optional')
  expect(await app.page.getByTestId('session').last().innerText()).toContain('Optional')
  expect(await app.accessFaults()).toEqual([])
  await app.screenshot('today-optional')

  await app.tab('Week').click()
  await app.sees(`Plus ${formatMinutes(week.optionalMinutes)} optional`)
  expect(await plannedOnScreen(app)).toEqual({ total: week.plannedMinutes, sessions: week.plannedMinutes })
  await app.screenshot('week-optional')
  await world.setClock(day(14))
  await app.sees('18 Jan – 24 Jan')
  await app.button('Earlier week').click()
  await app.sees('Not done')
  const row = dayCard(app, optional.date).getByTestId('session').last()
  expect(await row.innerText()).toMatch(/^Optional$/m)
  expect(await row.innerText()).not.toContain('Not done')
})

test('the outline shows the long runs, and opens any week as a forecast in the athlete’s units', async () => {
  const athlete = await world.newAthlete({ profile: { units: 'imperial' } })
  const week = (await athlete.ok('GET', '/season')).weeks[12]
  const [long] = week.sessions.toSorted((a, b) => b.durationMin - a.durationMin)
  const metres = week.sessions.reduce((sum, { distanceM }) => sum + distanceM, 0)
  const app = await world.open(athlete, '/week')
  await app.sees(/Long run up to .*, about [\d.]+ mi/)
  await app.button('Show every week').click()
  await app.screenshot('outline')
  const row = app.button('Week of 29 Mar')
  expect(await row.innerText()).toContain(`Long run ${formatMinutes(long.durationMin)}`)
  await row.click()
  await app.sees('A forecast')
  await app.sees(`About ${formatDistance(metres, 'imperial')} on foot`)
  expect(await plannedOnScreen(app)).toEqual({ total: week.plannedMinutes, sessions: week.plannedMinutes })
  expect(await app.accessFaults()).toEqual([])
  await app.screenshot('forecast')
  await dayCard(app, long.date).getByText(formatDistance(long.distanceM, 'imperial')).click()
  await app.page.getByRole('dialog').getByText(long.why).waitFor()
  await app.screenshot('forecast-sheet')
})

test('the plan is built around habits, and one that cannot be kept names its cause', async () => {
  const availability = { mon: 60, tue: 90, wed: 90, thu: 90, sat: 240, sun: 240 }
  const athlete = await world.newAthlete({ profile: { availability } })
  const app = await world.open(athlete, '/settings')
  const save = () => app.button(/^Save$/).click()
  await app.button('Long-run day').click()
  await choose(app, 'Friday')
  await save()
  await app.sees("Friday has no time free, so it can't be your long-run day.")
  await choose(app, 'Saturday')
  await save()

  await app.button('Add a weekly session').click()
  await save()
  await app.sees('A weekly session needs a name.')
  await app.field('Name').fill(' Club night ')
  await choose(app, 'Monday')
  await app.field('Length').fill('1h15')
  await app.page.getByRole('switch', { name: 'A hard session' }).click()
  await save()
  await app.sees('Monday has 1 h, and with Club night it needs 1 h 15 min.')
  expect(await app.accessFaults()).toEqual([])
  await app.screenshot('weekly')
  await choose(app, 'Wednesday')
  await save()
  await app.sees('Every Wednesday, 1 h 15 min, hard')
  await app.page.getByRole('switch', { name: 'Strength sessions' }).click()
  await app.screenshot('habits')
  await app.synced()

  const week = (await athlete.state()).sessions.filter(({ date }) => mondayOf(date) === MONDAY)
  const club = week.find(({ name }) => name === 'Club night')!
  expect(club).toMatchObject({ date: day(2), durationMin: 75 })
  expect(week.toSorted((a, b) => b.durationMin - a.durationMin)[0]!.date).toBe(day(5))
  expect(week.filter(({ sport }) => sport === 'strength')).toEqual([])

  await app.page.goto(`/session/${club.id}`)
  await app.sees('Follow your own workout')
  await app.screenshot('club')
  await app.button('Change it for every week').click()
  await app.button(/^Club night/).click()
  await app.button('Remove from every week').click()
  await app.synced()
  expect((await athlete.state()).sessions.map(({ name }) => name)).not.toContain('Club night')
})

test('a new goal that is too near says so, in sight of its date', async () => {
  const app = await world.open(await world.newAthlete(), '/new-goal')
  await app.button('Race date').click()
  await app.button('Sunday 31 January 2027').click()
  const notice = await app.text('can’t fully prepare you').boundingBox()
  expect(notice!.y).toBeLessThan(650)
  await app.screenshot('new-goal-short')
})
