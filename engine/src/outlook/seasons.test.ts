import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { addDays, daysBetween } from '../calendar'
import { seededRandom } from '../race/testing'
import { onboardedAthlete } from '../testing'
import { anyAthlete } from '../testing/athletes'
import { outlookOf, paceOffers } from '.'
import { live } from './testing'

const TRIATHLETE = { sport: 'tri', weeklyHours: 9, ftpW: 210, cssSecPer100m: 115 }

/** Every week's outlook for an athlete whose target is a little under their first likely time. */
function season(options, habit) {
  const athlete = onboardedAthlete(options)
  athlete.write('targetChanged', { targetTimeSec: athlete.state.forecast.likelySec - 60 })
  const random = seededRandom(3)
  const weeks = Array.from({ length: 20 }, (_, week) => {
    live(athlete, week && 7, { ...habit, random })
    return { ...outlookOf(athlete.state, athlete.today), verdict: athlete.state.goal.verdict }
  })
  return { athlete, weeks, first: weeks[0], last: weeks.at(-1) }
}

describe.each([
  ['a marathoner', {}],
  ['a half-distance triathlete', { profile: TRIATHLETE, goal: { distance: 'half_ironman' } }],
])('%s', (_, options) => {
  const [everything, most, nothing] = [1, 0.8, 0].map((does) => season(options, { does }))
  const faster = season(options, { gainADay: 0.08 / 133, records: 'watch' })

  test('sees factors that add up in every week, and a point a week', () => {
    for (const { weeks, last } of [everything, most, nothing, faster]) {
      for (const { forecastSec, factors, likelySec } of weeks)
        expect(factors.reduce((sum, { sec }) => sum + sec, forecastSec)).toBe(likelySec)
      expect(last.history).toHaveLength(21)
      expect(JSON.stringify(weeks)).not.toMatch(/NaN|undefined|Infinity/)
    }
  })

  test('who does everything keeps the likely time and the verdict, and is prepared', () => {
    for (const week of everything.weeks) {
      expect(week).toMatchObject({
        verdict: 'realistic',
        forecastSec: everything.first.forecastSec,
        preparation: { isEnough: true },
      })
      expect(week.likelySec).toBeLessThanOrEqual(everything.first.likelySec)
    }
  })

  test('who does most loses a little, and is never written off', () => {
    expect(most.last.likelySec).toBeGreaterThan(everything.last.likelySec)
    for (const { likelySec, verdict } of most.weeks) {
      expect(likelySec / everything.last.likelySec).toBeLessThan(1.08)
      expect(verdict).not.toBe('unrealistic')
    }
  })

  test('who does nothing is told so, more each week, while the forecast stays', () => {
    const { weeks, first, last } = nothing
    weeks
      .slice(1)
      .forEach(({ likelySec }, week) => expect(likelySec).toBeGreaterThanOrEqual(weeks[week].likelySec))
    for (const week of weeks.slice(5))
      expect(week).toMatchObject({ verdict: 'unrealistic', preparation: { isEnough: false } })
    expect(last.factors.map(({ kind }) => kind)).toEqual(expect.arrayContaining(['timeOff', 'longest']))
    expect([last.forecastSec, last.likelySec / first.likelySec > 1.3]).toEqual([first.forecastSec, true])
  })

  test('who gets faster sees both times follow, and is offered new paces', () => {
    expect(faster.last.forecastSec / faster.first.forecastSec).toBeLessThan(0.99)
    expect(faster.last.likelySec).toBeLessThan(everything.last.likelySec)
    expect(
      [faster, everything].map(({ athlete }) =>
        paceOffers(athlete.state).some(({ sport }) => sport === 'run'),
      ),
    ).toEqual([true, false])
  })
})

test('no session done and no day passed worsens the likely time of an athlete who does what the plan asks', () => {
  fc.assert(
    fc.property(
      anyAthlete,
      fc.constantFrom('minutes', 'distance'),
      fc.constantFrom(null, 120, 600),
      (options, records, currentWeeklyMin) => {
        const athlete = onboardedAthlete({ ...options, profile: { ...options.profile, currentWeeklyMin } })
        let { likelySec } = athlete.state.forecast
        const afterEach = () => {
          expect(athlete.state.forecast.likelySec).toBeLessThanOrEqual(likelySec)
          likelySec = athlete.state.forecast.likelySec
        }
        // Without a result, the first recorded run is one.
        live(athlete, daysBetween(athlete.today, options.goal.raceDate), {
          records: options.recentResult ? records : 'minutes',
          afterEach,
        })
      },
    ),
    { seed: 15, numRuns: 12 },
  )
}, 120_000)

test('nothing is kept for weeks without training, or for a return from sickness that drags on', () => {
  const idle = live(onboardedAthlete(), 28, { does: 0 })
  const returning = live(onboardedAthlete(), 7)
  const before = returning.state.forecast.likelySec
  const episodeId = returning.write('episodeStarted', { kind: 'sick' })
  live(returning, 5).write('episodeEnded', { episodeId, availableMinutes: 60 })
  live(returning, 56)
  expect([idle, returning].map(({ state }) => state.forecast.keptSec)).toEqual([0, 0])
  expect(returning.state.forecast.likelySec).toBeGreaterThan(before + 120)
})

test('the factors add up to the stored likely time on each day of a sickness', () => {
  const athlete = live(onboardedAthlete(), 30)
  athlete.write('episodeStarted', { kind: 'sick' })
  for (const days of [1, 3, 1, 9]) {
    athlete.goTo(addDays(athlete.today, days))
    expect(outlookOf(athlete.state, athlete.today).likelySec).toBe(athlete.state.forecast.likelySec)
  }
})

test('nothing is kept for a restart that comes before the next session is due', () => {
  const athlete = onboardedAthlete({ profile: { availability: { tue: 90, sun: 210 } } })
  live(live(athlete, 30), 11, { does: 0 })
  expect(athlete.state.weeks.find(({ status }) => status === 'active').restartShare).toBe(0.7)
  expect(athlete.state.forecast.keptSec).toBeLessThan(60)
})

test('an athlete whose missed sessions stall the weeks is not said to be heading for larger ones', () => {
  const athlete = onboardedAthlete({ profile: { weeklyHours: 8, currentWeeklyMin: 180 } })
  const volume = () => outlookOf(athlete.state, athlete.today).factors[0].text
  expect(volume()).toContain('The plan comes to')
  live(athlete, 42, { does: 0.6 })
  const [now, ahead = now] = volume().match(/\d+(?= km)/g)
  expect(ahead / now).toBeLessThan(1.3)
})
