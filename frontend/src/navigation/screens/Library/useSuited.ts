import { suitedTemplates } from '@coach/engine/planning'
import type { Day, OnboardedState, SessionTemplate } from '@coach/engine/records'
import { lruMemoize } from '@reduxjs/toolkit'
import { useAthlete, useToday } from '../../../store/hooks'

// The list and a session's page share the answer.
const suitedFor = lruMemoize((state: OnboardedState, today: Day) => new Set(suitedTemplates(state, today)))

/** The level of each family that suits the athlete this week. */
export function useSuited(): ReadonlySet<SessionTemplate> {
  return suitedFor(useAthlete(), useToday())
}
