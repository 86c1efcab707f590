import { randomBytes } from 'node:crypto'
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import type { Settings } from '../settings'
import type { Database } from '../storage/database'
import { serverValue } from '../storage/serverValues'

const KEY_BYTES = 32

/** Replicas must sign alike and need share no disk, so on MariaDB the generated key lives in the database. */
export async function signingKeyFor(settings: Settings, database: Database): Promise<string> {
  if (settings.signingKey) return settings.signingKey
  const generated = randomBytes(KEY_BYTES).toString('hex')
  if (settings.databaseUrl) return serverValue(database.db, 'signing_key', generated)
  if (settings.standin) return generated
  const file = join(settings.dataDir, 'signing.key')
  if (!existsSync(file)) {
    writeFileSync(`${file}.new`, generated, { mode: 0o600, flush: true })
    renameSync(`${file}.new`, file)
  }
  const key = readFileSync(file, 'utf8').trim()
  if (key.length < KEY_BYTES)
    throw new Error(`${file} is too short for a key. Delete it to have a new one made.`)
  return key
}
