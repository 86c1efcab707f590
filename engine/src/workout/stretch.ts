import { flattenSteps, isRepeat, totalSeconds } from '../library'
import type { Paces } from '../library'
import type { SessionTemplate, SingleStep, Sport, Step } from '../records'
import {
  amountOf,
  effortEnd,
  isAquaJog,
  isContinuous,
  isEasyTime,
  isInPool,
  isLong,
  kindOf,
  repeated,
  spliced,
  unitOf,
  withAmount,
} from './anatomy'

/** Less than this goes to the warm-up and cool-down, rather than into a step of its own. */
const OWN_STEP_SEC = 600
const WALL_REST: SingleStep = { kind: 'rest', zone: 1, label: 'Rest', sec: 20 }

const EASY_STEPS: Record<Sport, SingleStep> = {
  run: { kind: 'work', zone: 2, label: 'Easy running' },
  bike: { kind: 'work', zone: 2, label: 'Easy riding' },
  swim: { kind: 'work', zone: 2, label: 'Easy swimming' },
  strength: { kind: 'cooldown', zone: 1, label: 'Walk and loosen up' },
  mobility: { kind: 'cooldown', zone: 1, label: 'Slow breathing' },
}

/** A beginner, or someone back from sickness, gains walking and never running. A new swimmer gains no lengths. */
const isGentle = ({ role }: SessionTemplate) => role === 'intro' || role === 'comeback'

/** Easy time in a session's sport, without its amount. */
export function easyStep(session: Pick<SessionTemplate, 'sport' | 'zone'>): SingleStep {
  return session.zone === 1 ? { ...EASY_STEPS[session.sport], zone: 1 } : EASY_STEPS[session.sport]
}

function fillerOf(template: SessionTemplate): SingleStep {
  if (isAquaJog(template)) return { kind: 'work', zone: 2, label: 'Easy aqua jogging', byEffort: true }
  const walks = template.sport === 'run' && (isGentle(template) || template.role === 'walk')
  return walks ? { kind: 'work', zone: 1, label: 'Brisk walk', byEffort: true } : easyStep(template)
}

/** The easy step of a kind that grows. Several in the main set are a pattern, which only a long session may change. */
function growingStep(
  template: SessionTemplate,
  steps: Step[],
  kind: SingleStep['kind'],
): SingleStep | undefined {
  const [step, another] = steps.filter(
    (each, at): each is SingleStep =>
      !isRepeat(each) && each.kind === kind && !each.sport && isEasyTime(template, steps, at),
  )
  return kind === 'work' && (isGentle(template) || (another && !isLong(template))) ? undefined : step
}

/** The easy step that a longer or shorter form of the session has more or less of. */
export function elasticStep(template: SessionTemplate): SingleStep {
  return growingStep(template, template.steps, 'work') ?? fillerOf(template)
}

function beforeCoolDown(steps: Step[], added: Step[]): Step[] {
  return spliced(steps, steps.findLastIndex((step) => kindOf(step) !== 'cooldown') + 1, 0, ...added)
}

/** Adds easy time until the steps last `seconds`, to the nearest minute. Efforts stay as they are. */
export function stretched(template: SessionTemplate, given: Step[], paces: Paces, seconds: number): Step[] {
  const { sport } = template
  let steps = given
  const missing = () => seconds - totalSeconds(steps, sport, paces)
  const wholeMinutes = () => Math.max(0, Math.ceil((missing() - 30) / 60)) * 60
  const timesThatFit = (added: Step[], share = 1) =>
    Math.max(0, Math.floor((missing() * share + 29) / totalSeconds(added, sport, paces)))
  if (wholeMinutes() === 0) return steps

  /** Lengthens the easy step of a kind by a share of what is missing. */
  const grow = (kind: SingleStep['kind'], share: number) => {
    const step = growingStep(template, steps, kind)
    if (!step) return
    const unit = unitOf(step, sport)
    const amount = amountOf(step) + timesThatFit([withAmount(step, unit)], share) * unit
    steps = spliced(steps, steps.indexOf(step), 1, withAmount(step, amount))
  }

  const inPool = isInPool(template)
  if (sport === 'mobility' && steps.length > 0) steps = withMoreRounds(steps, paces, seconds)
  else if (!inPool || isContinuous(template)) grow('work', 1)
  if (inPool && template.role !== 'intro') {
    const lengths = [{ ...fillerOf(template), m: easySwimMetres(template) }, WALL_REST]
    steps = beforeCoolDown(steps, repeated(timesThatFit(lengths), lengths))
  }
  if (missing() < OWN_STEP_SEC) {
    grow('warmup', 0.5)
    grow('cooldown', 1)
  }
  const sec = wholeMinutes()
  if (sec === 0) return steps
  if (inPool) return [...steps, { kind: 'cooldown', zone: 1, label: 'Float and loosen', byEffort: true, sec }]
  const filler = { ...fillerOf(template), sec }
  return filler.kind === 'cooldown' ? [...steps, filler] : beforeCoolDown(steps, [filler])
}

/** No easy swim is longer than a returning swimmer's shortest. */
function easySwimMetres(template: SessionTemplate): number {
  if (!isGentle(template)) return 100
  return Math.min(100, ...flattenSteps(template.steps).flatMap((step) => step.m ?? []))
}

/** A mobility routine is all easy, so it starts over for as many whole exercises as fit. */
function withMoreRounds(steps: Step[], paces: Paces, seconds: number): Step[] {
  const [first] = steps
  const routine = steps.length === 1 && first && isRepeat(first) ? first.steps : steps
  const time = (list: Step[]) => totalSeconds(list, 'mobility', paces)
  const room = seconds + 29
  let end = 0
  const nextEnd = () => effortEnd(routine, end, 'mobility')
  while (time(routine.slice(0, nextEnd())) <= room % time(routine)) end = nextEnd()
  return [...repeated(Math.floor(room / time(routine)), routine), ...routine.slice(0, end)]
}
