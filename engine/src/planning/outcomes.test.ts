import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { addDays, weekdayOf } from '../calendar'
import { DISTANCES } from '../records'
import { MONDAY, onboardedAthlete } from '../testing'
import { preparationOf, weeksAhead, weekWarnings } from '.'
import { longestStretchMin } from './experience'
import { isQuality, limitFaults, seasonFaults, shortSports } from './testing/faults'
import { doing, isRun, longestOf, minutesOf, readyAthlete, seasonOf } from './testing/live'

const race = (distance, weeks) => ({ distance, raceDate: addDays(MONDAY, weeks * 7 - 1) })
const allOf = (weeks) => weeks.flatMap(({ sessions }) => sessions)
const shortfallOf = ([{ state }]) => preparationOf(state, state.asOf).shortfall
const median = (values) => values.sort((a, b) => a - b)[values.length >> 1]
const lateWeeks = (weeks) => weeks.filter(({ isNormal }) => isNormal).slice(-4)
const peakOf = (weeks) => Math.max(...lateWeeks(weeks).map(({ plannedMinutes }) => plannedMinutes))
const longestSession = (weeks) => Math.max(...allOf(weeks).map(({ durationMin }) => durationMin))

test.each(DISTANCES)(
  'random %s seasons reach the race, with every session done or four in five',
  (distance) => {
    const athletes = fc.sample(readyAthlete([distance]), { seed: DISTANCES.indexOf(distance), numRuns: 3 })
    const seasons = athletes.map((options, at) => {
      const [keen, busy, who] = [
        seasonOf(options),
        seasonOf(options, doing(0.8, at)),
        JSON.stringify(options),
      ]
      expect([...limitFaults(keen), ...seasonFaults(keen)], who).toEqual([])
      expect(limitFaults(busy), who).toEqual([])
      expect(shortfallOf(keen), who).toBeNull()
      expect(
        [...keen, ...busy].flatMap(({ state }) => weekWarnings(state, state.asOf)),
        who,
      ).toEqual([])
      return { keen, busy }
    })
    for (const figure of [peakOf, longestSession])
      expect(median(seasons.map(({ keen, busy }) => figure(busy) / figure(keen)))).toBeGreaterThanOrEqual(
        0.85,
      )
  },
)

test('a first marathoner on 4 hours runs for two and a half, and is told what is short', () => {
  const availability = { tue: 60, wed: 60, thu: 60, sat: 60, sun: 210 }
  const weeks = seasonOf({
    profile: { weeklyHours: 4, longestRunMin: 60, availability },
    goal: race('marathon', 18),
    recentResult: { distanceM: 5000, timeSec: 1740 },
  })
  expect(longestOf(allOf(weeks), 'run')).toBe(150)
  expect(shortfallOf(weeks)).toMatch(/reaches 2 h 30 min .* calls for 3 h 15 min .* at least 5 hours a week/)
})

test.each([
  ['weeks', {}, 8, /more weeks than are left/],
  ['days', { availability: { tue: 90, wed: 90, thu: 90, sun: 120 } }, 20, /a day with 3 h 15 min free/],
])('a marathon with too few %s says so', (cause, profile, weeks, words) => {
  const { state } = onboardedAthlete({ profile, goal: race('marathon', weeks) })
  expect(preparationOf(state, MONDAY)).toMatchObject({ cause, shortfall: expect.stringMatching(words) })
})

test('a half-distance triathlete on 9 hours reaches all three demands', () => {
  expect(
    shortSports(seasonOf({ profile: { sport: 'tri', weeklyHours: 9 }, goal: race('half_ironman', 20) })),
  ).toEqual([])
})

test.each([
  [12, 1150],
  [13, 1500],
])(
  'a full-distance triathlete on %d hours gets the runs that carry the long one, and no walks',
  (weeklyHours, timeSec) => {
    const availability = { tue: 120, wed: 120, thu: 120, fri: 120, sat: 390, sun: 210 }
    const weeks = seasonOf({
      profile: { sport: 'tri', weeklyHours, availability, ftpW: 210, cssSecPer100m: 95 },
      goal: race('full_ironman', 26),
      recentResult: { distanceM: 5000, timeSec },
    })
    expect([shortSports(weeks), allOf(weeks).filter(({ template }) => template.role === 'walk')]).toEqual([
      [],
      [],
    ])
  },
)

test('the cap holds for a triathlete who does only half of what is asked', () => {
  const does = doing(0.5)
  const options = { profile: { sport: 'tri', weeklyHours: 4 }, goal: race('sprint', 18) }
  const weeks = seasonOf(options, ({ isOptional }) => !isOptional && does())
  expect(limitFaults(weeks).filter((fault) => fault.startsWith('over'))).toEqual([])
})

