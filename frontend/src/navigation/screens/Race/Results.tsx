import { describeBasis, forecastFor, resultsOf, RUN_METRES } from '@coach/engine/race'
import { DISTANCE_NAMES } from '@coach/engine/records'
import type { Effort } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import {
  Button,
  Body,
  Caption,
  Confirm,
  EmptyState,
  Figure,
  Card,
  Screen,
  Stack,
  useToast,
} from '../../../components'
import { useAthlete, useToday, useWrite } from '../../../store/hooks'
import { ThresholdsRow } from '../Settings/training/ThresholdsRow'
import { EffortRow, effortTitle } from './results/EffortRow'
import { ResultSheet } from './results/ResultSheet'

type Open = { kind: 'add' } | { kind: 'correct' | 'remove'; effort: Effort } | null

export function Results(): ReactElement {
  const navigation = useNavigation()
  const state = useAthlete()
  const today = useToday()
  const write = useWrite()
  const toast = useToast()
  const [open, setOpen] = useState<Open>(null)
  const close = () => setOpen(null)
  const { units } = state.profile
  const { predictedSec, basis } = forecastFor(state, state.goal.distance)
  const efforts = [...(basis?.source === 'run' ? [basis] : []), ...resultsOf(state.efforts).reverse()]

  function pick(effort: Effort) {
    if (effort.source !== 'run') setOpen({ kind: 'correct', effort })
    else if (state.activities.some(({ id }) => id === effort.id)) navigation.navigate('Activities')
    else setOpen({ kind: 'remove', effort })
  }

  function remove({ id }: Effort) {
    const result = write('resultRemoved', { resultId: id })
    toast(result.ok ? 'Result removed' : result.message, { isError: !result.ok })
    close()
  }

  return (
    <Screen footer={<Button icon="plus" title="Add a result" onPress={() => setOpen({ kind: 'add' })} />}>
      <Card>
        <Stack gap={2}>
          <Caption bold>{`${DISTANCE_NAMES[state.goal.distance]} forecast`}</Caption>
          <Figure>{formatTime(predictedSec)}</Figure>
        </Stack>
        <Body>{describeBasis(state)}</Body>
      </Card>
      {state.profile.sport === 'tri' && (
        <Card flush>
          <ThresholdsRow />
        </Card>
      )}
      <Card flush title={efforts.length > 0 ? 'Running results' : undefined}>
        {efforts.length === 0 && (
          <EmptyState
            icon="medal-outline"
            title="No result yet"
            message="Add a recent race or an all-out run to get your own paces."
          />
        )}
        {efforts.map((effort) => (
          <EffortRow
            key={effort.id}
            effort={effort}
            units={units}
            isBasis={effort.id === basis?.id}
            onPress={() => pick(effort)}
          />
        ))}
      </Card>
      <Caption>
        Your newest result sets the forecast and your training paces. A later run that is faster improves the
        forecast, and an easy one never worsens it.
      </Caption>
      {open?.kind === 'add' && (
        <ResultSheet start={{ distanceM: RUN_METRES['5k'], date: today }} onClose={close} />
      )}
      {open?.kind === 'correct' && (
        <ResultSheet start={open.effort} onClose={close} onRemove={() => remove(open.effort)} />
      )}
      {open?.kind === 'remove' && (
        <Confirm
          visible
          destructive
          title="Remove this run?"
          message={`${effortTitle(open.effort, units)} will no longer count for your forecast.`}
          confirmTitle="Remove"
          onConfirm={() => remove(open.effort)}
          onCancel={close}
        />
      )}
    </Screen>
  )
}
