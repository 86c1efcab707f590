import { assessTarget, forecastOf, formatChance, runMetres, SPORT_LEGS } from '@coach/engine/race'
import { isTriathlon } from '@coach/engine/records'
import type { Day, OnboardedState } from '@coach/engine/records'
import { formatGap, formatPace, formatTime } from '@coach/engine/units'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Body, Button, Caption, Card, Figure, Grow, Notice, Row, Stack, Tag } from '../../../../components'
import { VerdictBanner } from '../../../../components/VerdictTag'
import { colors, space } from '../../../../theme'

interface LineProps {
  name: string
  detail: string
  isLast?: boolean
  children: ReactNode
}

function Line({ name, detail, isLast, children }: LineProps) {
  return (
    <Row role="group" aria-label={name} style={!isLast && styles.line}>
      <Grow>
        <Body bold>{name}</Body>
        <Caption>{detail}</Caption>
      </Grow>
      {children}
    </Row>
  )
}

function targetDetail({ goal, profile }: OnboardedState): string {
  const { distance, targetTimeSec, pinnedLegs } = goal
  if (targetTimeSec === null) return 'Race pace follows the forecast'
  if (!isTriathlon(distance)) return formatPace((targetTimeSec * 1000) / runMetres(distance), profile.units)
  const pins = SPORT_LEGS.flatMap((leg) => (pinnedLegs[leg] ? `${leg} ${formatTime(pinnedLegs[leg])}` : []))
  return pins.length > 0 ? `Pinned: ${pins.join(', ')}` : 'With transitions'
}

function Judgement({ state, today, targetSec }: { state: OnboardedState; today: Day; targetSec: number }) {
  const { verdict, chance, warning, limit } = assessTarget(state, targetSec, today)
  const gap = targetSec - forecastOf(state).likelySec
  const relation =
    gap === 0 ? 'Right on your likely time' : `${formatGap(gap)} ${gap < 0 ? 'faster' : 'slower'} than likely`
  return (
    <>
      <VerdictBanner
        verdict={verdict}
        aside={chance === null ? undefined : `Chance: ${formatChance(chance)}`}
      >
        {limit ?? relation}
      </VerdictBanner>
      {warning ? <Notice kind="warning">{warning}</Notice> : null}
    </>
  )
}

interface Props {
  state: OnboardedState
  today: Day
  isPrepared: boolean
}

/** The whole story at a glance: today's fitness, what it comes to on race day, and the target against that. */
export function TimesCard({ state, today, isPrepared }: Props): ReactElement {
  const navigation = useNavigation()
  const { targetTimeSec: targetSec, raceDate } = state.goal
  const { predictedSec, lowSec, highSec, likelySec, isProvisional } = forecastOf(state)
  return (
    <Card>
      <Stack gap={space.sm}>
        <Line name="Forecast" detail={`${formatTime(lowSec)} – ${formatTime(highSec)}`}>
          <Figure tone="muted">{formatTime(predictedSec)}</Figure>
        </Line>
        <Line name="Likely" detail={raceDate ? 'On race day' : 'If you raced now'}>
          <Figure>{formatTime(likelySec)}</Figure>
        </Line>
        <Line name="Target" detail={targetDetail(state)} isLast>
          {targetSec === null ? (
            <Body tone="muted">Not set</Body>
          ) : (
            <Figure tone="green">{formatTime(targetSec)}</Figure>
          )}
        </Line>
      </Stack>
      {targetSec !== null && <Judgement state={state} today={today} targetSec={targetSec} />}
      {(isProvisional || !isPrepared) && (
        <Row wrap>
          {isProvisional && <Tag label="Provisional" kind="warning" />}
          {!isPrepared && <Tag label="Preparation falls short" kind="warning" />}
        </Row>
      )}
      <Button
        icon="flag-checkered"
        title={targetSec === null ? 'Set a target' : 'Change target'}
        onPress={() => navigation.navigate('TargetEditor')}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  line: { paddingBottom: space.sm, borderBottomWidth: 1, borderBottomColor: colors.line },
})
