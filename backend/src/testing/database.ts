import { randomUUID } from 'node:crypto'
import { createConnection } from 'mysql2/promise'

export const MARIADB_URL = process.env.TEST_DATABASE_URL

async function run(statement: string) {
  const connection = await createConnection(MARIADB_URL!)
  await connection.query(statement)
  await connection.end()
}

/** A fresh MariaDB database when TEST_DATABASE_URL is set. Otherwise its `url` is null, which selects SQLite. */
export async function testDatabase() {
  if (!MARIADB_URL) return { url: null, drop: async () => undefined }
  const name = `coach_${randomUUID().replaceAll('-', '')}`
  await run(`create database ${name}`)
  const url = new URL(MARIADB_URL)
  url.pathname = `/${name}`
  return { url: url.href, drop: () => run(`drop database ${name}`) }
}
