import {
  DEFAULT_PACES,
  EXERCISES,
  flattenSteps,
  isRepeat,
  isSprint,
  measureSteps,
  MIDDLING_PACES,
  totalSeconds,
  ZONE_NAMES,
  ZONE_TALK,
  ZONES,
} from '../library'
import { DISTANCES, isEndurance, LONGEST_NAME, Refusal } from '../records'
import type {
  AthleteState,
  Distance,
  Equipment,
  OnboardedState,
  OwnDraft,
  OwnTemplate,
  Role,
  SingleStep,
  Sport,
  Step,
  Zone,
} from '../records'
import { formatShortAmount } from '../workout'
import type { Display } from '../workout'
import { KIND_LABELS } from './labels'
import { sizeFault } from './limits'
import { readShorthand } from './shorthand'
import type { ShorthandContext } from './shorthand'

const NEEDS: Partial<Record<Sport, Equipment[]>> = { bike: ['bike'], swim: ['pool'] }
const SPORT_WORDS: Record<Sport, string> = {
  run: 'run',
  bike: 'ride',
  swim: 'swim',
  strength: 'strength',
  mobility: 'mobility',
}
const LONG_MIN: Partial<Record<Sport, number>> = { run: 80, bike: 135 }

export function shorthandContext(
  { profile, goal }: Pick<AthleteState, 'profile' | 'goal'>,
  sport: Sport,
): ShorthandContext {
  return { sport, profile: profile ?? { ...DEFAULT_PACES, units: 'metric' }, race: goal?.distance ?? '10k' }
}

/** The zone with the most work in it. Easy work and sprints count only where there is nothing else. */
function mainZone(work: SingleStep[], sport: Sport): Zone {
  const sustained = work.filter((step) => !isSprint(step))
  const efforts = sustained.filter(({ zone }) => zone > 2)
  const counted = efforts.length > 0 ? efforts : sustained
  const seconds = (zone: Zone): number =>
    totalSeconds(
      counted.filter((step) => step.zone === zone),
      sport,
      MIDDLING_PACES,
    )
  return counted.length === 0
    ? 2
    : ZONES.reduce((most, zone) => (seconds(zone) >= seconds(most) ? zone : most))
}

/** The job that the session does in a week, by which the week's limits weigh it. */
function roleOf(steps: Step[], work: SingleStep[], sport: Sport): Role {
  if (!isEndurance(sport)) return sport
  const { totalSec, midSec, highSec, isHard } = measureSteps(steps, sport, MIDDLING_PACES)
  if (sport === 'run' && work.every(({ label, zone }) => zone === 1 && /\bwalk/i.test(label))) return 'walk'
  if (totalSec / 60 >= (LONG_MIN[sport] ?? Infinity) && midSec + highSec < totalSec / 2) return 'long'
  if (work.some(({ goalPace }) => goalPace)) return 'goalPace'
  if (isHard || midSec > 0) return 'quality'
  if (work.some((step) => isSprint(step) || step.exercise)) return 'technique'
  return work.every(({ zone }) => zone === 1) ? 'recovery' : 'easy'
}

/** "3 × (4 × 400 m)": the main set without its breaks. */
function outline(steps: Step[], sport: Sport, display: Display): string[] {
  return steps.flatMap((step) => {
    if (!isRepeat(step)) return step.kind === 'work' ? formatShortAmount(step, sport, display) : []
    const inner = outline(step.steps, sport, display)
    if (inner.length === 0) return []
    return `${step.repeat} × ${inner.length > 1 || inner[0]!.includes('×') ? `(${inner.join(', ')})` : inner[0]}`
  })
}

const cut = (name: string): string =>
  name.length > LONGEST_NAME ? `${name.slice(0, LONGEST_NAME - 1)}…` : name

function withLabels(steps: Step[]): Step[] {
  return steps.map((step) => {
    if (isRepeat(step)) return { repeat: step.repeat, steps: withLabels(step.steps) }
    const { exercise, ...known } = step
    const label = step.label || (step.kind === 'work' ? ZONE_NAMES[step.zone] : KIND_LABELS[step.kind])
    return { ...(exercise && Object.hasOwn(EXERCISES, exercise) ? step : known), label }
  })
}

function stepsOf(state: OnboardedState, { sport, text, steps }: OwnDraft): Step[] {
  if (!steps) {
    if (text === undefined) throw new Refusal('Give the session as text or as steps.', 'invalid', 'text')
    const read = readShorthand(text, shorthandContext(state, sport))
    if (!read.ok) throw new Refusal(read.message, 'invalid', 'text')
    return read.steps
  }
  const fault = sizeFault(steps, sport)
  if (fault) throw new Refusal(fault, 'invalid', 'steps')
  return withLabels(steps)
}

/** An own session with all that a library session has. Throws a `Refusal` where the draft is no session. */
export function ownTemplate(
  state: OnboardedState,
  draft: OwnDraft,
  { id, createdAt }: Pick<OwnTemplate, 'id' | 'createdAt'>,
): OwnTemplate {
  const { sport } = draft
  const steps = stepsOf(state, draft)
  const all = flattenSteps(steps)
  const work = all.filter(({ kind }) => kind === 'work')
  const field = draft.steps ? 'steps' : 'text'
  if (work.length === 0) throw new Refusal('A session needs at least one step of work.', 'invalid', field)
  const minutes = totalSeconds(steps, sport, MIDDLING_PACES) / 60
  if (minutes < 1) throw new Refusal('A session must last a minute or more.', 'invalid', field)
  const zone = mainZone(work, sport)
  const familyName =
    draft.name ||
    `Your ${isEndurance(sport) ? `${ZONE_NAMES[zone].toLowerCase()} ` : ''}${SPORT_WORDS[sport]}${isEndurance(sport) ? '' : ' session'}`
  const labels = [...new Set(work.map(({ label }) => label))]
  const mainSet = isEndurance(sport)
    ? `${outline(steps, sport, state.profile).join(', ')}${labels.length === 1 && labels[0] !== 'Effort' ? `: ${labels[0]}` : ''}`
    : labels.join(', ')
  const raceDistance: Distance | null = all.some(({ goalPace }) => goalPace)
    ? (draft.raceDistance ?? state.goal.distance)
    : null
  return {
    id,
    family: id,
    familyName,
    level: 1,
    role: roleOf(steps, work, sport),
    sport,
    name: draft.name || cut(mainSet),
    zone,
    durationMin: Math.round(minutes),
    steps,
    purpose: 'One of your own sessions.',
    feel: isEndurance(sport) ? `${ZONE_TALK[zone]}.` : '',
    tip: '',
    mistake: '',
    phases: ['base', 'build', 'peak', 'taper'],
    distances: [...DISTANCES],
    equipment: NEEDS[sport] ?? [],
    indoors: sport !== 'run' && sport !== 'bike',
    raceDistance,
    followedBy: null,
    text: draft.text ?? null,
    createdAt,
  }
}
