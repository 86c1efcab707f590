import { onboardedAthlete } from '../../testing'

/** A mid-pack triathlete: a 25:00 5K, 210 W, 1:55 per 100 m and clip-on bars. */
export function triathlete(distance, profile = {}) {
  return onboardedAthlete({
    profile: {
      sport: 'tri',
      weeklyHours: 9,
      ftpW: 210,
      cssSecPer100m: 115,
      bikeKind: 'clip_ons',
      ...profile,
    },
    goal: { distance },
  })
}

/** Imports a run done today, and gives its activity's id. */
export function recordRun(athlete, distanceM, durationSec, fields = {}) {
  const count = athlete.state.activities.filter(({ date }) => date === athlete.today).length
  const start = new Date(Date.parse(`${athlete.today}T00:00:00Z`) + count * 2 * 3_600_000).toISOString()
  const activity = { externalId: start, sport: 'run', start, date: athlete.today, avgHr: null }
  athlete.write('activitiesImported', { activities: [{ ...activity, distanceM, durationSec, ...fields }] })
  return athlete.state.activities.find(({ externalId }) => externalId === start).id
}
