import { addDays, daysBetween } from '../../calendar'
import { seededRandom } from '../../race/testing'
import { outlookOf } from '../outlook'

/** How an athlete trains: the share of sessions done, their real gain by the day, and how they record. */
export interface Habit {
  random: () => number
  does?: number
  /** The share of each session's minutes that is done, where only minutes are recorded. */
  lasts?: number
  gainADay?: number
  /** One run's scatter. */
  noise?: number
  /** Marked done with minutes alone, marked with a distance, or imported with a heart rate. */
  records?: 'minutes' | 'distance' | 'watch'
  afterEach?: () => void
}

/** Does today's sessions by the habit, and leaves the day as it is. */
function liveDay(athlete, habit: Habit) {
  const { random, does = 1, lasts = 1, gainADay = 0, noise = 0.02, records = 'minutes', afterEach } = habit
  const fitness = 1 + gainADay * daysBetween(athlete.state.progress.startedOn, athlete.today)
  athlete.sessionsOn(athlete.today).forEach((session, index) => {
    const { id: sessionId, sport, status, isRace, zone, durationMin } = session
    if (status !== 'planned' || isRace || random() >= does) return
    const scatter = noise * Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random())
    const distanceM = session.distanceM && Math.round(session.distanceM * fitness * (1 + scatter))
    if (records === 'watch' && sport === 'run') {
      const start = `${athlete.today}T${10 + 3 * index}:00:00.000Z`
      const run = { sport, start, date: athlete.today, durationSec: 60 * durationMin, distanceM }
      athlete.write('activitiesImported', {
        activities: [{ ...run, externalId: start, avgHr: 120 + 12 * zone }],
      })
    } else {
      const figures = {
        durationMin: Math.ceil(lasts * durationMin),
        rpe: 2 * zone - 1,
        distanceM: records === 'minutes' ? null : distanceM,
      }
      athlete.write('sessionDone', { sessionId, ...figures })
    }
    afterEach?.()
  })
}

/** Lives so many days by the habit. `afterEach` is also called as each day turns. */
export function live(athlete, days: number, habit: Partial<Habit> = {}) {
  const random = habit.random ?? seededRandom(1)
  for (let day = 0; day < days; day++) {
    liveDay(athlete, { ...habit, random })
    athlete.goTo(addDays(athlete.today, 1))
    habit.afterEach?.()
  }
  return athlete
}

/** The seconds of each factor, by its kind. */
export function factorsOf({ state, today }) {
  return Object.fromEntries(outlookOf(state, today).factors.map(({ kind, sec }) => [kind, sec]))
}
