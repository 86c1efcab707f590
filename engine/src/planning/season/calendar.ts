import { addDays, daysBetween, mondayOf, weekdayIndex, weeksBetween } from '../../calendar'
import { RECOVERY_DAYS, TAPER_SHARES } from '../../race'
import { isTuneUp } from '../../records'
import type { Day, Distance, OnboardedState } from '../../records'
import { inWeek } from '../amounts'
import type { Athlete } from './athlete'
import { daysAround, ripplesOf, usualDays } from './days'
import { isNormalWeek, SeasonWeek } from './row'

export const DELOAD_SHARE = 0.6
const OFFSEASON = { waveWeeks: 3, weeksShown: 9 }
/** Base and build end after these shares of the weeks before the taper. */
const ENDS = { base: 0.45, build: 0.8 }
/** The longest sessions come at least this many days before the race. */
const LAST_LONGEST_DAYS = 14

/** A plan that began mid-week has its first seven days in two weeks, which are planned alike from what came before. */
export function basisOf({ progress: { startedOn } }: OnboardedState, weekStart: Day): Day {
  const before = addDays(weekStart, -7)
  return startedOn !== null && startedOn > before && startedOn < weekStart ? before : weekStart
}

/** Race week and the recovery week after it. Later weeks hold nothing. */
function setAfterTaper(row: SeasonWeek, date: Day, distance: Distance): void {
  const { rest } = RECOVERY_DAYS[distance]
  const [since, before, recovery] = [
    weeksBetween(date, row.weekStart),
    weekdayIndex(date),
    rest > 2 ? 0.3 : 0.5,
  ]
  const taper = (TAPER_SHARES[distance].at(-1) ?? 0) * Math.min(1, before / 5)
  row.phase = since > 0 ? 'recovery' : 'race'
  row.share = since > 1 ? 0 : since > 0 ? recovery : taper + (recovery * Math.max(0, 6 - before - rest)) / 7
}

function setWaves({ state, runDay, rideDay }: Athlete, rows: SeasonWeek[]): void {
  const { raceDate } = state.goal
  const lastLongDay = Math.max(runDay?.index ?? 0, rideDay?.index ?? 0)
  rows.reduceRight<SeasonWeek | undefined>((next, row) => {
    const day = row.days[runDay?.index ?? 6]
    const isInTime =
      raceDate === null || daysBetween(row.weekStart, raceDate) - lastLongDay >= LAST_LONGEST_DAYS
    const counts = isNormalWeek(row) && isInTime && !!day?.allowsLong && day.allowsHard
    row.isBig = counts && (raceDate === null || !next?.isBig)
    row.bigLeft = raceDate === null ? 1 - row.blockIndex : (next?.bigLeft ?? -1) + Number(row.isBig)
    row.normalLeft = (next?.normalLeft ?? -1) + Number(counts)
    return row
  }, undefined)
}

/**
 * The weeks from `monday` to the race's recovery, and at least two, as far as the calendar decides them. `blockIndex`
 * is that of the first, and `isDeloadBegun` keeps it a deload whatever the rhythm now is.
 */
export function calendarFrom(
  athlete: Athlete,
  monday: Day,
  blockIndex: number,
  isDeloadBegun = false,
): SeasonWeek[] {
  const { state, profile } = athlete
  const { raceDate, distance, startedOn } = state.goal
  const { lastRace } = state.progress
  const recoveredOn = lastRace ? addDays(mondayOf(lastRace.date), 14) : ''
  const begin = recoveredOn > startedOn ? recoveredOn : startedOn
  const [first, raceWeek] = [weeksBetween(begin, monday), raceDate ? weeksBetween(begin, raceDate) : Infinity]
  const taper = TAPER_SHARES[distance]
  // A race on Monday to Wednesday leaves no room in its own week, so the taper ends a week sooner.
  const weeks = raceWeek - taper.length + (raceDate && weekdayIndex(raceDate) <= 2 ? 0 : 1)
  const starts = { base: 0, build: Math.round(weeks * ENDS.base), peak: Math.round(weeks * ENDS.build) }
  const tuneUps = state.sessions.filter((session) => isTuneUp(session) && session.status !== 'skipped')
  const ripples = ripplesOf(state, tuneUps)

  const rows: SeasonWeek[] = []
  const end = raceDate ? Math.max(first + 2, raceWeek + 2) : first + OFFSEASON.weeksShown
  for (let index = first; index < end; index++) {
    const row = new SeasonWeek(addDays(monday, (index - first) * 7))
    if (raceDate && index >= raceWeek) setAfterTaper(row, raceDate, distance)
    else if (lastRace && row.weekStart < recoveredOn) setAfterTaper(row, lastRace.date, lastRace.distance)
    else if (index >= weeks) Object.assign(row, { phase: 'taper', share: taper[index - weeks] })
    else {
      const phase = index >= starts.peak ? 'peak' : index >= starts.build ? 'build' : 'base'
      row.phase = raceDate ? phase : 'offseason'
      row.phaseIndex = index - starts[phase]
      row.progress = Math.max(0, (index - starts.build) / Math.max(1, weeks - 1 - starts.build)) || 0
      row.blockIndex = raceDate ? blockIndex : Math.min(blockIndex, Math.max(0, index))
      row.isDeload = row.blockIndex + 1 >= (raceDate ? profile.deloadEvery : OFFSEASON.waveWeeks)
      row.isDeload ||= isDeloadBegun && index === first
      row.share = row.isDeload ? DELOAD_SHARE : 1
    }
    blockIndex = isNormalWeek(row) ? row.blockIndex + 1 : 0
    row.isOpening = basisOf(state, row.weekStart) <= athlete.startedOn
    const usual = row.isOpening ? usualDays(profile, athlete.firstDay) : athlete.days
    row.days = daysAround(usual, ripples, row.weekStart)
    row.tuneUps = inWeek(tuneUps, row.weekStart)
    rows.push(row)
  }
  setWaves(athlete, rows)
  return rows
}
