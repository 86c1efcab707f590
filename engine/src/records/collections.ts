import type { AthleteState } from './state'

export const COLLECTION_NAMES = [
  'weeks',
  'sessions',
  'activities',
  'analyses',
  'checkins',
  'episodes',
  'daysOff',
  'travelDays',
  'messages',
  'connections',
  'templates',
] as const
export type CollectionName = (typeof COLLECTION_NAMES)[number]
export type RecordOf<Name extends CollectionName> = AthleteState[Name][number]

interface Collection<Item> {
  key: (item: Item) => string
  /** A day or instant. A collection is always sorted by this, then by key. */
  order: (item: Item) => string
}

const byDate: Collection<{ date: string }> = { key: (item) => item.date, order: (item) => item.date }

export const COLLECTIONS: { [Name in CollectionName]: Collection<RecordOf<Name>> } = {
  weeks: { key: (week) => week.id, order: (week) => week.weekStart },
  sessions: { key: (session) => session.id, order: (session) => session.date },
  activities: { key: (activity) => activity.id, order: (activity) => activity.start },
  analyses: { key: (analysis) => analysis.activityId, order: (analysis) => analysis.date },
  checkins: byDate,
  episodes: { key: (episode) => episode.id, order: (episode) => episode.start },
  daysOff: byDate,
  travelDays: byDate,
  messages: { key: (message) => message.id, order: (message) => message.createdAt },
  connections: { key: (connection) => connection.id, order: (connection) => connection.expiresAt },
  templates: { key: (template) => template.id, order: (template) => template.createdAt },
}

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0)

export function sortRecords<Name extends CollectionName>(
  name: Name,
  items: RecordOf<Name>[],
): RecordOf<Name>[] {
  const { key, order } = COLLECTIONS[name]
  return [...items].sort((a, b) => compare(order(a), order(b)) || compare(key(a), key(b)))
}

/** Adds records, or replaces those with the same key. */
export function putRecords<State extends AthleteState, Name extends CollectionName>(
  state: State,
  name: Name,
  ...items: RecordOf<Name>[]
): State {
  if (items.length === 0) return state
  const { key } = COLLECTIONS[name]
  const incoming = new Map(items.map((item) => [key(item), item]))
  const others = (state[name] as RecordOf<Name>[]).filter((item) => !incoming.has(key(item)))
  return { ...state, [name]: sortRecords(name, [...others, ...incoming.values()]) }
}

export function dropRecords<State extends AthleteState, Name extends CollectionName>(
  state: State,
  name: Name,
  shouldGo: (item: RecordOf<Name>) => boolean,
): State {
  const kept = (state[name] as RecordOf<Name>[]).filter((item) => !shouldGo(item))
  return kept.length === state[name].length ? state : { ...state, [name]: kept }
}
