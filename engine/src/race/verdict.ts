import { daysBetween, weeksBetween } from '../calendar'
import { LONGEST_EFFORT_SEC, verdictSchema } from '../records'
import type { Day, OnboardedState, Verdict } from '../records'
import { formatTime } from '../units'
import { TAPER_SHARES } from './distances'
import { monthsTrained } from './experience'
import { forecastFor } from './prediction'
import type { Prediction } from './prediction'
import { shareWithin, spreadFor } from './realRunners'

export const VERDICT_NAMES: Record<Verdict, string> = {
  comfortable: 'Comfortable',
  realistic: 'Realistic',
  ambitious: 'Ambitious',
  unrealistic: 'Unrealistic',
}

/** Each verdict spans this many percent of the likely time. */
const BAND = 3
const STEADY_CONSISTENCY = 70
/** In a shorter record one missed session is most of the score. */
const CONSISTENCY_COUNTS_AFTER_DAYS = 14
const STALE_AFTER_DAYS = 42
const WARN_OUTSIDE_PERCENT = { least: 70, most: 130 }

/** How much faster training can still make the athlete. */
export interface Allowance {
  percent: number
  /** Weeks before the taper, this one included. Null without a race date. */
  weeks: number | null
  isHalved: boolean
}

function gainsAfter(trainingMonths: number | null): { weekly: number; cap: number } {
  if (trainingMonths !== null && trainingMonths < 12) return { weekly: 0.5, cap: 10 }
  return trainingMonths === null || trainingMonths <= 36 ? { weekly: 0.25, cap: 6 } : { weekly: 0.1, cap: 3 }
}

export function allowanceOf(state: OnboardedState, today: Day, weeksOn = 0): Allowance {
  const { goal, consistency } = state
  // Experience is read at the goal's start, so that an anniversary never marks a target down halfway.
  const { weekly, cap } = gainsAfter(monthsTrained(state, goal.startedOn))
  const taperWeeks = TAPER_SHARES[goal.distance].length
  const weeks = goal.raceDate
    ? Math.max(0, weeksBetween(today, goal.raceDate) + 1 - taperWeeks - weeksOn)
    : null
  const hasRecord = daysBetween(state.progress.startedOn ?? today, today) >= CONSISTENCY_COUNTS_AFTER_DAYS
  const isHalved = hasRecord && consistency !== null && consistency < STEADY_CONSISTENCY
  return { percent: Math.min(cap, weekly * (weeks ?? Infinity)) / (isHalved ? 2 : 1), weeks, isHalved }
}

/** The fastest whole second that still earns each verdict. Anything faster than `ambitious` is unrealistic. */
export type VerdictLimits = Record<Exclude<Verdict, 'unrealistic'>, number>

export function verdictLimits(likelySec: number, allowancePercent: number): VerdictLimits {
  // The epsilon keeps a limit that is a whole second, such as 97% of 4:00:00, from being rounded past itself.
  const fasterBy = (percent: number): number => Math.ceil(likelySec * (1 - percent / 100) - 1e-6)
  return {
    comfortable: fasterBy(Math.min(0, allowancePercent - BAND)),
    realistic: fasterBy(allowancePercent),
    ambitious: fasterBy(allowancePercent + BAND),
  }
}

export function verdictOf(targetSec: number, likelySec: number, allowancePercent: number): Verdict {
  const limits = verdictLimits(likelySec, allowancePercent)
  return verdictSchema.options.find(
    (verdict) => verdict === 'unrealistic' || targetSec >= limits[verdict],
  ) as Verdict
}

export interface Assessment {
  /** Set outside 70–130% of the forecast. The target is saved all the same. */
  warning: string | null
  verdict: Verdict
  reason: string
  /** The share of real runners with such an effort who finish at or under the target, where there is data. */
  chance: number | null
  /** Set where an old effort, and not the athlete, may be what marks the verdict down. */
  testOffer: string | null
}

function warningFor(targetSec: number, { predictedSec }: Prediction): string | null {
  const { least, most } = WARN_OUTSIDE_PERCENT
  const isFast = targetSec * 100 < predictedSec * least
  if (!isFast && targetSec * 100 <= predictedSec * most) return null
  const side = isFast ? `over ${100 - least}% faster` : `over ${most - 100}% slower`
  return `${formatTime(targetSec)} is ${side} than your forecast of ${formatTime(predictedSec)}. Check that it is the time you mean.`
}

