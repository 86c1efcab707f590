import { newWarnings, writesFor } from '@coach/engine/advice'
import type { Change } from '@coach/engine/advice'
import { Refusal } from '@coach/engine/records'
import type { Payload, PlannedSession, ProposedChange } from '@coach/engine/records'
import { tryProposal } from '@coach/engine/writes'
import type { HeldWrite } from '@coach/engine/writes'
import { sentences } from '../reply'
import type { Reply, Scene } from '../reply'

export function held<Type extends HeldWrite['type']>(type: Type, payload: Payload<Type>): HeldWrite {
  return { type, payload } as HeldWrite
}

const EFFECTS_SAID = 3
export const STANDS = 'That is how your plan stands already.'

/**
 * A reply with a card, if the card would apply and change something, and otherwise the reason why not. It says `lead`,
 * or else the first things that would change.
 */
export function propose(scene: Scene, change: ProposedChange | HeldWrite[], lead = '', note = ''): Reply {
  const { state } = scene
  const proposedChange = Array.isArray(change) ? { type: 'writes' as const, writes: change } : change
  const trial = tryProposal(state, proposedChange, scene)
  if (trial instanceof Refusal) return { text: trial.message, topic: 'plan' }
  const { after, effects, proposedAgainst } = trial
  if (effects.length === 0) return { text: STANDS, topic: 'plan' }
  const isPlaced = ({ id, date, prescribed }: PlannedSession): boolean =>
    !state.sessions.some((old) => old.id === id && old.date === date && old.prescribed === prescribed)
  const placed = after.sessions.filter((each) => each.isPinned && isPlaced(each))
  const warnings = new Set(placed.flatMap((each) => newWarnings(state, after, each)))
  const main = effects.length > EFFECTS_SAID ? [effects[0], 'The card lists what follows from it.'] : effects
  const text = sentences(lead || sentences('I can do that.', ...main), note, ...warnings)
  return { text, proposedChange, effects, proposedAgainst, topic: 'plan' }
}

export function proposeChange(scene: Scene, change: Change, lead = ''): Reply {
  const writes = writesFor(change, scene.state.goal.id).map(([type, payload]) => held(type, payload))
  return propose(scene, writes, lead)
}

export function changeProfile(scene: Scene, fields: Payload<'profileChanged'>, note = ''): Reply {
  return propose(scene, [held('profileChanged', fields)], '', note)
}
