const RADIANS = Math.PI / 180
const EARTH_RADIUS_M = 6_371_009

/** Sums the distance along positions in degrees, on a sphere. */
export class Odometer {
  metres = 0
  private latitude = NaN
  private longitude = NaN

  moveTo(latitude: number | undefined, longitude: number | undefined): void {
    // A device with no fix yet writes 0, 0.
    if (latitude === undefined || longitude === undefined || (latitude === 0 && longitude === 0)) return
    const [north, east] = [latitude * RADIANS, longitude * RADIANS]
    const haversine =
      Math.sin((north - this.latitude) / 2) ** 2 +
      Math.cos(north) * Math.cos(this.latitude) * Math.sin((east - this.longitude) / 2) ** 2
    this.metres += 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine)) || 0
    this.latitude = north
    this.longitude = east
  }

  /** The way from here to the next position was covered during a pause. */
  pause(): void {
    this.latitude = NaN
  }
}
