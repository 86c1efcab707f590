import type { Day } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Button } from '../../../components'
import { ActivitySheet } from './ActivitySheet'

interface Props {
  /** The day that the form opens on. */
  day: Day
  onLogged?: (day: Day) => void
}

export function LogWorkout({ day, onLogged }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <Button kind="outline" icon="plus" title="Log a workout" onPress={() => setOpen(true)} />
      {isOpen && (
        <ActivitySheet
          day={day}
          onSaved={({ date = day }) => onLogged?.(date)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}
