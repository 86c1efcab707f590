import { describeBasis, forecastFor, resultsOf, RUN_METRES } from '@coach/engine/race'
import { DISTANCE_NAMES, isTriathlon, RUN_DISTANCES, TRI_DISTANCES } from '@coach/engine/records'
import type { Effort } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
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
import { Table } from './Table'

const COLUMNS = [{ title: 'On a flat course', isText: true, flex: 2.5 }, { title: 'Forecast' }]

type Open = { kind: 'add' } | { kind: 'correct' | 'remove'; effort: Effort } | null

export function Results(): ReactElement {
  const state = useAthlete()
  const today = useToday()
  const write = useWrite()
  const toast = useToast()
  const [open, setOpen] = useState<Open>(null)
  const close = () => setOpen(null)
  const { units } = state.profile
  const { predictedSec, basis } = forecastFor(state, state.goal.distance)
  const efforts = [...(basis?.source === 'run' ? [basis] : []), ...resultsOf(state.efforts).reverse()]
  const others = (isTriathlon(state.goal.distance) ? TRI_DISTANCES : RUN_DISTANCES)
    .filter((distance) => distance !== state.goal.distance)
    .map((distance) => ({
      cells: [DISTANCE_NAMES[distance], formatTime(forecastFor(state, distance).predictedSec)],
    }))

  function pick(effort: Effort) {
    setOpen({ kind: effort.source === 'run' ? 'remove' : 'correct', effort })
  }

  function remove({ id, source }: Effort) {
    const result = write('resultRemoved', { resultId: id })
    toast(result.ok ? (source === 'run' ? 'Run left out' : 'Result removed') : result.message, {
      isError: !result.ok,
    })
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
        <Table label="Other distances" columns={COLUMNS} rows={others} />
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
        The result from setup has that day’s date until you change it. Your newest result sets the forecast
        and your training paces. A later run that is faster improves the forecast, and an easy one never
        worsens it.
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
          title="Leave this run out?"
          message={`${effortTitle(open.effort, units)} will no longer count for your forecast. It stays among your activities.`}
          confirmTitle="Leave it out"
          onConfirm={() => remove(open.effort)}
          onCancel={close}
        />
      )}
    </Screen>
  )
}
