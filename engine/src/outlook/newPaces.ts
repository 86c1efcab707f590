import { addDays } from '../calendar'
import { DEFAULT_PACES, THRESHOLD_FIELDS } from '../library'
import {
  effortsThatCount,
  gainSince,
  hourAt,
  improvedBy,
  newestResult,
  riegel,
  runFitness,
  thresholdPaceFrom,
  trendSince,
} from '../race'
import { profileFieldsSchema } from '../records'
import type { Activity, EnduranceSport, OnboardedState, Performance, ProfileFields } from '../records'
import { formatPace, formatPercent, formatSwimPace } from '../units'
import { thresholdsSet } from './marks'

/** A new threshold for a sport, which one tap sets. Nothing changes until then. */
export interface PaceOffer {
  sport: EnduranceSport
  text: string
  profile: Partial<Pick<ProfileFields, (typeof THRESHOLD_FIELDS)[EnduranceSport]>>
}

const WORTH_OFFERING = 0.02
const DAYS_BEFORE_SETUP = 28
const FTP_OF_20_MINUTES = 0.95
/** Threshold swim pace is about the pace of an all-out 1000 m. */
const SWIM = { thresholdM: 1000, shortestM: 200 }

const tenKSec = (run: Performance): number => riegel(run, 10_000)

/** The most that the athlete has shown since their last result. A pace beyond that is their own choice. */
function peakSec({ efforts, logbook }: OnboardedState): number {
  const peaks = effortsThatCount(efforts).map((effort) =>
    improvedBy(effort, Math.max(0, ...trendSince(logbook, 'run', effort.date).map(({ gain }) => gain))),
  )
  return Math.min(...peaks.map(tenKSec))
}

function runOffer(state: OnboardedState): [value: number, text: string] | null {
  const { thresholdPaceSecPerKm: pace, units } = state.profile
  if (pace === null) return null
  const [{ from, basis, gain }, result] = [runFitness(state), newestResult(state.efforts)]
  const trainedAt = result && Math.round(thresholdPaceFrom(result)) === pace ? result : hourAt(pace)
  const change = tenKSec(from) / tenKSec(trainedAt) - 1
  const hasRisen = change <= -WORTH_OFFERING && (basis !== result || gain > 0)
  const hasFallen = change >= WORTH_OFFERING && peakSec(state) <= tenKSec(hourAt(pace + 1))
  if (!hasRisen && !hasFallen) return null
  const value = Math.round(thresholdPaceFrom(from))
  const moved = `Your forecast is now ${formatPercent(Math.abs(change))} ${hasRisen ? 'ahead of' : 'behind'} your training paces.`
  return [
    value,
    `${moved} Threshold pace would go from ${formatPace(pace, units)} to ${formatPace(value, units)}.`,
  ]
}

/** The threshold that an activity's best part shows, as watts or as metres a second. */
function shownBy({ sport, detail, distanceM, durationSec }: Activity): number {
  if (sport === 'bike') return FTP_OF_20_MINUTES * (detail?.best20MinPowerW ?? 0)
  const swum = detail?.bestStretch ?? { distanceM: distanceM ?? 0, timeSec: durationSec }
  return swum.distanceM < SWIM.shortestM ? 0 : SWIM.thresholdM / riegel(swum, SWIM.thresholdM)
}

/** The best that the rides or swims since the threshold was set have shown, by one effort or by their trend. */
function thresholdOffer(state: OnboardedState, sport: 'swim' | 'bike'): [value: number, text: string] | null {
  const { profile, logbook, progress } = state
  const known = profile[THRESHOLD_FIELDS[sport]]
  /** It also turns an output back into a threshold. */
  const outputOf = (threshold: number): number => (sport === 'bike' ? threshold : 100 / threshold)
  const present = outputOf(known ?? DEFAULT_PACES[THRESHOLD_FIELDS[sport]])
  const setOn = thresholdsSet(state, sport).at(-1)?.date ?? ''
  const from = setOn && setOn <= (progress.startedOn ?? '') ? addDays(setOn, -DAYS_BEFORE_SETUP) : setOn
  const efforts = state.activities.filter(
    (each) => each.sport === sport && each.date >= from && !each.isFlagged && !each.isLeftOut,
  )
  const best = Math.max(
    known && setOn ? present * Math.exp(gainSince(logbook, sport, setOn)) : 0,
    ...efforts.map(shownBy),
  )
  if (best < present * (1 + WORTH_OFFERING)) return null
  const value = Math.round(outputOf(best))
  const show = (threshold: number): string =>
    sport === 'bike' ? `${threshold} W` : formatSwimPace(threshold, profile.pool)
  const shown = sport === 'bike' ? 'Your rides show an FTP of' : 'Your swims show a threshold pace of'
  return [
    value,
    `${shown} ${show(value)}${known === null ? ' or better' : `, where you train at ${show(known)}`}.`,
  ]
}

/** New training paces, where the athlete's fitness has moved 2% or more from those that they train at. */
export function paceOffers(state: OnboardedState): PaceOffer[] {
  const sports = state.profile.sport === 'tri' ? (['swim', 'bike', 'run'] as const) : (['run'] as const)
  return sports.flatMap((sport) => {
    const offer = sport === 'run' ? runOffer(state) : thresholdOffer(state, sport)
    const field = THRESHOLD_FIELDS[sport]
    if (!offer || !profileFieldsSchema.shape[field].safeParse(offer[0]).success) return []
    return { sport, text: offer[1], profile: { [field]: offer[0] } }
  })
}
