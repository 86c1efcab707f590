import { addDays, daysBetween, weeksBetween } from '../../calendar'
import type { Day, OnboardedState, WeekLog } from '../../records'
import { clamp, downToFive, nearestFive, upToFive } from '../amounts'
import type { Athlete } from './athlete'
import { isNormalWeek } from './calendar'
import type { WeekShape } from './calendar'
import type { PlanDay } from './days'
import type { EnduranceSport } from './demands'
import type { LayOff } from './size'

const LOOK_BACK_DAYS = 30
/** The longest sessions come this many days before the race. */
const LAST_LONGEST_DAYS = 14

/** `growth` is the most over the 30-day longest, `step` what the plan aims for, and `least` is always allowed. */
const RULES = {
  run: { growth: 1.1, step: 1.075, least: 25, afterBreak: 45 },
  bike: { growth: 1.2, step: 1.1, least: 45, afterBreak: 75 },
  // Under a fifth, since a longer swim has less warm-up in it and so covers more than its minutes suggest.
  swim: { growth: 1.15, step: 1.07, least: 22, afterBreak: 30 },
}
const LIGHTER_WEEK = 0.78
const NEAR_LONGEST = 0.85

/** A week's place on the way to the season's longest sessions. */
export interface Wave {
  /** Big weeks alternate with lighter ones, counted back from the week of the longest sessions. */
  isBig: boolean
  /** Big weeks, and normal weeks of either kind, after this one. Negative once the longest sessions are past. */
  bigLeft: number
  normalLeft: number
}

export function wavesOf({ state, longDay }: Athlete, shapes: WeekShape[], days: PlanDay[][]): Wave[] {
  const { raceDate } = state.goal
  if (raceDate === null)
    return shapes.map(({ blockIndex }) => ({ isBig: true, bigLeft: 1 - blockIndex, normalLeft: 9 }))
  const waves: Wave[] = []
  let [bigLeft, normalLeft] = [-1, -1]
  for (let at = shapes.length - 1; at >= 0; at--) {
    const shape = shapes[at] as WeekShape
    const day = days[at]?.[longDay.run]
    const isOpen = isNormalWeek(shape) && day !== undefined && day.allowsLong && day.allowsHard
    const lastDay = addDays(shape.weekStart, Math.max(longDay.run, longDay.bike))
    const counts = isOpen && daysBetween(lastDay, raceDate) >= LAST_LONGEST_DAYS
    const isBig = counts && !waves[at + 1]?.isBig
    if (isBig) bigLeft++
    if (counts) normalLeft++
    waves[at] = { isBig, bigLeft, normalLeft }
  }
  return waves
}

/** The longest of the 30 days before the week's Sunday. What came before a restart counts at the restart's share. */
function recentLongest(logs: WeekLog[], sport: EnduranceSport, weekStart: Day): number {
  const since = addDays(weekStart, 6 - LOOK_BACK_DAYS)
  let [longest, share] = [0, 1]
  for (let at = logs.length - 1; at >= 0 && at >= logs.length - 4; at--) {
    const log = logs[at] as WeekLog
    const best = log.longest[sport]
    if (best && best.date >= since && best.minutes * share > longest) longest = best.minutes * share
    if (log.restartShare < share) share = log.restartShare
  }
  return longest
}

export interface Reach {
  /** The longest recent session, done or stated. */
  proven: number
  /** The most that any session of the sport may last this week. */
  most: number
}

/** What the athlete's recent training supports. `isEasingBack` is the week in which a return to training ends. */
export function reachOf(
  athlete: Athlete,
  sport: EnduranceSport,
  logs: WeekLog[],
  weekStart: Day,
  layOff: LayOff | null,
  isEasingBack: boolean,
): Reach {
  const { growth, least, afterBreak } = RULES[sport]
  const { stated, statedOn, assumed } = athlete.start[sport]
  const isFresh = daysBetween(statedOn, weekStart) < LOOK_BACK_DAYS - 7
  let proven = Math.max(recentLongest(logs, sport, weekStart), isFresh ? stated : 0)
  let most = proven * (isEasingBack ? 0.8 : growth)
  if (isFresh) most = Math.max(most, assumed)
  else if (proven === 0) most = Math.min(afterBreak, Math.max(stated, assumed))
  if (layOff) {
    const before = Math.max(0, ...layOff.before.slice(-4).map(({ longest }) => longest[sport]?.minutes ?? 0))
    most = layOff.share * Math.max(before, proven, before === 0 ? Math.max(stated, assumed) : 0)
    proven = Math.min(proven, most)
  }
  const round =
    sport === 'swim' ? Math.floor : sport === 'run' && !layOff && !isEasingBack ? nearestFive : downToFive
  return { proven, most: Math.min(athlete.caps[sport], Math.max(least, round(most))) }
}

/** The opening weeks' length, which takes no notice of the wave, so that a part week and the next are alike. */
function openingShare({ goal }: OnboardedState): number {
  const weeks = goal.raceDate === null ? 4 : weeksBetween(goal.startedOn, goal.raceDate)
  return clamp(0.965 ** (weeks - 3), 0, 0.8)
}

export interface LongWish {
  sport: EnduranceSport
  shape: WeekShape
  wave: Wave | 'opening'
  reach: Reach
  /** The length that the week's minutes in this sport call for, whatever the race. */
  ordinary: number
  /** The most that the week's other limits leave. */
  room: number
}

/** The long session's minutes: on the way to the peak, as far as the athlete's reach allows. */
export function longMinutes(athlete: Athlete, logs: WeekLog[], wish: LongWish): number {
  const { sport, shape, wave, reach, room } = wish
  const { growth, step, least } = RULES[sport]
  const peak = athlete.peak[sport]
  const longest = Math.min(peak, reach.proven || reach.most)
  const ordinary = Math.min(peak, wish.ordinary)
  const [up, down] = sport === 'swim' ? [Math.ceil, Math.floor] : [upToFive, downToFive]
  const most = Math.min(reach.most, down(room))
  const limited = (minutes: number): number => Math.min(most, Math.max(least, minutes))

  if (!isNormalWeek(shape)) return limited(down(longest * (shape.isDeload ? 0.65 : shape.share - 0.1)))
  if (wave === 'opening') return limited(up(Math.max(ordinary, peak * openingShare(athlete.state))))
  if (wave.bigLeft < 0) return limited(down(longest * 0.8))

  const aim = up(Math.max(ordinary, peak / step ** wave.bigLeft))
  // A lighter week steps up too where the next big one could not otherwise be reached. A swim costs little, and always does.
  const isBehind = (sport === 'run' ? reach.most : longest * step + 5) < aim && most > longest
  const stepsUp = wave.isBig || isBehind || sport === 'swim'
  const minutes = limited(
    stepsUp ? aim : down(Math.max(ordinary * 0.85, Math.min(aim, longest) * LIGHTER_WEEK)),
  )

  const seasons = Math.min(peak, Math.max(longest, minutes * growth ** wave.normalLeft))
  const isNear = (log?: WeekLog): boolean => (log?.longest[sport]?.minutes ?? 0) >= seasons * NEAR_LONGEST
  const isDueRelief = isNear(logs.at(-1)) && isNear(logs.at(-2)) && ordinary < peak
  return isDueRelief ? limited(Math.min(minutes, down(longest * 0.8))) : minutes
}
