import type { Pool, Units } from '../records'

export const METRES_PER_MILE = 1609.344
export const METRES_PER_YARD = 0.9144
export const METRES_PER_FOOT = 0.3048
export const KG_PER_POUND = 0.45359237

/** Metres in the athlete's kilometre or mile. */
export function unitMetres(units: Units): number {
  return units === 'imperial' ? METRES_PER_MILE : 1000
}

export function unitName(units: Units): 'mi' | 'km' {
  return units === 'imperial' ? 'mi' : 'km'
}

/** Metres in a pool's own unit. */
export const poolUnitMetres = (pool: Pool): number => (pool === '25yd' ? METRES_PER_YARD : 1)

export const poolUnitName = (pool: Pool): 'yd' | 'm' => (pool === '25yd' ? 'yd' : 'm')

/** One length, in the pool's own unit. */
export const poolLength = (pool: Pool): number => (pool === '50m' ? 50 : 25)

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** "3:45:00" or "22:30". Rounds first, so 359.6 s reads 6:00. */
export function formatTime(sec: number): string {
  const whole = Math.round(sec)
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60]
  const seconds = String(whole % 60).padStart(2, '0')
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`
}

/** "45 min", "2 h" or "1 h 30 min". */
export function formatMinutes(minutes: number): string {
  const whole = Math.round(minutes)
  if (whole < 60) return `${whole} min`
  return `${Math.floor(whole / 60)} h${whole % 60 ? ` ${whole % 60} min` : ''}`
}

/** "5:00/km" or "8:03/mi". */
export function formatPace(secPerKm: number, units: Units): string {
  return `${formatTime((secPerKm * unitMetres(units)) / 1000)}/${unitName(units)}`
}

/** "1:50/100 m", or per 100 yd in a yard pool. */
export function formatSwimPace(secPer100m: number, pool: Pool): string {
  return `${formatTime(secPer100m * poolUnitMetres(pool))}/100 ${poolUnitName(pool)}`
}

/** "21.1 km" or "13.1 mi". */
export function formatDistance(metres: number, units: Units): string {
  return `${Number((metres / unitMetres(units)).toFixed(1))} ${unitName(units)}`
}

/** Feet come in fives, so that a figure stored as whole metres reads as it was typed. */
export function formatElevation(metres: number, units: Units): string {
  return units === 'imperial'
    ? `${Math.round(metres / METRES_PER_FOOT / 5) * 5} ft`
    : `${Math.round(metres)} m`
}

/** "28 °C" or "82 °F". */
export function formatTemperature(celsius: number, units: Units): string {
  return units === 'imperial' ? `${Math.round(celsius * 1.8 + 32)} °F` : `${Math.round(celsius)} °C`
}

/** "2.5%" for 0.025. */
export function formatPercent(share: number): string {
  return `${Number((100 * share).toFixed(1))}%`
}

/** The size of a difference in time: "45 s", "2 min 10 s", or from five minutes "12 min" and "1 h 5 min". */
export function formatGap(sec: number): string {
  const whole = Math.round(Math.abs(sec))
  if (whole < 60) return `${whole} s`
  return whole < 300 && whole % 60
    ? `${Math.floor(whole / 60)} min ${whole % 60} s`
    : formatMinutes(whole / 60)
}

/** A swim's true metres in the pool's own unit, to the nearest 50: "1,900 m" or "2,100 yd". */
export function formatSwimDistance(metres: number, pool: Pool): string {
  const length = Math.round(metres / poolUnitMetres(pool) / 50) * 50
  return `${`${length}`.replace(/\B(?=\d{3}$)/, ',')} ${poolUnitName(pool)}`
}

/** "a, b and c" */
export function listOf(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`
}
