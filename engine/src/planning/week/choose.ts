import { findTemplate, measureTemplate } from '../../library'
import type { Role, SessionTemplate } from '../../records'
import { minutesRange } from '../../workout'
import type { Brief } from './brief'
import { isLongCourse } from './budget'
import type { Budget } from './budget'
import { candidatesFor } from './candidates'
import type { Candidate } from './candidates'
import { bestOf } from './days'
import { roomOn, upToFive } from './slots'
import type { Slot } from './slots'

/** The share of endurance minutes that is main set, for turning intensity shares into minutes. */
const MAIN_SET_SHARE = 0.92
/** Intensity may stray this many points from its share before variety gives way. */
const FREE_POINTS = 2
const COST_A_POINT = 2.5
const TEST_BY_SPORT: Record<string, number> = { run: 1, bike: 1, swim: 1 }

/** Some templates have one moment: before a run, or for an athlete who is away. */
const NOT_PLANNED_ALONE = ['mobility-pre-run']

function optionsFor(brief: Brief, slot: Slot, room: number): Candidate[] {
  const wanted = (roles: Role[], extra = 0): Candidate[] =>
    candidatesFor(brief, { sport: slot.sport, roles, room, mayBeHard: slot.mayBeHard })
      .filter(({ template }) => !NOT_PLANNED_ALONE.includes(template.family))
      .map(({ template, cost }) => ({ template, cost: cost + extra }))
  if (slot.job === 'long')
    return wanted(['long']).filter(({ template }) => template.family === `${slot.sport}-long`)

  let options = wanted(slot.roles)
  if (slot.job === 'test') {
    options = options.map(({ template, cost }) => ({
      template,
      cost: cost + (template.level === TEST_BY_SPORT[slot.sport] ? 0 : 4),
    }))
  }
  const isEndurance = slot.sport === 'run' || slot.sport === 'bike' || slot.sport === 'swim'
  if (!isEndurance || slot.job === 'brickRun') return options
  if (options.length === 0 && slot.mayBeHard) options = wanted(['quality', 'express'])
  if (slot.job === 'hard' || options.length === 0)
    options.push(...wanted(['technique', 'easy', 'recovery'], 7))
  // A steady finish adds to the week's zone 3 without making a hard day.
  if (
    slot.job === 'easy' &&
    slot.roles[0] === 'easy' &&
    brief.share === 1 &&
    slot.day.allowsHard &&
    !brief.isNovice
  ) {
    options.push(...wanted(['quality'], 7))
  }
  const isBrickDue =
    brief.weeksSince.get('bike-repeat-brick') !== 1 && !isLongCourse(brief) && brief.share === 1
  if (slot.job === 'hard' && slot.sport === 'bike' && isBrickDue && !brief.running.isRunWalk) {
    options.push(...wanted(['brick'], -3).filter(({ template }) => minutesWithRun(brief, template) <= room))
  }
  return options
}

function minutesWithRun({ state }: Brief, ride: SessionTemplate): number {
  const run = findTemplate(ride.followedBy ?? '')
  return minutesRange(ride, state.profile).natural + (run ? minutesRange(run, state.profile).natural : 0)
}

interface Choice {
  slot: Slot
  room: number
  options: (Candidate & { mid: number; high: number })[]
  picked?: Choice['options'][number]
}

function choiceFor(brief: Brief, slot: Slot, room: number): Choice {
  const { profile } = brief.state
  const candidates = slot.template ? [{ template: slot.template, cost: 0 }] : optionsFor(brief, slot, room)
  const options = candidates.map(({ template, cost }) => {
    const { midSec, highSec } = measureTemplate(template, profile)
    const { natural, most } = minutesRange(template, profile)
    const counted = template.role === 'goalPace' ? 0 : Math.min(1, room / natural) / 60
    const misfit =
      slot.mayBeHard && slot.sport !== 'swim'
        ? 0
        : Math.max(0, natural - slot.minutes, slot.minutes - most) / 6
    const isFree =
      minutesRange(template, profile).least < 20 &&
      most >= slot.minutes &&
      midSec === 0 &&
      natural > slot.minutes
    return {
      template,
      cost: cost + (isFree && template.steps.length <= 1 ? 0 : misfit),
      mid: midSec * counted,
      high: highSec * counted,
    }
  })
  return { slot, room, options }
}

/** Picks each slot's template, trading variety and level against the week's intensity shares. */
export function chooseTemplates(brief: Brief, slots: Slot[], budget: Budget): Slot[] {
  const { profile } = brief.state
  const choices: Choice[] = []
  for (const slot of slots) {
    // What is left of a day goes to its first slot, which is its most important one.
    const isFirst = !choices.some((choice) => choice.slot.day === slot.day)
    choices.push(
      choiceFor(brief, slot, Math.min(slot.most, slot.minutes + (isFirst ? roomOn(slots, slot.day) : 0))),
    )
  }

  const point = Math.max(1, ((budget.swim + budget.bike + budget.run) * MAIN_SET_SHARE) / 100)
  const stray = (minutes: number, share: number): number =>
    Math.max(0, Math.abs(minutes / point - share) - FREE_POINTS)
  const strayCost = (mid: number, high: number): number =>
    COST_A_POINT *
    (stray(mid, brief.intensity.mid) +
      stray(high, brief.intensity.high) +
      stray(mid + high, brief.intensity.mid + brief.intensity.high))

  for (let pass = 0; pass < 3; pass++) {
    for (const choice of choices) {
      if (pass > 0 && choice.options.length < 2) continue
      const others = choices.flatMap((other) => (other !== choice && other.picked ? [other.picked] : []))
      const [mid, high] = others.reduce<[number, number]>(
        ([m, h], other) => [m + other.mid, h + other.high],
        [0, 0],
      )
      choice.picked = bestOf(choice.options, (option) => {
        const isTwice =
          option.template.steps.length > 1 &&
          option.template.role !== 'intro' &&
          others.some(({ template }) => template.family === option.template.family)
        return -(
          option.cost +
          (isTwice ? 25 : 0) +
          (pass === 0 ? 0 : strayCost(mid + option.mid, high + option.high))
        )
      })
    }
  }

  return choices.flatMap(({ slot, room, picked }) => {
    if (!picked) return []
    const { template } = picked
    const { least, natural, most } = minutesRange(template, profile)
    const isOpenEnded =
      template.steps.length <= 1 ||
      (['easy', 'recovery', 'walk'].includes(template.role) && slot.sport !== 'swim')
    const wanted = slot.job === 'long' ? slot.minutes : isOpenEnded ? Math.max(least, 20) : upToFive(natural)
    const minutes = Math.min(wanted, room, most)
    Object.assign(slot, {
      template,
      minutes,
      most: Math.min(slot.most, most),
      mayBeHard: measureTemplate(template, profile).isHard,
    })
    const run = slot.job === 'hard' ? findTemplate(template.followedBy ?? '') : undefined
    if (!run) return [slot]
    const runMinutes = minutesRange(run, profile).natural
    slot.minutes = Math.min(minutes, room - runMinutes)
    const follower: Slot = {
      ...slot,
      job: 'brickRun',
      sport: 'run',
      roles: ['offBike'],
      mayBeHard: false,
      template: run,
      after: slot,
      minutes: runMinutes,
      most: runMinutes,
    }
    return [slot, follower]
  })
}
