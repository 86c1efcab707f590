import { TEMPLATES } from '../../../library'
import type { SessionTemplate } from '../../../records'
import type { TestAthlete } from '../../../testing'

export const INTERVALS = { sport: 'run', role: 'quality', zone: 5, level: 3, family: 'run-track' } as const
export const EASY_RUN = { family: 'run-easy' } as const

/** Adds a library session with these properties, and gives a way to look at it as it then stands. */
export function add(
  athlete: TestAthlete,
  like: Partial<SessionTemplate>,
  date = athlete.today,
  durationMin?: number,
) {
  const template = TEMPLATES.find((one) =>
    Object.entries(like).every(([key, value]) => one[key as keyof SessionTemplate] === value),
  )
  if (!template) throw new Error(`The library has nothing like ${JSON.stringify(like)}`)
  const before = new Set(athlete.state.sessions.map(({ id }) => id))
  athlete.write('sessionAdded', { templateId: template.id, date, durationMin })
  const added = athlete
    .sessionsOn(date)
    .find(({ id, prescribed }) => !before.has(id) && prescribed.templateId === template.id)
  return () => athlete.state.sessions.find(({ id }) => id === added?.id)!
}

export function plannedMinutes(athlete: TestAthlete, day: string) {
  return athlete
    .sessionsOn(day)
    .reduce((sum, session) => sum + (session.status === 'planned' ? session.durationMin : 0), 0)
}

/** Imports a workout that began at 06:00 UTC, unless `start` says otherwise. */
export function importWorkout(athlete: TestAthlete, date: string, minutes: number, fields = {}) {
  const workout = {
    externalId: `${date}-${minutes}`,
    sport: 'run',
    start: `${date}T06:00:00.000Z`,
    date,
  } as const
  athlete.write('activitiesImported', {
    activities: [{ ...workout, durationSec: minutes * 60, distanceM: null, avgHr: null, ...fields }],
  })
}
