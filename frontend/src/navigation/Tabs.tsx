import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs'
import { Platform, StyleSheet, View } from 'react-native'
import { Icon, Tappable } from '../components'
import type { IconName } from '../components'
import type { TappableProps } from '../components/tappableProps'
import { colors, column } from '../theme'
import { dayParam } from './params'
import { LiveWhileFocused, screenFrame } from './screenFrame'
import { Coach } from './screens/Coach/Coach'
import { Library } from './screens/Library/Library'
import { Race } from './screens/Race/Race'
import { Today } from './screens/Today/Today'
import { Week } from './screens/Week/Week'
import { TabHeader } from './TabHeader'

const HEIGHT_WITHOUT_HOME_BAR = 58

function tab(
  name: string,
  [idle, active]: [IconName, IconName],
  heading?: string,
): BottomTabNavigationOptions {
  return {
    title: name,
    tabBarAccessibilityLabel: name,
    header: () => (
      <LiveWhileFocused>
        <TabHeader title={heading} />
      </LiveWhileFocused>
    ),
    tabBarButton: (props) => <Tappable {...(props as TappableProps)} />,
    tabBarIcon: ({ focused, color }) => <Icon name={focused ? active : idle} size={26} color={color} />,
  }
}

export const Tabs = createBottomTabNavigator({
  screenLayout: screenFrame,
  tabBar: (props) => (
    <View role="navigation" style={styles.band}>
      <BottomTabBar {...props} />
    </View>
  ),
  // Each value keeps its identity, or every switch would redraw all five tabs and their headers.
  screenOptions: () => ({
    // Each tab is ready before its first visit.
    lazy: false,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarStyle: styles.bar,
  }),
  screens: {
    Today: {
      screen: Today,
      linking: 'today',
      options: tab('Today', ['white-balance-sunny', 'white-balance-sunny']),
    },
    Week: {
      screen: Week,
      linking: 'week',
      options: tab('Week', ['calendar-week-outline', 'calendar-week'], 'Your week'),
    },
    Library: {
      screen: Library,
      linking: { path: 'library', parse: { date: dayParam } },
      options: tab('Library', ['view-list-outline', 'view-list'], 'Session library'),
    },
    Race: { screen: Race, linking: 'race', options: tab('Race', ['flag-outline', 'flag'], 'Race Control') },
    Coach: { screen: Coach, linking: 'coach', options: tab('Coach', ['chat-outline', 'chat'], 'Your coach') },
  },
})

const styles = StyleSheet.create({
  band: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  bar: {
    ...column,
    borderTopWidth: 0,
    elevation: 0,
    ...(Platform.OS === 'web' && { height: HEIGHT_WITHOUT_HOME_BAR }),
  },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
})
