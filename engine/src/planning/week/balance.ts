import { minutesRange } from '../../workout'

import { longRunShare } from '../limits'
import { trim } from '../trim'
import type { Brief } from './brief'
import type { Budget } from './budget'
import type { PlanDay } from './days'
import { addFiller, fillUp, grow } from './fill'
import { downToFive, isLongRun, isRun, JOBS, minutesOf, roomOn, slotsOn } from './slots'
import type { Slot } from './slots'

const DOUBLES_FROM_MINUTES = 480
const LONGEST_HARD_RUN = 90

const isLong = (slot: Slot): boolean => slot.job === 'long'
const importance = (slot: Slot): number =>
  (slot.day.isFirst ? JOBS.indexOf('easy') : 0) - JOBS.indexOf(slot.job)

function holdLongRunShare(brief: Brief, slots: Slot[]): void {
  const runs = slots.filter(isRun)
  const long = runs.find(isLongRun)
  const share = longRunShare(brief.state.goal.distance, runs.length)
  if (!long?.template || share === 1) return
  const most = Math.floor(((minutesOf(runs) - long.minutes) * share) / (1 - share))
  const { least } = minutesRange(long.template, brief.state.profile)
  long.most = long.minutes = long.minutes <= most ? long.minutes : Math.max(least, downToFive(most))
}

/** Running comes before a walk: a short run on a free day, and then more easy minutes around the hard work. */
function runMore(brief: Brief, slots: Slot[]): void {
  const { runLimit, weekLimit } = brief.running
  const longest = slots.find(isLongRun)?.minutes
  if (weekLimit !== null || longest === undefined) return
  const free = brief.days.filter((day) => !slotsOn(slots, day).some(isRun))
  // A fourth run would lower the share of the week that the long run may take.
  if (slots.filter(isRun).length >= 4)
    addFiller(brief, slots, free, 'run', 'recovery', Math.min(45, runLimit))
  for (const slot of slots) {
    if (!isRun(slot) || !slot.template || (slot.job !== 'hard' && slot.job !== 'goalPace')) continue
    const { most } = minutesRange(slot.template, brief.state.profile)
    slot.most = Math.max(slot.most, Math.min(most, longest, LONGEST_HARD_RUN))
  }
  grow(brief, slots, slots.filter(isRun), Infinity)
}

/** Sets every session's length so that the week has its size, each sport its share and each day its limit. */
export function balance(brief: Brief, chosen: Slot[], days: PlanDay[], budget: Budget): Slot[] {
  const { profile } = brief.state
  const { weekLimit, runLimit, isRunWalk } = brief.running
  const mostRunning = weekLimit === null ? Infinity : budget.run
  const runs = trim(chosen.filter(isRun), mostRunning, profile, importance, isLong)
  let slots = trim(
    chosen.filter((slot) => !isRun(slot) || runs.includes(slot)),
    brief.minutes,
    profile,
    importance,
    isLong,
  )
  slots = slots.filter(({ after }) => !after || slots.includes(after))

  const long = slots.find(isLongRun)
  for (const slot of slots) {
    if (isRun(slot) && long && slot !== long)
      slot.most = Math.min(
        slot.most,
        Math.max(slot.minutes, long.minutes * (profile.sport === 'tri' ? 0.75 : 1)),
      )
  }
  for (const sport of ['swim', 'bike'] as const)
    grow(
      brief,
      slots,
      slots.filter((slot) => slot.sport === sport),
      budget[sport] + 2,
    )
  const growRuns = (minutes: number): void =>
    grow(brief, slots, slots.filter(isRun), Math.min(mostRunning, minutes))
  growRuns(budget.run + 2)
  if (profile.sport === 'run') {
    growRuns(Infinity)
    const runsTwice = weekLimit === null && brief.minutes >= DOUBLES_FROM_MINUTES
    while (
      runsTwice &&
      brief.minutes - minutesOf(slots) >= 25 &&
      addFiller(brief, slots, days, 'run', 'recovery', Math.min(45, runLimit))
    )
      growRuns(Infinity)
    runMore(brief, slots)
  }
  holdLongRunShare(brief, slots)
  if (profile.sport === 'tri')
    grow(
      brief,
      slots,
      slots.filter(({ sport }) => sport === 'bike' || sport === 'swim'),
      Infinity,
    )
  growRuns(Infinity)
  // A new runner's limit grows from what was run, so it is filled to the minute.
  if (weekLimit !== null && !isRunWalk && mostRunning < 150)
    grow(brief, slots, slots.filter(isRun), Math.floor(mostRunning), 1)
  fillUp(brief, slots, days)
  // The last odd minutes go to one easy session, so that the week has its size exactly.
  for (const slot of slots.filter((each) => each.job !== 'long' && each.sport !== 'strength').reverse()) {
    const runningLeft = isRun(slot) ? Math.floor(mostRunning) - minutesOf(slots.filter(isRun)) : Infinity
    const extra = Math.min(
      brief.minutes - minutesOf(slots),
      slot.most - slot.minutes,
      roomOn(slots, slot.day),
      runningLeft,
    )
    slot.minutes += Math.max(0, Math.floor(extra))
  }
  return slots
}
