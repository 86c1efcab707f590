import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { ROOT, runOrExit } from './programs.mjs'

/** npm writes this record last, so it also tells a finished install from one that was cut short. */
const INSTALLED = join(ROOT, 'node_modules/.package-lock.json')

const packagesIn = (file) => JSON.parse(readFileSync(file, 'utf8')).packages

function matchesLockFile() {
  const installed = packagesIn(INSTALLED)
  return Object.entries(packagesIn(join(ROOT, 'package-lock.json'))).every(
    ([path, wanted]) =>
      path === '' || wanted.optional || (installed[path] && installed[path].version === wanted.version),
  )
}

export function installIfMissing() {
  const isFirst = !existsSync(INSTALLED)
  if (!isFirst && matchesLockFile()) return
  console.log('Installing the dependencies. This takes a few minutes the first time.')
  // An outer `npm install --global` hands its settings down, and they must not steer this install.
  const isOuterSetting = (name) => /^npm_config_(global|prefix|local_prefix|location|dry_run)$/i.test(name)
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !isOuterSetting(name)))
  const args = [...(isFirst ? ['ci'] : ['install', '--no-save']), '--include=dev', '--no-audit', '--no-fund']
  runOrExit('npm', args, { env, shell: process.platform === 'win32' })
}
