import { ZONE_TALK } from '../library'
import { isEndurance } from '../records'
import type { Pool, Profile, SingleStep, Sport, Step, Target } from '../records'
import {
  formatDistance,
  formatMinutes,
  formatPace,
  formatSwimPace,
  METRES_PER_MILE,
  poolLength,
  poolUnitMetres,
  poolUnitName,
  unitMetres,
  unitName,
} from '../units'
import { kindOf } from './anatomy'
import { writtenDistance } from './pool'

export type Display = Pick<Profile, 'units' | 'pool'>

/** Runners everywhere count track repetitions in metres. */
const LONGEST_TRACK_REP_M = 2000

/** A shorter effort is over before breathing has caught up with it. */
const SHORTEST_TALK_SEC = 30

/** A pool distance in true metres. Swims keep their round numbers in a yard pool: a 100 is 100 yd. */
export function poolMetres(distance: number, pool: Pool): number {
  return distance * poolUnitMetres(pool)
}

export function poolLengthM(pool: Pool): number {
  return poolMetres(poolLength(pool), pool)
}

/** "400 yd (16 lengths)" */
function formatPoolDistance(distance: number, pool: Pool): string {
  const lengths = distance / poolLength(pool)
  const count = `${Math.floor(lengths) || ''}${lengths % 1 ? '½' : ''}`
  return `${distance} ${poolUnitName(pool)} (${count} ${lengths > 1 ? 'lengths' : 'length'})`
}

/** The distance of a set or a whole swim in a pool. Null for anything else. */
export function formatPoolTotal(steps: Step[], sport: Sport, pool: Pool): string | null {
  const distance = sport === 'swim' ? writtenDistance(steps) : 0
  return distance > 0 ? formatPoolDistance(distance, pool) : null
}

/** The parts of a session that it has, in order. */
export function sectionsOf(steps: Step[]): { name: string; steps: Step[] }[] {
  const mainEnd = steps.findLastIndex((step) => kindOf(step) !== 'cooldown') + 1
  const mainStart = steps.slice(0, mainEnd).findLastIndex((step) => kindOf(step) === 'warmup') + 1
  return [
    { name: 'Warm-up', steps: steps.slice(0, mainStart) },
    { name: 'Main set', steps: steps.slice(mainStart, mainEnd) },
    { name: 'Cool-down', steps: steps.slice(mainEnd) },
  ].filter((section) => section.steps.length > 0)
}

function formatSeconds(sec: number): string {
  if (sec % 60 === 0 || sec > 3600) return formatMinutes(sec / 60)
  return sec < 120 ? `${sec} s` : `${Math.floor(sec / 60)} min ${sec % 60} s`
}

/** "10 min", "45 s", "800 m", "2 miles", "100 yd (4 lengths)" or "8 reps". */
export function formatStepAmount(step: SingleStep, sport: Sport, { units, pool }: Display): string {
  if (step.sec !== undefined) return formatSeconds(step.sec)
  if (step.m === undefined) return `${step.reps} ${step.reps === 1 ? 'rep' : 'reps'}`
  if ((step.sport ?? sport) === 'swim') return formatPoolDistance(step.m, pool)
  const miles = Math.round(step.m / METRES_PER_MILE)
  if (Math.round(miles * METRES_PER_MILE) === step.m) return `${miles} ${miles === 1 ? 'mile' : 'miles'}`
  if (step.m <= LONGEST_TRACK_REP_M) return `${step.m} m`
  // A typed 2.25 km or 3.75 miles keeps its second decimal.
  const typed = Math.round((20 * step.m) / unitMetres(units)) / 20
  return Math.round(typed * unitMetres(units)) === step.m
    ? `${typed} ${unitName(units)}`
    : formatDistance(step.m, units)
}

/** The same without a pool's count of lengths. */
export function formatShortAmount(step: SingleStep, sport: Sport, display: Display): string {
  return formatStepAmount(step, sport, display).replace(/ \(.*/, '')
}

/** "5:00–5:30/km", "180–200 W", "1:50–1:55/100 m" or "Effort 3–4 of 10". */
export function formatTarget({ type, low, high }: Target, { units, pool }: Display): string {
  if (type === 'rpe') return `Effort ${low}–${high} of 10`
  if (type === 'power') return `${Math.round(low)}–${Math.round(high)} W`
  const pace = (value: number) => (type === 'pace' ? formatPace(value, units) : formatSwimPace(value, pool))
  return `${pace(low).split('/')[0]}–${pace(high)}`
}

/** A step's range, with a talk cue where it goes by effort. Null for a rest or a stretch, which need none. */
export function formatStepTarget(step: SingleStep, sport: Sport, display: Display): string | null {
  if (!step.target || step.kind === 'rest' || sport === 'mobility') return null
  const range = formatTarget(step.target, display)
  const hasCue =
    step.target.type === 'rpe' && isEndurance(sport) && (step.sec ?? Infinity) >= SHORTEST_TALK_SEC
  return hasCue ? `${range}. ${ZONE_TALK[step.zone]}` : range
}

/** "140–148 bpm", where the step has such a range. */
export function formatStepHeartRate({ heartRate }: SingleStep): string | null {
  return heartRate ? `${heartRate.low}–${heartRate.high} bpm` : null
}
