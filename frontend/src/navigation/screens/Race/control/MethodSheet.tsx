import { describeSources, describeSpread } from '@coach/engine/outlook'
import { describeBasis, forecastOf, LEG_NAMES, legSeconds } from '@coach/engine/race'
import type { OnboardedState } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { Body, Heading, Sheet, Stack } from '../../../../components'
import { space } from '../../../../theme'
import { Table } from '../Table'

const COLUMNS = [{ title: 'Leg', isText: true }, { title: 'Forecast' }, { title: 'Likely' }]

export function MethodSheet({
  state,
  onClose,
}: {
  state: OnboardedState
  onClose: () => void
}): ReactElement {
  const { legs, likelyLegs } = forecastOf(state)
  const parts = [
    ['The forecast', describeBasis(state)],
    ['The likely time', describeSources(state)],
    ['The verdict', describeSpread(state)],
  ]
  return (
    <Sheet visible title="How this is worked out" onClose={onClose}>
      {legs && likelyLegs && (
        <Table
          label="Legs"
          columns={COLUMNS}
          rows={legs.map(({ leg, timeSec }) => ({
            cells: [LEG_NAMES[leg], formatTime(timeSec), formatTime(legSeconds(likelyLegs, leg))],
          }))}
        />
      )}
      {parts.map(([title, text]) => (
        <Stack key={title} gap={space.xs}>
          <Heading>{title}</Heading>
          <Body>{text}</Body>
        </Stack>
      ))}
    </Sheet>
  )
}
