import type { Profile } from '../records'

const DRIVETRAIN = 0.975
const AIR_KG_PER_M3 = 1.2
const ROLLING = 0.005
const GRAVITY = 9.81
const BIKE_KG = 10
const USUAL_RIDER_KG = 75
const DRAG_AREA_M2 = { road: 0.36, clip_ons: 0.32, triathlon: 0.28 }
/** Corners and wind cost a twentieth of the speed on an ideal road. */
const REAL_ROAD = 0.95
const STRONG_WATTS_PER_KG = 4

type Rider = Pick<Profile, 'weightKg' | 'bikeKind' | 'ftpW'>

export interface Ride {
  rider: Rider
  metres: number
  elevationM: number
}

/** Power at the wheel is air × v³ + rolling × v. */
function resistances({ weightKg, bikeKind }: Rider): { air: number; rolling: number } {
  return {
    air: 0.5 * AIR_KG_PER_M3 * DRAG_AREA_M2[bikeKind ?? 'road'],
    rolling: ROLLING * ((weightKg ?? USUAL_RIDER_KG) + BIKE_KG) * GRAVITY,
  }
}

/** Metres a second on a flat, still road: the cubic's one real root, by Cardano's formula. */
export function flatSpeed(watts: number, rider: Rider): number {
  const { air, rolling } = resistances(rider)
  const half = (DRIVETRAIN * watts) / air / 2
  const root = Math.sqrt(half ** 2 + (rolling / air / 3) ** 3)
  return Math.cbrt(half + root) + Math.cbrt(half - root)
}

function climbingSec({ rider, elevationM }: Ride): number {
  const isStrong = (rider.ftpW ?? 0) / (rider.weightKg ?? USUAL_RIDER_KG) >= STRONG_WATTS_PER_KG
  return elevationM * (isStrong ? 1.2 : 2)
}

export function rideSeconds(ride: Ride, watts: number): number {
  return ride.metres / (flatSpeed(watts, ride.rider) * REAL_ROAD) + climbingSec(ride)
}

/** The steady watts that a ride takes in `seconds`. Infinite where the climbing alone takes longer. */
export function rideWatts(ride: Ride, seconds: number): number {
  const flatSec = seconds - climbingSec(ride)
  if (flatSec <= 0) return Infinity
  const speed = ride.metres / flatSec / REAL_ROAD
  const { air, rolling } = resistances(ride.rider)
  return (air * speed ** 3 + rolling * speed) / DRIVETRAIN
}
