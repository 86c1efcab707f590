import { RUN_METRES } from '@coach/engine/race'
import { formatPace } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { Chip, Choices, Field, Notice, Row } from '../../../../components'
import { FIGURES } from '../../Settings/training/figures'
import { readResult } from '../answers'
import { HistoryField, SwimField } from '../fields/StartingFields'
import { typedField } from './step'
import type { StepProps } from './step'

const RACES = [
  { value: RUN_METRES['5k'], label: '5K', example: '26:30' },
  { value: RUN_METRES['10k'], label: '10K', example: '55:00' },
  { value: RUN_METRES.half, label: 'Half marathon', example: '1:59:30' },
  { value: RUN_METRES.marathon, label: 'Marathon', example: '4:15:00' },
]
const RESULTS: { value: number | null; label: string }[] = [...RACES, { value: null, label: 'I don’t know' }]

export function FitnessStep(props: StepProps): ReactElement {
  const { answers, problems, onChange } = props
  const { resultMetres, units } = answers
  const result = readResult(answers)
  const time = typedField(props, 'resultTime')
  const error = problems['recentResult.timeSec']
  const race = RACES.find(({ value }) => value === resultMetres)
  const hintFor = ({ value: metres, example }: (typeof RACES)[number]) => {
    if (!result?.ok) return `A race or a hard run, such as ${example}.`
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
      {!race ? (
        <Notice>
          The plan starts gently and goes by effort. Your forecast is provisional until your first timed run.
        </Notice>
      ) : (
        <Field label={`${race.label} time`} keypad="time" {...time} hint={hintFor(race)} error={error} />
      )}
      {error && result && !result.ok && result.options.length > 0 && (
        <Row wrap>
          {result.options.map((option) => (
            <Chip key={option} label={option} onPress={() => time.onChangeText(option)} />
          ))}
        </Row>
      )}
      <HistoryField value={answers} onChange={onChange} />
      <Field
        label="Longest recent run (optional)"
        keypad="number"
        unit="min"
        {...typedField(props, 'longestRun')}
        hint={FIGURES.longestRunMin.hint}
        error={problems['profile.longestRunMin']}
      />
      {answers.sport === 'tri' && <SwimField value={answers} onChange={onChange} />}
    </>
  )
}
