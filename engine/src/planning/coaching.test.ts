import { describe, expect, test } from 'vitest'
import { addDays, mondayOf } from '../calendar'
import { findTemplate } from '../library'
import { MONDAY, onboardedAthlete } from '../testing'
import { isHard, suitedTemplates, weekReason, weekWarnings } from '.'
import { inWeek } from './amounts'

const WEEKDAY_HOURS = { mon: 60, tue: 60, wed: 60, thu: 60, fri: 60, sun: 180 }
const beginner = (profile = {}, goal = {}) =>
  onboardedAthlete({
    profile: { weeklyHours: 3, availability: { mon: 45, wed: 45, fri: 45, sun: 60 }, ...profile },
    goal: { distance: '10k', raceDate: addDays(MONDAY, 97), ...goal },
    recentResult: null,
  })

const thisWeek = ({ state, today }) => inWeek(state.sessions, mondayOf(today))
const roleOf = ({ templateId }) => findTemplate(templateId)?.role
const hardOf = (athlete, sessions = thisWeek(athlete)) =>
  sessions.filter(({ templateId }) => isHard(findTemplate(templateId), athlete.state.profile))
const reasonNow = ({ state }) =>
  weekReason(
    state,
    state.weeks.find(({ status }) => status === 'active'),
  )

function weeksOf(athlete, count) {
  return Array.from({ length: count }, () => {
    const sessions = thisWeek(athlete)
    athlete.train(7)
    return sessions
  })
}

describe('a runner with no result', () => {
  test('starts with run-walk after under six months of training', () => {
    const runs = thisWeek(beginner({ trainingMonths: 3 })).filter(
      ({ zone, sport }) => sport === 'run' && zone > 1,
    )
    expect(runs.map(roleOf)).toEqual(['intro', 'intro', 'intro'])
  })

  test('is offered no unbroken run while on run-walk, and is warned on choosing one', () => {
    const athlete = beginner({ trainingMonths: 3 })
    const suited = suitedTemplates(athlete.state, MONDAY).filter(({ sport }) => sport === 'run')
    expect(suited.map(({ role }) => role).sort()).toEqual(['intro', 'intro', 'walk'])
    const sessionId = athlete.sessionsOn(MONDAY)[0].id
    athlete.write('sessionSwapped', { sessionId, templateId: 'run-easy-1', durationMin: 40 })
    expect(weekWarnings(athlete.state, MONDAY)).toContainEqual(
      expect.stringMatching(/big step from run-walk/),
    )
  })

  test.each([{}, { longestRunMin: 22 }])('runs nothing hard in the first week, stating %o', (profile) => {
    expect(hardOf(beginner(profile))).toEqual([])
  })

  test('is tested by week three in place of the long run, where no other day is long enough', () => {
    const athlete = beginner({ trainingMonths: 18, availability: { tue: 35, wed: 35, thu: 35, sun: 90 } })
    const tests = weeksOf(athlete, 3)
      .flat()
      .filter((session) => roleOf(session) === 'test')
    expect(tests.map(({ date }) => date)).toEqual([addDays(MONDAY, 13)])
  })

  test.each([83, 89, 90, 96, 97, 103])(
    'tests before any goal pace, and well clear of a race on day %d',
    (days) => {
      const raceDate = addDays(MONDAY, days)
      const sessions = weeksOf(beginner({ trainingMonths: 3 }, { distance: '5k', raceDate }), 15).flat()
      const tests = sessions.filter((session) => roleOf(session) === 'test')
      expect(tests.filter(({ date }) => date > addDays(raceDate, -9))).toEqual([])
      if (days === 103)
        expect(tests[0].date < sessions.find((each) => roleOf(each) === 'goalPace').date).toBe(true)
    },
  )
})

test.each([
  ['half', 4, 100],
  ['half', 5, 105],
  ['10k', 3, 70],
])('the long run for a %s on %d hours grows to %d minutes or more', (distance, weeklyHours, least) => {
  const athlete = onboardedAthlete({
    profile: { weeklyHours, availability: WEEKDAY_HOURS },
    goal: { distance, raceDate: addDays(MONDAY, 111) },
  })
  const training = weeksOf(athlete, 15).flat()
  expect(Math.max(...training.map(({ durationMin }) => durationMin))).toBeGreaterThanOrEqual(least)
})

