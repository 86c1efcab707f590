import { COMMON_SYMPTOMS, RED_FLAGS, redFlagAdvice } from '@coach/engine/athlete'
import type { HealthEpisode } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement } from 'react'
import {
  Button,
  Body,
  Choices,
  DateField,
  DiscardGuard,
  Field,
  MultiChoices,
  Notice,
  Card,
  useToast,
} from '../../../components'
import { useToday, useWrite } from '../../../store/hooks'
import type { Refused } from '../../../store/hooks'

type Kind = HealthEpisode['kind']

const KINDS = [
  { value: 'sick', label: 'Sick' },
  { value: 'injured', label: 'Injured' },
] as const

const optionsOf = (labels: string[]) => labels.map((label) => ({ value: label, label }))
const WARNING_SIGNS = RED_FLAGS.map(({ label }) => label)

interface Props {
  /** The paused episode that the symptoms are added to. */
  addingTo?: HealthEpisode
  onDone?: () => void
}

export function ReportForm({ addingTo, onDone }: Props): ReactElement {
  const today = useToday()
  const write = useWrite()
  const toast = useToast()
  const [kind, setKind] = useState<Kind | null>(addingTo?.kind ?? null)
  const [start, setStart] = useState(today)
  const [picked, setPicked] = useState<string[]>([])
  const [typed, setTyped] = useState('')
  const [showsSigns, setShowsSigns] = useState(false)
  const [refusal, setRefusal] = useState<Refused | null>(null)

  const common = kind ? COMMON_SYMPTOMS[kind] : []
  const symptoms = [
    ...picked.filter((label) => [...common, ...WARNING_SIGNS].includes(label)),
    typed.trim(),
  ].filter(Boolean)
  const advice = redFlagAdvice(symptoms)

  /** The list is longer than the screen, so urgent advice can't wait at its foot. */
  function pickSigns(labels: string[]) {
    const urgent = labels.length > picked.length && redFlagAdvice(labels)
    if (urgent) toast(urgent, { isError: true })
    setPicked(labels)
  }

  function save(chosen: Kind) {
    const result = write('episodeStarted', { kind: chosen, start, symptoms })
    if (!result.ok) return setRefusal(result)
    toast(addingTo ? 'Symptoms added' : 'Your plan is paused. Get well soon.')
    onDone?.()
  }

  return (
    <Card title={addingTo ? 'Add symptoms' : 'Sick or injured?'}>
      {!addingTo && (
        <>
          <Body tone="muted">Your plan pauses until you feel better, then brings you back step by step.</Body>
          <Choices label="What is wrong" hideLabel options={KINDS} value={kind} onChange={setKind} />
        </>
      )}
      {kind && (
        <>
          {!addingTo && (
            <DateField
              label="Since"
              value={start}
              max={today}
              onChange={setStart}
              error={refusal?.field === 'start' ? refusal.message : undefined}
            />
          )}
          <MultiChoices label="Symptoms" options={optionsOf(common)} values={picked} onChange={setPicked} />
          {showsSigns ? (
            <MultiChoices
              label="Signs that need a doctor"
              options={optionsOf(WARNING_SIGNS)}
              values={picked}
              onChange={pickSigns}
            />
          ) : (
            <Button
              kind="outline"
              icon="stethoscope"
              title="Check signs that need a doctor"
              onPress={() => setShowsSigns(true)}
            />
          )}
          <Field label="Anything else" value={typed} onChangeText={setTyped} multiline />
          {advice && (
            <Notice kind="error" title="See a doctor">
              {advice}
            </Notice>
          )}
          {refusal && refusal.field !== 'start' && <Notice kind="error">{refusal.message}</Notice>}
          <Button title={addingTo ? 'Save symptoms' : 'Pause my plan'} onPress={() => save(kind)} />
          {addingTo && <Button kind="quiet" title="Cancel" onPress={() => onDone?.()} />}
        </>
      )}
      <DiscardGuard when={symptoms.length > 0} />
    </Card>
  )
}
