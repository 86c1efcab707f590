import { describe, expect, test } from 'vitest'
import { limitsBrokenBy } from '../advice'
import { addDays } from '../calendar'
import { templateOf } from '../library'
import { MONDAY, onboardedAthlete } from '../testing'
import { formatMinutes } from '../units'
import { planChanges, weekReason } from '.'
import { isRun, live, minutesOf, thisWeek } from './testing/live'

const day = (offset) => addDays(MONDAY, offset)
const byId = ({ state }, id) => state.sessions.find((session) => session.id === id)
const find = ({ state }, from, role) =>
  state.sessions.find((session) => session.date >= day(from) && templateOf(session)?.role === role)

test.each([
  ['Recalculate', 0, (athlete) => athlete.write('weekRecalculated', {})],
  ['Monday', 7, (athlete) => athlete.train(7)],
])('strength on the eve of the long run gives way at %s, and the week says so', (_, monday, plan) => {
  const athlete = onboardedAthlete()
  const [strength, long] = ['strength', 'long'].map((role) => find(athlete, monday, role))
  athlete.write('sessionMoved', { sessionId: strength.id, date: addDays(long.date, -1) })
  plan(athlete)
  expect(byId(athlete, long.id)).toEqual(long)
  expect(byId(athlete, strength.id).sport).toBe('mobility')
  expect(thisWeek(athlete).notes).toEqual([
    'Saturday’s strength became mobility, to keep you fresh for Sunday’s long run.',
  ])
})

test('a run that is moved or added onto the long run’s day leaves the long run whole', () => {
  for (const isAdded of [true, false]) {
    const athlete = onboardedAthlete()
    const long = find(athlete, 0, 'long')
    if (isAdded) athlete.write('sessionAdded', { templateId: 'run-easy-1', date: long.date })
    else athlete.write('sessionMoved', { sessionId: athlete.sessionsOn(MONDAY)[0].id, date: long.date })
    athlete.write('weekRecalculated', {})
    expect(byId(athlete, long.id)).toEqual(long)
    expect(thisWeek(athlete).notes).toEqual(isAdded ? [] : [expect.stringMatching(/run became mobility/)])
  }
})

test('after a day off and missed sessions, the week names the minutes that were really trained', () => {
  const athlete = onboardedAthlete()
  athlete.write('dayOffTaken', { date: day(6) })
  const [{ done }] = live(athlete, 1, ({ date }) => date !== day(1) && date !== day(3))
  expect(thisWeek(athlete).reason).toContain(`You trained ${formatMinutes(minutesOf(done))} and were let off`)
})

test.each([
  ['undone', (athlete, changeId) => athlete.write('changeUndone', { changeId })],
  ['moved back', (athlete, _, { id, date }) => athlete.write('sessionMoved', { sessionId: id, date })],
  ['left', () => {}],
])('the cap holds on next week’s sessions once their moves are %s', (_, after) => {
  const athlete = onboardedAthlete()
  for (const session of athlete.state.sessions.filter(({ date }) => date >= day(7)))
    after(
      athlete,
      athlete.write('sessionMoved', { sessionId: session.id, date: addDays(session.date, -1) }),
      session,
    )
  const [{ done }] = live(athlete, 1, ({ date }) => date <= day(3))
  expect(thisWeek(athlete).plannedMinutes).toBeLessThanOrEqual(minutesOf(done) * 1.1)
})

