import { expect, test } from 'vitest'
import { measureSteps } from '../library'
import { onboardedAthlete } from '../testing'
import { sessionSteps } from '../workout'
import { sumOf } from './history'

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
