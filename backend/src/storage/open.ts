import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs'
import { join } from 'node:path'
import { migrate } from '../../../db'
import type { Settings } from '../settings'
import type { Database } from './database'
import { openMariaDb } from './mariadb'
import { openSqlite } from './sqlite'
import { seedTemplates } from './templates'
import { upgradeRecords } from './upgrade'

export const sqliteFileIn = (dataDir: string): string => join(dataDir, 'coach.sqlite')

/** Creates a file, if it is missing, that only its owner can read. */
export function createPrivately(folder: string, file: string): string {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  closeSync(openSync(file, 'a', 0o600))
  return file
}

function connect({ databaseUrl, standin, dataDir }: Settings): Database {
  if (databaseUrl) return openMariaDb(databaseUrl)
  if (standin) return openSqlite(':memory:')
  const file = sqliteFileIn(dataDir)
  // Closing a descriptor drops this process's locks on the file, so an existing database is left untouched.
  return openSqlite(existsSync(file) ? file : createPrivately(dataDir, file))
}

export async function openDatabase(settings: Settings): Promise<Database> {
  const database = connect(settings)
  try {
    await migrate(database.db, upgradeRecords)
    await seedTemplates(database)
    return database
  } catch (error) {
    await database.close()
    throw error
  }
}

export function existingSqliteFile({ dataDir }: Settings): string {
  const file = sqliteFileIn(dataDir)
  if (!existsSync(file))
    throw new Error(`There is no database in ${dataDir}. Set DATA_DIR as for the server.`)
  return file
}

/** For the operator's commands, where a mistyped DATA_DIR must not pass for an empty server. */
export function openExistingDatabase(settings: Settings): Promise<Database> {
  if (!settings.databaseUrl) existingSqliteFile(settings)
  return openDatabase(settings)
}
