import { addDays, mondayOf } from '../calendar'
import type { SeasonWeek } from '../planning'
import { easySpeed } from '../planning'
import { isTriathlon } from '../records'
import type { Day, LogWeek, OnboardedState } from '../records'
import { expectedShare } from './asked'
import type { BuildUp } from './buildUp'

// A week's volume is in minutes: a triathlete's in all three sports, and a runner's distance at the middle of zone 2.

const LEAD_UP_WEEKS = 8
const USUAL_WEEKS = 4
const RECENT_WEEKS = 10
/** A week that lost this much to sickness, a return, travel or days off was no normal one. */
const DISTURBED = 0.15
/** More than this many times the plan is a habit of the athlete's own, which is taken to go on. */
const BEYOND_THE_PLAN = 1.1
/** The adherence at which weeks shrink to what is asked, stop growing, and grow as the table says. */
export const ADHERENCE = { shrunk: 0.6, stalled: 0.75, steady: 0.95 }

export function weeklyKm(state: OnboardedState, minutes: number): number {
  return (minutes * easySpeed('run', state.profile)) / 1000
}

export function statedMinutes({ profile, logbook }: OnboardedState): number {
  return profile.currentWeeklyMin ?? logbook.setupMin ?? 60 * profile.weeklyHours
}

function plannedVolume({ goal }: OnboardedState, week: SeasonWeek): number {
  return isTriathlon(goal.distance) ? week.normalMinutes : week.normalRunMin
}

/** The stated minutes all counted as running, so a week as large counts for no less because it holds some strength. */
export function worthOf(state: OnboardedState, week: SeasonWeek): number {
  return Math.max(plannedVolume(state, week), Math.min(statedMinutes(state), week.normalMinutes))
}

function recordedVolume(state: OnboardedState, week: LogWeek): number {
  return isTriathlon(state.goal.distance) ? week.minutes : week.runM / easySpeed('run', state.profile)
}

const meanOf = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / (values.length || 1)

/** The recent whole weeks, but for deloads and tapers. None until four weeks are on record. */
function recentWeeks({ state, today, startedOn }: BuildUp): LogWeek[] {
  const whole = state.logbook.weeks.filter(
    ({ weekStart, asked }) => asked && weekStart >= startedOn && weekStart < mondayOf(today),
  )
  return whole.length < USUAL_WEEKS ? [] : whole.filter(({ asked }) => !asked?.isLight).slice(-RECENT_WEEKS)
}

/** The latest weeks of normal training. Where every week is disturbed, that is what is normal. */
function usualWeeks(buildUp: BuildUp): LogWeek[] {
  const recent = recentWeeks(buildUp)
  const normal = recent.filter(({ asked }) => asked && asked.excused < DISTURBED)
  return (normal.length > 0 ? normal : recent).slice(-USUAL_WEEKS)
}

/** What the athlete really does in a normal week. Null until four weeks are on record. */
export function usualVolume(buildUp: BuildUp): number | null {
  const weeks = usualWeeks(buildUp)
  return weeks.length === 0 ? null : meanOf(weeks.map((week) => recordedVolume(buildUp.state, week)))
}

/** The table's weeks grow as if everything were done. Real ones grow from what is. */
function worthAhead({ state, season, adherence }: BuildUp, week: SeasonWeek): number {
  const [now, then] = [worthOf(state, season[0] ?? week), worthOf(state, week)]
  const optional = Math.max(0, Math.min(now, then) - (state.logbook.weeks.at(-1)?.asked?.worthMin ?? now))
  const { shrunk, stalled, steady } = ADHERENCE
  const fallen = (from: number, to: number): number =>
    Math.min(1, Math.max(0, from - adherence) / (from - to))
  return then - fallen(steady, stalled) * Math.max(0, then - now) - fallen(stalled, shrunk) * optional
}

/** The mean of the weeks before a Monday: as stated before the plan, as done since, and as planned from here. */
function volumeBefore(buildUp: BuildUp, monday: Day, count: number): number {
  const { state, season, adherence, startedOn } = buildUp
  const beyond = usualWeeks(buildUp).map(
    (week) => recordedVolume(state, week) - BEYOND_THE_PLAN * (week.asked?.worthMin ?? 0),
  )
  const surplus = Math.max(0, meanOf(beyond))
  const volumes = Array.from({ length: count }, (_, back) => {
    const weekStart = addDays(monday, -7 * (back + 1))
    const logged = state.logbook.weeks.find((week) => week.weekStart === weekStart)
    const ahead = logged ? undefined : season.find((week) => week.weekStart === weekStart)
    if (ahead) return adherence * worthAhead(buildUp, ahead) + surplus
    const recorded = logged ? recordedVolume(state, logged) : 0
    if (!logged?.asked || weekStart < startedOn) return Math.max(recorded, statedMinutes(state))
    // So a deload that is done counts as a normal week.
    const { worthMin, isLight, due, excused } = logged.asked
    const isUnderWay = due + excused < 1
    return Math.max(
      recorded,
      expectedShare(logged.asked, adherence) * (worthMin + (isLight || isUnderWay ? surplus : 0)),
    )
  })
  return meanOf(volumes)
}

/** The volume that the athlete takes to the start line: the eight weeks before the taper. */
export function raceVolume(buildUp: BuildUp): number {
  return volumeBefore(buildUp, buildUp.taperStart, LEAD_UP_WEEKS)
}

/** What the plan asks in those of the eight weeks that are still to come. Zero where none is. */
export function volumeAhead({ state, season, taperStart }: BuildUp): number {
  const weeks = season.filter(({ weekStart }) => weekStart < taperStart).slice(-LEAD_UP_WEEKS)
  return meanOf(weeks.map((week) => plannedVolume(state, week)))
}

/** The volume behind an effort of this day. */
export function volumeOn(buildUp: BuildUp, day: Day): number {
  return volumeBefore(buildUp, mondayOf(day), USUAL_WEEKS)
}
