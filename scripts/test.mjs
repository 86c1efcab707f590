// Runs every suite that this machine can. With --all, a suite or a test that is left out is a failure.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { availableParallelism, tmpdir } from 'node:os'
import { join, relative } from 'node:path'
import { exportWebIfChanged } from './lib/exportApp.mjs'
import { installIfMissing } from './lib/install.mjs'
import { findMariaDb, withMariaDb } from './lib/mariadb.mjs'
import { findChromium, ROOT } from './lib/programs.mjs'

const { TEST_DATABASE_URL, ...environment } = process.env
const failed = []
const leftOut = []
/** Whether each test has run anywhere: some need SQLite, and some MariaDB. */
const hasRun = new Map()

function noteTests({ testResults }) {
  for (const file of testResults) {
    for (const { fullName, status } of file.assertionResults) {
      const name = `${relative(ROOT, file.name)}: ${fullName}`
      hasRun.set(name, hasRun.get(name) || status === 'passed' || status === 'failed')
    }
  }
}

/** Runs a test runner whose `argsFor` ask for a report in Jest's format, which Vitest writes too. */
async function run(title, argsFor, env) {
  console.log(`
== ${title}`)
  const folder = mkdtempSync(join(tmpdir(), 'coach-test-'))
  const report = join(folder, 'report.json')
  const runner = spawn(process.execPath, argsFor(report), {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...environment, ...env },
  })
  const [status] = await once(runner, 'exit')
  if (status !== 0) failed.push(title)
  if (existsSync(report)) noteTests(JSON.parse(readFileSync(report, 'utf8')))
  rmSync(folder, { recursive: true })
}

function runSuite(title, projects, { env, workers = availableParallelism() } = {}) {
  const argsFor = (report) => [
    'node_modules/vitest/vitest.mjs',
    'run',
    ...projects.map((project) => `--project=${project}`),
    `--maxWorkers=${workers}`,
    ...['--reporter=default', '--reporter=json', `--outputFile.json=${report}`],
  ]
  return run(title, argsFor, env)
}

const runOnMariaDb = (url) => runSuite('API on MariaDB', ['api'], { env: { TEST_DATABASE_URL: url } })

installIfMissing()
await runSuite('Engine, app and API on SQLite', ['engine', 'app', 'api'])
await run('The app as iOS and as Android', (report) => [
  'node_modules/jest/bin/jest.js',
  '--config=frontend/jest.config.js',
  `--maxWorkers=${availableParallelism()}`,
  ...['--json', `--outputFile=${report}`],
])

const mariaDb = findMariaDb()
if (TEST_DATABASE_URL) await runOnMariaDb(TEST_DATABASE_URL)
else if (mariaDb) await withMariaDb(mariaDb, runOnMariaDb)
else leftOut.push('the API suite on MariaDB, because MariaDB is not installed')

if (findChromium()) {
  await exportWebIfChanged()
  // Each worker keeps a server and a browser busy.
  await runSuite('Browser', ['browser'], { workers: Math.max(1, Math.floor(availableParallelism() / 2)) })
} else leftOut.push('the browser suite, because Chromium is not on PATH')

for (const [name, didRun] of hasRun) if (!didRun) leftOut.push(name)
console.log()
for (const what of leftOut) console.log(`Left out: ${what}`)
for (const title of failed) console.log(`Failed: ${title}`)
if (failed.length + leftOut.length === 0) console.log('Every suite ran and passed.')
process.exitCode = failed.length > 0 || (process.argv.includes('--all') && leftOut.length > 0) ? 1 : 0
