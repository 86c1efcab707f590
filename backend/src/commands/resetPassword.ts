import { randomBytes } from 'node:crypto'
import { loginSchema, parseOrRefuse } from '@coach/engine/records'
import { replacePassword, revokeKeys } from '../athletes/accounts'
import type { Settings } from '../settings'
import { findCredentials } from '../storage/athletes'
import { openExistingDatabase } from '../storage/open'

/** The password is generated, so that it never stands in a shell's history. */
export async function resetPassword(settings: Settings, typedEmail: string): Promise<string> {
  const email = parseOrRefuse(loginSchema.shape.email, typedEmail)
  const database = await openExistingDatabase(settings)
  try {
    const account = await findCredentials(database.db, 'email', email)
    if (!account) throw new Error(`No account has the address ${email}.`)
    const password = randomBytes(9).toString('hex')
    await replacePassword({ database, settings }, account.id, password)
    await revokeKeys(database, [account.id])
    return `${email} is signed out everywhere, and its connection keys are revoked. The new password, to be changed in Settings, is: ${password}`
  } finally {
    await database.close()
  }
}
