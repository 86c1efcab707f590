import { useState } from 'react'
import type { ReactElement } from 'react'
import { Choices, Select } from '../../../../components'

export const deloadName = (weeks: number): string => `Every ${weeks}${weeks === 3 ? 'rd' : 'th'} week`

const USUAL = [3, 4]
const option = (value: number) => ({ value, label: deloadName(value) })

export function DeloadField({
  value,
  onChange,
}: {
  value: number
  onChange: (weeks: number) => void
}): ReactElement {
  const [isCustom, setCustom] = useState(!USUAL.includes(value))
  const pick = (weeks: number | 'custom') => {
    setCustom(weeks === 'custom')
    if (weeks !== 'custom') onChange(weeks)
  }
  return (
    <>
      <Choices<number | 'custom'>
        label="An easier week"
        hint="It has 60% of the usual time, so that the training sinks in. Off-season has its own waves."
        layout="cards"
        options={[...USUAL.map(option), { value: 'custom', label: 'Custom' }]}
        value={isCustom ? 'custom' : value}
        onChange={pick}
      />
      {isCustom && (
        <Select label="Custom rhythm" options={[3, 4, 5, 6].map(option)} value={value} onChange={onChange} />
      )}
    </>
  )
}
