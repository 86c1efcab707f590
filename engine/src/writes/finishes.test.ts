import { describe, expect, test } from 'vitest'
import { finishOf } from '../athlete'
import { addDays } from '../calendar'
import { resultsOf } from '../race'
import { recordRun } from '../race/testing'
import { MONDAY, onboardedAthlete } from '../testing'

const RACE_DAY = addDays(MONDAY, 6)
const MARATHON = 42_195

function atTheRace(goal = {}, profile = {}) {
  const athlete = onboardedAthlete({ profile, goal: { raceDate: RACE_DAY, targetTimeSec: 13_500, ...goal } })
  athlete.goTo(RACE_DAY)
  const race = () => athlete.state.sessions.find(({ isRace }) => isRace)
  const results = () => resultsOf(athlete.state.efforts).slice(1)
  const everywhere = () => ({
    status: race().status,
    finish: finishOf(athlete.state, race()),
    activities: athlete.state.activities.map(({ durationSec }) => durationSec),
    results: results().map(({ timeSec }) => timeSec),
  })
  const markDone = (fields) =>
    athlete.write('sessionDone', { sessionId: race().id, durationMin: 233, rpe: 9, ...fields })
  return { athlete, results, everywhere, markDone }
}

const finishedIn = (sec) => ({ status: 'done', finish: sec, activities: [sec], results: [sec] })

describe('a running race has one finish', () => {
  test.each([RACE_DAY, undefined])('a result added the morning after, dated %s, finishes it', (date) => {
    const { athlete, everywhere, results } = atTheRace()
    athlete.goTo(addDays(RACE_DAY, 1))
    athlete.write('resultAdded', { distanceM: MARATHON, timeSec: 13_961, date })
    expect(everywhere()).toEqual(finishedIn(13_961))
    expect(results()[0].date).toBe(RACE_DAY)
    expect(athlete.state.analyses[0].worked).toBe('You finished, 7:41 over your target of 3:45:00.')
  })

  test('Mark done, Results and the activity each correct the same time', () => {
    const { athlete, everywhere, results, markDone } = atTheRace()
    athlete.write('resultAdded', { distanceM: MARATHON, timeSec: 13_961 })
    markDone({})
    expect(everywhere()).toEqual(finishedIn(13_961))
    markDone({ test: { run: { distanceM: MARATHON, timeSec: 13_900 } } })
    expect(everywhere()).toEqual(finishedIn(13_900))
    athlete.write('resultCorrected', { resultId: results()[0].id, distanceM: MARATHON, timeSec: 13_400 })
    expect(everywhere()).toEqual(finishedIn(13_400))
    expect(athlete.state.analyses[0].worked).toMatch(/1:40 under/)
    athlete.write('activityCorrected', { activityId: results()[0].id, durationSec: 13_444 })
    expect(everywhere()).toEqual(finishedIn(13_444))
    athlete.write('resultRemoved', { resultId: results()[0].id })
    expect(everywhere()).toEqual({ status: 'planned', finish: null, activities: [], results: [] })
  })

  test('a recording is the finish until the athlete gives the official time, whichever comes first', () => {
    const [watched, typed] = [atTheRace(), atTheRace()]
    recordRun(watched.athlete, 42_600, 13_990)
    expect(watched.everywhere()).toEqual(finishedIn(13_990))
    expect(watched.results()[0].distanceM).toBe(MARATHON)
    for (const { athlete } of [watched, typed])
      athlete.write('resultAdded', { distanceM: MARATHON, timeSec: 13_961 })
    recordRun(typed.athlete, 42_600, 13_990)
    expect([watched.everywhere(), typed.everywhere()]).toEqual([finishedIn(13_961), finishedIn(13_961)])
  })

  test('a recorded race that is left out stays done, and is no result', () => {
    const { athlete, everywhere } = atTheRace()
    const activityId = recordRun(athlete, 42_600, 18_000)
    expect(athlete.state.analyses[0].text).toMatch(/moved your forecast/)
    athlete.write('activityCorrected', { activityId, isLeftOut: true })
    expect(everywhere()).toEqual({ ...finishedIn(18_000), results: [] })
    expect(athlete.state.profile.thresholdPaceSecPerKm).toBe(315)
  })

  test.each([{ durationMin: 150 }, { durationMin: 150, distanceM: 27_000 }])('%o is no finish', (fields) => {
    const { everywhere, markDone } = atTheRace()
    markDone(fields)
    expect(everywhere()).toMatchObject({ status: 'done', finish: null, results: [] })
  })

  test('a finish can be neither impossible nor turned into another race', () => {
    const { athlete, markDone } = atTheRace()
    expect(() => markDone({ test: { run: { distanceM: MARATHON, timeSec: 4000 } } })).toThrow(/world best/)
    const resultId = athlete.write('resultAdded', { distanceM: MARATHON, timeSec: 13_961 })
    expect(() => athlete.write('resultCorrected', { resultId, distanceM: 10_000, timeSec: 3000 })).toThrow(
      /only its time/,
    )
  })

  test('a result at another distance is a result of its own', () => {
    const { athlete, everywhere } = atTheRace()
    athlete.write('resultAdded', { distanceM: 10_000, timeSec: 3000 })
    expect(everywhere()).toEqual({ status: 'planned', finish: null, activities: [], results: [3000] })
  })
})

test("a triathlon's finish is kept to the second, against the target", () => {
  const { athlete, everywhere, markDone } = atTheRace(
    { distance: 'half_ironman', targetTimeSec: 21_600 },
    { sport: 'tri' },
  )
  markDone({ durationMin: 353, durationSec: 21_157 })
  expect(everywhere()).toEqual({ ...finishedIn(21_157), results: [] })
  expect(athlete.state.analyses).toMatchObject([
    { text: expect.stringMatching(/5:52:37/), worked: 'You finished, 7:23 under your target of 6:00:00.' },
  ])
})

test("a tune-up's finish is a result at its own distance, and is not held against the target", () => {
  const athlete = onboardedAthlete({ goal: { targetTimeSec: 13_500 } })
  athlete.write('tuneUpAdded', { date: RACE_DAY, distance: '10k' })
  athlete.goTo(RACE_DAY)
  recordRun(athlete, 10_080, 3000)
  expect(athlete.state.forecast.basis).toMatchObject({ source: 'entered', distanceM: 10_000, timeSec: 3000 })
  expect(athlete.state.analyses[0].worked).not.toMatch(/target/)
})

test("a hilly race's own finish is its forecast, and is worth a faster time on the flat", () => {
  const goal = { distance: 'half', raceDate: '2027-01-10', courseElevationM: 255 }
  const athlete = onboardedAthlete({ goal })
  athlete.goTo(goal.raceDate)
  athlete.write('resultAdded', { distanceM: 21_097.5, timeSec: 7000 })
  expect(athlete.state.forecast.predictedSec).toBe(7000)
  athlete.write('goalStarted', { type: 'race', distance: 'half', raceDate: '2027-05-09' })
  expect(athlete.state.forecast.predictedSec).toBeLessThan(6800)
})
