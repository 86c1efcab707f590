import { z } from 'zod'
import { unavailable } from '../http/errors'
import { route } from '../http/route'
import { isWritable } from '../storage/health'

export const health = route({
  method: 'GET',
  path: '/health',
  summary: 'Whether the server is ready and its database takes writes',
  access: 'public',
  answer: z.object({ status: z.literal('ok') }),
  async handle({ services }) {
    if (!(await isWritable(services.database))) throw unavailable()
    return { status: 'ok' }
  },
})

export const openApiDocument = route({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This document',
  access: 'public',
  perMinute: 60,
  handle: async ({ request }) => request.server.swagger(),
})
