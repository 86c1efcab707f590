import { setImmediate } from 'node:timers/promises'
import { addDays } from '@coach/engine/calendar'
import type { Activity, Day } from '@coach/engine/records'
import { importedId } from '@coach/engine/writes'
import type { Call } from '../http/call'
import { daysImported } from '../storage/records'
import type { Entry } from './json'

export type DatedEntry = Entry & { date: Day }

export interface Outcome {
  imported: Activity[]
  duplicates: number
}

/** A whole history goes in as many short writes, and other requests are served between them. */
const ENTRIES_PER_WRITE = 40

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
