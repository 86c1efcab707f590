import { once } from 'node:events'
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:net'
import { join } from 'node:path'
import { afterAll, expect, test } from 'vitest'
import { startServer } from './server'
import { tempFolder } from './testing/process'

const folder = tempFolder()
afterAll(() => rmSync(folder, { recursive: true }))

const start = (settings) => startServer({ port: 0, dataDir: join(folder, 'sound'), ...settings })

function dataDirWith(name, content) {
  mkdirSync(join(folder, name))
  writeFileSync(join(folder, name, 'coach.sqlite'), content)
  return join(folder, name)
}

test('a database that cannot be used is refused at start, by its setting', async () => {
  await (await start({})).close()
  const sound = readFileSync(join(folder, 'sound', 'coach.sqlite'))
  // SQLite opens a file of a later write version as read-only, also for a user who may write anywhere.
  const readOnly = dataDirWith('read-only', Buffer.from(sound).fill(3, 18, 19))
  await expect(start({ dataDir: readOnly })).rejects.toThrow(/^DATA_DIR \(.*read-only\).* may not write/)
  const damaged = dataDirWith('damaged', Buffer.from(sound).fill(7, 100, 9000))
  await expect(start({ dataDir: damaged })).rejects.toThrow(/^DATA_DIR .*damaged, or/)
  await expect(start({ dataDir: join(damaged, 'coach.sqlite') })).rejects.toThrow(/^DATA_DIR .*not a folder/)
})

test('an address that cannot be used is refused at start, by its setting', async () => {
  const listener = createServer().listen(0, '127.0.0.1')
  await once(listener, 'listening')
  const { port } = listener.address()
  await expect(start({ port })).rejects.toThrow(/is in use. Set PORT/)
  await once(listener.close(), 'close')
  await expect(start({ databaseUrl: `mysql://coach:secret@127.0.0.1:${port}/coach` })).rejects.toThrow(
    'DATABASE_URL cannot be used: the connection was refused. Is MariaDB running there?',
  )
  await expect(start({ trustedProxies: ['nginx'] })).rejects.toThrow(/^TRUSTED_PROXIES .*nginx/)
})
