import type { Sport, Target, Zone } from '../records'
import type { Paces } from './paces'

export type Band = readonly [low: number, high: number]

export const middle = ([low, high]: Band): number => (low + high) / 2

export const ZONES: readonly Zone[] = [1, 2, 3, 4, 5]

export const ZONE_NAMES: Record<Zone, string> = {
  1: 'Recovery',
  2: 'Easy',
  3: 'Steady',
  4: 'Threshold',
  5: 'Hard',
}

/** Percent of threshold speed, the speed of a one-hour race. */
export const RUN_ZONES: Record<Zone, Band> = {
  1: [65, 77],
  2: [78, 87],
  3: [88, 94],
  4: [95, 102],
  5: [103, 115],
}

/** About mile race pace, at which repetitions of 400 m or less are run. By Riegel, 110 suits an 11-minute mile and 115 a 5-minute one. */
export const MILE_PACE: Band = [110, 115]

/** Percent of FTP (Coggan's levels). Zone 1 has no true floor; 40 makes it a range. */
export const BIKE_ZONES: Record<Zone, Band> = {
  1: [40, 55],
  2: [56, 75],
  3: [76, 90],
  4: [91, 105],
  5: [106, 120],
}

/** Seconds per 100 m added to critical swim speed. Zone 1 has no true ceiling; 25 makes it a range. */
export const SWIM_ZONES: Record<Zone, Band> = { 1: [15, 25], 2: [8, 14], 3: [3, 7], 4: [-2, 2], 5: [-8, -3] }

/** Felt effort out of ten. */
export const ZONE_RPE: Record<Zone, Band> = { 1: [1, 2], 2: [3, 4], 3: [5, 6], 4: [7, 8], 5: [9, 10] }

export const ZONE_TALK: Record<Zone, string> = {
  1: 'Talking is effortless',
  2: 'You can hold a conversation',
  3: 'You can speak in short sentences',
  4: 'You can say a few words',
  5: 'Too hard to talk',
}

/** The athlete's range for a zone, or for a narrower `percent` band. Felt effort where the threshold is unknown. */
export function zoneTarget(sport: Sport, zone: Zone, paces: Paces, percent?: Band): Target {
  const { thresholdPaceSecPerKm: pace, ftpW, cssSecPer100m: css } = paces
  if (sport === 'run' && pace !== null) {
    const [slow, fast] = percent ?? RUN_ZONES[zone]
    return { type: 'pace', low: Math.ceil((pace * 100) / fast), high: Math.floor((pace * 100) / slow) }
  }
  if (sport === 'bike' && ftpW !== null) {
    const [low, high] = percent ?? BIKE_ZONES[zone]
    return { type: 'power', low: Math.ceil((ftpW * low) / 100), high: Math.floor((ftpW * high) / 100) }
  }
  if (sport === 'swim' && css !== null) {
    return { type: 'swimPace', low: css + SWIM_ZONES[zone][0], high: css + SWIM_ZONES[zone][1] }
  }
  return effortTarget(zone)
}

export function effortTarget(zone: Zone): Target {
  return { type: 'rpe', low: ZONE_RPE[zone][0], high: ZONE_RPE[zone][1] }
}
