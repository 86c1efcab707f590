import { activitySportSchema } from '@coach/engine/records'
import type { Activity, Correction } from '@coach/engine/records'
import { spellTime, unmistakableTime } from '@coach/engine/units'
import { distanceText, typedUnitOf } from '@coach/engine/workout'
import type { ReactElement } from 'react'
import { Choices, DateField, Field, SPORT_NAMES } from '../../../components'
import { useAthlete, useToday } from '../../../store/hooks'
import { RpePicker } from '../Session/RpePicker'
import type { Draft, Errors } from './draft'

export const SPORT_OPTIONS = activitySportSchema.options.map((value) => ({
  value,
  label: SPORT_NAMES[value],
}))

interface Props {
  activity: Activity | undefined
  draft: Draft
  changes: Correction
  errors: Errors
  onChange: (change: Draft) => void
}

/** An activity's sport, day and figures, each as drafted or else as on record. */
export function ActivityFields({ activity, draft, changes, errors, onChange }: Props): ReactElement {
  const { profile } = useAthlete()
  const today = useToday()
  const sport = draft.sport ?? (activity?.isSportUnknown ? undefined : activity?.sport)
  const unitOf = sport ?? 'other'
  return (
    <>
      <Choices
        label="Sport"
        options={SPORT_OPTIONS}
        value={sport}
        onChange={(chosen) => onChange({ sport: chosen })}
        error={errors.sport}
      />
      <DateField
        label="Day"
        value={draft.date ?? activity?.date ?? today}
        max={today}
        onChange={(date) => onChange({ date })}
      />
      <Field
        label="Duration"
        keypad="time"
        selectTextOnFocus
        value={draft.duration ?? (activity ? unmistakableTime(Math.round(activity.durationSec)) : '')}
        onChangeText={(duration) => onChange({ duration })}
        hint={
          changes.durationSec
            ? `Read as ${spellTime(changes.durationSec)}.`
            : 'Minutes, or a time such as 1:05:30.'
        }
        error={errors.duration}
      />
      <Field
        label="Distance (optional)"
        keypad="decimal"
        unit={typedUnitOf(unitOf, profile)}
        value={
          draft.distance ?? (activity?.distanceM ? distanceText(activity.distanceM, unitOf, profile) : '')
        }
        onChangeText={(distance) => onChange({ distance })}
        error={errors.distance}
      />
      <RpePicker
        value={draft.rpe ?? activity?.rpe ?? null}
        onChange={(rpe) => onChange({ rpe })}
        error={errors.rpe}
      />
      <Field
        label="Average heart rate (optional)"
        keypad="number"
        unit="bpm"
        value={draft.avgHr ?? String(activity?.avgHr ?? '')}
        onChangeText={(avgHr) => onChange({ avgHr })}
        error={errors.avgHr}
      />
    </>
  )
}
