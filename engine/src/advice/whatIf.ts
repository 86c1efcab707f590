import { addDays } from '../calendar'
import { outlookOf, withRoughForecast } from '../outlook'
import type { Outlook } from '../outlook'
import { forecastOf } from '../race'
import { putRecords } from '../records'
import type { Clock, Day, OnboardedState, Payload, Verdict } from '../records'
import { advance, settle, tryWrites } from '../writes'

/** Changes to the profile and to the race, as `PATCH /profile` and `PATCH /goal` take them. */
export interface Change {
  profile?: Payload<'profileChanged'>
  goal?: Payload<'raceEdited'>
}

export type ChangeWrite =
  | [type: 'profileChanged', payload: Payload<'profileChanged'>]
  | [type: 'raceEdited', payload: Payload<'raceEdited'>]
  | [type: 'targetChanged', payload: Payload<'targetChanged'>]

/** The writes that make a change, in order. */
export function writesFor({ profile, goal = {} }: Change, goalId: string): ChangeWrite[] {
  const { targetTimeSec, pinnedLegs, ...race } = goal
  const writes: ChangeWrite[] = profile ? [['profileChanged', profile]] : []
  if (Object.keys(race).length > 0) writes.push(['raceEdited', { ...race, goalId }])
  if (targetTimeSec !== undefined) writes.push(['targetChanged', { targetTimeSec, pinnedLegs, goalId }])
  return writes
}

const clockOf = (today: Day): Clock => ({ today, now: `${today}T12:00:00.000Z` })

/** The forecast that a change would leave, by the same writes that would make it. It refuses what they would. */
export function afterChange(state: OnboardedState, change: Change, today: Day): OnboardedState {
  const clock = clockOf(today)
  const made = { id: 'trial', at: clock.now, day: today }
  const writes = writesFor(change, state.goal.id).map(([type, payload]) => ({ ...made, type, payload }))
  // Without stamps, no earlier write outranks a trial.
  return tryWrites({ ...state, stamps: {} }, writes, clock) as OnboardedState
}

/** The forecast of `afterChange` to within seconds, and much cheaper, since it plans no sessions. */
export function sketchOf(state: OnboardedState, { profile, goal }: Change, today: Day): OnboardedState {
  const changed = { profile: { ...state.profile, ...profile }, goal: { ...state.goal, ...goal } }
  return withRoughForecast({ ...state, ...changed }, today)
}

/** What other hours, days, weather or another date would bring. The verdict is the target's, if there is one. */
export function whatIf(
  state: OnboardedState,
  change: Change,
  today: Day,
): Outlook & { verdict: Verdict | null } {
  const after = afterChange(state, change, today)
  return { ...outlookOf(after, today), verdict: after.goal.verdict }
}

/** The likely time after so many days without training from today, if the athlete then carries on. Null if they reach the race. */
export function likelyAfterDaysOff(state: OnboardedState, days: number, today: Day): number | null {
  const back = addDays(today, days)
  if (state.goal.raceDate !== null && back > state.goal.raceDate) return null
  const daysOff = Array.from({ length: days }, (_, offset) => ({
    userId: state.user.id,
    date: addDays(today, offset),
  }))
  let away = settle(putRecords(state, 'daysOff', ...daysOff), clockOf(today))
  // Week by week, since a longer absence would count as weeks that were missed.
  for (let passed = 7; passed < days; passed += 7) away = advance(away, clockOf(addDays(today, passed)))
  return forecastOf(advance(away, clockOf(back)) as OnboardedState).likelySec
}
