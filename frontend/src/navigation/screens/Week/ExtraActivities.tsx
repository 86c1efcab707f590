import type { Day } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { LinkRow, SPORT_NAMES, SportIcon } from '../../../components'
import { useAthlete } from '../../../store/hooks'

/** Training on a day that no planned session accounts for. */
export function ExtraActivities({ day }: { day: Day }): ReactElement {
  const navigation = useNavigation()
  const { activities } = useAthlete()
  const extras = activities.filter(
    ({ date, matchedSessionId, isFlagged }) => date === day && !matchedSessionId && !isFlagged,
  )
  return (
    <>
      {extras.map(({ id, sport, durationSec }) => (
        <LinkRow
          key={id}
          left={<SportIcon sport={sport} />}
          title={SPORT_NAMES[sport]}
          detail={`${formatMinutes(durationSec / 60)} done, outside the plan`}
          onPress={() => navigation.navigate('Activities')}
        />
      ))}
    </>
  )
}
