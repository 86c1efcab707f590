import { previewTarget } from '@coach/engine/advice'
import { needsNewGoal } from '@coach/engine/planning'
import { runMetres, suggestTargets } from '@coach/engine/race'
import { isTriathlon } from '@coach/engine/records'
import type { OnboardedState } from '@coach/engine/records'
import { formatPace, formatTime } from '@coach/engine/units'
import { useMemo } from 'react'
import type { ReactElement } from 'react'
import { Action, Field, Notice, Panel, Screen, useToast } from '../../../components'
import { DiscardGuard } from '../../../components/DiscardGuard'
import { TargetPreview } from '../../../components/TargetPreview'
import { useAthlete, useToday } from '../../../store/hooks'
import { GoalPrompt } from '../Goal/GoalPrompt'
import { fieldText } from './editor/draft'
import { PinnedLegsPanel } from './editor/PinnedLegsPanel'
import { QuickPicks } from './editor/QuickPicks'
import { useDraft } from './editor/useDraft'
import { OptionChips } from './OptionChips'
import { TargetScale } from './TargetScale'
import { useLeave } from './useLeave'
import { useSaveTarget } from './useSaveTarget'

function exampleFor({ goal, profile }: OnboardedState, sec: number): string {
  const pace = formatPace((sec * 1000) / runMetres(goal.distance), profile.units)
  return `A time such as ${formatTime(sec)}${isTriathlon(goal.distance) ? '' : `, or a pace such as ${pace}`}.`
}

function Editor({ state }: { state: OnboardedState }) {
  const today = useToday()
  const toast = useToast()
  const saveTarget = useSaveTarget()
  const { isLeaving, leave } = useLeave()
  const { draft, edit, time, pins, misfit, choice, shown, isChanged, showsFaults, showFaults } =
    useDraft(state)
  const suggestions = useMemo(() => suggestTargets(state, today), [state, today])
  const preview = useMemo(() => shown && previewTarget(state, shown, today), [state, shown, today])
  const warning = choice && preview?.after.assessment?.warning
  const fault = showsFaults && !time.ok ? time : null
  const isTri = isTriathlon(state.goal.distance)

  function save() {
    if (choice) return (!isChanged || saveTarget(choice)) && leave()
    showFaults()
    // The legs' fields may be scrolled out of view.
    if (time.ok) toast(misfit ?? 'A pinned leg needs a time.', { isError: true })
  }

  return (
    <Screen footer={<Action title={warning ? 'Save anyway' : 'Save target'} onPress={save} />}>
      <Panel>
        <Field
          label={isTri ? 'Finish time' : 'Finish time or pace'}
          keypad="time"
          returnKeyType="done"
          selectTextOnFocus
          value={draft.time}
          onChangeText={(text) => edit({ time: text })}
          onSubmitEditing={showFaults}
          hint={time.ok ? `Read as ${time.reading}.` : exampleFor(state, suggestions.likely)}
          error={fault?.message}
        />
        <OptionChips options={fault?.options ?? []} onPick={(text) => edit({ time: text })} />
        {warning ? <Notice kind="warning">{warning}</Notice> : null}
        <QuickPicks
          suggestions={suggestions}
          sec={shown?.targetTimeSec ?? (time.ok ? time.sec : null)}
          onPick={(sec) => edit({ time: fieldText(state, sec) })}
        />
        <TargetScale state={state} today={today} targetSec={shown?.targetTimeSec ?? null} />
      </Panel>
      {isTri && (
        <PinnedLegsPanel
          {...{ state, pins, misfit, shown, showsFaults }}
          texts={draft.pins}
          onChange={(texts) => edit({ pins: texts })}
        />
      )}
      {preview && (
        <Panel title="What it means">
          <TargetPreview preview={preview} showsWarning={false} />
        </Panel>
      )}
      <DiscardGuard when={isChanged && !isLeaving} />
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
