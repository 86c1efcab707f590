import { daysBetween, formatDay } from '@coach/engine/calendar'
import { DISTANCE_NAMES, isTriathlon } from '@coach/engine/records'
import type { Day, Goal } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { Body, HeroCard } from '../../../../components'

function daysToGo(days: number): string {
  return days === 0 ? 'Race day' : days === 1 ? 'Tomorrow' : `${days} days to go`
}

interface Props {
  goal: Goal
  today: Day
  isOver: boolean
}

export function RaceHero({ goal, today, isOver }: Props): ReactElement {
  const sport = isTriathlon(goal.distance) ? 'bike' : 'run'
  const distance = DISTANCE_NAMES[goal.distance]
  if (goal.raceDate === null)
    return <HeroCard sport={sport} eyebrow="Off-season" title={distance} detail="No date to chase" />
  return (
    <HeroCard
      sport={sport}
      eyebrow={isOver ? 'Race over' : goal.courseName ? distance : 'Your race'}
      title={goal.courseName ?? distance}
      detail={`${formatDay(goal.raceDate)} ${goal.raceDate.slice(0, 4)}`}
    >
      {!isOver && (
        <Body bold tone="light">
          {daysToGo(daysBetween(today, goal.raceDate))}
        </Body>
      )}
    </HeroCard>
  )
}
