import { spawnSync } from 'node:child_process'
import { accessSync, constants } from 'node:fs'
import { delimiter, join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))

/** The path of the first of these programs that is on PATH or in `alsoIn`, or null. */
export function findProgram(names, alsoIn = []) {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...alsoIn]
  for (const path of names.flatMap((name) => folders.map((folder) => join(folder, name)))) {
    try {
      accessSync(path, constants.X_OK)
      return path
    } catch {
      continue
    }
  }
  return null
}

export function findChromium() {
  return process.env.CHROMIUM || findProgram(['chromium', 'chromium-browser'])
}

/** Runs a program to its end, and ends this process too if it fails. */
export function runOrExit(program, args, options = {}) {
  const { status, error } = spawnSync(program, args, { cwd: ROOT, stdio: 'inherit', ...options })
  if (status === 0) return
  console.error(`Failed: ${[program, ...args].join(' ')}${error ? ` (${error.message})` : ''}`)
  process.exit(status ?? 1)
}
