import { addDays, mondayOf } from '../calendar'
import { replan } from '../planning'
import { isTuneUp, orRefusal, putRecords, Refusal } from '../records'
import type { AthleteState, Day, OnboardedState, Undoable, Write, WriteType } from '../records'
import { requireOnboarded, stamp } from './context'
import type { Handler } from './context'
import { checkTuneUps } from './goals'
import { checkHabits } from './habits'
import { atPresentPaces } from './paces'
import { checkHeartRates } from './profile'
import { changedAgain, putBack, replacedBetween } from './replaced'
import type { StampKey } from './stamps'

const UNDOABLE_WRITES: WriteType[] = [
  'profileChanged',
  'raceEdited',
  'targetChanged',
  'weekRecalculated',
  'sessionAdded',
  'sessionDeleted',
  'sessionMoved',
  'sessionSwapped',
  'sessionSkipped',
  'tuneUpAdded',
  'tuneUpRemoved',
  'dayOffTaken',
  'travelMarked',
  'proposalApplied',
]
const MOST_REMEMBERED = 3
const DAYS_REMEMBERED = 7
const CYCLE_FIELDS = ['lastPeriodStart', 'cycleLength'] as const

/** Notes what a write replaced. The cycle is never noted, so that removing it leaves no copy. */
export function withUndo(before: AthleteState, after: AthleteState, write: Write): AthleteState {
  const isPrivate = CYCLE_FIELDS.some((field) => before.profile?.[field] !== after.profile?.[field])
  if (!UNDOABLE_WRITES.includes(write.type) || isPrivate) return after
  const replaced = replacedBetween(before, after)
  if (replaced.length === 0) return after
  const stampKeys = Object.keys(after.stamps).filter((key) => after.stamps[key] !== before.stamps[key])
  const change = { id: write.id, day: write.day, replaced, stampKeys }
  return { ...after, undoable: [...after.undoable, change].slice(-MOST_REMEMBERED) }
}

export function withoutOldUndo(state: AthleteState, today: Day): AthleteState {
  const undoable = state.undoable.filter(({ day }) => day >= addDays(today, -DAYS_REMEMBERED))
  return undoable.length === state.undoable.length ? state : { ...state, undoable }
}

/** The rules that tie one setting or record to another, which putting back only one of them can break. */
function isCoherent(state: OnboardedState): boolean {
  const { profile, goal, sessions } = state
  const refusal = orRefusal(() => {
    checkHabits(profile)
    checkHeartRates(profile, 'thresholdHr')
    if (goal.raceDate) checkTuneUps(state, goal.raceDate, 'raceDate')
  })
  const raceDays = sessions.filter(isTuneUp).map(({ date }) => date)
  return !(refusal instanceof Refusal) && new Set(raceDays).size === raceDays.length
}

/** The state with a write's facts put back, and its plan too unless that has moved on since. */
function takenBack(
  unchecked: AthleteState,
  changeId: string,
): { change: Undoable; restored: OnboardedState; hasMovedOn: boolean } {
  const state = requireOnboarded(unchecked)
  const change = state.undoable.find(({ id }) => id === changeId)
  if (!change) {
    const message = `Only your last ${MOST_REMEMBERED} changes of the past week can be undone, and each once.`
    throw new Refusal(message, 'conflict')
  }
  const changed = changedAgain(state, change.replaced)
  if (changed.some(({ isPlanned }) => !isPlanned))
    throw new Refusal('That has been changed again since, so it cannot be undone.', 'conflict')
  // A Monday plans a further week from the facts that are now taken back.
  const hasMovedOn = changed.length > 0 || change.day < mondayOf(state.asOf ?? change.day)
  const replaced = change.replaced.filter(({ isPlanned }) => !(hasMovedOn && isPlanned))
  const restored = requireOnboarded(putBack(state, replaced))
  if (isCoherent(state) && !isCoherent(restored))
    throw new Refusal('A later change depends on that one, so it cannot be undone.', 'conflict')
  return { change, restored, hasMovedOn }
}

/** Why the write with this id can't be taken back, or null if it can. */
export function undoProblem(state: AthleteState, changeId: string): string | null {
  const outcome = orRefusal(() => takenBack(state, changeId))
  return outcome instanceof Refusal ? outcome.message : null
}

/** Puts back what a write replaced. Where the plan has moved on since, it is planned anew from the restored facts. */
export const changeUndone: Handler<'changeUndone'> = (unchecked, { changeId }, context) => {
  const { change, restored, hasMovedOn } = takenBack(unchecked, changeId)
  let state: OnboardedState = {
    ...atPresentPaces(restored, context.today),
    // It is then judged anew, without a message from the coach.
    goal: { ...restored.goal, verdict: null },
    undoable: restored.undoable.filter((other) => other !== change),
  }
  for (const key of change.stampKeys) state = stamp(state, key as StampKey, context)
  const card = state.messages.find((message) => message.changeId === changeId)
  if (card) state = putRecords(state, 'messages', { ...card, undone: true })
  return hasMovedOn ? replan(state, context.today) : state
}
