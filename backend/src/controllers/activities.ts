import { rewordedAnalyses } from '@coach/engine/athlete'
import {
  activitySchema,
  analysisSchema,
  daySchema,
  isOnboarded,
  pastSessionSchema,
  sortRecords,
  wholeNumber,
} from '@coach/engine/records'
import { daysNear } from '@coach/engine/writes'
import { z } from 'zod'
import { withTheirSessions } from '../athletes/history'
import { route } from '../http/route'
import { activityPage, retiredBy } from '../storage/records'

export const listActivities = route({
  method: 'GET',
  path: '/activities',
  summary:
    'Activities from before a day, newest first. A page ends with a whole day, so it can pass the limit',
  query: z.object({
    before: daySchema.optional(),
    limit: z
      .string()
      .transform(Number)
      .pipe(wholeNumber('The limit', 1, 200))
      .optional(),
  }),
  answer: z.object({
    activities: z.array(activitySchema),
    analyses: z.array(analysisSchema),
    /** Those near these activities that `GET /state` no longer holds. */
    sessions: z.array(pastSessionSchema),
    next: daySchema.nullable(),
  }),
  async handle(call) {
    const { services, athleteId, query } = call
    const { before = '9999-12-31', limit = 50 } = query
    const { state } = await call.read()
    return services.database.snapshot(async ({ db }) => {
      const { activities, analyses, next } = await activityPage(db, athleteId, before, limit)
      if (!isOnboarded(state)) return { activities, analyses, sessions: [], next }
      const days = activities.flatMap(({ date }) => daysNear(date))
      const near = await retiredBy(db, athleteId, 'sessions', 'day', days)
      const past = await withTheirSessions(db, {
        ...state,
        activities: sortRecords('activities', activities),
        analyses,
        sessions: [...near, ...state.sessions],
      })
      const sessions = past.sessions.filter((session) => !state.sessions.includes(session))
      return {
        activities,
        analyses: rewordedAnalyses(past),
        sessions: sessions.map((session) => pastSessionSchema.parse(session)),
        next,
      }
    })
  },
})
