import { startServer } from '../server'
import type { Settings } from '../settings'
import { SAMPLE_ACCOUNT } from '../standin/sample'

const LONGEST_SHUTDOWN_MS = 5000

export async function serve(settings: Settings): Promise<string> {
  const server = await startServer(settings)
  let isStopping = false
  const stop = (): void => {
    if (isStopping) return
    isStopping = true
    setTimeout(() => process.exit(0), LONGEST_SHUTDOWN_MS)
    void server.close().finally(() => process.exit(0))
  }
  process.on('SIGINT', stop).on('SIGTERM', stop)
  if (!settings.hasSampleAccount) return `The coach is ready at ${server.url}`
  const { email, password } = SAMPLE_ACCOUNT
  return `The stand-in is ready at ${server.url}\nSign in as ${email} with the password ${password}`
}
