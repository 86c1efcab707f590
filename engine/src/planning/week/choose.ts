import { findTemplate, measureTemplate } from '../../library'
import { isContinuous, minutesRange } from '../../workout'
import type { Brief } from './brief'
import type { Budget } from './budget'
import { bestOf } from './days'
import { LAST_RESORT, optionsFor } from './options'
import type { Mix, Option } from './options'
import { downToFive, roomOn, upToFive } from './slots'
import type { Slot } from './slots'

/** Intensity may stray this many points from its share before variety gives way. */
const FREE_POINTS = 3
const STRAY_COST = 3
/** How far a template may overrun the minutes set aside for it. */
const SPARE_MINUTES = 20

interface Choice {
  slot: Slot
  room: number
  options: Option[]
  picked: Option | undefined
}

function strayCost({ intensity }: Brief, budget: Budget): (week: Mix) => number {
  const endurance = budget.swim + budget.bike + budget.run
  return ({ mid, high, frame }) => {
    const point = Math.max(1, (endurance - frame) / 100)
    const stray = (minutes: number, share: number): number =>
      Math.max(0, Math.abs(minutes / point - share) - FREE_POINTS) ** 2
    return (
      STRAY_COST *
      (stray(mid, intensity.mid) +
        stray(high, intensity.high) +
        stray(mid + high, intensity.mid + intensity.high))
    )
  }
}

/** Gives each slot in turn its best option beside what the others hold. */
function improve(choices: Choice[], costOf: (week: Mix) => number): void {
  for (const choice of choices) {
    if (choice.picked && choice.options.length === 1) continue
    let [mid, high, frame] = [0, 0, 0]
    const taken: string[] = []
    for (const { picked } of choices) {
      if (!picked || picked === choice.picked) continue
      mid += picked.mid
      high += picked.high
      frame += picked.frame
      taken.push(...picked.groups)
    }
    choice.picked = bestOf(choice.options, (option) => {
      const isTwice = option.groups.some((group) => taken.includes(group))
      const week = { mid: mid + option.mid, high: high + option.high, frame: frame + option.frame }
      return -(option.cost + (isTwice ? LAST_RESORT : 0) + costOf(week))
    })
  }
}

/** The slot with its template and its least length, and a brick's run with it. */
function filled({ state }: Brief, { slot, room, picked }: Choice): Slot[] {
  if (!picked) return []
  const { template } = picked
  const { least, natural, most } = minutesRange(template, state.profile)
  const { isHard } = measureTemplate(template, state.profile)
  const isLong = slot.job === 'long'
  const wanted = isContinuous(template)
    ? Math.max(least, Math.min(downToFive(slot.minutes), 30))
    : upToFive(natural)
  slot.minutes = Math.min(isLong ? slot.minutes : wanted, room, most)
  slot.most = Math.min(slot.most, most, isHard && !isLong ? slot.minutes + SPARE_MINUTES : Infinity)
  slot.mayBeHard = isHard
  slot.template = template

  const run = slot.job === 'hard' ? findTemplate(template.followedBy ?? '') : undefined
  if (!run) return [slot]
  const minutes = minutesRange(run, state.profile).natural
  slot.minutes = Math.min(slot.minutes, room - minutes)
  const fields = { job: 'brickRun' as const, sport: run.sport, roles: [run.role], mayBeHard: false }
  return [slot, { ...fields, day: slot.day, template: run, after: slot, minutes, most: minutes }]
}

/** Picks each slot's template, trading variety and level against the week's intensity shares. */
export function chooseTemplates(brief: Brief, slots: Slot[], budget: Budget): Slot[] {
  const choices = slots.map((slot): Choice => {
    // What is left of a day goes to its first slot, which is its most important one.
    const isFirst = slots.find(({ day }) => day === slot.day) === slot
    const room = Math.min(
      slot.most,
      slot.minutes + (isFirst ? Math.min(SPARE_MINUTES, roomOn(slots, slot.day)) : 0),
    )
    return { slot, room, options: optionsFor(brief, slot, room, slots), picked: undefined }
  })

  // Zone 5 only pays off once the other slots have adjusted to it, so one slot is held to it at first.
  const { high } = brief.intensity
  const isZone5Due = high > 5 || (high === 5 && brief.weeksSince.get('zone5') !== 1)
  const held = choices.findLast(
    ({ slot, options }) =>
      isZone5Due && slot.job === 'hard' && slot.sport !== 'swim' && options.some((option) => option.high > 0),
  )
  const everyOption = held?.options ?? []
  if (held) held.options = everyOption.filter((option) => option.high > 0)

  const costOf = strayCost(brief, budget)
  improve(choices, () => 0)
  improve(choices, costOf)
  if (held) held.options = everyOption
  improve(choices, costOf)
  return choices.flatMap((choice) => filled(brief, choice))
}
