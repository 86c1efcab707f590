import type { Payload, QueuedWriteType, Refusal } from '@coach/engine/records'
import { refusalOf } from '@coach/engine/writes'
import { useCallback } from 'react'
import { useAthleteOrNull, useClock } from '../store/hooks'

export type Trial = <Type extends QueuedWriteType>(type: Type, payload: Payload<Type>) => Refusal | null

/** Asks the engine whether it would take a write, and changes nothing. */
export function useTrial(): Trial {
  const state = useAthleteOrNull()
  const clock = useClock()
  return useCallback(
    (type, payload) =>
      state && refusalOf(state, { id: 'trial', at: clock.now, day: clock.today, type, payload }, clock),
    [state, clock],
  )
}
