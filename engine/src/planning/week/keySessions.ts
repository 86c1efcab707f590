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
import { isWellSpaced } from './place'
import { clamp, roomOn, slotsOn, upToFive } from './slots'
import type { Job, Slot } from './slots'
import { canTestOn, isTestDue } from './tests'

/** How well each weekday, Monday first, suits the job when the minutes are equal. */
const SUITS = {
  longRun: [0, 1, 2, 3, 1, 5, 6],
  longRide: [0, 1, 2, 1, 3, 6, 5],
  hard: [1, 5, 3, 4, 2, 1, 0],
}
const SHORTEST_LONG = 30
const SHORTEST_HARD = 25

const TEST_MINUTES = 50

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
      template.family !== `${slot.sport}-long` && minutesRange(template, profile).most >= slot.minutes * keep,
  )
  const template = bestOf(fitting, ({ cost }) => -cost)?.template
  if (template) Object.assign(slot, { template, mayBeHard: isHard(template, profile) })
  return template !== undefined
}

export function hardDaysOf(slots: Slot[]): Set<PlanDay> {
  return new Set(slots.filter(({ mayBeHard }) => mayBeHard).map(({ day }) => day))
}

function canBeHardOn(brief: Brief, slots: Slot[], day: PlanDay, sport: Sport): boolean {
  const isFree = day.allowsHard && day.minutes >= SHORTEST_HARD && slots.every((slot) => slot.day !== day)
  return isFree && isWellSpaced(brief, slots, day, { sport, isHard: true, isLong: false })
}

interface HardWish {
  sport: Sport
  job: Job
  minutes: number
  most: number
}

const ROLES: Partial<Record<Job, Role[]>> = {
  goalPace: ['goalPace'],
  test: ['test'],
  hard: ['quality', 'express', 'travel'],
}

/** Tries every way to place the wishes, and keeps the one with the earliest wishes met on the roomiest days. */
function placeHard(
  brief: Brief,
  slots: Slot[],
  [wish, ...rest]: HardWish[],
): { slots: Slot[]; score: number } {
  if (!wish) return { slots, score: 0 }
  const options = brief.days.flatMap((day) => {
    if (!canBeHardOn(brief, slots, day, wish.sport) || (wish.job === 'test' && !canTestOn(brief, day)))
      return []
    const minutes = Math.min(wish.minutes, day.minutes)
    const { job, sport, most } = wish
    const slot = { day, job, sport, roles: ROLES[job] ?? [], mayBeHard: true, minutes, most }
    const placed = placeHard(brief, [...slots, slot], rest)
    const score = 100 * 2 ** rest.length + Math.min(day.minutes, 75) + (SUITS.hard[day.weekday] ?? 0)
    return [{ slots: placed.slots, score: placed.score + score }]
  })
  return bestOf([...options, placeHard(brief, slots, rest)], ({ score }) => score) ?? { slots, score: 0 }
}

function hardWishes(brief: Brief, budget: Budget, goalPaceSports: Sport[]): HardWish[] {
  const { running, state } = brief
  const order: ('run' | 'bike')[] =
    state.profile.sport === 'run' ? ['run', 'run'] : brief.index % 2 === 0 ? ['bike', 'run'] : ['run', 'bike']
  if (state.profile.sport === 'tri' && budget.bike >= 240) order.push('bike')
  const wishes = order.flatMap((sport, position): HardWish[] => {
    const left = sport === 'run' ? budget.run - budget.longRun : budget.bike - budget.longRide
    const isFirst = order.indexOf(sport) === position
    // Of three runs, one is long and one stays easy.
    const hasRoom = isFirst || (left >= 120 && !(sport === 'run' && budget.hasFewRuns))
    if ((sport === 'run' && running.isEasyOnly) || !hasRoom) return []
    const most = sport === 'run' ? Math.min(85, running.runLimit) : 100
    const part = state.profile.sport === 'tri' ? 0.4 : budget.hasFewRuns ? 0.5 : 0.25
    const minutes = Math.min(most, upToFive(clamp(left * part, 35, most)))
    const isGoalPace = isFirst && goalPaceSports.includes(sport)
    const job = isFirst && isTestDue(brief, sport) ? 'test' : isGoalPace ? 'goalPace' : 'hard'
    const isSecondWish = job === 'test' && isGoalPace
    const wishFor = (kind: Job): HardWish =>
      kind === 'test'
        ? { sport, job: kind, minutes: TEST_MINUTES, most: TEST_MINUTES + 10 }
        : {
            sport,
            job: kind,
            minutes:
              kind === 'goalPace' && brief.share === 1 ? Math.min(most, upToFive(minutes * 1.25)) : minutes,
            most,
          }
    return isSecondWish ? [wishFor('test'), wishFor('goalPace')] : [wishFor(job)]
  })
  // Goal pace may wait a week for a test, and no longer. A runner with no pace yet tests first.
  const isUntested = state.profile.sport === 'run' && state.profile.thresholdPaceSecPerKm === null
  const goalPaceRank = isUntested || brief.weeksSince.get('goalPace') === 1 ? 2.5 : 0
  const rank = ({ job, sport }: HardWish): number =>
    job === 'goalPace' ? goalPaceRank : job !== 'test' ? 3 : sport === 'run' ? 1 : 2
  return wishes.sort((a, b) => rank(a) - rank(b))
}

/** The long sessions and the hard ones, which the rest of the week is built around. */
export function keySessions(brief: Brief, budget: Budget): Slot[] {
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
  const wishes = hardWishes(brief, budget, due).slice(0, Math.max(0, hardDays - hardDaysOf(slots).size))
  const placed = placeHard(brief, slots, wishes).slots

  // With too few days for a hard one of its own, goal pace goes into a long session.
  const hasGoalPace = placed.some(({ job, template }) => job === 'goalPace' || template?.role === 'goalPace')
  const host = ride ?? run
  if (due.length > 0 && !hasGoalPace && brief.weeksSince.get('goalPace') !== 1 && host && !host.mayBeHard)
    sharpen(brief, placed, host, ['goalPace'], hardDays, 0)
  return placed
}
