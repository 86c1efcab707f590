import type { OnboardedState, SessionTemplate } from '../records'
import { formatMinutes } from '../units'
import { fitForm, fittedName, minutesRange } from '../workout'
import { similarSessions } from './alternatives'
import type { Alternative } from './alternatives'

export interface FitOffer {
  fits: boolean
  /** What fitting changed, or why it can't be done and what can. */
  message: string
  /** Where it doesn't fit: the closest session that does, if there is one. */
  instead: Alternative | null
}

function whatChanged(state: OnboardedState, template: SessionTemplate, minutes: number): string {
  const { natural } = minutesRange(template, state.profile)
  if (minutes === natural) return 'This is the session as written.'
  if (minutes > natural) return 'Only easy time is added.'
  const { workShare } = fitForm(template, state.profile, minutes)
  if (workShare === 1) return 'Only easy time is trimmed.'
  return `It keeps about ${Math.min(95, Math.round(workShare * 20) * 5)}% of the main work, at the same effort.`
}

/** Whether a session keeps its purpose in `minutes`, and what to do instead if it doesn't. */
export function fitOffer(state: OnboardedState, template: SessionTemplate, minutes: number): FitOffer {
  const { least, most } = minutesRange(template, state.profile)
  if (minutes >= least && minutes <= most) {
    return { fits: true, message: whatChanged(state, template, minutes), instead: null }
  }
  const fitsExactly = (other: Alternative) => other.minutes === minutes && other.missing.length === 0
  const [instead = null] = similarSessions(state, template, minutes, fitsExactly, 1)
  const reason =
    minutes < least
      ? `This session needs at least ${formatMinutes(least)} to do its job.`
      : `This session stretches to ${formatMinutes(most)} at most.`
  if (!instead) return { fits: false, message: reason, instead }
  const offer =
    instead.template.family === template.family
      ? `${minutes < least ? 'A shorter' : 'A longer'} version of it fits.`
      : `The closest that fits is “${fittedName(instead.template, state.profile, minutes)}”.`
  return { fits: false, message: `${reason} ${offer}`, instead }
}
