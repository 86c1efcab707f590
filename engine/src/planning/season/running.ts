import type { WeekLog } from '../../records'
import { startsAsLearner } from '../experience'
import type { Athlete } from './athlete'
import { GROWTH, REACH } from './size'

const NOVICE_RUN_MINUTES = 120
/** The first week's running is at most this many times the longest recent run. */
const FIRST_WEEK_RUNS = 5
const LEAST_RUN_MINUTES = 60

/**
 * The most running in a normal week while legs build up to the hours, or null once they have. It outlasts the
 * label of novice. `references` are the last normal weeks, newest first.
 */
export function runLimitOf(
  { state, isTri }: Athlete,
  novice: boolean,
  references: WeekLog[],
  normalMinutes: number,
  restartShare: number,
): number | null {
  const { longestRunMin } = state.profile
  const stated =
    longestRunMin === null || startsAsLearner(state, 'run') ? Infinity : longestRunMin * FIRST_WEEK_RUNS
  const start = Math.min(novice ? NOVICE_RUN_MINUTES : Infinity, stated)
  const [last] = references
  let limit = start
  if (last) {
    if (last.runLimitMin === null && !novice) return null
    const offered = GROWTH * Math.max(...references.map(({ offeredRunMin }) => offeredRunMin))
    const done = REACH * Math.max(...references.map(({ runMin }) => runMin))
    const supported = Math.max(Math.min(start, NOVICE_RUN_MINUTES), Math.min(offered, done))
    limit = Math.min(supported, (last.runLimitMin ?? Infinity) * GROWTH)
  }
  if (!novice && limit >= normalMinutes * (isTri ? 0.45 : 1)) return null
  return Math.max(LEAST_RUN_MINUTES, Math.floor(limit * restartShare + 1e-9))
}
