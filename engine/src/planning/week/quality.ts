/* eslint-disable max-lines */
import { addDays, weeksBetween } from '../../calendar'
import { measureTemplate } from '../../library'
import type { SessionTemplate, Sport } from '../../records'
import { minutesRange } from '../../workout'
import { bestOf, clamp } from '../amounts'
import { levelOf } from '../levels'
import { isNormalWeek } from '../season/calendar'
import { isLongCourse } from '../season/demands'
import type { Entry } from './board'
import { familiesFor, isUsable, LIBRARY_PHASES } from './brief'
import type { Brief, Family } from './brief'
import { intensityOf, shareCost } from './intensity'
import type { Intensity } from './intensity'

/** No quality session comes more often than this in a season. */
export const MOST_TIMES = 2
const ON_HILLS = /-(hill|climb)/
/** By the step from the family's last level: down, none, up. */
const STEP_COSTS = [13, 2.5, 0]
const COSTS = {
  newFamily: 3,
  extraFamily: 9,
  thirdFamily: 30,
  noNextLevel: 3,
  sameZone: 1.5,
  favourite: -2,
  express: 6,
  misfit: 4,
}

/** A template that could fill a slot, with its minutes in zones 3 and 4, in zone 5, and in warm-up and cool-down. */
interface Option extends Intensity {
  template: SessionTemplate
  cost: number
  frame: number
  whole: number
  nextWhole: number
  isHard: boolean
  /** A week holds one session of each group: its family's, or for any on hills its sport's. */
  group: string
}

export interface Slot {
  entry: Entry
  room: number
  /** A steady finish to an easy day, and not a hard day. */
  isSteady: boolean
  /** What leaving it easy costs. */
  easyCost: number
}

function optionOf({ state }: Brief, template: SessionTemplate, cost: number, next?: SessionTemplate): Option {
  const { midSec, highSec, frameSec, isHard } = measureTemplate(template, state.profile)
  return {
    template,
    cost,
    mid: midSec / 60,
    high: highSec / 60,
    frame: frameSec / 60,
    whole: minutesRange(template, state.profile).whole,
    // Close enough, and much cheaper than its range.
    nextWhole: next ? measureTemplate(next, state.profile).totalSec / 60 - 2 : 0,
    isHard,
    group: ON_HILLS.test(template.family) ? template.sport : template.family,
  }
}

/** A block keeps to its families and steps them up. A new one starts at or just under the athlete's level. */
function risingOptions(brief: Brief, families: Family[], slots: number, shares: Intensity): Option[] {
  const { state, row, memory, levels } = brief
  const blockStart = addDays(row.weekStart, -7 * row.blockIndex)
  const inBlock = (family: string) => {
    const last = memory.last.get(family)
    return last && last.week >= blockStart ? last : undefined
  }
  const kept = families.filter(([{ family }]) => {
    const last = inBlock(family)
    return last && measureTemplate(last.template, state.profile).isHard
  }).length
  const newCost = COSTS.newFamily + (kept >= 2 ? COSTS.thirdFamily : kept >= slots ? COSTS.extraFamily : 0)
  const options: Option[] = []
  for (const family of families) {
    const [{ family: id, phases, zone, role, sport }] = family
    const last = inBlock(id)
    // A polarized plan needs zone 5 all season, and few such families belong to the base.
    const isInPhase = phases.includes(LIBRARY_PHASES[row.phase]) || (zone === 5 && shares.high >= 10)
    if (!last && (!isInPhase || (zone < 5 && shares.mid === 0))) continue
    const earned = Math.min(family.length, levelOf(levels, family[0]))
    const top = last ? Math.min(earned, last.template.level + 1) : earned
    const liking =
      (state.profile.favourites.includes(id) ? COSTS.favourite : 0) + (role === 'express' ? COSTS.express : 0)
    // The bike brings most of a triathlete's zones 3 and 4.
    const misfit = zone === 5 && sport === 'bike' && shares.high <= 7 ? COSTS.misfit : 0
    const sameness = memory.last.has(id) && !last ? 1 : 0
    for (let level = top; level >= 1 && level > top - 3; level--) {
      const template = family[level - 1] as SessionTemplate
      const times = memory.times.get(template.id) ?? 0
      if (times >= MOST_TIMES || !isUsable(brief, template)) continue
      const option = optionOf(brief, template, liking + times, last ? undefined : family[level])
      const step = last ? (STEP_COSTS[level - last.template.level + 1] ?? STEP_COSTS[0] ?? 0) : 0
      const fresh = option.isHard ? newCost : COSTS.newFamily
      option.cost += last
        ? step + (weeksBetween(last.week, row.weekStart) - 1) / 2
        : fresh + sameness + misfit + (top - level) * 0.7
      options.push(option)
    }
  }
  return options
}

