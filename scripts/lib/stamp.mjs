import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { ROOT } from './programs.mjs'

const NOT_SOURCES = /^(node_modules|dist|android|ios|testing|\..*|.*\.test\.ts)$/

function filesIn(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path]
  const names = readdirSync(join(ROOT, path)).filter((name) => !NOT_SOURCES.test(name))
  return names.sort().flatMap((name) => filesIn(join(path, name)))
}

/** Runs `build`, unless `folder` was last built to the end from these same sources. */
export async function buildIfChanged(folder, sources, build) {
  const hash = createHash('sha256')
  for (const file of sources.flatMap(filesIn)) hash.update(file).update(readFileSync(join(ROOT, file)))
  const [digest, stamp] = [hash.digest('hex'), join(folder, '.digest')]
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return
  rmSync(stamp, { force: true })
  await build()
  writeFileSync(stamp, digest)
}
