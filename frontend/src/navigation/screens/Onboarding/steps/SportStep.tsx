import type { ReactElement } from 'react'
import { Choices } from '../../../../components'
import { UNIT_OPTIONS } from '../fields/options'
import type { StepProps } from './step'

const SPORTS = [
  { value: 'run', label: 'Running', detail: 'From 5K to the marathon.', icon: 'run' },
  { value: 'tri', label: 'Triathlon', detail: 'From sprint to full distance.', icon: 'bike' },
] as const

export function SportStep({ answers, onChange }: StepProps): ReactElement {
  return (
    <>
      <Choices
        label="Sport"
        hideLabel
        layout="cards"
        options={SPORTS}
        value={answers.sport}
        onChange={(sport) =>
          sport !== answers.sport && onChange({ sport, goal: { ...answers.goal, distance: null } })
        }
      />
      <Choices
        label="Units"
        options={UNIT_OPTIONS}
        value={answers.units}
        onChange={(units) => onChange({ units })}
      />
    </>
  )
}
