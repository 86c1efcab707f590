import { hideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Button } from '../components/Button'
import { EmptyState } from '../components/EmptyState'
import { colors, space } from '../theme'
import { useRuntime, useStoreSelector } from './context'

/** For a signed-in athlete whose plan is not on this device yet. */
export function PlanLoading(): ReactElement {
  const { refresh, account } = useRuntime()
  const isDelayed = useStoreSelector((root) => root.queue.isDelayed)

  useEffect(() => void hideAsync(), [])

  return (
    <View role="main" style={styles.screen}>
      <StatusBar style="dark" />
      {isDelayed ? (
        <>
          <EmptyState
            icon="cloud-sync-outline"
            title="Waiting for your plan"
            message="It is not on this device yet. Check your connection; the app keeps trying."
            action={{ title: 'Try again', onPress: refresh }}
          />
          <Button kind="quiet" title="Sign out" onPress={account.signOut} />
        </>
      ) : (
        <ActivityIndicator size="large" color={colors.green} accessibilityLabel="Loading your plan" />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: space.lg, backgroundColor: colors.ground },
})