/** A deload or a taper brings nothing new: a session that the athlete has met once, with fewer efforts if need be. */
export function lightest(
  brief: Brief,
  families: Family[],
  room: number,
  taken: Set<string>,
): SessionTemplate | undefined {
  const { state, row, memory } = brief
  const aim = clamp(row.minutes * (row.phase === 'taper' ? 0.1 : 0.07), 12, 35)
  const known = families.flatMap((family) => {
    if (taken.has(family[0].family)) return []
    // A deload can also step down to a level that was passed over.
    const top = row.isDeload ? (memory.last.get(family[0].family)?.template.level ?? 0) : 0
    return family.filter(
      ({ id, level }) => memory.times.get(id) === 1 || (level < top && !memory.times.has(id)),
    )
  })
  const template = bestOf(known, (each) => {
    const { least, whole } = minutesRange(each, state.profile)
    if (least > room || !isUsable(brief, each)) return -Infinity
    const { workSec, isHard } = measureTemplate(each, state.profile)
    const last = memory.last.get(each.family)
    const weeks = last ? weeksBetween(last.week, row.weekStart) : 8
    const isAgain = weeks === 1 && last?.template === each
    const isOffPace = each.zone === 5 && isLongCourse(state.goal.distance) && !row.isDeload
    const costs = (whole > room ? 5 : 0) + (isAgain ? 4 : 0) + (isHard ? 0 : 3) + (isOffPace ? 3 : 0)
    return -Math.abs((workSec / 60) * Math.min(1, room / whole) - aim) / 4 - weeks / 2 - costs
  })
  if (template) taken.add(template.family)
  return template
}

/**
 * A template for each slot, or none where it stays easy. `mainMin` is the week's main-set minutes before these
 * sessions' warm-ups, and `exempt` the minutes of goal pace, tests and the athlete's own sessions among them.
 */
export function chooseQuality(
  brief: Brief,
  slots: Slot[],
  mainMin: number,
  exempt: Intensity,
): (SessionTemplate | undefined)[] {
  const { state, row } = brief
  if (!isNormalWeek(row)) {
    const taken = new Set<string>()
    return slots.map(({ entry, room }) =>
      lightest(brief, familiesFor(brief, entry.sport, 'quality'), room, taken),
    )
  }
  const shares = intensityOf(state, row)
  const bySport = new Map<Sport, Option[]>()
  const options = slots.map(({ entry: { sport, job }, room, isSteady }) => {
    if (job === 'long') {
      const families = familiesFor(brief, sport, 'long').filter(
        ([{ zone, raceDistance }]) => zone > 2 && !raceDistance,
      )
      return risingOptions(brief, families, 1, shares).filter(({ whole, isHard }) => whole <= room && !isHard)
    }
    const count = slots.filter((slot) => slot.entry.sport === sport && !slot.isSteady).length
    const all =
      bySport.get(sport) ??
      risingOptions(
        brief,
        [...familiesFor(brief, sport, 'quality'), ...familiesFor(brief, sport, 'express')],
        count,
        shares,
      )
    bySport.set(sport, all)
    return all.filter(({ whole, isHard }) => whole <= room && !(isSteady && isHard))
  })
  const blockWeeks = state.goal.raceDate === null ? 2 : state.profile.deloadEvery - 1
  const lean = row.wave === 'opening' ? -3 : (row.blockIndex / (blockWeeks - 1)) * 6 - 3
  const picked: (Option | undefined)[] = slots.map(() => undefined)
  for (let round = 0; round < 2; round++) {
    slots.forEach(({ entry, room, easyCost, isSteady }, at) => {
      const others = picked.filter((option, place): option is Option => !!option && place !== at)
      const same = others.filter(({ template }) => template.sport === entry.sport)
      // In the first round, the slots still to come are taken to bring their part of the shares.
      const toCome = round === 0 ? slots.filter((slot, place) => place > at && slot.easyCost > 0).length : 0
      const part = toCome / (toCome + 1)
      let [mid, high, main] = [0, 0, mainMin - toCome * 15]
      for (const other of others) [mid, high, main] = [mid + other.mid, high + other.high, main - other.frame]
      const midToCome = Math.max(0, (shares.mid * main) / 100 - mid - exempt.mid) * part
      const highToCome = Math.max(0, (shares.high * main) / 100 - high - exempt.high) * part
      const costWith = (moreMid: number, moreHigh: number, frame: number): number => {
        const point = Math.max(1, main - frame) / 100
        const fixed = { mid: exempt.mid / point, high: exempt.high / point }
        return shareCost(
          shares,
          (mid + midToCome + moreMid) / point,
          (high + highToCome + moreHigh) / point,
          fixed,
          lean,
        )
      }
      let least = easyCost + costWith(0, 0, 0)
      picked[at] = undefined
      for (const option of options[at] ?? []) {
        let cost =
          option.cost +
          (option.nextWhole > room ? COSTS.noNextLevel : 0) +
          (isSteady || option.isHard ? 0 : 2)
        for (const other of same)
          cost +=
            other.group === option.group
              ? Infinity
              : other.template.zone === option.template.zone
                ? COSTS.sameZone
                : 0
        if (cost >= least) continue
        cost += costWith(option.mid, option.high, option.frame)
        if (cost < least) [least, picked[at]] = [cost, option]
      }
    })
  }
  return picked.map((option) => option?.template)
}