test('a marathoner runs hills once a week at most, and never three brisk days in a row', () => {
  for (const sessions of weeksOf(onboardedAthlete({ profile: { availability: WEEKDAY_HOURS } }), 16)) {
    expect(sessions.filter(({ templateId }) => /hill|climb/.test(templateId)).length).toBeLessThanOrEqual(1)
    const brisk = sessions
      .filter((each) => ['quality', 'goalPace'].includes(roleOf(each)))
      .map(({ date }) => date)
    expect(brisk.filter((day) => brisk.includes(addDays(day, 1)) && brisk.includes(addDays(day, 2)))).toEqual(
      [],
    )
  }
})

test.each([
  [3, { tue: 60, thu: 60, sun: 60 }],
  [4, { tue: 45, wed: 45, thu: 45, sat: 45, sun: 60 }],
  [3, { mon: 30, tue: 30, wed: 30, thu: 30, sun: 60 }],
  [6, { mon: 60, tue: 60, wed: 60, thu: 60, sat: 60, sun: 60 }],
])(
  'a runner whose %d hours fill %o has strength work in every normal week, a test’s apart',
  (weeklyHours, availability) => {
    const athlete = onboardedAthlete({
      profile: { weeklyHours, availability, deloadEvery: 6 },
      goal: { distance: '10k' },
    })
    const weeks = weeksOf(athlete, 17).filter(
      (week, index) => index % 6 !== 5 && !week.some((each) => roleOf(each) === 'test'),
    )
    expect(
      weeks.filter((week) => !week.some(({ sport }) => sport === 'strength')).map(([{ date }]) => date),
    ).toEqual([])
  },
)

describe('a fast runner', () => {
  const fast = (distance, weeklyHours, availability, planMode) =>
    weeksOf(
      onboardedAthlete({
        profile: { weeklyHours, availability, planMode, trainingMonths: 60, longestRunMin: 120 },
        goal: { distance, raceDate: addDays(MONDAY, 111) },
        recentResult: { distanceM: 5000, timeSec: 1080 },
      }),
      15,
    )
  const marathon = fast(
    'marathon',
    11,
    { ...WEEKDAY_HOURS, tue: 120, thu: 120, sat: 120, sun: 200 },
    'polarized',
  )

  test('never trains for as long as their 2:53 marathon takes', () => {
    expect(Math.max(...marathon.flat().map(({ durationMin }) => durationMin))).toBe(160)
  })

  test('meets no family of hard work twice in a week', () => {
    for (const week of marathon) {
      const families = week
        .filter((each) => roleOf(each) === 'quality')
        .map(({ templateId }) => findTemplate(templateId).family)
      expect(families).toEqual([...new Set(families)])
    }
  })

  test('is not sent on walks while their days have room to run', () => {
    const weeks = fast('5k', 6, { ...WEEKDAY_HOURS, tue: 75, thu: 75, sat: 90 }, 'linear')
    expect(weeks.flat().filter((each) => roleOf(each) === 'walk')).toEqual([])
  })
})

test('a first marathon’s long run grows by its full tenth, from 40 minutes to 115 in 15 weeks', () => {
  const athlete = beginner(
    { weeklyHours: 5, trainingMonths: 12, availability: WEEKDAY_HOURS },
    { distance: 'marathon', raceDate: addDays(MONDAY, 125) },
  )
  const runs = weeksOf(athlete, 15)
    .flat()
    .filter((each) => roleOf(each) !== 'walk')
  expect(Math.max(...runs.map(({ durationMin }) => durationMin))).toBe(115)
})

