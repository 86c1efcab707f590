import type { Leg, RunDistance, Units } from '../records'
import { unitMetres } from '../units'
import { isSportLeg, paceOf } from './legs'
import type { LegPlan, SportLeg } from './legs'
import { nearestRunDistance } from './riegel'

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
}

/** The first stretch of a run, and how much slower than average pace it goes. */
export interface Opening {
  metres: number
  slower: number
}

const EVEN: Opening = { metres: 0, slower: 0 }
const OPENINGS: Record<RunDistance, Opening> = {
  '5k': EVEN,
  '10k': { metres: 1000, slower: 0.01 },
  half: { metres: 3000, slower: 0.015 },
  marathon: { metres: 5000, slower: 0.02 },
}

/** In whole kilometres or miles, so that the pace changes where a split ends. */
export function openingOf({ leg, distanceM }: LegPlan, units: Units): Opening {
  const { metres, slower } = leg === 'run' ? OPENINGS[nearestRunDistance(distanceM)] : EVEN
  return { metres: Math.round(metres / unitMetres(units)) * unitMetres(units), slower }
}

/** Seconds per km in the opening stretch and after it. */
export function pacesOf(plan: LegPlan, opening: Opening): { first: number; then: number } {
  const first = paceOf(plan) * (1 + opening.slower)
  const left = {
    timeSec: plan.timeSec - (first * opening.metres) / 1000,
    distanceM: plan.distanceM - opening.metres,
  }
  return { first, then: paceOf(left) }
}

function splitMetres(leg: SportLeg, units: Units): number {
  return { swim: 500, bike: unitMetres(units) * (units === 'imperial' ? 5 : 10), run: unitMetres(units) }[leg]
}

const toMillimetres = (metres: number): number => Math.round(metres * 1000) / 1000

/** The clock is rounded at each mark and a split is the difference, so the splits add up to the second. */
function legSplits(plan: LegPlan, startSec: number, units: Units): Split[] {
  const { leg, distanceM, timeSec, watts } = plan
  if (!isSportLeg(leg))
    return [{ leg, km: 0, distanceM, timeSec, elapsedSec: startSec + timeSec, paceSec: 0, watts }]
  const opening = openingOf(plan, units)
  const { first, then } = pacesOf(plan, opening)
  const clockAt = (metres: number): number =>
    Math.round(
      (first * Math.min(metres, opening.metres) + then * Math.max(0, metres - opening.metres)) / 1000,
    )
  const length = splitMetres(leg, units)
  return Array.from({ length: Math.ceil(distanceM / length) }, (_, index) => {
    const [from, to] = [index * length, Math.min(distanceM, (index + 1) * length)]
    return {
      leg,
      km: Math.round(to * 10) / 10_000,
      distanceM: toMillimetres(to - from),
      timeSec: clockAt(to) - clockAt(from),
      elapsedSec: startSec + clockAt(to),
      paceSec: Math.round((from + length / 2 < opening.metres ? first : then) * 10) / 10,
      watts,
    }
  })
}

/** Every split of the race in order, transitions included. */
export function splitsOf(legs: LegPlan[], units: Units): Split[] {
  const splits: Split[] = []
  for (const plan of legs) splits.push(...legSplits(plan, splits[splits.length - 1]?.elapsedSec ?? 0, units))
  return splits
}
