import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join, relative } from 'node:path'
import { ROOT, runOrExit } from './programs.mjs'

const FRONTEND = join(ROOT, 'frontend')
const NOT_SOURCES = /^(node_modules|dist|android|ios|testing|\..*|.*\.test\.ts)$/

export const WEB_DIR = join(FRONTEND, 'dist/web')

function sourcesIn(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCES.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourcesIn(join(folder, entry.name)) : [join(folder, entry.name)],
    )
}

function digestOfSources() {
  const files = [
    ...sourcesIn(FRONTEND),
    ...sourcesIn(join(ROOT, 'engine/src')),
    join(ROOT, 'package-lock.json'),
  ]
  const hash = createHash('sha256')
  for (const file of files.sort()) hash.update(relative(ROOT, file)).update(readFileSync(file))
  return hash.digest('hex')
}

/** Bundles the app for `web`, `ios` or `android` into frontend/dist/. */
export function exportApp(platform) {
  const expo = createRequire(join(FRONTEND, 'package.json')).resolve('expo/bin/cli')
  // Hermes ships no bytecode compiler for Linux on Arm, and the native bundles here only prove the imports.
  const options = platform === 'web' ? [] : ['--no-bytecode']
  runOrExit(
    process.execPath,
    [expo, 'export', '--platform', platform, '--output-dir', `dist/${platform}`, ...options],
    {
      cwd: FRONTEND,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    },
  )
}

export function exportWebIfChanged() {
  const stamp = `${WEB_DIR}.digest`
  const digest = digestOfSources()
  const isBuilt = existsSync(stamp) && existsSync(join(WEB_DIR, 'index.html'))
  if (isBuilt && readFileSync(stamp, 'utf8') === digest) return
  console.log('Building the web app. This takes about a minute.')
  rmSync(stamp, { force: true })
  exportApp('web')
  writeFileSync(stamp, digest)
}
