import { tuneUpWarning } from '@coach/engine/planning'
import { isOnboarded, sessionSchema } from '@coach/engine/records'
import type { Payload } from '@coach/engine/records'
import { z } from 'zod'
import type { Committed } from '../athletes/athletes'

export const tuneUpAnswer = {
  schema: sessionSchema.extend({ warning: z.string().nullable() }),
  of({ state, writeId }: Committed, { date, distance }: Payload<'tuneUpAdded'>): unknown {
    const race = state.sessions.find(({ id }) => id === writeId)
    return race && isOnboarded(state) ? { ...race, warning: tuneUpWarning(state, date, distance) } : undefined
  },
}
