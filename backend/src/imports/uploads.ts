import { unescape } from 'node:querystring'
import { Refusal } from '@coach/engine/records'
import type { ActivitySport } from '@coach/engine/records'
import type { FastifyRequest } from 'fastify'
import type { Call } from '../http/call'
import { HttpError } from '../http/errors'
import { codeOf } from '../log'
import type { HeightProfile } from './course'
import type { Found, Purpose } from './importWorker'
import {
  LONGEST_SILENCE_SEC,
  MEGABYTE,
  MOST_FILE_BYTES,
  MOST_FILES,
  MOST_REQUEST_BYTES,
  TOO_LARGE,
} from './limits'
import type { Reading } from './readUpload'
import { withSpool } from './spool'

export interface ReadFile<Item> extends Reading<Item> {
  name: string
}

const LIMITS = { fileSize: MOST_FILE_BYTES, files: MOST_FILES, fields: 20, fieldSize: 1024 }

const cutOff = (): HttpError =>
  new HttpError(400, 'The upload is cut off, or is not valid multipart form data.')

function checkRequestSize(bytes: number): void {
  if (bytes <= MOST_REQUEST_BYTES) return
  const message = `This upload is over the limit of ${MOST_REQUEST_BYTES / MEGABYTE} MB. Send fewer or smaller files.`
  throw new HttpError(413, message, { connection: 'close' })
}

/** Passes on what a client sends. One that falls silent is cut off, since the athlete's next upload waits for it. */
async function* received<Item>({ raw }: FastifyRequest, items: AsyncIterable<Item>): AsyncGenerator<Item> {
  const watch = (isOn: boolean): unknown => raw.socket.setTimeout(isOn ? LONGEST_SILENCE_SEC * 1000 : 0)
  try {
    watch(true)
    for await (const item of items) {
      watch(false)
      yield item
      watch(true)
    }
  } catch (error) {
    if (codeOf(error) !== 'FST_FILES_LIMIT') throw cutOff()
    throw new HttpError(413, `One upload can hold ${MOST_FILES} files at most.`)
  } finally {
    watch(false)
  }
}

/** Reads a multipart request's files one after another. Call it in the athlete's turn. */
export async function readFiles<For extends Purpose>(
  { request, services }: Call,
  purpose: For,
): Promise<ReadFile<Found<For>>[]> {
  if (request.raw.destroyed) throw cutOff()
  checkRequestSize(Number(request.headers['content-length'] ?? 0))
  const files: ReadFile<Found<For>>[] = []
  let total = 0
  for await (const part of received(request, request.files({ limits: LIMITS, throwFileSizeLimit: false }))) {
    // A phone sends the name percent-encoded.
    const name = unescape(part.filename || 'file').slice(-200)
    const reading = await withSpool(received<Buffer>(request, part.file), async (file) => {
      checkRequestSize((total += file.size))
      if (part.file.truncated) return { found: [], problems: [TOO_LARGE] }
      return services.readers.read(purpose, { ...file, name })
    })
    files.push({ name, ...reading })
  }
  return files
}

/** Why an upload gave nothing. */
export function nothingRead(files: { name: string; problems: string[] }[]): Error {
  if (files.length === 0) return new Refusal('The upload holds no file. Send each one as a part named file.')
  const messages = files.map(
    ({ name, problems }) => (files.length > 1 ? `${name}: ` : '') + problems.join(' '),
  )
  return new HttpError(
    files.every(({ problems }) => problems[0] === TOO_LARGE) ? 413 : 400,
    messages.join(' '),
  )
}

/** The distances and heights in the one track or route that a request uploads. */
export async function readCourse(call: Call, sport: ActivitySport): Promise<HeightProfile> {
  const files = call.request.isMultipart()
    ? await call.services.imports.inTurn(call.athleteId, () => readFiles(call, { as: 'course', sport }))
    : []
  const [profile, another] = files.flatMap(({ found }) => found)
  if (!profile) throw nothingRead(files)
  if (another) throw new Refusal('The upload holds several courses. Send one file.')
  return profile
}
