import type { PlannedSession } from '@coach/engine/records'
import { useAthlete } from '../../../store/hooks'

export function useSession(sessionId: string): PlannedSession | undefined {
  return useAthlete().sessions.find(({ id }) => id === sessionId)
}
