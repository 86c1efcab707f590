import { mondayOf } from '../calendar'
import { isResult } from '../race'
import { isSame } from '../records'
import type { Logbook } from '../records'
import type { BuildUp } from './buildUp'
import type { Likely } from './likely'

/** A plan that has shrunk by more than this share of the time is a smaller plan, and the athlete should know. */
const MOST_KEPT = 0.05

const minutesIn = ({ weeks }: Logbook): number => weeks.reduce((sum, { minutes }) => sum + minutes, 0)

/**
 * The season's table is worked out anew after every write, and can come out a little smaller than before. That is no
 * doing of an athlete who has missed nothing, so neither a new day nor a session done makes their likely time rise.
 * `logged` is the logbook as it was, and the state still holds the forecast and the day of that time.
 */
export function keptSeconds(
  { state, today, raceDay }: BuildUp,
  logged: Logbook,
  { forecast, timeOff }: Likely,
): number {
  const { forecast: before, asOf, goal, logbook } = state
  if (before?.goalId !== goal.id || asOf === null || !raceDay) return 0
  const lastTrained = logbook.weeks.findLast(({ minutes }) => minutes > 0)?.weekStart ?? ''
  const hasMissed = logbook.weeks.some(
    ({ weekStart, asked }) =>
      (weekStart >= mondayOf(asOf) || weekStart >= lastTrained) && asked && asked.missed + asked.excused > 0,
  )
  const rise = Math.min(forecast.likelySec - before.likelySec, Math.round(MOST_KEPT * forecast.likelySec))
  if (hasMissed || Object.values(timeOff).some(({ loss, endedOn }) => loss > 0 && !endedOn))
    return before.keptSec
  if (asOf !== today) return Math.max(0, rise)
  const { basis } = forecast
  const isMeasuredAnew =
    (basis?.id !== before.basis?.id && (!before.basis || (basis && isResult(basis)))) ||
    !isSame(logged.weeks.at(-1)?.thresholds, logbook.weeks.at(-1)?.thresholds)
  return minutesIn(logbook) > minutesIn(logged) && !isMeasuredAnew
    ? Math.max(before.keptSec, rise)
    : before.keptSec
}

/** It counts with the training done, and in a triathlon for the run. */
export function withKept(likely: Likely, keptSec: number): Likely {
  if (keptSec === 0) return likely
  const { likelySec, likelyLegs } = likely.forecast
  const forecast = {
    ...likely.forecast,
    keptSec,
    likelySec: likelySec - keptSec,
    likelyLegs:
      likelyLegs &&
      likelyLegs.map(({ leg, timeSec }) => ({ leg, timeSec: timeSec - (leg === 'run' ? keptSec : 0) })),
  }
  const factors = likely.factors.map(({ kind, sec }) => ({
    kind,
    sec: sec - (kind === 'done' ? keptSec : 0),
  }))
  return { ...likely, forecast, factors }
}
