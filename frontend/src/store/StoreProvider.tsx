import { useEffect, useState } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { Provider } from 'react-redux'
import { device } from '../platform/device'
import { onWakeUp } from '../platform/wakeUps'
import { RuntimeContext, useStoreSelector } from './context'
import { PlanLoading } from './PlanLoading'
import { createRuntime } from './runtime'
import { selectServerState } from './selectors'

/** Holds the screens back until it is known which to show, so that nobody is sent to onboarding by mistake. */
function WhenLoaded({ children }: { children: ReactNode }): ReactNode {
  const isKnown = useStoreSelector((root) => root.account.isKnown)
  const lacksState = useStoreSelector(
    (root) => root.account.userId !== null && selectServerState(root) === null,
  )
  if (!isKnown) return null
  return lacksState ? <PlanLoading /> : children
}

export function StoreProvider({ children }: { children: ReactNode }): ReactElement {
  const [runtime] = useState(() => createRuntime(device))

  useEffect(() => {
    void runtime.start()
    const stopWaking = onWakeUp(() => void runtime.wake())
    return () => {
      stopWaking()
      runtime.stop()
    }
  }, [runtime])

  return (
    <Provider store={runtime.store}>
      <RuntimeContext value={runtime}>
        <WhenLoaded>{children}</WhenLoaded>
      </RuntimeContext>
    </Provider>
  )
}
