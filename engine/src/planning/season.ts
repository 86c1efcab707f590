import { mondayOf, weekdayIndex, weeksBetween } from '../calendar'
import { RECOVERY_DAYS, TAPER_SHARES } from '../race'
import type { Day, Distance, OnboardedState, Phase } from '../records'

export const DELOAD_SHARE = 0.6
const WAVE_WEEKS = 3
export const OFFSEASON_OUTLINE_WEEKS = 9
/** Base and build end after these shares of the weeks before the taper. */
const BASE_ENDS = 0.45
const BUILD_ENDS = 0.8
const OFFSEASON_PROGRESS = 0.3

/** A week's place in the season, which follows from the goal and the calendar alone. */
export interface WeekShape {
  weekStart: Day
  /** Weeks since the goal began. */
  index: number
  phase: Phase
  /** Weeks since the phase began. */
  phaseIndex: number
  isDeload: boolean
  /** The week's size against a normal week's. Zero once the goal is over. */
  share: number
  /** From 0 at the start to 1 when the longest sessions are due. */
  progress: number
}

function recoveryShare(distance: Distance): number {
  return RECOVERY_DAYS[distance].rest > 2 ? 0.3 : 0.5
}

function raceWeekShare(distance: Distance, raceDate: Day): number {
  const before = weekdayIndex(raceDate)
  const after = Math.max(0, 6 - before - RECOVERY_DAYS[distance].rest)
  const taper = TAPER_SHARES[distance].at(-1) ?? 0
  return taper * Math.min(1, before / 5) + (recoveryShare(distance) * after) / 7
}

export function weekShape(state: OnboardedState, weekStart: Day): WeekShape {
  const { goal, profile, progress } = state
  const index = weeksBetween(goal.startedOn, weekStart)
  const plain: WeekShape = {
    weekStart,
    index,
    phase: 'base',
    phaseIndex: index,
    isDeload: false,
    share: 1,
    progress: 1,
  }
  const toRace = goal.raceDate === null ? Infinity : weeksBetween(weekStart, goal.raceDate)

  if (goal.raceDate !== null && toRace <= 0) {
    if (toRace === 0) return { ...plain, phase: 'race', share: raceWeekShare(goal.distance, goal.raceDate) }
    return { ...plain, phase: 'recovery', share: toRace === -1 ? recoveryShare(goal.distance) : 0 }
  }
  if (progress.lastRace && weeksBetween(progress.lastRace.date, weekStart) <= 1) {
    return { ...plain, phase: 'recovery', share: recoveryShare(progress.lastRace.distance) }
  }
  if (goal.raceDate === null) {
    const isDeload = index % WAVE_WEEKS === WAVE_WEEKS - 1
    return {
      ...plain,
      phase: 'offseason',
      isDeload,
      share: isDeload ? DELOAD_SHARE : 1,
      progress: OFFSEASON_PROGRESS,
    }
  }

  // A race on Monday to Wednesday leaves no room in its own week, so the taper ends a week sooner.
  const taper = TAPER_SHARES[goal.distance]
  const taperWeeks = taper.length - (weekdayIndex(goal.raceDate) <= 2 ? 0 : 1)
  if (toRace <= taperWeeks) {
    const phaseIndex = taperWeeks - toRace
    return { ...plain, phase: 'taper', phaseIndex, share: taper[phaseIndex] ?? DELOAD_SHARE }
  }

  const weeks = index + toRace - taperWeeks
  const starts = { base: 0, build: Math.round(weeks * BASE_ENDS), peak: Math.round(weeks * BUILD_ENDS) }
  const phase = index >= starts.peak ? 'peak' : index >= starts.build ? 'build' : 'base'
  const isDeload = (index + 1) % profile.deloadEvery === 0
  return {
    ...plain,
    phase,
    phaseIndex: index - starts[phase],
    isDeload,
    share: isDeload ? DELOAD_SHARE : 1,
    progress: Math.min(1, (index + 1) / Math.max(1, weeks - 2)),
  }
}

export function isNormalWeek({ phase, isDeload }: Pick<WeekShape, 'phase' | 'isDeload'>): boolean {
  return !isDeload && phase !== 'taper' && phase !== 'race' && phase !== 'recovery'
}

/** Whether the race and its recovery week are over. */
export function isGoalOver({ goal }: OnboardedState, today: Day): boolean {
  return goal.raceDate !== null && weeksBetween(goal.raceDate, mondayOf(today)) > 1
}
