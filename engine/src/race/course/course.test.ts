import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { onboardedAthlete } from '../../testing'
import { totalOf } from '../prediction'
import { racePlan } from '../racePlan'
import { withTarget } from '../target'
import { oneHill, seededRandom, trackOf, triathlete } from '../testing'
import { courseFor, runningCost } from '.'

function withTrack(athlete, leg, track) {
  athlete.write('courseGiven', { leg, course: courseFor(athlete.state, leg, track) })
  return athlete
}

const marathoner = onboardedAthlete({ goal: { targetTimeSec: 14_400 } })
const climbOf = (heightAt, metres = 42_200) =>
  courseFor(marathoner.state, 'run', trackOf(metres, heightAt)).climbM
const HILL = oneHill(30_000, 2000, 100)

describe('the climb', () => {
  test('of clean heights is what they rise, in one hill or in many small ones', () => {
    expect(climbOf(HILL)).toBeGreaterThan(95)
    expect(climbOf((at) => 100 + 10 * Math.sin((2 * Math.PI * at) / 1000)) / 840).toBeCloseTo(0.95, 1)
    expect(climbOf(() => 12)).toBe(0)
  })

  test('leaves out jitter, spikes and the drift of a GPS', () => {
    const random = seededRandom(1)
    let drift = 0
    const noises = [
      () => 4 * (random() - 0.5),
      (at) => (at % 3000 === 0 ? 80 : 0),
      () => (drift = 0.8 * drift + 7 * (random() - 0.5)),
    ]
    for (const noise of noises) expect(Math.abs(climbOf((at) => HILL(at) + noise(at)) - 100)).toBeLessThan(45)
  })

  test.each([
    [21_100, HILL, /21.1 km long, and your marathon is 42.2 km.*every lap/],
    [47_000, HILL, /47 km long/],
    [42_200, () => 0, /no heights/],
  ])('a track of %i m is refused with its cause', (metres, heightAt, cause) => {
    expect(() => climbOf(heightAt, metres)).toThrow(cause)
  })
})

test('a course sets the elevation gain, and removing it gives back the one before unless another was typed', () => {
  const athlete = onboardedAthlete({ goal: { courseElevationM: 40 } })
  const { goal, forecast } = athlete.state
  withTrack(athlete, 'run', trackOf(42_200, HILL))
  withTrack(athlete, 'run', trackOf(42_200, oneHill(5000, 4000, 300)))
  expect(athlete.state.goal.courseElevationM).toBeGreaterThan(290)
  athlete.write('courseRemoved', {})
  expect([athlete.state.goal, athlete.state.forecast.likelySec]).toEqual([goal, forecast.likelySec])
  withTrack(athlete, 'run', trackOf(42_200, HILL)).write('raceEdited', { courseElevationM: 150 })
  athlete.write('courseRemoved', { leg: 'run' })
  expect(athlete.state.goal).toMatchObject({ courses: {}, courseElevationM: 150 })
})

test('running splits follow the hill at an even effort, and the tactics name it', () => {
  const { state } = withTrack(
    onboardedAthlete({ goal: { targetTimeSec: 14_400 } }),
    'run',
    trackOf(42_200, oneHill(29_500, 3000, 150)),
  )
  const { splits, tactics } = racePlan(state)
  const [level, up, down] = [20, 31, 34].map((index) => splits[index])
  expect([level.riseM, up.riseM, down.riseM]).toEqual([0, 50, -50])
  expect(up.paceSec / level.paceSec).toBeCloseTo(runningCost(5), 2)
  expect(down.paceSec / level.paceSec).toBeCloseTo(runningCost(-5), 2)
  expect(tactics).toMatch(/From 29.4 km to 32.5 km it climbs 148 m at 4.8%: expect 6:4\d\/km/)
})

describe('a triathlon', () => {
  const athlete = withTrack(triathlete('half_ironman'), 'bike', trackOf(90_000, oneHill(20_000, 10_000, 800)))
  const climbM = athlete.state.goal.courseElevationM
  withTrack(athlete, 'run', trackOf(21_100, oneHill(5000, 1000, 40)))

  test("keeps the bike's climb as its elevation gain", () => {
    expect([Math.round(climbM / 50), athlete.state.goal.courseElevationM]).toEqual([16, climbM])
  })

  test('rides a little harder uphill, and no faster than 60 km/h down', () => {
    const { splits, legs } = racePlan(withTarget(athlete.state, { targetTimeSec: 24_000 }))
    const [level, up, down] = [5, 25, 35].map((at) =>
      splits.find(({ leg, km }) => leg === 'bike' && km === at),
    )
    expect(up.watts > level.watts && level.watts > down.watts).toBe(true)
    expect(up.watts / legs[2].watts).toBeLessThan(1.08)
    expect(3600 / down.paceSec).toBeCloseTo(60, 0)
  })

  test('adds up to the second, and never passes the power limit, for any target', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 600, max: 60_000 }),
        fc.constantFrom('metric', 'imperial'),
        (targetTimeSec, units) => {
          const { splits, legs, tactics } = racePlan(withTarget(athlete.state, { targetTimeSec }), units)
          expect([totalOf(splits), splits.at(-1).elapsedSec]).toEqual([targetTimeSec, targetTimeSec])
          for (const { leg, timeSec } of legs)
            expect(totalOf(splits.filter((split) => split.leg === leg))).toBe(timeSec)
          expect(Math.max(...splits.map(({ watts }) => watts ?? 0))).toBeLessThanOrEqual(178)
          expect(tactics).not.toMatch(/NaN|Infinity|undefined|null/)
        },
      ),
      { seed: 4, numRuns: 100 },
    )
  })
})
