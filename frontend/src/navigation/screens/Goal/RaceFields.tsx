import { isTriathlon } from '@coach/engine/records'
import type { Units } from '@coach/engine/records'
import type { ReactElement, ReactNode } from 'react'
import { DateField, Field } from '../../../components'
import { useToday } from '../../../store/hooks'
import type { GoalAnswers } from './goalAnswers'
import { countdown } from './goalLine'

export interface RaceFieldsProps {
  value: GoalAnswers
  onChange: (patch: Partial<GoalAnswers>) => void
  units: Units
  errorOf: (field: 'distance' | 'raceDate' | 'courseName' | 'courseElevationM') => string | undefined
  /** Goes under the date. */
  children?: ReactNode
}

export function RaceFields({ value, onChange, units, errorOf, children }: RaceFieldsProps): ReactElement {
  const today = useToday()
  return (
    <>
      <DateField
        label="Race date"
        value={value.raceDate}
        min={today}
        onChange={(raceDate) => onChange({ raceDate })}
        hint={value.raceDate ? `Your race is ${countdown(today, value.raceDate)}.` : undefined}
        error={errorOf('raceDate')}
      />
      {children}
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
        hint={`The total climb${value.distance && isTriathlon(value.distance) ? ' of the bike leg' : ''}. It adjusts your forecast.`}
        error={errorOf('courseElevationM')}
      />
    </>
  )
}
