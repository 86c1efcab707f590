import { daysBetween, weeksBetween } from '../../calendar'
import type { SessionTemplate } from '../../records'
import { minutesRange, testProtocolOf } from '../../workout'
import { basisOf } from '../season'
import { isNormalWeek } from '../season/calendar'
import type { EnduranceSport } from '../season/demands'
import { familiesFor, isUsable } from './brief'
import type { Brief } from './brief'
import { MOST_TIMES } from './quality'

const RETEST_WEEKS = 8
const DAYS_CLEAR_OF_RACE = 9
/** The week of its block in which each sport's known threshold is checked. */
const RETEST_IN = { run: 0, bike: 1, swim: 1 }

/** A test sets an unknown threshold by the third week, and checks a known one once, after a deload in the build. */
export function testFor(brief: Brief, sport: EnduranceSport, room: number): SessionTemplate | undefined {
  const { state, row, memory } = brief
  const { profile, progress, goal } = state
  const isClear =
    goal.raceDate === null || daysBetween(row.weekStart, goal.raceDate) >= DAYS_CLEAR_OF_RACE + 4
  const weeks = weeksBetween(progress.startedOn ?? goal.startedOn, basisOf(state, row.weekStart))
  if (!isNormalWeek(row) || !isClear || weeks < 1 || row.tuneUps.length > 0) return undefined
  const family = familiesFor(brief, sport, 'test').find(([first]) => testProtocolOf(first))
  if (!family || memory.last.has(family[0].family)) return undefined
  const threshold = { run: profile.thresholdPaceSecPerKm, bike: profile.ftpW, swim: profile.cssSecPer100m }[
    sport
  ]
  const isRetest =
    row.phase === 'build' &&
    row.blockIndex === RETEST_IN[sport] &&
    weeks >= RETEST_WEEKS &&
    !row.isNovice &&
    family.every(({ id }) => !memory.times.has(id))
  if (threshold !== null && !isRetest) return undefined
  return family.find(
    (template) =>
      (memory.times.get(template.id) ?? 0) < MOST_TIMES &&
      minutesRange(template, profile).whole <= room &&
      isUsable(brief, template),
  )
}
