/** A part of an outing at one speed. Each is a lap. */
export interface Part {
  seconds: number
  metres: number
  hr?: number
  watts?: number
  climbM?: number
  /** No point is recorded until its end, and it is in no lap or total. */
  isPaused?: boolean
  isRest?: boolean
}

export interface Outing extends Partial<Part> {
  start?: string
  /** Seconds between points. */
  every?: number
  /** In place of one part of `seconds` and `metres`. */
  parts?: Part[]
  /** The metres by which points of these numbers lie to the side. The device's distance takes the detour too. */
  strays?: Record<number, number>
  /** Where the device's count of the distance stands at the start. */
  counterM?: number
}

export const DEFAULTS = { start: '2027-01-04T06:00:00.000Z', seconds: 1800, metres: 6000, hr: 150, every: 60 }
const METRES_PER_DEGREE = 111_195
const LATITUDE = 48

/** Points along a meridian, and each part with its points and totals as the device measured them. */
export function record(outing: Outing) {
  const { start, every, parts, strays = {}, counterM = 0, ...whole } = { ...DEFAULTS, ...outing }
  let [ms, north, east, height, distance, count] = [Date.parse(start), 0, strays[0] ?? 0, 30, counterM, 0]
  const point = ({ hr = whole.hr, watts }: Part) => ({
    time: new Date(ms),
    lat: (LATITUDE + north / METRES_PER_DEGREE).toFixed(7),
    lon: (2.35 + east / METRES_PER_DEGREE / Math.cos((LATITUDE * Math.PI) / 180)).toFixed(7),
    height,
    distance,
    hr,
    watts,
  })
  const all = (parts ?? [whole]).map((part, index) => {
    const [startTime, startM, points] = [new Date(ms), distance, index === 0 ? [point(part)] : []]
    const steps = part.isPaused ? 1 : Math.ceil(part.seconds / every)
    for (let step = 0; step < steps; step++) {
      const aside = strays[++count] ?? 0
      distance += Math.hypot(part.metres / steps, aside - east)
      ms += (1000 * part.seconds) / steps
      north += part.metres / steps
      height += (part.climbM ?? 0) / steps
      east = aside
      points.push(point(part))
    }
    return { hr: whole.hr, ...part, startTime, metres: distance - startM, points }
  })
  const laps = all.filter(({ isPaused }) => !isPaused)
  const sum = (measure: (lap: (typeof laps)[number]) => number) =>
    laps.reduce((total, lap) => total + measure(lap), 0)
  const seconds = sum((lap) => lap.seconds)
  const totals = {
    seconds,
    metres: sum((lap) => lap.metres),
    hr: sum((lap) => lap.hr * lap.seconds) / seconds,
  }
  const elapsed = (ms - Date.parse(start)) / 1000
  return { start, laps, points: all.flatMap(({ points }) => points), totals: { ...totals, elapsed } }
}