const percentText = (percent: number): string => `${Number(percent.toFixed(1))}%`

function describeAllowance({ percent, weeks, isHalved }: Allowance): string {
  if (weeks === 0) return 'The taper leaves no time to get fitter.'
  const span =
    weeks === null
      ? 'A season of training'
      : `The ${weeks === 1 ? 'week' : `${weeks} weeks`} before your taper`
  return `${span} can bring about ${percentText(percent)}${isHalved ? ' at your recent consistency' : ''}.`
}

const CONCLUSIONS: Record<Verdict, string> = {
  comfortable: 'You have room to spare.',
  realistic: 'Steady training and even pacing can get you there.',
  ambitious: 'It takes a very good build and a very good day.',
  unrealistic: 'Starting at that pace would most likely cost you time.',
}

function reasonFor(targetSec: number, forecast: Prediction, allowance: Allowance, verdict: Verdict): string {
  const { likelySec, isProvisional, basis } = forecast
  const gap = ((likelySec - targetSec) / likelySec) * 100
  const relation =
    Math.abs(gap) < 0.05 ? 'right on' : `${percentText(Math.abs(gap))} ${gap > 0 ? 'faster' : 'slower'} than`
  return [
    `${formatTime(targetSec)} is ${relation} ${isProvisional && !basis ? 'an assumed' : 'your likely'} time of ${formatTime(likelySec)}.`,
    ...(isProvisional && basis?.source === 'run'
      ? ['That comes from a training run, and a race is usually faster.']
      : []),
    ...(gap >= 0.05 ? [describeAllowance(allowance)] : []),
    isProvisional ? 'The verdict is provisional until your fitness is measured.' : CONCLUSIONS[verdict],
  ].join(' ')
}

function testOfferFor(
  state: OnboardedState,
  targetSec: number,
  forecast: Prediction,
  today: Day,
): string | null {
  const age = forecast.basis ? daysBetween(forecast.basis.date, today) : 0
  if (age < STALE_AFTER_DAYS || allowanceOf(state, today).weeks === 0) return null
  // Looking two weeks ahead puts the offer before the calendar alone marks the verdict down.
  const soon = verdictOf(targetSec, forecast.likelySec, allowanceOf(state, today, 2).percent)
  if (soon === 'comfortable' || soon === 'realistic') return null
  return `Your forecast rests on an effort from ${Math.floor(age / 7)} weeks ago, and you may be fitter now. Run a test or add a newer result before you settle on the target.`
}

export function assessTarget(state: OnboardedState, targetSec: number, today: Day): Assessment {
  const forecast = forecastFor(state, state.goal.distance)
  const allowance = allowanceOf(state, today)
  const verdict = verdictOf(targetSec, forecast.likelySec, allowance.percent)
  const spread = spreadFor(forecast, state.goal.distance)
  return {
    warning: warningFor(targetSec, forecast),
    verdict,
    reason: reasonFor(targetSec, forecast, allowance, verdict),
    chance: spread && shareWithin(spread, (targetSec / forecast.predictedSec - 1) * 100),
    testOffer: testOfferFor(state, targetSec, forecast, today),
  }
}

export interface Suggestions {
  safe: number
  likely: number
  stretch: number
  /** The fastest realistic time, to offer beside an unrealistic target. */
  realistic: number
}

/** The seconds that a time of this size is rounded and nudged by. */
export function roundingFor(sec: number): number {
  return sec < 2400 ? 5 : sec < 5400 ? 15 : sec < 9000 ? 30 : 60
}

export function suggestTargets(state: OnboardedState, today: Day): Suggestions {
  const { likelySec } = forecastFor(state, state.goal.distance)
  const { percent } = allowanceOf(state, today)
  const step = roundingFor(likelySec)
  const savable = (sec: number): number => Math.min(LONGEST_EFFORT_SEC, sec)
  const roundedUp = (sec: number): number => savable(Math.ceil(sec / step) * step)
  return {
    safe: roundedUp(likelySec * (1 + BAND / 100)),
    likely: roundedUp(likelySec),
    stretch: roundedUp(likelySec * (1 - Math.max(percent, BAND / 2) / 100)),
    realistic: savable(verdictLimits(likelySec, percent).realistic),
  }
}
