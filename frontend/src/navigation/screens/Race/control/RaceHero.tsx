import { daysBetween, formatDay } from '@coach/engine/calendar'
import { DISTANCE_NAMES, isTriathlon } from '@coach/engine/records'
import type { Day, OnboardedState } from '@coach/engine/records'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Figure, HeroCard, Title, useIsNarrow } from '../../../../components'

function daysToGo(days: number): string {
  return days === 0 ? 'Race day' : days === 1 ? 'Tomorrow' : `${days} days to go`
}

interface Props {
  state: OnboardedState
  today: Day
  isOver: boolean
}

export function RaceHero({ state: { goal }, today, isOver }: Props): ReactElement {
  const navigation = useNavigation()
  const Countdown = useIsNarrow() ? Title : Figure
  const sport = isTriathlon(goal.distance) ? 'bike' : 'run'
  const distance = DISTANCE_NAMES[goal.distance]
  if (goal.raceDate === null) {
    const action = { title: 'Choose a race', onPress: () => navigation.navigate('NewGoal') }
    return (
      <HeroCard
        sport={sport}
        eyebrow="Off-season"
        title={distance}
        detail="No date to chase. Your forecast keeps up with your training."
        action={action}
      />
    )
  }
  return (
    <HeroCard
      sport={sport}
      eyebrow={isOver ? 'Race over' : goal.courseName ? distance : 'Your race'}
      title={goal.courseName ?? distance}
      detail={`${formatDay(goal.raceDate)} ${goal.raceDate.slice(0, 4)}`}
      action={isOver ? undefined : { title: 'Edit race', onPress: () => navigation.navigate('EditRace') }}
    >
      {!isOver && <Countdown tone="light">{daysToGo(daysBetween(today, goal.raceDate))}</Countdown>}
    </HeroCard>
  )
}
