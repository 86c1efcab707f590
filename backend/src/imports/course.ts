import { Refusal } from '@coach/engine/records'
import type { ActivitySport } from '@coach/engine/records'
import type { Recording } from './recording'

const LEAST_STEP_M = 10

/** Heights as a file has them, at rising distances from 0. */
export interface HeightProfile {
  distancesM: number[]
  heightsM: number[]
}

/** The way that a file's tracks describe, one after another. Of a triathlon's recording, only the leg in `sport`. */
export function profileOf(recordings: Recording[], sport: ActivitySport): HeightProfile {
  const legs = recordings.filter((recording) => recording.sport === sport)
  const profile: HeightProfile = { distancesM: [], heightsM: [] }
  let atM = 0
  for (const { track } of legs.length > 0 ? legs : recordings) {
    track.metres.forEach((metres, index) => {
      atM += metres
      const heightM = track.heightsM[index] as number
      const lastM = profile.distancesM.at(-1)
      if (!Number.isFinite(heightM) || (lastM !== undefined && atM - lastM < LEAST_STEP_M)) return
      profile.distancesM.push(lastM === undefined ? 0 : atM)
      profile.heightsM.push(heightM)
    })
  }
  if (atM < LEAST_STEP_M) throw new Refusal('This file holds no track or route.')
  if (profile.heightsM.length < 2 || profile.heightsM.every((heightM) => heightM === 0))
    throw new Refusal('This file has no heights, so it shows no hills. Export it again with elevation.')
  return profile
}
