import { FAMILIES, measureTemplate } from '@coach/engine/library'
import { readRaceTime } from '@coach/engine/race'
import { isOnboarded, QUEUED_PAYLOADS } from '@coach/engine/records'
import type { Clock, OnboardedState } from '@coach/engine/records'
import { minutesRange } from '@coach/engine/workout'
import { applyWrite } from '@coach/engine/writes'
import { useEffect, useEffectEvent } from 'react'
import { useAthleteOrNull, useClock } from './hooks'

const PAUSE_MS = 10

/** Small jobs whose results are thrown away. The first of each kind is slow, and the measures are cached. */
function warmUps(athlete: OnboardedState, clock: Clock): (() => unknown)[] {
  const { profile, goal } = athlete
  const checkIn = () => {
    const payload = QUEUED_PAYLOADS.checkedIn.parse({ date: clock.today, feeling: 'tired' })
    applyWrite(athlete, { id: 'trial', at: clock.now, day: clock.today, type: 'checkedIn', payload }, clock)
  }
  const measures = [...FAMILIES.values()].map(
    (levels) => () => levels.map((each) => [minutesRange(each, profile), measureTemplate(each, profile)]),
  )
  return [checkIn, () => readRaceTime('3:45:00', goal.distance, profile.units), ...measures]
}

/** Runs the engine's slow first steps between taps: after a start, and again for new paces. */
export function EngineWarmer(): null {
  const athlete = useAthleteOrNull()
  const clock = useClock()
  const ready = athlete && isOnboarded(athlete) ? athlete : null
  const profile = ready?.profile
  const paces =
    profile && [profile.thresholdPaceSecPerKm, profile.ftpW, profile.cssSecPer100m, profile.pool].join()
  const jobsNow = useEffectEvent(() => (ready ? warmUps(ready, clock) : []))

  useEffect(() => {
    const jobs = jobsNow()
    const timer = setInterval(() => (jobs.length > 0 ? jobs.shift()?.() : clearInterval(timer)), PAUSE_MS)
    return () => clearInterval(timer)
  }, [paces])
  return null
}
