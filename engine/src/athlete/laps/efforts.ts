import { flattenSteps, isSprint, stepSeconds, templateOf } from '../../library'
import { activitiesOf, isEndurance } from '../../records'
import type { Activity, Lap, OnboardedState, PlannedSession, SingleStep, Sport } from '../../records'
import { METRES_PER_MILE } from '../../units'
import { poolMetres, sessionSteps } from '../../workout'
import { alignLaps } from './align'
import type { Sought, Stretch } from './align'

export interface DoneEffort {
  step: SingleStep
  /** Absent where no laps fit the step, as after a missed press. */
  done?: {
    sec: number
    /** In the unit of the sport's targets: s/km, watts or s/100 m. */
    value: number
    /** The same, but over a step's marked distance, by which like efforts compare. */
    marked: number
    /** Absent where the step goes by effort. */
    verdict?: 'within' | 'harder' | 'easier'
  }
}

/** GPS and power meters say little about anything shorter. */
const SHORTEST_EFFORT_SEC = 25
const LEAST_MATCHED_SHARE = 0.6
const AUTO_LAP_METRES = [1000, METRES_PER_MILE, 5000, 5 * METRES_PER_MILE, 10_000]
/** A watch cuts a lap at the next GPS fix. */
const AUTO_LAP_LEEWAY = 0.015
const LEEWAY = { pool: 0.02, gps: 0.07, share: 0.03, sec: 5 }
/** How far outside its range a figure still counts as in it. */
const SLACK = { pace: 0.01, power: 0.02 }

/** A watch that only marks each kilometre or mile says nothing of the efforts. */
function isAutomatic(laps: Lap[]): boolean {
  const whole = laps.slice(0, -1)
  return (
    whole.length > 1 &&
    AUTO_LAP_METRES.some((each) =>
      whole.every(({ metres = 0 }) => Math.abs(metres / each - 1) < AUTO_LAP_LEEWAY),
    )
  )
}

/** A part without laps is one lap. */
function lapsOf(parts: Activity[]): Lap[] {
  return parts.flatMap(
    ({ detail, durationSec, distanceM }) =>
      detail?.laps ?? { sec: durationSec, metres: distanceM ?? 0, watts: detail?.avgPowerW },
  )
}

function soughtEfforts(
  steps: SingleStep[],
  sport: Sport,
  { profile }: OnboardedState,
): (Sought & { step: SingleStep })[] {
  const isKey = (step: SingleStep): boolean => step.zone > 2 || step.goalPace === true
  const work = steps.filter((step) => step.kind === 'work' && !step.sport && !isSprint(step))
  // Easy repetitions in a pool are efforts too, where the session has no harder ones.
  const counts = (step: SingleStep): boolean =>
    work.some(isKey) ? isKey(step) : sport === 'swim' && work.length > 2 && !step.byEffort
  const efforts = new Set(work.filter(counts))
  let gapSec = 0
  return steps.flatMap((step) => {
    const sec = stepSeconds(step, sport, profile)
    if (!efforts.has(step) || sec < SHORTEST_EFFORT_SEC) {
      gapSec += sec
      return []
    }
    const length =
      step.m === undefined
        ? { measure: 'sec' as const, length: sec, leeway: Math.max(LEEWAY.share, LEEWAY.sec / sec) }
        : {
            measure: 'metres' as const,
            length: sport === 'swim' ? poolMetres(step.m, profile.pool) : step.m,
            leeway: sport === 'swim' ? LEEWAY.pool : LEEWAY.gps,
          }
    const sought = { step, sec, gapSec, ...length }
    gapSec = 0
    return sought
  })
}

function doneOf(
  { target }: SingleStep,
  sought: Sought,
  { sec, metres, output }: Stretch,
  sport: Sport,
): DoneEffort['done'] {
  const paceOver = (length: number): number => (sec * (sport === 'swim' ? 100 : 1000)) / length
  const measured = sport === 'bike' ? output : paceOver(metres)
  // GPS reads long on a track, where the marked distance is the true one. The athlete gets the benefit of the doubt.
  const marked = sport === 'run' && sought.measure === 'metres' ? paceOver(sought.length) : measured
  if (!target || target.type === 'rpe') return { sec, value: marked, marked }
  const outside = (value: number): number => Math.max(0, target.low - value, value - target.high) / value
  const value = outside(marked) <= outside(measured) ? marked : measured
  if (outside(value) <= SLACK[sport === 'bike' ? 'power' : 'pace'])
    return { sec, value, marked, verdict: 'within' }
  return { sec, value, marked, verdict: value > target.high === (sport === 'bike') ? 'harder' : 'easier' }
}

function compare(state: OnboardedState, session: PlannedSession, parts: Activity[]): DoneEffort[] | null {
  const { sport } = session
  const laps = lapsOf(parts)
  if (laps.length < 2 || isAutomatic(laps)) return null
  const efforts = soughtEfforts(flattenSteps(sessionSteps(state, session)), sport, state)
  const stretches = alignLaps(efforts, laps, sport === 'bike')
  const matched = stretches.filter(Boolean).length
  if (matched === 0 || matched < LEAST_MATCHED_SHARE * efforts.length) return null
  return efforts.map((sought, at) => ({
    step: sought.step,
    done: stretches[at] && doneOf(sought.step, sought, stretches[at], sport),
  }))
}

/** Each effort of a done session beside its laps. Null where there are no laps, or they don't fit the steps. */
export function effortsDone(state: OnboardedState, session: PlannedSession): DoneEffort[] | null {
  if (session.status !== 'done' || session.isRace || !isEndurance(session.sport)) return null
  const parts = activitiesOf(state, session)
  const isRecorded = parts.every(
    ({ source, sport, isFlagged }) => source === 'import' && sport === session.sport && !isFlagged,
  )
  if (!isRecorded || templateOf(session)?.role === 'test') return null
  return compare(state, session, parts)
}
