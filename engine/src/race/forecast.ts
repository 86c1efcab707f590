import { fingerprint, isSame, newMessage, putRecords } from '../records'
import type { Clock, Forecast, OnboardedState } from '../records'
import { formatTime } from '../units'
import { forecastFor } from './prediction'
import { withRecordedRuns } from './recordedRuns'
import { allowanceOf, assessTarget, suggestTargets, verdictOf } from './verdict'

function currentForecast(state: OnboardedState, clock: Clock): Forecast {
  const { forecast: old, goal } = state
  const fresh = {
    goalId: goal.id,
    computedAt: old?.computedAt ?? clock.now,
    ...forecastFor(state, goal.distance),
  }
  return old && isSame(old, fresh) ? old : { ...fresh, computedAt: clock.now }
}

/** The id is made of the facts, so phone and server post the same message, and a wavering verdict posts it once. */
function withVerdictMessage(
  state: OnboardedState,
  targetSec: number,
  forecast: Forecast,
  clock: Clock,
): OnboardedState {
  const { verdict, reason, testOffer } = assessTarget(state, targetSec, clock.today)
  const id = `verdict-${fingerprint([state.user.id, state.goal.id, targetSec, verdict, forecast.likelySec])}`
  if (state.messages.some((message) => message.id === id)) return state
  const { stretch, realistic } = suggestTargets(state, clock.today)
  const isEasy = verdict === 'comfortable'
  const offeredSec = isEasy ? stretch : realistic
  const text = [
    isEasy ? 'Your target has become comfortable.' : 'Your target now looks out of reach.',
    reason,
    ...(testOffer ? [testOffer] : []),
    `${formatTime(offeredSec)} would be ${isEasy ? 'a good stretch' : 'realistic'}. Your target stays unless you change it.`,
  ].join(' ')
  const chips = [`Set my target to ${formatTime(offeredSec)}`, 'What should I aim for?']
  const fields = { id, userId: state.user.id, text, createdAt: clock.now, chips, discussedSec: offeredSec }
  return putRecords(state, 'messages', newMessage({ ...fields, role: 'coach', topic: 'target' }))
}

/** Setting a target clears `goal.verdict`, so the coach speaks only of a change that the athlete didn't make. */
function withVerdict(state: OnboardedState, forecast: Forecast, clock: Clock): OnboardedState {
  const { targetTimeSec, verdict: heard, status, raceDate } = state.goal
  if (status !== 'active' && heard !== null) return state
  const allowance = allowanceOf(state, clock.today).percent
  const verdict = targetTimeSec === null ? null : verdictOf(targetTimeSec, forecast.likelySec, allowance)
  if (verdict === heard) return state
  const judged = { ...state, goal: { ...state.goal, verdict } }
  const isNews = heard !== null && (verdict === 'comfortable' || verdict === 'unrealistic')
  const isAhead = raceDate === null || raceDate > clock.today
  return isNews && isAhead && targetTimeSec !== null
    ? withVerdictMessage(judged, targetTimeSec, forecast, clock)
    : judged
}

/** Brings `efforts`, `forecast` and the goal's verdict in line with the facts. */
export function withForecast(unsettled: OnboardedState, clock: Clock): OnboardedState {
  const state = withRecordedRuns(unsettled, clock.today)
  const forecast = currentForecast(state, clock)
  return withVerdict(forecast === state.forecast ? state : { ...state, forecast }, forecast, clock)
}
