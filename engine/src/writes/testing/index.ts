import { addDays } from '../../calendar'
import { activitiesOf } from '../../records'
import { MONDAY, onboardedAthlete } from '../../testing'

export const day = (offset: number) => addDays(MONDAY, offset)

/** An athlete on Sunday evening, whose week holds only the sessions that a test adds, whatever the planner made. */
export function athleteWith(
  sessions: [templateId: string, offset: number, minutes?: number][],
  options: Parameters<typeof onboardedAthlete>[0] = {},
) {
  const athlete = onboardedAthlete(options)
  const ids = sessions.map(([templateId, offset, durationMin]) =>
    athlete.write('sessionAdded', { templateId, date: day(offset), durationMin }),
  )
  athlete.goTo(day(6))
  const kept = athlete.state.sessions.filter(
    ({ origin, isRace, date }) => origin === 'athlete' || isRace || date > day(6),
  )
  athlete.state = { ...athlete.state, sessions: kept }
  const session = (id: string) => athlete.state.sessions.find((each) => each.id === id)!
  /** The minutes of the activities that finished a session. */
  const doneWith = (id: string) =>
    activitiesOf(athlete.state, { id }).map(({ durationSec }) => durationSec / 60)
  return { athlete, ids, session, doneWith }
}

/** A recording that began at this UTC time, on a day counted from Monday. */
export function recording(offset: number, time: string, minutes: number, fields = {}) {
  return {
    externalId: `${offset} ${time} ${minutes}`,
    sport: 'run' as const,
    start: `${day(offset)}T${time}:00.000Z`,
    date: day(offset),
    durationSec: Math.round(minutes * 60),
    distanceM: null,
    avgHr: null,
    ...fields,
  }
}

export function orders<Item>(items: Item[]): Item[][] {
  if (items.length < 2) return [items]
  return items.flatMap((item) => orders(items.filter((each) => each !== item)).map((rest) => [item, ...rest]))
}
