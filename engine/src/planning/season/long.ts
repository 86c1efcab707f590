import { addDays, daysBetween, weeksBetween } from '../../calendar'
import { ENDURANCE_SPORTS } from '../../records'
import type { EnduranceSport, WeekLog } from '../../records'
import { downToFive, nearestFive, upToFive } from '../amounts'
import { isUnproven, startsAsLearner } from '../experience'
import type { Athlete } from './athlete'
import { isIllIn } from './logs'
import { isNormalWeek } from './row'
import type { SeasonWeek } from './row'
import type { LayOff } from './size'

/** `growth` is the most over the 30-day longest, `step` what the plan aims for, and `least` is always allowed. */
const RULES = {
  run: { growth: 1.1, step: 1.075, least: 25, afterBreak: 45 },
  bike: { growth: 1.2, step: 1.1, least: 45, afterBreak: 75 },
  // Under a fifth, since a longer swim has less warm-up in it and so covers more than its minutes suggest.
  swim: { growth: 1.15, step: 1.07, least: 22, afterBreak: 30 },
}
const LOOK_BACK_DAYS = 30
const READY_FOR_PACE_MIN = 28
/** Shares of the longest session. */
const LIGHTER = 0.78
const NEAR_LONGEST = 0.85

/** The longest in the last four logs from `since` on. What came before a restart counts at the restart's share. */
function longestIn(logs: WeekLog[], sport: EnduranceSport, since = ''): number {
  let longest = 0
  for (let at = logs.length - 1, share = 1; at >= 0 && at >= logs.length - 4; at--) {
    const { longest: bests, restartShare } = logs[at] as WeekLog
    const best = bests[sport]
    if (best && best.date >= since) longest = Math.max(longest, best.minutes * share)
    share = Math.min(share, restartShare)
  }
  return longest
}

/** Sets how long a session recent training supports, and whether anything may be hard. */
export function setReach(athlete: Athlete, row: SeasonWeek, logs: WeekLog[], layOff: LayOff): void {
  const { state, profile, startedOn } = athlete
  const { weekStart } = row
  const isEasingBack = isIllIn(state, weekStart, weekStart)
  const since = addDays(weekStart, 6 - LOOK_BACK_DAYS)
  for (const sport of ENDURANCE_SPORTS) {
    const { growth, least, afterBreak } = RULES[sport]
    const stated = sport === 'run' ? (profile.longestRunMin ?? 0) : 0
    const isFresh = ((sport === 'run' && state.progress.longestRunOn) || startedOn) > since
    const first = Math.max(stated, athlete.assumed[sport])
    const proven = Math.max(longestIn(logs, sport, since), isFresh ? stated : 0)
    let most = proven * (isEasingBack ? 0.8 : growth)
    if (layOff) most = layOff.share * Math.max(proven, longestIn(layOff.before, sport) || first)
    else if (isFresh) most = Math.max(most, athlete.assumed[sport])
    else if (proven === 0) most = Math.min(afterBreak, first)
    if (sport === 'run' && row.rungs.run) most = Math.max(most, row.rungs.run.durationMin * growth)
    const toFive = sport === 'run' && most > proven ? nearestFive : downToFive
    most = sport === 'swim' ? Math.floor(most) : toFive(most)
    row.proven[sport] = layOff ? Math.min(proven, most) : proven
    row.longest[sport] = Math.min(athlete.caps[sport], Math.max(least, most))
  }
  const hasStopped =
    daysBetween(startedOn, weekStart) >= 14 && !logs.at(-1)?.runMin && (row.isNovice || !logs.at(-2)?.runMin)
  const isUnready =
    row.proven.run < READY_FOR_PACE_MIN && (isUnproven(state) || startsAsLearner(state, 'run'))
  row.isEasy = layOff !== undefined || isEasingBack || row.phase === 'recovery'
  row.isRunEasy = row.isEasy || hasStopped || isUnready || row.rungs.run !== undefined
}

/**
 * A long session's minutes: on the way to the peak, within the athlete's reach and the week's `room`. `minutes` are
 * the week's in its sport, which call for an ordinary length whatever the race.
 */
export function longMinutes(
  athlete: Athlete,
  row: SeasonWeek,
  logs: WeekLog[],
  sport: EnduranceSport,
  minutes: number,
  room: number,
): number {
  const { growth, step, least } = RULES[sport]
  const peak = athlete.peak[sport]
  const longest = Math.min(peak, row.proven[sport] || row.longest[sport])
  const up = sport === 'swim' ? Math.ceil : upToFive
  const down = sport === 'swim' ? Math.floor : downToFive
  const most = Math.min(row.longest[sport], down(room))
  const limited = (length: number): number => Math.min(most, Math.max(least, length))
  if (!isNormalWeek(row)) return limited(down(longest * (row.isDeload ? 0.65 : row.share - 0.1)))

  // It stays well under the peak, unless the other days could not hold the rest of the minutes.
  const needed = Math.min(peak, minutes * (athlete.isTri ? 0.3 : 0.21))
  const ordinary = Math.max(needed, Math.min(minutes * (athlete.isTri ? 0.37 : 0.27), peak * 0.72))
  const { raceDate, startedOn } = athlete.state.goal
  // The opening weeks take no notice of the wave, so that a part week and the next are alike.
  const opening = Math.min(0.8, 0.965 ** (raceDate ? weeksBetween(startedOn, raceDate) - 3 : 0))
  if (row.isOpening && row.bigLeft > 0) return limited(up(Math.max(ordinary, peak * opening)))
  // A short session that has not reached its peak may still grow in the last normal week.
  if (row.bigLeft < 0) return limited(longest < Math.min(peak, 60) ? peak : down(longest * 0.8))

  const aim = up(Math.max(ordinary, peak / step ** row.bigLeft))
  // A lighter week steps up too where the next big one could not otherwise be reached. A swim always does.
  const isBehind = (sport === 'run' ? row.longest.run : longest * step + 5) < aim && most > longest
  const lighter = down(Math.max(needed, Math.min(aim, longest) * LIGHTER))
  const length = limited(row.isBig || isBehind || sport === 'swim' ? aim : lighter)
  const near = NEAR_LONGEST * Math.min(peak, Math.max(longest, length * growth ** row.normalLeft))
  const isDueRelief =
    Math.min(logs.at(-1)?.longest[sport]?.minutes ?? 0, logs.at(-2)?.longest[sport]?.minutes ?? 0) >= near
  // A beginner's last step up to the 10K's demand is worth more than relief from an hour's running.
  const isLastStep = row.isNovice && row.normalLeft === 0 && longest < Math.min(peak, 70)
  return isDueRelief && !isLastStep
    ? limited(Math.min(length, down(Math.max(needed, longest * 0.8))))
    : length
}
