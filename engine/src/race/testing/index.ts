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

/** A file's points every 25 m, with the height that `heightAt` gives for each. */
export function trackOf(metres, heightAt) {
  const distancesM = Array.from({ length: Math.round(metres / 25) + 1 }, (_, index) => index * 25)
  return { distancesM, heightsM: distancesM.map(heightAt) }
}

/** Level, but for one hill that rises evenly from `fromM` and falls as it rose. */
export const oneHill = (fromM, lengthM, riseM) => (at) =>
  100 + riseM * Math.max(0, 1 - Math.abs(at - fromM - lengthM) / lengthM)

/** Numbers from 0 to 1 that are the same on every run. */
export function seededRandom(seed) {
  let state = seed
  return () => {
    state = (state + 0x6d2b79f5) | 0
    const mixed = Math.imul(state ^ (state >>> 15), 1 | state)
    const again = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed
    return ((again ^ (again >>> 14)) >>> 0) / 2 ** 32
  }
}
