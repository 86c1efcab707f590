import { Refusal } from '@coach/engine/records'
import { Allowance, gunzip, isGzip, isZip, zipEntries } from './archives'
import { isFit, readFit } from './fit'
import { gpxReader } from './gpx'
import { DEEPEST_ARCHIVE, MOST_ACTIVITIES, OverLimit } from './limits'
import { NotAnActivity } from './summary'
import type { Summary } from './summary'
import { tcxReader } from './tcx'
import { readXml } from './xml'

export interface Upload {
  name: string
  bytes: Uint8Array
}

export interface Reading {
  summaries: Summary[]
  /** Why the upload, or files inside it, could not be read. */
  problems: string[]
}

const MOST_PROBLEMS_LISTED = 20
const ANOTHER_KIND = 'This is not a FIT, TCX or GPX file, nor a zip or gzip of one.'

const baseName = (path: string): string => path.slice(path.lastIndexOf('/') + 1, path.lastIndexOf('/') + 101)

function readActivityFile(name: string, bytes: Buffer): Promise<Summary[]> | Summary[] {
  if (bytes.length === 0) throw new Refusal('This file is empty.')
  if (isFit(bytes)) return readFit(bytes)
  if (!bytes.toString('utf8', 0, 1024).trimStart().startsWith('<')) throw new NotAnActivity(ANOTHER_KIND)
  return readXml(bytes, (root) => {
    if (root === 'gpx') return gpxReader(baseName(name))
    if (root === 'TrainingCenterDatabase') return tcxReader()
    throw new NotAnActivity(ANOTHER_KIND)
  })
}

class UploadReader {
  readonly reading: Reading = { summaries: [], problems: [] }
  private readonly allowance = new Allowance()

  /** Files are told apart by content: platforms and phones rename them freely. */
  async read(name: string, bytes: Buffer, depth: number): Promise<void> {
    if ((isGzip(bytes) || isZip(bytes)) && depth === DEEPEST_ARCHIVE) {
      throw new Refusal(`Archives can be nested ${DEEPEST_ARCHIVE} deep at most.`)
    }
    if (isGzip(bytes)) return this.read(name, gunzip(bytes, this.allowance), depth + 1)
    if (isZip(bytes)) return this.readZip(bytes, depth + 1)
    const summaries = await readActivityFile(name, bytes)
    if (this.reading.summaries.length + summaries.length > MOST_ACTIVITIES) {
      throw new OverLimit(`This file is over the limit of ${MOST_ACTIVITIES} activities. Split it up.`)
    }
    this.reading.summaries.push(...summaries)
  }

  private async readZip(bytes: Buffer, depth: number): Promise<void> {
    for (const { name, unpack } of await zipEntries(bytes, this.allowance)) {
      try {
        await this.read(name, await unpack(), depth)
      } catch (error) {
        if (!(error instanceof Refusal) || error instanceof OverLimit) throw error
        if (!(error instanceof NotAnActivity))
          this.reading.problems.push(`${baseName(name)}: ${error.message}`)
      }
    }
  }
}

/** The activities in one uploaded file. A file in an archive that can't be read doesn't stop the others. */
export async function readUpload({ name, bytes }: Upload): Promise<Reading> {
  const reader = new UploadReader()
  try {
    await reader.read(name, Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength), 0)
  } catch (error) {
    if (error instanceof Refusal) return { summaries: [], problems: [error.message] }
    throw error
  }
  const { summaries, problems } = reader.reading
  if (summaries.length + problems.length === 0)
    problems.push('This archive holds no activity in FIT, TCX or GPX.')
  const unlisted = problems.splice(MOST_PROBLEMS_LISTED).length
  if (unlisted > 0) problems.push(`${unlisted} more of its files could not be read.`)
  return reader.reading
}