describe('nothing is hard', () => {
  test('in a novice’s week after one with no running, or anyone’s after two', () => {
    for (const [athlete, days] of [
      [beginner(), 7],
      [onboardedAthlete(), 14],
    ]) {
      athlete.train(28)
      athlete.goTo(addDays(athlete.today, days))
      expect(hardOf(athlete)).toEqual([])
      expect(reasonNow(athlete)).toMatch(/no training/)
      athlete.train(14)
      expect(
        hardOf(
          athlete,
          athlete.state.sessions.filter(({ date }) => date >= addDays(athlete.today, -7)),
        ),
      ).not.toEqual([])
    }
  })

  test('in the week in which a return to training ends', () => {
    const athlete = onboardedAthlete()
    athlete.train(30)
    const episodeId = athlete.write('episodeStarted', { kind: 'sick', symptoms: [] })
    athlete.goTo(addDays(MONDAY, 35))
    expect(reasonNow(athlete)).toBe('Your plan is paused until your return to training begins.')
    athlete.write('episodeEnded', { episodeId })
    for (let day = 0; day < 9; day++) {
      athlete.write('checkedIn', { date: athlete.today, feeling: 'great' })
      athlete.train(1)
    }
    expect(athlete.state.episodes[0].recoveredOn).not.toBeNull()
    const longestOf = (sessions) => Math.max(...sessions.map(({ durationMin }) => durationMin))
    const done = athlete.state.sessions.filter(({ status }) => status === 'done')
    expect(longestOf(thisWeek(athlete))).toBeLessThanOrEqual(longestOf(done) * 0.8)
    expect(thisWeek(athlete).filter(({ sport, zone }) => sport === 'run' && zone > 2 && zone < 5)).toEqual([])
    expect(hardOf(athlete)).toEqual([])
  })

  test('for eight days after a half marathon run as a tune-up', () => {
    const athlete = onboardedAthlete()
    athlete.train(62)
    athlete.write('resultAdded', { distanceM: 21_097.5, timeSec: 6600 })
    athlete.train(1)
    expect(hardOf(athlete)).toEqual([])
    athlete.train(7)
    expect(hardOf(athlete)).not.toEqual([])
  })
})

describe('a week’s sentence', () => {
  test('names what has changed its size', () => {
    const athlete = onboardedAthlete()
    athlete.write('travelMarked', { date: addDays(MONDAY, 6) })
    athlete.write('dayOffTaken', { date: MONDAY })
    expect(reasonNow(athlete)).toBe('A full week at your 6 hours. Adjusted since for time off and travel.')
  })

  test('speaks of nothing optional once a pause has taken it', () => {
    const athlete = onboardedAthlete()
    athlete.train(8, ({ date, isOptional }) => !isOptional && date > addDays(MONDAY, 1))
    athlete.train(1, ({ isOptional }) => !isOptional)
    expect(reasonNow(athlete)).toMatch(/and the rest is optional\.$/)
    athlete.write('episodeStarted', { kind: 'sick' })
    expect(reasonNow(athlete)).toMatch(/10% more than that\. Adjusted since for the pause\.$/)
  })

  test('says why a deload asks for less than it offers', () => {
    const athlete = onboardedAthlete()
    athlete.train(14)
    athlete.goTo(addDays(MONDAY, 21))
    expect(reasonNow(athlete)).toMatch(
      /^A deload at 60% of a normal week; you recorded no training .* optional/,
    )
  })
})

test.each([
  [1200, 40, ['run-test-1']],
  [1200, 30, []],
  [1500, 40, []],
])(
  'a 5K in %i seconds is tested again on days of %i minutes only if the trial fits',
  (timeSec, most, ids) => {
    const availability = { mon: most, tue: most, wed: most, thu: most, sat: most, sun: most }
    const athlete = onboardedAthlete({
      profile: { weeklyHours: 4, availability },
      goal: { distance: '10k' },
      recentResult: { distanceM: 5000, timeSec },
    })
    const tests = new Set()
    for (let week = 0; week < 16; week++) {
      athlete.train(7)
      for (const { templateId } of athlete.state.sessions)
        if (templateId.startsWith('run-test')) tests.add(templateId)
    }
    expect([...tests]).toEqual(ids)
  },
)
