import { ThemeProvider } from '@rneui/themed'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { ErrorBoundary } from './components/ErrorBoundary'
import { ICON_FONT } from './components/Icon'
import { TapGuard } from './components/TapGuard'
import { ToastProvider } from './components/Toast'
import { Navigation } from './navigation'
import { reportCrash } from './platform/reportCrash'
import { ReminderScheduler } from './store/ReminderScheduler'
import { StoreProvider } from './store/StoreProvider'
import { colors, elementsTheme, navigationTheme } from './theme'

void SplashScreen.preventAutoHideAsync()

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
  const [hasIcons, iconFailure] = useFonts(ICON_FONT)
  const canDraw = hasIcons || iconFailure !== null
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <ThemeProvider theme={elementsTheme}>
          <ErrorBoundary onError={showFailure}>
            <StoreProvider>
              <ToastProvider>
                {canDraw && (
                  <TapGuard>
                    <Navigation
                      theme={navigationTheme}
                      linking={linking}
                      documentTitle={documentTitle}
                      onReady={SplashScreen.hide}
                    />
                  </TapGuard>
                )}
                <ReminderScheduler />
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
