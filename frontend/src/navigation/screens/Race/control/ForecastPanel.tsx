import { describeBasis, describeLikely, raceLegs, withTarget } from '@coach/engine/race'
import { isTriathlon } from '@coach/engine/records'
import type { OnboardedState } from '@coach/engine/records'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Button, Body, Card } from '../../../../components'
import { LegTable } from '../LegTable'

export function ForecastPanel({ state }: { state: OnboardedState }): ReactElement {
  const navigation = useNavigation()
  const isTri = isTriathlon(state.goal.distance)
  const likely = describeLikely(state)
  return (
    <Card title="Behind the forecast">
      {isTri && (
        <LegTable legs={raceLegs(withTarget(state, { targetTimeSec: null })).legs} display={state.profile} />
      )}
      <Body>{describeBasis(state)}</Body>
      {likely ? <Body tone="muted">{likely}</Body> : null}
      <Button
        kind="outline"
        icon="timer-outline"
        title={isTri ? 'Results and thresholds' : 'Add or correct a result'}
        onPress={() => navigation.navigate('Results')}
      />
    </Card>
  )
}
