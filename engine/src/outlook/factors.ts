import { demandsOf } from '../planning'
import {
  climbingLeg,
  describeHeat,
  DISTANCE_WORDS,
  FEWEST_WEEKLY_KM,
  runFitness,
  runLengthName,
} from '../race'
import { isTriathlon } from '../records'
import type { EnduranceSport } from '../records'
import { formatDistance, formatMinutes, formatPercent } from '../units'
import type { BuildUp } from './buildUp'
import { gainRate, weeksToTaper } from './gains'
import { AMPLE_PER_LEAST_HOURS } from './likely'
import type { FactorKind, Likely } from './likely'
import { ORDINARY_SHARE } from './longest'
import { describeReach } from './preparation'
import { ADHERENCE, raceVolume, statedMinutes, usualVolume, volumeAhead, weeklyKm } from './volume'

/** One thing that lies between the forecast and the likely time. */
export interface Factor {
  kind: FactorKind
  cause: string
  /** Positive where it costs time. */
  sec: number
  text: string
  /** Whether the figure comes from real runners' results. Otherwise it is a published rule or judgement. */
  isFromRunners: boolean
}

const DOING: Record<EnduranceSport, string> = { swim: 'swimming', bike: 'riding', run: 'running' }
/** A smaller difference between two weekly volumes is not worth a sentence. */
const NOTABLE = 1.15

function describeVolume(buildUp: BuildUp, sec: number): string {
  const { state, adherence } = buildUp
  const { distance } = state.goal
  const amount = (minutes: number): string =>
    isTriathlon(distance)
      ? formatMinutes(5 * Math.round(minutes / 5))
      : formatDistance(1000 * weeklyKm(state, minutes), state.profile.units).replace(/\.\d/, '')
  const usual = usualVolume(buildUp)
  const [now, ahead] = [usual ?? statedMinutes(state), volumeAhead(buildUp)]
  const parts = [
    usual === null
      ? `About ${amount(now)} a week, going by your setup.`
      : `${amount(now)} in your recent normal weeks.`,
  ]
  const heading = Math.min(ahead, raceVolume(buildUp))
  if (ahead > 0 && (heading > now * NOTABLE || heading < now / NOTABLE))
    parts.push(
      `${adherence < ADHERENCE.steady ? 'You are heading for' : 'The plan comes to'} about ${amount(heading)}.`,
    )
  if (isTriathlon(distance)) {
    const ample = formatMinutes(AMPLE_PER_LEAST_HOURS * 60 * demandsOf(state).leastHours)
    return [...parts, `Under ${ample}, a triathlete fades more over this distance.`].join(' ')
  }
  const from = runLengthName(runFitness(state).from.distanceM, state.profile.units)
  if (weeklyKm(state, raceVolume(buildUp)) < FEWEST_WEEKLY_KM)
    return [...parts, 'Hardly any real runner races on so little, so the cost is at least this.'].join(' ')
  if (from === DISTANCE_WORDS[distance])
    return [...parts, `That is ${sec > 0 ? 'less' : 'more'} than your ${from} time was built on.`].join(' ')
  return [...parts, `Real runners on that much are ${sec > 0 ? 'slower' : 'faster'} than the formula.`].join(
    ' ',
  )
}

function describeToCome(buildUp: BuildUp): string {
  const [weeks, { weekly, most }] = [weeksToTaper(buildUp), gainRate(buildUp.state)]
  const rate = `${Number((100 * weekly).toFixed(2))}% each and ${formatPercent(most)} in all at most`
  const less = buildUp.adherence < ADHERENCE.steady ? ' Missed sessions take their share off.' : ''
  return `${weeks === 1 ? '1 week' : `${weeks} weeks`} before the taper, at ${rate}.${less}`
}

function describeTimeOff({ timeOff }: Likely): string {
  const breaks = Object.entries(timeOff).flatMap(([sport, { days, isOver, loss }]) =>
    loss > 0 ? `${days} days without ${DOING[sport as EnduranceSport]}${isOver ? '' : ' so far'}` : [],
  )
  return `${breaks.join(', ')}. Fitness takes as long to come back, and not all of it will by race day.`
}

function describeHills({ state: { goal } }: BuildUp, sec: number): string {
  if (!goal.courses[climbingLeg(goal.distance)]) return 'The forecast takes the run as flat.'
  return `At an even effort, your real course is ${sec > 0 ? 'harder' : 'easier'} than its total climb suggests.`
}

export function factorsOf(buildUp: BuildUp, likely: Likely): Factor[] {
  const { state } = buildUp
  const { goal, profile } = state
  const isTri = isTriathlon(goal.distance)
  const short = likely.longest.sessions.filter(({ share }) => share < ORDINARY_SHARE)
  const words: Record<FactorKind, (sec: number) => [cause: string, text: string]> = {
    volume: (sec) => [isTri ? 'Weekly training' : 'Weekly running', describeVolume(buildUp, sec)],
    done: () => [
      'Training done',
      'What your weeks of training have brought, beyond what the forecast shows yet.',
    ],
    toCome: () => ['Training to come', describeToCome(buildUp)],
    timeOff: () => ['Time off', describeTimeOff(likely)],
    longest: () => [isTri ? 'Longest sessions' : 'Longest run', describeReach(state, short)],
    hills: (sec) => ['Hills', describeHills(buildUp, sec)],
    heat: () => ['Heat', describeHeat(goal.expectedTempC ?? 0, profile.units)],
  }
  return likely.factors
    .filter(({ sec }) => sec !== 0)
    .map(({ kind, sec }) => {
      const [cause, text] = words[kind](sec)
      return { kind, cause, sec, text, isFromRunners: kind === 'volume' && !isTri }
    })
}
