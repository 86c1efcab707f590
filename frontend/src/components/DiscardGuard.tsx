import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native'
import type { NavigationAction } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Confirm } from './Confirm'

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
  usePreventRemove(when, ({ data: { action } }) =>
    'isSaved' in action ? navigation.dispatch(action) : setLeaving(action),
  )
  return (
    <Confirm
      visible={leaving !== null}
      title="Discard your changes?"
      message="What you entered here has not been saved."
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
