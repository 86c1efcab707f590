import { expect, test } from 'vitest'
import { addDays } from '../calendar'
import { targetHistory, undoOf } from '../race'
import { triathlete } from '../race/testing'
import { MONDAY, onboardedAthlete } from '../testing'

test('a target at 60% of the forecast is saved, and leaves the forecast and the volume alone', () => {
  const athlete = onboardedAthlete()
  const { forecast, weeks, sessions } = athlete.state
  athlete.write('targetChanged', { targetTimeSec: 8632 })
  expect(athlete.state.goal).toMatchObject({ targetTimeSec: 8632, verdict: 'unrealistic' })
  expect(athlete.state).toMatchObject({ forecast, weeks, sessions })
})

test.each([
  [0, /more than zero/],
  [-5, /more than zero/],
  ['fast', /time in seconds/],
  [48 * 3600 + 1, /48 hours/],
])('a target of %s is refused, and the old one stays', (targetTimeSec, cause) => {
  const athlete = onboardedAthlete({ goal: { targetTimeSec: 14_400 } })
  expect(() => athlete.write('targetChanged', { targetTimeSec })).toThrow(cause)
  expect(athlete.state.goal.targetTimeSec).toBe(14_400)
})

test('the history says from where, skips a repeat, and undo brings back a cleared target with its pins', () => {
  const athlete = triathlete('olympic')
  athlete.write('targetChanged', { targetTimeSec: 10_000, pinnedLegs: { swim: 1800 } })
  athlete.write('targetChanged', { targetTimeSec: 9900, source: 'chat' })
  athlete.write('targetChanged', { targetTimeSec: 9900 })
  athlete.write('targetChanged', { targetTimeSec: null })
  expect(athlete.state.goal).toMatchObject({ targetTimeSec: null, verdict: null })
  athlete.write('targetChanged', undoOf(athlete.state))
  expect(athlete.state.goal).toMatchObject({ targetTimeSec: 9900, pinnedLegs: { swim: 1800 } })
  expect(targetHistory(athlete.state).map(({ toSec, source }) => [toSec, source])).toEqual([
    [9900, 'undo'],
    [null, 'race_control'],
    [9900, 'chat'],
    [10_000, 'race_control'],
  ])
})

test('each undo goes one change further back, and never brings back an undone target', () => {
  const athlete = onboardedAthlete({ goal: { targetTimeSec: 15_000 } })
  const undo = () => {
    athlete.write('targetChanged', undoOf(athlete.state))
    return athlete.state.goal.targetTimeSec
  }
  for (const targetTimeSec of [14_800, 14_600]) athlete.write('targetChanged', { targetTimeSec })
  expect(undo()).toBe(14_800)
  athlete.write('targetChanged', { targetTimeSec: 14_700 })
  expect([undo(), undo()]).toEqual([14_800, 15_000])
  expect(undoOf(athlete.state)).toBeNull()
})

test('the history is bounded', () => {
  const athlete = onboardedAthlete()
  for (let count = 0; count < 40; count++) athlete.write('targetChanged', { targetTimeSec: 14_000 + count })
  expect(athlete.state.targetChanges).toHaveLength(30)
})

test('the change made last wins, whichever arrives first', () => {
  const athlete = onboardedAthlete()
  athlete.goTo(addDays(MONDAY, 1))
  athlete.write('targetChanged', { targetTimeSec: 14_000, source: 'chat' }, { at: `${MONDAY}T12:00:00.000Z` })
  athlete.write('targetChanged', { targetTimeSec: 15_000 }, { at: `${MONDAY}T11:00:00.000Z` })
  expect(athlete.state.goal.targetTimeSec).toBe(14_000)
  athlete.write('targetChanged', { targetTimeSec: 16_000 }, { at: `${MONDAY}T13:00:00.000Z` })
  expect(athlete.state.goal.targetTimeSec).toBe(16_000)
})

test('a target for the previous goal never lands on the new one', () => {
  const athlete = onboardedAthlete()
  const goalId = athlete.state.goal.id
  athlete.write('goalStarted', { type: 'race', distance: '5k', raceDate: addDays(MONDAY, 60) })
  expect(() => athlete.write('targetChanged', { targetTimeSec: 14_000, goalId })).toThrow(/previous goal/)
})

test('pins that leave no room are refused, and dropped by a change that does not mention them', () => {
  const athlete = triathlete('olympic')
  const pin = (pinnedLegs) => athlete.write('targetChanged', { targetTimeSec: 10_000, pinnedLegs })
  expect(() => pin({ bike: 9800 })).toThrow(/leaves too little/)
  expect(() => pin({ swim: 1800, bike: 4500, run: 3000 })).toThrow(/two legs at most/)
  pin({ bike: 9000 })
  athlete.write('targetChanged', { targetTimeSec: 9000 })
  expect(athlete.state.goal.pinnedLegs).toEqual({})
})
