import { DISTANCE_NAMES } from '@coach/engine/records'
import type { Distance, Units } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { Choices, DateField, Field } from '../../../components'
import { useToday } from '../../../store/hooks'
import type { GoalAnswers } from './goalAnswers'
import { countdown } from './goalLine'

const TYPES = [
  { value: 'race', label: 'A race', detail: 'Build, peak and taper for one day.', icon: 'flag-checkered' },
  {
    value: 'offseason',
    label: 'Off-season',
    detail: 'Keep your base in waves, with no date.',
    icon: 'waves',
  },
] as const

interface Props {
  value: GoalAnswers
  onChange: (patch: Partial<GoalAnswers>) => void
  /** None where the distance is already settled. */
  distances: readonly Distance[]
  units: Units
  errorOf: (field: 'distance' | 'raceDate' | 'courseName' | 'courseElevationM') => string | undefined
}

export function GoalFields({ value, onChange, distances, units, errorOf }: Props): ReactElement {
  const today = useToday()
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
          options={distances.map((distance) => ({ value: distance, label: DISTANCE_NAMES[distance] }))}
          value={value.distance}
          onChange={(distance) => onChange({ distance })}
          error={errorOf('distance')}
        />
      )}
      {value.type === 'race' && (
        <>
          <DateField
            label="Race date"
            value={value.raceDate}
            min={today}
            onChange={(raceDate) => onChange({ raceDate })}
            hint={value.raceDate ? `Your race is ${countdown(today, value.raceDate)}.` : undefined}
            error={errorOf('raceDate')}
          />
          <Field
            label="Race or course name (optional)"
            autoCapitalize="words"
            value={value.courseName}
            onChangeText={(courseName) => onChange({ courseName })}
            error={errorOf('courseName')}
          />
          <Field
            label="Elevation gain (optional)"
            keypad="number"
            unit={units === 'imperial' ? 'ft' : 'm'}
            value={value.elevation}
            onChangeText={(elevation) => onChange({ elevation })}
            hint="The total climb adjusts your forecast. For a triathlon, give the bike leg's."
            error={errorOf('courseElevationM')}
          />
        </>
      )}
    </>
  )
}
