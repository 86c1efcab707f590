import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs'
import { PlatformPressable } from '@react-navigation/elements'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../components'
import type { IconName } from '../components'
import { colors, column } from '../theme'
import { dayParam } from './params'
import { screenFrame } from './screenFrame'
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
    header: () => <TabHeader title={heading} />,
    tabBarIcon: ({ focused, color }) => <Icon name={focused ? active : idle} size={26} color={color} />,
  }
}

export const Tabs = createBottomTabNavigator({
  screenLayout: screenFrame,
  tabBar: (props) => (
    <View role="navigation" style={styles.band}>
      <BottomTabBar {...props} style={{ height: HEIGHT_WITHOUT_HOME_BAR + props.insets.bottom }} />
    </View>
  ),
  screenOptions: {
    freezeOnBlur: true,
    tabBarButton: (props) => <PlatformPressable {...props} pressOpacity={0.6} />,
    tabBarAllowFontScaling: false,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
    tabBarStyle: { ...column, borderTopWidth: 0, elevation: 0 },
  },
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
})
