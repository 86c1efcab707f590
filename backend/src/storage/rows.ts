import { COLLECTION_NAMES, emptyState, sortRecords } from '@coach/engine/records'
import type { AthleteState, CollectionName, User } from '@coach/engine/records'
import type { AthleteRow, RecordRow, RecordTable } from '../../../db'

export const TABLE_OF: Record<CollectionName, RecordTable> = {
  weeks: 'weeks',
  sessions: 'sessions',
  activities: 'activities',
  analyses: 'analyses',
  checkins: 'checkins',
  episodes: 'episodes',
  daysOff: 'days_off',
  travelDays: 'travel_days',
  messages: 'messages',
  connections: 'connections',
  templates: 'own_templates',
}

export interface StoredState {
  version: string
  state: AthleteState
}

/** A state as the database gives it, not yet parsed. */
export interface StateRows extends Pick<AthleteRow, 'revision' | 'version' | 'summary'> {
  /** A JSON array for each collection, in the order of `COLLECTION_NAMES`. */
  collections: string[]
}

export interface TableUpdate {
  table: RecordTable
  put: RecordRow[]
  deletedKeys: string[]
  /** Records that have left the window, and are kept as history only. */
  retiredKeys: string[]
}

/** Everything that one write stores. */
export interface StateUpdate {
  athleteId: string
  athlete: Pick<AthleteRow, 'revision' | 'version' | 'due_at' | 'summary'>
  tables: TableUpdate[]
}

const OWN_COLUMNS_AND_TABLES = new Set<string>([...COLLECTION_NAMES, 'revision'])

export function summaryOf(state: AthleteState): Partial<AthleteState> {
  return Object.fromEntries(Object.entries(state).filter(([name]) => !OWN_COLUMNS_AND_TABLES.has(name)))
}

export const jsonArrayOf = (rows: { data: string }[]): string => `[${rows.map(({ data }) => data).join(',')}]`

export const parseRows = <Item>(rows: { data: string }[]): Item[] => JSON.parse(jsonArrayOf(rows)) as Item[]

export function stateFrom({ revision, version, ...json }: StateRows): StoredState {
  const summary = JSON.parse(json.summary) as Partial<AthleteState> & { user: User }
  const collections = COLLECTION_NAMES.map((name, index) => [
    name,
    sortRecords(name, JSON.parse(json.collections[index] ?? '[]')),
  ])
  return {
    version,
    state: {
      ...emptyState(summary.user),
      ...summary,
      ...Object.fromEntries(collections),
      revision,
    },
  }
}
