import { useState } from 'react'
import { failureOf } from '../../../services/client'
import type { Failure } from '../../../services/client'

interface ServerCall {
  isBusy: boolean
  failure: Failure | null
  run(call: () => Promise<unknown>): Promise<void>
  clear(): void
}

/** The progress of something that only the server can do. */
export function useServerCall(): ServerCall {
  const [isBusy, setBusy] = useState(false)
  const [failure, setFailure] = useState<Failure | null>(null)

  async function run(call: () => Promise<unknown>) {
    if (isBusy) return
    setBusy(true)
    setFailure(null)
    await call().catch((error: unknown) => setFailure(failureOf(error)))
    setBusy(false)
  }

  return { isBusy, failure, run, clear: () => setFailure(null) }
}
