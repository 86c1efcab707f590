import type { ReactElement, ReactNode } from 'react'
import { ErrorBoundary } from '../components/ErrorBoundary'
import { SyncLine } from '../components/SyncLine'
import { reportCrash } from '../platform/reportCrash'
import { ScreenStore } from '../store/ScreenStore'

/** Every signed-in screen has the sync line, and fails alone, so the way back keeps working. */
export function screenFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScreenStore>
      <SyncLine />
      <ErrorBoundary onError={reportCrash}>{children}</ErrorBoundary>
    </ScreenStore>
  )
}
