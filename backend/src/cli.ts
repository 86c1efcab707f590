#!/usr/bin/env node
import { existsSync } from 'node:fs'
import { resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'
import { config } from 'dotenv'
import { name, version } from '../../package.json'
import { backup, restore } from './commands/backup'
import { resetPassword } from './commands/resetPassword'
import { serve } from './commands/serve'
import { settingsFrom, STANDIN_SETTINGS } from './settings'

const USAGE = `Usage: ${name} [command]

  serve                  Serve the API and the web app (the default)
  serve --standin        The same in memory, with a sample account, a settable clock and faults
  reset-password EMAIL   Give an account a new password, sign it out everywhere and revoke its keys
  backup FILE            Copy the SQLite database, also while the server runs
  restore [FILE]         Restore a backup into an empty DATA_DIR; without FILE after loading a MariaDB dump

Settings come from the environment or a .env file: PORT, HOST, DATA_DIR, DATABASE_URL, BILLING,
SIGNUP_CODE, SIGNING_KEY, CORS_ORIGINS, TRUSTED_PROXIES, RATE_LIMITS and WEB_DIR.`

async function run(): Promise<string> {
  const flag = { type: 'boolean' } as const
  const { values, positionals } = parseArgs({
    options: { standin: flag, version: flag, help: { ...flag, short: 'h' } },
    allowPositionals: true,
  })
  if (values.help) return USAGE
  if (values.version) return version
  config({ quiet: true })
  const settings = settingsFrom(process.env)
  const [command = 'serve', argument, ...extra] = positionals
  if (command === 'serve' && argument === undefined) {
    const bundled = fileURLToPath(new URL('web', import.meta.url))
    const webDir = settings.webDir ?? (existsSync(bundled) ? bundled : null)
    return serve({
      ...settings,
      webDir,
      ...(values.standin && { ...STANDIN_SETTINGS, hasSampleAccount: true }),
    })
  }
  if (extra.length > 0 || values.standin) throw new Error(USAGE)
  if (command === 'reset-password' && argument) return resetPassword(settings, argument)
  if (command === 'backup' && argument) return backup(settings, resolve(argument))
  if (command === 'restore') return restore(settings, argument && resolve(argument))
  throw new Error(USAGE)
}

run().then(console.log, (error: unknown) => {
  console.error(error instanceof Error ? error.message : error)
  process.exitCode = 1
})
