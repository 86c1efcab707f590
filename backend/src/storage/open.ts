import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs'
import { join } from 'node:path'
import { migrate } from '../../../db'
import { blaming } from '../settingErrors'
import type { Settings } from '../settings'
import type { Database } from './database'
import { tryWriting } from './health'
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
  if (databaseUrl) return openMariaDb(databaseUrl, { isPatient: true })
  if (standin) return openSqlite(':memory:')
  const file = sqliteFileIn(dataDir)
  // Closing a descriptor drops this process's locks on the file, so an existing database is left untouched.
  return openSqlite(existsSync(file) ? file : createPrivately(dataDir, file))
}

async function prepared(settings: Settings): Promise<Database> {
  const database = connect(settings)
  try {
    await migrate(database.db, upgradeRecords)
    await seedTemplates(database)
    await tryWriting(database)
    // The last server may have stopped between a deletion and its scrub.
    await database.scrub()
    return database
  } catch (error) {
    await database.close()
    throw error
  }
}

/** The setting that says where the data is, for the operator's eyes. An address can hold a password. */
export const storageSetting = ({ databaseUrl, dataDir }: Settings): string =>
  databaseUrl ? 'DATABASE_URL' : `DATA_DIR (${dataDir})`

/** For the operator's commands, whose statements may take long. */
export function openDatabase(settings: Settings): Promise<Database> {
  return blaming(storageSetting(settings), () => prepared(settings))
}

/** For requests, which must fail soon when the database does not answer. */
export async function openServingDatabase(settings: Settings): Promise<Database> {
  const database = await openDatabase(settings)
  if (!settings.databaseUrl) return database
  await database.close()
  return openMariaDb(settings.databaseUrl)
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
