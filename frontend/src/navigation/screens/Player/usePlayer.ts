import { commanded, positionAt, started, stationsOf } from '@coach/engine/player'
import type { Command, Position, Station } from '@coach/engine/player'
import { useEffect, useState } from 'react'
import { device } from '../../../platform/device'
import { useRuntime, useStoreSelector } from '../../../store/context'
import { playingChanged, voiceToggled } from '../../../store/slices/player'
import type { Playing, Workout } from '../../../store/slices/player'

/** Null unless a session is under way on this device. */
export function usePlaying(): Playing | null {
  return useStoreSelector(({ player, account }) =>
    player.playing?.userId === account.userId ? player.playing : null,
  )
}

export function useIsMuted(): boolean {
  return useStoreSelector(({ player }) => player.isMuted)
}

interface Controls {
  start(workout: Workout): void
  command(command: Command): void
  /** The library session being played is now this session of the plan. */
  planned(sessionId: string): void
  stop(): void
  toggleVoice(): void
}

export function useControls(): Controls {
  const { store } = useRuntime()
  const change = (make: (playing: Playing) => Partial<Playing>) => {
    const { playing } = store.getState().player
    if (playing) store.dispatch(playingChanged({ ...playing, ...make(playing) }))
  }
  return {
    start: (workout) =>
      void store.dispatch(
        playingChanged({
          userId: store.getState().account.userId ?? '',
          workout,
          playback: started(device.now()),
        }),
      ),
    command: (command) =>
      change(({ workout, playback }) => ({
        playback: commanded(stationsOf(workout.steps), playback, command, device.now()),
      })),
    planned: (sessionId) => change(({ workout }) => ({ workout: { ...workout, sessionId } })),
    stop: () => void store.dispatch(playingChanged(null)),
    toggleVoice: () => void store.dispatch(voiceToggled()),
  }
}

/** Where the session stands. It is drawn again as each second of the step ends. */
export function usePosition({ workout, playback }: Playing): { stations: Station[]; position: Position } {
  const [nowMs, setNow] = useState(device.now)
  const stations = stationsOf(workout.steps)
  const position = positionAt(stations, playback, nowMs)
  const isRunning = playback.since !== null && !position.isOver
  useEffect(() => {
    if (!isRunning) return
    const { stepMs } = positionAt(stations, playback, device.now())
    return device.after(1000 - (stepMs % 1000), () => setNow(device.now()))
  }, [isRunning, stations, playback, nowMs])
  return { stations, position }
}
