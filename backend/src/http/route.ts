import type { z } from 'zod'
import type { Access } from '../security/guard'
import type { Call } from './call'

export interface Route<Body = unknown, Query = unknown> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  path: string
  summary: string
  /** A signed-in athlete, unless stated. */
  access?: Access
  body?: z.ZodType<Body>
  query?: z.ZodType<Query>
  /** Describes the answer in the OpenAPI document. */
  answer?: z.ZodType
  bodyLimit?: number
  /** Takes multipart form data, which `handle` reads itself. */
  takesFiles?: boolean
  /** A rate limit of its own: for each athlete, or on a public route for each address. */
  perMinute?: number
  /** Checks a password, so tries at one account are limited too. */
  checksPassword?: boolean
  handle(call: Call<Body, Query>): Promise<unknown>
}

/** Gives `handle` the types of the route's own body and query. */
export function route<Body, Query>(definition: Route<Body, Query>): Route {
  return definition
}
