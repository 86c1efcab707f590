import { formatDate } from '../calendar'
import { demandsOf } from '../planning'
import {
  climbingLeg,
  describeHeat,
  DISTANCE_WORDS,
  FEWEST_WEEKLY_KM,
  forecastFor,
  runFitness,
  runLengthName,
} from '../race'
import { isTriathlon } from '../records'
import type { EnduranceSport } from '../records'
import { formatDistance, formatElevation, formatMinutes, spellTime } from '../units'
import type { BuildUp } from './buildUp'
import { weeksToTaper } from './gains'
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
  const heading = Math.min(ahead, raceVolume(buildUp))
  const isChanging = ahead > 0 && now > 0 && (heading > now * NOTABLE || heading < now / NOTABLE)
  return [
    usual === null && `About ${amount(now)} a week, going by your setup.`,
    usual === 0 && 'None recorded in your recent weeks.',
    usual && `${amount(now)} a week in your recent normal weeks.`,
    isChanging &&
      `${adherence < ADHERENCE.steady ? 'You are heading for' : 'The plan comes to'} about ${amount(heading)}.`,
    explainVolume(buildUp, sec),
  ]
    .filter(Boolean)
    .join(' ')
}

function explainVolume(buildUp: BuildUp, sec: number): string {
  const { state } = buildUp
  const { distance } = state.goal
  if (isTriathlon(distance)) {
    const ample = formatMinutes(AMPLE_PER_LEAST_HOURS * 60 * demandsOf(state).leastHours)
    return `Holding the forecast's pace to the finish takes about ${ample} a week.`
  }
  if (sec > 0 && weeklyKm(state, raceVolume(buildUp)) < FEWEST_WEEKLY_KM)
    return 'Hardly any real runner races on so little, so the cost is at least this.'
  const from = runLengthName(runFitness(state).from.distanceM, state.profile.units)
  if (from === DISTANCE_WORDS[distance])
    return `That is ${sec > 0 ? 'less' : 'more'} than your ${from} time was built on.`
  return `On that much, real runners finish a ${DISTANCE_WORDS[distance]} ${sec > 0 ? 'slower' : 'faster'} than their ${from} time suggests.`
}

function describeToCome(buildUp: BuildUp): string {
  const weeks = weeksToTaper(buildUp)
  const less = buildUp.adherence < ADHERENCE.steady ? ', if you go on missing some sessions' : ''
  return `What ${weeks === 1 ? 'the last week' : `${weeks} more weeks`} of full training should bring${less}.`
}

function describeTimeOff({ timeOff }: Likely): string {
  const breaks = Object.entries(timeOff).flatMap(([sport, { days, endedOn, loss }]) => {
    const doing = DOING[sport as EnduranceSport]
    if (loss === 0) return []
    return endedOn
      ? `You went back to ${doing} on ${formatDate(endedOn)}, after ${days} days off.`
      : `${days} days without ${doing} so far.`
  })
  return `${breaks.join(' ')} Fitness takes about as long to come back as it took to go.`
}

/** The forecast knows only the total climb, so the text gives both halves of what the hills cost. */
function describeHills({ state }: BuildUp, sec: number): string {
  const { goal, profile } = state
  if (!goal.courses[climbingLeg(goal.distance)])
    return 'The forecast takes the run as flat, and yours is not.'
  const flat = { ...state, goal: { ...goal, courseElevationM: 0 } }
  const allowedSec =
    forecastFor(state, goal.distance).predictedSec - forecastFor(flat, goal.distance).predictedSec
  if (allowedSec === 0) return 'The forecast takes the course as flat, and yours is not.'
  const allowed = `The forecast adds ${spellTime(allowedSec)} for ${formatElevation(goal.courseElevationM ?? 0, profile.units)} of climbing.`
  const realSec = allowedSec + sec
  return `${allowed} Your course's real climbs and descents ${realSec < 0 ? 'save' : sec < 0 ? 'cost only' : 'cost'} ${spellTime(Math.abs(realSec))}.`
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
      return { kind, cause, sec, text }
    })
}
