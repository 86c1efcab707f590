import { optionsFor } from '@coach/engine/advice'
import { outlookOf, paceOffers } from '@coach/engine/outlook'
import { assessTarget, racePlan } from '@coach/engine/race'
import {
  forecastPointSchema,
  goalSchema,
  isOnboarded,
  legSchema,
  legTimeSchema,
  profileSchema,
  targetTimeSchema,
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

const NO_TARGET = { warning: null, verdict: null, chance: null, reason: null, testOffer: null }

/** Judges the target that now stands, which is another's if a later write has won. */
export function targetAnswer({ state, clock }: Committed): z.infer<typeof targetAnswerSchema> {
  const { goal } = state
  if (!isOnboarded(state) || !goal?.targetTimeSec) return { goal, ...NO_TARGET }
  return { goal, ...assessTarget(state, goal.targetTimeSec, clock.today) }
}

const number = z.number()

const patchSchema = z.looseObject({}).optional()

export const getOutlook = route({
  method: 'GET',
  path: '/goal/outlook',
  summary:
    'The likely time, what makes it up, the preparation, and what it would take to reach the target or another time',
  query: z.object({
    targetTimeSec: z.coerce
      .number({ error: 'The target must be a time in seconds.' })
      .pipe(targetTimeSchema)
      .optional(),
  }),
  answer: z.looseObject({
    forecastSec: number,
    likelySec: number,
    factors: z.array(z.looseObject({ cause: z.string(), sec: number, text: z.string() })),
    preparation: z.looseObject({ isEnough: z.boolean(), text: z.string() }),
    options: z.array(
      z.looseObject({
        text: z.string(),
        likelySec: number,
        verdict: verdictSchema,
        profile: patchSchema,
        goal: patchSchema,
      }),
    ),
    note: z.string().nullable(),
    history: z.array(forecastPointSchema),
    newPaces: z.array(z.looseObject({ text: z.string(), profile: patchSchema })),
    targetTimeSec: number.nullable(),
    ...targetAnswerSchema.omit({ goal: true }).shape,
  }),
  async handle(call) {
    const { state, clock } = await call.readOnboarded()
    const targetTimeSec = call.query.targetTimeSec ?? state.goal.targetTimeSec
    const judged =
      targetTimeSec === null
        ? { ...NO_TARGET, options: [], note: null }
        : {
            ...assessTarget(state, targetTimeSec, clock.today),
            ...optionsFor(state, targetTimeSec, clock.today),
          }
    return { ...outlookOf(state, clock.today), targetTimeSec, ...judged, newPaces: paceOffers(state) }
  },
})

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
