import type { NativeStackHeaderProps } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Grow, Row, Title } from '../components'
import { colors, column, space, TOUCH_SIZE } from '../theme'

/** For the web, where React Navigation's header is animated throughout and slow to draw. A phone has its own. */
export function StackHeader({ options, route, back }: NativeStackHeaderProps): ReactElement {
  return (
    <View role="banner" style={styles.header}>
      <Row style={styles.row}>
        <View style={styles.side}>{options.headerLeft?.({ canGoBack: back !== undefined })}</View>
        <Grow>
          <Title aria-level={1} tone="light" style={styles.title}>
            {options.title ?? route.name}
          </Title>
        </Grow>
        <View style={styles.side} />
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.green },
  row: { ...column, minHeight: 64, paddingHorizontal: space.xs },
  side: { width: TOUCH_SIZE },
  title: { fontSize: 18, textAlign: 'center' },
})
