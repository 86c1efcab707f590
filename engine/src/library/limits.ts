import type { EnduranceSport, SessionTemplate, SingleStep, Sport } from '../records'
import { formatTime, poolLength } from '../units'
import { cachedByPaces } from './cache'
import type { Paces } from './paces'
import { repetitionsOf } from './repetitions'
import type { Intensity, Repetition } from './repetitions'
import { flattenSteps, isSprint, stepSeconds, totalSeconds } from './steps'
import type { Band } from './zones'

interface IntensityLimits {
  minutes: Record<EnduranceSport, number>
  repSec: Band
  swimRepM: Band
  workToRest: Band
}

export const SHORTEST_SESSION_MIN: Record<Sport, number> = {
  run: 10,
  bike: 15,
  swim: 10,
  strength: 15,
  mobility: 5,
}
export const LONGEST_SESSION_MIN: Record<EnduranceSport, number> = { run: 195, bike: 360, swim: 100 }

/** Common coaching practice for one workout. */
export const INTENSITY_LIMITS: Record<Intensity, IntensityLimits> = {
  3: {
    minutes: { run: 60, bike: 150, swim: 50 },
    repSec: [300, 3600],
    swimRepM: [50, 1000],
    workToRest: [3, Infinity],
  },
  4: {
    minutes: { run: 50, bike: 60, swim: 40 },
    repSec: [60, 1200],
    swimRepM: [50, 400],
    workToRest: [1, 8],
  },
  5: {
    minutes: { run: 30, bike: 25, swim: 15 },
    repSec: [30, 300],
    swimRepM: [25, 200],
    workToRest: [1 / 2, 2],
  },
  sprint: {
    minutes: { run: 4, bike: 4, swim: 4 },
    repSec: [8, 20],
    swimRepM: [25, 25],
    workToRest: [1 / 12, 1 / 3],
  },
}
const MARATHON_PACE_MIN = 90
const UNBROKEN_TEMPO_SEC: Band = [60, 2400]
const SWIM_REST_SEC: Band = [10, 60]
const STRENGTH = { minutes: [15, 45], exercises: [3, 7], mostSets: 5 } as const
const MOBILITY = { minutes: [5, 30], holdSec: [20, 60] } as const

const outside = (value: number, [low, high]: Band) => value < low || value > high
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0)

function* intensityFaults(
  template: SessionTemplate,
  sport: EnduranceSport,
  steps: SingleStep[],
  paces: Paces,
) {
  const all = repetitionsOf(steps, sport, paces)
  for (const intensity of [3, 4, 5, 'sprint'] as const) {
    const limits = INTENSITY_LIMITS[intensity]
    const name = intensity === 'sprint' ? 'sprinting' : `zone ${intensity}`
    const work = steps.filter(
      (step) => step.kind === 'work' && (isSprint(step) ? 'sprint' : step.zone) === intensity,
    )
    const most =
      intensity === 3 && template.raceDistance === 'marathon' ? MARATHON_PACE_MIN : limits.minutes[sport]
    if (totalSeconds(work, sport, paces) > most * 60) yield `More than ${most} minutes of ${name}.`

    const reps = all.filter((rep) => rep.intensity === intensity)
    const isTempoRun = sport === 'run' && intensity === 4 && reps.length === 1
    if (template.isClassic) yield* classicFaults(work, sport, paces, limits, name)
    else if (isTempoRun) yield* lengthFaults(reps, UNBROKEN_TEMPO_SEC, name)
    else if (sport !== 'swim') yield* repetitionFaults(reps, limits, name)
    else if (reps.some((rep) => rep.m > 0 && outside(rep.m, limits.swimRepM))) {
      yield `A repetition of ${name} is outside ${limits.swimRepM.join(' to ')} m.`
    }
  }
}

/** A classic has its own short efforts and breaks. It stops suiting an athlete when their pace makes an effort too long. */
function* classicFaults(
  work: SingleStep[],
  sport: EnduranceSport,
  paces: Paces,
  limits: IntensityLimits,
  name: string,
) {
  const [, longest] = limits.repSec
  if (sport !== 'swim' && work.some((step) => Math.round(stepSeconds(step, sport, paces)) > longest))
    yield `An effort of ${name} lasts over ${formatTime(longest)}.`
}

