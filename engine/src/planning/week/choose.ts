import { findTemplate, measureTemplate } from '../../library'
import type { Role, SessionTemplate } from '../../records'
import { isContinuous, minutesRange } from '../../workout'
import type { Brief } from './brief'
import { isLongCourse } from './budget'
import type { Budget } from './budget'
import { candidatesFor } from './candidates'
import type { Candidate } from './candidates'
import { bestOf } from './days'
import { downToFive, roomOn, upToFive } from './slots'
import type { Slot } from './slots'

/** The share of endurance minutes that is main set, for turning intensity shares into minutes. */
const MAIN_SET_SHARE = 0.92
/** Intensity may stray this many points from its share before variety gives way. */
const FREE_POINTS = 2
const STRAY_COST = 0.9
/** How far a template may overrun the minutes set aside for it. */
const SPARE_MINUTES = 20
/** The most zone 3 that an easy day may take on. */
const STEADY_FINISH_SEC = 21 * 60

function optionsFor(brief: Brief, slot: Slot, room: number): Candidate[] {
  const wanted = (roles: Role[], extra = 0): Candidate[] =>
    candidatesFor(brief, { sport: slot.sport, roles, room, mayBeHard: slot.mayBeHard }).map(
      ({ template, cost }) => ({ template, cost: cost + extra }),
    )
  if (slot.job === 'long')
    return wanted(['long']).filter(({ template }) => template.family === `${slot.sport}-long`)

  let options = wanted(slot.roles)
  if (slot.job === 'test') options = options.map(({ template }) => ({ template, cost: template.level * 10 }))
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
    const isSteady = ({ template }: Candidate): boolean =>
      measureTemplate(template, brief.state.profile).midSec <= STEADY_FINISH_SEC
    options.push(...wanted(['quality'], 6).filter(isSteady))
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
    const counted = Math.min(1, room / natural) / 60
    const misfit =
      isContinuous(template) || slot.job === 'long'
        ? 0
        : Math.max(0, natural - slot.minutes, slot.minutes - most) / 5

    return {
      template,
      cost: cost + misfit,
      mid: midSec * counted,
      high: highSec * counted,
    }
  })
  return { slot, room, options }
}

/** A week holds a structured family once, and one steady finish in each sport. */
function isDuplicate({ state }: Brief, a: SessionTemplate, b: SessionTemplate): boolean {
  const isSteady = (each: SessionTemplate): boolean =>
    each.role === 'quality' && !measureTemplate(each, state.profile).isHard
  if (a.family === b.family) return !isContinuous(a) && a.role !== 'intro'
  return a.sport === b.sport && isSteady(a) && isSteady(b)
}

/** Picks each slot's template, trading variety and level against the week's intensity shares. */
export function chooseTemplates(brief: Brief, slots: Slot[], budget: Budget): Slot[] {
  const { profile } = brief.state
  const choices: Choice[] = []
  for (const slot of slots) {
    // What is left of a day goes to its first slot, which is its most important one.
    const isFirst = !choices.some((choice) => choice.slot.day === slot.day)
    const spare = isFirst ? Math.min(SPARE_MINUTES, roomOn(slots, slot.day)) : 0
    choices.push(choiceFor(brief, slot, Math.min(slot.most, slot.minutes + spare)))
  }

  const point = Math.max(1, ((budget.swim + budget.bike + budget.run) * MAIN_SET_SHARE) / 100)
  const stray = (minutes: number, share: number): number =>
    Math.max(0, Math.abs(minutes / point - share) - FREE_POINTS) ** 2
  const strayCost = (mid: number, high: number): number =>
    STRAY_COST *
    (stray(mid, brief.intensity.mid) +
      stray(high, brief.intensity.high) +
      stray(mid + high, brief.intensity.mid + brief.intensity.high))

  // Zone 5 only pays off once the other slots have adjusted to it, so it is tried first and held for a pass.
  const isZone5Due =
    brief.intensity.high >= 5 && (brief.intensity.high > 5 || brief.weeksSince.get('zone5') !== 1)
  const zone5 = isZone5Due
    ? choices.findLast(
        ({ slot, options }) =>
          slot.job === 'hard' && slot.sport !== 'swim' && options.some(({ high }) => high > 0),
      )
    : undefined
  for (let pass = 0; pass < 4; pass++) {
    for (const choice of choices) {
      if (pass > 0 && choice.options.length < 2) continue
      const others = choices.flatMap((other) => (other !== choice && other.picked ? [other.picked] : []))
      const [mid, high] = others.reduce<[number, number]>(
        ([m, h], other) => [m + other.mid, h + other.high],
        [0, 0],
      )
      const options =
        choice === zone5 && pass < 3 ? choice.options.filter((option) => option.high > 0) : choice.options
      choice.picked = bestOf(options, (option) => {
        const isTwice = others.some((other) => isDuplicate(brief, other.template, option.template))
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

    const wanted =
      slot.job === 'long'
        ? slot.minutes
        : isContinuous(template)
          ? Math.max(least, Math.min(downToFive(slot.minutes), 30))
          : upToFive(natural)
    const minutes = Math.min(wanted, room, most)
    const { isHard } = measureTemplate(template, profile)
    Object.assign(slot, {
      template,
      minutes,
      most: Math.min(slot.most, most, slot.job === 'long' || !isHard ? Infinity : minutes + SPARE_MINUTES),
      mayBeHard: isHard,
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
