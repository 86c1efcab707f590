import type { Leg, OnboardedState, Units } from '../records'
import { unitMetres } from '../units'
import { heightAt } from './course'
import { isSportLeg } from './legs'
import type { LegPlan, SportLeg } from './legs'
import { pacingOf } from './pacing'

export interface Split {
  leg: Leg
  /** Kilometres into the leg at the end of this split, also when splits are miles. */
  km: number
  distanceM: number
  timeSec: number
  /** The race clock at the end of this split. */
  elapsedSec: number
  /** Seconds per km. Zero for a transition. */
  paceSec: number
  watts: number | null
  /** How much higher the split ends than it starts, where the course is known. */
  riseM?: number
}

/** A ride's splits are shorter on a known course, so that they tell its hills apart. */
function splitMetres(leg: SportLeg, units: Units, hasCourse: boolean): number {
  const rideUnits = { metric: hasCourse ? 5 : 10, imperial: hasCourse ? 3 : 5 }[units]
  return { swim: 500, bike: unitMetres(units) * rideUnits, run: unitMetres(units) }[leg]
}

const toMillimetres = (metres: number): number => Math.round(metres * 1000) / 1000

/** The clock is rounded at each mark and a split is the difference, so the splits add up to the second. */
function legSplits(state: OnboardedState, plan: LegPlan, startSec: number, units: Units): Split[] {
  const { leg, distanceM, timeSec, watts } = plan
  if (!isSportLeg(leg))
    return [{ leg, km: 0, distanceM, timeSec, elapsedSec: startSec + timeSec, paceSec: 0, watts }]
  const course = leg === 'swim' ? undefined : state.goal.courses[leg]
  const { secondsAt, wattsOver } = pacingOf(state, plan, units)
  const length = splitMetres(leg, units, course !== undefined)
  return Array.from({ length: Math.ceil(distanceM / length) }, (_, index) => {
    const [from, to] = [index * length, Math.min(distanceM, (index + 1) * length)]
    const [fromSec, toSec] = [secondsAt(from), secondsAt(to)]
    return {
      leg,
      km: Math.round(to * 10) / 10_000,
      distanceM: toMillimetres(to - from),
      timeSec: Math.round(toSec) - Math.round(fromSec),
      elapsedSec: startSec + Math.round(toSec),
      paceSec: Math.round((10_000 * (toSec - fromSec)) / (to - from)) / 10,
      watts: wattsOver?.(from, to) ?? watts,
      ...(course && {
        riseM: Math.round(heightAt(course, to / distanceM) - heightAt(course, from / distanceM)),
      }),
    }
  })
}

/** Every split of the race in order, transitions included. */
export function splitsOf(state: OnboardedState, legs: LegPlan[], units: Units): Split[] {
  const splits: Split[] = []
  for (const plan of legs)
    splits.push(...legSplits(state, plan, splits[splits.length - 1]?.elapsedSec ?? 0, units))
  return splits
}
