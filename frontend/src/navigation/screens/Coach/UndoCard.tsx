import { undoProblem } from '@coach/engine/writes'
import type { ReactElement } from 'react'
import { Button, useToast } from '../../../components'
import { useAthlete, useWrite } from '../../../store/hooks'

/** A way back under an applied card, for as long as there is one. It works offline. */
export function UndoCard({ changeId }: { changeId: string }): ReactElement | null {
  const state = useAthlete()
  const write = useWrite()
  const toast = useToast()
  if (undoProblem(state, changeId)) return null
  const takeBack = (): void => {
    const result = write('changeUndone', { changeId })
    if (!result.ok) toast(result.message, { isError: true })
  }
  return <Button kind="outline" compact icon="undo" title="Undo" onPress={takeBack} />
}
