import type { OnboardedState, Payload, QueuedWriteType } from '@coach/engine/records'
import { useRuntime } from '../store/context'
import type { WriteResult } from '../store/hooks'
import { useToast } from './Toast'

type Change<Result> = <Type extends QueuedWriteType>(
  type: Type,
  payload: Payload<Type>,
  outcome: string | ((before: OnboardedState, after: OnboardedState) => string),
) => Result

/** Takes writes back, the last first, and says whether that worked. */
export function useUndo(): (changeIds: string[]) => void {
  const { write } = useRuntime()
  const toast = useToast()
  return (changeIds) => {
    for (const changeId of [...changeIds].reverse()) {
      const result = write('changeUndone', { changeId })
      if (!result.ok) return toast(result.message, { isError: true })
    }
    toast('Undone')
  }
}

/** Makes a write and says so in a toast, with Undo where the engine can take it back. The form shows a refusal. */
export function useFormChange(): Change<WriteResult> {
  const { store, select, write } = useRuntime()
  const toast = useToast()
  const read = () => select.athlete(store.getState()) as OnboardedState
  const undo = useUndo()
  return (type, payload, outcome) => {
    const before = read()
    const result = write(type, payload)
    if (!result.ok) return result
    const after = read()
    const canUndo = after.undoable.some(({ id }) => id === result.id)
    toast(typeof outcome === 'string' ? outcome : outcome(before, after), {
      undo: canUndo ? () => undo([result.id]) : undefined,
    })
    return result
  }
}

/** The same for one tap, whose refusal is a toast too. Says whether the write was made. */
export function useChange(): Change<boolean> {
  const change = useFormChange()
  const toast = useToast()
  return (type, payload, outcome) => {
    const result = change(type, payload, outcome)
    if (!result.ok) toast(result.message, { isError: true })
    return result.ok
  }
}
