import { RUN_METRES } from '@coach/engine/race'
import { isTriathlon } from '@coach/engine/records'
import type { OnboardedState } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Button, Body, Card } from '../../../../components'
import { ResultSheet } from '../results/ResultSheet'

/** A finished run's own time is the best ground for the next forecast. */
export function AfterRacePanel({ state }: { state: OnboardedState }): ReactElement | null {
  const [isAdding, setAdding] = useState(false)
  const { distance, raceDate, targetTimeSec } = state.goal
  if (isTriathlon(distance) || raceDate === null) return null
  const result = state.efforts.find(({ date, source }) => date === raceDate && source === 'entered')
  const aim = targetTimeSec === null ? '' : ` Your target was ${formatTime(targetTimeSec)}.`
  return (
    <Card title="How did it go?">
      <Body>
        {result
          ? `You ran ${formatTime(result.timeSec)}.${aim}`
          : `Add your time, and your next forecast starts from it.${aim}`}
      </Body>
      {!result && (
        <Button kind="outline" icon="timer-outline" title="Add your result" onPress={() => setAdding(true)} />
      )}
      {isAdding && (
        <ResultSheet
          start={{ distanceM: RUN_METRES[distance], date: raceDate }}
          onClose={() => setAdding(false)}
        />
      )}
    </Card>
  )
}
