import { randomUUID } from 'node:crypto'
import { existsSync, renameSync, rmSync } from 'node:fs'
import { dirname } from 'node:path'
import Sqlite from 'better-sqlite3'
import type { Settings } from '../settings'
import { createPrivately, existingSqliteFile, openDatabase, sqliteFileIn } from '../storage/open'

/** A consistent copy of a SQLite database, even one in use. `to` appears only once it is whole. */
function copyDatabase(from: string, to: string): void {
  const source = new Sqlite(from, { fileMustExist: true })
  const partial = createPrivately(dirname(to), `${to}.${randomUUID()}.partial`)
  try {
    source.pragma('synchronous = FULL')
    source.prepare('select id from athletes limit 1').get()
    source.prepare('vacuum into ?').run(partial)
    renameSync(partial, to)
  } finally {
    source.close()
    rmSync(partial, { force: true })
  }
}

export async function backup(settings: Settings, file: string): Promise<string> {
  if (settings.databaseUrl)
    throw new Error('Back MariaDB up with: mariadb-dump --single-transaction NAME > coach.sql')
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`)
  copyDatabase(existingSqliteFile(settings), file)
  return `Backed up to ${file}`
}

function putInPlace({ dataDir }: Settings, file: string): void {
  const target = sqliteFileIn(dataDir)
  if (!existsSync(file)) throw new Error(`${file} does not exist.`)
  if (existsSync(target) || existsSync(`${target}-wal`)) {
    throw new Error(`${dataDir} holds a database already. Stop the server and move that folder aside first.`)
  }
  try {
    copyDatabase(file, target)
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError)) throw error
    throw new Error(`${file} cannot be restored: ${error.message}.`, { cause: error })
  }
}

/** On MariaDB the operator loads the dump, and then runs this without a file. */
export async function restore(settings: Settings, file: string | undefined): Promise<string> {
  if (settings.databaseUrl && file)
    throw new Error('Load the dump with mariadb, then run restore without a file.')
  if (!settings.databaseUrl && !file) throw new Error('Name the backup file to restore.')
  if (file) putInPlace(settings, file)
  const database = await openDatabase(settings)
  try {
    // A device ignores a revision below one that it has seen. No athlete has written once a millisecond.
    const ahead = { revision: Date.now(), version: randomUUID() }
    const { numUpdatedRows } = await database.db.updateTable('athletes').set(ahead).executeTakeFirstOrThrow()
    return `Restored. Accounts: ${numUpdatedRows}`
  } finally {
    await database.close()
  }
}
