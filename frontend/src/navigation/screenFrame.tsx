import { useIsFocused } from '@react-navigation/native'
import { useDeferredValue } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { ErrorBoundary } from '../components/ErrorBoundary'
import { SyncLine } from '../components/SyncLine'
import { reportCrash } from '../platform/reportCrash'
import { Snapshot } from '../store/Snapshot'

export function LiveWhileFocused({ children }: { children: ReactNode }): ReactElement {
  return <Snapshot isLive={useIsFocused()}>{children}</Snapshot>
}

/** A screen that starts out of sight is built in the background, where a tap can interrupt the work. */
function Unhurried({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused()
  const isBuilt = useDeferredValue(true, isFocused)
  return isBuilt || isFocused ? children : null
}

/** Every signed-in screen has the sync line, and fails alone, so the way back keeps working. */
export function screenFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <LiveWhileFocused>
      <SyncLine />
      <ErrorBoundary onError={reportCrash}>
        <Unhurried>{children}</Unhurried>
      </ErrorBoundary>
    </LiveWhileFocused>
  )
}
