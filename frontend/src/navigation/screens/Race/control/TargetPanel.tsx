import { assessTarget, forecastFor, formatChance, runMetres, SPORT_LEGS } from '@coach/engine/race'
import { isTriathlon } from '@coach/engine/records'
import type { Day, OnboardedState } from '@coach/engine/records'
import { formatPace, formatTime } from '@coach/engine/units'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Body, Caption, Figure, Grow, Notice, Card, Row, Tag } from '../../../../components'
import { VerdictTag } from '../../../../components/VerdictTag'
import { space } from '../../../../theme'
import { TargetScale } from '../TargetScale'

export function TargetPanel({ state, today }: { state: OnboardedState; today: Day }): ReactElement {
  const navigation = useNavigation()
  const { distance, pinnedLegs, targetTimeSec: targetSec } = state.goal
  const { predictedSec, lowSec, highSec, isProvisional } = forecastFor(state, distance)
  const assessment = targetSec === null ? null : assessTarget(state, targetSec, today)
  const pace = (sec: number) => formatPace((sec * 1000) / runMetres(distance), state.profile.units)
  const pins = SPORT_LEGS.flatMap((leg) => (pinnedLegs[leg] ? `${leg} ${formatTime(pinnedLegs[leg])}` : []))
  return (
    <Card>
      <Row style={styles.top}>
        <Grow gap={2} role="group" aria-label="Forecast" style={styles.top}>
          <Caption bold>Forecast</Caption>
          <Figure>{formatTime(predictedSec)}</Figure>
          <Caption>{`${formatTime(lowSec)} – ${formatTime(highSec)}`}</Caption>
          {isProvisional && <Tag label="Provisional" kind="warning" />}
        </Grow>
        <Grow gap={2} role="group" aria-label="Target" style={styles.top}>
          <Caption bold>Target</Caption>
          <Figure tone={targetSec === null ? 'muted' : 'green'}>
            {targetSec === null ? 'Not set' : formatTime(targetSec)}
          </Figure>
          {targetSec !== null && assessment && (
            <Row wrap gap={space.xs + 2}>
              {!isTriathlon(distance) && <Caption>{pace(targetSec)}</Caption>}
              <VerdictTag verdict={assessment.verdict} />
            </Row>
          )}
        </Grow>
      </Row>
      {assessment?.warning ? <Notice kind="warning">{assessment.warning}</Notice> : null}
      {pins.length > 0 && <Caption>{`Pinned: ${pins.join(', ')}`}</Caption>}
      <TargetScale state={state} today={today} targetSec={targetSec} />
      <Button
        icon="flag-checkered"
        title={targetSec === null ? 'Set a target' : 'Change target'}
        onPress={() => navigation.navigate('TargetEditor')}
      />
      <Body>
        {assessment?.reason ??
          'Until you set one, your goal-pace sessions and race plan follow the forecast.'}
      </Body>
      {assessment && assessment.chance !== null && (
        <Body>
          <Body bold>{`Chance: ${formatChance(assessment.chance)}`}</Body>, if you raced today, going by real
          runners with a result like yours.
        </Body>
      )}
      {assessment?.testOffer ? (
        <Notice action={{ title: 'Add a result', onPress: () => navigation.navigate('Results') }}>
          {assessment.testOffer}
        </Notice>
      ) : null}
    </Card>
  )
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' } })
