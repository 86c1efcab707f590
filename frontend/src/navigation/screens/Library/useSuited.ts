import { suitedTemplates } from '@coach/engine/planning'
import type { SessionTemplate } from '@coach/engine/records'
import { useMemo } from 'react'
import { useAthlete, useToday } from '../../../store/hooks'

/** The level of each family that suits the athlete this week. */
export function useSuited(): ReadonlySet<SessionTemplate> {
  const state = useAthlete()
  const today = useToday()
  return useMemo(() => new Set(suitedTemplates(state, today)), [state, today])
}
