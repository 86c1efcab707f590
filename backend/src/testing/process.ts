import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { fileURLToPath } from 'node:url'

const CLI = fileURLToPath(new URL('../cli.ts', import.meta.url))
const TSX = new URL('../../../node_modules/tsx/dist/loader.mjs', import.meta.url).href

export const tempFolder = () => mkdtempSync(join(tmpdir(), 'coach-'))

/** Runs a script with only the given settings, from a folder that has no `.env`. */
function spawnScript(file: string, args: string[], env: Record<string, string> = {}) {
  const child = spawn(process.execPath, [...(file.endsWith('.ts') ? ['--import', TSX] : []), file, ...args], {
    cwd: import.meta.dirname,
    env: { PATH: process.env.PATH, ...env },
  })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text))
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, output }))
  return { child, ended }
}

export const runCli = (args: string[], env: Record<string, string>) => spawnScript(CLI, args, env).ended

/** Starts a server in a process of its own, and waits for the address that it prints. */
export async function spawnServer(env: Record<string, string>, args: string[] = [], file = CLI) {
  const { child, ended } = spawnScript(file, args, { PORT: '0', ...env })
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /http:\/\/\S+/.exec(line)
      if (address) resolve(address[0])
    })
    void ended.then(({ output }) => reject(new Error(`The server did not start: ${output}`)))
  })
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended)
  return { url, stop, child }
}
