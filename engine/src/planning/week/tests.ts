import { daysBetween } from '../../calendar'
import { FAMILIES } from '../../library'
import type { Sport } from '../../records'
import { minutesRange } from '../../workout'
import { monthsTrained } from '../experience'
import type { Brief } from './brief'
import type { PlanDay } from './days'

const RETEST_WEEKS = 8
const DAYS_CLEAR_OF_RACE = 9
const RUN_TESTS = FAMILIES.get('run-test') ?? []
const SHORTEST_BIKE_TEST = 35

/** A test needs its whole warm-up and effort. It is a race effort, and the legs need time to get over it. */
export function canTestOn({ state }: Brief, { date, minutes }: PlanDay, sport: Sport): boolean {
  const { raceDate } = state.goal
  const isClear = raceDate === null || daysBetween(date, raceDate) >= DAYS_CLEAR_OF_RACE
  if (sport !== 'run') return isClear && minutes >= SHORTEST_BIKE_TEST
  return isClear && RUN_TESTS.some((test) => minutesRange(test, state.profile).least <= minutes)
}

/** A test sets an unknown threshold by the third week, and checks a known one in the two weeks after a deload in the build. */
export function isTestDue(brief: Brief, sport: 'run' | 'bike' | 'swim'): boolean {
  const { profile, progress } = brief.state
  const threshold = { run: profile.thresholdPaceSecPerKm, bike: profile.ftpW, swim: profile.cssSecPer100m }[
    sport
  ]
  const weeksSince = brief.weeksSince.get(`${sport}:test`) ?? Infinity
  if (brief.share < 1) return false
  if (threshold !== null) {
    const isAfterDeload =
      brief.phase === 'build' && brief.index % profile.deloadEvery === (sport === 'run' ? 0 : 1)
    return isAfterDeload && brief.index >= RETEST_WEEKS && weeksSince >= RETEST_WEEKS - 1 && !brief.isNovice
  }
  const isSettledIn = daysBetween(progress.startedOn ?? brief.weekStart, brief.weekStart) > 0
  const canRun = brief.running.unbroken >= 30 || (monthsTrained(brief.state, brief.weekStart) ?? 0) >= 6
  const isReady = {
    run: canRun && !brief.running.isEasyOnly,
    bike: true,
    swim: !brief.isNovice || brief.index >= 4,
  }[sport]
  return isSettledIn && isReady && weeksSince >= RETEST_WEEKS - 1
}
