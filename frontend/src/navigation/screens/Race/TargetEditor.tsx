import { previewTarget } from '@coach/engine/advice'
import { needsNewGoal } from '@coach/engine/planning'
import {
  assessTarget,
  forecastOf,
  paceAlsoMeant,
  runMetres,
  suggestTargets,
  withTarget,
} from '@coach/engine/race'
import type { TimeReading } from '@coach/engine/race'
import { isTriathlon } from '@coach/engine/records'
import type { OnboardedState } from '@coach/engine/records'
import { formatPace, formatTime } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  Button,
  Body,
  DiscardGuard,
  Field,
  Notice,
  Card,
  Screen,
  useLeaveFor,
  useToast,
} from '../../../components'
import { TargetPreview } from '../../../components/TargetPreview'
import { VerdictTag } from '../../../components/VerdictTag'
import { useAthlete, useToday } from '../../../store/hooks'
import { space } from '../../../theme'
import { GoalPrompt } from '../Goal/GoalPrompt'
import { fieldText } from './editor/draft'
import type { Choice } from './editor/draft'
import { PinnedLegsCard } from './editor/PinnedLegsCard'
import { QuickPicks } from './editor/QuickPicks'
import { useDraft } from './editor/useDraft'
import { OptionChips } from './OptionChips'
import { TargetScale } from './TargetScale'
import { useSaveTarget } from './useSaveTarget'

/** How the text was read, or else what can be typed. */
function hintFor({ goal, profile }: OnboardedState, time: TimeReading, exampleSec: number): string {
  const pace = (sec: number) => formatPace((sec * 1000) / runMetres(goal.distance), profile.units)
  const hasPace = !isTriathlon(goal.distance)
  if (time.ok)
    return `Read as ${time.reading}${hasPace && !time.isPace ? `, which is ${pace(time.sec)}` : ''}.`
  return `A time such as ${formatTime(exampleSec)}${hasPace ? `, or a pace such as ${pace(exampleSec)}` : ''}.`
}

function Meaning({ state, shown }: { state: OnboardedState; shown: Choice | null }) {
  const today = useToday()
  const preview = shown && previewTarget(state, shown, today)
  return (
    <Card title="What it means">
      {preview ? (
        <TargetPreview preview={preview} showsWarning={false} />
      ) : (
        <Body tone="muted">
          Type a time or pick one to see what it does to your paces and sessions. Safe leaves room for a bad
          day, likely is the middle outcome, and stretch takes a very good one.
        </Body>
      )}
    </Card>
  )
}

function Editor({ state }: { state: OnboardedState }) {
  const today = useToday()
  const toast = useToast()
  const saveTarget = useSaveTarget()
  const leave = useLeaveFor('Race')
  const { draft, edit, time, pins, misfit, choice, shown, isChanged, showsFaults, showFaults } =
    useDraft(state)
  const suggestions = suggestTargets(state)
  const { warning, verdict } =
    (choice && assessTarget(withTarget(state, choice), choice.targetTimeSec, today)) ?? {}
  const fault = showsFaults && !time.ok ? time : null
  const isTri = isTriathlon(state.goal.distance)
  const pace = paceAlsoMeant(
    draft.time,
    state.goal.distance,
    state.profile.units,
    forecastOf(state).predictedSec,
  )

  const save = () => {
    if (choice) return (!isChanged || saveTarget(choice)) && leave()
    showFaults()
    // The legs' fields may be scrolled out of view.
    if (time.ok) toast(misfit ?? 'A pinned leg needs a time.', { isError: true })
  }

  return (
    <Screen footer={<Button title={warning ? 'Save anyway' : 'Save target'} onPress={save} />}>
      <Card>
        <Field
          label={isTri ? 'Finish time' : 'Finish time or pace'}
          keypad="time"
          returnKeyType="done"
          selectTextOnFocus
          value={draft.time}
          onChangeText={(text) => edit({ time: text })}
          onSubmitEditing={showFaults}
          hint={hintFor(state, time, suggestions.likely)}
          accessory={
            verdict ? (
              <View style={styles.verdict}>
                <VerdictTag verdict={verdict} />
              </View>
            ) : undefined
          }
          error={fault?.message}
        />
        <OptionChips
          options={fault?.options ?? (pace ? [pace] : [])}
          lead={pace ? 'Or did you mean the pace?' : undefined}
          onPick={(text) => edit({ time: text })}
        />
        {warning ? <Notice kind="warning">{warning}</Notice> : null}
        <QuickPicks
          suggestions={suggestions}
          sec={shown?.targetTimeSec ?? (time.ok ? time.sec : null)}
          onPick={(sec) => edit({ time: fieldText(state, sec) })}
        />
        <TargetScale state={state} targetSec={shown?.targetTimeSec ?? null} />
      </Card>
      {isTri && (
        <PinnedLegsCard
          {...{ state, pins, misfit, shown, showsFaults }}
          texts={draft.pins}
          onChange={(texts) => edit({ pins: texts })}
        />
      )}
      <Meaning state={state} shown={shown} />
      <DiscardGuard when={isChanged} />
    </Screen>
  )
}

export function TargetEditor(): ReactElement {
  const state = useAthlete()
  if (!needsNewGoal(state, useToday())) return <Editor key={state.goal.id} state={state} />
  return (
    <Screen>
      <GoalPrompt />
    </Screen>
  )
}

const styles = StyleSheet.create({ verdict: { marginRight: space.sm } })
