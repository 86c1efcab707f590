import { writesFor } from '@coach/engine/advice'
import type { Change } from '@coach/engine/advice'
import { useToast, useUndo } from '../../../components'
import { useAthlete, useWrite } from '../../../store/hooks'

/** Makes a change of one tap, all of it or none, and offers to undo it. */
export function useApplyChange(): (change: Change, outcome: string) => void {
  const { goal } = useAthlete()
  const write = useWrite()
  const toast = useToast()
  const undo = useUndo()

  return (change, outcome) => {
    const ids: string[] = []
    for (const [type, payload] of writesFor(change, goal.id)) {
      const result = write(type, payload)
      if (!result.ok) {
        undo(ids)
        return toast(result.message, { isError: true })
      }
      ids.push(result.id)
    }
    toast(outcome, { undo: () => undo(ids) })
  }
}
