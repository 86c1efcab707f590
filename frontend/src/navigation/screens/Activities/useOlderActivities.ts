import { addDays, windowStart } from '@coach/engine/calendar'
import type { Activity, Day } from '@coach/engine/records'
import { useEffect, useState } from 'react'
import { failureOf } from '../../../services/client'
import { fetchActivities } from '../../../services/activities'
import type { ActivityPage } from '../../../services/activities'
import { useRefresh, useToday } from '../../../store/hooks'

interface Older extends ActivityPage {
  isLoading: boolean
  error: string | null
  loadMore: () => void
  reload: () => void
  /** Asks again for the page that holds a day, after a write to it. */
  reloadFrom: (day: Day) => void
  /** Shows a queued correction or deletion at once, also offline. */
  replace: (old: Activity, by: Activity | null) => void
}

/** The activities from before the six weeks that the device holds, a page at a time from the server. */
export function useOlderActivities(): Older {
  const first = windowStart(useToday())
  const [pages, setPages] = useState<ActivityPage>({
    activities: [],
    analyses: [],
    sessions: [],
    next: first,
  })
  const refresh = useRefresh()
  // A new object for each call, so that the same page can be asked for again.
  const [asked, setAsked] = useState({ before: first, first })
  if (asked.first !== first) setAsked({ before: first, first })
  const [ended, setEnded] = useState<{ asked: object; error: string | null } | null>(null)

  useEffect(() => {
    let isLatest = true
    const { before, first } = asked
    const isNewer = ({ date }: { date: Day }) => date >= before && date < first
    // Queued changes go first, so that the page includes them.
    refresh()
      .then(() => fetchActivities(before))
      .then(
        (page) => {
          if (!isLatest) return
          setPages((old) => ({
            activities: [...old.activities.filter(isNewer), ...page.activities],
            analyses: [...old.analyses.filter(isNewer), ...page.analyses],
            sessions: [
              ...old.sessions.filter(({ id }) => !page.sessions.some((each) => each.id === id)),
              ...page.sessions,
            ],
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
  }, [asked, refresh])

  function reloadFrom(...days: Day[]) {
    const day = days.sort().findLast((each) => each < first)
    if (!day) return
    // From a week later, since the days around it may have been matched again, but with no gap in the list.
    const from = pages.next && pages.next > addDays(day, 7) ? pages.next : addDays(day, 7)
    setAsked({ before: from < first ? from : first, first })
  }

  function replace(old: Activity, by: Activity | null) {
    const kept = by && by.date < first ? [by] : []
    setPages((page) => ({
      ...page,
      activities: page.activities.flatMap((each) => (each.id === old.id ? kept : each)),
      analyses: page.analyses.filter(({ activityId }) => activityId !== old.id),
    }))
    reloadFrom(old.date, (by ?? old).date)
  }

  const isLoading = ended?.asked !== asked
  return {
    ...pages,
    isLoading,
    error: isLoading ? null : ended.error,
    loadMore: () => setAsked({ before: pages.next ?? first, first }),
    reload: () => setAsked({ before: first, first }),
    reloadFrom,
    replace,
  }
}
