import { STATUS_CODES } from 'node:http'
import { Refusal } from '@coach/engine/records'
import type { RefusalKind } from '@coach/engine/records'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { z } from 'zod'
import { codeOf, logFault } from '../log'
import { isOutage } from '../storage/database'

export const errorSchema = z.object({
  error: z.string(),
  message: z.string(),
  field: z.string().optional(),
  isAccountDeleted: z.literal(true).optional(),
})

/** A failure that is no rule of the engine's. Its message is for the athlete to read. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message)
  }
}

export const signedOut = (): HttpError => new HttpError(401, 'Your sign-in has ended. Sign in again.')

export class AccountDeleted extends HttpError {
  constructor() {
    super(401, 'This account has been deleted.')
  }
}

export const unavailable = (): HttpError =>
  new HttpError(503, 'The server cannot reach its storage just now. Try again shortly.', {
    'retry-after': '5',
  })

const REFUSAL_STATUS: Record<RefusalKind, number> = {
  invalid: 400,
  premium: 402,
  missing: 404,
  conflict: 409,
}

function explain(error: unknown, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error
  if (error instanceof Refusal) return new HttpError(REFUSAL_STATUS[error.kind], error.message)
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) {
    if (codeOf(error) !== 'FST_ERR_CTP_BODY_TOO_LARGE') {
      return new HttpError(Number(error.statusCode), error.message.replace(/\.?$/, '.'))
    }
    return new HttpError(
      413,
      `The request is over the limit of ${Math.round(request.routeOptions.bodyLimit / 1024)} KB.`,
    )
  }
  logFault(`${request.method} ${request.routeOptions.url}`, error)
  return isOutage(error)
    ? unavailable()
    : new HttpError(500, 'Something went wrong on the server. Try again.')
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, message, headers } = explain(error, request)
  const field = (error instanceof Refusal && error.field) || undefined
  const isAccountDeleted = error instanceof AccountDeleted || undefined
  reply.removeHeader('content-disposition').code(status).headers(headers).type('application/json')
  reply.send({ error: STATUS_CODES[status] ?? 'Error', message, field, isAccountDeleted })
}
