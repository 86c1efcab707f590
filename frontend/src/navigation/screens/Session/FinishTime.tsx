import { readResultTime, RUN_METRES } from '@coach/engine/race'
import type { TimeReading } from '@coach/engine/race'
import { isTriathlon } from '@coach/engine/records'
import type { OnboardedState, PlannedSession, Units } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { Field } from '../../../components'

/** The length of the session if it is the goal's running race, whose finish time becomes a result. */
export function raceMetresOf({ goal }: OnboardedState, { isRace, date }: PlannedSession): number | null {
  return isRace && date === goal.raceDate && !isTriathlon(goal.distance) ? RUN_METRES[goal.distance] : null
}

export function readFinish(text: string, metres: number | null, units: Units): TimeReading | null {
  return metres !== null && text.trim() ? readResultTime(text, metres, units) : null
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
