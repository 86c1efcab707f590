import { describe, expect, test } from 'vitest'
import { addDays } from '../calendar'
import { findTemplate, measureSteps } from '../library'
import { MONDAY, onboardedAthlete } from '../testing'
import { sessionSteps } from '../workout'
import { isHard, suitedTemplates } from '.'
import { inWeek, sumOf } from './amounts'

const TRIATHLETE = { sport: 'tri' as const, ftpW: 220, cssSecPer100m: 110 }
const minutes = (sessions) => sumOf(sessions, ({ durationMin }) => durationMin)

/** The weeks of an athlete who does it all, each with its sessions and their templates. */
function live(options, count) {
  const athlete = onboardedAthlete(options)
  return Array.from({ length: count }, () => {
    const { state, today } = athlete
    const sessions = inWeek(state.sessions, today).map((session) => ({
      ...session,
      template: findTemplate(session.templateId),
    }))
    athlete.train(7)
    return { ...state.weeks.find(({ status }) => status === 'active'), state, sessions }
  })
}

const withRole = (week, role) => week.sessions.filter(({ template }) => template?.role === role)
const variety = (weeks) =>
  new Set(weeks.slice(0, 16).flatMap(({ sessions }) => sessions.map(({ templateId }) => templateId))).size

describe('a 6-hour marathoner', () => {
  const weeks = live({}, 22)
  const longRuns = weeks.map(({ sessions }) =>
    Math.max(0, ...sessions.map((each) => (each.isRace ? 0 : each.durationMin))),
  )

  test('meets at least 30 different sessions in 16 weeks', () => {
    expect(variety(weeks)).toBeGreaterThanOrEqual(30)
  })

  test('builds the long run by a tenth at most, to over two and a half hours', () => {
    expect(longRuns[0]).toBe(100)
    for (let week = 1; week < 20; week++) {
      expect(longRuns[week]).toBeLessThanOrEqual(
        Math.max(...longRuns.slice(Math.max(0, week - 4), week)) * 1.1,
      )
    }
    expect(Math.max(...longRuns)).toBeGreaterThan(150)
  })

  test('gets strength that varies and progresses', () => {
    const strength = weeks
      .slice(0, 12)
      .flatMap((week) => withRole(week, 'strength').map(({ template }) => template))
    expect(new Set(strength.map(({ id }) => id)).size).toBeGreaterThanOrEqual(8)
    expect(Math.max(...strength.map(({ level }) => level))).toBeGreaterThanOrEqual(strength[0].level + 2)
  })

  test('ends with an opener, the race, rest and a finished goal', () => {
    const [race, recovery, after] = weeks.slice(19)
    expect(withRole(race, 'opener')).toHaveLength(1)
    expect(race.sessions.filter(({ isRace }) => isRace)).toMatchObject([{ date: addDays(MONDAY, 139) }])
    expect(race.sessions.some(({ sport }) => sport === 'strength')).toBe(false)
    expect(recovery.sessions.every(({ date, zone }) => date > addDays(MONDAY, 144) && zone === 1)).toBe(true)
    expect([recovery.state.goal.status, after.state.goal.status, after.sessions]).toEqual([
      'active',
      'done',
      [],
    ])
  })

  test('sees in the draft the week that follows', () => {
    const prescribed = (sessions) => sessions.map(({ date, prescribed }) => [date, prescribed])
    for (const [index, { state, weekStart }] of weeks.slice(0, 6).entries()) {
      expect(prescribed(inWeek(state.sessions, addDays(weekStart, 7)))).toEqual(
        prescribed(weeks[index + 1].sessions),
      )
    }
  })
})

