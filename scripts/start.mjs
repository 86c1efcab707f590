// Installs and builds whatever is missing, then runs the server with this script's arguments.
import { existsSync } from 'node:fs'
import { pathToFileURL } from 'node:url'
import { buildPackage, COMMAND } from './lib/bundle.mjs'

await buildPackage()

if (existsSync('.env')) process.loadEnvFile()
// Test purchases give premium away, so they are on by default only where nobody else can connect.
if (!process.env.HOST) process.env.BILLING ??= 'local'

await import(pathToFileURL(COMMAND).href)
