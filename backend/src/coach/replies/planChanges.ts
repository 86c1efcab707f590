import { addDays, daysBetween, formatDay, mondayOf, sevenDaysFrom } from '@coach/engine/calendar'
import { templateOf } from '@coach/engine/library'
import { Refusal } from '@coach/engine/records'
import type { Day, PlannedSession } from '@coach/engine/records'
import type { PlanIntent } from '../plan/intent'
import { chipDay, dayName, dayOffChip, named, noSuchSession, sessionsMeant } from './findSession'
import { newWarnings, offer, sentences, tryOut } from './reply'
import type { Reply, Scene } from './reply'
import { easier, resize } from './swaps'

type Of<Kind> = PlanIntent & { kind: Kind }

function markDays({ kind, dates: asked }: Of<'dayOff' | 'travel'>, scene: Scene): Reply {
  const { state, clock } = scene
  if (asked.length === 0 && kind === 'dayOff') {
    const chips = ['Take today off', 'Take tomorrow off']
    return {
      text: 'Which days do you want off? You can say “Friday” or “18 March”.',
      chips,
      topic: 'planQuestion',
    }
  }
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

/** "Saturday", for a session well past the coming Saturday, is the one after. */
function destination({ to, byDays, isWeekday }: Of<'move'>, { date }: PlannedSession): Day | null {
  if (!to) return byDays ? addDays(date, byDays) : null
  const farFrom = mondayOf(date) > to ? 3 : 5
  return isWeekday && daysBetween(to, date) >= farFrom ? addDays(to, 7) : to
}

function move(intent: Of<'move'>, session: PlannedSession, scene: Scene): Reply {
  const { state, clock } = scene
  if (intent.isTimeOfDay)
    return {
      text: `Your plan goes by days, so do ${named(session)} at any hour that suits you.`,
      topic: 'plan',
    }
  const moveTo = (date: Day) => ({ type: 'move', sessionId: session.id, date }) as const
  const to = destination(intent, session)
  if (to === session.date)
    return { text: `${named(session)} is already ${dayName(to, clock.today)}.`, topic: 'plan' }
  const outcome = to && tryOut(scene, moveTo(to))
  if (to && outcome && !(outcome instanceof Refusal)) {
    const warnings = newWarnings(state, outcome, to)
    const text = sentences(
      `I can move ${named(session)} from ${formatDay(session.date)} to ${formatDay(to)}.`,
      ...warnings,
      intent.isExchange &&
        `A card moves one session, so move ${formatDay(to)}’s next, here or on the Week tab.`,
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

export function planChangeReply(intent: PlanIntent, scene: Scene): Reply {
  if ('dates' in intent) return markDays(intent, scene)
  const { state, clock } = scene
  const sessions = sessionsMeant(state, intent.hint, clock.today)
  const [session] = sessions
  if (!session)
    return { text: noSuchSession(intent.hint, clock.today), chips: ['How does my week look?'], topic: 'plan' }
  if (intent.kind !== 'move' && intent.hint.days.length > 2 && !intent.hint.kind) {
    const text =
      'I change one session at a time, so tell me which day. For a lighter week, lower your hours in Settings.'
    return { text, chips: ['How does my week look?'], topic: 'plan' }
  }
  if (intent.kind === 'move') return move(intent, session, scene)
  const template = templateOf(session)
  if (!template) return { text: 'That is your race. Change its date or target in the Race tab.' }
  if (intent.kind === 'resize') return resize(intent, sessions, template, scene)
  if (intent.kind === 'easier') return easier(session, template, scene)
  const sameDay = state.sessions.filter(({ date, status }) => date === session.date && status === 'planned')
  if (sameDay.length === sessions.length) return markDays({ kind: 'dayOff', dates: [session.date] }, scene)
  const chips = [dayOffChip(session.date, clock.today)]
  return {
    text: `To leave out only ${named(session)}, open it and tap Skip. Nothing is made up later.`,
    chips,
    topic: 'plan',
  }
}
