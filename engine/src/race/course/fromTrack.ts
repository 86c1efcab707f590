import { Refusal } from '../../records'
import type { Course, Units } from '../../records'
import { formatDistance } from '../../units'

/** A file's points as they were recorded, at rising distances from 0. */
export interface Track {
  distancesM: number[]
  heightsM: number[]
}

const LENGTH_LEEWAY = 0.1
const FINE_STEP_M = 20
const LEAST_RISE_M = 3
const KEPT = { stepM: 100, mostSteps: 600 }
const MOST_CLIMB_M = 10_000

/** The heights at `steps + 1` evenly spaced points. */
function resampled({ distancesM, heightsM }: Track, steps: number): number[] {
  const length = distancesM[distancesM.length - 1] ?? 0
  let next = 1
  return Array.from({ length: steps + 1 }, (_, step) => {
    const at = (length * step) / steps
    while (next < distancesM.length - 1 && (distancesM[next] as number) < at) next++
    const [from = 0, to = 0] = distancesM.slice(next - 1, next + 1)
    const [low = 0, high = 0] = heightsM.slice(next - 1, next + 1)
    return to > from ? low + ((high - low) * Math.max(0, at - from)) / (to - from) : high
  })
}

/** Sums up the `overM` around each height, or at either end the nearest that there are. */
function smoothed(heights: number[], overM: number, summary: (window: number[]) => number): number[] {
  const reach = Math.floor(overM / FINE_STEP_M / 2)
  return heights.map((_, index) => {
    const centre = Math.max(reach, Math.min(index, heights.length - 1 - reach))
    return summary(heights.slice(centre - reach, centre + reach + 1))
  })
}

const median = (window: number[]): number => window.sort((a, b) => a - b)[window.length >> 1] as number
const mean = (window: number[]): number => window.reduce((sum, height) => sum + height, 0) / window.length

/** The sum of the rises of 3 m or more. Every smaller one counted too would make a noisy flat track a hilly one. */
function climbOf(heights: number[]): number {
  let [climb, mark, isRising] = [0, heights[0] ?? 0, false]
  for (const height of heights) {
    const change = height - mark
    const goesOn: boolean = isRising === change > 0
    if (!goesOn && Math.abs(change) < LEAST_RISE_M) continue
    climb += Math.max(0, change)
    mark = height
    isRising = change > 0
  }
  return Math.round(climb)
}

/**
 * A median drops spikes and keeps a long slope as it is. Heights from a watch's GPS drift by tens of metres for minutes
 * on end, and show it by losing climb at every wider smoothing, so theirs takes in a whole kilometre.
 */
function cleaned(raw: number[]): number[] {
  const [climb = 0, over100 = 0, over300 = 0] = [0, 100, 300].map((overM) =>
    climbOf(smoothed(raw, overM, mean)),
  )
  const isDrifting = over100 < 0.85 * climb && over300 < 0.7 * over100
  return smoothed(smoothed(raw, isDrifting ? 1000 : 100, median), isDrifting ? 300 : 180, mean)
}

/** A track's profile, stretched to the race's `metres`. `race` names what it is for, as in "your marathon". */
export function courseFromTrack(track: Track, metres: number, race: string, units: Units): Course {
  const length = track.distancesM[track.distancesM.length - 1] ?? 0
  if (Math.abs(length / metres - 1) > LENGTH_LEEWAY) {
    const advice = length < metres ? 'of the whole course, with every lap' : 'that holds the course alone'
    const lengths = `This file is ${formatDistance(length, units)} long, and ${race} is ${formatDistance(metres, units)}.`
    throw new Refusal(`${lengths} Choose a file ${advice}.`, 'invalid', 'file')
  }
  if (track.heightsM.every((height) => height === 0))
    throw new Refusal(
      'This file has no heights: every one is 0. Export it again with elevation.',
      'invalid',
      'file',
    )

  const fine = cleaned(resampled(track, Math.round(length / FINE_STEP_M)))
  const climbM = climbOf(fine)
  if (climbM > MOST_CLIMB_M)
    throw new Refusal(
      "This file's heights climb more than any race does. Export it again.",
      'invalid',
      'file',
    )
  const steps = Math.min(KEPT.mostSteps, Math.round(metres / KEPT.stepM))
  const kept = resampled({ distancesM: fine.map((_, index) => index), heightsM: fine }, steps)
  return { heightsM: kept.map((height) => Math.round(height * 10) / 10), climbM }
}
