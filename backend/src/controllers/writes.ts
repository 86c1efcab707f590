import { QUEUED_PAYLOADS, parseOrRefuse } from '@coach/engine/records'
import type { Payload, QueuedWriteType } from '@coach/engine/records'
import { WRITE_ROUTES } from '@coach/engine/writes'
import type { z } from 'zod'
import { route } from '../http/route'
import type { Route } from '../http/route'
import { revisionSchema } from './writeAnswers'
import { WRITE_DETAILS } from './writeDetails'

function writeRoute<Type extends QueuedWriteType>(type: Type): Route {
  const { method, path } = WRITE_ROUTES[type]
  const { summary, query, prepare, answer } = WRITE_DETAILS[type]
  const schema: z.ZodObject = QUEUED_PAYLOADS[type]
  const inPath = Object.fromEntries([...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, true as const]))
  const body: z.ZodObject = schema.omit(inPath)
  return route({
    method,
    path,
    summary,
    query,
    body: Object.keys(body.shape).length > 0 ? body : undefined,
    answer: answer?.schema ?? revisionSchema,
    async handle(call) {
      const given = parseOrRefuse(schema, { ...call.query, ...call.body, ...call.params }) as Payload<Type>
      const { payload = given, ...options } = (await prepare?.(given, call)) ?? {}
      const committed = await call.commit(type, payload, options)
      return (await answer?.of(committed, payload, call)) ?? { revision: committed.state.revision }
    },
  })
}

/** One route for each write that the app queues. Its payload is the path's parameters and the JSON body. */
export const queuedWrites = (Object.keys(WRITE_ROUTES) as QueuedWriteType[]).map(writeRoute)
