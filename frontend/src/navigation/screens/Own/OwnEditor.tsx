import { flattenSteps, minutesOf } from '@coach/engine/library'
import { previewOf } from '@coach/engine/own'
import { LONGEST_NAME } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { templateSteps } from '@coach/engine/workout'
import type { StaticScreenProps } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import {
  Button,
  Caption,
  Card,
  Choices,
  DiscardGuard,
  Field,
  Grow,
  Notice,
  Row,
  Screen,
  zoneWords,
} from '../../../components'
import { ProfileBars } from '../../../components/ProfileBars'
import { StepList } from '../../../components/StepList'
import { useAthlete } from '../../../store/hooks'
import { space } from '../../../theme'
import { SPORT_OPTIONS } from '../Library/words'
import { payloadOf, startOf } from './draft'
import type { Draft, EditorParams } from './draft'
import { ShorthandField } from './ShorthandField'
import { StepEditor } from './StepEditor'
import { SwapWarnings } from './SwapWarnings'
import { useSave } from './useSave'

/** A session of the athlete's own: typed as on a whiteboard, or changed with steppers. */
export function OwnEditor({ route: { params } }: StaticScreenProps<EditorParams>): ReactElement {
  const state = useAthlete()
  const [start] = useState(() => startOf(state, params))
  const [draft, setDraft] = useState(start.draft)
  const [hasTried, setTried] = useState(false)
  const [refusal, setRefusal] = useState<string | null>(null)
  const save = useSave(params, start.editedId)
  const edit = (changed: Partial<Draft>) => {
    setDraft({ ...draft, ...changed })
    setTried(false)
    setRefusal(null)
  }

  const { name, sport, text, steps, raceDistance } = draft
  const preview = previewOf(state, steps ? { sport, steps, raceDistance } : { sport, text })
  const template = preview.ok ? preview.template : null
  const fault = preview.ok ? null : preview.message
  const goesByFeel =
    !steps && template && flattenSteps(template.steps).some(({ label }) => label === 'Effort')
  const submit = () => (template ? setRefusal(save(payloadOf(draft, template.steps))) : setTried(true))
  const problem = refusal ?? (steps && fault)

  const footer = (
    <>
      {problem ? <Notice kind="error">{problem}</Notice> : null}
      {/* One row, so that the profile stays in sight above the keyboard. */}
      <Row gap={space.md}>
        {template && (
          <Grow gap={2}>
            <ProfileBars steps={template.steps} sport={sport} height={28} />
            <Caption
              bold
            >{`${formatMinutes(minutesOf(template, state.profile))} · ${zoneWords(template.zone, template.sport)}`}</Caption>
          </Grow>
        )}
        <Grow>
          <Button title={params?.sessionId ? 'Save and use it' : 'Save session'} onPress={submit} />
        </Grow>
      </Row>
    </>
  )
  return (
    <Screen footer={footer}>
      {!steps && (
        <Card>
          <Choices
            hideLabel
            label="Sport"
            layout="scroll"
            options={SPORT_OPTIONS}
            value={sport}
            onChange={(next) => edit({ sport: next })}
          />
          <ShorthandField
            sport={sport}
            text={text}
            fault={fault}
            hasTried={hasTried}
            onChange={(next) => edit({ text: next })}
          />
        </Card>
      )}
      {steps ? (
        <Card title="Steps">
          <Caption>Tap a step to change its length or zone.</Caption>
          <StepEditor steps={steps} sport={sport} onChange={(next) => edit({ steps: next })} />
          {text !== '' && (
            <Button
              kind="quiet"
              icon="undo"
              title="Back to what I typed"
              onPress={() => edit({ steps: null })}
            />
          )}
        </Card>
      ) : (
        template && (
          <Card title="Steps">
            <StepList steps={templateSteps(state, template)} sport={sport} />
            {goesByFeel && (
              <Caption>
                An effort with no pace goes by feel. For a range of your own, add one, such as “@ threshold”
                or “Z3”.
              </Caption>
            )}
            <Button
              kind="outline"
              icon="tune-variant"
              title="Adjust the steps"
              onPress={() => edit({ steps: template.steps, raceDistance: template.raceDistance })}
            />
          </Card>
        )
      )}
      {template && params?.sessionId && draft !== start.draft && (
        <SwapWarnings sessionId={params.sessionId} template={template} />
      )}
      <Card>
        <Field
          label="Name (optional)"
          placeholder={template?.name}
          maxLength={LONGEST_NAME}
          value={name}
          onChangeText={(next) => edit({ name: next })}
        />
      </Card>
      <DiscardGuard when={draft !== start.draft} />
    </Screen>
  )
}
