import fc from 'fast-check'
import { expect, test } from 'vitest'
import { addDays, daysBetween } from '../calendar'
import { measureSteps } from '../library'
import { onboardedAthlete } from '../testing'
import { anyAthlete } from '../testing/athletes'
import { sessionSteps } from '../workout'
import { inWeek, sumOf } from './history'
import { isNormalWeek } from './season'
import { betterWeek, briefOf, strayOfWeek } from './testing/shares'

/** Percent of main-set time in zones 3 and 4, and in zone 5, over the normal weeks of the base phase. */
function baseShares(athlete) {
  const measures = []
  for (let week = 0; week < 7; week++) {
    const { state } = athlete
    const { id, isDeload } = state.weeks.find(({ status }) => status === 'active')
    for (const session of state.sessions) {
      if (session.weekId === id && !isDeload && ['swim', 'bike', 'run'].includes(session.sport))
        measures.push(measureSteps(sessionSteps(state, session), session.sport, state.profile))
    }
    athlete.train(7)
  }
  const point = sumOf(measures, ({ totalSec, frameSec }) => totalSec - frameSec) / 100
  return [sumOf(measures, ({ midSec }) => midSec) / point, sumOf(measures, ({ highSec }) => highSec) / point]
}

const MODES = [
  ['pyramidal', 20, 5],
  ['polarized', 0, 20],
  ['linear', 10, 2],
  ['block', 6, 2],
]
const ATHLETES = [
  ['run', '10k', 4],
  ['run', 'marathon', 6],
  ['tri', 'olympic', 8],
]

test.each(MODES.flatMap((mode) => ATHLETES.map((athlete) => [...mode, ...athlete])))(
  'a %s base is within 5 points of %i and %i percent for a %s %s on %i hours',
  (planMode, midShare, highShare, sport, distance, weeklyHours) => {
    const profile = { planMode, sport, weeklyHours, ftpW: 220, cssSecPer100m: 110 }
    const [mid, high] = baseShares(onboardedAthlete({ profile, goal: { distance } }))
    expect(Math.abs(mid - midShare)).toBeLessThanOrEqual(5)
    expect(Math.abs(high - highShare)).toBeLessThanOrEqual(5)
    expect(Math.abs(mid + high - midShare - highShare)).toBeLessThanOrEqual(5)
  },
)

/**
 * Nothing excuses a week that is over a share. One that is under is excused when no exchange of one or two sessions
 * for others at the athlete's level brings it within 5 points and keeps every limit. The planner estimates
 * warm-ups, so it may miss a week on the very edge: one in a hundred, and none over by half a point.
 */
test('a normal week is within 5 points of its shares, unless the limits or the athlete’s days keep it under', () => {
  const counts = { weeks: 0, within: 0, missed: 0 }
  for (const options of fc.sample(anyAthlete, { seed: 20270110, numRuns: 30 })) {
    const athlete = onboardedAthlete(options)
    while (athlete.state.goal.status === 'active') {
      const brief = briefOf(athlete.state, athlete.today)
      if (isNormalWeek(brief) && brief.weekStart >= options.today) {
        const week = inWeek(athlete.state.sessions, brief.weekStart)
        const { over, under } = strayOfWeek(brief, week)
        expect(over, `${brief.weekStart} of ${JSON.stringify(options)}`).toBeLessThan(5.5)
        counts.weeks++
        if (over <= 5 && under <= 5) counts.within++
        else if (over > 5 || betterWeek(brief, week, 5)) counts.missed++
      }
      athlete.train(daysBetween(athlete.today, addDays(brief.weekStart, 7)))
    }
  }
  expect(counts.within).toBeGreaterThan(80)
  expect(counts.missed).toBeLessThanOrEqual(counts.weeks / 100)
})

test('the search that excuses a week does find a better one for a week stripped of a hard session', () => {
  const { state, today } = onboardedAthlete()
  const brief = briefOf(state, today)
  const week = inWeek(state.sessions, today).map((session) =>
    session.zone === 4 ? { ...session, templateId: 'run-easy-1' } : session,
  )
  expect(strayOfWeek(brief, week).under).toBeGreaterThan(5)
  expect(strayOfWeek(brief, betterWeek(brief, week, 5)).under).toBeLessThanOrEqual(5)
})
