import { Refusal, sessionSchema } from '@coach/engine/records'
import { sessionSteps } from '@coach/engine/workout'
import { route } from '../http/route'
import { findRecord } from '../storage/records'

export const getSession = route({
  method: 'GET',
  path: '/sessions/:sessionId',
  summary: "A session of any age, with the athlete's own targets in its steps",
  answer: sessionSchema,
  async handle(call) {
    const { sessionId = '' } = call.params
    const { state } = await call.readOnboarded()
    const session =
      state.sessions.find(({ id }) => id === sessionId) ??
      (await findRecord(call.services.database.db, call.athleteId, 'sessions', sessionId))
    if (!session) throw new Refusal('That session is not in your plan.', 'missing')
    return { ...session, steps: sessionSteps(state, session) }
  },
})
