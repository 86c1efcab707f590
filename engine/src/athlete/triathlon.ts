import { isEndurance, isTriathlon } from '../records'
import type { Activity, Day, Distance, OnboardedState } from '../records'

/** The distance of the race on a day: a tune-up, the goal, or the goal before. */
export function distanceRacedOn({ goal, progress, sessions }: OnboardedState, day: Day): Distance | null {
  const tuneUp = sessions.find(({ date, raceDistance }) => date === day && raceDistance)
  if (tuneUp?.raceDistance) return tuneUp.raceDistance
  return goal.raceDate === day
    ? goal.distance
    : progress.lastRace?.date === day
      ? progress.lastRace.distance
      : null
}

/** A watch records a triathlon as three activities, of which only the run finishes the race's session. */
export function isRaceLeg(state: OnboardedState, { date, sport }: Activity): boolean {
  const distance = distanceRacedOn(state, date)
  return distance !== null && isTriathlon(distance) && isEndurance(sport)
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
