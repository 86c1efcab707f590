import { needsClearance, redFlagAdvice } from '@coach/engine/athlete'
import { COLLECTIONS, episodeSchema, goalSchema, stateSchema } from '@coach/engine/records'
import type { CollectionName, RecordOf } from '@coach/engine/records'
import { z } from 'zod'
import type { Committed } from '../athletes/athletes'
import type { Call } from '../http/call'
import { findRecord } from '../storage/records'

export const revisionSchema = z.object({ revision: z.number() })

export interface Answer<Given> {
  schema: z.ZodType
  /** Where the record is gone by the time of a replay, the answer is the revision. */
  of(committed: Committed, payload: Given, call: Call): unknown
}

/** From the state, or from history when an old write is replayed. */
async function recordIn<Name extends CollectionName>(
  { state }: Committed,
  call: Call,
  name: Name,
  key: string,
): Promise<RecordOf<Name> | undefined> {
  const held = (state[name] as RecordOf<Name>[]).find((record) => COLLECTIONS[name].key(record) === key)
  return held ?? findRecord(call.services.database.db, call.athleteId, name, key)
}

export function theRecord<Given>(
  name: CollectionName,
  keyOf: (payload: Given, writeId: string) => string,
): Answer<Given> {
  return {
    schema: stateSchema.shape[name].element,
    of: (made, payload, call) => recordIn(made, call, name, keyOf(payload, made.writeId)),
  }
}

export const theSession = theRecord<{ sessionId: string }>('sessions', ({ sessionId }) => sessionId)

export const theGoal: Answer<unknown> = { schema: goalSchema, of: ({ state }) => state.goal }

/** The episode named or started, or the open one that a report joined. A client that is not the app must hear of a red flag too. */
export const theEpisode: Answer<{ episodeId: string } | { kind: string }> = {
  schema: episodeSchema.extend({ warning: z.string().nullable() }),
  async of(made, payload, call) {
    const episode =
      'episodeId' in payload
        ? await recordIn(made, call, 'episodes', payload.episodeId)
        : ((await recordIn(made, call, 'episodes', made.writeId)) ??
          made.state.episodes.find(({ end }) => end === null))
    if (!episode) return undefined
    const warning = needsClearance(episode)
      ? `${redFlagAdvice(episode.symptoms)} Your plan stays paused until you confirm a doctor's clearance.`
      : null
    return { ...episode, warning }
  },
}
