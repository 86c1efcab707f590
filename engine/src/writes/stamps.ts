import { addDays, windowStart } from '../calendar'
import type { AthleteState, Day } from '../records'

type Stamps = AthleteState['stamps']

/** A record's key holds only its id, since its day can change. */
export const sessionKey = (id: string, part: 'status' | 'date' | 'template' | 'deleted'): string =>
  `session:${part}:${id}`
export const episodeKey = (id: string, part: 'end' | 'return' | 'clearance'): string =>
  `episode:${part}:${id}`
export const resultKey = (id: string): string => `result:${id}`

const RECORD_KEY = /^(?:session|episode|result):/
const DAY = /\d{4}-\d\d-\d\d/
const MOST_OF_GONE_RECORDS = 200

/** Release 0.1.0 put a day in the keys of episodes, and of sessions that the athlete added. */
const FIRST_RELEASE_KEY = /^(session:\w+:.+):\d{4}-\d\d-\d\d$|^episode:\d{4}-\d\d-\d\d:(.+)$/

/** For a state as it comes out of the database or a device's cache. */
export function withCurrentKeys(state: AthleteState): AthleteState {
  if (!Object.keys(state.stamps).some((key) => FIRST_RELEASE_KEY.test(key))) return state
  const stamps: Stamps = {}
  for (const [stored, at] of Object.entries(state.stamps)) {
    const [, session, episodeId] = FIRST_RELEASE_KEY.exec(stored) ?? []
    const key = session ?? (episodeId ? episodeKey(episodeId, 'end') : stored)
    if (at > (stamps[key] ?? '')) stamps[key] = at
  }
  return { ...state, stamps }
}

function dropStamps(state: AthleteState, keys: string[]): AthleteState {
  if (keys.length === 0) return state
  const stamps = { ...state.stamps }
  for (const key of keys) delete stamps[key]
  return { ...state, stamps }
}

/**
 * A day's stamp goes two weeks after that day has left the window. A record's stamp stays with the record, and
 * after it for as long again as a day's. The others are few, and stay.
 */
export function withoutOldStamps(state: AthleteState, today: Day): AthleteState {
  const oldest = addDays(windowStart(today), -14)
  const ids = new Set<string>()
  for (const records of [state.sessions, state.episodes, state.efforts])
    for (const { id } of records) ids.add(id)
  const old: string[] = []
  const gone: [key: string, at: string][] = []
  for (const [key, at] of Object.entries(state.stamps)) {
    if (!RECORD_KEY.test(key)) {
      if ((DAY.exec(key)?.[0] ?? today) < oldest) old.push(key)
    } else if (!ids.has(key.slice(key.lastIndexOf(':') + 1))) {
      if (at < oldest) old.push(key)
      else gone.push([key, at])
    }
  }
  const surplus = gone.sort(([, a], [, b]) => (a < b ? 1 : -1)).slice(MOST_OF_GONE_RECORDS)
  return dropStamps(state, [...old, ...surplus.map(([key]) => key)])
}
