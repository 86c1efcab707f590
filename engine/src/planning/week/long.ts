import { addDays, daysBetween, weekdayIndex } from '../../calendar'
import { FAMILIES } from '../../library'
import { ENDURANCE_SPORTS } from '../../records'
import type { EnduranceSport, SessionTemplate } from '../../records'
import { clamp, downToFive } from '../amounts'
import { WALK_BREAKS } from '../experience'
import { isLongCourse, SHORTEST_SESSION_MIN, usualDays } from '../season'
import { factsOf } from './entry'
import { roomFor } from './limits'
import { daysFor, place } from './place'
import { builtIn, EASY } from './week'
import type { Week } from './week'

/** The days before the race on which each sport's opener best comes. A runner's are the bike's. */
const OPENER_DAYS = { run: [2, 3, 1], bike: [1, 2, 3], swim: [3, 2, 1] }
const LONGEST_UNBROKEN_M = 3900

/** The largest level of a family that these minutes hold as it is written. */
export function heldBy(week: Week, family: string, minutes: number): SessionTemplate | undefined {
  return FAMILIES.get(family)?.findLast(
    (each) => factsOf(each, week.profile).natural <= minutes && week.isUsable(each),
  )
}

/** A learner's long run keeps its walk breaks, ever further apart, until the last level or the next goal. */
function longRun({ row, memory, profile }: Week, minutes: number): SessionTemplate {
  const [levels, last] = [FAMILIES.get(WALK_BREAKS) ?? [], memory.last(WALK_BREAKS)]
  const isLearning =
    row.rungs.run ?? (last && last !== levels.at(-1) && memory.times(last) && !memory.last('run-long'))
  return (
    (isLearning && levels.findLast((each) => factsOf(each, profile).least <= minutes)) ||
    builtIn('run-long-1')
  )
}

/** A long swim is unbroken at times, once it is no longer growing. */
function longSwim(week: Week, minutes: number): SessionTemplate {
  const { row, memory, phase } = week
  const isProven =
    minutes <= row.proven.swim * (phase === 'peak' ? 1.08 : 1) &&
    (row.long.swim?.distanceM ?? 0) < LONGEST_UNBROKEN_M
  const isUnbroken = phase !== 'base' && isProven && memory.weeksSince('swim-continuous') > 2
  return isUnbroken ? builtIn('swim-continuous-1') : (heldBy(week, 'swim-aerobic', minutes) ?? EASY.swim)
}

export const LONG = { run: longRun, swim: longSwim, bike: (): SessionTemplate => builtIn('bike-long-1') }

/** The row's long session, on its day where the limits allow. */
export function placeLong(week: Week, sport: EnduranceSport): void {
  const long = week.row.long[sport]
  if (!long) return
  const entry = week.entry('long', LONG[sport](week, long.minutes), long.minutes)
  entry.minutes = entry.least = Math.min(entry.least, long.minutes)
  const isPlaced =
    (sport !== 'swim' && place(week, entry, [weekdayIndex(long.date)])) ||
    place(week, entry, daysFor(week, entry))
  if (isPlaced) entry.minutes = entry.most = Math.min(long.minutes, roomFor(week, entry))
}

/** From the build on, a run follows the long ride in every second week, or another ride where that day is full. */
export function placeBrick(week: Week): void {
  const { row, phase } = week
  const isItsTurn = row.rungs.run
    ? phase === 'peak'
    : phase !== 'base' && week.memory.weeksSince('run-off-bike') > 1
  if (!week.isNormal || row.isEasy || !isItsTurn) return
  const share = isLongCourse(week.state.goal.distance) ? 0.12 + 0.06 * row.progress : 0.12
  const spare = week.left('run') - (week.of('run').length < 2 ? SHORTEST_SESSION_MIN : 0)
  for (const ride of week.of('bike').filter(({ isChosen }) => !isChosen)) {
    const run = week
      .entry('offBike', builtIn(row.rungs.run ? 'run-intro-1' : 'run-off-bike-1'), 10)
      .lock(ride.day, 10)
    const room = Math.min(spare, roomFor(week, run))
    const minutes = row.rungs.run ? 20 : downToFive(clamp(row.sports.run * share, 10, clamp(room, 10, 40)))
    if (minutes > room) continue
    if (!row.rungs.run) run.template = heldBy(week, 'run-off-bike', minutes) ?? run.template
    week.entries.push(Object.assign(run.lock(ride.day, minutes), { after: ride }))
    const isPlain = ride.template?.family === 'bike-long' && isLongCourse(week.state.goal.distance)
    const longBrick = isPlain && heldBy(week, 'bike-long-brick', ride.minutes)
    if (longBrick) ride.use(longBrick, ride.minutes).most = ride.minutes
    return
  }
}

/** One opener in each sport. Its day is chosen from the race's date alone, so two weeks never both take it. */
export function placeOpeners(week: Week): void {
  const { row, isTri } = week
  const { raceDate } = week.state.goal
  if (raceDate === null || week.phase !== 'taper') return
  const usual = usualDays(week.profile)
  for (const sport of isTri ? ENDURANCE_SPORTS : (['run'] as const)) {
    const dates = OPENER_DAYS[isTri ? sport : 'bike'].map((days) => addDays(raceDate, -days))
    const date = dates.find((day) => (usual[weekdayIndex(day)]?.free ?? 0) >= 25)
    const day = date ? daysBetween(row.weekStart, date) : -1
    const opener = builtIn(`${sport}-opener-1`)
    if (day < 0 || day > 6 || row.rungs[sport] || !week.isUsable(opener)) continue
    const entry = week.entry('opener', opener, 25)
    entry.most = Math.max(entry.least, sport === 'swim' ? 20 : 25)
    place(week, entry, [day])
  }
}
