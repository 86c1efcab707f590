import { mondayOf, sevenDaysFrom } from '@coach/engine/calendar'
import { needsNewGoal, weekDays } from '@coach/engine/planning'
import type { ReactElement } from 'react'
import { Button, DayStrip, Screen } from '../../../components'
import { useAthlete, useRefresh, useSelectedDay, useToday } from '../../../store/hooks'
import { LogWorkout } from '../Activities/LogWorkout'
import { GoalPrompt } from '../Goal/GoalPrompt'
import { CheckinCard } from '../Health/CheckinCard'
import { HealthBanner } from '../Health/HealthBanner'
import { AfterRaceCard } from '../Race/control/AfterRaceCard'
import { ReconnectBanner } from '../Settings/ReconnectBanner'
import { DaySessions } from './DaySessions'
import { SessionHero } from './SessionHero'

export function Today(): ReactElement {
  const state = useAthlete()
  const today = useToday()
  const refresh = useRefresh()
  const [day, select] = useSelectedDay()
  const thisWeek = weekDays(state, today)
  const days = thisWeek.includes(day) ? thisWeek : sevenDaysFrom(mondayOf(day))
  const isRaceOver = needsNewGoal(state, today)
  const lacksFinish = state.sessions.some(
    ({ isRace, date, status }) => isRace && date === state.goal.raceDate && status === 'planned',
  )
  return (
    <Screen onRefresh={refresh}>
      <DayStrip days={days} selected={day} onSelect={select} />
      {!days.includes(today) && (
        <Button kind="quiet" icon="arrow-u-left-top" title="Back to today" onPress={() => select(today)} />
      )}
      <ReconnectBanner />
      <HealthBanner />
      {isRaceOver && lacksFinish && <AfterRaceCard state={state} />}
      {isRaceOver && <GoalPrompt />}
      <SessionHero day={day} />
      {day === today && <CheckinCard date={today} />}
      <DaySessions day={day} />
      {day <= today && <LogWorkout day={day} />}
    </Screen>
  )
}
