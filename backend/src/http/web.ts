import { sep } from 'node:path'
import staticFiles from '@fastify/static'
import type { FastifyInstance } from 'fastify'
import { HttpError } from './errors'

/** Serves the web app. A browser that asks for any other page gets the app, which routes for itself. */
export async function addWebApp(app: FastifyInstance, webDir: string | null): Promise<void> {
  if (webDir) {
    await app.register(staticFiles, {
      root: webDir,
      cacheControl: false,
      setHeaders(reply, path) {
        const isHashed = /[.-][0-9a-f]{32}\./.test(path.slice(path.lastIndexOf(sep)))
        reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache')
      },
    })
  }
  app.setNotFoundHandler(async (request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html')
    if (webDir && wantsPage) return reply.sendFile('index.html')
    throw new HttpError(404, 'The API has no such route.')
  })
}
