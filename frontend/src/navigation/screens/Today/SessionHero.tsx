import { doneMinutes } from '@coach/engine/planning'
import type { Day } from '@coach/engine/records'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { HeroCard } from '../../../components'
import { useAthlete, useToday } from '../../../store/hooks'
import { sessionLine } from '../Session/sessionLine'
import { dayName } from './dayName'
import { featuredSession } from './featured'

export function SessionHero({ day }: { day: Day }): ReactElement | null {
  const navigation = useNavigation()
  const today = useToday()
  const state = useAthlete()
  const session = featuredSession(state.sessions, day, today)
  if (!session) return null
  const isDone = session.status === 'done'
  const next = day === today && doneMinutes(state, [today]) === 0 ? 'Rest today. Next' : 'Next up'
  const lead = isDone ? 'Done' : session.date !== day && next
  return (
    <HeroCard
      sport={session.sport}
      eyebrow={[lead, dayName(session.date, today)].filter(Boolean).join(' · ')}
      title={session.name}
      detail={sessionLine(state, session)}
      action={{
        title: isDone ? 'See the analysis' : 'Open session',
        onPress: () => navigation.navigate('Session', { sessionId: session.id }),
      }}
    />
  )
}
