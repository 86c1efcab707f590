import { addDays, mondayOf, windowStart } from '../../calendar'
import { ENDURANCE_SPORTS } from '../../records'
import type { Day, OnboardedState, WeekLog } from '../../records'
import { durationOf } from '../amounts'
import { LADDERS, longestStretchMin, startsAsLearner } from '../experience'
import { trainingHistory } from '../history'
import type { Trained } from '../history'
import { levelsBefore } from '../levels'
import { Athlete } from './athlete'
import { basisOf, calendarFrom } from './calendar'
import { daysAway, emptyLog, isTriathlonRace, logsOf, plannedPart } from './logs'
import { setReach } from './long'
import { isNormalWeek } from './row'
import type { SeasonWeek } from './row'
import { layOffBefore, setSize } from './size'
import { setSplit } from './split'

export { Athlete, basisOf, isNormalWeek }
export * from './days'
export * from './demands'
export { RESTARTS } from './size'
export { SHORTEST_SESSION_MIN } from './split'
export type { SeasonWeek }

/** The log of a week to come, if it is done in full. */
function expectedLog({ state, profile }: Athlete, row: SeasonWeek, away: Day[]): WeekLog {
  const date = addDays(row.weekStart, 6)
  const trained = { trainedMin: row.minutes, runMin: row.sports.run, firstDay: row.weekStart, lastDay: date }
  const log = Object.assign(emptyLog(state, row.weekStart, row), trained)
  for (const sport of ENDURANCE_SPORTS) {
    const long = row.long[sport]
    if (long && (sport === 'swim' || !away.includes(long.date))) log.longest[sport] = long
  }
  if (row.rungs.run) log.longest.run ??= { date, minutes: longestStretchMin(row.rungs.run, profile) }
  for (const race of row.tuneUps)
    if (!isTriathlonRace(race) && race.durationMin > (log.longest.run?.minutes ?? 0))
      log.longest.run = { date, minutes: race.durationMin }
  return log
}

/** This week's log. Its open sessions follow the row, so that the table holds for settings that are not planned yet. */
function presentLog({ state, today }: Athlete, row: SeasonWeek, lived: WeekLog, history: Trained[]): WeekLog {
  const log = { ...lived, ...plannedPart(state, row.weekStart, row) }
  // A pause is taken to end today, so its days still to come are no lay-off.
  if (state.episodes.some(({ end }) => end === null))
    Object.assign(log, { firstDay: log.firstDay ?? today, lastDay: addDays(row.weekStart, 6) })
  const growth = row.normalMinutes / lived.fullMin - 1
  for (const { isDone, session, sport, date, minutes } of history) {
    if (isDone || session?.isPinned || session?.reduction) continue
    log.trainedMin += minutes * growth
    if (sport === 'run') log.runMin += minutes * growth
    const long = sport === 'run' || sport === 'bike' ? row.long[sport] : undefined
    if (long?.date === date && long.minutes > (log.longest[sport as 'run']?.minutes ?? 0))
      log.longest[sport as 'run'] = long
  }
  return log
}

/** The season's table, from this week to the race's recovery or for `count` weeks, if everything is done from today on. */
export function seasonOf(state: OnboardedState, today: Day, count = Infinity): SeasonWeek[] {
  const [monday, athlete, away] = [mondayOf(today), new Athlete(state, today), daysAway(state)]
  const history = trainingHistory(state, today, addDays(monday, 7))
  const logs = logsOf(state, history, windowStart(today), addDays(monday, 7))
  const lived = logs.pop() as WeekLog
  const firstDone =
    state.activities.find(({ date, isFlagged }) => date >= monday && !isFlagged)?.date ?? today
  const learned = (['run', 'swim'] as const).filter((sport) => startsAsLearner(state, sport))
  const levels = (learned.length > 0 ? [monday, addDays(monday, 7)] : []).map((weekStart) =>
    levelsBefore(state, history, basisOf(state, weekStart), addDays(weekStart, 7)),
  )
  // A restart begins a new block, since the lay-off has been rest enough.
  const lastBreak = logs.findLastIndex((log) => !log.isNormal || log.restartShare < 1)
  const blockIndex = logs.length - lastBreak - (logs[lastBreak]?.isNormal ? 0 : 1)
  const active = state.weeks.find(({ weekStart, status }) => weekStart === monday && status === 'active')
  const isDeloadBegun = active?.isDeload && (active.phase === 'offseason') === (state.goal.raceDate === null)
  const rows = calendarFrom(athlete, monday, blockIndex, isDeloadBegun).slice(0, count)

  for (let at = 0; at < rows.length; at++) {
    const weekStart = addDays(monday, at * 7)
    const layOff = layOffBefore(athlete, logs, at === 0 ? firstDone : weekStart)
    if (layOff) rows.splice(at, Infinity, ...calendarFrom(athlete, weekStart, 0).slice(0, rows.length - at))
    const row = rows[at] as SeasonWeek
    // After next week, a learner climbs a rung a week.
    for (const sport of learned)
      row.rungs[sport] =
        LADDERS[sport][(levels[Math.min(at, 1)]?.[`${sport}-intro`]?.level ?? 1) + Math.max(-1, at - 2)]
    const before = basisOf(state, weekStart) === weekStart ? logs : logs.slice(0, -1)
    setSize(athlete, row, before, layOff)
    setReach(athlete, row, before, layOff)
    setSplit(athlete, row, before)
    const scaledUp = (row.sports.run * row.normalMinutes) / (row.minutes - durationOf(row.tuneUps) || 1)
    const usual =
      rows[at - 1]?.normalRunMin ?? Math.round(Math.min(row.runLimitMinutes ?? Infinity, scaledUp))
    row.normalRunMin = isNormalWeek(row) && row.minutes === row.normalMinutes ? row.sports.run : usual
    logs.push(
      at === 0 && lived.fullMin > 0
        ? presentLog(athlete, row, lived, history)
        : expectedLog(athlete, row, away),
    )
  }
  return rows
}
