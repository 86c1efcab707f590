import type { Profile } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { DateField, Select, Stack, Toggle } from '../../../../components'
import { useToday } from '../../../../store/hooks'
import { space } from '../../../../theme'

export type Cycle = Pick<Profile, 'cycleTracking' | 'lastPeriodStart' | 'cycleLength' | 'reducePremenstrual'>

const LENGTHS = Array.from({ length: 20 }, (_, index) => ({ value: 21 + index, label: `${21 + index} days` }))

interface Props {
  value: Cycle
  onChange: (patch: Partial<Cycle>) => void
  errors?: Partial<Record<keyof Cycle, string | null>>
}

export function CycleFields({ value, onChange, errors }: Props): ReactElement {
  const today = useToday()
  return (
    <Stack gap={space.lg}>
      <Toggle
        label="Track my cycle"
        hint="Today shows your estimated phase."
        value={value.cycleTracking}
        onChange={(cycleTracking) => onChange({ cycleTracking })}
      />
      {value.cycleTracking && (
        <>
          <DateField
            label="Last period started"
            value={value.lastPeriodStart}
            max={today}
            onChange={(lastPeriodStart) => onChange({ lastPeriodStart })}
            error={errors?.lastPeriodStart}
          />
          <Select
            label="Cycle length"
            options={LENGTHS}
            value={value.cycleLength ?? 28}
            onChange={(cycleLength) => onChange({ cycleLength })}
            error={errors?.cycleLength}
          />
          <Toggle
            label="Ease off before my period"
            hint="Sessions are lighter on the five days before it is due."
            value={value.reducePremenstrual}
            onChange={(reducePremenstrual) => onChange({ reducePremenstrual })}
          />
        </>
      )}
    </Stack>
  )
}
