import { formatPace } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { Chip, Choices, Field, Notice, Row } from '../../../../components'
import { readResult } from '../answers'
import { typedField } from './step'
import type { StepProps } from './step'

const RESULTS: { value: number | null; label: string }[] = [
  { value: 5000, label: '5K' },
  { value: 10_000, label: '10K' },
  { value: null, label: 'I don’t know' },
]

/** Each answer stands for the middle of its range, in months. */
const HISTORIES: { value: number; label: string }[] = [
  { value: 3, label: 'Under 6 months' },
  { value: 9, label: '6–12 months' },
  { value: 24, label: '1–3 years' },
  { value: 60, label: 'Over 3 years' },
]

export function FitnessStep(props: StepProps): ReactElement {
  const { answers, problems, onChange } = props
  const { resultMetres, units, trainingMonths } = answers
  const result = readResult(answers)
  const time = typedField(props, 'resultTime')
  const error = problems['recentResult.timeSec']
  const hintFor = (metres: number) => {
    if (!result?.ok) return `A race or a hard run, such as ${metres === 5000 ? '26:30' : '55:00'}.`
    return result.isPace
      ? result.reading
      : `${result.reading}, which is ${formatPace((result.sec * 1000) / metres, units)}`
  }
  return (
    <>
      <Choices
        label="Recent result"
        options={RESULTS}
        value={resultMetres}
        onChange={(metres) => onChange({ resultMetres: metres })}
      />
      {resultMetres === null ? (
        <Notice>
          The plan starts gently and goes by effort. Your forecast is provisional until your first timed run.
        </Notice>
      ) : (
        <Field
          label={`${resultMetres / 1000}K time`}
          keypad="time"
          {...time}
          hint={hintFor(resultMetres)}
          error={error}
        />
      )}
      {error && result && !result.ok && result.options.length > 0 && (
        <Row wrap>
          {result.options.map((option) => (
            <Chip key={option} label={option} onPress={() => time.onChangeText(option)} />
          ))}
        </Row>
      )}
      <Choices
        label="Training regularly for (optional)"
        options={HISTORIES}
        value={trainingMonths}
        onChange={(months) => onChange({ trainingMonths: months === trainingMonths ? null : months })}
      />
      <Field
        label="Longest recent run (optional)"
        keypad="number"
        unit="min"
        {...typedField(props, 'longestRun')}
        hint="In the last month. Your long run grows from here."
        error={problems['profile.longestRunMin']}
      />
    </>
  )
}
