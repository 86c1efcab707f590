import type { PlanMode } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { Choices } from '../../../../components'
import type { Option } from '../../../../components'

const MODES: Option<PlanMode>[] = [
  {
    value: 'pyramidal',
    label: 'Pyramidal',
    detail: 'Mostly easy, some steady, a little hard. Suits most athletes.',
  },
  { value: 'polarized', label: 'Polarized', detail: 'Easy or hard, with little in between.' },
  { value: 'linear', label: 'Linear', detail: 'Starts easy, and adds faster work phase by phase.' },
  { value: 'block', label: 'Block', detail: 'A few weeks on one kind of work, then the next.' },
]

interface Props {
  value: PlanMode
  onChange: (mode: PlanMode) => void
}

export function PlanModeField({ value, onChange }: Props): ReactElement {
  return (
    <Choices label="Plan mode" hideLabel layout="cards" options={MODES} value={value} onChange={onChange} />
  )
}
