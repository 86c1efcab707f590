import fc from 'fast-check'
import { addDays, mondayOf, sevenDaysFrom, weekdayIndex } from '../../calendar'
import { measureTemplate, templateOf } from '../../library'
import { DISTANCES, isTriathlon, PLAN_MODES, WEEKDAYS } from '../../records'
import { MONDAY, onboardedAthlete } from '../../testing'
import { inWeek, sumOf } from '../amounts'

export const minutesOf = (sessions) => sumOf(sessions, ({ durationMin }) => durationMin)
export const isRun = ({ sport, template }) => sport === 'run' && template.role !== 'walk'
export const longestOf = (sessions, sport, figure = 'durationMin') =>
  Math.max(
    0,
    ...sessions
      .filter((each) => (sport === 'run' ? isRun(each) : each.sport === sport))
      .map((each) => each[figure]),
  )

/** A seeded choice of the sessions that get done. */
export function doing(share: number, seed = 1) {
  const dice = fc.sample(fc.noBias(fc.nat(999)), { seed, numRuns: 1000 })
  return () => (dice.pop() ?? 0) < share * 1000
}

/** This week as it stands: its record, and its training sessions with their templates. */
export function thisWeek({ state, today }) {
  const week = state.weeks.find(({ weekStart }) => weekStart === mondayOf(today))
  const all = inWeek(state.sessions, mondayOf(today))
  const sessions = all
    .filter(({ isRace }) => !isRace)
    .map((session) => {
      const template = templateOf(session)
      return { ...session, template, isHard: measureTemplate(template, state.profile).isHard }
    })
  const isNormal = ['base', 'build', 'peak', 'offseason'].includes(week.phase) && !week.isDeload
  return { ...week, state, sessions, races: all.filter(({ isRace }) => isRace), isNormal }
}

/** Each week as it stood when it began, for `count` weeks or up to the race's, with what was then done in it. */
export function live(athlete, count = Infinity, does = (_) => true) {
  const weeks = []
  while (weeks.length < count && athlete.today <= (athlete.state.goal.raceDate ?? '9')) {
    const week = thisWeek(athlete)
    const done = new Set()
    athlete.train(7 - weekdayIndex(athlete.today), (session) => does(session) && done.add(session.id))
    weeks.push({ ...week, done: week.sessions.filter(({ id }) => done.has(id)) })
  }
  return weeks
}

export const seasonOf = (options, does?) => live(onboardedAthlete(options), Infinity, does)

/** The least hours, and weeks for someone who already trains, with which every demand should be reached. */
const ENOUGH = {
  '5k': [3, 10],
  '10k': [3, 12],
  half: [4, 16],
  marathon: [5, 20],
  sprint: [3, 12],
  olympic: [5, 16],
  half_ironman: [7, 20],
  full_ironman: [11, 26],
}

/** Options for `onboardedAthlete`: someone who trains already, with the hours, days and weeks that their race needs. */
export const readyAthlete = (distances = DISTANCES) =>
  fc
    .noBias(
      fc.record({
        distance: fc.constantFrom(...distances),
        moreHours: fc.constantFrom(0, 0, 1, 2, 3, 5),
        moreWeeks: fc.nat(8),
        startDay: fc.nat(6),
        raceDay: fc.constantFrom(6, 6, 6, 5, 5, 0, 3),
        restDay: fc.constantFrom(0, 0, 2, 4, null),
        fiveK: fc.integer({ min: 1080, max: 2000 }),
        planMode: fc.constantFrom('pyramidal', ...PLAN_MODES),
        deloadEvery: fc.constantFrom(3, 4, 4, 4, 5, 6),
        trainingMonths: fc.constantFrom(null, 12, 60),
        cssSecPer100m: fc.integer({ min: 90, max: 130 }),
        pool: fc.constantFrom('25m', '25m', '50m', '25yd'),
        equipment: fc.subarray(['bike', 'trainer', 'weights', 'band', 'pull_buoy']),
      }),
    )
    .map(({ distance, moreHours, moreWeeks, startDay, raceDay, restDay, fiveK, ...profile }) => {
      const [hours, weeks] = ENOUGH[distance]
      const weeklyHours = hours + moreHours
      const weekday = weeklyHours > 10 ? 120 : weeklyHours > 6 ? 90 : 60
      const minutes = [
        weekday,
        weekday,
        weekday,
        weekday,
        weekday,
        distance === 'full_ironman' ? 390 : 240,
        210,
      ]
      return {
        today: addDays(MONDAY, startDay),
        profile: {
          ...profile,
          sport: isTriathlon(distance) ? 'tri' : 'run',
          weeklyHours,
          ftpW: 210,
          availability: Object.fromEntries(
            WEEKDAYS.map((name, day) => [name, day === restDay ? 0 : minutes[day]]),
          ),
        },
        goal: { distance, raceDate: sevenDaysFrom(addDays(MONDAY, (weeks + moreWeeks) * 7))[raceDay] },
        recentResult: { distanceM: 5000, timeSec: fiveK },
      }
    })
