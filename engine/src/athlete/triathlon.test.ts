import { expect, test } from 'vitest'
import { addDays } from '../calendar'
import { importWorkout } from '../planning/reductions/testing'
import { MONDAY, onboardedAthlete } from '../testing'

test('a triathlon from a watch is one race: its legs are named, and its finish time is held against the target', () => {
  const raceDate = addDays(MONDAY, 6)
  const athlete = onboardedAthlete({
    profile: { sport: 'tri' },
    goal: { distance: 'half_ironman', raceDate, targetTimeSec: 21_600 },
  })
  athlete.goTo(raceDate)
  const leg = (sport, time, minutes, distanceM) =>
    importWorkout(athlete, raceDate, minutes, { sport, distanceM, start: `${raceDate}T${time}:00.000Z` })
  leg('swim', '00:00', 37, 1900)
  leg('bike', '00:42', 205, 90_000)
  leg('run', '04:10', 115, 21_000)

  const [swim, ride, run] = athlete.state.activities.map(({ id }) =>
    athlete.state.analyses.find(({ activityId }) => activityId === id),
  )
  for (const { worked } of [swim, ride]) expect(worked).toMatch(/leg of your race/)
  expect(ride.text).toBe('Ride. 3 h 25 min, 90 km, 26.3 km/h.')
  expect(run.text).toBe(
    'Race day: Half-distance triathlon. 6:05:00 from start to finish. The run: 1:55:00, 21 km, 5:29/km.',
  )
  expect(run.worked).toBe('You finished, 5:00 over your target of 6:00:00.')
})

test('a swim is told in the pool’s yards', () => {
  const athlete = onboardedAthlete({ profile: { sport: 'tri', pool: '25yd' }, goal: { distance: 'sprint' } })
  importWorkout(athlete, MONDAY, 5, { sport: 'swim', distanceM: 228.6 })
  expect(athlete.state.analyses[0].text).toMatch(/, 250 yd\.$/)
})
