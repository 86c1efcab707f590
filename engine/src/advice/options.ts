import { needsNewGoal } from '../planning'
import {
  assessTarget,
  forecastOf,
  isHarder,
  isWithinReach,
  suggestTargets,
  verdictLimits,
  withTarget,
} from '../race'
import { Refusal } from '../records'
import type { Day, OnboardedState, Verdict } from '../records'
import { formatTime } from '../units'
import { LEVERS } from './levers'
import type { Step } from './levers'
import { afterChange, sketchOf } from './whatIf'

export interface RaceOption extends Step {
  likelySec: number
  /** Of the target once the option is applied. */
  verdict: Verdict
}

export interface RaceOptions {
  /** None for a target that is within reach as things are. */
  options: RaceOption[]
  /** Set where no change to the training brings the target within reach. */
  note: string | null
}

const MOST_OPTIONS = 3
/** A step that leaves the target ambitious is still offered if it closes this much of the gap. */
const WORTH_IT = 1 / 3
/** A smaller step that brings this much of what the largest does is offered in its place. */
const NEARLY = 0.75
/** A step that brings less than this share of the time is no real one. */
const LEAST_GAIN = 0.002

const reaches = ({ verdict }: RaceOption): boolean => isWithinReach(verdict)

function joined(first: Step, second: Step): Step {
  const text = `${first.text}, and ${second.text.replace(/^./, (letter) => letter.toLowerCase())}`
  return { text, profile: { ...first.profile, ...second.profile }, ...(second.goal && { goal: second.goal }) }
}

/** Tries changes to the training against one target. */
class Search {
  private readonly now: RaceOption
  private readonly gapSec: number

  constructor(
    private readonly state: OnboardedState,
    private readonly targetSec: number,
    private readonly today: Day,
  ) {
    this.now = this.judged({ text: '' }, state)
    this.gapSec = verdictLimits(forecastOf(state)).realistic - targetSec
  }

  private judged(step: Step, after: OnboardedState): RaceOption {
    const { verdict } = assessTarget(after, this.targetSec, this.today)
    return { ...step, likelySec: forecastOf(after).likelySec, verdict }
  }

  private gainOf(option: RaceOption, over = this.now): number {
    return over.likelySec - option.likelySec
  }

  private helps(option: RaceOption): boolean {
    const closesGap = this.gapSec > 0 && this.gainOf(option) >= WORTH_IT * this.gapSec
    return (closesGap && option.verdict !== 'unrealistic') || isHarder(this.now.verdict, option.verdict)
  }

  /** The smallest step that does about what the largest does. Null where that brings nothing over `base`. */
  private bestOf(steps: Step[], base = this.now): RaceOption | null {
    const tried = (index: number): RaceOption =>
      this.judged(steps[index] as Step, sketchOf(this.state, steps[index] as Step, this.today))
    let [low, high] = [0, steps.length - 1]
    const largest = high < 0 ? null : tried(high)
    if (!largest || this.gainOf(largest, base) < LEAST_GAIN * base.likelySec) return null
    let best = largest
    while (low < high && this.helps(largest)) {
      const middle = (low + high) >> 1
      const option = tried(middle)
      const isNearly =
        !isHarder(option.verdict, largest.verdict) &&
        this.helps(option) &&
        this.gainOf(option) >= NEARLY * this.gainOf(largest)
      if (reaches(option) || (!reaches(largest) && isNearly)) [best, high] = [option, middle]
      else low = middle + 1
    }
    return best
  }

  /** Each lever by itself and, where none is enough, the first that brings anything with those after it added. */
  options(): RaceOption[] {
    const singles = LEVERS.map((lever) => this.bestOf(lever(this.state)))
    const helpful = singles.filter((option): option is RaceOption => option !== null && this.helps(option))
    const first = singles.findIndex(Boolean)
    let together = singles[first]
    if (!together || helpful.some(reaches)) return helpful
    for (const lever of LEVERS.slice(first + 1)) {
      const base: RaceOption = together
      if (reaches(base)) break
      const changed = { ...this.state, profile: { ...this.state.profile, ...base.profile } }
      together =
        this.bestOf(
          lever(changed).map((step) => joined(base, step)),
          base,
        ) ?? base
    }
    const isBetter = helpful.every(({ verdict }) => isHarder(verdict, together.verdict))
    const found = isBetter && this.helps(together) ? [...helpful, together] : helpful
    return found.sort((a, b) => Number(!a.profile?.weeklyHours) - Number(!b.profile?.weeklyHours))
  }

  /** An option as its writes really leave it, so that it brings what it promised. */
  proven(option: RaceOption): RaceOption[] {
    try {
      return [this.judged(option, afterChange(this.state, option, this.today))]
    } catch (error) {
      if (error instanceof Refusal) return []
      throw error
    }
  }
}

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
  const search = new Search(state, targetSec, today)
  const found = search.options()
  while (found.length + nearer.length > MOST_OPTIONS) {
    // The first stays, and of the others one that reaches the target outranks one that doesn't.
    const weakest = found.findIndex((option, index) => index > 0 && !reaches(option))
    found.splice(weakest, 1)
  }
  const training = found.flatMap((option) => search.proven(option))
  const rest = nearer.length + training.length === 0 ? ' Choose a shorter race, or aim to finish.' : ''
  const note = training.some(reaches)
    ? null
    : `Neither a few more hours, longer days nor a race a few months later would make ${formatTime(targetSec)} realistic.${rest}`
  return { options: [...training, ...nearer], note }
}
