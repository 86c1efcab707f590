import { daysBetween } from '../calendar'
import { LONGEST_EFFORT_SEC, verdictSchema } from '../records'
import type { Day, Forecast, OnboardedState, Verdict } from '../records'
import { formatGap, formatTime } from '../units'
import { taperStartOf } from './distances'
import { formatLegPace, isSportLeg, legSeconds, paceOf } from './legs'
import type { LegPlan } from './legs'
import { totalOf } from './prediction'
import { shareUnder, timeOfShare } from './realRunners'
import { raceLegs, withTarget } from './target'

export const VERDICT_NAMES: Record<Verdict, string> = {
  comfortable: 'Comfortable',
  realistic: 'Realistic',
  ambitious: 'Ambitious',
  unrealistic: 'Unrealistic',
}

const LEAST_CHANCES = { comfortable: 0.7, realistic: 0.4, ambitious: 0.15 }
/** One leg scatters more than a whole triathlon, whose good and bad legs partly cancel. */
const LEG_SPREAD_TIMES = 1.3
const WARN_OUTSIDE_PERCENT = { least: 70, most: 130 }
const TEST_OFFER = { afterDays: 42, untilDaysToRace: 21, leastConsistency: 70 }

/** Every write ends by working out the forecast, so an athlete with a goal has one. */
export function forecastOf(state: OnboardedState): Forecast {
  return state.forecast as Forecast
}

type Odds = Pick<Forecast, 'likelySec' | 'spread'>

/** The fastest whole second that still earns each verdict. Anything faster than `ambitious` is unrealistic. */
export function verdictLimits({ likelySec, spread }: Odds): Record<keyof typeof LEAST_CHANCES, number> {
  const limit = (share: number): number => Math.ceil(timeOfShare(share, likelySec, spread))
  const { comfortable, realistic, ambitious } = LEAST_CHANCES
  return { comfortable: limit(comfortable), realistic: limit(realistic), ambitious: limit(ambitious) }
}

function verdictOf(sec: number, odds: Odds): Verdict {
  const limits = verdictLimits(odds)
  return verdictSchema.options.find(
    (verdict) => verdict === 'unrealistic' || sec >= limits[verdict],
  ) as Verdict
}

export function isHarder(a: Verdict, b: Verdict): boolean {
  return verdictSchema.options.indexOf(a) > verdictSchema.options.indexOf(b)
}

export function isWithinReach(verdict: Verdict): boolean {
  return !isHarder(verdict, 'realistic')
}

/** A verdict, with what follows from it in a sentence. */
interface Finding {
  verdict: Verdict
  text: string
}

const CONCLUSIONS: Record<Verdict, string> = {
  comfortable: 'You have room to spare.',
  realistic: 'Steady training and even pacing can get you there.',
  ambitious: 'It takes training that goes very well, and a very good day.',
  unrealistic: 'Starting at that pace would most likely cost you time.',
}

const LATE_CONCLUSIONS: Record<Verdict, string> = {
  ...CONCLUSIONS,
  realistic: 'Fresh legs and even pacing can get you there.',
  ambitious: 'It is too late to gain fitness, so it takes a very good day.',
}

/** Within the race's taper, when no training adds fitness any more. */
export function isTapering({ goal: { raceDate, distance } }: OnboardedState, today: Day): boolean {
  return raceDate !== null && taperStartOf(raceDate, distance) <= today && today <= raceDate
}

const FINISHING: Finding = {
  verdict: 'ambitious',
  text: 'Your training is heading far short of what this race demands, so the question is finishing, not the time.',
}

/** Each fixed leg by itself, and the others together, since they share what is left in proportion. */
function legFindings(state: OnboardedState, targetTimeSec: number): Finding[] {
  const { likelyLegs, spread } = forecastOf(state)
  if (!likelyLegs) return []
  const { legs, fixed } = raceLegs(withTarget(state, { targetTimeSec }))
  if (fixed.length === 0) return []
  const isFixed = ({ leg }: LegPlan): boolean => fixed.some((each) => each === leg)
  const free = legs.filter((plan) => isSportLeg(plan.leg) && !isFixed(plan))
  const groups = [...legs.filter(isFixed).map((plan) => [plan]), ...(free.length > 0 ? [free] : [])]
  const isBikeAtLimit = fixed.includes('bike') && !state.goal.pinnedLegs.bike
  return groups.map((group) => {
    const likelySec = totalOf(group.map(({ leg }) => ({ timeSec: legSeconds(likelyLegs, leg) })))
    const needs = group.map(
      (plan) => `a ${plan.leg} at ${formatLegPace(plan.leg, paceOf(plan), state.profile)}`,
    )
    return {
      verdict: verdictOf(totalOf(group), { likelySec, spread: spread * LEG_SPREAD_TIMES }),
      text: `${isBikeAtLimit && group === free ? 'With the ride at your limit, it' : 'It'} needs ${needs.join(' and ')}: ${formatTime(totalOf(group))}, where ${formatTime(likelySec)} is likely.`,
    }
  })
}

