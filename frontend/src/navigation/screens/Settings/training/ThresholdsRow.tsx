import { MIDDLING_PACES } from '@coach/engine/library'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Action, Caption, Field, LinkRow, Notice, Sheet, useToast } from '../../../../components'
import { useAthlete, useWrite } from '../../../../store/hooks'
import { readThreshold, THRESHOLD_FIELDS, THRESHOLDS, thresholdText } from './thresholds'
import type { ThresholdField } from './thresholds'

type ByField<Value> = Partial<Record<ThresholdField, Value>>

export function ThresholdsRow(): ReactElement {
  const { profile } = useAthlete()
  const write = useWrite()
  const toast = useToast()
  const [isOpen, setOpen] = useState(false)
  // Kept while the sheet is closed, so that a stray tap loses nothing.
  const [typed, setTyped] = useState<ByField<string>>({})
  const [errors, setErrors] = useState<ByField<string> & { form?: string }>({})

  function save() {
    const values: ByField<number | null> = {}
    const found: ByField<string> = {}
    for (const field of THRESHOLD_FIELDS) {
      const read = typed[field] === undefined ? null : readThreshold(field, typed[field], profile)
      if (read?.ok) values[field] = read.value
      else if (read) found[field] = read.message
    }
    setErrors(found)
    if (Object.keys(found).length > 0) return
    if (Object.keys(values).length > 0) {
      const result = write('profileChanged', values)
      if (!result.ok) return setErrors({ form: result.message })
      toast('Saved. Your targets follow it.')
    }
    setTyped({})
    setOpen(false)
  }

  const known = THRESHOLD_FIELDS.map((field) => thresholdText(field, profile)).filter(Boolean)
  return (
    <>
      <LinkRow
        icon="speedometer"
        title="Thresholds"
        detail={known.join(' · ') || 'Not set: sessions go by effort'}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title="Thresholds"
        onClose={() => setOpen(false)}
        footer={<Action title="Save" onPress={save} />}
      >
        {THRESHOLD_FIELDS.map((field) => (
          <Field
            key={field}
            label={THRESHOLDS[field].label}
            hint={THRESHOLDS[field].hint}
            keypad={THRESHOLDS[field].keypad}
            placeholder={`Such as ${THRESHOLDS[field].format(MIDDLING_PACES[field], profile)}`}
            value={typed[field] ?? thresholdText(field, profile)}
            error={errors[field]}
            onChangeText={(text) => setTyped({ ...typed, [field]: text })}
            onSubmitEditing={save}
          />
        ))}
        <Caption>Leave a field empty if you don’t know it. Those sessions then go by effort.</Caption>
        {errors.form && <Notice kind="error">{errors.form}</Notice>}
      </Sheet>
    </>
  )
}
