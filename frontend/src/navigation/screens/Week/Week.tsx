import { addDays, mondayOf, sevenDaysFrom } from '@coach/engine/calendar'
import { needsNewGoal, weekDays, weeksAhead } from '@coach/engine/planning'
import type { Day } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement } from 'react'
import type { ScrollView } from 'react-native'
import { useAnimatedRef } from 'react-native-reanimated'
import { bulleted, Notice, Screen } from '../../../components'
import { SendToWatch } from '../../../components/SendToWatch'
import { useAthlete, useRefresh, useToday } from '../../../store/hooks'
import { GoalPrompt } from '../Goal/GoalPrompt'
import { Outline } from './Outline'
import { Recalculate } from './Recalculate'
import { Waves } from './Waves'
import { WeekDays } from './WeekDays'
import { WeekSummary } from './WeekSummary'

export function Week(): ReactElement {
  const state = useAthlete()
  const today = useToday()
  const refresh = useRefresh()
  const scrollRef = useAnimatedRef<ScrollView>()
  // A new week or a new goal brings the screen back to the present.
  const thisMonday = mondayOf(today)
  const period = `${thisMonday} ${state.goal.id}`
  const [chosen, setChosen] = useState<{ monday: Day; period: string } | null>(null)
  const monday = chosen?.period === period ? chosen.monday : thisMonday

  const first = monday === thisMonday ? (weekDays(state, today)[0] ?? monday) : monday
  const days = sevenDaysFrom(first)
  const stored = state.weeks.find(({ weekStart }) => weekStart === monday)
  const isOutline = stored?.isOutline ?? false
  const forecast = isOutline
    ? weeksAhead(state, today, monday).find(({ weekStart }) => weekStart === monday)
    : undefined
  const sessions = (forecast ?? state).sessions.filter(({ date }) => days.includes(date))
  const isOpen = !isOutline && addDays(first, 6) >= today
  const coming = state.weeks.filter(({ weekStart }) => weekStart >= thisMonday)
  const isRaceOver = needsNewGoal(state, today)

  const show = (weekStart: Day) => {
    setChosen({ monday: weekStart, period })
    scrollRef.current?.scrollTo({ y: 0 })
  }
  return (
    <Screen onRefresh={refresh} scrollRef={scrollRef}>
      {isRaceOver && <GoalPrompt />}
      <WeekSummary first={first} days={days} week={forecast ?? stored} sessions={sessions} onShow={show} />
      {isOutline && (
        <Notice title="A forecast">
          This is how the week looks if you do everything until then. It is planned for real a week ahead, and
          you can already mark days off and travel.
        </Notice>
      )}
      {isOpen && stored && stored.notes.length > 0 && (
        <Notice title="Planned around your changes">{bulleted(stored.notes)}</Notice>
      )}
      <WeekDays days={days} sessions={sessions} scrollRef={scrollRef} />
      {isOpen && <Recalculate />}
      {isOpen && <SendToWatch weekFrom={first} />}
      {state.goal.type === 'offseason' ? (
        <Waves weeks={coming} />
      ) : (
        !isRaceOver && <Outline weeks={coming} onShow={show} />
      )}
    </Screen>
  )
}
