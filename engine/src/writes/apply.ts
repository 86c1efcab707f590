import { orRefusal, parseOrRefuse, PAYLOADS, Refusal } from '../records'
import type { AthleteState, Clock, Write, WriteType } from '../records'
import { connectionAdded, connectionRevoked, entitlementChanged, timePassed } from './account'
import { activityCorrected, activityDeleted, activityLogged } from './activities'
import { messagesPosted, proposalApplied, proposalDismissed } from './chat'
import { sessionDone, sessionReopened, sessionSkipped } from './completions'
import type { Handler } from './context'
import { checkedIn, dayOffTaken, dayOffUndone, travelMarked, travelUnmarked } from './days'
import { episodeCleared, episodeEnded, episodeRemoved, episodeStarted } from './episodes'
import { goalStarted, weekRecalculated } from './goals'
import { activitiesImported } from './imports'
import { sessionMoved } from './moves'
import { atNewPaces } from './paces'
import { favouriteAdded, favouriteRemoved, onboarded, profileChanged } from './profile'
import { courseGiven, courseRemoved, raceEdited } from './race'
import { resultAdded, resultCorrected, resultRemoved } from './results'
import { sessionAdded, sessionDeleted, sessionSwapped, swapUndone } from './sessions'
import { advance, settle } from './settle'
import { targetChanged } from './target'
import { templateAdded, templateDeleted, templateEdited } from './templates'
import { tuneUpAdded, tuneUpRemoved } from './tuneUps'
import { changeUndone, withUndo } from './undo'
import { sessionsPushed } from './watch'

const HANDLERS: { [Type in WriteType]: Handler<Type> } = {
  onboarded,
  profileChanged,
  favouriteAdded,
  favouriteRemoved,
  goalStarted,
  raceEdited,
  courseGiven,
  courseRemoved,
  targetChanged,
  resultAdded,
  resultCorrected,
  resultRemoved,
  weekRecalculated,
  tuneUpAdded,
  tuneUpRemoved,
  changeUndone,
  templateAdded,
  templateEdited,
  templateDeleted,
  sessionAdded,
  sessionDeleted,
  sessionDone,
  sessionSkipped,
  sessionReopened,
  sessionMoved,
  sessionSwapped,
  swapUndone,
  sessionsPushed,
  activitiesImported,
  activityLogged,
  activityCorrected,
  activityDeleted,
  checkedIn,
  dayOffTaken,
  dayOffUndone,
  travelMarked,
  travelUnmarked,
  episodeStarted,
  episodeEnded,
  episodeCleared,
  episodeRemoved,
  messagesPosted,
  proposalApplied,
  proposalDismissed,
  connectionAdded,
  connectionRevoked,
  entitlementChanged,
  timePassed,
}

/** The write's own change, before anything that follows from it is worked out. */
function handled<Type extends WriteType>(
  state: AthleteState,
  write: Write<Type>,
  clock: Clock,
  isTrial = false,
) {
  const payload = parseOrRefuse(PAYLOADS[write.type], write.payload) as Write<Type>['payload']
  const context = {
    ...clock,
    isTrial,
    writeId: write.id,
    at: write.at < clock.now ? write.at : clock.now,
    day: write.day < clock.today ? write.day : clock.today,
  }
  const current = advance(state, clock)
  return {
    current,
    changed: atNewPaces(current, HANDLERS[write.type](current, payload, context), clock.today),
  }
}

/**
 * The one way in which an athlete's data changes, on the phone and on the server. It throws a `Refusal`
 * and changes nothing when the write breaks a rule. Records that it leaves alone keep their identity.
 */
export function applyWrite<Type extends WriteType>(
  state: AthleteState,
  write: Write<Type>,
  clock: Clock,
): AthleteState {
  const { current, changed } = handled(state, write, clock)
  return changed === current ? current : withUndo(current, settle(changed, clock, current), write)
}

/** A state with the forecast that these writes would leave, and never one to keep: its later weeks may be unplanned. */
export function tryWrites(state: AthleteState, writes: Write[], clock: Clock): AthleteState {
  const tried = writes.reduce((before, write) => handled(before, write, clock, true).changed, state)
  return settle(tried, clock)
}

export const TRIAL_ID = 'trial'

/** The state that a write made now would leave, or null if it would be refused. */
export function stateAfter<Type extends WriteType>(
  state: AthleteState,
  clock: Clock,
  type: Type,
  payload: Write<Type>['payload'],
): AthleteState | null {
  const after = orRefusal(() =>
    applyWrite(state, { id: TRIAL_ID, at: clock.now, day: clock.today, type, payload }, clock),
  )
  return after instanceof Refusal ? null : after
}

/** What `applyWrite` would refuse this write with, or null. It is much cheaper than applying it. */
export function refusalOf<Type extends WriteType>(
  state: AthleteState,
  write: Write<Type>,
  clock: Clock,
): Refusal | null {
  const outcome = orRefusal(() => handled(state, write, clock))
  return outcome instanceof Refusal ? outcome : null
}
