import { emptyState } from '../records'
import type { AthleteState, Effort, Forecast, Goal } from '../records'
import { upgradeActivity } from './activities'
import { upgradeProfile, upgradeProgress, upgradeSession, upgradeWeek } from './plan'
import { upgradeStamps } from './stamps'

export function upgradeGoal(goal: Goal): Goal {
  return { ...goal, courses: goal.courses ?? {}, expectedTempC: goal.expectedTempC ?? null }
}

function upgradeForecast(forecast: Forecast): Forecast {
  const untilSettled = {
    keptSec: 0,
    spread: 0.05,
    isSpreadMeasured: false,
    isFinishInDoubt: false,
    likelyLegs: forecast.legs,
  }
  return { ...untilSettled, ...(forecast as Partial<Forecast>) } as Forecast
}

/** The result from setup was ranked as four weeks old. Where another came after it so, it takes that one's day. */
function upgradeEffort(effort: Effort, index: number, efforts: Effort[]): Effort {
  const next = efforts[index + 1]
  const wasOutranked =
    effort.source === 'onboarding' && next && next.source !== 'run' && next.date < effort.date
  return wasOutranked ? { ...effort, date: next.date } : effort
}

/**
 * Brings a state of format 1 to the present format, for the database's migration and the device's. The database passes
 * all of an athlete's history. It plans nothing and drops no record, and running it again changes nothing more.
 */
export function upgradeState(old: AthleteState): AthleteState {
  const stamps = upgradeStamps(old.stamps)
  return {
    ...emptyState(old.user),
    ...old,
    stamps,
    profile: old.profile && upgradeProfile(old.profile),
    activities: old.activities.map((activity) => upgradeActivity(activity, stamps)),
    goal: old.goal && upgradeGoal(old.goal),
    forecast: old.forecast && upgradeForecast(old.forecast),
    // A state with no day is settled when it is next read, which gives it its logbook and its likely time.
    asOf: old.logbook ? old.asOf : null,
    efforts: old.efforts.map(upgradeEffort),
    sentToWatch:
      old.sentToWatch ??
      old.sessions.flatMap(({ id, date, pushedToWatch }) => (pushedToWatch ? { sessionId: id, date } : [])),
    progress: upgradeProgress(old.progress),
    weeks: old.weeks.map(upgradeWeek),
    sessions: old.sessions.map((session) => upgradeSession(session, old.profile)),
  }
}
