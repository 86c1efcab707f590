import { needsNewGoal } from '../planning'
import { assessTarget, forecastOf, isRaceWeek, isWithinReach, suggestTargets, withTarget } from '../race'
import type { Day, OnboardedState } from '../records'
import { formatTime } from '../units'
import { isMissingMuch } from './levers'
import { OptionSearch, reaches } from './optionSearch'
import type { RaceOption } from './optionSearch'

export type { RaceOption }

export interface RaceOptions {
  /** None for a target that is within reach as things are. */
  options: RaceOption[]
  /** Set where no change to the training brings the target within reach. */
  note: string | null
}

const MOST_OPTIONS = 3

function nearerTarget(state: OnboardedState, targetSec: number, today: Day): RaceOption[] {
  const isPinned = Object.keys(state.goal.pinnedLegs).length > 0
  const targetTimeSec = Math.max(suggestTargets(state).realistic, targetSec)
  const goal = { targetTimeSec, ...(isPinned && { pinnedLegs: {} }) }
  const { verdict } = assessTarget(withTarget(state, goal), targetTimeSec, today)
  const text = `Aim for ${formatTime(targetTimeSec)}${isPinned ? ' with no legs pinned' : ''}`
  return isWithinReach(verdict) ? [{ text, likelySec: forecastOf(state).likelySec, verdict, goal }] : []
}

/** What it would take to make a target realistic: more hours, a longer day, a later race, or a nearer target. */
export function optionsFor(state: OnboardedState, targetSec: number, today: Day): RaceOptions {
  if (needsNewGoal(state, today) || isWithinReach(assessTarget(state, targetSec, today).verdict))
    return { options: [], note: null }
  const nearer = nearerTarget(state, targetSec, today)
  if ((state.goal.raceDate ?? today) <= today) return { options: nearer, note: null }
  // Nobody gives up a race that they are ready for, in its own week, for the sake of a time.
  if (isRaceWeek(state.goal, today) && !forecastOf(state).isFinishInDoubt) {
    const note = `This close to the race, no training would make ${formatTime(targetSec)} realistic. Rest does more for you now.`
    return { options: nearer, note }
  }
  const search = new OptionSearch(state, targetSec, today)
  const found = search.options()
  while (found.length + nearer.length > MOST_OPTIONS) {
    // The first stays, and of the others one that reaches the target outranks one that doesn't.
    const weakest = found.findIndex((option, index) => index > 0 && !reaches(option))
    found.splice(weakest, 1)
  }
  const training = found.flatMap((option) => search.proven(option))
  const causes = [
    `Neither a few more hours, longer days nor a race a few months later would make ${formatTime(targetSec)} realistic.`,
    isMissingMuch(state) &&
      'That goes by how much of the plan you have been doing, so doing more of it comes first.',
    nearer.length + training.length === 0 && 'Choose a shorter race, or aim to finish.',
  ]
  const note = [...found, ...training].some(reaches) ? null : causes.filter(Boolean).join(' ')
  return { options: [...training, ...nearer], note }
}
