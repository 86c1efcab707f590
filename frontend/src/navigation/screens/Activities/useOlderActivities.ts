import { windowStart } from '@coach/engine/calendar'
import type { Day } from '@coach/engine/records'
import { useEffect, useState } from 'react'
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
  // A new object for each call, so that the same page can be asked for again.
  const [asked, setAsked] = useState({ before: first, first })
  if (asked.first !== first) setAsked({ before: first, first })
  const [ended, setEnded] = useState<{ asked: object; error: string | null } | null>(null)

  useEffect(() => {
    let isLatest = true
    const { before, first } = asked
    const isNewer = ({ date }: { date: Day }) => date >= before && date < first
    fetchActivities(before).then(
      (page) => {
        if (!isLatest) return
        setPages((old) => ({
          activities: [...old.activities.filter(isNewer), ...page.activities],
          analyses: [...old.analyses.filter(isNewer), ...page.analyses],
          next: page.next,
        }))
        setEnded({ asked, error: null })
      },
      (error: unknown) => {
        if (!isLatest) return
        setPages((old) => ({ ...old, next: before }))
        setEnded({ asked, error: failureOf(error).message })
      },
    )
    return () => void (isLatest = false)
  }, [asked])

  const isLoading = ended?.asked !== asked
  return {
    ...pages,
    isLoading,
    error: isLoading ? null : ended.error,
    loadMore: () => setAsked({ before: pages.next ?? first, first }),
    reload: () => setAsked({ before: first, first }),
    forget: (id) =>
      setPages((old) => ({ ...old, activities: old.activities.filter((other) => other.id !== id) })),
  }
}
