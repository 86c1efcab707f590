import type { Payload, QueuedWriteType, Refusal } from '@coach/engine/records'
import { refusalOf } from '@coach/engine/writes'
import { useAthleteOrNull, useClock } from '../store/hooks'

export type RefusalOf = <Type extends QueuedWriteType>(type: Type, payload: Payload<Type>) => Refusal | null

/** Asks the engine whether it would take a write, and changes nothing. */
export function useRefusalOf(): RefusalOf {
  const state = useAthleteOrNull()
  const clock = useClock()
  return (type, payload) =>
    state && refusalOf(state, { id: 'trial', at: clock.now, day: clock.today, type, payload }, clock)
}
