import swagger from '@fastify/swagger'
import type { FastifyInstance, FastifySchema } from 'fastify'
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod'
import { z } from 'zod'
import { stepSchema } from '@coach/engine/records'
import { version } from '../../../package.json'
import { writeHeadersSchema } from './call'
import { errorSchema } from './errors'
import type { Route } from './route'

// A step can hold steps, so the document must be able to refer to it by name.
z.globalRegistry.add(stepSchema, { id: 'Step' })

const NOTES = {
  public: undefined,
  athlete: undefined,
  premium: 'Needs Premium, or the answer is 402.',
  import: "Takes a connection's key in place of a token too.",
}

export function describeRoute({
  method,
  path,
  summary,
  access = 'athlete',
  body,
  query,
  answer,
}: Route): FastifySchema {
  const params = [...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, z.string()])
  return {
    summary,
    description: NOTES[access],
    tags: [path.split('/')[1] ?? ''],
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params.length > 0 && { params: z.object(Object.fromEntries(params)) }),
    ...(method !== 'GET' && access !== 'public' && { headers: writeHeadersSchema }),
    ...(body && { body }),
    ...(query && { querystring: query }),
    response: { 200: answer ?? z.unknown(), default: errorSchema },
  }
}

export async function addOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Adaptive Training Coach', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  })
}
