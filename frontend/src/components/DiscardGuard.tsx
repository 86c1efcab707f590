import { useNavigation, usePreventRemove } from '@react-navigation/native'
import type { NavigationAction } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Confirm } from './Confirm'

/** Asks before a screen with unsaved input is left. After a save, let it render with `when` off, then leave. */
export function DiscardGuard({ when }: { when: boolean }): ReactElement {
  const navigation = useNavigation()
  const [leaving, setLeaving] = useState<NavigationAction | null>(null)
  usePreventRemove(when, ({ data }) => setLeaving(data.action))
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
