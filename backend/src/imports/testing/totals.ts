import { readActivities } from '../readUpload'

/** What the files hold unless a test says otherwise. */
export const RUN = {
  sport: 'run',
  start: '2027-01-04T06:00:00.000Z',
  durationSec: 1800,
  distanceM: 6000,
  avgHr: 150,
}

/** An upload's activities without their detail. */
export async function read(content, name = 'upload.bin') {
  const { found, problems } = await readActivities({ name, bytes: Buffer.from(content) })
  return { summaries: found.map(({ detail, utcOffsetMin, ...totals }) => totals), problems }
}
