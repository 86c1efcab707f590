/* eslint-disable max-lines */
import { addDays, mondayOf, windowStart } from '../../calendar'
import { isTuneUp } from '../../records'
import type { Day, OnboardedState, PlannedSession, WeekLog } from '../../records'
import { bestOf, inWeek, sumOf } from '../amounts'
import { isNovice, isUnproven, LADDERS, longestStretchMin, startsAsLearner } from '../experience'
import { trainingHistory } from '../history'
import type { Trained } from '../history'
import { levelsBefore, rungOf } from '../levels'
import { athleteOf } from './athlete'
import type { Athlete } from './athlete'
import { calendarFrom, isNormalWeek } from './calendar'
import type { WeekShape } from './calendar'
import { capacityOf, daysAround, firstDayOf, ripplesOf, usualDays } from './days'
import { easySpeed, ENDURANCE_SPORTS } from './demands'
import { reachOf, wavesOf } from './long'
import type { Wave } from './long'
import { emptyLog, isIllIn, logsOf } from './logs'
import { runLimitOf } from './running'
import { lastReferences, layOffBefore, weekSize } from './size'
import type { WeekSize } from './size'
import { splitWeek } from './split'
import type { Split, Unsplit } from './split'

const READY_FOR_PACE_MIN = 28
const DAYS_WITHOUT_RUNNING = 14

/** A row of the season's table: everything about a week but its sessions. */
export interface SeasonWeek
  extends WeekShape, WeekSize, Split, Pick<Unsplit, 'days' | 'wave' | 'reach' | 'rungs'> {
  /** The running of a normal week at this point, and this week's at the middle of zone 2. */
  normalRunMin: number
  runM: number
  tuneUps: PlannedSession[]
  /** It is small for a reason of its own: the goal began in it, or a tune-up race bends it. */
  isPartial: boolean
  restartShare: number
  /** The most running in a normal week while legs build up, and in this week. */
  runLimitMinutes: number | null
  mostRunMin: number
  isNovice: boolean
  /** Nothing is hard: in any sport, or in running alone. */
  isEasy: boolean
  isRunEasy: boolean
}

/** A plan that began mid-week has its first seven days in two weeks, which are planned alike from what came before. */
export function basisOf({ progress }: OnboardedState, weekStart: Day): Day {
  const before = addDays(weekStart, -7)
  return progress.startedOn !== null && progress.startedOn > before && progress.startedOn < weekStart
    ? before
    : weekStart
}

/** Each learner's rung in this week and the next. From there it is a rung a week. */
function rungsOf(
  state: OnboardedState,
  history: Trained[],
  monday: Day,
): (offset: number) => Unsplit['rungs'] {
  if (!startsAsLearner(state, 'run') && !startsAsLearner(state, 'swim')) return () => ({})
  const levels = [0, 7].map((days) => {
    const weekStart = addDays(monday, days)
    return levelsBefore(state, history, basisOf(state, weekStart), addDays(weekStart, 7))
  })
  return (offset) => {
    const rung = (sport: 'run' | 'swim') => {
      const known = rungOf(state, levels[Math.min(offset, 1)] ?? {}, sport)
      return known && LADDERS[sport][known.level - 1 + Math.max(0, offset - 1)]
    }
    return { run: rung('run'), swim: rung('swim') }
  }
}