test('a runner who skips only strength keeps the season', () => {
  const weeks = seasonOf({}, ({ sport }) => sport !== 'strength')
  expect([longestOf(allOf(weeks), 'run'), lateWeeks(weeks).at(-1).normalMinutes]).toEqual([195, 360])
})

test.each([4, 5])(
  'a marathoner on %d hours whose plan has shrunk is still asked to run twice a week',
  (weeklyHours) => {
    const availability = { tue: 60, wed: 60, thu: 60, sat: 60, sun: 210 }
    const weeks = seasonOf(
      { profile: { weeklyHours, longestRunMin: 60, availability } },
      ({ isOptional, date }) => !isOptional && weekdayOf(date) !== 'tue',
    )
    const shrunk = weeks.filter(({ normalMinutes }) => normalMinutes < weeklyHours * 60 * 0.8)
    const asked = shrunk.map(
      ({ sessions }) => sessions.filter((each) => isRun(each) && !each.isOptional).length,
    )
    expect([Math.min(...asked), limitFaults(weeks)]).toEqual([2, []])
  },
)

test('a season grows from what the athlete trains now, and its forecast is what comes', () => {
  const weeks = seasonOf({ profile: { currentWeeklyMin: 180 }, goal: race('half', 16) })
  expect(weeks.slice(0, 3).map(({ plannedMinutes }) => plannedMinutes)).toEqual([198, 217, 238])
  expect(peakOf(weeks)).toBe(360)
  const quality = [0, 2, 4, 6].map((at) =>
    weeks[at].sessions
      .filter(isQuality)
      .map(({ templateId }) => templateId)
      .join(),
  )
  expect(new Set(quality).size).toBe(4)
  const outline = (list) =>
    list.map(({ phase, sessions }) => [
      phase,
      longestSession([{ sessions: sessions.filter(({ isRace }) => !isRace) }]),
    ])
  expect(outline(weeksAhead(weeks[0].state, MONDAY))).toEqual(outline(weeks))
})

describe('from no training', () => {
  const beginner = (distance, weeks, profile) =>
    seasonOf({
      profile: { weeklyHours: 3, trainingMonths: 0, currentWeeklyMin: 0, ...profile },
      goal: race(distance, weeks),
      recentResult: null,
    })

  test('run-walk climbs to 30 minutes unbroken in ten weeks, and then the test comes', () => {
    const weeks = beginner('5k', 12)
    const stretches = weeks
      .slice(0, 10)
      .map(({ sessions, state }) =>
        Math.max(...sessions.filter(isRun).map(({ template }) => longestStretchMin(template, state.profile))),
      )
    expect(stretches).toEqual([1, 2, 5, 6, 10, 14, 18, 22, 26, 30])
    expect(minutesOf(weeks[0].sessions.filter(isRun))).toBeLessThanOrEqual(120)
    expect(allOf(weeks).find(({ isHard }) => isHard)).toMatchObject({
      template: { role: 'test' },
      weekId: weeks[10].id,
    })
  })

  test('race week has two runs, with a day between them', () => {
    const runs = beginner('5k', 10).at(-1).sessions.filter(isRun)
    expect(runs.map(({ date }) => weekdayOf(date))).toEqual(['wed', 'fri'])
  })

  test('a race that comes too soon is not measured against a minute of run-walk', () => {
    expect(shortfallOf(beginner('10k', 2))).toMatch(
      /^Your longest run without a walk stays under 20 min, where/,
    )
  })

  test.each([
    ['10k', 14, {}],
    ['marathon', 32, { weeklyHours: 5 }],
    ['olympic', 22, { weeklyHours: 5, sport: 'tri' }],
  ])('a %s is reached in %d weeks', (distance, count, profile) => {
    const weeks = beginner(distance, count, profile)
    expect([shortSports(weeks), limitFaults(weeks), shortfallOf(weeks)]).toEqual([[], [], null])
    expect(allOf(weeks.slice(0, 10)).filter(({ isHard }) => isHard)).toEqual([])
  })
})

test.each([3, 6])(
  'a weak swimmer on %d hours starts with easy swims of 800 m at most, twice a week',
  (weeklyHours) => {
    const weeks = seasonOf({
      profile: { sport: 'tri', weeklyHours, longestSwimM: 100 },
      goal: race('sprint', 14),
    })
    const swims = weeks
      .filter(({ isNormal }) => isNormal)
      .map(({ sessions }) => sessions.filter(({ sport }) => sport === 'swim'))
    expect(Math.min(...swims.map(({ length }) => length))).toBeGreaterThanOrEqual(2)
    expect(swims[0].filter(({ distanceM, zone }) => distanceM > 800 || zone > 2)).toEqual([])
    expect(shortSports(weeks)).toEqual([])
  },
)
