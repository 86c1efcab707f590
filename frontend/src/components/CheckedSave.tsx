import { isSame, putRecords } from '@coach/engine/records'
import type { Activity, Payload, QueuedWriteType } from '@coach/engine/records'
import { doubtsAbout } from '@coach/engine/writes'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useAthlete, useClock, useWrite } from '../store/hooks'
import { Button } from './Button'
import { Notice } from './Notice'

interface Props<Type extends QueuedWriteType> {
  type: Type
  /** Null while the form has an error, which it shows from `onTry` on. */
  payload: Payload<Type> | null
  title?: string
  /** The activity that the write is about, which may be older than what the device holds. */
  about?: Activity
  onTry: () => void
  onSaved: (writeId: string) => void
}

interface Held {
  payload: unknown
  isRefused: boolean
  message: string
}

/** The Save button of a form with typed figures. It asks first where they look like a mistake, and shows a refusal. */
export function CheckedSave<Type extends QueuedWriteType>(props: Props<Type>): ReactElement {
  const { type, payload, title = 'Save', about, onTry, onSaved } = props
  const state = useAthlete()
  const clock = useClock()
  const write = useWrite()
  const [lastHeld, setHeld] = useState<Held | null>(null)
  const held = lastHeld && isSame(lastHeld.payload, payload) ? lastHeld : null
  const isAsking = held !== null && !held.isRefused

  const save = () => {
    onTry()
    if (!payload) return
    const known = about ? putRecords(state, 'activities', about) : state
    const doubts = isAsking ? [] : doubtsAbout(known, type, payload, clock)
    if (doubts.length > 0) return setHeld({ payload, isRefused: false, message: doubts.join(' ') })
    const result = write(type, payload)
    if (result.ok) onSaved(result.id)
    else setHeld({ payload, isRefused: true, message: result.message })
  }

  return (
    <>
      {held && (
        <Notice kind={isAsking ? 'warning' : 'error'} title={isAsking ? 'Is that right?' : undefined}>
          {held.message}
        </Notice>
      )}
      <Button title={isAsking ? 'Yes, save it' : title} onPress={save} />
    </>
  )
}
