import { seasonOf } from '../planning'
import { forecastOf, timeOfShare } from '../race'
import type { Day, ForecastPoint, OnboardedState } from '../records'
import { isTriathlon } from '../records'
import { formatPercent, formatTime } from '../units'
import { buildUpOf } from './buildUp'
import { factorsOf } from './factors'
import type { Factor } from './factors'
import { withKept } from './kept'
import { likelyOf } from './likely'
import { preparationFor } from './preparation'
import type { Preparation } from './preparation'

export interface Outlook {
  forecastSec: number
  likelySec: number
  /** With the forecast they add up to the likely time. */
  factors: Factor[]
  preparation: Preparation
  history: ForecastPoint[]
}

/** The forecast and the likely time of a settled state, with everything that explains them. */
export function outlookOf(state: OnboardedState, today: Day): Outlook {
  const buildUp = buildUpOf(state, today, seasonOf(state, today))
  const likely = withKept(likelyOf(buildUp), forecastOf(state).keptSec)
  return {
    forecastSec: likely.forecast.predictedSec,
    likelySec: likely.forecast.likelySec,
    factors: factorsOf(buildUp, likely),
    preparation: preparationFor(buildUp, likely.longest),
    history: state.forecastHistory,
  }
}

/** How widely results lie around the likely time, and whose figure that is. */
export function describeSpread(state: OnboardedState): string {
  const { likelySec, spread, isSpreadMeasured, isProvisional } = forecastOf(state)
  const [fast, slow] = [0.25, 0.75].map((share) => timeOfShare(share, likelySec, spread)) as [number, number]
  const between = `between ${formatTime(fast)} and ${formatTime(slow)}`
  if (isSpreadMeasured)
    return `Half of real runners like you finish ${between}. The chance comes from their results.`
  const lacking = isProvisional
    ? 'unmeasured fitness'
    : isTriathlon(state.goal.distance)
      ? 'a triathlon'
      : 'racing the same distance again'
  return `There are no runners' results to go by for ${lacking}, so no chance is given. The verdict assumes that half of results lie within ${formatPercent(slow / likelySec - 1)} of the likely time, ${between}.`
}

/** Which parts of the likely time come from real runners, and which are judgement. */
export function describeSources({ goal }: OnboardedState): string {
  const rules = 'Time off, the longest sessions, hills and heat follow published studies and rules.'
  return isTriathlon(goal.distance)
    ? `No triathletes' results lie behind it. What weekly hours and training bring is judgement. ${rules}`
    : `What weekly running costs comes from the race times of 956 real runners (Vickers and Vertosick, 2016). ${rules} What training brings is judgement.`
}
