import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { addDays, daysBetween } from '../calendar'
import { seasonOf } from '../planning'
import { assessTarget } from '../race'
import { recordRun, seededRandom } from '../race/testing'
import { MONDAY, onboardedAthlete } from '../testing'
import { anyAthlete } from '../testing/athletes'
import { outlookOf, paceOffers } from '.'
import { buildUpOf } from './buildUp'
import { live } from './testing'
import { raceVolume } from './volume'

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

test.each([0.4, 0.5, 0.6])(
  'doing %d of each session stalls the weeks, about where it was foretold',
  (lasts) => {
    const athlete = onboardedAthlete({ profile: { weeklyHours: 8, currentWeeklyMin: 180 } })
    const heading = ({ state, today }) => raceVolume(buildUpOf(state, today, seasonOf(state, today)))
    expect(outlookOf(athlete.state, athlete.today).factors[0].text).toContain('The plan comes to')
    const foretold = heading(live(athlete, 56, { lasts }))
    const reached = heading(live(athlete, 63, { lasts }))
    expect(Math.abs(foretold / reached - 1)).toBeLessThan(0.3)
  },
)

test('a cold early in the season never marks the preparation down, or counts as a normal week', () => {
  const athlete = live(onboardedAthlete({ profile: { longestRunMin: 90 } }), 16)
  const afterEach = () => expect(outlookOf(athlete.state, athlete.today).preparation.warning).toBeNull()
  const episodeId = athlete.write('episodeStarted', { kind: 'sick' })
  live(athlete, 6, { afterEach }).write('episodeEnded', { episodeId, availableMinutes: 60 })
  for (let day = 0; day < 13; day++) {
    athlete.write('checkedIn', { date: athlete.today, feeling: 'ok' })
    live(athlete, 1, { afterEach })
  }
  expect(outlookOf(athlete.state, athlete.today).factors[0].text).toMatch(/^5\d km a week in your recent/)
})

test('race week holds the forecast and the preparation still, and promises nothing from training', () => {
  const athlete = onboardedAthlete({
    profile: { weeklyHours: 3 },
    goal: { distance: 'half', raceDate: addDays(MONDAY, 91) },
  })
  recordRun(athlete, 5000, 1400)
  const habit = { gainADay: 0.0005, records: 'watch' } as const
  live(athlete, 85, habit)
  const { predictedSec, likelySec } = athlete.state.forecast
  const afterEach = () =>
    expect(outlookOf(athlete.state, athlete.today)).toMatchObject({
      forecastSec: predictedSec,
      preparation: { isEnough: false },
    })
  live(athlete, 6, { ...habit, afterEach })
  const reasonAt = (share) => assessTarget(athlete.state, Math.round(likelySec * share), athlete.today).reason
  expect(reasonAt(1)).toContain('Fresh legs')
  expect(reasonAt(0.97)).toContain('too late to gain fitness')
})
