import { MINUTE_MS } from '@coach/engine/calendar'
import { activitySchema, Refusal } from '@coach/engine/records'
import type { Clock } from '@coach/engine/records'
import { importProblem } from '@coach/engine/writes'
import { z } from 'zod'
import type { Call } from '../http/call'
import { route } from '../http/route'
import { importBodySchema, NO_ACTIVITIES } from '../imports/json'
import { MOST_JSON_BYTES } from '../imports/limits'
import { checkRoom, storeEntries } from '../imports/store'
import type { DatedEntry, Outcome } from '../imports/store'
import type { Summary } from '../imports/summary'
import { nothingRead, readFiles } from '../imports/uploads'
import { utcOffsetOf } from '../imports/utcOffset'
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

type Answer = z.infer<typeof answerSchema>
type Entry = Summary & { externalId: string }

/** An entry counts on the day where it was recorded. An offset of 0 tells nothing, since it is how UTC is written. */
function dated({ utcOffsetMin, ...entry }: Entry, timezone: string): DatedEntry {
  const date = utcOffsetMin
    ? dayAt(Date.parse(entry.start) + utcOffsetMin * MINUTE_MS, 'UTC')
    : dayAt(entry.start, timezone)
  return { ...entry, date }
}

/** Gives each entry its day, and sets aside those that can't be imported. */
function screen(
  entries: Entry[],
  timezone: string,
  clock: Clock,
): { accepted: DatedEntry[]; problems: string[] } {
  const all = entries.map((entry) => dated(entry, timezone))
  return {
    accepted: all.filter((entry) => !importProblem(entry, clock)),
    problems: [...new Set(all.flatMap((entry) => importProblem(entry, clock) ?? []))],
  }
}

async function importList(call: Call, list: Entry[] | undefined): Promise<Outcome> {
  if (!list) throw new Refusal(NO_ACTIVITIES, 'invalid', 'activities')
  const { state, clock } = await call.readOnboarded()
  const entries = list.map((entry) => ({ ...entry, utcOffsetMin: utcOffsetOf(entry.start) }))
  const { accepted, problems } = screen(entries, state.profile.timezone, clock)
  if (problems[0]) throw new Refusal(problems[0], 'invalid', 'activities')
  checkRoom(state, accepted, clock.today)
  return storeEntries(call, accepted)
}

const withId = (summary: Summary): Entry => ({
  ...summary,
  externalId: `file:${summary.sport}:${summary.start}:${summary.durationSec}`,
})

/** A refused file doesn't stop the others. The request fails only when none of its files could be read. */
async function importFiles(call: Call): Promise<Answer> {
  const { state, clock } = await call.readOnboarded()
  const read = (await readFiles(call, { as: 'activities' })).map(({ name, found, problems: unread }) => {
    const { accepted, problems } = screen(found.map(withId), state.profile.timezone, clock)
    return { name, accepted, problems: [...unread, ...problems] }
  })
  const entries = read.flatMap(({ accepted }) => accepted)
  if (entries.length === 0) throw nothingRead(read)
  checkRoom(state, entries, clock.today)

  const answer: Required<Answer> = { imported: [], duplicates: 0, files: [] }
  for (const { name, accepted, problems } of read) {
    const { imported, duplicates } =
      accepted.length > 0 ? await storeEntries(call, accepted) : { imported: [], duplicates: 0 }
    answer.imported.push(...imported)
    answer.duplicates += duplicates
    answer.files.push({ name, imported: imported.length, duplicates, problems })
  }
  return answer
}

export const importActivities = route({
  method: 'POST',
  path: '/imports',
  summary: 'Import activities as JSON, or as multipart FIT, TCX and GPX files: plain, gzipped or zipped',
  access: 'import',
  takesFiles: true,
  body: importBodySchema,
  answer: answerSchema,
  bodyLimit: MOST_JSON_BYTES,
  handle: (call) =>
    call.services.imports.inTurn(call.athleteId, (): Promise<Answer> =>
      call.request.isMultipart() ? importFiles(call) : importList(call, call.body.activities),
    ),
})
