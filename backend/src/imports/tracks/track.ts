const RADIANS = Math.PI / 180
const EARTH_RADIUS_M = 6_371_009
const MOST_WATTS = 2500
/** A counter that goes back further than this has started again. */
const WOBBLE_M = 100

export const HEART_RATES = { lowest: 20, highest: 250 }

export function heartRate(value: number | undefined): number | undefined {
  return value !== undefined && value >= HEART_RATES.lowest && value <= HEART_RATES.highest
    ? value
    : undefined
}

export interface Point {
  ms?: number
  latitude?: number
  longitude?: number
  /** The device's own count of the distance so far, which need not start at 0. */
  counterM?: number
  heightM?: number
  hr?: number
  watts?: number
}

/** A recording's points, as columns of numbers with NaN for what is missing. Positions become distances at once. */
export class Track {
  readonly ms: number[] = []
  readonly heightsM: number[] = []
  readonly hr: number[] = []
  readonly watts: number[] = []
  /** The points before which the file says that the recording was stopped. */
  readonly restarts = new Set<number>()
  private readonly byPosition: number[] = []
  private readonly byCounter: number[] = []
  private readonly last = { north: NaN, east: NaN, counterM: NaN }
  private readonly counts = { moves: 0, rises: 0, falls: 0 }

  add({ ms = NaN, latitude, longitude, counterM, heightM = NaN, hr, watts = NaN }: Point): void {
    this.ms.push(ms)
    this.heightsM.push(heightM)
    this.hr.push(heartRate(hr) ?? NaN)
    this.watts.push(watts >= 0 && watts <= MOST_WATTS ? watts : NaN)
    this.byPosition.push(this.moveTo(latitude, longitude))
    this.byCounter.push(this.countTo(counterM))
  }

  restart(): void {
    this.restarts.add(this.ms.length)
  }

  get hasPositions(): boolean {
    return !Number.isNaN(this.last.north)
  }

  get hasSensors(): boolean {
    return this.hr.some((hr) => hr > 0) || this.watts.some((watts) => watts > 0)
  }

  /** Each point's distance from the one before: by the device's counter, unless that does not count up. */
  get metres(): number[] {
    const { moves, rises, falls } = this.counts
    return rises > 4 * falls && rises >= moves / 10 ? this.byCounter : this.byPosition
  }

  private moveTo(latitude: number | undefined, longitude: number | undefined): number {
    // A device with no fix yet writes 0, 0.
    if (latitude === undefined || longitude === undefined || (latitude === 0 && longitude === 0)) return 0
    const { last } = this
    const [north, east] = [latitude * RADIANS, longitude * RADIANS]
    const haversine =
      Math.sin((north - last.north) / 2) ** 2 +
      Math.cos(north) * Math.cos(last.north) * Math.sin((east - last.east) / 2) ** 2
    last.north = north
    last.east = east
    const metres = 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine)) || 0
    if (metres > 0) this.counts.moves++
    return metres
  }

  private countTo(counterM: number | undefined): number {
    // Once the counter has begun, a 0 is a point without a reading.
    if (counterM === undefined || (counterM === 0 && this.last.counterM > 0)) return 0
    const metres = counterM - this.last.counterM
    if (!(metres < 0 && metres > -WOBBLE_M)) this.last.counterM = counterM
    if (metres > 0) this.counts.rises++
    if (metres < 0) this.counts.falls++
    return metres > 0 ? metres : 0
  }
}
