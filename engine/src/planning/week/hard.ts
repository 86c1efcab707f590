import type { Role, Sport } from '../../records'
import type { Brief } from './brief'
import type { Budget } from './budget'
import { bestOf } from './days'
import type { PlanDay } from './days'
import { isWellSpaced } from './place'
import { clamp, upToFive } from './slots'
import type { Job, Slot } from './slots'
import { canTestOn, isTestDue } from './tests'

/** How well each weekday, Monday first, suits a hard session when the minutes are equal. */
const SUITS = [1, 5, 3, 4, 2, 1, 0]
const SHORTEST_HARD = 25
const TEST_MINUTES = 50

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
export function placeHard(
  brief: Brief,
  slots: Slot[],
  [wish, ...rest]: HardWish[],
): { slots: Slot[]; score: number } {
  if (!wish) return { slots, score: 0 }
  const options = brief.days.flatMap((day) => {
    if (
      !canBeHardOn(brief, slots, day, wish.sport) ||
      (wish.job === 'test' && !canTestOn(brief, day, wish.sport))
    )
      return []
    const minutes = Math.min(wish.minutes, day.minutes)
    const { job, sport, most } = wish
    const slot = { day, job, sport, roles: ROLES[job] ?? [], mayBeHard: true, minutes, most }
    const placed = placeHard(brief, [...slots, slot], rest)
    const score = 100 * 2 ** rest.length + Math.min(day.minutes, 75) + (SUITS[day.weekday] ?? 0)
    return [{ slots: placed.slots, score: placed.score + score }]
  })
  return bestOf([...options, placeHard(brief, slots, rest)], ({ score }) => score) ?? { slots, score: 0 }
}

export function hardWishes(brief: Brief, slots: Slot[], budget: Budget, goalPaceSports: Sport[]): HardWish[] {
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
    const isTestDay = (day: PlanDay): boolean =>
      canTestOn(brief, day, sport) && canBeHardOn(brief, slots, day, sport)
    const job =
      isFirst && isTestDue(brief, sport) && brief.days.some(isTestDay)
        ? 'test'
        : isGoalPace
          ? 'goalPace'
          : 'hard'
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
