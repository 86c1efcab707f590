import type { Payload } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import { useChange } from '../../../components'
import { useAthlete } from '../../../store/hooks'

type Change = Payload<'targetChanged'>

function outcomeOf({ targetTimeSec, source }: Change): string {
  if (targetTimeSec === null) return 'Target cleared'
  return `Target ${source === 'undo' ? 'back at' : 'set to'} ${formatTime(targetTimeSec)}`
}

/** Saves a target and offers to undo it. Says whether it was saved. */
export function useSaveTarget(): (change: Change) => boolean {
  const { goal } = useAthlete()
  const save = useChange()
  return (change) => save('targetChanged', { goalId: goal.id, ...change }, outcomeOf(change))
}
