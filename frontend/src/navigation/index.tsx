import { createStaticNavigation } from '@react-navigation/native'
import type { StaticParamList } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { Platform } from 'react-native'
import { enableScreens } from 'react-native-screens'
import { useIsOnboarded, useIsSignedIn } from '../store/hooks'
import { colors } from '../theme'
import { BackButton } from './BackButton'
import { dayParam, featureParam } from './params'
import { screenFrame } from './screenFrame'
import { Activities } from './screens/Activities/Activities'
import { NewGoal } from './screens/Goal/NewGoal'
import { Health } from './screens/Health/Health'
import { Template } from './screens/Library/Template'
import { NotFound } from './screens/NotFound'
import { Onboarding } from './screens/Onboarding/Onboarding'
import { OwnEditor } from './screens/Own/OwnEditor'
import { Paywall } from './screens/Paywall/Paywall'
import { Player } from './screens/Player/Player'
import { PlayerCues } from './screens/Player/PlayerCues'
import { EditRace } from './screens/Race/EditRace'
import { RacePlan } from './screens/Race/RacePlan'
import { Results } from './screens/Race/Results'
import { TargetEditor } from './screens/Race/TargetEditor'
import { Session } from './screens/Session/Session'
import { Swap } from './screens/Session/Swap'
import { Settings } from './screens/Settings/Settings'
import { Welcome } from './screens/Welcome/Welcome'
import { Tabs } from './Tabs'

// On by default on a phone. In a browser it takes a covered tab out of the keyboard's reach.
if (Platform.OS === 'web') enableScreens()

function useIsSignedOut(): boolean {
  return !useIsSignedIn()
}

function useNeedsOnboarding(): boolean {
  const isOnboarded = useIsOnboarded()
  return useIsSignedIn() && !isOnboarded
}

function modal(title: string): NativeStackNavigationOptions {
  return {
    title,
    presentation: 'modal',
    headerLeft: ({ canGoBack }) => <BackButton closes canGoBack={canGoBack} />,
  }
}

// No path here may also be one of the API's, since one server answers both.
const RootStack = createNativeStackNavigator({
  // A link that is opened while signed out is followed after sign-in.
  UNSTABLE_routeNamesChangeBehavior: 'lastUnhandled',
  layout: ({ children }) => (
    <>
      {children}
      <PlayerCues />
    </>
  ),
  screenOptions: {
    headerStyle: { backgroundColor: colors.green },
    headerTintColor: colors.white,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontWeight: '700' },
    headerShadowVisible: false,
    headerLeft: ({ canGoBack }) => <BackButton canGoBack={canGoBack} />,
    freezeOnBlur: true,
  },
  groups: {
    SignedOut: {
      if: useIsSignedOut,
      screens: { Welcome: { screen: Welcome, linking: 'welcome', options: { headerShown: false } } },
    },
    SettingUp: {
      if: useNeedsOnboarding,
      screenLayout: screenFrame,
      screens: {
        Onboarding: {
          screen: Onboarding,
          linking: 'setup',
          options: { title: 'Set up your plan', headerLeft: () => null },
        },
      },
    },
    Home: {
      if: useIsOnboarded,
      screens: { Tabs: { screen: Tabs, options: { headerShown: false } } },
    },
    Training: {
      if: useIsOnboarded,
      screenLayout: screenFrame,
      screens: {
        Session: { screen: Session, linking: 'session/:sessionId' },
        Swap: { screen: Swap, linking: 'session/:sessionId/swap', options: { title: 'Swap session' } },
        Template: {
          screen: Template,
          linking: { path: 'library/:templateId', parse: { date: dayParam } },
          options: { title: 'Library session' },
        },
        OwnEditor: {
          screen: OwnEditor,
          linking: { path: 'own-session', parse: { date: dayParam } },
          options: { title: 'Your own session' },
        },
        TargetEditor: { screen: TargetEditor, linking: 'race/target', options: { title: 'Target time' } },
        RacePlan: { screen: RacePlan, linking: 'race/plan', options: { title: 'Race plan' } },
        EditRace: { screen: EditRace, linking: 'race/edit', options: { title: 'Edit race' } },
        Results: { screen: Results, linking: 'race/results' },
        NewGoal: { screen: NewGoal, linking: 'new-goal', options: { title: 'New goal' } },
        Health: { screen: Health, linking: 'wellbeing' },
        Activities: { screen: Activities, linking: 'history' },
        Settings: { screen: Settings, linking: 'settings', options: modal('Settings') },
        Paywall: {
          screen: Paywall,
          linking: { path: 'premium', parse: { feature: featureParam } },
          initialParams: { feature: 'chat' },
          options: modal('Premium'),
        },
      },
    },
    Playing: {
      if: useIsOnboarded,
      screens: {
        Player: {
          screen: Player,
          linking: 'player',
          options: { headerShown: false, animation: 'slide_from_bottom' },
        },
      },
    },
    Anywhere: {
      screens: { NotFound: { screen: NotFound, linking: '*', options: { title: 'Not found' } } },
    },
  },
})

export const Navigation = createStaticNavigation(RootStack)

type RootStackParamList = StaticParamList<typeof RootStack>

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation reads its types from here */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
