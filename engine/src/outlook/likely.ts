import { demandsOf } from '../planning'
import {
  forecastFor,
  heatSeconds,
  hillFactor,
  isSportLeg,
  nearestRunDistance,
  newestResult,
  runFitness,
  spreadBetween,
  totalOf,
} from '../race'
import type { Prediction } from '../race'
import { isTriathlon } from '../records'
import type { EnduranceSport, Forecast, LegTime, TriDistance } from '../records'
import type { BuildUp } from './buildUp'
import { withGains } from './gains'
import { longestCost, longestOf } from './longest'
import type { Longest } from './longest'
import { marksOf, runnersFactor, thresholdsSet } from './marks'
import { timeOffIn } from './timeOff'
import type { TimeOff } from './timeOff'
import { raceVolume, weeklyKm } from './volume'

export type FactorKind = 'volume' | 'done' | 'toCome' | 'timeOff' | 'longest' | 'hills' | 'heat'

/** Judgement, where no real runners' results give a spread. */
const ASSUMED_SPREADS = { sameDistance: 0.02, triathlon: 0.025, unknownFitness: 0.05 }
/** Judgement too: what a triathlon loses by the logarithm of how far the weekly hours are under ample. */
const HOURS_COST: Record<TriDistance, number> = {
  sprint: 0.03,
  olympic: 0.04,
  half_ironman: 0.06,
  full_ironman: 0.08,
}
export const AMPLE_PER_LEAST_HOURS = 1.5

export interface Likely {
  forecast: Omit<Forecast, 'goalId' | 'computedAt'>
  /** In order. With the forecast they add up to the likely time. */
  factors: { kind: FactorKind; sec: number }[]
  longest: Longest
  timeOff: Partial<Record<EnduranceSport, TimeOff>>
}

function hoursFactor(buildUp: BuildUp): number {
  const { distance } = buildUp.state.goal
  if (!isTriathlon(distance)) return 1
  const ampleMin = AMPLE_PER_LEAST_HOURS * 60 * demandsOf(buildUp.state).leastHours
  return 1 + HOURS_COST[distance] * Math.max(0, Math.log(ampleMin / Math.max(60, raceVolume(buildUp))))
}

/** It goes by the result's distance and not a later run's, so that a good training run never narrows it. */
function spreadOf(
  buildUp: BuildUp,
  { isProvisional }: Prediction,
): Pick<Forecast, 'spread' | 'isSpreadMeasured'> {
  const { state } = buildUp
  const { distance } = state.goal
  const result = newestResult(state.efforts)
  if (isProvisional || !result) return { spread: ASSUMED_SPREADS.unknownFitness, isSpreadMeasured: false }
  if (isTriathlon(distance)) return { spread: ASSUMED_SPREADS.triathlon, isSpreadMeasured: false }
  const measured = spreadBetween(
    nearestRunDistance(result.distanceM),
    distance,
    weeklyKm(state, raceVolume(buildUp)),
  )
  return { spread: measured ?? ASSUMED_SPREADS.sameDistance, isSpreadMeasured: measured !== null }
}

/** The forecast, taken leg by leg through everything that lies between today's fitness and race day. */
export function likelyOf(buildUp: BuildUp): Likely {
  const { state, startedOn } = buildUp
  const prediction = forecastFor(state, state.goal.distance)
  const { basis, from } = runFitness(state)
  const [hours, longest] = [hoursFactor(buildUp), longestOf(buildUp)]
  let legs: LegTime[] = prediction.legs ?? [{ leg: 'run', timeSec: prediction.predictedSec }]
  const sports = legs.map(({ leg }) => leg).filter(isSportLeg)
  const gains = new Map(sports.map((sport) => [sport, withGains(buildUp, marksOf(buildUp, sport))]))
  const timeOff: Likely['timeOff'] = {}
  for (const sport of sports) {
    const shownOn = sport === 'run' ? basis?.date : thresholdsSet(state, sport).at(-1)?.date
    timeOff[sport] = timeOffIn(buildUp, sport, shownOn ?? startedOn)
  }

  const factors: Likely['factors'] = []
  function allowFor(kind: FactorKind, timeOf: (sport: EnduranceSport, sec: number) => number): void {
    const before = Math.round(totalOf(legs))
    legs = legs.map(({ leg, timeSec }) => ({
      leg,
      timeSec: isSportLeg(leg) ? timeOf(leg, timeSec) : timeSec,
    }))
    factors.push({ kind, sec: Math.round(totalOf(legs)) - before })
  }
  const shownOn = basis?.date ?? thresholdsSet(state, 'run').at(-1)?.date ?? startedOn
  allowFor('volume', (_, sec) => sec * runnersFactor(buildUp)(from.distanceM, shownOn) * hours)
  allowFor('done', (sport) => hours * (gains.get(sport)?.soFar ?? 0))
  allowFor('toCome', (sport) => hours * (gains.get(sport)?.byRace ?? 0))
  allowFor('timeOff', (sport, sec) => sec * (1 + (timeOff[sport]?.loss ?? 0)))
  allowFor('longest', (sport, sec) => sec * (1 + longestCost(longest, sport, sec)))
  allowFor('hills', (sport, sec) => sec * hillFactor(state, sport))
  const raceSec = totalOf(legs)
  allowFor(
    'heat',
    (leg, timeSec) => timeSec + heatSeconds(state.goal.expectedTempC, { leg, timeSec }, raceSec),
  )

  let elapsed = 0
  const likelyLegs = legs.map(({ leg, timeSec }) => ({
    leg,
    timeSec: -Math.round(elapsed) + Math.round((elapsed += timeSec)),
  }))
  const forecast = {
    ...prediction,
    ...spreadOf(buildUp, prediction),
    likelySec: totalOf(likelyLegs),
    keptSec: 0,
    likelyLegs: prediction.legs && likelyLegs,
    isFinishInDoubt: longest.isFarUnder,
  }
  return { forecast, factors, longest, timeOff }
}
