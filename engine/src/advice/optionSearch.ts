import { assessTarget, forecastOf, isHarder, isWithinReach, verdictLimits } from '../race'
import { orRefusal, Refusal } from '../records'
import type { Day, OnboardedState, Verdict } from '../records'
import { LEVERS } from './levers'
import type { Lever, Step } from './levers'
import { afterChange, sketchOf } from './whatIf'

export interface RaceOption extends Step {
  likelySec: number
  /** Of the target once the option is applied. */
  verdict: Verdict
}

/** A step that leaves the target ambitious is still offered if it closes this much of the gap. */
const WORTH_IT = 1 / 3
/** A smaller step that brings this much of what the largest does is offered in its place. */
const NEARLY = 0.75
/** A step that brings less than this share of the time is no real one. */
const LEAST_GAIN = 0.005

export const reaches = ({ verdict }: RaceOption): boolean => isWithinReach(verdict)

function joined(first: Step, second: Step): Step {
  const text = `${first.text}, and ${second.text.replace(/^./, (letter) => letter.toLowerCase())}`
  return { text, profile: { ...first.profile, ...second.profile }, ...(second.goal && { goal: second.goal }) }
}

/** Tries changes to the training against one target. */
export class OptionSearch {
  private readonly now: RaceOption
  private readonly gapSec: number
  private readonly sketches = new Map<string, RaceOption>()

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

  private sketched(step: Step): RaceOption {
    const option = this.sketches.get(step.text) ?? this.judged(step, sketchOf(this.state, step, this.today))
    this.sketches.set(step.text, option)
    return option
  }

  private gainOf(option: RaceOption, over = this.now): number {
    return over.likelySec - option.likelySec
  }

  private helps(option: RaceOption): boolean {
    if (this.gainOf(option) < LEAST_GAIN * this.now.likelySec) return false
    const closesGap = this.gapSec > 0 && this.gainOf(option) >= WORTH_IT * this.gapSec
    return (closesGap && option.verdict !== 'unrealistic') || isHarder(this.now.verdict, option.verdict)
  }

  /** The smallest step that does about what the largest does. Null where that brings nothing over `base`. */
  private bestOf(steps: Step[], base = this.now): RaceOption | null {
    const tried = (index: number): RaceOption => this.sketched(steps[index] as Step)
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
      if ((reaches(option) && this.helps(option)) || (!reaches(largest) && isNearly))
        [best, high] = [option, middle]
      else low = middle + 1
    }
    return best
  }

  /** A lever's steps, each on top of `base`. */
  private stepsOn(base: Step, lever: Lever): Step[] {
    const changed = { ...this.state, profile: { ...this.state.profile, ...base.profile } }
    return lever(changed).map((step) => joined(base, step))
  }

  /** The verdict with the largest step of each lever on top of `start`. */
  private utmost(start: RaceOption, levers: Lever[]): Verdict {
    const all = levers.reduce<Step>((base, lever) => this.stepsOn(base, lever).at(-1) ?? base, start)
    return this.sketched(all).verdict
  }

  /** Each lever by itself and, where none is enough, the first that brings anything with those after it added. */
  options(): RaceOption[] {
    const singles = LEVERS.map((lever) => this.bestOf(lever(this.state)))
    const helpful = singles.filter((option): option is RaceOption => option !== null && this.helps(option))
    const [lever, ...others] = LEVERS.slice(singles.findIndex(Boolean))
    const modest = singles.find(Boolean)
    if (!lever || !modest || helpful.some(reaches)) return helpful
    const largest = this.sketched(lever(this.state).at(-1) as Step)
    const fromModest = this.utmost(modest, others)
    const start =
      !isWithinReach(fromModest) && isHarder(fromModest, this.utmost(largest, others)) ? largest : modest
    const beatsSingles = (verdict: Verdict): boolean =>
      helpful.every((each) => isHarder(each.verdict, verdict))
    if (!beatsSingles(this.utmost(start, others))) return helpful
    const together = others.reduce(
      (base, next) => (reaches(base) ? base : (this.bestOf(this.stepsOn(base, next), base) ?? base)),
      start,
    )
    const found = beatsSingles(together.verdict) && this.helps(together) ? [...helpful, together] : helpful
    return found.sort((a, b) => Number(!a.profile?.weeklyHours) - Number(!b.profile?.weeklyHours))
  }

  /** An option as its writes really leave it, so that it brings what it promised. */
  proven(option: RaceOption): RaceOption[] {
    const real = orRefusal(() => this.judged(option, afterChange(this.state, option, this.today)))
    return real instanceof Refusal || !this.helps(real) ? [] : [real]
  }
}
