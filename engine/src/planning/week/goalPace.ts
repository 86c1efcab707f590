import { weeksBetween } from '../../calendar'
import { measureTemplate } from '../../library'
import type { SessionTemplate } from '../../records'
import { minutesRange } from '../../workout'
import { levelOf } from '../levels'
import type { SeasonWeek } from '../season'
import { isNormalWeek } from '../season/calendar'
import { ENDURANCE_SPORTS, isLongCourse } from '../season/demands'
import type { EnduranceSport } from '../season/demands'
import { familiesFor, isUsable } from './brief'
import type { Brief } from './brief'
import { lightest, MOST_TIMES } from './quality'

/** The most of a sport's week that goes at race pace, by the peak. */
const PEAK_SHARE = { run: 0.27, bike: 0.45, swim: 0.35 }

/** The cost of a session that is new in the taper or would come a third time. Only goal pace that is due pays it. */
export const LAST_RESORT = 100

export const isBuilding = ({ phase }: Pick<SeasonWeek, 'phase'>): boolean =>
  phase !== 'base' && phase !== 'offseason' && phase !== 'recovery'

export function weeksSince({ memory, row }: Brief, sport: EnduranceSport): number {
  const last = memory.last.get(`${sport}:goalPace`)
  return last ? weeksBetween(last.week, row.weekStart) : 99
}

/** From the build on, no two weeks in a row go without. */
export function isGoalPaceDue(brief: Brief): boolean {
  return isBuilding(brief.row) && ENDURANCE_SPORTS.every((sport) => weeksSince(brief, sport) > 1)
}

/** How many sports to rehearse this week. A triathlete takes them in turn. */
export function rehearsalsWanted(brief: Brief): number {
  const { state, row } = brief
  if (!isBuilding(row)) return 0
  const isTri = state.profile.sport === 'tri'
  // A long race is rehearsed in the lighter weeks' long sessions. Others come before a deload, which then needs none.
  const isItsTurn = isLongCourse(state.goal.distance)
    ? row.wave !== 'opening' && !row.wave.isBig
    : row.blockIndex === state.profile.deloadEvery - 2
  if (row.isDeload || (row.phase === 'build' && !isItsTurn && !isTri)) return isGoalPaceDue(brief) ? 1 : 0
  return isTri && row.phase === 'peak' ? 2 : 1
}

export interface Rehearsal {
  template: SessionTemplate
  cost: number
}

/**
 * The goal-pace session for a day with `room` minutes, or for a long session of exactly that length. Its minutes at
 * race pace grow from the first week of the build to the last of the peak.
 */
export function rehearsalFor(
  brief: Brief,
  sport: EnduranceSport,
  room: number,
  isLong: boolean,
): Rehearsal | undefined {
  const { state, row, memory, levels } = brief
  const { profile, goal } = state
  const all = [...familiesFor(brief, sport, 'goalPace'), ...familiesFor(brief, sport, 'long')].filter(
    ([{ raceDistance }]) => raceDistance === goal.distance,
  )
  const families = all.filter(([{ role }]) => isLong || role === 'goalPace')
  const isTaper = row.phase === 'taper' || row.phase === 'race'
  const light = isTaper && !isLong ? lightest(brief, families, room, new Set()) : undefined
  if (light) return { template: light, cost: 0 }

  const doseOf = (template: SessionTemplate): number => measureTemplate(template, profile).goalPaceSec / 60
  const largest = Math.max(...all.map((family) => doseOf(family.at(-1) as SessionTemplate)))
  const peak = Math.min(
    largest * 0.9,
    (sport === 'run' ? row.normalRunMin : row.sports[sport]) * PEAK_SHARE[sport],
  )
  const aim = peak * (isNormalWeek(row) ? 0.35 + 0.65 * row.progress : 0.25)
  const last = isNormalWeek(row) ? memory.last.get(`${sport}:goalPace`)?.template : undefined
  // What was earned in one family of race pace holds in its sisters.
  const earned = Math.max(...all.map(([first]) => levelOf(levels, first)))
  let best: Rehearsal | undefined
  for (const family of families) {
    const before = memory.last.get(family[0].family)?.template.level ?? Infinity
    for (const template of family.slice(
      0,
      Math.min(earned, Math.max(before + 1, levelOf(levels, family[0]))),
    )) {
      const { least, whole, most } = minutesRange(template, profile)
      if (least > room || (isLong && (most < room || whole > room)) || !isUsable(brief, template)) continue
      const times = memory.times.get(template.id) ?? 0
      const dose = doseOf(template) * Math.min(1, room / whole)
      const cost =
        (10 * Math.abs(dose - aim)) / peak +
        (last && dose <= doseOf(last) ? (dose < doseOf(last) ? 3 : 1) : 0) +
        (times >= MOST_TIMES ? LAST_RESORT * 2 : isTaper ? LAST_RESORT : times * 2.5) +
        (whole > room ? 12 : 0) +
        (isLong && sport === 'run' && template.role !== 'long' ? 4 : 0)
      if (!best || cost < best.cost) best = { template, cost }
    }
  }
  return best
}
