import { fitOffer, similarSessions } from '@coach/engine/advice'
import { Refusal } from '@coach/engine/records'
import type { PlannedSession, SessionTemplate } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { fitForm, minutesRange } from '@coach/engine/workout'
import type { Length } from '../plan/lengths'
import { dayName, dayOffChip, minutesOf, named } from './findSession'
import { newWarnings, sentences, tryOut } from './reply'
import type { Reply, Scene } from './reply'

/** Offers a swap only if the plan would then show exactly these minutes of this session. */
function swap(
  session: PlannedSession,
  template: SessionTemplate,
  durationMin: number,
  text: string,
  scene: Scene,
): Reply {
  const proposedChange = {
    type: 'swap',
    sessionId: session.id,
    templateId: template.id,
    durationMin,
  } as const
  const after = tryOut(scene, proposedChange)
  if (after instanceof Refusal) return { text: after.message, topic: 'plan' }
  const shown = after.sessions.find(({ id }) => id === session.id)
  if (shown?.templateId === template.id && shown.durationMin === durationMin && shown.status === 'planned') {
    return {
      text: sentences(text, ...newWarnings(scene.state, after, session.date)),
      proposedChange,
      topic: 'plan',
    }
  }
  const chips = [dayOffChip(session.date, scene.clock.today)]
  return {
    text: sentences(
      `${named(session)} is already adjusted.`,
      session.reduction?.note,
      'Stop early if you need to.',
    ),
    chips,
    topic: 'plan',
  }
}

const SHORTER_SHARE = 0.7
const shortened = ({ durationMin }: PlannedSession): number =>
  Math.floor((durationMin * SHORTER_SHARE) / 5) * 5

export function resize(
  { length, isWholeDay }: { length: Length; isWholeDay: boolean },
  sessions: PlannedSession[],
  template: SessionTemplate,
  scene: Scene,
): Reply {
  const { state, clock } = scene
  const [session, ...others] = sessions as [PlannedSession, ...PlannedSession[]]
  const when = dayName(session.date, clock.today)
  const othersMin = isWholeDay ? minutesOf(others) : 0
  const { least } = minutesRange(template, state.profile)
  let minutes = shortened(session)
  if (length) minutes = 'minutes' in length ? length.minutes : session.durationMin + length.byMinutes
  if (
    minutes === session.durationMin + othersMin ||
    (isWholeDay && minutes > session.durationMin + othersMin)
  ) {
    return {
      text: `That works as planned: you have ${sessions.map(named).join(' and ')} ${when}.`,
      topic: 'plan',
    }
  }
  const keepsOthers = minutes - othersMin >= Math.max(least, minutes / 2)
  if (keepsOthers) minutes -= othersMin
  const leaveOut = !keepsOthers && othersMin > 0 && `Skip ${others.map(({ name }) => name).join(' and ')}.`
  if (leaveOut && minutes >= session.durationMin)
    return { text: `${named(session)} fits. ${leaveOut}`, topic: 'plan' }
  const fit = fitOffer(state, template, minutes)
  if (fit.fits) {
    const isOnlyTrimmed =
      minutes < session.durationMin && fitForm(template, state.profile, minutes).workShare === 1
    const text = sentences(
      `${session.name} ${when} can go from ${formatMinutes(session.durationMin)} to ${formatMinutes(minutes)}.`,
      isOnlyTrimmed ? 'Only easy time is trimmed.' : fit.message,
      leaveOut,
    )
    return swap(session, template, minutes, text, scene)
  }
  if (fit.instead && minutes < session.durationMin) {
    const text = sentences(
      `${session.name} won’t fit in ${formatMinutes(minutes)}, but ${fit.instead.template.name} does.`,
      leaveOut,
    )
    return swap(session, fit.instead.template, minutes, text, scene)
  }
  return {
    text: `${session.name}: ${fit.message}`,
    chips: [dayOffChip(session.date, clock.today)],
    topic: 'plan',
  }
}

export function easier(session: PlannedSession, template: SessionTemplate, scene: Scene): Reply {
  const zone = Math.min(2, session.zone - 1)
  const minutes = session.zone > 2 ? session.durationMin : shortened(session)
  const [other] = similarSessions(
    scene.state,
    template,
    minutes,
    ({ template: { sport, zone: its, role }, missing }) =>
      sport === session.sport &&
      its <= zone &&
      missing.length === 0 &&
      ['easy', 'recovery', 'strength'].includes(role),
  )
  if (!other) return resize({ length: null, isWholeDay: false }, [session], template, scene)
  const text = `In place of ${named(session)} ${dayName(session.date, scene.clock.today)}, do ${formatMinutes(other.minutes)} of ${other.template.name}. The harder work is not made up later.`
  return swap(session, other.template, other.minutes, text, scene)
}
