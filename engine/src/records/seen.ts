import { z } from 'zod'
import { daySchema, durationMinSchema, idSchema, sportSchema } from './basics'
import { sessionSchema } from './plan'
import type { PlannedSession } from './plan'
import { activitySchema } from './training'

const workoutSchema = z.object({
  templateId: idSchema,
  durationMin: durationMinSchema,
})

/** A session as the athlete saw it, so that a write to it still lands if it was replaced meanwhile. */
export const seenSessionSchema = z.object({
  date: daySchema,
  ...workoutSchema.shape,
  name: z.string().max(200).optional(),
  sport: sportSchema.optional(),
  status: sessionSchema.shape.status.optional(),
  intensityScale: z.number().min(0.5).max(1).optional(),
  prescribed: workoutSchema.optional(),
})

const workoutOf = ({ templateId, durationMin }: z.infer<typeof workoutSchema>) => ({
  templateId,
  durationMin: Math.max(1, Math.round(durationMin)),
})

export function seenOf(session: PlannedSession): z.infer<typeof seenSessionSchema> {
  const { date, name, sport, status, intensityScale, prescribed } = session
  return {
    date,
    ...workoutOf(session),
    name,
    sport,
    status,
    intensityScale,
    prescribed: workoutOf(prescribed),
  }
}

/** An activity as the athlete saw it. Its day tells a device that it is older than what the device holds. */
export const seenActivitySchema = activitySchema.pick({ sport: true, date: true })
