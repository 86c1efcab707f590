import { isRepeat, ZONE_NAMES } from '../library'
import { isEndurance, Refusal } from '../records'
import type { OnboardedState, OwnDraft, OwnTemplate, SingleStep, Sport, Step, Zone } from '../records'
import { KIND_LABELS } from './labels'
import { ownTemplateId } from './lookup'
import { ownTemplate } from './template'

/** The place of a step: its index at each level of nesting. */
export type StepPath = readonly number[]

/** How far one tap moves a length, by the length up to which that holds. */
type Scale = [upTo: number, by: number][]

const SECONDS: Scale = [
  [60, 5],
  [180, 15],
  [600, 30],
  [3600, 60],
  [Infinity, 300],
]
const REPS: Scale = [
  [30, 1],
  [Infinity, 5],
]
const METRES: Partial<Record<Sport, Scale>> = {
  run: [
    [100, 10],
    [400, 50],
    [2000, 100],
    [10_000, 500],
    [Infinity, 1000],
  ],
  bike: [
    [1000, 100],
    [10_000, 500],
    [Infinity, 5000],
  ],
  swim: [
    [200, 25],
    [1000, 50],
    [Infinity, 100],
  ],
}

/** `steps` with the one at `path` replaced by any number of others. A repeat that is left empty goes too. */
export function withStepReplaced(steps: Step[], [at, ...deeper]: StepPath, replacement: Step[]): Step[] {
  return steps.flatMap((step, place) => {
    if (place !== at) return step
    if (deeper.length === 0 || !isRepeat(step)) return replacement
    const inner = withStepReplaced(step.steps, deeper, replacement)
    return inner.length > 0 ? { ...step, steps: inner } : []
  })
}

/** The step one notch longer or shorter, on round figures. Null where it can't get shorter. */
export function nudged(step: SingleStep, direction: 1 | -1, sport: Sport): SingleStep | null {
  const measure = step.sec !== undefined ? 'sec' : step.m !== undefined ? 'm' : 'reps'
  const scale =
    measure === 'sec' ? SECONDS : measure === 'reps' ? REPS : (METRES[step.sport ?? sport] ?? REPS)
  const value = step[measure]!
  const [, by] = scale.find(([upTo]) => (direction > 0 ? value < upTo : value <= upTo))!
  const next = (direction > 0 ? Math.floor(value / by) + 1 : Math.ceil(value / by) - 1) * by
  return next > 0 ? { ...step, [measure]: next } : null
}

/** The step in another zone. A label such as "5K pace" would no longer be true, but an exercise's name stays. */
export function inZone(step: SingleStep, zone: Zone, sport: Sport): SingleStep {
  const { percent, goalPace, target, byEffort, ...plain } = step
  if (step.exercise || !isEndurance(sport)) return { ...plain, zone, ...(byEffort && { byEffort }) }
  return { ...plain, zone, label: step.kind === 'work' ? ZONE_NAMES[zone] : KIND_LABELS[step.kind] }
}

export type Preview = { ok: true; template: OwnTemplate } | { ok: false; message: string }

/** What saving a draft would give. */
export function previewOf(state: OnboardedState, draft: OwnDraft): Preview {
  try {
    return { ok: true, template: ownTemplate(state, draft, { id: ownTemplateId('draft'), createdAt: '' }) }
  } catch (error) {
    if (error instanceof Refusal) return { ok: false, message: error.message }
    throw error
  }
}
