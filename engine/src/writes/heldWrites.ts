import { parseOrRefuse, PAYLOADS } from '../records'
import type { AthleteState, Payload, ProposedChange } from '../records'
import { activityLogged } from './activities'
import { sessionDone, sessionReopened, sessionSkipped } from './completions'
import type { Handler, WriteContext } from './context'
import { checkedIn, dayOffTaken, dayOffUndone, travelMarked, travelUnmarked } from './days'
import { episodeEnded, episodeStarted } from './episodes'
import { goalStarted, weekRecalculated } from './goals'
import { sessionMoved } from './moves'
import { profileChanged } from './profile'
import { raceEdited } from './race'
import { resultAdded } from './results'
import { sessionAdded, sessionSwapped } from './sessions'
import { targetChanged } from './target'
import { tuneUpAdded, tuneUpRemoved } from './tuneUps'
import { changeUndone } from './undo'

/** The writes that a card can hold. */
const HANDLERS = {
  activityLogged,
  changeUndone,
  checkedIn,
  dayOffTaken,
  dayOffUndone,
  episodeEnded,
  episodeStarted,
  goalStarted,
  profileChanged,
  raceEdited,
  resultAdded,
  sessionAdded,
  sessionDone,
  sessionMoved,
  sessionReopened,
  sessionSkipped,
  sessionSwapped,
  targetChanged,
  travelMarked,
  travelUnmarked,
  tuneUpAdded,
  tuneUpRemoved,
  weekRecalculated,
}

type HeldType = keyof typeof HANDLERS
export type HeldWrite = { [Type in HeldType]: { type: Type; payload: Payload<Type> } }[HeldType]

/** The writes that Apply makes. */
export function writesOf(change: ProposedChange): HeldWrite[] {
  switch (change.type) {
    case 'targetTime':
      return [{ type: 'targetChanged', payload: { ...change, source: 'chat' } }]
    case 'result':
      return [{ type: 'resultAdded', payload: change }]
    case 'dayOff':
      return change.dates.map((date) => ({ type: 'dayOffTaken', payload: { date } }))
    case 'travel':
      return change.dates.map((date) => ({ type: 'travelMarked', payload: { date } }))
    case 'move':
      return [{ type: 'sessionMoved', payload: change }]
    case 'swap':
      return [{ type: 'sessionSwapped', payload: change }]
    case 'episode':
      return [{ type: 'episodeStarted', payload: change }]
    case 'writes':
      return change.writes as HeldWrite[]
  }
}

export const isUndo = (change: ProposedChange | null): boolean =>
  change?.type === 'writes' && change.writes[0]?.type === 'changeUndone'

function run<Type extends HeldType>(
  state: AthleteState,
  write: { type: Type; payload: unknown },
  context: WriteContext,
) {
  const handler = (HANDLERS as { [Each in HeldType]: Handler<Each> })[write.type]
  return handler(state, parseOrRefuse(PAYLOADS[write.type], write.payload) as Payload<Type>, context)
}

/** The state after a card's writes, not yet settled. They are made now, so no stamp in the plan may outrank them. */
export function carryOut(state: AthleteState, change: ProposedChange, context: WriteContext): AthleteState {
  const at = Object.values(state.stamps).reduce(
    (latest, stamp) => (stamp > latest ? stamp : latest),
    context.now,
  )
  return writesOf(change).reduce((current, write, place) => {
    const writeId = place === 0 ? context.writeId : `${context.writeId}-${place}`
    return run(current, write, { ...context, writeId, at, day: context.today })
  }, state)
}
