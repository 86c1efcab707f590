import { sql } from 'kysely'
import { z } from 'zod'
import { HttpError } from '../http/errors'
import { route } from '../http/route'

export const health = route({
  method: 'GET',
  path: '/health',
  summary: 'Whether the server and its database are ready',
  access: 'public',
  answer: z.object({ status: z.literal('ok') }),
  async handle({ services }) {
    await sql`select 1`.execute(services.database.db).catch(() => {
      throw new HttpError(503, 'The database does not answer.')
    })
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
