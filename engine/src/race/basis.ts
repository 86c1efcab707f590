import { formatDate } from '../calendar'
import { DEFAULT_PACES } from '../library'
import { isTriathlon } from '../records'
import type { Effort, OnboardedState, Units } from '../records'
import { formatElevation, formatPace, formatPercent, formatSwimPace, formatTime, listOf } from '../units'
import { newestResult } from './efforts'
import { runFitness, UNKNOWN_RUNNER } from './prediction'
import { runLengthName } from './riegel'

/** A 30-minute test is stored as the hour that its pace stands for, which the athlete never ran. */
export function testedPace({ distanceM, timeSec, source }: Effort, units: Units): string | null {
  return source === 'test' && timeSec === 3600 ? formatPace((timeSec * 1000) / distanceM, units) : null
}

/** "your 10K in 48:30 on 6 Jan" */
function describeEffort(effort: Effort, units: Units): string {
  const { distanceM, timeSec, date, source } = effort
  const pace = testedPace(effort, units)
  if (pace) return `your test at ${pace} on ${formatDate(date)}`
  const kind = { onboarding: '', entered: '', test: ' test', run: ' run' }[source]
  const when = source === 'onboarding' ? '' : ` on ${formatDate(date)}`
  return `your ${runLengthName(distanceM, units)}${kind} in ${formatTime(timeSec)}${when}`
}

/** What the forecast rests on, and what would firm it up while it is provisional. */
export function describeBasis(state: OnboardedState): string {
  const { profile, goal } = state
  const { basis, gain } = runFitness(state)
  const threshold = profile.thresholdPaceSecPerKm
  const withoutEffort =
    threshold === null
      ? `an assumed 5K of ${formatTime(UNKNOWN_RUNNER.timeSec)}`
      : `your threshold pace of ${formatPace(threshold, profile.units)}`
  const grounds = [basis ? describeEffort(basis, profile.units) : withoutEffort]
  const missing = newestResult(state.efforts) ? [] : ['a race result']
  if (isTriathlon(goal.distance)) {
    const whose = (value: number | null): string => (value === null ? 'an assumed' : 'your')
    const css = formatSwimPace(profile.cssSecPer100m ?? DEFAULT_PACES.cssSecPer100m, profile.pool)
    grounds.push(`${whose(profile.ftpW)} FTP of ${profile.ftpW ?? DEFAULT_PACES.ftpW} W`)
    grounds.push(`${whose(profile.cssSecPer100m)} swim pace of ${css}`)
    if (profile.ftpW === null) missing.push('your FTP')
    if (profile.cssSecPer100m === null) missing.push('your swim pace')
  }
  const climb = goal.courseElevationM
    ? ` It allows for ${formatElevation(goal.courseElevationM, profile.units)} of climbing on your course.`
    : ''
  const trend =
    gain >= 0.0005
      ? ` Your steady runs have become ${formatPercent(gain)} faster since, for the same effort.`
      : ''
  const advice = missing.length > 0 ? ` It is provisional until you test or add ${listOf(missing)}.` : ''
  return `The forecast rests on ${listOf(grounds)}.${trend}${climb}${advice}`
}
