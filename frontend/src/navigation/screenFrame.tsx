import type { ReactElement, ReactNode } from 'react'
import { ErrorBoundary } from '../components/ErrorBoundary'
import { SyncLine } from '../components/SyncLine'
import { reportCrash } from '../platform/reportCrash'
import { PlayerBar } from './screens/Player/PlayerBar'

/** Every signed-in screen has the sync line, and fails alone, so the way back keeps working. */
export function screenFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <SyncLine />
      <PlayerBar />
      <ErrorBoundary onError={reportCrash}>{children}</ErrorBoundary>
    </>
  )
}
