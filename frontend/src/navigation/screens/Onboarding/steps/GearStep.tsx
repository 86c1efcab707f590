import type { ReactElement } from 'react'
import { Choices, Field } from '../../../../components'
import { EquipmentFields } from '../fields/EquipmentFields'
import { BIKE_OPTIONS, POOL_OPTIONS } from '../fields/options'
import { typedField } from './step'
import type { StepProps } from './step'

export function GearStep(props: StepProps): ReactElement {
  const { answers, problems, onChange } = props
  return (
    <>
      <EquipmentFields
        sport={answers.sport}
        value={answers.equipment}
        onChange={(equipment) => onChange({ equipment })}
      />
      {answers.sport === 'tri' && (
        <>
          <Choices
            label="Pool length"
            options={POOL_OPTIONS}
            value={answers.pool}
            onChange={(pool) => onChange({ pool })}
          />
          <Choices
            label="Race bike"
            options={BIKE_OPTIONS}
            value={answers.bikeKind}
            onChange={(bikeKind) => onChange({ bikeKind })}
          />
          <Field
            label="Your weight"
            keypad="decimal"
            unit={answers.units === 'imperial' ? 'lb' : 'kg'}
            {...typedField(props, 'weight')}
            hint="For the bike forecast and race fuelling."
            error={problems['profile.weightKg']}
          />
          <Field
            label="Bike threshold (FTP)"
            keypad="number"
            unit="W"
            {...typedField(props, 'ftp')}
            hint="The power you can hold for about an hour. Without it, rides go by effort."
            error={problems['profile.ftpW']}
          />
          <Field
            label="Swim threshold (CSS)"
            keypad="time"
            unit={answers.pool === '25yd' ? '/100 yd' : '/100 m'}
            {...typedField(props, 'css')}
            hint="Your pace over a hard 1,000, such as 1:55. Without it, swims go by effort."
            error={problems['profile.cssSecPer100m']}
          />
        </>
      )}
    </>
  )
}
