import type { SessionTemplate, Sport } from '../../records'
import { bestOf, clamp } from '../amounts'
import { isLongCourse } from '../season'
import { factsOf } from './entry'
import { intensityOf } from './intensity'
import type { Option } from './intensity'
import type { Family, Week } from './week'

/** No quality session comes more often than this in a season. */
export const MOST_TIMES = 2
/** By the step from the family's last level: down, none, up. */
const STEP_COSTS = [13, 2.5, 0]
/** By the number of the sport's families that the block already has, beyond one for each of its hard days. */
const NEW_FAMILY_COSTS = [3, 12, 33]
const COSTS = { favourite: -2, staple: -1.5, express: 6, metLately: 1, levelDown: 0.7, hardRide: 4 }

/** A block keeps to its families and steps them up. A new one starts at or just under the athlete's level. */
export function risingOptions(week: Week, sport: Sport, hardDays: number): Option[] {
  const { memory, profile, row } = week
  const shares = intensityOf(week.state, row)
  const families = [...week.families(sport, 'quality'), ...week.families(sport, 'express')]
  const inBlock = families.map((family) =>
    memory.weeksSince(family[0].family) <= row.blockIndex ? memory.last(family[0].family) : undefined,
  )
  const kept = inBlock.filter((last) => last && factsOf(last, profile).isHard).length
  const options: Option[] = []
  families.forEach((family, at) => {
    const { family: id, phases, zone, role } = family[0]
    const last = inBlock[at]
    // A polarized plan needs zone 5 all season, and few such families belong to the base.
    const isInPhase =
      zone === 5 && shares.high >= 10 ? true : phases.includes(week.phase) && (zone === 5 || shares.mid > 0)
    if (!last && !isInPhase) return
    const top = Math.min(family.length, week.earned(family), (last?.level ?? Infinity) + 1)
    const weeks = memory.weeksSince(id)
    let cost =
      (profile.favourites.includes(id) ? COSTS.favourite : 0) + (role === 'express' ? COSTS.express : 0)
    // The bike brings most of a triathlete's zones 3 and 4.
    if (!last && zone === 5 && sport === 'bike' && shares.high <= 7) cost += COSTS.hardRide
    // Threshold is the staple of a triathlete's swimming.
    if (id.startsWith('swim-css')) cost += COSTS.staple
    cost += last ? (weeks - 1) / 2 : weeks < 7 ? COSTS.metLately : 0
    for (const template of family.slice(Math.max(0, top - 3), top)) {
      const times = memory.times(template)
      if (times >= MOST_TIMES || !week.isUsable(template)) continue
      const facts = factsOf(template, profile)
      const step = last
        ? (STEP_COSTS[Math.max(0, template.level - last.level + 1)] ?? 0)
        : (NEW_FAMILY_COSTS[!facts.isHard || kept < hardDays ? 0 : Math.min(2, kept)] ?? 0) +
          (top - template.level) * COSTS.levelDown
      const next = last ? undefined : family[template.level]
      options.push({ template, facts, cost: cost + step + times, next })
    }
  })
  return options
}

/** A deload or a taper brings nothing new: a session that the athlete has met once, with fewer efforts if need be. */
export function lightest(week: Week, families: Family[], room: number): SessionTemplate | undefined {
  const { row, memory, profile } = week
  const aim = clamp(row.minutes * (row.phase === 'taper' ? 0.1 : 0.07), 12, 35)
  const known = families.flatMap((family) => {
    if (week.entries.some(({ template }) => template?.family === family[0].family)) return []
    // A deload can also step down to a level that was passed over.
    const top = (row.isDeload && memory.last(family[0].family)?.level) || 0
    return family.filter((each) => memory.times(each) === 1 || (each.level < top && memory.times(each) === 0))
  })
  return bestOf(known, (each) => {
    const { least, whole, workSec, isHard } = factsOf(each, profile)
    if (least > room || !week.isUsable(each)) return -Infinity
    const weeks = memory.weeksSince(each.family)
    const isAgain = weeks === 1 && memory.last(each.family) === each
    const isOffPace = each.zone === 5 && isLongCourse(week.state.goal.distance) && !row.isDeload
    const costs =
      (whole > room ? 5 : 0) + (isAgain ? 4 : 0) + (isHard ? 0 : 3) + (isOffPace ? 3 : 0) + weeks / 2
    return -costs - Math.abs((workSec / 60) * Math.min(1, room / whole) - aim) / 4
  })
}
