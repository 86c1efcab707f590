import { Kysely, MysqlDialect } from 'kysely'
import type { IsolationLevel } from 'kysely'
import type { Tables } from '../../../db'
import { codeOf } from '../log'
import type { Database, Work } from './database'
import { openPool } from './mariadbPool'

const ATTEMPTS = 4

export function openMariaDb(url: string, { isPatient = false } = {}): Database {
  const db = new Kysely<Tables>({ dialect: new MysqlDialect({ pool: openPool(url, isPatient) }) })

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
          if (attempt === ATTEMPTS || codeOf(error) !== 'ER_LOCK_DEADLOCK') throw error
        }
      }
    },
    snapshot: (work) => transact('repeatable read', work),
    scrub: async () => undefined,
    close: () => db.destroy(),
  }
}
