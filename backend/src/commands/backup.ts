import { randomUUID } from 'node:crypto'
import { existsSync, renameSync, rmSync } from 'node:fs'
import { dirname } from 'node:path'
import Sqlite from 'better-sqlite3'
import { revokeKeys } from '../athletes/accounts'
import { codeOf } from '../log'
import { blame, blaming } from '../settingErrors'
import type { Settings } from '../settings'
import { athletesWithKeys } from '../storage/connectionKeys'
import {
  createPrivately,
  existingSqliteFile,
  openDatabase,
  sqliteFileIn,
  storageSetting,
} from '../storage/open'
import { makeDurable } from '../storage/sqlite'

/** A file, and what the operator knows it as. */
interface Place {
  file: string
  name: string
}

/** A consistent copy of a SQLite database, even one in use. The target appears only once it is whole. */
async function copyDatabase(from: Place, to: Place): Promise<void> {
  const partial = await blaming(to.name, () =>
    createPrivately(dirname(to.file), `${to.file}.${randomUUID()}.partial`),
  )
  let source: Sqlite.Database | undefined
  try {
    source = new Sqlite(from.file, { fileMustExist: true })
    makeDurable(source)
    source.prepare('select id from athletes limit 1').get()
    source.prepare('vacuum into ?').run(partial)
    renameSync(partial, to.file)
  } catch (error) {
    throw blame(codeOf(error) === 'SQLITE_FULL' ? to.name : from.name, error)
  } finally {
    source?.close()
    rmSync(partial, { force: true })
  }
}

export async function backup(settings: Settings, file: string): Promise<string> {
  if (settings.databaseUrl)
    throw new Error('Back MariaDB up with: mariadb-dump --single-transaction NAME > coach.sql')
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`)
  await copyDatabase(
    { file: existingSqliteFile(settings), name: storageSetting(settings) },
    { file, name: file },
  )
  return `Backed up to ${file}`
}

async function putInPlace(settings: Settings, file: string): Promise<void> {
  const { dataDir } = settings
  const target = sqliteFileIn(dataDir)
  if (!existsSync(file)) throw new Error(`${file} does not exist.`)
  if (existsSync(target) || existsSync(`${target}-wal`)) {
    throw new Error(`${dataDir} holds a database already. Stop the server and move that folder aside first.`)
  }
  await copyDatabase({ file, name: file }, { file: target, name: storageSetting(settings) })
}

/** On MariaDB the operator loads the dump, and then runs this without a file. */
export async function restore(settings: Settings, file: string | undefined): Promise<string> {
  if (settings.databaseUrl && file)
    throw new Error('Load the dump with mariadb, then run restore without a file.')
  if (!settings.databaseUrl && !file) throw new Error('Name the backup file to restore.')
  if (file) await putInPlace(settings, file)
  const database = await openDatabase(settings)
  try {
    // The backup cannot know which keys and sign-ins were ended after it was taken.
    await database.db.deleteFrom('sign_ins').execute()
    await revokeKeys(database, await athletesWithKeys(database.db))
    // A device ignores a revision below one that it has seen. No athlete has written once a millisecond.
    const ahead = { revision: Date.now(), version: randomUUID() }
    const { numUpdatedRows } = await database.db.updateTable('athletes').set(ahead).executeTakeFirstOrThrow()
    return `Restored. Athletes sign in again and make new connection keys. Accounts: ${numUpdatedRows}`
  } finally {
    await database.close()
  }
}
