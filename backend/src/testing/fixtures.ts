import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'
import Sqlite from 'better-sqlite3'
import { onTestFinished, vi } from 'vitest'
import { migrate } from '../../../db'
import { startServer } from '../server'
import { inChunks } from '../storage/database'
import { openMariaDb } from '../storage/mariadb'
import { sqliteFileIn } from '../storage/open'
import { upgradeRecords } from '../storage/upgrade'
import { testDatabase } from './database'
import { tempFolder } from './process'

const FOLDER = join(import.meta.dirname, '../../../db/fixtures')
export const RELEASES = readdirSync(FOLDER).map((file) => file.replace('.sqlite.gz', ''))

type RowsByTable = Record<string, Record<string, string>[]>

/** In the order of their creation, so that an athlete comes before their records. */
function tablesIn(file: string): RowsByTable {
  const sqlite = new Sqlite(file)
  const names = sqlite.prepare("select name from sqlite_master where type = 'table'").pluck().all()
  const tables = names.map((name) => [name, sqlite.prepare(`select * from ${name}`).all()])
  sqlite.close()
  return Object.fromEntries(tables)
}

/** A release stored the same rows in either database, so MariaDB gets that release's schema and the file's rows. */
async function copyToMariaDb(url: string, tables: RowsByTable) {
  const { db, close } = openMariaDb(url, { isPatient: true })
  await migrate(db, upgradeRecords, tables.kysely_migration!.at(-1)!.name)
  for (const [name, rows] of Object.entries(tables)) {
    if (name.startsWith('kysely_')) continue
    for (const chunk of inChunks(rows))
      await db
        .insertInto(name as never)
        .values(chunk)
        .execute()
  }
  await close()
}

/** Today's server on a release's database, for one test. It uses MariaDB if TEST_DATABASE_URL is set. */
export async function serverUpgradedFrom(release: string, now: string) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse(now) })
  const dataDir = tempFolder()
  writeFileSync(sqliteFileIn(dataDir), gunzipSync(readFileSync(join(FOLDER, `${release}.sqlite.gz`))))
  const tables = tablesIn(sqliteFileIn(dataDir))
  const database = await testDatabase()
  if (database.url) await copyToMariaDb(database.url, tables)
  const server = await startServer({ port: 0, dataDir, databaseUrl: database.url })
  onTestFinished(async () => {
    vi.useRealTimers()
    await server.close()
    await database.drop()
    rmSync(dataDir, { recursive: true })
  })
  /** A table's records as the release stored them. */
  const recordsBefore = (table: string) => tables[table]!.map(({ data }) => JSON.parse(data!))
  return { ...server, recordsBefore }
}
