import { mondayOf } from '../calendar'
import { needsNewGoal, seasonOf } from '../planning'
import { assessTarget, forecastOf, suggestTargets, withRecordedRuns } from '../race'
import type { Assessment } from '../race'
import { fingerprint, isSame, newMessage, putRecords } from '../records'
import type { Clock, Day, Forecast, ForecastPoint, OnboardedState } from '../records'
import { formatTime } from '../units'
import { buildUpOf } from './buildUp'
import { keptSeconds, withKept } from './kept'
import { likelyOf } from './likely'
import { withLogbook, withWeekResized } from './logbook'

const POINTS_KEPT = 105

/** A point for the goal's first day, and one for each week. It ends on the eve of the race, which it was there to foretell. */
function historyWith(
  state: OnboardedState,
  { goalId, predictedSec, likelySec }: Forecast,
  today: Day,
): ForecastPoint[] {
  const history = state.forecast?.goalId === goalId ? state.forecastHistory : []
  const last = history.at(-1)
  if (last && needsNewGoal(state, today)) return history
  const point = { date: today, forecastSec: predictedSec, likelySec }
  if (isSame(last, point)) return history
  const isSameWeek = (date: Day): boolean => mondayOf(date) >= mondayOf(today)
  const earlier = history.filter(({ date }, index) => (index === 0 ? date < today : !isSameWeek(date)))
  return [...earlier, point].slice(-POINTS_KEPT)
}

/** The id is made of the facts, so phone and server post the same message, and a wavering verdict posts it once. */
function withVerdictMessage(
  state: OnboardedState,
  { verdict, reason, testOffer }: Assessment,
  clock: Clock,
): OnboardedState {
  const { goal, user } = state
  const id = `verdict-${fingerprint([user.id, goal.id, goal.targetTimeSec, verdict, forecastOf(state).basis?.timeSec])}`
  if (state.messages.some((message) => message.id === id)) return state
  const { stretch, realistic } = suggestTargets(state)
  const isEasy = verdict === 'comfortable'
  const offeredSec = forecastOf(state).isFinishInDoubt ? null : isEasy ? stretch : realistic
  const text = [
    isEasy ? 'Your target has become comfortable.' : 'Your target now looks out of reach.',
    reason,
    testOffer,
    offeredSec && `${formatTime(offeredSec)} would be ${isEasy ? 'a good stretch' : 'realistic'}.`,
    'Your target stays unless you change it.',
  ]
    .filter(Boolean)
    .join(' ')
  const chips = [
    ...(offeredSec ? [`Set my target to ${formatTime(offeredSec)}`] : []),
    'What should I aim for?',
  ]
  const fields = { id, userId: user.id, text, createdAt: clock.now, chips, discussedSec: offeredSec }
  return putRecords(state, 'messages', newMessage({ ...fields, role: 'coach', topic: 'target' }))
}

/** Setting a target clears `goal.verdict`, so the coach speaks only of a change that the athlete didn't make. */
function withVerdict(state: OnboardedState, clock: Clock): OnboardedState {
  const { targetTimeSec, verdict: heard, raceDate } = state.goal
  if (heard !== null && needsNewGoal(state, clock.today)) return state
  const assessment = targetTimeSec === null ? null : assessTarget(state, targetTimeSec, clock.today)
  const verdict = assessment?.verdict ?? null
  if (verdict === heard) return state
  const judged = { ...state, goal: { ...state.goal, verdict } }
  const isNews = heard !== null && (verdict === 'comfortable' || verdict === 'unrealistic')
  const isAhead = raceDate === null || raceDate > clock.today
  return assessment && isNews && isAhead ? withVerdictMessage(judged, assessment, clock) : judged
}

/** For a settled state whose settings have been changed by hand: its forecast from the season's table alone. */
export function withRoughForecast(changed: OnboardedState, today: Day): OnboardedState {
  const season = seasonOf(changed, today)
  const state = season[0] ? withWeekResized(changed, season[0]) : changed
  const old = forecastOf(state)
  const { forecast } = withKept(likelyOf(buildUpOf(state, today, season)), old.keptSec)
  return { ...state, forecast: { ...old, ...forecast } }
}

/** Brings the efforts, the logbook, the forecast and the goal's verdict in line with the facts. */
export function withForecast(unsettled: OnboardedState, clock: Clock): OnboardedState {
  const { today } = clock
  // The table reads `asOf` for when a sickness should be over, and must be the one that the settled state gives.
  const season = seasonOf({ ...unsettled, asOf: today }, today)
  const state = withLogbook(withRecordedRuns(unsettled, today), today, season[0])
  const { forecast: old, forecastHistory, goal } = state
  const buildUp = buildUpOf(state, today, season)
  const likely = likelyOf(buildUp)
  const fresh = {
    goalId: goal.id,
    computedAt: old?.computedAt ?? clock.now,
    ...withKept(likely, keptSeconds(buildUp, unsettled.logbook, likely)).forecast,
  }
  const forecast = old && isSame(old, fresh) ? old : { ...fresh, computedAt: clock.now }
  const history = historyWith(state, forecast, today)
  return withVerdict(
    forecast === old && history === forecastHistory
      ? state
      : { ...state, forecast, forecastHistory: history },
    clock,
  )
}
