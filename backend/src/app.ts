import Fastify from 'fastify'
import type { FastifyInstance } from 'fastify'
import { addBodyParsers } from './http/bodies'
import { sendError } from './http/errors'
import { mountRoutes } from './http/mount'
import { addOpenApi } from './http/openapi'
import { addWebApp } from './http/web'
import { ROUTES } from './routes'
import { addSecurityHeaders } from './security/headers'
import { LIMITS } from './security/limits'
import type { Services } from './services'
import { blaming } from './settingErrors'
import { setClock } from './standin/clock'
import { addFaults } from './standin/faults'

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const { settings } = services
  // Of these options, only the proxies come from the operator.
  const app = await blaming('TRUSTED_PROXIES', () =>
    Fastify({
      bodyLimit: LIMITS.bodyBytes,
      requestTimeout: 300_000,
      trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
      forceCloseConnections: settings.standin || 'idle',
      frameworkErrors: sendError,
    }),
  )
  app.setErrorHandler(sendError)
  await addSecurityHeaders(app, settings.corsOrigins)
  await addBodyParsers(app)
  await addOpenApi(app)
  await mountRoutes(app, services, settings.standin ? [...ROUTES, setClock, addFaults(app)] : ROUTES)
  await blaming('WEB_DIR', () => addWebApp(app, settings.webDir))
  return app
}
