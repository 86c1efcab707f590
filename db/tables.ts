/** Instants are milliseconds since 1970 and records are JSON text, which both databases return unchanged. */
export interface AthleteRow {
  id: string
  email: string
  password_hash: string
  revision: number
  /** Random, and new with every write. A revision alone could come round again after a rollback. */
  version: string
  /** When the next weekly recalculation is due. Null before onboarding. */
  due_at: number | null
  /** The parts of the state that are no collection. */
  summary: string
}

export interface RecordRow {
  athlete_id: string
  record_key: string
  day: string
  /** 1 while the record is part of the athlete's state, 0 once it is only history. */
  in_window: number
  data: string
  /** Only activities have this column. It finds an earlier import of any age. */
  external_id?: string | null
}

export type RecordTable =
  | 'weeks'
  | 'sessions'
  | 'activities'
  | 'analyses'
  | 'checkins'
  | 'episodes'
  | 'days_off'
  | 'travel_days'
  | 'messages'
  | 'connections'
  | 'own_templates'
  | 'past_goals'

export type Tables = Record<RecordTable, RecordRow> & {
  athletes: AthleteRow
  /** Every idempotency key that has taken effect, with a digest of its request. */
  writes: { athlete_id: string; id: string; digest: string }
  /** One row a signed-in device. Refresh tokens before `generation` are spent. */
  sign_ins: { id: string; athlete_id: string; generation: number; expires_at: number }
  connection_keys: { key_hash: string; athlete_id: string; connection_id: string }
  templates: { id: string; data: string }
  server_values: { name: string; value: string }
}
