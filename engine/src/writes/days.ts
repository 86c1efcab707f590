import { checkinChange, readinessScore } from '../athlete'
import { addDays, formatDay, windowStart } from '../calendar'
import { applyReductions } from '../planning'
import { dropRecords, fingerprint, newMessage, putRecords, Refusal } from '../records'
import type { AthleteState, DailyCheckin, Day, OnboardedState } from '../records'
import { ifLatest, requireOnboarded } from './context'
import type { Handler, WriteContext } from './context'
import { stampKey } from './stamps'

const FURTHEST_MARK_DAYS = 731

/** One free message for the day's Exhausted answer. It goes again if the answer is corrected. */
function withIntervention(
  state: OnboardedState,
  { date, feeling }: DailyCheckin,
  context: WriteContext,
): OnboardedState {
  const id = `${fingerprint(state.user.id)}-exhausted-${date}`
  if (feeling !== 'exhausted') return dropRecords(state, 'messages', (message) => message.id === id)
  if (date !== context.day || state.messages.some((message) => message.id === id)) return state
  const change = checkinChange(applyReductions(state, context.today), date)
  const text = [
    `You checked in exhausted on ${formatDay(date)}, so recovery comes first. ${change}`,
    'Nothing will be made up later, and taking the whole day off is fine. Eat, drink and get to bed early.',
    'If you feel ill, pause your plan in Health. See a doctor if this lasts two weeks, and call emergency services for chest pain, fainting or severe breathlessness.',
  ].join('\n\n')
  const message = newMessage({
    id,
    userId: state.user.id,
    role: 'coach',
    text,
    createdAt: context.at,
    isFree: true,
  })
  return putRecords(state, 'messages', message)
}

export const checkedIn: Handler<'checkedIn'> = (unchecked, { date, feeling, hrvMs, sleepMin }, context) => {
  if (date > context.day) throw new Refusal('You cannot check in for a day in the future.', 'invalid', 'date')
  if (date < windowStart(context.today)) {
    throw new Refusal('That day is over six weeks ago, which is too late for a check-in.', 'invalid', 'date')
  }
  return ifLatest(requireOnboarded(unchecked), stampKey('checkin', date), context, (state) => {
    const answers = { date, feeling, hrvMs: hrvMs ?? null, sleepMin: sleepMin ?? null }
    const checkin = { ...answers, userId: state.user.id, readiness: readinessScore(state, answers) }
    return withIntervention(putRecords(state, 'checkins', checkin), checkin, context)
  })
}

type Marks = 'daysOff' | 'travelDays'
type MarkHandler = (state: AthleteState, payload: { date: Day }, context: WriteContext) => AthleteState

function marking(marks: Marks, what: string): MarkHandler {
  return (unchecked, { date }, context) => {
    if (date < context.day)
      throw new Refusal(`${formatDay(date)} is in the past, so it cannot become ${what}.`, 'invalid', 'date')
    if (date > addDays(context.day, FURTHEST_MARK_DAYS)) {
      throw new Refusal(
        `That day is over two years away, which is too far to mark as ${what}.`,
        'invalid',
        'date',
      )
    }
    return ifLatest(requireOnboarded(unchecked), stampKey(marks, date), context, (state) =>
      putRecords(state, marks, { userId: state.user.id, date }),
    )
  }
}

function unmarking(marks: Marks): MarkHandler {
  return (unchecked, { date }, context) => {
    // No such mark can exist, and a stamp for it would stay for as long.
    if (date > addDays(context.today, FURTHEST_MARK_DAYS)) return unchecked
    return ifLatest(requireOnboarded(unchecked), stampKey(marks, date), context, (state) =>
      dropRecords(state, marks, (day) => day.date === date),
    )
  }
}

export const dayOffTaken = marking('daysOff', 'a day off')
export const dayOffUndone = unmarking('daysOff')
export const travelMarked = marking('travelDays', 'a travel day')
export const travelUnmarked = unmarking('travelDays')
