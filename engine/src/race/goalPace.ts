import { isTriathlon } from '../records'
import type { Distance, OnboardedState, Sport, Target, TriDistance } from '../records'
import { formatPace, formatSwimPace } from '../units'
import { runMetres, TRIATHLONS } from './distances'
import { legSeconds } from './legs'
import type { LegPlan, SportLeg } from './legs'
import { forecastFor, forecastWatts } from './prediction'
import { raceLegs } from './target'

export interface GoalPace {
  /** Null where fitness in this sport is unknown: the step then goes by effort. */
  target: Target | null
  /** Why training pace is held back from the target's, when it is. */
  clampNote: string | null
}

const BY_EFFORT: GoalPace = { target: null, clampNote: null }

/** How far past forecast race effort a training session may go. */
const AHEAD = { runShare: 0.03, ftpShare: 0.03, swimSec: 2 }
/** Half the width of a step's range. */
const LEEWAY = { runSec: 3, ftpShare: 0.02, swimSec: 2 }

function targetLeg(state: OnboardedState, distance: Distance, sport: SportLeg): LegPlan | undefined {
  const isTargeted = distance === state.goal.distance && state.goal.targetTimeSec !== null
  return isTargeted ? raceLegs(state).legs.find(({ leg }) => leg === sport) : undefined
}

function clampNote(wanted: string, allowed: string, rule: string): string {
  return `Your target asks for ${wanted}. Training stays at ${allowed}, ${rule}, until that improves.`
}

/** A range around the wanted pace, no end of which is faster than `fastest`. */
function paceRange(type: Target['type'], wanted: number, fastest: number, leeway: number): Target {
  const low = Math.max(Math.round(wanted) - leeway, Math.round(fastest))
  return { type, low, high: low + 2 * leeway }
}

function runPace(state: OnboardedState, distance: Distance): GoalPace {
  const { predictedSec, legs } = forecastFor(state, distance)
  const km = runMetres(distance) / 1000
  const forecastSec = legs ? legSeconds(legs, 'run') : predictedSec
  const wanted = (targetLeg(state, distance, 'run')?.timeSec ?? forecastSec) / km
  const fastest = (forecastSec / km) * (1 - AHEAD.runShare)
  const show = (pace: number): string => formatPace(Math.round(pace), state.profile.units)
  const isClamped = Math.round(wanted) < Math.round(fastest)
  return {
    target: paceRange('pace', wanted, fastest, LEEWAY.runSec),
    clampNote: isClamped
      ? clampNote(formatPace(wanted, state.profile.units), show(fastest), '3% faster than your forecast')
      : null,
  }
}

function swimPace(state: OnboardedState, distance: TriDistance): GoalPace {
  const hundreds = TRIATHLONS[distance].metres.swim / 100
  const forecastSec = legSeconds(forecastFor(state, distance).legs ?? [], 'swim')
  const wanted = (targetLeg(state, distance, 'swim')?.timeSec ?? forecastSec) / hundreds
  const fastest = forecastSec / hundreds - AHEAD.swimSec
  const show = (pace: number): string => formatSwimPace(Math.round(pace), state.profile.pool)
  const isClamped = Math.round(wanted) < Math.round(fastest)
  return {
    target: paceRange('swimPace', wanted, fastest, LEEWAY.swimSec),
    clampNote: isClamped ? clampNote(show(wanted), show(fastest), '2 s faster than your forecast') : null,
  }
}

function bikePower(state: OnboardedState, distance: TriDistance, ftpW: number): GoalPace {
  const forecast = forecastWatts(state, distance)
  const wanted = Math.round(targetLeg(state, distance, 'bike')?.watts ?? forecast)
  const most = Math.round(forecast + AHEAD.ftpShare * ftpW)
  const leeway = Math.ceil(LEEWAY.ftpShare * ftpW)
  const high = Math.min(wanted + leeway, most)
  return {
    target: { type: 'power', low: Math.max(0, high - 2 * leeway), high },
    clampNote: wanted > most ? clampNote(`${wanted} W`, `${most} W`, '3% of FTP over your forecast') : null,
  }
}

/** The training range for a `goalPace` step that rehearses `distance`. Only the goal's distance follows the target. */
export function goalPaceFor(state: OnboardedState, distance: Distance, sport: Sport): GoalPace {
  const { thresholdPaceSecPerKm, ftpW, cssSecPer100m } = state.profile
  if (sport === 'run' && thresholdPaceSecPerKm !== null) return runPace(state, distance)
  if (!isTriathlon(distance)) return BY_EFFORT
  if (sport === 'swim' && cssSecPer100m !== null) return swimPace(state, distance)
  return sport === 'bike' && ftpW !== null ? bikePower(state, distance, ftpW) : BY_EFFORT
}
