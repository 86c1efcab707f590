import { BIKE_ZONES, DEFAULT_PACES, RUN_ZONES, SWIM_ZONES, ZONE_RPE, ZONES } from '../../library'
import type { Band } from '../../library'
import { RACE_ZONES, riegel, RUN_METRES } from '../../race'
import { isTriathlon } from '../../records'
import type { Distance, RunDistance, Sport, Target, Zone } from '../../records'
import type { Context } from './context'
import { EXACTNESS } from './intensities'
import type { Intensity } from './intensities'

/** Half the width of the range around one typed figure. */
const LEEWAY = { percent: 2, pace: 3, power: 5, swimPace: 2 }
/** The upper ends of zones 1 to 4, in percent of maximum heart rate. */
const PULSE_TOPS = [70, 80, 86, 92]

const around = ([low, high]: Band, leeway: number): [number, number] =>
  low === high
    ? [Math.round(low - leeway), Math.round(high + leeway)]
    : [Math.round(Math.min(low, high)), Math.round(Math.max(low, high))]
const mean = ([low, high]: Band): number => (low + high) / 2
const zoneUpTo = (bands: Record<Zone, Band>, value: number): Zone =>
  ZONES.find((zone) => Math.round(value) <= bands[zone][1]) ?? 5
const figure = (zone: Zone, more: Partial<Intensity> = {}): Intensity => ({
  exactness: EXACTNESS.figure,
  zone,
  ...more,
})

/** Zones 6 and 7 of the longer scales are sprints. A range of zones goes by its upper end. */
export function ofZone([, zone]: Band): Intensity | null {
  if (!Number.isInteger(zone) || zone < 1 || zone > 7) return null
  return zone > 5 ? figure(5, { byEffort: true }) : figure(zone as Zone)
}

export function ofRpe(band: Band): Intensity | null {
  return mean(band) > 10 ? null : figure(zoneUpTo(ZONE_RPE, mean(band)), { byEffort: true })
}

export function ofPulse(band: Band): Intensity {
  return figure((PULSE_TOPS.filter((top) => mean(band) > top).length + 1) as Zone)
}

/** Percent of FTP, or of threshold speed. */
export function ofPercent(band: Band, { sport }: Context): Intensity | null {
  if (mean(band) < 20 || mean(band) > 300) return null
  const zone = zoneUpTo(sport === 'bike' ? BIKE_ZONES : RUN_ZONES, mean(band))
  return figure(zone, sport === 'swim' ? {} : { percent: around(band, LEEWAY.percent) })
}

/** A runner's or swimmer's "at 80%" is felt effort. Beside a named pace, as in "105% MP", the name sets the zone. */
export function ofFeltPercent(band: Band): Intensity {
  const zone = mean(band) >= 90 ? 5 : mean(band) >= 80 ? 4 : mean(band) >= 70 ? 3 : 2
  return { exactness: EXACTNESS.feel, zone, byEffort: true, isRelative: true }
}

/** Typed watts and paces stay as typed. Their zone, which weighs and times the step, is the athlete's own. */
export function ofTarget(
  type: Exclude<Target['type'], 'rpe'>,
  band: Band,
  context: Context,
): Intensity | null {
  const { ftpW, thresholdPaceSecPerKm, cssSecPer100m } = context.profile
  const [low, high] = around(band, LEEWAY[type])
  const target = { type, low, high }
  if (type === 'swimPace') {
    const relative = ofSwimOffset(mean(band) - (cssSecPer100m ?? DEFAULT_PACES.cssSecPer100m))
    return low < 40 || high > 400 ? null : { ...relative, target }
  }
  const percentOf = (value: number): number =>
    type === 'power'
      ? (100 * value) / (ftpW ?? DEFAULT_PACES.ftpW)
      : (100 * (thresholdPaceSecPerKm ?? DEFAULT_PACES.thresholdPaceSecPerKm)) / value
  const isPossible = type === 'power' ? low >= 20 && high <= 2000 : low >= 120 && high <= 1000
  const percent = Math.min(290, Math.max(25, percentOf(mean(band))))
  return isPossible ? { ...ofPercent([percent, percent], context)!, target } : null
}

/** Seconds per 100 m slower than critical swim speed. */
export function ofSwimOffset(sec: number): Intensity {
  return figure(ZONES.find((zone) => Math.round(sec) >= SWIM_ZONES[zone][0]) ?? 5)
}

/** A race's pace. That of the goal race follows the target time. */
export function ofRace(metres: number, context: Context): Intensity {
  const pace = context.profile.thresholdPaceSecPerKm ?? DEFAULT_PACES.thresholdPaceSecPerKm
  const raceSec = riegel({ distanceM: 3_600_000 / pace, timeSec: 3600 }, metres)
  const percent = (pace * metres) / raceSec / 10
  const zone = metres <= 6000 ? 5 : metres < 25_000 ? 4 : 3
  const isGoal = Math.abs(metres / RUN_METRES[context.race as RunDistance] - 1) < 0.01
  const how = isGoal ? { goalPace: true as const } : { percent: around([percent, percent], 1.5) }
  return { exactness: EXACTNESS.name, zone, ...how }
}

/** The zone of "race pace". A runner's goal says nothing of a ride or a swim. */
export function raceZone(race: Distance, sport: Sport): Zone {
  return sport === 'run' || isTriathlon(race) ? RACE_ZONES[race] : 4
}
