import { cueAt } from '@coach/engine/player'
import type { Cue } from '@coach/engine/player'
import { isFinished } from '@coach/engine/records'
import { useEffect, useEffectEvent } from 'react'
import type { ReactElement } from 'react'
import { AccessibilityInfo } from 'react-native'
import { vibrate } from '../../../platform/vibrate'
import { hush, say } from '../../../platform/voice'
import { useAthlete, useIsOnboarded } from '../../../store/hooks'
import type { Playing } from '../../../store/slices/player'
import { useControls, useIsMuted, usePlaying, usePosition } from './usePlayer'

const BUZZES: Record<NonNullable<Cue['buzz']>, number> = { ease: 1, work: 2, finish: 3 }

function Cues({ playing }: { playing: Playing }): null {
  const { profile, sessions } = useAthlete()
  const { stop } = useControls()
  const isMuted = useIsMuted()
  const { stations, position } = usePosition(playing)
  const { workout, playback } = playing
  const cue = playback.since === null ? null : cueAt(stations, position, workout.sport, profile)

  const give = useEffectEvent(() => {
    if (!cue) return hush()
    if (cue.buzz) vibrate(BUZZES[cue.buzz])
    // A screen reader would talk over the voice, so it gets the words only in the voice's place.
    if (isMuted) AccessibilityInfo.announceForAccessibility(cue.words)
    else say(cue.words)
  })
  // A tap that starts a step again changes `since`, and so says it again.
  useEffect(() => give(), [cue?.key, playback.since])
  useEffect(() => hush, [isMuted])

  const isRecorded = sessions.some((session) => session.id === workout.sessionId && isFinished(session))
  useEffect(() => {
    if (isRecorded) stop()
  }, [isRecorded, stop])
  return null
}

/** Speaks and vibrates for the session under way, on whichever screen the athlete is, until it is marked done or skipped. */
export function PlayerCues(): ReactElement | null {
  const playing = usePlaying()
  return useIsOnboarded() && playing ? <Cues playing={playing} /> : null
}
