import multipart from '@fastify/multipart'
import type { FastifyInstance } from 'fastify'
import { isTooDeep, LIMITS } from '../security/limits'
import { HttpError } from './errors'

export const notJson = (): HttpError =>
  new HttpError(415, 'Send the body as JSON, with Content-Type: application/json.')

/** Bodies are JSON or file uploads. An empty body is no body, whatever type it claims. */
export async function addBodyParsers(app: FastifyInstance): Promise<void> {
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.removeAllContentTypeParsers()
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text.trim() === '') return done(null, undefined)
    void parseJson(request, text, (error, body: unknown) => {
      if (error) done(new HttpError(400, 'The body is not valid JSON.'))
      else if (isTooDeep(body))
        done(new HttpError(400, `The body is nested over ${LIMITS.jsonDepth} levels deep.`))
      else if (typeof body !== 'object' || Array.isArray(body))
        done(new HttpError(400, 'The body must be a JSON object.'))
      else done(null, body)
    })
  })
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, bytes, done) => {
    if (bytes.length === 0) done(null, undefined)
    else done(notJson())
  })
  await app.register(multipart)
}
