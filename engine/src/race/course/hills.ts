import type { Course, CourseLeg } from '../../records'

export interface Hill {
  fromM: number
  toM: number
  /** Negative for a descent. */
  riseM: number
}

/** A stretch is a hill where it is steeper than `percent`, and by enough to be felt. */
const HILLS: Record<CourseLeg, { percent: number; leastRiseM: number }> = {
  run: { percent: 1, leastRiseM: 12 },
  bike: { percent: 2, leastRiseM: 40 },
}

/** The `count` biggest climbs, or with a `direction` of −1 descents, in the order in which they come. */
export function hillsOf(
  course: Course,
  leg: CourseLeg,
  metres: number,
  direction: 1 | -1,
  count: number,
): Hill[] {
  const { heightsM } = course
  const { percent, leastRiseM } = HILLS[leg]
  const stepM = metres / (heightsM.length - 1)
  const heightAt = (index: number): number => heightsM[index] as number
  // With the least slope taken off, a hill runs from a low point to a high one. A small dip doesn't end it.
  const tilted = (index: number): number => direction * heightAt(index) - (index * stepM * percent) / 100
  const hills: Hill[] = []
  let [foot, top] = [0, 0]
  for (let index = 1; index <= heightsM.length; index++) {
    const isPast = index === heightsM.length
    if (!isPast && tilted(index) > tilted(top)) top = index
    if (!isPast && tilted(index) > Math.max(tilted(foot), tilted(top) - leastRiseM)) continue
    const riseM = heightAt(top) - heightAt(foot)
    if (direction * riseM >= leastRiseM) hills.push({ fromM: foot * stepM, toM: top * stepM, riseM })
    foot = top = index
  }
  const biggest = hills.sort((a, b) => direction * (b.riseM - a.riseM)).slice(0, count)
  return biggest.sort((a, b) => a.fromM - b.fromM)
}
