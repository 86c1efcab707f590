import type { PlannedSession, Payload, QueuedWriteType } from '@coach/engine/records'
import { useToast } from '../../../components'
import { useAthlete, useWrite } from '../../../store/hooks'

export function useSession(sessionId: string): PlannedSession | undefined {
  return useAthlete().sessions.find(({ id }) => id === sessionId)
}

type Change = <Type extends QueuedWriteType>(
  type: Type,
  payload: Payload<Type>,
  message: string,
  undo?: () => void,
) => boolean

/** Makes a write and says so in a toast, or shows why it was refused. */
export function useChange(): Change {
  const write = useWrite()
  const toast = useToast()
  return (type, payload, message, undo) => {
    const result = write(type, payload)
    if (result.ok) toast(message, { undo })
    else toast(result.message, { isError: true })
    return result.ok
  }
}
