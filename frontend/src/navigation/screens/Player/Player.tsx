import { StackActions, useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import type { ReactElement } from 'react'
import { Screen } from '../../../components'
import { useAthlete } from '../../../store/hooks'
import { Running } from './Running'
import { usePlaying } from './usePlayer'

export function Player(): ReactElement {
  const navigation = useNavigation()
  const playing = usePlaying()
  const [sessionId, setSessionId] = useState(playing?.workout.sessionId)
  if (playing && playing.workout.sessionId !== sessionId) setSessionId(playing.workout.sessionId)
  const isDone = useAthlete().sessions.some(({ id, status }) => id === sessionId && status === 'done')

  // When the session has been marked done, its page has the analysis.
  useEffect(() => {
    if (playing) return
    if (isDone) navigation.dispatch(StackActions.popTo('Session', { sessionId }))
    else navigation.goBack()
  }, [playing, isDone, sessionId, navigation])

  return playing ? <Running playing={playing} /> : <Screen dark>{null}</Screen>
}
