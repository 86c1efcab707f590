import { ENDURANCE_SPORTS } from '../../records'
import type { EnduranceSport, SessionTemplate } from '../../records'
import { isLongCourse } from '../season'
import { factsOf } from './entry'
import { lightest, MOST_TIMES } from './quality'
import type { Week } from './week'

/** The most of a sport's week that goes at race pace, by the peak. */
const PEAK_SHARE = { run: 0.27, bike: 0.45, swim: 0.35 }
/** What is only done where no sport has better, and what only goal pace that is due pays for. */
export const UNUSUAL = 12
export const LAST_RESORT = 100

export type Rehearsal = { template: SessionTemplate; cost: number }

/** From the build on, no two weeks in a row go without. */
export function isGoalPaceDue({ phase, memory }: Week): boolean {
  return phase !== 'base' && ENDURANCE_SPORTS.every((sport) => memory.weeksSince(sport) > 1)
}

/** How many sports to rehearse this week. A triathlete takes them in turn. */
export function rehearsalsWanted(week: Week): number {
  const { row, phase, isTri } = week
  // A long race is rehearsed in the lighter weeks' long runs. Others come before a deload, which then needs none.
  const isItsTurn = isLongCourse(week.state.goal.distance)
    ? !row.isBig
    : row.blockIndex === week.profile.deloadEvery - 2
  if (phase === 'base' || row.isDeload || (phase === 'build' && !isItsTurn && !isTri))
    return Number(isGoalPaceDue(week))
  return isTri && phase === 'peak' ? 2 : 1
}

/** Whether the long session is a usual place for goal pace: not while it grows fastest, at its longest, or twice running. */
export function suitsLong({ row, memory, state, isNormal }: Week, sport: EnduranceSport): boolean {
  if (sport !== 'run' || !isNormal) return isNormal && sport === 'bike'
  const isAgain = memory.weeksSince('run') === 1 && memory.last('run')?.role === 'long'
  const isTooLong = (row.isBig && row.bigLeft === 0) || (row.long.run?.minutes ?? 0) * 1.06 > row.longest.run
  return isLongCourse(state.goal.distance) && !isAgain && !isTooLong
}

/**
 * The goal-pace session for a day with `room` minutes, or for a long session of exactly that length. Its minutes at
 * race pace grow from the first week of the build to the last of the peak.
 */
export function rehearsalFor(
  week: Week,
  sport: EnduranceSport,
  room: number,
  isLong: boolean,
): Rehearsal | undefined {
  const { row, memory, profile, isNormal } = week
  const all = [...week.families(sport, 'goalPace'), ...week.families(sport, 'long')].filter(
    ([first]) => first.raceDistance,
  )
  const families = all.filter(([{ role }]) => isLong || role === 'goalPace')
  const light = week.phase === 'taper' && !isLong && lightest(week, families, room)
  if (light) return { template: light, cost: 0 }

  const doseOf = (template?: SessionTemplate): number =>
    template ? factsOf(template, profile).goalPaceSec / 60 : 0
  const largest = Math.max(...all.map((family) => doseOf(family.at(-1))))
  const peak = Math.min(
    largest * 0.9,
    (sport === 'run' ? row.normalRunMin : row.sports[sport]) * PEAK_SHARE[sport],
  )
  const aim = peak * (isNormal ? 0.35 + 0.65 * row.progress : 0.25)
  const last = isNormal
    ? Math.max(0, ...all.map((family) => doseOf(family.findLast((each) => memory.times(each) > 0))))
    : 0
  // What was earned in one family of race pace holds in its sisters.
  const earned = Math.max(...all.map((family) => week.earned(family)))
  let best: Rehearsal | undefined
  for (const family of families) {
    const top = Math.max(week.earned(family), (memory.last(family[0].family)?.level ?? Infinity) + 1)
    for (const template of family.slice(0, Math.min(earned, top))) {
      const { least, whole, most, goalPaceSec } = factsOf(template, profile)
      if (least > room || (isLong && (most < room || whole > room)) || !week.isUsable(template)) continue
      const [times, dose] = [memory.times(template), (goalPaceSec / 60) * Math.min(1, room / whole)]
      const cost =
        (10 * Math.abs(dose - aim)) / peak +
        // The build leaves the second time of its largest dose to the peak.
        (dose < last ? 4 : dose > last ? 0 : week.phase === 'build' ? 9 : 1) +
        (times >= MOST_TIMES ? LAST_RESORT * 2 : week.phase === 'taper' ? LAST_RESORT : times * 2.5) +
        (whole > room ? UNUSUAL : isLong && sport === 'run' && template.role !== 'long' ? 4 : 0)
      if (!best || cost < best.cost) best = { template, cost }
    }
  }
  return best
}
