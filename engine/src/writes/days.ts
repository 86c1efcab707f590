import { checkinChange, checkinOn, readinessScore } from '../athlete'
import { addDays, formatDay, FURTHEST_AHEAD_DAYS, windowStart } from '../calendar'
import { applyReductions } from '../planning'
import { dropRecords, fingerprint, newMessage, putRecords, Refusal, VITALS } from '../records'
import type { AthleteState, DailyCheckin, Day, OnboardedState } from '../records'
import { ifLatest, isSuperseded, requireOnboarded, stamp } from './context'
import type { Handler, WriteContext } from './context'
import { stampKey } from './stamps'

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

/** The feeling and each figure are written on their own, so a plain check-in never wipes what was typed elsewhere. */
export const checkedIn: Handler<'checkedIn'> = (unchecked, payload, context) => {
  const { date, cleared = [] } = payload
  if (date > context.day) throw new Refusal('You cannot check in for a day in the future.', 'invalid', 'date')
  if (date < windowStart(context.today)) {
    throw new Refusal('That day is over six weeks ago, which is too late for a check-in.', 'invalid', 'date')
  }
  let state = requireOnboarded(unchecked)
  const answers = { date, feeling: payload.feeling, hrvMs: null, sleepMin: null, ...checkinOn(state, date) }
  if (!isSuperseded(state, stampKey('checkin', date), context)) answers.feeling = payload.feeling
  state = stamp(state, stampKey('checkin', date), context)
  for (const vital of VITALS) {
    const key = stampKey('checkin', vital, date)
    const value = payload[vital] ?? null
    if ((value === null && !cleared.includes(vital)) || isSuperseded(state, key, context)) continue
    answers[vital] = value
    state = stamp(state, key, context)
  }
  const checkin = { ...answers, userId: state.user.id, readiness: readinessScore(state, answers) }
  return withIntervention(putRecords(state, 'checkins', checkin), checkin, context)
}

type Marks = 'daysOff' | 'travelDays'
type MarkHandler = (state: AthleteState, payload: { date: Day }, context: WriteContext) => AthleteState

function marking(marks: Marks, what: string): MarkHandler {
  return (unchecked, { date }, context) => {
    if (date < context.day)
      throw new Refusal(`${formatDay(date)} is in the past, so it cannot become ${what}.`, 'invalid', 'date')
    if (date > addDays(context.day, FURTHEST_AHEAD_DAYS)) {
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
    if (date > addDays(context.today, FURTHEST_AHEAD_DAYS)) return unchecked
    return ifLatest(requireOnboarded(unchecked), stampKey(marks, date), context, (state) =>
      dropRecords(state, marks, (day) => day.date === date),
    )
  }
}

export const dayOffTaken = marking('daysOff', 'a day off')
export const dayOffUndone = unmarking('daysOff')
export const travelMarked = marking('travelDays', 'a travel day')
export const travelUnmarked = unmarking('travelDays')
