import { DISTANCE_NAMES, isTriathlon } from '@coach/engine/records'
import type { Distance } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { Choices } from '../../../components'
import { RaceFields } from './RaceFields'
import type { RaceFieldsProps } from './RaceFields'

const TYPES = [
  { value: 'race', label: 'A race', detail: 'Build, peak and taper for one day.', icon: 'flag-checkered' },
  {
    value: 'offseason',
    label: 'Off-season',
    detail: 'Keep your base in waves, with no date.',
    icon: 'waves',
  },
] as const

interface Props extends RaceFieldsProps {
  /** None where the distance is already settled. */
  distances: readonly Distance[]
}

export function GoalFields({ value, onChange, distances, units, errorOf, children }: Props): ReactElement {
  const nameOf = (distance: Distance) =>
    distances.every(isTriathlon)
      ? DISTANCE_NAMES[distance].replace(' triathlon', '')
      : DISTANCE_NAMES[distance]
  return (
    <>
      <Choices
        label="Kind of goal"
        hideLabel
        layout="cards"
        options={TYPES}
        value={value.type}
        onChange={(type) => onChange({ type })}
      />
      {distances.length > 0 && (
        <Choices
          label={value.type === 'race' ? 'Distance' : 'Distance to stay fit for'}
          options={distances.map((distance) => ({ value: distance, label: nameOf(distance) }))}
          value={value.distance}
          onChange={(distance) => onChange({ distance })}
          error={errorOf('distance')}
        />
      )}
      {value.type === 'race' && <RaceFields {...{ value, onChange, units, errorOf, children }} />}
    </>
  )
}
