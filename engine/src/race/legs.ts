import { isTriathlon } from '../records'
import type { Distance, Leg, LegTime, OnboardedState, PinnedLegs, Profile, TriDistance } from '../records'
import { formatPace, formatSwimPace, formatTime, unitMetres } from '../units'
import { rideSeconds, rideWatts } from './bike'
import { TRIATHLONS } from './distances'
import { bikeLeg, forecastFor, hillFactor, totalOf } from './prediction'

export const SPORT_LEGS = ['swim', 'bike', 'run'] as const
export type SportLeg = (typeof SPORT_LEGS)[number]

export const LEG_NAMES: Record<Leg, string> = { swim: 'Swim', t1: 'T1', bike: 'Bike', t2: 'T2', run: 'Run' }

const SHORTEST_LEG_SEC = 60

export interface LegPlan extends LegTime {
  /** Zero for a transition. */
  distanceM: number
  /** The bike leg's power, never over the limit for the distance. */
  watts: number | null
}

export interface RaceLegs {
  legs: LegPlan[]
  /** The legs that are pinned or held by the power limit, and so took no share of the rest. */
  fixed: SportLeg[]
  /** Set where the power limit has shaped the legs. */
  powerNote: string | null
}

export function isSportLeg(leg: Leg): leg is SportLeg {
  return leg !== 't1' && leg !== 't2'
}

/** Why these pinned legs can't be part of this target, or null when they can. */
export function pinProblem(distance: Distance, targetSec: number, pins: PinnedLegs): string | null {
  const pinned = SPORT_LEGS.flatMap((leg) => pins[leg] ?? [])
  if (pinned.length === 0) return null
  if (!isTriathlon(distance)) return 'Only a triathlon has legs to pin.'
  if (pinned.length === SPORT_LEGS.length) return 'Pin two legs at most, so that one is left to adjust.'
  const fixedSec = pinned.reduce(
    (sum, sec) => sum + sec,
    TRIATHLONS[distance].t1Sec + TRIATHLONS[distance].t2Sec,
  )
  if (targetSec - fixedSec >= SHORTEST_LEG_SEC * (SPORT_LEGS.length - pinned.length)) return null
  return `The pinned legs and transitions take ${formatTime(fixedSec)}, which leaves too little of ${formatTime(targetSec)} for the rest.`
}

/** Scales the legs that aren't fixed, rounding their running total so that no second is lost. */
function shareOut(legs: LegTime[], totalSec: number, fixed: Partial<Record<Leg, number>>): LegTime[] {
  const free = legs.filter(({ leg }) => fixed[leg] === undefined)
  const scale = (totalSec - totalOf(legs.map(({ leg }) => ({ timeSec: fixed[leg] ?? 0 })))) / totalOf(free)
  let elapsed = 0
  return legs.map(({ leg, timeSec }) => {
    if (fixed[leg] !== undefined) return { leg, timeSec: fixed[leg] }
    const start = Math.round(elapsed * scale)
    elapsed += timeSec
    return { leg, timeSec: Math.round(elapsed * scale) - start }
  })
}

export function legSeconds(legs: LegTime[], leg: Leg): number {
  return legs.find((time) => time.leg === leg)?.timeSec ?? 0
}

/** Splits a finish time in the proportions of the forecast on the real course. Transitions and pinned legs stay as they are. */
export function splitTriathlon(
  state: OnboardedState,
  distance: TriDistance,
  totalSec: number,
  pins: PinnedLegs,
): RaceLegs {
  const { metres, t1Sec, t2Sec, ftpPercent } = TRIATHLONS[distance]
  const forecast = (forecastFor(state, distance).legs ?? []).map((time) => ({
    ...time,
    timeSec: Math.round(time.timeSec * hillFactor(state, time.leg)),
  }))
  const hasRoom = totalSec - t1Sec - t2Sec >= SHORTEST_LEG_SEC * SPORT_LEGS.length
  const fixed = hasRoom ? { ...pins, t1: t1Sec, t2: t2Sec } : {}
  let times = shareOut(forecast, totalSec, fixed)

  const { ftpW } = state.profile
  const ride = bikeLeg(state, distance, state.goal.courses.bike)
  const limit = ride.limitW
  const needed = Math.round(rideWatts(ride, legSeconds(times, 'bike')))
  let powerNote: string | null = null
  if (needed > limit && ftpW !== null) {
    const held = `The bike is held to ${limit} W (${ftpPercent.most}% of your FTP), the most that leaves you a run.`
    const bike = Math.ceil(rideSeconds(ride, limit))
    const canShift = pins.bike === undefined && pinProblem(distance, totalSec, { ...pins, bike }) === null
    if (canShift) times = shareOut(forecast, totalSec, { ...fixed, bike })
    powerNote = canShift
      ? `${held} The rest of the time has to come from the other legs.`
      : `${held} That rides ${formatTime(bike)}, not the ${formatTime(legSeconds(times, 'bike'))} that this target needs, so you would finish ${formatTime(bike - legSeconds(times, 'bike'))} later. Give the bike more time.`
  }
  const legs = times.map(({ leg, timeSec }) => ({
    leg,
    timeSec,
    distanceM: isSportLeg(leg) ? metres[leg] : 0,
    watts: leg === 'bike' ? Math.min(needed, limit) : null,
  }))
  return { legs, fixed: SPORT_LEGS.filter((leg) => pins[leg] || (leg === 'bike' && powerNote)), powerNote }
}

/** "1:52/100 m", "31.4 km/h" or "5:20/km". Empty for a transition. */
export function formatLegPace(
  leg: Leg,
  secPerKm: number,
  { units, pool }: Pick<Profile, 'units' | 'pool'>,
): string {
  if (!isSportLeg(leg) || secPerKm === 0) return ''
  if (leg === 'swim') return formatSwimPace(secPerKm / 10, pool)
  if (leg === 'run') return formatPace(secPerKm, units)
  return `${(3_600_000 / secPerKm / unitMetres(units)).toFixed(1)} ${units === 'imperial' ? 'mph' : 'km/h'}`
}

export function paceOf({ timeSec, distanceM }: Pick<LegPlan, 'timeSec' | 'distanceM'>): number {
  return distanceM === 0 ? 0 : (timeSec * 1000) / distanceM
}
