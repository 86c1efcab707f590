import { setImmediate } from 'node:timers/promises'
import { addDays, windowStart } from '@coach/engine/calendar'
import { Refusal } from '@coach/engine/records'
import type { Activity, AthleteState, Day, Payload } from '@coach/engine/records'
import { importedId } from '@coach/engine/writes'
import { MOST_RECORDS_IN_WINDOW } from '../athletes/update'
import type { Call } from '../http/call'
import { daysImported } from '../storage/records'

export type DatedEntry = Payload<'activitiesImported'>['activities'][number] & { externalId: string }

export interface Outcome {
  imported: Activity[]
  duplicates: number
}

/** A whole history goes in as many short writes, and other requests are served between them. */
const ENTRIES_PER_WRITE = 40

/** The rest is kept free, so that a runaway script never stops the athlete from marking a session done. */
const MOST_IMPORTED_IN_WINDOW = MOST_RECORDS_IN_WINDOW - 200

/** Refuses, before the first write, an import that a later one would have no room for. */
export function checkRoom({ activities }: AthleteState, entries: DatedEntry[], today: Day): void {
  const [known, first] = [new Set(activities.map(({ externalId }) => externalId)), windowStart(today)]
  const added = entries.filter(({ date, externalId }) => date >= first && !known.has(externalId)).length
  if (added === 0 || activities.length + added <= MOST_IMPORTED_IN_WINDOW) return
  throw new Refusal(
    `Nothing was imported: the last six weeks would hold over ${MOST_IMPORTED_IN_WINDOW} activities.`,
    'invalid',
    'activities',
  )
}

export async function storeEntries(call: Call, entries: DatedEntry[]): Promise<Outcome> {
  const imported: Activity[] = []
  let first = 0
  do {
    if (first > 0) await setImmediate()
    const activities = entries.slice(first, (first += ENTRIES_PER_WRITE))
    // Two watches can start on either side of midnight, and the athlete's timezone may have changed since.
    const nearDays = activities.flatMap(({ date }) => [addDays(date, -1), date, addDays(date, 1)])
    // A platform keeps an activity's id when its owner corrects the date.
    const externalIds = activities.map(({ externalId }) => externalId)
    const withDays = [
      ...nearDays,
      ...(await daysImported(call.services.database.db, call.athleteId, externalIds)),
    ]
    const payload = { activities, connectionId: call.connectionId }
    const { state, writeId } = await call.commit('activitiesImported', payload, {
      withDays,
      uploaded: externalIds,
    })
    const ids = new Set(activities.map((_, index) => importedId(writeId, index)))
    imported.push(...state.activities.filter(({ id }) => ids.has(id)))
  } while (first < entries.length)
  return { imported, duplicates: entries.length - imported.length }
}
