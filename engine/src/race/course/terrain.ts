import type { Course } from '../../records'

/** Steps of a course that are about equally steep. */
export interface Slope {
  /** In percent, and negative downhill. */
  gradient: number
  metres: number
}

/** A course as a few slopes, so that timing it takes a few sums and not one for each step. */
export interface Terrain {
  metres: number
  slopes: Slope[]
  /** The course's equal steps in order, each as its place in `slopes`. */
  steps: number[]
}

/** Anything steeper on a race's course is a fault in its heights, such as a tunnel's. */
const STEEPEST_PERCENT = 20
const SLOPES_A_PERCENT = 2

function survey({ heightsM }: Course, metres: number): Terrain {
  const stepM = metres / (heightsM.length - 1)
  const slopes: Slope[] = []
  const places = new Map<number, number>()
  const steps = heightsM.slice(1).map((height, index) => {
    const percent = (100 * (height - (heightsM[index] as number))) / stepM
    const gradient = Math.max(-STEEPEST_PERCENT, Math.min(STEEPEST_PERCENT, percent))
    const kind = Math.round(gradient * SLOPES_A_PERCENT)
    if (!places.has(kind)) places.set(kind, slopes.push({ gradient, metres: 0 }) - 1)
    const place = places.get(kind) as number
    const slope = slopes[place] as Slope
    slope.metres += stepM
    slope.gradient += ((gradient - slope.gradient) * stepM) / slope.metres
    return place
  })
  return { metres, slopes, steps }
}

const surveyed = new WeakMap<Course, Terrain>()

/** Without a course, the terrain is level. */
export function terrainOf(course: Course | undefined, metres: number): Terrain {
  if (!course) return { metres, slopes: [{ gradient: 0, metres }], steps: [0] }
  if (!surveyed.has(course)) surveyed.set(course, survey(course, metres))
  return surveyed.get(course) as Terrain
}

export function sumOver({ slopes }: Terrain, perMetre: (gradient: number) => number): number {
  return slopes.reduce((sum, { gradient, metres }) => sum + metres * perMetre(gradient), 0)
}

/** The value at a share of the way along evenly spaced values. */
function along(values: number[], share: number): number {
  const at = share * (values.length - 1)
  const index = Math.min(values.length - 2, Math.floor(at))
  const [from, to] = [values[index] as number, values[index + 1] as number]
  return from + (to - from) * (at - index)
}

/** `sumOver` from the start to any point. */
export function sumUpTo(
  terrain: Terrain,
  perMetre: (gradient: number) => number,
): (metres: number) => number {
  const stepM = terrain.metres / terrain.steps.length
  const amounts = terrain.slopes.map(({ gradient }) => stepM * perMetre(gradient))
  let sum = 0
  const sums = [0, ...terrain.steps.map((place) => (sum += amounts[place] as number))]
  return (metres) => along(sums, metres / terrain.metres)
}

/** The height at a share of the way along a course. */
export function heightAt({ heightsM }: Course, share: number): number {
  return along(heightsM, share)
}

/** Pace on a gradient as a multiple of level pace at the same effort. It is a fit to runners' heart rates, from −10 to 15%. */
export function runningCost(gradient: number): number {
  const percent = Math.max(-10, Math.min(15, gradient))
  return 1 + 0.0327 * percent + 0.00205 * percent ** 2
}
