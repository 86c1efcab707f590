import { addDays, mondayOf, sevenDaysFrom } from '@coach/engine/calendar'
import { needsNewGoal, weekDays } from '@coach/engine/planning'
import type { Day } from '@coach/engine/records'
import { useMemo, useState } from 'react'
import type { ReactElement } from 'react'
import { BelowFold, Notice, Screen, useNextFrame } from '../../../components'
import { SendToWatch } from '../../../components/SendToWatch'
import { useAthlete, useRefresh, useToday } from '../../../store/hooks'
import { GoalPrompt } from '../Goal/GoalPrompt'
import { Outline } from './Outline'
import { Recalculate } from './Recalculate'
import { useDayDrag } from './useDayDrag'
import { Waves } from './Waves'
import { WeekDays } from './WeekDays'
import { WeekSummary } from './WeekSummary'

export function Week(): ReactElement {
  const state = useAthlete()
  const today = useToday()
  const refresh = useRefresh()
  const drag = useDayDrag()
  const { scrollRef, onScroll } = drag.controls
  // A new week or a new goal brings the screen back to the present.
  const thisMonday = mondayOf(today)
  const period = `${thisMonday} ${state.goal.id}`
  const [chosen, setChosen] = useState<{ monday: Day; period: string } | null>(null)
  const monday = chosen?.period === period ? chosen.monday : thisMonday

  const first = monday === thisMonday ? (weekDays(state, today)[0] ?? monday) : monday
  const days = useMemo(() => sevenDaysFrom(first), [first])
  // The summary answers the pager first, and the days follow.
  const listedFirst = useNextFrame(first)
  const listedDays = useMemo(() => sevenDaysFrom(listedFirst), [listedFirst])
  const isOutline = state.weeks.some((week) => week.weekStart === mondayOf(listedFirst) && week.isOutline)
  const isOpen = !isOutline && addDays(listedFirst, 6) >= today
  const coming = state.weeks.filter(({ weekStart }) => weekStart >= thisMonday)
  const isRaceOver = needsNewGoal(state, today)

  const show = (weekStart: Day) => {
    setChosen({ monday: weekStart, period })
    scrollRef.current?.scrollTo({ y: 0 })
  }
  return (
    <Screen onRefresh={refresh} scrollRef={scrollRef} onScroll={onScroll}>
      {isRaceOver && <GoalPrompt />}
      <WeekSummary first={first} days={days} onShow={show} />
      {isOutline && (
        <Notice>
          This week gets its sessions the week before. You can already mark days off and travel.
        </Notice>
      )}
      <WeekDays days={listedDays} drag={drag} isOutline={isOutline} />
      <BelowFold>
        {isOpen && <Recalculate />}
        {isOpen && <SendToWatch weekFrom={listedFirst} />}
        {state.goal.type === 'offseason' ? (
          <Waves weeks={coming} />
        ) : (
          !isRaceOver && <Outline weeks={coming} onShow={show} />
        )}
      </BelowFold>
    </Screen>
  )
}
