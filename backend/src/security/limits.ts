import type { FastifyInstance, FastifyRequest } from 'fastify'
import { HttpError } from '../http/errors'

export const LIMITS = {
  bodyBytes: 64 * 1024,
  jsonDepth: 12,
  callsPerMinute: 3000,
  /** Sign-ins and registrations from one address, and tries at one account from one address. */
  signInsPerMinute: 60,
  passwordTriesPerMinute: 10,
}

export type Limiter = (request: FastifyRequest) => Promise<void>

/** Counts in this process. Without `keyOf`, a caller is an IP address (an IPv6 network counts as one). */
export function limiter(
  app: FastifyInstance,
  max: number,
  keyOf?: (request: FastifyRequest) => string,
): Limiter {
  const count = app.createRateLimit({ max, timeWindow: 60_000, ...(keyOf && { keyGenerator: keyOf }) })
  return async (request) => {
    const result = await count(request)
    if (result.isAllowed || !result.isExceeded) return
    const wait = String(result.ttlInSeconds)
    throw new HttpError(429, `Too many requests. Try again in ${wait} seconds.`, { 'retry-after': wait })
  }
}

export function isTooDeep(value: unknown, levelsLeft = LIMITS.jsonDepth): boolean {
  if (typeof value !== 'object' || value === null) return false
  return levelsLeft === 0 || Object.values(value).some((inner) => isTooDeep(inner, levelsLeft - 1))
}
