import type { Socket } from 'node:net'
import type { MysqlPool } from 'kysely'
import { createPool } from 'mysql2'
import type { Connection, Pool } from 'mysql2'

/** Well under the ten seconds that the app waits for an answer. */
const SILENCE_MS = 4000

const silence = (): Error =>
  Object.assign(new Error('The database does not answer'), { code: 'ETIMEDOUT', fatal: true })

const socketOf = (connection: Connection): Socket => (connection as Connection & { stream: Socket }).stream

/** A frozen server, or a firewall that has forgotten a connection, gives no error of its own. */
function failWhenSilent(pool: Pool): void {
  const idle = new Set<Connection>()
  pool.on('connection', (connection) => {
    socketOf(connection)
      .on('close', () => idle.delete(connection))
      .on('timeout', () => {
        // Whatever cut this one off has probably cut off the idle ones too.
        for (const dead of [connection, ...idle]) socketOf(dead).destroy(silence())
      })
    // The server then frees an athlete's row that a lost connection had locked.
    connection.query('/*M! set session idle_transaction_timeout = 30 */', () => undefined)
  })
  pool.on('acquire', (connection) => {
    idle.delete(connection)
    socketOf(connection).setTimeout(SILENCE_MS)
  })
  pool.on('release', (connection) => {
    idle.add(connection)
    socketOf(connection).setTimeout(0)
  })
}

/** With `isPatient`, a statement may take any time, as a migration's can. */
export function openPool(url: string, isPatient: boolean): MysqlPool {
  const pool = createPool({
    uri: url,
    connectionLimit: 20,
    charset: 'utf8mb4_bin',
    connectTimeout: SILENCE_MS,
  })
  if (!isPatient) failWhenSilent(pool)
  return {
    getConnection(callback) {
      // Kysely's description of a connection is narrower than the overloads in mysql2's own types.
      const answer = callback as (error: unknown, connection?: unknown) => void
      let isLate = false
      const timer = setTimeout(() => {
        isLate = true
        answer(silence())
      }, SILENCE_MS)
      pool.getConnection((error, connection) => {
        clearTimeout(timer)
        if (!isLate) answer(error, connection)
        else if (!error) connection.release()
      })
    },
    end: (callback) => pool.end(() => callback(null)),
  }
}
