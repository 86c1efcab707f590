// Run at each release: npx tsx backend/src/testing/makeFixture.ts
// It adds a database of this version to db/fixtures, which every later version is tested against.
import { readFileSync, rmSync, writeFileSync } from 'node:fs'
import { gzipSync } from 'node:zlib'
import { sql } from 'kysely'
import { version } from '../../../package.json'
import { startServer } from '../server'
import { createSampleAthlete, SAMPLE_ACCOUNT } from '../standin/sample'
import { sqliteFileIn } from '../storage/open'
import { clientOf } from './client'
import { tempFolder } from './process'

const dataDir = tempFolder()
const { url, services, close } = await startServer({ port: 0, dataDir, passwordCost: 4 })
services.time.set(Date.parse('2027-01-06T12:00:00Z'))
await createSampleAthlete(services, SAMPLE_ACCOUNT.email, 70)
const { ok } = clientOf(url, (await clientOf(url).ok('POST', '/auth/login', SAMPLE_ACCOUNT)).token)
await ok('PUT', '/goal/target', { targetTimeSec: 13_500 }, { 'idempotency-key': 'fixture-target' })
await ok('POST', '/chat', { text: 'Set my goal time to 3:50:00' })
await ok('PUT', '/days-off/2027-01-08')
await ok('PUT', '/travel-days/2027-01-20')
await ok('POST', '/connections', { name: 'Shortcut' })
const episode = await ok('POST', '/health-episodes', { kind: 'sick', symptoms: ['Sore throat'] })
await ok('POST', `/health-episodes/${episode.id}/end`, { availableMinutes: 45 })

// The library is seeded again at start, and would be most of the file.
await services.database.db.deleteFrom('templates').execute()
await services.database.db.deleteFrom('server_values').execute()
await sql`vacuum`.execute(services.database.db)
await close()
const fixture = new URL(`../../../db/fixtures/${version}.sqlite.gz`, import.meta.url)
writeFileSync(fixture, gzipSync(readFileSync(sqliteFileIn(dataDir))))
rmSync(dataDir, { recursive: true })
