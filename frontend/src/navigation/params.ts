import { daySchema } from '@coach/engine/records'
import type { Day } from '@coach/engine/records'

/** A link can hold any text, so what is not a day is left out. */
export function dayParam(text: string): Day | undefined {
  return daySchema.safeParse(text).data
}

const PAID_FEATURES = ['chat', 'racePlan', 'watch'] as const

export function featureParam(text: string): (typeof PAID_FEATURES)[number] {
  return PAID_FEATURES.find((feature) => feature === text) ?? 'chat'
}
