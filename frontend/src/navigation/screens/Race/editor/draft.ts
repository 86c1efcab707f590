import { pinProblem, readLegTime, readRaceTime, SPORT_LEGS, writeTime } from '@coach/engine/race'
import type { SportLeg, TimeReading } from '@coach/engine/race'
import { isTriathlon } from '@coach/engine/records'
import type { OnboardedState, PinnedLegs } from '@coach/engine/records'

export type ByLeg<Value> = Partial<Record<SportLeg, Value>>

/** What is typed in the editor. A leg is pinned while it has a text. */
export interface Draft {
  time: string
  pins: ByLeg<string>
}

export interface Choice {
  targetTimeSec: number
  pinnedLegs: PinnedLegs
}

export interface ReadDraft {
  time: TimeReading
  pins: ByLeg<TimeReading>
  /** Why the pinned legs don't fit the time. */
  misfit: string | null
  /** Null until everything reads and fits. */
  choice: Choice | null
}

function reader(state: OnboardedState, leg?: SportLeg): (text: string) => TimeReading {
  const { distance } = state.goal
  return (text) =>
    leg && isTriathlon(distance)
      ? readLegTime(text, state, distance, leg)
      : readRaceTime(text, distance, state.profile.units)
}

/** The text for the finish time's field, or for a leg's. */
export function fieldText(state: OnboardedState, sec: number, leg?: SportLeg): string {
  return writeTime(sec, reader(state, leg))
}

export function savedDraft(state: OnboardedState): Draft {
  const { targetTimeSec, pinnedLegs } = state.goal
  const pins: ByLeg<string> = {}
  for (const leg of SPORT_LEGS) if (pinnedLegs[leg]) pins[leg] = fieldText(state, pinnedLegs[leg], leg)
  return { time: targetTimeSec === null ? '' : fieldText(state, targetTimeSec), pins }
}

export function readDraft(state: OnboardedState, draft: Draft): ReadDraft {
  const time = reader(state)(draft.time)
  const pins: ByLeg<TimeReading> = {}
  const pinnedLegs: PinnedLegs = {}
  for (const leg of SPORT_LEGS) {
    const text = draft.pins[leg]
    if (text === undefined) continue
    const reading = (pins[leg] = reader(state, leg)(text))
    if (reading.ok) pinnedLegs[leg] = reading.sec
  }
  if (!time.ok || Object.values(pins).some(({ ok }) => !ok)) return { time, pins, misfit: null, choice: null }
  const misfit = pinProblem(state.goal.distance, time.sec, pinnedLegs)
  return { time, pins, misfit, choice: misfit ? null : { targetTimeSec: time.sec, pinnedLegs } }
}
