import { addDays } from '@coach/engine/calendar'
import { FAMILIES, measureTemplate } from '@coach/engine/library'
import { raceSeconds, readRaceTime } from '@coach/engine/race'
import { isOnboarded, QUEUED_PAYLOADS } from '@coach/engine/records'
import type { Clock, OnboardedState, Payload, QueuedWriteType } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import { minutesRange } from '@coach/engine/workout'
import { applyWrite, refusalOf } from '@coach/engine/writes'
import { useEffect, useEffectEvent } from 'react'
import { useAthleteOrNull, useClock } from './hooks'

const PAUSE_MS = 4

/** Small jobs whose results are thrown away. The first of each kind is slow, and the measures are cached. */
function warmUps(athlete: OnboardedState, clock: Clock): (() => unknown)[] {
  const { profile, goal } = athlete
  const { today: date } = clock
  const session = athlete.sessions.find((each) => each.status === 'planned' && each.date === date)
  const sessionId = session?.id ?? ''
  const trial =
    <Type extends QueuedWriteType>(type: Type, payload: Payload<Type>) =>
    () => {
      QUEUED_PAYLOADS[type].safeParse(payload)
      const write = { id: 'trial', at: clock.now, day: date, type, payload }
      return refusalOf(athlete, write, clock) ?? applyWrite(athlete, write, clock)
    }
  const firsts = [
    trial('checkedIn', { date, feeling: 'tired' }),
    trial('dayOffTaken', { date }),
    trial('sessionDone', { sessionId, durationMin: 45, rpe: 4 }),
    trial('sessionMoved', { sessionId, date: addDays(date, 1) }),
    trial('targetChanged', { targetTimeSec: goal.targetTimeSec }),
    () => readRaceTime(formatTime(raceSeconds(athlete)), goal.distance, profile.units),
  ]
  const measures = [...FAMILIES.values()].map(
    (levels) => () => levels.map((each) => [minutesRange(each, profile), measureTemplate(each, profile)]),
  )
  // V8 compiles a regular expression at its second use.
  return [...firsts, ...firsts, ...measures]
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
