import { ThemeProvider } from '@rneui/themed'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { enableScreens } from 'react-native-screens'
import { ErrorBoundary } from './components/ErrorBoundary'
import { ICON_FONT } from './components/Icon'
import { ToastProvider } from './components/Toast'
import { Navigation } from './navigation'
import { reportCrash } from './platform/reportCrash'
import { EngineWarmer } from './store/EngineWarmer'
import { ReminderScheduler } from './store/ReminderScheduler'
import { StoreProvider } from './store/StoreProvider'
import { colors, elementsTheme, navigationTheme } from './theme'

void SplashScreen.preventAutoHideAsync()

// Off by default on the web, where inactive tabs would stay within reach of the keyboard.
enableScreens()

// The tabs go under any linked screen, so there is always a way back.
const linking = { prefixes: ['trainingcoach://'], config: { initialRouteName: 'Tabs' as const } }
const documentTitle = {
  formatter: (options?: { title?: string }, route?: { name: string }) =>
    `${options?.title ?? route?.name} · Training Coach`,
}

function showFailure(error: Error): void {
  SplashScreen.hide()
  reportCrash(error)
}

export function App(): ReactElement {
  useFonts(ICON_FONT)
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <ThemeProvider theme={elementsTheme}>
          <ErrorBoundary onError={showFailure}>
            <StoreProvider>
              <ToastProvider>
                <Navigation
                  theme={navigationTheme}
                  linking={linking}
                  documentTitle={documentTitle}
                  onReady={SplashScreen.hide}
                />
                <ReminderScheduler />
                <EngineWarmer />
              </ToastProvider>
            </StoreProvider>
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.ground },
})
