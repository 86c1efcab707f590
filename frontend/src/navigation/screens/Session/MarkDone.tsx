import { distanceRacedOn, finishOf } from '@coach/engine/athlete'
import { templateOf } from '@coach/engine/library'
import { readRaceTime, writeTime } from '@coach/engine/race'
import { activityOf, isEndurance } from '@coach/engine/records'
import type { PlannedSession } from '@coach/engine/records'
import { formatMinutes, unitName } from '@coach/engine/units'
import { readDistance, readMinutes, readTest, testProtocolOf, typedUnitOf } from '@coach/engine/workout'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Caption, CheckedSave, Field, Notice, Sheet, useToast } from '../../../components'
import { useAthlete } from '../../../store/hooks'
import { finishFields, FinishTime } from './FinishTime'
import { RpePicker } from './RpePicker'

interface Props {
  session: PlannedSession
  /** What the duration opens with, where the session was timed. */
  minutes?: number
  visible: boolean
  onClose: () => void
}

/** Stays mounted while hidden, so that closing the sheet loses nothing that was typed. */
export function MarkDone({ session, minutes: timedMinutes, visible, onClose }: Props): ReactElement {
  const state = useAthlete()
  const { profile } = state
  const toast = useToast()
  // A test or a race that is already done comes here only for its result.
  const done = activityOf(state, session)
  const [typedMinutes, setMinutes] = useState<string | null>(null)
  const [rpe, setRpe] = useState(done?.rpe ?? null)
  const [distanceText, setDistance] = useState('')
  const [typedFinish, setFinish] = useState<string | null>(null)
  const [answers, setAnswers] = useState<string[]>([])
  const [hasTried, setTried] = useState(false)

  const template = templateOf(session)
  const protocol = template && testProtocolOf(template)
  const raced = session.isRace ? distanceRacedOn(state, session.date) : null
  const readFinish = (text: string) => readRaceTime(text, raced ?? state.goal.distance, profile.units)
  const knownFinish = raced && finishOf(state, session)
  const finishText = typedFinish ?? (knownFinish ? writeTime(knownFinish, readFinish) : '')
  const finish = finishText.trim() ? readFinish(finishText) : null
  // A race's planned minutes are a forecast, which nobody should save by accident.
  const usualMinutes = done ? Math.max(1, Math.round(done.durationSec / 60)) : session.durationMin
  const minutesText = typedMinutes ?? String(timedMinutes ?? (session.isRace && !done ? '' : usualMinutes))
  const minutes = readMinutes(
    finish?.ok ? String(Math.ceil(finish.sec / 60)) : minutesText,
    session.durationMin,
  )
  const distance = !finish && distanceText.trim() ? readDistance(distanceText, session.sport, profile) : null
  const test = protocol && answers.some((text) => text.trim()) ? readTest(protocol, answers, profile) : null
  const errorOf = (reading: { ok: true } | { ok: false; message: string } | null) =>
    hasTried && reading?.ok === false ? reading.message : undefined

  const isValid =
    minutes.ok && rpe !== null && finish?.ok !== false && distance?.ok !== false && test?.ok !== false
  const payload = isValid
    ? {
        sessionId: session.id,
        durationMin: minutes.value,
        // Entering a test's result changes none of the figures on record.
        durationSec: done && !raced ? Math.round(done.durationSec) : undefined,
        rpe,
        distanceM: distance?.value,
        test: test?.result,
        ...(raced && finish?.ok && finishFields(raced, finish.sec)),
      }
    : null
  const onSaved = () => {
    onClose()
    toast(test?.ok ? test.summary.replace('becomes', 'is now') : 'Marked done')
  }

  const footer = (
    <CheckedSave type="sessionDone" payload={payload} onTry={() => setTried(true)} onSaved={onSaved} />
  )
  return (
    <Sheet
      visible={visible}
      title={!done ? 'Mark done' : raced ? 'Your finish' : 'Test result'}
      onClose={onClose}
      footer={footer}
    >
      {raced && (
        <FinishTime text={finishText} reading={finish} error={errorOf(finish)} onChange={setFinish} />
      )}
      {!finish && (!done || raced) && (
        <Field
          label="Duration"
          keypad="number"
          unit="min"
          selectTextOnFocus
          value={minutesText}
          onChangeText={setMinutes}
          hint={
            minutes.ok && minutesText !== String(minutes.value)
              ? `Read as ${formatMinutes(minutes.value)}.`
              : undefined
          }
          error={errorOf(minutes)}
        />
      )}
      <RpePicker
        value={rpe}
        onChange={setRpe}
        error={hasTried && rpe === null ? 'Choose how hard it was, from 1 to 10.' : undefined}
      />
      {isEndurance(session.sport) && !finish && !done && (
        <Field
          label="Distance (optional)"
          keypad="decimal"
          unit={typedUnitOf(session.sport, profile)}
          value={distanceText}
          onChangeText={setDistance}
          error={errorOf(distance)}
        />
      )}
      {protocol?.questions.map(({ label, answer }, at) => (
        <Field
          key={label}
          label={label}
          keypad={answer.type === 'watts' ? 'number' : 'time'}
          unit={
            answer.type === 'watts' ? 'W' : answer.type === 'pace' ? `/${unitName(profile.units)}` : 'min:s'
          }
          value={answers[at] ?? ''}
          onChangeText={(text) =>
            setAnswers(protocol.questions.map((_, each) => (each === at ? text : (answers[each] ?? ''))))
          }
          error={test?.ok === false && test.at === at ? errorOf(test) : undefined}
        />
      ))}
      {test?.ok && <Notice kind="success">{test.summary}</Notice>}
      {protocol && !test?.ok && (
        <Caption>The result sets your zones. Leave it empty if you didn’t finish the test.</Caption>
      )}
    </Sheet>
  )
}
