import { assessTarget, racePlan } from '@coach/engine/race'
import {
  goalSchema,
  isOnboarded,
  legSchema,
  legTimeSchema,
  profileSchema,
  verdictSchema,
} from '@coach/engine/records'
import { z } from 'zod'
import type { Committed } from '../athletes/athletes'
import { route } from '../http/route'

export const targetAnswerSchema = z.object({
  goal: goalSchema.nullable(),
  warning: z.string().nullable(),
  verdict: verdictSchema.nullable(),
  chance: z.number().nullable(),
  reason: z.string().nullable(),
  testOffer: z.string().nullable(),
})

/** Judges the target that now stands, which is another's if a later write has won. */
export function targetAnswer({ state, clock }: Committed): z.infer<typeof targetAnswerSchema> {
  const { goal } = state
  if (!isOnboarded(state) || !goal?.targetTimeSec) {
    return { goal, warning: null, verdict: null, chance: null, reason: null, testOffer: null }
  }
  return { goal, ...assessTarget(state, goal.targetTimeSec, clock.today) }
}

const number = z.number()

export const getRacePlan = route({
  method: 'GET',
  path: '/race-plan',
  summary: 'Splits, fuelling and tactics for the target, or else for the forecast',
  access: 'premium',
  query: z.object({ units: profileSchema.shape.units.optional() }),
  answer: z.looseObject({
    totalSec: number,
    splits: z.array(
      z.looseObject({ leg: legSchema, km: number, distanceM: number, timeSec: number, paceSec: number }),
    ),
    legs: z.array(legTimeSchema.loose()).optional(),
    fueling: z.array(z.looseObject({ minute: number, item: z.string(), carbsG: number })),
    tactics: z.string(),
  }),
  handle: async (call) => racePlan((await call.readOnboarded()).state, call.query.units),
})
