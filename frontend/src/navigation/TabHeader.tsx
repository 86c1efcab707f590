import { formatDay } from '@coach/engine/calendar'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Caption, Grow, Icon, Row, Tappable, Title } from '../components'
import { TightText } from '../components/TightText'
import { useAthlete, useClock } from '../store/hooks'
import { colors, column, radius, space, TOUCH_SIZE } from '../theme'
import { goalLine } from './screens/Goal/goalLine'

function greetingAt(hour: number): string {
  if (hour < 12) return 'Good morning'
  return hour < 18 ? 'Good afternoon' : 'Good evening'
}

/** Today greets the athlete. The other tabs give their `title`. */
export function TabHeader({ title }: { title?: string }): ReactElement {
  const navigation = useNavigation()
  const { top } = useSafeAreaInsets()
  const { goal } = useAthlete()
  const { now, today } = useClock()
  return (
    <TightText>
      <View role="banner" style={[styles.header, { paddingTop: top }]}>
        <Row style={styles.row}>
          <Grow>
            <Title aria-level={1} tone="light">
              {title ?? greetingAt(new Date(now).getHours())}
            </Title>
            <Caption tone="light">{goalLine(goal, today) ?? formatDay(today)}</Caption>
          </Grow>
          <Tappable
            aria-label="Settings"
            onPress={() => navigation.navigate('Settings')}
            style={styles.target}
          >
            <View style={styles.avatar}>
              <Icon name="account" size={26} color={colors.green} />
            </View>
          </Tappable>
        </Row>
      </View>
    </TightText>
  )
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.green },
  row: { ...column, paddingLeft: space.lg, paddingRight: 14, paddingVertical: space.md },
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  avatar: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.white,
  },
})
