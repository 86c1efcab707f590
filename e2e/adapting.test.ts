import { addDays } from '@coach/engine/calendar'
import { MONDAY } from '@coach/engine/testing'
import { expect, it } from 'vitest'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

const INTERVALS = { templateId: 'run-track-2', date: MONDAY }
const rowsOf = (app) => app.page.getByTestId('session').filter({ visible: true })
const exact = (app, name, role = 'button') => app.page.getByRole(role, { name, exact: true }).first()
const sessionOf = async (athlete, { id }) =>
  (await athlete.state()).sessions.find((session) => session.id === id)
const minutesOn = (sessions, day) =>
  sessions.reduce(
    (sum, { date, status, durationMin }) => sum + (date === day && status === 'planned' ? durationMin : 0),
    0,
  )

it('check 3: Exhausted removes the intervals, and the coach speaks without premium', async () => {
  const athlete = await world.newAthlete()
  const intervals = await athlete.ok('POST', '/sessions', INTERVALS)
  const app = await world.open(athlete)
  await app.sees("Check in to get today's score")
  await exact(app, 'Exhausted').click()
  await app.sees(/You checked in exhausted on Mon 4 Jan.*is off the plan/)
  await app.screenshot('checkin-exhausted-coach')
  await app.tab('Today').click()
  await rowsOf(app).filter({ hasText: intervals.name }).getByText('Removed', { exact: true }).waitFor()
  await app.synced()
  expect((await sessionOf(athlete, intervals)).status).toBe('removed')
})

it('check 4: HRV 30% under its baseline and 5 h of sleep score under 40, and scale the day to 0.6', async () => {
  const athlete = await world.newAthlete()
  const intervals = await athlete.ok('POST', '/sessions', INTERVALS)
  for (const age of [1, 2, 3])
    await athlete.ok('PUT', `/checkins/${addDays(MONDAY, -age)}`, { feeling: 'ok', hrvMs: 60 })
  const app = await world.open(athlete)
  await app.button('HRV and sleep').click()
  await app.field('HRV').fill('42')
  await app.field('Sleep').fill('30')
  await exact(app, 'OK').click()
  await app.sees('Sleep can be 20 hours at most')
  await app.field('HRV').fill('900')
  await app.field('Sleep').fill('5')
  await exact(app, 'OK').click()
  await app.sees('HRV must be a whole number from 5 to 300')
  await app.screenshot('checkin-refused')
  await app.field('HRV').fill('42')
  await exact(app, 'OK').click()
  await expect.poll(() => app.page.getByTestId('readiness-score').innerText()).toBe('36')
  await app.sees('all of it easy')
  await app.sees('Reduced to 60%')
  await app.screenshot('checkin-low')
  expect(await app.accessFaults()).toEqual([])
  await app.synced()
  expect(await sessionOf(athlete, intervals)).toMatchObject({ intensityScale: 0.6, zone: 2 })
})

it('check 5: sick mode shows every future session as paused', async () => {
  const athlete = await world.newAthlete()
  const app = await world.open(athlete, '/wellbeing')
  await app.sees('Sick or injured?')
  await exact(app, 'Sick', 'radio').click()
  await exact(app, 'Cough', 'checkbox').click()
  await app.screenshot('health-report')
  await app.button('Pause my plan').click()
  await app.sees('Sick since Mon 4 Jan')
  await app.screenshot('health-paused')
  expect(await app.accessFaults()).toEqual([])
  await app.button('Back').click()
  await app.sees('Rest while you are sick')
  await app.screenshot('today-paused')
  await app.tab('Week').click()
  await rowsOf(app).nth(3).waitFor()
  expect((await rowsOf(app).allInnerTexts()).filter((row) => !row.includes('Paused'))).toEqual([])
  await app.synced()
  expect(new Set((await athlete.state()).sessions.map(({ status }) => status))).toEqual(new Set(['paused']))
})

it('check 6: with 60 minutes available, the return keeps to each stage and then to exactly 60', async () => {
  const availability = { mon: 180, tue: 180, wed: 180, thu: 180, fri: 180, sat: 300, sun: 300 }
  const athlete = await world.newAthlete({
    profile: { sport: 'tri', weeklyHours: 14, availability },
    goal: { distance: 'half_ironman' },
  })
  await athlete.ok('POST', '/health-episodes', { kind: 'sick', start: MONDAY, symptoms: ['Cough'] })
  const app = await world.open(athlete)
  await app.button('I feel better').click()
  await app.field('Minutes you have a day').fill('60')
  await app.button('Start my return').click()
  await app.sees('Stage 1 (now)')
  const stages = await app.page.getByRole('listitem').allInnerTexts()
  expect(stages.map((stage) => /(\d+) min a day/.exec(stage)[1])).toEqual(['42', '60', '60', '60'])
  await app.screenshot('health-return')
  await app.button('Back').click()
  await app.sees('stage 1 of 4')
  await app.screenshot('today-return')
  await app.synced()
  expect(minutesOn((await athlete.state()).sessions, MONDAY)).toBe(42)

  await world.setClock(addDays(MONDAY, 2))
  await app.page.reload()
  await app.sees('stage 1 of 4')
  await exact(app, 'Great').click()
  await app.sees('stage 2 of 4')
  await app.synced()
  expect(minutesOn((await athlete.state()).sessions, addDays(MONDAY, 2))).toBe(60)
})

it('holds the return after a red flag until the athlete confirms clearance', async () => {
  const app = await world.open(await world.newAthlete(), '/wellbeing')
  await exact(app, 'Injured', 'radio').click()
  await app.button('Check signs that need a doctor').click()
  await app.field('Anything else').fill('Left calf is swollen and sore')
  await app.sees('see a doctor today')
  await app.screenshot('health-red-flag-form')
  await app.button('Pause my plan').click()
  await app.button('Start my return').click()
  await app.sees('Your return starts once a doctor clears you')
  await app.button('A doctor has cleared me').scrollIntoViewIfNeeded()
  await app.screenshot('health-red-flag')
  await expect.poll(() => app.page.getByText('Stage 1 (now)').count()).toBe(0)
  await app.button('A doctor has cleared me').click()
  await app.button('Yes, I am cleared').click()
  await app.sees('Stage 1 (now)')
})

it('check 9: days in the premenstrual window show reduced intensity', async () => {
  const athlete = await world.newAthlete({
    profile: { lastPeriodStart: addDays(MONDAY, -51), cycleLength: 28 },
  })
  const app = await world.open(athlete, '/wellbeing')
  await exact(app, 'Track my cycle', 'switch').click()
  await exact(app, 'Ease off before my period', 'switch').click()
  await app.sees('expected on Sat 9 Jan')
  await app.screenshot('health-cycle')
  await app.button('Back').click()
  await app.sees('Estimated day 24 of your cycle')
  await app.tab('Week').click()
  await app.sees('Reduced to 85%')
  await app.synced()
  const scales = (await athlete.state()).sessions.map(
    ({ date, intensityScale }) => `${date < '2027-01-09'} ${intensityScale}`,
  )
  expect(new Set(scales)).toEqual(new Set(['true 0.85', 'false 1']))
})
