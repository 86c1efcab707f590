import { fitOffer, similarSessions } from '@coach/engine/advice'
import { addDays, formatDate, formatDay, sevenDaysFrom } from '@coach/engine/calendar'
import { findTemplate } from '@coach/engine/library'
import { weekWarnings } from '@coach/engine/planning'
import { Refusal } from '@coach/engine/records'
import type { Day, PlannedSession, SessionTemplate } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { minutesRange } from '@coach/engine/workout'
import type { PlanIntent } from '../plan/intent'
import { dayName, named, noSuchSession, sessionsMeant } from './findSession'
import { offer, sentences, tryOut } from './reply'
import type { Reply, Scene } from './reply'

type Of<Kind> = PlanIntent & { kind: Kind }

/** "6 Jan" is a day that the coach reads back without doubt, which a weekday's name is not. */
const chipDay = (day: Day, today: Day): string =>
  day < addDays(today, 7) ? dayName(day, today).replace(/^on /, '') : formatDate(day)

function markDays({ kind, dates: asked }: Of<'dayOff' | 'travel'>, scene: Scene): Reply {
  const { state, clock } = scene
  if (asked.length === 0) {
    const chips = ['I am travelling tomorrow', 'I am travelling this weekend', 'I am travelling next week']
    return { text: 'Which days are you away? You can say “Tuesday to Friday”.', chips, topic: 'planQuestion' }
  }
  const marked = kind === 'dayOff' ? state.daysOff : state.travelDays
  const dates = asked.filter((day) => !marked.some(({ date }) => date === day))
  if (dates.length === 0)
    return { text: `That is already marked as ${kind === 'dayOff' ? 'time off' : 'travel'}.` }
  const when = dates.length === 1 ? dayName(dates[0] ?? '', clock.today) : `on these ${dates.length} days`
  const open = state.sessions.filter(({ date, status }) => status === 'planned' && dates.includes(date))
  const effect =
    kind === 'travel'
      ? `Travelling ${when}, you get short sessions that need no equipment.`
      : open.length === 0
        ? `Nothing is planned ${when}, and marking it keeps it free.`
        : `Time off ${when} takes out ${open.length > 2 ? `${open.length} sessions` : open.map(named).join(' and ')}. Nothing is made up later.`
  const race = open.some(({ isRace }) => isRace) && 'Your race falls in that time.'
  return offer(scene, { type: kind, dates }, () => ({ text: sentences(effect, race), topic: 'plan' }))
}

function move(intent: Of<'move'>, session: PlannedSession, scene: Scene): Reply {
  const { state, clock } = scene
  if (intent.isTimeOfDay)
    return {
      text: `Your plan goes by days, so do ${named(session)} at any hour that suits you.`,
      topic: 'plan',
    }
  const moveTo = (date: Day) => ({ type: 'move', sessionId: session.id, date }) as const
  const { to } = intent
  if (to === session.date)
    return { text: `${named(session)} is already ${dayName(to, clock.today)}.`, topic: 'plan' }
  const outcome = to && tryOut(scene, moveTo(to))
  if (to && outcome && !(outcome instanceof Refusal)) {
    const known = weekWarnings(state, to)
    const warnings = weekWarnings(outcome, to).filter((warning) => !known.includes(warning))
    const text = sentences(
      `I can move ${named(session)} from ${formatDay(session.date)} to ${formatDay(to)}.`,
      ...warnings,
    )
    return { text, proposedChange: moveTo(to), topic: 'plan' }
  }
  const free = sevenDaysFrom(clock.today).filter(
    (day) => day !== session.date && !(tryOut(scene, moveTo(day)) instanceof Refusal),
  )
  const chips = free
    .slice(0, 3)
    .map(
      (day) =>
        `Move the ${session.sport} from ${chipDay(session.date, clock.today)} to ${chipDay(day, clock.today)}`,
    )
  const question =
    free.length > 0 ? `Which day suits ${named(session)}?` : 'No day in the coming week has room for it.'
  return {
    text: sentences(outcome instanceof Refusal && outcome.message, question),
    chips,
    topic: 'planQuestion',
  }
}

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
    return { text, proposedChange, topic: 'plan' }
  }
  const chips = [`Take ${chipDay(session.date, scene.clock.today)} off`]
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

function resize(
  { length, isWholeDay }: Of<'resize'>,
  sessions: PlannedSession[],
  template: SessionTemplate,
  scene: Scene,
): Reply {
  const { state, clock } = scene
  const [session, ...others] = sessions as [PlannedSession, ...PlannedSession[]]
  const when = dayName(session.date, clock.today)
  const othersMin = isWholeDay ? others.reduce((sum, { durationMin }) => sum + durationMin, 0) : 0
  const { least } = minutesRange(template, state.profile)
  let minutes = Math.floor((session.durationMin * SHORTER_SHARE) / 5) * 5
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
  const keepsOthers = minutes - othersMin >= least
  if (keepsOthers) minutes -= othersMin
  const leaveOut = !keepsOthers && othersMin > 0 && `Skip ${others.map(({ name }) => name).join(' and ')}.`
  if (leaveOut && minutes >= session.durationMin)
    return { text: `${named(session)} fits. ${leaveOut}`, topic: 'plan' }
  const fit = fitOffer(state, template, minutes)
  if (fit.fits) {
    const text = sentences(
      `${session.name} ${when} can go from ${formatMinutes(session.durationMin)} to ${formatMinutes(minutes)}.`,
      fit.message,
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
    chips: [`Take ${chipDay(session.date, clock.today)} off`],
    topic: 'plan',
  }
}

function easier(session: PlannedSession, template: SessionTemplate, scene: Scene): Reply {
  const zone = Math.min(2, session.zone - 1)
  const minutes =
    session.zone > 2 ? session.durationMin : Math.floor((session.durationMin * SHORTER_SHARE) / 5) * 5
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
  if (!other)
    return resize(
      { kind: 'resize', hint: { day: null, sport: null, kind: null }, length: null, isWholeDay: false },
      [session],
      template,
      scene,
    )
  const text = `In place of ${named(session)} ${dayName(session.date, scene.clock.today)}, do ${formatMinutes(other.minutes)} of ${other.template.name}. The harder work is not made up later.`
  return swap(session, other.template, other.minutes, text, scene)
}

export function planChangeReply(intent: PlanIntent, scene: Scene): Reply {
  if ('dates' in intent) return markDays(intent, scene)
  const { state, clock } = scene
  const sessions = sessionsMeant(state, intent.hint, clock.today)
  const [session] = sessions
  if (!session)
    return { text: noSuchSession(intent.hint, clock.today), chips: ['How does my week look?'], topic: 'plan' }
  if (intent.kind === 'move') return move(intent, session, scene)
  const template = findTemplate(session.templateId)
  if (!template) return { text: 'That is your race. Change its date or target in the Race tab.' }
  if (intent.kind === 'resize') return resize(intent, sessions, template, scene)
  if (intent.kind === 'easier') return easier(session, template, scene)
  const sameDay = state.sessions.filter(({ date, status }) => date === session.date && status === 'planned')
  if (sameDay.length === sessions.length) return markDays({ kind: 'dayOff', dates: [session.date] }, scene)
  const chips = [`Take ${chipDay(session.date, clock.today)} off`]
  return {
    text: `To leave out only ${named(session)}, open it and tap Skip. Nothing is made up later.`,
    chips,
    topic: 'plan',
  }
}
