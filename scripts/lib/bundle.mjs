import { cpSync, readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { APP_SOURCES, exportWebIfChanged, WEB_DIR } from './exportApp.mjs'
import { installIfMissing } from './install.mjs'
import { ROOT } from './programs.mjs'
import { buildIfChanged } from './stamp.mjs'

const DIST = join(ROOT, 'dist')
export const COMMAND = join(DIST, 'cli.js')

/** Bundles the server and its worker threads, with the engine inlined and the coach's data beside them. */
export async function bundleServer(outdir, moreEntries = {}) {
  const { build } = await import('esbuild')
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'))
  rmSync(outdir, { recursive: true, force: true })
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      cli: 'backend/src/cli.ts',
      importWorker: 'backend/src/imports/importWorker.ts',
      weeklyWorker: 'backend/src/athletes/weeklyWorker.ts',
      ...moreEntries,
    },
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  })
  cpSync(join(ROOT, 'backend/src/coach/data'), join(outdir, 'data'), { recursive: true })
}

/** Makes dist/: the server with the engine inlined, and the web app beside it. */
export async function buildPackage() {
  installIfMissing()
  await buildIfChanged(DIST, [...APP_SOURCES, 'backend', 'db', 'scripts', 'package.json'], async () => {
    await exportWebIfChanged()
    await bundleServer(DIST)
    cpSync(WEB_DIR, join(DIST, 'web'), { recursive: true, filter: (path) => !path.endsWith('.digest') })
  })
}
