import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { DISTANCES, isTriathlon } from '../records'
import { onboardedAthlete } from '../testing'
import { goalPaceFor } from './goalPace'
import { legSeconds, pinProblem } from './legs'
import { totalOf } from './prediction'
import { racePlan } from './racePlan'
import { withTarget } from './target'
import { triathlete } from './testing'

const STATES = Object.fromEntries(
  DISTANCES.map((distance) => [
    distance,
    (isTriathlon(distance) ? triathlete(distance) : onboardedAthlete({ goal: { distance } })).state,
  ]),
)
const aimedAt = (distance, targetTimeSec, pinnedLegs) =>
  withTarget(STATES[distance], { targetTimeSec, pinnedLegs })
const atShare = (distance, share) =>
  aimedAt(distance, Math.round(STATES[distance].forecast.predictedSec * share))

describe('splits', () => {
  test('always add up to the target and to each leg, in kilometres and miles, whatever is pinned', () => {
    const times = fc.oneof(fc.integer({ min: 1, max: 2000 }), fc.integer({ min: 1, max: 172_800 }))
    const pins = fc.dictionary(fc.constantFrom('swim', 'bike', 'run'), fc.integer({ min: 1, max: 30_000 }))
    const units = fc.constantFrom('metric', 'imperial')
    fc.assert(
      fc.property(fc.constantFrom(...DISTANCES), times, pins, units, (distance, sec, wanted, unit) => {
        const pinned = pinProblem(distance, sec, wanted) ? {} : wanted
        const { totalSec, splits, legs = [], tactics } = racePlan(aimedAt(distance, sec, pinned), unit)
        expect([totalSec, totalOf(splits), splits.at(-1).elapsedSec]).toEqual([sec, sec, sec])
        expect(splits.every(({ timeSec }) => Number.isInteger(timeSec) && timeSec >= 0)).toBe(true)
        for (const { leg, timeSec } of legs)
          expect(totalOf(splits.filter((split) => split.leg === leg))).toBe(timeSec)
        if (sec > 2000) for (const leg of Object.keys(pinned)) expect(legSeconds(legs, leg)).toBe(pinned[leg])
        expect(tactics).not.toMatch(/NaN|Infinity|undefined|null/)
      }),
      { seed: 4, numRuns: 1500 },
    )
  })

  test('a 3:45 marathon opens 2% slower for 5 km and ends on 195 m', () => {
    const { splits } = racePlan(aimedAt('marathon', 13_500))
    expect(splits).toHaveLength(43)
    expect(splits.map(({ paceSec }) => paceSec).slice(4, 6)).toEqual([326.3, 319.1])
    expect(splits.at(-1)).toMatchObject({ km: 42.195, distanceM: 195 })
    expect(racePlan(aimedAt('marathon', 13_500), 'imperial').splits).toHaveLength(27)
  })

  test('a 5K is even, and without a target the plan is for the forecast', () => {
    expect(racePlan(STATES['5k']).splits.map(({ timeSec }) => timeSec)).toEqual([300, 300, 300, 300, 300])
  })
})

describe('a triathlon’s legs', () => {
  const forecastLegs = STATES.half_ironman.forecast.legs

  test('scale in proportion around fixed transitions', () => {
    const { legs } = racePlan(atShare('half_ironman', 1.05))
    const ratios = legs.map(({ timeSec }, index) => timeSec / forecastLegs[index].timeSec)
    expect(legs.map(({ leg }) => leg)).toEqual(['swim', 't1', 'bike', 't2', 'run'])
    expect([ratios[1], ratios[3]]).toEqual([1, 1])
    for (const index of [2, 4]) expect(ratios[index]).toBeCloseTo(ratios[0], 2)
  })

  test('stop at 85% of FTP in a half: the other legs take the rest, and the plan says so', () => {
    const { legs, tactics } = racePlan(atShare('half_ironman', 0.88))
    expect(legs[2].watts).toBe(178)
    expect(legs[2].timeSec / forecastLegs[2].timeSec).toBeGreaterThan(0.94)
    expect(legs[4].timeSec / forecastLegs[4].timeSec).toBeLessThan(0.85)
    expect(tactics).toMatch(/held to 178 W.*other legs/)
  })

  test('a bike pinned past the limit keeps its time, and not its watts', () => {
    const { legs, tactics } = racePlan(aimedAt('half_ironman', 20_000, { bike: 8400 }))
    expect(legs[2]).toMatchObject({ timeSec: 8400, watts: 178 })
    expect(tactics).toMatch(/not the 2:20:00.*finish \d+:\d\d later/)
  })
})

