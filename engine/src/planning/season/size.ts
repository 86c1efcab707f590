import { addDays, daysBetween } from '../../calendar'
import { isNovice } from '../../race'
import type { Day, WeekLog } from '../../records'
import { clamp, durationOf } from '../amounts'
import { startsAsLearner } from '../experience'
import type { Athlete } from './athlete'
import { DELOAD_SHARE } from './calendar'
import { capacityOf } from './days'
import { REFERENCES_KEPT } from './logs'
import type { SeasonWeek } from './row'

const GROWTH = 1.1
/** How far the full week may be ahead of the largest week done. */
const REACH = 1.25
const RUNNING = { novice: 120, least: 60, timesLongest: 5 }

/** After this many days with no training, the plan restarts at this share. */
export const RESTARTS = [
  { days: 42, share: 0.35, words: 'six weeks' },
  { days: 21, share: 0.5, words: 'three weeks' },
  { days: 10, share: 0.7, words: 'ten days' },
] as const

/** A lay-off's restart, and the weeks up to the last day of training before it. */
export type LayOff = { share: number; before: WeekLog[] } | undefined

/** The lay-off that a week restarts from: one since which no normal week has been trained. */
export function layOffBefore({ startedOn }: Athlete, logs: WeekLog[], resumedOn: Day): LayOff {
  let next = resumedOn
  let lastNormal = ''
  for (let at = logs.length - 1; at >= -1; at--) {
    const log = logs[at]
    if (log && !log.lastDay) continue
    const last = log?.lastDay && log.lastDay >= startedOn ? log.lastDay : addDays(startedOn, -1)
    const idle = daysBetween(last, next) - 1
    const restart = idle < RESTARTS[2].days ? undefined : RESTARTS.find(({ days }) => idle >= days)
    // A return on Monday to Wednesday makes its own week the first.
    if (restart && lastNormal < addDays(next, -2))
      return { share: restart.share, before: logs.slice(0, at + 1) }
    if (restart || !log || last < startedOn || lastNormal) break
    if (log.isReference) lastNormal = log.weekStart
    next = log.firstDay ?? next
  }
  return undefined
}

const whole = (minutes: number): number => Math.floor(minutes + 1e-9)
const counted = (log: WeekLog): number => Math.round(log.trainedMin + log.creditMin)

/** The most running in a normal week while legs build up to the hours, or null once they have. */
function runLimitOf(
  { state, profile, isTri }: Athlete,
  row: SeasonWeek,
  references: WeekLog[],
): number | null {
  const before = references[0]?.runLimitMin
  if (before === null && !row.isNovice) return null
  const longest = startsAsLearner(state, 'run') ? null : profile.longestRunMin
  let limit = Math.min(row.isNovice ? RUNNING.novice : Infinity, (longest ?? Infinity) * RUNNING.timesLongest)
  if (before !== undefined) {
    const done = Math.max(...references.map(({ runMin }) => runMin))
    // Whoever fills the limit may pass it by a tenth, and so may one who missed a run.
    limit = Math.min(GROWTH * (before ?? done), Math.max(Math.min(limit, RUNNING.novice), REACH * done))
  }
  const hasCaughtUp = !row.isNovice && limit >= row.normalMinutes * (isTri ? 0.45 : 1)
  return hasCaughtUp ? null : Math.max(RUNNING.least, whole(limit * row.restartShare))
}

/** The short days around a race count as days of a deload, so that their minutes are not crowded into the others. */
function easedShare({ days, share }: SeasonWeek): number {
  const short = days.filter(({ allowsLong }) => !allowsLong).length
  return short < 2 ? share : Math.min(share, 1 - ((1 - DELOAD_SHARE) * short) / 7)
}

/** Sizes a week from the normal ones before it: the full week, the cap on what is asked, and the limit on running. */
export function setSize(athlete: Athlete, row: SeasonWeek, logs: WeekLog[], layOff: LayOff): void {
  const { state, profile, capacity, firstWeekMin } = athlete
  const references: WeekLog[] = []
  for (let at = logs.length - 1; at >= 0 && references.length < REFERENCES_KEPT; at--)
    if (logs[at]?.isReference) references.push(logs[at] as WeekLog)
  const reference = (row.reference = references[0])
  const hours = (row.normalMinutes = profile.weeklyHours * 60)
  const holdTo = (minutes: number, cause: SeasonWeek['heldBy']): void => {
    if (whole(minutes) >= row.normalMinutes) return
    row.normalMinutes = whole(minutes)
    row.heldBy = cause
  }
  holdTo(capacity, 'days')
  if (reference) {
    holdTo(reference.fullMin * (row.share === 1 || row.isDeload ? GROWTH : 1), 'growth')
    holdTo(Math.max(REACH * Math.max(...references.map(counted)), Math.min(hours / 2, firstWeekMin)), 'done')
  } else holdTo(firstWeekMin, 'start')
  if (layOff) {
    const usual = Math.min(
      hours,
      capacity,
      layOff.before.findLast((log) => log.fullMin)?.fullMin ?? firstWeekMin,
    )
    holdTo(Math.max(usual * layOff.share, Math.min(firstWeekMin, capacity) * RESTARTS[0].share), 'restart')
    row.restartShare = layOff.share
  }
  const full = row.normalMinutes
  row.capMinutes = reference ? Math.max(whole(counted(reference) * GROWTH), Math.ceil(full / 2)) : full

  const [raced, share] = [durationOf(row.tuneUps), easedShare(row)]
  row.minutes = clamp(Math.round(full * share), raced, raced + capacityOf(row.days))
  row.isPartial =
    state.goal.startedOn > row.weekStart || raced > 0 || row.minutes < Math.round(full * row.share)
  row.isNovice = isNovice(state, row.weekStart)
  row.runLimitMinutes = runLimitOf(athlete, row, references)
  if (row.runLimitMinutes !== null)
    row.mostRunMin = Math.max(raced, whole(row.runLimitMinutes * (row.rungs.run ? 1.03 : share)))
}
