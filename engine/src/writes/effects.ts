import { ACTIVITY_NAMES } from '../athlete'
import { formatDay, WEEKDAY_NAMES } from '../calendar'
import { planChanges } from '../planning'
import { LEG_NAMES, runLengthName, SPORT_LEGS } from '../race'
import { DISTANCE_NAMES, EQUIPMENT_NAMES, WEEKDAYS } from '../records'
import type { OnboardedState } from '../records'
import {
  formatDistance,
  formatElevation,
  formatMinutes,
  formatPace,
  formatSwimPace,
  formatTemperature,
  formatTime,
  formatWeight,
} from '../units'

type Facts = Record<string, string | false | 0 | null | undefined>

function settings({ profile }: OnboardedState): Facts {
  const { units, pool, thresholdPaceSecPerKm: pace, cssSecPer100m: css, longRunDay, longRideDay } = profile
  const weekly = profile.fixedSessions.map(
    ({ name, weekday, durationMin, isHard }) =>
      `${name} on ${WEEKDAY_NAMES[weekday]} (${formatMinutes(durationMin)}, ${isHard ? 'hard' : 'easy'})`,
  )
  const days = WEEKDAYS.map((day) => [day, profile.availability[day]] as const)
  return {
    'Weekly hours': `${profile.weeklyHours} h`,
    ...Object.fromEntries(
      days.map(([day, free]) => [`Time on ${WEEKDAY_NAMES[day]}s`, free && formatMinutes(free)]),
    ),
    'Long-run day': longRunDay && WEEKDAY_NAMES[longRunDay],
    'Long-ride day': longRideDay && WEEKDAY_NAMES[longRideDay],
    'Weekly sessions': weekly.join(', '),
    'Strength training': profile.strength ? 'on' : 'off',
    'Plan mode': profile.planMode,
    Deload: `every ${profile.deloadEvery} weeks`,
    'Threshold pace': pace && formatPace(pace, units),
    FTP: profile.ftpW && `${profile.ftpW} W`,
    CSS: css && formatSwimPace(css, pool),
    'Threshold heart rate': profile.thresholdHr?.toString(),
    'Maximum heart rate': profile.maxHr?.toString(),
    Weight: profile.weightKg && formatWeight(profile.weightKg, units),
    Units: units === 'metric' ? 'kilometres' : 'miles',
    Pool: profile.sport === 'tri' && pool.replace(/\d+/, '$& '),
    Bike: profile.bikeKind?.replace('_', '-'),
    Equipment: profile.equipment.map((item) => EQUIPMENT_NAMES[item]).join(', '),
  }
}

function race({ goal, forecast, profile: { units } }: OnboardedState): Facts {
  const pins = SPORT_LEGS.map((leg) => [leg, goal.pinnedLegs[leg]] as const)
  return {
    Goal: goal.type === 'race' ? DISTANCE_NAMES[goal.distance] : 'off-season',
    'Race name': goal.courseName,
    'Race date': goal.raceDate && formatDay(goal.raceDate),
    Target: goal.targetTimeSec && formatTime(goal.targetTimeSec),
    ...Object.fromEntries(pins.map(([leg, sec]) => [`${LEG_NAMES[leg]} pinned`, sec && formatTime(sec)])),
    Climb: goal.courseElevationM !== null && formatElevation(goal.courseElevationM, units),
    'Race-day temperature': goal.expectedTempC !== null && formatTemperature(goal.expectedTempC, units),
    Forecast: forecast && formatTime(forecast.predictedSec),
  }
}

/** The records that the athlete makes, each in a few words. */
function records(state: OnboardedState, { units }: OnboardedState['profile']): string[] {
  const workouts = state.activities.map(({ sport, date, durationSec, distanceM, rpe }) => {
    const figures = [
      formatMinutes(durationSec / 60),
      distanceM && formatDistance(distanceM, units),
      rpe && `effort ${rpe}`,
    ]
    return `${ACTIVITY_NAMES[sport]} done on ${formatDay(date)} (${figures.filter(Boolean).join(', ')})`
  })
  const results = state.efforts.filter(({ source }) => source !== 'run')
  return [
    ...state.daysOff.map(({ date }) => `Day off on ${formatDay(date)}`),
    ...state.travelDays.map(({ date }) => `Travel on ${formatDay(date)}`),
    ...state.checkins.map(
      ({ date, feeling, readiness }) => `Check-in on ${formatDay(date)} (${feeling}, readiness ${readiness})`,
    ),
    ...state.episodes.flatMap(({ kind, start, end, symptoms }) => [
      `Pause from ${formatDay(start)} (${[kind, ...symptoms].join(', ').toLowerCase()})`,
      ...(end ? [`Return to training from ${formatDay(end)}`] : []),
    ]),
    ...results.map(
      ({ distanceM, timeSec, date }) =>
        `Result on ${formatDay(date)} (${runLengthName(distanceM, units)} in ${formatTime(timeSec)})`,
    ),
    ...workouts,
    ...state.sessions.flatMap(({ name, date, status }) =>
      status === 'skipped' ? `${name} skipped on ${formatDay(date)}` : [],
    ),
  ]
}

/** What `these` has more of than `those`. */
function surplus(these: string[], those: string[]): string[] {
  const left = [...those]
  return these.filter((line) => !left.includes(line) || left.splice(left.indexOf(line), 1).length === 0)
}

/** The athlete's settings, a line each. */
export function settingsOf(state: OnboardedState): string[] {
  return Object.entries(settings(state)).flatMap(([name, value]) => (value ? `${name}: ${value}` : []))
}

/** Everything that the athlete would see differ between two states, a sentence each. */
export function effectsOf(before: OnboardedState, after: OnboardedState): string[] {
  // A change of units changes no figure.
  const inNewUnits = { ...before, profile: { ...before.profile, units: after.profile.units } }
  const was: Facts = { ...settings(inNewUnits), ...race(inNewUnits), Units: settings(before).Units }
  const facts = Object.entries({ ...settings(after), ...race(after) }).flatMap(([name, value]) =>
    (value || null) === (was[name] || null) ? [] : `${name}: ${value || 'none'}, was ${was[name] || 'none'}.`,
  )
  const [old, fresh] = [records(before, after.profile), records(after, after.profile)]
  return [
    ...surplus(fresh, old).map((line) => `${line}.`),
    ...facts,
    ...surplus(old, fresh).map((line) => `Removed: ${line}.`),
    ...planChanges(before, after),
  ]
}
