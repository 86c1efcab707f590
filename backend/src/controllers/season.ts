import { preparationOf, tuneUpWarning, weeksAhead } from '@coach/engine/planning'
import { isOnboarded, sessionSchema, weekSchema } from '@coach/engine/records'
import type { Payload } from '@coach/engine/records'
import { z } from 'zod'
import type { Committed } from '../athletes/athletes'
import { route } from '../http/route'

export const tuneUpAnswer = {
  schema: sessionSchema.extend({ warning: z.string().nullable() }),
  of({ state, writeId }: Committed, { date, distance }: Payload<'tuneUpAdded'>): unknown {
    const race = state.sessions.find(({ id }) => id === writeId)
    return race && isOnboarded(state) ? { ...race, warning: tuneUpWarning(state, date, distance) } : undefined
  },
}

export const getSeason = route({
  method: 'GET',
  path: '/season',
  summary: 'Every week from this one to the race with its sessions, if everything is done',
  answer: z.object({
    weeks: z.array(weekSchema.extend({ sessions: z.array(sessionSchema) })),
    shortfall: z.string().nullable(),
  }),
  async handle(call) {
    const { state, clock } = await call.readOnboarded()
    return { weeks: weeksAhead(state, clock.today), shortfall: preparationOf(state, clock.today).shortfall }
  },
})
