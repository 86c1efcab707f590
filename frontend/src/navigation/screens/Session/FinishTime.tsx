import { RUN_METRES } from '@coach/engine/race'
import type { TimeReading } from '@coach/engine/race'
import { isTriathlon } from '@coach/engine/records'
import type { Distance, Payload } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { Field } from '../../../components'

/** How Mark done sends a race's finish: a running race's is also a result. */
export function finishFields(
  distance: Distance,
  timeSec: number,
): Pick<Payload<'sessionDone'>, 'durationSec' | 'test'> {
  return {
    durationSec: timeSec,
    ...(!isTriathlon(distance) && { test: { run: { distanceM: RUN_METRES[distance], timeSec } } }),
  }
}

interface Props {
  text: string
  reading: TimeReading | null
  error: string | undefined
  onChange: (text: string) => void
}

export function FinishTime({ text, reading, error, onChange }: Props): ReactElement {
  return (
    <Field
      label="Finish time"
      keypad="time"
      value={text}
      onChangeText={onChange}
      hint={
        reading?.ok ? reading.reading : 'If you didn’t finish, leave it empty and give your minutes below.'
      }
      error={error}
    />
  )
}