function rowOf(
  athlete: Athlete,
  logs: WeekLog[],
  today: Day,
  {
    shape,
    wave,
    days,
    rungs,
    layOff,
    tuneUps,
    normalRunMin,
  }: Pick<Unsplit, 'shape' | 'wave' | 'days' | 'rungs'> & {
    layOff: ReturnType<typeof layOffBefore>
    tuneUps: PlannedSession[]
    normalRunMin: number | undefined
  },
): SeasonWeek {
  const { state } = athlete
  const { weekStart } = shape
  const references = lastReferences(logs)
  const size = weekSize(state.profile, shape, athlete.capacity, references, layOff)
  const novice = isNovice(state, weekStart)
  const restartShare = layOff?.share ?? 1
  const runLimitMinutes = runLimitOf(athlete, novice, references, size.normalMinutes, restartShare)
  const isEasingBack =
    isIllIn(state, weekStart, today) && state.episodes.some(({ start }) => start < weekStart)
  const reach = {
    run: reachOf(athlete, 'run', logs, weekStart, layOff, isEasingBack),
    bike: reachOf(athlete, 'bike', logs, weekStart, layOff, isEasingBack),
    swim: reachOf(athlete, 'swim', logs, weekStart, layOff, isEasingBack),
  }
  const tuneUpMin = sumOf(tuneUps, ({ durationMin }) => durationMin)
  const room = days === athlete.days ? Infinity : capacityOf(days)
  const isBent = tuneUps.length > 0 || room < size.minutes
  const minutes = Math.max(0, Math.min(room, size.minutes - tuneUpMin))
  const mostRunning = Math.max(
    0,
    (runLimitMinutes ?? Infinity) * (rungs.run ? 1 : Math.max(shape.share, 0.1)) - tuneUpMin,
  )
  const split = splitWeek(athlete, logs, { shape, wave, days, minutes, tuneUpMin, reach, mostRunning, rungs })
  const isEasy = layOff !== null || isEasingBack || shape.phase === 'recovery'
  const since = addDays(weekStart, -DAYS_WITHOUT_RUNNING)
  const hasStopped =
    (state.progress.startedOn ?? weekStart) <= since && logs.slice(-2).every(({ runMin }) => runMin === 0)
  const isUsual = isNormalWeek(shape) && !isBent
  return {
    ...shape,
    ...size,
    ...split,
    minutes: minutes + tuneUpMin,
    days,
    wave,
    reach,
    rungs,
    normalRunMin: isUsual
      ? split.sports.run
      : (normalRunMin ?? references[0]?.offeredRunMin ?? Math.round(split.sports.run / (shape.share || 1))),
    runM: Math.round((split.sports.run + tuneUpMin) * easySpeed('run', state.profile)),
    tuneUps,
    isPartial: state.goal.startedOn > weekStart || isBent,
    restartShare,
    runLimitMinutes,
    mostRunMin: Math.floor(mostRunning) + tuneUpMin,
    isNovice: novice,
    isEasy,
    isRunEasy:
      isEasy ||
      hasStopped ||
      rungs.run !== undefined ||
      (reach.run.proven < READY_FOR_PACE_MIN && (isUnproven(state) || startsAsLearner(state, 'run'))),
  }
}

/** The log of a week to come, if it is done in full. */
function expectedLog(state: OnboardedState, row: SeasonWeek, today: Day): WeekLog {
  const log = emptyLog(state, row.weekStart, row, today)
  log.trainedMin = row.minutes
  log.runMin = log.offeredRunMin = row.sports.run
  log.firstDay = row.weekStart
  log.lastDay = addDays(row.weekStart, 6)
  const isAway = (date: Day): boolean =>
    [...state.daysOff, ...state.travelDays].some((day) => day.date === date)
  for (const sport of ENDURANCE_SPORTS) {
    const long = row.long[sport]
    if (long && (sport === 'swim' || !isAway(long.date))) log.longest[sport] = long
  }
  const { run, swim } = row.rungs
  if (run) log.longest.run = { date: log.lastDay, minutes: longestStretchMin(run, state.profile) }
  if (swim) log.longest.swim = { date: log.lastDay, minutes: 0 }
  for (const { date, durationMin } of row.tuneUps)
    if (durationMin > (log.longest.run?.minutes ?? 0)) log.longest.run = { date, minutes: durationMin }
  return log
}

