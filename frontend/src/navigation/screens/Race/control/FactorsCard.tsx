import type { Factor, Outlook } from '@coach/engine/outlook'
import type { OnboardedState } from '@coach/engine/records'
import { formatTime, spellTime } from '@coach/engine/units'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Body, Button, Caption, Card, Grow, Icon, Row } from '../../../../components'
import type { IconName } from '../../../../components'
import { colors, space } from '../../../../theme'
import { MethodSheet } from './MethodSheet'

const ICONS: Record<Factor['kind'], IconName> = {
  volume: 'calendar-week',
  done: 'check-circle-outline',
  toCome: 'trending-up',
  timeOff: 'pause-circle-outline',
  longest: 'map-marker-distance',
  hills: 'image-filter-hdr',
  heat: 'thermometer',
}

function FactorRow({ kind, cause, text, sec }: Factor) {
  return (
    <Row gap={space.md} style={styles.factor}>
      <Icon name={ICONS[kind]} color={colors.muted} />
      <Grow gap={2}>
        <Row wrap spread gap={space.xs}>
          <Body>{cause}</Body>
          <Body
            bold
            tone={sec < 0 ? 'green' : 'warning'}
            style={styles.figure}
          >{`${sec < 0 ? '−' : '+'}${spellTime(Math.abs(sec))}`}</Body>
        </Row>
        <Caption>{text}</Caption>
      </Grow>
    </Row>
  )
}

function Total({ name, sec }: { name: string; sec: number }) {
  return (
    <Row spread>
      <Body bold>{name}</Body>
      <Body bold style={styles.figure}>
        {formatTime(sec)}
      </Body>
    </Row>
  )
}

export function FactorsCard({ state, outlook }: { state: OnboardedState; outlook: Outlook }): ReactElement {
  const [isExplaining, setExplaining] = useState(false)
  const { forecastSec, likelySec, factors } = outlook
  return (
    <Card title="From forecast to likely time">
      <Total name="Forecast" sec={forecastSec} />
      {factors.map((factor) => (
        <FactorRow key={factor.kind} {...factor} />
      ))}
      {factors.length === 0 && <Caption>Nothing that is known lies between the two.</Caption>}
      <Row style={styles.rule} />
      <Total name={state.goal.raceDate ? 'Likely on race day' : 'Likely now'} sec={likelySec} />
      <Button
        kind="quiet"
        icon="information-outline"
        title="How this is worked out"
        onPress={() => setExplaining(true)}
      />
      {isExplaining && <MethodSheet state={state} onClose={() => setExplaining(false)} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  factor: { alignItems: 'flex-start' },
  figure: { fontVariant: ['tabular-nums'] },
  rule: { height: 1, backgroundColor: colors.line },
})