export interface Assessment {
  /** Set outside 70–130% of the forecast. The target is saved all the same. */
  warning: string | null
  verdict: Verdict
  reason: string
  /** The part of the reason that holds the verdict under what the time alone would earn: a leg, or the preparation. */
  limit: string | null
  /** The share of such runners who finish at or under the target. Null without data, or where the question is finishing. */
  chance: number | null
  /** Set where an old effort, and not the athlete, may be what marks the verdict down. */
  testOffer: string | null
}

function warningFor(targetSec: number, { predictedSec }: Forecast): string | null {
  const { least, most } = WARN_OUTSIDE_PERCENT
  const isFast = targetSec * 100 < predictedSec * least
  if (!isFast && targetSec * 100 <= predictedSec * most) return null
  const side = isFast ? `over ${100 - least}% faster` : `over ${most - 100}% slower`
  return `${formatTime(targetSec)} is ${side} than your forecast of ${formatTime(predictedSec)}. Check that it is the time you mean.`
}

function reasonFor(
  targetSec: number,
  { likelySec, isProvisional, basis }: Forecast,
  conclusion: string | null,
): string {
  const gap = likelySec - targetSec
  const relation = gap === 0 ? 'right on' : `${formatGap(gap)} ${gap > 0 ? 'faster' : 'slower'} than`
  const parts = [
    `${formatTime(targetSec)} is ${relation} ${isProvisional && !basis ? 'an assumed' : 'your likely'} time of ${formatTime(likelySec)}.`,
  ]
  if (conclusion) parts.push(conclusion)
  if (isProvisional && basis?.source === 'run')
    parts.push('That comes from a training run, and a race is usually faster.')
  if (isProvisional) parts.push('The verdict is provisional until your fitness is measured.')
  return parts.join(' ')
}

function testOfferFor({ goal, consistency }: OnboardedState, { basis }: Forecast, today: Day): string | null {
  const age = basis ? daysBetween(basis.date, today) : 0
  const isTooLate = goal.raceDate !== null && daysBetween(today, goal.raceDate) < TEST_OFFER.untilDaysToRace
  if (age < TEST_OFFER.afterDays || isTooLate || (consistency ?? 0) < TEST_OFFER.leastConsistency) return null
  return `Your forecast rests on an effort from ${Math.floor(age / 7)} weeks ago, and your fitness may have changed. Run a test or add a newer result before you settle on the target.`
}

/** The verdict is the chance's, but no better than the hardest leg's, or than the preparation allows. */
export function assessTarget(state: OnboardedState, targetSec: number, today: Day): Assessment {
  const forecast = forecastOf(state)
  const byTime = verdictOf(targetSec, forecast)
  const plain = { verdict: byTime, text: (isTapering(state, today) ? LATE_CONCLUSIONS : CONCLUSIONS)[byTime] }
  const finding = [...legFindings(state, targetSec), ...(forecast.isFinishInDoubt ? [FINISHING] : [])].reduce(
    (worst, next) =>
      isHarder(next.verdict, worst.verdict) || (next === FINISHING && worst.verdict === next.verdict)
        ? next
        : worst,
    plain,
  )
  const { verdict } = finding
  return {
    warning: warningFor(targetSec, forecast),
    verdict,
    reason: reasonFor(targetSec, forecast, forecast.isProvisional && finding === plain ? null : finding.text),
    limit: verdict === byTime ? null : finding.text,
    chance:
      forecast.isSpreadMeasured && verdict === byTime
        ? shareUnder(targetSec, forecast.likelySec, forecast.spread)
        : null,
    testOffer: isWithinReach(byTime) ? null : testOfferFor(state, forecast, today),
  }
}

export interface Suggestions {
  safe: number
  likely: number
  stretch: number
  /** The fastest round time that is realistic, to offer beside an unrealistic target. */
  realistic: number
}

/** The seconds that a time of this size is rounded and nudged by. */
export function roundingFor(sec: number): number {
  return sec < 2400 ? 5 : sec < 5400 ? 15 : sec < 9000 ? 30 : 60
}

const SUGGESTED_CHANCES = { safe: 0.75, likely: 0.5, stretch: 0.3, realistic: LEAST_CHANCES.realistic }

export function suggestTargets(state: OnboardedState): Suggestions {
  const { likelySec, spread } = forecastOf(state)
  const step = roundingFor(likelySec)
  const at = (name: keyof Suggestions): number =>
    Math.min(
      LONGEST_EFFORT_SEC,
      Math.ceil(timeOfShare(SUGGESTED_CHANCES[name], likelySec, spread) / step) * step,
    )
  return { safe: at('safe'), likely: at('likely'), stretch: at('stretch'), realistic: at('realistic') }
}
