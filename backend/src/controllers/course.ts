import { checkedLeg, courseFor } from '@coach/engine/race'
import { courseLegSchema, fingerprint, goalSchema } from '@coach/engine/records'
import { requireRace } from '@coach/engine/writes'
import { z } from 'zod'
import { route } from '../http/route'
import { readCourse } from '../imports/uploads'

export const courseQuerySchema = z.object({
  leg: z.string().trim().toLowerCase().pipe(courseLegSchema).optional(),
})

export const putCourse = route({
  method: 'PUT',
  path: '/goal/course',
  summary:
    "Set the race's course, or one leg's, from a multipart GPX, TCX or FIT file. Only its heights are kept",
  takesFiles: true,
  query: courseQuerySchema,
  answer: goalSchema,
  async handle(call) {
    const state = requireRace((await call.read()).state)
    const leg = checkedLeg(state.goal.distance, call.query.leg)
    const course = courseFor(state, leg, await readCourse(call, leg))
    const payload = { leg, course, goalId: state.goal.id }
    return (await call.commit('courseGiven', payload, { uploaded: [leg, fingerprint(course)] })).state.goal
  },
})