describe('an 11-hour half-distance triathlete', () => {
  const weeks = live({ profile: { ...TRIATHLETE, weeklyHours: 11 }, goal: { distance: 'half_ironman' } }, 17)

  test('meets at least 60 different sessions in 16 weeks', () => {
    expect(variety(weeks)).toBeGreaterThanOrEqual(60)
  })

  test('splits the hours about 17, 53 and 30 between swim, bike and run', () => {
    const all = weeks
      .flatMap(({ sessions }) => sessions)
      .filter(({ sport }) => ['swim', 'bike', 'run'].includes(sport))
    for (const [sport, share] of [
      ['swim', 0.17],
      ['bike', 0.53],
      ['run', 0.3],
    ]) {
      expect(
        Math.abs(minutes(all.filter((each) => each.sport === sport)) / minutes(all) - share),
      ).toBeLessThan(0.04)
    }
  })

  test('rides bricks from the build on', () => {
    const phases = weeks.filter((week) => withRole(week, 'offBike').length > 0).map(({ phase }) => phase)
    expect(phases.length).toBeGreaterThanOrEqual(3)
    expect(phases).not.toContain('base')
  })
})

test.each([
  ['polarized', 0, 20],
  ['linear', 10, 2],
  ['block', 6, 2],
])(
  'a %s base week is within five points of %d%% in zones 3 and 4 and %d%% in zone 5',
  (planMode, mid, high) => {
    for (const { state, sessions, isDeload } of live({ profile: { planMode } }, 7)) {
      if (isDeload) continue
      const measures = sessions
        .filter(({ sport }) => sport === 'run')
        .map((session) =>
          measureSteps(
            sessionSteps(state, session).filter(({ kind }) => kind !== 'cooldown'),
            'run',
            state.profile,
          ),
        )
      const percent = (part) => (100 * sumOf(measures, part)) / sumOf(measures, ({ totalSec }) => totalSec)
      expect(Math.abs(percent(({ midSec }) => midSec) - mid)).toBeLessThanOrEqual(5)
      expect(Math.abs(percent(({ highSec }) => highSec) - high)).toBeLessThanOrEqual(5)
    }
  },
)

describe('a novice', () => {
  test('with unknown fitness has a test by week three', () => {
    expect(live({ recentResult: null }, 3).flatMap((week) => withRole(week, 'test'))).toHaveLength(1)
  })
})

describe('levels', () => {
  const tempoLevel = ({ state, today }) =>
    suitedTemplates(state, today).find(({ family }) => family === 'run-tempo').level
  const doTempo = (athlete, rpe) => {
    const sessionId = athlete.write('sessionAdded', { templateId: 'run-tempo-3', date: athlete.today })
    athlete.write('sessionDone', { sessionId, durationMin: 50, rpe })
  }

  test('rise once a week after sessions done well', () => {
    const athlete = onboardedAthlete()
    doTempo(athlete, 6)
    doTempo(athlete, 6)
    expect(tempoLevel(athlete)).toBe(3)
    athlete.goTo(addDays(MONDAY, 7))
    expect(tempoLevel(athlete)).toBe(4)
  })

  test('drop one after two very hard sessions', () => {
    const athlete = onboardedAthlete()
    doTempo(athlete, 9)
    doTempo(athlete, 10)
    athlete.goTo(addDays(MONDAY, 7))
    expect(tempoLevel(athlete)).toBe(2)
  })

  test('drop one after sickness', () => {
    const athlete = onboardedAthlete()
    const episodeId = athlete.write('episodeStarted', { kind: 'sick', symptoms: [] })
    athlete.goTo(addDays(MONDAY, 3))
    athlete.write('episodeEnded', { episodeId })
    for (let day = 3; day < 15; day++) {
      athlete.write('checkedIn', { date: athlete.today, feeling: 'great' })
      athlete.train(1)
    }
    expect(tempoLevel(athlete)).toBe(2)
  })
})

test('a goal set the day after a marathon waits for the recovery', () => {
  const athlete = onboardedAthlete({ goal: { raceDate: addDays(MONDAY, 27) } })
  athlete.train(28)
  athlete.write('goalStarted', { type: 'race', distance: '10k', raceDate: addDays(athlete.today, 70) })
  const coming = athlete.state.sessions.filter(({ date }) => date >= athlete.today)
  expect(coming[0].date >= addDays(athlete.today, 5)).toBe(true)
  expect(coming.some(({ templateId }) => isHard(findTemplate(templateId), athlete.state.profile))).toBe(false)
})
