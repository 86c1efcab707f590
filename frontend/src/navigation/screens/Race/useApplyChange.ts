import { writesFor } from '@coach/engine/advice'
import type { Change } from '@coach/engine/advice'
import { useToast } from '../../../components'
import { useAthlete, useWrite } from '../../../store/hooks'
import type { MakeWrite } from '../../../store/hooks'

/** Takes writes back, the last first, and gives the reason if one is refused. */
function takeBack(write: MakeWrite, ids: string[]): string | null {
  for (const changeId of [...ids].reverse()) {
    const result = write('changeUndone', { changeId })
    if (!result.ok) return result.message
  }
  return null
}

/** Makes a change of one tap, all of it or none, and offers to undo it. */
export function useApplyChange(): (change: Change, outcome: string) => void {
  const { goal } = useAthlete()
  const write = useWrite()
  const toast = useToast()

  return (change, outcome) => {
    const ids: string[] = []
    for (const [type, payload] of writesFor(change, goal.id)) {
      const result = write(type, payload)
      if (!result.ok) {
        takeBack(write, ids)
        return toast(result.message, { isError: true })
      }
      ids.push(result.id)
    }
    const undo = () => {
      const problem = takeBack(write, ids)
      toast(problem ?? 'Undone', { isError: problem !== null })
    }
    toast(outcome, { undo })
  }
}