/** This week's log as it stands. Its open sessions follow the row, so that the table holds for settings not yet planned. */
function presentLog(
  state: OnboardedState,
  lived: WeekLog,
  row: SeasonWeek,
  history: Trained[],
  today: Day,
): WeekLog {
  const stored = state.weeks.find(({ weekStart, isOutline }) => weekStart === row.weekStart && !isOutline)
  if (!stored) return expectedLog(state, row, today)
  const open = history.filter(({ isDone, session }) => !isDone && !session?.isPinned && !session?.reduction)
  const more = row.normalMinutes / (stored.normalMinutes || 1) - 1
  const moreRun = more * sumOf(open, ({ sport, minutes }) => (sport === 'run' ? minutes : 0))
  const { isReference, isNormal, restartShare, fullMin, runLimitMin } = emptyLog(
    state,
    row.weekStart,
    row,
    today,
  )
  const log = {
    ...lived,
    isReference,
    isNormal,
    restartShare,
    fullMin,
    runLimitMin,
    longest: { ...lived.longest },
  }
  log.trainedMin += more * sumOf(open, ({ minutes }) => minutes)
  log.runMin += moreRun
  log.offeredRunMin += moreRun
  for (const sport of ['run', 'bike'] as const) {
    const long = row.long[sport]
    const sessions = inWeek(state.sessions, row.weekStart).filter((session) => session.sport === sport)
    const longest = bestOf(sessions, ({ prescribed }) => prescribed.durationMin)
    const isOpen = long && long.date >= today && open.some(({ session }) => session === longest)
    if (isOpen && long.minutes > (log.longest[sport]?.minutes ?? 0)) log.longest[sport] = long
  }
  return log
}

/**
 * The season's table, from this week to the race's recovery, if everything is done from today on. It stops after
 * `count` rows.
 */
export function seasonOf(state: OnboardedState, today: Day, count = Infinity): SeasonWeek[] {
  const monday = mondayOf(today)
  const history = trainingHistory(state, today, addDays(monday, 7))
  const logs = logsOf(state, history, windowStart(today), addDays(monday, 7), today)
  const lived = logs.pop() as WeekLog
  const athlete = athleteOf(state, today)
  const ripples = ripplesOf(state)
  const tuneUps = state.sessions.filter((session) => isTuneUp(session) && session.status !== 'skipped')
  const rungsAt = rungsOf(state, history, monday)
  const firstMonday = mondayOf(state.progress.startedOn ?? state.goal.startedOn)
  const firstDone =
    state.activities.find(({ date, isFlagged }) => date >= monday && !isFlagged)?.date ?? today

  const plan = (from: Day, blockIndex: number, isDeloadBegun = false) => {
    const shapes = calendarFrom(state, from, blockIndex, isDeloadBegun)
    const days = shapes.map(({ weekStart }) => {
      const isFirst = basisOf(state, weekStart) === firstMonday
      return daysAround(
        isFirst ? usualDays(state.profile, firstDayOf(state)) : athlete.days,
        ripples,
        weekStart,
      )
    })
    const waves = wavesOf(athlete, shapes, days)
    return shapes.map((shape, at) => ({ shape, days: days[at] ?? [], wave: waves[at] as Wave }))
  }
  const lastBreak = logs.findLastIndex((log) => !log.isNormal || log.restartShare < 1)
  const blockIndex = logs.length - 1 - lastBreak + ((logs[lastBreak]?.restartShare ?? 1) < 1 ? 1 : 0)
  const active = state.weeks.find(({ weekStart, status }) => weekStart === monday && status === 'active')
  const ahead = plan(
    monday,
    blockIndex,
    active?.isDeload && (active.phase === 'offseason') === (state.goal.raceDate === null),
  )

  const rows: SeasonWeek[] = []
  for (let at = 0; at < ahead.length && at < count; at++) {
    const weekStart = addDays(monday, at * 7)
    const layOff = layOffBefore(state, logs, at === 0 ? firstDone : weekStart)
    // A lay-off has been rest enough, so a new block begins.
    if (layOff) ahead.splice(at, Infinity, ...plan(weekStart, 0).slice(0, ahead.length - at))
    const { shape, days, wave } = ahead[at] as (typeof ahead)[number]
    const basis = basisOf(state, weekStart)
    const row = rowOf(athlete, basis === weekStart ? logs : logs.slice(0, -1), today, {
      shape,
      days,
      wave: basis === firstMonday && wave.bigLeft > 0 ? 'opening' : wave,
      rungs: rungsAt(at),
      layOff,
      tuneUps: tuneUps.length > 0 ? inWeek(tuneUps, weekStart) : tuneUps,
      normalRunMin: rows.at(-1)?.normalRunMin,
    })
    rows.push(row)
    logs.push(at === 0 ? presentLog(state, lived, row, history, today) : expectedLog(state, row, today))
  }
  return rows
}
