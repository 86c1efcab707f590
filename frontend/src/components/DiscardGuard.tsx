import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native'
import type { NavigationAction } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Alert, Platform } from 'react-native'
import { Confirm } from './Confirm'

const TITLE = 'Discard your changes?'
const MESSAGE = 'What you entered here has not been saved.'

/** For after a save: goes to a tab, and no guard asks. */
export function useLeaveFor(tab: 'Week' | 'Race'): () => void {
  const navigation = useNavigation()
  return () => {
    const saved = { ...CommonActions.navigate('Tabs', { screen: tab }, { pop: true }), isSaved: true }
    navigation.dispatch(saved)
  }
}

/** Asks before a screen with unsaved input is left. */
export function DiscardGuard({ when }: { when: boolean }): ReactElement {
  const navigation = useNavigation()
  const [leaving, setLeaving] = useState<NavigationAction | null>(null)
  usePreventRemove(when, ({ data: { action } }) => {
    if ('isSaved' in action) return navigation.dispatch(action)
    if (Platform.OS !== 'ios') return setLeaving(action)
    // A modal that opens while iOS cancels a swipe back can freeze the app (react-native-screens issue 2125).
    Alert.alert(TITLE, MESSAGE, [
      { text: 'Keep editing', style: 'cancel' },
      { text: 'Discard', style: 'destructive', onPress: () => navigation.dispatch(action) },
    ])
  })
  return (
    <Confirm
      visible={leaving !== null}
      title={TITLE}
      message={MESSAGE}
      confirmTitle="Discard"
      cancelTitle="Keep editing"
      destructive
      onConfirm={() => {
        setLeaving(null)
        if (leaving) navigation.dispatch(leaving)
      }}
      onCancel={() => setLeaving(null)}
    />
  )
}
