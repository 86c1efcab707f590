import type { Day } from '@coach/engine/records'
import { useNavigation } from '@react-navigation/native'
import { useSelectedDay } from '../../../store/hooks'

/** Opens the library to pick a session for a day. */
export function useAddSession(): (date: Day) => void {
  const navigation = useNavigation()
  const [, select] = useSelectedDay()
  return (date) => {
    select(date)
    navigation.navigate('Tabs', { screen: 'Library', params: { date } })
  }
}
