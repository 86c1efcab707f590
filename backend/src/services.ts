import { Athletes } from './athletes/athletes'
import { ImportQueue } from './imports/queue'
import { Readers } from './imports/readers'
import { signingKeyFor } from './security/signingKey'
import { Tokens } from './security/tokens'
import { blaming } from './settingErrors'
import type { Settings } from './settings'
import type { Database } from './storage/database'
import { openServingDatabase, storageSetting } from './storage/open'
import { ServerTime } from './time'

/** What one running server holds. Nothing here is needed by another replica. */
export interface Services {
  settings: Settings
  database: Database
  time: ServerTime
  athletes: Athletes
  tokens: Tokens
  imports: ImportQueue
  readers: Readers
}

export async function openServices(settings: Settings): Promise<Services> {
  const database = await openServingDatabase(settings)
  const time = new ServerTime()
  const tokens = await Tokens.signedWith(
    await blaming(storageSetting(settings), () => signingKeyFor(settings, database)),
  )
  return {
    settings,
    database,
    time,
    athletes: new Athletes(database, time),
    tokens,
    imports: new ImportQueue(),
    readers: new Readers(),
  }
}