describe('the athlete’s choice stands, and they are told first,', () => {
  test.each([
    ['sessionAdded', () => ({ templateId: 'bike-endurance-1', date: day(5), durationMin: 80 })],
    ['sessionMoved', (athlete) => ({ sessionId: find(athlete, 0, 'long').id, date: day(5) })],
    [
      'sessionSwapped',
      (athlete) => ({ sessionId: athlete.sessionsOn(day(5))[0].id, templateId: 'run-tempo-3' }),
    ],
  ])('on a travel day: %s', (type, payloadOf) => {
    const athlete = onboardedAthlete()
    athlete.write('travelMarked', { date: day(5) })
    const payload = payloadOf(athlete)
    expect(limitsBrokenBy(athlete.state, athlete.clock, type, payload).join()).toMatch(/is a travel day/)
    const id = athlete.write(type, payload)
    athlete.write('weekRecalculated', {})
    expect(byId(athlete, payload.sessionId ?? id)).toMatchObject({ status: 'planned', reduction: null })
  })

  test('after a Tired check-in', () => {
    const athlete = onboardedAthlete()
    athlete.write('checkedIn', { date: MONDAY, feeling: 'tired' })
    const payload = { templateId: 'bike-endurance-1', date: MONDAY, durationMin: 40 }
    expect(limitsBrokenBy(athlete.state, athlete.clock, 'sessionAdded', payload).join()).toMatch(
      /lighter day/,
    )
    expect(byId(athlete, athlete.write('sessionAdded', payload))).toMatchObject({
      durationMin: 40,
      reduction: null,
    })
  })
})

test('an add on race day is warned of, and so is a move onto a day that is already over its minutes', () => {
  const athlete = onboardedAthlete({ goal: { distance: '10k', raceDate: day(13) } })
  const warnings = (type, payload) => limitsBrokenBy(athlete.state, athlete.clock, type, payload).join()
  expect(warnings('sessionAdded', { templateId: 'run-easy-1', date: day(13) })).toMatch(/Sunday is race day/)
  athlete.write('sessionAdded', { templateId: 'bike-endurance-1', date: day(2), durationMin: 120 })
  expect(warnings('sessionMoved', { sessionId: find(athlete, 0, 'long').id, date: day(2) })).toMatch(
    /Wednesday holds .* over the 1 h 30 min/,
  )
})

test.each([
  [4, 3, 23, [4, 7, 10]],
  [3, 4, 22, [3, 7, 11]],
])(
  'a deload rhythm changed from %d to %d on day %d counts from the last deload',
  (from, to, days, deloads) => {
    const athlete = onboardedAthlete({ profile: { deloadEvery: from } })
    athlete.train(days)
    athlete.write('profileChanged', { deloadEvery: to })
    expect(athlete.state.weeks.flatMap(({ isDeload }, at) => (isDeload ? at + 1 : [])).slice(0, 3)).toEqual(
      deloads,
    )
  },
)

test('a moved session leaves a weekday that is switched off, and the change is named', () => {
  const athlete = onboardedAthlete()
  const { id } = find(athlete, 0, 'strength')
  athlete.write('sessionMoved', { sessionId: id, date: day(4) })
  const before = athlete.state
  athlete.write('profileChanged', { availability: { ...before.profile.availability, fri: 0 } })
  expect(athlete.sessionsOn(day(4))).toEqual([])
  expect(planChanges(before, athlete.state).join()).toMatch(/Fri/)
})

test('an off-season that starts on race day has one recovery week, then build, build, easy', () => {
  const athlete = onboardedAthlete({ goal: { distance: 'half', raceDate: day(27) } })
  athlete.train(27)
  const [{ id, durationMin }] = athlete.sessionsOn(day(27))
  athlete.write('sessionDone', { sessionId: id, durationMin, rpe: 9 })
  athlete.write('goalStarted', { type: 'offseason' })
  expect(
    live(athlete, 5)
      .slice(1)
      .map(({ phase, isDeload }) => (isDeload ? 'easy' : phase)),
  ).toEqual(['recovery', 'offseason', 'offseason', 'easy'])
})

