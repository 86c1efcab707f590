import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'
import { stateSchema } from '@coach/engine/records'
import { expect, onTestFinished, test, vi } from 'vitest'
import { startServer } from '../server'
import { SAMPLE_ACCOUNT } from '../standin/sample'
import { clientOf } from '../testing'
import { tempFolder } from '../testing/process'
import { sqliteFileIn } from './open'

const FIXTURES = join(import.meta.dirname, '../../../db/fixtures')

test.each(readdirSync(FIXTURES))(
  'the database of release %s opens, and its athlete trains on',
  async (name) => {
    vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2027-01-06T13:00:00Z') })
    const dataDir = tempFolder()
    writeFileSync(sqliteFileIn(dataDir), gunzipSync(readFileSync(join(FIXTURES, name))))
    const server = await startServer({ port: 0, dataDir })
    onTestFinished(async () => {
      vi.useRealTimers()
      await server.close()
      rmSync(dataDir, { recursive: true })
    })
    const { token } = await clientOf(server.url).ok('POST', '/auth/login', SAMPLE_ACCOUNT)
    const athlete = clientOf(server.url, token)

    const state = stateSchema.parse(await athlete.state())
    expect(state).toMatchObject({ goal: { targetTimeSec: 13_500 }, writeIds: ['fixture-target'] })
    for (const { id } of state.sessions)
      expect((await athlete.ok('GET', `/sessions/${id}`)).steps).not.toEqual([])
    expect((await athlete.ok('GET', '/account/export')).checkins).toHaveLength(70)

    server.services.time.set(Date.parse('2027-01-11T13:00:00Z'))
    await athlete.ok('PUT', '/checkins/2027-01-11', { feeling: 'ok' })
    expect((await athlete.state()).weeks.find(({ status }) => status === 'active')?.weekStart).toBe(
      '2027-01-11',
    )
  },
)
