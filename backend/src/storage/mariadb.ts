import { Kysely, MysqlDialect } from 'kysely'
import type { IsolationLevel, MysqlPool } from 'kysely'
import { createPool } from 'mysql2'
import type { Tables } from '../../../db'
import type { Database, Work } from './database'

const ATTEMPTS = 4

const isDeadlock = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && error.code === 'ER_LOCK_DEADLOCK'

export function openMariaDb(url: string): Database {
  const pool = createPool({ uri: url, connectionLimit: 20, charset: 'utf8mb4_bin' })
  // Kysely's description of the pool is narrower than the overloads in mysql2's own types.
  const db = new Kysely<Tables>({ dialect: new MysqlDialect({ pool: pool as unknown as MysqlPool }) })

  const transact = <Result>(level: IsolationLevel, work: Work<Result>): Promise<Result> =>
    db
      .transaction()
      .setIsolationLevel(level)
      .execute((inside) => work({ db: inside, dialect: 'mariadb' }))

  return {
    db,
    dialect: 'mariadb',
    // A write holds its athlete's row, so it needs no gap locks, which would tie it to other athletes.
    async write(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await transact('read committed', work)
        } catch (error) {
          if (attempt === ATTEMPTS || !isDeadlock(error)) throw error
        }
      }
    },
    snapshot: (work) => transact('repeatable read', work),
    scrub: async () => undefined,
    close: () => db.destroy(),
  }
}
