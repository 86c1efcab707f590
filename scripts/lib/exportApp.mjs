import { createRequire } from 'node:module'
import { join } from 'node:path'
import { ROOT, runOrExit } from './programs.mjs'
import { buildIfChanged } from './stamp.mjs'

const FRONTEND = join(ROOT, 'frontend')

export const WEB_DIR = join(FRONTEND, 'dist/web')
export const APP_SOURCES = ['frontend', 'engine/src', 'package-lock.json']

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
  return buildIfChanged(WEB_DIR, APP_SOURCES, () => {
    console.log('Building the web app. This takes about a minute.')
    exportApp('web')
  })
}