function* lengthFaults(reps: Repetition[], repSec: Band, name: string) {
  if (reps.some((rep) => outside(Math.round(rep.sec), repSec)))
    yield `A repetition of ${name} lasts outside ${repSec.map(formatTime).join(' to ')}.`
}

function* repetitionFaults(reps: Repetition[], limits: IntensityLimits, name: string) {
  yield* lengthFaults(reps, limits.repSec, name)
  const rested = reps.filter((rep) => rep.restSec > 0)
  if (rested.length === 0) return
  const ratio = sum(rested.map((rep) => rep.sec)) / sum(rested.map((rep) => rep.restSec))
  if (ratio > limits.workToRest[1]) yield `Too little recovery between efforts of ${name}.`
  if (ratio < limits.workToRest[0]) yield `Too much recovery between efforts of ${name}.`
}

function* warmUpFaults(template: SessionTemplate, steps: SingleStep[], paces: Paces) {
  const hasEffort = template.zone >= 3 || steps.some((step) => step.kind === 'work' && step.zone >= 3)
  if (!hasEffort || template.role === 'offBike') return
  const inPool = template.sport === 'swim' && steps.some((step) => step.m !== undefined)
  const least = inPool ? [200, 100] : template.role === 'express' ? [8, 4] : [10, 5]
  for (const [at, kind] of (['warmup', 'cooldown'] as const).entries()) {
    const part = steps.filter((step) => step.kind === kind)
    const amount = inPool
      ? sum(part.map((step) => step.m ?? 0))
      : totalSeconds(part, template.sport, paces) / 60
    if (amount < least[at]!) {
      yield `The ${kind === 'warmup' ? 'warm-up' : 'cool-down'} is under ${least[at]} ${inPool ? 'm' : 'minutes'}.`
    }
  }
}

function* poolFaults(steps: SingleStep[], paces: Paces) {
  const length = poolLength(paces.pool)
  if (steps.some((step) => (step.m ?? 0) % length !== 0))
    yield `A step ends in the middle of a ${length} m pool.`
  if (steps.some((step) => step.kind === 'rest' && outside(step.sec ?? 0, SWIM_REST_SEC))) {
    yield `A rest is outside ${SWIM_REST_SEC.join(' to ')} seconds.`
  }
}

function* strengthFaults(steps: SingleStep[], minutes: number) {
  const work = steps.filter((step) => step.kind === 'work')
  if (outside(minutes, STRENGTH.minutes))
    yield `Strength should last ${STRENGTH.minutes.join(' to ')} minutes.`
  if (outside(new Set(work.map((step) => step.exercise)).size, STRENGTH.exercises)) {
    yield `Strength should have ${STRENGTH.exercises.join(' to ')} exercises.`
  }
  if (work.some((step) => work.filter((other) => other.label === step.label).length > STRENGTH.mostSets)) {
    yield `An exercise has more than ${STRENGTH.mostSets} sets.`
  }
}

function* mobilityFaults(steps: SingleStep[], minutes: number) {
  if (outside(minutes, MOBILITY.minutes))
    yield `Mobility should last ${MOBILITY.minutes.join(' to ')} minutes.`
  if (
    steps.some(
      (step) => step.kind === 'work' && step.sec !== undefined && outside(step.sec, MOBILITY.holdSec),
    )
  ) {
    yield `A hold is outside ${MOBILITY.holdSec.join(' to ')} seconds.`
  }
}

function* faultsOf(template: SessionTemplate, paces: Paces): Generator<string> {
  const { sport } = template
  const steps = flattenSteps(template.steps)
  const minutes = Math.round(totalSeconds(template.steps, sport, paces) / 60)
  if (sport === 'strength') return yield* strengthFaults(steps, minutes)
  if (sport === 'mobility') return yield* mobilityFaults(steps, minutes)
  yield* warmUpFaults(template, steps, paces)
  // A test is all-out by design, so only its warm-up and cool-down are held to a limit.
  if (template.role === 'test') return
  if (minutes > LONGEST_SESSION_MIN[sport]) yield `Longer than ${LONGEST_SESSION_MIN[sport]} minutes.`
  yield* intensityFaults(template, sport, steps, paces)
  if (sport === 'swim') yield* poolFaults(steps, paces)
}

/** The one-workout limits that a template breaks at these paces, in words. The planner withholds any that do. */
export const brokenLimits: (template: SessionTemplate, paces: Paces) => string[] = cachedByPaces(
  (template, paces) => [...faultsOf(template, paces)],
)
