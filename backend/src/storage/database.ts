import type { Kysely } from 'kysely'
import type { Tables } from '../../../db'

export type Queries = Kysely<Tables>

/** A transaction's queries, and the few places where the two databases differ. */
export interface Transaction {
  db: Queries
  dialect: 'sqlite' | 'mariadb'
}

export type Work<Result> = (transaction: Transaction) => Promise<Result>

export interface Database {
  /** For single statements. Inside `write` and `snapshot`, use the transaction's own. */
  db: Queries
  dialect: Transaction['dialect']
  /** A SQLite database's file, which another thread can open to read. */
  file?: string
  /** All or nothing, and on disk when it resolves. `work` may run again after a deadlock. */
  write<Result>(work: Work<Result>): Promise<Result>
  /** Reads that all see the same moment. */
  snapshot<Result>(work: Work<Result>): Promise<Result>
  /** Removes the copies of deleted rows that the database's own log still holds, where it can. */
  scrub(): Promise<void>
  close(): Promise<void>
}

export function isDuplicateKey(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error ? error.code : null
  return (
    code === 'ER_DUP_ENTRY' || code === 'SQLITE_CONSTRAINT_UNIQUE' || code === 'SQLITE_CONSTRAINT_PRIMARYKEY'
  )
}

/** Splits a list so that no statement passes a database's limit on parameters or size. */
export function inChunks<Item>(items: readonly Item[], size = 200): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  )
}
