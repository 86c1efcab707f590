import { Refusal } from '@coach/engine/records'
import type { ActivitySport } from '@coach/engine/records'
import { Allowance, gunzip, isGzip, isZip, zipEntries } from './archives'
import { profileOf } from './course'
import type { HeightProfile } from './course'
import { isFit, readFit } from './formats/fit'
import { gpxReader } from './formats/gpx'
import { tcxReader } from './formats/tcx'
import { isXml, readXml } from './formats/xml'
import { DEEPEST_ARCHIVE, MOST_ACTIVITIES, OverLimit } from './limits'
import { NotAnActivity } from './recording'
import type { Recording } from './recording'
import { summarise } from './summary'
import type { Summary } from './summary'

export interface Upload {
  name: string
  bytes: Buffer
}

export interface Reading<Item> {
  found: Item[]
  /** Why the upload, or files inside it, could not be read. */
  problems: string[]
}

const MOST_PROBLEMS_LISTED = 20
const ANOTHER_KIND = 'This is not a FIT, TCX or GPX file, nor a zip or gzip of one.'

const baseName = (path: string): string => path.slice(path.lastIndexOf('/') + 1, path.lastIndexOf('/') + 101)

function recordingsIn(name: string, bytes: Buffer): Promise<Recording[]> | Recording[] {
  if (bytes.length === 0) throw new Refusal('This file is empty.')
  if (isFit(bytes)) return readFit(bytes)
  if (!isXml(bytes)) throw new NotAnActivity(ANOTHER_KIND)
  return readXml(bytes, (root) => {
    if (root === 'gpx') return gpxReader(baseName(name))
    if (root === 'TrainingCenterDatabase') return tcxReader()
    throw new NotAnActivity(ANOTHER_KIND)
  })
}

class UploadReader<Item> {
  readonly reading: Reading<Item> = { found: [], problems: [] }
  private readonly allowance = new Allowance()

  constructor(private readonly keep: (recordings: Recording[]) => Item[]) {}

  /** Files are told apart by content: platforms and phones rename them freely. */
  async read(name: string, bytes: Buffer, depth: number): Promise<void> {
    if ((isGzip(bytes) || isZip(bytes)) && depth === DEEPEST_ARCHIVE) {
      throw new Refusal(`Archives can be nested ${DEEPEST_ARCHIVE} deep at most.`)
    }
    if (isGzip(bytes)) return this.read(name, gunzip(bytes, this.allowance), depth + 1)
    if (isZip(bytes)) return this.readZip(bytes, depth + 1)
    const items = this.keep(await recordingsIn(name, bytes))
    if (this.reading.found.length + items.length > MOST_ACTIVITIES) {
      throw new OverLimit(`This file is over the limit of ${MOST_ACTIVITIES} activities. Split it up.`)
    }
    this.reading.found.push(...items)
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

/** What `keep` makes of each file in an upload. A file in an archive that can't be read doesn't stop the others. */
async function readUpload<Item>(
  { name, bytes }: Upload,
  keep: (recordings: Recording[]) => Item[],
): Promise<Reading<Item>> {
  const reader = new UploadReader(keep)
  try {
    await reader.read(name, bytes, 0)
  } catch (error) {
    if (error instanceof Refusal) return { found: [], problems: [error.message] }
    throw error
  }
  const { found, problems } = reader.reading
  if (found.length + problems.length === 0)
    problems.push('This archive holds no activity in FIT, TCX or GPX.')
  const unlisted = problems.splice(MOST_PROBLEMS_LISTED).length
  if (unlisted > 0) problems.push(`${unlisted} more of its files could not be read.`)
  return reader.reading
}

export const readActivities = (upload: Upload): Promise<Reading<Summary>> => readUpload(upload, summarise)

export const readProfiles = (upload: Upload, sport: ActivitySport): Promise<Reading<HeightProfile>> =>
  readUpload(upload, (recordings) => [profileOf(recordings, sport)])
