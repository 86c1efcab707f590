import { parseOrRefuse } from '@coach/engine/records'
import rateLimit from '@fastify/rate-limit'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import { admit } from '../security/guard'
import type { Caller } from '../security/guard'
import { limiter, LIMITS } from '../security/limits'
import type { Limiter } from '../security/limits'
import type { Services } from '../services'
import { notJson } from './bodies'
import { Call } from './call'
import { describeRoute } from './openapi'
import type { Route } from './route'
import { tidy } from './tidy'

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null
  }
}

const athleteOf = (request: FastifyRequest): string => request.caller?.athleteId ?? ''

/** Keyed by address too, so that a stranger's guesses cannot lock an athlete out. */
function accountOf(request: FastifyRequest): string {
  const { email } = (request.body ?? {}) as { email?: unknown }
  return (
    athleteOf(request) ||
    `${request.ip} ${typeof email === 'string' ? email.trim().toLowerCase().slice(0, 254) : ''}`
  )
}

export async function mountRoutes(app: FastifyInstance, services: Services, routes: Route[]): Promise<void> {
  await app.register(rateLimit, { global: false })
  app.decorateRequest('caller', null)
  // A route's schemas only describe it to Fastify. They are applied below, with the engine's own messages.
  app.setValidatorCompiler(() => () => true)
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer))

  const limit = (max?: number, keyOf?: (request: FastifyRequest) => string): Limiter | null =>
    max && services.settings.hasRateLimits ? limiter(app, max, keyOf) : null
  const limitAthlete = limit(LIMITS.callsPerMinute, athleteOf)

  for (const route of routes) {
    const { access = 'athlete' } = route
    const limitRoute = limit(route.perMinute, access === 'public' ? undefined : athleteOf)
    const limitTries = route.checksPassword ? limit(LIMITS.passwordTriesPerMinute, accountOf) : null
    app.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.bodyLimit,
      schema: describeRoute(route),
      // Before the body is read, so that a refused caller costs next to nothing.
      async onRequest(request) {
        if (access !== 'public') {
          request.caller = await admit(services, access, request.headers.authorization)
          await limitAthlete?.(request)
        }
        await limitRoute?.(request)
      },
      async handler(request, reply) {
        await limitTries?.(request)
        if (!route.takesFiles && request.isMultipart()) throw notJson()
        const sent = request.body ?? {}
        const body = route.body ? parseOrRefuse(route.body, tidy(route.body, sent)) : sent
        const query = route.query ? parseOrRefuse(route.query, request.query) : {}
        return route.handle(new Call(services, request, reply, request.caller, body, query))
      },
    })
  }
}
