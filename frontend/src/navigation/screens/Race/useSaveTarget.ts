import type { Payload } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import { useToast } from '../../../components'
import { useAthlete, useWrite } from '../../../store/hooks'

type Change = Payload<'targetChanged'>

function outcomeOf({ targetTimeSec, source }: Change): string {
  if (targetTimeSec === null) return 'Target cleared'
  return `Target ${source === 'undo' ? 'back at' : 'set to'} ${formatTime(targetTimeSec)}`
}

/** Saves a target and offers to undo it. Says whether it was saved. */
export function useSaveTarget(): (change: Change) => boolean {
  const { goal } = useAthlete()
  const write = useWrite()
  const toast = useToast()

  const save = (change: Change, undo?: () => void) => {
    const result = write('targetChanged', { goalId: goal.id, ...change })
    if (result.ok) toast(outcomeOf(change), { undo })
    else toast(result.message, { isError: true })
    return result.ok
  }
  const undo = () => save({ targetTimeSec: goal.targetTimeSec, pinnedLegs: goal.pinnedLegs, source: 'undo' })
  return (change) => save(change, change.source === 'undo' ? undefined : undo)
}
