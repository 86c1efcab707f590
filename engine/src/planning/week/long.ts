import { addDays, daysBetween, weekdayIndex, weeksBetween } from '../../calendar'
import { FAMILIES } from '../../library'
import type { SessionTemplate } from '../../records'
import { minutesRange } from '../../workout'
import { clamp, downToFive } from '../amounts'
import { isNormalWeek } from '../season/calendar'
import { usualDays } from '../season/days'
import { ENDURANCE_SPORTS, isLongCourse } from '../season/demands'
import type { EnduranceSport } from '../season/demands'
import { lockAt, minutesOf, newEntry } from './board'
import type { Board, Entry } from './board'
import { bestLevel, builtIn, familiesFor, isUsable } from './brief'
import type { Brief } from './brief'
import { isBuilding } from './goalPace'
import { roomFor } from './limits'
import { daysFor, placeOn } from './place'

/** The days before the race on which each sport's opener best comes. */
const OPENER_DAYS = { run: [2, 3, 1], bike: [1, 2, 3], swim: [3, 2, 1] }
const RUNNERS_OPENER_DAYS = [1, 2, 3]

/** The largest level of a family that this many minutes hold whole. */
export function levelHeldBy(brief: Brief, familyId: string, minutes: number): SessionTemplate | undefined {
  return FAMILIES.get(familyId)?.findLast((template) => {
    const { natural, most } = minutesRange(template, brief.state.profile)
    return natural <= minutes && minutes <= most && isUsable(brief, template)
  })
}

/** Repeats while the swim is growing. Without a break where the athlete has swum as long, and at the season's longest. */
function longSwim(brief: Brief, minutes: number): SessionTemplate {
  const { row, memory } = brief
  const last = memory.last.get('swim-continuous')
  const isRested = !last || weeksBetween(last.week, row.weekStart) > 2
  const isUnbroken =
    isBuilding(row) && isRested && minutes <= row.reach.swim.proven * (row.phase === 'peak' ? 1.06 : 1)
  return (
    (!isUnbroken && levelHeldBy(brief, 'swim-aerobic', minutes)) ||
    builtIn(isUnbroken ? 'swim-continuous-1' : 'swim-aerobic-1')
  )
}

/** The row's long sessions, on its days where the limits allow and at its lengths. */
export function placeLong(brief: Brief, board: Board, sport: EnduranceSport): Entry | undefined {
  const { state, row } = brief
  const long = row.long[sport]
  if (!long) return undefined
  const template = sport === 'swim' ? longSwim(brief, long.minutes) : builtIn(`${sport}-long-1`)
  const entry = newEntry('long', template, state.profile, long.minutes)
  entry.minutes = entry.least = Math.min(entry.least, long.minutes)
  const isPlaced = sport !== 'swim' && placeOn(board, entry, [weekdayIndex(long.date)])
  if (!isPlaced && !placeOn(board, entry, daysFor(board, entry))) return undefined
  entry.minutes = entry.most = Math.min(long.minutes, roomFor(board, entry))
  return entry
}

/** From the build on, a run follows the long ride in every second week, or another ride where that day is full. */
export function placeBrick(brief: Brief, board: Board): void {
  const { state, row, memory } = brief
  const last = memory.last.get('run:offBike')
  const isItsTurn = row.rungs.run ? row.phase === 'peak' : !last || weeksBetween(last.week, row.weekStart) > 1
  if (!isBuilding(row) || !isNormalWeek(row) || row.isEasy || !isItsTurn) return
  const left = row.sports.run - minutesOf(board.entries.filter(({ isRun }) => isRun))
  const usual = row.sports.run * (isLongCourse(state.goal.distance) ? 0.12 + 0.06 * row.progress : 0.12)
  for (const ride of board.entries.filter(({ sport, isChosen }) => sport === 'bike' && !isChosen)) {
    const run = newEntry(
      'brickRun',
      row.rungs.run ? builtIn('run-intro-1') : builtIn('run-off-bike-1'),
      state.profile,
      10,
    )
    run.day = ride.day
    const room = Math.min(left, roomFor(board, run))
    const minutes = row.rungs.run ? 20 : downToFive(Math.min(room, clamp(usual, 10, 40)))
    if (minutes < 10 || minutes > room) continue
    run.template = (!row.rungs.run && levelHeldBy(brief, 'run-off-bike', minutes)) || run.template
    board.entries.push({ ...lockAt(run, minutes), after: ride })
    const isPlain = ride.job === 'long' && ride.template?.family === 'bike-long'
    const [longBrick] = familiesFor(brief, 'bike', 'brick').filter(
      ([{ family }]) => family === 'bike-long-brick',
    )
    const template = isPlain && longBrick && bestLevel(brief, longBrick, ride.minutes, longBrick.length)
    if (template) Object.assign(ride, { template, least: minutesRange(template, state.profile).least })
    return
  }
}

/** One opener in each sport. Its day is chosen from the race's date alone, so two weeks never both take it. */
export function placeOpeners(brief: Brief, board: Board): void {
  const { state, row } = brief
  const { raceDate } = state.goal
  if (raceDate === null || daysBetween(row.weekStart, raceDate) > 9 || row.weekStart >= raceDate) return
  const isTri = state.profile.sport === 'tri'
  const usual = usualDays(state.profile)
  for (const sport of isTri ? ENDURANCE_SPORTS : (['run'] as const)) {
    const date = (isTri ? OPENER_DAYS[sport] : RUNNERS_OPENER_DAYS)
      .map((days) => addDays(raceDate, -days))
      .find((day) => (usual[weekdayIndex(day)]?.free ?? 0) >= 25)
    const day = date ? daysBetween(row.weekStart, date) : -1
    const template = builtIn(`${sport}-opener-1`)
    if (day < 0 || day > 6 || (sport === 'swim' && row.rungs.swim) || !isUsable(brief, template)) continue
    const entry = newEntry('opener', template, state.profile, 25)
    entry.most = Math.max(entry.least, sport === 'swim' ? 20 : 25)
    placeOn(board, entry, [day])
  }
}
