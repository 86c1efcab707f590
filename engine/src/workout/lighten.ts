import { flattenSteps, INTENSITY_LIMITS, isRepeat, MIDDLING_PACES, stepSeconds } from '../library'
import { isEndurance } from '../records'
import type { RepeatStep, SessionTemplate, SingleStep, Step } from '../records'
import {
  amountOf,
  effortEnd,
  effortPlaces,
  isBreak,
  keepsShape,
  repeated,
  spliced,
  unitOf,
  withAmount,
  workSeconds,
} from './anatomy'

/** With less than this share of its work, a session no longer does its job. */
const LEAST_WORK_SHARE = 0.5
const FEWEST_EXERCISES = 3
/** Shorter efforts are dropped rather than shortened: their length is what they train. */
const LONG_EFFORT_SEC = 300
/** Of three efforts that would fall under this, one goes instead: two solid ones beat three stubs. */
const SOLID_EFFORT_SEC = 720
const LONG_SET = 6

/** A tenth shorter, where the effort stays long and stays long enough for its break. */
function shortened(
  step: Step | undefined,
  rest: Step | undefined,
  leastSec = LONG_EFFORT_SEC,
): SingleStep | null {
  if (!step || isRepeat(step) || step.kind !== 'work' || step.sec === undefined) return null
  const sec = step.sec - Math.max(1, Math.round(step.sec / 600)) * 60
  const breakSec = isBreak(rest) ? (rest.sec ?? 0) : 0
  const ratio = step.zone === 1 || step.zone === 2 ? 0 : INTENSITY_LIMITS[step.zone].workToRest[0]
  return sec >= Math.max(leastSec, breakSec * ratio) ? { ...step, sec } : null
}

/** The next lighter form of a repeat that keeps at least `fewest` rounds. */
function lighterRepeat(group: RepeatStep, fewest: number): Step[] | null {
  const { repeat, steps } = group
  const innerAt = steps.findIndex(isRepeat)
  const inner = steps[innerAt] as RepeatStep | undefined
  // Rounds with no break between them are one effort, such as an over-under block, and stay whole.
  const hasLongSet = inner && inner.repeat > LONG_SET && inner.steps.some(isBreak)
  if (hasLongSet)
    return [{ repeat, steps: spliced(steps, innerAt, 1, { ...inner, repeat: inner.repeat - 1 }) }]
  const [first, ...others] = steps
  const shorter = others.every(isBreak) ? shortened(first, others[0]) : null
  const keepsRounds = repeat <= 2 || (repeat === 3 && (shorter?.sec ?? 0) >= SOLID_EFFORT_SEC)
  if (shorter && keepsRounds) return [{ repeat, steps: [shorter, ...others] }]
  return repeat > fewest ? repeated(repeat - 1, steps) : null
}

/** The same session with a little less work. Breaks are never shortened. */
function lighter(template: SessionTemplate, steps: Step[]): Step[] | null {
  const { sport } = template
  const places = effortPlaces(template, steps)
  const starts = places.filter(
    (at, index) => index === 0 || effortEnd(steps, places[index - 1]!, sport) <= at,
  )
  const seconds = steps.map((step) => stepSeconds(step, sport, MIDDLING_PACES))
  // The biggest part gives first. Exercises are listed by importance, so there the last does.
  places.reverse()
  if (isEndurance(sport)) places.sort((a, b) => seconds[b]! - seconds[a]!)

  const leastSec = starts.length > 2 ? SOLID_EFFORT_SEC : LONG_EFFORT_SEC
  for (const fewest of [2, 1]) {
    for (const at of places) {
      const step = steps[at]!
      const rest = isBreak(steps[at + 1]) ? steps[at + 1] : steps[at - 1]
      const form = isRepeat(step) ? lighterRepeat(step, fewest) : shortened(step, rest, leastSec)
      if (form) return spliced(steps, at, 1, ...[form].flat())
    }
  }
  if (starts.length < 2) return null
  // A ladder of short efforts loses its peak, and one of long efforts its least.
  const ranked = places.filter((at) => starts.includes(at))
  const isLong = isEndurance(sport) && ranked.every((at) => seconds[at]! >= LONG_EFFORT_SEC)
  const at = isLong ? ranked.at(-1)! : ranked[0]!
  return spliced(steps, at, effortEnd(steps, at, sport) - at)
}

/** Cuts into the one effort that is left. */
function lastResort(template: SessionTemplate, steps: Step[]): Step[] | null {
  const [at] = effortPlaces(template, steps)
  const step = steps[at ?? -1]
  if (at === undefined || !step || isRepeat(step)) return null
  const unit = unitOf(step, template.sport)
  const amount = Math.floor((amountOf(step) * 0.85) / unit) * unit
  return amount > 0 ? spliced(steps, at, 1, withAmount(step, amount)) : null
}

function exerciseCount(steps: Step[]): number {
  return new Set(flattenSteps(steps).flatMap((step) => (step.kind === 'work' && step.exercise) || [])).size
}

export interface Form {
  steps: Step[]
  /** Its work as a share of the work as written. */
  workShare: number
  keepsPurpose: boolean
}

function* lighterForms(template: SessionTemplate): Generator<Form, undefined> {
  const written = workSeconds(template, template.steps, MIDDLING_PACES)
  const fewestExercises = isEndurance(template.sport)
    ? 0
    : Math.min(FEWEST_EXERCISES, exerciseCount(template.steps))
  let steps: Step[] | null = template.steps
  let keepsPurpose = !keepsShape(template)
  yield { steps, workShare: 1, keepsPurpose: true }
  for (;;) {
    const next: Step[] | null = lighter(template, steps)
    steps = next ?? lastResort(template, steps)
    if (!steps) return
    const workShare = workSeconds(template, steps, MIDDLING_PACES) / written
    keepsPurpose &&=
      next !== null &&
      workShare >= LEAST_WORK_SHARE &&
      (fewestExercises === 0 || exerciseCount(steps) >= fewestExercises)
    yield { steps, workShare, keepsPurpose }
  }
}

const knownForms = new WeakMap<SessionTemplate, { forms: Form[]; rest: Generator<Form, undefined> }>()

/** A session as written, then ever lighter forms of it. They are the same for every athlete, so each is made once. */
export function* formsOf(template: SessionTemplate): Generator<Form> {
  let known = knownForms.get(template)
  if (!known) knownForms.set(template, (known = { forms: [], rest: lighterForms(template) }))
  for (let at = 0; ; at++) {
    const form = known.forms[at] ?? known.rest.next().value
    if (!form) return
    yield (known.forms[at] = form)
  }
}
