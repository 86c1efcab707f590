import { isTriathlon } from '../records'
import type { Activity, OnboardedState } from '../records'

/** A watch records a triathlon as three activities, of which only the run finishes the race's session. */
export function isRaceLeg({ goal, progress }: OnboardedState, { date, sport }: Activity): boolean {
  const race = goal.raceDate === date ? goal : progress.lastRace?.date === date ? progress.lastRace : null
  return race !== null && isTriathlon(race.distance) && ['swim', 'bike', 'run'].includes(sport)
}

/** From the start of the swim to the end of this run, transitions included. Null unless all three legs are on record. */
export function triathlonSeconds(state: OnboardedState, run: Activity): number | null {
  if (run.sport !== 'run' || !isRaceLeg(state, run)) return null
  // The longest, since a warm-up may have been recorded too.
  const [swim, ride] = (['swim', 'bike'] as const).map(
    (leg) =>
      state.activities
        .filter(({ date, sport, start }) => date === run.date && sport === leg && start < run.start)
        .sort((a, b) => b.durationSec - a.durationSec)[0],
  )
  return swim && ride
    ? Math.round((Date.parse(run.start) - Date.parse(swim.start)) / 1000 + run.durationSec)
    : null
}
