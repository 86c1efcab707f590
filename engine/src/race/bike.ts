import type { Profile } from '../records'
import { sumOver } from './course'
import type { Terrain } from './course'

const DRIVETRAIN = 0.975
const AIR_KG_PER_M3 = 1.2
const ROLLING = 0.005
const GRAVITY = 9.81
const BIKE_KG = 10
const USUAL_RIDER_KG = 75
const DRAG_AREA_M2 = { road: 0.36, clip_ons: 0.32, triathlon: 0.28 }
/** Corners and wind cost a twentieth of the speed on an ideal road. */
const REAL_ROAD = 0.95
const FASTEST_M_PER_SEC = 60 / 3.6
const STRONG_WATTS_PER_KG = 4
/** An even effort is a little more power uphill, where it buys the most time, and less downhill. */
const PUSH = { perPercent: 0.02, least: 0.85, most: 1.08 }
/** Past any human's steady power. It bounds the watts of an absurd target where no FTP does. */
export const MOST_WATTS = 600

type Rider = Pick<Profile, 'weightKg' | 'bikeKind' | 'ftpW'>

export interface Ride {
  rider: Rider
  terrain: Terrain
  /** Climbing that the terrain doesn't show, as where only the total is known. */
  elevationM: number
  /** The most power that leaves a run. No climb is ridden harder. */
  limitW: number
}

/** Metres a second on a still road. Power at the wheel is air × v³ + weight × v, which Cardano's formula solves. */
export function idealSpeed(watts: number, { weightKg, bikeKind }: Rider, gradient = 0): number {
  const air = 0.5 * AIR_KG_PER_M3 * DRAG_AREA_M2[bikeKind ?? 'road']
  const weight = (ROLLING + gradient / 100) * ((weightKg ?? USUAL_RIDER_KG) + BIKE_KG) * GRAVITY
  const third = weight / air / 3
  const half = (DRIVETRAIN * watts) / air / 2
  const discriminant = half * half + third * third * third
  // Down a steep hill the cubic has three roots, and the speed is the largest.
  if (discriminant < 0)
    return 2 * Math.sqrt(-third) * Math.cos(Math.acos(half / Math.sqrt(half * half - discriminant)) / 3)
  const root = Math.cbrt(half + Math.sqrt(discriminant))
  return root - third / root
}

/** The power and the seconds a metre on any gradient. */
export interface Riding {
  wattsOn: (gradient: number) => number
  secondsOn: (gradient: number) => number
}

const pushOn = (gradient: number): number =>
  Math.max(PUSH.least, Math.min(PUSH.most, 1 + PUSH.perPercent * gradient))

/** An even effort that averages `watts`. */
export function ridingAt({ rider, terrain, limitW }: Ride, watts: number): Riding {
  const secondsAt = (power: number, gradient: number): number =>
    1 / Math.min(FASTEST_M_PER_SEC, REAL_ROAD * idealSpeed(power, rider, gradient))
  let [seconds, pushed] = [0, 0]
  for (const { gradient, metres } of terrain.slopes) {
    const spent = metres * secondsAt(watts, gradient)
    seconds += spent
    pushed += spent * pushOn(gradient)
  }
  const wattsOn = (gradient: number): number =>
    Math.min(Math.max(limitW, watts), (watts * pushOn(gradient) * seconds) / pushed)
  return { wattsOn, secondsOn: (gradient) => secondsAt(wattsOn(gradient), gradient) }
}

const timed = new WeakMap<Terrain, Map<string, number>>()
const TIMES_REMEMBERED = 200

/** Every write, keystroke and option times the same course at the same few powers. */
function terrainSeconds(ride: Ride, watts: number): number {
  const { terrain, rider, limitW } = ride
  let known = timed.get(terrain)
  if (!known || known.size >= TIMES_REMEMBERED) timed.set(terrain, (known = new Map()))
  const key = `${watts} ${limitW} ${rider.weightKg} ${rider.bikeKind}`
  if (!known.has(key)) known.set(key, sumOver(terrain, ridingAt(ride, watts).secondsOn))
  return known.get(key) as number
}

export function rideSeconds(ride: Ride, watts: number): number {
  const { ftpW, weightKg } = ride.rider
  const isStrong = (ftpW ?? 0) / (weightKg ?? USUAL_RIDER_KG) >= STRONG_WATTS_PER_KG
  return terrainSeconds(ride, watts) + ride.elevationM * (isStrong ? 1.2 : 2)
}

/** The average watts that a ride takes in `seconds`. Infinite where no human's would do. */
export function rideWatts(ride: Ride, seconds: number): number {
  // Time is close to a power of the watts, so on logarithms the secant method needs only a few steps.
  const tried = (logWatts: number): [number, number] => [
    logWatts,
    Math.log(rideSeconds(ride, Math.exp(logWatts)) / seconds),
  ]
  let [older, newer] = [tried(Math.log(MOST_WATTS + 1)), tried(Math.log(150))]
  if (older[1] > 0) return Infinity
  for (let step = 0; step < 20 && Math.abs(newer[1]) > 1e-6 && newer[1] !== older[1]; step++) {
    const logWatts = newer[0] - (newer[1] * (newer[0] - older[0])) / (newer[1] - older[1])
    ;[older, newer] = [newer, tried(Math.max(0, logWatts))]
  }
  return Math.exp(newer[0])
}
