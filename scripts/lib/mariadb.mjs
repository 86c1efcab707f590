import { spawn, spawnSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir, userInfo } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { findProgram } from './programs.mjs'

const STARTUP_MS = 90_000

export function findMariaDb() {
  const server = findProgram(['mariadbd'], ['/usr/sbin'])
  const installer = findProgram(['mariadb-install-db'])
  return server && installer ? { server, installer } : null
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address()
  await new Promise((resolve) => probe.close(resolve))
  return port
}

async function accepts(url) {
  const { createConnection } = await import('mysql2/promise')
  return createConnection(url).then(
    (connection) => connection.end().then(() => true),
    () => false,
  )
}

/** Runs `work` with the address of an empty MariaDB on loopback, which is gone afterwards. */
export async function withMariaDb({ server, installer }, work) {
  const folder = mkdtempSync(join(tmpdir(), 'coach-mariadb-'))
  const common = ['--no-defaults', `--datadir=${join(folder, 'data')}`, `--user=${userInfo().username}`]
  const [port, password, setup] = [await freePort(), randomUUID(), join(folder, 'setup.sql')]
  let child
  try {
    const installed = spawnSync(installer, [...common, '--skip-test-db'], { encoding: 'utf8' })
    if (installed.status !== 0)
      throw new Error(`MariaDB could not be set up:\n${installed.stdout}${installed.stderr}`)
    writeFileSync(
      setup,
      `CREATE DATABASE coach_test;\nGRANT ALL ON *.* TO coach@'127.0.0.1' IDENTIFIED BY '${password}';\n`,
    )
    const address = ['--bind-address=127.0.0.1', `--port=${port}`, `--socket=${join(folder, 'socket')}`]
    child = spawn(server, [...common, ...address, '--skip-name-resolve', `--init-file=${setup}`], {
      stdio: 'ignore',
    })
    const url = `mysql://coach:${password}@127.0.0.1:${port}/coach_test`
    const deadline = Date.now() + STARTUP_MS
    while (!(await accepts(url))) {
      if (child.exitCode !== null || Date.now() > deadline) throw new Error('MariaDB did not start.')
      await sleep(200)
    }
    return await work(url)
  } finally {
    if (child?.kill('SIGKILL')) await once(child, 'exit')
    rmSync(folder, { recursive: true, force: true })
  }
}
