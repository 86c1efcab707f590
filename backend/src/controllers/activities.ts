import { activitySchema, analysisSchema, daySchema, wholeNumber } from '@coach/engine/records'
import { z } from 'zod'
import { route } from '../http/route'
import { activityPage } from '../storage/records'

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
    next: daySchema.nullable(),
  }),
  handle: ({ services, athleteId, query: { before = '9999-12-31', limit = 50 } }) =>
    services.database.snapshot(({ db }) => activityPage(db, athleteId, before, limit)),
})
