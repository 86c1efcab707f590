import { isOnboarded, isPremium } from '@coach/engine/records'
import type { AthleteState, Clock, Day, OnboardedState } from '@coach/engine/records'
import type { AccountActions } from './accountActions'
import { useRuntime, useStoreSelector } from './context'
import type { Ending } from './events'
import { selectUnsent } from './selectors'
import { problemDismissed } from './slices/problems'
import type { Problem } from './slices/problems'
import { daySelected } from './slices/view'
import type { MakeWrite } from './write'

export type { Refused, WriteResult } from './write'

/** The server's last state with the queued writes on top, or null when nobody is signed in. */
export function useAthleteOrNull(): AthleteState | null {
  return useStoreSelector(useRuntime().select.athlete)
}

const hasPlan = (athlete: AthleteState | null): athlete is OnboardedState =>
  athlete !== null && isOnboarded(athlete)

/** For screens behind onboarding. One that is closing after a sign-out keeps the state that it last had. */
export function useAthlete(): OnboardedState {
  const athlete = useStoreSelector(
    useRuntime().select.athlete,
    (last, next) => last === next || !hasPlan(next),
  )
  if (!hasPlan(athlete)) throw new Error('This screen needs an athlete who has finished onboarding.')
  return athlete
}

/** Changes every minute, and with each write. Where the day is enough, `useToday` renders less. */
export function useClock(): Clock {
  return useStoreSelector(useRuntime().select.clock)
}

export function useToday(): Day {
  return useStoreSelector(useRuntime().select.today)
}

/** The day that the tabs share. It is today until the athlete picks another. */
export function useSelectedDay(): [Day, (day: Day) => void] {
  const { store } = useRuntime()
  const today = useToday()
  const selected = useStoreSelector(({ view }) =>
    view.selection?.madeOn === today ? view.selection.day : today,
  )
  return [selected, (day) => void store.dispatch(daySelected({ day, madeOn: today }))]
}

/** Holds offline until the entitlement expires. */
export function usePremium(): boolean {
  const { select } = useRuntime()
  return useStoreSelector((root) => {
    const athlete = select.athlete(root)
    return athlete !== null && isPremium(athlete.entitlement, select.clock(root).now)
  })
}

export function useIsSignedIn(): boolean {
  return useStoreSelector((root) => root.account.userId !== null)
}

export function useIsOnboarded(): boolean {
  const { select } = useRuntime()
  return useStoreSelector((root) => hasPlan(select.athlete(root)))
}

export interface SyncStatus {
  /** Changes that are held up. One that is going out promptly does not count. */
  waiting: number
  isOffline: boolean
  problems: Problem[]
  dismissProblem(id: string): void
}

export function useSyncStatus(): SyncStatus {
  const { store } = useRuntime()
  const waiting = useStoreSelector((root) => (root.queue.isDelayed ? selectUnsent(root).length : 0))
  const isOffline = useStoreSelector((root) => root.queue.isOffline)
  const problems = useStoreSelector((root) => root.problems)
  const dismissProblem = (id: string) => void store.dispatch(problemDismissed(id))
  return { waiting, isOffline, problems, dismissProblem }
}

/** Applies a write at once and queues it, or says why the rules refuse it. */
export function useWrite(): MakeWrite {
  return useRuntime().write
}

/** Sends the queue, then reloads the state. Await it before and after a call that only the server can answer. */
export function useRefresh(): () => Promise<void> {
  return useRuntime().refresh
}

/** The account's actions, and how the last sign-in ended. */
export function useAccount(): AccountActions & Ending {
  const { account } = useRuntime()
  const { hasExpired, isDeleted } = useStoreSelector((root) => root.account)
  return { ...account, hasExpired, isDeleted }
}
