import { addDays, windowStart } from '../calendar'
import type { AthleteState, CorrectedField, CourseLeg, Day, Goal, ProfileFields, Vital } from '../records'

/** Each thing that has its own stamp for last-write-wins. Its day or id comes last. */
type Stamped =
  | ['goal']
  | ['goal', 'target']
  | ['race', keyof Goal]
  | ['course', CourseLeg]
  | ['profile', keyof ProfileFields]
  | ['favourite', familyId: string]
  | ['checkin' | 'daysOff' | 'travelDays', Day]
  | ['checkin', Vital, Day]
  | ['activity', CorrectedField | 'deleted', id: string]
  | ['session', 'status' | 'skip' | 'date' | 'template' | 'deleted', id: string]
  | ['episode', 'end' | 'return' | 'clearance', id: string]
  | ['result' | 'template', id: string]

export type StampKey = string & { readonly isStampKey: true }

export function stampKey(...parts: Stamped): StampKey {
  return parts.join(':') as StampKey
}

/** What a kind of stamp lasts as long as: its day, a record in one of the state's lists, or the account. */
const LIFETIMES: Record<
  Stamped[0],
  'day' | 'account' | 'sessions' | 'activities' | 'episodes' | 'efforts' | 'templates'
> = {
  goal: 'account',
  race: 'account',
  course: 'account',
  profile: 'account',
  favourite: 'account',
  checkin: 'day',
  daysOff: 'day',
  travelDays: 'day',
  session: 'sessions',
  activity: 'activities',
  episode: 'episodes',
  result: 'efforts',
  template: 'templates',
}

const MOST_OF_GONE_RECORDS = 200

/**
 * A day's stamp goes two weeks after that day has left the window. A record's stamp stays with the record, and
 * after it for as long again as a day's.
 */
export function withoutOldStamps(state: AthleteState, today: Day): AthleteState {
  const oldest = addDays(windowStart(today), -14)
  const old: string[] = []
  const gone: [key: string, at: string][] = []
  for (const [key, at] of Object.entries(state.stamps)) {
    const lifetime = LIFETIMES[key.slice(0, key.indexOf(':')) as Stamped[0]] ?? 'account'
    const dayOrId = key.slice(key.lastIndexOf(':') + 1)
    if (lifetime === 'account') continue
    if (lifetime === 'day') {
      if (dayOrId < oldest) old.push(key)
    } else if (!state[lifetime].some(({ id }) => id === dayOrId)) {
      if (at < oldest) old.push(key)
      else gone.push([key, at])
    }
  }
  const surplus = gone.sort(([, a], [, b]) => (a < b ? 1 : -1)).slice(MOST_OF_GONE_RECORDS)
  old.push(...surplus.map(([key]) => key))
  if (old.length === 0) return state
  const stamps = { ...state.stamps }
  for (const key of old) delete stamps[key]
  return { ...state, stamps }
}
