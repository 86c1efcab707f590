import { startServer } from '../server'
import type { Settings } from '../settings'

const LONGEST_SHUTDOWN_MS = 5000

export async function serve(settings: Settings): Promise<string> {
  const server = await startServer(settings).catch((error: unknown) => {
    if (!(error instanceof Error && 'code' in error && error.code === 'EADDRINUSE')) throw error
    throw new Error(`Port ${settings.port} is in use. Set PORT to another.`)
  })
  let isStopping = false
  const stop = (): void => {
    if (isStopping) return
    isStopping = true
    setTimeout(() => process.exit(0), LONGEST_SHUTDOWN_MS)
    void server.close().finally(() => process.exit(0))
  }
  process.on('SIGINT', stop).on('SIGTERM', stop)
  return `${settings.standin ? 'The stand-in' : 'The coach'} is ready at ${server.url}`
}
