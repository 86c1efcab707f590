import { addDays, daysBetween, mondayOf } from '../../calendar'
import { FAMILIES } from '../../library'
import type { Day, OnboardedState } from '../../records'
import { isNovice, isUnproven, startsWithRunWalk } from '../experience'
import { isRunning } from '../history'
import type { Trained } from '../history'
import type { Levels } from '../levels'
import { NOVICE_RUN_MINUTES } from '../limits'
import { GROWTH } from '../volume'

/** What the athlete's legs are ready for. */
export interface Running {
  /** The most for the week, while a new runner builds up. */
  weekLimit: number | null
  /** The most for one run. */
  runLimit: number
  isRunWalk: boolean
  /** A beginner runs nothing hard before they can run half an hour without a break, nor does anyone after a lay-off. */
  isEasyOnly: boolean
  /** The longest run with no walk breaks, in minutes. */
  unbroken: number
}

const LOOK_BACK_DAYS = 30
const SHORTEST_LIMIT = 30
const RUN_WALK_LIMIT = 45
/** After a month with no running at all. */
const RESTART_MINUTES = 45
const FIRST_LONG_RUN = { share: 0.3, most: 100, mostForNovice: 40 }
/** About this much of a run-walk is running. */
const RUN_WALK_SHARE = 0.65
const READY_FOR_PACE_MINUTES = 30
const LAY_OFF_DAYS = { novice: 7, other: 14 }
/** Of the longest run before it. */
const SHARE_AFTER_LAY_OFF = 0.8

const isRunWalked = ({ template }: Trained): boolean =>
  template?.role === 'intro' || template?.role === 'comeback'
const longest = (runs: Trained[]): number =>
  Math.max(0, ...runs.map((run) => run.minutes * (isRunWalked(run) ? RUN_WALK_SHARE : 1)))

/** A novice's limit outlasts the label: running grows by a tenth a week until it has caught up with the hours. */
function weekLimitOf(state: OnboardedState, runs: Trained[], weekStart: Day): number | null {
  const before = state.weeks.findLast((week) => week.weekStart < weekStart)
  const wasLimited = before?.runLimitMinutes != null && before.runLimitMinutes < before.normalMinutes
  if (!wasLimited && !isNovice(state, weekStart)) return null
  const byWeek = new Map<Day, number>()
  for (const { date, minutes } of runs)
    byWeek.set(mondayOf(date), (byWeek.get(mondayOf(date)) ?? 0) + minutes)
  return Math.floor(Math.max(NOVICE_RUN_MINUTES, Math.max(0, ...byWeek.values()) * GROWTH))
}

/** The week in which a return to training ends, or one that follows a spell with no running. */
function isAfterLayOff(state: OnboardedState, runs: Trained[], weekStart: Day): boolean {
  const since = addDays(weekStart, isNovice(state, weekStart) ? -LAY_OFF_DAYS.novice : -LAY_OFF_DAYS.other)
  const isReturning = state.episodes.some(
    ({ start, recoveredOn }) => start < weekStart && (recoveredOn === null || recoveredOn >= weekStart),
  )
  if (isReturning) return true
  const wasPlanned = state.sessions.some(
    ({ date, sport }) => sport === 'run' && date >= since && date < weekStart,
  )
  return (
    wasPlanned && (state.progress.startedOn ?? weekStart) <= since && runs.every(({ date }) => date < since)
  )
}

export function runningFor(
  state: OnboardedState,
  history: Trained[],
  levels: Levels,
  weekStart: Day,
  normalMinutes: number,
): Running {
  const { longestRunMin } = state.profile
  const runs = history.filter(
    (trained) => isRunning(trained) && trained.date < weekStart && !trained.session?.isRace,
  )
  const recent = runs.filter(({ date }) => date >= addDays(weekStart, 7 - LOOK_BACK_DAYS))
  const unbroken = Math.max(longestRunMin ?? 0, longest(runs.filter((run) => !isRunWalked(run))))

  const lastStep = FAMILIES.get('run-intro')?.length ?? 0
  const hasGraduated =
    levels['run-intro']?.level === lastStep &&
    daysBetween(levels['run-intro'].changedOn, weekStart) > 14 &&
    runs.some(({ template }) => template?.family === 'run-intro' && template.level === lastStep)
  const isRunWalk = startsWithRunWalk(state) && unbroken < 20 && !hasGraduated

  const most = isNovice(state, weekStart) ? FIRST_LONG_RUN.mostForNovice : FIRST_LONG_RUN.most
  const guess = Math.min(most, normalMinutes * FIRST_LONG_RUN.share)
  const isNew = daysBetween(state.progress.startedOn ?? weekStart, weekStart) < LOOK_BACK_DAYS - 7
  const stated = isNew && longestRunMin !== null ? longestRunMin * GROWTH : guess
  const floor = isNew ? stated : recent.length === 0 ? Math.min(guess, RESTART_MINUTES) : 0
  const isEasingBack = isAfterLayOff(state, runs, weekStart)
  const growth = isEasingBack ? SHARE_AFTER_LAY_OFF : GROWTH
  const runLimit = isRunWalk
    ? RUN_WALK_LIMIT
    : Math.floor(Math.max(SHORTEST_LIMIT, floor, longest(recent) * growth))
  return {
    weekLimit: weekLimitOf(state, runs, weekStart),
    runLimit,
    isRunWalk,
    unbroken,
    isEasyOnly: (isUnproven(state) && unbroken < READY_FOR_PACE_MINUTES) || isEasingBack,
  }
}
