import type { Sport, Zone } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, space, ZONE_COLORS } from '../theme'
import { Row } from './Layout'
import { zoneWords } from './sessionWords'
import { Caption } from './Text'

export function ZoneTag({ zone, sport }: { zone: Zone; sport: Sport }): ReactElement {
  return (
    <Row gap={space.xs}>
      <View style={[styles.dot, { backgroundColor: ZONE_COLORS[zone] }]} />
      <Caption>{zoneWords(zone, sport)}</Caption>
    </Row>
  )
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radius.pill },
})
