import { expect, it } from 'vitest'
import { doubtsAbout } from './doubts'
import { athleteWith, day, recording } from './testing'

function asking() {
  const { athlete, ids } = athleteWith([
    ['run-easy-1', 6, 45],
    ['run-easy-1', 17, 45],
  ])
  return { athlete, ids, doubts: (type, payload) => doubtsAbout(athlete.state, type, payload, athlete.clock) }
}

it.each([
  [{ distanceM: 7000 }, []],
  [{ durationMin: 80 }, []],
  [{ distanceM: 14_000 }, ['It would move your forecast from 3:59:47 to 2:24:55.']],
  [{ durationMin: 450 }, ['That is 7 h 30 min, for a session of 45 min.']],
  [{ durationMin: 4 }, ['That is 4 min, for a session of 45 min.']],
  [{ distanceM: 70_000 }, [expect.stringContaining('faster than the world best')]],
  [{ rpe: 11 }, []],
])('Mark done with %o', (fields, expected) => {
  const { ids, doubts } = asking()
  expect(doubts('sessionDone', { sessionId: ids[0], durationMin: 45, rpe: 4, ...fields })).toEqual(expected)
})

it('asks before a session to come is saved onto today', () => {
  const { ids, doubts } = asking()
  expect(doubts('sessionDone', { sessionId: ids[1], durationMin: 45, rpe: 4 })).toEqual([
    'This session is planned for Thu 21 Jan, and would be saved as done today.',
  ])
})

it('asks about a logged workout that is very long, or like one on record', () => {
  const { athlete, doubts } = asking()
  athlete.write('activitiesImported', { activities: [recording(2, '06:00', 62, { sport: 'bike' })] })
  const ride = { sport: 'bike', date: day(2), durationMin: 60, rpe: 4 }
  expect(doubts('activityLogged', ride)).toEqual([
    'Wed 6 Jan already has a workout like it: Ride, 1 h 2 min.',
  ])
  expect(doubts('activityLogged', { ...ride, durationMin: 600 })).toEqual(['10 h is a very long workout.'])
  expect(doubts('activityLogged', { ...ride, date: day(3) })).toEqual([])
})

it('asks about a correction that makes a new best, and not about the one that mends it', () => {
  const { athlete, ids, doubts } = asking()
  const activityId = athlete.write('sessionDone', { sessionId: ids[0], durationMin: 45, rpe: 4 })
  expect(doubts('activityCorrected', { activityId, distanceM: 14_000 })).toHaveLength(1)
  athlete.write('activityCorrected', { activityId, distanceM: 14_000 })
  expect(doubts('activityCorrected', { activityId, rpe: 5 })).toEqual([])
  expect(doubts('activityCorrected', { activityId, distanceM: 7000 })).toEqual([])
})

it('asks about a typed result that moves the forecast by over 3%', () => {
  const { doubts } = asking()
  expect(doubts('resultAdded', { distanceM: 5000, timeSec: 1480 })).toEqual([])
  expect(doubts('resultAdded', { distanceM: 5000, timeSec: 1800 })).toHaveLength(1)
})
