import { activitySchema, Refusal } from '@coach/engine/records'
import type { Clock } from '@coach/engine/records'
import { importProblem } from '@coach/engine/writes'
import { z } from 'zod'
import type { Call } from '../http/call'
import { HttpError } from '../http/errors'
import { route } from '../http/route'
import { importBodySchema, NO_ACTIVITIES } from '../imports/json'
import type { Entry } from '../imports/json'
import { MOST_JSON_BYTES, TOO_LARGE } from '../imports/limits'
import { storeEntries } from '../imports/store'
import type { DatedEntry, Outcome } from '../imports/store'
import { readFiles } from '../imports/uploads'
import { dayAt } from '../time'

const fileResultSchema = z.object({
  name: z.string(),
  imported: z.number(),
  duplicates: z.number(),
  problems: z.array(z.string()),
})

const answerSchema = z.object({
  imported: z.array(activitySchema),
  duplicates: z.number(),
  files: z.array(fileResultSchema).optional(),
})

/** Gives each entry its day in the athlete's timezone, and sets aside those that can't be imported. */
function screen(
  entries: Entry[],
  timezone: string,
  clock: Clock,
): { accepted: DatedEntry[]; problems: string[] } {
  const dated = entries.map((entry) => ({ ...entry, date: dayAt(entry.start, timezone) }))
  return {
    accepted: dated.filter((entry) => !importProblem(entry, clock)),
    problems: [...new Set(dated.flatMap((entry) => importProblem(entry, clock) ?? []))],
  }
}

async function importList(call: Call, entries: Entry[] | undefined): Promise<Outcome> {
  if (!entries) throw new Refusal(NO_ACTIVITIES, 'invalid', 'activities')
  const { state, clock } = await call.readOnboarded()
  const { accepted, problems } = screen(entries, state.profile.timezone, clock)
  if (problems[0]) throw new Refusal(problems[0], 'invalid', 'activities')
  return storeEntries(call, accepted)
}

/** A refused file doesn't stop the others. The request fails only when none of its files could be read. */
async function importFiles(call: Call): Promise<z.infer<typeof answerSchema>> {
  const { state, clock } = await call.readOnboarded()
  const answer = {
    imported: [] as Outcome['imported'],
    duplicates: 0,
    files: [] as z.infer<typeof fileResultSchema>[],
  }
  for (const { name, summaries, problems: unread } of await readFiles(call.request, call.services.readers)) {
    const entries = summaries.map((summary) => ({
      ...summary,
      externalId: `file:${summary.sport}:${summary.start}:${summary.durationSec}`,
    }))
    const { accepted, problems } = screen(entries, state.profile.timezone, clock)
    const { imported, duplicates } =
      accepted.length > 0 ? await storeEntries(call, accepted) : { imported: [], duplicates: 0 }
    answer.imported.push(...imported)
    answer.duplicates += duplicates
    answer.files.push({ name, imported: imported.length, duplicates, problems: [...unread, ...problems] })
  }
  if (answer.imported.length + answer.duplicates > 0) return answer

  const { files } = answer
  if (files.length === 0) throw new Refusal('The upload holds no file. Send each one as a part named file.')
  const messages = files.map(
    ({ name, problems }) => (files.length > 1 ? `${name}: ` : '') + problems.join(' '),
  )
  throw new HttpError(
    files.every(({ problems }) => problems[0] === TOO_LARGE) ? 413 : 400,
    messages.join(' '),
  )
}

export const importActivities = route({
  method: 'POST',
  path: '/imports',
  summary: 'Import activities as JSON, or as multipart FIT, TCX and GPX files: plain, gzipped or zipped',
  access: 'import',
  body: importBodySchema,
  answer: answerSchema,
  bodyLimit: MOST_JSON_BYTES,
  handle: (call) => (call.request.isMultipart() ? importFiles(call) : importList(call, call.body.activities)),
})