describe('fuelling', () => {
  const gramsAnHour = (feeds) => 3 * Math.max(0, ...feeds.map(({ carbsG }) => carbsG))

  test.each([
    ['10k', 74, 0],
    ['half', 100, 30],
    ['half', 130, 60],
    ['marathon', 240, 60],
  ])('a %s in %i minutes takes %i g an hour', (distance, minutes, grams) => {
    expect(gramsAnHour(racePlan(aimedAt(distance, minutes * 60)).fueling)).toBe(grams)
  })

  test('a run feeds every 20 minutes from the 15th', () => {
    expect(racePlan(aimedAt('half', 6000)).fueling.map(({ minute }) => minute)).toEqual([15, 35, 55, 75])
  })

  test('a triathlon starts 15 minutes into the bike, and takes a quarter less on the run', () => {
    const { fueling, legs, fuelAdvice } = racePlan(STATES.full_ironman)
    expect(fueling[0].minute).toBe(Math.ceil(totalOf(legs.slice(0, 2)) / 60) + 15)
    expect([fueling[0].carbsG, fueling.at(-1).carbsG]).toEqual([27, 20])
    expect(fuelAdvice.join(' ')).toMatch(/glucose and fructose/)
  })
})

describe('tactics', () => {
  test('use the course’s name and real climb', () => {
    const { state } = onboardedAthlete({ goal: { courseName: 'Ridge Marathon', courseElevationM: 650 } })
    expect(racePlan(state).tactics).toMatch(/Ridge Marathon climbs 650 m\. That is hilly/)
    expect(racePlan(state, 'imperial').tactics).toMatch(/2135 ft/)
  })

  test.each(DISTANCES)('invent no hills, aid stations or weather for a %s', (distance) => {
    expect(racePlan(STATES[distance]).tactics).not.toMatch(/hill|climb|descent|aid station|wind|heat|rain\b/i)
  })
})

describe('goal pace in training', () => {
  test('follows a target within 3% of the forecast', () => {
    expect(goalPaceFor(aimedAt('10k', 3100), '10k', 'run')).toEqual({
      target: { type: 'pace', low: 307, high: 313 },
      clampNote: null,
    })
  })

  test('is held at 3% faster than the forecast, and says why', () => {
    expect(goalPaceFor(aimedAt('5k', 1200), '5k', 'run')).toEqual({
      target: { type: 'pace', low: 291, high: 297 },
      clampNote: expect.stringMatching(/asks for 4:00\/km\. Training stays at 4:51\/km/),
    })
  })

  test('never speeds up a slower target', () => {
    expect(goalPaceFor(aimedAt('5k', 2100), '5k', 'run').target).toMatchObject({ low: 417, high: 423 })
  })

  test('is the forecast’s for another distance than the goal’s', () => {
    expect(goalPaceFor(aimedAt('marathon', 12_000), '5k', 'run').target).toMatchObject({
      low: 297,
      high: 303,
    })
  })

  test('is at most 3 FTP points and 2 s per 100 m past the forecast', () => {
    const state = atShare('half_ironman', 0.85)
    const swimPace = legSeconds(state.forecast.legs, 'swim') / 19
    expect(goalPaceFor(state, 'half_ironman', 'bike').target.high).toBe(Math.round(210 * 0.79))
    expect(goalPaceFor(state, 'half_ironman', 'swim').target.low).toBe(Math.round(swimPace - 2))
  })

  test('goes by effort where fitness is unknown', () => {
    const { state } = onboardedAthlete({ goal: { targetTimeSec: 14_000 }, recentResult: null })
    expect(goalPaceFor(state, 'marathon', 'run').target).toBeNull()
    expect(goalPaceFor(triathlete('sprint', { ftpW: null }).state, 'sprint', 'bike').target).toBeNull()
  })
})
