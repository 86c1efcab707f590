import fc from 'fast-check'
import { addDays } from '../calendar'
import { DISTANCES, EQUIPMENT, isTriathlon, PLAN_MODES, WEEKDAYS } from '../records'
import { MONDAY } from '.'

const minutesFree = fc.constantFrom(0, 0, 30, 45, 60, 60, 75, 90, 120, 180, 240, 360)

/** Options for `onboardedAthlete`, over every distance, size of week, timetable and first weekday. */
export const anyAthlete = fc
  .record({
    distance: fc.constantFrom(...DISTANCES),
    weeklyHours: fc.integer({ min: 3, max: 20 }),
    days: fc
      .array(minutesFree, { minLength: 7, maxLength: 7 })
      .filter((days) => days.some((minutes) => minutes > 0)),
    startOffset: fc.integer({ min: 0, max: 364 }),
    daysToRace: fc.integer({ min: 42, max: 170 }),
    timezone: fc.constantFrom('Europe/Paris', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kolkata'),
    planMode: fc.constantFrom(...PLAN_MODES),
    deloadEvery: fc.integer({ min: 3, max: 6 }),
    fiveK: fc.constantFrom(null, 1080, 1500, 2100),
    trainingMonths: fc.constantFrom(null, null, 2, 18, 60),
    equipment: fc.subarray(EQUIPMENT),
    pool: fc.constantFrom('25m' as const, '50m' as const, '25yd' as const),
    knowsThresholds: fc.boolean(),
  })
  .map(({ distance, days, startOffset, daysToRace, fiveK, knowsThresholds, ...profile }) => ({
    today: addDays(MONDAY, startOffset),
    profile: {
      ...profile,
      sport: isTriathlon(distance) ? ('tri' as const) : ('run' as const),
      availability: Object.fromEntries(WEEKDAYS.map((weekday, index) => [weekday, days[index]])),
      ...(knowsThresholds && { ftpW: 210, cssSecPer100m: 115 }),
    },
    goal: { distance, raceDate: addDays(MONDAY, startOffset + daysToRace) },
    recentResult: fiveK === null ? null : { distanceM: 5000, timeSec: fiveK },
  }))
