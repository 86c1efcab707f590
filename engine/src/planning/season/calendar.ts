import { addDays, mondayOf, weekdayIndex, weeksBetween } from '../../calendar'
import { RECOVERY_DAYS, TAPER_SHARES } from '../../race'
import type { Day, Distance, OnboardedState, Phase } from '../../records'

export const DELOAD_SHARE = 0.6
const WAVE_WEEKS = 3
const OFFSEASON_WEEKS_SHOWN = 9
/** Base and build end after these shares of the weeks before the taper. */
const BASE_ENDS = 0.45
const BUILD_ENDS = 0.8

/** A week's place in the season. */
export interface WeekShape {
  weekStart: Day
  phase: Phase
  /** Weeks since the phase began. */
  phaseIndex: number
  isDeload: boolean
  /** The week's size against a normal week's. Zero once the goal is over. */
  share: number
  /** Normal weeks since the last deload. A block is the weeks between two deloads. */
  blockIndex: number
  /** From 0 as the build begins to 1 in the last week before the taper. */
  progress: number
}

export function isNormalWeek({ phase, isDeload }: Pick<WeekShape, 'phase' | 'isDeload'>): boolean {
  return !isDeload && phase !== 'taper' && phase !== 'race' && phase !== 'recovery'
}

/** Whether the race and its recovery week are over. */
export function isGoalOver({ goal }: OnboardedState, today: Day): boolean {
  return goal.raceDate !== null && weeksBetween(goal.raceDate, today) > 1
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

/**
 * The weeks from `monday` to the race's recovery, and at least two. `blockIndex` is that of the first, and
 * `isDeloadBegun` keeps it a deload whatever the rhythm now is.
 */
export function calendarFrom(
  { goal, profile, progress: { lastRace } }: OnboardedState,
  monday: Day,
  blockIndex: number,
  isDeloadBegun = false,
): WeekShape[] {
  const { raceDate, distance } = goal
  const recoveredOn = lastRace ? addDays(mondayOf(lastRace.date), 14) : ''
  const begin = recoveredOn > goal.startedOn ? recoveredOn : goal.startedOn
  const raceWeek = raceDate === null ? Infinity : weeksBetween(begin, raceDate)
  const taper = TAPER_SHARES[distance]
  // A race on Monday to Wednesday leaves no room in its own week, so the taper ends a week sooner.
  const weeks = raceWeek - taper.length + (raceDate !== null && weekdayIndex(raceDate) <= 2 ? 0 : 1)
  const starts = { base: 0, build: Math.round(weeks * BASE_ENDS), peak: Math.round(weeks * BUILD_ENDS) }
  const first = weeksBetween(begin, monday)
  const count = raceDate === null ? OFFSEASON_WEEKS_SHOWN : Math.max(2, raceWeek + 2 - first)

  const shapes: WeekShape[] = []
  for (let index = first; index < first + count; index++) {
    const weekStart = addDays(monday, (index - first) * 7)
    const shape: WeekShape = {
      weekStart,
      phase: 'recovery',
      phaseIndex: 0,
      isDeload: false,
      share: 1,
      blockIndex,
      progress: 1,
    }
    if (raceDate !== null && index === raceWeek) {
      shape.phase = 'race'
      shape.share = raceWeekShare(distance, raceDate)
    } else if (index > raceWeek) shape.share = index === raceWeek + 1 ? recoveryShare(distance) : 0
    else if (lastRace && weekStart <= lastRace.date) {
      shape.phase = 'race'
      shape.share = raceWeekShare(lastRace.distance, lastRace.date)
    } else if (lastRace && weekStart < recoveredOn) shape.share = recoveryShare(lastRace.distance)
    else if (index >= weeks) {
      shape.phase = 'taper'
      shape.phaseIndex = index - weeks
      shape.share = taper[index - weeks] ?? DELOAD_SHARE
    } else {
      const phase = index >= starts.peak ? 'peak' : index >= starts.build ? 'build' : 'base'
      const isOffseason = raceDate === null
      if (isOffseason) shape.blockIndex = Math.min(blockIndex, Math.max(0, index))
      shape.phase = isOffseason ? 'offseason' : phase
      shape.phaseIndex = index - starts[phase]
      shape.progress = isOffseason
        ? 0
        : Math.max(0, (index - starts.build) / Math.max(1, weeks - 1 - starts.build))
      shape.isDeload =
        shape.blockIndex + 1 >= (isOffseason ? WAVE_WEEKS : profile.deloadEvery) ||
        (isDeloadBegun && index === first)
      shape.share = shape.isDeload ? DELOAD_SHARE : 1
    }
    blockIndex = isNormalWeek(shape) ? shape.blockIndex + 1 : 0
    shapes.push(shape)
  }
  return shapes
}
