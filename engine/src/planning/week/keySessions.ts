import type { Role, Sport } from '../../records'
import { minutesRange } from '../../workout'

import { isHard } from '../limits'
import { hasHardDayFor } from '../spacing'
import type { Brief } from './brief'
import { isLongCourse } from './budget'
import type { Budget } from './budget'
import { candidatesFor } from './candidates'
import { bestOf } from './days'
import type { PlanDay } from './days'
import { hardWishes, placeHard } from './hard'
import { isWellSpaced } from './place'
import { roomOn, slotsOn } from './slots'
import type { Slot } from './slots'
import { isTestDue } from './tests'

/** How well each weekday, Monday first, suits the job when the minutes are equal. */
const SUITS = {
  longRun: [0, 1, 2, 3, 1, 5, 6],
  longRide: [0, 1, 2, 1, 3, 6, 5],
}
const SHORTEST_LONG = 30

function placeLong(
  brief: Brief,
  slots: Slot[],
  sport: Sport,
  minutes: number,
  suits: number[],
): Slot | undefined {
  const strain = { sport, isHard: false, isLong: true }
  const days = brief.days.filter(
    (day) => day.allowsLong && roomOn(slots, day) >= SHORTEST_LONG && isWellSpaced(brief, slots, day, strain),
  )
  // Scored against a full-grown session, so that it keeps its day all season.
  const day = bestOf(days, (each) => {
    const shared = slotsOn(slots, each).length * 200
    return Math.min(roomOn(slots, each), sport === 'run' ? 150 : 300) + (suits[each.weekday] ?? 0) - shared
  })
  if (!day || minutes < SHORTEST_LONG) return undefined
  const length = Math.min(minutes, roomOn(slots, day))
  const slot: Slot = {
    day,
    job: 'long',
    sport,
    roles: ['long'],
    mayBeHard: false,
    minutes: length,
    most: length,
  }
  slots.push(slot)
  return slot
}

/** Gives a long session a structured template of about its length, where one fits. */
function sharpen(
  brief: Brief,
  slots: Slot[],
  slot: Slot,
  roles: Role[],
  hardDays: number,
  keep = 0.8,
): boolean {
  const { profile } = brief.state
  const others = slots.filter((other) => other !== slot)
  const canBeHard =
    slot.day.allowsHard &&
    hasHardDayFor(hardDaysOf(others), slot.day, hardDays) &&
    isWellSpaced(brief, others, slot.day, { sport: slot.sport, isHard: true, isLong: true })
  const fitting = candidatesFor(brief, {
    sport: slot.sport,
    roles,
    room: slot.minutes,
    mayBeHard: canBeHard,
  }).filter(
    ({ template }) =>
      template.family !== `${slot.sport}-long` &&
      // A fast finish is zone 3, for which a polarized week has no share.
      (template.role !== 'long' || brief.intensity.mid > 0) &&
      minutesRange(template, profile).most >= slot.minutes * keep,
  )
  const template = bestOf(fitting, ({ cost }) => -cost)?.template
  if (template) Object.assign(slot, { template, mayBeHard: isHard(template, profile) })
  return template !== undefined
}

export function hardDaysOf(slots: Slot[]): Set<PlanDay> {
  return new Set(slots.filter(({ mayBeHard }) => mayBeHard).map(({ day }) => day))
}

function layOut(brief: Brief, budget: Budget): Slot[] {
  const slots: Slot[] = []
  const ride = placeLong(brief, slots, 'bike', budget.longRide, SUITS.longRide)
  const run = placeLong(brief, slots, 'run', budget.longRun, SUITS.longRun)
  const isSpecific = (brief.phase === 'build' || brief.phase === 'peak') && !brief.isDeload
  const hardDays =
    brief.share < 0.7
      ? Math.min(brief.hardDays, ride || (brief.phase === 'race' && budget.bike > 0) ? 2 : 1)
      : brief.hardDays

  if (isSpecific && isLongCourse(brief) && hardDays > 1) {
    if (ride)
      sharpen(
        brief,
        slots,
        ride,
        brief.weeksSince.get('bike:brick') === 1 ? ['goalPace', 'brick'] : ['brick', 'goalPace'],
        hardDays,
      )
    else if (run && !brief.running.isEasyOnly && brief.weeksSince.get('run-long') === 1)
      sharpen(brief, slots, run, brief.isGoalPaceDue ? ['goalPace', 'long'] : ['long'], hardDays)
  }

  const isRehearsed = (sport: Sport): boolean =>
    slots.some((slot) => slot.sport === sport && slot.template?.role === 'goalPace')
  const isRunFirst =
    (brief.weeksSince.get('run:goalPace') ?? 99) > (brief.weeksSince.get('bike:goalPace') ?? 99)
  const isBrickWeek = ride?.template?.role === 'brick' && !brief.running.isEasyOnly
  const sports: Sport[] =
    budget.bike === 0 || isBrickWeek ? ['run'] : isRunFirst ? ['run', 'bike'] : ['bike', 'run']
  const rehearsed = sports.filter((sport) => sport !== 'run' || !brief.running.isEasyOnly)
  const due = brief.isGoalPaceDue
    ? rehearsed.slice(0, brief.phase === 'build' ? 1 : 2).filter((sport) => !isRehearsed(sport))
    : []
  const wishes = hardWishes(brief, slots, budget, due).slice(
    0,
    Math.max(0, hardDays - hardDaysOf(slots).size),
  )
  const placed = placeHard(brief, slots, wishes).slots

  // With too few days for a hard one of its own, goal pace goes into a long session.
  const hasGoalPace = placed.some(({ job, template }) => job === 'goalPace' || template?.role === 'goalPace')
  const host = ride ?? run
  if (due.length > 0 && !hasGoalPace && brief.weeksSince.get('goalPace') !== 1 && host && !host.mayBeHard)
    sharpen(brief, placed, host, ['goalPace'], hardDays, 0)
  return placed
}

/** The long sessions and the hard ones, which the rest of the week is built around. */
export function keySessions(brief: Brief, budget: Budget): Slot[] {
  const hasRunTest = (slots: Slot[]): boolean =>
    slots.some(({ job, sport }) => job === 'test' && sport === 'run')
  const usual = layOut(brief, budget)
  if (brief.state.profile.thresholdPaceSecPerKm !== null || !isTestDue(brief, 'run') || hasRunTest(usual))
    return usual
  // Where only the long run's day holds a first test, the test takes its place for a week.
  const tested = layOut(brief, { ...budget, longRun: 0 })
  return hasRunTest(tested) ? tested : usual
}
