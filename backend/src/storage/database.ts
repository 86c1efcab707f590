import type { Kysely } from 'kysely'
import type { Tables } from '../../../db'
import { codeOf } from '../log'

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
  /** Removes the copies of deleted rows that the database's own log still holds: now, or once a backup ends. */
  scrub(): Promise<void>
  close(): Promise<void>
}

export function isDuplicateKey(error: unknown): boolean {
  return /^(?:ER_DUP_ENTRY|SQLITE_CONSTRAINT_(?:UNIQUE|PRIMARYKEY))$/.test(codeOf(error))
}

const OUTAGES = [
  /^(?:ENOSPC|EDQUOT|EFBIG|EROFS)$/,
  /^SQLITE_(?:FULL|IOERR|READONLY|BUSY|CORRUPT|NOTADB|CANTOPEN)/,
  /^ER_(?:DISK_FULL|RECORD_FILE_FULL|LOCK_WAIT_TIMEOUT|OPTION_PREVENTS_STATEMENT|SERVER_SHUTDOWN|CON_COUNT_ERROR)$/,
]

/** Whether the database or a disk failed, and not the request. mysql2 marks every loss of a connection as fatal. */
export function isOutage(error: unknown): boolean {
  return (
    (error instanceof Error && 'fatal' in error && !!error.fatal) ||
    OUTAGES.some((codes) => codes.test(codeOf(error)))
  )
}

/** Splits a list so that no statement passes a database's limit on parameters or size. */
export function inChunks<Item>(items: readonly Item[], size = 200): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  )
}
