import type { FastifyRequest } from 'fastify'
import { HttpError } from '../http/errors'
import { MEGABYTE, MOST_FILE_BYTES, MOST_FILES, MOST_REQUEST_BYTES, TOO_LARGE } from './limits'
import type { Readers } from './readers'
import type { Reading } from './readUpload'

export interface ReadFile extends Reading {
  name: string
}

const LIMITS = { fileSize: MOST_FILE_BYTES, files: MOST_FILES, fields: 20, fieldSize: 1024 }

function checkRequestSize(bytes: number): void {
  if (bytes <= MOST_REQUEST_BYTES) return
  const message = `This upload is over the limit of ${MOST_REQUEST_BYTES / MEGABYTE} MB. Send fewer or smaller files.`
  throw new HttpError(413, message, { connection: 'close' })
}

async function* uploadedFiles(request: FastifyRequest) {
  try {
    for await (const part of request.files({ limits: LIMITS, throwFileSizeLimit: false })) {
      const bytes = await part.toBuffer()
      yield { name: (part.filename || 'file').slice(-200), bytes, isCut: part.file.truncated }
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'FST_FILES_LIMIT') {
      throw new HttpError(400, 'The upload is cut off, or is not valid multipart form data.')
    }
    throw new HttpError(413, `One upload can hold ${MOST_FILES} files at most.`)
  }
}

/** Reads a multipart request's files one after another. */
export async function readFiles(request: FastifyRequest, readers: Readers): Promise<ReadFile[]> {
  checkRequestSize(Number(request.headers['content-length'] ?? 0))
  const files: ReadFile[] = []
  let received = 0
  for await (const { name, bytes, isCut } of uploadedFiles(request)) {
    checkRequestSize((received += bytes.length))
    files.push({
      name,
      ...(isCut ? { summaries: [], problems: [TOO_LARGE] } : await readers.read({ name, bytes })),
    })
  }
  return files
}
