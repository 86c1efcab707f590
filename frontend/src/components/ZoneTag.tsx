import { ZONE_NAMES } from '@coach/engine/library'
import type { Zone } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, space, ZONE_COLORS } from '../theme'
import { Row } from './Layout'
import { Caption } from './Text'

export function ZoneTag({ zone }: { zone: Zone }): ReactElement {
  return (
    <Row gap={space.xs}>
      <View style={[styles.dot, { backgroundColor: ZONE_COLORS[zone] }]} />
      <Caption>{`Z${zone} ${ZONE_NAMES[zone]}`}</Caption>
    </Row>
  )
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radius.pill },
})
