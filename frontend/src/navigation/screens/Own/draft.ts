import { templateOf } from '@coach/engine/library'
import { isOwn, templateFor } from '@coach/engine/own'
import { isEndurance } from '@coach/engine/records'
import type {
  Distance,
  OnboardedState,
  OwnDraft,
  OwnTemplate,
  SessionTemplate,
  Sport,
  Step,
} from '@coach/engine/records'
import { fitSteps } from '@coach/engine/workout'

/** Where the editor starts: a template, a planned session, or nothing. `date` is the day that the athlete came from. */
export type EditorParams =
  { templateId?: string; minutes?: number; sessionId?: string; date?: string } | undefined

export interface Draft {
  name: string
  sport: Sport
  text: string
  /** Set while the steps are changed with steppers, in place of the text. */
  steps: Step[] | null
  raceDistance: Distance | null
}

export interface Start {
  draft: Draft
  /** The own session that is being edited. Anything else is saved as a new one. */
  editedId?: string
}

function copyOf(state: OnboardedState, template: SessionTemplate, minutes: number | undefined): Draft {
  const { sport, raceDistance, familyName } = template
  const steps = minutes ? fitSteps(template, state.profile, minutes) : template.steps
  // Without a name, an endurance session goes by its main set, which stays true as that changes.
  return { name: isEndurance(sport) ? '' : `${familyName}, my way`, sport, text: '', steps, raceDistance }
}

function editOf({ name, familyName, sport, text, steps, raceDistance }: OwnTemplate): Draft {
  return {
    name: name === familyName ? name : '',
    sport,
    text: text ?? '',
    steps: text === null ? steps : null,
    raceDistance,
  }
}

export function startOf(state: OnboardedState, params: EditorParams): Start {
  const prescribed = state.sessions.find(({ id }) => id === params?.sessionId)?.prescribed
  const template = prescribed ? templateOf(prescribed) : templateFor(state, params?.templateId ?? '')
  if (!template) return { draft: { name: '', sport: 'run', text: '', steps: null, raceDistance: null } }
  const own = !prescribed && isOwn(template) && state.templates.find(({ id }) => id === template.id)
  if (own) return { draft: editOf(own), editedId: own.id }
  return { draft: copyOf(state, template, prescribed?.durationMin ?? (Number(params?.minutes) || undefined)) }
}

/** Typed text is sent with its steps, so that the server keeps exactly what the athlete saw. */
export function payloadOf({ name, sport, text, steps, raceDistance }: Draft, read: Step[]): OwnDraft {
  return steps ? { name, sport, steps, raceDistance } : { name, sport, text, steps: read }
}
