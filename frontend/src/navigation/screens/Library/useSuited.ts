import { suitedTemplates } from '@coach/engine/planning'
import type { Day, OnboardedState, SessionTemplate } from '@coach/engine/records'
import { lruMemoize } from '@reduxjs/toolkit'
import { useAthlete, useToday } from '../../../store/hooks'

type Suited = ReadonlySet<SessionTemplate>

// The list and a session's page share the answer. Most writes leave it as it was, and the list then stays as drawn.
const suitedFor = lruMemoize(
  (state: OnboardedState, today: Day): Suited => new Set(suitedTemplates(state, today)),
  {
    resultEqualityCheck: (a: Suited, b: Suited) =>
      a.size === b.size && [...a].every((template) => b.has(template)),
  },
)

/** The level of each family that suits the athlete this week. */
export function useSuited(): Suited {
  return suitedFor(useAthlete(), useToday())
}
