import fc from 'fast-check'
import { expect, test } from 'vitest'
import { addDays } from '../calendar'
import { live } from '../outlook/testing'
import { triathlete } from '../race/testing'
import { MONDAY, onboardedAthlete } from '../testing'
import { anyAthlete } from '../testing/athletes'
import { optionsFor } from './options'
import { likelyAfterDaysOff, whatIf, writesFor } from './whatIf'

function optionsAt(athlete, share) {
  const targetTimeSec = Math.round(athlete.state.forecast.likelySec * share)
  athlete.write('targetChanged', { targetTimeSec })
  return optionsFor(athlete.state, targetTimeSec, athlete.today)
}
const changed = ({ profile, goal }) => Object.keys({ ...profile, ...goal }).join()

test('a target within reach needs nothing', () => {
  expect(optionsAt(onboardedAthlete(), 1)).toEqual({ options: [], note: null })
})

test('more hours come first, then a later race and a nearer target, each the least that will do', () => {
  const athlete = onboardedAthlete({ profile: { weeklyHours: 5 } })
  const { options, note } = optionsAt(athlete, 0.975)
  expect(options.map(changed)).toEqual(['weeklyHours', 'raceDate', 'targetTimeSec'])
  expect([note, ...options.map(({ verdict }) => verdict)]).toEqual([
    null,
    'realistic',
    'realistic',
    'realistic',
  ])
  const fewer = { profile: { weeklyHours: options[0].profile.weeklyHours - 1 } }
  expect(whatIf(athlete.state, fewer, MONDAY).verdict).toBe('ambitious')
})

test('a short longest day is offered more room, and hours that the days cannot hold come with longer days', () => {
  const availability = { tue: 75, wed: 75, thu: 75, sat: 60, sun: 90 }
  const athlete = onboardedAthlete({ profile: { availability } })
  expect(optionsAt(athlete, 0.95).options.map(({ text }) => text)).toEqual([
    expect.stringMatching(/^Build up to \d+ hours a week instead of 6, with .* more on each training day$/),
    'Make room for 3 h 15 min on Sundays',
    expect.stringMatching(/^Race \d+ weeks later/),
  ])
})

test('where nothing would do, it says so and offers only a nearer target', () => {
  const { options, note } = optionsAt(onboardedAthlete(), 0.7)
  expect([options.map(changed), note]).toEqual([
    ['targetTimeSec'],
    expect.stringMatching(/^Neither.*realistic\.$/),
  ])
  const unready = onboardedAthlete({
    profile: { longestRunMin: 30 },
    goal: { raceDate: addDays(MONDAY, 20) },
  })
  expect(optionsAt(unready, 0.5)).toEqual({ options: [], note: expect.stringMatching(/shorter race/) })
})

test('no target is called out of reach where a faster one is offered a way', () => {
  const { state, today } = live(onboardedAthlete(), 70)
  const hasWay = Array.from({ length: 24 }, (_, step) => {
    const targetSec = Math.round(state.forecast.likelySec * (0.98 - 0.005 * step))
    return optionsFor(state, targetSec, today).note === null
  })
  expect(hasWay.map(Number).join('')).toMatch(/^1+0+$/)
})

test('a target that only its pins put out of reach is offered without them', () => {
  const athlete = triathlete('half_ironman')
  athlete.write('targetChanged', { targetTimeSec: 21_900, pinnedLegs: { run: 9300 } })
  expect(optionsFor(athlete.state, 21_900, MONDAY).options.at(-1).goal).toEqual({
    targetTimeSec: 21_900,
    pinnedLegs: {},
  })
})

test('every option brings what it promised, and its undo gives back the state before', () => {
  let tried = 0
  fc.assert(
    fc.property(
      anyAthlete,
      fc.integer({ min: 0, max: 24 }),
      fc.constantFrom(0.94, 0.97),
      (options, days, share) => {
        const athlete = live(onboardedAthlete(options), days, { does: 0.8 })
        const offered = optionsAt(athlete, share).options
        expect(offered.length).toBeLessThanOrEqual(3)
        for (const option of offered) {
          const { profile, goal, forecast, sessions } = athlete.state
          const ids = writesFor(option, goal.id).map(([type, payload]) => athlete.write(type, payload))
          expect([athlete.state.forecast.likelySec, athlete.state.goal.verdict]).toEqual([
            option.likelySec,
            option.verdict,
          ])
          for (const changeId of ids.reverse()) athlete.write('changeUndone', { changeId })
          expect(athlete.state).toMatchObject({
            profile,
            goal,
            sessions,
            forecast: { likelySec: forecast.likelySec },
          })
          tried++
        }
      },
    ),
    { seed: 15, numRuns: 25 },
  )
  expect(tried).toBeGreaterThan(25)
}, 120_000)

test('a few days off cost seconds, and weeks off before the race cost minutes', () => {
  const { state, today } = live(onboardedAthlete(), 70)
  const [days, weeks, toTheEnd] = [3, 14, 56].map(
    (count) => likelyAfterDaysOff(state, count, today) - state.forecast.likelySec,
  )
  expect([days >= 0 && days < 120, weeks > days, toTheEnd > 1800]).toEqual([true, true, true])
  expect(likelyAfterDaysOff(state, 80, today)).toBeNull()
})

test('no option asks for far more hours than the athlete really trains', () => {
  const mostHours = (athlete) => {
    const options = [0.97, 0.95, 0.93].flatMap((share) => optionsAt(athlete, share).options)
    return Math.max(0, ...options.map(({ profile }) => profile?.weeklyHours ?? 0))
  }
  expect(mostHours(onboardedAthlete({ profile: { weeklyHours: 5, currentWeeklyMin: 180 } }))).toBe(7)
  expect([1, 0].map((does) => mostHours(live(onboardedAthlete(), 17, { does })))).toEqual([10, 0])
})

test('race week offers a nearer target, and a later race only where finishing is in doubt', () => {
  const inRaceWeek = (longestRunMin) =>
    optionsAt(onboardedAthlete({ profile: { longestRunMin }, goal: { raceDate: addDays(MONDAY, 6) } }), 0.97)
  const { options, note } = inRaceWeek(190)
  expect([options.map(changed), note]).toEqual([['targetTimeSec'], expect.stringMatching(/^This close/)])
  expect(inRaceWeek(60).options.map(changed)).toEqual(['raceDate'])
})
