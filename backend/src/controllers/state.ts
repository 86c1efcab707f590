import { stateSchema } from '@coach/engine/records'
import { jsonOf } from '../athletes/cache'
import { route } from '../http/route'

export const getState = route({
  method: 'GET',
  path: '/state',
  summary: "The athlete's last six weeks and future. With If-None-Match, an unchanged state is a 304",
  answer: stateSchema,
  async handle(call) {
    const { stored } = await call.read()
    const etag = `"${stored.version}"`
    call.reply.header('etag', etag)
    // A proxy that compresses the answer weakens its tag to W/"…".
    if (call.request.headers['if-none-match']?.includes(etag)) return call.reply.code(304).send()
    call.reply.type('application/json; charset=utf-8')
    return jsonOf(stored)
  },
})
