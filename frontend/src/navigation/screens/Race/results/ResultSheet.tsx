import { readResultTime, RUN_METRES, writeTime } from '@coach/engine/race'
import { DISTANCE_NAMES, RUN_DISTANCES } from '@coach/engine/records'
import type { Effort } from '@coach/engine/records'
import { formatPace, parseDistance, unitMetres, unitName } from '@coach/engine/units'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Button, Body, CheckedSave, Choices, DateField, Field, Sheet, useToast } from '../../../../components'
import { useAthlete, useToday } from '../../../../store/hooks'
import { OptionChips } from '../OptionChips'

const DISTANCES: { value: number | null; label: string }[] = [
  ...RUN_DISTANCES.map((distance) => ({ value: RUN_METRES[distance], label: DISTANCE_NAMES[distance] })),
  { value: null, label: 'Other' },
]

const QUESTIONS = {
  discard: { text: 'Discard what you entered?', yes: 'Discard' },
  remove: { text: 'Remove this result from your forecast and your paces?', yes: 'Remove' },
}

interface Fault {
  field: string | null
  message: string
  options?: string[]
}

interface Props {
  /** A result to correct, which has an id, or what is already known of a new one. */
  start: Pick<Effort, 'distanceM' | 'date'> & Partial<Effort>
  onClose: () => void
  onRemove?: () => void
}

export function ResultSheet({ start, onClose, onRemove }: Props): ReactElement {
  const { units } = useAthlete().profile
  const today = useToday()
  const toast = useToast()
  const isNamed = DISTANCES.some(({ value }) => value === start.distanceM)
  const [first] = useState(() => ({
    named: isNamed ? start.distanceM : null,
    distance: isNamed ? '' : `${Number((start.distanceM / unitMetres(units)).toFixed(2))}`,
    time: start.timeSec
      ? writeTime(start.timeSec, (text) => readResultTime(text, start.distanceM, units))
      : '',
    date: start.date,
  }))
  const [form, setForm] = useState(first)
  const [fault, setFault] = useState<Fault | null>(null)
  // Asked in the sheet's own footer, since iOS can't swap one sheet for another in a single step.
  const [asked, setAsked] = useState<keyof typeof QUESTIONS | null>(null)
  const edit = (change: Partial<typeof form>) => {
    setForm({ ...form, ...change })
    setFault(null)
    setAsked(null)
  }

  // The field shows a rounded distance, so an untouched one keeps its exact metres.
  const known = form.named ?? (!isNamed && form.distance === first.distance ? start.distanceM : null)
  const metres = known === null ? parseDistance(form.distance, units) : { ok: true as const, value: known }
  const time = metres.ok ? readResultTime(form.time, metres.value, units) : null
  const pace =
    metres.ok && time?.ok && !time.isPace ? `, ${formatPace((time.sec * 1000) / metres.value, units)}` : ''
  const errorOf = (field: string) => (fault?.field === field ? fault.message : undefined)

  const result =
    metres.ok && time?.ok ? { distanceM: metres.value, timeSec: time.sec, date: form.date } : null
  const saving = {
    title: 'Save result',
    onTry() {
      if (!metres.ok) setFault({ ...metres, field: 'distanceM' })
      else if (time && !time.ok) setFault({ ...time, field: 'timeSec' })
    },
    onSaved() {
      toast('Result saved')
      onClose()
    },
  }

  const footer = asked ? (
    <>
      <Body bold>{QUESTIONS[asked].text}</Body>
      <Button
        kind="destructive"
        title={QUESTIONS[asked].yes}
        onPress={asked === 'remove' && onRemove ? onRemove : onClose}
      />
      <Button kind="quiet" title="Keep editing" onPress={() => setAsked(null)} />
    </>
  ) : start.id ? (
    <CheckedSave type="resultCorrected" payload={result && { ...result, resultId: start.id }} {...saving} />
  ) : (
    <CheckedSave type="resultAdded" payload={result} {...saving} />
  )
  return (
    <Sheet
      visible
      title={start.id ? 'Correct result' : 'Add a result'}
      onClose={() => (form === first ? onClose() : setAsked('discard'))}
      footer={footer}
    >
      <Choices
        label="Distance"
        options={DISTANCES}
        value={form.named}
        onChange={(named) => edit({ named })}
      />
      {form.named === null && (
        <Field
          label="Distance run"
          keypad="decimal"
          unit={unitName(units)}
          value={form.distance}
          onChangeText={(distance) => edit({ distance })}
          error={errorOf('distanceM')}
        />
      )}
      <Field
        label="Time"
        keypad="time"
        value={form.time}
        onChangeText={(text) => edit({ time: text })}
        hint={time?.ok ? `Read as ${time.reading}${pace}.` : 'A race, or a run that was all out.'}
        error={errorOf('timeSec')}
      />
      <OptionChips options={fault?.options ?? []} onPick={(text) => edit({ time: text })} />
      <DateField label="Date" value={form.date} max={today} onChange={(date) => edit({ date })} />
      {onRemove && !asked && (
        <Button
          kind="destructive"
          icon="trash-can-outline"
          title="Remove result"
          onPress={() => setAsked('remove')}
        />
      )}
    </Sheet>
  )
}
