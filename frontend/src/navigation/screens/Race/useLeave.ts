import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'

/** Returns to Race Control one render later, by when the discard guard has seen `isLeaving`. */
export function useLeave(): { isLeaving: boolean; leave: () => void } {
  const navigation = useNavigation()
  const [isLeaving, setLeaving] = useState(false)
  useEffect(() => {
    if (isLeaving) navigation.navigate('Tabs', { screen: 'Race' }, { pop: true })
  }, [isLeaving, navigation])
  return { isLeaving, leave: () => setLeaving(true) }
}
