import { isRaceLeg } from '@coach/engine/athlete'
import type { Day } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { ListRow, SPORT_NAMES, SportIcon } from '../../../components'
import { useAthlete } from '../../../store/hooks'

/** Training on a day that no planned session accounts for. */
export function ExtraActivities({ day }: { day: Day }): ReactElement {
  const navigation = useNavigation()
  const state = useAthlete()
  const extras = state.activities.filter(
    ({ date, matchedSessionId, isFlagged }) => date === day && !matchedSessionId && !isFlagged,
  )
  return (
    <>
      {extras.map((activity) => (
        <ListRow
          key={activity.id}
          left={<SportIcon sport={activity.sport} />}
          title={SPORT_NAMES[activity.sport]}
          detail={`${formatMinutes(activity.durationSec / 60)} done, ${isRaceLeg(state, activity) ? 'on race day' : 'outside the plan'}`}
          onPress={() => navigation.navigate('Activities')}
        />
      ))}
    </>
  )
}
