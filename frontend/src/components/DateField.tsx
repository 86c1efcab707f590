import { formatDay } from '@coach/engine/calendar'
import type { Day } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useToday } from '../store/hooks'
import { DatePicker } from './DatePicker'
import { Labelled } from './Labelled'
import type { LabelProps } from './Labelled'
import { PickerButton } from './PickerButton'
import { Sheet } from './Sheet'

interface Props extends LabelProps {
  value: Day | null
  onChange: (day: Day) => void
  min?: Day
  max?: Day
}

export function DateField({ value, onChange, min, max, ...labelled }: Props): ReactElement {
  const today = useToday()
  const [isOpen, setOpen] = useState(false)
  const choose = (day: Day) => {
    setOpen(false)
    onChange(day)
  }
  return (
    <Labelled {...labelled}>
      <PickerButton
        label={labelled.label}
        text={value ? `${formatDay(value)} ${value.slice(0, 4)}` : undefined}
        placeholder="Choose a date"
        icon="calendar-month-outline"
        isInvalid={!!labelled.error}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={labelled.label} onClose={() => setOpen(false)}>
        <DatePicker value={value} today={today} min={min} max={max} onChoose={choose} />
      </Sheet>
    </Labelled>
  )
}
