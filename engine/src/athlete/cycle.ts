import { addDays, daysBetween } from '../calendar'
import type { Day, Profile } from '../records'

export const CYCLE_PHASE_NAMES = {
  menstrual: 'Menstrual phase',
  follicular: 'Follicular phase',
  ovulation: 'Around ovulation',
  luteal: 'Luteal phase',
  premenstrual: 'Premenstrual phase',
} as const
export type CyclePhase = keyof typeof CYCLE_PHASE_NAMES

export const PREMENSTRUAL_SCALE = 0.85
const PREMENSTRUAL_DAYS = 5
const PERIOD_DAYS = 5
/** Cycles differ mostly before ovulation, so it is counted back from the next period. */
const LUTEAL_DAYS = 14

export interface CycleDay {
  phase: CyclePhase
  /** 1 on the first day of a period. */
  dayOfCycle: number
  nextPeriod: Day
}

function phaseOf(dayOfCycle: number, length: number): CyclePhase {
  const ovulation = length - LUTEAL_DAYS
  if (dayOfCycle <= PERIOD_DAYS) return 'menstrual'
  if (dayOfCycle > length - PREMENSTRUAL_DAYS) return 'premenstrual'
  if (Math.abs(dayOfCycle - ovulation) <= 1) return 'ovulation'
  return dayOfCycle < ovulation ? 'follicular' : 'luteal'
}

/** A calendar estimate that repeats the stated cycle. Null when tracking is off, and before the stated period. */
export function cycleOn({ cycleTracking, lastPeriodStart, cycleLength }: Profile, day: Day): CycleDay | null {
  if (!cycleTracking || lastPeriodStart === null || cycleLength === null || day < lastPeriodStart) return null
  const elapsed = daysBetween(lastPeriodStart, day) % cycleLength
  const dayOfCycle = elapsed + 1
  return {
    phase: phaseOf(dayOfCycle, cycleLength),
    dayOfCycle,
    nextPeriod: addDays(day, cycleLength - elapsed),
  }
}

export function isEasedForCycle(profile: Profile, day: Day): boolean {
  return profile.reducePremenstrual && cycleOn(profile, day)?.phase === 'premenstrual'
}
