import { replan, replanThisWeek } from '../planning'
import { isOnboarded, Refusal } from '../records'
import type { AthleteState, Clock, Day, Instant, OnboardedState, Payload, WriteType } from '../records'
import type { StampKey } from './stamps'

/** Check a write against `day`, when it was made. Plan from `today`, when it lands. */
export interface WriteContext extends Clock {
  writeId: string
  at: Instant
  day: Day
  /** The write is only tried for its forecast, which reads no session after this week's. */
  isTrial?: boolean
}

export type Handler<Type extends WriteType> = (
  state: AthleteState,
  payload: Payload<Type>,
  context: WriteContext,
) => AthleteState

export function requireOnboarded(state: AthleteState): OnboardedState {
  if (!isOnboarded(state)) throw new Refusal('Finish setting up your plan first.', 'conflict')
  return state
}

export function replanFor(state: OnboardedState, { today, isTrial }: WriteContext): OnboardedState {
  return isTrial ? replanThisWeek(state, today) : replan(state, today)
}

/** Whether the athlete has written this record later. A tie goes to the later arrival. */
export function isSuperseded(state: AthleteState, key: StampKey, context: WriteContext): boolean {
  return (state.stamps[key] ?? '') > context.at
}

export function stamp<State extends AthleteState>(state: State, key: StampKey, context: WriteContext): State {
  return isSuperseded(state, key, context)
    ? state
    : { ...state, stamps: { ...state.stamps, [key]: context.at } }
}

/** Last write wins: makes the change and stamps `key`, unless a later write has stamped it. */
export function ifLatest<State extends AthleteState>(
  state: State,
  key: StampKey,
  context: WriteContext,
  change: (state: State) => State,
): State {
  return isSuperseded(state, key, context) ? state : stamp(change(state), key, context)
}
