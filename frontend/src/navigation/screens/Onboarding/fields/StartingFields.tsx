import type { ProfileFields } from '@coach/engine/records'
import { formatMinutes, poolUnitName } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { Choices, Select } from '../../../../components'
import { among } from './options'

type Start = Pick<ProfileFields, 'trainingMonths' | 'currentWeeklyMin' | 'longestSwimM'>

interface Props {
  value: Start & Pick<ProfileFields, 'weeklyHours' | 'pool'>
  onChange: (patch: Partial<Start>) => void
}

/** Each answer stands for the middle of its range, in months. */
const HISTORIES = [
  { value: 3, under: 6, label: 'Under 6 months' },
  { value: 9, under: 12, label: '6–12 months' },
  { value: 24, under: 37, label: '1–3 years' },
  { value: 60, under: Infinity, label: 'Over 3 years' },
]
/** As in the library's sets, the same figures count as yards in a yard pool. */
const SWIMS = [0, 25, 50, 100, 200, 400, 800, 1500]

export function HistoryField({ value: { trainingMonths }, onChange }: Props): ReactElement {
  const chosen = HISTORIES.find(({ under }) => trainingMonths !== null && trainingMonths < under)?.value
  return (
    <Choices
      label="Training regularly for (optional)"
      options={HISTORIES.map(({ value, label }) => ({ value, label }))}
      value={chosen}
      onChange={(months) => onChange({ trainingMonths: months === chosen ? null : months })}
    />
  )
}

export function PresentTrainingField({ label, value, onChange }: Props & { label: string }): ReactElement {
  const { weeklyHours, currentWeeklyMin } = value
  const fewer = among(
    Array.from({ length: weeklyHours }, (_, hours) => hours * 60),
    currentWeeklyMin,
  )
  return (
    <Select<number | null>
      label={label}
      hint="The plan starts close to this, and then grows with what you do."
      options={[
        { value: null, label: `About ${weeklyHours} h a week` },
        ...[...fewer].reverse().map((minutes) => ({
          value: minutes,
          label: minutes === 0 ? 'Little or nothing' : `About ${formatMinutes(minutes)} a week`,
        })),
      ]}
      value={currentWeeklyMin}
      onChange={(minutes) => onChange({ currentWeeklyMin: minutes })}
    />
  )
}

export function SwimField({ value: { longestSwimM, pool }, onChange }: Props): ReactElement {
  const unit = poolUnitName(pool)
  const nameOf = (length: number) => `${length} ${unit}${length === SWIMS.at(-1) ? ' or more' : ''}`
  return (
    <Choices
      label="Longest swim without a break (optional)"
      hint={`Under 400 ${unit}, the plan first builds you up to that.`}
      options={among(SWIMS, longestSwimM).map((value) => ({
        value,
        label: value === 0 ? 'Not a length yet' : nameOf(value),
      }))}
      value={longestSwimM}
      onChange={(length) => onChange({ longestSwimM: length === longestSwimM ? null : length })}
    />
  )
}