describe.each([{}, { profile: { sport: 'tri', weeklyHours: 10 }, goal: { distance: 'olympic' } }])(
  'a comeback, for %j,',
  (options) => {
    function expectGentle(athlete, weeks) {
      const done = Array.from({ length: weeks * 7 }, () => {
        const date = athlete.today
        athlete.write('checkedIn', { date, feeling: 'great' })
        athlete.train(1)
        return athlete
          .sessionsOn(date)
          .filter(({ status }) => status === 'done')
          .map((each) => ({ ...each, template: templateOf(each) }))
      })
      const days = done.slice(done.findIndex(({ length }) => length > 0))
      const first = days.slice(0, 7).flat()
      expect(
        first.filter(
          ({ zone, sport, templateId }) =>
            sport !== 'strength' && (zone > 2 || /sprint|test/.test(templateId)),
        ),
      ).toEqual([])
      expect(minutesOf(first)).toBeLessThanOrEqual(athlete.state.profile.weeklyHours * 60 * 0.6)
      expect(days.filter((sessions) => sessions.filter(isRun).length > 1)).toEqual([])
      expect(days.map(({ length }) => Math.min(1, length)).join('')).not.toMatch(/1{7}/)
      expect(
        done
          .slice(0, 14)
          .flat()
          .filter(({ template }) => template.role === 'test'),
      ).toEqual([])
    }
    function trained() {
      const athlete = onboardedAthlete({ ...options, goal: { ...options.goal, raceDate: day(363) } })
      athlete.train(21)
      return athlete
    }

    test.each([3, 10])('is easy and gradual after %d weeks of injury', (weeks) => {
      const athlete = trained()
      const episodeId = athlete.write('episodeStarted', { kind: 'injured' })
      athlete.goTo(day(21 + weeks * 7))
      athlete.write('episodeEnded', { episodeId })
      expectGentle(athlete, 4)
    })

    test.each([0, 4])('is easy and gradual after six silent months and %d days', (days) => {
      const athlete = trained()
      athlete.goTo(day(21 + 182 + days))
      expectGentle(athlete, 4)
    })
  },
)

test('hours that are lowered during a return hold at once', () => {
  const athlete = onboardedAthlete({ profile: { weeklyHours: 8 } })
  athlete.train(9)
  const episodeId = athlete.write('episodeStarted', { kind: 'sick' })
  athlete.goTo(day(14))
  athlete.write('episodeEnded', { episodeId })
  athlete.write('profileChanged', { weeklyHours: 3 })
  const week = thisWeek(athlete)
  expect(week.plannedMinutes).toBeLessThanOrEqual(180)
  expect(weekReason(athlete.state, week)).toMatch(/3 hours.*your return/)
})

test.each([0, 1, 2])('a race %d days into its week has one opener in each sport', (weekday) => {
  const athlete = onboardedAthlete({
    profile: { sport: 'tri' },
    goal: { distance: 'olympic', raceDate: day(28 + weekday) },
  })
  const openers = live(athlete).flatMap(({ done }) =>
    done.filter(({ template }) => template.role === 'opener'),
  )
  expect(openers.map(({ sport }) => sport).sort()).toEqual(['bike', 'run', 'swim'])
})

test.each([1, 3, 7])('a race that gets a new date %d days after its day is open once', (late) => {
  const athlete = onboardedAthlete({ goal: { distance: '10k', raceDate: day(12) } })
  athlete.train(12 + late, ({ isRace }) => !isRace)
  athlete.write('raceEdited', { raceDate: day(12 + late + 6) })
  expect(athlete.state.sessions.filter(({ isRace }) => isRace)).toMatchObject([{ date: day(18 + late) }])
})

test('hill sprints are headed, explained and judged as an easy run', () => {
  const athlete = onboardedAthlete()
  athlete.train(7)
  const { id, date, zone, why, durationMin } = athlete.state.sessions.find(({ templateId }) =>
    templateId.startsWith('run-hill-sprints'),
  )
  expect([zone, why]).toEqual([2, expect.stringMatching(/^An easy run/)])
  athlete.goTo(date)
  athlete.write('sessionDone', { sessionId: id, durationMin, rpe: 4 })
  expect(JSON.stringify(athlete.state.analyses.at(-1))).not.toMatch(/easier than|harder than/i)
})
