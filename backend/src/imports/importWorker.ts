// The entry of the worker threads. The build bundles it beside the server, as importWorker.js.
import { readSync } from 'node:fs'
import type { ActivitySport } from '@coach/engine/records'
import type { HeightProfile } from './course'
import { readActivities, readProfiles } from './readUpload'
import type { Reading } from './readUpload'
import type { Spooled } from './spool'
import type { Summary } from './summary'

/** What to read a file for, and what that gives. */
export type Purpose = { as: 'activities' } | { as: 'course'; sport: ActivitySport }
export type Found<For extends Purpose> = For extends { as: 'course' } ? HeightProfile : Summary

export type SpooledUpload = Spooled & { name: string }

export default function read(job: Purpose & SpooledUpload): Promise<Reading<HeightProfile | Summary>> {
  const upload = { name: job.name, bytes: Buffer.alloc(job.size) }
  readSync(job.fd, upload.bytes, { position: 0 })
  return job.as === 'course' ? readProfiles(upload, job.sport) : readActivities(upload)
}
