import { windowStart } from '@coach/engine/calendar'
import type { Day } from '@coach/engine/records'
import { useCallback, useEffect, useRef, useState } from 'react'
import { failureOf } from '../../../services/client'
import { fetchActivities } from '../../../services/imports'
import type { ActivityPage } from '../../../services/imports'
import { useToday } from '../../../store/hooks'

interface Older extends ActivityPage {
  isLoading: boolean
  error: string | null
  loadMore: () => void
  reload: () => void
  forget: (id: string) => void
}

/** The activities from before the six weeks that the device holds, a page at a time from the server. */
export function useOlderActivities(): Older {
  const first = windowStart(useToday())
  const [pages, setPages] = useState<ActivityPage>({ activities: [], analyses: [], next: first })
  const [status, setStatus] = useState({ isLoading: true, error: null as string | null })
  const latestCall = useRef(0)

  const load = useCallback(
    async (before: Day) => {
      const call = ++latestCall.current
      setStatus({ isLoading: true, error: null })
      try {
        const page = await fetchActivities(before)
        if (call !== latestCall.current) return
        const isNewer = ({ date }: { date: Day }) => date >= before && date < first
        setPages((old) => ({
          activities: [...old.activities.filter(isNewer), ...page.activities],
          analyses: [...old.analyses.filter(isNewer), ...page.analyses],
          next: page.next,
        }))
        setStatus({ isLoading: false, error: null })
      } catch (error) {
        if (call !== latestCall.current) return
        setPages((old) => ({ ...old, next: before }))
        setStatus({ isLoading: false, error: failureOf(error).message })
      }
    },
    [first],
  )

  useEffect(() => void load(first), [load, first])

  return {
    ...pages,
    ...status,
    loadMore: () => void load(pages.next ?? first),
    reload: () => void load(first),
    forget: (id) =>
      setPages((old) => ({ ...old, activities: old.activities.filter((other) => other.id !== id) })),
  }
}
